//! A read-only multimap from a uniform hash to consecutive items.

use std::ops::Range;

use borsh::{BorshDeserialize, BorshSerialize};

const BUCKET_BITS: u32 = 16;

#[derive(BorshSerialize, BorshDeserialize)]
pub struct HashIndex {
    hashes: Vec<u32>,
    /// The index of the first hash of each bucket. It replaces a binary search and its cache misses.
    bucket_starts: Vec<u32>,
}

impl HashIndex {
    /// `hashes` holds the hash of each item, in ascending order.
    pub fn new(hashes: Vec<u32>) -> Self {
        let find_start = |bucket| hashes.partition_point(|&hash| get_bucket(hash) < bucket) as u32;
        Self {
            bucket_starts: (0..=1 << BUCKET_BITS).map(find_start).collect(),
            hashes,
        }
    }

    pub fn find_range(&self, hash: u32) -> Range<usize> {
        let bucket_start = self.bucket_starts[get_bucket(hash)] as usize;
        let bucket = &self.hashes[bucket_start..self.bucket_starts[get_bucket(hash) + 1] as usize];
        bucket_start + bucket.partition_point(|&other| other < hash)
            ..bucket_start + bucket.partition_point(|&other| other <= hash)
    }
}

fn get_bucket(hash: u32) -> usize {
    (hash >> (u32::BITS - BUCKET_BITS)) as usize
}
