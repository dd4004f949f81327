//! Flattens a book's schema tree into leaves and matches them with their segment counts.

use std::collections::HashMap;

use serde_json::Value;

use super::catalog::BookRecord;
use super::outline::{Leaf, Level, Title};
use crate::provider::types::{IndexRecord, SchemaNode, Shape};
use crate::text::reference::Numbering;
use crate::text::slug::create_slug;

/// A leaf with the data that sectioning needs and the outline does not store.
pub struct SchemaLeaf {
    pub leaf: Leaf,
    /// Nested arrays whose innermost values are segment counts. `None` if the shape omits the leaf.
    pub segment_counts: Option<Value>,
    /// Nested arrays of segment offsets, or null.
    pub segment_offsets: Value,
    /// The number of elements at the first address level, if the index record states it.
    pub stated_length: Option<u32>,
}

/// Lists the leaves of `book` in reading order. `base_index` describes its base book, if it has exactly one.
pub fn list_leaves(
    book: &BookRecord,
    index: &IndexRecord,
    shapes: &[Shape],
    base_index: Option<&IndexRecord>,
) -> Vec<SchemaLeaf> {
    let mut nodes = Vec::new();
    collect_leaf_nodes(&index.schema, &[], &mut nodes);
    let base_depth = base_index
        .map(|base| base.schema.depth)
        .filter(|&depth| depth > 1);
    let counts_by_slug = index_segment_counts(book, shapes);

    let build_leaf = |(path, node): (Vec<Title>, &SchemaNode)| {
        let reference = build_reference(book, &path);
        SchemaLeaf {
            segment_counts: counts_by_slug
                .get(&create_slug(&reference.en))
                .map(|&counts| counts.clone()),
            segment_offsets: node.index_offsets_by_depth[node.depth.to_string()].clone(),
            stated_length: node.lengths.first().copied(),
            leaf: Leaf {
                reference,
                path,
                levels: (0..node.depth)
                    .map(|level_index| build_level(node, level_index))
                    .collect(),
                passage_depth: get_passage_depth(book, node.depth, base_depth),
            },
        }
    };
    nodes.into_iter().map(build_leaf).collect()
}

/// Joins the book's title and `path` as the provider does. Node titles keep any trailing space.
pub fn build_reference(book: &BookRecord, path: &[Title]) -> Title {
    let mut reference = Title {
        en: book.summary.title_en.clone(),
        he: book.summary.title_he.clone(),
    };
    for title in path {
        reference.en = format!("{}, {}", reference.en, title.en);
        reference.he = format!("{}, {}", reference.he, title.he.trim());
    }
    reference
}

pub fn get_node_title(node: &SchemaNode) -> Option<Title> {
    let en = node
        .title
        .clone()
        .filter(|title| !title.is_empty() && !node.is_default)?;
    let he = node
        .he_title
        .clone()
        .filter(|title| !title.is_empty())
        .unwrap_or_else(|| en.clone());
    Some(Title { en, he })
}

/// Converts the texts of a leaf's versions to the nested counts that a shape would give.
pub fn count_segments(texts: &[&Value], depth: usize) -> Value {
    let length = texts
        .iter()
        .filter_map(|text| text.as_array())
        .map(Vec::len)
        .max()
        .unwrap_or(0);
    if depth <= 1 {
        return length.into();
    }
    let count_child = |index: usize| {
        let children: Vec<&Value> = texts.iter().map(|text| &text[index]).collect();
        count_segments(&children, depth - 1)
    };
    (0..length).map(count_child).collect()
}

pub fn sum_counts(counts: &Value) -> u32 {
    counts.as_array().map_or(read_count(counts), |children| {
        children.iter().map(sum_counts).sum()
    })
}

pub fn read_count(value: &Value) -> u32 {
    value
        .as_u64()
        .and_then(|count| count.try_into().ok())
        .unwrap_or(0)
}

/// A dictionary node has neither children nor a depth, and no addressable text.
pub fn is_leaf_node(node: &SchemaNode) -> bool {
    node.nodes.is_empty() && node.depth > 0
}

fn collect_leaf_nodes<'a>(
    node: &'a SchemaNode,
    path: &[Title],
    leaves: &mut Vec<(Vec<Title>, &'a SchemaNode)>,
) {
    if is_leaf_node(node) {
        leaves.push((path.to_vec(), node));
    }
    for child in &node.nodes {
        let child_path: Vec<Title> = path.iter().cloned().chain(get_node_title(child)).collect();
        collect_leaf_nodes(child, &child_path, leaves);
    }
}

/// A simple shape describes the book's only leaf, or its default node.
fn index_segment_counts<'a>(book: &BookRecord, shapes: &'a [Shape]) -> HashMap<String, &'a Value> {
    let Some(shape) = shapes.first() else {
        return HashMap::new();
    };
    if !shape.is_complex {
        return HashMap::from([(create_slug(book.title()), &shape.chapters)]);
    }
    let leaf_shapes = shape.chapters.as_array().into_iter().flatten();
    leaf_shapes
        .filter_map(|leaf| Some((create_slug(leaf["title"].as_str()?), &leaf["chapters"])))
        .collect()
}

fn build_level(node: &SchemaNode, level_index: usize) -> Level {
    let en = node
        .section_names
        .get(level_index)
        .cloned()
        .unwrap_or_default();
    let he = node
        .he_section_names
        .get(level_index)
        .filter(|name| !name.is_empty())
        .unwrap_or(&en)
        .clone();
    let numbering = match node.address_types.get(level_index).map(String::as_str) {
        Some("Talmud") => Numbering::TalmudSide,
        _ => Numbering::Integer,
    };
    Level {
        name: Title { en, he },
        numbering,
    }
}

/// A passage is one level above a segment, except that a commentary is sectioned like its base text.
fn get_passage_depth(book: &BookRecord, depth: usize, base_depth: Option<usize>) -> usize {
    let is_commentary = book
        .dependence
        .as_ref()
        .is_some_and(|dependence| !dependence.base_titles.is_empty());
    if !is_commentary || depth < 3 {
        return depth - 1;
    }
    base_depth.map_or(depth - 2, |base_depth| base_depth.min(depth) - 1)
}
