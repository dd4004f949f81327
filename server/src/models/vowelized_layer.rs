//! The cache of vowelled layers.

use sqlx::types::Json;
use sqlx::{MySqlConnection, MySqlPool};

use crate::library::vowels::StyledText;

pub struct LayerKey<'a> {
    pub book_id: &'a str,
    pub section_id: &'a str,
    pub commentator_id: &'a str,
    pub source_sha256: &'a str,
    pub model_sha256: &'a str,
}

pub async fn find_layer(
    pool: &MySqlPool,
    key: &LayerKey<'_>,
) -> sqlx::Result<Option<Vec<StyledText>>> {
    let body: Option<Json<_>> = sqlx::query_scalar(
        "SELECT body FROM vowelized_layers
         WHERE section_id = ? AND commentator_id = ? AND source_sha256 = ? AND model_sha256 = ?",
    )
    .bind(key.section_id)
    .bind(key.commentator_id)
    .bind(key.source_sha256)
    .bind(key.model_sha256)
    .fetch_optional(pool)
    .await?;
    Ok(body.map(|body| body.0))
}

pub async fn save_layer(
    pool: &MySqlPool,
    key: &LayerKey<'_>,
    texts: &[StyledText],
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO vowelized_layers (section_id, commentator_id, book_id, source_sha256, model_sha256, body)
         VALUES (?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE
             source_sha256 = VALUES(source_sha256), model_sha256 = VALUES(model_sha256), body = VALUES(body)",
    )
    .bind(key.section_id)
    .bind(key.commentator_id)
    .bind(key.book_id)
    .bind(key.source_sha256)
    .bind(key.model_sha256)
    .bind(Json(texts))
    .execute(pool)
    .await?;
    Ok(())
}

pub(super) async fn delete_layers(
    connection: &mut MySqlConnection,
    book_id: &str,
) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM vowelized_layers WHERE book_id = ?")
        .bind(book_id)
        .execute(connection)
        .await?;
    Ok(())
}
