//! Nekudot's server: imports texts from Sefaria, stores them in MySQL and serves them to the app.

pub mod api;
pub mod config;
pub mod error;
mod library;
pub mod middleware;
pub mod models;
#[cfg(test)]
mod property_config;
mod provider;
pub mod publisher_command;
mod publishing;
pub mod routes;
pub mod services;
mod text;

// For `examples/vowelise_text.rs`, which prepares its corpus as the server does.
pub use library::genre::classify_genre;
pub use text::html::{TextKind, parse_segment};
pub use text::slug::create_slug;
