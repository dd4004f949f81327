//! Converts the provider's table of contents to the stored catalogue.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};

use crate::api;
use crate::provider::types::CatalogNode;
use crate::text::html::{TextKind, parse_segment};
use crate::text::slug::{create_slug, create_unique_id};

const PRAYER_BOOK_CATEGORY_PREFIX: &str = "liturgy";

/// The stored form of the catalogue, in display order.
#[derive(Debug, Default, Serialize, Deserialize)]
pub struct CatalogRecord {
    pub categories: Vec<api::Category>,
    pub books: Vec<BookRecord>,
}

#[derive(Debug, Serialize, Deserialize)]
pub struct BookRecord {
    pub summary: api::Book,
    pub description_en: Option<String>,
    pub description_he: Option<String>,
    /// Whether this is one of the 39 books of Tanakh.
    pub is_tanakh: bool,
    pub dependence: Option<Dependence>,
}

/// How a commentary or Targum relates to its base books.
#[derive(Debug, Serialize, Deserialize)]
pub struct Dependence {
    pub commentator_id: String,
    pub name_en: String,
    pub name_he: String,
    pub is_targum: bool,
    pub base_titles: Vec<String>,
    pub mapping: Option<Mapping>,
}

/// How the address of a comment gives the address of its base segment.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub enum Mapping {
    /// The addresses are equal.
    OneToOne,
    /// The comment's address has one more number.
    ManyToOne,
}

impl BookRecord {
    pub fn id(&self) -> &str {
        &self.summary.id
    }

    pub fn title(&self) -> &str {
        &self.summary.title_en
    }

    pub fn mapping(&self) -> Option<Mapping> {
        self.dependence.as_ref()?.mapping
    }

    pub fn is_prayer_book(&self) -> bool {
        self.summary
            .category_id
            .starts_with(PRAYER_BOOK_CATEGORY_PREFIX)
            && self.dependence.is_none()
    }

    pub fn text_kind(&self) -> TextKind {
        let is_targum = self
            .dependence
            .as_ref()
            .is_some_and(|dependence| dependence.is_targum);
        if self.is_tanakh || is_targum {
            TextKind::Scripture
        } else {
            TextKind::Prose
        }
    }
}

impl CatalogRecord {
    pub fn from_nodes(nodes: Vec<CatalogNode>) -> Self {
        let mut record = Self::default();
        record.append_nodes(nodes, None, &mut HashSet::new());
        record
    }

    fn append_nodes(
        &mut self,
        nodes: Vec<CatalogNode>,
        parent_id: Option<&str>,
        book_ids: &mut HashSet<String>,
    ) {
        for (order, node) in (0..).zip(nodes) {
            if let Some(title_en) = node.category {
                let slug = create_slug(&title_en);
                let id = parent_id.map_or(slug.clone(), |parent_id| format!("{parent_id}.{slug}"));
                self.categories.push(api::Category {
                    id: id.clone(),
                    parent_id: parent_id.map(str::to_owned),
                    title_he: node.he_category.unwrap_or_else(|| title_en.clone()),
                    title_en,
                    order,
                    source: api::Source::Provider,
                });
                self.append_nodes(node.contents, Some(&id), book_ids);
            } else if let (Some(title), Some(category_id)) = (&node.title, parent_id) {
                let id = create_unique_id(&create_slug(title), |id| book_ids.contains(id));
                book_ids.insert(id.clone());
                let summary = api::Book {
                    id,
                    title_en: title.clone(),
                    title_he: node.he_title.clone().unwrap_or_else(|| title.clone()),
                    category_id: category_id.to_owned(),
                    order,
                    source: api::Source::Provider,
                };
                self.books.push(build_book(summary, &node));
            }
        }
    }
}

fn build_book(summary: api::Book, node: &CatalogNode) -> BookRecord {
    let parse_description =
        |html: &Option<String>| Some(parse_segment(html.as_ref()?, TextKind::Prose)?.text);
    BookRecord {
        summary,
        description_en: parse_description(&node.en_short_desc),
        description_he: parse_description(&node.he_short_desc),
        is_tanakh: node.corpus.as_deref() == Some("Tanakh"),
        dependence: build_dependence(node),
    }
}

fn build_dependence(node: &CatalogNode) -> Option<Dependence> {
    let is_targum = node.dependence.as_ref()?.eq_ignore_ascii_case("targum");
    let name_en = node
        .collective_title
        .clone()
        .filter(|name| !name.is_empty())?;
    Some(Dependence {
        commentator_id: create_slug(&name_en),
        name_he: node
            .he_collective_title
            .clone()
            .unwrap_or_else(|| name_en.clone()),
        name_en,
        is_targum,
        base_titles: node.base_text_titles.clone(),
        mapping: match node.base_text_mapping.as_deref() {
            Some("one_to_one" | "one_to_one_default_only") => Some(Mapping::OneToOne),
            Some(
                "many_to_one" | "many_to_one_default_only" | "commentary_increment_base_text_depth",
            ) => Some(Mapping::ManyToOne),
            _ => None,
        },
    })
}
