//! Loads and imports the text of passages.

use std::sync::Arc;

use super::AppState;
use super::queue::request_import;
use crate::error::AppResult;
use crate::library::catalog::BookRecord;
use crate::library::outline::{Outline, PassageLocation};
use crate::library::passage::Passage;
use crate::library::versions::list_candidates;
use crate::models::job::{JobKind, JobPriority};
use crate::models::passage::{find_passage, save_passage};
use crate::provider::{Priority, ProviderError};

/// Returns the stored passage at any age, or imports it. The rest of the book follows in the background.
pub async fn get_passage(
    state: &AppState,
    book: &BookRecord,
    outline: &Outline,
    location: &PassageLocation,
) -> AppResult<Arc<Passage>> {
    let load = async {
        let stored = find_passage(&state.pool, &location.id).await?;
        let (passage, needs_import) = match stored {
            Some(stored) if stored.body.has_allowed_licenses(&state.allowed_licenses) => {
                (stored.body.0, stored.is_stale)
            }
            _ => (import_passage(state, book, outline, location).await?, true),
        };
        if needs_import {
            request_import(state, JobKind::Text, book.id(), JobPriority::OpenedText).await;
        }
        AppResult::Ok(Arc::new(passage))
    };
    Ok(state
        .passage_cache
        .try_get_with_by_ref(&location.id, load)
        .await?)
}

/// Imports all `locations` of one leaf with a single provider call.
pub async fn import_leaf(
    state: &AppState,
    book: &BookRecord,
    outline: &Outline,
    leaf_index: usize,
    locations: &[&PassageLocation],
) -> AppResult<()> {
    let reference = &outline.leaves[leaf_index].reference.en;
    let result = state
        .provider
        .fetch_versions(reference, Priority::Background)
        .await;
    let versions = ProviderError::allow_not_found(result)?.unwrap_or_default();
    for location in locations {
        let has_text = versions
            .iter()
            .any(|version| version.find_text(&location.address).is_array());
        if has_text {
            let candidates = list_candidates(&versions, &location.address, &state.allowed_licenses);
            let passage = Passage::build(book, outline, location, candidates);
            save_passage(&state.pool, book.id(), &location.id, &passage).await?;
            state.passage_cache.invalidate(&location.id).await;
        }
    }
    Ok(())
}

/// A passage that the provider reports as not found is empty, and is not stored.
async fn import_passage(
    state: &AppState,
    book: &BookRecord,
    outline: &Outline,
    location: &PassageLocation,
) -> AppResult<Passage> {
    let reference = outline.format_passage_reference(location);
    let Some(versions) = ProviderError::allow_not_found(
        state
            .provider
            .fetch_versions(&reference, Priority::Reader)
            .await,
    )?
    else {
        return Ok(Passage::default());
    };
    let passage = Passage::build(
        book,
        outline,
        location,
        list_candidates(&versions, &[], &state.allowed_licenses),
    );
    save_passage(&state.pool, book.id(), &location.id, &passage).await?;
    Ok(passage)
}
