//! Validates the manifest of an uploaded scan.

use std::collections::HashSet;
use std::sync::LazyLock;

use regex::Regex;

use super::names::{MAX_NAME_LENGTH, normalize_name};
use super::text::{Heading, MAX_SECTION_COUNT, TextParagraph, TextSection};
use crate::api::{ScanLanguage, ScanManifest, ScanSection};
use crate::error::{AppError, AppResult};
use crate::text::compile_regex;

const MAX_PAGE_COUNT: u32 = 2000;

static SCAN_ID: LazyLock<Regex> =
    LazyLock::new(|| compile_regex("^scan-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"));
static SECTION_KEY: LazyLock<Regex> = LazyLock::new(|| compile_regex("^[A-Za-z0-9._-]{1,100}$"));

/// A valid manifest without its text.
pub struct ScanHeader {
    pub id: String,
    pub revision: u32,
    pub title: String,
    pub language: ScanLanguage,
    pub page_count: u32,
}

pub fn is_scan_id(id: &str) -> bool {
    SCAN_ID.is_match(id)
}

pub fn validate_manifest(manifest: ScanManifest) -> AppResult<(ScanHeader, Vec<TextSection>)> {
    let header = ScanHeader {
        title: validate_name("title", &manifest.title)?.unwrap_or_default(),
        id: manifest.book_id,
        revision: manifest.revision,
        language: manifest.language,
        page_count: manifest.page_count,
    };
    require_condition(
        is_scan_id(&header.id),
        "bookId must be scan- and a lower-case UUID",
    )?;
    require_condition(header.revision >= 1, "revision must be at least 1")?;
    require_condition(!header.title.is_empty(), "title must not be blank")?;
    require_condition(header.page_count >= 1, "pageCount must be at least 1")?;
    if header.page_count > MAX_PAGE_COUNT {
        let message = format!(
            "pageCount is {}; the limit is {MAX_PAGE_COUNT}",
            header.page_count
        );
        return Err(AppError::LimitExceeded(message));
    }
    if manifest.sections.len() > MAX_SECTION_COUNT {
        let section_count = manifest.sections.len();
        let message =
            format!("sections has {section_count} items; the limit is {MAX_SECTION_COUNT}");
        return Err(AppError::LimitExceeded(message));
    }

    let sections = manifest
        .sections
        .into_iter()
        .map(|section| validate_section(&header, section));
    let sections = sections.collect::<AppResult<Vec<_>>>()?;
    let keys: HashSet<&str> = sections
        .iter()
        .map(|section| section.key.as_str())
        .collect();
    require_condition(keys.len() == sections.len(), "section ids must be unique")?;
    Ok((header, sections))
}

fn validate_section(header: &ScanHeader, section: ScanSection) -> AppResult<TextSection> {
    let key = section
        .id
        .strip_prefix(&format!("{}.", header.id))
        .unwrap_or_default();
    require_condition(
        SECTION_KEY.is_match(key),
        "a section id must be bookId, a dot and up to 100 of A-Z a-z 0-9 . _ -",
    )?;
    require_condition(
        section
            .paragraphs
            .iter()
            .all(|paragraph| paragraph.page_index < header.page_count),
        "pageIndex must be less than pageCount",
    )?;
    Ok(TextSection {
        key: key.to_owned(),
        heading: Heading {
            group_label: validate_name("groupLabel", &section.group_label.unwrap_or_default())?,
            label: validate_name("label", &section.label)?,
            part_index: 0,
        },
        paragraphs: section
            .paragraphs
            .into_iter()
            .map(|paragraph| TextParagraph {
                text: paragraph.text,
                spans: Vec::new(),
                page_index: Some(paragraph.page_index),
            })
            .collect(),
    })
}

/// Returns `None` for a blank name.
fn validate_name(field_name: &str, name: &str) -> AppResult<Option<String>> {
    let name = normalize_name(name).ok_or_else(|| {
        AppError::LimitExceeded(format!(
            "{field_name} exceeds the limit of {MAX_NAME_LENGTH} characters"
        ))
    })?;
    Ok(Some(name).filter(|name| !name.is_empty()))
}

fn require_condition(is_valid: bool, message: &str) -> AppResult<()> {
    if is_valid {
        Ok(())
    } else {
        Err(AppError::InvalidRequest(message.to_owned()))
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::property_config::create_seeded_config;

    proptest! {
        #![proptest_config(create_seeded_config())]

        #[test]
        fn accepted_section_has_a_safe_key_and_an_existing_page(key in r"[a1./\\\nא-]{0,3}", page_count in 0..4_u32, page_index in 0..4_u32) {
            let id = "scan-6f1c0a52-93d4-4b7e-8a10-2c5e7d9b3f41";
            let manifest = serde_json::json!({
                "bookId": id, "revision": 1, "title": "A", "language": "he", "pageCount": page_count,
                "sections": [{ "id": format!("{id}.{key}"), "label": "", "paragraphs": [{ "text": "א", "pageIndex": page_index }] }],
            });

            let result = validate_manifest(serde_json::from_value(manifest).unwrap());

            let is_safe_key = !key.is_empty() && !key.contains(['/', '\\', '\n', 'א']);
            prop_assert_eq!(result.is_ok(), is_safe_key && page_index < page_count);
        }
    }
}
