use serde_json::json;
use sqlx::MySqlPool;

use super::{COMMENT_LEVELS, build_chizkuni, list_comments};
use crate::support::library::{
    build_berakhot, build_genesis, build_rashi_on_genesis, build_tanakh_book,
};
use crate::support::{BookFixture, TestApp, build_branch, build_default_leaf, build_leaf};

#[sqlx::test]
async fn attaches_a_mapped_commentary_by_address(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await;

    let comments = list_comments(&app, "/sections/genesis.1?commentators=rashi").await;

    assert_eq!(
        comments,
        json!([
            [0, 0, "rashi 1:1:1"],
            [0, 1, "rashi 1:1:2"],
            [2, 0, "rashi 1:3:1"]
        ])
    );
}

#[sqlx::test]
async fn comment_follows_its_verse_past_an_empty_segment(pool: MySqlPool) {
    let genesis =
        build_tanakh_book("Genesis", "בראשית").with_hebrew(json!([["", "", "verse 1:3"]]));
    let app = TestApp::start(pool, &[genesis, build_rashi_on_genesis()]).await;

    assert_eq!(
        list_comments(&app, "/sections/genesis.1?commentators=rashi").await,
        json!([[0, 0, "rashi 1:3:1"]])
    );
}

#[sqlx::test]
async fn comment_on_a_missing_verse_goes_with_the_preceding_one(pool: MySqlPool) {
    let genesis = build_tanakh_book("Genesis", "בראשית").with_hebrew(json!([["", "verse 1:2"]]));
    let app = TestApp::start(pool, &[genesis, build_rashi_on_genesis()]).await;

    assert_eq!(
        list_comments(&app, "/sections/genesis.1?commentators=rashi").await,
        json!([[0, 0, "rashi 1:3:1"]])
    );
}

#[sqlx::test]
async fn attaches_a_talmud_commentary_by_side_and_line(pool: MySqlPool) {
    let schema = build_leaf("Tosafot on Berakhot", &["Daf", "Line", "Comment"]);
    let tosafot = BookFixture::new("Tosafot on Berakhot", "תוספות", "Talmud", schema)
        .with_base_books("Tosafot", &["Berakhot"], Some("many_to_one"))
        .with_hebrew(json!([[], [], [[], ["tosafot 2a:2:1"]]]));
    let app = TestApp::start(pool, &[build_berakhot(), tosafot]).await;

    assert_eq!(
        list_comments(&app, "/sections/berakhot.2a?commentators=tosafot").await,
        json!([[1, 0, "tosafot 2a:2:1"]])
    );
}

#[sqlx::test]
async fn attaches_a_targum_one_to_one(pool: MySqlPool) {
    let onkelos = BookFixture::new(
        "Onkelos Genesis",
        "אונקלוס",
        "Tanakh",
        build_leaf("Onkelos Genesis", &["Chapter", "Verse"]),
    )
    .with_base_books("Onkelos", &["Genesis"], Some("one_to_one"))
    .with_catalog_field("dependence", json!("Targum"))
    .with_hebrew(json!([[], ["targum 2:1", "targum 2:2 (פ)"]]));
    let app = TestApp::start(pool, &[build_genesis(), onkelos]).await;

    let comments = list_comments(&app, "/sections/genesis.2?commentators=onkelos").await;

    assert_eq!(
        comments,
        json!([[0, 0, "targum 2:1"], [1, 0, "targum 2:2"]])
    );
}

#[sqlx::test]
async fn attaches_the_default_node_of_a_complex_commentary(pool: MySqlPool) {
    let nodes = vec![
        build_leaf("Introduction", &["Paragraph"]),
        build_default_leaf(&COMMENT_LEVELS),
    ];
    let ramban = BookFixture::new(
        "Ramban on Genesis",
        "רמב״ן",
        "Tanakh",
        build_branch("Ramban on Genesis", nodes),
    )
    .with_base_books("Ramban", &["Genesis"], Some("many_to_one_default_only"))
    .with_hebrew(json!({ "Introduction": ["introduction"], "": [[["ramban 1:1:1"]]] }));
    let app = TestApp::start(pool, &[build_genesis(), ramban]).await;

    assert_eq!(
        list_comments(&app, "/sections/genesis.1?commentators=ramban").await,
        json!([[0, 0, "ramban 1:1:1"]])
    );
}

#[sqlx::test]
async fn attaches_a_mapped_commentary_on_several_books_by_node(pool: MySqlPool) {
    let commentary = build_chizkuni().with_catalog_field("base_text_mapping", json!("many_to_one"));
    let app = TestApp::start(
        pool,
        &[
            build_genesis(),
            build_tanakh_book("Exodus", "שמות"),
            commentary,
        ],
    )
    .await;

    assert_eq!(
        list_comments(&app, "/sections/genesis.1?commentators=chizkuni").await,
        json!([[1, 0, "genesis 1:2:1"]])
    );
}
