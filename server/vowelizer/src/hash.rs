//! A feature hash. Models store its values, so it must not depend on the platform or a library version.

const MULTIPLIER: u32 = 0x9E37_79B1;

pub fn combine_hash(hash: u32, value: u32) -> u32 {
    let mixed = (hash.rotate_left(5) ^ value).wrapping_add(1);
    let product = mixed.wrapping_mul(MULTIPLIER);
    (product ^ (product >> 15)).wrapping_mul(MULTIPLIER) ^ (product >> 13)
}

pub fn hash_values<T: Into<u32>>(values: impl IntoIterator<Item = T>) -> u32 {
    values
        .into_iter()
        .fold(0, |hash, value| combine_hash(hash, value.into()))
}

/// Keeps equal values of different features apart.
pub fn tag_features<const N: usize>(values: [u32; N]) -> [u32; N] {
    std::array::from_fn(|index| combine_hash(combine_hash(N as u32, index as u32), values[index]))
}
