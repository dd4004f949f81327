//! Accumulates plain text and its styled ranges.

use crate::api::{TextSpan, TextStyle};

#[derive(Clone, Debug, PartialEq)]
pub struct PlainText {
    pub text: String,
    pub spans: Vec<TextSpan>,
}

/// Collapses and trims whitespace, and keeps whitespace off both ends of every span.
#[derive(Default)]
pub struct PlainTextBuilder {
    text: String,
    utf16_length: u32,
    has_pending_space: bool,
    /// Each open style, with its start offset once it has covered a character.
    open_spans: Vec<(TextStyle, Option<u32>)>,
    spans: Vec<TextSpan>,
}

impl PlainTextBuilder {
    pub fn push_text(&mut self, text: &str) {
        self.text.reserve(text.len());
        for character in text.chars() {
            if character.is_whitespace() {
                self.push_space();
            } else if !is_invisible_control(character) {
                self.push_visible_character(character);
            }
        }
    }

    pub fn push_space(&mut self) {
        self.has_pending_space = !self.text.is_empty();
    }

    pub fn open_span(&mut self, style: TextStyle) {
        self.open_spans.push((style, None));
    }

    pub fn close_span(&mut self) {
        if let Some((style, Some(start))) = self.open_spans.pop() {
            let end = self.utf16_length;
            self.spans.push(TextSpan { start, end, style });
        }
    }

    /// Returns `None` if there is nothing to read.
    pub fn finish(mut self) -> Option<PlainText> {
        let is_blank = self
            .text
            .chars()
            .all(|character| matches!(character, ' ' | '\u{200C}'..='\u{200F}'));
        self.spans.sort_by_key(|span| (span.start, span.end));
        self.spans.dedup();
        (!is_blank).then_some(PlainText {
            text: self.text,
            spans: self.spans,
        })
    }

    fn push_visible_character(&mut self, character: char) {
        if std::mem::take(&mut self.has_pending_space) {
            self.text.push(' ');
            self.utf16_length += 1;
        }
        for (_, start) in &mut self.open_spans {
            start.get_or_insert(self.utf16_length);
        }
        self.text.push(character);
        self.utf16_length += character.len_utf16() as u32;
    }
}

/// Characters that a braille display would show as noise. The corpus has unbalanced bidi embeddings.
fn is_invisible_control(character: char) -> bool {
    character.is_control()
        || matches!(
            character,
            '\u{00AD}' | '\u{200B}' | '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}' | '\u{FEFF}'
        )
}
