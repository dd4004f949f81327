//! The provider's categories and books, with each commentary resolved to its base books.

use std::collections::{HashMap, HashSet};

use serde::{Deserialize, Serialize};

use crate::api;
use crate::provider::types::CatalogNode;
use crate::text::html::{TextKind, parse_segment};
use crate::text::slug::{create_slug, create_spelling_key, create_unique_id};

/// Old records name a Mishnah tractate without these prefixes: `Eduyot`, `Avot`.
const OMITTED_TITLE_PREFIXES: [&str; 3] = ["", "Mishnah ", "Pirkei "];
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

/// The books that one commentator wrote on one base book. Usually there is one.
pub struct CommentatorBooks<'a> {
    pub commentator: &'a Dependence,
    pub books: Vec<&'a BookRecord>,
}

/// A [`CatalogRecord`] with lookup tables. The tables hold indexes into `record.books`.
pub struct Catalog {
    record: CatalogRecord,
    index_by_id: HashMap<String, usize>,
    index_by_spelling_key: HashMap<String, usize>,
    commentary_indexes_by_base_id: HashMap<String, Vec<usize>>,
}

impl Catalog {
    pub fn new(record: CatalogRecord) -> Self {
        let mut index_by_id = HashMap::new();
        let mut index_by_spelling_key = HashMap::new();
        for (index, book) in record.books.iter().enumerate() {
            index_by_id.insert(book.id().to_owned(), index);
            index_by_spelling_key
                .entry(create_spelling_key(book.title()))
                .or_insert(index);
        }
        let mut catalog = Self {
            record,
            index_by_id,
            index_by_spelling_key,
            commentary_indexes_by_base_id: HashMap::new(),
        };
        catalog.commentary_indexes_by_base_id = catalog.index_commentaries();
        catalog
    }

    pub fn categories(&self) -> &[api::Category] {
        &self.record.categories
    }

    pub fn books(&self) -> &[BookRecord] {
        &self.record.books
    }

    pub fn find_book(&self, id: &str) -> Option<&BookRecord> {
        self.find_book_index(id)
            .map(|index| &self.record.books[index])
    }

    /// Returns the book's index in display order, which for Tanakh is the canonical order.
    pub fn find_book_index(&self, id: &str) -> Option<usize> {
        self.index_by_id.get(id).copied()
    }

    /// Resolves a title from the provider's cross-references, which can be misspelled or outdated.
    pub fn resolve_title(&self, title: &str) -> Option<&BookRecord> {
        self.find_book(&create_slug(title)).or_else(|| {
            OMITTED_TITLE_PREFIXES.iter().find_map(|prefix| {
                let key = create_spelling_key(&format!("{prefix}{title}"));
                self.index_by_spelling_key
                    .get(&key)
                    .map(|&index| &self.record.books[index])
            })
        })
    }

    pub fn list_base_books(&self, book: &BookRecord) -> Vec<&BookRecord> {
        let titles = book
            .dependence
            .iter()
            .flat_map(|dependence| &dependence.base_titles);
        titles
            .filter_map(|title| self.resolve_title(title))
            .collect()
    }

    /// Lists the commentators on `base_id`, in display order.
    pub fn list_commentators_on(&self, base_id: &str) -> Vec<CommentatorBooks<'_>> {
        let mut entries: Vec<CommentatorBooks> = Vec::new();
        for &index in self
            .commentary_indexes_by_base_id
            .get(base_id)
            .into_iter()
            .flatten()
        {
            let book = &self.record.books[index];
            let Some(commentator) = &book.dependence else {
                continue;
            };
            let id = &commentator.commentator_id;
            match entries
                .iter_mut()
                .find(|entry| entry.commentator.commentator_id == *id)
            {
                Some(entry) => entry.books.push(book),
                None => entries.push(CommentatorBooks {
                    commentator,
                    books: vec![book],
                }),
            }
        }
        entries
    }

    /// Lists every commentator that has a base book, in the order of first appearance on a base book.
    pub fn list_commentators(&self) -> Vec<api::Commentator> {
        let mut commentators = Vec::new();
        let mut index_by_id = HashMap::new();
        for entry in self
            .books()
            .iter()
            .flat_map(|book| self.list_commentators_on(book.id()))
        {
            let commentator = entry.commentator;
            let index = *index_by_id
                .entry(&commentator.commentator_id)
                .or_insert_with(|| {
                    commentators.push(api::Commentator {
                        id: commentator.commentator_id.clone(),
                        name_en: commentator.name_en.clone(),
                        name_he: commentator.name_he.clone(),
                        book_count: 0,
                    });
                    commentators.len() - 1
                });
            commentators[index].book_count += 1;
        }
        commentators
    }

    fn index_commentaries(&self) -> HashMap<String, Vec<usize>> {
        let mut indexes_by_base_id: HashMap<String, Vec<usize>> = HashMap::new();
        for (index, book) in self.books().iter().enumerate() {
            for base_book in self.list_base_books(book) {
                let indexes = indexes_by_base_id
                    .entry(base_book.id().to_owned())
                    .or_default();
                if indexes.last() != Some(&index) {
                    indexes.push(index);
                }
            }
        }
        indexes_by_base_id
    }
}
