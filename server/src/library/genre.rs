//! Assigns a book to a genre of the vowelizer.

use nekudot_vowelizer::Genre;

const COMMENTARY_PREFIXES: [&str; 5] = ["commentary", "rishonim", "acharonim", "modern", "guides"];

/// `category_id` is the slugs of the book's category path, joined by `.`.
pub fn classify_genre(category_id: &str) -> Genre {
    let slugs: Vec<&str> = category_id.split('.').collect();
    let is_commentary = |slug: &&str| {
        COMMENTARY_PREFIXES
            .iter()
            .any(|prefix| slug.starts_with(prefix))
    };
    match slugs[..] {
        _ if slugs.iter().any(is_commentary) => Genre::Rabbinic,
        ["tanakh", "targum", ..] => Genre::Targum,
        ["tanakh", ..] => Genre::Tanakh,
        ["mishnah", ..] => Genre::Mishnah,
        ["talmud", ..] => Genre::Talmud,
        ["liturgy", ..] => Genre::Liturgy,
        _ => Genre::Rabbinic,
    }
}
