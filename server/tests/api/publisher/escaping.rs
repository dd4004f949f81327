use serde_json::json;
use sqlx::MySqlPool;

use crate::support::console::{Console, extract_book_id};
use crate::support::scan::*;

const MARKUP: &str = "\"'></title></option><mark>../..\\x\r\ny";
const EXPECTED_TEXT: &str = "\"'></title></option><mark>../..\\x y";

#[sqlx::test]
async fn markup_stays_text_on_every_page(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let paragraphs = json!([{ "text": MARKUP, "pageIndex": 0 }]);
    let sections = json!([{ "id": format!("{SCAN_ID}.a"), "groupLabel": MARKUP, "label": MARKUP, "paragraphs": paragraphs }]);
    send_scan(
        &console.app,
        json!({ "title": MARKUP, "sections": sections }),
    )
    .await;
    let category_id = console.add_category(MARKUP).await;
    console.add_category(MARKUP).await;
    let text = format!("# {EXPECTED_TEXT}\n## {EXPECTED_TEXT}\n{EXPECTED_TEXT}");
    let book_id = extract_book_id(
        &console
            .upload_book(MARKUP, "<mark>.md", text.as_bytes())
            .await,
    );

    for uri in [
        "/publisher/scans".to_owned(),
        SCAN_PATH.to_owned(),
        format!("{SCAN_PATH}/publish"),
        format!("{SCAN_PATH}/delete"),
        "/publisher/books".to_owned(),
        format!("/publisher/books/{book_id}"),
        format!("/publisher/books/{book_id}/edit"),
        format!("/publisher/books/{book_id}/delete"),
        "/publisher/categories".to_owned(),
        format!("/publisher/categories/{category_id}"),
        format!("/publisher/categories/{category_id}/delete"),
    ] {
        let page = console.get_page(&uri).await;

        let texts = [
            page.list_texts("bdi"),
            page.list_attributes("#title_en", "value"),
        ]
        .concat();
        assert!(
            texts.iter().any(|text| text == EXPECTED_TEXT),
            "{uri}: {texts:?}"
        );
        assert_eq!(page.list_texts("mark").len(), 0, "{uri}");
    }
}

#[sqlx::test]
async fn titles_and_file_names_name_no_file(pool: MySqlPool) {
    let console = Console::start(pool).await;
    let scan = start_scan_body(json!({ "title": "../title" }))
        .add_file("page", "../../first.png", JPEG_HEADER)
        .add_file("page", "..\\second%0D%0A.png", JPEG_HEADER);

    console.app.send_request(scan.into_request("/scans")).await;
    console
        .upload_book("../title", "../../book.txt", b"text")
        .await;

    assert_eq!(
        list_stored_files(&console.app),
        [
            "outline.json",
            "outline.json",
            "page-0",
            "page-1",
            "paragraphs.jsonl",
            "paragraphs.jsonl"
        ]
    );
}
