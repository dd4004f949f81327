//! Publishes, withdraws, edits and deletes a book. Each form names the version that it was shown for.

use axum::Form;
use axum::extract::{Path, State};
use serde::Deserialize;

use super::forms::{BookFormKind, BookFormPage, FormValues};
use super::page::{
    DeletePage, Notice, PageResult, VersionForm, redirect_with_notice, render_invalid_form,
    render_page,
};
use crate::models::publisher_book::BookRecord;
use crate::services::AppState;
use crate::services::publisher::books::{self, BookChange};

pub const BOOKS_PATH: &str = "/publisher/books";

#[derive(Deserialize)]
#[serde(rename_all = "lowercase")]
enum StatusChange {
    Publish,
    Withdraw,
    Discard,
}

#[derive(Deserialize)]
pub struct StatusForm {
    version: u32,
    change: StatusChange,
}

pub async fn change_status(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Form(form): Form<StatusForm>,
) -> PageResult {
    let book = books::get_book(&state, &id).await?;
    let (change, notice) = match form.change {
        StatusChange::Publish => (BookChange::Publish, Notice::Published),
        StatusChange::Withdraw => (BookChange::Withdraw, Notice::Withdrawn),
        StatusChange::Discard => (BookChange::DiscardReplacement, Notice::Discarded),
    };
    books::change_book(&state, &book.id, form.version, change).await?;
    redirect_with_notice(&format_book_path(&book.id), notice)
}

pub async fn show_edit(State(state): State<AppState>, Path(id): Path<String>) -> PageResult {
    let book = books::get_book(&state, &id).await?;
    let path = format_book_path(&book.id);
    render_page(
        BookFormPage::load(&state, BookFormKind::Edit, path, build_form_values(book)).await?,
    )
}

pub async fn edit_book(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Form(values): Form<FormValues>,
) -> PageResult {
    let book = books::get_book(&state, &id).await?;
    let path = format_book_path(&book.id);
    let mut page = BookFormPage::load(&state, BookFormKind::Edit, path.clone(), values).await?;
    let Some(details) = page.validate_details() else {
        return render_invalid_form(page);
    };
    books::change_book(
        &state,
        &book.id,
        page.values.version,
        BookChange::Edit(details),
    )
    .await?;
    redirect_with_notice(&path, Notice::Saved)
}

pub async fn show_delete(State(state): State<AppState>, Path(id): Path<String>) -> PageResult {
    let book = books::get_book(&state, &id).await?;
    render_page(DeletePage {
        tab: "books",
        noun: "book",
        name: book.titles.english_or_hebrew().to_owned(),
        consequence: "Its text leaves the server for good. If you upload it again, it will be a new book, without readers’ bookmarks.",
        cancel_path: format_book_path(&book.id),
        version: Some(book.version),
    })
}

pub async fn delete_book(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Form(form): Form<VersionForm>,
) -> PageResult {
    books::delete_book(&state, &id, form.version).await?;
    redirect_with_notice(BOOKS_PATH, Notice::Deleted)
}

pub fn build_form_values(book: BookRecord) -> FormValues {
    FormValues {
        category_id: book.category_id,
        version: book.version,
        ..FormValues::from_titles(book.titles)
    }
}

pub fn format_book_path(id: &str) -> String {
    format!("{BOOKS_PATH}/{id}")
}
