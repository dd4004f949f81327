//! The text of scans and of the publisher's books. Nothing here performs I/O.

pub mod manuscript;
pub mod names;
pub mod numbering;
pub mod presentation;
pub mod scan_manifest;
pub mod text;

/// The unit of the limits on uploads.
pub const MEGABYTE: u64 = 1024 * 1024;
