"""Muon for the hidden weight matrices and AdamW for the rest.

`torch.optim.Muon` takes no convolution kernels and computes in bfloat16, which is slow on a CPU.
"""

import torch
from torch import Tensor, nn

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = torch.addmm(matrix, torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic), matrix, beta=linear)
    return matrix


class Optimizer:
    def __init__(self, network: nn.Module) -> None:
        self.momenta: dict[Tensor, Tensor] = {}
        other_parameters = []
        for name, parameter in network.named_parameters():
            if parameter.ndim > 1 and not name.startswith(("head", "stem.0")):
                self.momenta[parameter] = torch.zeros_like(parameter)
            else:
                other_parameters.append(parameter)
        self.adam = torch.optim.AdamW(other_parameters, betas=(0.85, 0.99), weight_decay=0.01)

    @torch.no_grad()
    def update_parameters(self, learning_rate: float) -> None:
        self.adam.param_groups[0]["lr"] = learning_rate
        self.adam.step()
        for parameter, momentum in self.momenta.items():
            momentum.lerp_(parameter.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(parameter.grad.lerp(momentum, MOMENTUM).flatten(1))
            # This scale gives the update the root mean square of an AdamW update.
            scale = 0.2 * max(update.shape) ** 0.5
            parameter.mul_(1 - learning_rate * WEIGHT_DECAY)
            parameter.sub_(update.reshape(parameter.shape), alpha=learning_rate * scale)
