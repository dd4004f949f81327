use nekudot_server::error::AppError;
use nekudot_server::services::publisher::scans::get_approved_section;
use serde_json::json;
use sqlx::MySqlPool;

use crate::support::console::{Console, extract_book_id};
use crate::support::scan::*;
use crate::support::{TestResponse, pluck_values};

async fn start_with_scan(pool: MySqlPool) -> Console {
    let console = Console::start(pool).await;
    send_scan(&console.app, json!({})).await;
    console
}

async fn publish_scan(console: &Console, revision: &str) -> TestResponse {
    let category_id = console.add_category("Essays").await;
    let fields = [
        ("version", revision),
        ("title_en", "Letters"),
        ("category_id", &category_id),
    ];
    console
        .post_form(&format!("{SCAN_PATH}/publish"), &fields)
        .await
}

#[sqlx::test]
async fn page_shows_its_image_beside_its_text(pool: MySqlPool) {
    let console = start_with_scan(pool).await;

    let page = console.get_page(&format!("{SCAN_PATH}?page=2")).await;
    let image = console
        .get_page(&page.list_attributes(".picture img", "src")[0])
        .await;

    assert_eq!(page.list_texts(".reading p"), ["שני"]);
    assert_eq!(
        (image.headers["content-type"].as_bytes(), &image.body[..]),
        (&b"image/jpeg"[..], JPEG_HEADER)
    );
}

#[sqlx::test]
async fn page_shows_both_heading_levels(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let paragraphs = json!([{ "text": "א", "pageIndex": 0 }]);
    let sections = json!([{ "id": format!("{SCAN_ID}.a"), "groupLabel": "שער", "label": "פרק", "paragraphs": paragraphs }]);

    send_scan(&console.app, json!({ "sections": sections })).await;

    assert_eq!(
        console.get_page(SCAN_PATH).await.list_texts(".reading h3"),
        ["שער", "פרק"]
    );
}

#[sqlx::test]
async fn each_decision_shows_in_the_approval_at_once(pool: MySqlPool) {
    let console = start_with_scan(pool).await;

    for (decision, expected) in [
        (
            "approve",
            json!({ "ttsApproved": true, "state": "approved", "revision": 1 }),
        ),
        (
            "decline",
            json!({ "ttsApproved": false, "state": "declined", "revision": 1 }),
        ),
    ] {
        console.decide_scan("1", decision).await;

        assert_eq!(console.app.get_json(APPROVAL_URI).await, expected);
    }
}

#[sqlx::test]
async fn form_for_an_older_revision_changes_nothing(pool: MySqlPool) {
    let console = start_with_scan(pool).await;
    send_scan(&console.app, json!({ "revision": 2 })).await;

    let responses = [
        console.decide_scan("1", "approve").await,
        publish_scan(&console, "1").await,
        console
            .post_form(&format!("{SCAN_PATH}/delete"), &[("version", "1")])
            .await,
    ];

    assert_eq!(
        responses.map(|response| response.status.as_u16()),
        [409, 409, 409]
    );
    assert_eq!(console.app.get_json(APPROVAL_URI).await["state"], "pending");
}

#[sqlx::test]
async fn next_page_warns_of_a_new_revision(pool: MySqlPool) {
    let console = start_with_scan(pool).await;
    let next_uri = console
        .get_page(SCAN_PATH)
        .await
        .list_attributes("[aria-label='Next page']", "href")
        .remove(0);

    send_scan(&console.app, json!({ "revision": 2 })).await;

    assert_eq!(
        console.get_page(&next_uri).await.list_texts("[role=alert]"),
        ["The reader has just sent a newer version. Look through it again before you decide."]
    );
}

#[sqlx::test]
async fn deleted_scan_leaves_no_approval_and_no_file(pool: MySqlPool) {
    let console = start_with_scan(pool).await;

    console
        .post_form(&format!("{SCAN_PATH}/delete"), &[("version", "1")])
        .await;

    assert_eq!(
        console.app.get_error(APPROVAL_URI).await,
        (404, json!("not_found"))
    );
    assert_eq!(list_stored_files(&console.app).len(), 0);
}

#[sqlx::test]
async fn published_scan_is_a_book_that_does_not_name_the_scan(pool: MySqlPool) {
    let console = start_with_scan(pool).await;

    let book_id = extract_book_id(&publish_scan(&console, "1").await);

    let section = console
        .app
        .get_json(&format!("/sections/{book_id}.1"))
        .await;
    assert_eq!(
        pluck_values(&section["paragraphs"], "/textHe"),
        json!(["ראשון", "שני"])
    );
    assert!(!section.to_string().contains("6f1c0a52"));
}

#[sqlx::test]
async fn publishing_a_later_revision_updates_the_same_book(pool: MySqlPool) {
    let console = start_with_scan(pool).await;
    let book_id = extract_book_id(&publish_scan(&console, "1").await);
    let paragraphs = json!([{ "text": "חדש", "pageIndex": 0 }]);
    let sections = json!([{ "id": format!("{SCAN_ID}.b"), "groupLabel": null, "label": "מכתב", "paragraphs": paragraphs }]);
    send_scan(&console.app, json!({ "revision": 2, "sections": sections })).await;

    publish_scan(&console, "2").await;

    let section = console
        .app
        .get_json(&format!("/sections/{book_id}.1"))
        .await;
    assert_eq!(
        pluck_values(&section["paragraphs"], "/textHe"),
        json!(["חדש"])
    );
}

#[sqlx::test]
async fn section_of_a_scan_is_available_only_once_approved(pool: MySqlPool) {
    let console = start_with_scan(pool).await;
    let load_section = async |key: &str| {
        get_approved_section(&console.app.state, SCAN_ID, &format!("{SCAN_ID}.{key}")).await
    };
    assert!(matches!(
        load_section("a").await,
        Err(AppError::NotApproved { .. })
    ));

    console.decide_scan("1", "approve").await;

    assert_eq!(
        load_section("a").await.unwrap().paragraphs[1]
            .text
            .text_he
            .as_deref(),
        Some("שני")
    );
    assert!(matches!(
        load_section("b").await,
        Err(AppError::NotFound { .. })
    ));
}
