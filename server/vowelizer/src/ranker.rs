//! A small neural network that weighs the evidence for each reading.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::evidence::{Evidence, FORM_FEATURE_COUNT, SCORE_COUNT, SHARED_FEATURE_COUNT};
use crate::math::{add_scaled, apply_softmax, compute_dot, concatenate_values, create_random_rows};

/// Each score, its distance from the highest among the candidates, and the shared features.
const INPUT_SIZE: usize = 2 * SCORE_COUNT + SHARED_FEATURE_COUNT;
const HIDDEN_SIZE: usize = 32;
const MIN_ERROR: f32 = 0.001;
/// The weight of each of the first scores before training, which a tiny corpus leaves almost unchanged.
const INITIAL_WEIGHTS: [f32; 4] = [1.0, 1.0, 3.0, 3.0];

type Input = [f32; INPUT_SIZE];
type Hidden = [f32; HIDDEN_SIZE];

#[derive(BorshSerialize, BorshDeserialize)]
pub struct Ranker {
    linear_weights: Input,
    hidden_weights: Vec<Hidden>,
    output_weights: Hidden,
}

impl Ranker {
    pub fn new(random: &mut fastrand::Rng) -> Self {
        Self {
            linear_weights: std::array::from_fn(|index| {
                INITIAL_WEIGHTS
                    .get(index)
                    .copied()
                    .unwrap_or(0.5 * f32::from(index < SCORE_COUNT - FORM_FEATURE_COUNT))
            }),
            hidden_weights: create_random_rows(INPUT_SIZE, 0.3, random),
            output_weights: create_random_rows(1, 0.05, random)[0],
        }
    }

    pub fn compute_probabilities(&self, evidence: &Evidence) -> Vec<f32> {
        self.compute_activations(&list_inputs(evidence)).1
    }

    /// One gradient step towards the candidates for which `is_correct` is true. At least one must be.
    pub fn learn_choice(&mut self, evidence: &Evidence, is_correct: &[bool], learning_rate: f32) {
        let inputs = list_inputs(evidence);
        let (hidden_layers, probabilities) = self.compute_activations(&inputs);
        let correct_probability: f32 = (probabilities.iter().zip(is_correct))
            .map(|(probability, &is_correct)| probability * f32::from(is_correct))
            .sum();
        let output_weights = self.output_weights;
        for (index, probability) in probabilities.into_iter().enumerate() {
            let error = probability * (f32::from(is_correct[index]) / correct_probability - 1.0);
            if error.abs() < MIN_ERROR {
                continue;
            }
            let step = learning_rate * error;
            let hidden = &hidden_layers[index];
            let hidden_step: Hidden = std::array::from_fn(|unit| {
                step * output_weights[unit] * f32::from(hidden[unit] > 0.0)
            });
            add_scaled(&mut self.linear_weights, &inputs[index], step);
            add_scaled(&mut self.output_weights, hidden, step);
            for (weights, &value) in self.hidden_weights.iter_mut().zip(&inputs[index]) {
                add_scaled(weights, &hidden_step, value);
            }
        }
    }

    fn compute_activations(&self, inputs: &[Input]) -> (Vec<Hidden>, Vec<f32>) {
        let compute_score = |input: &Input| {
            let mut hidden = [0.0; HIDDEN_SIZE];
            for (weights, &value) in self.hidden_weights.iter().zip(input) {
                add_scaled(&mut hidden, weights, value);
            }
            let hidden = hidden.map(|value| value.max(0.0));
            (
                hidden,
                compute_dot(&hidden, &self.output_weights)
                    + compute_dot(input, &self.linear_weights),
            )
        };
        let (hidden_layers, mut scores): (Vec<_>, Vec<_>) =
            inputs.iter().map(compute_score).unzip();
        apply_softmax(&mut scores);
        (hidden_layers, scores)
    }
}

fn list_inputs(evidence: &Evidence) -> Vec<Input> {
    let max_scores: [f32; SCORE_COUNT] = std::array::from_fn(|column| {
        evidence
            .scores
            .iter()
            .map(|row| row[column])
            .fold(f32::MIN, f32::max)
    });
    let create_input = |scores: &[f32; SCORE_COUNT]| {
        let distances: [f32; SCORE_COUNT] =
            std::array::from_fn(|column| scores[column] - max_scores[column]);
        concatenate_values(&[scores, &distances, &evidence.shared_features])
    };
    evidence.scores.iter().map(create_input).collect()
}
