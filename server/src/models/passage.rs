use std::collections::HashSet;

use sqlx::MySqlPool;
use sqlx::types::Json;

use super::{MAX_AGE_DAYS, Stored};
use crate::library::passage::Passage;

pub async fn find_passage(pool: &MySqlPool, id: &str) -> sqlx::Result<Option<Stored<Passage>>> {
    sqlx::query_as(
        "SELECT body, imported_at < UTC_TIMESTAMP() - INTERVAL ? DAY AS is_stale
         FROM passages WHERE id = ?",
    )
    .bind(MAX_AGE_DAYS)
    .bind(id)
    .fetch_optional(pool)
    .await
}

pub async fn list_fresh_passage_ids(
    pool: &MySqlPool,
    book_id: &str,
) -> sqlx::Result<HashSet<String>> {
    let ids = sqlx::query_scalar(
        "SELECT id FROM passages WHERE book_id = ? AND imported_at >= UTC_TIMESTAMP() - INTERVAL ? DAY",
    )
    .bind(book_id)
    .bind(MAX_AGE_DAYS)
    .fetch_all(pool)
    .await?;
    Ok(ids.into_iter().collect())
}

/// Lists the passages whose only versions are in other languages or under other licences.
pub async fn list_empty_passage_ids(
    pool: &MySqlPool,
    book_id: &str,
) -> sqlx::Result<HashSet<String>> {
    let ids = sqlx::query_scalar(
        "SELECT id FROM passages
         WHERE book_id = ? AND imported_at >= UTC_TIMESTAMP() - INTERVAL ? DAY AND segment_count = 0",
    )
    .bind(book_id)
    .bind(MAX_AGE_DAYS)
    .fetch_all(pool)
    .await?;
    Ok(ids.into_iter().collect())
}

pub async fn save_passage(
    pool: &MySqlPool,
    book_id: &str,
    id: &str,
    passage: &Passage,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO passages (id, book_id, segment_count, body, imported_at)
         VALUES (?, ?, ?, ?, UTC_TIMESTAMP())
         ON DUPLICATE KEY UPDATE
             segment_count = VALUES(segment_count), body = VALUES(body), imported_at = VALUES(imported_at)",
    )
    .bind(id)
    .bind(book_id)
    .bind(passage.segments.len() as u32)
    .bind(Json(passage))
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn count_segments(pool: &MySqlPool) -> sqlx::Result<u64> {
    sqlx::query_scalar("SELECT CAST(COALESCE(SUM(segment_count), 0) AS UNSIGNED) FROM passages")
        .fetch_one(pool)
        .await
}

/// Lists the id and the book id of each passage with text, in a fixed order that mixes the books.
pub async fn list_shuffled_passages(pool: &MySqlPool) -> sqlx::Result<Vec<(String, String)>> {
    sqlx::query_as(
        "SELECT id, book_id FROM passages WHERE segment_count > 0 ORDER BY CRC32(id), id",
    )
    .fetch_all(pool)
    .await
}
