//! Answers repeated GET requests from memory, before routing.
//!
//! A handler opts in with `Cache-Control: public`. Every successful GET or JSON response gains an
//! ETag and gzip, except that a response with its own ETag, such as a file, is streamed unchanged.
//! A response with `no-cache` is reused only until the publisher changes a category or a book.

use std::sync::Arc;
use std::time::{Duration, Instant};

use axum::Router;
use axum::body::to_bytes;
use axum::extract::Request;
use axum::http::header::{CONTENT_TYPE, ETAG};
use axum::http::{Method, StatusCode};
use axum::response::{IntoResponse, Response};
use moka::Expiry;
use moka::policy::EvictionPolicy;
use moka::sync::Cache;
use tower::ServiceExt;

use super::PeerAddress;
use super::encoded_response::{EncodedResponse, Encoding};
use crate::error::{AppError, AppResult};
use crate::services::AppState;
use crate::services::publisher::changes::get_library_version;

const MAX_CACHED_BYTES: u64 = 12 * 1024 * 1024;
/// The headers and the cache's own records, which outweigh a small body.
const ENTRY_OVERHEAD_BYTE_COUNT: usize = 2048;
/// Bounds how long a response outlives a refresh of the stored text.
const RESPONSE_LIFETIME: Duration = Duration::from_secs(600);

/// Phones ask for gzip, so the much larger plain body is stored only for a client that asks for it.
#[derive(PartialEq, Eq, Hash)]
struct CacheKey {
    target: String,
    encoding: Encoding,
}

struct CacheEntry {
    response: EncodedResponse,
    /// The version of the publisher's library, if the response depends on it.
    library_version: Option<u64>,
}

/// Ends the life of a response at its own `max-age`, if that comes before `RESPONSE_LIFETIME`.
struct MaxAgeExpiry;

impl Expiry<CacheKey, Arc<CacheEntry>> for MaxAgeExpiry {
    fn expire_after_create(
        &self,
        _key: &CacheKey,
        entry: &Arc<CacheEntry>,
        _created_at: Instant,
    ) -> Option<Duration> {
        entry.response.max_age()
    }

    fn expire_after_update(
        &self,
        _key: &CacheKey,
        entry: &Arc<CacheEntry>,
        _updated_at: Instant,
        _remaining: Option<Duration>,
    ) -> Option<Duration> {
        entry.response.max_age()
    }
}

pub struct ResponseCache {
    router: Router,
    state: AppState,
    entries: Cache<CacheKey, Arc<CacheEntry>>,
}

impl ResponseCache {
    pub fn new(router: Router, state: AppState) -> Self {
        let entries = Cache::builder()
            .max_capacity(MAX_CACHED_BYTES)
            .weigher(|key: &CacheKey, entry: &Arc<CacheEntry>| {
                (ENTRY_OVERHEAD_BYTE_COUNT + key.target.len() + entry.response.byte_count())
                    .try_into()
                    .unwrap_or(u32::MAX)
            })
            .eviction_policy(EvictionPolicy::lru())
            .time_to_live(RESPONSE_LIFETIME)
            .expire_after(MaxAgeExpiry)
            .build();
        Self {
            router,
            state,
            entries,
        }
    }

    pub async fn handle_request(
        self: Arc<Self>,
        mut request: Request,
        peer: PeerAddress,
    ) -> Response {
        let key = build_cache_key(&request);
        if matches!(*request.method(), Method::GET | Method::HEAD)
            && let Some(cached) = self.entries.get(&key)
            && cached
                .library_version
                .is_none_or(|version| version == get_library_version(&self.state))
        {
            return cached.response.build_response(request.headers());
        }
        request.extensions_mut().insert(peer);
        // A separate task finishes the import even if the client stops waiting, so its retry is fast.
        let task = tokio::spawn(async move { self.handle_miss(key, request).await });
        task.await
            .unwrap_or_else(|error| Err(convert_error(error)))
            .into_response()
    }

    async fn handle_miss(&self, key: CacheKey, mut request: Request) -> AppResult<Response> {
        // The ETag needs the body. Hyper omits it from the answer to HEAD.
        if request.method() == Method::HEAD {
            *request.method_mut() = Method::GET;
        }
        let is_get = request.method() == Method::GET;
        let request_headers = request.headers().clone();
        // Read before the handler reads, so that a change between the two invalidates the entry.
        let library_version = get_library_version(&self.state);

        let Ok(response) = self.router.clone().oneshot(request).await;
        let is_json = response
            .headers()
            .get(CONTENT_TYPE)
            .is_some_and(|value| value == "application/json");
        if !(is_get || is_json)
            || response.status() != StatusCode::OK
            || response.headers().contains_key(ETAG)
        {
            return Ok(response);
        }
        let (parts, body) = response.into_parts();
        let body = to_bytes(body, usize::MAX).await.map_err(convert_error)?;
        let encoded =
            EncodedResponse::encode(parts.headers, &body, key.encoding).map_err(convert_error)?;
        let response = encoded.build_response(&request_headers);
        if is_get && encoded.is_cacheable() {
            let entry = CacheEntry {
                library_version: encoded.requires_revalidation().then_some(library_version),
                response: encoded,
            };
            self.entries.insert(key, Arc::new(entry));
        }
        Ok(response)
    }
}

fn build_cache_key(request: &Request) -> CacheKey {
    let target = request.uri().path_and_query();
    CacheKey {
        target: target.map_or("/", |target| target.as_str()).to_owned(),
        encoding: Encoding::negotiate(request.headers()),
    }
}

fn convert_error(error: impl std::error::Error) -> AppError {
    AppError::Internal(format!("cannot produce the response: {error}"))
}
