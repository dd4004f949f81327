//! Finds the menus of a prayer book that are read as one section.

use super::leaves::{SchemaLeaf, sum_counts};
use super::outline::{Leaf, Title};

/// A top-level branch of a prayer book is a whole service, and stays a menu.
const MIN_PRAYER_GROUP_DEPTH: usize = 2;
/// From this depth, a group can contain small branches: the variants of one blessing.
const MIN_NESTED_PRAYER_GROUP_DEPTH: usize = 3;
const MAX_VARIANT_COUNT: usize = 3;
/// A larger group, such as a collection of songs, stays a menu.
const MAX_PRAYER_GROUP_SEGMENT_COUNT: u32 = 300;

/// Returns the path of the outermost branch above `leaf` that is read as one section.
pub fn find_prayer_group_path<'a>(leaves: &[SchemaLeaf], leaf: &'a Leaf) -> Option<&'a [Title]> {
    (MIN_PRAYER_GROUP_DEPTH..=leaf.path.len())
        .map(|depth| &leaf.path[..depth])
        .find(|path| is_prayer_group(leaves, path))
}

fn is_prayer_group(leaves: &[SchemaLeaf], path: &[Title]) -> bool {
    let members: Vec<&SchemaLeaf> = leaves
        .iter()
        .filter(|member| member.leaf.path.starts_with(path))
        .collect();
    let nested_count = members
        .iter()
        .filter(|member| member.leaf.path.len() > path.len() + 1)
        .count();
    let max_nested_count = if path.len() >= MIN_NESTED_PRAYER_GROUP_DEPTH {
        MAX_VARIANT_COUNT
    } else {
        0
    };
    let segment_count: u32 = members
        .iter()
        .filter_map(|member| member.segment_counts.as_ref())
        .map(sum_counts)
        .sum();

    members.len() > 1
        && members.iter().all(|member| member.leaf.passage_depth == 0)
        && nested_count <= max_nested_count
        && nested_count * 2 < members.len()
        && segment_count <= MAX_PRAYER_GROUP_SEGMENT_COUNT
}
