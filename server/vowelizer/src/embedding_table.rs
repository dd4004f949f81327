//! Vectors indexed by feature hash.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::math::{add_scaled, create_random_rows};

#[derive(BorshSerialize, BorshDeserialize)]
pub struct EmbeddingTable<const N: usize> {
    /// The length is a power of two.
    rows: Vec<[f32; N]>,
}

impl<const N: usize> EmbeddingTable<N> {
    pub fn new(row_count: usize, random: &mut fastrand::Rng) -> Self {
        Self {
            rows: create_random_rows(row_count.next_power_of_two(), 0.02, random),
        }
    }

    pub fn add_rows(&self, mut sum: [f32; N], features: &[u32]) -> [f32; N] {
        for &feature in features {
            add_scaled(&mut sum, &self.rows[self.get_row_index(feature)], 1.0);
        }
        sum
    }

    pub fn update_rows(&mut self, features: &[u32], step: &[f32; N], scale: f32) {
        for &feature in features {
            let row_index = self.get_row_index(feature);
            add_scaled(&mut self.rows[row_index], step, scale);
        }
    }

    fn get_row_index(&self, feature: u32) -> usize {
        feature as usize & (self.rows.len() - 1)
    }
}
