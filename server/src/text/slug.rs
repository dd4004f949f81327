//! Ids and lookup keys derived from the provider's titles.

const APOSTROPHES: [char; 5] = ['\'', '"', '’', '‘', 'ʼ'];

/// Lower-cases `title`, drops apostrophes and turns every other run of punctuation into `-`.
pub fn create_slug(title: &str) -> String {
    title
        .replace(APOSTROPHES, "")
        .to_ascii_lowercase()
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join("-")
}

/// Returns a key that outdated spellings of `title` share: `Chayyim` and `Chayim`, `Eichah` and `Eikhah`.
pub fn create_spelling_key(title: &str) -> String {
    let mut characters: Vec<char> = create_slug(title).replace("kh", "ch").chars().collect();
    characters.dedup_by(|left, right| left == right && left.is_ascii_alphabetic());
    characters.into_iter().collect()
}

/// Returns the book id with which a section id starts. A book id is returned whole.
pub fn extract_book_id(id: &str) -> &str {
    id.split_once('.').map_or(id, |(book_id, _)| book_id)
}

/// Returns `id`, with a numeric suffix if `is_taken` rejects it.
pub fn create_unique_id(id: &str, is_taken: impl Fn(&str) -> bool) -> String {
    let mut candidate = id.to_owned();
    let mut suffix = 2;
    while is_taken(&candidate) {
        candidate = format!("{id}-{suffix}");
        suffix += 1;
    }
    candidate
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    #[test]
    fn slug_has_only_lower_case_letters_digits_and_hyphens() {
        for (title, expected) in [
            (
                "Shulchan Arukh, Orach Chayim",
                "shulchan-arukh-orach-chayim",
            ),
            ("Shulchan_Arukh,_Yoreh_De'ah", "shulchan-arukh-yoreh-deah"),
            ("Ba'er Hetev", "baer-hetev"),
            ("Additional Prayers ", "additional-prayers"),
            ("Vol. 2", "vol-2"),
        ] {
            assert_eq!(create_slug(title), expected);
        }
    }

    #[test]
    fn outdated_spellings_share_a_key() {
        for (outdated, current) in [
            ("Orach Chayyim", "Orach Chayim"),
            ("Eichah Rabbah", "Eikhah Rabbah"),
        ] {
            assert_eq!(create_spelling_key(outdated), create_spelling_key(current));
        }
    }

    #[test]
    fn taken_id_gets_a_suffix() {
        assert_eq!(
            create_unique_id("kaddish", |id| id == "kaddish"),
            "kaddish-2"
        );
    }

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn slug_of_a_slug_is_unchanged(title in r"(\PC|[ -~]){0,40}") {
            let slug = create_slug(&title);

            prop_assert_eq!(create_slug(&slug), slug);
        }

        #[test]
        fn slug_is_safe_in_a_path(title in r"(\PC|[ -~]){0,40}") {
            prop_assert!(create_slug(&title).bytes().all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9' | b'-')));
        }
    }
}
