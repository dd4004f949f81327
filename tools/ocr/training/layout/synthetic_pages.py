"""Page layouts: columns, Talmud frames, marginal notes and clutter."""

from dataclasses import replace
from random import choice, randint, random, uniform

import cv2
import numpy as np
from labelled_page import LabelledPage
from words import Typeface

from typesetting import (
    Style,
    choose_style,
    collect_words,
    draw_heading,
    draw_line,
    draw_paragraphs,
    draw_rule,
    draw_short_line,
    sample_log_uniform,
)

# Left, top, right and bottom.
Box = tuple[float, float, float, float]


def draw_columns(page: LabelledPage, typefaces: list[Typeface], style: Style, box: Box) -> None:
    left, top, right, bottom = box
    body_height = style.body_height
    column_count = randint(1, max(1, min(4, int((right - left) / body_height / 17))))
    if column_count == 1 and random() < 0.3:
        style = replace(style, number_rate=uniform(0.2, 0.9), number_side=choice(["left", "right"]))
        style = replace(style, is_justified=True, paragraph_end_rate=0.05)
        left, right = left + 2.5 * body_height, right - 2.5 * body_height
    has_rules = random() < 0.35
    gutter = body_height * sample_log_uniform(0.7 if has_rules else 0.9, 2.5 if random() < 0.8 else 8)
    widths = np.array([uniform(0.4, 1) for _ in range(column_count)]) if random() < 0.3 else np.ones(column_count)
    widths *= (right - left - gutter * (column_count - 1)) / widths.sum()
    for index, width in enumerate(widths):
        column_style = choose_style(typefaces, body_height * uniform(0.7, 1.1)) if random() < 0.25 else style
        column_top = top + choice([0, uniform(0, 2 * body_height)])
        draw_paragraphs(page, column_style, lambda _, span=(left, left + width): span, column_top, bottom)
        left += width + gutter
        if has_rules and index < column_count - 1:
            x = round(left - gutter * uniform(0.4, 0.6))
            cv2.line(page.ink, (x, round(top)), (x, round(bottom)), randint(120, 255), randint(1, 2))


def draw_talmud_frame(page: LabelledPage, typefaces: list[Typeface], style: Style, box: Box) -> None:
    """Draw a central text with an L-shaped or C-shaped commentary on each side."""
    left, top, right, bottom = box
    gutter = style.body_height * uniform(0.6, 1.6)
    inner_left, inner_right = (left + (right - left) * uniform(low, low + 0.15) for low in (0.2, 0.65))
    inner_top, inner_bottom = (top + (bottom - top) * uniform(low, low + 0.25) for low in (0.05, 0.6))
    middle = (left + right) / 2
    style = replace(style, is_justified=True, paragraph_end_rate=0.02)
    draw_paragraphs(page, style, lambda _: (inner_left, inner_right), inner_top, inner_bottom)
    outer_style = choose_style(typefaces, style.body_height * uniform(0.65, 0.95))
    outer_style = replace(outer_style, is_justified=True, paragraph_end_rate=0.03)

    def get_inner_edges(row: float) -> tuple[float, float]:
        is_beside = inner_top - gutter < row < inner_bottom + gutter
        return (inner_left - gutter, inner_right + gutter) if is_beside else (middle - gutter / 2, middle + gutter / 2)

    draw_paragraphs(page, outer_style, lambda row: (left, get_inner_edges(row)[0]), top, bottom)
    draw_paragraphs(page, outer_style, lambda row: (get_inner_edges(row)[1], right), top, bottom)


def draw_marginal_notes(page: LabelledPage, style: Style, span: tuple[float, float], rows: tuple[float, float]) -> None:
    row = rows[0]
    while row < rows[1]:
        draw_line(page, style, collect_words(style, span[1] - span[0], []), span, row, "justified")
        row += style.body_height * style.line_pitch * choice([1, 1, 1, uniform(2, 12)])


