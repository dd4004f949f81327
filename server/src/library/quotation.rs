//! Expands links to Tanakh into verses, and finds where a paragraph quotes them.

use super::outline::{Outline, PassageLocation};
use crate::text::hebrew::{format_punctuated_numeral, list_consonantal_words};
use crate::text::reference::{Address, AddressRange};

/// A link to more verses than this is a mention.
const MAX_QUOTED_VERSE_COUNT: usize = 5;
/// Shorter matches, such as two particles, occur by chance.
const MIN_MATCH_WORD_COUNT: usize = 2;
const MIN_MATCH_LETTER_COUNT: usize = 5;

/// One step of the quoted-verses layer.
pub struct VerseTarget<'a> {
    pub chapter: &'a PassageLocation,
    pub address: Address,
    pub reference: String,
    pub reference_he: String,
}

/// Lists each verse of `reference`, or for a mention its first verse under the whole reference.
pub fn list_verse_targets<'a>(outline: &'a Outline, reference: &str) -> Vec<VerseTarget<'a>> {
    let Some((leaf_index, range)) = outline.resolve_reference(reference) else {
        return Vec::new();
    };
    let leaf = &outline.leaves[leaf_index];
    let chapters = outline
        .list_passages()
        .filter(|chapter| range.overlaps(&chapter.address));
    let mut targets: Vec<VerseTarget> = chapters
        .flat_map(|chapter| {
            (1..=chapter.segment_count)
                .map(move |verse| (chapter, [&chapter.address[..], &[verse]].concat()))
        })
        .filter(|(_, address)| range.overlaps(address))
        .take(MAX_QUOTED_VERSE_COUNT + 1)
        .map(|(chapter, address)| VerseTarget {
            chapter,
            reference: leaf.format_reference(&address),
            reference_he: leaf.format_hebrew_reference(&address),
            address,
        })
        .collect();

    if targets.len() > MAX_QUOTED_VERSE_COUNT {
        targets.truncate(1);
        targets[0].reference = reference.to_owned();
        targets[0].reference_he =
            leaf.format_hebrew_reference(&range.start) + &format_hebrew_range_end(&range);
    }
    targets
}

fn format_hebrew_range_end(range: &AddressRange) -> String {
    let differing = range
        .start
        .iter()
        .zip(&range.end)
        .skip_while(|(start, end)| start == end);
    let numerals: Vec<String> = differing
        .map(|(_, &number)| format_punctuated_numeral(number))
        .collect();
    if numerals.is_empty() {
        String::new()
    } else {
        format!("-{}", numerals.join(":"))
    }
}

/// Returns the word index in `paragraph` of the longest run of words that it shares with `verse`.
pub fn find_quotation_index(paragraph: &str, verse: &str) -> Option<usize> {
    let paragraph_words = list_consonantal_words(paragraph);
    let verse_words = list_consonantal_words(verse);

    let mut best_index = None;
    let mut best_letter_count = MIN_MATCH_LETTER_COUNT - 1;
    for paragraph_index in 0..paragraph_words.len() {
        for verse_index in 0..verse_words.len() {
            let pairs = paragraph_words[paragraph_index..]
                .iter()
                .zip(&verse_words[verse_index..]);
            let run = pairs.take_while(|(left, right)| left == right);
            let letter_count = run.clone().map(|(word, _)| word.chars().count()).sum();
            if run.count() >= MIN_MATCH_WORD_COUNT && letter_count > best_letter_count {
                best_index = Some(paragraph_index);
                best_letter_count = letter_count;
            }
        }
    }
    best_index
}
