//! Adds vowels to the consecutive texts of one document.

use crate::glyph::{DAGESH, SHIN_DOT, SIN_DOT, is_letter, is_mark};
use crate::model::Model;
use crate::paragraph::{DocumentState, Paragraph};
use crate::stem_history::StemHistory;
use crate::tokenizer::{TokenKind, tokenize_text};
use crate::word::Word;

/// One mark to insert before the byte at `offset` of the input.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Insertion {
    pub offset: usize,
    pub mark: char,
}

/// Carries the genre and the chosen stems from each text to the next, so use one for each book or commentary.
pub struct Vowelizer<'a> {
    model: &'a Model,
    state: DocumentState,
    history: StemHistory,
}

impl<'a> Vowelizer<'a> {
    pub fn new(model: &'a Model) -> Self {
        Self {
            model,
            state: DocumentState::new(&model.scorers),
            history: StemHistory::default(),
        }
    }

    pub fn vowelize_text(&mut self, text: &str) -> String {
        apply_insertions(text, &self.list_insertions(text))
    }

    /// Lists the marks for the unvowelled words of `text`, by ascending offset.
    pub fn list_insertions(&mut self, text: &str) -> Vec<Insertion> {
        let (tokens, ranges) = tokenize_text(text);
        let mut paragraph = Paragraph::new(tokens, &self.model.scorers, &mut self.state);
        let mut insertions = Vec::new();
        for (index, range) in ranges.into_iter().enumerate() {
            if paragraph.tokens[index].kind == TokenKind::Unvowelled {
                let word = self
                    .model
                    .choose_reading(&paragraph, index, &mut self.history);
                paragraph.tokens[index].word = word;
                push_insertions(&mut insertions, &text[range.clone()], range.start, &word);
            }
        }
        insertions
    }
}

/// `source` is the text of `word` at `source_offset`. It can have cantillation, a dagesh or a shin dot.
fn push_insertions(
    insertions: &mut Vec<Insertion>,
    source: &str,
    source_offset: usize,
    word: &Word,
) {
    for ((letter_offset, letter), glyph) in source.match_indices(is_letter).zip(word.iter()) {
        let offset = letter_offset + letter.len();
        let is_present = |marks: &[char]| {
            let mut present = source[offset..]
                .chars()
                .take_while(|&character| is_mark(character));
            present.any(|mark| marks.contains(&mark))
        };
        let marks = glyph.list_marks().filter(|&mark| match mark {
            SHIN_DOT | SIN_DOT => !is_present(&[SHIN_DOT, SIN_DOT]),
            DAGESH => !is_present(&[DAGESH]),
            _ => true,
        });
        insertions.extend(marks.map(|mark| Insertion {
            offset: source_offset + offset,
            mark,
        }));
    }
}

/// `insertions` must come from `list_insertions` for the same `text`. Some can be left out.
pub fn apply_insertions(text: &str, insertions: &[Insertion]) -> String {
    let mut output = String::with_capacity(text.len() + 2 * insertions.len());
    let mut copied_length = 0;
    for insertion in insertions {
        output.push_str(&text[copied_length..insertion.offset]);
        output.push(insertion.mark);
        copied_length = insertion.offset;
    }
    output.push_str(&text[copied_length..]);
    output
}
