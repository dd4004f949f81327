//! Streams an uploaded scan to disk, and stores it once it is complete and valid.

use std::fs::File;
use std::io::{self, BufReader, Seek};
use std::path::Path;
use std::time::Instant;

use bytes::Bytes;
use futures_util::{Stream, TryStreamExt};
use imagesize::ImageType;
use tempfile::TempDir;
use tokio::io::AsyncWriteExt;

use super::changes::commit_change;
use super::content::{
    StoredText, commit_directory, create_staging_directory, delete_content, get_page_path,
    read_text, write_text,
};
use super::create_random_id;
use super::rate_limit::ClientKey;
use super::scan_quota::Reservation;
use super::scans::get_approval;
use crate::api::Approval;
use crate::error::{AppError, AppResult};
use crate::models::change::{Topic, begin_change};
use crate::models::mail_job::enqueue_job;
use crate::models::scan::{ScanRecord, find_scan, save_scan, sum_byte_counts};
use crate::publishing::scan_manifest::{ScanHeader, validate_manifest};
use crate::services::AppState;

const MAX_PAGE_MEGAPIXELS: usize = 110;
/// The file system block that even a tiny file takes.
const FILE_OVERHEAD_BYTE_COUNT: u64 = 4096;

/// Dropping it deletes what was written so far.
pub struct ScanUpload {
    directory: TempDir,
    reservation: Reservation,
    header: ScanHeader,
    received_page_count: u32,
}

/// Refuses an upload before its body is read, if the client is past its rate limit or the scan cannot fit.
pub async fn admit_upload(
    state: &AppState,
    client: ClientKey,
    declared_byte_count: u64,
) -> AppResult<()> {
    state
        .publisher
        .scan_upload_limit
        .count_request(client, Instant::now())?;
    let quota = &state.publisher.scan_quota;
    quota.set_stored_byte_count(sum_byte_counts(&state.pool).await?);
    quota.require_free_space(declared_byte_count)
}

impl ScanUpload {
    pub async fn start(
        state: &AppState,
        manifest: impl Stream<Item = AppResult<Bytes>>,
    ) -> AppResult<Self> {
        let directory = create_staging_directory(state).await?;
        let manifest_path = directory.path().join("manifest.json");
        let mut reservation = Reservation::new(state.publisher.scan_quota.clone());
        write_stream(&manifest_path, manifest, &mut reservation).await?;
        let _permit = state.publisher.manifest_permits.acquire().await;
        let task = tokio::task::spawn_blocking(move || {
            // From a reader, so that the file's bytes are not in memory beside the parsed text.
            let manifest = serde_json::from_reader(BufReader::new(File::open(&manifest_path)?))
                .map_err(|error| {
                    AppError::InvalidRequest(format!("manifest is invalid: {error}"))
                })?;
            std::fs::remove_file(manifest_path)?;
            let (header, sections) = validate_manifest(manifest)?;
            write_text(directory.path(), sections)?;
            Ok(Self {
                directory,
                reservation,
                header,
                received_page_count: 0,
            })
        });
        task.await?
    }

    pub async fn add_page(&mut self, image: impl Stream<Item = AppResult<Bytes>>) -> AppResult<()> {
        let page_index = self.received_page_count;
        self.received_page_count += 1;
        if self.received_page_count > self.header.page_count {
            return Err(self.create_page_count_error());
        }
        let path = get_page_path(self.directory.path(), page_index);
        write_stream(&path, image, &mut self.reservation).await?;
        tokio::task::spawn_blocking(move || validate_page(&path, page_index)).await?
    }

