"""Building blocks of all networks."""

import torch
from torch import Tensor, nn

Batch = dict[str, Tensor]
Pair = tuple[int, int]


class Network(nn.Module):
    """forward is the exported graph; compute_losses returns weighted training losses by name."""

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        raise NotImplementedError


def create_convolution(
    input_channels: int, output_channels: int, kernel: Pair = (3, 3), stride: Pair = (1, 1)
) -> nn.Sequential:
    padding = ((kernel[0] - 1) // 2, (kernel[1] - 1) // 2)
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel, stride, padding, bias=False),
        nn.BatchNorm2d(output_channels, momentum=0.03),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channels: int, kernel: Pair = (3, 3)) -> None:
        super().__init__()
        self.first = create_convolution(channels, channels, kernel)
        self.second = create_convolution(channels, channels, kernel)[:2]

    def forward(self, features: Tensor) -> Tensor:
        return torch.relu(features + self.second(self.first(features)))


def normalize_pixels(pixels: Tensor) -> Tensor:
    """Take logarithms, so that an edge looks the same in shade and in sunlight."""
    return torch.log(3 * pixels + 0.15)


def compute_weighted_mean(values: Tensor, weights: Tensor) -> Tensor:
    return (values * weights).sum() / weights.sum().clamp(min=1)
