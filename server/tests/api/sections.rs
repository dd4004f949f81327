use futures_util::future::join_all;
use serde_json::json;
use sqlx::MySqlPool;

use crate::support::library::{
    build_berakhot, build_genesis, build_rashi_on_genesis, build_tanakh_book,
};
use crate::support::{BookFixture, TestApp, build_leaf, pluck_values};

#[sqlx::test]
async fn paragraph_has_plain_text_and_spans_in_both_languages(pool: MySqlPool) {
    let schema = build_leaf("Mishnah Peah", &["Chapter", "Mishnah"]);
    let book = BookFixture::new("Mishnah Peah", "משנה פאה", "Mishnah", schema)
        .with_hebrew(json!([["<b>אלו</b> דברים"]]))
        .with_english(json!([["These <i>are"]]));
    let app = TestApp::start(pool, &[book]).await;

    let section = app.get_json("/sections/mishnah-peah.1").await;

    let expected = json!([{
        "id": "mishnah-peah.1.1", "index": 0, "number": 1, "ref": "Mishnah Peah 1:1",
        "headingEn": null, "headingHe": null, "quotedVerseRefs": [],
        "textHe": "אלו דברים", "spansHe": [{ "start": 0, "end": 3, "style": "bold" }],
        "textEn": "These are", "spansEn": [{ "start": 6, "end": 9, "style": "italic" }],
    }]);
    assert_eq!(section["paragraphs"], expected);
}

#[sqlx::test]
async fn empty_segments_are_left_out_without_renumbering(pool: MySqlPool) {
    let book =
        build_tanakh_book("Joshua", "יהושע").with_hebrew(json!([["one", "", "<br>", [], "five"]]));
    let app = TestApp::start(pool, &[book]).await;

    let section = app.get_json("/sections/joshua.1").await;

    assert_eq!(
        pluck_values(&section["paragraphs"], "/index"),
        json!([0, 1])
    );
    assert_eq!(
        pluck_values(&section["paragraphs"], "/number"),
        json!([1, 5])
    );
}

#[sqlx::test]
async fn previous_and_next_skip_an_empty_side(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_berakhot()]).await;

    let section = app.get_json("/sections/berakhot.2b").await;

    assert_eq!(
        [&section["previousSectionId"], &section["nextSectionId"]],
        ["berakhot.2a", "berakhot.3b"]
    );
}

#[sqlx::test]
async fn commentary_opened_as_a_book_numbers_comments_by_base_verse(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await;

    let section = app.get_json("/sections/rashi-on-genesis.1").await;

    let expected = json!([
        "Rashi on Genesis 1:1:1",
        "Rashi on Genesis 1:1:2",
        "Rashi on Genesis 1:3:1"
    ]);
    assert_eq!(pluck_values(&section["paragraphs"], "/ref"), expected);
    assert_eq!(
        pluck_values(&section["paragraphs"], "/number"),
        json!([1, 1, 3])
    );
}

#[sqlx::test]
async fn segment_numbers_continue_where_the_book_has_offsets(pool: MySqlPool) {
    let mut schema = build_leaf("Zohar", &["Chapter", "Paragraph"]);
    schema["index_offsets_by_depth"] = json!({ "2": [0, 2] });
    let book = BookFixture::new("Zohar", "זהר", "Kabbalah", schema)
        .with_hebrew(json!([["a", "b"], ["c"]]));
    let app = TestApp::start(pool, &[book]).await;

    let section = app.get_json("/sections/zohar.2").await;

    assert_eq!(
        pluck_values(&section["paragraphs"], "/ref"),
        json!(["Zohar 2:3"])
    );
}

#[sqlx::test]
async fn stored_text_keeps_its_marks_and_their_order(pool: MySqlPool) {
    let word = "\u{05D1}\u{05BC}\u{05B0}\u{034F}\u{FB2A}";
    let app = TestApp::start(
        pool,
        &[build_tanakh_book("Joshua", "יהושע").with_hebrew(json!([[word]]))],
    )
    .await;
    app.get_json("/sections/joshua.1").await;

    let section = app.restart().get_json("/sections/joshua.1").await;

    assert_eq!(section["paragraphs"][0]["textHe"], word);
}

#[sqlx::test]
async fn concurrent_requests_cause_one_import(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_berakhot()]).await;

    join_all((0..8).map(|_| app.get_json("/sections/berakhot.2a"))).await;

    assert_eq!(app.count_provider_calls("/api/index").await, 1);
    assert_eq!(app.count_provider_calls("/api/shape/").await, 1);
    assert_eq!(app.count_provider_calls("/api/links/").await, 1);
}

#[sqlx::test]
async fn request_does_not_import_a_commentary_that_it_does_not_name(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await;

    app.get_json("/sections/genesis.1").await;

    assert_eq!(app.count_provider_calls("Rashi").await, 0);
}
