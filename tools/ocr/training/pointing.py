"""Positions vowels and accents around a letter, so that every typeface can print pointed text."""

import random

from fonts import BODY_HEIGHT, Glyph
from typeface import Typeface

DAGESH, RAFE, HOLAM, SHIN_DOT, SIN_DOT = "\u05bc\u05bf\u05b9\u05c1\u05c2"
MARKS_BELOW = "\u05b0\u05b1\u05b2\u05b3\u05b4\u05b5\u05b6\u05b7\u05b8\u05bb\u05bd\u0591\u0596\u059a\u059b\u05a2\u05a3\u05a4\u05a5\u05a6\u05a7\u05aa\u05ad"  # noqa: E501
# Positions are fractions of the letter's width, from its left edge, and of the body height.
DAGESH_POSITIONS = {
    "ו": (-0.15, 0.5),
    "ז": (-0.1, 0.55),
    "י": (-0.1, 0.4),
    "ג": (0.15, 0.45),
    "נ": (0.25, 0.5),
    "פ": (0.52, 0.55),
    "ף": (0.5, 0.52),
    "צ": (0.15, 0.58),
    "ש": (0.62, 0.55),
    "ט": (0.5, 0.55),
    "מ": (0.55, 0.55),
    "ס": (0.5, 0.52),
    "ה": (0.52, 0.58),
    "ת": (0.57, 0.55),
    "ק": (0.48, 0.48),
}
POSITIONS_BELOW = {"ד": 0.75, "ר": 0.78, "ו": 0.65, "ק": 0.62, "ע": 0.68}
POSITIONS_ABOVE = {SHIN_DOT: 0.92, SIN_DOT: 0.1, HOLAM: -0.05, "\u0599": 0, "\u05a9": 0, "\u05ae": 0, "\u05a0": 1}

# A mark with the offsets of its left edge from the letter's left edge, and of its top from the top of the body.
PositionedMark = tuple[Glyph, float, float]


def position_marks_below(letter: str, width: int, marks: list[Glyph], gap: float) -> list[PositionedMark]:
    right = width * POSITIONS_BELOW.get(letter, 0.5) + sum(mark.pixels.shape[1] + 2 for mark in marks) / 2
    top = BODY_HEIGHT + gap
    if letter in "ךן":
        right, top = right - (4 if letter == "ך" else 12), BODY_HEIGHT * random.uniform(0.45, 0.75)
    # Some printers keep the vowel centred and set the accent beside it.
    right -= random.random() * sum(mark.pixels.shape[1] for mark in marks[1:]) / 3
    positioned_marks = []
    for mark in marks:
        right -= mark.pixels.shape[1] + random.uniform(1, 3)
        positioned_marks.append((mark, right + 1, top))
    return positioned_marks


def position_marks(cluster: str, width: int, typeface: Typeface, is_yiddish: bool) -> list[PositionedMark]:
    """Returns the marks of `cluster`, whose letter is `width` pixels wide."""
    letter = cluster[0]
    marks_below, positioned_marks = [], []
    for character in cluster[1:]:
        mark = typeface.get_glyph(character)
        if mark is None:
            continue
        mark_height, mark_width = mark.pixels.shape
        if character in MARKS_BELOW:
            marks_below.append(mark)
        elif character == DAGESH:
            x, y = DAGESH_POSITIONS.get(letter, (0.4, 0.52))
            positioned_marks.append((mark, x * width - mark_width / 2, y * BODY_HEIGHT - mark_height / 2))
        else:
            x = POSITIONS_ABOVE.get(character, 0.65 if letter == "ל" else 0.5)
            if character == HOLAM and letter in "ול":
                x = random.uniform(0.2, 0.65) if letter == "ו" else -0.2
            is_raised = character not in POSITIONS_ABOVE and HOLAM in cluster and letter == "ו"
            top = -mark_height - 0.7 * typeface.mark_gap - 1 - 6 * is_raised
            positioned_marks.append((mark, x * width - mark_width / 2, top))
    gap = typeface.alef_mark_gap if is_yiddish and letter == "א" else typeface.mark_gap
    return positioned_marks + position_marks_below(letter, width, marks_below, gap)
