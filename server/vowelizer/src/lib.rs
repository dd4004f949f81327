//! Learns from vowelled Hebrew and Aramaic, and adds vowels to text that has none.
//! `docs/vowelising.md` describes the design.

mod beam_search;
mod candidates;
mod checksum;
mod concordance;
mod context;
mod corpus;
mod count_table;
mod document;
mod embedding_model;
mod embedding_table;
mod evidence;
mod examples;
mod fragments;
mod genre;
mod glyph;
mod hash;
mod hash_index;
mod letter_features;
mod letter_model;
mod lexicon;
mod math;
mod model;
mod morphology;
mod networks;
mod numerals;
mod paragraph;
mod quotations;
mod ranker;
mod sources;
mod spelling;
mod stem_history;
mod tokenizer;
mod training;
mod word;
mod word_features;

pub use corpus::Corpus;
pub use document::{Insertion, Vowelizer, apply_insertions};
pub use genre::Genre;
pub use model::{FORMAT_VERSION, Model};
pub use training::train_model;
