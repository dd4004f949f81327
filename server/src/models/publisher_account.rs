//! The publisher's accounts and their sessions.

use std::time::Duration;

use sqlx::MySqlPool;

pub async fn insert_account(
    pool: &MySqlPool,
    email: &str,
    password_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query("INSERT INTO publisher_accounts (email, password_hash) VALUES (?, ?)")
        .bind(email)
        .bind(password_hash)
        .execute(pool)
        .await?;
    Ok(())
}

/// Ends the account's sessions too. Returns false if there is no such account.
pub async fn update_password_hash(
    pool: &MySqlPool,
    email: &str,
    password_hash: &str,
) -> sqlx::Result<bool> {
    let mut transaction = pool.begin().await?;
    let result = sqlx::query("UPDATE publisher_accounts SET password_hash = ? WHERE email = ?")
        .bind(password_hash)
        .bind(email)
        .execute(&mut *transaction)
        .await?;
    sqlx::query("DELETE FROM publisher_sessions WHERE email = ?")
        .bind(email)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(result.rows_affected() > 0)
}

/// Returns false if there is no such account.
pub async fn delete_account(pool: &MySqlPool, email: &str) -> sqlx::Result<bool> {
    let result = sqlx::query("DELETE FROM publisher_accounts WHERE email = ?")
        .bind(email)
        .execute(pool)
        .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn list_emails(pool: &MySqlPool) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar("SELECT email FROM publisher_accounts ORDER BY email")
        .fetch_all(pool)
        .await
}

pub async fn find_password_hash(pool: &MySqlPool, email: &str) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar("SELECT password_hash FROM publisher_accounts WHERE email = ?")
        .bind(email)
        .fetch_optional(pool)
        .await
}

pub async fn insert_session(
    pool: &MySqlPool,
    id: &str,
    email: &str,
    lifetime: Duration,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO publisher_sessions (id, email, expires_at)
         VALUES (?, ?, UTC_TIMESTAMP() + INTERVAL ? SECOND)",
    )
    .bind(id)
    .bind(email)
    .bind(lifetime.as_secs())
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn is_session_active(pool: &MySqlPool, id: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar(
        "SELECT EXISTS (SELECT 1 FROM publisher_sessions WHERE id = ? AND expires_at > UTC_TIMESTAMP())",
    )
    .bind(id)
    .fetch_one(pool)
    .await
}

pub async fn delete_session(pool: &MySqlPool, id: &str) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM publisher_sessions WHERE id = ?")
        .bind(id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn delete_expired_sessions(pool: &MySqlPool) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM publisher_sessions WHERE expires_at <= UTC_TIMESTAMP()")
        .execute(pool)
        .await?;
    Ok(())
}
