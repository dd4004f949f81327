use serde_json::json;
use sqlx::MySqlPool;

use crate::support::library::{
    build_berakhot, build_genesis, build_orach_chayim, build_rashi_on_genesis, build_tanakh_book,
};
use crate::support::{
    BookFixture, TestApp, build_branch, build_default_leaf, build_leaf, pluck_values,
};

fn build_genesis_with_parashot() -> BookFixture {
    let groups = [
        ("Bereshit", "בראשית", "Genesis 1:1-2:1"),
        ("Noach", "נח", "Genesis 2:2-3:2"),
    ];
    build_genesis().with_groups("Parasha", &groups)
}

#[sqlx::test]
async fn describes_a_chapter_of_a_book_with_one_level(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;

    let contents = app.get_json("/books/genesis/sections").await;

    let expected = json!({
        "id": "genesis.2", "bookId": "genesis", "ref": "Genesis 2", "refHe": "בראשית ב׳", "order": 1,
        "level1": 2, "level2": null, "labelEn": "2", "labelHe": "ב", "number": 2,
    });
    assert_eq!(contents["sections"][1], expected);
    assert_eq!(contents["headingLevels"], 1);
}

#[sqlx::test]
async fn lists_the_talmud_sides_that_have_text(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_berakhot()]).await;

    let contents = app.get_json("/books/berakhot/sections").await;

    let sections = &contents["sections"];
    assert_eq!(
        pluck_values(sections, "/id"),
        json!(["berakhot.2a", "berakhot.2b", "berakhot.3b"])
    );
    assert_eq!(
        pluck_values(sections, "/labelHe"),
        json!(["ב ע״א", "ב ע״ב", "ג ע״ב"])
    );
    assert_eq!(pluck_values(sections, "/number"), json!([2, 2, 3]));
}

#[sqlx::test]
async fn names_the_unit_of_numbered_sections(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_berakhot()]).await;

    let contents = app.get_json("/books/berakhot/sections").await;

    assert_eq!(
        [&contents["sectionNameEn"], &contents["sectionNameHe"]],
        ["Daf", "דף"]
    );
}

#[sqlx::test]
async fn section_belongs_to_the_parasha_in_which_it_starts(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis_with_parashot()]).await;

    let contents = app.get_json("/books/genesis/sections").await;

    assert_eq!(
        pluck_values(&contents["groups"], "/labelHe"),
        json!(["בראשית", "נח"])
    );
    assert_eq!(
        pluck_values(&contents["sections"], "/level1"),
        json!([1, 1, 2])
    );
    assert_eq!(
        pluck_values(&contents["sections"], "/level2"),
        json!([1, 2, 1])
    );
}

#[sqlx::test]
async fn labels_a_talmud_chapter_with_its_number_and_name(pool: MySqlPool) {
    let book = build_berakhot().with_groups(
        "Chapters",
        &[("Chapter 1; MeEimatai", "מאימתי", "Berakhot 2a:1-3b:1")],
    );
    let app = TestApp::start(pool, &[book]).await;

    let contents = app.get_json("/books/berakhot/sections").await;

    let expected =
        json!([{ "level1": 1, "labelEn": "Chapter 1 · MeEimatai", "labelHe": "פרק א׳ · מאימתי" }]);
    assert_eq!(contents["groups"], expected);
}

#[sqlx::test]
async fn groups_psalms_by_book_and_not_by_day(pool: MySqlPool) {
    let psalms = build_tanakh_book("Psalms", "תהילים")
        .with_hebrew(json!([["a"], ["b"]]))
        .with_groups("30 Day Cycle", &[("Day 1", "יום א", "Psalms 1-2")])
        .with_groups("Book", &[("Book 1", "ספר ראשון", "Psalms 1-2")]);
    let app = TestApp::start(pool, &[psalms]).await;

    let contents = app.get_json("/books/psalms/sections").await;

    assert_eq!(
        pluck_values(&contents["groups"], "/labelEn"),
        json!(["Book 1"])
    );
}

