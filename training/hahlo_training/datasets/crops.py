"""The detector's samples: warped sectors of a panorama with their target maps."""

import cv2
import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.datasets.augmentation import (
    MOTTLED_SPECIES,
    add_occluders,
    augment_image,
    draw_post,
    mottle_bark,
)
from hahlo_training.datasets.interiors import generate_interior
from hahlo_training.datasets.sources import Sources, choose_trunk, find_certain_trunks
from hahlo_training.panorama import (
    COLUMNS_PER_DEG,
    PROFILE_ELEVATIONS_DEG,
    PROFILE_ROW_COUNT,
    UNKNOWN_SPECIES,
    sample_profile,
    warp_panorama,
    wrap_degrees,
)
from hahlo_training.tensors import CELLS_PER_DEG, DETECTOR_COLUMNS_PER_DEG, DETECTOR_ROW_COUNT

CROP_WIDTH_DEG = 24
INTERIOR_SHARE = 0.015
MIN_DETECTED_WIDTH_DEG = 0.62
CELL_AZIMUTHS_DEG = (np.arange(CROP_WIDTH_DEG * CELLS_PER_DEG) + 0.5) / CELLS_PER_DEG
ZERO_MAPS = (
    "score",
    "centre_line",
    "mask",
    "offset_deg",
    "lean",
    "regression_weight",
    "species",
    "species_weight",
)
UNIT_MAPS = ("width_deg", "rise_deg", "score_weight", "dense_weight")


def warp_trunks(trunks: Array, matrix: Array) -> Array:
    """Return the trunks near a crop, in the crop's degrees. matrix is that of warp_panorama."""
    (scale_x, shear, start_deg), (slope, scale_y, shift_deg) = matrix
    relative_deg = wrap_degrees(trunks["azimuth_deg"] - start_deg)
    offsets = np.stack([relative_deg, trunks["elevation_deg"] - shift_deg])
    azimuths, elevations = np.linalg.solve(matrix[:, :2], offsets)
    indices = np.flatnonzero(np.abs(azimuths - CROP_WIDTH_DEG / 2) < CROP_WIDTH_DEG / 2 + 5)
    warped = trunks[indices]
    for trunk, index in zip(warped, indices, strict=True):
        source = trunks[index]
        source_elevations = scale_y * PROFILE_ELEVATIONS_DEG + slope * azimuths[index] + shift_deg
        centres, widths, trunk["profile_visibility"] = sample_profile(source, source_elevations)
        centres = wrap_degrees(centres - start_deg) - shear * PROFILE_ELEVATIONS_DEG
        trunk["profile_azimuth_deg"] = centres / scale_x
        trunk["profile_width_deg"] = widths / abs(scale_x)
        trunk["azimuth_deg"], trunk["elevation_deg"] = azimuths[index], elevations[index]
        rise_deg = (source["elevation_deg"] - source["base_elevation_deg"]) / scale_y
        trunk["base_elevation_deg"] = elevations[index] - rise_deg
        trunk["width_deg"] /= abs(scale_x)
        trunk["lean"] = (source["lean"] * scale_y - shear) / scale_x
    return warped


def warp_hidden_shares(hidden_shares: Array, matrix: Array) -> dict[str, Array]:
    """Return the target and the weight of each column. hidden_shares is empty for a photograph."""
    columns = np.floor((matrix[0, 0] * CELL_AZIMUTHS_DEG + matrix[0, 2]) * CELLS_PER_DEG)
    weights = np.full(len(columns), float(len(hidden_shares) > 0))
    targets = hidden_shares.take(columns.astype(int), mode="wrap") if weights.any() else weights
    return {"hidden_share": targets, "hidden_weight": weights}


