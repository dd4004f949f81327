use serde::Serialize;
use utoipa::ToSchema;

/// What the app needs to find a book or a section by name, offline.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AliasCatalog {
    /// False while the records of some books are still to be fetched. Such a body should be fetched again soon.
    pub is_complete: bool,
    /// Every book of the catalogue, in its order.
    pub books: Vec<BookAliases>,
}

/// `units` and `headings` are lines of tab-separated fields, so that the app parses only those it needs.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookAliases {
    pub id: String,
    pub title_en: String,
    pub title_he: String,
    /// Other titles. Of those that only combine a commentator with a base text, one per spelling of the
    /// commentator is kept, on the first book that has it.
    #[serde(skip_serializing_if = "Vec::is_empty")]
    #[schema(required = false)]
    pub variants: Vec<String>,
    /// One line per named section or series of numbered sections; empty if the structure is unknown.
    /// Fields: address levels (`i` integer, `t` Talmud side, where 2a is 3), runs of addresses
    /// (`3-130`, `1:1-5 2:1-9`, or `1-` with no known end), and what follows the book's id, English title and
    /// Hebrew title in the section's id, `ref` and `refHe`.
    #[schema(example = "t\t3-127")]
    pub units: String,
    /// One line per node, parasha, Talmud chapter or topic. Fields: index of the parent heading, index of the
    /// first unit, unit count, start address within the first unit, then any number of names.
    #[serde(skip_serializing_if = "String::is_empty")]
    #[schema(required = false, example = "\t0\t1\t6\tNoach\tנח")]
    pub headings: String,
}
