use serde::Serialize;
use utoipa::ToSchema;

/// Whether the files of a download exist yet.
#[derive(Debug, Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "camelCase")]
pub enum DownloadStatus {
    /// A background job is building the files. Ask again shortly.
    Preparing,
    Ready {
        manifest: DownloadManifest,
    },
}

/// One edition of a book: files that were built from the same text.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DownloadManifest {
    /// The book's text, then one file per requested commentator that applies to the book.
    pub files: Vec<DownloadFile>,
    /// All commentators on the book, whether requested or not.
    pub commentator_ids: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DownloadFile {
    /// Null for the file with the contents, text, translation and quoted verses.
    #[schema(required)]
    pub commentator_id: Option<String>,
    /// Lower-case hexadecimal. The file is at `/downloads/{sha256}`.
    pub sha256: String,
    pub byte_count: u32,
}
