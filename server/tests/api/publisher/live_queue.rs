use std::net::Ipv4Addr;

use axum::ServiceExt;
use futures_util::StreamExt;
use nekudot_server::services::publisher::changes::refresh_counters;
use serde_json::json;
use sqlx::MySqlPool;
use tokio::net::{TcpListener, TcpStream};
use tokio_tungstenite::tungstenite::{ClientRequestBuilder, Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::access::list_invalid_cookies;
use crate::support::TestApp;
use crate::support::console::Console;
use crate::support::scan::send_scan;

type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

/// Serves `app` on a loopback port and connects to it. Returns the status of a refused handshake.
async fn open_socket(app: &TestApp, cookie: &str, origin: Option<&str>) -> Result<Socket, u16> {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    let service = app.service.connect_peer(Ipv4Addr::LOCALHOST.into());
    tokio::spawn(axum::serve(listener, service.into_make_service()).into_future());
    let request =
        ClientRequestBuilder::new(format!("ws://{address}/publisher/live").parse().unwrap())
            .with_header("cookie", cookie)
            .with_header(
                "origin",
                origin.map_or(format!("http://{address}"), str::to_owned),
            );
    match connect_async(request).await {
        Ok((socket, _)) => Ok(socket),
        Err(Error::Http(response)) => Err(response.status().as_u16()),
        Err(error) => panic!("handshake failed: {error}"),
    }
}

async fn read_message(socket: &mut Socket) -> Message {
    socket.next().await.unwrap().unwrap()
}

#[sqlx::test]
async fn socket_refuses_a_missing_expired_or_forged_token(pool: MySqlPool) {
    let console = Console::start(pool).await;

    for cookie in list_invalid_cookies(&console) {
        assert_eq!(
            open_socket(&console.app, &cookie, None).await.err(),
            Some(401),
            "{cookie}"
        );
    }
}

#[sqlx::test]
async fn socket_refuses_another_origin(pool: MySqlPool) {
    let console = Console::start(pool).await;

    let result = open_socket(&console.app, &console.cookie, Some("https://other.example")).await;

    assert_eq!(result.err(), Some(403));
}

#[sqlx::test]
async fn socket_reports_a_scan_that_another_instance_received(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let mut socket = open_socket(&console.app, &console.cookie, None)
        .await
        .unwrap();
    assert_eq!(
        read_message(&mut socket).await,
        Message::text(r#"{"version":0}"#)
    );

    send_scan(&console.app.add_instance(), json!({})).await;
    refresh_counters(&console.app.state).await.unwrap();

    assert_eq!(
        read_message(&mut socket).await,
        Message::text(r#"{"version":1}"#)
    );
}

#[sqlx::test]
async fn socket_reports_nothing_after_sign_out(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let mut socket = open_socket(&console.app, &console.cookie, None)
        .await
        .unwrap();
    read_message(&mut socket).await;

    console.post_form("/publisher/sign-out", &[]).await;
    send_scan(&console.app, json!({})).await;

    assert_eq!(read_message(&mut socket).await, Message::Close(None));
}
