//! The three models that learn from every word of the corpus, and their training pass.

use borsh::{BorshDeserialize, BorshSerialize};
use fastrand::Rng;

use crate::context_model::ContextModel;
use crate::embedding_model::EmbeddingModel;
use crate::examples::Examples;
use crate::genre::Genre;
use crate::letter_model::LetterModel;
use crate::lexicon::Lexicon;
use crate::spelling::{count_prefix_letters, transfer_marks};
use crate::word::Word;
use crate::word_features::{Choice, list_context_features, list_reading_features};

const LETTER_EPOCH_COUNT: usize = 5;
const LETTER_LEARNING_RATE: f32 = 0.03;
const CONTEXT_LEARNING_RATE: f32 = 0.025;
const EMBEDDING_LEARNING_RATE: f32 = 0.07;
/// The letter model matters most for rare words of later prose, so it samples the others less.
const SAMPLING_EXPONENT: f32 = -0.7;
const BIBLICAL_SAMPLING_SHARE: f32 = 0.5;
const MAX_ALTERNATIVE_COUNT: usize = 8;
const MAX_STEM_ALTERNATIVE_COUNT: usize = 5;
/// A rarer spelling also competes with the other readings of its stem.
const RARE_SPELLING_COUNT: f32 = 20.0;
const UNSEEN_ALTERNATIVE_COUNT: f32 = 0.15;

#[derive(BorshSerialize, BorshDeserialize)]
pub struct Networks {
    pub letter_model: LetterModel,
    pub context_model: ContextModel,
    pub embedding_model: EmbeddingModel,
}

impl Networks {
    pub fn new(corpus_word_count: usize, random: &mut Rng) -> Self {
        Self {
            letter_model: LetterModel::new(corpus_word_count, random),
            context_model: ContextModel::new(corpus_word_count),
            embedding_model: EmbeddingModel::new(corpus_word_count, random),
        }
    }

    /// The learning rates fall from `rate_scale` times their full values to zero.
    pub fn learn_examples(&mut self, examples: &Examples, rate_scale: f32, random: &mut Rng) {
        examples.run_epochs(
            LETTER_EPOCH_COUNT,
            random,
            |example, remaining_share, random| {
                let genre_share = match examples.get_genre(example) {
                    Genre::Tanakh | Genre::Targum => BIBLICAL_SAMPLING_SHARE,
                    _ => 1.0,
                };
                if random.f32()
                    > genre_share * examples.count_spelling(example).powf(SAMPLING_EXPONENT)
                {
                    return;
                }
                let (word, context) = (
                    examples.get_word(example),
                    examples.create_context(example, random),
                );
                let learning_rate = LETTER_LEARNING_RATE * rate_scale * remaining_share;
                for index in 0..word.len() {
                    self.letter_model
                        .learn_marks(&word, index, &context, learning_rate, random);
                }
            },
        );
        examples.run_epochs(1, random, |example, remaining_share, random| {
            let alternatives = list_alternatives(
                examples.lexicon,
                &examples.get_word(example),
                examples.count_spelling(example),
            );
            if alternatives.len() == 1 {
                return;
            }
            let choice = Choice {
                context: list_context_features(&examples.create_context(example, random)),
                readings: alternatives
                    .iter()
                    .map(|(word, count)| (list_reading_features(word), count.ln()))
                    .collect(),
            };
            let scale = rate_scale * remaining_share;
            self.context_model
                .learn_choice(&choice, CONTEXT_LEARNING_RATE * scale);
            self.embedding_model
                .learn_choice(&choice, EMBEDDING_LEARNING_RATE * scale);
        });
    }
}

/// Lists `word` and then the other readings of its spelling, each with a smoothed count. The counts
/// leave out this occurrence, as they would in a new text.
fn list_alternatives(lexicon: &Lexicon, word: &Word, spelling_count: f32) -> Vec<(Word, f32)> {
    let mut alternatives = vec![(*word, UNSEEN_ALTERNATIVE_COUNT)];
    let mut add_count = |alternative: Word, count: f32| match alternatives
        .iter()
        .position(|known| known.0 == alternative)
    {
        Some(index) => alternatives[index].1 += count,
        None => alternatives.push((alternative, UNSEEN_ALTERNATIVE_COUNT + count)),
    };
    for (index, entry) in lexicon.find_exact_entries(word).enumerate() {
        if index < MAX_ALTERNATIVE_COUNT || entry.word == *word {
            add_count(
                entry.word,
                entry.sum_counts() - f32::from(entry.word == *word),
            );
        }
    }
    if spelling_count < RARE_SPELLING_COUNT {
        let stem_alternatives = list_stem_alternatives(lexicon, word);
        let total: f32 = stem_alternatives
            .iter()
            .map(|alternative| alternative.1)
            .sum();
        for (alternative, count) in stem_alternatives {
            add_count(
                alternative,
                (count - f32::from(alternative == *word)) / total,
            );
        }
    }
    alternatives
}

fn list_stem_alternatives(lexicon: &Lexicon, word: &Word) -> Vec<(Word, f32)> {
    let prefix_length = count_prefix_letters(word);
    let tail = word.copy_tail(prefix_length);
    let alternatives = lexicon.find_stems(&tail).filter_map(|(stem, glyphs)| {
        let mut alternative = *word;
        alternative[prefix_length..].copy_from_slice(&transfer_marks(&glyphs, &tail)?);
        alternative[prefix_length] = alternative[prefix_length].with_dagesh(tail[0].has_dagesh());
        Some((
            alternative,
            f32::from(stem.prefixed_count) + f32::from(stem.unprefixed_count),
        ))
    });
    alternatives.take(MAX_STEM_ALTERNATIVE_COUNT).collect()
}
