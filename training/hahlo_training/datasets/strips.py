"""The measurer's samples: strips around inexact and false candidates."""

from dataclasses import dataclass

import cv2
import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.datasets.augmentation import augment_image
from hahlo_training.images import resize_image
from hahlo_training.panorama import (
    MAX_ELEVATION_DEG,
    ROWS_PER_DEG,
    UNKNOWN_SPECIES,
    Panorama,
    sample_profile,
    warp_panorama,
    wrap_degrees,
)
from hahlo_training.tensors import (
    STRIP_BAND_COUNT,
    STRIP_BAND_HEIGHT,
    STRIP_COLUMN_COUNT,
    STRIP_COLUMNS_PER_WIDTH,
)

BAND_ELEVATIONS_DEG = (
    MAX_ELEVATION_DEG - (np.arange(STRIP_BAND_COUNT) + 0.5) * STRIP_BAND_HEIGHT / ROWS_PER_DEG
)
# Photographs are labelled by the networks themselves, so their geometry is not ground truth.
PHOTOGRAPH_GEOMETRY_WEIGHT = 0.25


@dataclass(frozen=True)
class Candidate:
    """A straight centre line, given by its azimuth at the horizon and its lean."""

    horizon_azimuth_deg: float
    lean: float
    width_deg: float

    def get_offsets(self, azimuths_deg: Array, elevations_deg: Array) -> Array:
        """Return signed distances from the centre line, in candidate widths."""
        line_deg = self.horizon_azimuth_deg + self.lean * elevations_deg
        return wrap_degrees(azimuths_deg - line_deg) / self.width_deg

    def get_azimuths(self, offsets: Array, elevations_deg: Array) -> Array:
        return self.horizon_azimuth_deg + self.lean * elevations_deg + offsets * self.width_deg


def cut_strip(
    image: Array, candidate: Candidate, scale_y: float = 1, shift_deg: float = 0
) -> Array:
    """Strip elevation e shows the panorama's elevation scale_y * e + shift_deg."""
    width_deg = candidate.width_deg * STRIP_COLUMN_COUNT / STRIP_COLUMNS_PER_WIDTH
    start_deg = candidate.horizon_azimuth_deg + candidate.lean * shift_deg - width_deg / 2
    matrix = np.array([[1, candidate.lean * scale_y, start_deg], [0, scale_y, shift_deg]])
    return resize_image(warp_panorama(image, matrix, width_deg), STRIP_COLUMN_COUNT, len(image))


def sample_candidate(random: Random, trunks: Array) -> Candidate:
    """Imitate the detector: mostly close to a trunk, sometimes beside one, sometimes anywhere."""
    kind = random.random()
    if kind < 0.07:
        return Candidate(random.uniform(0, 360), random.normal(0, 0.04), random.lognormal(0.4, 0.4))
    weights = np.interp(trunks["width_deg"], [0.5, 0.8, 1.1], [0.03, 0.3, 1])
    weights *= np.where(trunks["is_uncertain"], 0.01, 1)
    trunk = trunks[random.choice(len(trunks), p=weights / weights.sum())]
    offset, log_scale = random.normal(0, 0.08, 2) * random.choice([0.6, 1, 2])
    if kind < 0.2:
        offset, log_scale = random.normal(0, 0.9), random.normal(0.1, 0.5)
    lean = trunk["lean"] + random.normal(0, 0.008) * random.choice([1, 1, 2.5])
    azimuth_deg = trunk["azimuth_deg"] + offset * trunk["width_deg"] - lean * trunk["elevation_deg"]
    width_deg = np.clip(trunk["width_deg"] * np.exp(log_scale), 0.6, 25)
    return Candidate(float(azimuth_deg), float(lean), float(width_deg))


def compute_targets(
    panorama: Panorama, candidate: Candidate, scale_y: float, shift_deg: float
) -> dict[str, Array]:
    trunks = panorama.trunks
    offsets = candidate.get_offsets(trunks["azimuth_deg"], trunks["elevation_deg"])
    log_widths = np.log(trunks["width_deg"] / candidate.width_deg)
    mismatches = np.hypot(offsets / 0.45, log_widths / 0.5)
    index = np.argmin(mismatches + 0.4 * (1 - trunks["visibility"]))
    trunk, mismatch = trunks[index], mismatches[index]
    is_tree = (mismatch < 1) & ~trunk["is_uncertain"]
    weight = is_tree * (PHOTOGRAPH_GEOMETRY_WEIGHT if panorama.is_photograph else 1)

    elevations = scale_y * BAND_ELEVATIONS_DEG + shift_deg
    centres, widths, visibilities = sample_profile(trunk, elevations)
    edges = candidate.get_offsets(centres + widths * [[-0.5], [0.5]], elevations)
    base_elevation_deg = (trunk["base_elevation_deg"] - shift_deg) / scale_y
    return {
        "is_tree": is_tree,
        "tree_weight": is_tree | (mismatches.min() > 1.2),
        "geometry_weight": weight * np.minimum(0.2 + 1.2 * trunk["visibility"], 1),
        "edge_weight": weight * visibilities * (np.abs(edges).max(axis=0) < 1.8),
        "edges": edges,
        "centre": offsets[index],
        "log_width": log_widths[index],
        "base_row": (MAX_ELEVATION_DEG - base_elevation_deg) * ROWS_PER_DEG,
        "rise_rows": (trunk["elevation_deg"] - trunk["base_elevation_deg"])
        / scale_y
        * ROWS_PER_DEG,
        "base_visibility": trunk["base_visibility"] * (base_elevation_deg > -MAX_ELEVATION_DEG),
        "species": np.where(is_tree, trunk["species"], UNKNOWN_SPECIES),
    }


def sample_strip(random: Random, panorama: Panorama) -> dict[str, Array]:
    candidate = sample_candidate(random, panorama.trunks)
    scale_y, shift_deg = random.uniform(0.82, 1.1), random.normal(0, 1.5)
    strip = cut_strip(panorama.image, candidate, scale_y, shift_deg)
    sample = compute_targets(panorama, candidate, scale_y, shift_deg)
    if random.random() < 0.5:
        strip = cv2.flip(strip, 1)
        sample["centre"], sample["edges"] = -sample["centre"], -sample["edges"][::-1]
    sample["image"] = augment_image(random, strip, STRIP_COLUMNS_PER_WIDTH / candidate.width_deg)
    return sample
