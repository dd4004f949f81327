//! Vector arithmetic that the compiler turns into SIMD instructions.

const LANE_COUNT: usize = 16;

/// Separate sums let the additions run in parallel.
pub fn compute_dot<const N: usize>(left: &[f32; N], right: &[f32; N]) -> f32 {
    const { assert!(N.is_multiple_of(LANE_COUNT)) };
    let mut sums = [0.0; LANE_COUNT];
    let chunk_pairs = left
        .as_chunks::<LANE_COUNT>()
        .0
        .iter()
        .zip(right.as_chunks::<LANE_COUNT>().0);
    for (left, right) in chunk_pairs {
        for lane in 0..LANE_COUNT {
            sums[lane] += left[lane] * right[lane];
        }
    }
    sums.iter().sum()
}

pub fn add_scaled<const N: usize>(target: &mut [f32; N], source: &[f32; N], scale: f32) {
    for (target, source) in target.iter_mut().zip(source) {
        *target += scale * source;
    }
}

/// The lengths of `groups` must add up to `N`.
pub fn concatenate_values<const N: usize>(groups: &[&[f32]]) -> [f32; N] {
    let mut values = [0.0; N];
    let mut length = 0;
    for group in groups {
        values[length..length + group.len()].copy_from_slice(group);
        length += group.len();
    }
    assert_eq!(length, N, "groups have {length} values, expected {N}");
    values
}

/// Replaces scores with probabilities.
pub fn apply_softmax(scores: &mut [f32]) {
    let max_score = scores.iter().copied().fold(f32::MIN, f32::max);
    let mut total = 0.0;
    for score in scores.iter_mut() {
        // The lower bound avoids subnormal numbers, which are slow.
        *score = (*score - max_score).max(-30.0).exp();
        total += *score;
    }
    for score in scores {
        *score /= total;
    }
}

pub fn create_random_rows<const N: usize>(
    row_count: usize,
    amplitude: f32,
    random: &mut fastrand::Rng,
) -> Vec<[f32; N]> {
    let mut create_row = || std::array::from_fn(|_| amplitude * (2.0 * random.f32() - 1.0));
    (0..row_count).map(|_| create_row()).collect()
}
