use super::AppState;
use super::catalog::{get_catalog, require_book};
use super::outline::require_outline;
use crate::api::BookContents;
use crate::error::AppResult;
use crate::library::contents::build_contents;
use crate::provider::Priority;

pub async fn get_contents(state: &AppState, book_id: &str) -> AppResult<BookContents> {
    let catalog = get_catalog(state, Priority::Reader).await?;
    let book = require_book(&catalog, book_id)?;
    let outline = require_outline(state, &catalog, book).await?;
    Ok(build_contents(&catalog, book, &outline))
}
