use std::io;

use axum::body::{Body, Bytes};
use futures_util::stream;
use serde_json::{Value, json};
use sqlx::MySqlPool;

use crate::support::scan::*;
use crate::support::{MultipartBody, TestApp};

fn build_sections(id: &str, page_index: u32, section_count: usize) -> Value {
    let section = json!({ "id": id, "groupLabel": null, "label": "", "paragraphs": [{ "text": "א", "pageIndex": page_index }] });
    json!({ "sections": vec![section; section_count] })
}

#[sqlx::test]
async fn invalid_upload_is_refused_and_leaves_no_file(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    let section_id = format!("{SCAN_ID}.a");
    let build_one_page = |bytes: &[u8]| {
        start_scan_body(json!({ "pageCount": 1, "sections": [] })).add_file("page", "1.png", bytes)
    };

    for (name, body, expected) in [
        (
            "no manifest",
            MultipartBody::default().add_file("page", "1.jpg", JPEG_HEADER),
            "invalid_request",
        ),
        (
            "not JSON",
            MultipartBody::default().add_text("manifest", "{"),
            "invalid_request",
        ),
        (
            "book id",
            build_scan_body(json!({ "bookId": "scan-../..", "sections": [] })),
            "invalid_request",
        ),
        (
            "revision",
            build_scan_body(json!({ "revision": 0 })),
            "invalid_request",
        ),
        (
            "language",
            build_scan_body(json!({ "language": "en" })),
            "invalid_request",
        ),
        (
            "blank title",
            build_scan_body(json!({ "title": " " })),
            "invalid_request",
        ),
        (
            "foreign section",
            build_scan_body(build_sections("genesis.1", 0, 1)),
            "invalid_request",
        ),
        (
            "repeated section",
            build_scan_body(build_sections(&section_id, 0, 2)),
            "invalid_request",
        ),
        (
            "page index",
            build_scan_body(build_sections(&section_id, 2, 1)),
            "invalid_request",
        ),
        (
            "missing page",
            build_scan_body(json!({ "pageCount": 3 })),
            "invalid_request",
        ),
        (
            "extra page",
            build_scan_body(json!({})).add_file("page", "3.jpg", JPEG_HEADER),
            "invalid_request",
        ),
        (
            "unknown field",
            build_scan_body(json!({})).add_text("other", ""),
            "invalid_request",
        ),
        (
            "endless preamble",
            MultipartBody(vec![b'a'; 2 << 20]),
            "invalid_request",
        ),
        (
            "long title",
            build_scan_body(json!({ "title": "א".repeat(201) })),
            "limit_exceeded",
        ),
        (
            "page count",
            build_scan_body(json!({ "pageCount": 2001 })),
            "limit_exceeded",
        ),
        (
            "pixel count",
            build_one_page(&build_png_header(11_000, 10_001)),
            "limit_exceeded",
        ),
        (
            "SVG",
            build_one_page(b"<svg xmlns='http://www.w3.org/2000/svg'/>"),
            "unsupported_file_type",
        ),
        ("empty page", build_one_page(b""), "unsupported_file_type"),
    ] {
        let response = app.send_request(body.into_request("/scans")).await;

        assert_eq!(response.parse_json()["code"], expected, "{name}");
        assert_eq!(list_stored_files(&app), NO_FILES, "{name}");
    }
    assert_eq!(app.get_error(APPROVAL_URI).await, (404, json!("not_found")));
}

#[sqlx::test]
async fn declared_length_over_the_limit_is_refused_before_the_body(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    let body = Body::from_stream(stream::pending::<io::Result<Bytes>>());
    let request =
        MultipartBody::start_request("/scans").header("content-length", 500 * 1024 * 1024 + 1);

    let response = app.send_request(request.body(body).unwrap()).await;

    assert_eq!(
        response.parse_json(),
        json!({ "code": "limit_exceeded", "message": "request body exceeds the limit of 500 MB" })
    );
}
