//! The vowelled words of some lines of the corpus, as training examples.

use fastrand::Rng;

use crate::context::Context;
use crate::corpus::{Corpus, Line};
use crate::genre::{Genre, GenreTracker, GenreWeights, UNIFORM_WEIGHTS};
use crate::lexicon::{Entry, Lexicon};
use crate::word::Word;
use crate::word_features::{ReadingFeatures, list_reading_features};

const UNPUNCTUATED_SHARE: f32 = 0.25;

#[derive(Clone, Copy)]
pub struct Example {
    position: u32,
    line_index: u32,
}

pub struct Examples<'a> {
    pub lexicon: &'a Lexicon,
    corpus: &'a Corpus,
    lines: &'a [Line],
    mixtures_by_line: Vec<GenreWeights>,
    likelihoods_by_word_id: Vec<GenreWeights>,
    spelling_counts_by_word_id: Vec<f32>,
    reading_features_by_word_id: Vec<Option<ReadingFeatures>>,
}

impl<'a> Examples<'a> {
    /// `lexicon` must be built from `lines`.
    pub fn new(corpus: &'a Corpus, lines: &'a [Line], lexicon: &'a Lexicon) -> Self {
        let words = corpus.words().iter();
        let likelihoods: Vec<_> = words
            .clone()
            .map(|word| lexicon.estimate_likelihoods(word))
            .collect();
        let mut tracker = GenreTracker::default();
        let mixtures = lines.iter().map(|line| {
            let word_ids = line
                .positions
                .clone()
                .filter_map(|position| corpus.get_word_id(position));
            tracker.estimate_mixture(
                &word_ids
                    .map(|word_id| likelihoods[word_id])
                    .collect::<Vec<_>>(),
            )
        });
        Self {
            lexicon,
            corpus,
            lines,
            mixtures_by_line: mixtures.collect(),
            likelihoods_by_word_id: likelihoods,
            reading_features_by_word_id: words
                .clone()
                .map(|word| word.has_vowels().then(|| list_reading_features(word)))
                .collect(),
            spelling_counts_by_word_id: words
                .map(|word| {
                    lexicon
                        .find_exact_entries(word)
                        .map(Entry::sum_counts)
                        .sum()
                })
                .collect(),
        }
    }

    /// Calls `learn` with each example in random order, and the share of the calls that remains.
    pub fn run_epochs(
        &self,
        epoch_count: usize,
        random: &mut Rng,
        mut learn: impl FnMut(Example, f32, &mut Rng),
    ) {
        let mut examples = Vec::with_capacity(self.corpus.word_count());
        for (line, line_index) in self.lines.iter().zip(0..) {
            let positions = self
                .corpus
                .list_counted_words(line)
                .map(|(position, _)| position as u32);
            examples.extend(positions.map(|position| Example {
                position,
                line_index,
            }));
        }
        for epoch in 0..epoch_count {
            random.shuffle(&mut examples);
            for (index, &example) in examples.iter().enumerate() {
                let progress =
                    (epoch as f32 + index as f32 / examples.len() as f32) / epoch_count as f32;
                learn(example, 1.0 - progress, random);
            }
        }
    }

    pub fn corpus_word_count(&self) -> usize {
        self.corpus.word_count()
    }

    pub fn get_word(&self, example: Example) -> Word {
        self.corpus.get_token(example.position as usize).word
    }

    pub fn get_genre(&self, example: Example) -> Genre {
        self.lines[example.line_index as usize].genre
    }

    pub fn count_spelling(&self, example: Example) -> f32 {
        let word_id = self.corpus.get_word_id(example.position as usize);
        word_id.map_or(0.0, |word_id| self.spelling_counts_by_word_id[word_id])
    }

    /// Returns the features of the word `offset` positions from `example`, if it is vowelled.
    pub fn get_reading_features(&self, example: Example, offset: isize) -> Option<ReadingFeatures> {
        let position = (example.position as usize).wrapping_add_signed(offset);
        self.reading_features_by_word_id[self.corpus.get_word_id(position)?]
    }

    pub fn create_context(&self, example: Example, random: &mut Rng) -> Context {
        let get_position = |offset| (example.position as usize).wrapping_add_signed(offset);
        let context = Context::new(
            |offset| self.corpus.get_token(get_position(offset)),
            |offset| {
                let word_id = self.corpus.get_word_id(get_position(offset));
                word_id.map_or(UNIFORM_WEIGHTS, |word_id| {
                    self.likelihoods_by_word_id[word_id]
                })
            },
            self.lexicon,
            self.get_genre(example),
            &self.mixtures_by_line[example.line_index as usize],
        );
        if random.f32() < UNPUNCTUATED_SHARE {
            context.without_punctuation()
        } else {
            context
        }
    }
}
