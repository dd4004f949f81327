use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Every category, book and commentator of the library.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Catalog {
    pub categories: Vec<Category>,
    pub books: Vec<Book>,
    pub commentators: Vec<Commentator>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Category {
    /// Slugs of the category path joined by `.`.
    #[schema(example = "talmud.bavli")]
    pub id: String,
    #[schema(required)]
    pub parent_id: Option<String>,
    pub title_en: String,
    pub title_he: String,
    /// Index among the parent's categories and books.
    pub order: u32,
    #[serde(default)]
    #[schema(required)]
    pub source: Source,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Book {
    /// Slug of the provider's title, or `publisher-` and a random suffix. It never contains `.`.
    #[schema(example = "berakhot")]
    pub id: String,
    pub title_en: String,
    pub title_he: String,
    pub category_id: String,
    /// Index among the parent's categories and books.
    pub order: u32,
    #[serde(default)]
    #[schema(required)]
    pub source: Source,
}

/// Where a book or category comes from. The server never sends `scan`, which marks the app's own books.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Source {
    #[default]
    Provider,
    Publisher,
    Scan,
}

/// An author or Targum whose books comment on other books.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Commentator {
    #[schema(example = "rashi")]
    pub id: String,
    pub name_en: String,
    pub name_he: String,
    /// Number of books that this commentator comments on.
    pub book_count: u32,
}
