//! Inserts phrases of Tanakh into the ranker's training text. The vowelled books quote little, so
//! without them the ranker trusts a matching verse less than a commentary needs.

use fastrand::Rng;

use crate::corpus::{Corpus, Line};
use crate::genre::Genre;
use crate::tokenizer::{Separator, Token, TokenKind};

const INNER_QUOTATION_COUNT: usize = 2;
const MAX_HEADING_LENGTH: usize = 4;
const MAX_QUOTATION_LENGTH: usize = 6;
const HEADINGS_PER_VERSE: usize = 2;
const CLOSING_SEPARATORS: [Separator; 3] = [Separator::Space, Separator::Pause, Separator::Stop];

/// A token, and whether it is a training example.
pub type TrainingToken = (Token, bool);

pub struct QuotationSampler<'a> {
    corpus: &'a Corpus,
    verses: Vec<&'a Line>,
    heading_count: usize,
}

impl<'a> QuotationSampler<'a> {
    pub fn new(corpus: &'a Corpus) -> Self {
        let lines = corpus.lines().iter();
        Self {
            corpus,
            verses: lines.filter(|line| line.genre == Genre::Tanakh).collect(),
            heading_count: 0,
        }
    }

    /// Adds phrases of random verses, and a heading. The headings follow the order of the verses.
    pub fn insert_quotations(&mut self, tokens: &mut Vec<TrainingToken>, random: &mut Rng) {
        if self.verses.is_empty() {
            return;
        }
        for _ in 0..INNER_QUOTATION_COUNT {
            let verse = self.verses[random.usize(..self.verses.len())];
            let separator = CLOSING_SEPARATORS[random.usize(..CLOSING_SEPARATORS.len())];
            let length = random.usize(2..=MAX_QUOTATION_LENGTH);
            let index = random.usize(..=tokens.len());
            tokens.splice(
                index..index,
                self.sample_phrase(verse, length, separator, random),
            );
        }
        let verse = self.verses[self.heading_count / HEADINGS_PER_VERSE % self.verses.len()];
        self.heading_count += 1;
        let length = random.usize(1..=MAX_HEADING_LENGTH);
        tokens.splice(
            ..0,
            self.sample_phrase(verse, length, Separator::Stop, random),
        );
    }

    /// Returns at most `max_length` words of `verse`, with no punctuation but `closing_separator`.
    fn sample_phrase(
        &self,
        verse: &Line,
        max_length: usize,
        closing_separator: Separator,
        random: &mut Rng,
    ) -> Vec<TrainingToken> {
        let start = random.usize(verse.positions.clone());
        let end = verse.positions.end.min(start + max_length);
        let create_token = |position| {
            let mut token = self.corpus.get_token(position);
            token.separator = if position + 1 == end {
                closing_separator
            } else {
                Separator::Space
            };
            (token, token.kind == TokenKind::Vowelled)
        };
        (start..end).map(create_token).collect()
    }
}
