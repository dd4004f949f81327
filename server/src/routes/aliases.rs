use axum::Json;
use axum::extract::State;
use axum::http::header::CACHE_CONTROL;

use super::{CACHEABLE, CacheHeader};
use crate::api::{AliasCatalog, ApiError};
use crate::error::AppResult;
use crate::services::{AppState, aliases};

const BRIEFLY_CACHEABLE: CacheHeader = [(CACHE_CONTROL, "public, max-age=5")];

/// List the title variants, named sections and address ranges of every book.
#[utoipa::path(
    get,
    path = "/aliases",
    operation_id = "getAliases",
    responses(
        (status = OK, description = "The aliases gathered so far.", body = AliasCatalog),
        (status = "default", description = "An error.", body = ApiError),
    )
)]
pub async fn get_aliases(
    State(state): State<AppState>,
) -> AppResult<(CacheHeader, Json<AliasCatalog>)> {
    let aliases = aliases::get_alias_catalog(&state).await?;
    let cache_header = if aliases.is_complete {
        CACHEABLE
    } else {
        BRIEFLY_CACHEABLE
    };
    Ok((cache_header, Json(aliases)))
}
