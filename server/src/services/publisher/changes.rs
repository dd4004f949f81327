//! Tells this instance's response cache and WebSockets of the writes of every instance.

use std::time::Duration;

use sqlx::{MySql, Transaction};
use tokio::sync::watch;

use crate::models::change::{ChangeCounters, read_counters};
use crate::models::database::enforce_query_timeout;
use crate::services::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);

pub async fn run_monitor(state: AppState) {
    let mut is_failing = false;
    loop {
        let result = refresh_counters(&state).await;
        if let Err(error) = &result
            && !is_failing
        {
            tracing::warn!(%error, "cannot read the change counters");
        }
        is_failing = result.is_err();
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

pub async fn refresh_counters(state: &AppState) -> sqlx::Result<()> {
    let stored = enforce_query_timeout(read_counters(&state.pool)).await?;
    state.publisher.counters.send_if_modified(|known| {
        let is_changed = *known != stored;
        *known = stored;
        is_changed
    });
    Ok(())
}

/// Changes whenever a category or book of the publisher does.
pub(crate) fn get_library_version(state: &AppState) -> u64 {
    state.publisher.counters.borrow().library
}

pub(crate) fn subscribe_to_changes(state: &AppState) -> watch::Receiver<ChangeCounters> {
    state.publisher.counters.subscribe()
}

/// Commits a transaction from `begin_change`, and makes it visible on this instance at once.
pub(super) async fn commit_change(
    state: &AppState,
    transaction: Transaction<'_, MySql>,
) -> sqlx::Result<()> {
    transaction.commit().await?;
    // The change is stored, so a failure here must not undo its files. The monitor reads again.
    if let Err(error) = refresh_counters(state).await {
        tracing::warn!(%error, "cannot read the change counters");
    }
    Ok(())
}
