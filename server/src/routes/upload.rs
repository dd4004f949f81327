//! Reads a multipart body in bounded memory.
//!
//! The multipart parser buffers every chunk that is ready, however far ahead of its reader that is. So it
//! reads from a channel here, which receives a chunk of the body only when the parser cannot proceed.

use std::convert::Infallible;
use std::pin::pin;
use std::time::Duration;

use axum::body::{Body, BodyDataStream};
use axum::extract::multipart::{Field, MultipartError};
use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request};
use axum::http::header::CONTENT_LENGTH;
use bytes::Bytes;
use futures_channel::mpsc::{self, UnboundedSender};
use futures_util::{FutureExt, Stream, StreamExt, stream};
use tokio::time::timeout;

use crate::error::{AppError, AppResult};
use crate::publishing::MEGABYTE;

const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const DRAIN_TIMEOUT: Duration = Duration::from_secs(30);
/// Bounds a preamble or a part's headers, which the parser holds whole.
const MAX_UNPARSED_BYTE_COUNT: u64 = MEGABYTE;

pub struct Upload {
    /// 0 for a body with no `Content-Length`.
    pub declared_byte_count: u64,
    multipart: Multipart,
    source: BodySource,
}

pub struct UploadField<'a> {
    field: Field<'a>,
    source: &'a mut BodySource,
}

struct BodySource {
    /// `None` once the body has ended or failed.
    body: Option<BodyDataStream>,
    sender: UnboundedSender<Result<Bytes, Infallible>>,
    received_byte_count: u64,
    max_byte_count: u64,
}

impl Upload {
    pub async fn start(request: Request, max_byte_count: u64) -> AppResult<Self> {
        let (parts, body) = request.into_parts();
        let (sender, receiver) = mpsc::unbounded();
        let source = BodySource {
            body: Some(body.into_data_stream()),
            sender,
            received_byte_count: 0,
            max_byte_count,
        };
        let declared_byte_count = parts
            .headers
            .get(CONTENT_LENGTH)
            .and_then(|value| value.to_str().ok()?.parse().ok())
            .unwrap_or(0);
        check_size("request body", declared_byte_count, max_byte_count)?;

        let mut request = Request::from_parts(parts, Body::from_stream(receiver));
        DefaultBodyLimit::disable().apply(&mut request);
        let multipart = Multipart::from_request(request, &())
            .await
            .map_err(|rejection| AppError::InvalidRequest(rejection.body_text()))?;
        Ok(Self {
            declared_byte_count,
            multipart,
            source,
        })
    }

    pub async fn read_field(&mut self) -> AppResult<Option<UploadField<'_>>> {
        let field = self.source.run_parser(self.multipart.next_field()).await?;
        Ok(field.map(|field| UploadField {
            field,
            source: &mut self.source,
        }))
    }
}

impl UploadField<'_> {
    pub fn name(&self) -> &str {
        self.field.name().unwrap_or_default()
    }

    pub fn file_name(&self) -> &str {
        self.field.file_name().unwrap_or_default()
    }

    pub fn into_chunks(self, max_byte_count: u64) -> impl Stream<Item = AppResult<Bytes>> {
        stream::try_unfold((self, 0), move |(mut this, byte_count)| async move {
            let Some(chunk) = this.source.run_parser(this.field.chunk()).await? else {
                return Ok(None);
            };
            let byte_count = byte_count + chunk.len() as u64;
            check_size(this.name(), byte_count, max_byte_count)?;
            Ok(Some((chunk, (this, byte_count))))
        })
    }
}

impl BodySource {
    async fn run_parser<T>(
        &mut self,
        step: impl Future<Output = Result<T, MultipartError>>,
    ) -> AppResult<T> {
        let mut step = pin!(step);
        let initial_byte_count = self.received_byte_count;
        loop {
            if let Some(result) = step.as_mut().now_or_never() {
                return result.map_err(|error| AppError::InvalidRequest(error.body_text()));
            }
            if self.received_byte_count - initial_byte_count > MAX_UNPARSED_BYTE_COUNT {
                return Err(AppError::InvalidRequest(
                    "multipart body has no valid part".to_owned(),
                ));
            }
            self.forward_chunk().await?;
        }
    }

    async fn forward_chunk(&mut self) -> AppResult<()> {
        let create_error = || AppError::InvalidRequest("request body is incomplete".to_owned());
        let mut body = self.body.take().ok_or_else(create_error)?;
        let chunk =
            timeout(IDLE_TIMEOUT, body.next())
                .await
                .map_err(|_| AppError::UploadTimeout {
                    timeout_seconds: IDLE_TIMEOUT.as_secs(),
                })?;
        let Some(chunk) = chunk.transpose().map_err(|_| create_error())? else {
            self.sender.close_channel();
            return Ok(());
        };
        self.body = Some(body);
        self.received_byte_count += chunk.len() as u64;
        check_size(
            "request body",
            self.received_byte_count,
            self.max_byte_count,
        )?;
        self.sender
            .unbounded_send(Ok(chunk))
            .map_err(|_| create_error())
    }
}

impl Drop for BodySource {
    /// Closing a connection with unread data resets it, and the client would then miss the response.
    fn drop(&mut self) {
        if let Some(mut body) = self.body.take() {
            let drain = async move { while let Some(Ok(_)) = body.next().await {} };
            tokio::spawn(timeout(DRAIN_TIMEOUT, drain));
        }
    }
}

fn check_size(name: &str, byte_count: u64, max_byte_count: u64) -> AppResult<()> {
    if byte_count <= max_byte_count {
        return Ok(());
    }
    let limit = match max_byte_count / MEGABYTE {
        0 => format!("{} kB", max_byte_count / 1024),
        megabyte_count => format!("{megabyte_count} MB"),
    };
    Err(AppError::LimitExceeded(format!(
        "{name} exceeds the limit of {limit}"
    )))
}

#[cfg(test)]
mod tests {
    use futures_util::TryStreamExt;
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn field_has_the_same_bytes_however_the_body_is_divided(content in r"([\r\n-]|\r\n--boundar_|\PC){0,60}", chunk_byte_count in 1..80_usize) {
            let body = format!("--boundary\r\nContent-Disposition: form-data; name=\"a\"\r\n\r\n{content}\r\n--boundary--\r\n");
            let chunks = body.as_bytes().chunks(chunk_byte_count).map(|chunk| Ok::<_, Infallible>(chunk.to_vec()));
            let request = axum::http::Request::post("/")
                .header("content-type", "multipart/form-data; boundary=boundary")
                .body(Body::from_stream(stream::iter(chunks.collect::<Vec<_>>())));
            let runtime = tokio::runtime::Builder::new_current_thread().enable_time().build()?;

            let bytes = runtime.block_on(async {
                let mut upload = Upload::start(request.unwrap(), MEGABYTE).await?;
                let field = upload.read_field().await?.unwrap();
                field.into_chunks(MEGABYTE).map_ok(Vec::from).try_concat().await
            })?;

            prop_assert_eq!(bytes, content.as_bytes());
        }
    }
}
