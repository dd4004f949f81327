use axum::body::Body;
use axum::http::Request;
use serde_json::{Value, json};
use sqlx::MySqlPool;
use wiremock::ResponseTemplate;

use super::{build_library, delete_model_files, prepare_model, start_trained_app};
use crate::support::console::Console;
use crate::support::scan::{SCAN_ID, SCAN_PATH, send_scan};
use crate::support::{TestApp, TestResponse, pluck_values};

async fn start_trained_console(pool: MySqlPool) -> Console {
    let console = Console::start(pool).await;
    console.app.replace_library(&build_library()).await;
    prepare_model(&console.app).await;
    console
}

async fn post_body(app: &TestApp, body: Value) -> TestResponse {
    let request = Request::post("/vowelise").header("content-type", "application/json");
    app.send_request(request.body(Body::from(body.to_string())).unwrap())
        .await
}

async fn request_vowels(app: &TestApp, section_id: &str) -> TestResponse {
    let book_id = section_id.split('.').next();
    post_body(
        app,
        json!({ "bookId": book_id, "sectionId": section_id, "commentatorIds": ["rashi"] }),
    )
    .await
}

async fn list_vowelled_texts(app: &TestApp, section_id: &str) -> Value {
    pluck_values(
        &request_vowels(app, section_id).await.parse_json()["paragraphs"],
        "/textHe",
    )
}

fn describe_error(response: &TestResponse) -> (u16, Value) {
    (
        response.status.as_u16(),
        response.parse_json()["code"].clone(),
    )
}

#[sqlx::test]
async fn another_instance_vowelizes_with_the_stored_model(pool: MySqlPool) {
    let app = start_trained_app(pool).await.add_instance();

    assert_eq!(
        list_vowelled_texts(&app, "berakhot.2a").await,
        json!(["יוֹם שֵׁנִי"])
    );
}

#[sqlx::test]
async fn comment_spans_follow_the_added_marks(pool: MySqlPool) {
    let app = start_trained_app(pool).await;

    let section = request_vowels(&app, "genesis.1").await.parse_json();

    let comment = &section["commentaries"][0]["comments"][0];
    assert_eq!(comment["textHe"], "😀 יוֹם רִאשׁוֹן וכו׳");
    assert_eq!(
        comment["spansHe"],
        json!([{ "start": 8, "end": 16, "style": "bold" }])
    );
}

#[sqlx::test]
async fn ketiv_in_cantillated_text_stays_unvowelled(pool: MySqlPool) {
    let app = start_trained_app(pool).await;

    assert_eq!(
        list_vowelled_texts(&app, "genesis.1").await[1],
        "שני י\u{5B9}\u{591}ום"
    );
}

#[sqlx::test]
async fn request_before_the_first_model_is_told_to_retry(pool: MySqlPool) {
    let app = TestApp::start(pool, &build_library()).await;

    let response = request_vowels(&app, "berakhot.2a").await;

    assert_eq!(describe_error(&response), (503, json!("model_not_ready")));
    assert_eq!(response.headers["retry-after"], "10");
}

#[sqlx::test]
async fn invalid_requests_are_refused(pool: MySqlPool) {
    let app = TestApp::start(pool, &build_library()).await;

    for (body, status) in [
        (json!({ "bookId": "genesis" }), 400),
        (
            json!({ "bookId": "genesis", "sectionId": "genesis.1", "commentatorIds": vec!["rashi"; 271] }),
            400,
        ),
        (
            json!({ "bookId": "genesis", "sectionId": "berakhot.2a" }),
            404,
        ),
        (
            json!({ "bookId": "genesis", "sectionId": "genesis.9" }),
            404,
        ),
    ] {
        assert_eq!(post_body(&app, body).await.status, status);
    }
}

#[sqlx::test]
async fn failed_commentary_fails_the_request(pool: MySqlPool) {
    let app = start_trained_app(pool).await;
    app.override_provider("Rashi", u64::MAX, ResponseTemplate::new(503))
        .await;

    let response = request_vowels(&app, "genesis.1").await;

    assert_eq!(
        describe_error(&response),
        (502, json!("provider_unavailable"))
    );
}

#[sqlx::test]
async fn cached_result_needs_no_model_file(pool: MySqlPool) {
    let app = start_trained_app(pool).await;
    request_vowels(&app, "berakhot.2a").await;
    delete_model_files(&app);

    assert_eq!(
        list_vowelled_texts(&app.restart(), "berakhot.2a").await,
        json!(["יוֹם שֵׁנִי"])
    );
}

#[sqlx::test]
async fn corrupt_model_file_is_deleted_so_that_it_is_trained_again(pool: MySqlPool) {
    let app = start_trained_app(pool).await;
    let mut entries = std::fs::read_dir(app.data_directory.path().join("vowelizer")).unwrap();
    let path = entries.next().unwrap().unwrap().path();
    std::fs::write(&path, "corrupt").unwrap();

    let response = request_vowels(&app, "berakhot.2a").await;

    assert_eq!(describe_error(&response), (503, json!("model_not_ready")));
    assert!(!path.exists());
}

#[sqlx::test]
async fn changed_publisher_text_is_vowelized_again(pool: MySqlPool) {
    let console = start_trained_console(pool).await;
    let book_id = console.add_published_book("יום ראשון").await;
    let contents = console
        .app
        .get_json(&format!("/books/{book_id}/sections"))
        .await;
    let section_id = contents["sections"][0]["id"].as_str().unwrap();
    request_vowels(&console.app, section_id).await;

    console.replace_text(&book_id, "יום שני").await;
    console.change_status(&book_id, "publish").await;

    assert_eq!(
        list_vowelled_texts(&console.app, section_id).await,
        json!(["יוֹם שֵׁנִי"])
    );
}

#[sqlx::test]
async fn approved_scan_is_vowelized(pool: MySqlPool) {
    let console = start_trained_console(pool).await;
    send_scan(&console.app, json!({})).await;
    console.decide_scan("1", "approve").await;

    assert_eq!(
        list_vowelled_texts(&console.app, &format!("{SCAN_ID}.a")).await,
        json!(["רִאשׁוֹן", "שֵׁנִי"])
    );
}

#[sqlx::test]
async fn pending_scan_is_forbidden(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    send_scan(&app, json!({})).await;

    let response = request_vowels(&app, &format!("{SCAN_ID}.a")).await;

    assert_eq!(describe_error(&response), (403, json!("not_approved")));
}

#[sqlx::test]
async fn deleting_a_scan_deletes_its_vowelled_text(pool: MySqlPool) {
    let console = start_trained_console(pool.clone()).await;
    send_scan(&console.app, json!({})).await;
    console.decide_scan("1", "approve").await;
    request_vowels(&console.app, &format!("{SCAN_ID}.a")).await;

    console
        .post_form(&format!("{SCAN_PATH}/delete"), &[("version", "1")])
        .await;

    let count_query = sqlx::query_scalar::<_, i64>("SELECT COUNT(*) FROM vowelized_layers");
    assert_eq!(count_query.fetch_one(&pool).await.unwrap(), 0);
}
