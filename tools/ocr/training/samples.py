"""The stream of training samples."""

import random
from collections import deque
from dataclasses import dataclass

import cv2
import numpy as np

from alphabet import MARKS
from degradation import (
    add_dirt,
    add_neighbours,
    extract_line,
    fill_with_show_through,
    simulate_capture,
    simulate_printing,
)
from fonts import render_glyph
from scanned_words import choose_page_letters, load_words, set_scanned_line
from text_sampling import TEXT_STYLE_WEIGHTS, sample_page_number, sample_text
from typeface import Typeface, choose_font, create_smooth_noise
from typesetting import BODY_TOP, CANVAS_HEIGHT, Line, draw_stamp, set_line

RASHI_RATES = {"rabbinic": 0.5, "unpointed": 0.35, "modern": 0.3, "random": 0.35, "pointed": 0.06, "yiddish": 0.03}
TYPEFACE_POOL_SIZE = 200
SCANNED_LETTER_RATES = {"square": 0.22, "rashi": 0.4}
SCANNED_LINE_RATE = 0.15
NON_TEXT_RATE = 0.012
UPSIDE_DOWN_RATE = 0.02


@dataclass
class Sample:
    """`pixels` is a mirrored model input. `label` is None for a line that is upside down."""

    pixels: np.ndarray
    label: str | None


def draw_non_text(width: int) -> Line:
    """Draws a row of ornaments, a rule or a texture."""
    canvas = np.zeros((CANVAS_HEIGHT, width), np.uint8)
    ornament = render_glyph(choose_font("ornament"), chr(random.randint(0x2722, 0x2767)))
    draw = random.random()
    if ornament and draw < 0.35:
        for left in range(random.randrange(width // 2), width, ornament.pixels.shape[1] + random.randint(0, 30)):
            draw_stamp(canvas, ornament.pixels, left, BODY_TOP + ornament.top)
    elif draw < 0.5:
        for _ in range(random.randint(1, 4)):
            start, end = (0, random.randrange(CANVAS_HEIGHT)), (width, random.randrange(CANVAS_HEIGHT))
            cv2.line(canvas, start, end, 255, random.randint(1, 12))
    else:
        texture = create_smooth_noise(CANVAS_HEIGHT, random.randint(width // 4, 2 * width), random.uniform(3, 30))
        canvas[cv2.resize(texture, (width, CANVAS_HEIGHT)) > random.uniform(0, 2)] = 255
    return Line(canvas, "")


class SampleGenerator:
    def __init__(self) -> None:
        self.typefaces = {style: deque(maxlen=TYPEFACE_POOL_SIZE) for style in ("square", "rashi")}
        self.recent_canvases = deque([np.zeros((CANVAS_HEIGHT, 64), np.uint8)], 8)

    def choose_typeface(self, is_rashi: bool) -> Typeface:
        style = "rashi" if is_rashi else "square"
        if len(self.typefaces[style]) < TYPEFACE_POOL_SIZE or random.random() < 0.02:
            scanned_letters = choose_page_letters(is_rashi) if random.random() < SCANNED_LETTER_RATES[style] else {}
            self.typefaces[style].append(Typeface(style, scanned_letters))
        return random.choice(self.typefaces[style])

    def set_synthetic_line(self, width: int) -> Line:
        style = random.choices(list(TEXT_STYLE_WEIGHTS), list(TEXT_STYLE_WEIGHTS.values()))[0]
        text = sample_text(style)
        if random.random() < 0.04:
            text = random.choice([" ".join(text.split()[: random.randint(0, 2)]), sample_page_number()])
        rashi_rate = RASHI_RATES.get(style, 0)
        second_typeface = self.choose_typeface(random.random() < rashi_rate) if random.random() < 0.17 else None
        typeface = self.choose_typeface(random.random() < rashi_rate)
        line = set_line(text, width, typeface, second_typeface, is_yiddish=style == "yiddish")
        self.recent_canvases.append(line.pixels.copy())
        if random.random() < 0.7:
            add_neighbours(line.pixels, random.choices(self.recent_canvases, k=2), style in ("pointed", "cantillated"))
        return line

    def create_sample(self, width: int) -> Sample:
        draw = random.random()
        canvas_width = round(2 * width * random.uniform(0.88, 1.18))
        is_scanned = draw < SCANNED_LINE_RATE and bool(load_words(is_rashi=True))
        if is_scanned:
            line = set_scanned_line(canvas_width, is_rashi=random.random() < 0.15)
        else:
            line = draw_non_text(canvas_width) if draw > 1 - NON_TEXT_RATE else self.set_synthetic_line(canvas_width)
        is_pointed = sum(character in MARKS for character in line.label) > 0.25 * len(line.label)
        add_dirt(line.pixels)
        ink = simulate_printing(line.pixels, random.random() * (0.5 if is_scanned else 0.8 if is_pointed else 1))
        ink = extract_line(ink, width)
        if len(line.label) < width / 40 and random.random() < 0.4:
            ink = fill_with_show_through(ink, random.choice(self.recent_canvases))
        ink = simulate_capture(ink, random.choice(self.recent_canvases), 0.55 if is_pointed or is_scanned else 0.36)
        if random.random() < UPSIDE_DOWN_RATE:
            return Sample(ink[::-1], None)
        return Sample(ink[:, ::-1], line.label)
