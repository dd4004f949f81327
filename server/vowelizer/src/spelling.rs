//! Moves vowels between plene and defective spellings of one word.

use crate::glyph::{
    Glyph, HATAF_KAMATZ, HATAF_PATACH, HATAF_SEGOL, HIRIQ, HOLAM, KAMATZ, KUBUTZ, PATACH, SEGOL,
    SHEVA, TSERE,
};
use crate::word::{Word, hash_glyphs};

pub const MAX_PREFIX_LENGTH: usize = 3;
const MIN_STEM_LENGTH: usize = 2;

/// Repairs the holam that editions put on a neighbouring letter or merge with a shin dot.
/// Returns `None` if a consonant still lacks its vowel.
pub fn normalize_marks(mut word: Word) -> Option<Word> {
    for index in 0..word.len() - 1 {
        let (glyph, next) = (word[index], word[index + 1]);
        let is_vowel_letter = index > 0 && matches!(glyph.letter(), 'א' | 'ו' | 'י');
        let lacks_vowel = glyph.vowel().is_none() && !is_vowel_letter && !glyph.is_shuruk();
        let is_before_vav =
            next.is_unmarked('ו') && word.get_padded(index as isize + 2).letter() != 'ו';
        if glyph.vowel() == Some(HOLAM) && glyph.letter() != 'ו' && is_before_vav {
            word[index] = glyph.with_vowel(None);
            word[index + 1] = next.with_vowel(Some(HOLAM));
        } else if lacks_vowel && next.letter() == 'א' && next.vowel() == Some(HOLAM) {
            word[index] = glyph.with_vowel(Some(HOLAM));
            word[index + 1] = next.with_vowel(None);
        } else if lacks_vowel && next.is_shin() && !glyph.is_shin() {
            word[index] = glyph.with_vowel(Some(HOLAM));
        } else if lacks_vowel && !is_vowel_vav(next) && !next.is_unmarked('א') {
            return None;
        }
    }
    Some(word)
}

fn is_vowel_vav(glyph: Glyph) -> bool {
    glyph.is_shuruk() || glyph == Glyph::new('ו').with_vowel(Some(HOLAM))
}

fn takes_yod(glyph: Glyph) -> bool {
    matches!(glyph.vowel(), Some(HIRIQ | TSERE | SEGOL))
}

/// Returns the most defective spelling, with the vowel of each vowel letter on its consonant.
pub fn reduce_spelling(word: &Word) -> Word {
    let mut reduced = Word::default();
    for (index, &glyph) in word.iter().enumerate() {
        let Some(previous) = reduced.last_mut() else {
            reduced.push(glyph);
            continue;
        };
        let is_last = index + 1 == word.len();
        let is_bare = glyph.marks == 0 && matches!(glyph.letter(), 'ו' | 'י');
        let is_doubled = word[index - 1].letter() == glyph.letter()
            || word.get_padded(index as isize + 1).letter() == glyph.letter()
                && glyph.letter() == 'י';
        if is_vowel_vav(glyph) && previous.vowel().is_none() && !is_last {
            *previous = previous.with_vowel(glyph.vowel().or(Some(KUBUTZ)));
        } else if is_last
            || !is_bare
            || !(is_doubled || glyph.letter() == 'י' && takes_yod(*previous))
        {
            reduced.push(glyph);
        }
    }
    reduced
}

/// Puts the marks of the reduced word `source` on the letters of `spelling`, if that can spell it.
pub fn transfer_marks(source: &[Glyph], spelling: &Word) -> Option<Word> {
    let mut target = spelling.strip_marks();
    align_marks(source, &mut target).then_some(target)
}

fn align_marks(source: &[Glyph], target: &mut [Glyph]) -> bool {
    let Some((&glyph, source_rest)) = source.split_first() else {
        return target.is_empty();
    };
    if target.first().map(|first| first.letter_index) != Some(glyph.letter_index) {
        return false;
    }
    let can_double = matches!(glyph.letter(), 'ו' | 'י')
        && target
            .get(1)
            .is_some_and(|next| next.letter_index == glyph.letter_index);
    for consonant_length in 1..=1 + usize::from(can_double) {
        let (consonant, rest) = target.split_at_mut(consonant_length);
        consonant.fill(glyph.with_marks(0));
        consonant[0] = glyph;
        if align_marks(source_rest, rest) {
            return true;
        }
        let Some((next, rest)) = rest.split_first_mut() else {
            continue;
        };
        let vowel_letter = match (next.letter(), glyph.vowel()) {
            ('ו', Some(HOLAM)) => Glyph::new('ו').with_vowel(Some(HOLAM)),
            ('ו', Some(KUBUTZ)) => Glyph::new('ו').with_dagesh(true),
            ('י', _) if takes_yod(glyph) => Glyph::new('י'),
            _ => continue,
        };
        if align_marks(source_rest, rest) {
            *next = vowel_letter;
            if vowel_letter.letter() == 'ו' {
                consonant[0] = glyph.with_vowel(None);
            }
            return true;
        }
    }
    false
}

