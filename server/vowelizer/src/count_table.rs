//! Approximate counts by hash. Colliding hashes share a counter, which saturates.

use borsh::{BorshDeserialize, BorshSerialize};

const COUNTERS_PER_WORD: usize = 32;
const MAX_COUNTER_COUNT: usize = 1 << 21;

#[derive(BorshSerialize, BorshDeserialize)]
pub struct CountTable {
    /// The length is a power of two.
    counts: Vec<u8>,
}

impl CountTable {
    pub fn new(word_count: usize) -> Self {
        let counter_count = (word_count * COUNTERS_PER_WORD).next_power_of_two();
        Self {
            counts: vec![0; counter_count.min(MAX_COUNTER_COUNT)],
        }
    }

    pub fn increment_count(&mut self, hash: u32) {
        let index = self.get_index(hash);
        self.counts[index] = self.counts[index].saturating_add(1);
    }

    pub fn get_count(&self, hash: u32) -> f32 {
        f32::from(self.counts[self.get_index(hash)])
    }

    fn get_index(&self, hash: u32) -> usize {
        hash as usize & (self.counts.len() - 1)
    }
}
