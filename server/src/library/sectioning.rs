//! Divides a book's leaves into sections.

use std::collections::HashSet;

use serde_json::Value;

use super::catalog::BookRecord;
use super::groups::{GroupRange, find_group_label, list_group_ranges};
use super::leaves::{SchemaLeaf, build_reference, read_count, sum_counts};
use super::outline::{Leaf, OutlineSection, PassageLocation, Title};
use super::prayer_groups::find_prayer_group_path;
use crate::provider::types::IndexRecord;
use crate::text::reference::Address;
use crate::text::slug::{create_slug, create_spelling_key, create_unique_id};

/// Lists the sections that have text, in reading order.
pub fn list_sections(
    book: &BookRecord,
    leaves: &[SchemaLeaf],
    index: &IndexRecord,
    base_index: Option<&IndexRecord>,
) -> Vec<OutlineSection> {
    let own_ranges = list_group_ranges(index);
    let base_ranges = base_index.map(list_group_ranges).unwrap_or_default();
    let base_unit = base_index.and_then(|base| base.schema.section_names.first());

    let mut sections: Vec<OutlineSection> = Vec::new();
    let mut passage_ids = HashSet::new();
    for (leaf_index, schema_leaf) in leaves.iter().enumerate() {
        let leaf = &schema_leaf.leaf;
        let mut ranges = select_ranges(&own_ranges, leaf, leaves.len());
        if ranges.is_empty() && leaf.path.is_empty() && base_unit == Some(&leaf.levels[0].name.en) {
            ranges = base_ranges.iter().collect();
        }
        let prayer_group_path = book
            .is_prayer_book()
            .then(|| find_prayer_group_path(leaves, leaf))
            .flatten();

        for mut location in list_locations(book, schema_leaf, leaf_index) {
            location.id = create_unique_id(&location.id, |id| passage_ids.contains(id));
            passage_ids.insert(location.id.clone());
            match prayer_group_path {
                Some(path) => append_prayer(&mut sections, book, leaf, path, location),
                None if location.address.is_empty() => {
                    sections.push(build_named_section(
                        book,
                        location.id.clone(),
                        &leaf.path,
                        location,
                    ));
                }
                None => sections.push(build_numbered_section(leaf, &ranges, location)),
            }
        }
    }
    sections
}

/// In a book with one leaf the title is ignored, because the ranges can carry an outdated one.
pub fn select_ranges<'a>(
    ranges: &'a [GroupRange<'a>],
    leaf: &Leaf,
    leaf_count: usize,
) -> Vec<&'a GroupRange<'a>> {
    if leaf.passage_depth == 0 {
        return Vec::new();
    }
    let key = create_spelling_key(&leaf.reference.en);
    ranges
        .iter()
        .filter(|range| leaf_count == 1 || create_spelling_key(&range.leaf_title) == key)
        .collect()
}

fn list_locations(
    book: &BookRecord,
    schema_leaf: &SchemaLeaf,
    leaf_index: usize,
) -> Vec<PassageLocation> {
    let leaf = &schema_leaf.leaf;
    let mut passages = Vec::new();
    if let Some(counts) = &schema_leaf.segment_counts {
        collect_passages(counts, Vec::new(), leaf.passage_depth, &mut passages);
    }
    let build_location = |(address, segment_count): (Address, u32)| {
        let offset = address
            .iter()
            .fold(&schema_leaf.segment_offsets, |offsets, &number| {
                &offsets[number as usize - 1]
            });
        let mut id = build_node_id(book, &leaf.path);
        for (level, &number) in leaf.levels.iter().zip(&address) {
            id = format!("{id}.{}", level.numbering.format_english(number));
        }
        PassageLocation {
            id,
            leaf_index,
            address,
            segment_count,
            segment_offset: read_count(offset),
            heading: None,
        }
    };
    passages.into_iter().map(build_location).collect()
}

/// Collects the address and segment count of each passage that is not empty.
fn collect_passages(
    counts: &Value,
    address: Address,
    passage_depth: usize,
    passages: &mut Vec<(Address, u32)>,
) {
    if address.len() == passage_depth {
        let segment_count = sum_counts(counts);
        if segment_count > 0 {
            passages.push((address, segment_count));
        }
        return;
    }
    // A shape that is shallower than the schema gives only the number of children.
    let unknown_children = vec![Value::from(1); read_count(counts) as usize];
    for (number, child) in (1..).zip(counts.as_array().unwrap_or(&unknown_children)) {
        collect_passages(
            child,
            [&address[..], &[number]].concat(),
            passage_depth,
            passages,
        );
    }
}

fn build_node_id(book: &BookRecord, path: &[Title]) -> String {
    path.iter().fold(book.id().to_owned(), |id, title| {
        format!("{id}.{}", create_slug(&title.en))
    })
}

fn build_named_section(
    book: &BookRecord,
    id: String,
    path: &[Title],
    location: PassageLocation,
) -> OutlineSection {
    let reference = build_reference(book, path);
    let (parent_path, own_title) = path.split_at(path.len().saturating_sub(1));
    OutlineSection {
        id,
        label: Title::join(own_title).unwrap_or_else(|| reference.clone()),
        reference,
        number: None,
        group: Title::join(parent_path),
        passages: vec![location],
    }
}

fn build_numbered_section(
    leaf: &Leaf,
    ranges: &[&GroupRange],
    location: PassageLocation,
) -> OutlineSection {
    let address = &location.address;
    let last_index = address.len() - 1;
    let (numbering, number) = (leaf.levels[last_index].numbering, address[last_index]);

    let mut group_path = leaf.path.clone();
    for (level, &number) in leaf.levels.iter().zip(&address[..last_index]) {
        group_path.push(Title {
            en: format!(
                "{} {}",
                level.name.en,
                level.numbering.format_english(number)
            ),
            he: format!(
                "{} {}",
                level.name.he,
                level.numbering.format_hebrew_reference(number)
            ),
        });
    }
    if last_index == 0 {
        group_path.extend(find_group_label(ranges, address));
    }

    OutlineSection {
        id: location.id.clone(),
        reference: Title {
            en: leaf.format_reference(address),
            he: leaf.format_hebrew_reference(address),
        },
        label: Title {
            en: numbering.format_english(number),
            he: numbering.format_hebrew_label(number),
        },
        number: Some(numbering.get_display_number(number)),
        group: Title::join(&group_path),
        passages: vec![location],
    }
}

fn append_prayer(
    sections: &mut Vec<OutlineSection>,
    book: &BookRecord,
    leaf: &Leaf,
    group_path: &[Title],
    mut location: PassageLocation,
) {
    location.heading = Title::join(&leaf.path[group_path.len()..]);
    let id = build_node_id(book, group_path);
    match sections.last_mut() {
        Some(section) if section.id == id => section.passages.push(location),
        _ => sections.push(build_named_section(book, id, group_path, location)),
    }
}
