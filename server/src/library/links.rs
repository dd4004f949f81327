//! The stored links of one passage.

use serde::{Deserialize, Serialize};

use crate::provider::types::LinkRecord;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum LinkKind {
    /// Links to Tanakh.
    Verse,
    /// Links to comments, which locate the commentaries that have no address mapping.
    Commentary,
}

#[derive(Debug, Serialize, Deserialize)]
pub struct Link {
    /// The segments of the passage's book that the link attaches to.
    pub anchor_references: Vec<String>,
    pub target_book_title: String,
    /// A segment, a range or a whole section.
    pub target_reference: String,
    /// The provider types the link as a comment or a Targum.
    pub is_comment: bool,
}

impl LinkKind {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Verse => "verse",
            Self::Commentary => "commentary",
        }
    }

    /// The provider's categories of the links' other end.
    pub fn categories(self) -> &'static [&'static str] {
        match self {
            Self::Verse => &["Tanakh"],
            Self::Commentary => &["Commentary", "Targum"],
        }
    }

    pub fn select_links(self, records: Vec<LinkRecord>) -> Vec<Link> {
        records
            .into_iter()
            .filter(|record| self.accepts(record))
            .map(|record| Link {
                is_comment: matches!(record.link_type.as_deref(), Some("commentary" | "targum")),
                anchor_references: record.anchor_references,
                target_book_title: record.index_title,
                target_reference: record.reference,
            })
            .collect()
    }

    /// Quotations are almost never typed `quotation`, so the category selects them.
    fn accepts(self, record: &LinkRecord) -> bool {
        record
            .category
            .as_deref()
            .is_some_and(|name| self.categories().contains(&name))
    }
}
