//! Writes and deletes the files of the publisher's books: their text and their download.

use super::content::{
    commit_directory, create_staging_directory, delete_content, read_text, write_text,
};
use super::create_random_id;
use crate::error::AppResult;
use crate::library::block_file::{BlockFileWriter, CONTENTS_KEY};
use crate::models::publisher_book::{BookRecord, find_book};
use crate::publishing::numbering::assign_keys;
use crate::publishing::presentation::{build_contents, build_section};
use crate::publishing::text::TextSection;
use crate::services::AppState;
use crate::services::download::files::{delete_file, write_file};

/// Numbers `sections` to agree with the text of `previous`, stores them and returns their content id.
pub async fn store_sections(
    state: &AppState,
    mut sections: Vec<TextSection>,
    previous: Option<&BookRecord>,
) -> AppResult<String> {
    let previous_outline = match previous {
        Some(book) => read_text(state, &book.content_id, |text| Ok(text.outline)).await?,
        None => Vec::new(),
    };
    let directory = create_staging_directory(state).await?;
    let path = directory.path().to_owned();
    tokio::task::spawn_blocking(move || {
        assign_keys(&mut sections, &previous_outline);
        write_text(&path, sections)
    })
    .await??;
    let content_id = create_random_id();
    commit_directory(state, directory, &content_id).await?;
    Ok(content_id)
}

/// Writes the download file of `book` and records it there, which marks the book as published.
pub async fn build_download(state: &AppState, book: &mut BookRecord) -> AppResult<()> {
    let summary = book.to_summary();
    let bytes = read_text(state, &book.content_id, move |text| {
        let mut writer = BlockFileWriter::default();
        writer.add_document(CONTENTS_KEY, &build_contents(&summary, &text.outline))?;
        writer.close_block()?;
        for index in 0..text.outline.len() {
            let section =
                build_section(&summary, &text.outline, index, text.read_paragraphs(index)?);
            writer.add_document(&section.id, &section)?;
        }
        Ok(writer.into_bytes()?)
    })
    .await?;
    book.download_byte_count = u32::try_from(bytes.len()).map_err(std::io::Error::other)?;
    book.download_sha256 = Some(write_file(state, bytes).await?);
    Ok(())
}

/// Deletes each file of `previous` and `next` that the stored row does not name. That is the old files
/// after a successful change, and the new ones after a failed change.
pub async fn delete_unused_files(
    state: &AppState,
    previous: Option<&BookRecord>,
    next: &BookRecord,
) -> AppResult<()> {
    let stored = find_book(&state.pool, &next.id).await?;
    let used_content_ids: Vec<&String> = stored.iter().flat_map(list_content_ids).collect();
    let used_sha256 = stored
        .as_ref()
        .and_then(|book| book.download_sha256.as_ref());
    for book in previous.into_iter().chain([next]) {
        for content_id in list_content_ids(book) {
            if !used_content_ids.contains(&content_id) {
                delete_content(state, content_id).await;
            }
        }
        if let Some(sha256) = &book.download_sha256
            && used_sha256 != Some(sha256)
        {
            delete_file(state, sha256).await?;
        }
    }
    Ok(())
}

fn list_content_ids(book: &BookRecord) -> Vec<&String> {
    [&book.content_id]
        .into_iter()
        .chain(&book.replacement_id)
        .collect()
}
