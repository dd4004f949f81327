"""Cuts the newspaper's training lines into words and letters, by forced alignment with the current checkpoint."""

import pickle
import re
from collections import Counter

import cv2
import numpy as np
import torch
from rapidfuzz.distance import Levenshtein

from alphabet import HEBREW_LETTERS, SYMBOLS
from evaluate import decode_symbols, predict_symbols
from fonts import BODY_HEIGHT, Glyph, crop_glyph
from letter_model import count_words
from loss import compute_alignment
from network import FRAME_WIDTH, LineNetwork, load_network
from newspaper import NewspaperLine, convert_to_input, read_lines
from paths import CHECKPOINT_PATH
from scanned_words import WORDS_PATH, ScannedWord
from typeface import scale_glyph
from typesetting import BODY_TOP

CANVAS_FRAME_WIDTH = 2 * FRAME_WIDTH
LOOK_ALIKES = dict(zip("נגרדכבהחםסוז", "גנדרבכחהסםזו", strict=True))


def find_symbol_frames(log_probabilities: np.ndarray, label: str) -> np.ndarray:
    emissions = log_probabilities[:, [0, *map(SYMBOLS.index, label)]]
    return compute_alignment(torch.from_numpy(emissions)[None], torch.tensor([len(label)]))[0].argmax(0).numpy()


def find_gap(column_ink: np.ndarray, start: int, end: int) -> int:
    """Returns the middle of the emptiest stretch of columns from `start` to `end`."""
    return start + int(column_ink[start : max(end, start + 1)].argmin())


def normalize_letters(letters: list[tuple[str, Glyph]]) -> list[tuple[str, Glyph]]:
    """Removes the offset and the scale error of one word, as measured on its letters of plain body height."""
    references = [glyph for letter, glyph in letters if letter in "בהחטכםמנסרשת"]
    if len(references) < 2:
        return []
    top = round(np.median([glyph.top for glyph in references]))
    scale = BODY_HEIGHT / float(np.median([len(glyph.pixels) for glyph in references]))
    return [(letter, scale_glyph(Glyph(glyph.pixels, glyph.top - top), scale, scale)) for letter, glyph in letters]


def cut_letters(pixels: np.ndarray, label: str) -> list[tuple[str, Glyph]]:
    """Returns no letters unless the connected components of the word match `label` one to one."""
    _, components, statistics, _ = cv2.connectedComponentsWithStats((pixels > 128).astype(np.uint8))
    groups: list[tuple[int, list[int]]] = []
    for index in np.argsort(-statistics[:, 0] - statistics[:, 2]):
        left, top, width, height, area = statistics[index]
        if index == 0 or area < 35 or top > BODY_TOP + BODY_HEIGHT - 8 or top + height < BODY_TOP + 8:
            continue
        # The detached legs of he and qof lie under the rest of their letter.
        if groups and left + width / 2 > groups[-1][0] and top > BODY_TOP + 8:
            groups[-1][1].append(index)
        else:
            groups.append((left, [index]))
    if len(groups) != len(label) or any(symbol not in HEBREW_LETTERS for symbol in label):
        return []
    letters = []
    for letter, (_, indices) in zip(label, groups, strict=True):
        mask = cv2.dilate(np.isin(components, indices).astype(np.uint8), np.ones((3, 3), np.uint8))
        letters.append((letter, crop_glyph(pixels * mask, BODY_TOP)))
    is_plausible = all(
        glyph.pixels.shape[1] < (24 if letter in "ויןזנ" else 50) and glyph.top > (-32 if letter == "ל" else -12)
        for letter, glyph in letters
    )
    return normalize_letters(letters) if is_plausible else []


def cut_words(network: LineNetwork, line: NewspaperLine) -> list[ScannedWord]:
    log_probabilities = predict_symbols(network, convert_to_input(line.pixels))
    if Levenshtein.normalized_distance(decode_symbols(log_probabilities), line.label) > 0.25:
        return []
    centers = find_symbol_frames(log_probabilities, line.label) * CANVAS_FRAME_WIDTH + CANVAS_FRAME_WIDTH // 2
    mirrored = line.pixels[:, ::-1]
    column_ink = mirrored[BODY_TOP - 4 : BODY_TOP + BODY_HEIGHT + 8].sum(0, dtype=float)
    column_ink = np.convolve(column_ink, np.hanning(17), "same") + np.convolve(column_ink, np.hanning(61), "same") / 50
    space_indices = [index for index, symbol in enumerate(line.label) if symbol == " "]
    gaps = [find_gap(column_ink, centers[index - 1], centers[index + 1]) for index in space_indices]
    cuts = [max(0, centers[0] - 44), *gaps, centers[-1] + 44]
    words = []
    for label, start, end in zip(line.label.split(" "), cuts, cuts[1:], strict=False):
        frames = log_probabilities[start // CANVAS_FRAME_WIDTH : end // CANVAS_FRAME_WIDTH + 1]
        text = decode_symbols(frames).replace(" ", "")
        # A different length usually means a wrong cut or a wrong transcription.
        if len(text) != len(label) or Levenshtein.distance(text, label) > 1 + len(label) // 4:
            continue
        pixels = np.ascontiguousarray(mirrored[:, start:end][:, ::-1])
        letters = cut_letters(pixels, label) if text == label or line.is_rashi else []
        words.append(ScannedWord(pixels, label, letters, line.page_name, line.is_rashi))
    return words


def compute_features(glyph: Glyph) -> np.ndarray:
    return cv2.resize(glyph.pixels, (12, 12), interpolation=cv2.INTER_AREA) / 255


def flag_rashi_words(words: list[ScannedWord]) -> None:
    """The transcription flags whole regions only; finds other Rashi words by the nearest mean letter shape."""
    features: dict[tuple[bool, str], list[np.ndarray]] = {}
    for word in words:
        for letter, glyph in word.letters:
            features.setdefault((word.is_rashi, letter), []).append(compute_features(glyph))
    means = {key: np.mean(values, axis=0) for key, values in features.items()}
    for word in words:
        margins = [
            np.square(compute_features(glyph) - means[False, letter]).sum()
            - np.square(compute_features(glyph) - means[True, letter]).sum()
            for letter, glyph in word.letters
            if (True, letter) in means
        ]
        word.is_rashi |= sum(margins) > 10


def is_transcription_error(label: str, word_counts: Counter[str]) -> bool:
    """The transcription often has a look-alike letter where the type is worn, which makes an unknown word."""
    word = re.sub("[^א-ת]", "", label)
    variants = (
        word[:index] + LOOK_ALIKES[letter] + word[index + 1 :]
        for index, letter in enumerate(word)
        if letter in LOOK_ALIKES
    )
    return word_counts[word] == 0 and any(word_counts[variant] >= 2 for variant in variants)


def write_words() -> None:
    network = load_network(CHECKPOINT_PATH)
    words = [word for line in read_lines("training") for word in cut_words(network, line)]
    word_counts = count_words()
    words = [word for word in words if not is_transcription_error(word.label, word_counts)]
    flag_rashi_words(words)
    WORDS_PATH.write_bytes(pickle.dumps(words))
    rashi_count, letter_count = sum(word.is_rashi for word in words), sum(len(word.letters) for word in words)
    print(f"{len(words)} words, {rashi_count} in Rashi script, {letter_count} separate letters")


if __name__ == "__main__":
    write_words()
