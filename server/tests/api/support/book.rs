//! Builders for the books that the mock provider serves.

use serde_json::{Value, json};

pub struct BookFixture {
    pub title: String,
    pub category: String,
    pub catalog_entry: Value,
    pub schema: Value,
    pub alts: Value,
    pub versions: Vec<VersionFixture>,
    /// Link records by the reference that they are requested for.
    pub links: Vec<(String, Vec<Value>)>,
}

pub struct VersionFixture {
    pub metadata: Value,
    /// Nested arrays, or for a complex book an object by node title, with `""` for a default node.
    pub text: Value,
}

impl BookFixture {
    pub fn new(title: &str, title_he: &str, category: &str, schema: Value) -> Self {
        Self {
            title: title.to_owned(),
            category: category.to_owned(),
            catalog_entry: json!({ "title": title, "heTitle": title_he }),
            schema,
            alts: json!({}),
            versions: Vec::new(),
            links: Vec::new(),
        }
    }

    pub fn with_catalog_field(mut self, name: &str, value: Value) -> Self {
        self.catalog_entry[name] = value;
        self
    }

    pub fn with_base_books(
        self,
        commentator: &str,
        base_titles: &[&str],
        mapping: Option<&str>,
    ) -> Self {
        self.with_catalog_field("dependence", json!("Commentary"))
            .with_catalog_field("collectiveTitle", json!(commentator))
            .with_catalog_field("base_text_titles", json!(base_titles))
            .with_catalog_field("base_text_mapping", json!(mapping))
    }

    /// Each of `groups` is an English title, a Hebrew title and a range.
    pub fn with_groups(mut self, structure_name: &str, groups: &[(&str, &str, &str)]) -> Self {
        let nodes: Vec<Value> = groups
            .iter()
            .map(|(en, he, range)| json!({ "title": en, "heTitle": he, "wholeRef": range }))
            .collect();
        self.alts[structure_name] = json!({ "nodes": nodes });
        self
    }

    pub fn with_version(mut self, version: VersionFixture) -> Self {
        self.versions.push(version);
        self
    }

    pub fn with_hebrew(self, text: Value) -> Self {
        self.with_version(VersionFixture::new("hebrew", "Hebrew Edition", text))
    }

    pub fn with_english(self, text: Value) -> Self {
        self.with_version(VersionFixture::new("english", "English Edition", text))
    }

    pub fn with_links(mut self, reference: &str, links: Vec<Value>) -> Self {
        self.links.push((reference.to_owned(), links));
        self
    }
}

impl VersionFixture {
    pub fn new(language: &str, title: &str, text: Value) -> Self {
        let metadata = json!({
            "versionTitle": title,
            "versionTitleInHebrew": "",
            "languageFamilyName": language,
            "language": if language == "english" { "en" } else { "he" },
            "isSource": language == "hebrew",
            "license": "Public Domain",
            "priority": "",
        });
        Self { metadata, text }
    }

    pub fn with_license(mut self, license: &str) -> Self {
        self.metadata["license"] = json!(license);
        self
    }

    pub fn with_priority(mut self, priority: u32) -> Self {
        self.metadata["priority"] = json!(priority);
        self
    }
}

/// `section_names` has one name per level. `Daf` is addressed by folio side.
pub fn build_leaf(title: &str, section_names: &[&str]) -> Value {
    let address_types: Vec<_> = section_names
        .iter()
        .map(|&name| if name == "Daf" { "Talmud" } else { "Integer" })
        .collect();
    let names_he: Vec<_> = section_names
        .iter()
        .map(|&name| translate_name(name))
        .collect();
    json!({
        "title": title,
        "heTitle": translate_name(title),
        "depth": section_names.len(),
        "sectionNames": section_names,
        "heSectionNames": names_he,
        "addressTypes": address_types,
    })
}

pub fn build_default_leaf(section_names: &[&str]) -> Value {
    let mut leaf = build_leaf("", section_names);
    leaf["default"] = json!(true);
    leaf
}

pub fn build_branch(title: &str, nodes: Vec<Value>) -> Value {
    json!({ "title": title, "heTitle": translate_name(title), "nodes": nodes })
}

pub fn build_link(anchors: &[&str], category: &str, book_title: &str, address: &str) -> Value {
    json!({
        "anchorRefExpanded": anchors,
        "category": category,
        "type": if category == "Commentary" { "commentary" } else { "" },
        "index_title": book_title,
        "ref": format!("{book_title}{address}"),
    })
}

fn translate_name(name: &str) -> &str {
    match name {
        "Chapter" => "פרק",
        "Daf" => "דף",
        "Introduction" => "הקדמה",
        "Patriarchs" => "אבות",
        other => other,
    }
}
