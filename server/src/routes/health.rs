use axum::Json;
use axum::extract::State;

use super::{CacheHeader, UNCACHEABLE};
use crate::api::{ApiError, Health};
use crate::error::AppResult;
use crate::services::{AppState, health};

/// Check that the server can reach its database.
#[utoipa::path(
    get,
    path = "/health",
    operation_id = "getHealth",
    responses(
        (status = OK, description = "The database answers.", body = Health),
        (status = "default", description = "503 if the database is down.", body = ApiError),
    )
)]
pub async fn get_health(State(state): State<AppState>) -> AppResult<(CacheHeader, Json<Health>)> {
    Ok((UNCACHEABLE, Json(health::check_health(&state).await?)))
}
