use std::io::Read;

use axum::body::Body;
use axum::http::Request;
use flate2::read::GzDecoder;
use serde_json::json;
use sqlx::MySqlPool;

use crate::support::TestApp;
use crate::support::library::build_genesis;

const SECTION_URI: &str = "/sections/genesis.1";

fn build_request(header_name: &str, header_value: &str) -> Request<Body> {
    Request::get(SECTION_URI)
        .header(header_name, header_value)
        .body(Body::empty())
        .unwrap()
}

#[sqlx::test]
async fn health_is_ok_while_the_database_answers(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;

    assert_eq!(app.get_json("/health").await, json!({ "status": "ok" }));
}

#[sqlx::test]
async fn health_fails_once_the_database_is_gone(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    app.get_json("/health").await;

    app.pool.close().await;

    assert_eq!(app.get_error("/health").await, (503, json!("internal")));
}

#[sqlx::test]
async fn bad_requests_get_the_error_shape(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    let too_many_ids = format!("{SECTION_URI}?commentators={}", "a,".repeat(271));

    for (uri, status, code) in [
        ("/unknown", 404, "not_found"),
        ("/books/unknown/sections", 404, "not_found"),
        ("/sections/genesis.99", 404, "not_found"),
        ("/sections/%D7%90.1", 404, "not_found"),
        ("/sections/%FF", 400, "invalid_request"),
        (
            "/sections/genesis.1?commentators=a&commentators=b",
            400,
            "invalid_request",
        ),
        (&too_many_ids, 400, "invalid_request"),
    ] {
        assert_eq!(
            app.get_error(uri).await,
            (status, json!(code)),
            "uri: {uri}"
        );
    }
}

#[sqlx::test]
async fn post_is_not_answered_from_the_cache(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.get_json("/books").await;

    let response = app
        .send_request(Request::post("/books").body(Body::empty()).unwrap())
        .await;

    assert_eq!(
        (response.status.as_u16(), &response.parse_json()["code"]),
        (405, &json!("invalid_request"))
    );
}

#[sqlx::test]
async fn etag_from_another_instance_gives_304(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    let etag = app.get_response(SECTION_URI).await.headers["etag"].clone();

    let response = app
        .restart()
        .send_request(build_request("if-none-match", etag.to_str().unwrap()))
        .await;

    assert_eq!((response.status.as_u16(), response.body.len()), (304, 0));
}

#[sqlx::test]
async fn other_etag_gives_the_body(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;

    assert_eq!(
        app.send_request(build_request("if-none-match", "\"other\""))
            .await
            .status,
        200
    );
}

#[sqlx::test]
async fn gzip_body_decodes_to_the_plain_body(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    let expected = app.get_response(SECTION_URI).await.body;

    let response = app
        .send_request(build_request("accept-encoding", "br, gzip;q=0.8"))
        .await;

    let mut decoded = Vec::new();
    GzDecoder::new(&response.body[..])
        .read_to_end(&mut decoded)
        .unwrap();
    assert_eq!(decoded, expected);
}

#[sqlx::test]
async fn refused_gzip_is_not_used_even_if_cached(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.send_request(build_request("accept-encoding", "gzip"))
        .await;

    let response = app
        .send_request(build_request("accept-encoding", "gzip;q=0"))
        .await;

    assert_eq!(response.headers.get("content-encoding"), None);
}

#[sqlx::test]
async fn any_origin_can_read_the_etag(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;

    let response = app
        .send_request(build_request("origin", "http://localhost:8082"))
        .await;

    assert_eq!(response.headers["access-control-allow-origin"], "*");
    assert_eq!(
        response.headers["access-control-expose-headers"],
        "accept-ranges,content-range,etag,retry-after"
    );
}

#[sqlx::test]
async fn warm_section_needs_no_database(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    let expected = app.get_json(SECTION_URI).await;

    app.pool.close().await;

    assert_eq!(app.get_json(SECTION_URI).await, expected);
}
