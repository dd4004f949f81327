"""Prints the greedy error rates of a checkpoint on newspaper lines."""

import argparse
import itertools
import re
from pathlib import Path

import numpy as np
import torch
from rapidfuzz.distance import Levenshtein

from alphabet import SYMBOLS
from network import LineNetwork, load_network
from newspaper import convert_to_input, read_lines
from paths import CHECKPOINT_PATH


@torch.no_grad()
def predict_symbols(network: LineNetwork, pixels: np.ndarray) -> np.ndarray:
    """Returns log probabilities of shape [frame, symbol]."""
    return network(torch.from_numpy(pixels)[None, None]).symbol_log_probabilities[0].numpy()


def decode_symbols(log_probabilities: np.ndarray) -> str:
    return "".join(SYMBOLS[index] for index, _ in itertools.groupby(log_probabilities.argmax(1)) if index).strip()


def compute_error_rate(pairs: list[tuple[str, str]], ignored_pattern: str) -> float:
    """Returns the edit distance in percent of the reference length, over (reference, recognised) `pairs`."""
    kept_pairs = [[re.sub(ignored_pattern, "", text) for text in pair] for pair in pairs]
    return 100 * sum(Levenshtein.distance(*pair) for pair in kept_pairs) / sum(len(pair[0]) for pair in kept_pairs)


def print_error_rates() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, default=CHECKPOINT_PATH)
    parser.add_argument("--split", choices=["validation", "test"], default="validation")
    arguments = parser.parse_args()
    network = load_network(arguments.checkpoint)
    groups: dict[str, list[tuple[str, str]]] = {"square": [], "rashi": []}
    for line in read_lines(arguments.split):
        text = decode_symbols(predict_symbols(network, convert_to_input(line.pixels)))
        groups["rashi" if line.is_rashi else "square"].append((line.label, text))
    for name, pairs in groups.items():
        letter_rate, symbol_rate = compute_error_rate(pairs, "[^א-ת]"), compute_error_rate(pairs, "$^")
        print(f"{name}: {len(pairs)} lines, letters {letter_rate:.2f}%, all symbols {symbol_rate:.2f}%")


if __name__ == "__main__":
    print_error_rates()
