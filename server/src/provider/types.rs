//! The fields of the provider's responses that the server reads.

use std::collections::BTreeMap;

use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer};
use serde_json::Value;

/// The provider writes an unset field of any type as `""` or `null`.
fn deserialize_or_default<'de, D, T>(deserializer: D) -> Result<T, D::Error>
where
    D: Deserializer<'de>,
    T: DeserializeOwned + Default,
{
    Ok(serde_json::from_value(Value::deserialize(deserializer)?).unwrap_or_default())
}

/// A category (with `category`) or a book (with `title`) of `/api/index`.
#[derive(Debug, Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct CatalogNode {
    pub category: Option<String>,
    pub he_category: Option<String>,
    pub contents: Vec<CatalogNode>,
    pub title: Option<String>,
    pub he_title: Option<String>,
    pub en_short_desc: Option<String>,
    pub he_short_desc: Option<String>,
    pub corpus: Option<String>,
    pub dependence: Option<String>,
    pub collective_title: Option<String>,
    pub he_collective_title: Option<String>,
    #[serde(
        rename = "base_text_titles",
        deserialize_with = "deserialize_or_default"
    )]
    pub base_text_titles: Vec<String>,
    #[serde(rename = "base_text_mapping")]
    pub base_text_mapping: Option<String>,
}

/// `/api/v2/index/{title}`.
#[derive(Debug, Deserialize)]
pub struct IndexRecord {
    pub schema: SchemaNode,
    /// Alternative tables of contents by name, such as `Parasha`.
    #[serde(default, deserialize_with = "deserialize_or_default")]
    pub alts: BTreeMap<String, SchemaNode>,
}

/// A node of a book's schema or of an alternative table of contents. A branch has `nodes`.
#[derive(Debug, Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct SchemaNode {
    pub nodes: Vec<SchemaNode>,
    pub title: Option<String>,
    pub he_title: Option<String>,
    /// The primary titles and their variants.
    #[serde(deserialize_with = "deserialize_or_default")]
    pub titles: Vec<NodeTitle>,
    #[serde(rename = "default", deserialize_with = "deserialize_or_default")]
    pub is_default: bool,
    #[serde(deserialize_with = "deserialize_or_default")]
    pub depth: usize,
    pub address_types: Vec<String>,
    pub section_names: Vec<String>,
    #[serde(deserialize_with = "deserialize_or_default")]
    pub he_section_names: Vec<String>,
    /// The number of elements at each address level, where the provider states it.
    #[serde(deserialize_with = "deserialize_or_default")]
    pub lengths: Vec<u32>,
    pub whole_ref: Option<String>,
    /// By depth, nested arrays of the number of segments that precede each section.
    #[serde(rename = "index_offsets_by_depth")]
    pub index_offsets_by_depth: Value,
}

#[derive(Debug, Default, Deserialize)]
#[serde(default)]
pub struct NodeTitle {
    pub text: String,
}

/// An entry of `/api/shape/{title}`.
#[derive(Debug, Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct Shape {
    pub is_complex: bool,
    /// Nested segment counts, or in a complex book one `{title, chapters}` per leaf.
    pub chapters: Value,
}

/// `/api/v3/texts/{ref}`.
#[derive(Debug, Deserialize)]
pub struct TextResponse {
    pub versions: Vec<Version>,
}

#[derive(Debug, Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct Version {
    pub version_title: String,
    pub version_title_in_hebrew: Option<String>,
    pub license: Option<String>,
    pub language_family_name: Option<String>,
    pub actual_language: Option<String>,
    #[serde(deserialize_with = "deserialize_or_default")]
    pub is_source: bool,
    #[serde(deserialize_with = "deserialize_or_default")]
    pub priority: f64,
    /// Nested arrays of HTML. A gap is `""` or `[]`, and trailing gaps are cut off.
    pub text: Value,
}

impl Version {
    /// Returns the part of `text` at the 1-based `address`, or null.
    pub fn find_text(&self, address: &[u32]) -> &Value {
        address
            .iter()
            .fold(&self.text, |text, &number| &text[number as usize - 1])
    }
}

/// An entry of `/api/links/{ref}`.
#[derive(Debug, Default, Deserialize)]
#[serde(default)]
pub struct LinkRecord {
    #[serde(rename = "ref")]
    pub reference: String,
    #[serde(rename = "anchorRefExpanded")]
    pub anchor_references: Vec<String>,
    pub index_title: String,
    pub category: Option<String>,
    #[serde(rename = "type")]
    pub link_type: Option<String>,
}