def draw_targets(trunks: Array) -> dict[str, Array]:
    shape = (PROFILE_ROW_COUNT, len(CELL_AZIMUTHS_DEG))
    maps: dict[str, Array] = {name: np.zeros(shape) for name in ZERO_MAPS}
    maps |= {name: np.ones(shape) for name in UNIT_MAPS}
    for trunk in trunks:
        width_deg = trunk["width_deg"]
        rise_deg = max(trunk["elevation_deg"] - trunk["base_elevation_deg"], 1)
        offsets = trunk["profile_azimuth_deg"][:, None] - CELL_AZIMUTHS_DEG
        radii = trunk["profile_width_deg"][:, None] / 2
        visibility = np.minimum(2 * trunk["profile_visibility"], 1)[:, None] * (radii > 0)
        distances = np.maximum(np.abs(offsets) - 0.3 / CELLS_PER_DEG, 0)
        ridge = np.exp(-0.5 * (distances / min(0.07 + 0.11 * width_deg, 0.8)) ** 2)
        heights = (PROFILE_ELEVATIONS_DEG - trunk["elevation_deg"]) / min(1.3 + 0.15 * rise_deg, 4)
        peak = ridge * np.exp(-0.5 * heights**2)[:, None]
        coverage = np.clip((radii - np.abs(offsets)) * CELLS_PER_DEG + 0.5, 0, 1)
        np.maximum(maps["mask"], coverage * visibility, out=maps["mask"])
        np.maximum(maps["centre_line"], ridge * visibility, out=maps["centre_line"])
        if trunk["species"] != UNKNOWN_SPECIES:
            species_weights = np.minimum(width_deg, 1) ** 2 * (0.15 * ridge + peak) * visibility
            maps["species"][species_weights > maps["species_weight"]] = trunk["species"]
            np.maximum(maps["species_weight"], species_weights, out=maps["species_weight"])
        if not find_certain_trunks(trunk) or width_deg < MIN_DETECTED_WIDTH_DEG:
            maps["score_weight"][(peak > 0.05) & (maps["score"] < 0.05)] = 0
            continue

        is_nearest = peak > np.maximum(maps["score"], 0.05)
        importance = np.interp(width_deg, [0.7, 1.1, 2, 6], [0.5, 1.5, 1.5, 0.7])
        np.maximum(maps["score"], peak, out=maps["score"])
        maps["score_weight"][is_nearest] = max(importance, 1)
        maps["regression_weight"][is_nearest] = peak[is_nearest] / max(1, width_deg / 2)
        maps["offset_deg"][is_nearest] = offsets[is_nearest]
        maps["width_deg"][is_nearest] = width_deg
        maps["rise_deg"][is_nearest] = rise_deg
        maps["lean"][is_nearest] = trunk["lean"]
    return maps


def sample_crop(random: Random, sources: Sources) -> dict[str, Array]:
    is_interior = random.random() < INTERIOR_SHARE
    panorama = generate_interior(random) if is_interior else sources.choose_panorama(random)
    # Most photographs are coarse, and look like video frames only when they shrink.
    zoom = random.uniform(0.75, 1.7 if panorama.is_photograph else 1.15)
    scale_x = random.choice([-1, 1]) * zoom * random.uniform(0.88, 1.08)
    centre_deg = random.uniform(0, 360)
    is_partial_view = panorama.image.shape[1] < 360 * COLUMNS_PER_DEG
    if not is_interior and (is_partial_view or random.random() < 0.6):
        centre_deg = float(choose_trunk(random, panorama)["azimuth_deg"]) + random.uniform(-9, 9)
    shift_deg = 2 * np.clip(random.standard_t(2), -7, 4)
    slope = random.normal(0, 0.07)
    matrix = np.array(
        [
            [scale_x, random.normal(0, 0.015), centre_deg - scale_x * CROP_WIDTH_DEG / 2],
            [slope, random.uniform(0.8, 1.1), shift_deg - slope * CROP_WIDTH_DEG / 2],
        ]
    )
    image = warp_panorama(panorama.image, matrix, CROP_WIDTH_DEG)
    image = cv2.resize(image, (CROP_WIDTH_DEG * DETECTOR_COLUMNS_PER_DEG, DETECTOR_ROW_COUNT))
    sample = draw_targets(warp_trunks(panorama.trunks, matrix))
    sample |= warp_hidden_shares(panorama.hidden_shares, matrix)
    if random.random() < 0.5:
        is_mottled = np.isin(sample["species"], MOTTLED_SPECIES) & (sample["species_weight"] > 1e-4)
        image = mottle_bark(random, image, sample["mask"] * is_mottled)
    if random.random() < 0.12:
        width = DETECTOR_COLUMNS_PER_DEG * random.uniform(0.8, 2.5)
        draw_post(random, image, random.uniform(0, image.shape[1]), width)
    if random.random() < 0.25:
        image = add_occluders(random, image, sources.choose_photograph(random).image)
        sample["hidden_weight"][:] = 0
    sample["dense_weight"] *= not panorama.is_photograph
    sample["image"] = augment_image(
        random, image, DETECTOR_COLUMNS_PER_DEG, is_photograph=panorama.is_photograph
    )
    return sample
