//! Removes what has expired: rate-limit entries, sessions, and the uploads of an instance that crashed.

use std::io;
use std::path::Path;
use std::time::{Duration, Instant};

use super::content::get_staging_root;
use crate::error::AppResult;
use crate::models::database::enforce_query_timeout;
use crate::models::publisher_account::delete_expired_sessions;
use crate::services::AppState;

const INTERVAL: Duration = Duration::from_secs(600);
/// Another instance can be writing to a younger directory. Each new page renews its modification time.
const MAX_STAGING_AGE: Duration = Duration::from_secs(24 * 3600);

pub async fn run_worker(state: AppState) {
    loop {
        if let Err(error) = remove_expired_data(&state).await {
            tracing::warn!(%error, "cannot remove expired data");
        }
        tokio::time::sleep(INTERVAL).await;
    }
}

pub async fn remove_expired_data(state: &AppState) -> AppResult<()> {
    state
        .publisher
        .sign_in_limit
        .remove_idle_clients(Instant::now());
    state
        .publisher
        .scan_upload_limit
        .remove_idle_clients(Instant::now());
    enforce_query_timeout(delete_expired_sessions(&state.pool)).await?;
    let root = get_staging_root(state);
    match tokio::task::spawn_blocking(move || delete_abandoned_directories(&root)).await? {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
        result => Ok(result?),
    }
}

fn delete_abandoned_directories(root: &Path) -> io::Result<()> {
    for entry in std::fs::read_dir(root)? {
        let entry = entry?;
        if entry
            .metadata()?
            .modified()?
            .elapsed()
            .is_ok_and(|age| age > MAX_STAGING_AGE)
        {
            std::fs::remove_dir_all(entry.path())?;
        }
    }
    Ok(())
}
