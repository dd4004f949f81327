//! Gives a stored text the shapes in which the API serves every book.

use super::text::{OutlineEntry, TextParagraph};
use crate::api::{
    BilingualText, Book, BookContents, Paragraph, Section, SectionGroup, SectionSummary,
};

pub fn build_contents(book: &Book, outline: &[OutlineEntry]) -> BookContents {
    let has_groups = outline
        .iter()
        .any(|entry| entry.heading.group_label.is_some());
    let runs = outline.chunk_by(|left, right| {
        has_groups && left.heading.group_label == right.heading.group_label
    });

    let mut groups = Vec::new();
    let mut sections = Vec::new();
    for (level1, run) in (1..).zip(runs) {
        if let Some(label) = &run[0].heading.group_label {
            groups.push(SectionGroup {
                level1,
                label_en: label.clone(),
                label_he: label.clone(),
            });
        }
        for (level2, entry) in (1..).zip(run) {
            sections.push(SectionSummary {
                id: format_section_id(book, entry),
                book_id: book.id.clone(),
                reference: format_reference(&book.title_en, entry),
                reference_he: format_reference(&book.title_he, entry),
                order: sections.len() as u32,
                level1,
                level2: has_groups.then_some(level2),
                label_en: entry.heading.format_label(&book.title_en),
                label_he: entry.heading.format_label(&book.title_he),
                number: None,
            });
        }
    }
    BookContents {
        book: book.clone(),
        description_en: None,
        description_he: None,
        heading_levels: if has_groups { 2 } else { 1 },
        section_name_en: None,
        section_name_he: None,
        commentator_ids: Vec::new(),
        groups,
        sections,
    }
}

/// `paragraphs` are those of `outline[index]`.
pub fn build_section(
    book: &Book,
    outline: &[OutlineEntry],
    index: usize,
    paragraphs: Vec<TextParagraph>,
) -> Section {
    let entry = &outline[index];
    let id = format_section_id(book, entry);
    let reference = format_reference(&book.title_en, entry);
    let paragraphs = (1..)
        .zip(paragraphs)
        .map(|(number, paragraph)| Paragraph {
            id: format!("{id}.{number}"),
            index: number - 1,
            number,
            reference: format!("{reference} {number}"),
            heading_en: None,
            heading_he: None,
            quoted_verse_refs: Vec::new(),
            text: convert_text(paragraph),
        })
        .collect();
    Section {
        id,
        book_id: book.id.clone(),
        reference,
        reference_he: format_reference(&book.title_he, entry),
        label_en: entry.heading.format_label(&book.title_en),
        label_he: entry.heading.format_label(&book.title_he),
        book_title_en: book.title_en.clone(),
        book_title_he: book.title_he.clone(),
        category_id: book.category_id.clone(),
        group_label_en: entry.heading.group_label.clone(),
        group_label_he: entry.heading.group_label.clone(),
        previous_section_id: outline[..index]
            .last()
            .map(|other| format_section_id(book, other)),
        next_section_id: outline
            .get(index + 1)
            .map(|other| format_section_id(book, other)),
        edition_he: None,
        edition_en: None,
        paragraphs,
        commentaries: Vec::new(),
        quoted_verses: Vec::new(),
    }
}

pub fn find_section_index(book: &Book, outline: &[OutlineEntry], id: &str) -> Option<usize> {
    let key = id.strip_prefix(&book.id)?.strip_prefix('.')?;
    outline.iter().position(|entry| entry.key == key)
}

/// A scanned paragraph is always in Hebrew script. Any other is English if most of its letters are Latin.
pub fn is_english(paragraph: &TextParagraph) -> bool {
    let characters = paragraph.text.chars();
    let latin_count = characters.clone().filter(char::is_ascii_alphabetic).count();
    let hebrew_count = characters
        .filter(|character| ('א'..='ײ').contains(character))
        .count();
    paragraph.page_index.is_none() && latin_count > hebrew_count
}

fn convert_text(paragraph: TextParagraph) -> BilingualText {
    if is_english(&paragraph) {
        return BilingualText {
            text_en: Some(paragraph.text),
            spans_en: paragraph.spans,
            ..BilingualText::default()
        };
    }
    BilingualText {
        text_he: Some(paragraph.text),
        spans_he: paragraph.spans,
        ..BilingualText::default()
    }
}

fn format_section_id(book: &Book, entry: &OutlineEntry) -> String {
    format!("{}.{}", book.id, entry.key)
}

fn format_reference(book_title: &str, entry: &OutlineEntry) -> String {
    let label = entry.heading.format_label(book_title);
    let mut parts = vec![book_title];
    parts.extend(entry.heading.group_label.as_deref());
    parts.push(&label);
    parts.dedup();
    parts.join(", ")
}
