//! One paragraph, with what the earlier paragraphs of its document say about it.

use crate::concordance::Fingerprint;
use crate::context::Context;
use crate::evidence::Scorers;
use crate::genre::{Genre, GenreTracker, GenreWeights, UNIFORM_WEIGHTS};
use crate::lexicon::Lexicon;
use crate::sources::SourceTracker;
use crate::spelling::hash_reading;
use crate::tokenizer::Token;

/// The number of a word's most frequent readings whose phrases are looked up.
const SOURCE_READING_COUNT: usize = 3;

pub struct DocumentState {
    genres: GenreTracker,
    sources: SourceTracker,
}

impl DocumentState {
    pub fn new(scorers: &Scorers) -> Self {
        Self {
            genres: GenreTracker::default(),
            sources: SourceTracker::new(&scorers.concordance),
        }
    }
}

pub struct Paragraph<'a> {
    /// Those before the current word hold their chosen vowels.
    pub tokens: Vec<Token>,
    pub fingerprints: Vec<Fingerprint>,
    pub genre: Genre,
    pub mixture: GenreWeights,
    pub sources: &'a SourceTracker,
    likelihoods: Vec<GenreWeights>,
}

impl<'a> Paragraph<'a> {
    pub fn new(tokens: Vec<Token>, scorers: &Scorers, state: &'a mut DocumentState) -> Self {
        let likelihoods: Vec<_> = tokens
            .iter()
            .map(|token| scorers.lexicon.estimate_likelihoods(&token.word))
            .collect();
        let fingerprints: Vec<_> = tokens
            .iter()
            .map(|token| Fingerprint::new(&token.word))
            .collect();
        state.sources.decay_scores(tokens.len());
        for (index, token) in tokens.iter().enumerate() {
            let entries = scorers.lexicon.find_entries(&token.word).iter();
            let mut readings: Vec<u32> = entries
                .take(SOURCE_READING_COUNT)
                .map(|entry| hash_reading(&entry.word))
                .collect();
            readings.sort_unstable();
            readings.dedup();
            for reading in readings {
                state
                    .sources
                    .record_phrases(&scorers.concordance, reading, &fingerprints, index);
            }
        }
        let mixture = state.genres.estimate_mixture(&likelihoods);
        Self {
            tokens,
            fingerprints,
            genre: state.genres.infer_genre(),
            mixture,
            sources: &state.sources,
            likelihoods,
        }
    }

    pub fn create_context(&self, index: usize, lexicon: &Lexicon) -> Context {
        let get_token = |offset| {
            self.tokens
                .get(index.wrapping_add_signed(offset))
                .copied()
                .unwrap_or_default()
        };
        let get_likelihoods = |offset| {
            *self
                .likelihoods
                .get(index.wrapping_add_signed(offset))
                .unwrap_or(&UNIFORM_WEIGHTS)
        };
        Context::new(
            get_token,
            get_likelihoods,
            lexicon,
            self.genre,
            &self.mixture,
        )
    }
}
