"""HaZefira pages, labelled from the transcribers' baselines."""

import csv
from pathlib import Path

import cv2
import numpy as np
from labelled_page import END_INSET, Kind, LabelledPage

HELD_OUT_PAGES = {
    f"hazefira-{name}"
    for name in ("1874-07-15-p2", "1874-07-15-p4", "1874-07-15-p5", "1887-01-02-p2", "lowres-p3", "lowres-p7")
}


def measure_body(ink: np.ndarray, columns: np.ndarray, rows: np.ndarray, box_height: int) -> tuple[float, float] | None:
    """Return the offset from the baseline to the centre of the letter body, and the body height."""
    offsets = np.arange(-round(box_height * 0.8), round(box_height * 0.3))
    profile = ink[np.clip(rows.round().astype(int) + offsets[:, None], 0, ink.shape[0] - 1), columns].mean(1)
    is_near = (offsets > -box_height * 0.35) & (offsets < 0)
    if not is_near.any():
        return None
    top = bottom = peak = int(np.argmax(profile * is_near))
    # A display face has thin stems, so its profile dips far between the top and bottom strokes.
    for threshold in (profile[peak] * 0.3, profile[peak] * 0.15):
        while top > 0 and profile[top - 1] > threshold:
            top -= 1
        while bottom < len(profile) - 1 and profile[bottom + 1] > threshold:
            bottom += 1
        if bottom - top > 0.25 * box_height:
            break
    return (offsets[top] + offsets[bottom] + 1) / 2, bottom - top + 0.5


def fit_to_ink(
    ink: np.ndarray, columns: np.ndarray, centres: np.ndarray, body_height: float
) -> tuple[np.ndarray, np.ndarray]:
    """Return the line with its ends on the outermost ink. A baseline can miss them by about a letter."""
    reach = round(1.2 * body_height)
    wide_columns = np.arange(max(0, columns[0] - reach), min(ink.shape[1], columns[-1] + reach))
    wide_centres = np.interp(wide_columns, columns, centres)

    def sample_band(radius: float) -> np.ndarray:
        rows = (wide_centres + np.linspace(-radius, radius, 17)[:, None] * body_height).astype(int)
        return ink[np.clip(rows, 0, ink.shape[0] - 1), wide_columns] > 128

    is_column_rule = np.convolve(sample_band(1.4).mean(0) > 0.75, np.ones(7), "same") > 0
    inked_indexes = np.flatnonzero((sample_band(0.5).sum(0) > 1) & ~is_column_rule)
    runs = np.split(inked_indexes, np.flatnonzero(np.diff(inked_indexes) > 0.35 * body_height) + 1)
    runs = [
        run for run in runs if len(run) and wide_columns[run[-1]] > columns[0] and wide_columns[run[0]] < columns[-1]
    ]
    selection = slice(runs[0][0], runs[-1][-1] + 1) if runs else slice(0)
    return wide_columns[selection], wide_centres[selection]


def read_real_page(path: Path) -> LabelledPage:
    ink = 255 - cv2.imread(str(path), cv2.IMREAD_GRAYSCALE)
    lines = []
    with path.with_suffix(".lines.tsv").open() as file:
        for row in csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE):
            points = np.array(sorted([int(value) for value in point.split(",")] for point in row["baseline"].split()))
            _, top, _, bottom = (int(value) for value in row["box"].split(","))
            columns = np.arange(max(0, points[0, 0]), min(points[-1, 0], ink.shape[1]))
            if len(columns) < 8:
                continue
            rows = np.interp(columns, points[:, 0], points[:, 1])
            rows = np.polyval(np.polyfit(columns, rows, 2 if len(points) > 8 else 1), columns)
            if body := measure_body(ink, columns, rows, bottom - top - round(np.ptp(rows))):
                lines.append((columns, rows + body[0], body[1]))

    page = LabelledPage(ink, float(np.median([line[2] for line in lines])), is_synthetic=False)
    for columns, centres, measured_height in lines:
        body_height = measured_height if measured_height > 0.6 * page.body_height else page.body_height
        columns, centres = fit_to_ink(ink, columns, centres, body_height)
        inset, step = round(END_INSET * body_height), round(2 * body_height)
        if len(columns) <= 2 * inset + 1:
            continue
        first, last = inset, len(columns) - 1 - inset
        for start in range(first, last, step):
            end = min(start + step, last)
            page.add_label(Kind.TEXT, (columns[start], columns[end]), (centres[(start + end) // 2], body_height))
        page.add_end_zones((columns[first], centres[first]), (columns[last], centres[last]), body_height)
    page.finish_page()
    return page


def read_real_pages(scans_directory: Path) -> list[LabelledPage]:
    paths = sorted(path for group in ("square", "mixed") for path in scans_directory.glob(f"{group}/hazefira-*.png"))
    return [read_real_page(path) for path in paths if path.stem not in HELD_OUT_PAGES]
