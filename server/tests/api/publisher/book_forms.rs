use sqlx::MySqlPool;

use crate::support::console::Console;
use crate::support::download::{read_document, request_file};
use crate::support::scan::list_stored_files;

#[sqlx::test]
async fn refused_file_gets_advice_and_keeps_the_typed_title(pool: MySqlPool) {
    let console = Console::start(pool).await;

    for (bytes, expected) in [
        (b"\xF9\xEC\xE5\xED".to_vec(), "set Encoding to UTF-8"),
        (vec![b'a'; 50 * 1024 * 1024 + 1], "larger than 50 MB"),
    ] {
        let page = console.upload_book("Letters", "book.txt", &bytes).await;

        assert!(page.list_texts("#file-error")[0].contains(expected));
        assert_eq!(page.list_attributes("#title_en", "value"), ["Letters"]);
    }
}

#[sqlx::test]
async fn title_must_have_1_to_200_characters(pool: MySqlPool) {
    let console = Console::start(pool).await;

    for (title, expected) in [
        (
            " ".to_owned(),
            "Type a title in English, in Hebrew or in both.",
        ),
        ("a".repeat(201), "Use at most 200 characters."),
    ] {
        let page = console.upload_book(&title, "book.txt", b"text").await;

        assert_eq!(page.list_texts("#title_en-error"), [expected]);
    }
}

#[sqlx::test]
async fn new_title_reaches_the_download(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_published_book("text").await;
    let category_id = console.add_category("Poems").await;

    let fields = [
        ("version", "2"),
        ("title_he", "שירים"),
        ("category_id", &category_id),
    ];
    console
        .post_form(&format!("/publisher/books/{id}/edit"), &fields)
        .await;

    let status = console.app.get_json(&format!("/books/{id}/download")).await;
    let contents = read_document(&console.app, &status["manifest"]["files"][0], "@contents").await;
    assert_eq!(contents["book"]["titleEn"], "שירים");
}

#[sqlx::test]
async fn publishing_text_that_was_not_previewed_is_refused(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_book("previewed").await;
    console.replace_text(&id, "not previewed").await;

    let fields = [("version", "1"), ("change", "publish")];
    let response = console
        .post_form(&format!("/publisher/books/{id}/status"), &fields)
        .await;

    assert_eq!(response.status, 409);
}

#[sqlx::test]
async fn double_publication_keeps_the_download(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_book("text").await;
    let (uri, fields) = (
        format!("/publisher/books/{id}/status"),
        [("version", "1"), ("change", "publish")],
    );

    tokio::join!(
        console.post_form(&uri, &fields),
        console.post_form(&uri, &fields)
    );

    let status = console.app.get_json(&format!("/books/{id}/download")).await;
    assert_eq!(
        request_file(&console.app, &status["manifest"]["files"][0], &[])
            .await
            .status,
        200
    );
}

#[sqlx::test]
async fn discarding_a_replacement_restores_the_preview(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_published_book("old").await;
    console.replace_text(&id, "new").await;

    console.change_status(&id, "discard").await;

    assert_eq!(
        console
            .get_page(&format!("/publisher/books/{id}"))
            .await
            .list_texts(".reading p"),
        ["old"]
    );
}

#[sqlx::test]
async fn deleted_book_leaves_no_file_of_any_edition(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let id = console.add_published_book("first").await;
    console.replace_text(&id, "second").await;
    console.change_status(&id, "publish").await;
    console.replace_text(&id, "third").await;
    let version = console.get_book_version(&id).await;

    console
        .post_form(
            &format!("/publisher/books/{id}/delete"),
            &[("version", &version)],
        )
        .await;

    assert_eq!(list_stored_files(&console.app).len(), 0);
}
