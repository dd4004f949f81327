use axum::body::Body;
use axum::http::Request;
use jsonwebtoken::{EncodingKey, Header};
use nekudot_server::services::publisher::accounts::{delete_account, set_password};
use serde_json::{Value, json};
use sqlx::MySqlPool;

use crate::support::SIGNING_KEY;
use crate::support::console::{Console, EMAIL, PASSWORD, build_form_request, post_credentials};
use crate::support::scan::{APPROVAL_URI, SCAN_PATH, send_scan};

/// Reads the paths from the router's source, so that a new route is covered too.
fn list_guarded_paths() -> Vec<String> {
    let source = include_str!("../../../src/routes/console/mod.rs");
    let paths = source
        .split('"')
        .filter(|literal| literal.starts_with("/publisher"));
    let paths: Vec<String> = paths
        .filter(|path| {
            ![
                "/publisher/assets/{name}",
                "/publisher/sign-in",
                "/publisher/live",
            ]
            .contains(path)
        })
        .map(|path| path.replace(['{', '}', '*'], ""))
        .collect();
    assert!(paths.len() >= 21, "found only {} routes", paths.len());
    paths
}

/// Lists cookies that name the console's live session, but with no token, an expired one or a forged one.
pub fn list_invalid_cookies(console: &Console) -> [String; 4] {
    let (name, token) = console.cookie.split_once('=').unwrap();
    let claims: Value = jsonwebtoken::dangerous::insecure_decode_claims(token).unwrap();
    let expired_claims =
        json!({ "jti": claims["jti"], "exp": jsonwebtoken::get_current_timestamp() - 1 });
    let sign_claims = |claims: &Value, secret: &str| {
        let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
        jsonwebtoken::encode(&Header::default(), claims, &key).unwrap()
    };
    // The header is {"alg":"none"}.
    let unsigned_token = format!("eyJhbGciOiJub25lIn0.{}.", token.split('.').nth(1).unwrap());
    [
        "other=1".to_owned(),
        format!("{name}={}", sign_claims(&expired_claims, SIGNING_KEY)),
        format!(
            "{name}={}",
            sign_claims(&claims, "another-key-0123456789abcdef0123456789")
        ),
        format!("{name}={unsigned_token}"),
    ]
}

#[sqlx::test]
async fn every_route_refuses_a_missing_expired_or_forged_token(pool: MySqlPool) {
    let console = Console::start(pool).await;

    for cookie in list_invalid_cookies(&console) {
        for path in list_guarded_paths() {
            for method in ["GET", "POST"] {
                let request = Request::builder()
                    .method(method)
                    .uri(&path)
                    .header("cookie", &cookie);
                let response = console
                    .app
                    .send_request(request.body(Body::empty()).unwrap())
                    .await;

                assert_eq!(
                    response.get_redirect_path(),
                    "/publisher/sign-in",
                    "{method} {path} with {cookie}"
                );
            }
        }
    }
}

#[sqlx::test]
async fn every_route_refuses_a_cross_site_post(pool: MySqlPool) {
    let console = Console::start(pool).await;
    send_scan(&console.app, json!({})).await;
    let mut paths = list_guarded_paths();
    paths.extend([
        "/publisher/sign-in".to_owned(),
        format!("{SCAN_PATH}/decision"),
    ]);

    for path in paths {
        for (name, value) in [
            ("sec-fetch-site", "cross-site"),
            ("sec-fetch-site", "same-site"),
            ("origin", "https://other.example"),
            ("origin", "null"),
        ] {
            let mut request =
                build_form_request(&path, &[("version", "1"), ("decision", "approve")]);
            request
                .headers_mut()
                .insert("host", "nekudot.example".parse().unwrap());
            request.headers_mut().insert(name, value.parse().unwrap());

            assert_eq!(
                console.send_request(request).await.status,
                403,
                "{path} with {name}: {value}"
            );
        }
    }
    assert_eq!(console.app.get_json(APPROVAL_URI).await["state"], "pending");
}

