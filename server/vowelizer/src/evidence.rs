//! Gathers what each model says about each reading of a word. The divisors bring every score to
//! about the same range.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::beam_search::BeamSearch;
use crate::candidates::{Candidate, add_novel_candidates, list_known_candidates};
use crate::concordance::{Concordance, Direction};
use crate::context::Context;
use crate::genre::{GENRE_COUNT, Genre, GenreWeights};
use crate::glyph::{KAMATZ, PATACH};
use crate::lexicon::Lexicon;
use crate::math::concatenate_values;
use crate::networks::Networks;
use crate::paragraph::Paragraph;
use crate::spelling::{count_omitted_letters, count_prefix_letters};
use crate::word::Word;
use crate::word_features::{LEXICAL_FEATURE_COUNT, list_context_features, list_reading_features};

/// A spelling with this many occurrences is assumed to have no reading outside the lexicon.
const FREQUENT_COUNT: f32 = 40.0;
const MIN_WORD_SCORE: f32 = -25.0;
const MIN_PART_SCORE: f32 = -12.0;
const WEIGHTED_COUNT_SCALE: f32 = 8.0;

pub const SCORE_COUNT: usize = 48;
/// The last of the scores describe a reading and are no evidence for it by themselves.
pub const FORM_FEATURE_COUNT: usize = 3;
pub const SHARED_FEATURE_COUNT: usize = 4 + 2 * GENRE_COUNT;

pub struct Evidence {
    pub words: Vec<Word>,
    pub is_frequent: bool,
    /// One row for each of `words`, or no rows if there is only one.
    pub scores: Vec<[f32; SCORE_COUNT]>,
    pub shared_features: [f32; SHARED_FEATURE_COUNT],
}

#[derive(BorshSerialize, BorshDeserialize)]
pub struct Scorers {
    pub lexicon: Lexicon,
    pub concordance: Concordance,
    pub networks: Networks,
}

impl Scorers {
    pub fn gather_evidence(&self, paragraph: &Paragraph, index: usize) -> Evidence {
        let spelling = paragraph.tokens[index].word.strip_marks();
        let mut candidates = list_known_candidates(&self.lexicon, &spelling);
        let exact_count: f32 = candidates
            .iter()
            .flat_map(|candidate| candidate.exact_counts)
            .sum();
        let is_frequent = exact_count >= FREQUENT_COUNT;
        if is_frequent && let [only] = &candidates[..] {
            return Evidence {
                words: vec![only.word],
                is_frequent,
                scores: Vec::new(),
                shared_features: [0.0; SHARED_FEATURE_COUNT],
            };
        }
        let context = paragraph.create_context(index, &self.lexicon);
        let mut search = BeamSearch::new(&self.networks.letter_model, &spelling, &context);
        if !is_frequent {
            add_novel_candidates(&mut candidates, &self.lexicon, &spelling, &mut search);
        }
        let genre_flags: GenreWeights =
            std::array::from_fn(|genre| f32::from(genre == context.genre as usize));
        Evidence {
            words: candidates.iter().map(|candidate| candidate.word).collect(),
            is_frequent,
            scores: self.score_candidates(&candidates, paragraph, index, &context, &mut search),
            shared_features: concatenate_values(&[
                &[
                    compress_count(exact_count),
                    f32::from(is_frequent),
                    spelling.len() as f32 / 5.0,
                    1.0,
                ],
                &genre_flags,
                &context.local_mixture,
            ]),
        }
    }

    fn score_candidates(
        &self,
        candidates: &[Candidate],
        paragraph: &Paragraph,
        index: usize,
        context: &Context,
        search: &mut BeamSearch,
    ) -> Vec<[f32; SCORE_COUNT]> {
        let embedding_model = &self.networks.embedding_model;
        let morphology = &self.lexicon.morphology;
        let context_embedding = embedding_model.embed_context(&list_context_features(context));
        let text_weights = self.lexicon.weigh_genres(&paragraph.mixture);
        let local_weights = self.lexicon.weigh_genres(&context.local_mixture);
        let score_candidate = |candidate: &Candidate| {
            let reading = list_reading_features(&candidate.word);
            let (lexical, formal) = reading.split_at(LEXICAL_FEATURE_COUNT);
            let [lexical_score, form_score] = [lexical, formal]
                .map(|features| embedding_model.score_reading(features, &context_embedding) / 3.0);
            let letter_scores = search.score_letters(&candidate.word);
            concatenate_values(&[
                &[
                    letter_scores.iter().sum::<f32>().max(MIN_WORD_SCORE) / 4.0,
                    lexical_score + form_score,
                ],
                &score_counts(candidate, context.genre, &text_weights, &local_weights),
                &score_stems(candidate, &text_weights, &local_weights),
                &self.score_phrases(candidate, paragraph, index, &text_weights),
                &self
                    .lexicon
                    .fragments
                    .score_word(&candidate.word)
                    .map(|score| score / 2.0),
                &morphology
                    .count_related_words(&candidate.word)
                    .map(compress_count),
                &[lexical_score],
                &score_word_parts(&candidate.word, &letter_scores),
                &describe_form(&candidate.word),
            ])
        };
        candidates.iter().map(score_candidate).collect()
    }

