//! Trains the model from the provider's stored texts.

use std::path::Path;

use nekudot_vowelizer::{Corpus, train_model};
use sqlx::MySqlPool;

use super::model_files::{delete_other_files, get_model_directory, write_model};
use crate::error::AppResult;
use crate::library::catalog::Catalog;
use crate::library::genre::classify_genre;
use crate::models::catalog::find_catalog;
use crate::models::passage::{count_segments, find_passage, list_shuffled_passages};
use crate::models::vowelizer_model::{
    ModelRecord, acquire_training_lock, list_model_hashes, release_training_lock, save_model,
};

#[derive(Debug, PartialEq)]
pub enum TrainingOutcome {
    Trained {
        word_count: usize,
    },
    NoVowelledText,
    /// Another process holds the training lock.
    AlreadyRunning,
}

/// Replaces the model. An interrupted run changes nothing.
pub async fn train_vowelizer(
    pool: &MySqlPool,
    data_directory: &Path,
) -> AppResult<TrainingOutcome> {
    let Some(lock) = acquire_training_lock(pool).await? else {
        return Ok(TrainingOutcome::AlreadyRunning);
    };
    let outcome = replace_model(pool, data_directory).await?;
    release_training_lock(lock).await?;
    Ok(outcome)
}

async fn replace_model(pool: &MySqlPool, data_directory: &Path) -> AppResult<TrainingOutcome> {
    let source_segment_count = count_segments(pool).await?;
    let corpus = collect_corpus(pool).await?;
    let word_count = corpus.word_count();
    let directory = get_model_directory(data_directory);
    let output_directory = directory.clone();
    let train = move || train_model(corpus).map(|model| write_model(&output_directory, &model));
    let Some(sha256) = tokio::task::spawn_blocking(train).await?.transpose()? else {
        return Ok(TrainingOutcome::NoVowelledText);
    };
    save_model(
        pool,
        &ModelRecord {
            sha256,
            source_segment_count,
        },
    )
    .await?;
    delete_other_files(&directory, &list_model_hashes(pool).await?).await?;
    Ok(TrainingOutcome::Trained { word_count })
}

/// A genre with more text than the corpus takes is sampled from all its books.
async fn collect_corpus(pool: &MySqlPool) -> AppResult<Corpus> {
    let catalog = Catalog::new(find_catalog(pool).await?.unwrap_or_default());
    let mut passages = Vec::new();
    for (id, book_id) in list_shuffled_passages(pool).await? {
        if let Some(book) = catalog.find_book(&book_id) {
            passages.push((classify_genre(&book.summary.category_id), id));
        }
    }
    passages.sort_by_key(|&(genre, _)| genre);

    let mut corpus = Corpus::default();
    for (genre, id) in passages {
        if !corpus.is_full(genre)
            && let Some(passage) = find_passage(pool, &id).await?
        {
            let texts = passage
                .body
                .segments
                .iter()
                .filter_map(|segment| segment.text.text_he.as_ref());
            texts.for_each(|text| corpus.add_text(text, genre));
        }
    }
    Ok(corpus)
}
