"""The line model's classes, and conversion between text and labels."""

import re
import string
import unicodedata

HEBREW_LETTERS = "אבגדהוזחטיךכלםמןנסעףפץצקרשת"
PUNCTUATION = ".,:;!?()[]-—־׃׀'\"„*/"
# Index 0 is the CTC blank.
SYMBOLS = "\0 " + HEBREW_LETTERS + PUNCTUATION + string.digits + string.ascii_letters
# A letter takes one class from each group; index 0 is no mark. The groups are in NFD order.
MARK_GROUPS = (
    "\0\u05b0\u05b1\u05b2\u05b3\u05b4\u05b5\u05b6\u05b7\u05b8\u05b9\u05bb",
    "\0\u05bc\u05bf",
    "\0\u05c1\u05c2",
)
MARKS = "".join(group[1:] for group in MARK_GROUPS)
# Cantillation and meteg are rendered but not labelled.
ACCENTS = "".join(map(chr, range(0x591, 0x5AF))) + "\u05bd"

EQUIVALENTS = str.maketrans(
    {"װ": "וו", "ױ": "וי", "ײ": "יי", "\u05c7": "\u05b8", "\u05ba": "\u05b9", "⸗": "־"}
    | dict.fromkeys("״“”‟″", '"')
    | dict.fromkeys("׳‘’′`", "'")
    | dict.fromkeys("–―‒", "—")
)
CLUSTER_PATTERN = re.compile(f".[{MARKS}{ACCENTS}]*")
UNSUPPORTED_PATTERN = re.compile(f"[^{re.escape(SYMBOLS[1:])}{MARKS}{ACCENTS}]")
# Matches the same span in both directions. domain/ocr/decoding/ holds the same pattern.
LEFT_TO_RIGHT_PATTERN = re.compile(r"[0-9]*[A-Za-z](?:[A-Za-z0-9 .,;:'/-]*[A-Za-z])?[0-9]*|[0-9]+(?:[.,:/-][0-9]+)*")


def normalize_text(text: str) -> str:
    """Returns `text` in NFKD with one spelling of each symbol, without characters outside the alphabet."""
    decomposed = unicodedata.normalize("NFKD", text.translate(EQUIVALENTS)).translate(EQUIVALENTS).replace("''", '"')
    return " ".join(UNSUPPORTED_PATTERN.sub("", " ".join(decomposed.split())).split())


def remove_accents(text: str) -> str:
    return re.sub(f"[{ACCENTS}]", "", text)


def remove_marks(text: str) -> str:
    return re.sub(f"[{MARKS}{ACCENTS}]", "", text)


def reverse_left_to_right_runs(text: str) -> str:
    """Converts between logical order and the right-to-left order of the glyphs."""
    return LEFT_TO_RIGHT_PATTERN.sub(lambda match: match[0][::-1], text)


def split_clusters(text: str) -> list[str]:
    """Splits `text` into symbols, each with its marks."""
    return CLUSTER_PATTERN.findall(text)


def encode_cluster(cluster: str) -> list[int]:
    """Returns the index in `SYMBOLS`, then the index in each of `MARK_GROUPS`."""
    mark_indices = [next((group.index(mark) for mark in cluster[1:] if mark in group), 0) for group in MARK_GROUPS]
    return [SYMBOLS.index(cluster[0]), *mark_indices]
