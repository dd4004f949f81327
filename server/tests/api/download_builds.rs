use axum::http::StatusCode;
use nekudot_server::services::download::worker::run_next_build;
use nekudot_server::services::scheduler::enqueue_catalog_refresh;
use serde_json::json;
use sqlx::MySqlPool;
use wiremock::ResponseTemplate;

use crate::support::download::{
    RASHI_URI, TEXT_URI, build_files, read_document, request_file, run_builds, start_app,
};
use crate::support::library::{
    build_berakhot, build_genesis, build_rashi_on_genesis, build_tanakh_book, build_tractate,
};
use crate::support::{TestApp, build_link, pluck_values};

/// Makes the stored text and files stale, and changes the text at the provider.
async fn correct_genesis(app: TestApp) -> TestApp {
    let statements = "UPDATE outlines SET imported_at = '2000-01-01'; UPDATE passages SET imported_at = '2000-01-01';
        UPDATE download_files SET built_at = '2000-01-01' WHERE commentator_id = ''";
    sqlx::raw_sql(statements).execute(&app.pool).await.unwrap();
    let genesis = build_tanakh_book("Genesis", "בראשית").with_hebrew(json!([["corrected"]]));
    app.replace_library(&[genesis, build_rashi_on_genesis()])
        .await;
    app.restart()
}

#[sqlx::test]
async fn is_preparing_until_the_build_runs(pool: MySqlPool) {
    let app = start_app(pool).await;

    let response = app.get_response(TEXT_URI).await;

    assert_eq!(response.status, StatusCode::ACCEPTED);
    assert_eq!(response.parse_json(), json!({ "status": "preparing" }));
}

#[sqlx::test]
async fn lists_one_file_per_commentator_that_applies(pool: MySqlPool) {
    let app = start_app(pool).await;

    let files = build_files(&app, "/books/genesis/download?commentators=tosafot,rashi").await;

    assert_eq!(
        pluck_values(&files, "/commentatorId"),
        json!([null, "rashi"])
    );
}

#[sqlx::test]
async fn text_file_holds_the_section_that_the_api_serves(pool: MySqlPool) {
    let links = vec![build_link(&["Berakhot 2b:1"], "Tanakh", "Genesis", " 1:1")];
    let berakhot = build_berakhot().with_links("Berakhot 2b", links);
    let app = TestApp::start(pool, &[build_genesis(), berakhot]).await;

    let files = build_files(&app, "/books/berakhot/download").await;

    assert_eq!(
        read_document(&app, &files[0], "berakhot.2b").await,
        app.get_json("/sections/berakhot.2b").await
    );
}

#[sqlx::test]
async fn commentary_file_holds_the_commentary_that_the_api_serves(pool: MySqlPool) {
    let app = start_app(pool).await;

    let files = build_files(&app, RASHI_URI).await;

    assert_eq!(
        read_document(&app, &files[1], "genesis.1").await,
        app.get_json("/sections/genesis.1?commentators=rashi").await["commentaries"][0]
    );
}

#[sqlx::test]
async fn adding_a_commentary_keeps_the_text_file(pool: MySqlPool) {
    let app = start_app(pool).await;
    let before = build_files(&app, TEXT_URI).await;

    let after = build_files(&app, RASHI_URI).await;

    assert_eq!(after[0], before[0]);
}

#[sqlx::test]
async fn build_does_not_wait_for_queued_imports(pool: MySqlPool) {
    let app = start_app(pool).await;
    enqueue_catalog_refresh(&app.state).await.unwrap();
    app.get_response(TEXT_URI).await;

    run_next_build(&app.state).await.unwrap();

    assert_eq!(app.get_json(TEXT_URI).await["status"], "ready");
}

#[sqlx::test]
async fn publishes_nothing_if_quoted_verses_fail_to_import(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_berakhot()]).await;
    app.override_provider("^/api/links/.*3b", 1, ResponseTemplate::new(500))
        .await;
    app.get_response("/books/berakhot/download").await;

    run_builds(&app).await;

    assert_eq!(
        app.get_error("/books/berakhot/download").await,
        (502, json!("provider_unavailable"))
    );
}

#[sqlx::test]
async fn request_after_a_reported_failure_builds_again(pool: MySqlPool) {
    let app = start_app(pool).await;
    app.override_provider("^/api/shape/", 1, ResponseTemplate::new(500))
        .await;
    app.get_response(TEXT_URI).await;
    run_builds(&app).await;
    app.get_error(TEXT_URI).await;

    let files = build_files(&app, TEXT_URI).await;

    assert_eq!(pluck_values(&files, "/commentatorId"), json!([null]));
}

#[sqlx::test]
async fn provider_rate_limit_postpones_the_build(pool: MySqlPool) {
    let app = start_app(pool).await;
    let rate_limit = ResponseTemplate::new(429).insert_header("retry-after", "60");
    app.override_provider("^/api/shape/", 1, rate_limit).await;
    app.get_response(TEXT_URI).await;

    run_builds(&app).await;

    let response = app.get_response(TEXT_URI).await;
    assert_eq!(response.status, StatusCode::ACCEPTED);
}

#[sqlx::test]
async fn book_without_text_has_no_download(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_tractate()]).await;
    app.get_response("/books/berakhot/download").await;

    run_builds(&app).await;

    assert_eq!(
        app.get_error("/books/berakhot/download").await,
        (404, json!("no_text"))
    );
}

#[sqlx::test]
async fn stale_edition_is_rebuilt_from_the_corrected_text(pool: MySqlPool) {
    let app = start_app(pool).await;
    build_files(&app, TEXT_URI).await;
    let app = correct_genesis(app).await;

    let files = build_files(&app, TEXT_URI).await;

    let section = read_document(&app, &files[0], "genesis.1").await;
    assert_eq!(section["paragraphs"][0]["textHe"], "corrected");
}

#[sqlx::test]
async fn replaced_file_is_deleted(pool: MySqlPool) {
    let app = start_app(pool).await;
    let previous_files = build_files(&app, TEXT_URI).await;
    let app = correct_genesis(app).await;

    build_files(&app, TEXT_URI).await;

    let response = request_file(&app, &previous_files[0], &[]).await;
    assert_eq!(response.status, StatusCode::NOT_FOUND);
}

#[sqlx::test]
async fn commentary_on_a_replaced_text_is_not_listed(pool: MySqlPool) {
    let app = start_app(pool).await;
    build_files(&app, RASHI_URI).await;
    let app = correct_genesis(app).await;

    build_files(&app, TEXT_URI).await;

    let response = app.get_response(RASHI_URI).await;
    assert_eq!(response.status, StatusCode::ACCEPTED);
}
