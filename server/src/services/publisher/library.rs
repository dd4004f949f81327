//! Serves the publisher's published books through the public API, with no call to the provider.

use std::collections::HashSet;

use super::books::list_books;
use super::categories::list_categories;
use super::content::read_text;
use super::create_random_id;
use crate::api::{
    Book, BookContents, Catalog, Category, DownloadFile, DownloadManifest, Section, Source,
};
use crate::error::{AppError, AppResult};
use crate::models::publisher_book::{BookRecord, find_book};
use crate::publishing::presentation::{build_contents, build_section, find_section_index};
use crate::services::AppState;
use crate::text::slug::extract_book_id;

const ID_PREFIX: &str = "publisher-";
const ID_DIGIT_COUNT: usize = 12;

/// Whether `id` names a book or a section of the publisher.
pub fn is_publisher_id(id: &str) -> bool {
    let book_id = extract_book_id(id);
    book_id.strip_prefix(ID_PREFIX).is_some_and(|digits| {
        digits.len() == ID_DIGIT_COUNT && digits.bytes().all(|byte| byte.is_ascii_hexdigit())
    })
}

pub(super) fn create_public_id() -> String {
    format!("{ID_PREFIX}{}", &create_random_id()[..ID_DIGIT_COUNT])
}

/// Appends the published books, and their categories after the top-level categories of `catalog`.
pub async fn append_published_books(state: &AppState, catalog: &mut Catalog) -> AppResult<()> {
    let mut books = list_books(state).await?;
    books.retain(BookRecord::is_published);
    let mut categories = list_categories(state).await?;
    let used_ids: HashSet<&String> = books.iter().map(|book| &book.category_id).collect();
    categories.retain(|category| used_ids.contains(&category.id));

    let top_categories = catalog
        .categories
        .iter()
        .filter(|category| category.parent_id.is_none());
    let first_order = top_categories
        .map(|category| category.order + 1)
        .max()
        .unwrap_or(0);
    for (order, category) in (first_order..).zip(categories) {
        catalog.categories.push(Category {
            title_en: category.titles.english_or_hebrew().to_owned(),
            title_he: category.titles.hebrew_or_english().to_owned(),
            id: category.id,
            parent_id: None,
            order,
            source: Source::Publisher,
        });
    }
    catalog
        .books
        .extend(books.iter().map(BookRecord::to_summary));
    Ok(())
}

pub async fn get_contents(state: &AppState, book_id: &str) -> AppResult<BookContents> {
    let book = require_published_book(state, book_id).await?;
    let summary = book.to_summary();
    read_text(state, &book.content_id, move |text| {
        Ok(build_contents(&summary, &text.outline))
    })
    .await
}

pub async fn get_section(state: &AppState, id: &str) -> AppResult<Section> {
    let book = require_published_book(state, extract_book_id(id)).await?;
    read_section(state, book.to_summary(), &book.content_id, id).await
}

pub async fn get_download_manifest(state: &AppState, book_id: &str) -> AppResult<DownloadManifest> {
    let book = require_published_book(state, book_id).await?;
    let file = book.download_sha256.map(|sha256| DownloadFile {
        commentator_id: None,
        sha256,
        byte_count: book.download_byte_count,
    });
    Ok(DownloadManifest {
        files: file.into_iter().collect(),
        commentator_ids: Vec::new(),
    })
}

pub(super) async fn read_section(
    state: &AppState,
    book: Book,
    content_id: &str,
    section_id: &str,
) -> AppResult<Section> {
    let id = section_id.to_owned();
    read_text(state, content_id, move |text| {
        let index = find_section_index(&book, &text.outline, &id).ok_or(AppError::NotFound {
            resource: "section",
            id,
        })?;
        Ok(build_section(
            &book,
            &text.outline,
            index,
            text.read_paragraphs(index)?,
        ))
    })
    .await
}

async fn require_published_book(state: &AppState, id: &str) -> AppResult<BookRecord> {
    let book = find_book(&state.pool, id)
        .await?
        .filter(BookRecord::is_published);
    book.ok_or_else(|| AppError::NotFound {
        resource: "book",
        id: id.to_owned(),
    })
}
