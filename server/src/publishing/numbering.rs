//! Numbers a book's sections, so that positions and bookmarks survive a replacement.

use std::collections::{HashMap, HashSet, VecDeque};

use super::text::{Heading, OutlineEntry, TextSection};

/// A section keeps the key of the previous section with its heading. Failing that, it takes the key of
/// the section at its index if that one is gone, as after a corrected heading. Others get a new number.
pub fn assign_keys(sections: &mut [TextSection], previous: &[OutlineEntry]) {
    let mut keys_by_heading: HashMap<&Heading, VecDeque<&str>> = HashMap::new();
    for entry in previous {
        keys_by_heading
            .entry(&entry.heading)
            .or_default()
            .push_back(&entry.key);
    }
    let matched_keys: Vec<Option<&str>> = sections
        .iter()
        .map(|section| keys_by_heading.get_mut(&section.heading)?.pop_front())
        .collect();
    let taken_keys: HashSet<&str> = matched_keys.iter().flatten().copied().collect();

    let numbers = previous.iter().filter_map(|entry| entry.key.parse().ok());
    let mut last_number: u32 = numbers.max().unwrap_or(0);
    for (index, section) in sections.iter_mut().enumerate() {
        let vacated_key = previous
            .get(index)
            .map(|entry| entry.key.as_str())
            .filter(|key| !taken_keys.contains(key));
        section.key = match matched_keys[index].or(vacated_key) {
            Some(key) => key.to_owned(),
            None => {
                last_number += 1;
                last_number.to_string()
            }
        };
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_keys(previous_labels: &[&str], labels: &[&str]) -> Vec<String> {
        let build_heading = |label: &str| Heading {
            label: Some(label.to_owned()),
            ..Heading::default()
        };
        let previous: Vec<OutlineEntry> = (1..)
            .zip(previous_labels)
            .map(|(number, label): (u32, _)| OutlineEntry {
                key: number.to_string(),
                heading: build_heading(label),
                paragraph_count: 1,
                page_indexes: Vec::new(),
                offset: 0,
                byte_count: 0,
            })
            .collect();
        let mut sections: Vec<TextSection> = labels
            .iter()
            .map(|label| TextSection {
                key: String::new(),
                heading: build_heading(label),
                paragraphs: Vec::new(),
            })
            .collect();
        assign_keys(&mut sections, &previous);
        sections.into_iter().map(|section| section.key).collect()
    }

    #[test]
    fn first_text_is_numbered_from_one() {
        assert_eq!(list_keys(&[], &["a", "b"]), ["1", "2"]);
    }

    #[test]
    fn inserted_section_gets_a_new_key() {
        assert_eq!(list_keys(&["a", "b"], &["new", "a", "b"]), ["3", "1", "2"]);
    }

    #[test]
    fn renamed_section_keeps_its_key() {
        assert_eq!(list_keys(&["a", "typo"], &["a", "b"]), ["1", "2"]);
    }

    #[test]
    fn equal_headings_keep_their_order() {
        assert_eq!(list_keys(&["a", "b", "a"], &["a", "a"]), ["1", "3"]);
    }
}
