mod app;
mod book;
pub mod console;
pub mod download;
pub mod library;
mod multipart;
mod provider;
pub mod scan;
pub mod smtp;

pub use app::{SIGNING_KEY, TestApp, TestResponse};
pub use book::{
    BookFixture, VersionFixture, build_branch, build_default_leaf, build_leaf, build_link,
};
pub use multipart::MultipartBody;

use serde_json::Value;

/// Returns the value at `pointer` in each item of `items`.
pub fn pluck_values(items: &Value, pointer: &str) -> Value {
    let items = items.as_array().expect("items is an array");
    items
        .iter()
        .map(|item| item.pointer(pointer).cloned().expect("item has the field"))
        .collect()
}
