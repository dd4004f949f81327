//! The one error type of the services, and its HTTP response.

use std::sync::Arc;
use std::time::Duration;

use axum::Json;
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::http::header::{CACHE_CONTROL, RETRY_AFTER};
use axum::http::{HeaderValue, StatusCode};
use axum::response::{IntoResponse, Response};

use crate::api::{ApiError, ErrorCode};
use crate::provider::ProviderError;

/// Space is freed by the publisher, not by the server.
const STORAGE_RETRY_DELAY: Duration = Duration::from_hours(1);

pub type AppResult<T> = Result<T, AppError>;

/// Cloneable, because every request that waits on one import receives its error.
#[derive(Clone, Debug, thiserror::Error)]
pub enum AppError {
    #[error("{resource} {id:?} does not exist")]
    NotFound { resource: &'static str, id: String },
    #[error("{0}")]
    InvalidRequest(String),
    #[error("{0}")]
    LimitExceeded(String),
    #[error("scan does not fit in the server's quota of {quota_megabyte_count} MB for scans")]
    StorageFull { quota_megabyte_count: u64 },
    #[error("page at index {page_index} is not a PNG or JPEG image")]
    UnsupportedFileType { page_index: u32 },
    #[error("upload sent no data for {timeout_seconds} s")]
    UploadTimeout { timeout_seconds: u64 },
    #[error("client exceeded the limit of {limit}")]
    RateLimited {
        limit: &'static str,
        retry_after: Duration,
    },
    #[error("scan {id:?} is not approved")]
    NotApproved { id: String },
    #[error("vowelizer has no trained model yet")]
    ModelNotReady { retry_after: Duration },
    /// The resource changed after the client read it.
    #[error("{0}")]
    Conflict(String),
    #[error("method {0} is not allowed")]
    MethodNotAllowed(String),
    #[error("provider has no usable text for {reference:?}")]
    NoText { reference: String },
    #[error(transparent)]
    Provider(Arc<ProviderError>),
    #[error("provider failed during the import of {reference:?}")]
    IncompleteImport { reference: String },
    #[error("request timed out after {timeout_seconds} s")]
    RequestTimeout { timeout_seconds: u64 },
    #[error("database query failed: {0}")]
    Database(Arc<sqlx::Error>),
    #[error("database is unavailable: {0}")]
    DatabaseUnavailable(Arc<sqlx::Error>),
    #[error("{0}")]
    Internal(String),
}

impl AppError {
    /// The value of the `Retry-After` header, if the error has one.
    pub(crate) fn retry_after(&self) -> Option<HeaderValue> {
        let delay = match self {
            Self::RateLimited { retry_after, .. } | Self::ModelNotReady { retry_after } => {
                *retry_after
            }
            Self::StorageFull { .. } => STORAGE_RETRY_DELAY,
            Self::Provider(error) => match **error {
                ProviderError::RateLimited { retry_after } => retry_after,
                _ => return None,
            },
            _ => return None,
        };
        Some(HeaderValue::from(delay.as_secs_f64().ceil() as u64))
    }

    pub(crate) fn classify(&self) -> (StatusCode, ErrorCode) {
        match self {
            Self::NotFound { .. } => (StatusCode::NOT_FOUND, ErrorCode::NotFound),
            Self::InvalidRequest(_) => (StatusCode::BAD_REQUEST, ErrorCode::InvalidRequest),
            Self::LimitExceeded(_) => (StatusCode::PAYLOAD_TOO_LARGE, ErrorCode::LimitExceeded),
            Self::StorageFull { .. } => (StatusCode::INSUFFICIENT_STORAGE, ErrorCode::StorageFull),
            Self::UnsupportedFileType { .. } => (
                StatusCode::UNSUPPORTED_MEDIA_TYPE,
                ErrorCode::UnsupportedFileType,
            ),
            // Not `invalid_request`, because the same request can succeed on a better connection.
            Self::UploadTimeout { .. } => (StatusCode::REQUEST_TIMEOUT, ErrorCode::Internal),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, ErrorCode::RateLimited),
            Self::NotApproved { .. } => (StatusCode::FORBIDDEN, ErrorCode::NotApproved),
            Self::ModelNotReady { .. } => {
                (StatusCode::SERVICE_UNAVAILABLE, ErrorCode::ModelNotReady)
            }
            Self::Conflict(_) => (StatusCode::CONFLICT, ErrorCode::InvalidRequest),
            Self::MethodNotAllowed(_) => {
                (StatusCode::METHOD_NOT_ALLOWED, ErrorCode::InvalidRequest)
            }
            Self::NoText { .. } => (StatusCode::NOT_FOUND, ErrorCode::NoText),
            Self::Provider(error) => match **error {
                ProviderError::RateLimited { .. } => {
                    (StatusCode::TOO_MANY_REQUESTS, ErrorCode::RateLimited)
                }
                ProviderError::Timeout { .. } => {
                    (StatusCode::GATEWAY_TIMEOUT, ErrorCode::ProviderUnavailable)
                }
                _ => (StatusCode::BAD_GATEWAY, ErrorCode::ProviderUnavailable),
            },
            Self::IncompleteImport { .. } => {
                (StatusCode::BAD_GATEWAY, ErrorCode::ProviderUnavailable)
            }
            Self::RequestTimeout { .. } => {
                (StatusCode::GATEWAY_TIMEOUT, ErrorCode::ProviderUnavailable)
            }
            Self::DatabaseUnavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, ErrorCode::Internal),
            Self::Database(_) | Self::Internal(_) => {
                (StatusCode::INTERNAL_SERVER_ERROR, ErrorCode::Internal)
            }
        }
    }
}

impl IntoResponse for AppError {
    fn into_response(self) -> Response {
        let (status, code) = self.classify();
        if status.is_server_error() && !matches!(self, Self::ModelNotReady { .. }) {
            tracing::error!(error = %self, "request failed");
        }
        // The cause of an internal error can name hosts and SQL, so it stays in the log.
        let message = match self {
            Self::DatabaseUnavailable(_) => "database is unavailable".to_owned(),
            Self::Database(_) | Self::Internal(_) => "internal server error".to_owned(),
            _ => self.to_string(),
        };
        let mut response = (
            status,
            [(CACHE_CONTROL, "no-store")],
            Json(ApiError { code, message }),
        )
            .into_response();
        if let Some(retry_after) = self.retry_after() {
            response.headers_mut().insert(RETRY_AFTER, retry_after);
        }
        response
    }
}

impl From<ProviderError> for AppError {
    fn from(error: ProviderError) -> Self {
        Self::Provider(Arc::new(error))
    }
}

impl From<sqlx::Error> for AppError {
    fn from(error: sqlx::Error) -> Self {
        match error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => {
                Self::DatabaseUnavailable(Arc::new(error))
            }
            _ => Self::Database(Arc::new(error)),
        }
    }
}

impl From<std::io::Error> for AppError {
    fn from(error: std::io::Error) -> Self {
        Self::Internal(format!("I/O operation failed: {error}"))
    }
}

impl From<tokio::task::JoinError> for AppError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::Internal(format!("task failed: {error}"))
    }
}

impl From<Arc<AppError>> for AppError {
    fn from(error: Arc<AppError>) -> Self {
        Arc::unwrap_or_clone(error)
    }
}

impl From<JsonRejection> for AppError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            return Self::LimitExceeded("request body exceeds the limit of 64 kB".to_owned());
        }
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<PathRejection> for AppError {
    fn from(rejection: PathRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<QueryRejection> for AppError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}
