//! Decodes the Unicode encodings that Notepad and Word write.

use std::borrow::Cow;

use super::ManuscriptError;

/// Word (.docx and .doc), rich text and PDF.
const DOCUMENT_SIGNATURES: [&[u8]; 4] = [b"PK\x03\x04", b"\xD0\xCF\x11\xE0", b"{\\rtf", b"%PDF-"];

pub fn decode_text(bytes: &[u8]) -> Result<Cow<'_, str>, ManuscriptError> {
    if DOCUMENT_SIGNATURES
        .iter()
        .any(|signature| bytes.starts_with(signature))
    {
        return Err(ManuscriptError::NotText);
    }
    if has_lost_letters(bytes) {
        return Err(ManuscriptError::LostLetters);
    }
    let text = match bytes {
        [0xFF, 0xFE, rest @ ..] => decode_utf16(rest, u16::from_le_bytes).map(Cow::Owned),
        [0xFE, 0xFF, rest @ ..] => decode_utf16(rest, u16::from_be_bytes).map(Cow::Owned),
        [0xEF, 0xBB, 0xBF, rest @ ..] | rest => str::from_utf8(rest).ok().map(Cow::Borrowed),
    };
    // UTF-32, and UTF-16 with no byte order mark, can decode without error into text with NULs.
    text.filter(|text| !text.contains('\0'))
        .ok_or(ManuscriptError::UnknownEncoding)
}

/// Saving in a Western encoding, the default of an English Word, turns each Hebrew letter into `?`.
/// What remains is valid UTF-8.
fn has_lost_letters(bytes: &[u8]) -> bool {
    if !bytes.contains(&b'?') || !bytes.is_ascii() {
        return false;
    }
    let question_mark_count = bytes.iter().filter(|&&byte| byte == b'?').count();
    question_mark_count
        > bytes
            .iter()
            .filter(|byte| byte.is_ascii_alphabetic())
            .count()
}

fn decode_utf16(bytes: &[u8], read_unit: fn([u8; 2]) -> u16) -> Option<String> {
    let (pairs, []) = bytes.as_chunks() else {
        return None;
    };
    char::decode_utf16(pairs.iter().copied().map(read_unit))
        .collect::<Result<_, _>>()
        .ok()
}
