//! One letter with its marks.

use borsh::{BorshDeserialize, BorshSerialize};

/// The vowel points in the order of their indexes, which start at 1.
const VOWELS: [char; 11] = [
    SHEVA,
    HATAF_SEGOL,
    HATAF_PATACH,
    HATAF_KAMATZ,
    HIRIQ,
    TSERE,
    SEGOL,
    PATACH,
    KAMATZ,
    HOLAM,
    KUBUTZ,
];
pub const SHEVA: char = '\u{5B0}';
pub const HATAF_SEGOL: char = '\u{5B1}';
pub const HATAF_PATACH: char = '\u{5B2}';
pub const HATAF_KAMATZ: char = '\u{5B3}';
pub const HIRIQ: char = '\u{5B4}';
pub const TSERE: char = '\u{5B5}';
pub const SEGOL: char = '\u{5B6}';
pub const PATACH: char = '\u{5B7}';
pub const KAMATZ: char = '\u{5B8}';
pub const HOLAM: char = '\u{5B9}';
pub const KUBUTZ: char = '\u{5BB}';
pub const DAGESH: char = '\u{5BC}';
pub const SHIN_DOT: char = '\u{5C1}';
pub const SIN_DOT: char = '\u{5C2}';
const HOLAM_HASER: char = '\u{5BA}';
const KAMATZ_KATAN: char = '\u{5C7}';

const VOWEL_CLASS_COUNT: u8 = 12;
const DAGESH_OFFSET: u8 = VOWEL_CLASS_COUNT;
const SIN_OFFSET: u8 = 2 * VOWEL_CLASS_COUNT;
pub const MARKS_CLASS_COUNT: usize = 2 * SIN_OFFSET as usize;
/// Maps ALEF to letter index 1, so that 0 can pad a word.
const LETTER_BASE: u32 = 'א' as u32 - 1;

/// `marks` is a class index: the vowel, plus an offset for a dagesh and one for a sin dot.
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
pub struct Glyph {
    pub letter_index: u8,
    pub marks: u8,
}

impl Glyph {
    /// `letter` must satisfy `is_letter`.
    pub const fn new(letter: char) -> Self {
        Self {
            letter_index: (letter as u32 - LETTER_BASE) as u8,
            marks: 0,
        }
    }

    pub fn letter(self) -> char {
        char::from_u32(LETTER_BASE + u32::from(self.letter_index)).unwrap_or_default()
    }

    pub fn vowel_index(self) -> u8 {
        self.marks % VOWEL_CLASS_COUNT
    }

    pub fn vowel(self) -> Option<char> {
        let index = usize::from(self.vowel_index()).checked_sub(1)?;
        Some(VOWELS[index])
    }

    pub fn has_dagesh(self) -> bool {
        self.marks % SIN_OFFSET >= DAGESH_OFFSET
    }

    pub fn is_unmarked(self, letter: char) -> bool {
        self == Self::new(letter)
    }

    pub fn is_shin(self) -> bool {
        self.letter() == 'ש' && self.marks < SIN_OFFSET
    }

    pub fn is_shuruk(self) -> bool {
        self == Self::new('ו').with_dagesh(true)
    }

    /// The number of values that `marks` can take on this letter.
    pub fn count_marks_classes(self) -> usize {
        match self.letter() {
            'ש' => MARKS_CLASS_COUNT,
            _ => usize::from(SIN_OFFSET),
        }
    }

    pub fn with_marks(self, marks: u8) -> Self {
        Self { marks, ..self }
    }

    pub fn with_vowel(self, vowel: Option<char>) -> Self {
        let index = VOWELS.iter().position(|&known| Some(known) == vowel);
        let vowel_index = index.map_or(0, |index| index as u8 + 1);
        self.with_marks(self.marks - self.vowel_index() + vowel_index)
    }

    pub fn with_dagesh(self, has_dagesh: bool) -> Self {
        let marks = self.marks - u8::from(self.has_dagesh()) * DAGESH_OFFSET;
        self.with_marks(marks + u8::from(has_dagesh) * DAGESH_OFFSET)
    }

    /// Ignores cantillation, meteg and the shin dot, which every shin without a sin dot has.
    pub fn with_mark(self, mark: char) -> Self {
        match mark {
            HOLAM_HASER => self.with_vowel(Some(HOLAM)),
            KAMATZ_KATAN => self.with_vowel(Some(KAMATZ)),
            SHEVA..=KUBUTZ => self.with_vowel(Some(mark)),
            DAGESH => self.with_dagesh(true),
            SIN_DOT if self.letter() == 'ש' => {
                self.with_marks(self.marks % SIN_OFFSET + SIN_OFFSET)
            }
            _ => self,
        }
    }

    /// Lists the marks in Unicode's canonical order.
    pub fn list_marks(self) -> impl Iterator<Item = char> {
        let dot = if self.marks >= SIN_OFFSET {
            SIN_DOT
        } else {
            SHIN_DOT
        };
        let dagesh = self.has_dagesh().then_some(DAGESH);
        [self.vowel(), dagesh, (self.letter() == 'ש').then_some(dot)]
            .into_iter()
            .flatten()
    }
}

impl From<Glyph> for u32 {
    fn from(glyph: Glyph) -> Self {
        u32::from(glyph.letter_index) << 8 | u32::from(glyph.marks)
    }
}

pub fn is_letter(character: char) -> bool {
    ('א'..='ת').contains(&character)
}

/// Includes cantillation and the grapheme joiner, and excludes maqaf, paseq and sof pasuk.
pub fn is_mark(character: char) -> bool {
    matches!(
        character,
        '\u{591}'
            ..='\u{5BD}'
                | '\u{5BF}'
                | SHIN_DOT
                | SIN_DOT
                | '\u{5C4}'
                | '\u{5C5}'
                | KAMATZ_KATAN
                | '\u{34F}'
    )
}
