use axum::Json;
use axum::extract::rejection::{PathRejection, QueryRejection};
use axum::extract::{Path, Query, State};
use serde::Deserialize;

use super::{CACHEABLE, CacheHeader, REVALIDATED, UNCACHEABLE};
use crate::api::{ApiError, Section};
use crate::error::{AppError, AppResult};
use crate::services::publisher::library;
use crate::services::{AppState, section};

/// Nine cycles of thirty layers.
const MAX_COMMENTATOR_COUNT: usize = 270;

#[derive(Deserialize)]
pub struct CommentatorQuery {
    #[serde(default)]
    pub(super) commentators: String,
}

/// Get a section with its translation, its quoted verses and the named commentaries.
#[utoipa::path(
    get,
    path = "/sections/{id}",
    operation_id = "getSection",
    params(
        ("id" = String, Path, description = "Section id.", example = "berakhot.2a"),
        (
            "commentators" = Option<String>,
            Query,
            description = "Up to 270 commentator ids, separated by commas. Ids that do not apply to the book are ignored.",
            example = "rashi,tosafot",
        ),
    ),
    responses(
        (
            status = OK,
            description = "The section. `Cache-Control: no-store` means that a failure left out some layers.",
            body = Section,
        ),
        (status = "default", description = "An error.", body = ApiError),
    )
)]
pub async fn get_section(
    State(state): State<AppState>,
    path: Result<Path<String>, PathRejection>,
    query: Result<Query<CommentatorQuery>, QueryRejection>,
) -> AppResult<(CacheHeader, Json<Section>)> {
    let (Path(id), Query(query)) = (path?, query?);
    let commentator_ids = parse_commentator_ids(&query.commentators)?;
    if library::is_publisher_id(&id) {
        return Ok((REVALIDATED, Json(library::get_section(&state, &id).await?)));
    }
    let loaded = section::get_section(&state, &id, &commentator_ids).await?;
    let cache_header = if loaded.layer_error.is_none() {
        CACHEABLE
    } else {
        UNCACHEABLE
    };
    Ok((cache_header, Json(loaded.section)))
}

pub(super) fn parse_commentator_ids(list: &str) -> AppResult<Vec<&str>> {
    let ids: Vec<&str> = list
        .split(',')
        .map(str::trim)
        .filter(|id| !id.is_empty())
        .collect();
    validate_commentator_count(ids.len())?;
    Ok(ids)
}

pub(super) fn validate_commentator_count(id_count: usize) -> AppResult<()> {
    if id_count > MAX_COMMENTATOR_COUNT {
        let message =
            format!("commentators has {id_count} ids; the limit is {MAX_COMMENTATOR_COUNT}");
        return Err(AppError::InvalidRequest(message));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn commentator_ids_survive_any_separators(ids in prop::collection::vec("[a-zא-ת-]{1,9}", 0..20), separator in " ?,{1,2} ?") {
            let list = ids.join(&separator);

            prop_assert_eq!(parse_commentator_ids(&list).unwrap(), ids);
        }
    }
}
