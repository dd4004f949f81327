//! Writes the file format of downloads, which `docs/downloads.md` specifies.

use std::collections::BTreeMap;
use std::io::{self, Write};

use flate2::Compression;
use flate2::write::DeflateEncoder;
use serde::Serialize;
use serde_json::{Map, Value, json};

use crate::api::{TextSpan, TextStyle};

const SIGNATURE: &[u8; 4] = b"NKD1";
/// No section id contains `@`.
pub const CONTENTS_KEY: &str = "@contents";
/// A block ends once its JSON reaches this size. Larger blocks compress better and open more slowly.
const BLOCK_BYTE_COUNT: usize = 128 * 1024;
/// A column of this size is worth a Huffman table of its own.
const LARGE_COLUMN_BYTE_COUNT: usize = 2000;
const TABLE_NAMES: [&str; 3] = ["paragraphs", "quotedVerses", "comments"];
const SPAN_FIELDS: [&str; 2] = ["spansHe", "spansEn"];

/// Equal documents added in equal order give equal bytes, so unchanged text keeps its hash.
#[derive(Default)]
pub struct BlockFileWriter {
    /// By key: the block's offset in `bytes`, its byte count, and the document's index in it.
    index: BTreeMap<String, (usize, usize, usize)>,
    bytes: Vec<u8>,
    open_block: Block,
}

/// Consecutive documents. Their rows are stored by column, so that each language compresses on its own.
#[derive(Default)]
struct Block {
    keys: Vec<String>,
    documents: Vec<Value>,
    /// By table name and field name.
    columns: BTreeMap<(&'static str, String), Vec<Value>>,
    json_byte_count: usize,
}

impl BlockFileWriter {
    pub fn add_document(&mut self, key: &str, document: &impl Serialize) -> io::Result<()> {
        self.open_block
            .add_document(key, serde_json::to_value(document)?)?;
        if self.open_block.json_byte_count >= BLOCK_BYTE_COUNT {
            self.close_block()?;
        }
        Ok(())
    }

    /// Makes the next document start a new block.
    pub fn close_block(&mut self) -> io::Result<()> {
        let block = std::mem::take(&mut self.open_block);
        if block.keys.is_empty() {
            return Ok(());
        }
        let compressed = block.compress()?;
        for (document_index, key) in block.keys.into_iter().enumerate() {
            self.index
                .insert(key, (self.bytes.len(), compressed.len(), document_index));
        }
        self.bytes.extend(compressed);
        Ok(())
    }

    pub fn into_bytes(mut self) -> io::Result<Vec<u8>> {
        self.close_block()?;
        let mut encoder = create_encoder();
        encoder.write_all(&serde_json::to_vec(&self.index)?)?;
        let index = encoder.finish()?;
        let index_byte_count = u32::try_from(index.len()).map_err(io::Error::other)?;
        Ok([
            &SIGNATURE[..],
            &index_byte_count.to_le_bytes(),
            &index,
            &self.bytes,
        ]
        .concat())
    }
}

impl Block {
    /// Moves the rows of each table of `document` to the columns, and leaves their count in its place.
    fn add_document(&mut self, key: &str, mut document: Value) -> serde_json::Result<()> {
        for table_name in TABLE_NAMES {
            let Some(table) = document.get_mut(table_name) else {
                continue;
            };
            let rows: Vec<Map<String, Value>> = serde_json::from_value(table.take())?;
            *table = rows.len().into();
            for (field_name, mut value) in rows.into_iter().flatten() {
                if SPAN_FIELDS.contains(&field_name.as_str()) {
                    value = json!(pack_spans(serde_json::from_value(value)?));
                }
                self.json_byte_count += value.to_string().len();
                let column = self.columns.entry((table_name, field_name));
                column.or_default().push(value);
            }
        }
        self.json_byte_count += document.to_string().len();
        self.keys.push(key.to_owned());
        self.documents.push(document);
        Ok(())
    }

    /// Writes the JSON array `[documents, column, column, ...]`.
    fn compress(&self) -> io::Result<Vec<u8>> {
        let mut encoder = create_encoder();
        write!(encoder, "[{}", serde_json::to_string(&self.documents)?)?;
        for ((table_name, field_name), values) in &self.columns {
            let column = serde_json::to_string(&(table_name, field_name, values))?;
            write!(encoder, ",{column}")?;
            if column.len() >= LARGE_COLUMN_BYTE_COUNT {
                encoder.flush()?;
            }
        }
        write!(encoder, "]")?;
        encoder.finish()
    }
}

fn create_encoder() -> DeflateEncoder<Vec<u8>> {
    DeflateEncoder::new(Vec::new(), Compression::best())
}

/// Small repeating numbers compress far better than absolute offsets.
fn pack_spans(spans: Vec<TextSpan>) -> Vec<(i64, u32, TextStyle)> {
    let mut previous_end = 0;
    let mut packed = Vec::new();
    for span in spans {
        let gap = i64::from(span.start) - i64::from(previous_end);
        packed.push((gap, span.end - span.start, span.style));
        previous_end = span.end;
    }
    packed
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn overlapping_span_has_a_negative_gap() {
        let spans = json!([
            { "start": 2, "end": 10, "style": "bold" },
            { "start": 4, "end": 7, "style": "italic" },
        ]);

        let packed = pack_spans(serde_json::from_value(spans).unwrap());

        assert_eq!(
            packed,
            [(2, 8, TextStyle::Bold), (-6, 3, TextStyle::Italic)]
        );
    }

    #[test]
    fn block_ends_once_it_reaches_its_size() {
        let mut writer = BlockFileWriter::default();
        let document = json!({ "paragraphs": [{ "textEn": "a".repeat(BLOCK_BYTE_COUNT / 2) }] });

        for key in ["1", "2", "3"] {
            writer.add_document(key, &document).unwrap();
        }
        writer.close_block().unwrap();

        let document_indexes: Vec<usize> = writer.index.values().map(|entry| entry.2).collect();
        assert_eq!(document_indexes, [0, 1, 0]);
    }
}
