//! Queues the catalogue refresh at start-up and on a schedule.

use anyhow::Context;
use tokio_cron_scheduler::{Job, JobScheduler};

use super::AppState;
use crate::models::job::{JobKind, JobPriority, enqueue_job};

/// `schedule` is a cron expression with a seconds field, in UTC.
pub async fn start_scheduler(state: &AppState, schedule: &str) -> anyhow::Result<JobScheduler> {
    let job_state = state.clone();
    let job = Job::new_async(schedule, move |_, _| {
        let state = job_state.clone();
        Box::pin(async move {
            if let Err(error) = enqueue_catalog_refresh(&state).await {
                tracing::warn!(%error, "cannot queue the catalogue refresh");
            }
        })
    })
    .with_context(|| {
        format!("CATALOG_REFRESH_SCHEDULE {schedule:?} is not a six-field cron expression")
    })?;

    enqueue_catalog_refresh(state).await?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Instances that call this at the same time queue one job.
pub async fn enqueue_catalog_refresh(state: &AppState) -> sqlx::Result<()> {
    enqueue_job(&state.pool, JobKind::Catalog, "", JobPriority::Catalog).await
}
