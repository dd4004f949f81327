//! Scores a reading by the product of its embedding and its context's, which generalises to pairs of
//! words that the training text lacks.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::embedding_table::EmbeddingTable;
use crate::math::{add_scaled, apply_softmax, compute_dot};
use crate::word_features::{ContextFeatures, ReadingFeatures};

const EMBEDDING_SIZE: usize = 48;
const MAX_EMBEDDING_COUNT: usize = 1 << 16;
const MIN_ERROR: f32 = 0.005;

type Embedding = [f32; EMBEDDING_SIZE];

#[derive(BorshSerialize, BorshDeserialize)]
pub struct EmbeddingModel {
    embeddings: EmbeddingTable<EMBEDDING_SIZE>,
}

impl EmbeddingModel {
    pub fn new(corpus_word_count: usize, random: &mut fastrand::Rng) -> Self {
        Self {
            embeddings: EmbeddingTable::new(
                (corpus_word_count * 8).min(MAX_EMBEDDING_COUNT),
                random,
            ),
        }
    }

    pub fn embed_context(&self, context: &ContextFeatures) -> Embedding {
        self.embed_features(context).map(|value| value.max(0.0))
    }

    /// `reading` is all or some of a reading's features. The scores of disjoint parts add up.
    pub fn score_reading(&self, reading: &[u32], context: &Embedding) -> f32 {
        compute_dot(&self.embed_features(reading), context)
    }

    /// One gradient step towards the first of `readings`. Each has a prior score, which the model
    /// learns to correct.
    pub fn learn_choice(
        &mut self,
        context_features: &ContextFeatures,
        readings: &[(ReadingFeatures, f32)],
        learning_rate: f32,
    ) {
        let context = self.embed_context(context_features);
        let (embeddings, mut gradients): (Vec<_>, Vec<_>) = readings
            .iter()
            .map(|(reading, prior)| {
                let embedding = self.embed_features(reading);
                (embedding, prior + compute_dot(&embedding, &context))
            })
            .unzip();
        apply_softmax(&mut gradients);
        gradients[0] -= 1.0;
        if -gradients[0] < MIN_ERROR {
            return;
        }
        let mut context_gradient = [0.0; EMBEDDING_SIZE];
        for (index, gradient) in gradients.into_iter().enumerate() {
            if gradient.abs() >= MIN_ERROR {
                add_scaled(&mut context_gradient, &embeddings[index], gradient);
                self.embeddings.update_rows(
                    &readings[index].0,
                    &context,
                    -learning_rate * gradient,
                );
            }
        }
        let context_gradient =
            std::array::from_fn(|unit| context_gradient[unit] * f32::from(context[unit] > 0.0));
        self.embeddings
            .update_rows(context_features, &context_gradient, -learning_rate);
    }

    fn embed_features(&self, features: &[u32]) -> Embedding {
        self.embeddings.add_rows([0.0; EMBEDDING_SIZE], features)
    }
}
