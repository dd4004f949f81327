//! Mounts the provider's responses for a set of book fixtures.

use serde_json::{Value, json};
use wiremock::matchers::{any, path, path_regex};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::BookFixture;

/// A leaf's reference, schema node, and text in each of the book's versions.
struct LeafFixture<'a> {
    reference: String,
    node: &'a Value,
    texts: Vec<&'a Value>,
}

pub async fn mount_library(server: &MockServer, books: &[BookFixture]) {
    mount_json(server, "index", build_catalog(books)).await;
    for book in books.iter().filter(|book| !book.versions.is_empty()) {
        let leaves = list_leaves(
            &book.title,
            &book.schema,
            book.versions.iter().map(|version| &version.text).collect(),
        );
        let mut responses = vec![
            (
                format!("v2/index/{}", book.title),
                json!({ "schema": book.schema, "alts": book.alts }),
            ),
            (format!("shape/{}", book.title), build_shape(book, &leaves)),
        ];
        for leaf in &leaves {
            collect_text_responses(book, leaf, &[], &leaf.texts, &mut responses);
        }
        responses.extend(
            book.links
                .iter()
                .map(|(reference, links)| (format!("links/{reference}"), json!(links))),
        );
        for (api_path, body) in responses {
            mount_json(server, &api_path, body).await;
        }
    }

    let create_response = |status, body| ResponseTemplate::new(status).set_body_json(body);
    let fallbacks = [
        Mock::given(path_regex("^/api/links/")).respond_with(create_response(200, json!([]))),
        Mock::given(path_regex("^/api/v3/"))
            .respond_with(create_response(404, json!({ "error": "We have no text." }))),
        Mock::given(any()).respond_with(create_response(
            200,
            json!({ "error": "No book named 'x'." }),
        )),
    ];
    for fallback in fallbacks {
        fallback.mount(server).await;
    }
}

async fn mount_json(server: &MockServer, api_path: &str, body: Value) {
    let matcher = path(format!("/api/{}", api_path.replace(' ', "%20")));
    Mock::given(matcher)
        .respond_with(ResponseTemplate::new(200).set_body_json(body))
        .mount(server)
        .await;
}

fn build_catalog(books: &[BookFixture]) -> Value {
    let build_category = |books: &[BookFixture]| {
        let contents: Vec<&Value> = books.iter().map(|book| &book.catalog_entry).collect();
        json!({ "category": books[0].category, "heCategory": "קטגוריה", "contents": contents })
    };
    books
        .chunk_by(|left, right| left.category == right.category)
        .map(build_category)
        .collect()
}

fn list_leaves<'a>(
    reference: &str,
    node: &'a Value,
    texts: Vec<&'a Value>,
) -> Vec<LeafFixture<'a>> {
    let Some(children) = node["nodes"].as_array() else {
        return vec![LeafFixture {
            reference: reference.to_owned(),
            node,
            texts,
        }];
    };
    let list_child_leaves = |child: &'a Value| {
        let title = child["title"].as_str().unwrap();
        let reference = if title.is_empty() {
            reference.to_owned()
        } else {
            format!("{reference}, {title}")
        };
        list_leaves(
            &reference,
            child,
            texts.iter().map(|text| &text[title]).collect(),
        )
    };
    children.iter().flat_map(list_child_leaves).collect()
}

/// As at the real provider, a book with a top-level default node has the simple shape of that node.
fn build_shape(book: &BookFixture, leaves: &[LeafFixture]) -> Value {
    let build_leaf_shape = |leaf: &LeafFixture| json!({ "title": leaf.reference, "chapters": count_segments(&leaf.texts, leaf.node["depth"].as_u64().unwrap()) });
    match leaves.iter().find(|leaf| leaf.reference == book.title) {
        Some(leaf) => json!([build_leaf_shape(leaf)]),
        None => {
            json!([{ "isComplex": true, "chapters": leaves.iter().map(build_leaf_shape).collect::<Value>() }])
        }
    }
}

fn count_segments(texts: &[&Value], depth: u64) -> Value {
    match depth {
        1 => json!(measure_length(texts)),
        _ => (0..measure_length(texts))
            .map(|index| count_segments(&select_children(texts, index), depth - 1))
            .collect(),
    }
}

fn collect_text_responses(
    book: &BookFixture,
    leaf: &LeafFixture,
    address: &[String],
    texts: &[&Value],
    responses: &mut Vec<(String, Value)>,
) {
    if measure_length(texts) == 0 {
        return;
    }
    let mut versions = Vec::new();
    for (version, text) in book
        .versions
        .iter()
        .zip(texts)
        .filter(|(_, text)| text.is_array())
    {
        let mut entry = version.metadata.clone();
        entry["text"] = (*text).clone();
        versions.push(entry);
    }
    let reference = format!("{} {}", leaf.reference, address.join(":"));
    responses.push((
        format!("v3/texts/{}", reference.trim_end()),
        json!({ "versions": versions }),
    ));

    for index in 0..measure_length(texts) {
        let number = match leaf.node["addressTypes"][address.len()].as_str() {
            Some("Talmud") => format!("{}{}", index / 2 + 1, ["a", "b"][index % 2]),
            _ => (index + 1).to_string(),
        };
        collect_text_responses(
            book,
            leaf,
            &[address, &[number]].concat(),
            &select_children(texts, index),
            responses,
        );
    }
}

fn measure_length(texts: &[&Value]) -> usize {
    texts
        .iter()
        .filter_map(|text| text.as_array())
        .map(Vec::len)
        .max()
        .unwrap_or(0)
}

fn select_children<'a>(texts: &[&'a Value], index: usize) -> Vec<&'a Value> {
    texts.iter().map(|text| &text[index]).collect()
}
