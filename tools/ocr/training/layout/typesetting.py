"""Lines and paragraphs of a synthetic page."""

import math
from collections.abc import Callable
from dataclasses import dataclass, replace
from random import choice, random, uniform

import cv2
import numpy as np
from labelled_page import END_INSET, Kind, LabelledPage
from words import BODY_HEIGHT, IMAGE_HEIGHT, Typeface

# The left and right edge of a region at a row.
Extent = Callable[[float], tuple[float, float]]


@dataclass(frozen=True)
class Style:
    typeface: Typeface
    body_height: float
    # These three are in body heights.
    line_pitch: float
    word_gap: float
    indent: float
    width_scale: float
    is_justified: bool
    paragraph_end_rate: float
    # The probability that the next word switches to or from the second typeface.
    switch_rate: float
    second_typeface: Typeface
    second_scale: float
    # The probability that a line has a verse number in the margin on `number_side`.
    number_rate: float = 0
    number_side: str = "left"


@dataclass(frozen=True)
class Word:
    image: np.ndarray
    body_height: float
    # From the line's centre row to the word's.
    offset: float


def sample_log_uniform(low: float, high: float) -> float:
    return math.exp(uniform(math.log(low), math.log(high)))


def choose_typeface(typefaces: list[Typeface], rashi_rate: float) -> Typeface:
    is_rashi = random() < rashi_rate
    return choice([typeface for typeface in typefaces if typeface.is_rashi == is_rashi])


def choose_style(typefaces: list[Typeface], body_height: float) -> Style:
    typeface = choose_typeface(typefaces, 0.25)
    return Style(
        typeface=typeface,
        body_height=body_height,
        line_pitch=sample_log_uniform(1.85 if typeface.is_pointed else 1.5, 2.4 if random() < 0.7 else 3.6),
        word_gap=uniform(0.3, 0.8),
        indent=choice([0, uniform(1.5, 4), uniform(1.5, 4)]),
        width_scale=sample_log_uniform(0.8, 1.25),
        is_justified=random() < 0.8,
        paragraph_end_rate=choice([0.03, 0.1, 0.2, 0.3, 0.8]),
        switch_rate=choice([0, 0, 0.05, 0.2]),
        second_typeface=choose_typeface(typefaces, 0.1 if typeface.is_rashi else 0.6),
        second_scale=uniform(0.9, 1.3) if typeface.is_rashi else uniform(0.68, 1.1),
    )


def scale_word(images: list[np.ndarray], style: Style, scale: float, is_top_aligned: bool = False) -> Word:
    image = choice(images)
    factor = style.body_height * scale / BODY_HEIGHT
    size = (max(2, round(image.shape[1] * factor * style.width_scale)), round(IMAGE_HEIGHT * factor))
    offset = style.body_height * (scale - 1) / 2
    image = cv2.resize(image, size, interpolation=cv2.INTER_AREA if factor < 0.5 else cv2.INTER_LINEAR)
    return Word(image, style.body_height * scale, offset if is_top_aligned else -offset)


def collect_words(style: Style, width: float, words: list[Word]) -> list[Word]:
    """Append words to `words` while they fit in `width`."""
    gap = style.word_gap * style.body_height
    used_width = sum(word.image.shape[1] + gap for word in words)
    is_second = random() < style.switch_rate * 2
    failure_count = 0
    while failure_count < 2:
        is_second ^= random() < style.switch_rate
        typeface, scale = (style.second_typeface, style.second_scale) if is_second else (style.typeface, 1)
        word = scale_word(typeface.words, style, scale)
        if used_width + word.image.shape[1] > width:
            failure_count += 1
            continue
        words.append(word)
        used_width += word.image.shape[1] + gap
    return words


def draw_line(
    page: LabelledPage, style: Style, words: list[Word], span: tuple[float, float], centre: float, alignment: str
) -> None:
    """Draw `words` from right to left. `alignment` is "justified", "right" or "centre"."""
    if not words:
        return
    body_height = style.body_height
    free_width = span[1] - span[0] - sum(word.image.shape[1] for word in words)
    gaps = np.array([uniform(0.8, 1.2) * (uniform(1.5, 3.5) if random() < 0.06 else 1) for _ in words[1:]])
    gaps *= style.word_gap * body_height
    if gaps.size and (alignment == "justified" or gaps.sum() > free_width):
        gaps = np.minimum(gaps * free_width / gaps.sum(), 3 * body_height)
    right = span[1] - ((free_width - gaps.sum()) / 2 if alignment == "centre" else 0)
    is_short = span[1] - span[0] - free_width < 2 * body_height
    kind, inset = (Kind.SHORT_TEXT, -END_INSET * body_height) if is_short else (Kind.TEXT, END_INSET * body_height)
    label_right = right_end = right - inset
    for word, gap in zip(words, [*gaps, -2 * inset], strict=True):
        left = right - word.image.shape[1]
        page.draw_image(word.image, left, centre + word.offset - word.image.shape[0] / 2)
        span = (left - gap / 2, label_right)
        page.add_label(kind, span, (centre, body_height), (centre + word.offset, word.body_height))
        label_right, right = span[0], left - gap
    page.add_end_zones((label_right, centre), (right_end, centre), body_height)


