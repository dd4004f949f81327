//! First-level headings from the provider's alternative tables of contents.

use super::leaves::get_node_title;
use super::outline::Title;
use crate::provider::types::{IndexRecord, SchemaNode};
use crate::text::hebrew::format_punctuated_numeral;
use crate::text::reference::{AddressRange, parse_reference};

/// In order of preference. Page layouts (`Vilna`) and reading cycles (`30 Day Cycle`) are not headings.
const HEADING_STRUCTURE_NAMES: [&str; 8] = [
    "Parasha", "Chapters", "Chapter", "Topic", "Hilchot", "Book", "Gate", "Volumes",
];

pub struct GroupRange<'a> {
    pub node: &'a SchemaNode,
    /// The title part of the range's reference.
    pub leaf_title: String,
    label: Title,
    pub range: AddressRange,
}

pub fn list_group_ranges(index: &IndexRecord) -> Vec<GroupRange<'_>> {
    let mut ranges = Vec::new();
    if let Some(structure) = HEADING_STRUCTURE_NAMES
        .iter()
        .find_map(|name| index.alts.get(*name))
    {
        collect_ranges(structure, &mut ranges);
    }
    ranges
}

/// Returns the label of the group in which the passage at `address` starts.
pub fn find_group_label(ranges: &[&GroupRange], address: &[u32]) -> Option<Title> {
    let overlapping = ranges.iter().filter(|group| group.range.overlaps(address));
    // Where one group ends and the next begins inside the passage, the earlier one holds its start.
    overlapping
        .min_by_key(|group| &group.range.start)
        .map(|group| group.label.clone())
}

fn collect_ranges<'a>(parent: &'a SchemaNode, ranges: &mut Vec<GroupRange<'a>>) {
    for node in &parent.nodes {
        let reference = node.whole_ref.as_deref().and_then(parse_reference);
        match (reference, get_node_title(node)) {
            (Some((leaf_title, range)), Some(title)) => {
                ranges.push(GroupRange {
                    node,
                    leaf_title: leaf_title.to_owned(),
                    label: format_label(title),
                    range,
                });
            }
            _ => collect_ranges(node, ranges),
        }
    }
}

/// A Talmud chapter arrives as `Chapter 1; MeEimatai` and `מאימתי`. Both labels get the number and the name.
fn format_label(title: Title) -> Title {
    let number = title
        .en
        .strip_prefix("Chapter ")
        .and_then(|rest| rest.split(';').next()?.parse().ok());
    let Some(number) = number else {
        return title;
    };
    let he = if title.he.starts_with("פרק ") {
        title.he
    } else {
        format!("פרק {} · {}", format_punctuated_numeral(number), title.he)
    };
    Title {
        en: title.en.replacen("; ", " · ", 1),
        he,
    }
}
