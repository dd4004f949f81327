//! Connecting to, creating and migrating the database.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use sqlx::migrate::MigrateDatabase;
use sqlx::mysql::{MySqlConnectOptions, MySqlPoolOptions};
use sqlx::{ConnectOptions, Connection, MySql, MySqlConnection, MySqlPool, Transaction};
use tokio::time::timeout;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
const QUERY_TIMEOUT: Duration = Duration::from_secs(10);
const MIGRATION_LOCK_TIMEOUT: Duration = Duration::from_secs(600);
const MAX_CONNECTION_COUNT: u32 = 16;
/// MySQL's error number for an unknown database.
const UNKNOWN_DATABASE: u16 = 1049;

/// Connects and applies pending migrations.
pub async fn open_pool(database_url: &str) -> anyhow::Result<MySqlPool> {
    let options = parse_url(database_url)?;
    // A pool hides the cause behind its own timeout, so one plain connection is tried first.
    let mut connection = run_connection_attempt(&options, options.connect()).await?;
    lock_migrations(&mut connection).await?;
    let pool = MySqlPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(CONNECT_TIMEOUT)
        .connect_lazy_with(options);
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot migrate the database")?;
    connection.close().await?;
    Ok(pool)
}

/// Holds the lock until `connection` closes. SQLx takes its own with a negative timeout, which MariaDB rejects.
async fn lock_migrations(connection: &mut MySqlConnection) -> anyhow::Result<()> {
    let is_locked: Option<bool> =
        sqlx::query_scalar("SELECT GET_LOCK(LEFT(CONCAT('migrate.', DATABASE()), 64), ?)")
            .bind(MIGRATION_LOCK_TIMEOUT.as_secs())
            .fetch_one(connection)
            .await?;
    ensure!(
        is_locked == Some(true),
        "another instance has been migrating the database for {} s",
        MIGRATION_LOCK_TIMEOUT.as_secs()
    );
    Ok(())
}

pub async fn create_database(database_url: &str) -> anyhow::Result<()> {
    let options = parse_url(database_url)?;
    let creation = async {
        if !MySql::database_exists(database_url).await? {
            MySql::create_database(database_url).await?;
        }
        Ok(())
    };
    run_connection_attempt(&options, creation).await
}

pub(crate) async fn ping_database(pool: &MySqlPool) -> sqlx::Result<()> {
    pool.acquire().await?.ping().await
}

/// Starts the transaction that claims a job. Under REPEATABLE READ its scan of the queue would lock gaps,
/// and deadlock with concurrent inserts.
pub(super) async fn begin_claim(pool: &MySqlPool) -> sqlx::Result<Transaction<'static, MySql>> {
    pool.begin_with("SET TRANSACTION ISOLATION LEVEL READ COMMITTED; BEGIN")
        .await
}

/// Bounds a worker's short queries. SQLx waits forever on a connection whose peer has vanished.
pub(crate) async fn enforce_query_timeout<T>(
    query: impl Future<Output = sqlx::Result<T>>,
) -> sqlx::Result<T> {
    timeout(QUERY_TIMEOUT, query)
        .await
        .unwrap_or_else(|elapsed| Err(sqlx::Error::Io(elapsed.into())))
}

fn parse_url(database_url: &str) -> anyhow::Result<MySqlConnectOptions> {
    database_url.parse().map_err(|_| {
        anyhow!("DATABASE_URL must have the form mysql://USER:PASSWORD@HOST:PORT/DATABASE")
    })
}

/// Runs `attempt` with a timeout, and reports a failure as one line that omits the password.
async fn run_connection_attempt<T>(
    options: &MySqlConnectOptions,
    attempt: impl Future<Output = sqlx::Result<T>>,
) -> anyhow::Result<T> {
    let address = format!("{}:{}", options.get_host(), options.get_port());
    let result = timeout(CONNECT_TIMEOUT, attempt)
        .await
        .unwrap_or_else(|elapsed| Err(sqlx::Error::Io(elapsed.into())));
    result.map_err(|error| match &error {
        sqlx::Error::Database(cause) => {
            let number = cause.try_downcast_ref::<sqlx::mysql::MySqlDatabaseError>().map(|cause| cause.number());
            let remedy = match number {
                Some(UNKNOWN_DATABASE) => "run `nekudot-server create-database`",
                _ => "check DATABASE_URL",
            };
            anyhow!("MySQL at {address} refused the request ({}): {remedy}", cause.message())
        }
        _ => anyhow!("cannot reach MySQL at {address} ({error}): start MySQL 8.4 or MariaDB 10.11 there, or change DATABASE_URL"),
    })
}
