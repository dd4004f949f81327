use axum::Json;
use axum::extract::rejection::PathRejection;
use axum::extract::{Path, Request, State};
use utoipa::ToSchema;

use super::upload::Upload;
use super::{CacheHeader, UNCACHEABLE};
use crate::api::{ApiError, Approval, ScanManifest};
use crate::error::{AppError, AppResult};
use crate::publishing::MEGABYTE;
use crate::services::AppState;
use crate::services::publisher::rate_limit::ClientKey;
use crate::services::publisher::scan_upload::{ScanUpload, admit_upload};
use crate::services::publisher::scans;

pub(super) const MAX_UPLOAD_BYTE_COUNT: u64 = 500 * MEGABYTE;
const MAX_MANIFEST_BYTE_COUNT: u64 = 32 * MEGABYTE;

/// The fields of `POST /scans`, in this order.
#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "only describes the body, which is read as a stream"
)]
struct ScanForm {
    manifest: ScanManifest,
    /// `pageCount` PNG or JPEG images.
    #[schema(format = Binary)]
    page: Vec<String>,
}

/// Send a scan to the publisher.
///
/// The same or a lower revision changes nothing. A higher one replaces the scan and makes it pending.
#[utoipa::path(
    post,
    path = "/scans",
    operation_id = "sendScan",
    request_body(content = inline(ScanForm), content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The state of the stored revision.", body = Approval),
        (status = INSUFFICIENT_STORAGE, description = "`storage_full`: the scan does not fit now; see `Retry-After`.", body = ApiError),
        (status = "default", description = "An error. Nothing was stored.", body = ApiError),
    )
)]
pub async fn receive_scan(
    State(state): State<AppState>,
    client: ClientKey,
    request: Request,
) -> AppResult<(CacheHeader, Json<Approval>)> {
    let mut upload = Upload::start(request, MAX_UPLOAD_BYTE_COUNT).await?;
    admit_upload(&state, client, upload.declared_byte_count).await?;
    let manifest = upload
        .read_field()
        .await?
        .filter(|field| field.name() == "manifest");
    let manifest = manifest.ok_or_else(create_field_error)?;
    let mut scan = ScanUpload::start(&state, manifest.into_chunks(MAX_MANIFEST_BYTE_COUNT)).await?;
    while let Some(field) = upload.read_field().await? {
        if field.name() != "page" {
            return Err(create_field_error());
        }
        scan.add_page(field.into_chunks(MAX_UPLOAD_BYTE_COUNT))
            .await?;
    }
    Ok((UNCACHEABLE, Json(scan.finish(&state).await?)))
}

/// Get the publisher's decision on a scan that was sent.
#[utoipa::path(
    get,
    path = "/books/{id}/approval",
    operation_id = "getApproval",
    params(("id" = String, Path, description = "`bookId` of the scan.")),
    responses(
        (status = OK, description = "The state of the stored revision.", body = Approval),
        (status = "default", description = "An error. An unknown or deleted scan is `not_found`.", body = ApiError),
    )
)]
pub async fn get_approval(
    State(state): State<AppState>,
    path: Result<Path<String>, PathRejection>,
) -> AppResult<(CacheHeader, Json<Approval>)> {
    let Path(id) = path?;
    Ok((UNCACHEABLE, Json(scans::get_approval(&state, &id).await?)))
}

fn create_field_error() -> AppError {
    AppError::InvalidRequest(
        "body must have the field manifest, then only fields named page".to_owned(),
    )
}
