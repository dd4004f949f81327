//! Imports the training books, and starts the training when there is no model or the library has grown.

use std::time::Duration;

use nekudot_vowelizer::Genre;
use tokio::process::Command;

use super::model_files::get_model_directory;
use crate::error::{AppError, AppResult};
use crate::library::catalog::BookRecord;
use crate::library::genre::classify_genre;
use crate::models::catalog::has_catalog;
use crate::models::job::{JobKind, JobPriority, enqueue_job, has_pending_job};
use crate::models::passage::count_segments;
use crate::models::vowelizer_model::{ModelRecord, find_model};
use crate::provider::Priority;
use crate::services::AppState;
use crate::services::catalog::get_catalog;

const IMPORT_POLL_INTERVAL: Duration = Duration::from_secs(1);
const MODEL_POLL_INTERVAL: Duration = Duration::from_secs(60);
/// The growth of the stored library after which the model is trained again.
const RETRAINING_GROWTH: f64 = 1.5;
/// Prefixes of the ids of the vowelled books that the first model needs, besides Tanakh and Mishnah.
const TRAINING_ID_PREFIXES: [&str; 11] = [
    "onkelos-",
    "berakhot",
    "shabbat",
    "pesachim",
    "bava-metzia",
    "rashi-on-genesis",
    "rashi-on-exodus",
    "rashi-on-leviticus",
    "shulchan-arukh-orach-chayim",
    "mishneh-torah-repentance",
    "mishneh-torah-foundations-of-the-torah",
];

#[derive(Debug, PartialEq)]
pub enum TrainingStatus {
    WaitingForImport,
    Due,
    Current,
}

/// Trains in a child process, which returns its memory when it ends and does not delay a shutdown.
pub async fn run_worker(state: AppState, database_url: String) {
    let mut planner = TrainingPlanner::default();
    loop {
        let result = match planner.check_status(&state).await {
            Ok(TrainingStatus::WaitingForImport) => {
                tokio::time::sleep(IMPORT_POLL_INTERVAL).await;
                continue;
            }
            Ok(TrainingStatus::Due) => run_training_process(&state, &database_url).await,
            Ok(TrainingStatus::Current) => Ok(()),
            Err(error) => Err(error),
        };
        if let Err(error) = result {
            tracing::warn!(%error, "cannot train the vowelizer");
        }
        tokio::time::sleep(MODEL_POLL_INTERVAL).await;
    }
}

async fn run_training_process(state: &AppState, database_url: &str) -> AppResult<()> {
    let status = Command::new(std::env::current_exe()?)
        .arg("train-vowelizer")
        .env("DATABASE_URL", database_url)
        .env("DATA_DIRECTORY", &*state.data_directory)
        .kill_on_drop(true)
        .status()
        .await?;
    if !status.success() {
        return Err(AppError::Internal(format!(
            "train-vowelizer failed with {status}"
        )));
    }
    Ok(())
}

#[derive(Default)]
pub struct TrainingPlanner {
    has_queued_imports: bool,
}

impl TrainingPlanner {
    /// The first call that finds a catalogue and no model queues the import of the training books.
    pub async fn check_status(&mut self, state: &AppState) -> AppResult<TrainingStatus> {
        if let Some(model) = find_stored_model(state).await? {
            let threshold = RETRAINING_GROWTH * model.source_segment_count as f64;
            let has_grown = count_segments(&state.pool).await? as f64 >= threshold;
            return Ok(if has_grown {
                TrainingStatus::Due
            } else {
                TrainingStatus::Current
            });
        }
        if !self.has_queued_imports && has_catalog(&state.pool).await? {
            enqueue_training_books(state).await?;
            self.has_queued_imports = true;
        }
        if !self.has_queued_imports
            || has_pending_job(&state.pool, JobPriority::TrainingText).await?
        {
            return Ok(TrainingStatus::WaitingForImport);
        }
        Ok(TrainingStatus::Due)
    }
}

async fn find_stored_model(state: &AppState) -> AppResult<Option<ModelRecord>> {
    let Some(model) = find_model(&state.pool).await? else {
        return Ok(None);
    };
    let path = get_model_directory(&state.data_directory).join(&model.sha256);
    Ok(tokio::fs::try_exists(path).await?.then_some(model))
}

async fn enqueue_training_books(state: &AppState) -> AppResult<()> {
    let catalog = get_catalog(state, Priority::Background).await?;
    for book in catalog.books().iter().filter(|book| is_training_book(book)) {
        enqueue_job(
            &state.pool,
            JobKind::Text,
            book.id(),
            JobPriority::TrainingText,
        )
        .await?;
    }
    Ok(())
}

fn is_training_book(book: &BookRecord) -> bool {
    book.is_tanakh
        || classify_genre(&book.summary.category_id) == Genre::Mishnah
        || TRAINING_ID_PREFIXES
            .iter()
            .any(|prefix| book.id().starts_with(prefix))
}
