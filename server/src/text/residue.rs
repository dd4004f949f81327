//! Removes what remains in a text node after HTML parsing: doubly escaped markup and paragraph signs.

use std::sync::LazyLock;

use regex::{Captures, Regex};
use scraper::Html;

use super::compile_regex;

const PROVIDER_TAG_NAMES: [&str; 13] = [
    "a", "b", "big", "br", "em", "i", "img", "small", "span", "strong", "sub", "sup", "u",
];

static ENTITY: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"&#?[0-9A-Za-z]+;"));
static ESCAPED_TAG: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"</? ?(([A-Za-z]+)[^>]*)>"));
static UNAMBIGUOUS_SIGN: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"\{[פס]\}|(׃)\s*(?:\([פס]\)|[פס](?:\s|$))"));
static PARENTHESIZED_SIGN: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"\([פס]\)"));

/// Decides what `(פ)` and `(ס)` mean where no sof pasuq precedes them.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum TextKind {
    /// Tanakh and Targum: they are paragraph signs.
    Scripture,
    /// Any other book: they are the numbers 80 and 60.
    Prose,
}

pub fn remove_residue(text: &str, kind: TextKind) -> String {
    let text = ENTITY.replace_all(text, decode_entity);
    let text = ESCAPED_TAG.replace_all(&text, rewrite_escaped_tag);
    let text = UNAMBIGUOUS_SIGN.replace_all(&text, "$1 ");
    match kind {
        TextKind::Scripture => PARENTHESIZED_SIGN.replace_all(&text, " ").into_owned(),
        TextKind::Prose => text.into_owned(),
    }
}

fn decode_entity(entity: &Captures) -> String {
    Html::parse_fragment(&entity[0])
        .root_element()
        .text()
        .collect()
}

/// The provider escapes tags that it cannot accept. Some are broken markup. The others are a
/// translator's remark in angle brackets, with `=""` added to each word.
fn rewrite_escaped_tag(tag: &Captures) -> String {
    let content = tag[1].replace("=\"\"", "");
    if !PROVIDER_TAG_NAMES.contains(&tag[2].to_ascii_lowercase().as_str()) {
        return format!("({content})");
    }
    let is_markup = |character: char| character.is_ascii() && !matches!(character, '(' | ')');
    format!(" {} ", content.trim_matches(is_markup))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn text_with_no_markup_is_unchanged(text in "[a-zא-ת .,:;'()]{0,60}") {
            prop_assert_eq!(remove_residue(&text, TextKind::Prose), text);
        }

        #[test]
        fn escaped_markup_loses_no_letter(text in r#"([א-ט]|[<>/ =";]|<b|<note|</i>|&amp;|&#|\{פ\}){0,40}"#) {
            let list_letters = |text: &str| text.replace(|character| !('א'..='ט').contains(&character), "");

            prop_assert_eq!(list_letters(&remove_residue(&text, TextKind::Scripture)), list_letters(&text));
        }
    }
}
