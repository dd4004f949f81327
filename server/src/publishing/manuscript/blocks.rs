//! Divides a manuscript into blocks, each the source of one heading or paragraph.
//!
//! A block is one line. Only in a Markdown file that separates its paragraphs by blank lines can it have more.

use std::sync::LazyLock;

use regex::Regex;

use super::Syntax;
use crate::publishing::names::MAX_NAME_LENGTH;
use crate::text::compile_regex;

/// Word writes a manual line break as a vertical tab, and a page break as a form feed.
const LINE_BREAKS: [char; 7] = [
    '\n', '\r', '\u{B}', '\u{C}', '\u{85}', '\u{2028}', '\u{2029}',
];
const QUOTE_PREFIX: [char; 2] = ['>', ' '];

/// The space after the signs is optional, except before a digit: `#1` is a number.
static HEADING: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"^(#{1,6})([^#0-9].*?)?(?:\s#+)?$"));
static THEMATIC_BREAK: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"^(?:[-*_=]\s*){3,}$"));
static ITEM_MARKER: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"^(?:[-*+|]|[0-9]{1,9}[.)])\s"));

#[derive(Clone, Copy, PartialEq)]
enum LineKind {
    Blank,
    Heading {
        level: usize,
    },
    ThematicBreak,
    /// A list item or a table row, which never continues the line before it.
    Item,
    Text,
}

struct SourceLine {
    kind: LineKind,
    /// Without the signs of a heading or a quotation.
    text: String,
    number: usize,
    has_hard_break: bool,
}

pub struct Block {
    /// `None` for a paragraph.
    pub heading_level: Option<usize>,
    pub text: String,
    pub line_number: usize,
}

/// Stops counting at `limit`, and ignores blank lines.
pub fn has_more_lines_than(text: &str, limit: usize) -> bool {
    let mut lines = text
        .split(LINE_BREAKS)
        .filter(|line| !line.trim().is_empty());
    lines.nth(limit).is_some()
}

pub fn iterate_blocks(text: &str, syntax: Syntax) -> impl Iterator<Item = Block> {
    let joins_lines = syntax == Syntax::Markdown && has_blank_line_between_paragraphs(text);
    let mut lines = iterate_lines(text, syntax).peekable();
    std::iter::from_fn(move || {
        let mut line =
            lines.find(|line| !matches!(line.kind, LineKind::Blank | LineKind::ThematicBreak))?;
        let mut heading_level = None;
        if let LineKind::Heading { level } = line.kind {
            heading_level = Some(level);
        } else if joins_lines {
            heading_level = lines
                .peek()
                .and_then(|next| find_underline_level(&line, next));
            while !line.has_hard_break
                && let Some(next) = lines.next_if(|next| next.kind == LineKind::Text)
            {
                line.text.extend([" ", &next.text]);
                line.has_hard_break = next.has_hard_break;
            }
        }
        Some(Block {
            heading_level,
            text: line.text,
            line_number: line.number,
        })
    })
}

fn has_blank_line_between_paragraphs(text: &str) -> bool {
    let mut follows_paragraph = false;
    let mut follows_blank_line = false;
    for line in iterate_lines(text, Syntax::Markdown) {
        let is_paragraph = matches!(line.kind, LineKind::Text | LineKind::Item);
        if is_paragraph && follows_paragraph && follows_blank_line {
            return true;
        }
        follows_blank_line = line.kind == LineKind::Blank;
        if !follows_blank_line {
            follows_paragraph = is_paragraph;
        }
    }
    false
}

/// Markdown makes `line` a heading if `next` underlines it with `=` or `-`.
fn find_underline_level(line: &SourceLine, next: &SourceLine) -> Option<usize> {
    if next.kind != LineKind::ThematicBreak
        || line.kind != LineKind::Text
        || line.text.chars().count() > MAX_NAME_LENGTH
    {
        return None;
    }
    let index = ['=', '-']
        .iter()
        .position(|&sign| next.text.trim_matches(sign).is_empty())?;
    Some(index + 1)
}

fn iterate_lines(text: &str, syntax: Syntax) -> impl Iterator<Item = SourceLine> {
    (1..).zip(text.lines()).flat_map(move |(number, line)| {
        line.split(LINE_BREAKS)
            .map(move |source| classify_line(source, number, syntax))
    })
}

fn classify_line(source: &str, number: usize, syntax: Syntax) -> SourceLine {
    let source = source.replace(is_invisible_mark, "");
    let mut text = source.trim();
    let has_hard_break = source.ends_with("  ") || text.ends_with('\\');
    if syntax == Syntax::Markdown {
        text = text.trim_start_matches(QUOTE_PREFIX).trim_end_matches('\\');
    }
    let kind = if text.is_empty() {
        LineKind::Blank
    } else if THEMATIC_BREAK.is_match(text) {
        LineKind::ThematicBreak
    } else if let Some(captures) = HEADING.captures(text) {
        text = captures.get(2).map_or("", |label| label.as_str());
        LineKind::Heading {
            level: captures[1].len(),
        }
    } else if ITEM_MARKER.is_match(text) {
        LineKind::Item
    } else {
        LineKind::Text
    };
    SourceLine {
        kind,
        text: text.to_owned(),
        number,
        has_hard_break,
    }
}

/// Word's option "Add bi-directional marks" puts these around punctuation, such as the `#` of a heading.
/// Joining two files leaves a byte order mark there.
fn is_invisible_mark(character: char) -> bool {
    matches!(
        character,
        '\u{200E}' | '\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{FEFF}'
    )
}
