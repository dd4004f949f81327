use std::collections::{HashMap, HashSet};

use sqlx::types::Json;
use sqlx::{MySqlPool, QueryBuilder};

use super::MAX_AGE_DAYS;
use crate::library::aliases::AliasRecord;

pub async fn list_alias_records(pool: &MySqlPool) -> sqlx::Result<HashMap<String, AliasRecord>> {
    let rows: Vec<(String, Json<AliasRecord>)> =
        sqlx::query_as("SELECT book_id, body FROM book_aliases")
            .fetch_all(pool)
            .await?;
    Ok(rows.into_iter().map(|(id, body)| (id, body.0)).collect())
}

/// Returns those of `book_ids` whose record is stored and not stale. `book_ids` must not be empty.
pub async fn list_fresh_alias_ids(
    pool: &MySqlPool,
    book_ids: &[&str],
) -> sqlx::Result<HashSet<String>> {
    let mut query = QueryBuilder::new(
        "SELECT book_id FROM book_aliases WHERE imported_at >= UTC_TIMESTAMP() - INTERVAL ",
    );
    query.push_bind(MAX_AGE_DAYS).push(" DAY AND book_id IN (");
    let mut list = query.separated(", ");
    for book_id in book_ids {
        list.push_bind(book_id);
    }
    let ids = query.push(")").build_query_scalar().fetch_all(pool).await?;
    Ok(ids.into_iter().collect())
}

pub async fn save_alias_records(
    pool: &MySqlPool,
    records: &[(&str, AliasRecord)],
) -> sqlx::Result<()> {
    if records.is_empty() {
        return Ok(());
    }
    QueryBuilder::new("INSERT INTO book_aliases (book_id, body, imported_at) ")
        .push_values(records, |mut row, (book_id, record)| {
            row.push_bind(book_id)
                .push_bind(Json(record))
                .push("UTC_TIMESTAMP()");
        })
        .push(" ON DUPLICATE KEY UPDATE body = VALUES(body), imported_at = VALUES(imported_at)")
        .build()
        .execute(pool)
        .await?;
    Ok(())
}

/// Stores an empty record that is already stale, unless the book has a record.
pub async fn save_alias_placeholder(pool: &MySqlPool, book_id: &str) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO book_aliases (book_id, body, imported_at)
         VALUES (?, ?, UTC_TIMESTAMP() - INTERVAL ? DAY)
         ON DUPLICATE KEY UPDATE book_id = book_id",
    )
    .bind(book_id)
    .bind(Json(AliasRecord::default()))
    .bind(MAX_AGE_DAYS + 1)
    .execute(pool)
    .await?;
    Ok(())
}
