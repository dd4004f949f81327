use axum::body::{Body, Bytes};
use axum::http::Request;
use axum::http::request::Builder;
use futures_util::stream;

const BOUNDARY: &str = "test-boundary";
/// Small, so that boundaries and headers straddle chunks.
const CHUNK_BYTE_COUNT: usize = 61;

#[derive(Default)]
pub struct MultipartBody(pub Vec<u8>);

impl MultipartBody {
    pub fn add_text(self, name: &str, value: &str) -> Self {
        self.add_part(&format!("name=\"{name}\""), value.as_bytes())
    }

    pub fn add_file(self, name: &str, file_name: &str, bytes: &[u8]) -> Self {
        self.add_part(&format!("name=\"{name}\"; filename=\"{file_name}\""), bytes)
    }

    pub fn start_request(uri: &str) -> Builder {
        Request::post(uri).header(
            "content-type",
            format!("multipart/form-data; boundary={BOUNDARY}"),
        )
    }

    pub fn into_request(mut self, uri: &str) -> Request<Body> {
        self.0.extend(format!("--{BOUNDARY}--\r\n").bytes());
        let chunk_byte_count = CHUNK_BYTE_COUNT.max(self.0.len() / 500);
        let chunks: Vec<std::io::Result<Bytes>> = self
            .0
            .chunks(chunk_byte_count)
            .map(|chunk| Ok(Bytes::copy_from_slice(chunk)))
            .collect();
        Self::start_request(uri)
            .body(Body::from_stream(stream::iter(chunks)))
            .unwrap()
    }

    fn add_part(mut self, parameters: &str, bytes: &[u8]) -> Self {
        let head = format!("--{BOUNDARY}\r\nContent-Disposition: form-data; {parameters}\r\n\r\n");
        self.0.extend([head.as_bytes(), bytes, b"\r\n"].concat());
        self
    }
}
