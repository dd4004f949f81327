//! Changes the publisher's categories.

use std::collections::HashMap;

use serde::Deserialize;
use sqlx::MySqlExecutor;

use super::changes::commit_change;
use super::library::create_public_id;
use crate::error::{AppError, AppResult};
use crate::models::change::{Topic, begin_change};
use crate::models::publisher_book::{BookRecord, list_books};
use crate::models::publisher_category::{self as model, CategoryRecord};
use crate::publishing::names::Titles;
use crate::services::AppState;

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum Direction {
    Up,
    Down,
}

pub async fn list_categories(state: &AppState) -> AppResult<Vec<CategoryRecord>> {
    Ok(model::list_categories(&state.pool).await?)
}

/// Lists every category in order, each with its books.
pub async fn group_books_by_category(
    state: &AppState,
) -> AppResult<Vec<(CategoryRecord, Vec<BookRecord>)>> {
    let mut books_by_category_id: HashMap<String, Vec<BookRecord>> = HashMap::new();
    for book in list_books(&state.pool).await? {
        books_by_category_id
            .entry(book.category_id.clone())
            .or_default()
            .push(book);
    }
    let groups = list_categories(state).await?.into_iter().map(|category| {
        let books = books_by_category_id.remove(&category.id);
        (category, books.unwrap_or_default())
    });
    Ok(groups.collect())
}

pub async fn get_category(state: &AppState, id: &str) -> AppResult<CategoryRecord> {
    require_category(&state.pool, id).await
}

pub async fn create_category(state: &AppState, titles: Titles) -> AppResult<()> {
    let mut transaction = begin_change(&state.pool, &[Topic::Library]).await?;
    let categories = model::list_categories(&mut *transaction).await?;
    let position = categories
        .last()
        .map_or(0, |category| category.position + 1);
    let category = CategoryRecord {
        id: create_public_id(),
        titles,
        position,
    };
    model::save_category(&mut transaction, &category).await?;
    Ok(commit_change(state, transaction).await?)
}

pub async fn rename_category(state: &AppState, id: &str, titles: Titles) -> AppResult<()> {
    let mut transaction = begin_change(&state.pool, &[Topic::Library]).await?;
    let category = require_category(&mut *transaction, id).await?;
    model::save_category(&mut transaction, &CategoryRecord { titles, ..category }).await?;
    Ok(commit_change(state, transaction).await?)
}

/// Swaps the category with its neighbour. Does nothing at either end of the list.
pub async fn move_category(state: &AppState, id: &str, direction: Direction) -> AppResult<()> {
    let mut transaction = begin_change(&state.pool, &[Topic::Library]).await?;
    let mut category = require_category(&mut *transaction, id).await?;
    let mut others = model::list_categories(&mut *transaction).await?.into_iter();
    let neighbor = match direction {
        Direction::Up => others.rfind(|other| other.position < category.position),
        Direction::Down => others.find(|other| other.position > category.position),
    };
    if let Some(mut neighbor) = neighbor {
        std::mem::swap(&mut category.position, &mut neighbor.position);
        model::save_category(&mut transaction, &category).await?;
        model::save_category(&mut transaction, &neighbor).await?;
    }
    Ok(commit_change(state, transaction).await?)
}

/// Fails with `Conflict` while the category has a book.
pub async fn delete_category(state: &AppState, id: &str) -> AppResult<()> {
    let mut transaction = begin_change(&state.pool, &[Topic::Library]).await?;
    let category = require_category(&mut *transaction, id).await?;
    let books = list_books(&mut *transaction).await?;
    if books.iter().any(|book| book.category_id == category.id) {
        return Err(AppError::Conflict(format!("category {id:?} has books")));
    }
    model::delete_category(&mut transaction, &category.id).await?;
    Ok(commit_change(state, transaction).await?)
}

async fn require_category(executor: impl MySqlExecutor<'_>, id: &str) -> AppResult<CategoryRecord> {
    let category = model::find_category(executor, id).await?;
    category.ok_or_else(|| AppError::NotFound {
        resource: "category",
        id: id.to_owned(),
    })
}
