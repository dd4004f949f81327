mod endpoint;
mod training;

use nekudot_server::services::vowels::training::{TrainingOutcome, train_vowelizer};
use serde_json::json;
use sqlx::MySqlPool;

use crate::support::library::{build_rashi_on_genesis, build_tanakh_book, build_tractate};
use crate::support::{BookFixture, TestApp};

const VERSE: &str = "יוֹם רִאשׁוֹן וְיוֹם שֵׁנִי";

fn build_library() -> [BookFixture; 3] {
    let mut rashi = build_rashi_on_genesis();
    rashi.versions.clear();
    [
        build_tanakh_book("Genesis", "בראשית")
            .with_hebrew(json!([[VERSE, "שני י\u{5B9}\u{591}ום"]])),
        rashi.with_hebrew(json!([[["😀 יום <b>ראשון</b> וכו׳"]]])),
        build_tractate().with_hebrew(json!([[], [], ["יום שני"]])),
    ]
}

async fn train_model(app: &TestApp) -> TrainingOutcome {
    train_vowelizer(&app.pool, app.data_directory.path())
        .await
        .unwrap()
}

async fn prepare_model(app: &TestApp) {
    app.get_json("/sections/genesis.1").await;
    train_model(app).await;
}

async fn start_trained_app(pool: MySqlPool) -> TestApp {
    let app = TestApp::start(pool, &build_library()).await;
    prepare_model(&app).await;
    app
}

fn delete_model_files(app: &TestApp) {
    std::fs::remove_dir_all(app.data_directory.path().join("vowelizer")).unwrap();
}
