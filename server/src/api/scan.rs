use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The text of a scan: the first field of `POST /scans`.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScanManifest {
    /// `scan-` and a lower-case UUID.
    #[schema(example = "scan-6f1c0a52-93d4-4b7e-8a10-2c5e7d9b3f41")]
    pub book_id: String,
    /// Increases with each change to the scan.
    #[schema(minimum = 1)]
    pub revision: u32,
    #[schema(min_length = 1, max_length = 200)]
    pub title: String,
    pub language: ScanLanguage,
    #[schema(minimum = 1, maximum = 2000)]
    pub page_count: u32,
    #[schema(max_items = 10000)]
    pub sections: Vec<ScanSection>,
}

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, strum::IntoStaticStr, strum::EnumString)]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
pub enum ScanLanguage {
    He,
    Yi,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScanSection {
    /// `bookId`, `.` and a key of up to 100 ASCII letters, digits, `.`, `_` and `-`. Unique in the scan.
    pub id: String,
    #[schema(required, max_length = 200)]
    pub group_label: Option<String>,
    #[schema(max_length = 200)]
    pub label: String,
    pub paragraphs: Vec<ScanParagraph>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScanParagraph {
    pub text: String,
    /// 0-based index of the page on which the paragraph starts.
    pub page_index: u32,
}

/// The publisher's decision on the latest revision of a scan.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Approval {
    /// Whether `revision` may be read aloud.
    pub tts_approved: bool,
    pub state: ApprovalState,
    pub revision: u32,
}

#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Serialize,
    Deserialize,
    ToSchema,
    strum::Display,
    strum::IntoStaticStr,
    strum::EnumString,
)]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
pub enum ApprovalState {
    #[default]
    Pending,
    Approved,
    Declined,
}
