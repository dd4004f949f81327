use std::net::Ipv4Addr;
use std::num::NonZeroU32;
use std::sync::Arc;

use axum::body::{Body, Bytes, to_bytes};
use axum::http::{HeaderMap, Request, StatusCode};
use clap::ValueEnum;
use nekudot_server::config::{License, ProviderConfig, PublisherConfig};
use nekudot_server::middleware::HttpService;
use nekudot_server::services::publisher::PublisherState;
use nekudot_server::services::{AppState, worker};
use serde_json::Value;
use sqlx::MySqlPool;
use tempfile::TempDir;
use tower::ServiceExt;
use wiremock::matchers::path_regex;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::BookFixture;
use super::provider::mount_library;

pub const SIGNING_KEY: &str = "test-key-0123456789abcdef0123456789abcdef";

pub struct TestApp {
    pub pool: MySqlPool,
    pub provider: Arc<MockServer>,
    pub state: AppState,
    pub data_directory: Arc<TempDir>,
    config: ProviderConfig,
    publisher_config: PublisherConfig,
    pub service: HttpService,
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
        let publisher_config = PublisherConfig {
            signing_key: Some(SIGNING_KEY.to_owned()),
            scan_quota_mb: 1024,
            ..PublisherConfig::default()
        };
        let data_directory = Arc::new(TempDir::new().unwrap());
        Self::create_instance(
            pool,
            Arc::new(provider),
            config,
            publisher_config,
            data_directory,
        )
    }

    /// Returns a new instance on the same database and provider, with empty memory caches.
    pub fn restart(self) -> Self {
        self.restart_with(|_| {})
    }

    pub fn restart_with(mut self, change_config: impl FnOnce(&mut ProviderConfig)) -> Self {
        change_config(&mut self.config);
        self.add_instance()
    }

    pub fn configure_publisher(mut self, change_config: impl FnOnce(&mut PublisherConfig)) -> Self {
        change_config(&mut self.publisher_config);
        self.add_instance()
    }

    /// Returns another instance that shares the database, the provider and the data directory.
    pub fn add_instance(&self) -> Self {
        Self::create_instance(
            self.pool.clone(),
            self.provider.clone(),
            self.config.clone(),
            self.publisher_config.clone(),
            self.data_directory.clone(),
        )
    }

    pub async fn send_request(&self, request: Request<Body>) -> TestResponse {
        let (parts, body) = self
            .service
            .connect_peer(Ipv4Addr::LOCALHOST.into())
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
        provider: Arc<MockServer>,
        config: ProviderConfig,
        publisher_config: PublisherConfig,
        data_directory: Arc<TempDir>,
    ) -> Self {
        let publisher = PublisherState::new(&publisher_config).unwrap();
        let state = AppState::new(pool.clone(), &config, data_directory.path(), publisher).unwrap();
        let service = HttpService::new(state.clone());
        Self {
            pool,
            provider,
            state,
            data_directory,
            config,
            publisher_config,
            service,
        }
    }
}
