//! Scores a reading by the product of its embedding and its context's, which generalises to pairs of
//! words that the training text lacks.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::embedding_table::EmbeddingTable;
use crate::math::{add_scaled, compute_dot};
use crate::word_features::{Choice, ContextFeatures, ReadingFeatures};

const EMBEDDING_SIZE: usize = 32;
const MAX_EMBEDDING_COUNT: usize = 1 << 16;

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

    pub fn score_reading(&self, reading: &ReadingFeatures, context: &Embedding) -> f32 {
        compute_dot(&self.embed_features(reading), context)
    }

    pub fn learn_choice(&mut self, choice: &Choice, learning_rate: f32) {
        let context = self.embed_context(&choice.context);
        let mut context_step = [0.0; EMBEDDING_SIZE];
        for (reading, error) in
            choice.compute_errors(|reading| self.score_reading(reading, &context))
        {
            add_scaled(&mut context_step, &self.embed_features(reading), error);
            self.embeddings
                .update_rows(reading, &context, learning_rate * error);
        }
        let context_step =
            std::array::from_fn(|unit| context_step[unit] * f32::from(context[unit] > 0.0));
        self.embeddings
            .update_rows(&choice.context, &context_step, learning_rate);
    }

    fn embed_features(&self, features: &[u32]) -> Embedding {
        self.embeddings.add_rows([0.0; EMBEDDING_SIZE], features)
    }
}
