//! The publisher's decisions on a scan. Each form names the revision that it was shown for.

use axum::Form;
use axum::extract::{Path, Query, State};
use serde::Deserialize;

use super::HOME_PATH;
use super::book_forms::{build_form_values, format_book_path};
use super::forms::{BookFormKind, BookFormPage, FormValues};
use super::page::{
    DeletePage, Notice, PageResult, VersionForm, detect_language, redirect_with_notice,
    render_invalid_form, render_page,
};
use crate::api::ApprovalState;
use crate::models::scan::ScanRecord;
use crate::services::AppState;
use crate::services::publisher::{books, scan_publication, scans};

#[derive(Deserialize)]
#[serde(rename_all = "lowercase")]
enum Decision {
    Approve,
    Decline,
}

#[derive(Deserialize)]
pub struct DecisionForm {
    version: u32,
    decision: Decision,
}

/// The revision on the page that linked here.
#[derive(Deserialize)]
pub struct RevisionQuery {
    revision: Option<u32>,
}

pub async fn save_decision(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Form(form): Form<DecisionForm>,
) -> PageResult {
    let scan = scans::get_scan(&state, &id).await?;
    let (decision, notice) = match form.decision {
        Decision::Approve => (ApprovalState::Approved, Notice::Approved),
        Decision::Decline => (ApprovalState::Declined, Notice::Declined),
    };
    scans::save_decision(&state, &scan.id, form.version, decision).await?;
    redirect_with_notice(&format_scan_path(&scan), notice)
}

pub async fn show_publish(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(query): Query<RevisionQuery>,
) -> PageResult {
    let scan = scans::get_scan(&state, &id).await?;
    let mut values = FormValues::default();
    match &scan.published_book_id {
        Some(book_id) => values = build_form_values(books::get_book(&state, book_id).await?),
        None if detect_language(&scan.title) == "he" => values.title_he = scan.title.clone(),
        None => values.title_en = scan.title.clone(),
    }
    values.version = query.revision.unwrap_or(scan.revision);
    render_page(
        BookFormPage::load(
            &state,
            BookFormKind::PublishScan,
            format_scan_path(&scan),
            values,
        )
        .await?,
    )
}

pub async fn publish_scan(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Form(values): Form<FormValues>,
) -> PageResult {
    let scan = scans::get_scan(&state, &id).await?;
    let mut page = BookFormPage::load(
        &state,
        BookFormKind::PublishScan,
        format_scan_path(&scan),
        values,
    )
    .await?;
    let Some(details) = page.validate_details() else {
        return render_invalid_form(page);
    };
    let book_id =
        scan_publication::publish_scan(&state, &scan.id, page.values.version, details).await?;
    redirect_with_notice(&format_book_path(&book_id), Notice::Published)
}

pub async fn show_delete(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Query(query): Query<RevisionQuery>,
) -> PageResult {
    let scan = scans::get_scan(&state, &id).await?;
    render_page(DeletePage {
        tab: "scans",
        noun: "scan",
        consequence: "Its pictures, its text and your decision leave the server for good, so the server can no longer add vowels to it for reading aloud. The reader keeps the scan on their phone, and a book that you published from it stays.",
        cancel_path: format_scan_path(&scan),
        version: Some(query.revision.unwrap_or(scan.revision)),
        name: scan.title,
    })
}

pub async fn delete_scan(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Form(form): Form<VersionForm>,
) -> PageResult {
    scans::delete_scan(&state, &id, form.version).await?;
    redirect_with_notice(HOME_PATH, Notice::Deleted)
}

fn format_scan_path(scan: &ScanRecord) -> String {
    format!("/publisher/scans/{}", scan.id)
}
