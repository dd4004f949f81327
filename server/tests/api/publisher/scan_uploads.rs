use std::fs::{self, File};
use std::io;
use std::time::SystemTime;

use axum::body::Body;
use futures_util::future::join_all;
use futures_util::stream;
use nekudot_server::services::publisher::maintenance::remove_expired_data;
use serde_json::json;
use sqlx::MySqlPool;

use crate::support::console::Console;
use crate::support::scan::*;
use crate::support::{MultipartBody, TestApp, pluck_values};

const SCAN_FILES: [&str; 4] = ["outline.json", "page-0", "page-1", "paragraphs.jsonl"];

#[sqlx::test]
async fn new_scan_is_pending(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;

    let response = send_scan(&app, json!({})).await;

    let expected = json!({ "ttsApproved": false, "state": "pending", "revision": 1 });
    assert_eq!(
        (response.parse_json(), app.get_json(APPROVAL_URI).await),
        (expected.clone(), expected)
    );
}

#[sqlx::test]
async fn concurrent_uploads_to_two_instances_store_one_copy(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    let other = app.add_instance();

    let responses =
        join_all([&app, &other, &app, &other].map(|app| send_scan(app, json!({})))).await;

    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(list_stored_files(&app), SCAN_FILES);
}

#[sqlx::test]
async fn only_a_higher_revision_replaces_an_approved_scan(pool: MySqlPool) {
    let console = Console::start(pool).await;
    send_scan(&console.app, json!({ "revision": 2 })).await;
    console.decide_scan("2", "approve").await;

    for (revision, expected) in [
        (
            2,
            json!({ "ttsApproved": true, "state": "approved", "revision": 2 }),
        ),
        (
            1,
            json!({ "ttsApproved": true, "state": "approved", "revision": 2 }),
        ),
        (
            3,
            json!({ "ttsApproved": false, "state": "pending", "revision": 3 }),
        ),
    ] {
        let response = send_scan(&console.app, json!({ "revision": revision })).await;

        assert_eq!(response.parse_json(), expected);
        assert_eq!(list_stored_files(&console.app), SCAN_FILES);
    }
}

#[sqlx::test]
async fn approved_revision_is_confirmed_only_for_its_own_text(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let build_overrides = |title: &str, label: &str, text: &str| {
        let paragraphs = json!([{ "text": text, "pageIndex": 0 }]);
        let section = json!({ "id": format!("{SCAN_ID}.a"), "groupLabel": null, "label": label, "paragraphs": paragraphs });
        json!({ "title": title, "sections": [section] })
    };
    send_scan(&console.app, build_overrides("Letters", "Letters", "א")).await;
    console.decide_scan("1", "approve").await;

    for (name, overrides, expected) in [
        (
            "other paragraph",
            build_overrides("Letters", "Letters", "ב"),
            409,
        ),
        ("other label", build_overrides("Letters", "Other", "א"), 409),
        ("no section", json!({ "sections": [] }), 409),
        ("renamed", build_overrides("Notes", "Letters", "א"), 200),
        (
            "renamed with its label",
            build_overrides("Notes", "Notes", "א"),
            200,
        ),
    ] {
        let response = send_scan(&console.app, overrides).await;

        assert_eq!(response.status, expected, "{name}");
        assert_eq!(list_stored_files(&console.app), SCAN_FILES, "{name}");
    }
}

#[sqlx::test]
async fn failed_query_leaves_no_file(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    sqlx::query("DROP TABLE mail_jobs")
        .execute(&app.pool)
        .await
        .unwrap();

    let response = send_scan(&app, json!({})).await;

    assert_eq!(response.status, 500);
    assert_eq!(list_stored_files(&app), NO_FILES);
}

#[sqlx::test]
async fn interrupted_upload_leaves_the_stored_revision(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    send_scan(&app, json!({})).await;
    let chunks = [
        Ok(build_scan_body(json!({ "revision": 2 })).0),
        Err(io::Error::other("connection reset")),
    ];
    let body = Body::from_stream(stream::iter(chunks));

    app.send_request(MultipartBody::start_request("/scans").body(body).unwrap())
        .await;

    assert_eq!(app.get_json(APPROVAL_URI).await["revision"], 1);
    assert_eq!(list_stored_files(&app), SCAN_FILES);
}

#[sqlx::test]
async fn maintenance_deletes_only_abandoned_uploads(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    for (name, time) in [
        ("abandoned", SystemTime::UNIX_EPOCH),
        ("active", SystemTime::now()),
    ] {
        let directory = app.data_directory.path().join("staging").join(name);
        fs::create_dir_all(&directory).unwrap();
        fs::write(directory.join(name), "").unwrap();
        File::open(directory).unwrap().set_modified(time).unwrap();
    }

    remove_expired_data(&app.state).await.unwrap();

    assert_eq!(list_stored_files(&app), ["active"]);
}

#[sqlx::test]
async fn approved_scan_is_not_public(pool: MySqlPool) {
    let console = Console::start(pool).await;
    send_scan(&console.app, json!({})).await;

    console.decide_scan("1", "approve").await;

    assert_eq!(
        pluck_values(&console.app.get_json("/books").await["books"], "/id"),
        json!(["genesis"])
    );
    for uri in [
        format!("/books/{SCAN_ID}/sections"),
        format!("/books/{SCAN_ID}/download"),
        format!("/sections/{SCAN_ID}.a"),
    ] {
        assert_eq!(console.app.get_error(&uri).await, (404, json!("not_found")));
    }
}
