//! The publisher's side: sent scans, their approval, and the publisher's own books.

pub mod accounts;
mod book_files;
pub(crate) mod books;
pub(crate) mod categories;
pub mod changes;
pub(crate) mod content;
pub(crate) mod library;
pub mod mail;
pub mod maintenance;
pub(crate) mod rate_limit;
pub(crate) mod scan_publication;
pub(crate) mod scan_quota;
pub(crate) mod scan_upload;
pub mod scans;
pub(crate) mod sessions;
mod state;

pub use state::PublisherState;

/// Returns 32 random hexadecimal digits.
fn create_random_id() -> String {
    uuid::Uuid::new_v4().simple().to_string()
}
