mod support;

use std::sync::LazyLock;

use nekudot_vowelizer::{Corpus, Genre, Model, Vowelizer, train_model};
use proptest::prelude::*;

use support::{TEXTS, create_seeded_config, train_sample_model};

static MODEL: LazyLock<Model> = LazyLock::new(train_sample_model);

fn vowelize_text(text: &str) -> String {
    Vowelizer::new(&MODEL).vowelize_text(text)
}

fn is_point(character: char) -> bool {
    matches!(character, '\u{5B0}'..='\u{5BC}' | '\u{5C1}' | '\u{5C2}')
}

fn count_corpus_words(texts: &[&str]) -> usize {
    let mut corpus = Corpus::default();
    for text in texts {
        corpus.add_text(text, Genre::Talmud);
    }
    corpus.word_count()
}

#[test]
fn adds_the_vowels_of_known_words() {
    assert_eq!(
        vowelize_text("המלך קרא, <b>בבית</b>."),
        "הַמֶּלֶךְ קָרָא, <b>בַּבַּיִת</b>."
    );
}

#[test]
fn chooses_a_reading_by_its_neighbors() {
    assert_eq!(
        ["סיפר מעשה", "ספר חדש", "ספר מעשה"].map(vowelize_text),
        ["סִיפֵּר מַעֲשֶׂה", "סֵפֶר חָדָשׁ", "סִפֵּר מַעֲשֶׂה"]
    );
}

#[test]
fn moves_vowels_between_plene_and_defective_spellings() {
    assert_eq!(
        ["השולחן", "איסור", "גדל"].map(vowelize_text),
        ["הַשּׁוּלְחָן", "אִיסּוּר", "גָּדֹל"]
    );
}

#[test]
fn gives_an_unknown_word_vowels() {
    assert!(vowelize_text("פרגמטיא").contains(is_point));
}

#[test]
fn leaves_vowelled_words_unchanged() {
    assert_eq!(vowelize_text("הַמָּלָךְ קרא"), "הַמָּלָךְ קָרָא");
}

#[test]
fn leaves_abbreviations_and_single_letters_unchanged() {
    let text = "רש\"י רש״י רש''י וכו' וכו׳ ר' ב אע״פ";

    assert_eq!(vowelize_text(text), text);
}

#[test]
fn vowelizes_words_in_quotation_marks() {
    assert_eq!(
        ["״המלך״", "'המלך'", "ה״מלך״"].map(vowelize_text),
        ["״הַמֶּלֶךְ״", "'הַמֶּלֶךְ'", "הַ״מֶּלֶךְ״"]
    );
}

#[test]
fn leaves_the_numeral_of_a_citation_unchanged() {
    assert_eq!(
        ["דף לב", "(המלך לב)", "לב טוב"].map(vowelize_text),
        ["דַּף לב", "(הַמֶּלֶךְ לב)", "לֵב טוֹב"]
    );
}

#[test]
fn does_not_repeat_a_shin_dot() {
    assert_eq!(vowelize_text("חדשׁ"), "חָדָשׁ");
}

#[test]
fn corpus_ignores_unvowelled_and_repeated_texts() {
    assert_eq!(
        count_corpus_words(&[TEXTS[0], TEXTS[0], "טקסט בלי ניקוד"]),
        4
    );
}

#[test]
fn empty_corpus_gives_no_model() {
    assert!(train_model(Corpus::default()).is_none());
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn removing_the_points_restores_unvowelled_input(text in "([א-ת]{1,18}|[ וי]|[ '\"׳״־׃.,()<>a-c1\n\u{591}\u{5BD}😀]){0,40}") {
        prop_assert_eq!(vowelize_text(&text).replace(is_point, ""), text);
    }

    #[test]
    fn any_input_only_gains_points(text in "([א-ת]{1,4}|[\u{591}-\u{5F4}]|[ '\"(]|\\PC){0,40}") {
        let mut expected = text.chars().peekable();

        let added: String = vowelize_text(&text).chars().filter(|character| expected.next_if_eq(character).is_none()).collect();

        prop_assert_eq!((expected.next(), added.replace(is_point, "")), (None, String::new()));
    }
}
