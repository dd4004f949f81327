use std::num::NonZeroU32;

use axum::body::{Body, Bytes, to_bytes};
use axum::http::{HeaderMap, Request, StatusCode};
use clap::ValueEnum;
use nekudot_server::config::{License, ProviderConfig};
use nekudot_server::middleware::create_service;
use nekudot_server::services::{AppState, worker};
use serde_json::Value;
use sqlx::MySqlPool;
use tempfile::TempDir;
use tower::ServiceExt;
use tower::util::BoxCloneSyncService;
use wiremock::matchers::path_regex;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::BookFixture;
use super::provider::mount_library;

type Service =
    BoxCloneSyncService<Request<Body>, axum::response::Response, std::convert::Infallible>;

pub struct TestApp {
    pub pool: MySqlPool,
    pub provider: MockServer,
    pub state: AppState,
    pub data_directory: TempDir,
    config: ProviderConfig,
    service: Service,
}

pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub fn parse_json(&self) -> Value {
        serde_json::from_slice(&self.body).expect("body is JSON")
    }
}

impl TestApp {
    pub async fn start(pool: MySqlPool, books: &[BookFixture]) -> Self {
        let provider = MockServer::builder().start().await;
        mount_library(&provider, books).await;
        let config = ProviderConfig {
            base_url: provider.uri().parse().unwrap(),
            api_key: None,
            requests_per_minute: NonZeroU32::MAX,
            timeout_ms: 30_000,
            allowed_licenses: License::value_variants().to_vec(),
        };
        Self::create_instance(pool, provider, config, TempDir::new().unwrap())
    }

    /// Returns a new instance on the same database and provider, with empty memory caches.
    pub fn restart(self) -> Self {
        self.restart_with(|_| {})
    }

    pub fn restart_with(mut self, change_config: impl FnOnce(&mut ProviderConfig)) -> Self {
        change_config(&mut self.config);
        Self::create_instance(self.pool, self.provider, self.config, self.data_directory)
    }

    pub async fn send_request(&self, request: Request<Body>) -> TestResponse {
        let (parts, body) = self
            .service
            .clone()
            .oneshot(request)
            .await
            .unwrap()
            .into_parts();
        TestResponse {
            status: parts.status,
            headers: parts.headers,
            body: to_bytes(body, usize::MAX).await.unwrap(),
        }
    }

    pub async fn get_response(&self, uri: &str) -> TestResponse {
        self.send_request(Request::get(uri).body(Body::empty()).unwrap())
            .await
    }

    /// Returns the body of a response that must have status 200.
    pub async fn get_json(&self, uri: &str) -> Value {
        let response = self.get_response(uri).await;
        assert_eq!(
            response.status,
            StatusCode::OK,
            "{uri}: {}",
            response.parse_json()
        );
        response.parse_json()
    }

    /// Returns the status and the `code` of an error response.
    pub async fn get_error(&self, uri: &str) -> (u16, Value) {
        let response = self.get_response(uri).await;
        (
            response.status.as_u16(),
            response.parse_json()["code"].clone(),
        )
    }

    pub async fn run_jobs(&self) {
        while worker::run_next_step(&self.state).await.unwrap() {}
    }

    /// Makes the provider give `response` to the next `call_count` calls that match `path_pattern`.
    pub async fn override_provider(
        &self,
        path_pattern: &str,
        call_count: u64,
        response: ResponseTemplate,
    ) {
        let mock = Mock::given(path_regex(path_pattern)).respond_with(response);
        mock.up_to_n_times(call_count)
            .with_priority(1)
            .mount(&self.provider)
            .await;
    }

    pub async fn stop_provider(&self) {
        self.override_provider(".*", u64::MAX, ResponseTemplate::new(503))
            .await;
    }

    pub async fn replace_library(&self, books: &[BookFixture]) {
        self.provider.reset().await;
        mount_library(&self.provider, books).await;
    }

    pub async fn count_provider_calls(&self, path_fragment: &str) -> usize {
        let requests = self.provider.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.url.path().contains(path_fragment))
            .count()
    }

    fn create_instance(
        pool: MySqlPool,
        provider: MockServer,
        config: ProviderConfig,
        data_directory: TempDir,
    ) -> Self {
        let state = AppState::new(pool.clone(), &config, data_directory.path()).unwrap();
        let service = BoxCloneSyncService::new(create_service(state.clone()));
        Self {
            pool,
            provider,
            state,
            data_directory,
            config,
            service,
        }
    }
}
