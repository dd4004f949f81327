//! A log-linear model over pairs of a property of the reading and a property of its context.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::word_features::{CONTEXT_FEATURE_COUNT, Choice, ContextFeatures, ReadingFeatures};

const MAX_WEIGHT_COUNT: usize = 1 << 21;

#[derive(BorshSerialize, BorshDeserialize)]
pub struct ContextModel {
    /// The length is a power of two.
    weights: Vec<f32>,
}

impl ContextModel {
    pub fn new(corpus_word_count: usize) -> Self {
        let weight_count = (corpus_word_count * 64)
            .next_power_of_two()
            .min(MAX_WEIGHT_COUNT);
        Self {
            weights: vec![0.0; weight_count],
        }
    }

    pub fn score_reading(&self, reading: &ReadingFeatures, context: &ContextFeatures) -> f32 {
        let sum_weights = |&feature: &u32| {
            self.list_indexes(feature, context)
                .map(|index| self.weights[index])
                .iter()
                .sum::<f32>()
        };
        reading.iter().map(sum_weights).sum()
    }

    pub fn learn_choice(&mut self, choice: &Choice, learning_rate: f32) {
        let errors = choice.compute_errors(|reading| self.score_reading(reading, &choice.context));
        for (reading, error) in errors {
            for &feature in reading {
                for index in self.list_indexes(feature, &choice.context) {
                    self.weights[index] += learning_rate * error;
                }
            }
        }
    }

    fn list_indexes(
        &self,
        feature: u32,
        context: &ContextFeatures,
    ) -> [usize; CONTEXT_FEATURE_COUNT] {
        context.map(|context| (feature ^ context) as usize & (self.weights.len() - 1))
    }
}
