use sqlx::MySqlPool;
use sqlx::types::Json;

use super::{MAX_AGE_DAYS, Stored};
use crate::library::outline::Outline;

pub async fn find_outline(
    pool: &MySqlPool,
    book_id: &str,
) -> sqlx::Result<Option<Stored<Outline>>> {
    sqlx::query_as(
        "SELECT body, imported_at < UTC_TIMESTAMP() - INTERVAL ? DAY AS is_stale
         FROM outlines WHERE book_id = ?",
    )
    .bind(MAX_AGE_DAYS)
    .bind(book_id)
    .fetch_optional(pool)
    .await
}

pub async fn save_outline(pool: &MySqlPool, book_id: &str, outline: &Outline) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO outlines (book_id, body, imported_at) VALUES (?, ?, UTC_TIMESTAMP())
         ON DUPLICATE KEY UPDATE body = VALUES(body), imported_at = VALUES(imported_at)",
    )
    .bind(book_id)
    .bind(Json(outline))
    .execute(pool)
    .await?;
    Ok(())
}