#[sqlx::test]
async fn wrong_credentials_give_no_cookie(pool: MySqlPool) {
    let console = Console::start(pool).await;

    for (email, password) in [(EMAIL, "wrong"), ("אחר@example.org", PASSWORD)] {
        let response = post_credentials(&console.app, email, password).await;

        assert_eq!(response.headers.get("set-cookie"), None);
        assert_eq!(
            response.list_texts("[role=alert]"),
            ["The email or the password is not right."]
        );
    }
}

#[sqlx::test]
async fn cookie_is_secure_unless_the_public_url_is_http(pool: MySqlPool) {
    let mut app = Console::start(pool).await.app;

    for (public_url, expected) in [
        ("", "HttpOnly; SameSite=Lax; Secure; Path=/publisher"),
        (
            "https://example.org",
            "HttpOnly; SameSite=Lax; Secure; Path=/publisher",
        ),
        (
            "http://localhost:4100",
            "HttpOnly; SameSite=Lax; Path=/publisher",
        ),
    ] {
        app = app.configure_publisher(|config| config.public_url = public_url.parse().ok());
        let response = post_credentials(&app, EMAIL, PASSWORD).await;

        let cookie = response.headers["set-cookie"].to_str().unwrap();
        assert_eq!(cookie.split_once("; ").unwrap().1, expected);
    }
}

#[sqlx::test]
async fn sign_in_continues_only_to_a_console_page(pool: MySqlPool) {
    let console = Console::start(pool).await;

    for (next, expected) in [
        ("/publisher/books", "/publisher/books"),
        ("//other.example", "/publisher/scans"),
        ("/publisher/..//other.example", "/publisher/scans"),
        ("/publisher/books\r\nx: y", "/publisher/scans"),
    ] {
        let fields = [("email", EMAIL), ("password", PASSWORD), ("next", next)];
        let response = console.post_form("/publisher/sign-in", &fields).await;

        assert_eq!(response.headers["location"], expected);
    }
}

async fn assert_signed_out(console: &Console) {
    let response = console.get_page("/publisher/books").await;
    assert_eq!(
        response.headers["location"],
        "/publisher/sign-in?next=/publisher/books"
    );
}

#[sqlx::test]
async fn sign_out_ends_the_session_on_every_instance(pool: MySqlPool) {
    let console = Console::start(pool).await;

    console.post_form("/publisher/sign-out", &[]).await;

    assert_signed_out(&Console {
        app: console.app.add_instance(),
        ..console
    })
    .await;
}

#[sqlx::test]
async fn new_password_ends_the_session(pool: MySqlPool) {
    let console = Console::start(pool).await;

    set_password(&console.app.pool, EMAIL, "another long password")
        .await
        .unwrap();

    assert_signed_out(&console).await;
}

#[sqlx::test]
async fn deleted_account_has_no_session(pool: MySqlPool) {
    let console = Console::start(pool).await;

    delete_account(&console.app.pool, EMAIL).await.unwrap();

    assert_signed_out(&console).await;
}

#[sqlx::test]
async fn page_is_closed_to_caches_other_origins_and_inline_scripts(pool: MySqlPool) {
    let headers = Console::start(pool)
        .await
        .get_page("/publisher/scans")
        .await
        .headers;

    assert_eq!(headers["cache-control"], "no-store");
    assert_eq!(headers.get("access-control-allow-origin"), None);
    let policy = headers["content-security-policy"].to_str().unwrap();
    assert!(
        policy.starts_with("default-src 'none'; script-src 'self';"),
        "{policy}"
    );
}

#[sqlx::test]
async fn form_over_64_kb_is_refused(pool: MySqlPool) {
    let app = Console::start(pool).await.app;

    assert_eq!(
        post_credentials(&app, EMAIL, &"a".repeat(65_536))
            .await
            .status,
        413
    );
}
