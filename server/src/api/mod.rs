//! The JSON types of the HTTP API. `openapi.json` and the app's types are generated from them.

mod aliases;
mod catalog;
mod contents;
mod download;
mod scan;
mod section;
mod status;
mod voice;
mod vowels;

pub use aliases::{AliasCatalog, BookAliases};
pub use catalog::{Book, Catalog, Category, Commentator, Source};
pub use contents::{BookContents, SectionGroup, SectionSummary};
pub use download::{DownloadFile, DownloadManifest, DownloadStatus};
pub use scan::{Approval, ApprovalState, ScanLanguage, ScanManifest, ScanParagraph, ScanSection};
pub use section::{
    BilingualText, Comment, Commentary, Edition, Paragraph, QuotedVerse, Section, TextSpan,
    TextStyle,
};
pub use status::{ApiError, ErrorCode, Health, HealthStatus};
pub use voice::{Accent, Voice, VoiceList};
pub use vowels::VowelizeRequest;
