"""Transcribed lines of the newspaper HaZefira, straightened along their baselines."""

import csv
import html
import re
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import cv2
import numpy as np

from alphabet import normalize_text, remove_marks, reverse_left_to_right_runs
from fonts import BODY_HEIGHT
from network import LINE_HEIGHT
from paths import DATA_DIRECTORY
from typesetting import BODY_TOP, CANVAS_HEIGHT, remove_space_before_punctuation

Split = Literal["training", "validation", "test"]

TEST_PAGES = ("1874-07-15-p2", "1874-07-15-p5", "1887-01-02-p2", "lowres-p3", "lowres-p7", "1874-07-15-p4")
VALIDATION_INTERVAL = 10
MARGIN = 32


@dataclass
class NewspaperLine:
    """`pixels` is a canvas like that of `typesetting.Line`."""

    pixels: np.ndarray
    label: str
    is_rashi: bool
    page_name: str


def sample_band(page: np.ndarray, columns: np.ndarray, center_rows: np.ndarray, offsets: np.ndarray) -> np.ndarray:
    row_map = (center_rows[None, :] + offsets[:, None]).astype(np.float32)
    column_map = np.broadcast_to(columns, row_map.shape).astype(np.float32)
    return cv2.remap(page, column_map, row_map, cv2.INTER_LINEAR)


def find_body(profile: np.ndarray) -> tuple[int, int]:
    """Returns the first and the exclusive last row of the letter body nearest to the middle of `profile`."""
    middle = len(profile) // 2
    is_body = profile > 0.42 * np.percentile(profile[middle - middle // 3 : middle + middle // 3], 60)
    rows = np.flatnonzero(is_body)
    runs = np.split(rows, np.flatnonzero(np.diff(rows) > 2) + 1)
    run = max(runs, key=lambda run: np.exp(-(((run - middle) / (0.4 * middle)) ** 2)).sum())
    return int(run[0]), int(run[-1]) + 1


def straighten_line(page: np.ndarray, baseline: np.ndarray, left: int, right: int) -> np.ndarray | None:
    """Returns None if no letter body lies on `baseline`."""
    radius = page.shape[1] // 70
    # A median fit ignores the outliers in hand-drawn baselines.
    first, second = np.triu_indices(len(baseline), 1)
    slope = np.median(
        (baseline[second, 1] - baseline[first, 1]) / np.maximum(baseline[second, 0] - baseline[first, 0], 1)
    )
    intercept = np.median(baseline[:, 1] - slope * baseline[:, 0]) - radius / 4
    columns = np.arange(left, right)
    profile = sample_band(page, columns, slope * columns + intercept, np.arange(-radius, radius)).mean(1)
    if profile[radius - 3 : radius + 3].min() < 5:
        return None
    top, bottom = find_body(profile)
    step = (bottom - top) / BODY_HEIGHT
    if not 0.25 < step * BODY_HEIGHT / radius < 1.1:
        return None
    columns = np.arange(left - MARGIN * step, right + MARGIN * step, step)
    offsets = top - radius - 0.5 + (np.arange(CANVAS_HEIGHT) - BODY_TOP + 0.5) * step
    canvas = sample_band(page, columns, slope * columns + intercept, offsets)
    canvas[:, : MARGIN // 2] = canvas[:, -MARGIN // 2 :] = 0
    return canvas


def get_split(page_name: str, row_index: int) -> Split:
    if page_name in TEST_PAGES:
        return "test"
    return "validation" if row_index % VALIDATION_INTERVAL == 0 else "training"


def read_page(table_path: Path, split: Split) -> list[NewspaperLine]:
    file_stem = table_path.name.removesuffix(".lines.tsv")
    page_name = file_stem.removeprefix("hazefira-")
    table = csv.DictReader(table_path.read_text().splitlines(), delimiter="\t", quoting=csv.QUOTE_NONE)
    rows = [row for index, row in enumerate(table) if get_split(page_name, index) == split]
    if not rows:
        return []
    page = 255 - cv2.imread(str(table_path.with_name(f"{file_stem}.png")), cv2.IMREAD_GRAYSCALE)
    lines = []
    for row in rows:
        baseline = np.array([point.split(",") for point in row["baseline"].split()], float)
        text = remove_space_before_punctuation(remove_marks(normalize_text(html.unescape(row["text"]))))
        # The transcription has no consistent order for Latin words.
        if len(baseline) < 2 or not text or re.search("[A-Za-zА-я]", html.unescape(row["text"])):
            continue
        left, _, right, _ = map(int, row["box"].split(","))
        canvas = straighten_line(page, baseline[np.argsort(baseline[:, 0])], left, right)
        if canvas is not None:
            lines.append(NewspaperLine(canvas, reverse_left_to_right_runs(text), row["is_rashi"] == "1", page_name))
    return lines


def read_lines(split: Split) -> list[NewspaperLine]:
    table_paths = sorted((DATA_DIRECTORY / "scans").glob("*/hazefira-*.lines.tsv"))
    return [line for table_path in table_paths for line in read_page(table_path, split)]


def convert_to_input(canvas: np.ndarray) -> np.ndarray:
    """Returns the model input for `canvas`, with no augmentation."""
    mirrored = np.pad(canvas[:, ::-1], ((0, 0), (0, -canvas.shape[1] % 32)))
    reduced = cv2.resize(mirrored, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    top = (len(reduced) - LINE_HEIGHT) // 2
    return reduced[top : top + LINE_HEIGHT].astype(np.float32) / 255
