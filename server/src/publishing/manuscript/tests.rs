use proptest::prelude::*;

use super::*;
use crate::api::{TextSpan, TextStyle};
use crate::property_config::create_seeded_config;

const SOURCE: &str = "# שער א\n## פרק א\nשָׁלוֹם\nעולם\n## פרק ב\nסוף";

/// Describes each section as `group / label: paragraph | paragraph`.
fn describe_sections(bytes: &[u8], syntax: Syntax) -> Vec<String> {
    let describe_section = |section: &TextSection| {
        let texts: Vec<&str> = section
            .paragraphs
            .iter()
            .map(|paragraph| paragraph.text.as_str())
            .collect();
        let group_label = section.heading.group_label.as_deref().unwrap_or("-");
        format!(
            "{group_label} / {}: {}",
            section.heading.format_label("Title"),
            texts.join(" | ")
        )
    };
    parse_manuscript(bytes, syntax)
        .unwrap()
        .iter()
        .map(describe_section)
        .collect()
}

fn encode_utf16(text: &str, write_unit: fn(u16) -> [u8; 2]) -> Vec<u8> {
    text.encode_utf16().flat_map(write_unit).collect()
}

#[test]
fn notepad_and_word_files_give_the_same_book() {
    let windows_text = format!("\u{FEFF}{}\r\n", SOURCE.replace('\n', "\r\n"));
    for (name, bytes) in [
        ("UTF-8", SOURCE.as_bytes().to_vec()),
        (
            "byte order mark and CRLF",
            windows_text.clone().into_bytes(),
        ),
        ("UTF-16 LE", encode_utf16(&windows_text, u16::to_le_bytes)),
        ("UTF-16 BE", encode_utf16(&windows_text, u16::to_be_bytes)),
        ("CR", SOURCE.replace('\n', "\r").into_bytes()),
        (
            "blank lines",
            SOURCE.replace('\n', " \r\n\t\r\n\r\n").into_bytes(),
        ),
        (
            "joined files",
            SOURCE.replace("\n#", "\n\u{FEFF}\u{202B}#").into_bytes(),
        ),
        ("page breaks", SOURCE.replace('\n', "\u{C}").into_bytes()),
        (
            "direction marks",
            SOURCE.replace('#', "\u{200F}#\u{200F}").into_bytes(),
        ),
    ] {
        for syntax in [Syntax::PlainText, Syntax::Markdown] {
            assert_eq!(
                describe_sections(&bytes, syntax),
                ["שער א / פרק א: שָׁלוֹם | עולם", "שער א / פרק ב: סוף"],
                "{name}"
            );
        }
    }
}

#[test]
fn headings_divide_the_text() {
    for (source, expected) in [
        ("one\ntwo", vec!["- / Title: one | two"]),
        ("one\n# A\ntwo", vec!["- / Title: one", "- / A: two"]),
        ("## A\none\n##B ##\ntwo", vec!["- / A: one", "- / B: two"]),
        ("# G\none\n## A\ntwo", vec!["G / G: one", "G / A: two"]),
        ("# Book\n## G\n### A\none", vec!["G / A: one"]),
        ("# Empty\n# A\none", vec!["- / A: one"]),
        ("#1 is a number\n---\n#", vec!["- / Title: #1 is a number"]),
    ] {
        assert_eq!(
            describe_sections(source.as_bytes(), Syntax::PlainText),
            expected
        );
    }
}

#[test]
fn markdown_keeps_numbers_link_text_and_markup_as_text() {
    let source = b"1. first\n> [link](https://example.org) <b>tag</b>";

    assert_eq!(
        describe_sections(source, Syntax::Markdown),
        ["- / Title: 1. first | link <b>tag</b>"]
    );
}

#[test]
fn markdown_with_blank_lines_between_paragraphs_can_wrap_them() {
    for (source, expected) in [
        ("a\nb\n\nc\r\nd", vec!["- / Title: a b | c d"]),
        ("**a\nb**\n\nc", vec!["- / Title: a b | c"]),
        ("a  \nb\\\nc\n\nd", vec!["- / Title: a | b | c | d"]),
        (
            "a\n\n1. b\n   c\n2. d",
            vec!["- / Title: a | 1. b c | 2. d"],
        ),
        ("> a\n> b\n>\n> c", vec!["- / Title: a b | c"]),
        ("a\n\nb\n# A\nc", vec!["- / Title: a | b", "- / A: c"]),
        ("G\n===\nA\n---\na\n\nb", vec!["G / A: a | b"]),
        ("# A\n\na\nb\n\n# B\n\nc", vec!["- / A: a | b", "- / B: c"]),
    ] {
        assert_eq!(
            describe_sections(source.as_bytes(), Syntax::Markdown),
            expected
        );
    }
}

