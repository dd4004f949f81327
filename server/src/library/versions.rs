//! Measures the provider's versions and pins their order of preference for a book.

use std::cmp::Reverse;

use serde::{Deserialize, Serialize};
use serde_json::Value;

use crate::api::Edition;
use crate::provider::types::Version;
use crate::text::hebrew::is_vowelled;
use crate::text::license::License;
use crate::text::reference::Address;

/// A version that fills this share of the sampled segments is complete.
const MIN_COMPLETE_PERCENTAGE: usize = 90;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub enum Language {
    Hebrew,
    English,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct PinnedVersion {
    pub language: Language,
    pub title: String,
    pub is_vowelled: bool,
    pub is_complete: bool,
}

/// The text that one usable version has in one passage.
pub struct Candidate<'a> {
    pub version: &'a Version,
    pub language: Language,
    pub license: License,
    /// The HTML of each segment that is not blank, by its address within the passage.
    pub segments: Vec<(Address, &'a str)>,
}

impl Candidate<'_> {
    pub fn is_vowelled(&self) -> bool {
        self.language == Language::Hebrew
            && is_vowelled(self.segments.iter().map(|(_, html)| *html))
    }

    pub fn matches(&self, pinned: &PinnedVersion) -> bool {
        pinned.language == self.language && pinned.title == self.version.version_title
    }

    pub fn to_edition(&self) -> Edition {
        let title_he = self
            .version
            .version_title_in_hebrew
            .as_deref()
            .map(str::trim);
        Edition {
            title: self.version.version_title.trim().to_owned(),
            title_he: title_he
                .filter(|title| !title.is_empty())
                .map(str::to_owned),
            license: self.license.as_str().to_owned(),
        }
    }
}

/// Lists the Hebrew and English versions that have an allowed licence and text at `address`.
/// `address` is relative to the reference that `versions` were fetched for.
pub fn list_candidates<'a>(
    versions: &'a [Version],
    address: &[u32],
    allowed_licenses: &[License],
) -> Vec<Candidate<'a>> {
    let build_candidate = |version: &'a Version| {
        let language = get_language(version)?;
        let license = License::parse(version.license.as_deref().unwrap_or_default())?;
        let mut segments = Vec::new();
        collect_segments(version.find_text(address), &mut Vec::new(), &mut segments);
        (allowed_licenses.contains(&license) && !segments.is_empty()).then_some(Candidate {
            version,
            language,
            license,
            segments,
        })
    };
    versions.iter().filter_map(build_candidate).collect()
}

/// Ranks the versions in `samples`, each of which holds the candidates of one passage.
pub fn pin_versions(samples: &[Vec<Candidate>]) -> Vec<PinnedVersion> {
    let count_longest = |sample: &Vec<Candidate>| {
        sample
            .iter()
            .map(|candidate| candidate.segments.len())
            .max()
    };
    let total_segment_count: usize = samples.iter().filter_map(count_longest).sum();

    let mut candidates: Vec<&Candidate> = samples.iter().flatten().collect();
    candidates.sort_by(|left, right| right.version.priority.total_cmp(&left.version.priority));

    let mut pinned_versions: Vec<PinnedVersion> = Vec::new();
    for candidate in &candidates {
        if pinned_versions
            .iter()
            .any(|pinned| candidate.matches(pinned))
        {
            continue;
        }
        let title = &candidate.version.version_title;
        let texts: Vec<&str> = candidates
            .iter()
            .filter(|other| {
                other.language == candidate.language && other.version.version_title == *title
            })
            .flat_map(|other| other.segments.iter().map(|(_, html)| *html))
            .collect();
        pinned_versions.push(PinnedVersion {
            language: candidate.language,
            title: title.clone(),
            is_complete: texts.len() * 100 >= total_segment_count * MIN_COMPLETE_PERCENTAGE,
            is_vowelled: candidate.language == Language::Hebrew && is_vowelled(texts),
        });
    }
    // The sort is stable, so the provider's priority breaks ties.
    pinned_versions.sort_by_key(|pinned| Reverse((pinned.is_vowelled, pinned.is_complete)));
    pinned_versions
}

/// The provider's `language` field says `he` for Yiddish and `en` for French, so it is not used.
fn get_language(version: &Version) -> Option<Language> {
    match (
        version.language_family_name.as_deref()?,
        version.actual_language.as_deref(),
    ) {
        ("hebrew", Some("yi")) => None,
        ("hebrew", _) => Some(Language::Hebrew),
        ("english", _) => Some(Language::English),
        _ => None,
    }
}

fn collect_segments<'a>(
    text: &'a Value,
    address: &mut Address,
    segments: &mut Vec<(Address, &'a str)>,
) {
    match text {
        Value::String(html) if !html.trim().is_empty() && !address.is_empty() => {
            segments.push((address.clone(), html));
        }
        Value::Array(children) => {
            for (number, child) in (1..).zip(children) {
                address.push(number);
                collect_segments(child, address, segments);
                address.pop();
            }
        }
        _ => {}
    }
}
