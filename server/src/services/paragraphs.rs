//! The base text of a section, to which comments and quoted verses attach.

use std::collections::HashMap;
use std::sync::Arc;

use crate::api::Paragraph;
use crate::library::catalog::{BookRecord, Catalog};
use crate::library::links::Link;
use crate::library::outline::{Leaf, Outline, OutlineSection, PassageLocation};
use crate::library::passage::{Passage, Segment};
use crate::text::slug::create_spelling_key;

pub struct BaseSection<'a> {
    pub catalog: &'a Catalog,
    pub book: &'a BookRecord,
    pub outline: &'a Outline,
    pub section: &'a OutlineSection,
    pub paragraphs: Vec<BaseParagraph<'a>>,
    index_by_reference_key: HashMap<String, usize>,
}

pub struct BaseParagraph<'a> {
    pub leaf: &'a Leaf,
    pub segment: &'a Segment,
    location: &'a PassageLocation,
    is_first_of_passage: bool,
}

impl<'a> BaseSection<'a> {
    /// `passages` holds the text of each of `section.passages`, in the same order.
    pub fn new(
        catalog: &'a Catalog,
        book: &'a BookRecord,
        outline: &'a Outline,
        section: &'a OutlineSection,
        passages: &'a [Arc<Passage>],
    ) -> Self {
        let mut paragraphs = Vec::new();
        let mut index_by_reference_key = HashMap::new();
        for (location, passage) in section.passages.iter().zip(passages) {
            let leaf = outline.get_leaf(location);
            for (segment_index, segment) in passage.segments.iter().enumerate() {
                let key = create_spelling_key(&leaf.format_reference(&segment.address));
                index_by_reference_key.insert(key, paragraphs.len());
                paragraphs.push(BaseParagraph {
                    leaf,
                    segment,
                    location,
                    is_first_of_passage: segment_index == 0,
                });
            }
        }
        Self {
            catalog,
            book,
            outline,
            section,
            paragraphs,
            index_by_reference_key,
        }
    }

    /// Lists the indexes of the paragraphs that `link` attaches to. Its anchor can leave the section.
    pub fn list_anchor_indexes(&self, link: &Link) -> Vec<usize> {
        let keys = link
            .anchor_references
            .iter()
            .map(|reference| create_spelling_key(reference));
        keys.filter_map(|key| self.index_by_reference_key.get(&key).copied())
            .collect()
    }

    pub fn build_paragraphs(
        &self,
        verse_references_by_index: &HashMap<usize, Vec<String>>,
    ) -> Vec<Paragraph> {
        let build_paragraph = |(index, paragraph): (usize, &BaseParagraph)| {
            let BaseParagraph {
                leaf,
                segment,
                location,
                is_first_of_passage,
            } = *paragraph;
            let inner_address = &segment.address[location.address.len()..];
            let heading = location.heading.as_ref().filter(|_| is_first_of_passage);
            Paragraph {
                id: inner_address
                    .iter()
                    .fold(location.id.clone(), |id, number| format!("{id}.{number}")),
                index: index as u32,
                number: inner_address[0],
                reference: leaf.format_reference(&segment.address),
                heading_en: heading.map(|title| title.en.clone()),
                heading_he: heading.map(|title| title.he.clone()),
                quoted_verse_refs: verse_references_by_index
                    .get(&index)
                    .cloned()
                    .unwrap_or_default(),
                text: segment.text.clone(),
            }
        };
        self.paragraphs
            .iter()
            .enumerate()
            .map(build_paragraph)
            .collect()
    }
}
