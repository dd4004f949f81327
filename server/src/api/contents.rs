use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Book;

/// A book's table of contents.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookContents {
    pub book: Book,
    #[schema(required)]
    pub description_en: Option<String>,
    #[schema(required)]
    pub description_he: Option<String>,
    /// 2 when the sections are arranged in `groups`, otherwise 1.
    #[schema(minimum = 1, maximum = 2)]
    pub heading_levels: u8,
    /// Unit of the numbered sections.
    #[schema(required, example = "Daf")]
    pub section_name_en: Option<String>,
    #[schema(required)]
    pub section_name_he: Option<String>,
    /// Commentators on this book, in catalogue order.
    pub commentator_ids: Vec<String>,
    pub groups: Vec<SectionGroup>,
    /// Sections that have text, in reading order.
    pub sections: Vec<SectionSummary>,
}

/// A first-level heading: a parasha, a Talmud chapter, a topic or a menu of a prayer book.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SectionGroup {
    pub level1: u32,
    pub label_en: String,
    pub label_he: String,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SectionSummary {
    #[schema(example = "berakhot.2a")]
    pub id: String,
    pub book_id: String,
    /// The provider's English reference.
    #[serde(rename = "ref")]
    #[schema(example = "Berakhot 2a")]
    pub reference: String,
    #[serde(rename = "refHe")]
    pub reference_he: String,
    /// 0-based index in reading order.
    pub order: u32,
    /// `level1` of the section's group. Outside any group it is a value that no group has.
    pub level1: u32,
    /// 1-based position within `level1`, or null in a book with one heading level.
    #[schema(required)]
    pub level2: Option<u32>,
    pub label_en: String,
    pub label_he: String,
    /// Chapter, siman or daf number, or null for a named section.
    #[schema(required)]
    pub number: Option<u32>,
}
