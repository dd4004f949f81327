//! Runs the queued download builds, beside the import worker and independently of its queue.

use std::time::Duration;

use futures_util::future::join_all;
use tokio::time::timeout;

use super::build::build_edition;
use super::find_edition;
use crate::error::{AppError, AppResult};
use crate::models::database::enforce_query_timeout;
use crate::models::download_job::{
    BuildFailure, DownloadJob, LEASE, claim_job, delete_job, postpone_job, save_failure,
};
use crate::provider::ProviderError;
use crate::services::AppState;

/// More than one, so that a long book does not hold up every other reader.
const CONCURRENT_BUILD_COUNT: usize = 2;
/// Finds the jobs that other instances queued and those that were postponed.
const POLL_INTERVAL: Duration = Duration::from_secs(2);
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(5);
/// Ends a build that waits on a dead database connection. The text that it imported stays stored.
const BUILD_TIMEOUT: Duration = Duration::from_secs(3600);

pub async fn run_worker(state: AppState) {
    join_all((0..CONCURRENT_BUILD_COUNT).map(|_| run_build_loop(&state))).await;
}

async fn run_build_loop(state: &AppState) {
    loop {
        match run_next_build(state).await {
            Ok(true) => continue,
            Ok(false) => {}
            Err(error) => tracing::warn!(%error, "cannot update the download queue"),
        }
        tokio::select! {
            () = state.download_job_signal.notified() => {}
            () = tokio::time::sleep(POLL_INTERVAL) => {}
        }
    }
}

/// Runs the build that has waited longest. Returns false if none is due.
pub async fn run_next_build(state: &AppState) -> sqlx::Result<bool> {
    let Some(job) = enforce_query_timeout(claim_job(&state.pool)).await? else {
        return Ok(false);
    };
    // A separate task turns a panic into a failed build.
    let mut task = tokio::spawn(timeout(
        BUILD_TIMEOUT,
        build_if_outdated(state.clone(), job.clone()),
    ));
    let outcome = loop {
        match timeout(LEASE_RENEWAL_INTERVAL, &mut task).await {
            Ok(outcome) => break outcome,
            Err(_) => renew_lease(state, &job).await,
        }
    };
    let result = match outcome {
        Ok(Ok(result)) => result,
        Ok(Err(_)) => Err(AppError::Internal("download build timed out".to_owned())),
        Err(error) => Err(error.into()),
    };
    match result {
        Ok(()) => enforce_query_timeout(delete_job(&state.pool, &job)).await?,
        Err(error) => enforce_query_timeout(record_error(state, &job, &error)).await?,
    }
    Ok(true)
}

/// The build continues after a failure. At worst another worker builds the same files.
async fn renew_lease(state: &AppState, job: &DownloadJob) {
    if let Err(error) = enforce_query_timeout(postpone_job(&state.pool, job, LEASE)).await {
        tracing::warn!(%error, book_id = job.book_id, "cannot renew the lease of a download build");
    }
}

/// An earlier job can have built the same files while this one waited.
async fn build_if_outdated(state: AppState, job: DownloadJob) -> AppResult<()> {
    let edition = find_edition(&state, &job).await?;
    if edition.is_some_and(|records| records.iter().all(|record| !record.is_stale)) {
        return Ok(());
    }
    build_edition(&state, &job).await
}

async fn record_error(state: &AppState, job: &DownloadJob, error: &AppError) -> sqlx::Result<()> {
    let failure = match error {
        AppError::Provider(cause) => match **cause {
            // The imported text is stored, so the next run continues from this point.
            ProviderError::RateLimited { retry_after } => {
                return postpone_job(&state.pool, job, retry_after.max(POLL_INTERVAL)).await;
            }
            _ => BuildFailure::Provider,
        },
        AppError::NoText { .. } => BuildFailure::NoText,
        _ => BuildFailure::Internal,
    };
    tracing::warn!(%error, book_id = job.book_id, "download build failed");
    save_failure(&state.pool, job, failure).await
}
