//! Gathers what each model says about each reading of a word. The divisors bring every score to
//! about the same range.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::beam_search::BeamSearch;
use crate::candidates::{Candidate, add_novel_candidates, list_known_candidates};
use crate::concordance::{Concordance, Direction};
use crate::context::Context;
use crate::genre::{GENRE_COUNT, Genre, GenreWeights};
use crate::lexicon::Lexicon;
use crate::math::concatenate_values;
use crate::networks::Networks;
use crate::paragraph::Paragraph;
use crate::word::Word;
use crate::word_features::{list_context_features, list_reading_features};

/// A spelling with this many occurrences is assumed to have no reading outside the lexicon.
const FREQUENT_COUNT: f32 = 40.0;
const MIN_LETTER_SCORE: f32 = -25.0;

pub const SCORE_COUNT: usize = 40;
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
        let Networks {
            context_model,
            embedding_model,
            ..
        } = &self.networks;
        let morphology = &self.lexicon.morphology;
        let context_features = list_context_features(context);
        let context_embedding = embedding_model.embed_context(&context_features);
        let text_weights = self.lexicon.weigh_genres(&paragraph.mixture);
        let local_weights = self.lexicon.weigh_genres(&context.local_mixture);
        let score_candidate = |candidate: &Candidate| {
            let reading = list_reading_features(&candidate.word);
            concatenate_values(&[
                &[
                    search.score_word(&candidate.word).max(MIN_LETTER_SCORE) / 4.0,
                    context_model.score_reading(&reading, &context_features) / 3.0,
                ],
                &score_counts(candidate, context.genre, &text_weights, &local_weights),
                &score_stems(candidate),
                &self.score_phrases(candidate, paragraph, index, &text_weights),
                &self
                    .lexicon
                    .fragments
                    .score_word(&candidate.word)
                    .map(|score| score / 2.0),
                &[embedding_model.score_reading(&reading, &context_embedding) / 3.0],
                &morphology
                    .count_related_words(&candidate.word)
                    .map(compress_count),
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

fn score_stems(candidate: &Candidate) -> [f32; 6] {
    let [whole, first, second, third] = candidate.stem_counts;
    let entry_counts = candidate.stem_counts.map(|stem| stem.prefixed_entries);
    [
        whole.prefixed,
        whole.unprefixed,
        first.prefixed,
        first.unprefixed,
        second.prefixed + second.unprefixed + third.prefixed + third.unprefixed,
        entry_counts.into_iter().fold(0.0, f32::max),
    ]
    .map(compress_count)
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
    compress_count(8.0 * count)
}
