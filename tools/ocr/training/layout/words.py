"""Word images for synthetic pages."""

import json
import random
import re
from dataclasses import dataclass
from pathlib import Path

import cv2
import freetype
import numpy as np
import uharfbuzz

BODY_HEIGHT = 28
# A word image has this many body heights above and below its letter body.
MARGIN = 1
IMAGE_HEIGHT = BODY_HEIGHT * (1 + 2 * MARGIN)
WORDS_PER_STYLE = 160

FONT_PATTERN = re.compile(
    r"(Drugulin|FrankRuehl|David|Hadasim|Keter|Miriam|Taamey|Aharoni|Shofar|Nachlieli|Stam|SILEOT|Cardo1|Mekorot"
    r"|Noto\w+Hebrew|FreeSerif|LiberationS|DejaVuSans\.|Shmulik|Hillel|Horev|Ellinia).*(ttf|otf|pfa)$"
)
POINTED_FONT_PATTERN = re.compile(r"Taamey|SILEOT|Keter|Cardo|Noto|Shofar")
LATIN_WORDS = ["Berlin,", "den", "August", "1874.", "Warszawa", "No.", "the", "Press", "12", "(35)", "und", "LIBRARY"]


@dataclass(frozen=True)
class Typeface:
    """The word images of one font, with ink 255."""

    words: list[np.ndarray]
    numerals: list[np.ndarray]
    is_rashi: bool
    is_pointed: bool


class WordRenderer:
    def __init__(self, path: Path) -> None:
        self.face = freetype.Face(str(path))
        self.face.set_pixel_sizes(0, 200)
        self.face.load_char("ה")
        self.pixel_size = round(200 * BODY_HEIGHT / self.face.glyph.bitmap.rows)
        self.face.set_pixel_sizes(0, self.pixel_size)
        self.face.load_char("ה")
        self.baseline = BODY_HEIGHT * MARGIN + self.face.glyph.bitmap_top
        # HarfBuzz cannot read Type 1 fonts, which are set without shaping.
        is_shaped = path.suffix != ".pfa"
        self.font = uharfbuzz.Font(uharfbuzz.Face(path.read_bytes())) if is_shaped else None

    def shape_word(self, text: str) -> list[tuple[int, float, float, float]]:
        """Return the index, x offset, y offset and advance of each glyph, from left to right."""
        if self.font is None:
            indexes = [self.face.get_char_index(character) for character in reversed(text)]
            return [(index, 0, 0, self.face.get_advance(index, freetype.FT_LOAD_DEFAULT) / 65536) for index in indexes]
        buffer = uharfbuzz.Buffer()
        buffer.add_str(text)
        buffer.guess_segment_properties()
        uharfbuzz.shape(self.font, buffer)
        scale = self.pixel_size / self.font.face.upem
        return [
            (info.codepoint, position.x_offset * scale, position.y_offset * scale, position.x_advance * scale)
            for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True)
        ]

    def render_word(self, text: str, tracking: float) -> np.ndarray:
        padding = 2 * BODY_HEIGHT
        canvas = np.zeros((IMAGE_HEIGHT + 2 * padding, BODY_HEIGHT * (3 * len(text) + 6)), np.uint8)
        pen = float(padding)
        for index, offset_x, offset_y, advance in self.shape_word(text):
            if index == 0:
                continue
            self.face.load_glyph(index, freetype.FT_LOAD_RENDER | freetype.FT_LOAD_NO_HINTING)
            glyph = self.face.glyph
            bitmap = np.array(glyph.bitmap.buffer, np.uint8).reshape(glyph.bitmap.rows, glyph.bitmap.width)
            top = round(padding + self.baseline - glyph.bitmap_top - offset_y)
            left = round(pen + offset_x + glyph.bitmap_left)
            target = canvas[top : top + bitmap.shape[0], left : left + bitmap.shape[1]]
            if target.shape == bitmap.shape:
                np.maximum(target, bitmap, out=target)
            pen += advance + (tracking if advance else 0)
        left, _, width, _ = cv2.boundingRect(canvas)
        return canvas[padding:-padding, left : left + width].copy()


def read_words(path: Path) -> list[str]:
    """Return the Hebrew words of a text file in Sefaria's export format."""
    text = json.dumps(json.loads(path.read_text())["text"], ensure_ascii=False)
    return re.findall(r"[\u05d0-\u05ea][\u0591-\u05f4]{1,22}", text)


def render_typeface(path: Path, vocabulary: list[str], is_pointed: bool) -> Typeface:
    renderer = WordRenderer(path)
    images = []
    for _ in range(WORDS_PER_STYLE):
        text = random.choice(vocabulary) + random.choices(["", ",", ".", ":", "'", ";"], [30, 3, 2, 1, 1, 1])[0]
        if not is_pointed and random.random() < 0.06:
            text = random.choice([*LATIN_WORDS, "—", "א", "ב.", "יג)", "ע״ש"])
        tracking = BODY_HEIGHT * random.uniform(0.2, 0.7) if random.random() < 0.04 else 0
        images.append(renderer.render_word(text, tracking))
    numerals = [renderer.render_word(text, 0) for text in [*"123456789אבגדהוזחטיכל", "17", "204", "א.", "קכג"]]
    words, numerals = ([image for image in group if image.shape[1] > 4] for group in (images, numerals))
    return Typeface(words, numerals, "Rashi" in path.name, is_pointed)


def render_typefaces(font_directories: list[Path], corpus_directory: Path) -> list[Typeface]:
    texts = corpus_directory / "texts"
    accented_words = read_words(texts / "Exodus/he/Tanach with Ta'amei Hamikra.json")
    pointed_words = [re.sub("[\u0591-\u05af]", "", word) for word in accented_words]
    plain_words = read_words(texts / "Berakhot/he/Wikisource Talmud Bavli.json")
    paths = {path.stem: path for directory in font_directories for path in sorted(directory.rglob("*.*"))}
    typefaces = []
    for path in paths.values():
        if not FONT_PATTERN.match(path.name) or re.search("Oblique|Italic", path.name):
            continue
        typefaces.append(render_typeface(path, plain_words, is_pointed=False))
        if POINTED_FONT_PATTERN.match(path.name):
            typefaces.append(render_typeface(path, random.choice([accented_words, pointed_words]), is_pointed=True))
    # A font with a legacy encoding has no glyphs for most of the words.
    return [typeface for typeface in typefaces if len(typeface.words) > WORDS_PER_STYLE / 2]
