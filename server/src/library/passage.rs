//! The stored text of one passage.

use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};

use super::catalog::BookRecord;
use super::outline::{Outline, PassageLocation};
use super::selection::{Selection, select_versions};
use super::versions::{Candidate, Language};
use crate::api::{BilingualText, Edition};
use crate::text::html::parse_segment;
use crate::text::license::License;
use crate::text::reference::Address;

#[derive(Debug, Default, Serialize, Deserialize)]
pub struct Passage {
    pub edition_he: Option<Edition>,
    pub edition_en: Option<Edition>,
    /// Segments that have text, in reading order.
    pub segments: Vec<Segment>,
}

#[derive(Debug, Serialize, Deserialize)]
pub struct Segment {
    /// The full address within the leaf.
    pub address: Address,
    pub text: BilingualText,
}

impl Passage {
    /// Selects a Hebrew and an English version from `candidates` and parses their HTML.
    pub fn build(
        book: &BookRecord,
        outline: &Outline,
        location: &PassageLocation,
        candidates: Vec<Candidate>,
    ) -> Self {
        let Selection { hebrew, english } =
            select_versions(candidates, &outline.pinned_versions, book.is_prayer_book());

        let mut passage = Self::default();
        let mut texts: BTreeMap<Address, BilingualText> = BTreeMap::new();
        for candidate in hebrew.iter().chain(&english) {
            for (inner_address, html) in &candidate.segments {
                let Some(parsed) = parse_segment(html, book.text_kind()) else {
                    continue;
                };
                let mut address = [&location.address[..], inner_address].concat();
                address[location.address.len()] += location.segment_offset;
                let text = texts.entry(address).or_default();
                match candidate.language {
                    Language::Hebrew => {
                        (text.text_he, text.spans_he) = (Some(parsed.text), parsed.spans);
                        passage
                            .edition_he
                            .get_or_insert_with(|| candidate.to_edition());
                    }
                    Language::English => {
                        (text.text_en, text.spans_en) = (Some(parsed.text), parsed.spans);
                        passage
                            .edition_en
                            .get_or_insert_with(|| candidate.to_edition());
                    }
                }
            }
        }
        passage.segments = texts
            .into_iter()
            .map(|(address, text)| Segment { address, text })
            .collect();
        passage
    }

    pub fn has_allowed_licenses(&self, allowed_licenses: &[License]) -> bool {
        let mut editions = self.edition_he.iter().chain(&self.edition_en);
        editions.all(|edition| {
            License::parse(&edition.license)
                .is_some_and(|license| allowed_licenses.contains(&license))
        })
    }

    /// Approximate heap size, for the cache's bound.
    pub fn estimate_byte_count(&self) -> usize {
        let measure_segment = |segment: &Segment| {
            let text = &segment.text;
            let text_length: usize = text
                .text_he
                .iter()
                .chain(&text.text_en)
                .map(String::len)
                .sum();
            size_of::<Segment>()
                + text_length
                + size_of_val(&text.spans_he[..])
                + size_of_val(&text.spans_en[..])
        };
        size_of::<Self>() + self.segments.iter().map(measure_segment).sum::<usize>()
    }
}

/// Credits text that comes from several passages: every title, under the most restrictive licence.
pub fn merge_editions<'a>(editions: impl IntoIterator<Item = &'a Edition>) -> Option<Edition> {
    let mut distinct: Vec<&Edition> = Vec::new();
    for edition in editions {
        if !distinct.contains(&edition) {
            distinct.push(edition);
        }
    }
    let strictest = distinct
        .iter()
        .max_by_key(|edition| License::parse(&edition.license))?;
    let titles: Vec<&str> = distinct
        .iter()
        .map(|edition| edition.title.as_str())
        .collect();
    let titles_he: Option<Vec<&str>> = distinct
        .iter()
        .map(|edition| edition.title_he.as_deref())
        .collect();
    Some(Edition {
        title: titles.join("; "),
        title_he: titles_he.map(|titles| titles.join("; ")),
        license: strictest.license.clone(),
    })
}
