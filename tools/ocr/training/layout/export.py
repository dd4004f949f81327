"""Writes page.onnx and crop.onnx, which hold all per-pixel work of the pipeline except the line model."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from network import LineDetector, load_detector

OPSET_VERSION = 17
MIN_PEAK_LOGIT = -0.6
LINE_HEIGHT = 48
# The ink level is estimated in cells of this many columns of a line image.
CELL_WIDTH = 16
# In quarters of a line image's resolution; wider than any stroke.
CLOSING_SIZE = 7
MIN_CONTRAST = 0.2
# Ink below this fraction of the contrast is paper texture, and within it of the maximum is solid.
NOISE_LEVEL = 0.1


def warp_image(image: Tensor, size: Tensor, transform: Tensor) -> Tensor:
    """Return a view of `size` (height and width) around the centre of `image`, padded with its mean level."""
    rows, columns = (torch.arange(side).float() * 2 + 1 - side for side in (size[0], size[1]))
    x, y = (columns[None] * transform[axis, 0] + rows[:, None] * transform[axis, 1] for axis in (0, 1))
    grid = torch.stack([x, y])[None].permute(0, 2, 3, 1)
    level = image.mean()
    return functional.grid_sample(image - level, grid, align_corners=False) + level


def find_peaks(logits: Tensor) -> tuple[Tensor, Tensor]:
    """Return the rows and columns of the vertical maxima of `logits`, ordered by column."""
    maxima = functional.max_pool2d(logits, (5, 1), 1, (2, 0)).clamp(min=MIN_PEAK_LOGIT)
    indexes = (logits >= maxima)[0, 0].transpose(0, 1).nonzero()
    return indexes[:, 1], indexes[:, 0]


def list_points(maps: Tensor, channel: int) -> Tensor:
    """Return a row for each peak: x, y, confidence, centre y of the word, body height, upside-down probability."""
    rows, columns = find_peaks(maps[:, channel : channel + 1])
    indexes = rows * maps.shape[3] + columns
    values = maps[0].flatten(1).gather(1, indexes[None].expand(maps.shape[1], -1))
    x, y = columns.float() * 2 + 1, rows.float() * 2 + 1
    body_height = values[3].exp() * 8
    return torch.stack(
        [x, y, values[channel].sigmoid(), y + values[2] * body_height, body_height, values[4].sigmoid()], 1
    )


class PageGraph(nn.Module):
    """Finds text lines and rules in a resized and rotated view of `image`.

    `sizes` holds the height and width of the resized image, then those of the view, which are multiples of 16.
    `transform` maps an offset from the view's centre, in pixels, to fractions of the image's width and height.
    """

    def __init__(self, detector: LineDetector) -> None:
        super().__init__()
        self.detector = detector

    def forward(self, image: Tensor, sizes: Tensor, transform: Tensor) -> tuple[Tensor, Tensor]:
        # Sampling at twice the size and averaging limits aliasing without a float copy of the whole image.
        doubled_size = sizes[0].long() * 2
        doubled = functional.interpolate(image[None, None], (doubled_size[0], doubled_size[1]), mode="bilinear")
        grey = functional.avg_pool2d(doubled.float(), 2) / 255
        maps = self.detector(warp_image(grey, sizes[1].long(), transform))
        return list_points(maps, 0), list_points(maps, 1)


def sample_bilinear(image: Tensor, x: Tensor, y: Tensor) -> Tensor:
    """Like GridSample with border padding, which would need a float copy of the whole of `image`."""
    height, width = image.shape
    x, y = x.clamp(min=0).minimum(width - 1.001), y.clamp(min=0).minimum(height - 1.001)
    left, top = x.floor(), y.floor()
    indexes = (top.long() * width + left.long()).flatten()
    pixels = image.flatten()
    corners = [pixels.gather(0, indexes + offset).float().reshape_as(x) for offset in (0, 1, width, width + 1)]
    upper = corners[0] + (corners[1] - corners[0]) * (x - left)
    lower = corners[2] + (corners[3] - corners[2]) * (x - left)
    return upper + (lower - upper) * (y - top)


def spread_maximum(values: Tensor, cell_count: int) -> Tensor:
    """Return, for each column, the interpolated maximum of `values` over the `cell_count` nearest cells."""
    cells = functional.max_pool2d(values, (LINE_HEIGHT // 2, CELL_WIDTH // 2))
    cells = functional.max_pool2d(cells, (1, cell_count), 1, (0, cell_count // 2))
    return functional.interpolate(cells, scale_factor=(1.0, float(CELL_WIDTH)), mode="bilinear")


def dilate_image(image: Tensor) -> Tensor:
    radius = CLOSING_SIZE // 2
    image = functional.max_pool2d(image, (1, CLOSING_SIZE), 1, (0, radius))
    return functional.max_pool2d(image, (CLOSING_SIZE, 1), 1, (radius, 0))


def estimate_paper(smoothed: Tensor) -> Tensor:
    """A morphological closing removes the strokes but, unlike a local maximum, keeps the edge of a shadow."""
    return -dilate_image(-dilate_image(functional.max_pool2d(smoothed, 2))) + 1


class CropGraph(nn.Module):
    """Straightens lines of `image` and normalises them to ink 1 and paper 0.

    `knots` is [line, x or y, top or bottom row, knot], in pixels of `image`, with a knot on the first and last
    column and one more than there are cells. `spans` is [line, 2]: the columns outside a span are cleared.
    """

    def forward(self, image: Tensor, knots: Tensor, spans: Tensor) -> Tensor:
        width = (knots.shape[3] - 1) * CELL_WIDTH
        edges = functional.interpolate(knots, (2, width), mode="bilinear", align_corners=True)
        fractions = torch.linspace(0, 1, LINE_HEIGHT)[:, None]
        x, y = (axis[:, :, :1] + (axis[:, :, 1:] - axis[:, :, :1]) * fractions for axis in edges.split(1, 1))
        grey = sample_bilinear(image, x, y)

        smoothed = functional.avg_pool2d(grey, 2)
        paper = functional.interpolate(estimate_paper(smoothed), scale_factor=4.0, mode="bilinear")
        darkness = 1 - grey / paper
        contrast = spread_maximum(functional.avg_pool2d(darkness, 2), 9).clamp(min=MIN_CONTRAST)
        ink = (darkness / contrast - NOISE_LEVEL) / (1 - 1.5 * NOISE_LEVEL)

        columns = torch.arange(width).float()
        is_in_span = (columns >= spans[:, :1]) & (columns < spans[:, 1:])
        is_in_image = (x.minimum(y) > -1) & (x < image.shape[1]) & (y < image.shape[0])
        return ink.clamp(0, 1) * is_in_image.float() * is_in_span.float()[:, None, None]


def export_graph(
    graph: nn.Module, path: Path, inputs: dict[str, Tensor], outputs: list[str], axes: dict[str, dict[int, str]]
) -> None:
    torch.onnx.export(
        graph.eval(),
        tuple(inputs.values()),
        path,
        input_names=list(inputs),
        output_names=outputs,
        dynamic_axes={"image": {0: "imageHeight", 1: "imageWidth"}, **axes},
        opset_version=OPSET_VERSION,
        dynamo=False,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint")
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    image = torch.zeros(100, 120, dtype=torch.uint8)
    export_graph(
        PageGraph(load_detector(arguments.checkpoint)),
        arguments.output_directory / "page.onnx",
        {"image": image, "sizes": torch.tensor([[50, 60], [64, 96]]).int(), "transform": torch.eye(2)},
        ["textPoints", "rulePoints"],
        {"textPoints": {0: "textPointCount"}, "rulePoints": {0: "rulePointCount"}},
    )
    export_graph(
        CropGraph(),
        arguments.output_directory / "crop.onnx",
        {"image": image, "knots": torch.zeros(3, 2, 2, 12), "spans": torch.zeros(3, 2)},
        ["lines"],
        {"knots": {0: "lineCount", 3: "knotCount"}, "spans": {0: "lineCount"}, "lines": {0: "lineCount", 3: "width"}},
    )


if __name__ == "__main__":
    main()
