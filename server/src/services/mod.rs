//! The server's operations. Each reads memory, then MySQL, then the provider.

pub(crate) mod aliases;
pub(crate) mod catalog;
mod commentary;
pub(crate) mod contents;
pub mod download;
pub(crate) mod health;
mod import_steps;
mod links;
mod outline;
mod paragraphs;
mod passage;
pub mod publisher;
mod queue;
pub mod scheduler;
pub(crate) mod section;
mod state;
mod verses;
pub(crate) mod voices;
pub mod vowels;
pub mod worker;

pub use state::AppState;
