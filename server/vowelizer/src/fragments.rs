//! Counts the lexicon's words that contain each short run of vowelled letters. This finds a known
//! root and pattern under a new suffix.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::count_table::CountTable;
use crate::glyph::Glyph;
use crate::hash::combine_hash;
use crate::spelling::reduce_spelling;
use crate::word::{Word, hash_glyphs};

const FRAGMENT_LENGTHS: [usize; 3] = [3, 4, 5];
const UNSEEN_COUNT: f32 = 0.3;

#[derive(BorshSerialize, BorshDeserialize)]
pub struct FragmentCounts {
    counts: CountTable,
}

impl FragmentCounts {
    pub fn new<'a>(words: impl ExactSizeIterator<Item = &'a Word>) -> Self {
        let mut counts = CountTable::new(words.len());
        for word in words {
            let padded = pad_reading(word);
            for hash in FRAGMENT_LENGTHS
                .into_iter()
                .flat_map(|length| hash_fragments(&padded, length))
            {
                counts.increment_count(hash);
            }
        }
        Self { counts }
    }

    /// Returns the mean log count of the fragments of each length.
    pub fn score_word(&self, word: &Word) -> [f32; FRAGMENT_LENGTHS.len()] {
        let padded = pad_reading(word);
        FRAGMENT_LENGTHS.map(|length| {
            let hashes = hash_fragments(&padded, length);
            let fragment_count = hashes.len().max(1) as f32;
            let counts = hashes.map(|hash| self.counts.get_count(hash) + UNSEEN_COUNT);
            counts.product::<f32>().ln() / fragment_count
        })
    }
}

fn pad_reading(word: &Word) -> Word {
    let padding = [Glyph::default()];
    padding
        .iter()
        .chain(reduce_spelling(word).iter())
        .chain(&padding)
        .copied()
        .collect()
}

/// Leaves out what affixes change: the dagesh of the first letter and the vowel of the last.
fn hash_fragments(word: &Word, length: usize) -> impl ExactSizeIterator<Item = u32> {
    word.windows(length).map(move |fragment| {
        let hash = combine_hash(
            hash_glyphs(&fragment[1..length - 1]),
            fragment[0].with_dagesh(false).into(),
        );
        combine_hash(hash, fragment[length - 1].with_vowel(None).into())
    })
}
