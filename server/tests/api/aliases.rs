use nekudot_server::services::scheduler::enqueue_catalog_refresh;
use serde_json::{Value, json};
use sqlx::MySqlPool;
use wiremock::ResponseTemplate;

use crate::support::library::{
    build_berakhot, build_genesis, build_rashi_on_genesis, build_tanakh_book, build_tractate,
};
use crate::support::{
    BookFixture, TestApp, build_branch, build_default_leaf, build_leaf, pluck_values,
};

async fn gather_aliases(app: TestApp) -> Value {
    enqueue_catalog_refresh(&app.state).await.unwrap();
    app.run_jobs().await;
    app.restart().get_json("/aliases").await
}

async fn import_aliases(pool: MySqlPool, books: &[BookFixture]) -> Value {
    gather_aliases(TestApp::start(pool, books).await).await
}

async fn run_delayed_jobs(app: &TestApp) {
    sqlx::query("UPDATE import_jobs SET available_at = '2000-01-01'")
        .execute(&app.pool)
        .await
        .unwrap();
    app.run_jobs().await;
}

fn add_variants(mut book: BookFixture, variants: &[&str]) -> BookFixture {
    book.schema["titles"] = variants
        .iter()
        .map(|text| json!({ "text": text }))
        .collect();
    book
}

#[sqlx::test]
async fn serves_only_titles_before_the_job_has_run(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;

    assert_eq!(
        app.get_json("/aliases").await,
        json!({
            "isComplete": false,
            "books": [{ "id": "genesis", "titleEn": "Genesis", "titleHe": "בראשית", "units": "" }],
        })
    );
}

#[sqlx::test]
async fn partial_body_is_cached_for_seconds(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;

    let response = app.get_response("/aliases").await;

    assert_eq!(response.headers["cache-control"], "public, max-age=5");
}

#[sqlx::test]
async fn request_for_a_partial_body_queues_the_job(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await;

    app.get_json("/aliases").await;
    app.run_jobs().await;

    assert_eq!(app.restart().get_json("/aliases").await["isComplete"], true);
}

#[sqlx::test]
async fn lists_each_distinct_variant_once(pool: MySqlPool) {
    let book = add_variants(build_genesis(), &["Genesis", "Bereshit", "בר׳", "בר'"]);

    let aliases = import_aliases(pool, &[book]).await;

    assert_eq!(aliases["books"][0]["variants"], json!(["Bereshit", "בר'"]));
}

#[sqlx::test]
async fn keeps_one_variant_per_spelling_of_a_commentator(pool: MySqlPool) {
    let variants = ["Rashee on Bereshit", "Rashee on Gen", "Kuntres"];
    let commentary = add_variants(build_rashi_on_genesis(), &variants);

    let aliases = import_aliases(pool, &[build_genesis(), commentary]).await;

    assert_eq!(
        aliases["books"][1]["variants"],
        json!(["Rashee on Bereshit", "Kuntres"])
    );
}

#[sqlx::test]
async fn run_spans_the_first_to_the_last_section_with_text(pool: MySqlPool) {
    let aliases = import_aliases(pool, &[build_berakhot()]).await;

    assert_eq!(aliases["books"][0]["units"], "t\t3-6");
}

#[sqlx::test]
async fn commentary_is_addressed_like_its_base_text(pool: MySqlPool) {
    let aliases = import_aliases(pool, &[build_genesis(), build_rashi_on_genesis()]).await;

    assert_eq!(aliases["books"][1]["units"], "i\t1-3");
}

#[sqlx::test]
async fn book_without_text_is_bounded_by_its_stated_length(pool: MySqlPool) {
    let mut book = build_tractate().with_hebrew(json!([]));
    book.schema["lengths"] = json!([127, 2749]);

    let aliases = import_aliases(pool, &[book]).await;

    assert_eq!(aliases["books"][0]["units"], "t\t3-127");
}

