//! Chooses the Hebrew and English versions of one passage and pairs their segments.

use std::cmp::Reverse;
use std::collections::HashMap;

use super::versions::{Candidate, Language, PinnedVersion};
use crate::text::slug::create_slug;

/// Words of a version title that do not identify an edition.
const GENERIC_TITLE_WORDS: [&str; 12] = [
    "ashkenaz",
    "based",
    "edition",
    "english",
    "haggadah",
    "hebrew",
    "machzor",
    "sefard",
    "sefaria",
    "siddur",
    "translation",
    "version",
];
const MIN_EDITION_WORD_LENGTH: usize = 5;

pub struct Selection<'a> {
    pub hebrew: Option<Candidate<'a>>,
    /// Holds only the segments that correspond to the Hebrew ones.
    pub english: Option<Candidate<'a>>,
}

pub fn select_versions<'a>(
    mut candidates: Vec<Candidate<'a>>,
    pinned_versions: &[PinnedVersion],
    is_prayer_book: bool,
) -> Selection<'a> {
    sort_by_preference(&mut candidates, pinned_versions);
    let (mut hebrew_candidates, mut english_candidates): (Vec<_>, Vec<_>) = candidates
        .into_iter()
        .partition(|candidate| candidate.language == Language::Hebrew);

    // Editions of a prayer divide it differently, so a translation fits only its own Hebrew.
    let requires_same_edition = is_prayer_book && hebrew_candidates.len() > 1;
    if requires_same_edition {
        hebrew_candidates.sort_by_cached_key(|hebrew| {
            let is_translated = english_candidates
                .iter()
                .any(|english| is_same_edition(hebrew, english));
            Reverse((hebrew.is_vowelled(), is_translated))
        });
    } else {
        remove_fragments(&mut hebrew_candidates);
    }
    let hebrew = hebrew_candidates.into_iter().next();

    if let Some(hebrew) = &hebrew {
        english_candidates
            .retain(|english| !requires_same_edition || is_same_edition(hebrew, english));
        for english in &mut english_candidates {
            let is_complete = requires_same_edition
                || pinned_versions
                    .iter()
                    .any(|pinned| pinned.is_complete && english.matches(pinned));
            remove_misaligned_segments(english, hebrew, is_complete);
        }
        english_candidates.retain(|english| !english.segments.is_empty());
    }
    remove_fragments(&mut english_candidates);
    Selection {
        hebrew,
        english: english_candidates.into_iter().next(),
    }
}

/// Orders by original before Hebrew translation, vowels, pinned rank, and the provider's priority.
fn sort_by_preference(candidates: &mut [Candidate], pinned_versions: &[PinnedVersion]) {
    candidates.sort_by(|left, right| right.version.priority.total_cmp(&left.version.priority));
    candidates.sort_by_cached_key(|candidate| {
        let rank = pinned_versions
            .iter()
            .position(|pinned| candidate.matches(pinned));
        let is_vowelled = rank.map_or_else(
            || candidate.is_vowelled(),
            |rank| pinned_versions[rank].is_vowelled,
        );
        (
            !candidate.version.is_source,
            !is_vowelled,
            rank.unwrap_or(usize::MAX),
        )
    });
}

/// Removes candidates that have less than half the segments of the fullest one.
fn remove_fragments(candidates: &mut Vec<Candidate>) {
    let longest = candidates
        .iter()
        .map(|candidate| candidate.segments.len())
        .max()
        .unwrap_or(0);
    candidates.retain(|candidate| candidate.segments.len() * 2 >= longest);
}

/// Compares the two versions row by row. A row is a chapter's verses, or the comments on one verse.
///
/// Trailing gaps are cut off, so a shorter row of a sparse translation still pairs by index.
/// A longer row, or a shorter one in a complete translation, is divided differently.
fn remove_misaligned_segments(english: &mut Candidate, hebrew: &Candidate, is_complete: bool) {
    let hebrew_lengths = measure_rows(hebrew);
    let english_lengths = measure_rows(english);
    english.segments.retain(|(address, _)| {
        let row = &address[..address.len() - 1];
        match hebrew_lengths.get(row) {
            None => true,
            Some(&length) if is_complete => english_lengths[row] == length,
            Some(&length) => english_lengths[row] <= length,
        }
    });
}

fn measure_rows(candidate: &Candidate) -> HashMap<Vec<u32>, u32> {
    // Segments are in order, so the last one of a row overwrites the others.
    let addresses = candidate
        .segments
        .iter()
        .filter_map(|(address, _)| address.split_last());
    addresses
        .map(|(&number, row)| (row.to_vec(), number))
        .collect()
}

/// `The Metsudah siddur, 1981` and `Translation based on the Metsudah linear siddur` are one edition.
fn is_same_edition(hebrew: &Candidate, english: &Candidate) -> bool {
    let hebrew_slug = create_slug(&hebrew.version.version_title);
    let english_slug = create_slug(&english.version.version_title);
    hebrew_slug
        .split('-')
        .filter(|word| word.len() >= MIN_EDITION_WORD_LENGTH && !GENERIC_TITLE_WORDS.contains(word))
        .any(|word| {
            english_slug
                .split('-')
                .any(|english_word| english_word == word)
        })
}
