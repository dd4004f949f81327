//! Reads each line as a heading or a paragraph, so that blank lines make no difference.

use std::sync::LazyLock;

use pulldown_cmark::{Event, Parser, Tag, TagEnd};
use regex::Regex;

use super::ManuscriptError;
use crate::api::TextStyle;
use crate::publishing::names::MAX_NAME_LENGTH;
use crate::publishing::text::TextParagraph;
use crate::text::plain_text::{PlainText, PlainTextBuilder};

const MAX_PARAGRAPH_LENGTH: usize = 20_000;
/// Word writes a manual line break as a vertical tab, and a page break as a form feed.
const LINE_BREAKS: [char; 7] = [
    '\n', '\r', '\u{B}', '\u{C}', '\u{85}', '\u{2028}', '\u{2029}',
];
/// Word's option "Add bi-directional marks" puts these around punctuation, such as the `#` of a heading.
const DIRECTION_MARKS: [char; 2] = ['\u{200E}', '\u{200F}'];

/// The space after the signs is optional, except before a digit: `#1` is a number.
static HEADING: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^(#{1,6})([^#0-9].*?)?(?:\s#+)?$").expect("pattern is valid"));
static THEMATIC_BREAK: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^(?:[-*_=]\s*){3,}$").expect("pattern is valid"));

#[derive(Clone, Copy, PartialEq)]
pub enum Syntax {
    PlainText,
    Markdown,
}

impl Syntax {
    pub fn from_file_name(file_name: &str) -> Self {
        match file_name.to_ascii_lowercase().rsplit_once('.') {
            Some((_, "md" | "markdown")) => Self::Markdown,
            _ => Self::PlainText,
        }
    }
}

pub enum Line {
    Heading {
        level: usize,
        label: String,
        line_number: usize,
    },
    Paragraph(TextParagraph),
}

pub fn parse_lines(text: &str, syntax: Syntax) -> Result<Vec<Line>, ManuscriptError> {
    let mut lines = Vec::new();
    for (line_number, source) in (1..).zip(text.lines()) {
        for part in source.replace(DIRECTION_MARKS, "").split(LINE_BREAKS) {
            lines.extend(parse_line(part.trim(), syntax, line_number)?);
        }
    }
    Ok(lines)
}

fn parse_line(
    source: &str,
    syntax: Syntax,
    line_number: usize,
) -> Result<Option<Line>, ManuscriptError> {
    if source.chars().count() > MAX_PARAGRAPH_LENGTH {
        return Err(ManuscriptError::LongParagraph { line_number });
    }
    if THEMATIC_BREAK.is_match(source) {
        return Ok(None);
    }
    let Some(captures) = HEADING.captures(source) else {
        return Ok(
            parse_inline_text(source, syntax).map(|PlainText { text, spans }| {
                Line::Paragraph(TextParagraph {
                    text,
                    spans,
                    page_index: None,
                })
            }),
        );
    };
    let label = captures
        .get(2)
        .and_then(|label| parse_inline_text(label.as_str(), syntax));
    match label {
        Some(label) if label.text.chars().count() > MAX_NAME_LENGTH => {
            Err(ManuscriptError::LongHeading { line_number })
        }
        Some(label) => Ok(Some(Line::Heading {
            level: captures[1].len(),
            label: label.text,
            line_number,
        })),
        None => Ok(None),
    }
}

fn parse_inline_text(source: &str, syntax: Syntax) -> Option<PlainText> {
    let mut builder = PlainTextBuilder::default();
    if syntax == Syntax::PlainText {
        builder.push_text(source);
        return builder.finish();
    }
    // The content of a heading is parsed as inline text only, so `1. ` keeps its number.
    let source = format!("# {}", source.trim_start_matches(['>', ' ']));
    for event in Parser::new(&source) {
        match event {
            Event::Text(text) | Event::Code(text) | Event::InlineHtml(text) => {
                builder.push_text(&text)
            }
            Event::Start(Tag::Strong) => builder.open_span(TextStyle::Bold),
            Event::Start(Tag::Emphasis) => builder.open_span(TextStyle::Italic),
            Event::End(TagEnd::Strong | TagEnd::Emphasis) => builder.close_span(),
            _ => {}
        }
    }
    builder.finish()
}
