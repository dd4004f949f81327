use sqlx::MySqlPool;
use sqlx::types::Json;

use super::{MAX_AGE_DAYS, Stored};
use crate::library::links::{Link, LinkKind};

pub async fn find_links(
    pool: &MySqlPool,
    passage_id: &str,
    kind: LinkKind,
) -> sqlx::Result<Option<Stored<Vec<Link>>>> {
    sqlx::query_as(
        "SELECT body, imported_at < UTC_TIMESTAMP() - INTERVAL ? DAY AS is_stale
         FROM passage_links WHERE passage_id = ? AND kind = ?",
    )
    .bind(MAX_AGE_DAYS)
    .bind(passage_id)
    .bind(kind.as_str())
    .fetch_optional(pool)
    .await
}

pub async fn save_links(
    pool: &MySqlPool,
    passage_id: &str,
    kind: LinkKind,
    links: &[Link],
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO passage_links (passage_id, kind, body, imported_at) VALUES (?, ?, ?, UTC_TIMESTAMP())
         ON DUPLICATE KEY UPDATE body = VALUES(body), imported_at = VALUES(imported_at)",
    )
    .bind(passage_id)
    .bind(kind.as_str())
    .bind(Json(links))
    .execute(pool)
    .await?;
    Ok(())
}
