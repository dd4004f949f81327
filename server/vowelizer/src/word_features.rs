//! The hashed properties of a reading and of its context.

use crate::context::Context;
use crate::genre::find_main_genre;
use crate::hash::{combine_hash, tag_features};
use crate::morphology::hash_morphology;
use crate::spelling::{count_prefix_letters, extract_stem, reduce_spelling};
use crate::word::{Word, hash_glyphs, hash_skeleton, hash_spelling, hash_vowels};

/// The first features of a reading, which identify its word or stem. The others describe its form.
pub const LEXICAL_FEATURE_COUNT: usize = 3;

pub type ReadingFeatures = [u32; 9];
pub type ContextFeatures = [u32; 24];

pub fn list_reading_features(word: &Word) -> ReadingFeatures {
    let reduced = reduce_spelling(word);
    let prefix_length = count_prefix_letters(word);
    let stem = extract_stem(word, prefix_length);
    let morphology = hash_morphology(word);
    let (prefix, ending) = (hash_glyphs(&word[..prefix_length]), hash_ending(&reduced));
    tag_features([
        hash_glyphs(&reduced),
        hash_glyphs(&stem),
        morphology.invariant_base,
        morphology.pattern,
        hash_template(&stem),
        hash_beginning(&reduced),
        prefix,
        ending,
        combine_hash(prefix, ending),
    ])
}

pub fn list_context_features(context: &Context) -> ContextFeatures {
    let [previous, second_previous] = context.previous.each_ref().map(reduce_spelling);
    let [next, second_next] = context.next.each_ref().map(reduce_spelling);
    let (before, after) = (
        context.separator_before as u32,
        context.separator_after as u32,
    );
    let hash_stem = |word: &Word| hash_skeleton(&word[count_prefix_letters(word)..]);
    tag_features([
        context.genre as u32,
        find_main_genre(&context.local_mixture) as u32,
        before,
        after,
        hash_glyphs(&previous),
        hash_stem(&context.previous[0]),
        combine_hash(hash_ending(&previous), before),
        combine_hash(hash_beginning(&previous), before),
        hash_template(&previous),
        hash_glyphs(&next),
        hash_stem(&context.next[0]),
        combine_hash(hash_ending(&next), after),
        combine_hash(hash_beginning(&next), after),
        combine_hash(hash_spelling(next.get_first(1)), after),
        hash_template(&next),
        hash_spelling(&context.next[0]),
        hash_glyphs(&second_previous),
        hash_stem(&context.previous[1]),
        hash_beginning(&second_previous),
        hash_ending(&second_previous),
        hash_glyphs(&second_next),
        hash_stem(&context.next[1]),
        hash_beginning(&second_next),
        hash_ending(&second_next),
    ])
}

fn hash_template(word: &Word) -> u32 {
    combine_hash(hash_vowels(word), hash_suffix_letter(word))
}

pub fn hash_ending(word: &Word) -> u32 {
    combine_hash(hash_vowels(word.get_last(2)), hash_suffix_letter(word))
}

pub fn hash_beginning(word: &Word) -> u32 {
    let is_affix = word
        .first()
        .is_some_and(|glyph| "אבדהויכלמנשת".contains(glyph.letter()));
    if is_affix {
        hash_glyphs(word.get_first(1))
    } else {
        hash_vowels(word.get_first(1))
    }
}

fn hash_suffix_letter(word: &Word) -> u32 {
    let suffix = word
        .last()
        .filter(|glyph| "אהויךםןת".contains(glyph.letter()));
    suffix.map_or(0, |&glyph| glyph.into())
}
