//! Uploads a new book, or new text for a book.

use std::pin::pin;

use axum::extract::{Path, Request, State};
use futures_util::TryStreamExt;

use super::book_forms::{BOOKS_PATH, build_form_values, format_book_path};
use super::forms::{BookFormKind, BookFormPage, FormValues};
use super::page::{Notice, PageResult, redirect_with_notice, render_invalid_form, render_page};
use crate::error::{AppError, AppResult};
use crate::publishing::MEGABYTE;
use crate::publishing::manuscript::{Syntax, parse_manuscript};
use crate::publishing::text::TextSection;
use crate::routes::upload::{Upload, UploadField};
use crate::services::AppState;
use crate::services::publisher::books::{self, BookChange};

const MAX_FILE_BYTE_COUNT: u64 = 50 * MEGABYTE;
const MAX_TEXT_FIELD_BYTE_COUNT: u64 = 64 * 1024;
const MAX_FIELD_COUNT: usize = 8;
const NO_FILE: &str = "Choose a file.";
const FILE_TOO_LARGE: &str = "This file is larger than 50 MB. Divide the book into volumes.";

/// The sections of the file, or what to tell the publisher about it.
type ParsedFile = Result<Vec<TextSection>, String>;

pub async fn show_new(State(state): State<AppState>) -> PageResult {
    render_page(
        BookFormPage::load(
            &state,
            BookFormKind::Upload,
            BOOKS_PATH.to_owned(),
            FormValues::default(),
        )
        .await?,
    )
}

pub async fn create_book(State(state): State<AppState>, request: Request) -> PageResult {
    let (values, file) = read_form(request).await?;
    let mut page =
        BookFormPage::load(&state, BookFormKind::Upload, BOOKS_PATH.to_owned(), values).await?;
    page.errors.file = file.as_ref().err().cloned();
    let (Some(details), Ok(sections)) = (page.validate_details(), file) else {
        return render_invalid_form(page);
    };
    let id = books::create_book(&state, details, sections).await?;
    redirect_with_notice(&format_book_path(&id), Notice::Uploaded)
}

pub async fn show_replace(State(state): State<AppState>, Path(id): Path<String>) -> PageResult {
    let book = books::get_book(&state, &id).await?;
    let path = format_book_path(&book.id);
    render_page(
        BookFormPage::load(&state, BookFormKind::Replace, path, build_form_values(book)).await?,
    )
}

pub async fn replace_text(
    State(state): State<AppState>,
    Path(id): Path<String>,
    request: Request,
) -> PageResult {
    let (values, file) = read_form(request).await?;
    let book = books::get_book(&state, &id).await?;
    let path = format_book_path(&book.id);
    match file {
        Ok(sections) => {
            books::change_book(
                &state,
                &book.id,
                values.version,
                BookChange::Replace(sections),
            )
            .await?;
            redirect_with_notice(&path, Notice::Uploaded)
        }
        Err(message) => {
            let mut page =
                BookFormPage::load(&state, BookFormKind::Replace, path, build_form_values(book))
                    .await?;
            page.errors.file = Some(message);
            render_invalid_form(page)
        }
    }
}

/// Each field has its own limit, so that a file that is too large does not lose what was typed before it.
async fn read_form(request: Request) -> AppResult<(FormValues, ParsedFile)> {
    let mut upload = Upload::start(request, u64::MAX).await?;
    let mut values = FormValues::default();
    let mut file = Err(NO_FILE.to_owned());
    for _ in 0..MAX_FIELD_COUNT {
        let Some(field) = upload.read_field().await? else {
            break;
        };
        match field.name() {
            "title_en" => values.title_en = read_text(field).await?,
            "title_he" => values.title_he = read_text(field).await?,
            "category_id" => values.category_id = read_text(field).await?,
            "version" => values.version = read_text(field).await?.parse().unwrap_or_default(),
            "file" => match read_file(field).await {
                Err(AppError::LimitExceeded(_)) => {
                    return Ok((values, Err(FILE_TOO_LARGE.to_owned())));
                }
                result => file = result?,
            },
            name => {
                return Err(AppError::InvalidRequest(format!(
                    "field {name:?} is unknown"
                )));
            }
        }
    }
    Ok((values, file))
}

/// The file's name selects the syntax. It is never stored or used in a path.
async fn read_file(field: UploadField<'_>) -> AppResult<ParsedFile> {
    let has_name = !field.file_name().is_empty();
    let syntax = Syntax::from_file_name(field.file_name());
    let bytes = read_bytes(field, MAX_FILE_BYTE_COUNT).await?;
    if bytes.is_empty() && !has_name {
        return Ok(Err(NO_FILE.to_owned()));
    }
    let sections = tokio::task::spawn_blocking(move || parse_manuscript(&bytes, syntax)).await?;
    Ok(sections.map_err(|error| error.to_string()))
}

async fn read_text(field: UploadField<'_>) -> AppResult<String> {
    let bytes = read_bytes(field, MAX_TEXT_FIELD_BYTE_COUNT).await?;
    Ok(String::from_utf8_lossy(&bytes).into_owned())
}

async fn read_bytes(field: UploadField<'_>, max_byte_count: u64) -> AppResult<Vec<u8>> {
    // A buffer that grows leaves its earlier copies resident. Capacity that is never written takes no memory.
    let mut bytes = Vec::with_capacity(max_byte_count as usize);
    let mut chunks = pin!(field.into_chunks(max_byte_count));
    while let Some(chunk) = chunks.try_next().await? {
        bytes.extend_from_slice(&chunk);
    }
    Ok(bytes)
}
