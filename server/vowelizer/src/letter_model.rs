//! A neural network that predicts the marks of a word from its last letter to its first, so that the
//! vowel of a prefix can depend on the stem.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::context::Context;
use crate::embedding_table::EmbeddingTable;
use crate::genre::GENRE_COUNT;
use crate::glyph::MARKS_CLASS_COUNT;
use crate::letter_features::{list_marks_features, list_spelling_features};
use crate::math::{add_scaled, apply_softmax, compute_dot, create_random_rows};
use crate::word::Word;

const INPUT_SIZE: usize = 96;
const HIDDEN_SIZE: usize = 64;
const MAX_EMBEDDING_COUNT: usize = 1 << 15;
/// Smaller errors are not propagated, which saves most of the time of a training step.
const MIN_GRADIENT: f32 = 0.003;
/// Every example updates the dense layers, so they take smaller steps than the embeddings.
const DENSE_RATE_SCALE: f32 = 0.3;
/// The share of the spelling features that each training step omits.
const DROPOUT_RATE: f32 = 0.2;

pub type Embedding = [f32; INPUT_SIZE];
pub type MarksProbabilities = [f32; MARKS_CLASS_COUNT];

#[derive(BorshSerialize, BorshDeserialize)]
pub struct LetterModel {
    embeddings: EmbeddingTable<INPUT_SIZE>,
    genre_embeddings: Vec<Embedding>,
    /// One row for each input unit, so that inactive units cost nothing.
    hidden_weights: Vec<[f32; HIDDEN_SIZE]>,
    output_weights: Vec<[f32; MARKS_CLASS_COUNT]>,
}

impl LetterModel {
    pub fn new(corpus_word_count: usize, random: &mut fastrand::Rng) -> Self {
        let embedding_count = (corpus_word_count * 8).min(MAX_EMBEDDING_COUNT);
        Self {
            embeddings: EmbeddingTable::new(embedding_count, random),
            genre_embeddings: create_random_rows(GENRE_COUNT, 0.03, random),
            hidden_weights: create_random_rows(INPUT_SIZE, 0.25, random),
            output_weights: create_random_rows(HIDDEN_SIZE, 0.25, random),
        }
    }

    /// Returns the part of the input at `index` that does not depend on the marks of `word`.
    pub fn embed_spelling(&self, word: &Word, index: usize, context: &Context) -> Embedding {
        self.embeddings.add_rows(
            self.embed_genres(context),
            &list_spelling_features(word, index, context),
        )
    }

    /// `word` has its marks after `index`.
    pub fn predict_marks(
        &self,
        word: &Word,
        index: usize,
        spelling: &Embedding,
    ) -> MarksProbabilities {
        let input = self
            .embeddings
            .add_rows(*spelling, &list_marks_features(word, index));
        self.compute_output(
            &apply_layer(&input, &self.hidden_weights),
            word[index].count_marks_classes(),
        )
    }

    /// One gradient step on the marks of `word[index]`.
    pub fn learn_marks(
        &mut self,
        word: &Word,
        index: usize,
        context: &Context,
        learning_rate: f32,
        random: &mut fastrand::Rng,
    ) {
        let mut spelling_features = list_spelling_features(word, index, context).to_vec();
        spelling_features.retain(|_| random.f32() >= DROPOUT_RATE);
        let marks_features = list_marks_features(word, index);
        let spelling = self
            .embeddings
            .add_rows([0.0; INPUT_SIZE], &spelling_features);
        let mut input = self.embed_genres(context);
        add_scaled(&mut input, &spelling, 1.0 / (1.0 - DROPOUT_RATE));
        let input = self.embeddings.add_rows(input, &marks_features);
        let hidden = apply_layer(&input, &self.hidden_weights);
        let mut gradient = self.compute_output(&hidden, word[index].count_marks_classes());
        let expected = usize::from(word[index].marks);
        gradient[expected] -= 1.0;
        if -gradient[expected] < MIN_GRADIENT {
            return;
        }
        let dense_rate = learning_rate * DENSE_RATE_SCALE;
        let gradient = update_layer(&hidden, &mut self.output_weights, &gradient, dense_rate);
        let gradient = update_layer(&input, &mut self.hidden_weights, &gradient, dense_rate);
        self.embeddings
            .update_rows(&spelling_features, &gradient, -learning_rate);
        self.embeddings
            .update_rows(&marks_features, &gradient, -learning_rate);
        for (embedding, weight) in self.genre_embeddings.iter_mut().zip(context.local_mixture) {
            add_scaled(embedding, &gradient, -dense_rate * weight);
        }
    }

    fn embed_genres(&self, context: &Context) -> Embedding {
        apply_layer(&context.local_mixture, &self.genre_embeddings)
    }

    fn compute_output(&self, hidden: &[f32], class_count: usize) -> MarksProbabilities {
        let mut output = apply_layer(hidden, &self.output_weights);
        apply_softmax(&mut output[..class_count]);
        output[class_count..].fill(0.0);
        output
    }
}

/// Lists the indexes of the positive units without a branch for each, which would be unpredictable.
fn list_active_units(input: &[f32]) -> impl Iterator<Item = usize> {
    let mut indexes = [0_u8; INPUT_SIZE + 1];
    let mut count = 0;
    for (index, &value) in input.iter().enumerate() {
        indexes[count] = index as u8;
        count += usize::from(value > 0.0);
    }
    indexes.into_iter().take(count).map(usize::from)
}

/// Multiplies the rectified `input` by `weights`.
fn apply_layer<const N: usize>(input: &[f32], weights: &[[f32; N]]) -> [f32; N] {
    let mut output = [0.0; N];
    for index in list_active_units(input) {
        add_scaled(&mut output, &weights[index], input[index]);
    }
    output
}

/// Updates `weights` and returns the gradient of `input`.
fn update_layer<const M: usize, const N: usize>(
    input: &[f32; M],
    weights: &mut [[f32; N]],
    output_gradient: &[f32; N],
    learning_rate: f32,
) -> [f32; M] {
    let mut input_gradient = [0.0; M];
    for index in list_active_units(input) {
        input_gradient[index] = compute_dot(&weights[index], output_gradient);
        add_scaled(
            &mut weights[index],
            output_gradient,
            -learning_rate * input[index],
        );
    }
    input_gradient
}
