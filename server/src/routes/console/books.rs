//! The list of the publisher's books, and the preview of one.

use askama::Template;
use axum::extract::{Path, Query, State};
use serde::Deserialize;

use super::page::{Notice, NoticeQuery, PageResult, render_page};
use crate::api::TextStyle;
use crate::models::publisher_book::BookRecord;
use crate::models::publisher_category::CategoryRecord;
use crate::publishing::presentation::is_english;
use crate::publishing::text::{OutlineEntry, TextParagraph};
use crate::services::AppState;
use crate::services::publisher::books::{self, Preview};
use crate::services::publisher::categories;

#[derive(Deserialize)]
pub struct BookQuery {
    section: Option<usize>,
    notice: Option<Notice>,
}

#[derive(Template)]
#[template(path = "books.html")]
struct BooksPage {
    notice: Option<Notice>,
    groups: Vec<(CategoryRecord, Vec<BookRecord>)>,
}

#[derive(Template)]
#[template(path = "book.html")]
struct BookPage {
    notice: Option<Notice>,
    book: BookRecord,
    category: CategoryRecord,
    outline: Vec<OutlineEntry>,
    section_index: usize,
    paragraphs: Vec<TextParagraph>,
}

/// A stretch of a paragraph with one style.
struct StyledRun {
    text: String,
    is_bold: bool,
    is_italic: bool,
}

impl BookPage {
    fn count_paragraphs(&self) -> usize {
        self.outline.iter().map(|entry| entry.paragraph_count).sum()
    }

    /// Returns the label of the group that starts at `index`, if one does.
    fn find_new_group(&self, index: usize) -> Option<&str> {
        let label = &self.outline[index].heading.group_label;
        let previous = self.outline[..index].last();
        label
            .as_deref()
            .filter(|_| previous.is_none_or(|entry| entry.heading.group_label != *label))
    }
}

pub async fn show_books(
    State(state): State<AppState>,
    Query(query): Query<NoticeQuery>,
) -> PageResult {
    let mut groups = categories::group_books_by_category(&state).await?;
    groups.retain(|(_, books)| !books.is_empty());
    render_page(BooksPage {
        notice: query.notice,
        groups,
    })
}

pub async fn show_book(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(query): Query<BookQuery>,
) -> PageResult {
    let book = books::get_book(&state, &id).await?;
    let requested_index = query.section.unwrap_or(1).saturating_sub(1);
    let Preview {
        outline,
        section_index,
        paragraphs,
    } = books::read_preview(&state, &book, requested_index).await?;
    render_page(BookPage {
        notice: query.notice,
        category: categories::get_category(&state, &book.category_id).await?,
        book,
        outline,
        section_index,
        paragraphs,
    })
}

fn list_runs(paragraph: &TextParagraph) -> Vec<StyledRun> {
    let units: Vec<u16> = paragraph.text.encode_utf16().collect();
    let mut unit_styles = vec![(false, false); units.len()];
    for span in &paragraph.spans {
        for (is_bold, is_italic) in &mut unit_styles[span.start as usize..span.end as usize] {
            *is_bold |= span.style == TextStyle::Bold;
            *is_italic |= span.style == TextStyle::Italic;
        }
    }
    let mut runs = Vec::new();
    let mut start = 0;
    for styles in unit_styles.chunk_by(|left, right| left == right) {
        let end = start + styles.len();
        let (is_bold, is_italic) = styles[0];
        runs.push(StyledRun {
            text: String::from_utf16_lossy(&units[start..end]),
            is_bold,
            is_italic,
        });
        start = end;
    }
    runs
}
