use axum::Json;
use axum::extract::Path;
use axum::extract::rejection::PathRejection;
use axum::http::header::{ACCEPT_RANGES, CONTENT_RANGE, ETAG, LINK};
use axum::http::{HeaderMap, HeaderValue, StatusCode};
use axum::response::{IntoResponse, Response};
use http_range_header::parse_range_header;

use super::downloads::{find_applicable_range, matches_cached_copy};
use super::{CacheHeader, REVALIDATED};
use crate::api::{Accent, ApiError, VoiceList};
use crate::error::AppResult;
use crate::services::voices;

/// Relative to `/voices/{accent}`.
const LICENSE_LINK: &str = "<license>; rel=\"license\"";

/// List the voice packs.
#[utoipa::path(
    get,
    path = "/voices",
    operation_id = "listVoices",
    responses(
        (status = OK, description = "One pack for each accent.", body = VoiceList),
        (status = "default", description = "An error.", body = ApiError),
    )
)]
pub async fn list_voices() -> (CacheHeader, Json<VoiceList>) {
    (REVALIDATED, Json(voices::list_voices()))
}

/// Get the copyright notice and the licence of the voice packs.
#[utoipa::path(
    get,
    path = "/voices/license",
    operation_id = "getVoiceLicense",
    responses((status = OK, description = "The text.", body = String, content_type = "text/plain"))
)]
pub async fn get_voice_license() -> (CacheHeader, &'static str) {
    (REVALIDATED, voices::LICENSE)
}

/// Get a voice pack, or one byte range of it. The `Link` header names its licence.
#[utoipa::path(
    get,
    path = "/voices/{accent}",
    operation_id = "getVoicePack",
    params(
        ("accent" = Accent, Path),
        ("Range" = Option<String>, Header, description = "One byte range.", example = "bytes=1000-1999"),
        ("If-Range" = Option<String>, Header, description = "`Range` applies only if this is the ETag, which is the quoted SHA-256."),
    ),
    responses(
        (status = OK, description = "The whole pack.", content_type = "application/octet-stream"),
        (status = PARTIAL_CONTENT, description = "The requested range.", content_type = "application/octet-stream"),
        (status = NOT_MODIFIED, description = "`If-None-Match` names the ETag."),
        (status = RANGE_NOT_SATISFIABLE, description = "The range is malformed or starts after the last byte."),
        (status = "default", description = "An error.", body = ApiError),
    )
)]
pub async fn get_voice_pack(
    path: Result<Path<String>, PathRejection>,
    headers: HeaderMap,
) -> AppResult<Response> {
    let pack = voices::require_pack(&path?.0)?;
    let sha256 = &pack.voice.sha256;
    let etag = HeaderValue::try_from(format!("\"{sha256}\"")).map_err(std::io::Error::other)?;
    let response = if matches_cached_copy(&headers, sha256) {
        StatusCode::NOT_MODIFIED.into_response()
    } else if let Some(range) = find_applicable_range(&headers, &etag) {
        build_range_response(pack.bytes, range)
    } else {
        pack.bytes.into_response()
    };
    let constant_headers = [(ACCEPT_RANGES, "bytes"), (LINK, LICENSE_LINK)];
    Ok((REVALIDATED, constant_headers, [(ETAG, etag)], response).into_response())
}

fn build_range_response(bytes: &'static [u8], header: &HeaderValue) -> Response {
    let byte_count = bytes.len();
    let ranges = parse_range_header(header.to_str().unwrap_or_default())
        .and_then(|ranges| ranges.validate(byte_count as u64));
    let Ok([range]) = ranges.as_deref() else {
        let content_range = [(CONTENT_RANGE, format!("bytes */{byte_count}"))];
        return (StatusCode::RANGE_NOT_SATISFIABLE, content_range).into_response();
    };
    let (first, last) = (*range.start() as usize, *range.end() as usize);
    let content_range = [(CONTENT_RANGE, format!("bytes {first}-{last}/{byte_count}"))];
    (
        StatusCode::PARTIAL_CONTENT,
        content_range,
        &bytes[first..=last],
    )
        .into_response()
}
