//! The publisher's books. Their text is in the data directory.

use sqlx::{MySqlConnection, MySqlExecutor};

use super::vowelized_layer::delete_layers;
use crate::api;
use crate::publishing::names::Titles;

#[derive(Clone, sqlx::FromRow)]
pub struct BookRecord {
    pub id: String,
    pub category_id: String,
    #[sqlx(flatten)]
    pub titles: Titles,
    /// Ascending in order of creation, with gaps.
    pub position: u32,
    pub content_id: String,
    /// Text that was uploaded to replace that of a published book, and awaits publication.
    pub replacement_id: Option<String>,
    pub download_sha256: Option<String>,
    pub download_byte_count: u32,
    /// 0 until the book is stored. Each change increments it, so that a stale form can be refused.
    pub version: u32,
}

impl BookRecord {
    pub fn is_published(&self) -> bool {
        self.download_sha256.is_some()
    }

    /// The text that the console previews, and that publishing makes public.
    pub fn latest_content_id(&self) -> &str {
        self.replacement_id.as_ref().unwrap_or(&self.content_id)
    }

    pub fn to_summary(&self) -> api::Book {
        api::Book {
            id: self.id.clone(),
            title_en: self.titles.english_or_hebrew().to_owned(),
            title_he: self.titles.hebrew_or_english().to_owned(),
            category_id: self.category_id.clone(),
            order: self.position,
            source: api::Source::Publisher,
        }
    }
}

pub async fn list_books(executor: impl MySqlExecutor<'_>) -> sqlx::Result<Vec<BookRecord>> {
    sqlx::query_as("SELECT * FROM publisher_books ORDER BY position, id")
        .fetch_all(executor)
        .await
}

pub async fn find_book(
    executor: impl MySqlExecutor<'_>,
    id: &str,
) -> sqlx::Result<Option<BookRecord>> {
    sqlx::query_as("SELECT * FROM publisher_books WHERE id = ?")
        .bind(id)
        .fetch_optional(executor)
        .await
}

/// Stores `book` with its next version.
pub async fn save_book(connection: &mut MySqlConnection, book: &BookRecord) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO publisher_books (id, category_id, title_en, title_he, position, content_id,
             replacement_id, download_sha256, download_byte_count, version)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE category_id = VALUES(category_id), title_en = VALUES(title_en),
             title_he = VALUES(title_he), content_id = VALUES(content_id),
             replacement_id = VALUES(replacement_id), download_sha256 = VALUES(download_sha256),
             download_byte_count = VALUES(download_byte_count), version = VALUES(version)",
    )
    .bind(&book.id)
    .bind(&book.category_id)
    .bind(&book.titles.en)
    .bind(&book.titles.he)
    .bind(book.position)
    .bind(&book.content_id)
    .bind(&book.replacement_id)
    .bind(&book.download_sha256)
    .bind(book.download_byte_count)
    .bind(book.version + 1)
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_book(connection: &mut MySqlConnection, id: &str) -> sqlx::Result<()> {
    delete_layers(connection, id).await?;
    sqlx::query("DELETE FROM publisher_books WHERE id = ?")
        .bind(id)
        .execute(connection)
        .await?;
    Ok(())
}
