"""The measurer's samples: strips around inexact and false candidates."""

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
from hahlo_training.datasets.candidates import MIN_FALSE_MISMATCH, Candidate, cut_strip
from hahlo_training.datasets.proposals import Proposal, sample_proposal
from hahlo_training.datasets.sources import Sources, find_certain_trunks
from hahlo_training.panorama import (
    MAX_ELEVATION_DEG,
    ROWS_PER_DEG,
    UNKNOWN_SPECIES,
    Panorama,
    sample_profile,
)
from hahlo_training.tensors import (
    STRIP_BAND_COUNT,
    STRIP_BAND_HEIGHT,
    STRIP_COLUMN_COUNT,
    STRIP_COLUMN_OFFSETS,
    STRIP_COLUMNS_PER_WIDTH,
)

BAND_ELEVATIONS_DEG = (
    MAX_ELEVATION_DEG - (np.arange(STRIP_BAND_COUNT) + 0.5) * STRIP_BAND_HEIGHT / ROWS_PER_DEG
)
# The geometry in the photographs' labels is an estimate, unlike that of renders.
PHOTOGRAPH_GEOMETRY_WEIGHT = 0.15
MAX_HIDDEN_VISIBILITY = 0.08


def compute_targets(
    panorama: Panorama, proposal: Proposal, scale_y: float, shift_deg: float
) -> dict[str, Array]:
    candidate, trunks = proposal.candidate, proposal.trunks
    mismatches = candidate.get_mismatches(trunks)
    mismatches[trunks["visibility"] < MAX_HIDDEN_VISIBILITY] = np.inf
    index = np.argmin(mismatches + 0.4 * (1 - trunks["visibility"]))
    trunk = trunks[index]
    is_tree = (mismatches[index] < 1) & find_certain_trunks(trunk)
    weight = is_tree * (PHOTOGRAPH_GEOMETRY_WEIGHT if panorama.is_photograph else 1)
    render_weight = is_tree * (not panorama.is_photograph)

    elevations = scale_y * BAND_ELEVATIONS_DEG + shift_deg
    centres, widths, visibilities = sample_profile(trunk, elevations)
    edges = candidate.get_offsets(centres + widths * [[-0.5], [0.5]], elevations)
    base_elevation_deg = (trunk["base_elevation_deg"] - shift_deg) / scale_y
    rise_deg = (trunk["elevation_deg"] - trunk["base_elevation_deg"]) / scale_y
    return {
        "is_tree": is_tree,
        "tree_weight": is_tree | (mismatches.min() > MIN_FALSE_MISMATCH),
        "geometry_weight": weight * np.minimum(0.1 + 1.2 * trunk["visibility"], 1),
        "render_weight": render_weight,
        "edge_weight": render_weight * visibilities * (np.abs(edges).max(axis=0) < 1.8),
        "edges": edges,
        "visibilities": visibilities,
        "centre": candidate.get_offsets(trunk["azimuth_deg"], trunk["elevation_deg"]),
        "log_width": np.log(trunk["width_deg"] / candidate.width_deg),
        "base_row": (MAX_ELEVATION_DEG - base_elevation_deg) * ROWS_PER_DEG,
        "rise_rows": rise_deg * ROWS_PER_DEG,
        "base_visibility": trunk["base_visibility"] * (base_elevation_deg > -MAX_ELEVATION_DEG),
        "species": np.where(is_tree, trunk["species"], UNKNOWN_SPECIES),
    }


def replace_background(random: Random, strip: Array, centre: Array, sources: Sources) -> Array:
    """Keep the trunk and its branch stubs, so that the surroundings do not reveal the species."""
    panorama = sources.choose_panorama(random)
    background = cut_strip(panorama.image, Candidate(random.uniform(0, 360), 0, 1.5))
    opacity = np.clip((1.7 - np.abs(STRIP_COLUMN_OFFSETS - centre)) / 1.1, 0, 1)
    weights = np.tile(opacity.astype(np.float32), (len(strip), 1))
    return cv2.blendLinear(strip, background, weights, 1 - weights)


def sample_strip(random: Random, sources: Sources) -> dict[str, Array]:
    panorama = sources.choose_panorama(random)
    proposal = sample_proposal(random, panorama)
    candidate = proposal.candidate
    scale_y = random.uniform(0.6 if panorama.is_photograph else 0.82, 1.1)
    shift_deg = 1.5 * float(np.clip(random.standard_t(2), -8, 5))
    strip = cut_strip(panorama.image, candidate, scale_y, shift_deg)
    sample = compute_targets(panorama, proposal, scale_y, shift_deg)
    if sample["species"] in MOTTLED_SPECIES and random.random() < 0.5:
        left, right = sample["edges"][..., None]
        is_inside = (left < STRIP_COLUMN_OFFSETS) & (right > STRIP_COLUMN_OFFSETS)
        strip = mottle_bark(random, strip, is_inside * sample["visibilities"][:, None])
    if panorama.is_photograph and sample["is_tree"] and random.random() < 0.25:
        strip = replace_background(random, strip, sample["centre"], sources)
    if random.random() < (0.02 if sample["is_tree"] else 0.15):
        offset = random.uniform(0.7, 1.8) if sample["is_tree"] else random.uniform(0, 0.2)
        column = STRIP_COLUMN_COUNT / 2 + random.choice([-1, 1]) * offset * STRIP_COLUMNS_PER_WIDTH
        draw_post(random, strip, column, STRIP_COLUMNS_PER_WIDTH * random.lognormal(0, 0.15))
    if random.random() < 0.2:
        strip = add_occluders(random, strip, sources.choose_photograph(random).image)
    if random.random() < 0.5:
        strip = cv2.flip(strip, 1)
        sample["centre"], sample["edges"] = -sample["centre"], -sample["edges"][::-1]
    columns_per_deg = STRIP_COLUMNS_PER_WIDTH / candidate.width_deg
    sample["image"] = augment_image(
        random, strip, columns_per_deg, is_photograph=panorama.is_photograph
    )
    return sample
