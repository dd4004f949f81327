"""Words and letters cut from the newspaper by `align.py`, recombined into new lines."""

import pickle
import random
from dataclasses import dataclass
from functools import cache

import numpy as np

from fonts import Glyph
from paths import WORK_DIRECTORY
from typesetting import CANVAS_HEIGHT, Line

WORDS_PATH = WORK_DIRECTORY / "words.pickle"


@dataclass
class ScannedWord:
    """`pixels` is a slice of the line's canvas, with half of the space on each side."""

    pixels: np.ndarray
    label: str
    letters: list[tuple[str, Glyph]]
    page_name: str
    is_rashi: bool


@cache
def load_words(is_rashi: bool) -> list[ScannedWord]:
    """Returns no words before the first run of `align.py`."""
    words = pickle.loads(WORDS_PATH.read_bytes()) if WORDS_PATH.exists() else []
    return [word for word in words if word.is_rashi == is_rashi]


@cache
def load_letters(is_rashi: bool, page_name: str) -> dict[str, list[Glyph]]:
    letters: dict[str, list[Glyph]] = {}
    for word in load_words(is_rashi):
        if word.page_name == page_name:
            for letter, glyph in word.letters:
                letters.setdefault(letter, []).append(glyph)
    return letters


def choose_page_letters(is_rashi: bool) -> dict[str, list[Glyph]]:
    words = load_words(is_rashi)
    return load_letters(is_rashi, random.choice(words).page_name) if words else {}


def set_scanned_line(width: int, is_rashi: bool) -> Line:
    """Joins runs of consecutive words, which keeps the model from memorising whole lines."""
    words = load_words(is_rashi)
    canvas = np.zeros((CANVAS_HEIGHT, width), np.uint8)
    right, labels, index = width - random.randint(4, 30), [], random.randrange(len(words))
    for _ in range(width // 80):
        index = random.randrange(len(words)) if random.random() < 0.3 else (index + 1) % len(words)
        word = words[index]
        if word.pixels.shape[1] <= right:
            canvas[:, right - word.pixels.shape[1] : right] = word.pixels
            right -= word.pixels.shape[1] + random.choice([0, 0, 4])
            labels.append(word.label)
    return Line(canvas, " ".join(labels))
