//! A word as a short inline array of glyphs, and the hashes by which the models index it.

use std::ops::{Deref, DerefMut};

use borsh::{BorshDeserialize, BorshSerialize};

use crate::glyph::Glyph;
use crate::hash::hash_values;

pub const MAX_WORD_LENGTH: usize = 15;

#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    BorshSerialize,
    BorshDeserialize,
)]
pub struct Word {
    glyphs: [Glyph; MAX_WORD_LENGTH],
    length: u8,
}

impl Word {
    /// Returns false if the word already has `MAX_WORD_LENGTH` glyphs.
    pub fn push(&mut self, glyph: Glyph) -> bool {
        let Some(slot) = self.glyphs.get_mut(usize::from(self.length)) else {
            return false;
        };
        *slot = glyph;
        self.length += 1;
        true
    }

    pub fn strip_marks(&self) -> Self {
        self.iter().map(|glyph| glyph.with_marks(0)).collect()
    }

    pub fn copy_tail(&self, start_index: usize) -> Self {
        self[start_index..].iter().copied().collect()
    }

    pub fn has_vowels(&self) -> bool {
        self.iter()
            .any(|glyph| glyph.vowel_index() != 0 || glyph.is_shuruk())
    }

    pub fn has_same_spelling(&self, other: &Self) -> bool {
        list_letters(self).eq(list_letters(other))
    }

    /// Returns a padding glyph outside the word.
    pub fn get_padded(&self, index: isize) -> Glyph {
        let glyph = usize::try_from(index)
            .ok()
            .and_then(|index| self.get(index));
        glyph.copied().unwrap_or_default()
    }

    pub fn get_first(&self, count: usize) -> &[Glyph] {
        &self[..count.min(self.len())]
    }

    pub fn get_last(&self, count: usize) -> &[Glyph] {
        &self[self.len().saturating_sub(count)..]
    }
}

impl Deref for Word {
    type Target = [Glyph];

    fn deref(&self) -> &[Glyph] {
        &self.glyphs[..usize::from(self.length)]
    }
}

impl DerefMut for Word {
    fn deref_mut(&mut self) -> &mut [Glyph] {
        &mut self.glyphs[..usize::from(self.length)]
    }
}

/// Drops the glyphs after `MAX_WORD_LENGTH`.
impl FromIterator<Glyph> for Word {
    fn from_iter<I: IntoIterator<Item = Glyph>>(glyphs: I) -> Self {
        let mut word = Self::default();
        for glyph in glyphs {
            word.push(glyph);
        }
        word
    }
}

fn list_letters(glyphs: &[Glyph]) -> impl Iterator<Item = u8> {
    glyphs.iter().map(|glyph| glyph.letter_index)
}

pub fn hash_glyphs(glyphs: &[Glyph]) -> u32 {
    hash_values(glyphs.iter().copied())
}

pub fn hash_spelling(glyphs: &[Glyph]) -> u32 {
    hash_values(list_letters(glyphs))
}

pub fn hash_vowels(glyphs: &[Glyph]) -> u32 {
    hash_values(glyphs.iter().map(|glyph| glyph.vowel_index()))
}

/// Hashes the spelling without any inner vav or yod, which plene and defective spellings share.
pub fn hash_skeleton(glyphs: &[Glyph]) -> u32 {
    let is_kept = |(index, glyph): &(usize, &Glyph)| {
        *index == 0 || index + 1 == glyphs.len() || !matches!(glyph.letter(), 'ו' | 'י')
    };
    let kept = glyphs.iter().enumerate().filter(is_kept);
    hash_values(kept.map(|(_, glyph)| glyph.letter_index))
}

/// Hashes the spelling with one symbol for all letters that can only belong to a root.
pub fn hash_shape(glyphs: &[Glyph]) -> u32 {
    hash_values(glyphs.iter().map(|glyph| match glyph.letter() {
        'א' | 'ה' | 'ו' | 'י' | 'ך' | 'ם' | 'מ' | 'ן' | 'נ' | 'ת' => glyph.letter_index,
        _ => 0,
    }))
}
