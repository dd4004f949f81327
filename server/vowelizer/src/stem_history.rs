//! Favours the stems that a document has used, because a rare word tends to recur with one reading.

use std::collections::HashMap;

use crate::spelling::{count_prefix_letters, extract_stem};
use crate::word::{Word, hash_glyphs};

const UNSEEN_COUNT: f32 = 0.5;
const COUNT_EXPONENT: f32 = 0.4;
const MIN_PROBABILITY: f32 = 0.02;

#[derive(Default)]
pub struct StemHistory {
    /// Sums of squared probabilities, so that an uncertain choice counts little.
    counts_by_stem: HashMap<u32, f32>,
}

impl StemHistory {
    /// Records the `probabilities` of `words`, and returns them weighted by the earlier records.
    pub fn reweight_readings(&mut self, words: &[Word], probabilities: &[f32]) -> Vec<f32> {
        let hash_stem = |word| hash_glyphs(&extract_stem(word, count_prefix_letters(word)));
        let stems: Vec<u32> = words.iter().map(hash_stem).collect();
        let weights = stems.iter().zip(probabilities).map(|(stem, probability)| {
            let count = self.counts_by_stem.get(stem).copied().unwrap_or_default();
            probability * (UNSEEN_COUNT + count).powf(COUNT_EXPONENT)
        });
        let weights = weights.collect();
        for (&stem, &probability) in stems.iter().zip(probabilities) {
            if probability > MIN_PROBABILITY {
                *self.counts_by_stem.entry(stem).or_default() += probability * probability;
            }
        }
        weights
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::tokenizer::tokenize_text;

    #[test]
    fn favors_an_earlier_stem_under_another_prefix() {
        let parse_words = |text| -> Vec<Word> {
            tokenize_text(text)
                .0
                .iter()
                .map(|token| token.word)
                .collect()
        };
        let mut history = StemHistory::default();
        history.reweight_readings(&parse_words("גְּנוּת גַּנּוֹת"), &[1.0, 0.0]);

        let weights = history.reweight_readings(&parse_words("הַגְּנוּת הַגַּנּוֹת"), &[0.5, 0.5]);

        assert!(weights[0] > weights[1]);
    }
}
