"""Turns a clean canvas into a model input with the defects of printing, scanning and line extraction."""

import random

import cv2
import numpy as np

from fonts import BODY_HEIGHT
from network import LINE_HEIGHT
from typeface import create_smooth_noise
from typesetting import BODY_TOP, CANVAS_HEIGHT, draw_stamp

NOISE_TEXTURE = create_smooth_noise(256, 4096, 3.5)


def sample_noise(height: int, width: int) -> np.ndarray:
    top, left = random.randrange(256 - height), random.randrange(4096 - width)
    return NOISE_TEXTURE[top : top + height, left : left + width]


def add_neighbours(canvas: np.ndarray, neighbours: list[np.ndarray], is_pointed: bool) -> None:
    """Draws the edges of the lines above and below."""
    pitch = random.uniform(72, 100) if is_pointed else random.uniform(56, 88)
    for direction, neighbour in zip((-1, 1), neighbours, strict=True):
        if random.random() < 0.85:
            left = canvas.shape[1] - neighbour.shape[1] + random.randint(-20, 50)
            draw_stamp(canvas, neighbour, left, round(direction * pitch))


def add_column_rule(canvas: np.ndarray) -> None:
    """Draws a vertical rule, possibly broken, in the margin before or after the text."""
    text_columns = np.flatnonzero(canvas[BODY_TOP : BODY_TOP + BODY_HEIGHT].any(axis=0))
    if text_columns.size == 0:
        return
    gap = random.randint(8, 40)
    x = int(random.choice([text_columns[0] - gap, text_columns[-1] + gap]))
    top, bottom = random.choice([0, 0, 18]), random.choice([CANVAS_HEIGHT, CANVAS_HEIGHT, 100])
    cv2.line(canvas, (x, top), (x + random.randint(-2, 2), bottom), 255, random.randint(1, 5))


def add_dirt(canvas: np.ndarray) -> None:
    height, width = canvas.shape
    if random.random() < 0.15:
        add_column_rule(canvas)
    if random.random() < 0.3:
        for _ in range(random.randint(1, width // 40)):
            radius = random.choice([0, 1, 1, 1, 2, 2, 3])
            cv2.circle(canvas, (random.randrange(width), random.randrange(height)), radius, 255, -1)
    if random.random() < 0.06:
        # A printed rule or a reader's underline.
        waviness = create_smooth_noise(1, width, 150)[0] * random.choice([0.5, 5])
        rows = random.choice([random.randint(8, 24), random.randint(80, 104)]) + waviness
        start, end = sorted(random.sample(range(width), 2))
        points = np.stack([np.arange(width), rows], axis=1)[start:end].astype(np.int32)
        cv2.polylines(canvas, [points], False, 255, random.randint(1, 4))


def simulate_printing(canvas: np.ndarray, severity: float) -> np.ndarray:
    """Spreads or erodes the ink unevenly."""
    ink = canvas.astype(np.float32) * (1 / 255)
    if severity < 0.15:
        return ink
    height, width = ink.shape
    ink = cv2.GaussianBlur(ink, (7, 7), 0.7 + 1.3 * severity * random.random())
    threshold = 0.45 + severity * random.uniform(-0.25, 0.2)
    variation = sample_noise(height, width) * (0.16 * severity * random.random())
    variation += cv2.resize(sample_noise(24, width // 5), (width, height)) * (0.13 * severity * random.random())
    ink += variation * np.minimum(ink * 4, 1)
    return np.clip((ink - threshold) * random.uniform(2, 6) + 0.5, 0, 1)


def extract_line(ink: np.ndarray, width: int) -> np.ndarray:
    """Reduces `ink` to `width`, with the scale, offset and curvature errors of the line finder."""
    ink = cv2.resize(ink, (width, CANVAS_HEIGHT // 2))
    rows, columns = np.indices((LINE_HEIGHT, width), np.float32)
    rows -= LINE_HEIGHT / 2
    columns += rows * random.gauss(0, 0.045)
    rows *= float(np.clip(random.gauss(1, 0.09), 0.8, 1.25))
    rows += CANVAS_HEIGHT / 4 + random.gauss(0, 1.2)
    rows += create_smooth_noise(1, width, random.uniform(60, 250)) * random.uniform(0, 1.3)
    return cv2.remap(ink, columns, rows, cv2.INTER_LINEAR)


def fill_with_show_through(ink: np.ndarray, reverse_canvas: np.ndarray) -> np.ndarray:
    """Fills the paper after a short text with the mirrored print that contrast normalisation brings out there."""
    height, width = ink.shape
    reverse_side = cv2.resize(reverse_canvas[8:-8, ::-1], (width, height)).astype(np.float32) / 255
    reverse_side = cv2.GaussianBlur(np.roll(reverse_side, random.randint(-5, 5), axis=0), (0, 0), random.uniform(1, 2))
    reverse_side *= random.uniform(0.3, 0.8) * (1 + 0.25 * sample_noise(height, width))
    is_empty = cv2.blur(ink[14:34].mean(axis=0, keepdims=True), (41, 1)) < 0.005
    return np.maximum(ink, reverse_side * is_empty)


def compress_image(ink: np.ndarray) -> np.ndarray:
    """Adds JPEG artefacts, and clips the paper to 0 as background normalisation does."""
    pixels = (ink * 150 + 50).astype(np.uint8)
    _, encoded = cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, random.randint(45, 95)])
    decoded = cv2.imdecode(encoded, cv2.IMREAD_GRAYSCALE).astype(np.float32)
    return np.clip((decoded - random.uniform(45, 80)) / random.uniform(90, 150), 0, 1)


def simulate_capture(ink: np.ndarray, show_through: np.ndarray, minimum_resolution: float) -> np.ndarray:
    """Applies blur, low resolution, show-through, sensor noise and contrast changes."""
    height, width = ink.shape
    if random.random() < 0.15:
        reverse_side = cv2.blur(cv2.resize(show_through[:, ::-1], (width, height)), (3, 3))
        reverse_side = np.roll(reverse_side, random.randrange(height), axis=0)
        ink = np.maximum(ink, reverse_side * np.float32(random.uniform(0.05, 0.3) / 255))
    if random.random() < 0.3:
        resolution = random.uniform(minimum_resolution, 0.9)
        ink = cv2.resize(ink, None, fx=resolution, fy=resolution, interpolation=cv2.INTER_AREA)
        if resolution > 0.6 and random.random() < 0.3:
            ink = (ink > random.uniform(0.3, 0.5)).astype(np.float32)
        elif random.random() < 0.6:
            ink = compress_image(cv2.GaussianBlur(ink, (3, 3), random.uniform(0.3, 0.65)))
        ink = cv2.resize(ink, (width, height))
    elif random.random() < 0.4:
        ink = cv2.GaussianBlur(ink, (7, 7), random.uniform(0.3, 1.2), sigmaY=random.uniform(0.3, 1.2))
    if random.random() < 0.25:
        # Uneven inking fades parts of single letters.
        ink = ink * np.clip(1 + create_smooth_noise(height, width, random.uniform(7, 20)) * 0.2, 0.35, 1.2)
    if random.random() < 0.5:
        ink = ink * (random.uniform(0.4, 1.3) * (1 + 0.1 * create_smooth_noise(1, width, 120)))
        noise = cv2.resize(sample_noise(height * 2, width * 2), (width, height), interpolation=cv2.INTER_NEAREST)
        ink += noise * (0.07 * random.random() ** 2) + random.uniform(-0.08, 0.1)
    return np.clip(ink, 0, 1)
