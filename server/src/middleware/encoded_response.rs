//! A successful response in one encoding, whose ETag and body are computed once.

use std::io::Write;
use std::time::Duration;

use axum::body::Body;
use axum::http::header::{
    ACCEPT_ENCODING, CACHE_CONTROL, CONTENT_ENCODING, CONTENT_LENGTH, ETAG, IF_NONE_MATCH, VARY,
};
use axum::http::{HeaderMap, HeaderName, HeaderValue, StatusCode};
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use flate2::Compression;
use flate2::write::GzEncoder;
use sha2::{Digest, Sha256};

const ETAG_BYTE_COUNT: usize = 16;

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub enum Encoding {
    Identity,
    Gzip,
}

pub struct EncodedResponse {
    /// The quoted hash. The ETag is weak, because both encodings share it.
    opaque_tag: String,
    headers: HeaderMap,
    body: Bytes,
}

impl Encoding {
    pub fn negotiate(request_headers: &HeaderMap) -> Self {
        if accepts_gzip(request_headers) {
            Self::Gzip
        } else {
            Self::Identity
        }
    }
}

impl EncodedResponse {
    pub fn encode(
        mut headers: HeaderMap,
        body: &[u8],
        encoding: Encoding,
    ) -> std::io::Result<Self> {
        let opaque_tag = format!(
            "\"{}\"",
            hex::encode(&Sha256::digest(body)[..ETAG_BYTE_COUNT])
        );
        headers.remove(CONTENT_LENGTH);
        headers.insert(
            ETAG,
            format!("W/{opaque_tag}")
                .parse()
                .map_err(std::io::Error::other)?,
        );
        headers.insert(VARY, HeaderValue::from_static("accept-encoding"));

        // Copies have no spare capacity, so the cache's weights are exact.
        let body = match encoding {
            Encoding::Identity => Bytes::copy_from_slice(body),
            Encoding::Gzip => {
                headers.insert(CONTENT_ENCODING, HeaderValue::from_static("gzip"));
                let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
                encoder.write_all(body)?;
                Bytes::copy_from_slice(&encoder.finish()?)
            }
        };
        Ok(Self {
            opaque_tag,
            headers,
            body,
        })
    }

    pub fn byte_count(&self) -> usize {
        self.body.len()
    }

    pub fn is_cacheable(&self) -> bool {
        self.headers
            .get(CACHE_CONTROL)
            .is_some_and(|value| value.as_bytes().starts_with(b"public"))
    }

    pub fn requires_revalidation(&self) -> bool {
        self.headers
            .get(CACHE_CONTROL)
            .is_some_and(|value| value.as_bytes().ends_with(b"no-cache"))
    }

    pub fn max_age(&self) -> Option<Duration> {
        let directives = self.headers.get(CACHE_CONTROL)?.to_str().ok()?;
        let seconds = directives
            .split(", ")
            .find_map(|directive| directive.strip_prefix("max-age="))?;
        seconds.parse().ok().map(Duration::from_secs)
    }

    pub fn build_response(&self, request_headers: &HeaderMap) -> Response {
        if self.matches_validator(request_headers) {
            let mut headers = self.headers.clone();
            headers.remove(CONTENT_ENCODING);
            return (StatusCode::NOT_MODIFIED, headers).into_response();
        }
        let mut response = Response::new(Body::from(self.body.clone()));
        *response.headers_mut() = self.headers.clone();
        response
    }

    fn matches_validator(&self, request_headers: &HeaderMap) -> bool {
        list_header_items(request_headers, IF_NONE_MATCH)
            .any(|tag| tag == "*" || tag.trim_start_matches("W/") == self.opaque_tag)
    }
}

fn accepts_gzip(request_headers: &HeaderMap) -> bool {
    list_header_items(request_headers, ACCEPT_ENCODING).any(|item| {
        let (coding, weight) = item.split_once(';').unwrap_or((item, ""));
        let is_refused = weight
            .trim()
            .strip_prefix("q=")
            .is_some_and(|quality| quality.parse() == Ok(0.0));
        coding.trim().eq_ignore_ascii_case("gzip") && !is_refused
    })
}

fn list_header_items(headers: &HeaderMap, name: HeaderName) -> impl Iterator<Item = &str> {
    let values = headers
        .get_all(name)
        .into_iter()
        .filter_map(|value| value.to_str().ok());
    values.flat_map(|value| value.split(',')).map(str::trim)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn gzip_is_accepted_unless_its_weight_is_zero(others in "([a-f*;=.]{0,9},){0,3}", name in "(?i)gzip", weight in 0..=1000_u16) {
            let mut headers = HeaderMap::new();
            let value = format!("{others} {name}; q={}", f32::from(weight) / 1000.0);
            headers.insert(ACCEPT_ENCODING, value.parse().unwrap());

            prop_assert_eq!(accepts_gzip(&headers), weight > 0);
        }
    }
}