    /// Stores the scan unless the same or a higher revision is stored. Fails with `Conflict` if the same
    /// revision is stored with other text, to which the publisher's decision would not apply.
    pub async fn finish(self, state: &AppState) -> AppResult<Approval> {
        if self.received_page_count != self.header.page_count {
            return Err(self.create_page_count_error());
        }
        let mut transaction = begin_change(&state.pool, &[Topic::Scans]).await?;
        let previous = find_scan(&mut *transaction, &self.header.id).await?;
        if let Some(stored) = &previous
            && stored.revision >= self.header.revision
        {
            transaction.rollback().await?;
            if stored.revision == self.header.revision {
                self.require_stored_text(state, stored).await?;
            }
            return get_approval(state, &stored.id).await;
        }
        let Self {
            directory,
            reservation,
            header,
            ..
        } = self;
        let content_id = create_random_id();
        save_scan(
            &mut transaction,
            &header,
            &content_id,
            reservation.byte_count(),
        )
        .await?;
        // Another instance can have stored a scan since this upload was admitted.
        let stored_byte_count = sum_byte_counts(&mut *transaction).await?;
        reservation.commit(stored_byte_count)?;
        enqueue_job(&mut transaction, &header.id, header.revision).await?;
        // After the queries, so that a failed one leaves no directory behind.
        commit_directory(state, directory, &content_id).await?;
        commit_change(state, transaction).await?;
        if let Some(previous) = previous {
            delete_content(state, &previous.content_id).await;
        }
        get_approval(state, &header.id).await
    }

    async fn require_stored_text(&self, state: &AppState, stored: &ScanRecord) -> AppResult<()> {
        let directory = self.directory.path().to_owned();
        let titles = [stored.title.clone(), self.header.title.clone()];
        let _permit = state.publisher.manifest_permits.acquire().await;
        let is_equal = read_text(state, &stored.content_id, move |stored_text| {
            Ok(is_same_text(
                &stored_text,
                &StoredText::open(&directory)?,
                &titles,
            )?)
        });
        if is_equal.await? {
            return Ok(());
        }
        Err(AppError::Conflict(format!(
            "revision {} is stored with other text; send a higher revision",
            stored.revision
        )))
    }

    fn create_page_count_error(&self) -> AppError {
        AppError::InvalidRequest(format!(
            "pageCount is {}, but {} page fields were received",
            self.header.page_count, self.received_page_count
        ))
    }
}

/// Renaming a scan makes no new revision, and the app labels a section that has no heading with the title.
/// So two labels also match if they differ only as `titles` do.
fn is_same_text(left: &StoredText, right: &StoredText, titles: &[String; 2]) -> io::Result<bool> {
    if left.outline.len() != right.outline.len() {
        return Ok(false);
    }
    for (index, (left_entry, right_entry)) in left.outline.iter().zip(&right.outline).enumerate() {
        let [left_label, right_label] = [left_entry, right_entry]
            .map(|entry| entry.heading.label.as_deref().unwrap_or_default());
        let is_renamed = left_label
            .strip_prefix(&titles[0])
            .is_some_and(|suffix| right_label.strip_prefix(&titles[1]) == Some(suffix));
        if (left_label != right_label && !is_renamed)
            || left_entry.key != right_entry.key
            || left_entry.heading.group_label != right_entry.heading.group_label
            || left.read_paragraphs(index)? != right.read_paragraphs(index)?
        {
            return Ok(false);
        }
    }
    Ok(true)
}

async fn write_stream(
    path: &Path,
    chunks: impl Stream<Item = AppResult<Bytes>>,
    reservation: &mut Reservation,
) -> AppResult<()> {
    reservation.add_bytes(FILE_OVERHEAD_BYTE_COUNT)?;
    let mut file = tokio::fs::File::create(path).await?;
    let mut chunks = std::pin::pin!(chunks);
    while let Some(chunk) = chunks.try_next().await? {
        reservation.add_bytes(chunk.len() as u64)?;
        file.write_all(&chunk).await?;
    }
    file.flush().await?;
    Ok(file.sync_all().await?)
}

/// Reads the type and the size from the image's header. The declared type and file name are ignored.
fn validate_page(path: &Path, page_index: u32) -> AppResult<()> {
    let mut reader = BufReader::new(File::open(path)?);
    let image_type = imagesize::reader_type(&mut reader);
    reader.rewind()?;
    let (Ok(ImageType::Png | ImageType::Jpeg), Ok(size)) =
        (image_type, imagesize::reader_size(reader))
    else {
        return Err(AppError::UnsupportedFileType { page_index });
    };
    if size.width.saturating_mul(size.height) > MAX_PAGE_MEGAPIXELS * 1_000_000 {
        return Err(AppError::LimitExceeded(format!(
            "page at index {page_index} has {}x{} pixels; the limit is {MAX_PAGE_MEGAPIXELS} megapixels",
            size.width, size.height
        )));
    }
    Ok(())
}
