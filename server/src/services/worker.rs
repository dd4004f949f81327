//! Runs the queued import jobs.

use std::time::Duration;

use super::AppState;
use super::import_steps::{Progress, run_step};
use crate::error::AppError;
use crate::models::database::enforce_query_timeout;
use crate::models::job::{claim_job, delete_job, release_job};

const POLL_INTERVAL: Duration = Duration::from_secs(2);
/// Ends a step that waits on a dead database connection.
const STEP_TIMEOUT: Duration = Duration::from_secs(600);
/// Doubles with each consecutive failure of a job.
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(30);
/// A job is dropped after this many consecutive failures. The next reader of its book queues it again.
const MAX_FAILURE_COUNT: u32 = 6;

pub async fn run_worker(state: AppState) {
    loop {
        // A separate task keeps the loop alive if a step panics.
        let step_state = state.clone();
        match tokio::spawn(async move { run_next_step(&step_state).await }).await {
            Ok(Ok(true)) => continue,
            Ok(Ok(false)) => {}
            Ok(Err(error)) => tracing::warn!(%error, "cannot update the job queue"),
            Err(error) => tracing::error!(%error, "import step panicked"),
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Runs one step of the most urgent job. Returns false if no job is due.
pub async fn run_next_step(state: &AppState) -> sqlx::Result<bool> {
    state.provider.wait_for_background_budget().await;
    let Some(mut job) = enforce_query_timeout(claim_job(&state.pool)).await? else {
        return Ok(false);
    };
    let outcome = tokio::time::timeout(STEP_TIMEOUT, run_step(state, &job)).await;
    match outcome.unwrap_or_else(|_| Err(AppError::Internal("import step timed out".to_owned()))) {
        Ok(Progress::Finished) => enforce_query_timeout(delete_job(&state.pool, &job)).await?,
        Ok(Progress::ContinueAt(next_step)) => {
            job.next_step = next_step as u32;
            job.failure_count = 0;
            enforce_query_timeout(release_job(&state.pool, &job, Duration::ZERO)).await?;
        }
        Err(error) => {
            let retry_delay = FIRST_RETRY_DELAY * 2_u32.pow(job.failure_count);
            job.failure_count += 1;
            tracing::warn!(%error, kind = ?job.kind, book_id = job.book_id, job.failure_count, "import step failed");
            if job.failure_count >= MAX_FAILURE_COUNT {
                enforce_query_timeout(delete_job(&state.pool, &job)).await?;
            } else {
                enforce_query_timeout(release_job(&state.pool, &job, retry_delay)).await?;
            }
        }
    }
    Ok(true)
}
