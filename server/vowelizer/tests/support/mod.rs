use nekudot_vowelizer::{Corpus, Genre, Model, train_model};
use proptest::test_runner::{Config, RngSeed};

const DEFAULT_SEED: u64 = 613;

/// The marks are in Unicode's canonical order, as in the output.
pub const TEXTS: [&str; 14] = [
    "הָאָב סִפֵּר מַעֲשֶׂה יָפֶה",
    "אֶתְמוֹל סִפֵּר מַעֲשֶׂה קָצָר",
    "גַּם הוּא סִפֵּר מַעֲשֶׂה אַחֵר",
    "קָנִיתִי סֵפֶר חָדָשׁ הַיּוֹם",
    "מָצָא סֵפֶר חָדָשׁ בַּשּׁוּק",
    "הֵבִיא לוֹ סֵפֶר חָדָשׁ מִשָּׁם",
    "הַמֶּלֶךְ קָרָא אֶת הַסֵּפֶר בַּבַּיִת",
    "הוּא כָּתַב סֵפֶר חָדָשׁ עַל הַשֻּׁלְחָן",
    "הַזָּקֵן סִפֵּר מַעֲשֶׂה לְבָנָיו",
    "הָאִשָּׁה קָרְאָה סֵפֶר חָדָשׁ בַּלַּיְלָה",
    "הָרַב סִפֵּר מַעֲשֶׂה גָּדוֹל",
    "יֵשׁ אִסּוּר גָּדוֹל בַּדָּבָר",
    "לֵב טוֹב וְדַף חָדָשׁ",
    "זֶה דַּף רִאשׁוֹן",
];

pub fn train_sample_model() -> Model {
    let mut corpus = Corpus::default();
    for text in TEXTS {
        corpus.add_text(text, Genre::Rabbinic);
    }
    train_model(corpus).unwrap()
}

/// Every run tries the same cases, unless `PROPTEST_RNG_SEED` selects others.
pub fn create_seeded_config() -> Config {
    let mut config = Config::default();
    if matches!(config.rng_seed, RngSeed::Random) {
        config.rng_seed = RngSeed::Fixed(DEFAULT_SEED);
    }
    config.failure_persistence = None;
    config
}
