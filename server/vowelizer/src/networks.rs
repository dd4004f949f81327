//! The two models that learn from every word of the corpus, and their training pass.

use borsh::{BorshDeserialize, BorshSerialize};
use fastrand::Rng;

use crate::embedding_model::EmbeddingModel;
use crate::examples::{Example, Examples};
use crate::genre::Genre;
use crate::letter_model::LetterModel;
use crate::lexicon::Lexicon;
use crate::spelling::{count_prefix_letters, transfer_marks};
use crate::word::Word;
use crate::word_features::{list_context_features, list_reading_features};

const LETTER_EPOCH_COUNT: usize = 5;
const LETTER_LEARNING_RATE: f32 = 0.03;
/// The embeddings start near zero, so a corpus with fewer words is repeated.
const MIN_CONTEXT_STEP_COUNT: usize = 2000;
const ALTERNATIVE_LEARNING_RATE: f32 = 0.05;
const NEGATIVE_LEARNING_RATE: f32 = 0.025;
const NEGATIVE_SAMPLE_COUNT: usize = 4;
/// Words within this distance share their genre and subject, so only their neighbours tell them apart.
const NEGATIVE_SAMPLE_RADIUS: isize = 1000;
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
    pub embedding_model: EmbeddingModel,
}

impl Networks {
    pub fn new(corpus_word_count: usize, random: &mut Rng) -> Self {
        Self {
            letter_model: LetterModel::new(corpus_word_count, random),
            embedding_model: EmbeddingModel::new(corpus_word_count, random),
        }
    }

    /// The learning rates fall from `rate_scale` times their full values to zero.
    pub fn learn_examples(&mut self, examples: &Examples, rate_scale: f32, random: &mut Rng) {
        examples.run_epochs(
            LETTER_EPOCH_COUNT,
            random,
            |example, remaining_share, random| {
                self.learn_letters(examples, example, rate_scale * remaining_share, random);
            },
        );
        let epoch_count = MIN_CONTEXT_STEP_COUNT.div_ceil(examples.corpus_word_count());
        examples.run_epochs(epoch_count, random, |example, remaining_share, random| {
            self.learn_context(examples, example, rate_scale * remaining_share, random);
        });
    }

    fn learn_letters(
        &mut self,
        examples: &Examples,
        example: Example,
        rate_scale: f32,
        random: &mut Rng,
    ) {
        let genre_share = match examples.get_genre(example) {
            Genre::Tanakh | Genre::Targum => BIBLICAL_SAMPLING_SHARE,
            _ => 1.0,
        };
        if random.f32() > genre_share * examples.count_spelling(example).powf(SAMPLING_EXPONENT) {
            return;
        }
        let word = examples.get_word(example);
        let context = examples.create_context(example, random);
        let learning_rate = LETTER_LEARNING_RATE * rate_scale;
        for index in 0..word.len() {
            self.letter_model
                .learn_marks(&word, index, &context, learning_rate, random);
        }
    }

    /// Contrasts the word with random nearby words, so that a spelling with one reading teaches
    /// syntax too, and then with the other readings of its spelling.
    fn learn_context(
        &mut self,
        examples: &Examples,
        example: Example,
        rate_scale: f32,
        random: &mut Rng,
    ) {
        let context = list_context_features(&examples.create_context(example, random));
        let negative_offsets = (0..NEGATIVE_SAMPLE_COUNT)
            .map(|_| random.isize(-NEGATIVE_SAMPLE_RADIUS..NEGATIVE_SAMPLE_RADIUS));
        let readings: Vec<_> = std::iter::once(0)
            .chain(negative_offsets)
            .filter_map(|offset| Some((examples.get_reading_features(example, offset)?, 0.0)))
            .collect();
        self.embedding_model
            .learn_choice(&context, &readings, NEGATIVE_LEARNING_RATE * rate_scale);

        let alternatives = list_alternatives(
            examples.lexicon,
            &examples.get_word(example),
            examples.count_spelling(example),
        );
        if alternatives.len() > 1 {
            let readings: Vec<_> = alternatives
                .iter()
                .map(|(word, count)| (list_reading_features(word), count.ln()))
                .collect();
            self.embedding_model.learn_choice(
                &context,
                &readings,
                ALTERNATIVE_LEARNING_RATE * rate_scale,
            );
        }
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
