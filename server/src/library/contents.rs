//! Numbers an outline's sections and groups for the table of contents.

use super::catalog::{BookRecord, Catalog};
use super::outline::{Outline, Title};
use crate::api::{BookContents, SectionGroup, SectionSummary};

pub fn build_contents(catalog: &Catalog, book: &BookRecord, outline: &Outline) -> BookContents {
    let has_groups = outline
        .sections
        .iter()
        .any(|section| section.group.is_some());
    let runs = outline
        .sections
        .chunk_by(|left, right| has_groups && left.group == right.group);

    let mut groups = Vec::new();
    let mut sections = Vec::new();
    for (level1, run) in (1..).zip(runs) {
        if let Some(Title { en, he }) = run[0].group.clone() {
            groups.push(SectionGroup {
                level1,
                label_en: en,
                label_he: he,
            });
        }
        for (level2, section) in (1..).zip(run) {
            sections.push(SectionSummary {
                id: section.id.clone(),
                book_id: book.id().to_owned(),
                reference: section.reference.en.clone(),
                reference_he: section.reference.he.clone(),
                order: sections.len() as u32,
                level1,
                level2: has_groups.then_some(level2),
                label_en: section.label.en.clone(),
                label_he: section.label.he.clone(),
                number: section.number,
            });
        }
    }

    let section_name = find_section_name(outline);
    let commentators = catalog.list_commentators_on(book.id());
    BookContents {
        book: book.summary.clone(),
        description_en: book.description_en.clone(),
        description_he: book.description_he.clone(),
        heading_levels: if has_groups { 2 } else { 1 },
        section_name_en: section_name.map(|name| name.en.clone()),
        section_name_he: section_name.map(|name| name.he.clone()),
        commentator_ids: commentators
            .iter()
            .map(|entry| entry.commentator.commentator_id.clone())
            .collect(),
        groups,
        sections,
    }
}

/// Returns the unit of the first numbered section.
fn find_section_name(outline: &Outline) -> Option<&Title> {
    let location = outline
        .list_passages()
        .find(|location| !location.address.is_empty())?;
    let name = &outline.get_leaf(location).levels[location.address.len() - 1].name;
    (!name.en.is_empty()).then_some(name)
}
