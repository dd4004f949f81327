use axum::body::Body;
use axum::http::{Request, StatusCode};
use serde_json::json;
use sha2::{Digest, Sha256};
use sqlx::MySqlPool;

use crate::support::{TestApp, TestResponse, pluck_values};

static PACK: &[u8] = include_bytes!("../../assets/voices/litvish.pack");

async fn request_pack(app: &TestApp, headers: &[(&str, &str)]) -> TestResponse {
    let request = headers
        .iter()
        .fold(Request::get("/voices/litvish"), |request, (name, value)| {
            request.header(*name, *value)
        });
    app.send_request(request.body(Body::empty()).unwrap()).await
}

#[sqlx::test]
async fn list_describes_the_served_pack(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;

    let voices = &app.get_json("/voices").await["voices"];
    let pack = request_pack(&app, &[]).await.body;

    assert_eq!(
        pluck_values(voices, "/accent"),
        json!(["litvish", "chassidish"])
    );
    assert_eq!(voices[0]["sha256"], hex::encode(Sha256::digest(&pack)));
    assert_eq!(voices[0]["byteCount"], PACK.len());
}

#[sqlx::test]
async fn pack_links_to_its_license(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;

    let link = request_pack(&app, &[]).await.headers["link"].clone();
    let license = app.get_response("/voices/license").await.body;

    assert_eq!(link, "<license>; rel=\"license\"");
    assert!(String::from_utf8_lossy(&license).contains("GNU GENERAL PUBLIC LICENSE"));
}

#[sqlx::test]
async fn conditional_and_range_requests_get_their_status_and_bytes(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    let etag = request_pack(&app, &[]).await.headers["etag"]
        .to_str()
        .unwrap()
        .to_owned();

    for (headers, status, body) in [
        (
            vec![("range", "bytes=10-19"), ("if-range", &*etag)],
            206,
            &PACK[10..20],
        ),
        (vec![("range", "bytes=10-99999999")], 206, &PACK[10..]),
        (
            vec![("range", "bytes=10-19"), ("if-range", "\"old\"")],
            200,
            PACK,
        ),
        (vec![("range", "bytes=99999999-")], 416, &[]),
        (vec![("range", "lines=1")], 416, &[]),
        (vec![("if-none-match", &*etag)], 304, &[]),
    ] {
        let response = request_pack(&app, &headers).await;

        assert!(
            (response.status.as_u16(), &response.body[..]) == (status, body),
            "{headers:?}"
        );
    }
}

#[sqlx::test]
async fn unknown_accent_is_not_found(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;

    assert_eq!(
        app.get_response("/voices/sephardi").await.status,
        StatusCode::NOT_FOUND
    );
}
