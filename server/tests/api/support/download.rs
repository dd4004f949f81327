use std::io::Read;

use axum::body::Body;
use axum::http::Request;
use flate2::read::DeflateDecoder;
use nekudot_server::services::download::worker::run_next_build;
use serde_json::{Value, json};
use sqlx::MySqlPool;

use super::app::{TestApp, TestResponse};
use super::library::{build_genesis, build_rashi_on_genesis};

pub const TEXT_URI: &str = "/books/genesis/download";
pub const RASHI_URI: &str = "/books/genesis/download?commentators=rashi";

pub async fn start_app(pool: MySqlPool) -> TestApp {
    TestApp::start(pool, &[build_genesis(), build_rashi_on_genesis()]).await
}

pub async fn run_builds(app: &TestApp) {
    while run_next_build(&app.state).await.unwrap() {}
}

/// Requests the download at `uri`, runs its build and returns the files of its manifest.
pub async fn build_files(app: &TestApp, uri: &str) -> Value {
    app.get_response(uri).await;
    run_builds(app).await;
    app.get_json(uri).await["manifest"]["files"].take()
}

pub async fn request_file(app: &TestApp, file: &Value, headers: &[(&str, &str)]) -> TestResponse {
    let mut request = Request::get(format!("/downloads/{}", file["sha256"].as_str().unwrap()));
    for (name, value) in headers {
        request = request.header(*name, *value);
    }
    app.send_request(request.body(Body::empty()).unwrap()).await
}

pub async fn read_document(app: &TestApp, file: &Value, key: &str) -> Value {
    let decode_block = |bytes: &[u8]| -> Value {
        let mut text = String::new();
        let mut decoder = DeflateDecoder::new(bytes);
        decoder.read_to_string(&mut text).unwrap();
        serde_json::from_str(&text).unwrap()
    };
    let bytes = request_file(app, file, &[]).await.body;
    let index_byte_count = u32::from_le_bytes(bytes[4..8].try_into().unwrap());
    let (index, blocks) = bytes[8..].split_at(index_byte_count as usize);
    let (offset, byte_count, document_index): (usize, usize, usize) =
        serde_json::from_value(decode_block(index)[key].take()).unwrap();
    let block = decode_block(&blocks[offset..offset + byte_count]);
    restore_rows(block.as_array().unwrap(), document_index)
}

/// Replaces each row count of a document with its rows from the block's columns. Spans stay packed.
fn restore_rows(block: &[Value], document_index: usize) -> Value {
    let documents = block[0].as_array().unwrap();
    let mut document = documents[document_index].clone();
    for table_name in ["paragraphs", "quotedVerses", "comments"] {
        let Some(row_count) = document[table_name].as_u64() else {
            continue;
        };
        let first_row: u64 = documents[..document_index]
            .iter()
            .filter_map(|other| other[table_name].as_u64())
            .sum();
        let mut rows = vec![json!({}); row_count as usize];
        for column in block[1..].iter().filter(|column| column[0] == table_name) {
            for (row_index, row) in (first_row as usize..).zip(&mut rows) {
                row[column[1].as_str().unwrap()] = column[2][row_index].clone();
            }
        }
        document[table_name] = rows.into();
    }
    document
}
