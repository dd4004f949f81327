use axum::body::Body;
use axum::http::{Request, StatusCode};
use serde_json::json;
use sha2::{Digest, Sha256};
use sqlx::MySqlPool;

use crate::support::download::{TEXT_URI, build_files, request_file, start_app};

#[sqlx::test]
async fn file_has_the_listed_checksum_and_size(pool: MySqlPool) {
    let app = start_app(pool).await;
    let files = build_files(&app, TEXT_URI).await;

    let body = request_file(&app, &files[0], &[("accept-encoding", "gzip")])
        .await
        .body;

    assert_eq!(files[0]["sha256"], hex::encode(Sha256::digest(&body)));
    assert_eq!(files[0]["byteCount"], body.len());
}

#[sqlx::test]
async fn serves_a_range_if_the_validator_matches(pool: MySqlPool) {
    let app = start_app(pool).await;
    let files = build_files(&app, TEXT_URI).await;
    let etag = files[0]["sha256"].to_string();

    let headers = [("range", "bytes=1-3"), ("if-range", &etag)];
    let response = request_file(&app, &files[0], &headers).await;

    assert_eq!(response.status, StatusCode::PARTIAL_CONTENT);
    assert_eq!(response.body, "KD1");
    assert_eq!(
        response.headers["content-range"],
        format!("bytes 1-3/{}", files[0]["byteCount"])
    );
}

#[sqlx::test]
async fn serves_the_whole_file_if_the_validator_differs(pool: MySqlPool) {
    let app = start_app(pool).await;
    let files = build_files(&app, TEXT_URI).await;

    let headers = [("range", "bytes=1-3"), ("if-range", "\"other\"")];
    let response = request_file(&app, &files[0], &headers).await;

    assert_eq!(response.status, StatusCode::OK);
    assert_eq!(files[0]["byteCount"], response.body.len());
}

#[sqlx::test]
async fn rejects_a_range_after_the_last_byte(pool: MySqlPool) {
    let app = start_app(pool).await;
    let files = build_files(&app, TEXT_URI).await;

    let range = format!("bytes={}-", files[0]["byteCount"]);
    let response = request_file(&app, &files[0], &[("range", &range)]).await;

    assert_eq!(response.status, StatusCode::RANGE_NOT_SATISFIABLE);
}

#[sqlx::test]
async fn cached_file_is_not_modified(pool: MySqlPool) {
    let app = start_app(pool).await;
    let files = build_files(&app, TEXT_URI).await;
    let first = request_file(&app, &files[0], &[]).await;

    let etag = first.headers["etag"].to_str().unwrap();
    let second = request_file(&app, &files[0], &[("if-none-match", etag)]).await;

    assert_eq!(second.status, StatusCode::NOT_MODIFIED);
}

#[sqlx::test]
async fn browser_may_send_range_headers(pool: MySqlPool) {
    let app = start_app(pool).await;
    let preflight = Request::options("/downloads/0")
        .header("origin", "http://localhost:8082")
        .header("access-control-request-method", "GET");

    let response = app
        .send_request(preflight.body(Body::empty()).unwrap())
        .await;

    assert_eq!(
        response.headers["access-control-allow-headers"],
        "content-type,if-none-match,if-range,range"
    );
}

#[sqlx::test]
async fn serves_no_other_file_of_the_data_directory(pool: MySqlPool) {
    let app = start_app(pool).await;
    build_files(&app, TEXT_URI).await;
    std::fs::write(app.data_directory.path().join("other"), "text").unwrap();

    let error = app.get_error("/downloads/..%2Fother").await;

    assert_eq!(error, (404, json!("not_found")));
}

#[sqlx::test]
async fn rebuilds_a_missing_file(pool: MySqlPool) {
    let app = start_app(pool).await;
    let files = build_files(&app, TEXT_URI).await;
    std::fs::remove_dir_all(app.data_directory.path().join("downloads")).unwrap();

    build_files(&app, TEXT_URI).await;

    let response = request_file(&app, &files[0], &[]).await;
    assert_eq!(response.status, StatusCode::OK);
}
