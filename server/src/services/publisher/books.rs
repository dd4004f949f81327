//! Changes the publisher's books. Each change writes its files first, then one row in a short transaction.

use sqlx::MySqlConnection;

use super::book_files::{build_download, delete_unused_files, store_sections};
use super::changes::commit_change;
use super::content::read_text;
use super::library::create_public_id;
use crate::error::{AppError, AppResult};
use crate::models::change::{Topic, begin_change};
use crate::models::publisher_book::{self as model, BookRecord};
use crate::models::publisher_category::find_category;
use crate::publishing::names::Titles;
use crate::publishing::text::{OutlineEntry, TextParagraph, TextSection};
use crate::services::AppState;

pub struct BookDetails {
    pub titles: Titles,
    pub category_id: String,
}

pub enum BookChange {
    Edit(BookDetails),
    /// Readers keep the text of a published book until `Publish`.
    Replace(Vec<TextSection>),
    DiscardReplacement,
    Publish,
    Withdraw,
}

pub struct Preview {
    pub outline: Vec<OutlineEntry>,
    pub section_index: usize,
    pub paragraphs: Vec<TextParagraph>,
}

pub async fn list_books(state: &AppState) -> AppResult<Vec<BookRecord>> {
    Ok(model::list_books(&state.pool).await?)
}

pub async fn get_book(state: &AppState, id: &str) -> AppResult<BookRecord> {
    let book = model::find_book(&state.pool, id).await?;
    book.ok_or_else(|| AppError::NotFound {
        resource: "book",
        id: id.to_owned(),
    })
}

/// Reads one section of the book's latest text. An index past the end gives the last section.
pub async fn read_preview(
    state: &AppState,
    book: &BookRecord,
    requested_index: usize,
) -> AppResult<Preview> {
    read_text(state, book.latest_content_id(), move |text| {
        let section_index = requested_index.min(text.outline.len() - 1);
        Ok(Preview {
            paragraphs: text.read_paragraphs(section_index)?,
            section_index,
            outline: text.outline,
        })
    })
    .await
}

/// Stores an unpublished book and returns its id.
pub async fn create_book(
    state: &AppState,
    details: BookDetails,
    sections: Vec<TextSection>,
) -> AppResult<String> {
    let content_id = store_sections(state, sections, None).await?;
    let mut book = create_record(state, details, content_id).await?;
    let result = save_book(state, &mut book, false).await;
    delete_unused_files(state, None, &book).await?;
    result.map(|()| book.id)
}

/// Fails with `Conflict` unless `version`, which the publisher saw, is the stored one.
pub async fn change_book(
    state: &AppState,
    id: &str,
    version: u32,
    change: BookChange,
) -> AppResult<()> {
    let previous = get_book(state, id).await?;
    require_version(previous.version, version)?;
    let mut book = previous.clone();
    let needs_download = match change {
        BookChange::Edit(_) => book.is_published(),
        BookChange::Publish => true,
        _ => false,
    };
    match change {
        BookChange::Edit(details) => {
            book.titles = details.titles;
            book.category_id = details.category_id;
        }
        BookChange::Replace(sections) => {
            book.replacement_id = Some(store_sections(state, sections, Some(&previous)).await?);
            if !book.is_published() {
                apply_replacement(&mut book);
            }
        }
        BookChange::DiscardReplacement => book.replacement_id = None,
        BookChange::Publish => apply_replacement(&mut book),
        BookChange::Withdraw => book.download_sha256 = None,
    }
    let result = save_book(state, &mut book, needs_download).await;
    delete_unused_files(state, Some(&previous), &book).await?;
    result
}

pub async fn delete_book(state: &AppState, id: &str, version: u32) -> AppResult<()> {
    let book = get_book(state, id).await?;
    require_version(book.version, version)?;
    let mut transaction = begin_change(&state.pool, &[Topic::Library]).await?;
    require_stored_version(&mut transaction, &book).await?;
    model::delete_book(&mut transaction, &book.id).await?;
    commit_change(state, transaction).await?;
    delete_unused_files(state, None, &book).await
}

pub(super) async fn create_record(
    state: &AppState,
    details: BookDetails,
    content_id: String,
) -> AppResult<BookRecord> {
    Ok(BookRecord {
        id: create_public_id(),
        category_id: details.category_id,
        titles: details.titles,
        position: list_books(state)
            .await?
            .last()
            .map_or(0, |book| book.position + 1),
        content_id,
        replacement_id: None,
        download_sha256: None,
        download_byte_count: 0,
        version: 0,
    })
}

/// `connection` is a transaction from `begin_change`.
pub(super) async fn write_record(
    connection: &mut MySqlConnection,
    book: &BookRecord,
) -> AppResult<()> {
    require_stored_version(connection, book).await?;
    if find_category(&mut *connection, &book.category_id)
        .await?
        .is_none()
    {
        return Err(AppError::Conflict(format!(
            "category {:?} does not exist",
            book.category_id
        )));
    }
    Ok(model::save_book(connection, book).await?)
}

async fn save_book(state: &AppState, book: &mut BookRecord, needs_download: bool) -> AppResult<()> {
    if needs_download {
        build_download(state, book).await?;
    }
    let mut transaction = begin_change(&state.pool, &[Topic::Library]).await?;
    write_record(&mut transaction, book).await?;
    Ok(commit_change(state, transaction).await?)
}

fn apply_replacement(book: &mut BookRecord) {
    if let Some(content_id) = book.replacement_id.take() {
        book.content_id = content_id;
    }
}

async fn require_stored_version(
    connection: &mut MySqlConnection,
    book: &BookRecord,
) -> AppResult<()> {
    let stored = model::find_book(connection, &book.id).await?;
    require_version(stored.map_or(0, |stored| stored.version), book.version)
}

fn require_version(actual: u32, expected: u32) -> AppResult<()> {
    if actual != expected {
        return Err(AppError::Conflict(format!(
            "book has version {actual}, not {expected}"
        )));
    }
    Ok(())
}
