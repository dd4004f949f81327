use serde_json::{Value, json};
use sqlx::MySqlPool;

use crate::support::{
    BookFixture, TestApp, VersionFixture, build_branch, build_leaf, pluck_values,
};

const AMIDAH_URI: &str = "/sections/siddur.weekday.amidah";

/// `Weekday > Amidah > Patriarchs, Might`, and a service `Mincha` whose children are leaves.
fn build_siddur() -> BookFixture {
    let build_prayers = |titles: [&str; 2]| {
        titles
            .map(|title| build_leaf(title, &["Paragraph"]))
            .to_vec()
    };
    let nodes = vec![
        build_branch(
            "Weekday",
            vec![build_branch(
                "Amidah",
                build_prayers(["Patriarchs", "Might"]),
            )],
        ),
        build_branch("Mincha", build_prayers(["Ashrei", "Aleinu"])),
    ];
    BookFixture::new("Siddur", "סידור", "Liturgy", build_branch("Siddur", nodes))
}

fn build_amidah_version(
    language: &str,
    title: &str,
    patriarchs: Value,
    might: Value,
) -> VersionFixture {
    VersionFixture::new(
        language,
        title,
        json!({ "Weekday": { "Amidah": { "Patriarchs": patriarchs, "Might": might } } }),
    )
}

#[sqlx::test]
async fn lowest_group_is_one_section_but_a_service_is_a_menu(pool: MySqlPool) {
    let text = json!({
        "Weekday": { "Amidah": { "Patriarchs": ["a"], "Might": ["b"] } },
        "Mincha": { "Ashrei": ["c"], "Aleinu": ["d"] },
    });
    let app = TestApp::start(pool, &[build_siddur().with_hebrew(text)]).await;

    let contents = app.get_json("/books/siddur/sections").await;

    let expected = json!([
        "siddur.weekday.amidah",
        "siddur.mincha.ashrei",
        "siddur.mincha.aleinu"
    ]);
    assert_eq!(pluck_values(&contents["sections"], "/id"), expected);
}

#[sqlx::test]
async fn first_paragraph_of_each_prayer_has_its_heading(pool: MySqlPool) {
    let version = build_amidah_version("hebrew", "Daat", json!(["a", "b"]), json!(["c"]));
    let app = TestApp::start(pool, &[build_siddur().with_version(version)]).await;

    let section = app.get_json(AMIDAH_URI).await;

    assert_eq!(
        pluck_values(&section["paragraphs"], "/headingEn"),
        json!(["Patriarchs", null, "Might"])
    );
}

#[sqlx::test]
async fn section_of_two_editions_credits_both_under_the_stricter_license(pool: MySqlPool) {
    let book = build_siddur()
        .with_version(
            build_amidah_version("hebrew", "Metsudah", json!(["a"]), json!([]))
                .with_license("CC-BY"),
        )
        .with_version(build_amidah_version(
            "hebrew",
            "Daat",
            json!([]),
            json!(["b"]),
        ));
    let app = TestApp::start(pool, &[book]).await;

    let section = app.get_json(AMIDAH_URI).await;

    assert_eq!(
        section["editionHe"],
        json!({ "title": "Metsudah; Daat", "titleHe": null, "license": "CC-BY" })
    );
}

#[sqlx::test]
async fn translation_pairs_with_the_hebrew_of_its_own_edition(pool: MySqlPool) {
    let book = build_siddur()
        .with_version(
            build_amidah_version("hebrew", "Daat Siddur", json!(["daat"]), json!([]))
                .with_priority(9),
        )
        .with_version(build_amidah_version(
            "hebrew",
            "The Metsudah siddur",
            json!(["metsudah"]),
            json!([]),
        ))
        .with_version(build_amidah_version(
            "english",
            "Based on the Metsudah siddur",
            json!(["english"]),
            json!([]),
        ));
    let app = TestApp::start(pool, &[book]).await;

    let paragraph = &app.get_json(AMIDAH_URI).await["paragraphs"][0];

    assert_eq!(
        [&paragraph["textHe"], &paragraph["textEn"]],
        ["metsudah", "english"]
    );
}

#[sqlx::test]
async fn translation_of_another_edition_is_not_paired(pool: MySqlPool) {
    let book = build_siddur()
        .with_version(build_amidah_version(
            "hebrew",
            "Daat Siddur",
            json!(["daat"]),
            json!([]),
        ))
        .with_version(build_amidah_version(
            "english",
            "Metsudah Siddur",
            json!(["english"]),
            json!([]),
        ));
    let app = TestApp::start(pool, &[book]).await;

    assert_eq!(
        app.get_json(AMIDAH_URI).await["paragraphs"][0]["textEn"],
        Value::Null
    );
}

#[sqlx::test]
async fn translation_that_names_no_edition_pairs_with_the_only_hebrew(pool: MySqlPool) {
    let book = build_siddur()
        .with_version(build_amidah_version(
            "hebrew",
            "Daat Siddur",
            json!(["daat"]),
            json!([]),
        ))
        .with_version(build_amidah_version(
            "english",
            "Community Translation",
            json!(["english"]),
            json!([]),
        ));
    let app = TestApp::start(pool, &[book]).await;

    assert_eq!(
        app.get_json(AMIDAH_URI).await["paragraphs"][0]["textEn"],
        "english"
    );
}
