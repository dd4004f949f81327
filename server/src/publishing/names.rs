//! Titles and labels that people type.

use crate::text::plain_text::PlainTextBuilder;

pub const MAX_NAME_LENGTH: usize = 200;

/// Either title can be empty, but not both.
#[derive(Clone, Debug, Default, sqlx::FromRow)]
pub struct Titles {
    #[sqlx(rename = "title_en")]
    pub en: String,
    #[sqlx(rename = "title_he")]
    pub he: String,
}

impl Titles {
    pub fn english_or_hebrew(&self) -> &str {
        if self.en.is_empty() {
            &self.he
        } else {
            &self.en
        }
    }

    /// The Hebrew title, if there is an English one too.
    pub fn second_title(&self) -> Option<&str> {
        (!self.en.is_empty() && !self.he.is_empty()).then_some(&self.he)
    }

    pub fn hebrew_or_english(&self) -> &str {
        if self.he.is_empty() {
            &self.en
        } else {
            &self.he
        }
    }
}

/// Returns `name` on one line with no control characters, or `None` if it exceeds `MAX_NAME_LENGTH`.
pub fn normalize_name(name: &str) -> Option<String> {
    let mut builder = PlainTextBuilder::default();
    builder.push_text(name);
    let name = builder.finish().map(|plain| plain.text).unwrap_or_default();
    (name.chars().count() <= MAX_NAME_LENGTH).then_some(name)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn name_is_one_trimmed_line(name in r"(.|[\n\r\t \x00]){0,60}") {
            let name = normalize_name(&name).unwrap();

            prop_assert!(name == name.trim() && !name.contains(char::is_control));
        }
    }
}
