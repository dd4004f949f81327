use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, Serialize, ToSchema)]
pub struct Health {
    pub status: HealthStatus,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum HealthStatus {
    Ok,
}

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ApiError {
    pub code: ErrorCode,
    /// Technical English for developers. The app shows its own text for `code`.
    pub message: String,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    NotFound,
    InvalidRequest,
    /// The book or section is in the catalogue, but the provider has no usable text for it.
    NoText,
    ProviderUnavailable,
    RateLimited,
    /// The request is past a limit on size or count. The message names the limit.
    LimitExceeded,
    /// The server's disk space for scans is used up. The same upload can succeed later.
    StorageFull,
    /// An uploaded page is not a PNG or JPEG image.
    UnsupportedFileType,
    /// The publisher has not approved the scan for reading aloud.
    NotApproved,
    /// The server has no model for adding vowels yet.
    ModelNotReady,
    Internal,
}
