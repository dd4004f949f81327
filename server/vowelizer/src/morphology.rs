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
        for hash in words.flat_map(|word| hash_morphology(word).list_hashes()) {
            counts.increment_count(hash);
        }
        Self { counts }
    }

    pub fn count_related_words(&self, word: &Word) -> [f32; RELATION_COUNT] {
        hash_morphology(word)
            .list_hashes()
            .map(|hash| self.counts.get_count(hash))
    }
}

pub struct MorphologyHashes {
    /// The stem without its suffix.
    base: u32,
    /// The base without the vowel that inflection changes.
    pub invariant_base: u32,
    /// The last `ROOT_LENGTH` glyphs of the base.
    vowelled_root: u32,
    conjugated_root: u32,
    root: u32,
    pub pattern: u32,
}

impl MorphologyHashes {
    fn list_hashes(&self) -> [u32; RELATION_COUNT] {
        tag_features([
            self.base,
            self.invariant_base,
            self.vowelled_root,
            self.conjugated_root,
            self.root,
            self.pattern,
        ])
    }
}

pub fn hash_morphology(word: &Word) -> MorphologyHashes {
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
    MorphologyHashes {
        base: hash_glyphs(&base),
        invariant_base: hash_glyphs(&invariant_base),
        vowelled_root: hash_glyphs(&root),
        conjugated_root: combine_hash(hash_spelling(&root), conjugation),
        root: hash_spelling(&root),
        pattern: hash_pattern(&stem, root_index..base.len()),
    }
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
        let mut letters = stem
            .iter()
            .skip(ROOT_LENGTH)
            .rev()
            .map(|glyph| glyph.letter());
        suffix
            .chars()
            .rev()
            .all(|letter| letters.next() == Some(letter))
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
