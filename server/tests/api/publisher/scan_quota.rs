use std::io;

use axum::body::{Body, Bytes};
use futures_util::stream;
use serde_json::json;
use sqlx::MySqlPool;

use crate::support::console::Console;
use crate::support::scan::*;
use crate::support::{MultipartBody, TestApp, TestResponse};

const OTHER_SCAN_ID: &str = "scan-00000000-0000-4000-8000-000000000000";

async fn start_console_with_one_megabyte(pool: MySqlPool) -> Console {
    let mut console = Console::start(pool).await;
    console.app = console
        .app
        .configure_publisher(|config| config.scan_quota_mb = 1);
    console
}

async fn send_600_kilobytes(app: &TestApp, id: &str) -> TestResponse {
    let image = [JPEG_HEADER, &vec![0; 600_000]].concat();
    let body = start_scan_body(json!({ "bookId": id, "pageCount": 1, "sections": [] }));
    app.send_request(
        body.add_file("page", "1.jpg", &image)
            .into_request("/scans"),
    )
    .await
}

#[sqlx::test]
async fn scan_past_the_quota_is_told_to_retry_and_leaves_no_file(pool: MySqlPool) {
    let app = start_console_with_one_megabyte(pool).await.app;
    send_600_kilobytes(&app, SCAN_ID).await;

    let response = send_600_kilobytes(&app.add_instance(), OTHER_SCAN_ID).await;

    assert_eq!(response.status, 507);
    assert_eq!(
        response.parse_json(),
        json!({ "code": "storage_full", "message": "scan does not fit in the server's quota of 1 MB for scans" })
    );
    assert_eq!(response.headers["retry-after"], "3600");
    assert_eq!(
        list_stored_files(&app),
        ["outline.json", "page-0", "paragraphs.jsonl"]
    );
}

#[sqlx::test]
async fn declared_length_past_the_quota_is_refused_before_the_body(pool: MySqlPool) {
    let app = start_console_with_one_megabyte(pool).await.app;
    let body = Body::from_stream(stream::pending::<io::Result<Bytes>>());
    let request = MultipartBody::start_request("/scans").header("content-length", 2_000_000);

    let response = app.send_request(request.body(body).unwrap()).await;

    assert_eq!(response.status, 507);
}

#[sqlx::test]
async fn deleting_a_scan_frees_its_space(pool: MySqlPool) {
    let console = start_console_with_one_megabyte(pool).await;
    send_600_kilobytes(&console.app, SCAN_ID).await;

    console
        .post_form(&format!("{SCAN_PATH}/delete"), &[("version", "1")])
        .await;

    assert_eq!(
        send_600_kilobytes(&console.app, OTHER_SCAN_ID).await.status,
        200
    );
}

#[sqlx::test]
async fn queue_warns_only_when_the_largest_upload_would_not_fit(pool: MySqlPool) {
    let mut console = Console::start(pool).await;
    console.app = console
        .app
        .configure_publisher(|config| config.scan_quota_mb = 500);
    let before = console.get_page("/publisher/scans").await;

    send_600_kilobytes(&console.app, SCAN_ID).await;

    let after = console.get_page("/publisher/scans").await;
    assert!(before.list_texts("#low-space").is_empty());
    assert!(after.list_texts("#low-space")[0].starts_with("Only 499\u{A0}MB is left"));
}
