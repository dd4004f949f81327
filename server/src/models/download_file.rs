//! The current download files of each book.

use sqlx::{MySql, MySqlPool, QueryBuilder};

/// An older file is still served, and is built again in the background.
const MAX_FILE_AGE_DAYS: u32 = 7;
/// The `commentator_id` of the file with the book's own text.
pub const TEXT_FILE_ID: &str = "";

#[derive(sqlx::FromRow)]
pub struct FileRecord {
    pub commentator_id: String,
    pub sha256: String,
    pub text_sha256: String,
    pub byte_count: u32,
    pub is_stale: bool,
}

pub async fn list_files(pool: &MySqlPool, book_id: &str) -> sqlx::Result<Vec<FileRecord>> {
    sqlx::query_as(
        "SELECT commentator_id, sha256, text_sha256, byte_count,
             built_at < UTC_TIMESTAMP() - INTERVAL ? DAY AS is_stale
         FROM download_files WHERE book_id = ?",
    )
    .bind(MAX_FILE_AGE_DAYS)
    .bind(book_id)
    .fetch_all(pool)
    .await
}

/// Uses one statement, so that no request sees part of a build.
pub async fn save_files(pool: &MySqlPool, book_id: &str, files: &[FileRecord]) -> sqlx::Result<()> {
    QueryBuilder::<MySql>::new(
        "INSERT INTO download_files (book_id, commentator_id, sha256, text_sha256, byte_count, built_at) ",
    )
    .push_values(files, |mut row, file| {
        row.push_bind(book_id)
            .push_bind(&file.commentator_id)
            .push_bind(&file.sha256)
            .push_bind(&file.text_sha256)
            .push_bind(file.byte_count)
            .push("UTC_TIMESTAMP()");
    })
    .push(
        " ON DUPLICATE KEY UPDATE sha256 = VALUES(sha256), text_sha256 = VALUES(text_sha256),
             byte_count = VALUES(byte_count), built_at = VALUES(built_at)",
    )
    .build()
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn is_file_referenced(pool: &MySqlPool, sha256: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar("SELECT EXISTS (SELECT 1 FROM download_files WHERE sha256 = ?)")
        .bind(sha256)
        .fetch_one(pool)
        .await
}
