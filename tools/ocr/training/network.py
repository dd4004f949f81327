"""The line model: convolutions, a bidirectional LSTM and per-frame classifiers."""

from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor, nn

from alphabet import MARK_GROUPS, SYMBOLS

LINE_HEIGHT = 48
FRAME_WIDTH = 4
FRAMES_PER_STEP = 2
HEAD_SIZES = (len(SYMBOLS), *map(len, MARK_GROUPS), 1)


class FramePredictions(NamedTuple):
    """Tensors of shape [batch, frame, class]. Marks apply to the symbol of the same frame."""

    symbol_log_probabilities: Tensor
    mark_log_probabilities: list[Tensor]
    upright_logits: Tensor


def build_convolution(
    input_channels: int,
    output_channels: int,
    kernel: tuple[int, int],
    stride: tuple[int, int],
    padding: tuple[int, int],
) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel, stride, padding, bias=False),
        nn.BatchNorm2d(output_channels, momentum=0.03),
        nn.ReLU(inplace=True),
    )


class LineNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stem = nn.Sequential(
            build_convolution(1, 16, (5, 5), (2, 2), (2, 2)),
            build_convolution(16, 48, (3, 3), (2, 2), (1, 1)),
            build_convolution(48, 64, (3, 3), (2, 1), (1, 1)),
        )
        self.spatial_residual = build_convolution(64, 64, (3, 3), (1, 1), (1, 1))
        self.projection = build_convolution(64, 192, (6, 2), (1, 2), (0, 0))
        self.temporal_residual = build_convolution(192, 192, (1, 3), (1, 1), (0, 1))
        self.lstm = nn.LSTM(192, 128, bidirectional=True)
        self.head = nn.Linear(192 + 256, FRAMES_PER_STEP * sum(HEAD_SIZES))

    def forward(self, lines: Tensor) -> FramePredictions:
        features = self.stem(lines)
        features = self.projection(features + self.spatial_residual(features))
        steps = (features + self.temporal_residual(features)).flatten(2).permute(2, 0, 1)
        logits = self.head(torch.cat([steps, self.lstm(steps)[0]], dim=2))
        frames = logits.transpose(0, 1).reshape(lines.shape[0], -1, sum(HEAD_SIZES))
        symbols, *marks, upright = frames.split(HEAD_SIZES, dim=2)
        return FramePredictions(symbols.log_softmax(2), [group.log_softmax(2) for group in marks], upright)


def load_network(checkpoint_path: Path) -> LineNetwork:
    """Returns the network in evaluation mode."""
    network = LineNetwork()
    network.load_state_dict(torch.load(checkpoint_path))
    return network.eval()
