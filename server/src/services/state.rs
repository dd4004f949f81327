use std::path::Path;
use std::sync::Arc;
use std::time::Duration;

use moka::future::Cache;
use nekudot_vowelizer::Model;
use sqlx::MySqlPool;
use tokio::sync::{Notify, Semaphore};

use super::publisher::PublisherState;
use crate::config::{License, ProviderConfig};
use crate::library::catalog::Catalog;
use crate::library::links::{Link, LinkKind};
use crate::library::outline::Outline;
use crate::library::passage::Passage;
use crate::provider::ProviderClient;
use crate::provider::types::IndexRecord;

/// Bounds how long an instance misses an import that another instance or the worker stored.
const CACHE_LIFETIME: Duration = Duration::from_secs(600);
const MAX_CACHED_SECTION_COUNT: u64 = 20_000;
const MAX_CACHED_PASSAGE_BYTES: u64 = 8 * 1024 * 1024;
const MAX_CACHED_BASE_INDEX_COUNT: u64 = 300;
const MAX_CACHED_LINK_COUNT: u64 = 20_000;

/// What the services share. Each cache also merges concurrent loads of one key into one.
#[derive(Clone)]
pub struct AppState {
    pub(super) pool: MySqlPool,
    pub(super) data_directory: Arc<Path>,
    pub(crate) publisher: Arc<PublisherState>,
    /// Wakes the download worker when this instance queues a build.
    pub(super) download_job_signal: Arc<Notify>,
    pub(super) provider: Arc<ProviderClient>,
    pub(super) allowed_licenses: Arc<[License]>,
    pub(super) catalog_cache: Cache<(), Arc<Catalog>>,
    pub(super) base_index_cache: Cache<String, Option<Arc<IndexRecord>>>,
    pub(super) outline_cache: Cache<String, Arc<Outline>>,
    pub(super) passage_cache: Cache<String, Arc<Passage>>,
    pub(super) link_cache: Cache<(String, LinkKind), Arc<Vec<Link>>>,
    /// By the model's SHA-256.
    pub(super) vowelizer_cache: Cache<String, Arc<Model>>,
    /// One for each processor, so that a burst of requests does not crowd out the other routes.
    pub(super) vowelizer_permits: Arc<Semaphore>,
}

impl AppState {
    pub fn new(
        pool: MySqlPool,
        config: &ProviderConfig,
        data_directory: &Path,
        publisher: PublisherState,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            pool,
            data_directory: data_directory.into(),
            publisher: Arc::new(publisher),
            download_job_signal: Arc::default(),
            provider: Arc::new(ProviderClient::new(config)?),
            allowed_licenses: config.allowed_licenses.as_slice().into(),
            catalog_cache: Cache::builder().time_to_live(CACHE_LIFETIME).build(),
            base_index_cache: Cache::builder()
                .max_capacity(MAX_CACHED_BASE_INDEX_COUNT)
                .time_to_live(CACHE_LIFETIME)
                .build(),
            outline_cache: create_cache(MAX_CACHED_SECTION_COUNT, |outline: &Outline| {
                outline.sections.len()
            }),
            passage_cache: create_cache(MAX_CACHED_PASSAGE_BYTES, Passage::estimate_byte_count),
            link_cache: create_cache(MAX_CACHED_LINK_COUNT, Vec::len),
            vowelizer_cache: Cache::builder()
                .max_capacity(1)
                .eviction_policy(moka::policy::EvictionPolicy::lru())
                .build(),
            vowelizer_permits: Arc::new(Semaphore::new(
                std::thread::available_parallelism()?.get(),
            )),
        })
    }
}

fn create_cache<K, V>(max_weight: u64, measure_weight: fn(&V) -> usize) -> Cache<K, Arc<V>>
where
    K: Eq + std::hash::Hash + Send + Sync + 'static,
    V: Send + Sync + 'static,
{
    Cache::builder()
        .max_capacity(max_weight)
        .weigher(move |_, value: &Arc<V>| {
            measure_weight(value).max(1).try_into().unwrap_or(u32::MAX)
        })
        .eviction_policy(moka::policy::EvictionPolicy::lru())
        .time_to_live(CACHE_LIFETIME)
        .build()
}
