//! Signs the publisher in and out. A token is a JWT that names a row of `publisher_sessions`.

use std::collections::HashSet;
use std::time::{Duration, Instant};

use anyhow::ensure;
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};

use super::accounts::normalize_email;
use super::create_random_id;
use super::rate_limit::ClientKey;
use crate::error::{AppError, AppResult};
use crate::models::publisher_account as model;
use crate::services::AppState;

const SESSION_LIFETIME: Duration = Duration::from_secs(12 * 3600);
const ALGORITHM: Algorithm = Algorithm::HS256;
const MIN_KEY_LENGTH: usize = 32;
const MIN_DISTINCT_KEY_CHARACTER_COUNT: usize = 10;

pub(super) struct SigningKey {
    encoding: EncodingKey,
    decoding: DecodingKey,
}

impl SigningKey {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let distinct_count = secret.chars().collect::<HashSet<_>>().len();
        ensure!(
            secret.chars().count() >= MIN_KEY_LENGTH
                && distinct_count >= MIN_DISTINCT_KEY_CHARACTER_COUNT,
            "PUBLISHER_SIGNING_KEY must be at least {MIN_KEY_LENGTH} random characters: create one with `openssl rand -hex 32`"
        );
        Ok(Self {
            encoding: EncodingKey::from_secret(secret.as_bytes())?,
            decoding: DecodingKey::from_secret(secret.as_bytes())?,
        })
    }
}

/// The claims of a token.
#[derive(Clone, Serialize, Deserialize)]
pub struct Session {
    #[serde(rename = "jti")]
    id: String,
    #[serde(rename = "exp")]
    expiry_timestamp: u64,
}

/// Returns the token of a new session, or `None` if the email or the password is wrong.
pub async fn sign_in(
    state: &AppState,
    client: ClientKey,
    email: &str,
    password: &str,
) -> AppResult<Option<String>> {
    state
        .publisher
        .sign_in_limit
        .count_request(client, Instant::now())?;
    let email = normalize_email(email);
    let password_hash = model::find_password_hash(&state.pool, &email).await?;
    if !verify_password(state, password.to_owned(), password_hash).await? {
        return Ok(None);
    }
    let session = Session {
        id: create_random_id(),
        expiry_timestamp: jsonwebtoken::get_current_timestamp() + SESSION_LIFETIME.as_secs(),
    };
    model::insert_session(&state.pool, &session.id, &email, SESSION_LIFETIME).await?;
    jsonwebtoken::encode(
        &Header::new(ALGORITHM),
        &session,
        &state.publisher.signing_key.encoding,
    )
    .map(Some)
    .map_err(|error| AppError::Internal(format!("cannot sign the token: {error}")))
}

/// Returns `None` if `token` is forged or expired, or its session has ended.
pub async fn find_session(state: &AppState, token: &str) -> AppResult<Option<Session>> {
    let mut validation = Validation::new(ALGORITHM);
    validation.leeway = 0;
    let key = &state.publisher.signing_key.decoding;
    let Ok(token) = jsonwebtoken::decode::<Session>(token, key, &validation) else {
        return Ok(None);
    };
    Ok(is_session_active(state, &token.claims)
        .await?
        .then_some(token.claims))
}

pub async fn is_session_active(state: &AppState, session: &Session) -> AppResult<bool> {
    Ok(model::is_session_active(&state.pool, &session.id).await?)
}

pub async fn sign_out(state: &AppState, session: &Session) -> AppResult<()> {
    Ok(model::delete_session(&state.pool, &session.id).await?)
}

async fn verify_password(
    state: &AppState,
    password: String,
    password_hash: Option<String>,
) -> AppResult<bool> {
    let _permit = state.publisher.password_check_permits.acquire().await;
    let check = tokio::task::spawn_blocking(move || {
        let argon2 = Argon2::default();
        match password_hash.and_then(|hash| PasswordHash::new(&hash).ok()) {
            Some(hash) => argon2.verify_password(password.as_bytes(), &hash).is_ok(),
            None => {
                // An unknown email takes as long as a wrong password.
                std::hint::black_box(argon2.hash_password(password.as_bytes()).is_ok());
                false
            }
        }
    });
    Ok(check.await?)
}