#[sqlx::test]
async fn parasha_starts_in_the_chapter_of_its_first_verse(pool: MySqlPool) {
    let book = build_genesis().with_groups("Parasha", &[("Noach", "נח", "Genesis 2:2-3:2")]);

    let aliases = import_aliases(pool, &[book]).await;

    assert_eq!(aliases["books"][0]["headings"], "\t0\t1\t2\tNoach\tנח");
}

#[sqlx::test]
async fn named_node_is_a_unit_and_a_heading(pool: MySqlPool) {
    let nodes = vec![
        build_leaf("Introduction", &["Paragraph"]),
        build_default_leaf(&["Chapter", "Paragraph"]),
    ];
    let book = BookFixture::new("Sample", "דוגמה", "Musar", build_branch("Sample", nodes))
        .with_hebrew(json!({ "Introduction": ["a"], "": [["b"], ["c"]] }));

    let aliases = import_aliases(pool, &[book]).await;

    assert_eq!(
        [
            &aliases["books"][0]["units"],
            &aliases["books"][0]["headings"]
        ],
        [
            "\t\t.introduction\t, Introduction\t, הקדמה\ni\t1-2",
            "\t0\t1\t\tIntroduction\tהקדמה"
        ]
    );
}

#[sqlx::test]
async fn book_without_an_index_record_does_not_keep_the_body_partial(pool: MySqlPool) {
    let aliases = import_aliases(pool, &[build_tanakh_book("Ruth", "רות")]).await;

    assert_eq!(aliases["isComplete"], true);
}

#[sqlx::test]
async fn job_resumes_after_a_provider_failure_and_a_restart(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_berakhot()]).await;
    app.override_provider("^/api/v2/index/", 1, ResponseTemplate::new(500))
        .await;
    app.get_json("/aliases").await;
    app.run_jobs().await;

    let app = app.restart();
    run_delayed_jobs(&app).await;

    assert_eq!(app.get_json("/aliases").await["isComplete"], true);
}

#[sqlx::test]
async fn rejected_record_does_not_keep_the_body_partial(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_berakhot()]).await;
    app.override_provider("/index/Berakhot$", u64::MAX, ResponseTemplate::new(500))
        .await;

    assert_eq!(gather_aliases(app).await["isComplete"], true);
}

#[sqlx::test]
async fn rejected_record_is_fetched_at_the_next_catalog_refresh(pool: MySqlPool) {
    let books = [build_genesis(), build_berakhot()];
    let app = TestApp::start(pool.clone(), &books).await;
    app.override_provider("/index/Berakhot$", u64::MAX, ResponseTemplate::new(500))
        .await;
    gather_aliases(app).await;

    let aliases = import_aliases(pool, &books).await;

    assert_eq!(aliases["books"][1]["units"], "t\t3-6");
}

#[sqlx::test]
async fn failing_step_does_not_block_later_books(pool: MySqlPool) {
    let build_book =
        |number| build_tanakh_book(&format!("Book{number}"), "ספר").with_hebrew(json!([["a"]]));
    let books: Vec<BookFixture> = (1..=17).map(build_book).collect();
    let app = TestApp::start(pool, &books).await;
    app.override_provider(
        "/index/Book([1-9]|1[0-6])$",
        u64::MAX,
        ResponseTemplate::new(500),
    )
    .await;
    app.get_json("/aliases").await;

    for _ in 0..4 {
        run_delayed_jobs(&app).await;
    }

    let units = pluck_values(&app.restart().get_json("/aliases").await["books"], "/units");
    assert_eq!([&units[0], &units[16]], ["", "i\t1-1"]);
}

#[sqlx::test]
async fn catalog_refresh_replaces_a_stale_record(pool: MySqlPool) {
    import_aliases(pool.clone(), &[build_berakhot()]).await;
    sqlx::query("UPDATE book_aliases SET imported_at = '2000-01-01'")
        .execute(&pool)
        .await
        .unwrap();

    let aliases = import_aliases(pool, &[add_variants(build_berakhot(), &["Brachot"])]).await;

    assert_eq!(aliases["books"][0]["variants"], json!(["Brachot"]));
}
