"""Trains the line detector on one core. See docs/ocr.md."""

import argparse
import random
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from real_pages import read_real_pages
from synthetic_pages import create_synthetic_page
from torch import Tensor
from torch.nn import functional
from words import render_typefaces

from network import LineDetector, load_detector
from samples import create_sample

BATCH_SIZE = 8
REAL_SAMPLE_COUNT = 2
PAGE_POOL_SIZE = 60
STEPS_PER_NEW_PAGE = 4
STEPS_PER_CHECKPOINT = 250


def compute_losses(outputs: Tensor, targets: Tensor) -> Tensor:
    text, rule, offset, log_height, is_upside_down, text_weight, rule_weight = targets.unbind(1)
    # Only synthetic pages have a rule weight, and their geometry is exact where that of real pages is estimated.
    centre_weight = text * (0.4 + 0.6 * rule_weight)
    centre_weight = centre_weight / (centre_weight.sum() + 100)
    direction_loss = functional.binary_cross_entropy_with_logits(outputs[:, 4], is_upside_down, reduction="none")
    return torch.stack(
        [
            6 * functional.binary_cross_entropy_with_logits(outputs[:, 0], text, text_weight),
            6 * functional.binary_cross_entropy_with_logits(outputs[:, 1], rule, rule_weight),
            2 * ((outputs[:, 2] - offset).abs() * centre_weight).sum(),
            2 * ((outputs[:, 3] - log_height).abs() * centre_weight).sum(),
            0.3 * (direction_loss * centre_weight).sum(),
        ]
    )


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True, help="holds corpus/ and scans/")
    parser.add_argument("--font-directory", type=Path, required=True, action="append")
    parser.add_argument("--checkpoint", required=True, help="the file to write")
    parser.add_argument("--initial-checkpoint")
    parser.add_argument("--steps", type=int, default=20000)
    parser.add_argument("--learning-rate", type=float, default=5e-3)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)
    for set_seed in (random.seed, np.random.seed, torch.manual_seed):
        set_seed(arguments.seed)

    typefaces = render_typefaces(arguments.font_directory, arguments.data_directory / "corpus")
    real_pages = read_real_pages(arguments.data_directory / "scans")
    synthetic_pages = [create_synthetic_page(typefaces) for _ in range(PAGE_POOL_SIZE)]
    detector = load_detector(arguments.initial_checkpoint) if arguments.initial_checkpoint else LineDetector()
    detector.to(memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(detector.parameters(), weight_decay=0.02)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, arguments.learning_rate, total_steps=arguments.steps, pct_start=0.04
    )

    start_time = time.monotonic()
    loss_sums = torch.zeros(5)
    for step in range(1, arguments.steps + 1):
        if step % STEPS_PER_NEW_PAGE == 0:
            synthetic_pages = [*synthetic_pages[1:], create_synthetic_page(typefaces)]
        pages = random.sample(real_pages, REAL_SAMPLE_COUNT)
        pages += random.sample(synthetic_pages, BATCH_SIZE - REAL_SAMPLE_COUNT)
        images, targets = (torch.from_numpy(np.stack(part)) for part in zip(*map(create_sample, pages), strict=True))
        losses = compute_losses(detector(images).contiguous(), targets)
        optimizer.zero_grad()
        losses.sum().backward()
        torch.nn.utils.clip_grad_norm_(detector.parameters(), 2)
        optimizer.step()
        schedule.step()
        loss_sums += losses.detach()
        if step % STEPS_PER_CHECKPOINT == 0:
            torch.save(detector.state_dict(), arguments.checkpoint)
            mean_losses = (loss_sums / STEPS_PER_CHECKPOINT).numpy().round(3)
            print(f"step {step}, {time.monotonic() - start_time:.0f} s, losses {mean_losses}", flush=True)
            loss_sums.zero_()


if __name__ == "__main__":
    main()
