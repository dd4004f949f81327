"""Random typefaces: a font whose every glyph is deformed once, to stand in for unseen designs."""

import random
from pathlib import Path

import cv2
import numpy as np

from alphabet import ACCENTS, HEBREW_LETTERS, MARKS
from fonts import BODY_HEIGHT, FontStyle, Glyph, crop_glyph, list_fonts, render_glyph

ALEF_LAMED_LIGATURE = "\ufb4f"
QAMATS = "\u05b8"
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


def bend_ascender(lamed: Glyph) -> Glyph:
    """Redraws the ascender as a short hook over the letter, as in tightly set type."""
    margin = 24
    pixels = np.pad(lamed.pixels[max(0, -lamed.top - 1) :], ((margin, 0), (4, 4)))
    stem_x = np.flatnonzero((pixels[margin : margin + 6] > 40).any(axis=0))[0] + 2
    height, reach = random.uniform(7, 15), random.uniform(0.25, 0.75) * lamed.pixels.shape[1]
    angles = np.linspace(0, random.uniform(1.1, 1.9), 8)
    points = np.stack([stem_x + reach * (1 - np.cos(angles)), margin + 2 - (height + 2) * np.sin(angles)], axis=1)
    cv2.polylines(pixels, [points.round().astype(np.int32)], False, 255, random.randint(2, 4), cv2.LINE_AA)
    cv2.circle(pixels, tuple(map(round, points[-1])), random.randint(2, 4), 255, -1, cv2.LINE_AA)
    return crop_glyph(pixels, margin + 1) or lamed


def thin_vertical_strokes(pixels: np.ndarray) -> np.ndarray:
    """Raises the stroke contrast, and keeps the hairlines that erosion alone would erase."""
    eroded = cv2.erode(pixels, np.ones((1, 3), np.uint8))
    hairlines = pixels - cv2.morphologyEx(pixels, cv2.MORPH_OPEN, np.ones((1, 5), np.uint8))
    return np.maximum(eroded, hairlines)


class Typeface:
    def __init__(self, style: FontStyle, scanned_letters: dict[str, list[Glyph]]) -> None:
        """Letters in `scanned_letters` replace those of the font."""
        self.scanned_letters = scanned_letters
        self.font = choose_font(style)
        self.second_font = choose_font(style)
        self.latin_font = choose_font("latin")
        self.mark_font = choose_font("marks")
        self.mixing_rate = random.choice([0, 0, 0.3])
        self.deformation = random.uniform(0.2, 1.7 if style == "rashi" else 1.3)
        self.width_scale = random.uniform(0.8, 1.22) if style == "rashi" else random.uniform(0.85, 1.12)
        self.slant = random.gauss(0, 0.05 if style == "rashi" else 0.02)
        self.ascender_scale = random.uniform(0.65, 1.2)
        self.descender_scale = random.uniform(0.4, 1.25)
        self.has_bent_lamed = style == "square" and random.random() < 0.2
        self.has_thin_verticals = random.random() < 0.2
        self.stroke_growth = (random.choice([1, 1, 1, 2, 3]), random.choice([1, 1, 1, 2]))
        if scanned_letters:
            self.stroke_growth, self.deformation = (1, 1), self.deformation / 2
            self.width_scale = random.uniform(0.78, 1.1)
        self.capital_height = BODY_HEIGHT * random.uniform(0.9, 1.45)
        self.mark_scale = random.uniform(0.8, 1.25)
        self.mark_gap = random.uniform(0, 6)
        # Yiddish type often has its two vowels between the legs of the alef.
        self.alef_mark_gap = random.uniform(-7, 1) if random.random() < 0.4 else self.mark_gap
        self.glyphs: dict[str, Glyph | None] = {}

    def get_glyph(self, character: str) -> Glyph | None:
        if character not in self.glyphs:
            glyph = self.create_glyph(character)
            self.glyphs[character] = (
                bend_ascender(glyph) if glyph and character == "ל" and self.has_bent_lamed else glyph
            )
        return self.glyphs[character]

    def create_glyph(self, character: str) -> Glyph | None:
        if character in MARKS or character in ACCENTS:
            return self.create_mark(character)
        is_mixed_in = random.random() < self.mixing_rate
        if character in self.scanned_letters and not is_mixed_in:
            return self.deform_glyph(random.choice(self.scanned_letters[character]))
        font = self.second_font if is_mixed_in else self.font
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
        if is_latin:
            capital = render_glyph(self.latin_font, "H")
            capital_height = min(self.capital_height, 1.2 * BODY_HEIGHT) if character.isdigit() else self.capital_height
            scale = capital_height / len(capital.pixels)
            scaled = scale_glyph(Glyph(glyph.pixels, glyph.top - capital.top - len(capital.pixels)), scale, scale)
            return Glyph(scaled.pixels, scaled.top + BODY_HEIGHT)
        scale = random.uniform(0.8, 1.25)
        scaled = scale_glyph(glyph, scale, scale)
        return Glyph(scaled.pixels, scaled.top + round(BODY_HEIGHT * (1 - scale)) * (character not in "'\"־"))

    def create_mark(self, character: str) -> Glyph | None:
        mark = render_glyph(choose_font("marks") if random.random() < 0.3 else self.mark_font, character)
        if mark is None:
            return None
        pixels = np.pad(mark.pixels, 2)
        if character == QAMATS and random.random() < 0.25:
            # Some designs detach the stem from the bar.
            pixels[len(pixels) * 2 // 5 : len(pixels) * 2 // 5 + 2] = 0
        if random.random() < 0.3:
            pixels = cv2.dilate(pixels, np.ones((2, 2), np.uint8))
        scale = self.mark_scale * (random.uniform(0.65, 1.1) if character in ACCENTS else 1)
        return scale_glyph(crop_glyph(pixels, 0) or mark, scale * random.gauss(1, 0.1), scale * random.gauss(1, 0.1))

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
        if self.has_thin_verticals:
            pixels = thin_vertical_strokes(pixels)
        return crop_glyph(cv2.dilate(pixels, np.ones(self.stroke_growth, np.uint8)), body_top)
