//! Converts a segment of the provider's HTML to plain text with styled ranges.

use scraper::{ElementRef, Html, Node, node::Element};

pub use super::plain_text::PlainText;
use super::plain_text::PlainTextBuilder;
pub use super::residue::TextKind;
use super::residue::remove_residue;
use crate::api::TextStyle;

/// Elements nested deeper than this lose their styles, which bounds the recursion.
const MAX_ELEMENT_DEPTH: usize = 64;

enum ElementRole {
    /// Dropped with its content, and with no space, because it can fall inside a word.
    Hidden,
    /// Replaced by a space.
    Separator,
    /// Content with a space on both sides.
    Block,
    Styled(TextStyle),
    Transparent,
}

/// Returns `None` if `html` has no readable text. Malformed markup is repaired as a browser would.
pub fn parse_segment(html: &str, kind: TextKind) -> Option<PlainText> {
    let mut builder = PlainTextBuilder::default();
    if html.contains(['<', '&']) {
        append_children(
            &mut builder,
            Html::parse_fragment(html).root_element(),
            kind,
            0,
        );
    } else {
        builder.push_text(&remove_residue(html, kind));
    }
    builder.finish()
}

fn append_children(
    builder: &mut PlainTextBuilder,
    parent: ElementRef,
    kind: TextKind,
    depth: usize,
) {
    if depth == MAX_ELEMENT_DEPTH {
        builder.push_text(&remove_residue(&parent.text().collect::<String>(), kind));
        return;
    }
    for child in parent.children() {
        if let Node::Text(text) = child.value() {
            builder.push_text(&remove_residue(text, kind));
        } else if let Some(element) = ElementRef::wrap(child) {
            append_element(builder, element, kind, depth + 1);
        }
    }
}

fn append_element(
    builder: &mut PlainTextBuilder,
    element: ElementRef,
    kind: TextKind,
    depth: usize,
) {
    match classify_element(element.value()) {
        ElementRole::Hidden => {}
        ElementRole::Separator => builder.push_space(),
        ElementRole::Block => {
            builder.push_space();
            append_children(builder, element, kind, depth);
            builder.push_space();
        }
        ElementRole::Styled(style) => {
            builder.open_span(style);
            append_children(builder, element, kind, depth);
            builder.close_span();
        }
        ElementRole::Transparent => append_children(builder, element, kind, depth),
    }
}

fn classify_element(element: &Element) -> ElementRole {
    for class in element.classes() {
        match class {
            "footnote" | "footnote-marker" | "endFootnote" => return ElementRole::Hidden,
            "mam-kq-k" => return ElementRole::Styled(TextStyle::Ketiv),
            "mam-kq-q" => return ElementRole::Styled(TextStyle::Qere),
            _ if class.starts_with("mam-spi-") => return ElementRole::Separator,
            _ => {}
        }
    }
    // A marker is empty unless its end tag is missing, and then its content is the rest of the segment.
    let is_marker = element
        .attr("data-commentator")
        .or(element.attr("data-overlay"))
        .is_some();
    match element.name() {
        "script" | "style" => ElementRole::Hidden,
        "br" | "img" | "hr" => ElementRole::Separator,
        "p" | "div" | "li" | "td" | "th" => ElementRole::Block,
        "b" | "strong" => ElementRole::Styled(TextStyle::Bold),
        "i" | "em" if !is_marker => ElementRole::Styled(TextStyle::Italic),
        "small" => ElementRole::Styled(TextStyle::Small),
        _ => ElementRole::Transparent,
    }
}

#[cfg(test)]
mod tests;
