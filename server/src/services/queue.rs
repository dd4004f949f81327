//! Queues the background work that follows a reader's request.

use super::AppState;
use crate::models::job::{JobKind, JobPriority, enqueue_job};

/// A failure is only logged: the reader has the text, and the next miss queues the job again.
pub async fn request_import(state: &AppState, kind: JobKind, book_id: &str, priority: JobPriority) {
    if let Err(error) = enqueue_job(&state.pool, kind, book_id, priority).await {
        tracing::warn!(%error, ?kind, book_id, "cannot queue the import");
    }
}
