//! Manages the publisher's accounts, for the `publisher` subcommand.

use anyhow::{Context, bail, ensure};
use argon2::Argon2;
use argon2::password_hash::PasswordHasher;
use sqlx::MySqlPool;

use crate::models::publisher_account as model;
pub use crate::models::publisher_account::list_emails;

const MIN_PASSWORD_LENGTH: usize = 12;

pub async fn create_account(pool: &MySqlPool, email: &str, password: &str) -> anyhow::Result<()> {
    let email = normalize_email(email);
    email
        .parse::<lettre::Address>()
        .with_context(|| format!("{email:?} is not an email address"))?;
    match model::insert_account(pool, &email, &hash_new_password(password).await?).await {
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => {
            bail!("account {email:?} already exists; use `publisher set-password`")
        }
        result => Ok(result?),
    }
}

/// Ends the account's sessions too.
pub async fn set_password(pool: &MySqlPool, email: &str, password: &str) -> anyhow::Result<()> {
    let password_hash = hash_new_password(password).await?;
    let is_found =
        model::update_password_hash(pool, &normalize_email(email), &password_hash).await?;
    ensure!(is_found, "account {email:?} does not exist");
    Ok(())
}

/// Ends the account's sessions too.
pub async fn delete_account(pool: &MySqlPool, email: &str) -> anyhow::Result<()> {
    let is_found = model::delete_account(pool, &normalize_email(email)).await?;
    ensure!(is_found, "account {email:?} does not exist");
    Ok(())
}

pub(super) fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}

async fn hash_new_password(password: &str) -> anyhow::Result<String> {
    ensure!(
        password.chars().count() >= MIN_PASSWORD_LENGTH,
        "password must have at least {MIN_PASSWORD_LENGTH} characters"
    );
    let password = password.to_owned();
    let hash =
        tokio::task::spawn_blocking(move || Argon2::default().hash_password(password.as_bytes()));
    Ok(hash.await??.to_string())
}
