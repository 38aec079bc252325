"""Verifies, measures and classifies the trunk in a straightened strip."""

import math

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
from hahlo_training.panorama import SPECIES_NAMES, UNKNOWN_SPECIES
from hahlo_training.tensors import (
    STRIP_BAND_COUNT,
    STRIP_BAND_HEIGHT,
    STRIP_COLUMN_COUNT,
    STRIP_COLUMNS_PER_WIDTH,
)

BAND_CHANNELS = 80
TYPICAL_BREAST_RISE_ROWS = 45.0
TYPICAL_LOG_WIDTH_ERROR = 0.04
TYPICAL_BASE_ERROR_ROWS = 4.0
DEVIATION_PER_ABSOLUTE_ERROR = math.sqrt(math.pi / 2)


class RowProjection(nn.Module):
    """Maps all columns of each row to one column of BAND_CHANNELS features."""

    def __init__(self, channels: int, column_count: int) -> None:
        super().__init__()
        self.linear = nn.Linear(channels * column_count, BAND_CHANNELS, bias=False)
        self.normalization = nn.BatchNorm2d(BAND_CHANNELS)

    def forward(self, features: Tensor) -> Tensor:
        rows = self.linear(features.permute(0, 2, 3, 1).flatten(2))
        return self.normalization(rows.unsqueeze(2).permute(0, 3, 1, 2))


