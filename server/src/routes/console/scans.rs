//! One page of a scan beside its text.

use askama::Template;
use axum::body::Body;
use axum::extract::{Path, Query, Request, State};
use axum::http::header::{CONTENT_TYPE, ETAG};
use axum::response::IntoResponse;
use serde::Deserialize;
use tower_http::services::ServeFile;

use super::page::{Notice, PageResult, render_page};
use crate::api::ApprovalState;
use crate::models::scan::ScanRecord;
use crate::services::AppState;
use crate::services::publisher::scans::{self, PagePassage};

#[derive(Deserialize)]
pub struct ScanQuery {
    page: Option<u32>,
    /// The revision on the page that linked here.
    revision: Option<u32>,
    notice: Option<Notice>,
}

#[derive(Template)]
#[template(path = "scan.html")]
struct ScanPage {
    notice: Option<Notice>,
    scan: ScanRecord,
    has_new_revision: bool,
    page_number: u32,
    passages: Vec<PagePassage>,
}

pub async fn show_scan(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(query): Query<ScanQuery>,
) -> PageResult {
    let scan = scans::get_scan(&state, &id).await?;
    let page_number = query.page.unwrap_or(1).clamp(1, scan.page_count);
    render_page(ScanPage {
        notice: query.notice,
        has_new_revision: query
            .revision
            .is_some_and(|revision| revision != scan.revision),
        page_number,
        passages: scans::list_page_passages(&state, &scan, page_number - 1).await?,
        scan,
    })
}

pub async fn get_page_image(
    State(state): State<AppState>,
    Path((id, page_index)): Path<(String, u32)>,
) -> PageResult {
    let scan = scans::get_scan(&state, &id).await?;
    let (path, media_type) = scans::get_page_image(&state, &scan, page_index).await?;
    let response = ServeFile::new(path)
        .try_call(Request::new(Body::empty()))
        .await?;
    // The response cache streams a response that has its own ETag.
    let headers = [
        (CONTENT_TYPE, media_type.to_owned()),
        (ETAG, format!("\"{}\"", scan.content_id)),
    ];
    Ok((headers, response.map(Body::new)).into_response())
}
