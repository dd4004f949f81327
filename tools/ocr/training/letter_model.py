"""A letter 4-gram model of Hebrew, Aramaic and Yiddish words, for the decoder's beam search."""

import re
from collections import Counter

import numpy as np

from alphabet import HEBREW_LETTERS, remove_marks
from corpus import load_corpus, load_word_list

ORDER = 4
# Index 0 is the word boundary, which also pads the context at the start of a word.
TOKENS = " " + HEBREW_LETTERS
COST_UNITS_PER_NAT = 16
GENRE_WEIGHTS = {"cantillated": 0.5, "pointed": 0.5, "rabbinic": 1, "yiddish": 3}
WORD_LIST_WEIGHTS = {"heb": 2, "yid": 4}
# Flattens word frequencies, so that common words do not override rare ones.
FREQUENCY_EXPONENT = 0.6
BACKOFF_WEIGHT = 3


def count_words() -> Counter[str]:
    sources = [(load_corpus()[genre], weight) for genre, weight in GENRE_WEIGHTS.items()]
    sources += [(" ".join(load_word_list(language)), weight) for language, weight in WORD_LIST_WEIGHTS.items()]
    counts: Counter[str] = Counter()
    for text, weight in sources:
        # The decoder also reads an abbreviation as one word, without its quotation mark.
        for word in re.findall("[א-ת]+", re.sub("['\"]", "", remove_marks(text))):
            counts[word] += weight
    return counts


def build_letter_costs() -> np.ndarray:
    """Returns uint8 negative log probabilities, indexed by three context tokens and the next token."""
    counts = np.zeros((len(TOKENS),) * ORDER)
    for word, count in count_words().items():
        tokens = [0] * (ORDER - 1) + [TOKENS.index(letter) for letter in word] + [0]
        for start in range(len(tokens) - ORDER + 1):
            counts[tuple(tokens[start : start + ORDER])] += count**FREQUENCY_EXPONENT
    # Witten-Bell interpolation, from unigrams upwards.
    probabilities = np.full(len(TOKENS), 1 / len(TOKENS))
    for order in range(1, ORDER + 1):
        order_counts = counts.sum(axis=tuple(range(ORDER - order)))
        backoff = BACKOFF_WEIGHT * np.maximum((order_counts > 0).sum(-1, keepdims=True), 1)
        probabilities = (order_counts + backoff * probabilities) / (order_counts.sum(-1, keepdims=True) + backoff)
    return np.minimum(-np.log(probabilities) * COST_UNITS_PER_NAT, 255).round().astype(np.uint8)
