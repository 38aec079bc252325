"""Muon for convolution kernels. torch.optim.Muon accepts only matrices and needs fast bfloat16."""

import torch
from torch import Tensor

MOMENTUM = 0.93
WEIGHT_DECAY = 0.02
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon:
    def __init__(self, parameters: list[Tensor]) -> None:
        self.velocities = {parameter: torch.zeros_like(parameter) for parameter in parameters}

    def apply_gradients(self, learning_rate: float) -> None:
        with torch.no_grad():
            for parameter, velocity in self.velocities.items():
                if parameter.grad is None:
                    continue
                velocity.lerp_(parameter.grad, 1 - MOMENTUM)
                update = orthogonalize_matrix(parameter.grad.lerp(velocity, MOMENTUM).flatten(1))
                parameter.mul_(1 - learning_rate * WEIGHT_DECAY)
                parameter.sub_(update.view(parameter.shape), alpha=learning_rate)
