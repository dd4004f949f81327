//! What all pages share: rendering, notices, error pages and confirmations.

use askama::Template;
use axum::http::StatusCode;
use axum::http::header::RETRY_AFTER;
use axum::response::{Html, IntoResponse, Redirect, Response};
use serde::Deserialize;

use crate::error::AppError;

pub type PageResult = Result<Response, PageError>;

/// An `AppError` that responds with a page.
pub struct PageError(AppError);

/// The result of the form that led to a page. It travels in the query string.
#[derive(Clone, Copy, Deserialize, strum::Display)]
#[serde(rename_all = "kebab-case")]
#[strum(serialize_all = "kebab-case")]
pub enum Notice {
    Approved,
    Declined,
    Deleted,
    Discarded,
    Moved,
    Published,
    Saved,
    SignedOut,
    Uploaded,
    Withdrawn,
}

#[derive(Deserialize)]
pub struct NoticeQuery {
    pub notice: Option<Notice>,
}

/// Asks before a deletion. The form posts to the page's own path.
#[derive(Template)]
#[template(path = "confirm_delete.html")]
pub struct DeletePage {
    pub tab: &'static str,
    pub noun: &'static str,
    pub name: String,
    pub consequence: &'static str,
    pub cancel_path: String,
    /// The revision or version that the publisher sees.
    pub version: Option<u32>,
}

#[derive(Deserialize)]
pub struct VersionForm {
    pub version: u32,
}

#[derive(Template)]
#[template(path = "error.html")]
struct ErrorPage {
    title: &'static str,
    message: &'static str,
}

impl Notice {
    pub fn text(&self) -> &'static str {
        match self {
            Self::Approved => "Approved. The reader can now hear this scan read aloud.",
            Self::Declined => "Declined. This scan will not be read aloud.",
            Self::Deleted => "Deleted.",
            Self::Discarded => "The new text was discarded.",
            Self::Moved => "The order was changed.",
            Self::Published => "Published. Readers can find this book in the app.",
            Self::Saved => "Saved.",
            Self::SignedOut => "You are signed out.",
            Self::Uploaded => "Uploaded. Check the text below, then publish it.",
            Self::Withdrawn => "Withdrawn. You can publish it again at any time.",
        }
    }
}

impl<E: Into<AppError>> From<E> for PageError {
    fn from(error: E) -> Self {
        Self(error.into())
    }
}

impl IntoResponse for PageError {
    fn into_response(self) -> Response {
        let (status, _) = self.0.classify();
        let (title, message) = match self.0 {
            AppError::NotFound { .. } => (
                "This page is not here",
                "It may have been deleted, or the address may be wrong.",
            ),
            AppError::Conflict(_) => (
                "This changed while you were looking",
                "Nothing was saved. Open it again to see the latest version, then decide.",
            ),
            AppError::NoText { .. } => (
                "This scan has no text",
                "It has pictures only, so it cannot become a book.",
            ),
            AppError::LimitExceeded(_) => (
                "The form is too long",
                "Nothing was saved. A form can hold 64 kB, and a title 200 characters. Go back and shorten it.",
            ),
            _ if status.is_client_error() => (
                "The form did not arrive whole",
                "Nothing was saved. Go back and try again.",
            ),
            _ => {
                tracing::error!(error = %self.0, "console request failed");
                (
                    "Something went wrong",
                    "The fault is on our side. Please try again.",
                )
            }
        };
        match (ErrorPage { title, message }).render() {
            Ok(html) => (status, Html(html)).into_response(),
            Err(_) => status.into_response(),
        }
    }
}

pub fn render_page(page: impl Template) -> PageResult {
    let html = page
        .render()
        .map_err(|error| AppError::Internal(format!("cannot render the page: {error}")))?;
    Ok(Html(html).into_response())
}

/// Shows a form again, with what was typed and its errors.
pub fn render_invalid_form(page: impl Template) -> PageResult {
    Ok((StatusCode::UNPROCESSABLE_ENTITY, render_page(page)?).into_response())
}

/// Shows `page` with the status and the `Retry-After` of `error`.
pub fn render_refusal(page: impl Template, error: &AppError) -> PageResult {
    let retry_after = error.retry_after().map(|value| [(RETRY_AFTER, value)]);
    Ok((error.classify().0, retry_after, render_page(page)?).into_response())
}

pub fn redirect_with_notice(path: &str, notice: Notice) -> PageResult {
    let separator = if path.contains('?') { '&' } else { '?' };
    Ok(Redirect::to(&format!("{path}{separator}notice={notice}")).into_response())
}

/// Replaces the technical message with which an extractor refuses a body past the limit.
pub async fn explain_oversized_form(response: Response) -> Response {
    if response.status() != StatusCode::PAYLOAD_TOO_LARGE {
        return response;
    }
    PageError(AppError::LimitExceeded(
        "form exceeds the body limit".to_owned(),
    ))
    .into_response()
}

pub async fn reject_unknown_page(uri: axum::http::Uri) -> PageError {
    AppError::NotFound {
        resource: "page",
        id: uri.path().to_owned(),
    }
    .into()
}

/// Returns the `lang` attribute of a title or label, so that a screen reader picks the right voice.
pub fn detect_language(text: &str) -> &'static str {
    if is_hebrew(text) { "he" } else { "en" }
}

fn is_hebrew(text: &str) -> bool {
    let first_letter = text.chars().find(|character| character.is_alphabetic());
    first_letter.is_some_and(|letter| ('\u{0590}'..='\u{05FF}').contains(&letter))
}
