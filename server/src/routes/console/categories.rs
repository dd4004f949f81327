//! Adds, renames, orders and deletes the publisher's categories.

use askama::Template;
use axum::Form;
use axum::extract::{Path, Query, State};
use serde::Deserialize;

use super::forms::{FormErrors, FormValues};
use super::page::{
    DeletePage, Notice, NoticeQuery, PageResult, redirect_with_notice, render_invalid_form,
    render_page,
};
use crate::error::AppResult;
use crate::models::publisher_category::CategoryRecord;
use crate::services::AppState;
use crate::services::publisher::books::list_books;
use crate::services::publisher::categories::{self, Direction};

const CATEGORIES_PATH: &str = "/publisher/categories";

#[derive(Deserialize)]
pub struct MoveForm {
    direction: Direction,
}

#[derive(Template)]
#[template(path = "categories.html")]
struct CategoriesPage {
    notice: Option<Notice>,
    /// Each category with its book count.
    rows: Vec<(CategoryRecord, usize)>,
    values: FormValues,
    errors: FormErrors,
}

#[derive(Template)]
#[template(path = "category.html")]
struct CategoryPage {
    id: String,
    has_books: bool,
    values: FormValues,
    errors: FormErrors,
}

pub async fn show_categories(
    State(state): State<AppState>,
    Query(query): Query<NoticeQuery>,
) -> PageResult {
    render_page(CategoriesPage {
        notice: query.notice,
        rows: list_rows(&state).await?,
        values: FormValues::default(),
        errors: FormErrors::default(),
    })
}

pub async fn create_category(
    State(state): State<AppState>,
    Form(values): Form<FormValues>,
) -> PageResult {
    let mut errors = FormErrors::default();
    let Some(titles) = values.validate_titles(&mut errors) else {
        let rows = list_rows(&state).await?;
        return render_invalid_form(CategoriesPage {
            notice: None,
            rows,
            values,
            errors,
        });
    };
    categories::create_category(&state, titles).await?;
    redirect_with_notice(CATEGORIES_PATH, Notice::Saved)
}

pub async fn show_category(State(state): State<AppState>, Path(id): Path<String>) -> PageResult {
    render_page(load_category_page(&state, &id).await?)
}

pub async fn rename_category(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Form(values): Form<FormValues>,
) -> PageResult {
    let mut errors = FormErrors::default();
    let Some(titles) = values.validate_titles(&mut errors) else {
        return render_invalid_form(CategoryPage {
            values,
            errors,
            ..load_category_page(&state, &id).await?
        });
    };
    categories::rename_category(&state, &id, titles).await?;
    redirect_with_notice(CATEGORIES_PATH, Notice::Saved)
}

pub async fn move_category(
    State(state): State<AppState>,
    Path(id): Path<String>,
    Form(form): Form<MoveForm>,
) -> PageResult {
    categories::move_category(&state, &id, form.direction).await?;
    redirect_with_notice(CATEGORIES_PATH, Notice::Moved)
}

pub async fn show_delete(State(state): State<AppState>, Path(id): Path<String>) -> PageResult {
    let category = categories::get_category(&state, &id).await?;
    render_page(DeletePage {
        tab: "categories",
        noun: "category",
        name: category.titles.english_or_hebrew().to_owned(),
        consequence: "Only a category with no books can be deleted, so readers will see no change.",
        cancel_path: format!("{CATEGORIES_PATH}/{}", category.id),
        version: None,
    })
}

pub async fn delete_category(State(state): State<AppState>, Path(id): Path<String>) -> PageResult {
    categories::delete_category(&state, &id).await?;
    redirect_with_notice(CATEGORIES_PATH, Notice::Deleted)
}

async fn list_rows(state: &AppState) -> AppResult<Vec<(CategoryRecord, usize)>> {
    let groups = categories::group_books_by_category(state).await?;
    let rows = groups
        .into_iter()
        .map(|(category, books)| (category, books.len()));
    Ok(rows.collect())
}

async fn load_category_page(state: &AppState, id: &str) -> AppResult<CategoryPage> {
    let category = categories::get_category(state, id).await?;
    Ok(CategoryPage {
        has_books: list_books(state)
            .await?
            .iter()
            .any(|book| book.category_id == category.id),
        id: category.id,
        values: FormValues::from_titles(category.titles),
        errors: FormErrors::default(),
    })
}
