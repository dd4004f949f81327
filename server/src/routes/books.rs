use axum::Json;
use axum::extract::rejection::PathRejection;
use axum::extract::{Path, State};

use super::{CACHEABLE, CacheHeader, REVALIDATED, UNCACHEABLE};
use crate::api::{ApiError, BookContents, Catalog};
use crate::error::AppResult;
use crate::services::publisher::library;
use crate::services::{AppState, catalog, contents};

/// List every category, book and commentator.
#[utoipa::path(
    get,
    path = "/books",
    operation_id = "getCatalog",
    responses(
        (status = OK, description = "The catalogue. `Cache-Control: no-store` means that it lacks the provider's books.", body = Catalog),
        (status = "default", description = "An error.", body = ApiError),
    )
)]
pub async fn get_catalog(State(state): State<AppState>) -> AppResult<(CacheHeader, Json<Catalog>)> {
    let loaded = catalog::list_books(&state).await?;
    let cache_header = if loaded.is_complete {
        REVALIDATED
    } else {
        UNCACHEABLE
    };
    Ok((cache_header, Json(loaded.catalog)))
}

/// List the sections of a book.
#[utoipa::path(
    get,
    path = "/books/{id}/sections",
    operation_id = "getBookContents",
    params(("id" = String, Path, description = "Book id.", example = "berakhot")),
    responses(
        (status = OK, description = "The table of contents.", body = BookContents),
        (status = "default", description = "An error.", body = ApiError),
    )
)]
pub async fn get_book_contents(
    State(state): State<AppState>,
    path: Result<Path<String>, PathRejection>,
) -> AppResult<(CacheHeader, Json<BookContents>)> {
    let Path(id) = path?;
    if library::is_publisher_id(&id) {
        return Ok((REVALIDATED, Json(library::get_contents(&state, &id).await?)));
    }
    Ok((CACHEABLE, Json(contents::get_contents(&state, &id).await?)))
}
