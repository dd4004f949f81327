//! Attaches one commentator's comments to the paragraphs of a section.

use std::collections::BTreeSet;
use std::sync::Arc;

use futures_util::future::try_join_all;

use super::AppState;
use super::links::list_section_links;
use super::outline::get_outline;
use super::paragraphs::{BaseParagraph, BaseSection};
use super::passage::get_passage;
use crate::api::{Comment, Commentary};
use crate::error::AppResult;
use crate::library::catalog::{BookRecord, CommentatorBooks, Mapping};
use crate::library::links::LinkKind;
use crate::library::outline::{Leaf, Outline, PassageLocation};
use crate::library::passage::{Passage, merge_editions};
use crate::provider::Priority;
use crate::text::reference::AddressRange;
use crate::text::slug::create_spelling_key;

/// Says that the comments in `range` of one commentary leaf belong to one paragraph.
struct Attachment {
    paragraph_index: usize,
    leaf_index: usize,
    range: AddressRange,
}

struct AttachedComment {
    paragraph_index: usize,
    passage: Arc<Passage>,
    segment_index: usize,
}

impl Attachment {
    fn covers(&self, location: &PassageLocation, address: &[u32]) -> bool {
        self.leaf_index == location.leaf_index && self.range.overlaps(address)
    }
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
    let mut attachments = attach_by_address(base, book, &outline);
    if attachments.is_empty() {
        attachments = attach_by_links(state, base, book, &outline).await?;
    }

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

/// Returns nothing if `book` has no mapping, or no leaf whose structure fits the mapping.
fn attach_by_address(base: &BaseSection, book: &BookRecord, outline: &Outline) -> Vec<Attachment> {
    let extra_depth = match book.mapping() {
        Some(Mapping::OneToOne) => 0,
        Some(Mapping::ManyToOne) => 1,
        None => return Vec::new(),
    };
    // A commentary on several books has one top-level node for each.
    let has_node_per_book = base.catalog.list_base_books(book).len() > 1;
    let leaf_keys: Vec<Vec<String>> = outline.leaves.iter().map(list_path_keys).collect();

    let attach_paragraph = |(paragraph_index, paragraph): (usize, &BaseParagraph)| {
        let mut expected_keys = list_path_keys(paragraph.leaf);
        if has_node_per_book {
            expected_keys.insert(0, create_spelling_key(base.book.title()));
        }
        let leaf_index = leaf_keys.iter().position(|keys| *keys == expected_keys)?;
        let address = &paragraph.segment.address;
        (outline.leaves[leaf_index].levels.len() == address.len() + extra_depth).then(|| {
            Attachment {
                paragraph_index,
                leaf_index,
                range: get_attachment_range(paragraph, base.paragraphs.get(paragraph_index + 1)),
            }
        })
    };
    base.paragraphs
        .iter()
        .enumerate()
        .filter_map(attach_paragraph)
        .collect()
}

/// Returns the address of a paragraph, extended over the segments after it that the base text lacks.
fn get_attachment_range(paragraph: &BaseParagraph, next: Option<&BaseParagraph>) -> AddressRange {
    let address = &paragraph.segment.address;
    let parent = &address[..address.len().saturating_sub(1)];
    let end_number = next
        .filter(|next| std::ptr::eq(next.leaf, paragraph.leaf))
        .and_then(|next| next.segment.address.split_last())
        .filter(|(_, next_parent)| *next_parent == parent)
        .map_or(u32::MAX, |(next_number, _)| next_number - 1);
    AddressRange {
        start: address.clone(),
        end: [parent, &[end_number]].concat(),
    }
}

fn list_path_keys(leaf: &Leaf) -> Vec<String> {
    leaf.path
        .iter()
        .map(|title| create_spelling_key(&title.en))
        .collect()
}

async fn attach_by_links(
    state: &AppState,
    base: &BaseSection<'_>,
    book: &BookRecord,
    outline: &Outline,
) -> AppResult<Vec<Attachment>> {
    let links = list_section_links(state, base, LinkKind::Commentary).await?;
    let mut attachments = Vec::new();
    for link in links.iter().flat_map(|links| links.iter()) {
        if base
            .catalog
            .resolve_title(&link.target_book_title)
            .map(BookRecord::id)
            != Some(book.id())
        {
            continue;
        }
        let Some((leaf_index, range)) = outline.resolve_reference(&link.target_reference) else {
            continue;
        };
        for paragraph_index in base.list_anchor_indexes(link) {
            let paragraph = &base.paragraphs[paragraph_index];
            if !(base.book.is_tanakh
                && is_on_another_verse(paragraph, &outline.leaves[leaf_index], &range))
            {
                attachments.push(Attachment {
                    paragraph_index,
                    leaf_index,
                    range: range.clone(),
                });
            }
        }
    }
    Ok(attachments)
}

/// A comment that only cites a verse can also be linked to it as `commentary`.
/// Where the commentary is numbered by chapter and verse, the address exposes that.
fn is_on_another_verse(
    paragraph: &BaseParagraph,
    commentary_leaf: &Leaf,
    range: &AddressRange,
) -> bool {
    let base_levels = &paragraph.leaf.levels;
    let is_numbered_by_verse = commentary_leaf.levels.len() > base_levels.len()
        && base_levels
            .iter()
            .zip(&commentary_leaf.levels)
            .all(|(left, right)| left.name.en == right.name.en);
    is_numbered_by_verse && !range.overlaps(&paragraph.segment.address)
}
