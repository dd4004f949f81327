use nekudot_server::services::scheduler::enqueue_catalog_refresh;
use serde_json::json;
use sqlx::MySqlPool;
use wiremock::ResponseTemplate;

use crate::support::library::{
    build_berakhot, build_genesis, build_orach_chayim, build_rashi_on_genesis,
};
use crate::support::{BookFixture, TestApp, pluck_values};

#[sqlx::test]
async fn orders_books_and_categories_together(pool: MySqlPool) {
    let app = TestApp::start(pool, &[]).await;
    let provider_catalog = json!([{ "category": "Talmud", "heCategory": "תלמוד", "contents": [
        { "category": "Minor Tractates", "heCategory": "מסכתות קטנות", "contents": [] },
        { "title": "Ta'anit", "heTitle": "תענית" },
    ]}]);
    app.override_provider(
        "^/api/index$",
        1,
        ResponseTemplate::new(200).set_body_json(provider_catalog),
    )
    .await;

    let catalog = app.get_json("/books").await;

    let expected = json!({
        "categories": [
            { "id": "talmud", "parentId": null, "titleEn": "Talmud", "titleHe": "תלמוד", "order": 0, "source": "provider" },
            { "id": "talmud.minor-tractates", "parentId": "talmud", "titleEn": "Minor Tractates", "titleHe": "מסכתות קטנות", "order": 0, "source": "provider" },
        ],
        "books": [{ "id": "taanit", "titleEn": "Ta'anit", "titleHe": "תענית", "categoryId": "talmud", "order": 1, "source": "provider" }],
        "commentators": [],
    });
    assert_eq!(catalog, expected);
}

#[sqlx::test]
async fn lists_only_commentators_that_have_a_base_book(pool: MySqlPool) {
    let orphan =
        BookFixture::new("Notes", "הערות", "Tanakh", json!({})).with_base_books("Notes", &[], None);
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis(), orphan]).await;

    let catalog = app.get_json("/books").await;

    assert_eq!(
        catalog["commentators"],
        json!([{ "id": "rashi", "nameEn": "Rashi", "nameHe": "Rashi", "bookCount": 1 }])
    );
}

#[sqlx::test]
async fn resolves_misspelled_base_titles(pool: MySqlPool) {
    let build_commentary = |name, base_title| {
        BookFixture::new(name, name, "Halakhah", json!({})).with_base_books(
            name,
            &[base_title],
            None,
        )
    };
    let books = [
        build_orach_chayim(),
        build_commentary("Ba'er Hetev", "Shulchan_Arukh,_Orach_Chayim"),
        build_commentary("Magen Avraham", "Shulchan Arukh, Orach Chayyim"),
    ];
    let app = TestApp::start(pool, &books).await;

    let contents = app
        .get_json("/books/shulchan-arukh-orach-chayim/sections")
        .await;

    assert_eq!(
        contents["commentatorIds"],
        json!(["baer-hetev", "magen-avraham"])
    );
}

#[sqlx::test]
async fn refresh_adds_new_books(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.get_json("/books").await;
    app.replace_library(&[build_genesis(), build_berakhot()])
        .await;

    enqueue_catalog_refresh(&app.state).await.unwrap();
    app.run_jobs().await;

    let catalog = app.restart().get_json("/books").await;
    assert_eq!(
        pluck_values(&catalog["books"], "/id"),
        json!(["genesis", "berakhot"])
    );
}

#[sqlx::test]
async fn empty_refresh_keeps_the_stored_catalog(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.get_json("/books").await;
    app.replace_library(&[]).await;

    enqueue_catalog_refresh(&app.state).await.unwrap();
    app.run_jobs().await;

    let catalog = app.restart().get_json("/books").await;
    assert_eq!(pluck_values(&catalog["books"], "/id"), json!(["genesis"]));
}
