use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// One section with every layer that the request asked for.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Section {
    #[schema(example = "berakhot.2a")]
    pub id: String,
    pub book_id: String,
    #[serde(rename = "ref")]
    #[schema(example = "Berakhot 2a")]
    pub reference: String,
    #[serde(rename = "refHe")]
    pub reference_he: String,
    pub label_en: String,
    pub label_he: String,
    pub book_title_en: String,
    pub book_title_he: String,
    pub category_id: String,
    #[schema(required)]
    pub group_label_en: Option<String>,
    #[schema(required)]
    pub group_label_he: Option<String>,
    #[schema(required)]
    pub previous_section_id: Option<String>,
    #[schema(required)]
    pub next_section_id: Option<String>,
    #[schema(required)]
    pub edition_he: Option<Edition>,
    #[schema(required)]
    pub edition_en: Option<Edition>,
    pub paragraphs: Vec<Paragraph>,
    /// One entry per requested commentator that has comments on this section.
    pub commentaries: Vec<Commentary>,
    pub quoted_verses: Vec<QuotedVerse>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Edition {
    pub title: String,
    #[schema(required)]
    pub title_he: Option<String>,
    /// `Public Domain`, `CC0`, `CC-BY`, `CC-BY-SA` or `CC-BY-NC`.
    pub license: String,
}

/// Plain text in both languages. At least one of the two texts is not null.
#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BilingualText {
    #[schema(required)]
    pub text_he: Option<String>,
    #[schema(required)]
    pub text_en: Option<String>,
    pub spans_he: Vec<TextSpan>,
    pub spans_en: Vec<TextSpan>,
}

/// A styled range of plain text. Spans can overlap.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct TextSpan {
    /// Inclusive UTF-16 offset.
    pub start: u32,
    /// Exclusive UTF-16 offset.
    pub end: u32,
    pub style: TextStyle,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum TextStyle {
    Bold,
    Italic,
    Small,
    Ketiv,
    Qere,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Paragraph {
    pub id: String,
    /// 0-based and contiguous within the section.
    pub index: u32,
    /// The provider's segment number. In a commentary opened as a book, the base segment's number.
    pub number: u32,
    #[serde(rename = "ref")]
    #[schema(example = "Berakhot 2a:1")]
    pub reference: String,
    /// Name of the prayer that starts at this paragraph, in a section of several prayers.
    #[schema(required)]
    pub heading_en: Option<String>,
    #[schema(required)]
    pub heading_he: Option<String>,
    /// `ref` values of the section's `quotedVerses`, in the order of quotation.
    pub quoted_verse_refs: Vec<String>,
    #[serde(flatten)]
    pub text: BilingualText,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Commentary {
    pub commentator_id: String,
    pub name_en: String,
    pub name_he: String,
    #[schema(required)]
    pub edition_he: Option<Edition>,
    #[schema(required)]
    pub edition_en: Option<Edition>,
    pub comments: Vec<Comment>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Comment {
    pub paragraph_index: u32,
    /// 0-based index among this commentator's comments on the paragraph.
    pub segment_index: u32,
    #[serde(flatten)]
    pub text: BilingualText,
}

/// One verse. For a mention of more than five verses, `ref` is the range and the text is its first verse.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuotedVerse {
    #[serde(rename = "ref")]
    #[schema(example = "Deuteronomy 6:7")]
    pub reference: String,
    #[serde(rename = "refHe")]
    pub reference_he: String,
    #[schema(required)]
    pub edition_he: Option<Edition>,
    #[schema(required)]
    pub edition_en: Option<Edition>,
    #[serde(flatten)]
    pub text: BilingualText,
}
