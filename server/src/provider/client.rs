use std::time::{Duration, SystemTime};

use reqwest::header::{HeaderMap, HeaderValue, RETRY_AFTER};
use reqwest::{Client, Response, StatusCode, Url};
use serde::Deserialize;
use serde::de::DeserializeOwned;

use super::throttle::Throttle;
use super::types::{CatalogNode, IndexRecord, LinkRecord, Shape, TextResponse, Version};
use super::{Priority, ProviderError};
use crate::config::ProviderConfig;

const USER_AGENT: &str = concat!(env!("CARGO_PKG_NAME"), "/", env!("CARGO_PKG_VERSION"));
const MAX_ATTEMPT_COUNT: u32 = 3;
const DEFAULT_RETRY_AFTER: Duration = Duration::from_secs(2);
const MAX_RETRY_AFTER: Duration = Duration::from_secs(3600);
/// Background calls fetch whole books, which can be a hundred times the size of a section.
const BACKGROUND_TIMEOUT_FACTOR: u32 = 4;

#[derive(Deserialize)]
struct ErrorBody {
    error: String,
}

pub struct ProviderClient {
    http_client: Client,
    base_url: Url,
    timeout: Duration,
    throttle: Throttle,
}

impl ProviderClient {
    pub fn new(config: &ProviderConfig) -> anyhow::Result<Self> {
        let mut headers = HeaderMap::new();
        if let Some(api_key) = config.api_key.as_deref().filter(|key| !key.is_empty()) {
            let mut value = HeaderValue::from_str(api_key)?;
            value.set_sensitive(true);
            headers.insert("x-api-key", value);
        }
        Ok(Self {
            http_client: Client::builder()
                .user_agent(USER_AGENT)
                .default_headers(headers)
                .build()?,
            base_url: config.base_url.clone(),
            timeout: Duration::from_millis(config.timeout_ms),
            throttle: Throttle::new(config.requests_per_minute),
        })
    }

    pub async fn fetch_catalog(
        &self,
        priority: Priority,
    ) -> Result<Vec<CatalogNode>, ProviderError> {
        self.fetch_json(&["index"], &[], priority).await
    }

    pub async fn fetch_index(
        &self,
        title: &str,
        priority: Priority,
    ) -> Result<IndexRecord, ProviderError> {
        self.fetch_json(&["v2", "index", title], &[], priority)
            .await
    }

    pub async fn fetch_shape(
        &self,
        title: &str,
        priority: Priority,
    ) -> Result<Vec<Shape>, ProviderError> {
        self.fetch_json(&["shape", title], &[], priority).await
    }

    /// Fetches every Hebrew and English version, so that a fallback needs no second call.
    pub async fn fetch_versions(
        &self,
        reference: &str,
        priority: Priority,
    ) -> Result<Vec<Version>, ProviderError> {
        let query = [("version", "hebrew|all"), ("version", "english|all")];
        let response: TextResponse = self
            .fetch_json(&["v3", "texts", reference], &query, priority)
            .await?;
        Ok(response.versions)
    }

    pub async fn fetch_links(
        &self,
        reference: &str,
        categories: &[&str],
        priority: Priority,
    ) -> Result<Vec<LinkRecord>, ProviderError> {
        let mut query = vec![("with_text", "0")];
        query.extend(categories.iter().map(|category| ("category", *category)));
        self.fetch_json(&["links", reference], &query, priority)
            .await
    }

    pub async fn wait_for_background_budget(&self) {
        self.throttle.wait_for_background_budget().await;
    }

    pub fn estimate_background_duration(&self, call_count: u32) -> Duration {
        self.throttle.estimate_background_duration(call_count)
    }

    async fn fetch_json<T: DeserializeOwned>(
        &self,
        path_segments: &[&str],
        query: &[(&str, &str)],
        priority: Priority,
    ) -> Result<T, ProviderError> {
        let path = format!("/api/{}", path_segments.join("/"));
        let timeout = match priority {
            Priority::Reader => self.timeout,
            Priority::Background => self.timeout * BACKGROUND_TIMEOUT_FACTOR,
        };
        let convert_error = |source| convert_transport_error(&path, timeout, source);

        let mut retry_after = DEFAULT_RETRY_AFTER;
        for _ in 0..MAX_ATTEMPT_COUNT {
            self.throttle.acquire_permit(priority).await?;
            let request = self
                .http_client
                .get(self.build_url(path_segments))
                .query(query);
            let response = request
                .timeout(timeout)
                .send()
                .await
                .map_err(convert_error)?;
            let status = response.status();
            if status != StatusCode::TOO_MANY_REQUESTS {
                let body = response.bytes().await.map_err(convert_error)?;
                return parse_body(&path, status, &body);
            }
            retry_after = parse_retry_after(&response)
                .unwrap_or(DEFAULT_RETRY_AFTER)
                .min(MAX_RETRY_AFTER);
            self.throttle.pause_calls(retry_after).await;
        }
        Err(ProviderError::RateLimited { retry_after })
    }

    fn build_url(&self, path_segments: &[&str]) -> Url {
        let mut url = self.base_url.clone();
        url.path_segments_mut()
            .expect("SEFARIA_BASE_URL is validated as an HTTP URL")
            .pop_if_empty()
            .push("api")
            .extend(path_segments);
        url
    }
}

fn parse_body<T: DeserializeOwned>(
    path: &str,
    status: StatusCode,
    body: &[u8],
) -> Result<T, ProviderError> {
    if body.trim_ascii_start().starts_with(b"{")
        && let Ok(ErrorBody { error }) = serde_json::from_slice(body)
    {
        return Err(ProviderError::from_error_body(path, status.as_u16(), error));
    }
    if !status.is_success() {
        return Err(ProviderError::Rejected {
            path: path.to_owned(),
            status: status.as_u16(),
            message: "response has no error body".to_owned(),
        });
    }
    serde_json::from_slice(body).map_err(|error| ProviderError::Malformed {
        path: path.to_owned(),
        reason: error.to_string(),
    })
}

/// `Retry-After` is a number of seconds or an HTTP date.
fn parse_retry_after(response: &Response) -> Option<Duration> {
    let value = response.headers().get(RETRY_AFTER)?.to_str().ok()?;
    if let Ok(seconds) = value.parse() {
        return Some(Duration::from_secs(seconds));
    }
    httpdate::parse_http_date(value)
        .ok()?
        .duration_since(SystemTime::now())
        .ok()
}

fn convert_transport_error(path: &str, timeout: Duration, source: reqwest::Error) -> ProviderError {
    let path = path.to_owned();
    if source.is_timeout() {
        ProviderError::Timeout {
            path,
            timeout_ms: timeout.as_millis(),
        }
    } else {
        ProviderError::Transport {
            path,
            source: source.without_url(),
        }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn error_body_is_never_a_result(message: String, padding in "[ \n]{0,3}", status in 200..600_u16) {
            let body = format!("{padding}{}", serde_json::json!({ "error": message }));

            let result = parse_body::<serde_json::Value>("/api", StatusCode::from_u16(status).unwrap(), body.as_bytes());

            prop_assert!(result.is_err());
        }

        #[test]
        fn retry_after_is_a_number_of_seconds_or_ignored(value in "[0-9]{1,22}|[ -~]{0,20}") {
            let response = axum::http::Response::builder().header(RETRY_AFTER, &value).body("").unwrap();

            prop_assert_eq!(parse_retry_after(&response.into()), value.parse().ok().map(Duration::from_secs));
        }
    }
}
