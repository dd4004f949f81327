//! Decides which paragraph each comment belongs to: by address, or else by the provider's links.

use crate::error::AppResult;
use crate::library::catalog::{BookRecord, Mapping};
use crate::library::links::LinkKind;
use crate::library::outline::{Leaf, Outline, PassageLocation};
use crate::services::AppState;
use crate::services::links::list_section_links;
use crate::services::paragraphs::{BaseParagraph, BaseSection};
use crate::text::reference::AddressRange;
use crate::text::slug::create_spelling_key;

/// Says that the comments in `range` of one commentary leaf belong to one paragraph.
pub struct Attachment {
    pub paragraph_index: usize,
    leaf_index: usize,
    range: AddressRange,
}

impl Attachment {
    pub fn covers(&self, location: &PassageLocation, address: &[u32]) -> bool {
        self.leaf_index == location.leaf_index && self.range.overlaps(address)
    }
}

/// `book` is the commentary, and `outline` is its outline.
pub async fn list_attachments(
    state: &AppState,
    base: &BaseSection<'_>,
    book: &BookRecord,
    outline: &Outline,
) -> AppResult<Vec<Attachment>> {
    let attachments = attach_by_address(base, book, outline);
    if attachments.is_empty() {
        return attach_by_links(state, base, book, outline).await;
    }
    Ok(attachments)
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
