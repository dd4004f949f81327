//! The stored structure of one book.
//!
//! A leaf is a node of the provider's schema that holds text. A passage is the unit of import and
//! storage: one chapter, folio side or named leaf. A section is one passage, or in a prayer book
//! the passages of one menu group.

use serde::{Deserialize, Serialize};

use super::versions::PinnedVersion;
use crate::text::reference::{Address, AddressRange, Numbering, parse_reference};
use crate::text::slug::create_spelling_key;

const PATH_SEPARATOR: &str = " · ";

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct Title {
    pub en: String,
    pub he: String,
}

impl Title {
    /// Joins `titles` into one heading, or returns `None` if there are none.
    pub fn join(titles: &[Title]) -> Option<Title> {
        let join_language = |select: fn(&Title) -> &str| {
            titles
                .iter()
                .map(|title| select(title).trim())
                .collect::<Vec<_>>()
                .join(PATH_SEPARATOR)
        };
        (!titles.is_empty()).then(|| Title {
            en: join_language(|title| &title.en),
            he: join_language(|title| &title.he),
        })
    }
}

/// An outline with no sections means that the provider has no text for the book.
#[derive(Clone, Debug, Default, Serialize, Deserialize)]
pub struct Outline {
    pub leaves: Vec<Leaf>,
    pub sections: Vec<OutlineSection>,
    /// Versions in order of preference.
    pub pinned_versions: Vec<PinnedVersion>,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Leaf {
    /// The book's title and `path`, as the provider writes them in a reference.
    pub reference: Title,
    /// Titles of the nodes from the root to this leaf. Default nodes have none.
    pub path: Vec<Title>,
    /// Address levels, outermost first. There is at least one.
    pub levels: Vec<Level>,
    /// Number of leading `levels` that address a passage.
    pub passage_depth: usize,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Level {
    pub name: Title,
    pub numbering: Numbering,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct OutlineSection {
    pub id: String,
    pub reference: Title,
    pub label: Title,
    pub number: Option<u32>,
    pub group: Option<Title>,
    pub passages: Vec<PassageLocation>,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct PassageLocation {
    pub id: String,
    pub leaf_index: usize,
    pub address: Address,
    pub segment_count: u32,
    /// Added to segment numbers where they do not restart in each passage (Zohar).
    pub segment_offset: u32,
    /// Set where the passage is one prayer of a longer section.
    pub heading: Option<Title>,
}

impl Leaf {
    pub fn format_reference(&self, address: &[u32]) -> String {
        self.append_address(&self.reference.en, address, Numbering::format_english)
    }

    pub fn format_hebrew_reference(&self, address: &[u32]) -> String {
        self.append_address(
            &self.reference.he,
            address,
            Numbering::format_hebrew_reference,
        )
    }

    fn append_address(
        &self,
        title: &str,
        address: &[u32],
        format: fn(Numbering, u32) -> String,
    ) -> String {
        if address.is_empty() {
            return title.to_owned();
        }
        let numbers: Vec<String> = self
            .levels
            .iter()
            .zip(address)
            .map(|(level, &number)| format(level.numbering, number))
            .collect();
        format!("{title} {}", numbers.join(":"))
    }
}

impl Outline {
    pub fn get_leaf(&self, location: &PassageLocation) -> &Leaf {
        &self.leaves[location.leaf_index]
    }

    pub fn list_passages(&self) -> impl Iterator<Item = &PassageLocation> {
        self.sections.iter().flat_map(|section| &section.passages)
    }

    pub fn format_passage_reference(&self, location: &PassageLocation) -> String {
        self.get_leaf(location).format_reference(&location.address)
    }

    /// Resolves a reference into this book to a leaf index and a range within that leaf.
    pub fn resolve_reference(&self, reference: &str) -> Option<(usize, AddressRange)> {
        let (title, range) = parse_reference(reference)?;
        if self.leaves.len() == 1 {
            return Some((0, range));
        }
        let key = create_spelling_key(title);
        let leaf_index = self
            .leaves
            .iter()
            .position(|leaf| leaf.reference.en == title)
            .or_else(|| {
                self.leaves
                    .iter()
                    .position(|leaf| create_spelling_key(&leaf.reference.en) == key)
            })?;
        Some((leaf_index, range))
    }
}
