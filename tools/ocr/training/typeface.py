"""Random typefaces: a font whose every glyph is deformed once, as if cut by another punchcutter."""

import random
from pathlib import Path

import cv2
import numpy as np

from alphabet import ACCENTS, HEBREW_LETTERS, MARKS
from fonts import BODY_HEIGHT, FontStyle, Glyph, crop_glyph, list_fonts, render_glyph

ALEF_LAMED_LIGATURE = "\ufb4f"
STRETCHABLE_LETTERS = "אהלםתרד"
# The glyphs that print a symbol. Brackets are mirrored in right-to-left text.
GLYPH_VARIANTS = {"(": ")", ")": "(", "[": "]", "]": "[", '"': '"״״”“', "'": "'׳׳’", "—": "——–"}


def choose_font(style: FontStyle) -> Path:
    weights = list_fonts(style)
    return random.choices(list(weights), list(weights.values()))[0]


def create_smooth_noise(height: int, width: int, cell_size: float) -> np.ndarray:
    """Returns Gaussian noise that varies over about `cell_size` pixels."""
    grid = np.empty((int(height / cell_size) + 2, int(width / cell_size) + 2), np.float32)
    cv2.randn(grid, 0, 1)
    return cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)


def scale_glyph(glyph: Glyph, horizontal_scale: float, vertical_scale: float) -> Glyph:
    height, width = glyph.pixels.shape
    size = (max(1, round(width * horizontal_scale)), max(1, round(height * vertical_scale)))
    return Glyph(cv2.resize(glyph.pixels, size), round(glyph.top * vertical_scale))


def stretch_glyph(glyph: Glyph) -> Glyph:
    """Lengthens the horizontal strokes, like the wide letters that justify old print."""
    width = glyph.pixels.shape[1]
    repeat_counts = np.ones(width, int)
    start = int(width * random.uniform(0.4, 0.55))
    repeat_counts[start : start + 4] = random.randint(4, 16)
    return Glyph(np.repeat(glyph.pixels, repeat_counts, axis=1), glyph.top)


class Typeface:
    def __init__(self, style: FontStyle) -> None:
        self.font = choose_font(style)
        self.second_font = choose_font(style)
        self.latin_font = choose_font("latin")
        self.mark_font = choose_font("marks")
        self.mixing_rate = random.choice([0, 0, 0.3])
        self.deformation = random.uniform(0.2, 1.7 if style == "rashi" else 1.3)
        self.width_scale = random.uniform(0.88, 1.25) if style == "rashi" else random.uniform(0.85, 1.12)
        self.slant = random.gauss(0, 0.05 if style == "rashi" else 0.02)
        self.ascender_scale = random.uniform(0.65, 1.2)
        self.descender_scale = random.uniform(0.65, 1.2)
        self.stroke_growth = (random.choice([1, 1, 1, 2, 3]), random.choice([1, 1, 1, 2]))
        self.mark_scale = random.uniform(0.8, 1.25)
        self.mark_gap = random.uniform(1, 6)
        self.glyphs: dict[str, Glyph | None] = {}

    def get_glyph(self, character: str) -> Glyph | None:
        if character not in self.glyphs:
            self.glyphs[character] = self.create_glyph(character)
        return self.glyphs[character]

    def create_glyph(self, character: str) -> Glyph | None:
        if character in MARKS or character in ACCENTS:
            mark = render_glyph(self.mark_font, character)
            return mark and scale_glyph(mark, self.mark_scale, self.mark_scale)
        font = self.second_font if random.random() < self.mixing_rate else self.font
        variant = random.choice(GLYPH_VARIANTS.get(character, character))
        is_latin = character.isascii() and character.isalnum()
        candidates = [self.latin_font] if is_latin else [font, self.latin_font, self.mark_font]
        glyph = next(filter(None, (render_glyph(candidate, variant) for candidate in candidates)), None)
        if glyph is None:
            return None
        if character in HEBREW_LETTERS or character == ALEF_LAMED_LIGATURE:
            return self.deform_glyph(glyph) or glyph
        if character == "." and random.random() < 0.15:
            return Glyph(glyph.pixels, random.randint(8, 24))
        if character == "-":
            return Glyph(glyph.pixels, random.randint(16, 24))
        scale = random.uniform(0.8, 1.15) if not is_latin else 0.8 * self.mark_scale**0.5
        scaled = scale_glyph(glyph, scale, scale)
        return Glyph(scaled.pixels, scaled.top + round(BODY_HEIGHT * (1 - scale)) * (character not in "'\"־"))

    def deform_glyph(self, glyph: Glyph) -> Glyph | None:
        margin = 10
        width_scale = self.width_scale * random.gauss(1, 0.05 * self.deformation)
        pixels = np.pad(scale_glyph(glyph, width_scale, 1).pixels, margin)
        height, width = pixels.shape
        body_top = margin - glyph.top
        rows, columns = np.indices((height, width), np.float32)
        above, below = np.minimum(rows - body_top + 2, 0), np.maximum(rows - body_top - BODY_HEIGHT - 2, 0)
        columns += (self.slant + random.gauss(0, 0.02)) * (rows - height / 2)
        rows += above * (1 / self.ascender_scale - 1) + below * (1 / self.descender_scale - 1)
        columns += self.deformation * create_smooth_noise(height, width, 16)
        rows += 0.8 * self.deformation * create_smooth_noise(height, width, 16)
        pixels = cv2.remap(pixels, columns, rows, cv2.INTER_LINEAR)
        return crop_glyph(cv2.dilate(pixels, np.ones(self.stroke_growth, np.uint8)), body_top)
