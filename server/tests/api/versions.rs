use nekudot_server::config::License;
use serde_json::{Value, json};
use sqlx::MySqlPool;

use crate::support::library::build_tanakh_book;
use crate::support::{TestApp, VersionFixture, pluck_values};

async fn start_with_versions(pool: MySqlPool, versions: Vec<VersionFixture>) -> TestApp {
    let mut book = build_tanakh_book("Ruth", "רות");
    book.versions = versions;
    TestApp::start(pool, &[book]).await
}

fn build_hebrew(title: &str, text: Value) -> VersionFixture {
    VersionFixture::new("hebrew", title, text)
}

fn build_english(title: &str, text: Value) -> VersionFixture {
    VersionFixture::new("english", title, text)
}

#[sqlx::test]
async fn prefers_vowelled_hebrew_to_a_higher_priority(pool: MySqlPool) {
    let versions = vec![
        build_hebrew("Plain", json!([["שלום"]])).with_priority(9),
        build_hebrew("Vowelled", json!([["שָׁלוֹם"]])),
    ];
    let app = start_with_versions(pool, versions).await;

    assert_eq!(
        app.get_json("/sections/ruth.1").await["editionHe"]["title"],
        "Vowelled"
    );
}

#[sqlx::test]
async fn yiddish_is_not_hebrew(pool: MySqlPool) {
    let versions = vec![
        VersionFixture::new("yiddish", "Yiddish", json!([["גאָט"]])),
        build_english("English", json!([["a"]])),
    ];
    let app = start_with_versions(pool, versions).await;

    assert_eq!(
        app.get_json("/sections/ruth.1").await["paragraphs"][0]["textHe"],
        Value::Null
    );
}

#[sqlx::test]
async fn fills_an_empty_section_from_the_next_version(pool: MySqlPool) {
    let versions = vec![
        build_hebrew("Vowelled", json!([["שָׁלוֹם"]])),
        build_hebrew("Plain", json!([["שלום"], ["עולם"]])),
    ];
    let app = start_with_versions(pool, versions).await;

    assert_eq!(
        app.get_json("/sections/ruth.2").await["editionHe"]["title"],
        "Plain"
    );
}

#[sqlx::test]
async fn skips_a_version_that_has_only_a_fragment_of_the_section(pool: MySqlPool) {
    let versions = vec![
        build_hebrew("Vowelled", json!([["אָב"]])),
        build_hebrew("Plain", json!([["אב", "בן", "בת"]])),
    ];
    let app = start_with_versions(pool, versions).await;

    assert_eq!(
        app.get_json("/sections/ruth.1").await["editionHe"]["title"],
        "Plain"
    );
}

#[sqlx::test]
async fn never_serves_a_copyrighted_version(pool: MySqlPool) {
    let versions =
        vec![build_hebrew("Closed", json!([["a"]])).with_license("Copyright: Publisher")];
    let app = start_with_versions(pool, versions).await;

    assert_eq!(
        app.get_error("/sections/ruth.1").await,
        (404, json!("no_text"))
    );
}

#[sqlx::test]
async fn unknown_license_counts_as_non_commercial(pool: MySqlPool) {
    let app = start_with_versions(
        pool,
        vec![build_hebrew(" Old", json!([["a"]])).with_license("unknown")],
    )
    .await;

    let section = app.get_json("/sections/ruth.1").await;

    assert_eq!(
        section["editionHe"],
        json!({ "title": "Old", "titleHe": null, "license": "CC-BY-NC" })
    );
}

#[sqlx::test]
async fn replaces_stored_text_whose_license_is_no_longer_allowed(pool: MySqlPool) {
    let versions = vec![
        build_hebrew("Restricted", json!([["a"]]))
            .with_license("CC-BY-NC")
            .with_priority(9),
        build_hebrew("Free", json!([["a"]])),
    ];
    let app = start_with_versions(pool, versions).await;
    app.get_json("/sections/ruth.1").await;

    let app = app.restart_with(|config| config.allowed_licenses = vec![License::PublicDomain]);

    assert_eq!(
        app.get_json("/sections/ruth.1").await["editionHe"]["title"],
        "Free"
    );
}

#[sqlx::test]
async fn full_translation_is_pinned_over_a_sparse_one(pool: MySqlPool) {
    let versions = vec![
        build_hebrew("Hebrew", json!([["א"], ["ב"], ["ג"]])),
        build_english("Sparse", json!([["a"]])).with_priority(9),
        build_english("Full", json!([["a"], ["b"], ["c"]])),
    ];
    let app = start_with_versions(pool, versions).await;

    assert_eq!(
        app.get_json("/sections/ruth.1").await["editionEn"]["title"],
        "Full"
    );
}

#[sqlx::test]
async fn shorter_sparse_translation_pairs_by_index(pool: MySqlPool) {
    let versions = vec![
        build_hebrew("Hebrew", json!([["א", "ב", "ג"]])),
        build_english("Sparse", json!([["", "b"]])),
    ];
    let app = start_with_versions(pool, versions).await;

    let section = app.get_json("/sections/ruth.1").await;

    assert_eq!(
        pluck_values(&section["paragraphs"], "/textEn"),
        json!([null, "b", null])
    );
}

#[sqlx::test]
async fn longer_translation_is_not_paired(pool: MySqlPool) {
    let versions = vec![
        build_hebrew("Hebrew", json!([["א"]])),
        build_english("Longer", json!([["a", "b"]])),
    ];
    let app = start_with_versions(pool, versions).await;

    let section = app.get_json("/sections/ruth.1").await;

    assert_eq!(
        pluck_values(&section["paragraphs"], "/textEn"),
        json!([null])
    );
}

#[sqlx::test]
async fn complete_translation_with_another_count_falls_to_the_next(pool: MySqlPool) {
    let versions = vec![
        build_hebrew("Hebrew", json!([vec!["א"; 20], ["ב", "ג"]])),
        build_english("Misaligned", json!([vec!["a"; 20], ["b and c"]])).with_priority(9),
        build_english("Aligned", json!([vec!["a"; 20], ["b", "c"]])),
    ];
    let app = start_with_versions(pool, versions).await;

    assert_eq!(
        app.get_json("/sections/ruth.2").await["editionEn"]["title"],
        "Aligned"
    );
}
