use sqlx::MySqlPool;
use sqlx::types::Json;

use crate::library::catalog::CatalogRecord;

/// The table holds one row, so a refresh replaces the catalogue atomically.
const CATALOG_ID: u8 = 1;

pub async fn find_catalog(pool: &MySqlPool) -> sqlx::Result<Option<CatalogRecord>> {
    let body: Option<Json<CatalogRecord>> =
        sqlx::query_scalar("SELECT body FROM catalogs WHERE id = ?")
            .bind(CATALOG_ID)
            .fetch_optional(pool)
            .await?;
    Ok(body.map(|body| body.0))
}

pub async fn has_catalog(pool: &MySqlPool) -> sqlx::Result<bool> {
    sqlx::query_scalar("SELECT EXISTS (SELECT 1 FROM catalogs)")
        .fetch_one(pool)
        .await
}

pub async fn save_catalog(pool: &MySqlPool, catalog: &CatalogRecord) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO catalogs (id, body, imported_at) VALUES (?, ?, UTC_TIMESTAMP())
         ON DUPLICATE KEY UPDATE body = VALUES(body), imported_at = VALUES(imported_at)",
    )
    .bind(CATALOG_ID)
    .bind(Json(catalog))
    .execute(pool)
    .await?;
    Ok(())
}
