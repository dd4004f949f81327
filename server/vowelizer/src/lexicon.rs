//! The vowelled words and stems of the training text, with their counts.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::corpus::{Corpus, Line};
use crate::fragments::FragmentCounts;
use crate::genre::{GENRE_COUNT, GenreWeights};
use crate::hash_index::HashIndex;
use crate::morphology::MorphologyCounts;
use crate::spelling::{count_prefix_letters, extract_stem};
use crate::word::{Word, hash_glyphs, hash_skeleton};

/// The share of a word's likelihood that comes from its frequency in all genres.
const SHARED_LIKELIHOOD_SHARE: f32 = 0.1;
/// A rarer spelling says little about the genre.
const MIN_GENRE_EVIDENCE_COUNT: f32 = 5.0;

#[derive(BorshSerialize, BorshDeserialize)]
pub struct Entry {
    pub word: Word,
    pub counts: [u16; GENRE_COUNT],
}

impl Entry {
    pub fn sum_counts(&self) -> f32 {
        self.counts.iter().map(|&count| f32::from(count)).sum()
    }
}

/// The end of an entry's word, from `start_index`.
#[derive(BorshSerialize, BorshDeserialize)]
pub struct Stem {
    entry_index: u32,
    start_index: u8,
    /// The number of entries that have this stem after a prefix.
    pub prefixed_entry_count: u8,
    pub prefixed_count: u16,
    pub unprefixed_count: u16,
    /// Occurrences with or without a prefix.
    pub counts_by_genre: [u16; GENRE_COUNT],
}

/// Both tables are sorted by skeleton, and then by descending frequency.
#[derive(BorshSerialize, BorshDeserialize)]
pub struct Lexicon {
    entries: Vec<Entry>,
    entries_by_skeleton: HashIndex,
    stems: Vec<Stem>,
    stems_by_skeleton: HashIndex,
    genre_sizes: GenreWeights,
    pub fragments: FragmentCounts,
    pub morphology: MorphologyCounts,
}

impl Lexicon {
    pub fn new(corpus: &Corpus, lines: &[Line]) -> Self {
        let mut entries: Vec<Entry> = (corpus.words().iter())
            .map(|word| Entry {
                word: *word,
                counts: [0; GENRE_COUNT],
            })
            .collect();
        let mut genre_sizes = [1.0; GENRE_COUNT];
        for line in lines {
            for (_, word_id) in corpus.list_counted_words(line) {
                let count = &mut entries[word_id].counts[line.genre as usize];
                *count = count.saturating_add(1);
                genre_sizes[line.genre as usize] += 1.0;
            }
        }
        entries.retain(|entry| entry.sum_counts() > 0.0);
        entries
            .sort_by_cached_key(|entry| (hash_skeleton(&entry.word), -(entry.sum_counts() as i32)));
        entries.shrink_to_fit();
        let entries_by_skeleton = HashIndex::new(
            entries
                .iter()
                .map(|entry| hash_skeleton(&entry.word))
                .collect(),
        );
        let (stem_skeletons, stems) = collect_stems(&entries);
        let fragments = FragmentCounts::new(entries.iter().map(|entry| &entry.word));
        let morphology = MorphologyCounts::new(entries.iter().map(|entry| &entry.word));
        Self {
            entries,
            entries_by_skeleton,
            stems,
            stems_by_skeleton: HashIndex::new(stem_skeletons),
            genre_sizes,
            fragments,
            morphology,
        }
    }

    /// Lists the entries of every spelling with the skeleton of `word`.
    pub fn find_entries(&self, word: &Word) -> &[Entry] {
        &self.entries[self.entries_by_skeleton.find_range(hash_skeleton(word))]
    }

    pub fn find_exact_entries(&self, word: &Word) -> impl Iterator<Item = &Entry> {
        (self.find_entries(word).iter()).filter(|entry| entry.word.has_same_spelling(word))
    }

