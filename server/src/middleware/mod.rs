//! Orders the middleware around the router.

mod console_guards;
mod encoded_response;
mod response_cache;

use std::any::Any;
use std::convert::Infallible;
use std::net::IpAddr;
use std::sync::Arc;
use std::time::Duration;

use axum::extract::{DefaultBodyLimit, Request};
use axum::http::Method;
use axum::http::header::{
    ACCEPT_RANGES, CONTENT_RANGE, CONTENT_TYPE, ETAG, IF_NONE_MATCH, IF_RANGE, RANGE, RETRY_AFTER,
};
use axum::middleware::{Next, from_fn};
use axum::response::{IntoResponse, Response};
use tower::{Service, service_fn};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::{self, CorsLayer};

use self::console_guards::guard_console;
use self::response_cache::ResponseCache;
use crate::error::AppError;
use crate::routes::{console, create_api_router, create_upload_router};
use crate::services::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);
/// Applies to every route but the uploads, which have their own limits.
const MAX_BODY_BYTE_COUNT: usize = 64 * 1024;
const PREFLIGHT_LIFETIME: Duration = Duration::from_secs(86_400);

/// The address of the connection's other end, which can be a proxy.
#[derive(Clone, Copy)]
pub(crate) struct PeerAddress(pub IpAddr);

#[derive(Clone)]
pub struct HttpService(Arc<ResponseCache>);

impl HttpService {
    /// From the outside in: response cache, CORS, panic handler, timeout, router. The console has its own
    /// guards in place of CORS, and only its anonymous routes have the timeout, because a large book takes longer.
    /// The CORS headers are the same for every origin, so they are cached with the response.
    /// There is no request log, so no client address or user agent is recorded.
    pub fn new(state: AppState) -> Self {
        let api = create_api_router()
            .layer(from_fn(enforce_timeout))
            .merge(create_upload_router())
            .layer(CatchPanicLayer::custom(convert_panic))
            .layer(create_cors_layer());
        let console = console::create_anonymous_router()
            .route_layer(from_fn(enforce_timeout))
            .merge(console::create_signed_in_router(&state))
            .route_layer(CatchPanicLayer::custom(convert_panic));
        let router = api
            .merge(guard_console(console))
            .layer(DefaultBodyLimit::max(MAX_BODY_BYTE_COUNT))
            .with_state(state.clone());
        Self(Arc::new(ResponseCache::new(router, state)))
    }

    /// Returns the service of one connection. Unlike `ConnectInfo`, it costs a cached response nothing.
    pub fn connect_peer(
        &self,
        peer_address: IpAddr,
    ) -> impl Service<Request, Response = Response, Error = Infallible, Future: Send>
    + Clone
    + Send
    + Sync
    + use<> {
        let cache = self.0.clone();
        service_fn(move |request| {
            let cache = cache.clone();
            async move {
                Ok(cache
                    .handle_request(request, PeerAddress(peer_address))
                    .await)
            }
        })
    }
}

fn create_cors_layer() -> CorsLayer {
    CorsLayer::new()
        .allow_origin(cors::Any)
        .allow_methods([Method::GET, Method::HEAD, Method::POST])
        .allow_headers([CONTENT_TYPE, IF_NONE_MATCH, IF_RANGE, RANGE])
        .expose_headers([ACCEPT_RANGES, CONTENT_RANGE, ETAG, RETRY_AFTER])
        .max_age(PREFLIGHT_LIFETIME)
}

async fn enforce_timeout(request: Request, next: Next) -> Response {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .unwrap_or_else(|_| {
            AppError::RequestTimeout {
                timeout_seconds: REQUEST_TIMEOUT.as_secs(),
            }
            .into_response()
        })
}

fn convert_panic(_payload: Box<dyn Any + Send>) -> Response {
    AppError::Internal("request handler panicked".to_owned()).into_response()
}
