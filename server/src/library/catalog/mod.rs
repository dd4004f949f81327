//! The provider's categories and books, with each commentary resolved to its base books.

mod record;

use std::collections::HashMap;

pub use self::record::{BookRecord, CatalogRecord, Dependence, Mapping};
use crate::api;
use crate::text::slug::{create_slug, create_spelling_key};

/// Old records name a Mishnah tractate without these prefixes: `Eduyot`, `Avot`.
const OMITTED_TITLE_PREFIXES: [&str; 3] = ["", "Mishnah ", "Pirkei "];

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
