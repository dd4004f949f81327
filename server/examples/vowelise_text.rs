//! Trains on a corpus directory and vowelises standard input line by line.

use std::collections::HashMap;
use std::io::{self, BufRead, Write};
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use clap::Parser;
use nekudot_server::{TextKind, classify_genre, create_slug, parse_segment};
use nekudot_vowelizer::{Corpus, Genre, Vowelizer, train_model};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::Value;

#[derive(Parser)]
struct Arguments {
    /// Holds manifest.json, catalog/table_of_contents.json and the texts
    corpus_directory: PathBuf,
    /// Leave every edition of this book out of the training; can be repeated
    #[arg(long = "exclude", value_name = "TITLE")]
    excluded_titles: Vec<String>,
}

#[derive(Deserialize)]
struct ManifestEntry {
    kind: String,
    path: PathBuf,
    #[serde(default)]
    title: String,
    actual_language: Option<String>,
}

#[derive(Deserialize)]
struct CatalogNode {
    category: Option<String>,
    title: Option<String>,
    #[serde(default)]
    contents: Vec<CatalogNode>,
}

fn main() -> anyhow::Result<()> {
    let corpus = read_corpus(&Arguments::parse())?;
    let model = train_model(corpus).context("corpus has no vowelled text")?;
    let mut vowelizer = Vowelizer::new(&model);
    let (mut input, mut output) = (io::stdin().lock(), io::stdout().lock());
    let mut line = String::new();
    while input.read_line(&mut line)? > 0 {
        output.write_all(vowelizer.vowelize_text(&line).as_bytes())?;
        line.clear();
    }
    Ok(output.flush()?)
}

fn read_corpus(
    Arguments {
        corpus_directory,
        excluded_titles,
    }: &Arguments,
) -> anyhow::Result<Corpus> {
    let mut entries: Vec<ManifestEntry> = read_json(&corpus_directory.join("manifest.json"))?;
    entries.retain(|entry| entry.kind == "text");
    for title in excluded_titles {
        ensure!(
            entries.iter().any(|entry| entry.title == *title),
            "--exclude {title:?} names no book in manifest.json"
        );
    }
    entries.retain(|entry| {
        entry.actual_language.as_deref() == Some("he") && !excluded_titles.contains(&entry.title)
    });

    let mut genres_by_title = HashMap::new();
    let nodes = read_json(&corpus_directory.join("catalog/table_of_contents.json"))?;
    collect_genres(nodes, "", &mut genres_by_title);
    let get_genre = |entry: &ManifestEntry| {
        genres_by_title
            .get(&entry.title)
            .copied()
            .unwrap_or(Genre::Rabbinic)
    };
    entries.sort_by_key(get_genre);

    let mut corpus = Corpus::default();
    for entry in &entries {
        let version: Value = read_json(&corpus_directory.join(&entry.path))?;
        add_segments(&mut corpus, &version["text"], get_genre(entry));
    }
    Ok(corpus)
}

/// `category_prefix` is empty, or a category id followed by `.`.
fn collect_genres(
    nodes: Vec<CatalogNode>,
    category_prefix: &str,
    genres_by_title: &mut HashMap<String, Genre>,
) {
    for node in nodes {
        if let Some(category) = node.category {
            let prefix = format!("{category_prefix}{}.", create_slug(&category));
            collect_genres(node.contents, &prefix, genres_by_title);
        } else if let Some(title) = node.title {
            genres_by_title.insert(title, classify_genre(category_prefix.trim_end_matches('.')));
        }
    }
}

fn add_segments(corpus: &mut Corpus, text: &Value, genre: Genre) {
    match text {
        Value::Array(items) => items
            .iter()
            .for_each(|item| add_segments(corpus, item, genre)),
        Value::Object(nodes) => nodes
            .values()
            .for_each(|node| add_segments(corpus, node, genre)),
        Value::String(html) => {
            let kind = match genre {
                Genre::Tanakh | Genre::Targum => TextKind::Scripture,
                _ => TextKind::Prose,
            };
            if let Some(segment) = parse_segment(html, kind) {
                corpus.add_text(&segment.text, genre);
            }
        }
        _ => {}
    }
}

fn read_json<T: DeserializeOwned>(path: &Path) -> anyhow::Result<T> {
    let bytes = std::fs::read(path).with_context(|| format!("cannot read {}", path.display()))?;
    serde_json::from_slice(&bytes).with_context(|| format!("cannot parse {}", path.display()))
}
