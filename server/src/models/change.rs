//! The counters through which instances learn of each other's writes.

use sqlx::{MySql, MySqlPool, Transaction};

#[derive(Clone, Copy, Default, PartialEq, sqlx::FromRow)]
pub struct ChangeCounters {
    pub scans: u64,
    pub library: u64,
}

#[derive(Clone, Copy, PartialEq)]
pub enum Topic {
    Scans,
    Library,
}

/// Starts a transaction that increments the counters of `topics`. The row lock serialises all such
/// transactions, so each can read and then write with no race. Keep file work outside it.
pub async fn begin_change(
    pool: &MySqlPool,
    topics: &[Topic],
) -> sqlx::Result<Transaction<'static, MySql>> {
    let mut transaction = pool.begin().await?;
    sqlx::query("UPDATE change_counters SET scans = scans + ?, library = library + ?")
        .bind(topics.contains(&Topic::Scans))
        .bind(topics.contains(&Topic::Library))
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

pub async fn read_counters(pool: &MySqlPool) -> sqlx::Result<ChangeCounters> {
    sqlx::query_as("SELECT scans, library FROM change_counters")
        .fetch_one(pool)
        .await
}
