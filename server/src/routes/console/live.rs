//! The WebSocket that tells the queue page when to reload its list.

use std::time::Duration;

use axum::Extension;
use axum::extract::State;
use axum::extract::ws::{Message, WebSocket, WebSocketUpgrade};
use axum::http::header::{HOST, ORIGIN};
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use serde_json::json;

use crate::services::AppState;
use crate::services::publisher::changes::subscribe_to_changes;
use crate::services::publisher::sessions::{Session, is_session_active};

/// Shorter than the idle timeout of common proxies. The session is checked as often.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(20);
/// The page sends nothing but control frames.
const MAX_MESSAGE_BYTE_COUNT: usize = 1024;

pub async fn open_socket(
    State(state): State<AppState>,
    Extension(session): Extension<Session>,
    headers: HeaderMap,
    upgrade: WebSocketUpgrade,
) -> Response {
    if is_cross_origin(&state, &headers) {
        return StatusCode::FORBIDDEN.into_response();
    }
    upgrade
        .max_message_size(MAX_MESSAGE_BYTE_COUNT)
        .max_frame_size(MAX_MESSAGE_BYTE_COUNT)
        .on_upgrade(|socket| send_versions(state, session, socket))
}

/// A handshake is a GET, which `CsrfLayer` lets through, and browsers do not apply CORS to it.
fn is_cross_origin(state: &AppState, headers: &HeaderMap) -> bool {
    let Some(origin) = headers.get(ORIGIN) else {
        return false;
    };
    let origin = origin.to_str().unwrap_or_default();
    let is_own_host = origin
        .split_once("://")
        .is_some_and(|(_, authority)| headers.get(HOST).is_some_and(|host| host == authority));
    let public_url = state.publisher.public_url.as_ref();
    !is_own_host && public_url.is_none_or(|url| url.origin().ascii_serialization() != origin)
}

/// Sends the queue's version at once, at each change and at each heartbeat, until the session ends.
async fn send_versions(state: AppState, session: Session, mut socket: WebSocket) {
    let mut counters = subscribe_to_changes(&state);
    loop {
        let message = json!({ "version": counters.borrow_and_update().scans });
        if !is_session_active(&state, &session).await.unwrap_or(false) {
            // The page reconnects, and is then sent to sign in.
            socket.send(Message::Close(None)).await.ok();
            return;
        }
        if socket
            .send(Message::text(message.to_string()))
            .await
            .is_err()
        {
            return;
        }
        tokio::select! {
            _ = counters.changed() => {}
            () = tokio::time::sleep(HEARTBEAT_INTERVAL) => {}
            () = wait_until_closed(&mut socket) => return,
        }
    }
}

async fn wait_until_closed(socket: &mut WebSocket) {
    while let Some(Ok(_)) = socket.recv().await {}
}
