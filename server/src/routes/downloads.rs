use axum::Json;
use axum::body::Body;
use axum::extract::rejection::{PathRejection, QueryRejection};
use axum::extract::{Path, Query, Request, State};
use axum::http::header::{CACHE_CONTROL, ETAG, IF_NONE_MATCH, IF_RANGE, LAST_MODIFIED, RANGE};
use axum::http::{HeaderMap, HeaderValue, StatusCode};
use axum::response::{IntoResponse, Response};
use tower_http::services::ServeFile;

use super::sections::{CommentatorQuery, parse_commentator_ids};
use super::{CacheHeader, UNCACHEABLE};
use crate::api::{ApiError, DownloadStatus};
use crate::error::AppResult;
use crate::services::publisher::library;
use crate::services::{AppState, download};

const IMMUTABLE: HeaderValue =
    HeaderValue::from_static("public, max-age=31536000, immutable, no-transform");

/// List the files of a book's download, and start building them if they do not exist.
#[utoipa::path(
    get,
    path = "/books/{id}/download",
    operation_id = "getDownloadStatus",
    params(
        ("id" = String, Path, description = "Book id.", example = "berakhot"),
        (
            "commentators" = Option<String>,
            Query,
            description = "Up to 270 commentator ids, separated by commas. Ids that do not apply to the book are ignored.",
            example = "rashi,tosafot",
        ),
    ),
    responses(
        (status = OK, description = "The files are ready.", body = DownloadStatus),
        (status = ACCEPTED, description = "The files are being built.", body = DownloadStatus),
        (status = "default", description = "An error. After a failed build, the next request starts another.", body = ApiError),
    )
)]
pub async fn get_download_status(
    State(state): State<AppState>,
    path: Result<Path<String>, PathRejection>,
    query: Result<Query<CommentatorQuery>, QueryRejection>,
) -> AppResult<(StatusCode, CacheHeader, Json<DownloadStatus>)> {
    let (Path(id), Query(query)) = (path?, query?);
    let commentator_ids = parse_commentator_ids(&query.commentators)?;
    let status = if library::is_publisher_id(&id) {
        let manifest = library::get_download_manifest(&state, &id).await?;
        DownloadStatus::Ready { manifest }
    } else {
        download::get_download_status(&state, &id, &commentator_ids).await?
    };
    let status_code = match status {
        DownloadStatus::Preparing => StatusCode::ACCEPTED,
        DownloadStatus::Ready { .. } => StatusCode::OK,
    };
    Ok((status_code, UNCACHEABLE, Json(status)))
}

/// Get an immutable download file, or one byte range of it.
#[utoipa::path(
    get,
    path = "/downloads/{sha256}",
    operation_id = "getDownloadFile",
    params(
        ("sha256" = String, Path, description = "SHA-256 of the file. In quotes, it is also the ETag."),
        ("Range" = Option<String>, Header, description = "One byte range.", example = "bytes=1000-1999"),
        ("If-Range" = Option<String>, Header, description = "`Range` applies only if this is the ETag."),
    ),
    responses(
        (status = OK, description = "The whole file.", content_type = "application/octet-stream"),
        (status = PARTIAL_CONTENT, description = "The requested range.", content_type = "application/octet-stream"),
        (status = NOT_MODIFIED, description = "`If-None-Match` names the ETag."),
        (status = RANGE_NOT_SATISFIABLE, description = "The range is malformed or starts after the last byte."),
        (status = "default", description = "An error. A file that a newer edition replaced is `not_found`.", body = ApiError),
    )
)]
pub async fn get_download_file(
    State(state): State<AppState>,
    path: Result<Path<String>, PathRejection>,
    headers: HeaderMap,
) -> AppResult<Response> {
    let Path(sha256) = path?;
    let file_path = download::files::require_file_path(&state, &sha256).await?;
    let etag = HeaderValue::try_from(format!("\"{sha256}\"")).map_err(std::io::Error::other)?;

    let mut response = if matches_cached_copy(&headers, &sha256) {
        StatusCode::NOT_MODIFIED.into_response()
    } else {
        let request = build_file_request(&headers, &etag);
        let response = ServeFile::new(file_path).try_call(request).await?;
        response.map(Body::new)
    };
    if !response.status().is_client_error() {
        response.headers_mut().insert(CACHE_CONTROL, IMMUTABLE);
    }
    response.headers_mut().insert(ETAG, etag);
    // The hash is the only validator. A file that is built again has a new modification time.
    response.headers_mut().remove(LAST_MODIFIED);
    Ok(response)
}

pub(super) fn matches_cached_copy(headers: &HeaderMap, sha256: &str) -> bool {
    let mut values = headers.get_all(IF_NONE_MATCH).iter();
    values.any(|value| {
        value
            .to_str()
            .is_ok_and(|tags| tags == "*" || tags.contains(sha256))
    })
}

/// `ServeFile` ignores `If-Range`, so it receives `Range` only if the validator matches.
fn build_file_request(headers: &HeaderMap, etag: &HeaderValue) -> Request {
    let mut request = Request::new(Body::empty());
    if let Some(range) = find_applicable_range(headers, etag) {
        request.headers_mut().insert(RANGE, range.clone());
    }
    request
}

pub(super) fn find_applicable_range<'a>(
    headers: &'a HeaderMap,
    etag: &HeaderValue,
) -> Option<&'a HeaderValue> {
    let is_current = headers.get(IF_RANGE).is_none_or(|tag| tag == etag);
    headers.get(RANGE).filter(|_| is_current)
}
