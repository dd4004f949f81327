//! Assembles a section from its base text, commentaries and quoted verses.

use futures_util::future::{join_all, try_join_all};

use super::AppState;
use super::catalog::get_catalog;
use super::commentary::get_commentary;
use super::outline::require_outline;
use super::paragraphs::BaseSection;
use super::passage::get_passage;
use super::verses::get_quoted_verses;
use crate::api::{Commentary, Section};
use crate::error::{AppError, AppResult};
use crate::library::passage::merge_editions;
use crate::provider::Priority;
use crate::text::slug::extract_book_id;

pub struct LoadedSection {
    pub section: Section,
    /// The first failure that left out a commentary or a quoted verse.
    pub layer_error: Option<AppError>,
}

/// Fails only if the base text is unavailable. Ids in `commentator_ids` that do not apply are ignored.
pub async fn get_section(
    state: &AppState,
    id: &str,
    commentator_ids: &[&str],
) -> AppResult<LoadedSection> {
    let create_not_found = || AppError::NotFound {
        resource: "section",
        id: id.to_owned(),
    };
    let catalog = get_catalog(state, Priority::Reader).await?;
    let book = catalog
        .find_book(extract_book_id(id))
        .ok_or_else(create_not_found)?;
    let outline = require_outline(state, &catalog, book).await?;
    let index = outline
        .sections
        .iter()
        .position(|section| section.id == id)
        .ok_or_else(create_not_found)?;
    let section = &outline.sections[index];

    let passages = try_join_all(
        section
            .passages
            .iter()
            .map(|location| get_passage(state, book, &outline, location)),
    )
    .await?;
    let base = BaseSection::new(&catalog, book, &outline, section, &passages);
    if base.paragraphs.is_empty() {
        return Err(AppError::NoText {
            reference: section.reference.en.clone(),
        });
    }

    let ((commentaries, mut errors), quoted) = tokio::join!(
        list_commentaries(state, &base, commentator_ids),
        get_quoted_verses(state, &base)
    );
    errors.extend(quoted.errors);
    if let Some(error) = errors.first() {
        tracing::warn!(%error, error_count = errors.len(), "serving a section without some layers");
    }

    let section = Section {
        id: section.id.clone(),
        book_id: book.id().to_owned(),
        reference: section.reference.en.clone(),
        reference_he: section.reference.he.clone(),
        label_en: section.label.en.clone(),
        label_he: section.label.he.clone(),
        book_title_en: book.summary.title_en.clone(),
        book_title_he: book.summary.title_he.clone(),
        category_id: book.summary.category_id.clone(),
        group_label_en: section.group.as_ref().map(|group| group.en.clone()),
        group_label_he: section.group.as_ref().map(|group| group.he.clone()),
        previous_section_id: outline.sections[..index]
            .last()
            .map(|previous| previous.id.clone()),
        next_section_id: outline.sections.get(index + 1).map(|next| next.id.clone()),
        edition_he: merge_editions(
            passages
                .iter()
                .filter_map(|passage| passage.edition_he.as_ref()),
        ),
        edition_en: merge_editions(
            passages
                .iter()
                .filter_map(|passage| passage.edition_en.as_ref()),
        ),
        paragraphs: base.build_paragraphs(&quoted.references_by_paragraph_index),
        commentaries,
        quoted_verses: quoted.verses,
    };
    Ok(LoadedSection {
        section,
        layer_error: errors.into_iter().next(),
    })
}

/// Returns the commentaries that loaded, in the order of `commentator_ids`, and the failures of the others.
async fn list_commentaries(
    state: &AppState,
    base: &BaseSection<'_>,
    commentator_ids: &[&str],
) -> (Vec<Commentary>, Vec<AppError>) {
    let find_request_index = |id: &str| {
        commentator_ids
            .iter()
            .position(|requested| *requested == id)
    };
    let mut entries = base.catalog.list_commentators_on(base.book.id());
    entries.retain(|entry| find_request_index(&entry.commentator.commentator_id).is_some());
    entries.sort_by_key(|entry| find_request_index(&entry.commentator.commentator_id));

    let mut commentaries = Vec::new();
    let mut errors = Vec::new();
    for outcome in join_all(
        entries
            .iter()
            .map(|entry| get_commentary(state, base, entry)),
    )
    .await
    {
        match outcome {
            Ok(commentary) => commentaries.extend(commentary),
            Err(error) => errors.push(error),
        }
    }
    (commentaries, errors)
}
