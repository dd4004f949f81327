//! The training text, stored as one sequence of word ids.

use std::collections::{HashMap, HashSet};
use std::ops::Range;

use crate::genre::{GENRE_COUNT, Genre};
use crate::hash::hash_values;
use crate::spelling::normalize_marks;
use crate::tokenizer::{Separator, Token, TokenKind, tokenize_text};
use crate::word::{Word, hash_skeleton};

/// A text is a duplicate if it repeats this share of its runs of `SHINGLE_LENGTH` words.
const DUPLICATE_SHARE: f32 = 0.8;
const SHINGLE_LENGTH: usize = 5;
/// A pair of words counts this often in each region, so that one book's favourite phrase does not
/// decide how every book is read.
const MAX_PAIR_COUNT: u32 = 4;
const REGION_LENGTH: usize = 50_000;

#[derive(Clone, Copy)]
struct PackedToken {
    word_id: u32,
    kind: TokenKind,
    separator: Separator,
    is_repeat: bool,
}

#[derive(Clone)]
pub(crate) struct Line {
    pub positions: Range<usize>,
    pub genre: Genre,
}

/// Collects vowelled texts for `train_model`.
#[derive(Default)]
pub struct Corpus {
    words: Vec<Word>,
    tokens: Vec<PackedToken>,
    lines: Vec<Line>,
    word_ids: HashMap<Word, u32>,
    shingle_hashes: HashSet<u32>,
    word_counts_by_genre: [usize; GENRE_COUNT],
}

impl Corpus {
    /// Adds one paragraph of plain text, unless it is mostly unvowelled or repeats earlier text.
    /// Add the paragraphs of a book in order, and the books in the order of their genres.
    pub fn add_text(&mut self, text: &str, genre: Genre) {
        if self.is_full(genre) {
            return;
        }
        let (mut tokens, _) = tokenize_text(text);
        for token in tokens
            .iter_mut()
            .filter(|token| token.kind == TokenKind::Vowelled)
        {
            match normalize_marks(token.word) {
                Some(word) => token.word = word,
                None => {
                    (token.word, token.kind) = (token.word.strip_marks(), TokenKind::Unvowelled)
                }
            }
        }
        let count_kind = |kind| tokens.iter().filter(|token| token.kind == kind).count();
        if count_kind(TokenKind::Vowelled) <= count_kind(TokenKind::Unvowelled)
            || self.record_shingles(&tokens)
        {
            return;
        }
        self.word_counts_by_genre[genre as usize] += tokens.len();
        let start = self.tokens.len();
        for token in &tokens {
            self.push_token(token);
        }
        self.lines.push(Line {
            positions: start..self.tokens.len(),
            genre,
        });
        self.push_token(&Token::default());
    }

    /// Whether `add_text` ignores further texts of `genre`.
    pub fn is_full(&self, genre: Genre) -> bool {
        self.word_counts_by_genre[genre as usize] >= genre.max_word_count()
    }

    pub fn word_count(&self) -> usize {
        self.word_counts_by_genre.iter().sum()
    }

    /// Returns true if earlier calls recorded `DUPLICATE_SHARE` of the shingles of `tokens`.
    fn record_shingles(&mut self, tokens: &[Token]) -> bool {
        let skeletons: Vec<u32> = tokens
            .iter()
            .map(|token| hash_skeleton(&token.word))
            .collect();
        let shingles = skeletons.windows(SHINGLE_LENGTH.min(skeletons.len()));
        let hashes: Vec<u32> = shingles
            .map(|shingle| hash_values(shingle.iter().copied()))
            .collect();
        let repeat_count = hashes
            .iter()
            .filter(|hash| self.shingle_hashes.contains(hash))
            .count();
        self.shingle_hashes.extend(&hashes);
        repeat_count as f32 >= DUPLICATE_SHARE * hashes.len() as f32
    }

    fn push_token(&mut self, token: &Token) {
        let word_id = *self.word_ids.entry(token.word).or_insert_with(|| {
            self.words.push(token.word);
            self.words.len() as u32 - 1
        });
        self.tokens.push(PackedToken {
            word_id,
            kind: token.kind,
            separator: token.separator,
            is_repeat: false,
        });
    }

    /// Frees the tables that only `add_text` needs, and marks the repeated pairs of words.
    pub(crate) fn finish_collection(&mut self) {
        self.word_ids = HashMap::new();
        self.shingle_hashes = HashSet::new();
        for region in self.tokens.chunks_mut(REGION_LENGTH) {
            let mut pair_counts: HashMap<[u32; 2], u32> = HashMap::new();
            for index in 1..region.len() {
                let pair = &mut region[index - 1..=index];
                let count = pair_counts
                    .entry([pair[0].word_id, pair[1].word_id])
                    .or_default();
                *count += 1;
                if *count > MAX_PAIR_COUNT
                    && pair.iter().all(|token| token.kind == TokenKind::Vowelled)
                {
                    (pair[0].is_repeat, pair[1].is_repeat) = (true, true);
                }
            }
        }
    }

    pub(crate) fn lines(&self) -> &[Line] {
        &self.lines
    }

    pub(crate) fn words(&self) -> &[Word] {
        &self.words
    }

    pub(crate) fn get_word_id(&self, position: usize) -> Option<usize> {
        self.tokens
            .get(position)
            .map(|token| token.word_id as usize)
    }

    /// Returns padding outside the corpus.
    pub(crate) fn get_token(&self, position: usize) -> Token {
        self.tokens
            .get(position)
            .map_or_else(Token::default, |token| Token {
                word: self.words[token.word_id as usize],
                kind: token.kind,
                separator: token.separator,
            })
    }

    pub(crate) fn list_tokens(&self, line: &Line) -> Vec<Token> {
        line.positions
            .clone()
            .map(|position| self.get_token(position))
            .collect()
    }

    /// Lists the position and the index in `words` of each vowelled word of `line`.
    pub(crate) fn list_vowelled_words(&self, line: &Line) -> impl Iterator<Item = (usize, usize)> {
        let entries = line
            .positions
            .clone()
            .map(|position| (position, self.tokens[position]));
        entries
            .filter(|(_, token)| token.kind == TokenKind::Vowelled)
            .map(|(position, token)| (position, token.word_id as usize))
    }

    /// Like `list_vowelled_words`, without the repeated pairs.
    pub(crate) fn list_counted_words(&self, line: &Line) -> impl Iterator<Item = (usize, usize)> {
        self.list_vowelled_words(line)
            .filter(|&(position, _)| !self.tokens[position].is_repeat)
    }
}
