//! The hashed properties of a reading and of its context.

use crate::context::Context;
use crate::genre::find_main_genre;
use crate::hash::{combine_hash, tag_features};
use crate::math::apply_softmax;
use crate::spelling::{count_prefix_letters, extract_stem, reduce_spelling};
use crate::word::{Word, hash_glyphs, hash_skeleton, hash_spelling, hash_vowels};

pub const CONTEXT_FEATURE_COUNT: usize = 20;
const MIN_ERROR: f32 = 0.005;

pub type ReadingFeatures = [u32; 6];
pub type ContextFeatures = [u32; CONTEXT_FEATURE_COUNT];

pub fn list_reading_features(word: &Word) -> ReadingFeatures {
    let reduced = reduce_spelling(word);
    let prefix_length = count_prefix_letters(word);
    let stem = extract_stem(word, prefix_length);
    tag_features([
        hash_glyphs(&reduced),
        hash_glyphs(&stem),
        hash_template(&stem),
        hash_ending(&reduced),
        hash_beginning(&reduced),
        hash_glyphs(&word[..prefix_length]),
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
        hash_glyphs(&second_previous),
        hash_glyphs(&second_next),
        hash_ending(&second_previous),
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

/// One training example: the readings of a word, each with a prior score that the model learns to correct.
pub struct Choice {
    pub context: ContextFeatures,
    /// The first is the correct one.
    pub readings: Vec<(ReadingFeatures, f32)>,
}

impl Choice {
    /// Returns the gradient of the log likelihood for each reading where it is not negligible.
    pub fn compute_errors(
        &self,
        score_reading: impl Fn(&ReadingFeatures) -> f32,
    ) -> Vec<(&ReadingFeatures, f32)> {
        let mut probabilities: Vec<f32> = self
            .readings
            .iter()
            .map(|(reading, prior)| prior + score_reading(reading))
            .collect();
        apply_softmax(&mut probabilities);
        probabilities[0] -= 1.0;
        let errors = self
            .readings
            .iter()
            .zip(probabilities)
            .map(|((reading, _), gradient)| (reading, -gradient));
        errors
            .filter(|(_, error)| error.abs() > MIN_ERROR)
            .collect()
    }
}
