//! Finds where a reading occurs between the same neighbours, which also finds quoted passages.

use borsh::{BorshDeserialize, BorshSerialize};

use crate::corpus::{Corpus, Line};
use crate::genre::{Genre, GenreWeights};
use crate::hash_index::HashIndex;
use crate::spelling::hash_reading;
use crate::word::{Word, hash_skeleton, hash_spelling};

const MAX_SAMPLE_COUNT: usize = 16;
const MAX_MATCH_LENGTH: usize = 4;

/// Short hashes of one word of a text.
#[derive(Clone, Copy, Default, BorshSerialize, BorshDeserialize)]
pub struct Fingerprint {
    skeleton: u16,
    spelling: u8,
    genre: u8,
}

impl Fingerprint {
    pub fn new(word: &Word) -> Self {
        Self {
            skeleton: hash_skeleton(word) as u16,
            spelling: hash_spelling(word) as u8,
            genre: 0,
        }
    }
}

#[derive(Clone, Copy)]
pub enum Direction {
    Backward = -1,
    Forward = 1,
}

/// The occurrences of a reading that share the neighbour on one side.
#[derive(Clone, Copy, Default)]
pub struct Matches {
    pub bigram_count: f32,
    /// Counts neighbours of the same spelling, weighted by genre.
    pub weighted_count: f32,
    pub trigram_count: f32,
    /// The occurrences that share the neighbour on the other side too.
    pub surrounded_count: f32,
    /// The most neighbours that one occurrence shares, on both sides together.
    pub max_length: f32,
    /// `max_length` among the occurrences in Tanakh.
    pub max_verse_length: f32,
}

/// The position lists are grouped by reading, and each group is sorted by the next two words in its direction.
#[derive(BorshSerialize, BorshDeserialize)]
pub struct Concordance {
    text: Vec<Fingerprint>,
    group_index: HashIndex,
    /// Has one more item than there are groups.
    group_starts: Vec<u32>,
    backward_positions: Vec<u32>,
    forward_positions: Vec<u32>,
}

impl Concordance {
    pub fn new(corpus: &Corpus, lines: &[Line]) -> Self {
        let readings: Vec<u32> = corpus.words().iter().map(hash_reading).collect();
        let mut text = Vec::with_capacity(lines.iter().map(|line| line.positions.len() + 1).sum());
        let mut occurrences = Vec::with_capacity(text.capacity());
        for line in lines {
            for (position, word_id) in corpus.list_vowelled_words(line) {
                occurrences.push((
                    readings[word_id],
                    (text.len() + position - line.positions.start) as u32,
                ));
            }
            text.extend(corpus.list_tokens(line).iter().map(|token| Fingerprint {
                genre: line.genre as u8,
                ..Fingerprint::new(&token.word)
            }));
            text.push(Fingerprint::default());
        }
        let [backward_positions, forward_positions] = [Direction::Backward, Direction::Forward]
            .map(|direction| {
                occurrences.sort_unstable_by_key(|&(reading, position)| {
                    let get_key = |distance| {
                        get_neighbor(&text, position as usize, direction as isize * distance)
                            .skeleton
                    };
                    (reading, get_key(1), get_key(2), position)
                });
                occurrences.iter().map(|&(_, position)| position).collect()
            });
        let mut group_readings = Vec::new();
        let mut group_starts = vec![0];
        for group in occurrences.chunk_by(|left, right| left.0 == right.0) {
            group_starts.push(group_starts[group_readings.len()] + group.len() as u32);
            group_readings.push(group[0].0);
        }
        Self {
            text,
            group_index: HashIndex::new(group_readings),
            group_starts,
            backward_positions,
            forward_positions,
        }
    }

    /// Looks for `reading` with the neighbours of `query[index]` in `direction`.
    pub fn find_matches(
        &self,
        reading: u32,
        query: &[Fingerprint],
        index: usize,
        direction: Direction,
        genre_weights: &GenreWeights,
    ) -> Matches {
        let step = direction as isize;
        let (bigrams, trigrams) = self.find_phrases(reading, query, index, direction);
        if bigrams.is_empty() {
            return Matches::default();
        }
        let mut matches = Matches {
            bigram_count: bigrams.len() as f32,
            trigram_count: trigrams.len() as f32,
            ..Matches::default()
        };
        let measure_match = |position: u32, step: isize| {
            let offsets = (1..=MAX_MATCH_LENGTH as isize).map(|distance| distance * step);
            offsets
                .take_while(|&offset| {
                    let skeleton = get_neighbor(query, index, offset).skeleton;
                    skeleton != 0
                        && skeleton == get_neighbor(&self.text, position as usize, offset).skeleton
                })
                .count()
        };
        let samples = sample_positions(bigrams);
        let sample_weight = bigrams.len() as f32 / samples.len() as f32;
        for &position in samples {
            let neighbor = get_neighbor(&self.text, position as usize, step);
            if neighbor.spelling == get_neighbor(query, index, step).spelling {
                matches.weighted_count +=
                    sample_weight * genre_weights[usize::from(self.text[position as usize].genre)];
            }
            if measure_match(position, -step) > 0 {
                matches.surrounded_count += sample_weight;
            }
        }
        let longest = sample_positions(if trigrams.is_empty() {
            bigrams
        } else {
            trigrams
        });
        for &position in longest {
            let length = (measure_match(position, 1) + measure_match(position, -1)) as f32;
            matches.max_length = matches.max_length.max(length);
            if self.text[position as usize].genre == Genre::Tanakh as u8 {
                matches.max_verse_length = matches.max_verse_length.max(length);
            }
        }
        matches
    }

    pub fn word_count(&self) -> usize {
        self.text.len()
    }

    /// Returns the positions where `reading` has the neighbour of `query[index]` in `direction`, and
    /// those where it has the next one too.
    pub fn find_phrases(
        &self,
        reading: u32,
        query: &[Fingerprint],
        index: usize,
        direction: Direction,
    ) -> (&[u32], &[u32]) {
        let step = direction as isize;
        let bigrams = self.narrow_positions(
            self.find_positions(reading, direction),
            step,
            get_neighbor(query, index, step),
        );
        (
            bigrams,
            self.narrow_positions(bigrams, 2 * step, get_neighbor(query, index, 2 * step)),
        )
    }

    pub fn find_positions(&self, reading: u32, direction: Direction) -> &[u32] {
        let groups = self.group_index.find_range(reading);
        let positions = match direction {
            Direction::Backward => &self.backward_positions,
            Direction::Forward => &self.forward_positions,
        };
        &positions[self.group_starts[groups.start] as usize..self.group_starts[groups.end] as usize]
    }

    /// `positions` is sorted by the word at `offset`.
    fn narrow_positions<'a>(
        &self,
        positions: &'a [u32],
        offset: isize,
        expected: Fingerprint,
    ) -> &'a [u32] {
        let get_key = |position: u32| get_neighbor(&self.text, position as usize, offset).skeleton;
        let rest = &positions
            [positions.partition_point(|&position| get_key(position) < expected.skeleton)..];
        &rest[..rest.partition_point(|&position| get_key(position) == expected.skeleton)]
    }
}

fn sample_positions(positions: &[u32]) -> impl ExactSizeIterator<Item = &u32> {
    positions
        .iter()
        .step_by(positions.len().div_ceil(MAX_SAMPLE_COUNT))
}

fn get_neighbor(text: &[Fingerprint], index: usize, offset: isize) -> Fingerprint {
    text.get(index.wrapping_add_signed(offset))
        .copied()
        .unwrap_or_default()
}
