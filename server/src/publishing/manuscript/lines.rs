//! Parses the blocks of a manuscript into headings and paragraphs.

use pulldown_cmark::{Event, Parser, Tag, TagEnd};

use super::ManuscriptError;
use super::blocks::{Block, has_more_lines_than, iterate_blocks};
use crate::api::TextStyle;
use crate::publishing::names::MAX_NAME_LENGTH;
use crate::publishing::text::TextParagraph;
use crate::text::plain_text::{PlainText, PlainTextBuilder};

const MAX_PARAGRAPH_LENGTH: usize = 20_000;
/// A paragraph takes over 100 bytes of memory however short it is.
const MAX_LINE_COUNT: usize = 1_000_000;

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
    if has_more_lines_than(text, MAX_LINE_COUNT) {
        return Err(ManuscriptError::TooManyLines);
    }
    iterate_blocks(text, syntax)
        .filter_map(|block| parse_block(block, syntax).transpose())
        .collect()
}

fn parse_block(block: Block, syntax: Syntax) -> Result<Option<Line>, ManuscriptError> {
    let line_number = block.line_number;
    if block.text.chars().count() > MAX_PARAGRAPH_LENGTH {
        return Err(ManuscriptError::LongParagraph { line_number });
    }
    let Some(PlainText { text, spans }) = parse_inline_text(&block.text, syntax) else {
        return Ok(None);
    };
    match block.heading_level {
        None => Ok(Some(Line::Paragraph(TextParagraph {
            text,
            spans,
            page_index: None,
        }))),
        Some(_) if text.chars().count() > MAX_NAME_LENGTH => {
            Err(ManuscriptError::LongHeading { line_number })
        }
        Some(level) => Ok(Some(Line::Heading {
            level,
            label: text,
            line_number,
        })),
    }
}

fn parse_inline_text(source: &str, syntax: Syntax) -> Option<PlainText> {
    let mut builder = PlainTextBuilder::default();
    if syntax == Syntax::PlainText {
        builder.push_text(source);
        return builder.finish();
    }
    // The content of a heading is parsed as inline text only, so `1. ` keeps its number.
    let source = format!("# {source}");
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
