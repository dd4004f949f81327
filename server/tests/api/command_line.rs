use std::net::TcpListener;
use std::process::Command;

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
