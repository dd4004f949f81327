//! The stored form of a text: an outline, and the paragraphs of each of its sections.

use serde::{Deserialize, Serialize};

use crate::api::TextSpan;

pub const MAX_SECTION_COUNT: usize = 10_000;
/// The app loads a section at once, so a longer one is split into parts.
const MAX_PART_PARAGRAPH_COUNT: usize = 500;
const MAX_PART_BYTE_COUNT: usize = 256 * 1024;

#[derive(Debug, PartialEq)]
pub struct TextSection {
    /// The section id without the book id and its dot.
    pub key: String,
    pub heading: Heading,
    pub paragraphs: Vec<TextParagraph>,
}

#[derive(Clone, Debug, Default, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub struct Heading {
    pub group_label: Option<String>,
    /// `None` for text under no heading, which takes the book's title.
    pub label: Option<String>,
    /// 0 unless this continues a section that was split.
    pub part_index: usize,
}

#[derive(Debug, PartialEq, Serialize, Deserialize)]
pub struct TextParagraph {
    pub text: String,
    pub spans: Vec<TextSpan>,
    /// Only the paragraphs of a scan have a page.
    pub page_index: Option<u32>,
}

/// Describes one section, and locates its paragraphs in the paragraph file.
#[derive(Debug, Serialize, Deserialize)]
pub struct OutlineEntry {
    pub key: String,
    pub heading: Heading,
    pub paragraph_count: usize,
    /// The pages on which its paragraphs start, in ascending order.
    pub page_indexes: Vec<u32>,
    pub offset: u64,
    pub byte_count: usize,
}

impl Heading {
    pub fn format_label(&self, book_title: &str) -> String {
        let label = self.label.as_deref().unwrap_or(book_title);
        match self.part_index {
            0 => label.to_owned(),
            index => format!("{label} ({})", index + 1),
        }
    }
}

/// Returns the sections of a book, with no keys yet: none for no paragraphs, and several for a long text.
pub fn split_section(heading: &Heading, paragraphs: Vec<TextParagraph>) -> Vec<TextSection> {
    let mut parts: Vec<TextSection> = Vec::new();
    let mut byte_count = 0;
    for paragraph in paragraphs {
        byte_count += paragraph.text.len();
        let open_part = parts.last_mut().filter(|part| {
            part.paragraphs.len() < MAX_PART_PARAGRAPH_COUNT && byte_count <= MAX_PART_BYTE_COUNT
        });
        if let Some(part) = open_part {
            part.paragraphs.push(paragraph);
            continue;
        }
        byte_count = paragraph.text.len();
        parts.push(TextSection {
            key: String::new(),
            heading: Heading {
                part_index: parts.len(),
                ..heading.clone()
            },
            paragraphs: vec![paragraph],
        });
    }
    parts
}
