use std::time::Duration;

use serde_json::json;
use sqlx::MySqlPool;
use wiremock::ResponseTemplate;

use crate::support::library::{build_berakhot, build_genesis, build_rashi_on_genesis};
use crate::support::{TestApp, pluck_values};

const RASHI_URI: &str = "/sections/genesis.1?commentators=rashi";

fn build_error_with_status_200(message: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({ "error": message }))
}

fn build_rate_limit_response(retry_after: &str) -> ResponseTemplate {
    ResponseTemplate::new(429)
        .insert_header("retry-after", retry_after)
        .set_body_json(json!({ "error": "Slow down" }))
}

#[sqlx::test]
async fn error_with_status_200_is_a_provider_failure(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.override_provider(
        "^/api/shape/",
        1,
        build_error_with_status_200("Database is busy"),
    )
    .await;

    assert_eq!(
        app.get_error("/books/genesis/sections").await,
        (502, json!("provider_unavailable"))
    );
}

#[sqlx::test]
async fn not_found_error_with_status_200_is_not_stored(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.override_provider(
        "^/api/shape/",
        1,
        build_error_with_status_200("No index or category found to match Genesis"),
    )
    .await;
    app.get_response("/books/genesis/sections").await;

    assert_eq!(
        app.restart()
            .get_response("/books/genesis/sections")
            .await
            .status,
        200
    );
}

#[sqlx::test]
async fn body_that_is_not_json_is_a_provider_failure(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.override_provider(
        "^/api/index$",
        1,
        ResponseTemplate::new(200).set_body_string("<html>"),
    )
    .await;

    assert_eq!(
        app.get_error("/books").await,
        (502, json!("provider_unavailable"))
    );
}

#[sqlx::test]
async fn retries_after_a_short_rate_limit(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.override_provider("^/api/index$", 2, build_rate_limit_response("0"))
        .await;

    assert_eq!(app.get_response("/books").await.status, 200);
}

#[sqlx::test]
async fn reports_a_long_rate_limit_with_retry_after(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.override_provider("^/api/index$", 1, build_rate_limit_response("600"))
        .await;

    let response = app.get_response("/books").await;

    assert_eq!(
        (response.status.as_u16(), &response.parse_json()["code"]),
        (429, &json!("rate_limited"))
    );
    assert!(response.headers.contains_key("retry-after"));
}

#[sqlx::test]
async fn makes_no_call_until_the_retry_after_date(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.override_provider(
        "^/api/index$",
        1,
        build_rate_limit_response("Fri, 01 Jan 2100 00:00:00 GMT"),
    )
    .await;
    app.get_response("/books").await;

    app.get_response("/books").await;

    assert_eq!(app.count_provider_calls("/api/").await, 1);
}

#[sqlx::test]
async fn provider_that_does_not_answer_times_out(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()])
        .await
        .restart_with(|config| config.timeout_ms = 20);
    app.override_provider(
        ".*",
        1,
        ResponseTemplate::new(200).set_delay(Duration::from_secs(3600)),
    )
    .await;

    assert_eq!(
        app.get_error("/books").await,
        (504, json!("provider_unavailable"))
    );
}

#[sqlx::test]
async fn serves_stored_text_while_the_provider_is_down(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await;
    let expected = app.get_json(RASHI_URI).await;

    app.stop_provider().await;

    assert_eq!(app.restart().get_json(RASHI_URI).await, expected);
}

#[sqlx::test]
async fn section_whose_links_failed_is_served_as_uncacheable(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_berakhot()]).await;
    app.override_provider(
        "^/api/links/",
        1,
        build_error_with_status_200("Database is busy"),
    )
    .await;

    let response = app.get_response("/sections/berakhot.2a").await;

    assert_eq!(response.status, 200);
    assert_eq!(response.headers["cache-control"], "no-store");
}

#[sqlx::test]
async fn failed_commentary_appears_in_the_next_response(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await;
    app.override_provider("^/api/shape/Rashi", 1, ResponseTemplate::new(500))
        .await;
    app.get_json(RASHI_URI).await;

    let section = app.get_json(RASHI_URI).await;

    assert_eq!(
        pluck_values(&section["commentaries"], "/commentatorId"),
        json!(["rashi"])
    );
}

#[sqlx::test]
async fn sends_the_api_key_as_a_header(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()])
        .await
        .restart_with(|config| config.api_key = Some("sfr_test".to_owned()));

    app.get_json("/books").await;

    assert_eq!(
        app.provider.received_requests().await.unwrap()[0].headers["x-api-key"],
        "sfr_test"
    );
}
