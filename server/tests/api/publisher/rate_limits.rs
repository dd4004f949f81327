use sqlx::MySqlPool;

use crate::support::console::{Console, EMAIL, PASSWORD, post_credentials};
use crate::support::{MultipartBody, TestApp};

/// Sends an upload with no fields, which counts, and returns its status: 400, or 429 past the limit.
async fn attempt_upload(app: &TestApp, forwarded_for: &str) -> u16 {
    let mut request = MultipartBody::default().into_request("/scans");
    request
        .headers_mut()
        .insert("x-forwarded-for", forwarded_for.parse().unwrap());
    app.send_request(request).await.status.as_u16()
}

async fn exhaust_uploads(app: &TestApp, forwarded_for: &str) {
    for _ in 0..30 {
        assert_eq!(attempt_upload(app, forwarded_for).await, 400);
    }
}

#[sqlx::test]
async fn right_password_is_refused_after_too_many_attempts(pool: MySqlPool) {
    let app = Console::start(pool).await.app.restart();
    let attempts = (0..10).map(|_| post_credentials(&app, EMAIL, "wrong"));

    let (_, response) = tokio::join!(biased; futures_util::future::join_all(attempts), post_credentials(&app, EMAIL, PASSWORD));

    assert_eq!(
        (
            response.status.as_u16(),
            response.headers.contains_key("retry-after")
        ),
        (429, true)
    );
}

#[sqlx::test]
async fn forwarded_address_is_ignored_with_no_trusted_proxy(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;

    exhaust_uploads(&app, "192.0.2.1").await;

    assert_eq!(attempt_upload(&app, "192.0.2.2").await, 429);
}

#[sqlx::test]
async fn client_is_the_address_that_the_outermost_trusted_proxy_saw(pool: MySqlPool) {
    let app = TestApp::start(pool, &[])
        .await
        .configure_publisher(|config| config.trusted_proxy_count = 2);
    exhaust_uploads(&app, "192.0.2.1, 198.51.100.1").await;
    exhaust_uploads(&app, "2001:db8::1, 198.51.100.1").await;

    for (forwarded_for, expected) in [
        ("203.0.113.9, 192.0.2.1, 198.51.100.2", 429),
        ("192.0.2.1:5000, 198.51.100.1", 429),
        ("::ffff:192.0.2.1, 198.51.100.1", 429),
        ("2001:db8::2, 198.51.100.1", 429),
        ("2001:db8:0:1::1, 198.51.100.1", 400),
        ("192.0.2.1, 192.0.2.2, 198.51.100.1", 400),
    ] {
        assert_eq!(
            attempt_upload(&app, forwarded_for).await,
            expected,
            "{forwarded_for}"
        );
    }
}
