//! The publisher's categories.

use sqlx::{MySqlConnection, MySqlExecutor};

use crate::publishing::names::Titles;

#[derive(sqlx::FromRow)]
pub struct CategoryRecord {
    pub id: String,
    #[sqlx(flatten)]
    pub titles: Titles,
    /// Ascending in display order, with gaps.
    pub position: u32,
}

pub async fn list_categories(
    executor: impl MySqlExecutor<'_>,
) -> sqlx::Result<Vec<CategoryRecord>> {
    sqlx::query_as("SELECT * FROM publisher_categories ORDER BY position")
        .fetch_all(executor)
        .await
}

pub async fn find_category(
    executor: impl MySqlExecutor<'_>,
    id: &str,
) -> sqlx::Result<Option<CategoryRecord>> {
    sqlx::query_as("SELECT * FROM publisher_categories WHERE id = ?")
        .bind(id)
        .fetch_optional(executor)
        .await
}

pub async fn save_category(
    connection: &mut MySqlConnection,
    category: &CategoryRecord,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO publisher_categories (id, title_en, title_he, position) VALUES (?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE title_en = VALUES(title_en), title_he = VALUES(title_he),
             position = VALUES(position)",
    )
    .bind(&category.id)
    .bind(&category.titles.en)
    .bind(&category.titles.he)
    .bind(category.position)
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_category(connection: &mut MySqlConnection, id: &str) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM publisher_categories WHERE id = ?")
        .bind(id)
        .execute(connection)
        .await?;
    Ok(())
}
