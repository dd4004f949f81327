//! Finds the verses that the paragraphs of a section quote.

use std::collections::{BTreeMap, HashMap};

use futures_util::future::{join_all, try_join_all};

use super::AppState;
use super::links::list_section_links;
use super::outline::get_outline;
use super::paragraphs::BaseSection;
use super::passage::get_passage;
use crate::api::QuotedVerse;
use crate::error::{AppError, AppResult};
use crate::library::links::{Link, LinkKind};
use crate::library::quotation::{find_quotation_index, list_verse_targets};
use crate::provider::Priority;
use crate::text::html::TextKind;
use crate::text::reference::Address;

#[derive(Default)]
pub struct QuotedVerses {
    /// Each verse once, in order of first use.
    pub verses: Vec<QuotedVerse>,
    pub references_by_paragraph_index: HashMap<usize, Vec<String>>,
    /// Failures that left verses out.
    pub errors: Vec<AppError>,
}

/// The verses of one link, which stay together.
struct Quotation {
    paragraph_indexes: Vec<usize>,
    /// Book index, then chapter and verse.
    tanakh_order: (Option<usize>, Address),
    verses: Vec<QuotedVerse>,
}

pub async fn get_quoted_verses(state: &AppState, base: &BaseSection<'_>) -> QuotedVerses {
    let mut result = QuotedVerses::default();
    // Links from one verse to another are parallels and themes, not quotations.
    if base.book.text_kind() == TextKind::Scripture {
        return result;
    }
    let links = list_section_links(state, base, LinkKind::Verse)
        .await
        .unwrap_or_else(|error| {
            result.errors.push(error);
            Vec::new()
        });
    // A commentary's link to the verse that it explains is not a quotation.
    let is_commentary = !base.catalog.list_base_books(base.book).is_empty();
    let loads: Vec<_> = links
        .iter()
        .flat_map(|links| links.iter())
        .filter(|link| !(is_commentary && link.is_comment))
        .map(|link| load_quotation(state, base, link))
        .collect();
    let mut quotations = Vec::new();
    for outcome in join_all(loads).await {
        match outcome {
            Ok(quotation) => quotations.extend(quotation),
            Err(error) => result.errors.push(error),
        }
    }

    let mut quotations_by_index: BTreeMap<usize, Vec<&Quotation>> = BTreeMap::new();
    for quotation in &quotations {
        for &index in &quotation.paragraph_indexes {
            quotations_by_index
                .entry(index)
                .or_default()
                .push(quotation);
        }
    }
    for (index, mut quotations) in quotations_by_index {
        sort_by_quotation_order(
            &mut quotations,
            base.paragraphs[index].segment.text.text_he.as_deref(),
        );
        for verse in quotations.iter().flat_map(|quotation| &quotation.verses) {
            result.add_verse(index, verse);
        }
    }
    result
}

impl QuotedVerses {
    fn add_verse(&mut self, paragraph_index: usize, verse: &QuotedVerse) {
        let references = self
            .references_by_paragraph_index
            .entry(paragraph_index)
            .or_default();
        if !references.contains(&verse.reference) {
            references.push(verse.reference.clone());
        }
        if !self
            .verses
            .iter()
            .any(|other| other.reference == verse.reference)
        {
            self.verses.push(verse.clone());
        }
    }
}

/// Verses found in `paragraph_text` come first, in its order. The others follow in Tanakh order.
fn sort_by_quotation_order(quotations: &mut [&Quotation], paragraph_text: Option<&str>) {
    quotations.sort_by_cached_key(|quotation| {
        let word_indexes = quotation.verses.iter().filter_map(|verse| {
            find_quotation_index(paragraph_text?, verse.text.text_he.as_ref()?)
        });
        let references: Vec<String> = quotation
            .verses
            .iter()
            .map(|verse| verse.reference.clone())
            .collect();
        (
            word_indexes.min().unwrap_or(usize::MAX),
            quotation.tanakh_order.clone(),
            references,
        )
    });
}

/// Returns `None` if the link leads outside the 39 books, to no verse, or from no paragraph.
async fn load_quotation(
    state: &AppState,
    base: &BaseSection<'_>,
    link: &Link,
) -> AppResult<Option<Quotation>> {
    let paragraph_indexes = base.list_anchor_indexes(link);
    let book = base.catalog.resolve_title(&link.target_book_title);
    let Some(book) = book.filter(|book| book.is_tanakh && !paragraph_indexes.is_empty()) else {
        return Ok(None);
    };
    let outline = get_outline(state, base.catalog, book, Priority::Reader).await?;
    let targets = list_verse_targets(&outline, &link.target_reference);
    let Some(first_target) = targets.first() else {
        return Ok(None);
    };
    let tanakh_order = (
        base.catalog.find_book_index(book.id()),
        first_target.address.clone(),
    );

    let chapters = try_join_all(
        targets
            .iter()
            .map(|target| get_passage(state, book, &outline, target.chapter)),
    )
    .await?;
    let mut verses = Vec::new();
    for (target, chapter) in targets.into_iter().zip(chapters) {
        let Some(segment) = chapter
            .segments
            .iter()
            .find(|segment| segment.address == target.address)
        else {
            continue;
        };
        let text = segment.text.clone();
        verses.push(QuotedVerse {
            reference: target.reference,
            reference_he: target.reference_he,
            edition_he: chapter
                .edition_he
                .clone()
                .filter(|_| text.text_he.is_some()),
            edition_en: chapter
                .edition_en
                .clone()
                .filter(|_| text.text_en.is_some()),
            text,
        });
    }
    Ok(Some(Quotation {
        paragraph_indexes,
        tanakh_order,
        verses,
    }))
}
