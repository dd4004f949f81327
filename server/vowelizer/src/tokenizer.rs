//! Finds the Hebrew words of a text.

use std::ops::Range;

use crate::glyph::{Glyph, is_letter, is_mark};
use crate::numerals::is_bare_numeral;
use crate::word::Word;

/// The strongest punctuation between a word and the next.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord)]
pub enum Separator {
    Space,
    Maqaf,
    Quote,
    Pause,
    Question,
    #[default]
    Stop,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub enum TokenKind {
    Vowelled,
    Unvowelled,
    /// An abbreviation, a numeral, a single letter or an overlong word. It is only context for its neighbours.
    #[default]
    Opaque,
}

/// The default value is the padding at both ends of a text.
#[derive(Clone, Copy, Debug, Default)]
pub struct Token {
    pub word: Word,
    pub kind: TokenKind,
    pub separator: Separator,
}

/// Returns the tokens of `text` and the byte range of each.
pub fn tokenize_text(text: &str) -> (Vec<Token>, Vec<Range<usize>>) {
    let mut tokens: Vec<Token> = Vec::new();
    let mut ranges = Vec::new();
    let mut offset = 0;
    let mut is_in_single_quotes = false;
    while let Some(gap_length) = text[offset..].find(is_letter) {
        let start = offset + gap_length;
        let gap = &text[offset..start];
        if let Some(previous) = tokens.last_mut() {
            previous.separator = classify_gap(gap);
        }
        is_in_single_quotes |= gap == "'" && tokens.is_empty() || gap.ends_with(" '");
        let (mut token, byte_count) = read_token(&text[start..], &mut is_in_single_quotes);
        offset = start + byte_count;
        if token.kind == TokenKind::Unvowelled
            && is_bare_numeral(&token.word, tokens.last(), &text[..start], &text[offset..])
        {
            token.kind = TokenKind::Opaque;
        }
        tokens.push(token);
        ranges.push(start..offset);
    }
    (tokens, ranges)
}

fn classify_gap(gap: &str) -> Separator {
    let separators = gap.chars().map(|character| match character {
        '־' | '-' => Separator::Maqaf,
        '"' | '״' | '“' | '”' | '(' | ')' | '[' | ']' => Separator::Quote,
        ',' | ';' | '–' | '—' => Separator::Pause,
        '?' | '!' => Separator::Question,
        '.' | ':' | '׃' => Separator::Stop,
        _ => Separator::Space,
    });
    match separators.max() {
        Some(Separator::Maqaf) if gap.contains(' ') => Separator::Pause,
        separator => separator.unwrap_or(Separator::Space),
    }
}

/// `text` starts with a letter. Returns the token and its length in bytes.
fn read_token(text: &str, is_in_single_quotes: &mut bool) -> (Token, usize) {
    let mut word = Word::default();
    let mut is_opaque = false;
    let mut rest = text;
    loop {
        let run_length = rest.find(|character| !is_letter(character) && !is_mark(character));
        let (run, after_run) = rest.split_at(run_length.unwrap_or(rest.len()));
        for character in run.chars() {
            if is_letter(character) {
                is_opaque |= !word.push(Glyph::new(character));
            } else if let Some(glyph) = word.last_mut() {
                *glyph = glyph.with_mark(character);
            }
        }
        rest = after_run;
        let Some(after_quote) = strip_quote(rest) else {
            break;
        };
        let next_letter_count = count_leading_letters(after_quote);
        if next_letter_count == 0 {
            let is_geresh = rest.starts_with(['\'', '׳', '’']) && !rest.starts_with("''");
            let closes_quotes = is_geresh && word.len() > 1 && std::mem::take(is_in_single_quotes);
            is_opaque |= is_geresh && !closes_quotes;
            break;
        }
        // A quotation can open after a prefix, as in ד״ובא השמש״.
        let opens_quotation =
            next_letter_count > 1 && word.iter().all(|glyph| "ובדהכלמש".contains(glyph.letter()));
        is_opaque |= !opens_quotation;
        rest = after_quote;
    }
    let kind = if is_opaque || word.len() == 1 {
        TokenKind::Opaque
    } else if word.has_vowels() {
        TokenKind::Vowelled
    } else {
        TokenKind::Unvowelled
    };
    if kind == TokenKind::Opaque {
        // The padding glyph tells an abbreviation from the word with the same letters.
        word = word.strip_marks();
        word.push(Glyph::default());
    }
    let token = Token {
        word,
        kind,
        separator: Separator::Stop,
    };
    (token, text.len() - rest.len())
}

fn strip_quote(text: &str) -> Option<&str> {
    text.strip_prefix("''")
        .or_else(|| text.strip_prefix(['"', '״', '”', '\'', '׳', '’']))
}

fn count_leading_letters(text: &str) -> usize {
    text.chars()
        .filter(|&character| !is_mark(character))
        .take_while(|&character| is_letter(character))
        .count()
}
