//! The download files in the data directory, each named by its SHA-256.

use std::io::{self, Write};
use std::path::PathBuf;

use sha2::{Digest, Sha256};
use tempfile::NamedTempFile;

use crate::error::{AppError, AppResult};
use crate::services::AppState;

const SHA256_DIGIT_COUNT: usize = 64;

/// Returns the path of an existing file. `sha256` can be any text from a request.
pub async fn require_file_path(state: &AppState, sha256: &str) -> AppResult<PathBuf> {
    let is_sha256 =
        sha256.len() == SHA256_DIGIT_COUNT && sha256.bytes().all(|byte| byte.is_ascii_hexdigit());
    let path = get_directory(state).join(sha256);
    if is_sha256 && tokio::fs::try_exists(&path).await? {
        return Ok(path);
    }
    Err(AppError::NotFound {
        resource: "download",
        id: sha256.to_owned(),
    })
}

pub(super) async fn is_file_intact(state: &AppState, sha256: &str, byte_count: u32) -> bool {
    tokio::fs::metadata(get_directory(state).join(sha256))
        .await
        .is_ok_and(|metadata| metadata.len() == u64::from(byte_count))
}

/// Returns the SHA-256 of `bytes`. The file gets that name only once it is complete.
pub async fn write_file(state: &AppState, bytes: Vec<u8>) -> io::Result<String> {
    let directory = get_directory(state);
    tokio::task::spawn_blocking(move || {
        let sha256 = hex::encode(Sha256::digest(&bytes));
        std::fs::create_dir_all(&directory)?;
        let mut file = NamedTempFile::new_in(&directory)?;
        file.write_all(&bytes)?;
        file.as_file().sync_all()?;
        file.persist(directory.join(&sha256))?;
        Ok(sha256)
    })
    .await?
}

pub async fn delete_file(state: &AppState, sha256: &str) -> io::Result<()> {
    match tokio::fs::remove_file(get_directory(state).join(sha256)).await {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
        result => result,
    }
}

fn get_directory(state: &AppState) -> PathBuf {
    state.data_directory.join("downloads")
}
