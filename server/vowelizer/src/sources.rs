//! Finds the training passages that a document quotes or discusses, by the rare phrases they share.
//! A commentary repeats the words of its verse or Talmud line, with the same vowels.

use crate::concordance::{Concordance, Direction, Fingerprint};

const BLOCK_LENGTH: usize = 128;
/// A phrase with more occurrences does not identify a passage.
const MAX_PHRASE_COUNT: usize = 8;
const MAX_SAMPLE_COUNT: usize = 200;
/// A passage's score falls to 1/e over this many words of the document.
const DECAY_WORD_COUNT: f32 = 250.0;

pub struct SourceTracker {
    /// Has one block of padding at each end.
    block_scores: Vec<f32>,
}

impl SourceTracker {
    pub fn new(concordance: &Concordance) -> Self {
        Self {
            block_scores: vec![0.0; concordance.word_count() / BLOCK_LENGTH + 3],
        }
    }

    pub fn decay_scores(&mut self, word_count: usize) {
        let factor = (-(word_count as f32) / DECAY_WORD_COUNT).exp();
        for score in &mut self.block_scores {
            // Flushing to zero avoids subnormal numbers, which are slow.
            *score = if *score > 0.01 { *score * factor } else { 0.0 };
        }
    }

    /// Credits the passages where `reading` precedes the words that follow `query[index]`.
    pub fn record_phrases(
        &mut self,
        concordance: &Concordance,
        reading: u32,
        query: &[Fingerprint],
        index: usize,
    ) {
        let (bigrams, trigrams) =
            concordance.find_phrases(reading, query, index, Direction::Forward);
        for (positions, weight) in [(bigrams, 0.5), (trigrams, 1.0)] {
            if positions.len() > MAX_PHRASE_COUNT {
                continue;
            }
            for &position in positions {
                let blocks = &mut self.block_scores[position as usize / BLOCK_LENGTH..][..3];
                for (score, share) in blocks.iter_mut().zip([0.5, 1.0, 0.5]) {
                    *score += share * weight / positions.len() as f32;
                }
            }
        }
    }

    /// Returns the highest score of a passage that has `reading`, and the sum of the squared scores.
    pub fn score_reading(&self, concordance: &Concordance, reading: u32) -> (f32, f32) {
        let positions = concordance.find_positions(reading, Direction::Forward);
        let stride = positions.len() / MAX_SAMPLE_COUNT + 1;
        let scores = (positions.iter().step_by(stride))
            .map(|&position| self.block_scores[position as usize / BLOCK_LENGTH + 1]);
        scores.fold((0.0, 0.0), |(max, sum), score| {
            (score.max(max), sum + stride as f32 * score * score)
        })
    }
}
