use proptest::prelude::*;

use super::*;
use crate::api::TextSpan;

fn parse_prose(html: &str) -> PlainText {
    parse_segment(html, TextKind::Prose).expect("html has text")
}

fn assert_texts(cases: &[(&str, &str)]) {
    for (html, expected) in cases {
        assert_eq!(parse_prose(html).text, *expected, "html: {html}");
    }
}

fn build_span(start: u32, end: u32, style: TextStyle) -> TextSpan {
    TextSpan { start, end, style }
}

#[test]
fn parses_tags_before_decoding_entities() {
    assert_texts(&[
        ("&lt;אבא שאול", "<אבא שאול"),
        ("<b>&lt;אבא</b> שאול&gt;", "<אבא שאול>"),
    ]);
}

#[test]
fn marks_ketiv_and_qere_in_daniel_2_4() {
    let verse = parse_prose(
        r#"חלמא <span class="mam-kq"><span class="mam-kq-k">(לעבדיך)</span> <span class="mam-kq-q">[לעבדך]</span></span> ופשרא"#,
    );

    let expected = PlainText {
        text: "חלמא (לעבדיך) [לעבדך] ופשרא".to_owned(),
        spans: vec![
            build_span(5, 13, TextStyle::Ketiv),
            build_span(14, 21, TextStyle::Qere),
        ],
    };
    assert_eq!(verse, expected);
}

#[test]
fn drops_footnotes_and_markers() {
    assert_texts(&[
        (
            r#"When<sup class="footnote-marker">*</sup><i class="footnote">Or <i>in</i> the start</i> God"#,
            "When God",
        ),
        (
            r#"טלית <i data-commentator="Taz" data-order="1"></i>שאין"#,
            "טלית שאין",
        ),
        (
            r#"כזה<img src="data:image/png;base64,AAAA">ועוד"#,
            "כזה ועוד",
        ),
    ]);
}

#[test]
fn adds_a_space_for_a_line_break_but_not_for_a_tag_inside_a_word() {
    assert_texts(&[
        ("one<br>two", "one two"),
        ("<big>ב</big>ראשית", "בראשית"),
        ("רש<sup>ע</sup>ים", "רשעים"),
    ]);
}

#[test]
fn collapses_whitespace_and_drops_invisible_controls() {
    assert_texts(&[
        (" a&nbsp;&nbsp;b&thinsp;\n c ", "a b c"),
        ("\u{FEFF}a \u{202A} b\u{202C}", "a b"),
    ]);
}

#[test]
fn keeps_marks_in_source_order() {
    assert_texts(&[(
        "<b>\u{05D1}\u{05BC}\u{05B0}</b>",
        "\u{05D1}\u{05BC}\u{05B0}",
    )]);
}

#[test]
fn keeps_the_text_of_malformed_markup() {
    assert_texts(&[
        ("one <i>two <b>three</i> four", "one two three four"),
        (
            r#"one <i data-commentator=Mishnah Berurah" data-label="א"></i>two"#,
            "one two",
        ),
        ("one</b></span> two < three", "one two < three"),
    ]);
}

#[test]
fn unclosed_marker_does_not_style_the_rest_of_the_segment() {
    assert_eq!(
        parse_prose(r#"one <i data-commentator="Taz">two"#).spans,
        []
    );
}

#[test]
fn removes_doubly_escaped_markup() {
    assert_texts(&[
        ("it&amp;apos;s", "it's"),
        ("one.&lt; br&gt; two", "one. two"),
        (
            r#"Egypt. &lt;loose translation=""&gt;"#,
            "Egypt. (loose translation)",
        ),
        (r#"אחת &lt;i.(שתים)&lt;="" i=""&gt; שלש"#, "אחת (שתים) שלש"),
    ]);
}

#[test]
fn drops_paragraph_signs_after_a_verse() {
    assert_texts(&[
        (
            r#"אחד׃&nbsp;<span class="mam-spi-pe">{פ}</span><br>"#,
            "אחד׃",
        ),
        ("אחד׃ (ס)", "אחד׃"),
        ("אחד׃ פ ויאמר", "אחד׃ ויאמר"),
        ("אחד׃ פרו", "אחד׃ פרו"),
    ]);
}

#[test]
fn drops_a_parenthesized_sign_anywhere_in_scripture() {
    let verse = parse_segment("לא תרצח (ס) לא תנאף: (פ)", TextKind::Scripture);

    assert_eq!(
        verse.map(|verse| verse.text).as_deref(),
        Some("לא תרצח לא תנאף:")
    );
}

#[test]
fn keeps_the_number_of_a_comment() {
    assert_texts(&[("(ס) ויש אומרים", "(ס) ויש אומרים")]);
}

#[test]
fn spans_use_utf16_offsets_and_exclude_outer_whitespace() {
    let text = parse_prose("😀<b> one <i>two</i> </b>three");

    assert_eq!(
        text.spans,
        [
            build_span(3, 10, TextStyle::Bold),
            build_span(7, 10, TextStyle::Italic)
        ]
    );
}

#[test]
fn segment_of_markup_only_is_empty() {
    assert_eq!(
        parse_segment("<b> </b><br>&nbsp;\u{200F}", TextKind::Prose),
        None
    );
}

#[test]
fn deeply_nested_markup_keeps_its_text() {
    assert_texts(&[(&format!("{}word", "<span>".repeat(5000)), "word")]);
}

fn generate_tag() -> impl Strategy<Value = String> {
    r#"</?(b|i|small|big|br|span|strong|sup)( class="(mam-kq-k|mam-kq-q|poetry)")?>"#
}

fn generate_html() -> impl Strategy<Value = String> {
    let piece = prop_oneof![generate_tag(), "[a-zא-ת😀 ]{1,6}", "&(nbsp|thinsp);"];
    prop::collection::vec(piece, 0..30).prop_map(|pieces| pieces.concat())
}

proptest! {
    #![proptest_config(crate::property_config::create_seeded_config())]

    #[test]
    fn output_has_no_markup_or_extra_whitespace(html in generate_html()) {
        let text = parse_prose(&format!("{html}.")).text;

        prop_assert!(!text.contains(['<', '>', '&']) && !text.contains("  ") && text == text.trim());
    }

    #[test]
    fn tags_lose_no_letter(pieces in prop::collection::vec((generate_tag(), "[א-ת]{1,5}"), 1..20)) {
        let html: String = pieces.iter().map(|(tag, word)| format!("{tag}{word}")).collect();
        let expected: String = pieces.iter().map(|(_, word)| word.as_str()).collect();

        prop_assert_eq!(parse_prose(&html).text.replace(' ', ""), expected);
    }

    #[test]
    fn spans_lie_within_the_text(html in generate_html(), suffix in ".{0,40}") {
        let parsed = parse_prose(&format!(".{html}{suffix}"));

        let length = parsed.text.encode_utf16().count() as u32;
        prop_assert!(parsed.spans.iter().all(|span| span.start < span.end && span.end <= length));
    }
}
