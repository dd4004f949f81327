//! HTTP handlers. Each parses its request and calls one service.

mod aliases;
mod books;
mod client;
pub(crate) mod console;
mod downloads;
mod health;
mod scans;
mod sections;
mod upload;
mod voices;
mod vowels;

use axum::Router;
use axum::http::header::CACHE_CONTROL;
use axum::http::{HeaderName, Method, Uri};
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::AppError;
use crate::services::AppState;

type CacheHeader = [(HeaderName, &'static str); 1];

const CACHEABLE: CacheHeader = [(CACHE_CONTROL, "public, max-age=3600, stale-if-error=604800")];
/// For what the publisher can change. The response cache drops such a response at each change.
const REVALIDATED: CacheHeader = [(CACHE_CONTROL, "public, no-cache")];
const UNCACHEABLE: CacheHeader = [(CACHE_CONTROL, "no-store")];

#[derive(OpenApi)]
#[openapi(info(title = "Nekudot API"))]
struct ApiDocument;

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = register_routes()
        .merge(register_upload_routes())
        .into_openapi();
    // utoipa fills this from Cargo.toml even where the package names no licence.
    document.info.license = None;
    document
}

pub(crate) fn create_api_router() -> Router<AppState> {
    Router::from(register_routes())
        .fallback(reject_unknown_route)
        .method_not_allowed_fallback(reject_method)
}

/// An upload can take longer than the request timeout, so these routes time out only when idle.
pub(crate) fn create_upload_router() -> Router<AppState> {
    Router::from(register_upload_routes()).method_not_allowed_fallback(reject_method)
}

fn register_upload_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(scans::receive_scan))
}

fn register_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(health::get_health))
        .routes(routes!(books::get_catalog))
        .routes(routes!(books::get_book_contents))
        .routes(routes!(aliases::get_aliases))
        .routes(routes!(sections::get_section))
        .routes(routes!(downloads::get_download_status))
        .routes(routes!(downloads::get_download_file))
        .routes(routes!(scans::get_approval))
        .routes(routes!(voices::list_voices))
        .routes(routes!(voices::get_voice_license))
        .routes(routes!(voices::get_voice_pack))
        .routes(routes!(vowels::vowelize_section))
}

async fn reject_unknown_route(uri: Uri) -> AppError {
    AppError::NotFound {
        resource: "route",
        id: uri.path().to_owned(),
    }
}

async fn reject_method(method: Method) -> AppError {
    AppError::MethodNotAllowed(method.to_string())
}
