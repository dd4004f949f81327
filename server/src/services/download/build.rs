//! Builds the files of one edition from the same sections that the API serves.

use std::collections::{BTreeMap, HashSet};

use super::files::{delete_file, write_file};
use crate::api::Section;
use crate::error::{AppError, AppResult};
use crate::library::block_file::{BlockFileWriter, CONTENTS_KEY};
use crate::library::catalog::{BookRecord, Catalog};
use crate::library::contents::build_contents;
use crate::library::outline::Outline;
use crate::models::download_file::{
    FileRecord, TEXT_FILE_ID, is_file_referenced, list_files, save_files,
};
use crate::models::download_job::DownloadJob;
use crate::provider::Priority;
use crate::services::AppState;
use crate::services::catalog::{get_catalog, require_book};
use crate::services::import_steps::{Progress, run_text_step};
use crate::services::outline::require_outline;
use crate::services::passage::get_passage;
use crate::services::section::get_section;

/// By commentator id. `TEXT_FILE_ID` sorts first.
type Writers = BTreeMap<String, BlockFileWriter>;

/// Publishes nothing unless every layer of every section loads.
pub async fn build_edition(state: &AppState, job: &DownloadJob) -> AppResult<()> {
    let catalog = get_catalog(state, Priority::Reader).await?;
    let book = require_book(&catalog, &job.book_id)?;
    import_books(state, &catalog, book, job).await?;
    let outline = load_nonempty_outline(state, &catalog, book).await?;

    let mut text_writer = BlockFileWriter::default();
    text_writer.add_document(CONTENTS_KEY, &build_contents(&catalog, book, &outline))?;
    text_writer.close_block()?;
    let mut writers = Writers::new();
    for commentator_id in &job.commentator_ids {
        writers.insert(commentator_id.clone(), BlockFileWriter::default());
    }
    for index in 0..outline.sections.len() {
        let mut section = load_section(state, job, &outline, index).await?;
        for commentary in std::mem::take(&mut section.commentaries) {
            let writer = writers.entry(commentary.commentator_id.clone());
            writer.or_default().add_document(&section.id, &commentary)?;
        }
        text_writer.add_document(&section.id, &section)?;
    }
    writers.insert(TEXT_FILE_ID.to_owned(), text_writer);
    publish_files(state, book, writers).await
}

/// Imports missing and stale text a leaf at a time, which takes far fewer provider calls than a section at a time.
async fn import_books(
    state: &AppState,
    catalog: &Catalog,
    base_book: &BookRecord,
    job: &DownloadJob,
) -> AppResult<()> {
    let mut books = vec![base_book];
    for entry in catalog.list_commentators_on(base_book.id()) {
        if job
            .commentator_ids
            .contains(&entry.commentator.commentator_id)
        {
            books.extend(entry.books);
        }
    }
    for book in books {
        let mut leaf_index = 0;
        while let Progress::ContinueAt(next_index) =
            run_text_step(state, catalog, book, leaf_index).await?
        {
            leaf_index = next_index;
            state.provider.wait_for_background_budget().await;
        }
    }
    Ok(())
}

/// Leaves out the sections with no text, so that no link in the file leads to one.
async fn load_nonempty_outline(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
) -> AppResult<Outline> {
    let mut outline = Outline::clone(&*require_outline(state, catalog, book).await?);
    let mut nonempty_ids = HashSet::new();
    for section in &outline.sections {
        for location in &section.passages {
            let passage = get_passage(state, book, &outline, location).await?;
            if !passage.segments.is_empty() {
                nonempty_ids.insert(section.id.clone());
            }
        }
    }
    outline
        .sections
        .retain(|section| nonempty_ids.contains(&section.id));
    if outline.sections.is_empty() {
        return Err(AppError::NoText {
            reference: book.title().to_owned(),
        });
    }
    Ok(outline)
}

async fn load_section(
    state: &AppState,
    job: &DownloadJob,
    outline: &Outline,
    index: usize,
) -> AppResult<Section> {
    let commentator_ids: Vec<&str> = job.commentator_ids.iter().map(String::as_str).collect();
    let sections = &outline.sections;
    let loaded = get_section(state, &sections[index].id, &commentator_ids).await?;
    if let Some(error) = loaded.layer_error {
        return Err(error);
    }
    Ok(Section {
        previous_section_id: sections[..index].last().map(|section| section.id.clone()),
        next_section_id: sections.get(index + 1).map(|section| section.id.clone()),
        ..loaded.section
    })
}

/// Writes the files, lists them in the database, and deletes those that they replace.
async fn publish_files(state: &AppState, book: &BookRecord, writers: Writers) -> AppResult<()> {
    let mut records: Vec<FileRecord> = Vec::new();
    for (commentator_id, writer) in writers {
        let bytes = writer.into_bytes()?;
        let byte_count = u32::try_from(bytes.len()).map_err(std::io::Error::other)?;
        let sha256 = write_file(state, bytes).await?;
        let text_sha256 = records.first().map_or(&sha256, |text| &text.sha256).clone();
        records.push(FileRecord {
            commentator_id,
            sha256,
            text_sha256,
            byte_count,
            is_stale: false,
        });
    }

    let previous_records = list_files(&state.pool, book.id()).await?;
    save_files(&state.pool, book.id(), &records).await?;
    for previous in previous_records {
        if !is_file_referenced(&state.pool, &previous.sha256).await? {
            delete_file(state, &previous.sha256).await?;
        }
    }
    Ok(())
}
