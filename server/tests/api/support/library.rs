//! Books that several test modules use. The texts are placeholders that name their own address.

use serde_json::{Value, json};

use super::{BookFixture, build_leaf};

pub fn build_tanakh_book(title: &str, title_he: &str) -> BookFixture {
    BookFixture::new(
        title,
        title_he,
        "Tanakh",
        build_leaf(title, &["Chapter", "Verse"]),
    )
    .with_catalog_field("corpus", json!("Tanakh"))
}

/// Chapters of 7, 2 and 2 verses, whose texts are `verse 1:1` and so on.
pub fn build_genesis() -> BookFixture {
    let build_chapter = |(chapter, verse_count): (u32, u32)| -> Value {
        (1..=verse_count)
            .map(|verse| format!("verse {chapter}:{verse}"))
            .collect()
    };
    build_tanakh_book("Genesis", "בראשית")
        .with_hebrew(json!([(1, 7), (2, 2), (3, 2)].map(build_chapter)))
}

pub fn build_tractate() -> BookFixture {
    BookFixture::new(
        "Berakhot",
        "ברכות",
        "Talmud",
        build_leaf("Berakhot", &["Daf", "Line"]),
    )
}

/// Sides 2a, 2b and 3b. Side 3a is empty.
pub fn build_berakhot() -> BookFixture {
    build_tractate().with_hebrew(json!([
        [],
        [],
        ["line 2a:1", "line 2a:2"],
        ["line 2b:1"],
        [],
        ["line 3b:1"]
    ]))
}

pub fn build_rashi_on_genesis() -> BookFixture {
    let schema = build_leaf("Rashi on Genesis", &["Chapter", "Verse", "Comment"]);
    BookFixture::new("Rashi on Genesis", "רש״י על בראשית", "Tanakh", schema)
        .with_base_books("Rashi", &["Genesis"], Some("many_to_one"))
        .with_hebrew(json!([
            [["rashi 1:1:1", "rashi 1:1:2"], [], ["rashi 1:3:1"]],
            [],
            [["rashi 3:1:1"]]
        ]))
}

pub fn build_orach_chayim() -> BookFixture {
    let title = "Shulchan Arukh, Orach Chayim";
    BookFixture::new(
        title,
        "שולחן ערוך, אורח חיים",
        "Halakhah",
        build_leaf(title, &["Siman", "Seif"]),
    )
    .with_hebrew(json!([["seif 1:1", "seif 1:2"], ["seif 2:1"]]))
}
