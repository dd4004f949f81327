//! The work of each kind of background job, one short step at a time.

use std::collections::HashSet;

use super::AppState;
use super::aliases::{choose_job_priority, run_aliases_step};
use super::catalog::{get_catalog, refresh_catalog};
use super::links::import_links;
use super::outline::{get_outline, refresh_outline};
use super::passage::import_leaf;
use crate::error::AppResult;
use crate::library::catalog::{BookRecord, Catalog};
use crate::library::links::LinkKind;
use crate::models::job::{Job, JobKind, JobPriority, enqueue_job};
use crate::models::links::find_links;
use crate::models::passage::list_fresh_passage_ids;
use crate::provider::Priority;

/// The commentators in the cycles of a fresh install.
const DEFAULT_COMMENTATOR_IDS: [&str; 7] = [
    "rashi",
    "onkelos",
    "rashbam",
    "ran",
    "tosafot",
    "bartenura",
    "mishnah-berurah",
];

pub enum Progress {
    ContinueAt(usize),
    Finished,
}

pub async fn run_step(state: &AppState, job: &Job) -> AppResult<Progress> {
    let link_kind = match job.kind {
        JobKind::Catalog => return run_catalog_step(state).await,
        JobKind::Aliases => return run_aliases_step(state, job).await,
        JobKind::Text => None,
        JobKind::VerseLinks => Some(LinkKind::Verse),
        JobKind::CommentaryLinks => Some(LinkKind::Commentary),
    };
    let catalog = get_catalog(state, Priority::Background).await?;
    let Some(book) = catalog.find_book(&job.book_id) else {
        return Ok(Progress::Finished);
    };
    let first_index = job.next_step as usize;
    match link_kind {
        None => run_text_step(state, &catalog, book, first_index).await,
        Some(kind) => run_links_step(state, &catalog, book, kind, first_index).await,
    }
}

/// Refreshes the catalogue and queues the aliases and the books of the default cycles, each base book
/// before its commentaries.
async fn run_catalog_step(state: &AppState) -> AppResult<Progress> {
    let catalog = refresh_catalog(state).await?;
    let alias_priority = choose_job_priority(state, &catalog);
    enqueue_job(&state.pool, JobKind::Aliases, "", alias_priority).await?;
    let mut queued_ids = HashSet::new();
    for base_book in catalog.books() {
        let mut entries = catalog.list_commentators_on(base_book.id());
        entries.retain(|entry| {
            DEFAULT_COMMENTATOR_IDS.contains(&entry.commentator.commentator_id.as_str())
        });
        if entries.is_empty() && !base_book.is_tanakh {
            continue;
        }
        let mut books = vec![base_book];
        books.extend(entries.into_iter().flat_map(|entry| entry.books));
        for book in books {
            if queued_ids.insert(book.id()) {
                enqueue_job(
                    &state.pool,
                    JobKind::Text,
                    book.id(),
                    JobPriority::DefaultCycleText,
                )
                .await?;
            }
        }
    }
    Ok(Progress::Finished)
}

/// Imports the first leaf from `first_index` that has missing or stale passages.
pub async fn run_text_step(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
    first_index: usize,
) -> AppResult<Progress> {
    if first_index == 0 {
        refresh_outline(state, catalog, book).await?;
    }
    let outline = get_outline(state, catalog, book, Priority::Background).await?;
    let fresh_ids = list_fresh_passage_ids(&state.pool, book.id()).await?;
    let mut pending: Vec<_> = outline
        .list_passages()
        .filter(|location| location.leaf_index >= first_index && !fresh_ids.contains(&location.id))
        .collect();
    let Some(leaf_index) = pending.first().map(|location| location.leaf_index) else {
        // The next load leaves out the sections that proved to be empty.
        state.outline_cache.invalidate(book.id()).await;
        return Ok(Progress::Finished);
    };
    pending.retain(|location| location.leaf_index == leaf_index);
    import_leaf(state, book, &outline, leaf_index, &pending).await?;
    Ok(Progress::ContinueAt(leaf_index + 1))
}

/// Imports the links of the first passage from `first_index` whose links are missing or stale.
async fn run_links_step(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
    kind: LinkKind,
    first_index: usize,
) -> AppResult<Progress> {
    let outline = get_outline(state, catalog, book, Priority::Background).await?;
    let locations: Vec<_> = outline.list_passages().collect();
    for (index, location) in locations.into_iter().enumerate().skip(first_index) {
        if find_links(&state.pool, &location.id, kind)
            .await?
            .is_none_or(|stored| stored.is_stale)
        {
            import_links(state, &outline, location, kind, Priority::Background).await?;
            return Ok(Progress::ContinueAt(index + 1));
        }
    }
    Ok(Progress::Finished)
}
