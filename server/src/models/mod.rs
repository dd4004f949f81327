//! All SQL. Every statement runs on MySQL 8.4 and MariaDB 10.11.

pub(crate) mod aliases;
pub(crate) mod catalog;
pub(crate) mod change;
pub mod database;
pub(crate) mod download_file;
pub(crate) mod download_job;
pub(crate) mod job;
pub(crate) mod links;
pub(crate) mod mail_job;
pub(crate) mod outline;
pub(crate) mod passage;
pub(crate) mod publisher_account;
pub(crate) mod publisher_book;
pub(crate) mod publisher_category;
pub(crate) mod scan;
pub(crate) mod vowelized_layer;
pub(crate) mod vowelizer_model;

use sqlx::types::Json;

/// An older row is still served, and is imported again in the background.
const MAX_AGE_DAYS: u32 = 30;

/// A stored JSON document.
#[derive(sqlx::FromRow)]
pub(crate) struct Stored<T> {
    pub body: Json<T>,
    pub is_stale: bool,
}