def draw_illustration(page: LabelledPage, box: Box) -> None:
    """Draw a texture or an ornament that is not text."""
    width, height = max(8, round(box[2] - box[0])), max(8, round(box[3] - box[1]))
    if random() < 0.5:
        grain = sample_log_uniform(2, 40)
        noise = np.random.random((int(height / grain) + 2, int(width / grain) + 2)).astype(np.float32)
        image = cv2.resize(noise, (width, height), interpolation=cv2.INTER_CUBIC)
        image = (np.clip((image - uniform(0.3, 0.7)) * uniform(2, 12), 0, 1) * 255).astype(np.uint8)
    else:
        side = round(page.body_height * uniform(0.7, 3))
        tile = np.zeros((side, side), np.uint8)
        for _ in range(randint(1, 4)):
            centre, axes = (randint(0, side), randint(0, side)), (randint(1, side // 2), randint(1, side // 2))
            cv2.ellipse(tile, centre, axes, uniform(0, 180), 0, 360, 255, choice([1, 2, -1]))
        tile = np.hstack([tile, tile[:, ::-1]])
        image = np.tile(tile, (height // side + 1, width // side + 1))[:height, :width]
    page.draw_image(image, box[0], box[1])


def draw_clutter(page: LabelledPage) -> None:
    """Draw specks, pen strokes and a frame."""
    height, width = page.ink.shape
    for _ in range(choice([0, 0, 30, 600])):
        radius = round(page.body_height * sample_log_uniform(0.02, 0.22))
        cv2.circle(page.ink, (randint(0, width), randint(0, height)), radius, randint(100, 255), -1)
    for _ in range(choice([0, 0, 0, 4])):
        steps = np.random.normal((uniform(-9, 9), uniform(-9, 9)), 4, (randint(5, 40), 2))
        points = steps.cumsum(0) + (randint(0, width), randint(0, height))
        cv2.polylines(page.ink, [points.astype(np.int32)], False, randint(80, 255), randint(1, 3), cv2.LINE_AA)
    if random() < 0.3:
        # Thresholding a dark margin leaves dense specks, which resemble small type.
        grain = page.body_height * uniform(0.08, 0.3)
        noise = np.random.standard_normal((int(height / grain), int(width / grain))).astype(np.float32)
        noise += cv2.resize(np.random.normal(0, 0.45, (5, 5)).astype(np.float32), noise.shape[::-1])
        specks = cv2.resize(noise, (width, height)) > uniform(1.3, 2.2)
        page.ink[specks & (page.label_indexes == 0)] = 255
    if random() < 0.3:
        thickness = page.body_height * uniform(0.5, 2)
        draw_illustration(page, choice([(0, 0, thickness, height), (0, 0, width, thickness)]))
        draw_illustration(page, (width - thickness, 0, width, height))


def create_synthetic_page(typefaces: list[Typeface]) -> LabelledPage:
    body_height = uniform(12, 20)
    width, height = round(body_height * uniform(42, 110)), round(body_height * uniform(60, 100))
    page = LabelledPage(np.zeros((height, width), np.uint8), body_height, is_synthetic=True)
    style = choose_style(typefaces, body_height)
    left, right = body_height * uniform(3, 11), width - body_height * uniform(3, 11)
    top, bottom = body_height * uniform(4, 8), height - body_height * uniform(4, 8)

    third = (right - left) / 3
    for span in ((left, left + 3 * body_height), (left + third, right - third), (right - 3 * body_height, right)):
        draw_short_line(page, style, span, top, "centre")
        draw_short_line(page, style, (span[0], span[0] + body_height), bottom + 2 * body_height, "centre")
    top += body_height * uniform(1.2, 3)
    gap = body_height * uniform(0.5, 1.3)
    for span in ((body_height, left - gap), (right + gap, width - body_height)):
        if random() < 0.45:
            draw_marginal_notes(page, choose_style(typefaces, body_height * uniform(0.55, 0.9)), span, (top, bottom))

    while top < bottom - 5 * body_height:
        if random() < 0.3:
            draw_rule(page, (left, right), top + body_height / 2, body_height)
            top += body_height * uniform(1, 2)
        if random() < 0.4:
            top = draw_heading(page, style, (left, right), top, choice([2, 3, 6, 7]))
        box = (left, top, right, min(bottom, top + body_height * uniform(8, 80)))
        if random() < 0.12:
            box = (*box[:3], top + body_height * uniform(1, 20))
            if random() < 0.5:
                draw_illustration(page, box)
        elif random() < 0.3 and right - left > 50 * body_height and box[3] - top > 25 * body_height:
            draw_talmud_frame(page, typefaces, style, box)
        else:
            draw_columns(page, typefaces, style, box)
        top = box[3] + body_height * uniform(0.2, 3)
        if random() < 0.5:
            style = choose_style(typefaces, body_height * uniform(0.7, 1.15))

    if random() < 0.4:
        blurred = cv2.GaussianBlur(page.ink, (0, 0), body_height * 0.06)
        page.ink = cv2.addWeighted(blurred, 2.5, blurred, 0, -uniform(60, 210))
    draw_clutter(page)
    page.finish_page()
    return page
