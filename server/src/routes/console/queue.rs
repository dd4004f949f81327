//! The list of received scans.

use askama::Template;
use axum::extract::{Query, State};
use serde::Deserialize;

use super::page::{Notice, PageResult, render_page};
use crate::api::ApprovalState;
use crate::models::scan::ScanRecord;
use crate::publishing::MEGABYTE;
use crate::routes::scans::MAX_UPLOAD_BYTE_COUNT;
use crate::services::AppState;
use crate::services::publisher::changes::subscribe_to_changes;
use crate::services::publisher::scan_quota::read_free_byte_count;
use crate::services::publisher::scans::{count_scans, list_scans};

const SCANS_PER_PAGE: u32 = 50;

#[derive(Deserialize)]
pub struct QueueQuery {
    #[serde(default)]
    state: ApprovalState,
    page: Option<u32>,
    notice: Option<Notice>,
}

#[derive(Template)]
#[template(path = "queue.html")]
struct QueuePage {
    notice: Option<Notice>,
    version: u64,
    filter: ApprovalState,
    counts: Vec<(ApprovalState, u32)>,
    scans: Vec<ScanRecord>,
    page_number: u32,
    page_count: u32,
    free_byte_count: u64,
}

impl QueuePage {
    /// Returns the free megabytes, once they are too few for the largest upload.
    fn find_low_free_space(&self) -> Option<u64> {
        (self.free_byte_count < MAX_UPLOAD_BYTE_COUNT).then_some(self.free_byte_count / MEGABYTE)
    }
}

pub async fn show_queue(
    State(state): State<AppState>,
    Query(query): Query<QueueQuery>,
) -> PageResult {
    // Read before the list, so that a change between the two makes the page reload.
    let version = subscribe_to_changes(&state).borrow().scans;
    let mut counts = Vec::new();
    let mut page_count = 1;
    for approval_state in [
        ApprovalState::Pending,
        ApprovalState::Approved,
        ApprovalState::Declined,
    ] {
        let count = count_scans(&state, approval_state).await?;
        if approval_state == query.state {
            page_count = count.div_ceil(SCANS_PER_PAGE).max(1);
        }
        counts.push((approval_state, count));
    }
    let page_number = query.page.unwrap_or(1).clamp(1, page_count);
    let offset = (page_number - 1) * SCANS_PER_PAGE;
    render_page(QueuePage {
        notice: query.notice,
        version,
        filter: query.state,
        counts,
        scans: list_scans(&state, query.state, offset, SCANS_PER_PAGE).await?,
        page_number,
        page_count,
        free_byte_count: read_free_byte_count(&state).await?,
    })
}
