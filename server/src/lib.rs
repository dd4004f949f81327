//! Nekudot's server: imports texts from Sefaria, stores them in MySQL and serves them to the app.

pub mod api;
pub mod config;
pub mod error;
mod library;
pub mod middleware;
pub mod models;
mod provider;
pub mod publisher_command;
mod publishing;
pub mod routes;
pub mod services;
mod text;
