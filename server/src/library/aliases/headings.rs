//! Lists the named parts of a book, each with the units that it covers.

use std::ops::Range;

use super::names::list_node_names;
use super::units::{Unit, format_address};
use crate::library::catalog::BookRecord;
use crate::library::groups::list_group_ranges;
use crate::library::leaves::{SchemaLeaf, get_node_title, is_leaf_node};
use crate::library::sectioning::select_ranges;
use crate::provider::types::{IndexRecord, SchemaNode};
use crate::text::reference::Address;

struct Heading {
    parent_index: Option<usize>,
    unit_indexes: Range<usize>,
    start: Address,
    names: Vec<String>,
}

pub fn format_headings(
    book: &BookRecord,
    index: &IndexRecord,
    leaves: &[SchemaLeaf],
    units: &[Unit],
) -> String {
    let mut headings = Vec::new();
    collect_node_headings(&index.schema, 0, None, units, &mut headings);
    // The app resolves a parasha or chapter of a commentary through its base text.
    if book.dependence.is_none() {
        headings.extend(list_range_headings(index, leaves, units));
    }
    let lines: Vec<String> = headings.iter().map(format_heading).collect();
    lines.join("\n")
}

fn format_heading(heading: &Heading) -> String {
    let parent = heading
        .parent_index
        .map_or(String::new(), |index| index.to_string());
    format!(
        "{parent}\t{}\t{}\t{}\t{}",
        heading.unit_indexes.start,
        heading.unit_indexes.len(),
        format_address(&heading.start),
        heading.names.join("\t")
    )
}

fn count_leaves(node: &SchemaNode) -> usize {
    usize::from(is_leaf_node(node)) + node.nodes.iter().map(count_leaves).sum::<usize>()
}

/// Collects the descendants of `parent` that have a title and text. Its first leaf has `first_leaf_index`.
fn collect_node_headings(
    parent: &SchemaNode,
    first_leaf_index: usize,
    parent_index: Option<usize>,
    units: &[Unit],
    headings: &mut Vec<Heading>,
) {
    let mut leaf_indexes = first_leaf_index..first_leaf_index;
    for node in &parent.nodes {
        leaf_indexes = leaf_indexes.end..leaf_indexes.end + count_leaves(node);
        let unit_indexes = units
            .partition_point(|unit| *unit.leaf_indexes.end() < leaf_indexes.start)
            ..units.partition_point(|unit| *unit.leaf_indexes.start() < leaf_indexes.end);
        if unit_indexes.is_empty() {
            continue;
        }
        let mut own_index = parent_index;
        if get_node_title(node).is_some() {
            own_index = Some(headings.len());
            headings.push(Heading {
                parent_index,
                unit_indexes,
                start: Address::new(),
                names: list_node_names(node),
            });
        }
        collect_node_headings(node, leaf_indexes.start, own_index, units, headings);
    }
}

fn list_range_headings(index: &IndexRecord, leaves: &[SchemaLeaf], units: &[Unit]) -> Vec<Heading> {
    let groups = list_group_ranges(index);
    let mut headings = Vec::new();
    for (unit_index, unit) in units.iter().enumerate() {
        let leaf = &leaves[*unit.leaf_indexes.start()].leaf;
        for group in select_ranges(&groups, leaf, leaves.len()) {
            let start = group.range.start.iter().take(leaf.passage_depth);
            headings.push(Heading {
                parent_index: None,
                unit_indexes: unit_index..unit_index + 1,
                start: start.copied().collect(),
                names: list_node_names(group.node),
            });
        }
    }
    headings
}
