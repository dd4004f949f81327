//! Lists the files of a download, and queues their build if they do not exist.

mod build;
pub(crate) mod files;
pub mod worker;

use super::AppState;
use super::catalog::{get_catalog, require_book};
use crate::api::{DownloadFile, DownloadManifest, DownloadStatus};
use crate::error::{AppError, AppResult};
use crate::models::download_file::{FileRecord, TEXT_FILE_ID, list_files};
use crate::models::download_job::{
    BuildFailure, DownloadJob, delete_job, enqueue_job, find_failure,
};
use crate::provider::Priority;

/// Ids in `requested_ids` that do not apply are ignored. A failed build is reported once, and the next call starts another.
pub(crate) async fn get_download_status(
    state: &AppState,
    book_id: &str,
    requested_ids: &[&str],
) -> AppResult<DownloadStatus> {
    let catalog = get_catalog(state, Priority::Reader).await?;
    let book = require_book(&catalog, book_id)?;
    let commentator_ids: Vec<String> = catalog
        .list_commentators_on(book.id())
        .iter()
        .map(|entry| entry.commentator.commentator_id.clone())
        .collect();
    let mut job = DownloadJob {
        book_id: book.id().to_owned(),
        commentator_ids: commentator_ids.clone(),
    };
    job.commentator_ids
        .retain(|id| requested_ids.contains(&id.as_str()));

    if let Some(records) = find_edition(state, &job).await? {
        if records.iter().any(|record| record.is_stale) {
            request_build(state, &job).await?;
        }
        let manifest = DownloadManifest {
            files: records.into_iter().map(convert_record).collect(),
            commentator_ids,
        };
        return Ok(DownloadStatus::Ready { manifest });
    }
    if let Some(failure) = find_failure(&state.pool, &job).await? {
        delete_job(&state.pool, &job).await?;
        return Err(convert_failure(failure, job.book_id));
    }
    request_build(state, &job).await?;
    Ok(DownloadStatus::Preparing)
}

/// Returns the text file and then each commentary of `job`, if all are on disk and fit that text.
async fn find_edition(state: &AppState, job: &DownloadJob) -> AppResult<Option<Vec<FileRecord>>> {
    let mut records = list_files(&state.pool, &job.book_id).await?;
    records.retain(|record| {
        record.commentator_id == TEXT_FILE_ID
            || job.commentator_ids.contains(&record.commentator_id)
    });
    records.sort_by(|left, right| left.commentator_id.cmp(&right.commentator_id));
    if records.len() != job.commentator_ids.len() + 1 {
        return Ok(None);
    }
    for record in &records {
        if record.text_sha256 != records[0].sha256
            || !files::is_file_intact(state, &record.sha256, record.byte_count).await
        {
            return Ok(None);
        }
    }
    Ok(Some(records))
}

async fn request_build(state: &AppState, job: &DownloadJob) -> AppResult<()> {
    enqueue_job(&state.pool, job).await?;
    state.download_job_signal.notify_one();
    Ok(())
}

fn convert_record(record: FileRecord) -> DownloadFile {
    DownloadFile {
        commentator_id: Some(record.commentator_id).filter(|id| id != TEXT_FILE_ID),
        sha256: record.sha256,
        byte_count: record.byte_count,
    }
}

fn convert_failure(failure: BuildFailure, book_id: String) -> AppError {
    match failure {
        BuildFailure::NoText => AppError::NoText { reference: book_id },
        BuildFailure::Provider => AppError::IncompleteImport { reference: book_id },
        BuildFailure::Internal => {
            AppError::Internal(format!("download build of {book_id:?} failed"))
        }
    }
}
