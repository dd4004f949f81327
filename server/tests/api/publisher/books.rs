use nekudot_server::services::publisher::changes::refresh_counters;
use serde_json::{Value, json};
use sqlx::MySqlPool;

use crate::support::console::Console;
use crate::support::download::{read_document, request_file};
use crate::support::{TestApp, pluck_values};

const TEXT: &str = "# שער\n## א\nראשון\nSecond\n## ב\nשלישי";

async fn list_titles(app: &TestApp) -> Value {
    pluck_values(&app.get_json("/books").await["books"], "/titleEn")
}

async fn get_download_file(app: &TestApp, book_id: &str) -> Value {
    app.get_json(&format!("/books/{book_id}/download")).await["manifest"]["files"][0].take()
}

async fn get_first_text(app: &TestApp, section_id: &str) -> Value {
    app.get_json(&format!("/sections/{section_id}")).await["paragraphs"][0]["textHe"].take()
}

async fn assert_not_public(app: &TestApp, book_id: &str) {
    let catalog = app.get_json("/books").await;
    assert!(!catalog.to_string().contains("publisher"), "{catalog}");
    for uri in [
        format!("/books/{book_id}/sections"),
        format!("/books/{book_id}/download"),
        format!("/sections/{book_id}.1"),
    ] {
        assert_eq!(
            app.get_error(&uri).await,
            (404, json!("not_found")),
            "{uri}"
        );
    }
}

#[sqlx::test]
async fn uploaded_book_is_not_public(pool: MySqlPool) {
    let console = Console::start(pool).await;

    let id = console.add_book(TEXT).await;

    assert_not_public(&console.app, &id).await;
}

#[sqlx::test]
async fn published_book_follows_the_providers_in_a_cached_catalog(pool: MySqlPool) {
    let console = Console::start(pool).await;
    console.app.get_json("/books").await;

    let id = console.add_published_book(TEXT).await;

    let catalog = console.app.get_json("/books").await;
    let category = catalog["categories"].as_array().unwrap().last().unwrap();
    assert_eq!(
        category,
        &json!({ "id": category["id"], "parentId": null, "titleEn": "Essays", "titleHe": "Essays", "order": 1, "source": "publisher" })
    );
    assert_eq!(
        catalog["books"][1],
        json!({ "id": id, "titleEn": "Letters", "titleHe": "Letters", "categoryId": category["id"], "order": 0, "source": "publisher" })
    );
}

#[sqlx::test]
async fn contents_have_two_heading_levels(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_published_book(TEXT).await;

    let contents = console.app.get_json(&format!("/books/{id}/sections")).await;

    assert_eq!(
        contents["groups"],
        json!([{ "level1": 1, "labelEn": "שער", "labelHe": "שער" }])
    );
    assert_eq!(
        contents["sections"][1],
        json!({
            "id": format!("{id}.2"), "bookId": id, "ref": "Letters, שער, ב", "refHe": "Letters, שער, ב", "order": 1,
            "level1": 1, "level2": 2, "labelEn": "ב", "labelHe": "ב", "number": null,
        })
    );
}

#[sqlx::test]
async fn each_paragraph_is_in_the_language_of_its_script(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_published_book(TEXT).await;

    let section = console
        .app
        .get_json(&format!("/sections/{id}.1?commentators=rashi"))
        .await;

    assert_eq!(
        pluck_values(&section["paragraphs"], "/textHe"),
        json!(["ראשון", null])
    );
    assert_eq!(
        pluck_values(&section["paragraphs"], "/textEn"),
        json!([null, "Second"])
    );
}

#[sqlx::test]
async fn download_holds_what_the_api_serves(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let (id, app) = (console.add_published_book(TEXT).await, &console.app);

    let file = get_download_file(app, &id).await;

    for (key, uri) in [
        ("@contents".to_owned(), format!("/books/{id}/sections")),
        (format!("{id}.2"), format!("/sections/{id}.2")),
    ] {
        assert_eq!(
            read_document(app, &file, &key).await,
            app.get_json(&uri).await
        );
    }
}

#[sqlx::test]
async fn clients_must_revalidate_what_the_publisher_can_change(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_published_book(TEXT).await;

    for uri in [
        "/books".to_owned(),
        format!("/books/{id}/sections"),
        format!("/sections/{id}.1"),
    ] {
        let headers = console.app.get_response(&uri).await.headers;

        assert_eq!(headers["cache-control"], "public, no-cache");
        assert!(headers.contains_key("etag"));
    }
}

#[sqlx::test]
async fn replacement_is_private_until_published(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_published_book("ישן").await;

    console.replace_text(&id, "חדש").await;

    assert_eq!(
        console
            .get_page(&format!("/publisher/books/{id}"))
            .await
            .list_texts(".reading p"),
        ["חדש"]
    );
    assert_eq!(
        get_first_text(&console.app, &format!("{id}.1")).await,
        "ישן"
    );
}

#[sqlx::test]
async fn replacement_keeps_the_id_of_a_cached_section(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_published_book("# א\nישן").await;
    get_first_text(&console.app, &format!("{id}.1")).await;

    console.replace_text(&id, "# הקדמה\nפתיחה\n# א\nחדש").await;
    console.change_status(&id, "publish").await;

    assert_eq!(
        get_first_text(&console.app, &format!("{id}.1")).await,
        "חדש"
    );
}

#[sqlx::test]
async fn replacement_supersedes_the_download(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let (id, app) = (console.add_published_book("ישן").await, &console.app);
    let old_file = get_download_file(app, &id).await;

    console.replace_text(&id, "חדש").await;
    console.change_status(&id, "publish").await;

    let section = read_document(app, &get_download_file(app, &id).await, &format!("{id}.1")).await;
    assert_eq!(section["paragraphs"][0]["textHe"], "חדש");
    assert_eq!(request_file(app, &old_file, &[]).await.status, 404);
}

#[sqlx::test]
async fn withdrawal_reaches_the_cache_of_another_instance(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_published_book(TEXT).await;
    let other = console.app.add_instance();
    refresh_counters(&other.state).await.unwrap();
    list_titles(&other).await;
    get_first_text(&other, &format!("{id}.1")).await;
    let file = get_download_file(&other, &id).await;

    console.change_status(&id, "withdraw").await;
    refresh_counters(&other.state).await.unwrap();

    assert_not_public(&other, &id).await;
    assert_eq!(request_file(&other, &file, &[]).await.status, 404);
}

#[sqlx::test]
async fn book_is_served_while_the_provider_has_never_answered(pool: MySqlPool) {
    let console = Console::start(pool).await;
    console.app.stop_provider().await;

    let id = console.add_published_book(TEXT).await;

    assert_eq!(list_titles(&console.app).await, json!(["Letters"]));
    assert_eq!(
        console.app.get_response("/books").await.headers["cache-control"],
        "no-store"
    );
    assert_eq!(
        get_first_text(&console.app, &format!("{id}.1")).await,
        "ראשון"
    );
}
