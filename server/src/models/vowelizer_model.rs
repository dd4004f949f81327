//! The record of the trained model, and the lock that lets one process train at a time.

use nekudot_vowelizer::FORMAT_VERSION;
use sqlx::{MySqlConnection, MySqlPool};

#[derive(sqlx::FromRow)]
pub struct ModelRecord {
    pub sha256: String,
    /// The size of the stored library when the training started.
    pub source_segment_count: u64,
}

pub async fn find_model(pool: &MySqlPool) -> sqlx::Result<Option<ModelRecord>> {
    sqlx::query_as(
        "SELECT sha256, source_segment_count FROM vowelizer_models WHERE format_version = ?",
    )
    .bind(FORMAT_VERSION)
    .fetch_optional(pool)
    .await
}

pub async fn save_model(pool: &MySqlPool, record: &ModelRecord) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO vowelizer_models (format_version, sha256, source_segment_count) VALUES (?, ?, ?)
         ON DUPLICATE KEY UPDATE sha256 = VALUES(sha256), source_segment_count = VALUES(source_segment_count)",
    )
    .bind(FORMAT_VERSION)
    .bind(&record.sha256)
    .bind(record.source_segment_count)
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn list_model_hashes(pool: &MySqlPool) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar("SELECT sha256 FROM vowelizer_models")
        .fetch_all(pool)
        .await
}

/// Returns `None` if another process holds the lock. MySQL releases it when the returned connection
/// closes, so a process that is killed leaves no lock behind.
pub async fn acquire_training_lock(pool: &MySqlPool) -> sqlx::Result<Option<MySqlConnection>> {
    let mut connection = pool.acquire().await?.detach();
    // Lock names are shared by all databases of a MySQL server, and have at most 64 characters.
    let result: Option<i64> =
        sqlx::query_scalar("SELECT GET_LOCK(SHA2(CONCAT(DATABASE(), '/vowelizer'), 256), 0)")
            .fetch_one(&mut connection)
            .await?;
    Ok((result == Some(1)).then_some(connection))
}

pub async fn release_training_lock(mut connection: MySqlConnection) -> sqlx::Result<()> {
    sqlx::query("DO RELEASE_ALL_LOCKS()")
        .execute(&mut connection)
        .await?;
    Ok(())
}
