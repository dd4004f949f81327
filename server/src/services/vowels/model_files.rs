//! The model files in the data directory, each named by its SHA-256.

use std::fs::{self, File};
use std::io::{self, BufReader, BufWriter, ErrorKind};
use std::path::{Path, PathBuf};
use std::sync::Arc;

use nekudot_vowelizer::Model;
use sha2::{Digest, Sha256};
use tempfile::NamedTempFile;

use super::MODEL_NOT_READY;
use crate::error::{AppError, AppResult};
use crate::services::AppState;

pub fn get_model_directory(data_directory: &Path) -> PathBuf {
    data_directory.join("vowelizer")
}

/// Reads the model on first use. The worker trains another if its file is missing or was corrupt.
pub async fn load_model(state: &AppState, sha256: &str) -> AppResult<Arc<Model>> {
    let path = get_model_directory(&state.data_directory).join(sha256);
    let load = async {
        // Frees a replaced model first, so that two are not in memory together.
        state.vowelizer_cache.invalidate_all();
        state.vowelizer_cache.run_pending_tasks().await;
        let source = path.clone();
        match tokio::task::spawn_blocking(move || read_model(&source)).await? {
            Err(error) if error.kind() == ErrorKind::NotFound => Err(MODEL_NOT_READY),
            Err(error) if error.kind() == ErrorKind::InvalidData => {
                tracing::warn!(%error, sha256, "deleting a corrupt vowelizer model");
                tokio::fs::remove_file(&path).await?;
                Err(MODEL_NOT_READY)
            }
            result => result.map(Arc::new).map_err(AppError::from),
        }
    };
    Ok(state
        .vowelizer_cache
        .try_get_with_by_ref(sha256, load)
        .await?)
}

fn read_model(path: &Path) -> io::Result<Model> {
    Model::read_from(&mut BufReader::new(File::open(path)?))
}

/// Returns the SHA-256 of the file, which gets that name only once it is complete.
pub fn write_model(directory: &Path, model: &Model) -> io::Result<String> {
    fs::create_dir_all(directory)?;
    let file = NamedTempFile::new_in(directory)?;
    model.write_to(&mut BufWriter::new(file.as_file()))?;
    file.as_file().sync_all()?;
    let mut hasher = Sha256::new();
    io::copy(&mut file.reopen()?, &mut hasher)?;
    let sha256 = hex::encode(hasher.finalize());
    file.persist(directory.join(&sha256))?;
    Ok(sha256)
}

/// Deletes replaced models and the partial files of interrupted runs. The caller holds the training lock.
pub async fn delete_other_files(directory: &Path, kept_names: &[String]) -> io::Result<()> {
    let mut entries = tokio::fs::read_dir(directory).await?;
    while let Some(entry) = entries.next_entry().await? {
        if !kept_names.iter().any(|name| entry.file_name() == **name) {
            tokio::fs::remove_file(entry.path()).await?;
        }
    }
    Ok(())
}
