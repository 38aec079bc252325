"""The share of a stand's tally trees that nearer trunks and foliage would hide, by azimuth."""

import numpy as np
from scipy.ndimage import uniform_filter1d

from hahlo_training.arrays import Array
from hahlo_training.images import resize_image
from hahlo_training.panorama import CRITICAL_ANGLE_DEG, PROFILE_ELEVATIONS_DEG, PROFILE_ROW_COUNT
from hahlo_training.rendering.scene import Scene
from hahlo_training.tensors import CELLS_PER_DEG

# Tally trees are spread evenly over the area of a disc.
RELATIVE_DISTANCES = np.sqrt((np.arange(4) + 0.5) / 4)
LOWER_STEM_HEIGHT_M = 3.9
TRUNK_CELL_COUNT = 5
# Between these visible shares of a stem, it goes from never found to always found.
VISIBILITY_RANGE = (0.1, 0.35)


def get_tally_distances(scene: Scene) -> Array:
    """Return ascending distances, each of which stands for an equal share of the tally trees."""
    limit_m = scene.conditions.mean_diameter_cm / 100 / np.radians(CRITICAL_ANGLE_DEG)
    return limit_m * RELATIVE_DISTANCES


def measure_visibilities(scene: Scene, distance_m: float, coverage: Array) -> Array:
    """Return the visible share of an imagined stem at distance_m, for each column of cells."""
    column_count = 360 * CELLS_PER_DEG
    azimuths = 2 * np.pi * (np.arange(column_count) + 0.5) / column_count
    bases = scene.terrain.get_positions(azimuths, np.full(column_count, distance_m))
    elevations_deg = PROFILE_ELEVATIONS_DEG[:, None]
    is_stem = elevations_deg > scene.get_elevations(bases)
    is_lower = elevations_deg < scene.get_elevations(bases + np.array([0, 0, LOWER_STEM_HEIGHT_M]))
    is_open = 1 - resize_image(coverage, column_count, PROFILE_ROW_COUNT) / 255
    whole, lower = (
        (is_open * rows).sum(0) / np.maximum(rows.sum(0), 1)
        for rows in (is_stem, is_stem & is_lower)
    )
    return uniform_filter1d(np.maximum(whole, lower), TRUNK_CELL_COUNT, mode="wrap")


def measure_hidden_shares(scene: Scene, coverages: list[Array]) -> Array:
    """coverages holds the opacity of all that is nearer than each of get_tally_distances."""
    visibilities = [
        measure_visibilities(scene, distance_m, coverage)
        for distance_m, coverage in zip(get_tally_distances(scene), coverages, strict=True)
    ]
    return np.interp(visibilities, VISIBILITY_RANGE, (1, 0)).mean(0).astype(np.float32)