#[sqlx::test]
async fn siman_outside_every_topic_has_a_level_that_no_group_has(pool: MySqlPool) {
    let book = build_orach_chayim().with_groups(
        "Topic",
        &[("Tzitzit", "ציצית", "Shulchan Arukh, Orach Chayyim 2")],
    );
    let app = TestApp::start(pool, &[book]).await;

    let contents = app
        .get_json("/books/shulchan-arukh-orach-chayim/sections")
        .await;

    assert_eq!(pluck_values(&contents["groups"], "/level1"), json!([2]));
    assert_eq!(
        pluck_values(&contents["sections"], "/level1"),
        json!([1, 2])
    );
}

#[sqlx::test]
async fn groups_a_depth_3_book_by_chapter(pool: MySqlPool) {
    let schema = build_leaf("Jerusalem Talmud Peah", &["Chapter", "Halakhah", "Segment"]);
    let book = BookFixture::new("Jerusalem Talmud Peah", "ירושלמי פאה", "Talmud", schema)
        .with_hebrew(json!([[["a"], ["b"]], [["c"]]]));
    let app = TestApp::start(pool, &[book]).await;

    let contents = app.get_json("/books/jerusalem-talmud-peah/sections").await;

    let expected = json!([
        "Jerusalem Talmud Peah 1:1",
        "Jerusalem Talmud Peah 1:2",
        "Jerusalem Talmud Peah 2:1"
    ]);
    assert_eq!(pluck_values(&contents["sections"], "/ref"), expected);
    assert_eq!(
        pluck_values(&contents["groups"], "/labelHe"),
        json!(["פרק א׳", "פרק ב׳"])
    );
}

#[sqlx::test]
async fn commentary_is_sectioned_and_grouped_like_its_base_book(pool: MySqlPool) {
    let app = TestApp::start(
        pool,
        &[build_genesis_with_parashot(), build_rashi_on_genesis()],
    )
    .await;

    let contents = app.get_json("/books/rashi-on-genesis/sections").await;

    assert_eq!(
        pluck_values(&contents["sections"], "/ref"),
        json!(["Rashi on Genesis 1", "Rashi on Genesis 3"])
    );
    assert_eq!(
        pluck_values(&contents["groups"], "/labelEn"),
        json!(["Bereshit", "Noach"])
    );
}

#[sqlx::test]
async fn lists_the_nodes_beside_a_default_node(pool: MySqlPool) {
    let nodes = vec![
        build_leaf("Introduction", &["Paragraph"]),
        build_default_leaf(&["Chapter", "Paragraph"]),
    ];
    let book = BookFixture::new("Treatise", "מאמר", "Musar", build_branch("Treatise", nodes))
        .with_hebrew(json!({ "Introduction": ["a"], "": [["b"]] }));
    let app = TestApp::start(pool, &[book]).await;

    let contents = app.get_json("/books/treatise/sections").await;

    assert_eq!(
        pluck_values(&contents["sections"], "/id"),
        json!(["treatise.introduction", "treatise.1"])
    );
    assert_eq!(
        pluck_values(&contents["sections"], "/refHe"),
        json!(["מאמר, הקדמה", "מאמר א׳"])
    );
    assert_eq!(
        pluck_values(&contents["sections"], "/number"),
        json!([null, 1])
    );
}

#[sqlx::test]
async fn groups_a_complex_book_by_node_path(pool: MySqlPool) {
    let principle = build_branch(
        "Principle 1",
        vec![
            build_leaf("Opening", &["Paragraph"]),
            build_default_leaf(&["Seif", "Paragraph"]),
        ],
    );
    let schema = build_branch("Treatise", vec![build_branch("Part One", vec![principle])]);
    let book = BookFixture::new("Treatise", "מאמר", "Musar", schema)
        .with_hebrew(json!({ "Part One": { "Principle 1": { "Opening": ["a"], "": [["b"]] } } }));
    let app = TestApp::start(pool, &[book]).await;

    let contents = app.get_json("/books/treatise/sections").await;

    let expected = json!([
        "Treatise, Part One, Principle 1, Opening",
        "Treatise, Part One, Principle 1 1"
    ]);
    assert_eq!(pluck_values(&contents["sections"], "/ref"), expected);
    assert_eq!(
        pluck_values(&contents["groups"], "/labelEn"),
        json!(["Part One · Principle 1"])
    );
}

#[sqlx::test]
async fn book_that_the_provider_lacks_has_no_text(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_tanakh_book("Exodus", "שמות")]).await;

    assert_eq!(
        app.get_error("/books/exodus/sections").await,
        (404, json!("no_text"))
    );
}
