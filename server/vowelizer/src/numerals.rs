//! Recognises the letter numerals that citations write with no geresh. They must stay unvowelled to
//! be read as numbers.

use crate::tokenizer::{Separator, Token};
use crate::word::Word;

const LABELS: [&str; 9] = [
    "דף", "פרק", "סימן", "סעיף", "הלכה", "משנה", "פסוק", "עמוד", "אות",
];
const LABEL_PREFIXES: [char; 5] = ['ב', 'ו', 'ד', 'ל', 'מ'];
const DIGITS_BY_MAGNITUDE: [&str; 4] = ["ת", "קרשת", "יכלמנסעפצ", "אבגדהוזחט"];
/// A longer text in brackets is a remark, not a citation.
const MAX_CITATION_BYTE_COUNT: usize = 48;

/// `before` and `after` are the text on both sides of `word`.
pub fn is_bare_numeral(word: &Word, previous: Option<&Token>, before: &str, after: &str) -> bool {
    is_numeral(&spell_word(word))
        && (previous
            .is_some_and(|token| token.separator == Separator::Space && is_label(&token.word))
            || ends_citation(before, after))
}

fn spell_word(word: &Word) -> String {
    word.iter().map(|glyph| glyph.letter()).collect()
}

fn is_numeral(spelling: &str) -> bool {
    let rest = DIGITS_BY_MAGNITUDE.iter().fold(spelling, |rest, digits| {
        rest.strip_prefix(|letter| digits.contains(letter))
            .unwrap_or(rest)
    });
    // 15 and 16 are written as 9 + 6 and 9 + 7.
    rest.is_empty() || matches!(rest, "ו" | "ז") && spelling.trim_end_matches(rest).ends_with('ט')
}

fn is_label(word: &Word) -> bool {
    let spelling = spell_word(word);
    let unprefixed = spelling.strip_prefix(LABEL_PREFIXES).unwrap_or(&spelling);
    LABELS.contains(&spelling.as_str()) || LABELS.contains(&unprefixed)
}

fn ends_citation(before: &str, after: &str) -> bool {
    let is_bracket = |byte: &u8| b"()[]".contains(byte);
    let mut preceding = before.bytes().rev().take(MAX_CITATION_BYTE_COUNT);
    let is_bracketed = matches!(preceding.find(is_bracket), Some(b'(' | b'['));
    is_bracketed && after.starts_with([')', ']', ',', '.', ':'])
}
