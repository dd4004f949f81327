//! Publishes the text of a scan as a book of the publisher.

use super::book_files::{build_download, delete_unused_files, store_sections};
use super::books::{BookDetails, create_record, get_book, write_record};
use super::changes::commit_change;
use super::content::{StoredText, read_text};
use super::scans::require_revision;
use crate::api::ApprovalState;
use crate::error::{AppError, AppResult};
use crate::models::change::{Topic, begin_change};
use crate::models::publisher_book::BookRecord;
use crate::models::scan::{ScanRecord, save_published_book_id, save_state};
use crate::publishing::text::{TextSection, split_section};
use crate::services::AppState;

/// Approves the scan too, and returns the book's id. A scan that was published before updates its book.
pub async fn publish_scan(
    state: &AppState,
    id: &str,
    revision: u32,
    details: BookDetails,
) -> AppResult<String> {
    let scan = require_revision(&state.pool, id, revision).await?;
    let sections = read_text(state, &scan.content_id, list_book_sections).await?;
    if sections.is_empty() {
        return Err(AppError::NoText {
            reference: scan.title,
        });
    }
    let previous = match &scan.published_book_id {
        Some(book_id) => Some(get_book(state, book_id).await?),
        None => None,
    };
    let content_id = store_sections(state, sections, previous.as_ref()).await?;
    let mut book = match previous.clone() {
        Some(previous) => BookRecord {
            category_id: details.category_id,
            titles: details.titles,
            content_id,
            replacement_id: None,
            ..previous
        },
        None => create_record(state, details, content_id).await?,
    };

    let result = save_publication(state, &scan, &mut book).await;
    delete_unused_files(state, previous.as_ref(), &book).await?;
    result.map(|()| book.id)
}

async fn save_publication(
    state: &AppState,
    scan: &ScanRecord,
    book: &mut BookRecord,
) -> AppResult<()> {
    build_download(state, book).await?;
    let mut transaction = begin_change(&state.pool, &[Topic::Scans, Topic::Library]).await?;
    let current = require_revision(&mut *transaction, &scan.id, scan.revision).await?;
    if current.published_book_id != scan.published_book_id {
        return Err(AppError::Conflict(
            "scan was published by another request".to_owned(),
        ));
    }
    write_record(&mut transaction, book).await?;
    save_state(&mut transaction, &scan.id, ApprovalState::Approved).await?;
    save_published_book_id(&mut transaction, &scan.id, &book.id).await?;
    Ok(commit_change(state, transaction).await?)
}

/// Drops blank paragraphs, and the section keys, which come from the reader's phone.
fn list_book_sections(text: StoredText) -> AppResult<Vec<TextSection>> {
    let mut sections = Vec::new();
    for (index, entry) in text.outline.iter().enumerate() {
        let mut paragraphs = text.read_paragraphs(index)?;
        paragraphs.retain(|paragraph| !paragraph.text.trim().is_empty());
        sections.extend(split_section(&entry.heading, paragraphs));
    }
    Ok(sections)
}
