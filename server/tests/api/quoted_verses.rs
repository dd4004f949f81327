use serde_json::{Value, json};
use sqlx::MySqlPool;

use crate::support::library::{build_berakhot, build_genesis, build_tanakh_book, build_tractate};
use crate::support::{TestApp, build_link, pluck_values};

fn build_verse_link(book_title: &str, address: &str) -> Value {
    build_link(&["Berakhot 2a:1"], "Tanakh", book_title, address)
}

async fn get_section_with_links(pool: MySqlPool, links: Vec<Value>) -> Value {
    let not_tanakh = build_tanakh_book("Reader", "מקראה").with_catalog_field("corpus", Value::Null);
    let books = [
        build_genesis(),
        build_tanakh_book("Amos", "עמוס").with_hebrew(json!([["amos 1:1"]])),
        not_tanakh.with_hebrew(json!([["reader 1:1"]])),
        build_berakhot().with_links("Berakhot 2a", links),
    ];
    TestApp::start(pool, &books)
        .await
        .get_json("/sections/berakhot.2a")
        .await
}

#[sqlx::test]
async fn quoted_verse_has_its_text_reference_and_edition(pool: MySqlPool) {
    let section = get_section_with_links(pool, vec![build_verse_link("Genesis", " 1:5")]).await;

    let expected = json!([{
        "ref": "Genesis 1:5", "refHe": "בראשית א׳:ה׳",
        "editionHe": { "title": "Hebrew Edition", "titleHe": null, "license": "Public Domain" }, "editionEn": null,
        "textHe": "verse 1:5", "spansHe": [], "textEn": null, "spansEn": [],
    }]);
    assert_eq!(section["quotedVerses"], expected);
}

#[sqlx::test]
async fn expands_a_range_of_five_verses_across_chapters(pool: MySqlPool) {
    let section = get_section_with_links(pool, vec![build_verse_link("Genesis", " 1:5-2:2")]).await;

    let expected = json!([
        "Genesis 1:5",
        "Genesis 1:6",
        "Genesis 1:7",
        "Genesis 2:1",
        "Genesis 2:2"
    ]);
    assert_eq!(section["paragraphs"][0]["quotedVerseRefs"], expected);
}

#[sqlx::test]
async fn range_of_six_verses_is_a_mention_with_its_first_verse(pool: MySqlPool) {
    let section = get_section_with_links(pool, vec![build_verse_link("Genesis", " 1:2-7")]).await;

    assert_eq!(
        pluck_values(&section["quotedVerses"], "/ref"),
        json!(["Genesis 1:2-7"])
    );
    assert_eq!(section["quotedVerses"][0]["refHe"], "בראשית א׳:ב׳-ז׳");
    assert_eq!(section["quotedVerses"][0]["textHe"], "verse 1:2");
}

#[sqlx::test]
async fn long_chapter_is_a_mention_and_a_short_one_is_expanded(pool: MySqlPool) {
    let section = get_section_with_links(
        pool,
        vec![
            build_verse_link("Genesis", " 1"),
            build_verse_link("Genesis", " 2"),
        ],
    )
    .await;

    assert_eq!(
        section["paragraphs"][0]["quotedVerseRefs"],
        json!(["Genesis 1", "Genesis 2:1", "Genesis 2:2"])
    );
}

#[sqlx::test]
async fn link_with_a_range_anchor_attaches_to_each_paragraph(pool: MySqlPool) {
    let link = build_link(
        &["Berakhot 2a:1", "Berakhot 2a:2", "Berakhot 2b:1"],
        "Tanakh",
        "Genesis",
        " 1:1",
    );

    let section = get_section_with_links(pool, vec![link]).await;

    assert_eq!(
        pluck_values(&section["paragraphs"], "/quotedVerseRefs"),
        json!([["Genesis 1:1"], ["Genesis 1:1"]])
    );
    assert_eq!(
        pluck_values(&section["quotedVerses"], "/ref"),
        json!(["Genesis 1:1"])
    );
}

#[sqlx::test]
async fn overlapping_links_list_each_verse_once_in_tanakh_order(pool: MySqlPool) {
    let links = vec![
        build_verse_link("Amos", " 1:1"),
        build_verse_link("Genesis", " 1:2"),
        build_verse_link("Genesis", " 1:1-2"),
    ];

    let section = get_section_with_links(pool, links).await;

    assert_eq!(
        section["paragraphs"][0]["quotedVerseRefs"],
        json!(["Genesis 1:1", "Genesis 1:2", "Amos 1:1"])
    );
}

#[sqlx::test]
async fn ignores_links_that_lead_to_no_verse_of_tanakh(pool: MySqlPool) {
    let links = vec![
        build_verse_link("Reader", " 1:1"),
        build_verse_link("Genesis", " 9:9"),
        build_verse_link("Unknown", " 1:1"),
    ];

    assert_eq!(
        get_section_with_links(pool, links).await["quotedVerses"],
        json!([])
    );
}

#[sqlx::test]
async fn orders_verses_as_the_paragraph_quotes_them(pool: MySqlPool) {
    let genesis =
        build_tanakh_book("Genesis", "בראשית").with_hebrew(json!([["בָּרָא אֱלֹהִים", "עַל־פְּנֵי תְהוֹם"]]));
    let links = vec![
        build_verse_link("Genesis", " 1:1"),
        build_verse_link("Genesis", " 1:2"),
    ];
    let tractate = build_tractate()
        .with_hebrew(json!([[], [], ["דכתיב ״על פני תהום״ וכתיב ״ברא אלוהים״"]]))
        .with_links("Berakhot 2a", links);
    let app = TestApp::start(pool, &[genesis, tractate]).await;

    let section = app.get_json("/sections/berakhot.2a").await;

    assert_eq!(
        section["paragraphs"][0]["quotedVerseRefs"],
        json!(["Genesis 1:2", "Genesis 1:1"])
    );
}

#[sqlx::test]
async fn links_between_verses_are_not_quotations(pool: MySqlPool) {
    let links = vec![build_link(&["Genesis 1:1"], "Tanakh", "Genesis", " 2:1")];
    let app = TestApp::start(pool, &[build_genesis().with_links("Genesis 1", links)]).await;

    assert_eq!(
        app.get_json("/sections/genesis.1").await["quotedVerses"],
        json!([])
    );
}
