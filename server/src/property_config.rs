//! The settings of every property test.

use proptest::test_runner::{Config, RngSeed};

const DEFAULT_SEED: u64 = 613;

/// Every run tries the same cases, unless `PROPTEST_RNG_SEED` selects others.
pub fn create_seeded_config() -> Config {
    let mut config = Config::default();
    if matches!(config.rng_seed, RngSeed::Random) {
        config.rng_seed = RngSeed::Fixed(DEFAULT_SEED);
    }
    config.failure_persistence = None;
    config
}
