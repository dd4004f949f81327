//! Trains a model. The ranker learns from text that the other parts have not seen, so that it trusts
//! them as much as they deserve on new text. They then learn that text too.

use fastrand::Rng;

use crate::concordance::Concordance;
use crate::corpus::{Corpus, Line};
use crate::evidence::Scorers;
use crate::examples::Examples;
use crate::genre::Genre;
use crate::lexicon::Lexicon;
use crate::model::Model;
use crate::networks::Networks;
use crate::paragraph::{DocumentState, Paragraph};
use crate::quotations::{QuotationSampler, TrainingToken};
use crate::ranker::Ranker;
use crate::spelling::hash_pronunciation;

const RANDOM_SEED: u64 = 1;
/// The held-out text is blocks of this many words.
const BLOCK_LENGTH: usize = 4000;
const SECOND_PASS_RATE_SCALE: f32 = 0.7;
const RANKER_EPOCH_COUNT: usize = 6;
const RANKER_LEARNING_RATE: f32 = 0.006;

/// The same corpus always gives the same model. Returns `None` if it is empty.
pub fn train_model(mut corpus: Corpus) -> Option<Model> {
    if corpus.word_count() == 0 {
        return None;
    }
    corpus.finish_collection();
    let mut random = Rng::with_seed(RANDOM_SEED);
    let (held_out_lines, lines): (Vec<Line>, Vec<Line>) =
        corpus.lines().iter().cloned().partition(is_held_out);
    let networks = Networks::new(corpus.word_count(), &mut random);
    let scorers = train_scorers(&corpus, &lines, networks, 1.0, &mut random);
    let ranker = train_ranker(&scorers, &corpus, &held_out_lines, &mut random);
    let networks = scorers.networks;
    let scorers = train_scorers(
        &corpus,
        corpus.lines(),
        networks,
        SECOND_PASS_RATE_SCALE,
        &mut random,
    );
    Some(Model { scorers, ranker })
}

/// Most held-out text comes from the genres that readers meet without vowels. Tanakh and Targum
/// stay in, because a new text that resembles them is quoting them.
fn is_held_out(line: &Line) -> bool {
    let period = match line.genre {
        Genre::Talmud | Genre::Rabbinic => 5,
        Genre::Mishnah | Genre::Liturgy => 24,
        Genre::Tanakh | Genre::Targum => return false,
    };
    line.positions.start / BLOCK_LENGTH % period == period - 1
}

fn train_scorers(
    corpus: &Corpus,
    lines: &[Line],
    mut networks: Networks,
    rate_scale: f32,
    random: &mut Rng,
) -> Scorers {
    let lexicon = Lexicon::new(corpus, lines);
    networks.learn_examples(&Examples::new(corpus, lines, &lexicon), rate_scale, random);
    Scorers {
        lexicon,
        concordance: Concordance::new(corpus, lines),
        networks,
    }
}

fn list_training_tokens(corpus: &Corpus, line: &Line) -> Vec<TrainingToken> {
    let tokens = corpus.list_tokens(line).into_iter();
    let mut tokens: Vec<_> = tokens.map(|token| (token, false)).collect();
    for (position, _) in corpus.list_counted_words(line) {
        tokens[position - line.positions.start].1 = true;
    }
    tokens
}

fn train_ranker(scorers: &Scorers, corpus: &Corpus, lines: &[Line], random: &mut Rng) -> Ranker {
    let mut state = DocumentState::new(scorers);
    let mut examples = Vec::new();
    let mut sampler = QuotationSampler::new(corpus);
    for line in lines {
        let mut tokens = list_training_tokens(corpus, line);
        if line.genre == Genre::Rabbinic {
            sampler.insert_quotations(&mut tokens, random);
        }
        let (tokens, is_example): (Vec<_>, Vec<_>) = tokens.into_iter().unzip();
        let mut paragraph = Paragraph::new(tokens, scorers, &mut state);
        paragraph.genre = line.genre;
        for index in (0..is_example.len()).filter(|&index| is_example[index]) {
            let evidence = scorers.gather_evidence(&paragraph, index);
            let expected = hash_pronunciation(&paragraph.tokens[index].word);
            let is_correct: Vec<bool> = evidence
                .words
                .iter()
                .map(|word| hash_pronunciation(word) == expected)
                .collect();
            if is_correct.contains(&true) && is_correct.contains(&false) {
                examples.push((evidence, is_correct));
            }
        }
    }
    let mut ranker = Ranker::new(random);
    for epoch in 0..RANKER_EPOCH_COUNT {
        random.shuffle(&mut examples);
        let remaining_share = 1.0 - epoch as f32 / RANKER_EPOCH_COUNT as f32;
        for (evidence, is_correct) in &examples {
            ranker.learn_choice(
                evidence,
                is_correct,
                RANKER_LEARNING_RATE * remaining_share.powi(2),
            );
        }
    }
    ranker
}