    fn score_phrases(
        &self,
        candidate: &Candidate,
        paragraph: &Paragraph,
        index: usize,
        genre_weights: &GenreWeights,
    ) -> [f32; 11] {
        let [backward, forward] = [Direction::Backward, Direction::Forward].map(|direction| {
            self.concordance.find_matches(
                candidate.reading,
                &paragraph.fingerprints,
                index,
                direction,
                genre_weights,
            )
        });
        let (max_source_score, source_score_sum) = paragraph
            .sources
            .score_reading(&self.concordance, candidate.reading);
        [
            compress_count(backward.bigram_count),
            compress_count(forward.bigram_count),
            compress_weighted_count(backward.weighted_count),
            compress_weighted_count(forward.weighted_count),
            compress_count(backward.trigram_count),
            compress_count(forward.trigram_count),
            compress_count(backward.surrounded_count.max(forward.surrounded_count)),
            backward.max_length.max(forward.max_length) / 4.0,
            backward.max_verse_length.max(forward.max_verse_length) / 3.0,
            compress_count(max_source_score),
            compress_count(source_score_sum),
        ]
    }
}

fn score_counts(
    candidate: &Candidate,
    genre: Genre,
    text_weights: &GenreWeights,
    local_weights: &GenreWeights,
) -> [f32; 11] {
    let get_count = |genre: Genre| candidate.reading_counts[genre as usize];
    [
        compress_count(candidate.exact_counts.iter().sum()),
        compress_count(candidate.reading_counts.iter().sum()),
        compress_weighted_count(sum_weighted(&candidate.exact_counts, text_weights)),
        compress_weighted_count(sum_weighted(&candidate.reading_counts, text_weights)),
        compress_weighted_count(sum_weighted(&candidate.reading_counts, local_weights)),
        compress_count(get_count(genre)),
        compress_count(get_count(Genre::Talmud) + get_count(Genre::Rabbinic)),
        compress_count(get_count(Genre::Tanakh)),
        compress_count(get_count(Genre::Mishnah)),
        compress_count(get_count(Genre::Rabbinic)),
        compress_count(get_count(Genre::Liturgy)),
    ]
}

fn score_stems(
    candidate: &Candidate,
    text_weights: &GenreWeights,
    local_weights: &GenreWeights,
) -> [f32; 8] {
    let [whole, first, second, third] = candidate.stem_counts;
    let entry_counts = candidate.stem_counts.map(|stem| stem.prefixed_entries);
    let get_max_weighted_count = |weights| {
        let counts = candidate
            .stem_counts
            .iter()
            .map(|stem| sum_weighted(&stem.by_genre, weights));
        WEIGHTED_COUNT_SCALE * counts.fold(0.0, f32::max)
    };
    [
        whole.prefixed,
        whole.unprefixed,
        first.prefixed,
        first.unprefixed,
        second.prefixed + second.unprefixed + third.prefixed + third.unprefixed,
        entry_counts.into_iter().fold(0.0, f32::max),
        get_max_weighted_count(text_weights),
        get_max_weighted_count(local_weights),
    ]
    .map(compress_count)
}

/// The letter model's scores for the prefix, the last two letters and the least likely letter.
fn score_word_parts(word: &Word, letter_scores: &[f32]) -> [f32; 3] {
    [
        letter_scores[..count_prefix_letters(word)].iter().sum(),
        letter_scores.iter().rev().take(2).sum(),
        letter_scores.iter().copied().fold(0.0, f32::min),
    ]
    .map(|score: f32| score.max(MIN_PART_SCORE) / 3.0)
}

/// The length of the prefix, whether it has the article's vowel, and the omitted vowel letters.
fn describe_form(word: &Word) -> [f32; FORM_FEATURE_COUNT] {
    let prefix_length = count_prefix_letters(word);
    let prefix_vowel = word[..prefix_length].last().and_then(|glyph| glyph.vowel());
    [
        prefix_length as f32 / 2.0,
        f32::from(matches!(prefix_vowel, Some(PATACH | KAMATZ))),
        count_omitted_letters(&word[prefix_length..]) as f32,
    ]
}

fn sum_weighted(counts: &GenreWeights, weights: &GenreWeights) -> f32 {
    counts
        .iter()
        .zip(weights)
        .map(|(count, weight)| count * weight)
        .sum()
}

fn compress_count(count: f32) -> f32 {
    if count == 0.0 {
        0.0
    } else {
        (1.0 + 3.0 * count).ln() / 4.0
    }
}

fn compress_weighted_count(count: f32) -> f32 {
    compress_count(WEIGHTED_COUNT_SCALE * count)
}
