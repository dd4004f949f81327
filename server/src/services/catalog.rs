//! Loads and refreshes the catalogue.

use std::sync::Arc;

use super::AppState;
use super::publisher::library::append_published_books;
use crate::api;
use crate::error::{AppError, AppResult};
use crate::library::catalog::{BookRecord, Catalog, CatalogRecord};
use crate::models::catalog::{find_catalog, has_catalog, save_catalog};
use crate::provider::{Priority, ProviderError};

pub struct LoadedCatalog {
    pub catalog: api::Catalog,
    /// False if it has only the publisher's books, because the provider has never answered.
    pub is_complete: bool,
}

pub async fn list_books(state: &AppState) -> AppResult<LoadedCatalog> {
    let (mut catalog, provider_error) = match get_catalog(state, Priority::Reader).await {
        Ok(catalog) => (convert_catalog(&catalog), None),
        Err(error @ AppError::Provider(_)) => (api::Catalog::default(), Some(error)),
        Err(error) => return Err(error),
    };
    append_published_books(state, &mut catalog).await?;
    match provider_error {
        Some(error) if catalog.books.is_empty() => Err(error),
        error => Ok(LoadedCatalog {
            catalog,
            is_complete: error.is_none(),
        }),
    }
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

fn convert_catalog(catalog: &Catalog) -> api::Catalog {
    api::Catalog {
        categories: catalog.categories().to_vec(),
        books: catalog
            .books()
            .iter()
            .map(|book| book.summary.clone())
            .collect(),
        commentators: catalog.list_commentators(),
    }
}
