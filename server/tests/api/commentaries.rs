use serde_json::{Value, json};
use sqlx::MySqlPool;

use crate::support::library::{
    build_berakhot, build_genesis, build_orach_chayim, build_rashi_on_genesis, build_tanakh_book,
};
use crate::support::{
    BookFixture, TestApp, build_branch, build_default_leaf, build_leaf, build_link, pluck_values,
};

const COMMENT_LEVELS: [&str; 3] = ["Chapter", "Verse", "Comment"];

/// Returns `[paragraphIndex, segmentIndex, textHe]` for each comment of the first commentary.
async fn list_comments(app: &TestApp, uri: &str) -> Value {
    let section = app.get_json(uri).await;
    let comments = section["commentaries"][0]["comments"]
        .as_array()
        .expect("section has a commentary");
    comments
        .iter()
        .map(|comment| {
            json!([
                comment["paragraphIndex"],
                comment["segmentIndex"],
                comment["textHe"]
            ])
        })
        .collect()
}

fn build_chizkuni() -> BookFixture {
    let schema = build_branch(
        "Chizkuni",
        vec![
            build_leaf("Exodus", &COMMENT_LEVELS),
            build_leaf("Genesis", &COMMENT_LEVELS),
        ],
    );
    BookFixture::new("Chizkuni", "חזקוני", "Tanakh", schema)
        .with_base_books("Chizkuni", &["Genesis", "Exodus"], None)
        .with_hebrew(
            json!({ "Exodus": [[[], ["exodus 1:2:1"]]], "Genesis": [[[], ["genesis 1:2:1"]]] }),
        )
}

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
async fn attaches_an_unmapped_commentary_by_links_in_reading_order(pool: MySqlPool) {
    let build_comment_link = |seif, address| {
        build_link(
            &[&format!("Shulchan Arukh, Orach Chayim 1:{seif}")],
            "Commentary",
            "Mishnah Berurah",
            address,
        )
    };
    let links = vec![
        build_comment_link(2, " 1:3"),
        build_comment_link(1, " 1:2"),
        build_comment_link(1, " 1:1-2"),
    ];
    let commentary = BookFixture::new(
        "Mishnah Berurah",
        "משנה ברורה",
        "Halakhah",
        build_leaf("Mishnah Berurah", &["Siman", "Seif Katan"]),
    )
    .with_base_books("Mishnah Berurah", &["Shulchan Arukh, Orach Chayim"], None)
    .with_hebrew(json!([["first", "second", "third"]]));
    let app = TestApp::start(
        pool,
        &[
            build_orach_chayim().with_links("Shulchan Arukh, Orach Chayim 1", links),
            commentary,
        ],
    )
    .await;

    let comments = list_comments(
        &app,
        "/sections/shulchan-arukh-orach-chayim.1?commentators=mishnah-berurah",
    )
    .await;

    assert_eq!(
        comments,
        json!([[0, 0, "first"], [0, 1, "second"], [1, 0, "third"]])
    );
}

#[sqlx::test]
async fn attaches_an_unmapped_commentary_on_several_books(pool: MySqlPool) {
    let links = vec![build_link(
        &["Genesis 1:2"],
        "Commentary",
        "Chizkuni",
        ", Genesis 1:2:1",
    )];
    let app = TestApp::start(
        pool,
        &[
            build_genesis().with_links("Genesis 1", links),
            build_chizkuni(),
        ],
    )
    .await;

    assert_eq!(
        list_comments(&app, "/sections/genesis.1?commentators=chizkuni").await,
        json!([[1, 0, "genesis 1:2:1"]])
    );
}

#[sqlx::test]
async fn ignores_a_link_to_a_comment_on_another_verse(pool: MySqlPool) {
    let links = vec![build_link(
        &["Genesis 3:1"],
        "Commentary",
        "Chizkuni",
        ", Genesis 1:2:1",
    )];
    let app = TestApp::start(
        pool,
        &[
            build_genesis().with_links("Genesis 3", links),
            build_chizkuni(),
        ],
    )
    .await;

    assert_eq!(
        app.get_json("/sections/genesis.3?commentators=chizkuni")
            .await["commentaries"],
        json!([])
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

#[sqlx::test]
async fn pairs_translated_comments_verse_by_verse(pool: MySqlPool) {
    let rashi = build_rashi_on_genesis().with_english(json!([[["one"], [], ["too", "many"]]]));
    let app = TestApp::start(pool, &[build_genesis(), rashi]).await;

    let section = app.get_json("/sections/genesis.1?commentators=rashi").await;

    assert_eq!(
        pluck_values(&section["commentaries"][0]["comments"], "/textEn"),
        json!(["one", null, null])
    );
}

#[sqlx::test]
async fn ignores_ids_that_are_unknown_or_repeated(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await;

    let section = app
        .get_json("/sections/genesis.1?commentators=tosafot,rashi,,rashi")
        .await;

    assert_eq!(
        pluck_values(&section["commentaries"], "/commentatorId"),
        json!(["rashi"])
    );
}

#[sqlx::test]
async fn omits_a_commentator_with_no_comment_on_the_section(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await;

    assert_eq!(
        app.get_json("/sections/genesis.2?commentators=rashi").await["commentaries"],
        json!([])
    );
}
