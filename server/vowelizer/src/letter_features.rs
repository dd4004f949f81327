//! The hashed inputs of the letter model.

use crate::context::Context;
use crate::glyph::Glyph;
use crate::hash::{combine_hash, hash_values, tag_features};
use crate::word::{Word, hash_glyphs, hash_shape, hash_spelling, hash_vowels};
use crate::word_features::{hash_beginning, hash_ending};

pub fn list_spelling_features(word: &Word, index: usize, context: &Context) -> [u32; 28] {
    let get_letter =
        |offset: isize| u32::from(word.get_padded(index as isize + offset).letter_index);
    let hash_letters = |first: isize, last: isize| hash_values((first..=last).map(get_letter));
    let remaining_count = (word.len() - 1 - index) as u32;
    let position_class = u32::from(index == 0) + 2 * remaining_count.min(3);
    tag_features([
        context.genre as u32,
        get_letter(-4),
        get_letter(-3),
        get_letter(-2),
        get_letter(2),
        get_letter(3),
        get_letter(4),
        hash_letters(-3, -2),
        hash_letters(-2, -1),
        hash_letters(-1, 0),
        hash_letters(0, 1),
        hash_letters(1, 2),
        get_letter(0),
        get_letter(-1),
        hash_letters(-2, 0),
        hash_letters(-1, 1),
        hash_letters(0, 2),
        combine_hash(index as u32, remaining_count),
        hash_shape(&word[index.saturating_sub(4)..=index]),
        hash_shape(&word[index..word.len().min(index + 5)]),
        combine_hash(hash_spelling(word.get_first(2)), index as u32),
        combine_hash(hash_spelling(word.get_last(2)), remaining_count),
        combine_hash(hash_ending(&context.previous[0]), position_class),
        combine_hash(hash_beginning(&context.previous[0]), position_class),
        combine_hash(hash_ending(&context.next[0]), position_class),
        combine_hash(hash_beginning(&context.next[0]), position_class),
        combine_hash(context.separator_before as u32, position_class),
        combine_hash(context.separator_after as u32, position_class),
    ])
}

/// Returns the only glyphs whose marks affect the prediction at `index`.
pub fn get_following_glyphs(word: &Word, index: usize) -> &[Glyph] {
    &word[index + 1..word.len().min(index + 5)]
}

pub fn list_marks_features(word: &Word, index: usize) -> [u32; 5] {
    let get_glyph = |offset: usize| word.get_padded((index + offset) as isize);
    let following = get_following_glyphs(word, index);
    tag_features([
        get_glyph(1).into(),
        get_glyph(2).into(),
        get_glyph(3).marks.into(),
        hash_vowels(following),
        combine_hash(
            hash_glyphs(&following[..following.len().min(1)]),
            word[index].letter_index.into(),
        ),
    ])
}
