//! Reads stored scans and records the publisher's decisions.

use std::path::PathBuf;

use imagesize::ImageType;
use sqlx::MySqlExecutor;
use tokio::io::AsyncReadExt;

use super::changes::commit_change;
use super::content::{delete_content, get_content_directory, get_page_path, read_text};
use super::library::read_section;
use crate::api::{Approval, ApprovalState, Book, Section, Source};
use crate::error::{AppError, AppResult};
use crate::models::change::{Topic, begin_change};
use crate::models::scan::{self as model, ScanRecord};
use crate::services::AppState;

const SCAN_CATEGORY_ID: &str = "scans";
const IMAGE_SIGNATURE_BYTE_COUNT: usize = 12;

/// The paragraphs of one section that start on one page.
pub(crate) struct PagePassage {
    /// The labels of the section's group and of the section. Empty if the section started on an earlier page.
    pub labels: Vec<String>,
    pub texts: Vec<String>,
}

pub(crate) async fn get_approval(state: &AppState, id: &str) -> AppResult<Approval> {
    let scan = get_scan(state, id).await?;
    Ok(Approval {
        tts_approved: scan.state == ApprovalState::Approved,
        state: scan.state,
        revision: scan.revision,
    })
}

/// Fails with `NotApproved` for a pending or declined scan, and `NotFound` for an unknown scan or section.
/// Every paragraph has `text_he`, exactly as it was sent. No GET route may serve the result.
pub async fn get_approved_section(
    state: &AppState,
    book_id: &str,
    section_id: &str,
) -> AppResult<Section> {
    let scan = get_scan(state, book_id).await?;
    if scan.state != ApprovalState::Approved {
        return Err(AppError::NotApproved { id: scan.id });
    }
    let book = Book {
        id: scan.id,
        title_en: scan.title.clone(),
        title_he: scan.title,
        category_id: SCAN_CATEGORY_ID.to_owned(),
        order: 0,
        source: Source::Scan,
    };
    read_section(state, book, &scan.content_id, section_id).await
}

pub(crate) async fn get_scan(state: &AppState, id: &str) -> AppResult<ScanRecord> {
    require_scan(&state.pool, id).await
}

pub(crate) async fn list_scans(
    state: &AppState,
    approval_state: ApprovalState,
    offset: u32,
    limit: u32,
) -> AppResult<Vec<ScanRecord>> {
    Ok(model::list_scans(&state.pool, approval_state, offset, limit).await?)
}

pub(crate) async fn count_scans(state: &AppState, approval_state: ApprovalState) -> AppResult<u32> {
    Ok(model::count_scans(&state.pool, approval_state).await?)
}

pub(crate) async fn list_page_passages(
    state: &AppState,
    scan: &ScanRecord,
    page_index: u32,
) -> AppResult<Vec<PagePassage>> {
    read_text(state, &scan.content_id, move |text| {
        let mut passages = Vec::new();
        for (index, entry) in text.outline.iter().enumerate() {
            if !entry.page_indexes.contains(&page_index) {
                continue;
            }
            let mut paragraphs = text.read_paragraphs(index)?;
            paragraphs.retain(|paragraph| paragraph.page_index == Some(page_index));
            let mut labels = Vec::new();
            if entry.page_indexes[0] == page_index {
                labels.extend(entry.heading.group_label.clone());
                labels.extend(entry.heading.label.clone());
                labels.dedup();
            }
            passages.push(PagePassage {
                labels,
                texts: paragraphs
                    .into_iter()
                    .map(|paragraph| paragraph.text)
                    .collect(),
            });
        }
        Ok(passages)
    })
    .await
}

/// Returns the path and the media type of a page image.
pub(crate) async fn get_page_image(
    state: &AppState,
    scan: &ScanRecord,
    page_index: u32,
) -> AppResult<(PathBuf, &'static str)> {
    if page_index >= scan.page_count {
        return Err(AppError::NotFound {
            resource: "page",
            id: page_index.to_string(),
        });
    }
    let path = get_page_path(&get_content_directory(state, &scan.content_id), page_index);
    let mut signature = [0; IMAGE_SIGNATURE_BYTE_COUNT];
    tokio::fs::File::open(&path)
        .await?
        .read_exact(&mut signature)
        .await?;
    let media_type = match imagesize::image_type(&signature) {
        Ok(ImageType::Png) => "image/png",
        _ => "image/jpeg",
    };
    Ok((path, media_type))
}

pub(crate) async fn save_decision(
    state: &AppState,
    id: &str,
    revision: u32,
    decision: ApprovalState,
) -> AppResult<()> {
    let mut transaction = begin_change(&state.pool, &[Topic::Scans]).await?;
    let scan = require_revision(&mut *transaction, id, revision).await?;
    model::save_state(&mut transaction, &scan.id, decision).await?;
    Ok(commit_change(state, transaction).await?)
}

/// A book that was published from the scan stays.
pub(crate) async fn delete_scan(state: &AppState, id: &str, revision: u32) -> AppResult<()> {
    let mut transaction = begin_change(&state.pool, &[Topic::Scans]).await?;
    let scan = require_revision(&mut *transaction, id, revision).await?;
    model::delete_scan(&mut transaction, &scan.id).await?;
    commit_change(state, transaction).await?;
    delete_content(state, &scan.content_id).await;
    Ok(())
}

/// Fails with `Conflict` unless `revision`, which the publisher saw, is the stored one.
pub(super) async fn require_revision(
    executor: impl MySqlExecutor<'_>,
    id: &str,
    revision: u32,
) -> AppResult<ScanRecord> {
    let scan = require_scan(executor, id).await?;
    if scan.revision != revision {
        return Err(AppError::Conflict(format!(
            "scan has revision {}, not {revision}",
            scan.revision
        )));
    }
    Ok(scan)
}

async fn require_scan(executor: impl MySqlExecutor<'_>, id: &str) -> AppResult<ScanRecord> {
    let scan = model::find_scan(executor, id).await?;
    scan.ok_or_else(|| AppError::NotFound {
        resource: "scan",
        id: id.to_owned(),
    })
}
