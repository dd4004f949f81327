//! The immutable directories that hold a text and, for a scan, its page images.
//!
//! A directory is written under `staging/`, and moves to `content/` once it is complete. All names come
//! from the server, never from a request.

use std::collections::BTreeSet;
use std::fs::{self, File};
use std::io::{self, BufWriter, Write};
use std::os::unix::fs::FileExt;
use std::path::{Path, PathBuf};

use tempfile::TempDir;

use crate::error::AppResult;
use crate::publishing::text::{OutlineEntry, TextParagraph, TextSection};
use crate::services::AppState;

const OUTLINE_FILE_NAME: &str = "outline.json";
/// One line for each section: the JSON array of its paragraphs.
const PARAGRAPH_FILE_NAME: &str = "paragraphs.jsonl";

pub struct StoredText {
    pub outline: Vec<OutlineEntry>,
    paragraph_file: File,
}

impl StoredText {
    /// Blocks on the disk.
    pub(super) fn open(directory: &Path) -> io::Result<Self> {
        Ok(Self {
            outline: serde_json::from_slice(&fs::read(directory.join(OUTLINE_FILE_NAME))?)?,
            paragraph_file: File::open(directory.join(PARAGRAPH_FILE_NAME))?,
        })
    }

    /// Blocks on the disk.
    pub fn read_paragraphs(&self, index: usize) -> io::Result<Vec<TextParagraph>> {
        let entry = &self.outline[index];
        let mut bytes = vec![0; entry.byte_count];
        self.paragraph_file
            .read_exact_at(&mut bytes, entry.offset)?;
        Ok(serde_json::from_slice(&bytes)?)
    }
}

/// Opens the text of `content_id` and runs `read` on a thread that may block.
pub async fn read_text<T: Send + 'static>(
    state: &AppState,
    content_id: &str,
    read: impl FnOnce(StoredText) -> AppResult<T> + Send + 'static,
) -> AppResult<T> {
    let directory = get_content_directory(state, content_id);
    let task = tokio::task::spawn_blocking(move || read(StoredText::open(&directory)?));
    task.await?
}

/// Blocks on the disk.
pub(super) fn write_text(directory: &Path, sections: Vec<TextSection>) -> io::Result<()> {
    let mut writer = BufWriter::new(File::create(directory.join(PARAGRAPH_FILE_NAME))?);
    let mut outline = Vec::new();
    let mut offset = 0;
    for TextSection {
        key,
        heading,
        paragraphs,
    } in sections
    {
        let line = serde_json::to_string(&paragraphs)?;
        writeln!(writer, "{line}")?;
        let page_indexes: BTreeSet<u32> = paragraphs
            .iter()
            .filter_map(|paragraph| paragraph.page_index)
            .collect();
        outline.push(OutlineEntry {
            key,
            heading,
            paragraph_count: paragraphs.len(),
            page_indexes: page_indexes.into_iter().collect(),
            offset,
            byte_count: line.len(),
        });
        offset += line.len() as u64 + 1;
    }
    writer.into_inner()?.sync_all()?;

    let mut outline_file = File::create(directory.join(OUTLINE_FILE_NAME))?;
    outline_file.write_all(&serde_json::to_vec(&outline)?)?;
    outline_file.sync_all()
}

/// The directory is deleted when the result is dropped, unless `commit_directory` has moved it.
pub(super) async fn create_staging_directory(state: &AppState) -> io::Result<TempDir> {
    let parent = get_staging_root(state);
    tokio::fs::create_dir_all(&parent).await?;
    TempDir::new_in(parent)
}

/// Moves `staging` among the complete directories.
pub(super) async fn commit_directory(
    state: &AppState,
    staging: TempDir,
    content_id: &str,
) -> io::Result<()> {
    let root = get_content_root(state);
    let destination = root.join(content_id);
    tokio::task::spawn_blocking(move || {
        fs::create_dir_all(&root)?;
        File::open(staging.path())?.sync_all()?;
        fs::rename(staging.path(), destination)?;
        File::open(root)?.sync_all()
    })
    .await?
}

/// Logs a failure, because the row that named the directory is already gone.
pub(super) async fn delete_content(state: &AppState, content_id: &str) {
    match tokio::fs::remove_dir_all(get_content_directory(state, content_id)).await {
        Err(error) if error.kind() != io::ErrorKind::NotFound => {
            tracing::warn!(%error, content_id, "cannot delete a content directory");
        }
        _ => {}
    }
}

pub(super) fn get_page_path(directory: &Path, page_index: u32) -> PathBuf {
    directory.join(format!("page-{page_index}"))
}

pub(super) fn get_content_directory(state: &AppState, content_id: &str) -> PathBuf {
    get_content_root(state).join(content_id)
}

pub(super) fn get_staging_root(state: &AppState) -> PathBuf {
    state.data_directory.join("staging")
}

fn get_content_root(state: &AppState) -> PathBuf {
    state.data_directory.join("content")
}
