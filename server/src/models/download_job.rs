//! The queue of download builds. It is separate from the import queue, because a reader waits for each build.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use sqlx::MySqlPool;
use sqlx::types::Json;

use super::database::begin_claim;

/// How long a claimed job stays hidden from other workers unless its lease is renewed. A reader waits
/// this long for a build that a restart interrupted.
pub const LEASE: Duration = Duration::from_secs(15);

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct DownloadJob {
    pub book_id: String,
    /// Commentators on the book, in catalogue order.
    pub commentator_ids: Vec<String>,
}

#[derive(Clone, Copy, Debug, strum::IntoStaticStr, strum::EnumString)]
#[strum(serialize_all = "snake_case")]
pub enum BuildFailure {
    NoText,
    Provider,
    Internal,
}

impl DownloadJob {
    fn compute_id(&self) -> String {
        let target = format!("{}/{}", self.book_id, self.commentator_ids.join(","));
        hex::encode(Sha256::digest(target))
    }
}

/// Adds a job unless an equal one is queued. An equal job that failed runs again.
pub async fn enqueue_job(pool: &MySqlPool, job: &DownloadJob) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO download_jobs (id, request, available_at) VALUES (?, ?, UTC_TIMESTAMP(3))
         ON DUPLICATE KEY UPDATE failure = NULL",
    )
    .bind(job.compute_id())
    .bind(Json(job))
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn claim_job(pool: &MySqlPool) -> sqlx::Result<Option<DownloadJob>> {
    let mut transaction = begin_claim(pool).await?;
    let job: Option<Json<DownloadJob>> = sqlx::query_scalar(
        "SELECT request FROM download_jobs WHERE failure IS NULL AND available_at <= UTC_TIMESTAMP(3)
         ORDER BY available_at LIMIT 1 FOR UPDATE SKIP LOCKED",
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(job) = &job {
        postpone_job(&mut *transaction, job, LEASE).await?;
    }
    transaction.commit().await?;
    Ok(job.map(|job| job.0))
}

/// Hides `job` from all workers for `delay`.
pub async fn postpone_job(
    executor: impl sqlx::MySqlExecutor<'_>,
    job: &DownloadJob,
    delay: Duration,
) -> sqlx::Result<()> {
    sqlx::query(
        "UPDATE download_jobs SET available_at = UTC_TIMESTAMP(3) + INTERVAL ? SECOND WHERE id = ?",
    )
    .bind(delay.as_secs())
    .bind(job.compute_id())
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn save_failure(
    pool: &MySqlPool,
    job: &DownloadJob,
    failure: BuildFailure,
) -> sqlx::Result<()> {
    sqlx::query(
        "UPDATE download_jobs SET failure = ?, available_at = UTC_TIMESTAMP(3) WHERE id = ?",
    )
    .bind(<&str>::from(failure))
    .bind(job.compute_id())
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn find_failure(
    pool: &MySqlPool,
    job: &DownloadJob,
) -> sqlx::Result<Option<BuildFailure>> {
    let name: Option<String> = sqlx::query_scalar(
        "SELECT failure FROM download_jobs WHERE id = ? AND failure IS NOT NULL",
    )
    .bind(job.compute_id())
    .fetch_optional(pool)
    .await?;
    Ok(name.map(|name| name.parse().unwrap_or(BuildFailure::Internal)))
}

pub async fn delete_job(pool: &MySqlPool, job: &DownloadJob) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM download_jobs WHERE id = ?")
        .bind(job.compute_id())
        .execute(pool)
        .await?;
    Ok(())
}
