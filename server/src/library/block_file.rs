//! Writes the file format of downloads, which `docs/downloads.md` specifies.

use std::collections::BTreeMap;
use std::io::{self, Write};

use flate2::Compression;
use flate2::write::DeflateEncoder;
use serde::Serialize;
use serde_json::{Value, json};

use crate::api::{TextSpan, TextStyle};

const SIGNATURE: &[u8; 4] = b"NKD1";
const SPAN_FIELDS: [&str; 2] = ["spansHe", "spansEn"];
/// No section id contains `@`.
pub const CONTENTS_KEY: &str = "@contents";

/// Equal blocks added in equal order give equal bytes, so unchanged text keeps its hash.
#[derive(Default)]
pub struct BlockFileWriter {
    /// The offset in `blocks` and the byte count of each block.
    index: BTreeMap<String, (usize, usize)>,
    blocks: Vec<u8>,
}

impl BlockFileWriter {
    pub fn add_block(&mut self, key: &str, document: &impl Serialize) -> io::Result<()> {
        let mut value = serde_json::to_value(document)?;
        pack_span_fields(&mut value)?;
        let block = compress_json(&value)?;
        self.index
            .insert(key.to_owned(), (self.blocks.len(), block.len()));
        self.blocks.extend(block);
        Ok(())
    }

    pub fn into_bytes(self) -> io::Result<Vec<u8>> {
        let index = compress_json(&self.index)?;
        let index_byte_count = u32::try_from(index.len()).map_err(io::Error::other)?;
        Ok([
            &SIGNATURE[..],
            &index_byte_count.to_le_bytes(),
            &index,
            &self.blocks,
        ]
        .concat())
    }
}

fn compress_json(document: &impl Serialize) -> io::Result<Vec<u8>> {
    let mut encoder = DeflateEncoder::new(Vec::new(), Compression::best());
    encoder.write_all(&serde_json::to_vec(document)?)?;
    encoder.finish()
}

fn pack_span_fields(value: &mut Value) -> serde_json::Result<()> {
    match value {
        Value::Array(items) => items.iter_mut().try_for_each(pack_span_fields),
        Value::Object(fields) => fields.iter_mut().try_for_each(|(name, field)| {
            if !SPAN_FIELDS.contains(&name.as_str()) {
                return pack_span_fields(field);
            }
            let spans: Vec<TextSpan> = serde_json::from_value(field.take())?;
            *field = json!(pack_spans(&spans));
            Ok(())
        }),
        _ => Ok(()),
    }
}

/// Small repeating numbers compress far better than absolute offsets.
fn pack_spans(spans: &[TextSpan]) -> Vec<(i64, u32, TextStyle)> {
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
        let mut value = json!({ "paragraphs": [{ "spansEn": [
            { "start": 2, "end": 10, "style": "bold" },
            { "start": 4, "end": 7, "style": "italic" },
        ] }] });

        pack_span_fields(&mut value).unwrap();

        assert_eq!(
            value["paragraphs"][0]["spansEn"],
            json!([[2, 8, "bold"], [-6, 3, "italic"]])
        );
    }
}
