"""Pastes rendered trunks into photographs.

The photographs show few clear pines. Without composites, the networks learn that a clear
trunk in a photograph is never a pine.
"""

import cv2
import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.panorama import (
    COLUMNS_PER_DEG,
    MAX_ELEVATION_DEG,
    PROFILE_ELEVATIONS_DEG,
    ROWS_PER_DEG,
    Panorama,
)
from hahlo_training.tensors import STRIP_ROW_COUNT

SPECIES_PROBABILITIES = (0.68, 0.18, 0.14)
DEGREES_PER_ATTEMPT = 22
MAX_HIDDEN_SHARE = 0.65
ROW_ELEVATIONS_DEG = MAX_ELEVATION_DEG - (np.arange(STRIP_ROW_COUNT) + 0.5) / ROWS_PER_DEG
# The cut stays inside the trunk's edges, so that none of its own background comes along.
CUT_WIDTH_RATIO = 0.92


def choose_clear_trunk(random: Random, renders: list[Panorama]) -> tuple[Array, Array]:
    """Return a render's image and a copy of one trunk that is visible up to its top edge."""
    species = random.choice(len(SPECIES_PROBABILITIES), p=SPECIES_PROBABILITIES)
    while True:
        render = renders[random.integers(len(renders))]
        trunks = render.trunks
        row_counts = (trunks["profile_width_deg"] > 0).sum(axis=1)
        indices = np.flatnonzero(
            (trunks["species"] == species)
            & (trunks["width_deg"] > 1)
            & (trunks["profile_width_deg"][:, 0] > 0.5)
            & (trunks["base_elevation_deg"] < -3)
            & (trunks["profile_visibility"].sum(axis=1) > 0.86 * row_counts)
        )
        if len(indices):
            return render.image, trunks[random.choice(indices)].copy()


def has_room(trunks: Array, trunk: Array, azimuth_deg: float) -> bool:
    """Tell whether trunk would leave every label visible and stand on the ground before them."""
    gaps_deg = np.abs(trunks["azimuth_deg"] - azimuth_deg) - trunks["width_deg"] / 2
    hidden_shares = (
        ~trunks["is_uncertain"] * (trunk["width_deg"] / 2 - gaps_deg) / trunks["width_deg"]
    )
    is_farther = trunks["base_elevation_deg"] > trunk["base_elevation_deg"] + 1
    ground_deg = np.median(trunks["base_elevation_deg"][np.argsort(gaps_deg)[:5]])
    is_hidden = hidden_shares > MAX_HIDDEN_SHARE * is_farther
    return not is_hidden.any() and trunk["base_elevation_deg"] < ground_deg + 1


def paste_trunk(random: Random, source: Array, trunk: Array, shift: int, target: Array) -> None:
    """Copy trunk from source to target, shift columns further, and update trunk to match."""
    trunk["width_deg"] *= CUT_WIDTH_RATIO
    trunk["profile_width_deg"] *= CUT_WIDTH_RATIO
    is_present = trunk["profile_width_deg"] > 0
    centres, widths = (
        COLUMNS_PER_DEG
        * np.interp(-ROW_ELEVATIONS_DEG, -PROFILE_ELEVATIONS_DEG[is_present], profile[is_present])[
            :, None
        ]
        for profile in (trunk["profile_azimuth_deg"], trunk["profile_width_deg"])
    )
    columns = np.arange(int((centres - widths).min()), int((centres + widths).max()))
    opacity = np.clip(widths / 2 + 0.5 - np.abs(columns + 0.5 - centres), 0, 1)
    opacity *= np.clip(ROW_ELEVATIONS_DEG - trunk["base_elevation_deg"], 0, 1)[:, None]

    target_columns = (columns + shift) % target.shape[1]
    foreground, background = source[:, columns % source.shape[1]], target[:, target_columns]
    gain = np.sqrt(background.mean() / source[:, ::40].mean())
    sigma = random.uniform(0.7, 1.4)
    foreground = cv2.GaussianBlur(
        cv2.convertScaleAbs(foreground, alpha=gain), (7, 3), sigma, sigmaY=0.5
    )
    opacity = cv2.GaussianBlur(opacity, (7, 1), sigma)[..., None] * random.uniform(0.85, 1)
    target[:, target_columns] = foreground * opacity + background * (1 - opacity)
    trunk["azimuth_deg"] += shift / COLUMNS_PER_DEG
    trunk["profile_azimuth_deg"] += shift / COLUMNS_PER_DEG


def create_composite(random: Random, photograph: Panorama, renders: list[Panorama]) -> Panorama:
    image, trunks = photograph.image.copy(), photograph.trunks
    width_deg = image.shape[1] // COLUMNS_PER_DEG
    anywhere_deg = random.uniform(0, width_deg, width_deg // DEGREES_PER_ATTEMPT)
    beside_deg = random.choice(trunks["azimuth_deg"], len(trunks) // 5)
    beside_deg += random.choice([-1, 1], len(beside_deg)) * random.uniform(
        0.5, 1.5, len(beside_deg)
    )
    for azimuth_deg in np.clip(np.r_[anywhere_deg, beside_deg], 8, width_deg - 8):
        source, trunk = choose_clear_trunk(random, renders)
        if has_room(trunks, trunk, azimuth_deg):
            shift = int((azimuth_deg - trunk["azimuth_deg"]) * COLUMNS_PER_DEG)
            paste_trunk(random, source, trunk, shift, image)
            trunks = np.append(trunks, trunk)
    return Panorama(image, trunks)
