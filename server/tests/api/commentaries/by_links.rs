use serde_json::json;
use sqlx::MySqlPool;

use super::{build_chizkuni, list_comments};
use crate::support::library::{build_genesis, build_orach_chayim};
use crate::support::{BookFixture, TestApp, build_leaf, build_link};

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
