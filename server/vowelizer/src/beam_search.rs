//! Scores and completes the readings of one word with the letter model.

use crate::context::Context;
use crate::letter_features::get_following_glyphs;
use crate::letter_model::{Embedding, LetterModel, MarksProbabilities};
use crate::word::{Word, hash_glyphs};

const MIN_STEP_PROBABILITY: f32 = 0.01;
/// Hypotheses whose log probability is this far below the best are dropped.
const BEAM_MARGIN: f32 = 5.0;

pub struct BeamSearch<'a> {
    model: &'a LetterModel,
    spelling_embeddings: Vec<Embedding>,
    /// For each letter, the predictions so far by the hash of the following glyphs.
    predictions: Vec<Vec<(u32, MarksProbabilities)>>,
}

impl<'a> BeamSearch<'a> {
    pub fn new(model: &'a LetterModel, word: &Word, context: &Context) -> Self {
        Self {
            model,
            spelling_embeddings: (0..word.len())
                .map(|index| model.embed_spelling(word, index, context))
                .collect(),
            predictions: vec![Vec::new(); word.len()],
        }
    }

    /// Returns the log probability of the marks of each letter of `word`, given the following ones.
    pub fn score_letters(&mut self, word: &Word) -> Vec<f32> {
        (0..word.len())
            .map(|index| self.predict_marks(word, index)[usize::from(word[index].marks)].ln())
            .collect()
    }

    /// Returns the best readings that keep the marks of `word` from `fixed_index`.
    /// The letter at `fixed_index` can gain a dagesh.
    pub fn complete_word(
        &mut self,
        word: &Word,
        fixed_index: usize,
        beam_width: usize,
    ) -> Vec<Word> {
        let mut beam = vec![(*word, 0.0)];
        for index in (0..word.len().min(fixed_index + 1)).rev() {
            let mut extended = Vec::new();
            for (mut hypothesis, score) in beam {
                let probabilities = self.predict_marks(&hypothesis, index);
                for (marks, &probability) in probabilities.iter().enumerate() {
                    let glyph = word[index].with_marks(marks as u8);
                    let is_allowed = match index == fixed_index {
                        true => {
                            probability > 0.0
                                && glyph.with_dagesh(false) == word[index].with_dagesh(false)
                        }
                        false => probability >= MIN_STEP_PROBABILITY,
                    };
                    if is_allowed {
                        hypothesis[index] = glyph;
                        extended.push((hypothesis, score + probability.ln()));
                    }
                }
            }
            extended.sort_by(|left, right| right.1.total_cmp(&left.1));
            extended.truncate(beam_width);
            let min_score = extended.first().map_or(0.0, |best| best.1 - BEAM_MARGIN);
            extended.retain(|hypothesis| hypothesis.1 >= min_score);
            beam = extended;
        }
        beam.into_iter().map(|(word, _)| word).collect()
    }

    fn predict_marks(&mut self, word: &Word, index: usize) -> &MarksProbabilities {
        let key = hash_glyphs(get_following_glyphs(word, index));
        let known = &mut self.predictions[index];
        let known_index = known
            .iter()
            .position(|entry| entry.0 == key)
            .unwrap_or_else(|| {
                known.push((
                    key,
                    self.model
                        .predict_marks(word, index, &self.spelling_embeddings[index]),
                ));
                known.len() - 1
            });
        &known[known_index].1
    }
}
