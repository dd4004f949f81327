"""The fonts of synthetic text, and rendering of their glyphs at a common size."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Literal

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from paths import WORK_DIRECTORY

FontStyle = Literal["square", "rashi", "latin", "marks", "ornament"]

FONT_DIRECTORIES = (Path("/usr/share/fonts"), WORK_DIRECTORY / "fonts")
# Glyphs are rendered at twice the model's resolution.
BODY_HEIGHT = 40
# File name patterns, each with the sampling weight that its files share.
FONT_PATTERNS: dict[FontStyle, dict[str, float]] = {
    "square": {
        "Mekorot-Vilna.ttf": 8,
        "Mekorot-Vilna-Bold.ttf": 4,
        "RommVilna-*": 9,
        "Shlomo.ttf": 2,
        "Hadassah.ttf": 2,
        "NesherGadol.ttf": 1,
        "DrugulinCLM-Bold.pfa": 5,
        "FrankRuehlCLM-Medium.ttf": 7,
        "FrankRuehlCLM-Bold.ttf": 3,
        "FrankRuehlCLM-*Oblique.ttf": 0.5,
        "FrankRuhlLibre_*.ttf": 5,
        "TaameyFrankCLM-Medium.ttf": 3,
        "TaameyAshkenaz-Medium.ttf": 4,
        "TaameyAshkenaz-Bold.ttf": 2,
        "SILEOT*.ttf": 6,
        "Cardo104s.ttf": 3,
        "KeterYG-Medium.ttf": 3,
        "KeterYG-Bold.ttf": 1,
        "KeterAramTsova.ttf": 1,
        "HadasimCLM-Regular.ttf": 3,
        "HadasimCLM-Bold.ttf": 1,
        "DavidCLM-*.otf": 2,
        "DavidLibre_*.ttf": 3,
        "NotoSerifHebrew_[3-8]*.ttf": 4,
        "LiberationSerif-[RB]*.ttf": 3,
        "FreeSerif.ttf": 2,
        "LinLibertine_R.otf": 2,
        "Bellefair_*.ttf": 1,
        "ShofarRegular.ttf": 1,
        "DorianCLM-Book.ttf": 0.5,
        "ShmulikCLM.ttf": 0.5,
        "SuezOne_*.ttf": 0.7,
        "Stam*CLM.ttf": 1,
        "MiriamCLM-*.ttf": 2,
        "MiriamLibre_*.ttf": 0.7,
        "MiriamMonoCLM-Book.ttf": 0.7,
        "AharoniCLM-Bold.pfa": 1,
        "NachlieliCLM-*.otf": 0.7,
        "Heebo_[3-8]*.ttf": 1,
        "Alef_*.ttf": 0.5,
        "LiberationSans-[RB]*.ttf": 1.5,
        "NotoSansHebrew-*.ttf": 0.7,
        "DejaVuSans.ttf": 0.7,
    },
    "rashi": {
        "Mekorot-Rashi.ttf": 5,
        "MekorotRashi.ttf": 5,
        "NotoRashiHebrew-Regular.ttf": 4,
        "NotoRashiHebrew-Bold.ttf": 2,
        "MeldoRashi.otf": 0.5,
        "Mashkit.ttf": 0.7,
        "FarissolCLM-BoldItalic.otf": 0.3,
    },
    "latin": {
        "OldStandard-*.ttf": 4,
        "LiberationSerif-*.ttf": 3,
        "FrankRuhlLibre_*.ttf": 2,
        "Cardo104s.ttf": 1,
        "LinLibertine_R.otf": 1,
        "LiberationSans-Regular.ttf": 1,
    },
    "marks": {
        "SILEOT*.ttf": 3,
        "TaameyFrankCLM-Medium.ttf": 2,
        "TaameyAshkenaz-Medium.ttf": 1,
        "TaameyDavidCLM-Medium.ttf": 1,
        "KeterYG-Medium.ttf": 1,
        "Cardo104s.ttf": 1,
        "NotoSerifHebrew-*.ttf": 1,
    },
    "ornament": {"NotoSansSymbols2-Regular.ttf": 1},
}


@dataclass(frozen=True)
class Glyph:
    """`pixels` is uint8 ink, cropped; `top` is the offset of its first row from the top of the letter body."""

    pixels: np.ndarray
    top: int


@cache
def list_fonts(style: FontStyle) -> dict[Path, float]:
    """Returns the font files of `style` with their sampling weights."""
    weights: dict[Path, float] = {}
    for pattern, weight in FONT_PATTERNS[style].items():
        files = {path.name: path for directory in FONT_DIRECTORIES for path in sorted(directory.rglob(pattern))}
        if not files:
            raise FileNotFoundError(f"No font matches {pattern} in {FONT_DIRECTORIES}.")
        weights |= dict.fromkeys(files.values(), weight / len(files))
    return weights


def crop_glyph(pixels: np.ndarray, body_top: int) -> Glyph | None:
    """Crops `pixels` to its ink; `body_top` is the row where the letter body starts."""
    is_ink = pixels > 40
    rows, columns = np.flatnonzero(is_ink.any(axis=1)), np.flatnonzero(is_ink.any(axis=0))
    if rows.size == 0:
        return None
    return Glyph(pixels[rows[0] : rows[-1] + 1, columns[0] : columns[-1] + 1].copy(), int(rows[0]) - body_top)


def draw_character(font: ImageFont.FreeTypeFont, character: str, baseline: int) -> np.ndarray:
    image = Image.new("L", (400, 400))
    ImageDraw.Draw(image).text((150, baseline), character, fill=255, font=font, anchor="ls")
    return np.asarray(image)


@cache
def load_font(path: Path) -> tuple[ImageFont.FreeTypeFont, int]:
    """Returns the font scaled to `BODY_HEIGHT`, and the distance from the top of the body to its baseline."""
    font = ImageFont.truetype(path, 150, layout_engine=ImageFont.Layout.BASIC)
    is_hebrew = not np.array_equal(draw_character(font, "ה", 250), draw_character(font, "\uffff", 250))
    if not is_hebrew:
        return font.font_variant(size=68), BODY_HEIGHT
    glyphs = [crop_glyph(draw_character(font, letter, 250), 250) for letter in "החםסכ"]
    scale = BODY_HEIGHT / float(np.median([glyph.pixels.shape[0] for glyph in glyphs]))
    return font.font_variant(size=150 * scale), round(-float(np.median([glyph.top for glyph in glyphs])) * scale)


@cache
def draw_missing_character(font: ImageFont.FreeTypeFont) -> np.ndarray:
    return draw_character(font, "\uffff", 250)


@cache
def render_glyph(path: Path, character: str) -> Glyph | None:
    """Returns None if the font lacks `character`."""
    font, ascent = load_font(path)
    pixels = draw_character(font, character, 250)
    if np.array_equal(pixels, draw_missing_character(font)):
        return None
    return crop_glyph(pixels, 250 - ascent)
