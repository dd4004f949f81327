//! The fields that several forms share, with their validation.

use askama::Template;
use serde::Deserialize;

use crate::error::AppResult;
use crate::models::publisher_category::CategoryRecord;
use crate::publishing::names::{Titles, normalize_name};
use crate::services::AppState;
use crate::services::publisher::books::BookDetails;
use crate::services::publisher::categories::list_categories;

const TOO_LONG: &str = "Use at most 200 characters.";

/// What was typed. A form without one of the fields leaves it empty.
#[derive(Default, Deserialize)]
#[serde(default)]
pub struct FormValues {
    pub title_en: String,
    pub title_he: String,
    pub category_id: String,
    /// The version of the book, or the revision of the scan, that the publisher sees.
    pub version: u32,
}

#[derive(Default)]
pub struct FormErrors {
    pub title_en: Option<&'static str>,
    pub title_he: Option<&'static str>,
    pub category_id: Option<&'static str>,
    pub file: Option<String>,
}

#[derive(Clone, Copy, PartialEq)]
pub enum BookFormKind {
    Upload,
    Edit,
    Replace,
    PublishScan,
}

/// The form posts to the page's own path.
#[derive(Template)]
#[template(path = "book_form.html")]
pub struct BookFormPage {
    kind: BookFormKind,
    cancel_path: String,
    categories: Vec<CategoryRecord>,
    pub values: FormValues,
    pub errors: FormErrors,
}

impl BookFormKind {
    fn heading(&self) -> &'static str {
        match self {
            Self::Upload => "Upload a book",
            Self::Edit => "Edit details",
            Self::Replace => "Replace the text",
            Self::PublishScan => "Publish as a book",
        }
    }

    fn tab(&self) -> &'static str {
        if *self == Self::PublishScan {
            "scans"
        } else {
            "books"
        }
    }
}

impl FormValues {
    pub fn from_titles(titles: Titles) -> Self {
        Self {
            title_en: titles.en,
            title_he: titles.he,
            ..Self::default()
        }
    }

    pub fn validate_titles(&self, errors: &mut FormErrors) -> Option<Titles> {
        let (en, he) = (
            normalize_name(&self.title_en),
            normalize_name(&self.title_he),
        );
        errors.title_en = en.is_none().then_some(TOO_LONG);
        errors.title_he = he.is_none().then_some(TOO_LONG);
        let titles = Titles { en: en?, he: he? };
        if titles.en.is_empty() && titles.he.is_empty() {
            errors.title_en = Some("Type a title in English, in Hebrew or in both.");
            return None;
        }
        Some(titles)
    }
}

impl FormErrors {
    pub fn is_empty(&self) -> bool {
        self.title_en
            .or(self.title_he)
            .or(self.category_id)
            .is_none()
            && self.file.is_none()
    }
}

impl BookFormPage {
    pub async fn load(
        state: &AppState,
        kind: BookFormKind,
        cancel_path: String,
        values: FormValues,
    ) -> AppResult<Self> {
        Ok(Self {
            kind,
            cancel_path,
            categories: list_categories(state).await?,
            values,
            errors: FormErrors::default(),
        })
    }

    /// Returns `None` and fills `errors` if a title or the category is invalid.
    pub fn validate_details(&mut self) -> Option<BookDetails> {
        let titles = self.values.validate_titles(&mut self.errors);
        let category = self
            .categories
            .iter()
            .find(|category| category.id == self.values.category_id);
        self.errors.category_id = category.is_none().then_some("Choose a category.");
        Some(BookDetails {
            titles: titles?,
            category_id: category?.id.clone(),
        })
    }
}