class Measurer(Network):
    band_rows: Tensor

    def __init__(self) -> None:
        super().__init__()
        self.register_buffer(
            "band_rows", (torch.arange(STRIP_BAND_COUNT) + 0.5) * STRIP_BAND_HEIGHT
        )
        self.fine_encoder = nn.Sequential(
            create_convolution(3, 16, (4, 4), (2, 2)),
            create_convolution(16, 32, (4, 4), (2, 2)),
            create_convolution(32, 48, (4, 3), (2, 1)),
            ResidualBlock(48),
        )
        self.coarse_encoder = nn.Sequential(
            create_convolution(48, 64, stride=(2, 2)),
            ResidualBlock(64),
            create_convolution(64, 96, stride=(2, 2)),
            RowProjection(96, 4),
            nn.ReLU(),
        )
        self.band_projection = RowProjection(48, 16)
        ramp = torch.linspace(-0.5, 0.5, STRIP_BAND_COUNT).view(1, 1, -1, 1)
        self.band_embedding = nn.Parameter(ramp * torch.randn(1, BAND_CHANNELS, 1, 1))
        self.local_block = ResidualBlock(BAND_CHANNELS, (5, 1))
        self.context = nn.Conv2d(BAND_CHANNELS, BAND_CHANNELS, 1)
        self.global_block = ResidualBlock(BAND_CHANNELS, (5, 1))
        self.band_head = nn.Conv2d(BAND_CHANNELS, 7, 1)
        nn.init.zeros_(self.band_head.weight)
        self.strip_head = nn.Sequential(
            nn.Linear(3 * BAND_CHANNELS, 96), nn.ReLU(), nn.Linear(96, 5 + len(SPECIES_NAMES))
        )

    def compute_estimates(self, strips: Tensor) -> dict[str, Tensor]:
        """Horizontal estimates are in candidate widths from the strip's middle."""
        fine = self.fine_encoder(normalize_pixels(strips))
        coarse = functional.interpolate(self.coarse_encoder(fine), scale_factor=(4, 1))
        bands = self.local_block(self.band_projection(fine) + coarse + self.band_embedding)
        bands = self.global_block(bands + self.context(bands.mean(2, keepdim=True)))
        outputs = self.band_head(bands).squeeze(3)
        left, right, centre, log_width, width_logit, base_offset, base_logit = outputs.unbind(1)
        width_attention, base_attention = width_logit.softmax(1), base_logit.softmax(1)

        bands = bands.squeeze(3)
        attended = bands @ torch.stack([width_attention, base_attention], 2)
        summary = self.strip_head(torch.cat([bands.mean(2), attended.flatten(1)], 1))
        base_row = (base_attention * (self.band_rows + STRIP_BAND_HEIGHT * base_offset)).sum(1)
        return {
            "edges": torch.stack([0.2 * left - 0.5, 0.2 * right + 0.5], 1),
            "centre": 0.2 * (width_attention * centre).sum(1),
            "log_width": 0.2 * (width_attention * log_width).sum(1),
            "base_logits": base_logit,
            "base_row": base_row,
            "tree_logit": summary[:, 0],
            "base_visibility_logit": summary[:, 1],
            "rise_rows": TYPICAL_BREAST_RISE_ROWS * summary[:, 2].exp(),
            "log_width_error": TYPICAL_LOG_WIDTH_ERROR * summary[:, 3].exp(),
            "base_error_rows": TYPICAL_BASE_ERROR_ROWS * summary[:, 4].exp(),
            "species_logits": summary[:, 5:],
        }

    def forward(self, strips: Tensor) -> tuple[Tensor, Tensor]:
        estimates = self.compute_estimates(strips)
        columns = [
            estimates["tree_logit"].sigmoid(),
            STRIP_COLUMN_COUNT / 2 + STRIP_COLUMNS_PER_WIDTH * estimates["centre"],
            STRIP_COLUMNS_PER_WIDTH * estimates["log_width"].exp(),
            DEVIATION_PER_ABSOLUTE_ERROR * estimates["log_width_error"],
            estimates["base_row"],
            DEVIATION_PER_ABSOLUTE_ERROR * estimates["base_error_rows"],
            estimates["base_row"] - estimates["rise_rows"],
            estimates["base_visibility_logit"].sigmoid(),
        ]
        return torch.stack(columns, 1), estimates["species_logits"].softmax(1)

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        estimates = self.compute_estimates(batch["image"])
        errors = {
            name: (estimates[name] - batch[name]).abs()
            for name in ("edges", "centre", "log_width", "base_row", "rise_rows")
        }
        base_row = batch["base_row"].clamp(self.band_rows[0], self.band_rows[-1])
        base_bands = (1 - (self.band_rows - base_row[:, None]).abs() / STRIP_BAND_HEIGHT).relu()
        band_loss = functional.cross_entropy(estimates["base_logits"], base_bands, reduction="none")
        visibility_loss = functional.binary_cross_entropy_with_logits(
            estimates["base_visibility_logit"], batch["base_visibility"], reduction="none"
        )
        geometry_losses = {
            "centre": 3 * errors["centre"],
            "width": 12 * errors["log_width"],
            "base": 4 * errors["base_row"] / batch["rise_rows"],
            "rise": errors["rise_rows"] / batch["rise_rows"],
            "band": 0.2 * (band_loss + visibility_loss),
            "width_error": compute_scale_loss(errors["log_width"], estimates["log_width_error"]),
            "base_error": compute_scale_loss(errors["base_row"], estimates["base_error_rows"]),
        }
        species_loss = functional.cross_entropy(
            estimates["species_logits"],
            batch["species"].long(),
            ignore_index=UNKNOWN_SPECIES,
            label_smoothing=0.04,
        )
        return {
            name: compute_weighted_mean(loss, batch["geometry_weight"])
            for name, loss in geometry_losses.items()
        } | {
            "edges": 6 * compute_weighted_mean(errors["edges"].mean(1), batch["edge_weight"]),
            "tree": 1.5
            * functional.binary_cross_entropy_with_logits(
                estimates["tree_logit"], batch["is_tree"], batch["tree_weight"]
            ),
            "species": 1.2 * species_loss,
        }


def compute_scale_loss(absolute_errors: Tensor, expected_errors: Tensor) -> Tensor:
    """Laplace negative log-likelihood that trains only expected_errors."""
    return 0.1 * (absolute_errors.detach() / expected_errors + expected_errors.log())
