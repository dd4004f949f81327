use serde_json::{Value, json};

use super::{MultipartBody, TestApp, TestResponse};

pub const SCAN_ID: &str = "scan-6f1c0a52-93d4-4b7e-8a10-2c5e7d9b3f41";
pub const SCAN_PATH: &str = "/publisher/scans/scan-6f1c0a52-93d4-4b7e-8a10-2c5e7d9b3f41";
pub const APPROVAL_URI: &str = "/books/scan-6f1c0a52-93d4-4b7e-8a10-2c5e7d9b3f41/approval";
pub const NO_FILES: [&str; 0] = [];
/// The start of a JPEG of 16 by 16 pixels.
pub const JPEG_HEADER: &[u8] = b"\xFF\xD8\xFF\xC0\0\x0B\x08\0\x10\0\x10\x01\x01\x11\0\xFF\xD9";

pub fn build_png_header(width: u32, height: u32) -> Vec<u8> {
    let signature = b"\x89PNG\r\n\x1A\n\0\0\0\x0DIHDR";
    [
        &signature[..],
        &width.to_be_bytes(),
        &height.to_be_bytes(),
        b"\x08\0\0\0\0",
    ]
    .concat()
}

/// Two pages. The fields of `overrides` replace those of the manifest.
pub fn build_manifest(overrides: Value) -> Value {
    let mut manifest = json!({
        "bookId": SCAN_ID, "revision": 1, "title": "Letters", "language": "he", "pageCount": 2,
        "sections": [{
            "id": format!("{SCAN_ID}.a"), "groupLabel": null, "label": "מכתב",
            "paragraphs": [{ "text": "ראשון", "pageIndex": 0 }, { "text": "שני", "pageIndex": 1 }],
        }],
    });
    manifest
        .as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    manifest
}

pub fn start_scan_body(overrides: Value) -> MultipartBody {
    MultipartBody::default().add_text("manifest", &build_manifest(overrides).to_string())
}

pub fn build_scan_body(overrides: Value) -> MultipartBody {
    start_scan_body(overrides)
        .add_file("page", "1.png", &build_png_header(16, 16))
        .add_file("page", "2.jpg", JPEG_HEADER)
}

pub async fn send_scan(app: &TestApp, overrides: Value) -> TestResponse {
    app.send_request(build_scan_body(overrides).into_request("/scans"))
        .await
}

/// Lists the names of all files in the data directory, in order.
pub fn list_stored_files(app: &TestApp) -> Vec<String> {
    let mut directories = vec![app.data_directory.path().to_owned()];
    let mut names = Vec::new();
    while let Some(directory) = directories.pop() {
        for entry in std::fs::read_dir(directory).unwrap().map(Result::unwrap) {
            if entry.path().is_dir() {
                directories.push(entry.path());
            } else {
                names.push(entry.file_name().into_string().unwrap());
            }
        }
    }
    names.sort();
    names
}
