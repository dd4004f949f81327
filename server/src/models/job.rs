//! The queue of background imports, shared by all instances.

use std::time::Duration;

use sqlx::MySqlPool;

use super::database::begin_claim;

/// How long a claimed job stays hidden from other workers. One claim runs one step.
const LEASE: Duration = Duration::from_secs(300);

#[derive(Clone, Copy, Debug, strum::IntoStaticStr, strum::EnumString)]
#[strum(serialize_all = "snake_case")]
pub enum JobKind {
    /// Its `book_id` is empty, as is that of `Aliases`.
    Catalog,
    Aliases,
    Text,
    VerseLinks,
    CommentaryLinks,
}

/// Lower values run first.
#[derive(Clone, Copy, Debug)]
pub enum JobPriority {
    Catalog = 0,
    OpenedText = 1,
    /// The books of the vowelizer's first model.
    TrainingText = 2,
    /// An alias import of a few minutes. Search needs it, whereas the rest only loads text ahead of need.
    ShortAliasImport = 3,
    DefaultCycleText = 4,
    /// An alias import that the provider's rate limit stretches to hours.
    LongAliasImport = 5,
    Links = 6,
}

#[derive(Debug, sqlx::FromRow)]
pub struct Job {
    pub id: u64,
    #[sqlx(try_from = "String")]
    pub kind: JobKind,
    pub book_id: String,
    /// Index of the book, leaf or passage at which the job continues.
    pub next_step: u32,
    pub failure_count: u32,
}

impl TryFrom<String> for JobKind {
    type Error = strum::ParseError;

    fn try_from(name: String) -> Result<Self, Self::Error> {
        name.parse()
    }
}

/// Adds a job, or raises the priority of an equal one that is already queued.
pub async fn enqueue_job(
    pool: &MySqlPool,
    kind: JobKind,
    book_id: &str,
    priority: JobPriority,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO import_jobs (kind, book_id, priority, available_at) VALUES (?, ?, ?, UTC_TIMESTAMP())
         ON DUPLICATE KEY UPDATE priority = LEAST(priority, VALUES(priority))",
    )
    .bind(<&str>::from(kind))
    .bind(book_id)
    .bind(priority as u8)
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn claim_job(pool: &MySqlPool) -> sqlx::Result<Option<Job>> {
    let mut transaction = begin_claim(pool).await?;
    let job: Option<Job> = sqlx::query_as(
        "SELECT id, kind, book_id, next_step, failure_count FROM import_jobs
         WHERE available_at <= UTC_TIMESTAMP()
         ORDER BY priority, id LIMIT 1 FOR UPDATE SKIP LOCKED",
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(job) = &job {
        sqlx::query("UPDATE import_jobs SET available_at = UTC_TIMESTAMP() + INTERVAL ? SECOND WHERE id = ?")
            .bind(LEASE.as_secs())
            .bind(job.id)
            .execute(&mut *transaction)
            .await?;
    }
    transaction.commit().await?;
    Ok(job)
}

/// Returns a claimed job to the queue with its progress, to be claimed again after `delay`.
pub async fn release_job(pool: &MySqlPool, job: &Job, delay: Duration) -> sqlx::Result<()> {
    sqlx::query(
        "UPDATE import_jobs
         SET next_step = ?, failure_count = ?, available_at = UTC_TIMESTAMP() + INTERVAL ? SECOND
         WHERE id = ?",
    )
    .bind(job.next_step)
    .bind(job.failure_count)
    .bind(delay.as_secs())
    .bind(job.id)
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_job(pool: &MySqlPool, job: &Job) -> sqlx::Result<()> {
    // `enqueue_job` locks the unique index before the row. Deleting by `id` reverses that order and deadlocks.
    sqlx::query("DELETE FROM import_jobs WHERE kind = ? AND book_id = ?")
        .bind(<&str>::from(job.kind))
        .bind(&job.book_id)
        .execute(pool)
        .await?;
    Ok(())
}

/// Whether a job of `priority` is waiting or running, other than one that is being retried.
pub async fn has_pending_job(pool: &MySqlPool, priority: JobPriority) -> sqlx::Result<bool> {
    sqlx::query_scalar(
        "SELECT EXISTS (SELECT 1 FROM import_jobs WHERE priority = ? AND failure_count = 0)",
    )
    .bind(priority as u8)
    .fetch_one(pool)
    .await
}
