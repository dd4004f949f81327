//! Loads and imports the links of passages.

use std::sync::Arc;

use futures_util::future::try_join_all;

use super::AppState;
use super::paragraphs::BaseSection;
use super::queue::request_import;
use crate::error::AppResult;
use crate::library::links::{Link, LinkKind};
use crate::library::outline::{Outline, PassageLocation};
use crate::models::job::{JobKind, JobPriority};
use crate::models::links::{find_links, save_links};
use crate::provider::Priority;

/// Returns the links of each passage of `base`.
pub async fn list_section_links(
    state: &AppState,
    base: &BaseSection<'_>,
    kind: LinkKind,
) -> AppResult<Vec<Arc<Vec<Link>>>> {
    try_join_all(
        base.section
            .passages
            .iter()
            .map(|location| get_links(state, base, location, kind)),
    )
    .await
}

pub async fn import_links(
    state: &AppState,
    outline: &Outline,
    location: &PassageLocation,
    kind: LinkKind,
    priority: Priority,
) -> AppResult<Vec<Link>> {
    let reference = outline.format_passage_reference(location);
    let links = kind.select_links(
        state
            .provider
            .fetch_links(&reference, kind.categories(), priority)
            .await?,
    );
    save_links(&state.pool, &location.id, kind, &links).await?;
    Ok(links)
}

async fn get_links(
    state: &AppState,
    base: &BaseSection<'_>,
    location: &PassageLocation,
    kind: LinkKind,
) -> AppResult<Arc<Vec<Link>>> {
    let load = async {
        let (links, needs_import) = match find_links(&state.pool, &location.id, kind).await? {
            Some(stored) => (stored.body.0, stored.is_stale),
            None => (
                import_links(state, base.outline, location, kind, Priority::Reader).await?,
                true,
            ),
        };
        if needs_import {
            let job_kind = match kind {
                LinkKind::Verse => JobKind::VerseLinks,
                LinkKind::Commentary => JobKind::CommentaryLinks,
            };
            request_import(state, job_kind, base.book.id(), JobPriority::Links).await;
        }
        AppResult::Ok(Arc::new(links))
    };
    Ok(state
        .link_cache
        .try_get_with((location.id.clone(), kind), load)
        .await?)
}
