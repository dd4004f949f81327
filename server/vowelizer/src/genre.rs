//! Kinds of text that read the same spelling differently, and the estimate of a text's mixture.

pub const GENRE_COUNT: usize = 6;

/// One value for each `Genre`.
pub type GenreWeights = [f32; GENRE_COUNT];

pub const UNIFORM_WEIGHTS: GenreWeights = [1.0 / GENRE_COUNT as f32; GENRE_COUNT];
const ITERATION_COUNT: usize = 4;
/// The weight of the preceding texts in the estimate for a text, in words.
const PRIOR_WORD_COUNT: f32 = 20.0;
const HISTORY_WORD_COUNT: f32 = 400.0;
const DOMINANT_WEIGHT: f32 = 0.45;
const GENRES: [Genre; GENRE_COUNT] = [
    Genre::Tanakh,
    Genre::Targum,
    Genre::Mishnah,
    Genre::Talmud,
    Genre::Rabbinic,
    Genre::Liturgy,
];
const MIN_WEIGHT: f32 = 0.01;

/// In training order: a passage that several genres contain counts for the first.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Genre {
    Tanakh,
    Targum,
    Mishnah,
    Talmud,
    /// Codes, commentaries and other later prose.
    Rabbinic,
    Liturgy,
}

impl Genre {
    /// Bounds the training time and the size of the model.
    pub(crate) fn max_word_count(self) -> usize {
        match self {
            Self::Tanakh => 320_000,
            Self::Targum => 100_000,
            Self::Mishnah | Self::Liturgy => 200_000,
            Self::Talmud | Self::Rabbinic => 400_000,
        }
    }
}

/// Follows the genre mixture through the consecutive texts of one document.
pub struct GenreTracker {
    history: GenreWeights,
    word_count: f32,
}

impl Default for GenreTracker {
    fn default() -> Self {
        Self {
            history: UNIFORM_WEIGHTS,
            word_count: 0.0,
        }
    }
}

impl GenreTracker {
    /// Estimates the mixture of the next text from the likelihood of each word under each genre.
    pub fn estimate_mixture(&mut self, likelihoods: &[GenreWeights]) -> GenreWeights {
        let mixture = fit_mixture(likelihoods, &self.history, PRIOR_WORD_COUNT);
        let word_count = likelihoods.len() as f32;
        let rate = word_count / (word_count + self.word_count.clamp(1.0, HISTORY_WORD_COUNT));
        self.word_count += word_count;
        for (weight, current) in self.history.iter_mut().zip(mixture) {
            *weight += rate * (current.max(MIN_WEIGHT) - *weight);
        }
        mixture
    }

    /// Each genre's editions have their own conventions, such as pausal forms. A document follows them
    /// only if that genre dominates it; a mixed one is later prose that quotes the others.
    pub fn infer_genre(&self) -> Genre {
        let main_index = find_main_genre(&self.history);
        if self.history[main_index] >= DOMINANT_WEIGHT {
            GENRES[main_index]
        } else {
            Genre::Rabbinic
        }
    }
}

/// Expectation maximisation, with `prior` counted as `prior_word_count` words.
pub fn fit_mixture(
    likelihoods: &[GenreWeights],
    prior: &GenreWeights,
    prior_word_count: f32,
) -> GenreWeights {
    let mut mixture = *prior;
    for _ in 0..ITERATION_COUNT {
        let mut counts = prior.map(|weight| weight * prior_word_count);
        for likelihood in likelihoods {
            let posterior = normalize_weights(std::array::from_fn(|genre| {
                mixture[genre] * likelihood[genre]
            }));
            for (count, share) in counts.iter_mut().zip(posterior) {
                *count += share;
            }
        }
        mixture = normalize_weights(counts);
    }
    mixture
}

fn normalize_weights(weights: GenreWeights) -> GenreWeights {
    let total: f32 = weights.iter().sum();
    weights.map(|weight| weight / total)
}

pub fn find_main_genre(mixture: &GenreWeights) -> usize {
    (0..GENRE_COUNT)
        .max_by(|&left, &right| mixture[left].total_cmp(&mixture[right]))
        .unwrap_or_default()
}
