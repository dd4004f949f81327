use std::io::Write;
use std::net::TcpListener;
use std::process::{Command, Stdio};

use sqlx::{ConnectOptions, MySqlPool};

use crate::support::console::{EMAIL, PASSWORD, post_credentials};
use crate::support::{SIGNING_KEY, TestApp};

fn create_command() -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_nekudot-server"));
    command.env_clear();
    command
}

#[test]
fn committed_openapi_document_is_current() {
    let output = create_command().arg("print-openapi").output().unwrap();

    assert!(
        output.stdout == include_bytes!("../../openapi.json"),
        "openapi.json is stale; run `npm run generate:api`"
    );
}

#[test]
fn unreachable_database_gives_one_line_without_the_password() {
    let closed_address = TcpListener::bind("127.0.0.1:0")
        .unwrap()
        .local_addr()
        .unwrap();

    let output = create_command()
        .env(
            "DATABASE_URL",
            format!("mysql://reader:secret@{closed_address}/nekudot"),
        )
        .env("PUBLISHER_SIGNING_KEY", SIGNING_KEY)
        .env("SEFARIA_BASE_URL", format!("http://{closed_address}"))
        .output()
        .unwrap();

    let message = String::from_utf8(output.stderr).unwrap();
    assert_eq!(
        (output.status.code(), message.lines().count()),
        (Some(1), 1)
    );
    assert!(
        message.contains("start MySQL") && !message.contains("secret"),
        "{message}"
    );
}

#[test]
fn server_refuses_a_missing_or_weak_signing_key() {
    for key in [
        None,
        Some(""),
        Some("short-secret"),
        Some(&*"ab".repeat(32)),
    ] {
        let output = create_command()
            .env("DATABASE_URL", "not used")
            .envs(key.map(|key| ("PUBLISHER_SIGNING_KEY", key)))
            .output()
            .unwrap();

        assert_eq!(
            (
                output.status.code(),
                str::from_utf8(&output.stderr).unwrap()
            ),
            (
                Some(1),
                "error: PUBLISHER_SIGNING_KEY must be at least 32 random characters: create one with `openssl rand -hex 32`\n"
            )
        );
    }
}

/// Returns the standard error of `publisher create`.
fn run_create_command(pool: &MySqlPool, email: &str, password: &str) -> String {
    let mut child = create_command()
        .args(["publisher", "create", email])
        .env(
            "DATABASE_URL",
            pool.connect_options().to_url_lossy().as_str(),
        )
        .stdin(Stdio::piped())
        .stderr(Stdio::piped())
        .spawn()
        .unwrap();
    writeln!(child.stdin.take().unwrap(), "{password}").unwrap();
    String::from_utf8(child.wait_with_output().unwrap().stderr).unwrap()
}

#[sqlx::test]
async fn created_account_can_sign_in(pool: MySqlPool) {
    run_create_command(&pool, &EMAIL.to_uppercase(), PASSWORD);

    let response = post_credentials(&TestApp::start(pool, &[]).await, EMAIL, PASSWORD).await;

    assert_eq!(response.headers["location"], "/publisher/scans");
}

#[sqlx::test]
async fn short_password_creates_no_account(pool: MySqlPool) {
    assert_eq!(
        run_create_command(&pool, EMAIL, "short"),
        "error: password must have at least 12 characters\n"
    );
}
