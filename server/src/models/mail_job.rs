//! The queue of mails to the publisher, one for each revision of a scan.

use std::time::Duration;

use sqlx::{MySqlConnection, MySqlExecutor, MySqlPool};

use super::database::begin_claim;

/// How long a claimed job stays hidden from other workers. It exceeds the timeout of a delivery.
const LEASE: Duration = Duration::from_secs(120);

#[derive(sqlx::FromRow)]
pub struct MailJob {
    pub scan_id: String,
    pub revision: u32,
    pub failure_count: u32,
}

pub async fn enqueue_job(
    connection: &mut MySqlConnection,
    scan_id: &str,
    revision: u32,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO mail_jobs (scan_id, revision, failure_count, available_at)
         VALUES (?, ?, 0, UTC_TIMESTAMP(3))",
    )
    .bind(scan_id)
    .bind(revision)
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn claim_job(pool: &MySqlPool) -> sqlx::Result<Option<MailJob>> {
    let mut transaction = begin_claim(pool).await?;
    let job: Option<MailJob> = sqlx::query_as(
        "SELECT scan_id, revision, failure_count FROM mail_jobs WHERE available_at <= UTC_TIMESTAMP(3)
         ORDER BY available_at LIMIT 1 FOR UPDATE SKIP LOCKED",
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(job) = &job {
        postpone_job(&mut *transaction, job, LEASE).await?;
    }
    transaction.commit().await?;
    Ok(job)
}

/// Stores `job.failure_count`, and hides the job from all workers for `delay`.
pub async fn postpone_job(
    executor: impl MySqlExecutor<'_>,
    job: &MailJob,
    delay: Duration,
) -> sqlx::Result<()> {
    sqlx::query(
        "UPDATE mail_jobs SET failure_count = ?, available_at = UTC_TIMESTAMP(3) + INTERVAL ? SECOND
         WHERE scan_id = ? AND revision = ?",
    )
    .bind(job.failure_count)
    .bind(delay.as_secs())
    .bind(&job.scan_id)
    .bind(job.revision)
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_job(pool: &MySqlPool, job: &MailJob) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM mail_jobs WHERE scan_id = ? AND revision = ?")
        .bind(&job.scan_id)
        .bind(job.revision)
        .execute(pool)
        .await?;
    Ok(())
}
