"""Sets text from right to left on a clean canvas of twice the model's resolution."""

import random
import re
from dataclasses import dataclass, replace

import numpy as np

from alphabet import ACCENTS, HEBREW_LETTERS, MARKS, remove_accents, reverse_left_to_right_runs, split_clusters
from fonts import BODY_HEIGHT, Glyph
from pointing import position_marks
from typeface import ALEF_LAMED_LIGATURE, STRETCHABLE_LETTERS, Typeface, scale_glyph, stretch_glyph

CANVAS_HEIGHT = 112
BODY_TOP = 36

# Pixels, with the distance of their right edge from the start of the word, and their offset from the top of the body.
Stamp = tuple[np.ndarray, float, float]


@dataclass
class Line:
    """`pixels` is uint8 ink, not mirrored; `label` is in the right-to-left order of the glyphs."""

    pixels: np.ndarray
    label: str


@dataclass
class Setting:
    typeface: Typeface
    scale: float
    letter_gap: float
    jitter: float
    has_old_forms: bool
    is_yiddish: bool


def choose_letter_glyph(cluster: str, is_near_word_end: bool, setting: Setting) -> Glyph | None:
    glyph = setting.typeface.get_glyph(cluster[0])
    is_stretchable = setting.has_old_forms and is_near_word_end and cluster[0] in STRETCHABLE_LETTERS
    return stretch_glyph(glyph) if glyph and is_stretchable and random.random() < 0.35 else glyph


def set_word(word: str, setting: Setting) -> tuple[list[Stamp], float, str]:
    """Returns the stamps, the width and the label of `word`."""
    if setting.has_old_forms and random.random() < 0.4 and setting.typeface.get_glyph(ALEF_LAMED_LIGATURE):
        word = word.replace("אל", ALEF_LAMED_LIGATURE)
    stamps: list[Stamp] = []
    offset, label, scale = 0.0, "", setting.scale
    clusters = split_clusters(word.lstrip(MARKS + ACCENTS))
    for index, cluster in enumerate(clusters):
        glyph = choose_letter_glyph(cluster, index >= len(clusters) - 2, setting)
        if glyph is None:
            continue
        width = glyph.pixels.shape[1]
        is_letter = cluster[0] in HEBREW_LETTERS
        if cluster[0] in ".,:;!?׃׀" and index > 0:
            offset += random.choice([0, 1, 2, 4, 9])
        # Narrow letters are cast on a wider body to make room for their points.
        padding = random.uniform(0, 4) if len(cluster) > 1 and width < 20 else 0
        offset += padding
        drop = random.gauss(0, setting.jitter)
        parts = [(glyph, 0.0, float(glyph.top))]
        if is_letter and len(cluster) > 1:
            is_digraph = cluster == "י\u05b7" and label.endswith("י") and setting.is_yiddish
            for mark, left, top in position_marks(cluster, width, setting.typeface, setting.is_yiddish):
                shift = width / 2 + 1 if is_digraph else 0
                rise = random.choice([0, 14]) if is_digraph else 0
                parts.append((mark, left + shift + random.gauss(0, 1.2), top - rise + random.gauss(0, 0.7)))
        for part, left, top in parts:
            pixels = part.pixels if scale == 1 else scale_glyph(part, scale, scale).pixels
            stamps.append((pixels, offset + (width - left - part.pixels.shape[1]) * scale, top * scale + drop))
        has_outer_dagesh = "\u05bc" in cluster and cluster[0] in "וזי"
        offset += (width + 3 * has_outer_dagesh) * scale + padding + setting.letter_gap + random.gauss(0, 0.9)
        label += remove_accents(cluster) if is_letter else cluster[0]
    return stamps, offset - setting.letter_gap, label.replace(ALEF_LAMED_LIGATURE, "אל")


def break_word(word: str) -> str:
    """Returns the part of `word` before a line break, with its hyphen."""
    if "־" in word:
        return word[: word.index("־") + 1]
    return "".join(split_clusters(word)[: random.randint(2, 3)]) + random.choice("־־-")


def draw_stamp(canvas: np.ndarray, pixels: np.ndarray, left: int, top: int) -> None:
    visible = pixels[max(0, -top) :, max(0, -left) :]
    target = canvas[max(0, top) : max(0, top) + visible.shape[0], max(0, left) : max(0, left) + visible.shape[1]]
    np.maximum(target, visible[: target.shape[0], : target.shape[1]], out=target)


def set_line(text: str, width: int, typeface: Typeface, second_typeface: Typeface | None, is_yiddish: bool) -> Line:
    """Fills `width` canvas pixels with words of `text`, alternating between the typefaces if two are given."""
    canvas = np.zeros((CANVAS_HEIGHT, width), np.uint8)
    letter_gap = random.uniform(0.5, 6.5)
    word_gap = letter_gap + random.choice([random.uniform(6, 15), random.uniform(12, 28), random.uniform(14, 44)])
    jitter, has_old_forms = random.choice([0, 0.4, 0.9]), random.random() < 0.15
    settings = [Setting(typeface, 1, letter_gap, jitter, has_old_forms, is_yiddish)]
    if second_typeface:
        scale = random.choice([random.uniform(0.55, 1), random.uniform(0.9, 1.45)])
        settings.append(replace(settings[0], typeface=second_typeface, scale=scale, letter_gap=letter_gap * scale))
    elif random.random() < 0.07:
        spaced_gap = letter_gap + random.uniform(7, 20)
        settings.append(replace(settings[0], letter_gap=spaced_gap))
        word_gap = spaced_gap * random.uniform(1.7, 2.4)
    alignment = random.choice([0, 0.5, 1, 1])
    offset, labels, overflow_count = random.choice([random.uniform(4, 30), random.uniform(20, 56)]), [], 0
    for word in reverse_left_to_right_runs(text).split():
        if random.random() < 0.4:
            settings.reverse()
        is_note_reference = len(word) == 1 and word.isalnum() and random.random() < 0.3
        setting = replace(settings[0], scale=random.uniform(0.5, 0.7)) if is_note_reference else settings[0]
        stamps, word_width, label = set_word(word, setting)
        is_broken = offset + word_width > width - 4 and random.random() < 0.15
        if is_broken:
            stamps, word_width, label = set_word(break_word(word), setting)
        if offset + word_width > width - 4:
            overflow_count += 1
            if overflow_count > 2 or offset > width - 60:
                break
            continue
        body_top = BODY_TOP + (-6 if is_note_reference else BODY_HEIGHT * (1 - setting.scale) * alignment)
        offset -= is_note_reference * random.uniform(0, 0.6) * word_gap
        for pixels, right, top in stamps:
            draw_stamp(canvas, pixels, round(width - offset - right) - pixels.shape[1], round(body_top + top))
        offset += word_width + word_gap * random.uniform(0.85, 1.25) + (random.random() < 0.015) * 90
        labels.append(label.replace("׀", " ׀"))
        if is_broken:
            break
    return Line(canvas, remove_space_before_punctuation(" ".join(" ".join(labels).split())))


def remove_space_before_punctuation(text: str) -> str:
    """Old print sets a space before closing punctuation; the model's output never has one."""
    return re.sub(r" (?=[.,:;!?׃])", "", text)
