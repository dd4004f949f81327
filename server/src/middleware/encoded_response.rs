//! A successful response whose ETag and gzip body are computed once.

use std::io::Write;

use axum::body::Body;
use axum::http::header::{
    ACCEPT_ENCODING, CACHE_CONTROL, CONTENT_ENCODING, CONTENT_LENGTH, ETAG, IF_NONE_MATCH, VARY,
};
use axum::http::{HeaderMap, HeaderName, HeaderValue, StatusCode};
use axum::response::Response;
use bytes::Bytes;
use flate2::Compression;
use flate2::write::GzEncoder;
use sha2::{Digest, Sha256};

const ETAG_BYTE_COUNT: usize = 16;
/// Room for the headers added per request, so that the map is not reallocated.
const EXTRA_HEADER_CAPACITY: usize = 6;

pub struct EncodedResponse {
    headers: HeaderMap,
    /// The quoted hash. The ETag is weak, because both encodings share it.
    opaque_tag: String,
    identity_body: Bytes,
    gzip_body: Bytes,
}

impl EncodedResponse {
    pub fn encode(mut headers: HeaderMap, body: &[u8]) -> std::io::Result<Self> {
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
        headers.reserve(EXTRA_HEADER_CAPACITY);

        let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
        encoder.write_all(body)?;
        // Copies have no spare capacity, so the cache's weights are exact.
        let gzip_body = Bytes::copy_from_slice(&encoder.finish()?);
        Ok(Self {
            headers,
            opaque_tag,
            identity_body: Bytes::copy_from_slice(body),
            gzip_body,
        })
    }

    pub fn byte_count(&self) -> usize {
        self.identity_body.len() + self.gzip_body.len()
    }

    pub fn is_cacheable(&self) -> bool {
        self.headers
            .get(CACHE_CONTROL)
            .is_some_and(|value| value.as_bytes().starts_with(b"public"))
    }

    pub fn build_response(&self, request_headers: &HeaderMap) -> Response {
        let mut response = Response::new(Body::empty());
        *response.headers_mut() = self.headers.clone();
        if self.matches_validator(request_headers) {
            *response.status_mut() = StatusCode::NOT_MODIFIED;
        } else if accepts_gzip(request_headers) {
            response
                .headers_mut()
                .insert(CONTENT_ENCODING, HeaderValue::from_static("gzip"));
            *response.body_mut() = self.gzip_body.clone().into();
        } else {
            *response.body_mut() = self.identity_body.clone().into();
        }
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
