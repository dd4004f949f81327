//! Counts the lexicon's words that share a word's base, root or pattern, which finds the other
//! inflections of a word that the lexicon lacks.

use std::ops::Range;

use borsh::{BorshDeserialize, BorshSerialize};

use crate::count_table::CountTable;
use crate::glyph::{Glyph, SHEVA};
use crate::hash::{combine_hash, hash_values, tag_features};
use crate::spelling::{count_prefix_letters, extract_stem};
use crate::word::{Word, hash_glyphs, hash_spelling};

/// Longest first.
const SUFFIXES: [&str; 30] = [
    "תיהם", "תיהן", "תיכם", "תינו", "תיו", "תיה", "תיך", "תנו", "ות", "הם", "הן", "הו", "כם", "נו",
    "ני", "תי", "תו", "תם", "תא", "תה", "יו", "יה", "ם", "ן", "ו", "ה", "י", "ך", "ת", "א",
];
const ROOT_LENGTH: usize = 3;
const RELATION_COUNT: usize = 6;

#[derive(BorshSerialize, BorshDeserialize)]
pub struct MorphologyCounts {
    counts: CountTable,
}

impl MorphologyCounts {
    pub fn new<'a>(words: impl ExactSizeIterator<Item = &'a Word>) -> Self {
        let mut counts = CountTable::new(words.len());
        for hash in words.flat_map(list_hashes) {
            counts.increment_count(hash);
        }
        Self { counts }
    }

    pub fn count_related_words(&self, word: &Word) -> [f32; RELATION_COUNT] {
        list_hashes(word).map(|hash| self.counts.get_count(hash))
    }
}

/// The base is the stem without its suffix, and its last `ROOT_LENGTH` letters approximate the root.
fn list_hashes(word: &Word) -> [u32; RELATION_COUNT] {
    let stem = extract_stem(word, count_prefix_letters(word));
    let base = strip_suffix(&stem);
    let root_index = base.len().saturating_sub(ROOT_LENGTH);
    let mut root = base.copy_tail(root_index);
    root[0] = root[0].with_dagesh(false);
    let mut invariant_base = base;
    if let [_, .., penultimate, _] = &mut invariant_base[..] {
        *penultimate = penultimate.with_vowel(None);
    }
    let conjugation = hash_values([
        root[0].vowel() == Some(SHEVA),
        root.get_padded(1).has_dagesh(),
    ]);
    tag_features([
        hash_glyphs(&base),
        hash_glyphs(&invariant_base),
        hash_glyphs(&root),
        combine_hash(hash_spelling(&root), conjugation),
        hash_spelling(&root),
        hash_pattern(&stem, root_index..base.len()),
    ])
}

/// Hashes `stem` with one letter for the gutturals in `root_range` and one for the other consonants.
fn hash_pattern(stem: &Word, root_range: Range<usize>) -> u32 {
    hash_values(stem.iter().enumerate().map(|(index, &glyph)| {
        let is_doubled = glyph.has_dagesh() && index > 0 && stem[index - 1].vowel() != Some(SHEVA);
        match glyph.letter() {
            _ if !root_range.contains(&index) => glyph,
            'ו' | 'י' => glyph,
            'א' | 'ה' | 'ח' | 'ע' | 'ר' => Glyph::new('ע').with_vowel(glyph.vowel()),
            _ => Glyph::new('ק')
                .with_vowel(glyph.vowel())
                .with_dagesh(is_doubled),
        }
    }))
}

/// Removes an inflectional suffix and the marks of the letter before it.
fn strip_suffix(stem: &Word) -> Word {
    let has_suffix = |suffix: &&str| {
        let length = suffix.chars().count();
        stem.len() >= length + ROOT_LENGTH
            && stem
                .get_last(length)
                .iter()
                .map(|glyph| glyph.letter())
                .eq(suffix.chars())
    };
    let suffix_length = SUFFIXES
        .into_iter()
        .find(has_suffix)
        .map_or(0, |suffix| suffix.chars().count());
    let mut base: Word = stem[..stem.len() - suffix_length].iter().copied().collect();
    if let Some(last) = base.last_mut() {
        *last = Glyph::new(match last.letter() {
            'ך' => 'כ',
            'ם' => 'מ',
            'ן' => 'נ',
            'ף' => 'פ',
            'ץ' => 'צ',
            letter => letter,
        });
    }
    base
}
