"""Trains the line model on single-threaded workers that add their updates to shared weights."""

import argparse
import os
import random
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import multiprocessing, nn

from loss import compute_losses
from network import LineNetwork
from optimizer import Optimizer
from paths import CHECKPOINT_PATH
from samples import SampleGenerator

BATCH_PIXEL_WIDTH = 9216
LINE_WIDTHS = (288, 320, 384, 384, 448, 512, 768)
WARMUP_STEP_COUNT = 40
REPORT_STEP_COUNT = 200


def save_checkpoint(network: nn.Module, path: Path) -> None:
    temporary_path = path.with_suffix(".tmp")
    torch.save(network.state_dict(), temporary_path)
    temporary_path.replace(path)


def compute_gradients(network: LineNetwork, generator: SampleGenerator) -> torch.Tensor:
    """Back-propagates one batch and returns its losses."""
    width = random.choice(LINE_WIDTHS)
    samples = [generator.create_sample(width) for _ in range(BATCH_PIXEL_WIDTH // width)]
    lines = torch.from_numpy(np.stack([sample.pixels for sample in samples]))[:, None]
    losses = compute_losses(network(lines), [sample.label for sample in samples]) * 384 / width
    network.zero_grad()
    losses.sum().backward()
    nn.utils.clip_grad_norm_(network.parameters(), 20)
    return losses.detach()


def run_worker(worker_index: int, shared_network: LineNetwork, arguments: argparse.Namespace) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)
    random.seed(arguments.seed + worker_index)
    cv2.setRNGSeed(arguments.seed + worker_index)
    print(f"worker {worker_index} has process id {os.getpid()}", flush=True)
    network = LineNetwork().to(memory_format=torch.channels_last)
    network.load_state_dict(shared_network.state_dict())
    optimizer, generator = Optimizer(network), SampleGenerator()
    parameter_pairs = list(zip(network.parameters(), shared_network.parameters(), strict=True))
    start_time, step, loss_sums = time.monotonic(), 0, torch.zeros(3)
    while (progress := (time.monotonic() - start_time) / (60 * arguments.minutes)) < 1:
        step += 1
        loss_sums += compute_gradients(network, generator)
        learning_rate = arguments.start_rate + progress * (arguments.end_rate - arguments.start_rate)
        with torch.no_grad():
            for parameter, shared_parameter in parameter_pairs:
                parameter.copy_(shared_parameter)
            previous_values = [parameter.clone() for parameter in network.parameters()]
            optimizer.update_parameters(learning_rate * min(1, step / WARMUP_STEP_COUNT))
            for (parameter, shared_parameter), previous_value in zip(parameter_pairs, previous_values, strict=True):
                shared_parameter += parameter - previous_value
        if worker_index == 0 and step % REPORT_STEP_COUNT == 0:
            losses = (loss_sums / REPORT_STEP_COUNT).numpy().round(3)
            print(f"{time.strftime('%X')} step {step} rate {learning_rate:.5f} losses {losses}", flush=True)
            loss_sums.zero_()
            save_checkpoint(network, CHECKPOINT_PATH)
    if worker_index == 0:
        save_checkpoint(network, CHECKPOINT_PATH)


def train_network() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--start-rate", type=float, default=0.003, help="learning rate; changes linearly")
    parser.add_argument("--end-rate", type=float, default=0)
    parser.add_argument("--workers", type=int, default=2)
    parser.add_argument("--seed", type=int, default=0, help="use a new seed when resuming")
    arguments = parser.parse_args()
    torch.manual_seed(arguments.seed)
    network = LineNetwork()
    if CHECKPOINT_PATH.exists():
        network.load_state_dict(torch.load(CHECKPOINT_PATH))
    multiprocessing.spawn(run_worker, (network.share_memory(), arguments), nprocs=arguments.workers)


if __name__ == "__main__":
    train_network()