    /// Lists the stems with the skeleton of `word`, each with its glyphs.
    pub fn find_stems(&self, word: &Word) -> impl Iterator<Item = (&Stem, Word)> {
        let stems = &self.stems[self.stems_by_skeleton.find_range(hash_skeleton(word))];
        stems.iter().map(|stem| {
            let entry = &self.entries[stem.entry_index as usize];
            (
                stem,
                extract_stem(&entry.word, usize::from(stem.start_index)),
            )
        })
    }

    /// Returns the most frequent vowels of the spelling, or no marks if it is unknown.
    pub fn guess_marks(&self, word: &Word) -> Word {
        let entry = self.find_exact_entries(word).next();
        entry.map_or_else(|| word.strip_marks(), |entry| entry.word)
    }

    /// Returns what one occurrence in each genre counts for in a text of this `mixture`.
    pub fn weigh_genres(&self, mixture: &GenreWeights) -> GenreWeights {
        let mean_size = self.genre_sizes.iter().sum::<f32>() / GENRE_COUNT as f32;
        // The added term keeps a genre with little text from dominating.
        std::array::from_fn(|genre| {
            mixture[genre] * mean_size / (self.genre_sizes[genre] + 0.1 * mean_size)
        })
    }

    /// Returns values proportional to the probability of the spelling in each genre.
    pub fn estimate_likelihoods(&self, word: &Word) -> GenreWeights {
        let mut counts = [0.0; GENRE_COUNT];
        for entry in self.find_exact_entries(word) {
            for (total, &count) in counts.iter_mut().zip(&entry.counts) {
                *total += f32::from(count);
            }
        }
        let total: f32 = counts.iter().sum();
        if total < MIN_GENRE_EVIDENCE_COUNT {
            return [1.0; GENRE_COUNT];
        }
        let shared = SHARED_LIKELIHOOD_SHARE * total / self.genre_sizes.iter().sum::<f32>();
        std::array::from_fn(|genre| counts[genre] / self.genre_sizes[genre] + shared)
    }
}

/// Returns the distinct stems and the skeleton of each.
fn collect_stems(entries: &[Entry]) -> (Vec<u32>, Vec<Stem>) {
    let mut stems = Vec::new();
    for (entry_index, entry) in entries.iter().enumerate() {
        for start_index in 0..=count_prefix_letters(&entry.word) {
            let word = extract_stem(&entry.word, start_index);
            let count = entry.sum_counts() as u16;
            let is_prefixed = start_index > 0;
            let stem = Stem {
                entry_index: entry_index as u32,
                start_index: start_index as u8,
                prefixed_entry_count: u8::from(is_prefixed),
                prefixed_count: if is_prefixed { count } else { 0 },
                unprefixed_count: if is_prefixed { 0 } else { count },
                counts_by_genre: entry.counts,
            };
            stems.push(((hash_skeleton(&word), hash_glyphs(&word)), stem));
        }
    }
    stems.sort_unstable_by_key(|(key, stem)| (*key, stem.entry_index));
    stems.dedup_by(|(key, stem), (kept_key, kept)| {
        let is_same = key == kept_key;
        if is_same {
            kept.prefixed_entry_count = kept
                .prefixed_entry_count
                .saturating_add(stem.prefixed_entry_count);
            kept.prefixed_count = kept.prefixed_count.saturating_add(stem.prefixed_count);
            kept.unprefixed_count = kept.unprefixed_count.saturating_add(stem.unprefixed_count);
            for (total, count) in kept.counts_by_genre.iter_mut().zip(stem.counts_by_genre) {
                *total = total.saturating_add(count);
            }
        }
        is_same
    });
    stems.sort_unstable_by_key(|((skeleton, hash), stem)| {
        (
            *skeleton,
            -i32::from(stem.prefixed_count) - i32::from(stem.unprefixed_count),
            *hash,
        )
    });
    stems
        .into_iter()
        .map(|((skeleton, _), stem)| (skeleton, stem))
        .unzip()
}
