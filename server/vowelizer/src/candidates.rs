//! Proposes the readings of one word, from the lexicon and from the letter model.

use crate::beam_search::BeamSearch;
use crate::genre::{GENRE_COUNT, GenreWeights};
use crate::lexicon::Lexicon;
use crate::spelling::{
    MAX_PREFIX_LENGTH, count_prefix_letters, extract_stem, hash_reading, reduce_spelling,
    transfer_marks,
};
use crate::word::Word;

const MAX_KNOWN_COUNT: usize = 12;
const MAX_STEM_COUNT: usize = 5;
const PREFIX_BEAM_WIDTH: usize = 3;
const WORD_BEAM_WIDTH: usize = 6;

#[derive(Default)]
pub struct Candidate {
    pub word: Word,
    pub reading: u32,
    /// Occurrences in this spelling, by genre.
    pub exact_counts: GenreWeights,
    /// Occurrences in any spelling, by genre.
    pub reading_counts: GenreWeights,
    /// By prefix length.
    pub stem_counts: [StemCounts; MAX_PREFIX_LENGTH + 1],
}

#[derive(Clone, Copy, Default)]
pub struct StemCounts {
    pub unprefixed: f32,
    pub prefixed: f32,
    pub prefixed_entries: f32,
    pub by_genre: GenreWeights,
}

impl Candidate {
    fn new(word: Word) -> Self {
        Self {
            word,
            reading: hash_reading(&word),
            ..Self::default()
        }
    }
}

/// Lists the readings of the lexicon that `spelling` can spell, those seen in this spelling first.
pub fn list_known_candidates(lexicon: &Lexicon, spelling: &Word) -> Vec<Candidate> {
    let mut candidates: Vec<Candidate> = Vec::new();
    let entries = lexicon.find_entries(spelling).iter();
    let (exact_entries, other_entries): (Vec<_>, Vec<_>) =
        entries.partition(|entry| entry.word.has_same_spelling(spelling));
    for (entries, is_exact) in [(exact_entries, true), (other_entries, false)] {
        for entry in entries {
            let word = match is_exact {
                true => Some(entry.word),
                false => transfer_marks(&reduce_spelling(&entry.word), spelling),
            };
            let Some(word) = word else { continue };
            let candidate = find_or_add(&mut candidates, word);
            for genre in 0..GENRE_COUNT {
                let count = f32::from(entry.counts[genre]);
                candidate.reading_counts[genre] += count;
                candidate.exact_counts[genre] += count * f32::from(is_exact);
            }
        }
    }
    candidates.truncate(MAX_KNOWN_COUNT);
    candidates
}

/// Adds known stems under new prefixes and the letter model's own guesses, and counts the stems of all.
pub fn add_novel_candidates(
    candidates: &mut Vec<Candidate>,
    lexicon: &Lexicon,
    spelling: &Word,
    search: &mut BeamSearch,
) {
    for word in search.complete_word(spelling, spelling.len(), WORD_BEAM_WIDTH) {
        find_or_add(candidates, word);
    }
    let mut stems = Vec::new();
    for prefix_length in 0..=count_prefix_letters(spelling) {
        let tail = spelling.copy_tail(prefix_length);
        let matches = (lexicon.find_stems(&tail))
            .filter_map(|(stem, glyphs)| Some((stem, glyphs, transfer_marks(&glyphs, &tail)?)));
        for (stem, glyphs, marked_tail) in matches.take(MAX_STEM_COUNT) {
            let mut word = *spelling;
            word[prefix_length..].copy_from_slice(&marked_tail);
            for word in search.complete_word(&word, prefix_length, PREFIX_BEAM_WIDTH) {
                find_or_add(candidates, word);
            }
            stems.push((prefix_length, glyphs, stem));
        }
    }
    for candidate in candidates {
        for prefix_length in 0..=count_prefix_letters(&candidate.word) {
            let glyphs = extract_stem(&candidate.word, prefix_length);
            if let Some((_, _, stem)) = stems
                .iter()
                .find(|stem| stem.0 == prefix_length && stem.1 == glyphs)
            {
                candidate.stem_counts[prefix_length] = StemCounts {
                    unprefixed: f32::from(stem.unprefixed_count),
                    prefixed: f32::from(stem.prefixed_count),
                    prefixed_entries: f32::from(stem.prefixed_entry_count),
                    by_genre: stem.counts_by_genre.map(f32::from),
                };
            }
        }
    }
}

fn find_or_add(candidates: &mut Vec<Candidate>, word: Word) -> &mut Candidate {
    let candidate = Candidate::new(word);
    let index = candidates
        .iter()
        .position(|known| known.reading == candidate.reading);
    let index = index.unwrap_or_else(|| {
        candidates.push(candidate);
        candidates.len() - 1
    });
    &mut candidates[index]
}
