//! Chooses the Hebrew and English versions of one passage and pairs their segments.

use std::cmp::Reverse;
use std::collections::HashMap;

use super::versions::{Candidate, Language, PinnedVersion};
use crate::text::slug::create_slug;

/// Words of a version title that do not identify an edition.
const GENERIC_TITLE_WORDS: [&str; 13] = [
    "ashkenaz",
    "based",
    "community",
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
    let (hebrew_candidates, mut english_candidates): (Vec<_>, Vec<_>) = candidates
        .into_iter()
        .partition(|candidate| candidate.language == Language::Hebrew);

    let hebrew = if is_prayer_book {
        select_prayer_edition(hebrew_candidates, &mut english_candidates)
    } else {
        select_first_whole(hebrew_candidates)
    };
    if let Some(hebrew) = &hebrew {
        for english in &mut english_candidates {
            let is_complete = pinned_versions
                .iter()
                .any(|pinned| pinned.is_complete && english.matches(pinned));
            remove_misaligned_segments(english, hebrew, is_complete);
        }
        english_candidates.retain(|english| !english.segments.is_empty());
    }
    Selection {
        hebrew,
        english: select_first_whole(english_candidates),
    }
}

/// Editions of a prayer divide it differently, so a translation fits only its own Hebrew.
/// Prefers a Hebrew edition that has a translation, and keeps only the translations that fit it.
fn select_prayer_edition<'a>(
    hebrew_candidates: Vec<Candidate<'a>>,
    english_candidates: &mut Vec<Candidate>,
) -> Option<Candidate<'a>> {
    let has_one_edition = hebrew_candidates.len() == 1;
    let hebrew = hebrew_candidates.into_iter().min_by_key(|hebrew| {
        let is_translated = english_candidates
            .iter()
            .any(|english| is_same_edition(hebrew, english));
        Reverse((hebrew.is_vowelled(), is_translated))
    })?;
    // A translation that names no edition was made from the provider's Hebrew, if there is only one.
    english_candidates.retain(|english| {
        is_same_edition(&hebrew, english)
            || (has_one_edition && list_edition_words(english).is_empty())
    });
    Some(hebrew)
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

/// Returns the first candidate that has at least half the segments of the fullest one.
fn select_first_whole(candidates: Vec<Candidate>) -> Option<Candidate> {
    let longest = candidates
        .iter()
        .map(|candidate| candidate.segments.len())
        .max()?;
    candidates
        .into_iter()
        .find(|candidate| candidate.segments.len() * 2 >= longest)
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
    let english_words = list_edition_words(english);
    list_edition_words(hebrew)
        .iter()
        .any(|word| english_words.contains(word))
}

fn list_edition_words(candidate: &Candidate) -> Vec<String> {
    create_slug(&candidate.version.version_title)
        .split('-')
        .filter(|word| word.len() >= MIN_EDITION_WORD_LENGTH && !GENERIC_TITLE_WORDS.contains(word))
        .map(str::to_owned)
        .collect()
}
