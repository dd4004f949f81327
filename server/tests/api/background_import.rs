use std::num::NonZeroU32;

use nekudot_server::services::scheduler::enqueue_catalog_refresh;
use nekudot_server::services::worker::run_next_step;
use serde_json::json;
use sqlx::MySqlPool;
use wiremock::ResponseTemplate;

use crate::support::library::{
    build_berakhot, build_genesis, build_rashi_on_genesis, build_tanakh_book,
};
use crate::support::{TestApp, VersionFixture, build_link, pluck_values};

async fn expire_stored_text(pool: &MySqlPool) {
    let statements = "UPDATE outlines SET imported_at = '2000-01-01'; UPDATE passages SET imported_at = '2000-01-01'";
    sqlx::raw_sql(statements).execute(pool).await.unwrap();
}

#[sqlx::test]
async fn imports_the_rest_of_an_opened_book(pool: MySqlPool) {
    let links = vec![build_link(&["Berakhot 3b:1"], "Tanakh", "Genesis", " 1:1")];
    let app = TestApp::start(
        pool,
        &[
            build_genesis(),
            build_berakhot().with_links("Berakhot 3b", links),
        ],
    )
    .await;
    app.get_json("/sections/genesis.3").await;
    app.get_json("/sections/berakhot.2a").await;

    app.run_jobs().await;

    app.stop_provider().await;
    let section = app.restart().get_json("/sections/berakhot.3b").await;
    assert_eq!(
        [
            &section["paragraphs"][0]["textHe"],
            &section["quotedVerses"][0]["textHe"]
        ],
        ["line 3b:1", "verse 1:1"]
    );
}

#[sqlx::test]
async fn imports_the_default_cycles_ahead_of_need(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await;

    enqueue_catalog_refresh(&app.state).await.unwrap();
    app.run_jobs().await;

    app.stop_provider().await;
    let section = app
        .restart()
        .get_json("/sections/genesis.3?commentators=rashi")
        .await;
    assert_eq!(
        section["commentaries"][0]["comments"][0]["textHe"],
        "rashi 3:1:1"
    );
}

/// Returns the kinds of the jobs that a catalogue refresh queues, in the order in which they run.
async fn list_queued_kinds(pool: MySqlPool, requests_per_minute: NonZeroU32) -> Vec<String> {
    let books = [build_genesis(), build_rashi_on_genesis(), build_berakhot()];
    let app = TestApp::start(pool, &books)
        .await
        .restart_with(|config| config.requests_per_minute = requests_per_minute);
    enqueue_catalog_refresh(&app.state).await.unwrap();
    run_next_step(&app.state).await.unwrap();
    let query = sqlx::query_scalar("SELECT kind FROM import_jobs ORDER BY priority, id");
    query.fetch_all(&app.pool).await.unwrap()
}

#[sqlx::test]
async fn long_alias_import_follows_the_default_cycles(pool: MySqlPool) {
    let kinds = list_queued_kinds(pool, NonZeroU32::MIN).await;

    assert_eq!(kinds, ["text", "text", "aliases"]);
}

#[sqlx::test]
async fn short_alias_import_precedes_the_default_cycles(pool: MySqlPool) {
    let kinds = list_queued_kinds(pool, NonZeroU32::MAX).await;

    assert_eq!(kinds, ["aliases", "text", "text"]);
}

#[sqlx::test]
async fn refreshes_stale_text_after_serving_it(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.get_json("/sections/genesis.1").await;
    app.run_jobs().await;
    expire_stored_text(&app.pool).await;
    app.replace_library(&[
        build_tanakh_book("Genesis", "בראשית").with_hebrew(json!([["corrected"]]))
    ])
    .await;
    let app = app.restart();

    let before = app.get_json("/sections/genesis.1").await;
    app.run_jobs().await;
    let after = app.restart().get_json("/sections/genesis.1").await;

    assert_eq!(
        [
            &before["paragraphs"][0]["textHe"],
            &after["paragraphs"][0]["textHe"]
        ],
        ["verse 1:1", "corrected"]
    );
}

#[sqlx::test]
async fn failed_refresh_keeps_the_stale_text(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_genesis()]).await;
    app.get_json("/sections/genesis.1").await;
    expire_stored_text(&app.pool).await;
    app.stop_provider().await;

    app.run_jobs().await;

    assert_eq!(
        app.restart().get_json("/sections/genesis.1").await["paragraphs"][0]["textHe"],
        "verse 1:1"
    );
}

#[sqlx::test]
async fn leaves_out_a_section_that_has_text_only_in_another_language(pool: MySqlPool) {
    let book = build_tanakh_book("Ruth", "רות")
        .with_hebrew(json!([["a"]]))
        .with_version(VersionFixture::new(
            "yiddish",
            "Yiddish",
            json!([["a"], ["b"]]),
        ));
    let app = TestApp::start(pool, &[book]).await;
    app.get_json("/sections/ruth.1").await;

    app.run_jobs().await;

    assert_eq!(
        pluck_values(
            &app.get_json("/books/ruth/sections").await["sections"],
            "/id"
        ),
        json!(["ruth.1"])
    );
}

#[sqlx::test]
async fn two_workers_do_not_run_the_same_job(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_berakhot()]).await;
    app.get_json("/books").await;
    enqueue_catalog_refresh(&app.state).await.unwrap();

    let (first, second) = tokio::join!(run_next_step(&app.state), run_next_step(&app.state));

    assert_ne!(first.unwrap(), second.unwrap());
}

#[sqlx::test]
async fn failed_job_runs_again_once_it_is_due(pool: MySqlPool) {
    let app = TestApp::start(pool, &[build_berakhot()]).await;
    app.override_provider("^/api/index$", 1, ResponseTemplate::new(500))
        .await;
    enqueue_catalog_refresh(&app.state).await.unwrap();
    app.run_jobs().await;

    sqlx::query("UPDATE import_jobs SET available_at = '2000-01-01'")
        .execute(&app.pool)
        .await
        .unwrap();
    app.run_jobs().await;

    assert_eq!(app.count_provider_calls("/api/index").await, 2);
}
