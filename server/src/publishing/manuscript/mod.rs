//! Parses a manuscript: the plain text or Markdown file from which the publisher makes a book.

mod blocks;
mod encoding;
mod lines;
#[cfg(test)]
mod tests;

use std::collections::BTreeSet;

pub use self::lines::Syntax;
use self::lines::{Line, parse_lines};
use super::text::{Heading, MAX_SECTION_COUNT, TextSection, split_section};

/// The console shows these messages to the publisher.
#[derive(Debug, PartialEq, thiserror::Error)]
pub enum ManuscriptError {
    #[error(
        "This is not a plain text file. In Word, choose File, Save As and Plain Text (.txt), then Other encoding and Unicode (UTF-8)."
    )]
    NotText,
    #[error(
        "This file is saved in an encoding that Nekudot cannot read. In Notepad, choose File and Save As, and set Encoding to UTF-8. In Word, choose File, Save As and Plain Text (.txt), then Other encoding and Unicode (UTF-8)."
    )]
    UnknownEncoding,
    #[error(
        "The Hebrew in this file was saved as question marks. Save it again from the original. In Word, choose File, Save As and Plain Text (.txt), then Other encoding and Unicode (UTF-8). In Notepad, set Encoding to UTF-8."
    )]
    LostLetters,
    #[error("This file has no text to read. Put at least one paragraph in it.")]
    Empty,
    #[error(
        "The heading on line {line_number} is on a third level. A book has at most two levels: start headings with # or ## only."
    )]
    ThirdHeadingLevel { line_number: usize },
    #[error("The heading on line {line_number} is longer than 200 characters. Shorten it.")]
    LongHeading { line_number: usize },
    #[error(
        "The paragraph on line {line_number} is longer than 20,000 characters. Break it into shorter ones."
    )]
    LongParagraph { line_number: usize },
    #[error("This book has more than 10,000 sections. Divide it into volumes.")]
    TooManySections,
    #[error("This file has more than 1,000,000 lines. Divide the book into volumes.")]
    TooManyLines,
}

/// Returns the sections that have text, with no keys yet.
pub fn parse_manuscript(bytes: &[u8], syntax: Syntax) -> Result<Vec<TextSection>, ManuscriptError> {
    let mut lines = parse_lines(&encoding::decode_text(bytes)?, syntax)?;
    remove_book_title(&mut lines);
    let group_level = find_group_level(&lines)?;

    let mut sections = Vec::new();
    let mut heading = Heading::default();
    let mut paragraphs = Vec::new();
    for line in lines {
        match line {
            Line::Paragraph(paragraph) => paragraphs.push(paragraph),
            Line::Heading { level, label, .. } => {
                sections.extend(split_section(&heading, std::mem::take(&mut paragraphs)));
                if Some(level) == group_level {
                    heading.group_label = Some(label.clone());
                }
                heading.label = Some(label);
            }
        }
    }
    sections.extend(split_section(&heading, paragraphs));
    match sections.len() {
        0 => Err(ManuscriptError::Empty),
        count if count > MAX_SECTION_COUNT => Err(ManuscriptError::TooManySections),
        _ => Ok(sections),
    }
}

/// A first heading that is alone on its level, above two more levels, is the book's title.
fn remove_book_title(lines: &mut Vec<Line>) {
    let Some(Line::Heading { level, .. }) = lines.first() else {
        return;
    };
    let other_levels = list_levels(&lines[1..]);
    if other_levels.len() >= 2 && other_levels[0] > *level {
        lines.remove(0);
    }
}

/// Returns the upper of two heading levels, or `None` if there are fewer.
fn find_group_level(lines: &[Line]) -> Result<Option<usize>, ManuscriptError> {
    let levels = list_levels(lines);
    for line in lines {
        if let Line::Heading {
            level, line_number, ..
        } = *line
            && levels.get(2) == Some(&level)
        {
            return Err(ManuscriptError::ThirdHeadingLevel { line_number });
        }
    }
    Ok((levels.len() == 2).then(|| levels[0]))
}

/// Lists the distinct heading levels in ascending order.
fn list_levels(lines: &[Line]) -> Vec<usize> {
    let levels = lines.iter().filter_map(|line| match line {
        Line::Heading { level, .. } => Some(*level),
        Line::Paragraph(_) => None,
    });
    levels.collect::<BTreeSet<_>>().into_iter().collect()
}