def draw_short_line(page: LabelledPage, style: Style, span: tuple[float, float], centre: float, alignment: str) -> None:
    words = collect_words(style, (span[1] - span[0]) * uniform(0.25, 1), [])
    if not words or random() < 0.2:
        words = [scale_word(style.typeface.numerals, style, 1)]
    draw_line(page, style, words, span, centre, alignment)


def draw_rule(page: LabelledPage, span: tuple[float, float], row: float, body_height: float) -> None:
    thickness = max(1, round(body_height * sample_log_uniform(0.05, 0.3)))
    rule = np.full((thickness, max(1, round(span[1] - span[0]))), round(uniform(150, 255)), np.uint8)
    rule[:, np.random.random(rule.shape[1]) < choice([0, 0, 0.3])] = 0
    page.draw_image(rule, span[0], row - thickness / 2)
    if random() < 0.4:
        page.draw_image(rule[:1], span[0], row + thickness / 2 + body_height * 0.15)
    page.add_label(Kind.RULE, span, (row, body_height))


def draw_heading(page: LabelledPage, style: Style, span: tuple[float, float], top: float, max_scale: float) -> float:
    """Return the row below the heading."""
    body_height = style.body_height * sample_log_uniform(1, max_scale)
    style = replace(style, typeface=style.second_typeface, body_height=body_height, switch_rate=0)
    style = replace(style, word_gap=uniform(0.4, 1.4))
    padding = body_height * uniform(0.9, 1.8)
    draw_short_line(page, style, span, top + padding, choice(["centre", "centre", "right"]))
    return top + 2 * padding


def draw_verse_number(page: LabelledPage, style: Style, span: tuple[float, float], centre: float) -> None:
    word = scale_word(style.second_typeface.numerals, style, uniform(0.65, 0.9))
    width = word.image.shape[1]
    gap = style.body_height * uniform(0.45, 0.9)
    left = span[0] - gap - width if style.number_side == "left" else span[1] + gap
    number = replace(word, offset=0)
    draw_line(page, replace(style, body_height=word.body_height), [number], (left, left + width), centre, "right")


def draw_paragraphs(page: LabelledPage, style: Style, extent: Extent, top: float, bottom: float) -> None:
    pitch = style.line_pitch * style.body_height
    is_first_line, hanging_indent = False, 0.0
    while top + pitch < bottom:
        left, right = extent(top + pitch / 2)
        if is_first_line and random() < 0.12 and top + 10 * style.body_height < bottom:
            if random() < 0.4:
                inset = (right - left) * choice([0, uniform(0.2, 0.42)])
                draw_rule(page, (left + inset, right - inset), top + pitch / 2, style.body_height)
                top += pitch
            top = draw_heading(page, style, (left, right), top, 2)
            continue
        if random() < style.number_rate:
            draw_verse_number(page, style, (left, right), top + pitch * choice([0.5, 0.5, 0.5, 0.3, 0.7]))
        right -= style.indent * style.body_height if is_first_line else hanging_indent
        words, hanging_indent = [], 0.0
        if is_first_line and random() < 0.2:
            is_dropped = random() < 0.5
            words.append(scale_word(style.second_typeface.words, style, uniform(1.15, 1.9), is_dropped))
            hanging_indent = words[0].image.shape[1] + style.body_height / 2 if is_dropped else 0
            if words[0].image.shape[1] > (right - left) / 2:
                words, hanging_indent = [], 0.0
        is_last_line = random() < style.paragraph_end_rate and not hanging_indent
        words = collect_words(style, (right - left) * (uniform(0.1, 0.9) if is_last_line else 1), words)
        alignment = "justified" if style.is_justified and not is_last_line else choice(["right"] * 9 + ["centre"])
        draw_line(page, style, words, (left, right), top + pitch / 2, alignment)
        top += pitch * (uniform(1.2, 2) if is_last_line and random() < 0.3 else 1)
        is_first_line = is_last_line
