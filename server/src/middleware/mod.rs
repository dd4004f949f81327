//! Orders the middleware around the router.

mod encoded_response;
mod response_cache;

use std::any::Any;
use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use axum::extract::Request;
use axum::http::Method;
use axum::http::header::{
    ACCEPT_RANGES, CONTENT_RANGE, ETAG, IF_NONE_MATCH, IF_RANGE, RANGE, RETRY_AFTER,
};
use axum::middleware::{Next, from_fn};
use axum::response::{IntoResponse, Response};
use tower::{Service, service_fn};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::{self, CorsLayer};

use self::response_cache::ResponseCache;
use crate::error::AppError;
use crate::routes::create_router;
use crate::services::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);
const PREFLIGHT_LIFETIME: Duration = Duration::from_secs(86_400);

/// From the outside in: response cache, CORS, panic handler, timeout, router.
/// The CORS headers are the same for every origin, so they are cached with the response.
/// There is no request log, so no client address or user agent is recorded.
pub fn create_service(
    state: AppState,
) -> impl Service<Request, Response = Response, Error = Infallible, Future: Send>
+ Clone
+ Send
+ Sync
+ 'static {
    let router = create_router(state)
        .layer(from_fn(enforce_timeout))
        .layer(CatchPanicLayer::custom(convert_panic))
        .layer(create_cors_layer());
    let cache = Arc::new(ResponseCache::new(router));
    service_fn(move |request| {
        let cache = cache.clone();
        async move { Ok(cache.handle_request(request).await) }
    })
}

fn create_cors_layer() -> CorsLayer {
    CorsLayer::new()
        .allow_origin(cors::Any)
        .allow_methods([Method::GET, Method::HEAD])
        .allow_headers([IF_NONE_MATCH, IF_RANGE, RANGE])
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
