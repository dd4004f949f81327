use axum::Json;
use axum::extract::State;
use axum::extract::rejection::JsonRejection;

use super::sections::validate_commentator_count;
use crate::api::{ApiError, Section, VowelizeRequest};
use crate::error::AppResult;
use crate::services::{AppState, vowels};

/// Get a section with vowels added to every Hebrew word that lacks them.
#[utoipa::path(
    post,
    path = "/vowelise",
    operation_id = "vowelizeSection",
    request_body = VowelizeRequest,
    responses(
        (status = OK, description = "The section with all the requested layers. Its spans fit the new text.", body = Section),
        (status = FORBIDDEN, description = "`not_approved`: the scan is pending or declined.", body = ApiError),
        (status = SERVICE_UNAVAILABLE, description = "`model_not_ready`: the first model is being trained; see `Retry-After`.", body = ApiError),
        (status = "default", description = "An error, also if a layer failed to load.", body = ApiError),
    )
)]
pub async fn vowelize_section(
    State(state): State<AppState>,
    body: Result<Json<VowelizeRequest>, JsonRejection>,
) -> AppResult<Json<Section>> {
    let Json(request) = body?;
    validate_commentator_count(request.commentator_ids.len())?;
    Ok(Json(vowels::vowelize_section(&state, &request).await?))
}
