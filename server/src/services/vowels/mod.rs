//! Serves sections with added vowels, and trains the model that adds them.

mod model_files;
pub mod training;
pub mod worker;

use std::mem::take;
use std::time::Duration;

use futures_util::{StreamExt, TryStreamExt, stream};
use sha2::{Digest, Sha256};

use self::model_files::load_model;
use super::AppState;
use super::publisher::{library, scans};
use super::section::get_section;
use crate::api::{BilingualText, Section, TextSpan, VowelizeRequest};
use crate::error::{AppError, AppResult};
use crate::library::vowels::{StyledText, vowelize_layer};
use crate::models::vowelized_layer::{LayerKey, find_layer, save_layer};
use crate::models::vowelizer_model::find_model;
use crate::publishing::scan_manifest::is_scan_id;
use crate::text::slug::extract_book_id;

const MODEL_NOT_READY: AppError = AppError::ModelNotReady {
    retry_after: Duration::from_secs(10),
};
const CONCURRENT_LAYER_COUNT: usize = 4;

/// One Hebrew text of a section. A heading has no spans.
struct TextSlot<'a> {
    text: &'a mut String,
    spans: Option<&'a mut Vec<TextSpan>>,
}

pub(crate) async fn vowelize_section(
    state: &AppState,
    request: &VowelizeRequest,
) -> AppResult<Section> {
    let mut section = load_section(state, request).await?;
    let model = find_model(&state.pool).await?.ok_or(MODEL_NOT_READY)?;
    let updates: Vec<_> = list_layers(&mut section)
        .into_iter()
        .map(|(commentator_id, slots)| {
            update_layer(state, request, commentator_id, &model.sha256, slots)
        })
        .collect();
    stream::iter(updates)
        .buffer_unordered(CONCURRENT_LAYER_COUNT)
        .try_collect::<()>()
        .await?;
    Ok(section)
}

async fn load_section(state: &AppState, request: &VowelizeRequest) -> AppResult<Section> {
    let VowelizeRequest {
        book_id,
        section_id,
        commentator_ids,
    } = request;
    if extract_book_id(section_id) != book_id {
        return Err(AppError::NotFound {
            resource: "section",
            id: section_id.clone(),
        });
    }
    if is_scan_id(book_id) {
        return scans::get_approved_section(state, book_id, section_id).await;
    }
    if library::is_publisher_id(book_id) {
        return library::get_section(state, section_id).await;
    }
    let commentator_ids: Vec<&str> = commentator_ids.iter().map(String::as_str).collect();
    let loaded = get_section(state, section_id, &commentator_ids).await?;
    // The app keeps the result for offline use, so it must have every layer.
    loaded.layer_error.map_or(Ok(loaded.section), Err)
}

/// Lists the texts of the book itself under an empty commentator id, and those of each commentary.
fn list_layers(section: &mut Section) -> Vec<(&str, Vec<TextSlot<'_>>)> {
    let mut base_slots = Vec::new();
    for paragraph in &mut section.paragraphs {
        base_slots.extend(
            paragraph
                .heading_he
                .as_mut()
                .map(|text| TextSlot { text, spans: None }),
        );
        base_slots.extend(find_slot(&mut paragraph.text));
    }
    base_slots.extend(
        section
            .quoted_verses
            .iter_mut()
            .filter_map(|verse| find_slot(&mut verse.text)),
    );
    let mut layers = vec![("", base_slots)];
    for commentary in &mut section.commentaries {
        let slots = commentary
            .comments
            .iter_mut()
            .filter_map(|comment| find_slot(&mut comment.text));
        layers.push((&commentary.commentator_id, slots.collect()));
    }
    layers
}

fn find_slot(text: &mut BilingualText) -> Option<TextSlot<'_>> {
    Some(TextSlot {
        text: text.text_he.as_mut()?,
        spans: Some(&mut text.spans_he),
    })
}

async fn update_layer(
    state: &AppState,
    request: &VowelizeRequest,
    commentator_id: &str,
    model_sha256: &str,
    mut slots: Vec<TextSlot<'_>>,
) -> AppResult<()> {
    let take_text = |slot: &mut TextSlot| StyledText {
        text: take(slot.text),
        spans: slot.spans.as_deref_mut().map(take).unwrap_or_default(),
    };
    let sources: Vec<StyledText> = slots.iter_mut().map(take_text).collect();
    let source_json = serde_json::to_vec(&sources).map_err(std::io::Error::from)?;
    let key = LayerKey {
        book_id: &request.book_id,
        section_id: &request.section_id,
        commentator_id,
        source_sha256: &hex::encode(Sha256::digest(source_json)),
        model_sha256,
    };
    for (slot, result) in slots
        .into_iter()
        .zip(get_vowelized_texts(state, &key, sources).await?)
    {
        *slot.text = result.text;
        if let Some(spans) = slot.spans {
            *spans = result.spans;
        }
    }
    Ok(())
}

async fn get_vowelized_texts(
    state: &AppState,
    key: &LayerKey<'_>,
    sources: Vec<StyledText>,
) -> AppResult<Vec<StyledText>> {
    if let Some(texts) = find_layer(&state.pool, key).await? {
        return Ok(texts);
    }
    let model = load_model(state, key.model_sha256).await?;
    let _permit = state.vowelizer_permits.acquire().await;
    let texts = tokio::task::spawn_blocking(move || vowelize_layer(&model, sources)).await?;
    if let Err(error) = save_layer(&state.pool, key, &texts).await {
        tracing::warn!(%error, "cannot cache the vowelled layer");
    }
    Ok(texts)
}
