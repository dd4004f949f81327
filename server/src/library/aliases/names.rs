//! Reduces the provider's titles of a node to its distinct names.

use crate::provider::types::SchemaNode;
use crate::text::html::{TextKind, parse_segment};

/// Lists the primary titles of `node`, then its variants.
pub fn list_node_names(node: &SchemaNode) -> Vec<String> {
    let variants = node.titles.iter().map(|title| &title.text);
    let mut names = Vec::new();
    for title in node.title.iter().chain(&node.he_title).chain(variants) {
        let name = clean_name(title);
        if !name.is_empty() && !names.contains(&name) {
            names.push(name);
        }
    }
    names
}

/// Removes markup and a chapter number (`Chapter 11; Chelek`), and unifies quotes and white space.
fn clean_name(title: &str) -> String {
    let text = match title.contains('<') {
        true => parse_segment(title, TextKind::Prose).map_or(String::new(), |parsed| parsed.text),
        false => title.to_owned(),
    };
    let name = match text.split_once("; ") {
        Some((number, name)) if number.starts_with("Chapter ") => name,
        _ => &text,
    };
    let words: Vec<&str> = name.split_whitespace().collect();
    words
        .join(" ")
        .replace(['״', '”'], "\"")
        .replace(['׳', '’'], "'")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn cleans_names() {
        for (title, expected) in [
            ("<i>Pirkei Avot</i>", "Pirkei Avot"),
            ("Chapter 11; Chelek", "Chelek"),
            ("Part I; Likkutei Amarim", "Part I; Likkutei Amarim"),
            ("ב״ק", "ב\"ק"),
            ("Additional\tPrayers ", "Additional Prayers"),
        ] {
            assert_eq!(clean_name(title), expected);
        }
    }
}
