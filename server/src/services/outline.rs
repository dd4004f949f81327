//! Loads and imports the structure of a book.

use std::sync::Arc;

use futures_util::future::try_join_all;

use super::AppState;
use super::queue::request_import;
use crate::error::{AppError, AppResult};
use crate::library::catalog::{BookRecord, Catalog};
use crate::library::leaves::{SchemaLeaf, count_segments, list_leaves};
use crate::library::outline::{Outline, PassageLocation};
use crate::library::sectioning::list_sections;
use crate::library::versions::{PinnedVersion, list_candidates, pin_versions};
use crate::models::job::{JobKind, JobPriority};
use crate::models::outline::{find_outline, save_outline};
use crate::models::passage::list_empty_passage_ids;
use crate::provider::types::{IndexRecord, Version};
use crate::provider::{Priority, ProviderError};

/// Number of passages, spread over the book, on which its versions are measured.
const SAMPLE_COUNT: usize = 3;

/// Returns an outline with no sections if the provider has no text for `book`.
pub async fn get_outline(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
    priority: Priority,
) -> AppResult<Arc<Outline>> {
    let load = async {
        let (mut outline, needs_import) = match find_outline(&state.pool, book.id()).await? {
            Some(stored) => (stored.body.0, stored.is_stale),
            None => (import_outline(state, catalog, book, priority).await?, true),
        };
        if needs_import && !outline.sections.is_empty() && matches!(priority, Priority::Reader) {
            request_import(state, JobKind::Text, book.id(), JobPriority::OpenedText).await;
        }
        // The shape also counts text in other languages and under other licences.
        let empty_ids = list_empty_passage_ids(&state.pool, book.id()).await?;
        outline.sections.retain(|section| {
            section
                .passages
                .iter()
                .any(|passage| !empty_ids.contains(&passage.id))
        });
        AppResult::Ok(Arc::new(outline))
    };
    Ok(state
        .outline_cache
        .try_get_with_by_ref(book.id(), load)
        .await?)
}

pub async fn require_outline(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
) -> AppResult<Arc<Outline>> {
    let outline = get_outline(state, catalog, book, Priority::Reader).await?;
    if outline.sections.is_empty() {
        return Err(AppError::NoText {
            reference: book.title().to_owned(),
        });
    }
    Ok(outline)
}

/// Imports the outline again if the stored one is stale. On failure the stored one stays in use.
pub async fn refresh_outline(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
) -> AppResult<()> {
    if find_outline(&state.pool, book.id())
        .await?
        .is_some_and(|stored| stored.is_stale)
    {
        import_outline(state, catalog, book, Priority::Background).await?;
        state.outline_cache.invalidate(book.id()).await;
    }
    Ok(())
}

/// An empty outline is not stored, because it can come from an error body.
async fn import_outline(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
    priority: Priority,
) -> AppResult<Outline> {
    let outline =
        ProviderError::allow_not_found(fetch_outline(state, catalog, book, priority).await)?
            .unwrap_or_default();
    if !outline.sections.is_empty() {
        save_outline(&state.pool, book.id(), &outline).await?;
    }
    Ok(outline)
}

async fn fetch_outline(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
    priority: Priority,
) -> Result<Outline, ProviderError> {
    let (index, shapes, base_index) = tokio::try_join!(
        state.provider.fetch_index(book.title(), priority),
        state.provider.fetch_shape(book.title(), priority),
        fetch_base_index(state, catalog, book, priority),
    )?;
    let mut leaves = list_leaves(book, &index, &shapes, base_index.as_ref());
    // The shape of a book with a default node can describe only that node.
    if shapes.iter().any(|shape| !shape.is_complex) {
        let omitted_leaves = leaves
            .iter_mut()
            .filter(|leaf| leaf.segment_counts.is_none());
        try_join_all(omitted_leaves.map(|leaf| measure_leaf(state, leaf, priority))).await?;
    }

    let mut outline = Outline {
        sections: list_sections(book, &leaves, &index, base_index.as_ref()),
        leaves: leaves
            .into_iter()
            .map(|schema_leaf| schema_leaf.leaf)
            .collect(),
        pinned_versions: Vec::new(),
    };
    outline.pinned_versions = fetch_pinned_versions(state, &outline, priority).await?;
    Ok(outline)
}

/// A commentary on one book takes its section depth and its headings from that book.
pub(super) fn find_sole_base_book<'a>(
    catalog: &'a Catalog,
    book: &BookRecord,
) -> Option<&'a BookRecord> {
    match catalog.list_base_books(book)[..] {
        [base_book] if base_book.dependence.is_none() => Some(base_book),
        _ => None,
    }
}

async fn fetch_base_index(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
    priority: Priority,
) -> Result<Option<IndexRecord>, ProviderError> {
    let Some(base_book) = find_sole_base_book(catalog, book) else {
        return Ok(None);
    };
    let result = state
        .provider
        .fetch_index(base_book.title(), priority)
        .await;
    ProviderError::allow_not_found(result)
}

async fn measure_leaf(
    state: &AppState,
    schema_leaf: &mut SchemaLeaf,
    priority: Priority,
) -> Result<(), ProviderError> {
    let leaf = &schema_leaf.leaf;
    let versions = fetch_versions_or_none(state, leaf.reference.en.clone(), priority).await?;
    let texts: Vec<_> = versions.iter().map(|version| &version.text).collect();
    schema_leaf.segment_counts = Some(count_segments(&texts, leaf.levels.len()));
    Ok(())
}

async fn fetch_pinned_versions(
    state: &AppState,
    outline: &Outline,
    priority: Priority,
) -> Result<Vec<PinnedVersion>, ProviderError> {
    let passages: Vec<&PassageLocation> = outline.list_passages().collect();
    // The middle of each third: sparse translations tend to cover the start of a book.
    let mut references: Vec<String> = (0..SAMPLE_COUNT)
        .filter_map(|index| passages.get(passages.len() * (2 * index + 1) / (2 * SAMPLE_COUNT)))
        .map(|location| outline.format_passage_reference(location))
        .collect();
    references.dedup();

    let fetches = references
        .into_iter()
        .map(|reference| fetch_versions_or_none(state, reference, priority));
    let responses = try_join_all(fetches).await?;
    let samples: Vec<_> = responses
        .iter()
        .map(|versions| list_candidates(versions, &[], &state.allowed_licenses))
        .collect();
    Ok(pin_versions(&samples))
}

async fn fetch_versions_or_none(
    state: &AppState,
    reference: String,
    priority: Priority,
) -> Result<Vec<Version>, ProviderError> {
    let result = state.provider.fetch_versions(&reference, priority).await;
    Ok(ProviderError::allow_not_found(result)?.unwrap_or_default())
}
