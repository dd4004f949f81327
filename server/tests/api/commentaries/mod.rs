mod by_address;
mod by_links;

use serde_json::{Value, json};
use sqlx::MySqlPool;

use crate::support::library::{build_genesis, build_rashi_on_genesis};
use crate::support::{BookFixture, TestApp, build_branch, build_leaf, pluck_values};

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
