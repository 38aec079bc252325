"""Names the species of the trunk in a straightened strip."""

import torch
from torch import Tensor, nn

from hahlo_training.networks.layers import create_convolution
from hahlo_training.networks.measurer import Measurer
from hahlo_training.panorama import SPECIES_NAMES


class Classifier(Measurer):
    """A measurer with a branch for bark. Its other losses teach it where the trunk is."""

    species_loss_weight = 2.0

    def __init__(self) -> None:
        super().__init__()
        self.bark_encoder = nn.Sequential(
            create_convolution(48, 64, stride=(2, 1)), create_convolution(64, 96, stride=(2, 2))
        )
        self.bark_head = nn.Linear(2 * 96, len(SPECIES_NAMES), bias=False)
        nn.init.zeros_(self.bark_head.weight)

    def compute_species_logits(self, fine: Tensor, summary: Tensor) -> Tensor:
        bark = self.bark_encoder(fine[..., 4:12])  # The middle half of the strip.
        pooled = torch.cat([bark.mean((2, 3)), 0.2 * bark.amax((2, 3))], 1)
        return super().compute_species_logits(fine, summary) + self.bark_head(pooled)

    def forward(self, strips: Tensor) -> tuple[Tensor, ...]:
        return super().forward(strips)[1:]
