//! Serves the alias catalogue, and gathers it from the provider's index records in the background.

use std::sync::Arc;
use std::time::Duration;

use futures_util::future::join_all;

use super::AppState;
use super::catalog::get_catalog;
use super::import_steps::Progress;
use super::outline::find_sole_base_book;
use super::queue::request_import;
use crate::api::AliasCatalog;
use crate::error::{AppError, AppResult};
use crate::library::aliases::{AliasRecord, build_alias_catalog};
use crate::library::catalog::{BookRecord, Catalog};
use crate::models::aliases::{
    list_alias_records, list_fresh_alias_ids, save_alias_placeholder, save_alias_records,
};
use crate::models::job::{Job, JobKind, JobPriority};
use crate::provider::types::IndexRecord;
use crate::provider::{Priority, ProviderError};

const BOOK_COUNT_PER_STEP: usize = 16;
/// The index record and the shape.
const CALL_COUNT_PER_BOOK: u32 = 2;
const MAX_SHORT_IMPORT_DURATION: Duration = Duration::from_mins(5);
/// After this many failures in a row a step passes over the failing books, so that they block no others.
const MAX_STEP_FAILURE_COUNT: u32 = 3;

pub async fn get_alias_catalog(state: &AppState) -> AppResult<AliasCatalog> {
    let catalog = get_catalog(state, Priority::Reader).await?;
    let aliases = build_alias_catalog(&catalog, list_alias_records(&state.pool).await?);
    if !aliases.is_complete {
        request_import(
            state,
            JobKind::Aliases,
            "",
            choose_job_priority(state, &catalog),
        )
        .await;
    }
    Ok(aliases)
}

/// Lets the import precede the books of the default cycles only if it delays them little.
pub(super) fn choose_job_priority(state: &AppState, catalog: &Catalog) -> JobPriority {
    let call_count = CALL_COUNT_PER_BOOK * catalog.books().len() as u32;
    if state.provider.estimate_background_duration(call_count) <= MAX_SHORT_IMPORT_DURATION {
        JobPriority::ShortAliasImport
    } else {
        JobPriority::LongAliasImport
    }
}

/// Imports the missing and stale records among the job's next books.
pub(super) async fn run_aliases_step(state: &AppState, job: &Job) -> AppResult<Progress> {
    let catalog = get_catalog(state, Priority::Background).await?;
    let first_index = job.next_step as usize;
    // Base texts come first, because they are few and are most of what people search for.
    let base_books = catalog
        .books()
        .iter()
        .filter(|book| book.dependence.is_none());
    let commentaries = catalog
        .books()
        .iter()
        .filter(|book| book.dependence.is_some());
    let mut books: Vec<&BookRecord> = base_books
        .chain(commentaries)
        .skip(first_index)
        .take(BOOK_COUNT_PER_STEP)
        .collect();
    if books.is_empty() {
        return Ok(Progress::Finished);
    }
    let book_ids: Vec<&str> = books.iter().map(|book| book.id()).collect();
    let fresh_ids = list_fresh_alias_ids(&state.pool, &book_ids).await?;
    books.retain(|book| !fresh_ids.contains(book.id()));

    let mut failures = import_records(state, &catalog, &books).await?;
    let has_success = failures.len() < books.len();
    if has_success && !failures.is_empty() {
        let failed_books: Vec<&BookRecord> = failures.iter().map(|(book, _)| *book).collect();
        failures = import_records(state, &catalog, &failed_books).await?;
    }
    for (book, error) in failures {
        // The provider answers for other books and fails twice for this one, so waiting would not help.
        if has_success && is_record_error(&error) {
            save_alias_placeholder(&state.pool, book.id()).await?;
        } else if job.failure_count < MAX_STEP_FAILURE_COUNT {
            return Err(AppError::Provider(error));
        }
        tracing::warn!(%error, book_id = book.id(), "skipped the aliases of a book");
    }
    Ok(Progress::ContinueAt(first_index + BOOK_COUNT_PER_STEP))
}

/// Stores the records that can be fetched, and returns the other books with their errors.
async fn import_records<'a>(
    state: &AppState,
    catalog: &Catalog,
    books: &[&'a BookRecord],
) -> sqlx::Result<Vec<(&'a BookRecord, Arc<ProviderError>)>> {
    let results = join_all(books.iter().map(|book| fetch_record(state, catalog, book))).await;
    let mut records = Vec::new();
    let mut failures = Vec::new();
    for (&book, result) in books.iter().zip(results) {
        match result {
            Ok(record) => records.push((book.id(), record)),
            Err(error) => failures.push((book, error)),
        }
    }
    save_alias_records(&state.pool, &records).await?;
    Ok(failures)
}

fn is_record_error(error: &ProviderError) -> bool {
    matches!(
        error,
        ProviderError::Rejected { .. } | ProviderError::Malformed { .. }
    )
}

async fn fetch_record(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
) -> Result<AliasRecord, Arc<ProviderError>> {
    let (index, shapes, base_index) = tokio::join!(
        state
            .provider
            .fetch_index(book.title(), Priority::Background),
        state
            .provider
            .fetch_shape(book.title(), Priority::Background),
        get_base_index(state, catalog, book),
    );
    let Some(index) = ProviderError::allow_not_found(index)? else {
        return Ok(AliasRecord::default());
    };
    let shapes = ProviderError::allow_not_found(shapes)?.unwrap_or_default();
    Ok(AliasRecord::new(
        book,
        &index,
        &shapes,
        base_index?.as_deref(),
    ))
}

/// Thousands of commentaries share a few hundred base books, so their records are cached.
async fn get_base_index(
    state: &AppState,
    catalog: &Catalog,
    book: &BookRecord,
) -> Result<Option<Arc<IndexRecord>>, Arc<ProviderError>> {
    let Some(base_book) = find_sole_base_book(catalog, book) else {
        return Ok(None);
    };
    let load = async {
        let result = state
            .provider
            .fetch_index(base_book.title(), Priority::Background)
            .await;
        ProviderError::allow_not_found(result).map(|index| index.map(Arc::new))
    };
    state
        .base_index_cache
        .try_get_with_by_ref(base_book.id(), load)
        .await
}
