//! Adds vowels to the styled texts of one layer.

use nekudot_vowelizer::{Insertion, Model, Vowelizer, apply_insertions};
use serde::{Deserialize, Serialize};

use crate::api::{TextSpan, TextStyle};

#[derive(Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct StyledText {
    pub text: String,
    pub spans: Vec<TextSpan>,
}

/// `texts` are in reading order.
pub fn vowelize_layer(model: &Model, texts: Vec<StyledText>) -> Vec<StyledText> {
    let mut vowelizer = Vowelizer::new(model);
    let vowelize_text = |source: StyledText| {
        let insertions = vowelizer.list_insertions(&source.text);
        if is_masoretic(&source.text) {
            source
        } else {
            insert_marks(source, insertions)
        }
    };
    texts.into_iter().map(vowelize_text).collect()
}

/// An unvowelled word among vowels and cantillation is a ketiv, which is not read.
fn is_masoretic(text: &str) -> bool {
    text.contains(|mark| ('\u{591}'..='\u{5AE}').contains(&mark))
        && text.contains(|mark| ('\u{5B0}'..='\u{5BB}').contains(&mark))
}

fn insert_marks(source: StyledText, insertions: Vec<Insertion>) -> StyledText {
    let mut kept_insertions = Vec::new();
    let mut utf16_offsets = Vec::new();
    let (mut byte_offset, mut utf16_offset) = (0, 0);
    for insertion in insertions {
        utf16_offset += source.text[byte_offset..insertion.offset]
            .encode_utf16()
            .count() as u32;
        byte_offset = insertion.offset;
        let is_in_ketiv = |span: &TextSpan| {
            span.style == TextStyle::Ketiv && span.start < utf16_offset && utf16_offset <= span.end
        };
        if !source.spans.iter().any(is_in_ketiv) {
            kept_insertions.push(insertion);
            utf16_offsets.push(utf16_offset);
        }
    }
    // A mark is one UTF-16 unit, and one at a span's boundary belongs to the letter before it.
    let shift_offset =
        |offset| offset + utf16_offsets.partition_point(|&inserted| inserted <= offset) as u32;
    let shift_span = |span: &TextSpan| TextSpan {
        start: shift_offset(span.start),
        end: shift_offset(span.end),
        ..*span
    };
    StyledText {
        text: apply_insertions(&source.text, &kept_insertions),
        spans: source.spans.iter().map(shift_span).collect(),
    }
}
