//! Loads one commentator's comments on a section.

mod attachments;

use std::collections::BTreeSet;
use std::sync::Arc;

use futures_util::future::try_join_all;

use self::attachments::list_attachments;
use super::AppState;
use super::outline::get_outline;
use super::paragraphs::BaseSection;
use super::passage::get_passage;
use crate::api::{Comment, Commentary};
use crate::error::AppResult;
use crate::library::catalog::{BookRecord, CommentatorBooks};
use crate::library::outline::PassageLocation;
use crate::library::passage::{Passage, merge_editions};
use crate::provider::Priority;

struct AttachedComment {
    paragraph_index: usize,
    passage: Arc<Passage>,
    segment_index: usize,
}

/// Returns `None` if the commentator has no comment on the section.
pub async fn get_commentary(
    state: &AppState,
    base: &BaseSection<'_>,
    entry: &CommentatorBooks<'_>,
) -> AppResult<Option<Commentary>> {
    let comments_by_book = try_join_all(
        entry
            .books
            .iter()
            .map(|book| list_comments(state, base, book)),
    )
    .await?;
    let mut attached: Vec<AttachedComment> = comments_by_book.into_iter().flatten().collect();
    if attached.is_empty() {
        return Ok(None);
    }
    attached.sort_by_key(|comment| comment.paragraph_index);

    let mut comments = Vec::new();
    for paragraph_comments in
        attached.chunk_by(|left, right| left.paragraph_index == right.paragraph_index)
    {
        comments.extend(
            (0..)
                .zip(paragraph_comments)
                .map(|(segment_index, comment)| Comment {
                    paragraph_index: comment.paragraph_index as u32,
                    segment_index,
                    text: comment.passage.segments[comment.segment_index].text.clone(),
                }),
        );
    }
    Ok(Some(Commentary {
        commentator_id: entry.commentator.commentator_id.clone(),
        name_en: entry.commentator.name_en.clone(),
        name_he: entry.commentator.name_he.clone(),
        edition_he: merge_editions(
            attached
                .iter()
                .filter_map(|comment| comment.passage.edition_he.as_ref()),
        ),
        edition_en: merge_editions(
            attached
                .iter()
                .filter_map(|comment| comment.passage.edition_en.as_ref()),
        ),
        comments,
    }))
}

/// Lists the comments of one book in its reading order.
async fn list_comments(
    state: &AppState,
    base: &BaseSection<'_>,
    book: &BookRecord,
) -> AppResult<Vec<AttachedComment>> {
    let outline = get_outline(state, base.catalog, book, Priority::Reader).await?;
    if outline.sections.is_empty() {
        return Ok(Vec::new());
    }
    let attachments = list_attachments(state, base, book, &outline).await?;

    let locations: Vec<&PassageLocation> = outline
        .list_passages()
        .filter(|location| {
            attachments
                .iter()
                .any(|attachment| attachment.covers(location, &location.address))
        })
        .collect();
    let passages = try_join_all(
        locations
            .iter()
            .map(|location| get_passage(state, book, &outline, location)),
    )
    .await?;

    let mut comments = Vec::new();
    for (location, passage) in locations.into_iter().zip(passages) {
        for (segment_index, segment) in passage.segments.iter().enumerate() {
            let covering = attachments
                .iter()
                .filter(|attachment| attachment.covers(location, &segment.address));
            let paragraph_indexes: BTreeSet<usize> = covering
                .map(|attachment| attachment.paragraph_index)
                .collect();
            comments.extend(
                paragraph_indexes
                    .into_iter()
                    .map(|paragraph_index| AttachedComment {
                        paragraph_index,
                        passage: passage.clone(),
                        segment_index,
                    }),
            );
        }
    }
    Ok(comments)
}
