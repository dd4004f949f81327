//! The client of Sefaria's HTTP API.

mod client;
mod error;
mod throttle;
pub mod types;

pub use client::ProviderClient;
pub use error::ProviderError;
pub use throttle::Priority;
