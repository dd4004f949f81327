"""The line detector: a small U-Net."""

import torch
from torch import Tensor, nn
from torch.nn import functional

# The sides of the input are multiples of this.
STRIDE = 16
# Text logit, rule logit, offset to the centre in body heights, log(body height / 8), upside-down logit.
OUTPUT_CHANNEL_COUNT = 5


def create_convolution(inputs: int, outputs: int, stride: int = 1, dilation: int = 1, kernel: int = 3) -> nn.Module:
    padding = dilation * (kernel - 1) // 2
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, stride, padding, dilation, bias=False), nn.BatchNorm2d(outputs), nn.ReLU()
    )


def normalize_background(grey: Tensor) -> Tensor:
    """Return ink from 0 to 1, relative to the brightest paper nearby."""
    paper = functional.max_pool2d(functional.max_pool2d(grey, 8), 3, 1, 1)
    paper = functional.interpolate(paper, scale_factor=8.0, mode="bilinear")
    return (paper - grey) / (paper + 0.08)


def upsample_features(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2.0)


class LineDetector(nn.Module):
    """Maps grey levels from 0 to 1 to `OUTPUT_CHANNEL_COUNT` maps at half resolution."""

    def __init__(self) -> None:
        super().__init__()
        self.encoder4 = nn.Sequential(
            create_convolution(1, 16, 2, kernel=4), create_convolution(16, 24, 2), create_convolution(24, 24)
        )
        self.encoder8 = nn.Sequential(create_convolution(24, 40, 2), create_convolution(40, 40))
        self.encoder16 = create_convolution(40, 48, 2)
        self.context = nn.ModuleList(create_convolution(48, 48, dilation=dilation) for dilation in (1, 2, 3))
        self.lateral8 = create_convolution(48, 40, kernel=1)
        self.decoder8 = create_convolution(40, 40)
        self.lateral4 = create_convolution(40, 24, kernel=1)
        self.decoder4 = create_convolution(24, 32)
        self.head = nn.Conv2d(32, OUTPUT_CHANNEL_COUNT * 4, 1)
        nn.init.constant_(self.head.bias[:8], -2.5)

    def forward(self, grey: Tensor) -> Tensor:
        features4 = self.encoder4(normalize_background(grey))
        features8 = self.encoder8(features4)
        features16 = self.encoder16(features8)
        for layer in self.context:
            features16 = features16 + layer(features16)
        features8 = self.decoder8(features8 + upsample_features(self.lateral8(features16)))
        features4 = self.decoder4(features4 + upsample_features(self.lateral4(features8)))
        return functional.pixel_shuffle(self.head(features4), 2)


def load_detector(checkpoint_path: str) -> LineDetector:
    detector = LineDetector()
    detector.load_state_dict(torch.load(checkpoint_path))
    return detector