/// Counts the vowel letters that a plene spelling would add to `glyphs`.
pub fn count_omitted_letters(glyphs: &[Glyph]) -> usize {
    let omits_letter = |pair: &&[Glyph]| match pair[0].vowel() {
        Some(KUBUTZ) => true,
        Some(HOLAM) => pair[0].letter() != 'ו' && pair[1].letter() != 'א',
        Some(HIRIQ) => pair[1].has_dagesh(),
        _ => false,
    };
    glyphs.windows(2).filter(omits_letter).count()
}

/// Identifies a vowelled word in any spelling.
pub fn hash_reading(word: &Word) -> u32 {
    hash_glyphs(&reduce_spelling(word))
}

/// Is equal for most words that differ only in marks that are not heard.
pub fn hash_pronunciation(word: &Word) -> u32 {
    let mut reduced = reduce_spelling(word);
    for (index, glyph) in reduced.iter_mut().enumerate() {
        let is_dagesh_heard = matches!(glyph.letter(), 'ב' | 'כ' | 'ך' | 'פ' | 'ת' | 'ה')
            || index > 0 && glyph.vowel() == Some(SHEVA)
            || glyph.is_shuruk();
        let vowel = match glyph.vowel() {
            Some(HATAF_PATACH) => Some(PATACH),
            Some(HATAF_SEGOL) => Some(SEGOL),
            Some(HATAF_KAMATZ) => Some(KAMATZ),
            Some(SHEVA) if glyph.letter() == 'ך' => None,
            vowel => vowel,
        };
        *glyph = glyph
            .with_vowel(vowel)
            .with_dagesh(glyph.has_dagesh() && is_dagesh_heard);
    }
    hash_glyphs(&reduced)
}

/// Counts the leading letters that can be prefixes, by their vowels too if they have any.
pub fn count_prefix_letters(word: &Word) -> usize {
    let max_length = MAX_PREFIX_LENGTH.min(word.len().saturating_sub(MIN_STEM_LENGTH));
    let is_vowelled = word.has_vowels();
    let is_prefix = |(index, glyph): &(usize, &Glyph)| match (glyph.letter(), glyph.vowel()) {
        ('ו', _) => *index == 0,
        ('ב' | 'ד' | 'ה' | 'כ' | 'ל' | 'מ' | 'ש', None) => !is_vowelled,
        ('ב' | 'כ' | 'ל', Some(vowel)) => !matches!(vowel, HOLAM | KUBUTZ),
        ('ד', Some(vowel)) => matches!(vowel, SHEVA | HIRIQ | TSERE | SEGOL | PATACH),
        ('ה', Some(vowel)) => matches!(vowel, PATACH | KAMATZ | SEGOL),
        ('מ', Some(vowel)) => matches!(vowel, HIRIQ | TSERE),
        ('ש', Some(vowel)) => vowel == SEGOL,
        _ => false,
    };
    word[..max_length]
        .iter()
        .enumerate()
        .take_while(is_prefix)
        .count()
}

/// Returns the reduced word from `start_index`, without the dagesh that a prefix adds or removes.
pub fn extract_stem(word: &Word, start_index: usize) -> Word {
    let mut stem = reduce_spelling(&word.copy_tail(start_index));
    stem[0] = stem[0].with_dagesh(false);
    stem
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::tokenizer::tokenize_text;

    #[test]
    fn counts_the_letters_that_a_plene_spelling_adds() {
        let (tokens, _) = tokenize_text("שֻׁלְחָן גָּדֹל סִפֵּר סִיפֵּר גָּדוֹל רֹאשׁ");

        let counts: Vec<_> = tokens
            .iter()
            .map(|token| count_omitted_letters(&token.word))
            .collect();

        assert_eq!(counts, [1, 1, 1, 0, 0, 0]);
    }
}
