//! Loads and refreshes the catalogue.

use std::sync::Arc;

use super::AppState;
use crate::api;
use crate::error::{AppError, AppResult};
use crate::library::catalog::{BookRecord, Catalog, CatalogRecord};
use crate::models::catalog::{find_catalog, has_catalog, save_catalog};
use crate::provider::{Priority, ProviderError};

pub async fn list_books(state: &AppState) -> AppResult<api::Catalog> {
    let catalog = get_catalog(state, Priority::Reader).await?;
    Ok(api::Catalog {
        categories: catalog.categories().to_vec(),
        books: catalog
            .books()
            .iter()
            .map(|book| book.summary.clone())
            .collect(),
        commentators: catalog.list_commentators(),
    })
}

pub(super) async fn get_catalog(state: &AppState, priority: Priority) -> AppResult<Arc<Catalog>> {
    let load = async {
        match find_catalog(&state.pool).await? {
            Some(record) => Ok(Arc::new(Catalog::new(record))),
            None => import_catalog(state, priority).await,
        }
    };
    Ok(state.catalog_cache.try_get_with((), load).await?)
}

/// Replaces the stored catalogue. On failure the stored one stays in use.
pub(super) async fn refresh_catalog(state: &AppState) -> AppResult<Arc<Catalog>> {
    if !has_catalog(&state.pool).await? {
        return get_catalog(state, Priority::Background).await;
    }
    let catalog = import_catalog(state, Priority::Background).await?;
    state.catalog_cache.insert((), catalog.clone()).await;
    Ok(catalog)
}

pub(super) fn require_book<'a>(catalog: &'a Catalog, id: &str) -> AppResult<&'a BookRecord> {
    catalog.find_book(id).ok_or_else(|| AppError::NotFound {
        resource: "book",
        id: id.to_owned(),
    })
}

async fn import_catalog(state: &AppState, priority: Priority) -> AppResult<Arc<Catalog>> {
    let record = CatalogRecord::from_nodes(state.provider.fetch_catalog(priority).await?);
    if record.books.is_empty() {
        let reason = "catalogue has no books".to_owned();
        return Err(ProviderError::Malformed {
            path: "/api/index".to_owned(),
            reason,
        }
        .into());
    }
    save_catalog(&state.pool, &record).await?;
    tracing::info!(book_count = record.books.len(), "imported the catalogue");
    Ok(Arc::new(Catalog::new(record)))
}
