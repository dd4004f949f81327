//! The latest revision of each scan that a reader sent.

use chrono::{DateTime, Utc};
use sqlx::{MySqlConnection, MySqlExecutor, MySqlPool};

use super::vowelized_layer::delete_layers;
use crate::api::{ApprovalState, ScanLanguage};
use crate::publishing::scan_manifest::ScanHeader;

#[derive(sqlx::FromRow)]
pub struct ScanRecord {
    pub id: String,
    pub revision: u32,
    pub title: String,
    #[sqlx(try_from = "String")]
    pub language: ScanLanguage,
    pub page_count: u32,
    pub content_id: String,
    #[sqlx(try_from = "String")]
    pub state: ApprovalState,
    pub received_at: DateTime<Utc>,
    pub published_book_id: Option<String>,
    /// Whether this revision replaced another.
    pub is_update: bool,
}

impl TryFrom<String> for ScanLanguage {
    type Error = strum::ParseError;

    fn try_from(name: String) -> Result<Self, Self::Error> {
        name.parse()
    }
}

impl TryFrom<String> for ApprovalState {
    type Error = strum::ParseError;

    fn try_from(name: String) -> Result<Self, Self::Error> {
        name.parse()
    }
}

pub async fn find_scan(
    executor: impl MySqlExecutor<'_>,
    id: &str,
) -> sqlx::Result<Option<ScanRecord>> {
    sqlx::query_as("SELECT * FROM scans WHERE id = ?")
        .bind(id)
        .fetch_optional(executor)
        .await
}

/// Lists the newest first.
pub async fn list_scans(
    pool: &MySqlPool,
    state: ApprovalState,
    offset: u32,
    limit: u32,
) -> sqlx::Result<Vec<ScanRecord>> {
    sqlx::query_as(
        "SELECT * FROM scans WHERE state = ? ORDER BY received_at DESC, id LIMIT ? OFFSET ?",
    )
    .bind(<&str>::from(state))
    .bind(limit)
    .bind(offset)
    .fetch_all(pool)
    .await
}

pub async fn count_scans(pool: &MySqlPool, state: ApprovalState) -> sqlx::Result<u32> {
    sqlx::query_scalar("SELECT CAST(COUNT(*) AS UNSIGNED) FROM scans WHERE state = ?")
        .bind(<&str>::from(state))
        .fetch_one(pool)
        .await
}

pub async fn sum_byte_counts(executor: impl MySqlExecutor<'_>) -> sqlx::Result<u64> {
    sqlx::query_scalar("SELECT CAST(COALESCE(SUM(byte_count), 0) AS UNSIGNED) FROM scans")
        .fetch_one(executor)
        .await
}

/// Stores a new scan or a new revision, as pending.
pub async fn save_scan(
    connection: &mut MySqlConnection,
    header: &ScanHeader,
    content_id: &str,
    byte_count: u64,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO scans (id, revision, title, language, page_count, content_id, byte_count, state, received_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, UTC_TIMESTAMP(3))
         ON DUPLICATE KEY UPDATE revision = VALUES(revision), title = VALUES(title),
             language = VALUES(language), page_count = VALUES(page_count), content_id = VALUES(content_id),
             byte_count = VALUES(byte_count), state = VALUES(state), received_at = VALUES(received_at), is_update = TRUE",
    )
    .bind(&header.id)
    .bind(header.revision)
    .bind(&header.title)
    .bind(<&str>::from(header.language))
    .bind(header.page_count)
    .bind(content_id)
    .bind(byte_count)
    .bind(<&str>::from(ApprovalState::Pending))
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn save_state(
    connection: &mut MySqlConnection,
    id: &str,
    state: ApprovalState,
) -> sqlx::Result<()> {
    sqlx::query("UPDATE scans SET state = ? WHERE id = ?")
        .bind(<&str>::from(state))
        .bind(id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn save_published_book_id(
    connection: &mut MySqlConnection,
    id: &str,
    book_id: &str,
) -> sqlx::Result<()> {
    sqlx::query("UPDATE scans SET published_book_id = ? WHERE id = ?")
        .bind(book_id)
        .bind(id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn delete_scan(connection: &mut MySqlConnection, id: &str) -> sqlx::Result<()> {
    delete_layers(connection, id).await?;
    sqlx::query("DELETE FROM scans WHERE id = ?")
        .bind(id)
        .execute(connection)
        .await?;
    Ok(())
}
