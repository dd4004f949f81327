use nekudot_server::services::vowels::training::TrainingOutcome;
use nekudot_server::services::vowels::worker::{TrainingPlanner, TrainingStatus};
use sqlx::MySqlPool;

use super::{build_library, delete_model_files, start_trained_app, train_model};
use crate::support::TestApp;

#[sqlx::test]
async fn first_training_waits_for_its_books(pool: MySqlPool) {
    let app = TestApp::start(pool, &build_library()).await;
    app.get_json("/books").await;
    let mut planner = TrainingPlanner::default();

    let status_before = planner.check_status(&app.state).await.unwrap();
    app.run_jobs().await;
    let status_after = planner.check_status(&app.state).await.unwrap();

    assert_eq!(
        (status_before, status_after),
        (TrainingStatus::WaitingForImport, TrainingStatus::Due)
    );
}

#[sqlx::test]
async fn training_is_due_again_once_the_library_has_grown(pool: MySqlPool) {
    let app = start_trained_app(pool).await;
    let mut planner = TrainingPlanner::default();

    let status_before = planner.check_status(&app.state).await.unwrap();
    app.get_json("/sections/berakhot.2a").await;
    let status_after = planner.check_status(&app.state).await.unwrap();

    assert_eq!(
        (status_before, status_after),
        (TrainingStatus::Current, TrainingStatus::Due)
    );
}

#[sqlx::test]
async fn lost_model_file_is_trained_again(pool: MySqlPool) {
    let app = start_trained_app(pool).await;
    delete_model_files(&app);
    let mut planner = TrainingPlanner::default();
    planner.check_status(&app.state).await.unwrap();
    app.run_jobs().await;

    assert_eq!(
        planner.check_status(&app.state).await.unwrap(),
        TrainingStatus::Due
    );
}

#[sqlx::test]
async fn training_deletes_the_file_of_an_interrupted_run(pool: MySqlPool) {
    let app = start_trained_app(pool).await;
    let partial_path = app.data_directory.path().join("vowelizer/.tmp123");
    std::fs::write(&partial_path, "partial").unwrap();

    train_model(&app).await;

    assert!(!partial_path.exists());
}

#[sqlx::test]
async fn only_one_process_trains_at_a_time(pool: MySqlPool) {
    let app = TestApp::start(pool.clone(), &[]).await;
    let mut connection = pool.acquire().await.unwrap().detach();
    let lock_query = sqlx::query("DO GET_LOCK(SHA2(CONCAT(DATABASE(), '/vowelizer'), 256), 0)");
    lock_query.execute(&mut connection).await.unwrap();

    assert_eq!(train_model(&app).await, TrainingOutcome::AlreadyRunning);
}

#[sqlx::test]
async fn library_without_vowels_gives_no_model(pool: MySqlPool) {
    let app = TestApp::start(pool, &build_library()).await;
    app.get_json("/sections/berakhot.2a").await;

    assert_eq!(train_model(&app).await, TrainingOutcome::NoVowelledText);
}
