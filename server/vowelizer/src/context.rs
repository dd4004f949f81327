//! What the models see around one word.

use crate::genre::{Genre, GenreWeights, fit_mixture};
use crate::lexicon::Lexicon;
use crate::tokenizer::{Separator, Token};
use crate::word::Word;

/// The number of words on each side that estimate the local genre, which differs inside a quotation.
const LOCAL_RADIUS: usize = 3;

pub struct Context {
    /// The nearest first, with the vowels that were chosen for them.
    pub previous: [Word; 2],
    /// The nearest first, with their most frequent vowels.
    pub next: [Word; 2],
    pub separator_before: Separator,
    pub separator_after: Separator,
    pub genre: Genre,
    pub local_mixture: GenreWeights,
}

impl Context {
    /// `get_token` and `get_likelihoods` take an offset from the word.
    pub fn new(
        get_token: impl Fn(isize) -> Token,
        get_likelihoods: impl Fn(isize) -> GenreWeights,
        lexicon: &Lexicon,
        genre: Genre,
        mixture: &GenreWeights,
    ) -> Self {
        let likelihoods: [_; 2 * LOCAL_RADIUS + 1] =
            std::array::from_fn(|index| get_likelihoods(index as isize - LOCAL_RADIUS as isize));
        Self {
            previous: [-1, -2].map(|offset| get_token(offset).word),
            next: [1, 2].map(|offset| lexicon.guess_marks(&get_token(offset).word)),
            separator_before: get_token(-1).separator,
            separator_after: get_token(0).separator,
            genre,
            local_mixture: fit_mixture(&likelihoods, mixture, 1.0),
        }
    }

    /// Many editions have no punctuation, so training hides it from a share of the examples.
    pub fn without_punctuation(self) -> Self {
        let hide = |neighbor: &Word| {
            if neighbor.is_empty() {
                Separator::Stop
            } else {
                Separator::Space
            }
        };
        Self {
            separator_before: hide(&self.previous[0]),
            separator_after: hide(&self.next[0]),
            ..self
        }
    }
}
