"""Exact trunk annotations of a rendered scene."""

import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.images import resize_image
from hahlo_training.panorama import (
    BREAST_HEIGHT_M,
    COLUMNS_PER_DEG,
    PROFILE_ELEVATIONS_DEG,
    PROFILE_ROW_COUNT,
    TRUNK_DTYPE,
    wrap_degrees,
)
from hahlo_training.rendering.meshes import NEAR_RING_HEIGHTS_M
from hahlo_training.rendering.scene import Scene
from hahlo_training.rendering.stand import Stand
from hahlo_training.rendering.terrain import get_azimuths, get_distances

MIN_WIDTH_DEG = 0.45
MIN_POST_WIDTH_DEG = 0.8
MIN_POST_HEIGHT_M = 0.7


def get_angular_widths(diameters_m: Array, centres: Array) -> Array:
    return 2 * np.degrees(np.arcsin(np.minimum(diameters_m / 2 / get_distances(centres), 0.9)))


def find_trees(stand: Stand, min_width_deg: float) -> tuple[Array, Array, Array]:
    """Return indices, breast-height centres and angular widths of trees, from far to near."""
    indices = np.argsort(-get_distances(stand.positions))
    centres = stand.get_centres(indices, np.full(len(indices), BREAST_HEIGHT_M))
    widths_deg = get_angular_widths(stand.diameters_m[indices], centres)
    is_kept = stand.is_tree[indices] & (widths_deg >= min_width_deg)
    return indices[is_kept], centres[is_kept], widths_deg[is_kept]


def find_posts(stand: Stand) -> Array:
    """Return the stems that end too low to be trees, as rows of Panorama.false_candidates."""
    indices = np.flatnonzero(~stand.is_tree & (stand.heights_m >= MIN_POST_HEIGHT_M))
    centres = stand.get_centres(indices, np.full(len(indices), BREAST_HEIGHT_M))
    widths_deg = get_angular_widths(stand.diameters_m[indices], centres)
    posts = np.c_[get_azimuths(centres), stand.leans[indices], widths_deg]
    return posts[widths_deg >= MIN_POST_WIDTH_DEG]


def measure_visibility(trunks: Array, stem_coverage: Array) -> None:
    """Fill in the visibility fields of trunks, which are ordered from far to near."""
    column_count = 360 * COLUMNS_PER_DEG
    unclaimed = resize_image(stem_coverage, column_count, PROFILE_ROW_COUNT) / 255
    for trunk in trunks[::-1]:
        centres = trunk["profile_azimuth_deg"][:, None] * COLUMNS_PER_DEG
        radii = trunk["profile_width_deg"][:, None] * COLUMNS_PER_DEG / 2
        columns = np.arange(int((centres - radii).min()) - 1, int((centres + radii).max()) + 1)
        is_inside = np.abs(columns + 0.5 - centres) < radii
        visible_counts = (unclaimed[:, columns % column_count] * is_inside).sum(axis=1)
        unclaimed[:, columns % column_count] *= ~is_inside
        profile = visible_counts / np.maximum(is_inside.sum(axis=1), 1)

        rise_deg = PROFILE_ELEVATIONS_DEG - trunk["base_elevation_deg"]
        breast_rise_deg = trunk["elevation_deg"] - trunk["base_elevation_deg"]
        lower_stem = profile[(rise_deg > 0) & (rise_deg < 3 * breast_rise_deg)]
        trunk["profile_visibility"] = profile
        if len(lower_stem):
            whole_stem = profile[trunk["profile_width_deg"] > 0]
            trunk["visibility"] = max(lower_stem.mean(), whole_stem.mean())
            base_row_count = max(1, round(0.3 * float(breast_rise_deg)))
            trunk["base_visibility"] = lower_stem[-base_row_count:].max() * (rise_deg[-1] < 1)


def annotate_trunks(scene: Scene, stem_coverage: Array) -> Array:
    stand = scene.stand
    indices, breast_centres, widths_deg = find_trees(stand, MIN_WIDTH_DEG)
    trunks = np.zeros(len(indices), TRUNK_DTYPE)
    trunks["azimuth_deg"] = get_azimuths(breast_centres)
    trunks["elevation_deg"] = scene.get_elevations(breast_centres)
    trunks["width_deg"] = widths_deg
    trunks["base_elevation_deg"] = scene.get_elevations(stand.positions[indices])
    trunks["species"] = stand.species[indices]
    for trunk, index in zip(trunks, indices, strict=True):
        heights_m = np.minimum(NEAR_RING_HEIGHTS_M[1:], stand.heights_m[index])
        centres = stand.get_centres(index, heights_m)
        elevations = scene.get_elevations(centres)
        offsets = wrap_degrees(get_azimuths(centres) - trunk["azimuth_deg"])
        widths = get_angular_widths(stand.get_diameters(index, heights_m), centres)
        profile_offsets = np.interp(PROFILE_ELEVATIONS_DEG, elevations, offsets)
        trunk["profile_azimuth_deg"] = trunk["azimuth_deg"] + profile_offsets
        trunk["profile_width_deg"] = np.interp(PROFILE_ELEVATIONS_DEG, elevations, widths, 0, 0)
        rise_deg = PROFILE_ELEVATIONS_DEG - trunk["elevation_deg"]
        weights = rise_deg * (trunk["profile_width_deg"] > 0) * np.exp(-((rise_deg / 20) ** 2))
        trunk["lean"] = weights @ profile_offsets / (weights @ rise_deg + 1e-6)
    measure_visibility(trunks, stem_coverage)
    return trunks
