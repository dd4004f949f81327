"""The training loss: CTC over symbols, marks at the aligned frames, and orientation."""

import torch
from torch import Tensor
from torch.nn import functional
from torch.nn.utils.rnn import pad_sequence

from alphabet import encode_cluster, split_clusters
from network import FramePredictions

MARK_LOSS_WEIGHT = 0.9
UPRIGHT_LOSS_WEIGHT = 3


def gather_classes(log_probabilities: Tensor, classes: Tensor) -> Tensor:
    """Selects [batch, position] `classes` in every frame, giving [batch, frame, position]."""
    return log_probabilities.gather(2, classes[:, None, :].expand(-1, log_probabilities.shape[1], -1))


def compute_alignment(emissions: Tensor, label_lengths: Tensor) -> Tensor:
    """Returns the CTC posterior of each label position per frame. Column 0 of `emissions` is the blank."""
    batch_size, frame_count, column_count = emissions.shape
    emissions = emissions.detach().requires_grad_()
    positions = torch.arange(1, column_count).expand(batch_size, -1)
    frame_counts = torch.full((batch_size,), frame_count)
    loss = functional.ctc_loss(emissions.transpose(0, 1), positions, frame_counts, label_lengths, reduction="sum")
    # PyTorch's CTC gradient is the emission probability minus the posterior.
    posterior = emissions.detach().exp() - torch.autograd.grad(loss, emissions)[0]
    return posterior[:, :, 1:].nan_to_num().clamp(0, 1)


def compute_losses(predictions: FramePredictions, labels: list[str | None]) -> Tensor:
    """Returns the symbol, mark and orientation losses, each summed over a line and averaged over the batch."""
    symbols = predictions.symbol_log_probabilities
    encoded = [torch.tensor(list(map(encode_cluster, split_clusters(label or "")))).view(-1, 4) for label in labels]
    targets = pad_sequence([clusters.long() for clusters in encoded], batch_first=True)
    label_lengths = torch.tensor([len(clusters) for clusters in encoded])
    frame_counts = torch.full((len(labels),), symbols.shape[1])
    symbol_losses = functional.ctc_loss(
        symbols.transpose(0, 1), targets[:, :, 0], frame_counts, label_lengths, reduction="none", zero_infinity=True
    )
    is_labelled = torch.tensor([label is not None for label in labels])

    emissions = torch.cat([symbols[:, :, :1], gather_classes(symbols, targets[:, :, 0])], dim=2)
    mark_emissions = sum(
        gather_classes(group, targets[:, :, index + 1])
        for index, group in enumerate(predictions.mark_log_probabilities)
    )
    mark_losses = -(compute_alignment(emissions, label_lengths) * mark_emissions).sum((1, 2))

    is_upright = torch.tensor([float(bool(label)) for label in labels])[:, None].expand(-1, symbols.shape[1])
    upright_losses = functional.binary_cross_entropy_with_logits(
        predictions.upright_logits[:, :, 0], is_upright, reduction="none"
    ).mean(1)
    return torch.stack(
        [symbol_losses * is_labelled, MARK_LOSS_WEIGHT * mark_losses, UPRIGHT_LOSS_WEIGHT * upright_losses]
    ).mean(1)
