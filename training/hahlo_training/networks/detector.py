"""A U-Net that marks each tree's breast-height point in a panorama."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn import functional

from hahlo_training.networks.layers import (
    Batch,
    Network,
    ResidualBlock,
    compute_weighted_mean,
    create_convolution,
    normalize_pixels,
)
from hahlo_training.panorama import MAX_ELEVATION_DEG, PROFILE_ELEVATIONS_DEG, SPECIES_NAMES

CHANNELS = (32, 48, 80, 96)
LEAN_SCALE = 0.1
TYPICAL_BREAST_RISE_DEG = 7.0


class Detector(Network):
    elevations_deg: Tensor

    def __init__(self) -> None:
        super().__init__()
        elevations_deg = torch.tensor(PROFILE_ELEVATIONS_DEG, dtype=torch.float32)
        self.register_buffer("elevations_deg", elevations_deg.view(1, 1, -1, 1))
        self.stem = nn.Sequential(
            create_convolution(3, 16, (4, 4), (2, 2)),
            create_convolution(16, CHANNELS[0], (4, 4), (2, 2)),
        )
        self.elevation_embedding = nn.Conv2d(1, CHANNELS[0], 1, bias=False)
        self.fine_block = ResidualBlock(CHANNELS[0])
        pairs = list(pairwise(CHANNELS))
        self.encoders = nn.ModuleList(
            nn.Sequential(create_convolution(fine, coarse, stride=(2, 2)), ResidualBlock(coarse))
            for fine, coarse in pairs
        )
        self.reducers = nn.ModuleList(nn.Conv2d(coarse, fine, 1) for fine, coarse in pairs[::-1])
        self.decoders = nn.ModuleList(create_convolution(fine, fine) for fine, _ in pairs[::-1])
        output = nn.Conv2d(CHANNELS[0], 7, 1)
        nn.init.zeros_(output.weight)
        output.bias = nn.Parameter(torch.tensor([-3.0, 0, 0, 0, 0, -2, -2]))
        self.head = nn.Sequential(create_convolution(CHANNELS[0], CHANNELS[0]), output)
        self.species_heads = nn.ModuleList(
            nn.Conv2d(channels, len(SPECIES_NAMES), 1) for channels in CHANNELS[::-1]
        )
        self.hidden_head = nn.Sequential(
            nn.Conv2d(2 * CHANNELS[1], 32, (1, 5), padding=(0, 2)), nn.ReLU(), nn.Conv2d(32, 1, 1)
        )

    def compute_hidden_logits(self, features: Tensor) -> Tensor:
        """Pool each column of the half-resolution features, and return one row of logits."""
        pooled = torch.cat([features.mean(2, keepdim=True), 0.2 * features.amax(2, True)], 1)
        return functional.interpolate(self.hidden_head(pooled), scale_factor=(1, 2)) - 3

    def compute_maps(self, panorama: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Return the geometry maps, the species logits and the logits of the hidden share.

        The maps are score logit, offset, log width, lean, and three that only aid training.
        """
        features = self.stem(normalize_pixels(panorama))
        features = features + self.elevation_embedding(self.elevations_deg / MAX_ELEVATION_DEG)
        features = self.fine_block(features)
        skips = []
        for encoder in self.encoders:
            skips.append(features)
            features = encoder(features)
        species = self.species_heads[0](features)
        decoded = []
        for index, decoder in enumerate(self.decoders):
            upsampled = functional.interpolate(self.reducers[index](features), scale_factor=2)
            features = decoder(skips.pop() + upsampled)
            decoded.append(features)
            species = functional.interpolate(species, scale_factor=2)
            species = species + self.species_heads[index + 1](features)
        return self.head(features), species, self.compute_hidden_logits(decoded[1])

    def forward(self, panorama: Tensor) -> Tensor:
        maps, species, hidden = self.compute_maps(panorama)
        score, offset, log_width, lean = maps[:, :4].split(1, 1)
        hidden_share = hidden.sigmoid().expand_as(score)
        channels = [score.sigmoid(), offset, log_width.exp(), LEAN_SCALE * lean, hidden_share]
        return torch.cat([*channels, species.softmax(1)], 1)

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        maps, species, hidden = self.compute_maps(batch["image"])
        score, offset, log_width, lean, log_rise, centre_line, mask = maps.contiguous().unbind(1)
        species_loss = functional.cross_entropy(
            species.contiguous(), batch["species"].long(), reduction="none", label_smoothing=0.04
        )
        width, weight = batch["width_deg"], batch["regression_weight"]
        rise_error = log_rise - (batch["rise_deg"] / TYPICAL_BREAST_RISE_DEG).log()
        dense_loss = compute_focal_loss(centre_line, batch["centre_line"])
        dense_loss = dense_loss + compute_focal_loss(mask, batch["mask"])
        hidden_loss = functional.binary_cross_entropy_with_logits(
            hidden.flatten(1), batch["hidden_share"], batch["hidden_weight"]
        )
        return {
            "score": 220
            * (compute_focal_loss(score, batch["score"]) * batch["score_weight"]).mean(),
            "dense": 8 * (dense_loss * batch["dense_weight"]).mean(),
            "offset": 2
            * compute_weighted_mean((offset - batch["offset_deg"]).abs() / width, weight),
            "width": 3 * compute_weighted_mean((log_width - width.log()).abs(), weight),
            "lean": 10 * compute_weighted_mean((LEAN_SCALE * lean - batch["lean"]).abs(), weight),
            "species": 0.6 * compute_weighted_mean(species_loss, batch["species_weight"]),
            "rise": 0.5 * compute_weighted_mean(rise_error.abs(), weight),
            "hidden": 2 * hidden_loss,
        }


def compute_focal_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """Quality focal loss, which accepts soft targets."""
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none")
    return cross_entropy * (logits.sigmoid() - targets).square()