#[test]
fn plain_text_never_joins_lines() {
    assert_eq!(
        describe_sections(b"a\nb\n\nc", Syntax::PlainText),
        ["- / Title: a | b | c"]
    );
}

#[test]
fn markdown_emphasis_becomes_spans() {
    let sections = parse_manuscript("**אב** *גד*".as_bytes(), Syntax::Markdown).unwrap();

    assert_eq!(
        sections[0].paragraphs[0].spans,
        [
            TextSpan {
                start: 0,
                end: 2,
                style: TextStyle::Bold
            },
            TextSpan {
                start: 3,
                end: 5,
                style: TextStyle::Italic
            },
        ]
    );
}

#[test]
fn plain_text_keeps_asterisks() {
    assert_eq!(
        describe_sections(b"*note*", Syntax::PlainText),
        ["- / Title: *note*"]
    );
}

#[test]
fn long_section_is_split_into_parts() {
    let source = format!("# A\n{}", "line\n".repeat(501));

    assert_eq!(
        describe_sections(source.as_bytes(), Syntax::PlainText)[1],
        "- / A (2): line"
    );
}

#[test]
fn unusable_file_is_refused() {
    for (bytes, expected) in [
        (
            b"\xF9\xEC\xE5\xED".to_vec(),
            ManuscriptError::UnknownEncoding,
        ),
        (
            encode_utf16("text", u16::to_le_bytes),
            ManuscriptError::UnknownEncoding,
        ),
        (
            b"\xFF\xFE\0\0a\0\0\0".to_vec(),
            ManuscriptError::UnknownEncoding,
        ),
        (b"\xFF\xFEa".to_vec(), ManuscriptError::UnknownEncoding),
        (
            b"# ??? ?\r\n???? ????.".to_vec(),
            ManuscriptError::LostLetters,
        ),
        (b"a\n".repeat(1_000_001), ManuscriptError::TooManyLines),
        (b"PK\x03\x04docx".to_vec(), ManuscriptError::NotText),
        (b"{\\rtf1 text}".to_vec(), ManuscriptError::NotText),
        (b"\r\n# Heading\r\n".to_vec(), ManuscriptError::Empty),
        (
            b"# A\n## B\n### C\ntext\n# D".to_vec(),
            ManuscriptError::ThirdHeadingLevel { line_number: 3 },
        ),
        (
            format!("a\n# {}", "a".repeat(201)).into_bytes(),
            ManuscriptError::LongHeading { line_number: 2 },
        ),
        (
            "a".repeat(20_001).into_bytes(),
            ManuscriptError::LongParagraph { line_number: 1 },
        ),
        (b"# A\na\n".repeat(10_001), ManuscriptError::TooManySections),
    ] {
        assert_eq!(parse_manuscript(&bytes, Syntax::PlainText), Err(expected));
    }
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn spans_lie_within_their_paragraph(source in r"[#*_>=a א😀\n\r1\\-]{0,60}") {
        let sections = parse_manuscript(source.as_bytes(), Syntax::Markdown).unwrap_or_default();

        for paragraph in sections.iter().flat_map(|section| &section.paragraphs) {
            let length = paragraph.text.encode_utf16().count() as u32;
            prop_assert!(paragraph.spans.iter().all(|span| span.start < span.end && span.end <= length));
        }
    }

    #[test]
    fn any_bytes_are_parsed_or_refused(prefix in "(\u{FEFF}|# )?", bytes: Vec<u8>) {
        for prefix in [prefix.as_bytes(), b"\xFF\xFE", b"\xFE\xFF"] {
            let result = parse_manuscript(&[prefix, &bytes].concat(), Syntax::Markdown);

            prop_assert_ne!(result, Ok(Vec::new()));
        }
    }

    #[test]
    fn encoding_and_line_ending_make_no_difference(source in "[#*>a א😀\n-]{0,60}") {
        let windows_text = format!("\u{FEFF}{}", source.replace('\n', "\r\n"));

        let actual = parse_manuscript(&encode_utf16(&windows_text, u16::to_le_bytes), Syntax::Markdown);

        prop_assert_eq!(actual, parse_manuscript(source.as_bytes(), Syntax::Markdown));
    }

    #[test]
    fn wrapping_markdown_makes_no_difference(paragraphs in prop::collection::vec("[א-ת]{1,5}([ \n][א-ת]{1,5}){0,9}", 2..6)) {
        let actual = describe_sections(paragraphs.join("\n\n").as_bytes(), Syntax::Markdown);

        prop_assert_eq!(actual, [format!("- / Title: {}", paragraphs.join(" | ").replace('\n', " "))]);
    }
}
