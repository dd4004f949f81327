"""A flat page with a label for each pixel."""

from enum import IntEnum

import cv2
import numpy as np

# Half the height of the labelled band around a line's centre, in body heights.
BAND_RADIUS = 0.75
# The band stops this many body heights inside the ink, which widens narrow gutters.
END_INSET = 0.15
END_ZONE_WIDTH = 1.2


class Kind(IntEnum):
    BACKGROUND = 0
    TEXT = 1
    RULE = 2
    # The background beside a line's end, where a false positive would join two columns.
    END_ZONE = 3
    # A line of a character or two, such as a page number, which has too few pixels to count without extra weight.
    SHORT_TEXT = 4


class LabelledPage:
    """`label_indexes` points into `labels`: kind, line centre, line body height, word centre, word body height."""

    def __init__(self, ink: np.ndarray, body_height: float, is_synthetic: bool) -> None:
        self.ink = ink
        self.body_height = body_height
        self.is_synthetic = is_synthetic
        self.label_indexes = np.zeros(ink.shape, np.uint16)
        self.labels: list[tuple[float, ...]] = [(Kind.BACKGROUND, 0, 1, 0, 1)]
        self.pyramid: list[np.ndarray] = []
        self.label_table = np.zeros(0)

    def add_label(
        self, kind: Kind, span: tuple[float, float], line: tuple[float, float], word: tuple[float, float] | None = None
    ) -> None:
        """Label the columns in `span`. `line` and `word` are each a centre row and a body height."""
        centre, body_height = line
        top, bottom = (max(0, round(centre + side * BAND_RADIUS * body_height)) for side in (-1, 1))
        band = self.label_indexes[top:bottom, max(0, round(span[0])) : max(0, round(span[1]))]
        if kind == Kind.END_ZONE:
            band[band == 0] = len(self.labels)
        else:
            band[:] = len(self.labels)
        self.labels.append((kind, *line, *(word or line)))

    def add_end_zones(self, left_end: tuple[float, float], right_end: tuple[float, float], body_height: float) -> None:
        width = END_ZONE_WIDTH * body_height
        self.add_label(Kind.END_ZONE, (left_end[0] - width, left_end[0]), (left_end[1], body_height))
        self.add_label(Kind.END_ZONE, (right_end[0], right_end[0] + width), (right_end[1], body_height))

    def draw_image(self, image: np.ndarray, left: float, top: float) -> None:
        x, y = round(left), round(top)
        image = image[max(0, -y) :, max(0, -x) :]
        target = self.ink[max(0, y) : max(0, y) + image.shape[0], max(0, x) : max(0, x) + image.shape[1]]
        np.maximum(target, image[: target.shape[0], : target.shape[1]], out=target)

    def finish_page(self) -> None:
        self.label_table = np.array(self.labels, np.float32)
        self.pyramid = [self.ink]
        for _ in range(4):
            self.pyramid.append(cv2.resize(self.pyramid[-1], None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA))
