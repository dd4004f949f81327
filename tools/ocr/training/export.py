"""Writes the checkpoint as `assets/models/line.onnx`, whose outputs are code points and probabilities."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn

from alphabet import MARK_GROUPS, SYMBOLS
from letter_model import build_letter_costs
from network import LINE_HEIGHT, LineNetwork, load_network
from paths import CHECKPOINT_PATH, REPOSITORY_DIRECTORY

CANDIDATE_COUNT = 3
# domain/ocr/decoding/frames.ts describes the outputs.
FRAME_OUTPUT_NAMES = ["symbols", "symbolProbabilities", "marks", "uprightProbabilities"]


def get_code_points(characters: str, indices: Tensor) -> Tensor:
    return torch.tensor(list(map(ord, characters)), dtype=torch.int32)[indices]


class ExportedNetwork(nn.Module):
    def __init__(self, network: LineNetwork) -> None:
        super().__init__()
        self.network = network
        self.register_buffer("letter_costs", torch.from_numpy(build_letter_costs()))

    def forward(self, lines: Tensor) -> tuple[Tensor, ...]:
        predictions = self.network(lines)
        symbols = predictions.symbol_log_probabilities.topk(CANDIDATE_COUNT)
        marks = [group.argmax(2) for group in predictions.mark_log_probabilities]
        return (
            get_code_points(SYMBOLS, symbols.indices),
            symbols.values.exp(),
            torch.stack([get_code_points(group, mark) for group, mark in zip(MARK_GROUPS, marks, strict=True)], 2),
            predictions.upright_logits.sigmoid(),
            self.letter_costs.clone(),
        )


def export_network() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, default=CHECKPOINT_PATH)
    parser.add_argument("--output", type=Path, default=REPOSITORY_DIRECTORY / "assets" / "models" / "line.onnx")
    arguments = parser.parse_args()
    temporary_path = arguments.output.with_suffix(".tmp")
    torch.onnx.export(
        ExportedNetwork(load_network(arguments.checkpoint)).eval(),
        (torch.zeros(1, 1, LINE_HEIGHT, 256),),
        temporary_path,
        input_names=["lines"],
        output_names=[*FRAME_OUTPUT_NAMES, "letterCosts"],
        dynamic_axes={"lines": {0: "batch", 3: "width"}}
        | {name: {0: "batch", 1: "frame"} for name in FRAME_OUTPUT_NAMES},
        opset_version=17,
        dynamo=False,
    )
    temporary_path.replace(arguments.output)


if __name__ == "__main__":
    export_network()
