//! The names and the addressable structure of each book, for the app's offline search.

mod headings;
mod names;
mod units;

use std::collections::{HashMap, HashSet};

use serde::{Deserialize, Serialize};

use self::headings::format_headings;
use self::names::list_node_names;
use self::units::{format_units, list_units};
use super::catalog::{BookRecord, Catalog};
use super::leaves::list_leaves;
use crate::api::{AliasCatalog, BookAliases};
use crate::provider::types::{IndexRecord, Shape};

const BASE_SEPARATORS: [&str; 2] = [" on ", " על "];

/// The stored part of [`BookAliases`]. It is empty for a book that has no usable index record.
#[derive(Debug, Default, Serialize, Deserialize)]
pub struct AliasRecord {
    variants: Vec<String>,
    units: String,
    headings: String,
}

impl AliasRecord {
    /// `base_index` describes the base book of `book`, if it has exactly one.
    pub fn new(
        book: &BookRecord,
        index: &IndexRecord,
        shapes: &[Shape],
        base_index: Option<&IndexRecord>,
    ) -> Self {
        let mut leaves = list_leaves(book, index, shapes, base_index);
        let units = list_units(book, &mut leaves, index, base_index);
        let mut variants = list_node_names(&index.schema);
        variants.retain(|name| name != book.title() && *name != book.summary.title_he);
        Self {
            variants,
            units: format_units(&units),
            headings: format_headings(book, index, &leaves, &units),
        }
    }
}

pub fn build_alias_catalog(
    catalog: &Catalog,
    mut records_by_id: HashMap<String, AliasRecord>,
) -> AliasCatalog {
    let mut is_complete = true;
    let mut commentator_spellings = HashSet::new();
    let mut books = Vec::new();
    for book in catalog.books() {
        let record = records_by_id.remove(book.id());
        is_complete &= record.is_some();
        let mut record = record.unwrap_or_default();
        // The provider multiplies each spelling of a commentator by each spelling of every base text.
        if let Some(commentator) = find_commentator(book.title()) {
            record.variants.retain(|variant| {
                find_commentator(variant).is_none_or(|spelling| {
                    commentator_spellings.insert((commentator, spelling.to_owned()))
                })
            });
        }
        books.push(BookAliases {
            id: book.id().to_owned(),
            title_en: book.title().to_owned(),
            title_he: book.summary.title_he.clone(),
            variants: record.variants,
            units: record.units,
            headings: record.headings,
        });
    }
    AliasCatalog { is_complete, books }
}

/// Returns `Rashi` for `Rashi on Genesis`.
fn find_commentator(title: &str) -> Option<&str> {
    BASE_SEPARATORS
        .iter()
        .find_map(|separator| Some(title.split_once(separator)?.0))
}
