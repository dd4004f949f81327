"""Training samples: a part of a flat page as a camera would see it, with the network's targets."""

import math
from random import choice, choices, gauss, random, uniform

import cv2
import numpy as np
from labelled_page import Kind, LabelledPage

from typesetting import sample_log_uniform

SIDE = 256
END_ZONE_WEIGHT = 4
ROWS, COLUMNS = np.mgrid[:SIDE, :SIDE].astype(np.float32) + 0.5 - SIDE / 2


def create_noise(cell_count: int, cell_count_y: int | None = None) -> np.ndarray:
    noise = np.random.standard_normal((cell_count_y or cell_count, cell_count)).astype(np.float32)
    return cv2.resize(noise, (SIDE, SIDE), interpolation=cv2.INTER_CUBIC)


def create_warp(page: LabelledPage, step: float, quarter_turns: int) -> tuple[np.ndarray, np.ndarray]:
    """Return the page coordinates of each sample pixel. `step` is in page pixels per sample pixel."""
    skew = choices([gauss(0, 0.01), gauss(0, 0.09), uniform(-0.5, 0.5)], [5, 4, 1])[0]
    angle = skew + quarter_turns * math.pi / 2
    x = COLUMNS * math.cos(angle) - ROWS * math.sin(angle)
    y = COLUMNS * math.sin(angle) + ROWS * math.cos(angle)
    if random() < 0.5:
        depth = 1 + (x * gauss(0, 0.1) + y * gauss(0, 0.1)) / SIDE
        x, y = x / depth, y / depth
        curl = np.maximum(x * choice([-1, 1]) - uniform(-60, 90), 0) ** 2 / SIDE
        y = y + curl * uniform(-0.45, 0.45) + np.sin(x / uniform(30, 90) + uniform(0, 6)) * uniform(0, 2.5)
        x = x * sample_log_uniform(0.9, 1.3)
    height, width = page.ink.shape
    inset = min(SIDE * step * 0.12, width / 2, height / 2)
    return x * step + uniform(inset, width - inset), y * step + uniform(inset, height - inset)


def photograph_page(page: LabelledPage, x: np.ndarray, y: np.ndarray, step: float) -> np.ndarray:
    """Return grey levels from 0 to 1."""
    level = min(4, max(0, math.floor(math.log2(step) + uniform(0.1, 0.7))))
    level_x, level_y = x / 2**level - 0.5, y / 2**level - 0.5
    ink = cv2.remap(page.pyramid[level], level_x, level_y, cv2.INTER_LINEAR).astype(np.float32) / 255
    if random() < 0.45:
        mirrored_x = page.pyramid[level].shape[1] - level_x
        reverse_side = cv2.remap(page.pyramid[level], mirrored_x, level_y + uniform(-150, 150), cv2.INTER_LINEAR)
        blurred = cv2.GaussianBlur(reverse_side.astype(np.float32) / 255, (0, 0), uniform(0.3, 1.3))
        ink = np.maximum(ink, blurred * uniform(0.05, 0.3))
    if random() < 0.25:
        return 1 - ink
    grey = 1 - ink * np.clip(uniform(0.45, 1) + create_noise(4) * uniform(0, 0.1), 0.3, 1)
    if random() < 0.6:
        height, width = page.ink.shape
        texture = create_noise(choice([3, 12, 60]), choice([3, 12, 60])) * uniform(0, 0.2) + uniform(0.05, 0.9)
        grey = np.where((x < 0) | (x > width) | (y < 0) | (y > height), texture, grey)
    grey = grey * (uniform(0.5, 1) + create_noise(3) * uniform(0, 0.1))
    if random() < 0.25:
        grey *= 1 - uniform(0.2, 0.55) * np.clip(create_noise(3) * sample_log_uniform(2, 30), 0, 1)
    if random() < 0.5:
        grey = cv2.GaussianBlur(grey, (0, 0), uniform(0.3, 0.4 + 0.1 * page.body_height / step))
    return np.clip(grey + create_noise(choice([SIDE, SIDE // 2])) * uniform(0, 0.025), 0, 1)


def create_targets(page: LabelledPage, x: np.ndarray, y: np.ndarray, quarter_turns: int) -> np.ndarray:
    """Return, at half resolution: text, rule, offset, log body height, upside down, text weight and rule weight."""
    x, y = (cv2.resize(axis, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA) for axis in (x, y))
    targets = np.zeros((7, *x.shape), np.float32)
    targets[5] = 1 if page.is_synthetic else 0.5
    targets[6] = page.is_synthetic
    # Sideways text is background: the app finds it by running the network on the turned image.
    if quarter_turns % 2:
        return targets
    indexes = cv2.remap(page.label_indexes, x - 0.5, y - 0.5, cv2.INTER_NEAREST)
    kind, line_centre, line_height, word_centre, word_height = page.label_table[indexes].transpose(2, 0, 1)
    slope_y, slope_x = np.gradient(y, 2)
    slope_y = np.copysign(np.maximum(np.abs(slope_y), 0.05), slope_y)
    step = np.hypot(slope_x, slope_y)
    sigma = np.maximum(0.22 * line_height / step, 1.1)
    heat = np.exp(-0.5 * np.minimum(((y - line_centre) / step / sigma) ** 2, 50))
    is_text = (kind == Kind.TEXT) | (kind == Kind.SHORT_TEXT)
    targets[0] = heat * is_text
    targets[1] = heat * (kind == Kind.RULE)
    targets[2] = (word_centre - y) / slope_y / (word_height / step) * is_text
    targets[3] = np.log(word_height / step / 8)
    targets[4] = quarter_turns == 2
    targets[5] *= np.where(kind >= Kind.END_ZONE, END_ZONE_WEIGHT if page.is_synthetic else 2, 1)
    return targets


def create_sample(page: LabelledPage) -> tuple[np.ndarray, np.ndarray]:
    low, high = choices([(2.6, 5.5), (5.5, 11), (11, 30)], [1.7, 7, 1.3])[0]
    step = page.body_height / sample_log_uniform(low, high)
    quarter_turns = choices(range(4), [70, 5, 20, 5])[0]
    x, y = create_warp(page, step, quarter_turns)
    return photograph_page(page, x, y, step).astype(np.float32)[None], create_targets(page, x, y, quarter_turns)
