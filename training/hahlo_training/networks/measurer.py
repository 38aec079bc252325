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
    STRIP_COLUMN_OFFSETS,
    STRIP_COLUMNS_PER_WIDTH,
)

BAND_CHANNELS = 80
COLUMN_STRIDE = 4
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
    column_offsets: Tensor

    def __init__(self) -> None:
        super().__init__()
        self.register_buffer(
            "band_rows", (torch.arange(STRIP_BAND_COUNT) + 0.5) * STRIP_BAND_HEIGHT
        )
        self.register_buffer("column_offsets", torch.tensor(STRIP_COLUMN_OFFSETS).float())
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
        self.edge_context = nn.Conv2d(BAND_CHANNELS, 48, 1)
        self.edge_head = nn.Conv2d(48, 2 * COLUMN_STRIDE, 3, padding=1)
        self.edge_prior = nn.Conv2d(BAND_CHANNELS, 2, 1)
        self.band_head = nn.Conv2d(BAND_CHANNELS, 5, 1)
        nn.init.zeros_(self.band_head.weight)
        self.strip_head = nn.Sequential(
            nn.Linear(3 * BAND_CHANNELS, 96), nn.ReLU(), nn.Linear(96, 5 + len(SPECIES_NAMES))
        )
        self.bark_encoder = nn.Sequential(
            create_convolution(48, 64, stride=(2, 1)), create_convolution(64, 96, stride=(2, 2))
        )
        self.bark_head = nn.Linear(2 * 96, len(SPECIES_NAMES), bias=False)
        nn.init.zeros_(self.bark_head.weight)

    def compute_edge_logits(self, fine: Tensor, bands: Tensor) -> Tensor:
        """Return logits of shape (strip, side, band, column) for the left and right edge."""
        cells = self.edge_head(torch.relu(fine + self.edge_context(bands)))
        logits = cells.unflatten(1, (2, COLUMN_STRIDE)).permute(0, 1, 3, 4, 2).flatten(3)
        left, right = (0.2 * self.edge_prior(bands)).unbind(1)
        expected = torch.stack([left - 0.5, right + 0.5], 1)
        return logits - 8 * (self.column_offsets - expected).abs()

    def compute_species_logits(self, fine: Tensor, summary: Tensor) -> Tensor:
        bark = self.bark_encoder(fine[..., 4:12])  # The middle half of the strip.
        pooled = torch.cat([bark.mean((2, 3)), 0.2 * bark.amax((2, 3))], 1)
        return summary[:, 5:] + self.bark_head(pooled)

    def compute_estimates(self, strips: Tensor) -> dict[str, Tensor]:
        """Horizontal estimates are in candidate widths from the strip's middle."""
        fine = self.fine_encoder(normalize_pixels(strips))
        coarse = functional.interpolate(self.coarse_encoder(fine), scale_factor=(4, 1))
        bands = self.local_block(self.band_projection(fine) + coarse + self.band_embedding)
        bands = self.global_block(bands + self.context(bands.mean(2, keepdim=True)))
        outputs = self.band_head(bands).squeeze(3)
        shift, taper, width_logit, base_offset, base_logit = outputs.unbind(1)

        # Each band measures the trunk between its own edges and corrects that to breast height.
        edge_log_probabilities = self.compute_edge_logits(fine, bands).log_softmax(3)
        edge_probabilities = edge_log_probabilities.exp()
        left, right = (edge_probabilities * self.column_offsets).sum(3).unbind(1)
        sharpness = edge_probabilities.detach().square().sum(3).log().sum(1)
        width_attention, base_attention = (
            (width_logit + sharpness).softmax(1),
            base_logit.softmax(1),
        )
        centres = (left + right) / 2 + 0.1 * shift
        log_widths = (right - left).clamp(min=0.2).log() + 0.1 * taper

        bands = bands.squeeze(3)
        attended = bands @ torch.stack([width_attention, base_attention], 2)
        summary = self.strip_head(torch.cat([bands.mean(2), attended.flatten(1)], 1))
        base_row = (base_attention * (self.band_rows + STRIP_BAND_HEIGHT * base_offset)).sum(1)
        return {
            "edge_log_probabilities": edge_log_probabilities,
            "centre": (width_attention * centres).sum(1),
            "log_width": (width_attention * log_widths).sum(1),
            "base_logits": base_logit,
            "base_row": base_row,
            "tree_logit": summary[:, 0],
            "base_visibility_logit": summary[:, 1],
            "rise_rows": TYPICAL_BREAST_RISE_ROWS * summary[:, 2].exp(),
            "log_width_error": TYPICAL_LOG_WIDTH_ERROR * summary[:, 3].exp(),
            "base_error_rows": TYPICAL_BASE_ERROR_ROWS * summary[:, 4].exp(),
            "species_logits": self.compute_species_logits(fine, summary),
        }

    def compute_fields(self, strips: Tensor, direction: int) -> Tensor:
        """Return the exported fields. direction is -1 for mirrored strips."""
        estimates = self.compute_estimates(strips)
        columns = [
            estimates["tree_logit"].sigmoid(),
            STRIP_COLUMN_COUNT / 2 + direction * STRIP_COLUMNS_PER_WIDTH * estimates["centre"],
            STRIP_COLUMNS_PER_WIDTH * estimates["log_width"].exp(),
            DEVIATION_PER_ABSOLUTE_ERROR * estimates["log_width_error"],
            estimates["base_row"],
            DEVIATION_PER_ABSOLUTE_ERROR * estimates["base_error_rows"],
            estimates["base_row"] - estimates["rise_rows"],
            estimates["base_visibility_logit"].sigmoid(),
        ]
        return torch.cat([torch.stack(columns, 1), estimates["species_logits"].softmax(1)], 1)

    def forward(self, strips: Tensor) -> Tensor:
        """Average each strip with its mirror image, whose errors are partly independent."""
        return (self.compute_fields(strips, 1) + self.compute_fields(strips.flip(3), -1)) / 2

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        estimates = self.compute_estimates(batch["image"])
        errors = {
            name: (estimates[name] - batch[name]).abs()
            for name in ("centre", "log_width", "base_row", "rise_rows")
        }
        base_row = batch["base_row"].clamp(self.band_rows[0], self.band_rows[-1])
        base_bands = (1 - (self.band_rows - base_row[:, None]).abs() / STRIP_BAND_HEIGHT).relu()
        band_loss = functional.cross_entropy(estimates["base_logits"], base_bands, reduction="none")
        visibility_loss = functional.binary_cross_entropy_with_logits(
            estimates["base_visibility_logit"], batch["base_visibility"], reduction="none"
        )
        edge_distances = (self.column_offsets - batch["edges"][..., None]).abs()
        edge_columns = (1 - STRIP_COLUMNS_PER_WIDTH * edge_distances).relu()
        edge_loss = -(edge_columns * estimates["edge_log_probabilities"]).sum(3).mean(1)
        geometry_losses = {
            "centre": 3 * errors["centre"],
            "width": 12 * errors["log_width"],
            "base": 3 * errors["base_row"] / batch["rise_rows"],
            "rise": errors["rise_rows"] / batch["rise_rows"],
            "band": 0.3 * band_loss,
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
            "edges": 1.5 * compute_weighted_mean(edge_loss, batch["edge_weight"]),
            "visibility": 0.2 * compute_weighted_mean(visibility_loss, batch["render_weight"]),
            "tree": 2.5
            * functional.binary_cross_entropy_with_logits(
                estimates["tree_logit"], batch["is_tree"], batch["tree_weight"]
            ),
            "species": 2 * species_loss,
        }


def compute_scale_loss(absolute_errors: Tensor, expected_errors: Tensor) -> Tensor:
    """Laplace negative log-likelihood that trains only expected_errors."""
    return 0.1 * (absolute_errors.detach() / expected_errors + expected_errors.log())
