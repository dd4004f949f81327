//! Condenses a book's sections into units, from which the app derives their ids and references.

use std::ops::RangeInclusive;

use serde_json::Value;

use crate::library::catalog::BookRecord;
use crate::library::leaves::{SchemaLeaf, sum_counts};
use crate::library::outline::{Leaf, OutlineSection, Title};
use crate::library::sectioning::list_sections;
use crate::provider::types::IndexRecord;
use crate::text::reference::{Address, Numbering};

/// The number of Talmud side 2a.
const FIRST_TALMUD_SIDE: u32 = 3;

/// One named section, or the numbered sections of one leaf.
pub struct Unit {
    pub leaf_indexes: RangeInclusive<usize>,
    levels: String,
    runs: Vec<Run>,
    id_suffix: String,
    reference_suffix: Title,
}

/// The addresses from `start` to the one that ends in `last`. `None` means that the end is unknown.
struct Run {
    start: Address,
    last: Option<u32>,
}

/// Lists the units in reading order. A leaf whose text the shape does not measure is assumed to have some.
pub fn list_units(
    book: &BookRecord,
    leaves: &mut [SchemaLeaf],
    index: &IndexRecord,
    base_index: Option<&IndexRecord>,
) -> Vec<Unit> {
    let has_text = |leaf: &SchemaLeaf| leaf.segment_counts.as_ref().map_or(0, sum_counts) > 0;
    let is_book_measured = leaves.iter().any(has_text);
    let mut is_leaf_measured = Vec::new();
    for leaf in leaves.iter_mut() {
        let is_measured = is_book_measured && leaf.segment_counts.is_some();
        if !is_measured {
            leaf.segment_counts = Some(Value::from(1));
        }
        is_leaf_measured.push(is_measured);
    }

    let sections = list_sections(book, leaves, index, base_index);
    let get_leaf_index = |section: &OutlineSection| section.passages[0].leaf_index;
    let build_unit = |sections: &[OutlineSection]| {
        let leaf_index = get_leaf_index(&sections[0]);
        let schema_leaf = &leaves[leaf_index];
        let leaf = &schema_leaf.leaf;
        if leaf.passage_depth == 0 {
            return build_named_unit(book, &sections[0]);
        }
        let runs = if is_leaf_measured[leaf_index] {
            list_runs(sections)
        } else {
            let get_base_length = || find_base_length(leaf, base_index?);
            vec![assume_run(
                leaf,
                schema_leaf.stated_length.or_else(get_base_length),
            )]
        };
        build_numbered_unit(book, leaf, &sections[0], runs)
    };
    sections
        .chunk_by(|left, right| get_leaf_index(left) == get_leaf_index(right))
        .map(build_unit)
        .collect()
}

pub fn format_units(units: &[Unit]) -> String {
    let format_unit = |unit: &Unit| {
        let runs: Vec<String> = unit.runs.iter().map(format_run).collect();
        let Title { en, he } = &unit.reference_suffix;
        let fields = [&unit.levels, &runs.join(" "), &unit.id_suffix, en, he];
        let line = fields
            .map(|field| field.replace(['\t', '\n'], " "))
            .join("\t");
        line.trim_end_matches('\t').to_owned()
    };
    // A book that is one named section has an empty line, which must differ from no line.
    let lines: Vec<String> = units.iter().map(format_unit).collect();
    match &lines[..] {
        [line] if line.is_empty() => "\t".to_owned(),
        _ => lines.join("\n"),
    }
}

pub fn format_address(address: &[u32]) -> String {
    let numbers: Vec<String> = address.iter().map(u32::to_string).collect();
    numbers.join(":")
}

fn format_run(run: &Run) -> String {
    let last = run.last.map_or(String::new(), |last| last.to_string());
    format!("{}-{last}", format_address(&run.start))
}

fn find_base_length(leaf: &Leaf, base: &IndexRecord) -> Option<u32> {
    let is_aligned =
        leaf.path.is_empty() && base.schema.section_names.first() == Some(&leaf.levels[0].name.en);
    base.schema.lengths.first().copied().filter(|_| is_aligned)
}

fn assume_run(leaf: &Leaf, last: Option<u32>) -> Run {
    let first = match leaf.levels[0].numbering {
        Numbering::Integer => 1,
        Numbering::TalmudSide => FIRST_TALMUD_SIDE,
    };
    Run {
        start: vec![first],
        last: last.filter(|&last| last >= first),
    }
}

/// A run spans the gaps in the text: a siman that nobody has transcribed is still not out of range.
fn list_runs(sections: &[OutlineSection]) -> Vec<Run> {
    let mut runs: Vec<Run> = Vec::new();
    for address in sections.iter().map(|section| &section.passages[0].address) {
        let Some((&number, prefix)) = address.split_last() else {
            continue;
        };
        match runs.last_mut() {
            Some(run) if run.start.starts_with(prefix) => run.last = Some(number),
            _ => runs.push(Run {
                start: address.clone(),
                last: Some(number),
            }),
        }
    }
    runs
}

fn build_named_unit(book: &BookRecord, section: &OutlineSection) -> Unit {
    let first_index = section.passages[0].leaf_index;
    let last_index = section.passages[section.passages.len() - 1].leaf_index;
    Unit {
        leaf_indexes: first_index..=last_index,
        levels: String::new(),
        runs: Vec::new(),
        id_suffix: section.id[book.id().len()..].to_owned(),
        reference_suffix: remove_book_title(book, &section.reference),
    }
}

fn build_numbered_unit(
    book: &BookRecord,
    leaf: &Leaf,
    first_section: &OutlineSection,
    runs: Vec<Run>,
) -> Unit {
    let leaf_index = first_section.passages[0].leaf_index;
    let format_level = |numbering| match numbering {
        Numbering::Integer => 'i',
        Numbering::TalmudSide => 't',
    };
    let node_id = first_section.id.rsplitn(leaf.passage_depth + 1, '.').last();
    Unit {
        leaf_indexes: leaf_index..=leaf_index,
        levels: leaf.levels[..leaf.passage_depth]
            .iter()
            .map(|level| format_level(level.numbering))
            .collect(),
        runs,
        id_suffix: node_id.map_or("", |id| &id[book.id().len()..]).to_owned(),
        reference_suffix: remove_book_title(book, &leaf.reference),
    }
}

fn remove_book_title(book: &BookRecord, reference: &Title) -> Title {
    Title {
        en: reference.en[book.title().len()..].to_owned(),
        he: reference.he[book.summary.title_he.len()..].to_owned(),
    }
}
