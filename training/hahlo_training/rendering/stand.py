"""Tree positions, sizes and stem shapes."""

from dataclasses import dataclass

import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.panorama import BIRCH, BREAST_HEIGHT_M, SPRUCE
from hahlo_training.rendering.conditions import Conditions
from hahlo_training.rendering.terrain import Terrain

MAX_TREE_COUNT = 1900
# Näslund's a, b and m, the spread of lean and the largest sweep, for each species.
HEIGHT_CURVES = np.array(
    [[2.0495, 0.1575, 2], [2.2901, 0.2835, 3], [1.3566, 0.1736, 2], [1.3566, 0.1736, 2]]
)
LEAN_DEVIATIONS = np.array([0.022, 0.014, 0.032, 0.032])
MAX_SWEEPS_M = np.array([0.05, 0.015, 0.08, 0.09])


@dataclass(frozen=True)
class Stand:
    """One entry for each stem. Stumps and posts are stems whose is_tree is False."""

    positions: Array
    species: Array
    diameters_m: Array
    heights_m: Array
    is_tree: Array
    leans: Array
    sweeps: Array  # Amplitude in metres, angular frequency and phase of the sideways curve.
    flares: Array  # Relative widening at the ground and its decay length in metres.

    def get_centres(self, indices: Array, heights_m: Array) -> Array:
        """Return stem axis points. indices and heights_m broadcast against each other."""
        amplitude, frequency, phase = np.moveaxis(self.sweeps[indices], -1, 0)
        offset = self.leans[indices] * heights_m
        offset = offset + amplitude * (np.sin(frequency * heights_m + phase) - np.sin(phase))
        east, north, up = np.moveaxis(self.positions[indices], -1, 0)
        angle = offset / np.hypot(east, north)
        return np.stack([east + north * angle, north - east * angle, up + heights_m], -1)

    def get_diameters(self, indices: Array, heights_m: Array) -> Array:
        top_m = np.where(self.is_tree[indices], np.maximum(self.heights_m[indices], 1.6), 30)
        taper = (np.maximum(top_m - heights_m, 0.02) / (top_m - BREAST_HEIGHT_M)) ** 0.7
        flare, length_m = np.moveaxis(self.flares[indices], -1, 0)
        swell = np.exp(-np.maximum(heights_m, 0) / length_m) - np.exp(-BREAST_HEIGHT_M / length_m)
        return self.diameters_m[indices] * taper * (1 + flare * swell)


def generate_tree_layout(random: Random, conditions: Conditions) -> tuple[Array, Array]:
    """Return azimuths in radians and distances, with some twin stems and sometimes a clearing."""
    density = conditions.basal_area_m2_ha / (np.pi / 4 * conditions.mean_diameter_cm**2)
    radius_m = min(random.uniform(65, 105), np.sqrt(MAX_TREE_COUNT / density / np.pi))
    count = int(density * np.pi * radius_m**2)
    azimuths = random.uniform(0, 2 * np.pi, count)
    distances = np.sqrt(random.uniform(1.2**2, radius_m**2, count))
    twin_count = int(count * random.uniform(0, 0.05) * conditions.variation)
    distances[:twin_count] = distances[count - twin_count :] + random.uniform(0, 0.4, twin_count)
    spacing_m = conditions.mean_diameter_cm / 100 * random.uniform(0.9, 2, twin_count)
    azimuths[:twin_count] = azimuths[count - twin_count :] + spacing_m / distances[:twin_count]
    across_m = distances * np.sin(azimuths + random.uniform(0, 2 * np.pi))
    has_clearing = random.random() < 0.3 * conditions.variation
    start_m, width_m = random.uniform(-3, 14), random.choice([4, 6, 40]) * has_clearing
    is_kept = (across_m <= start_m) | (across_m >= start_m + width_m)
    return azimuths[is_kept], distances[is_kept]


def overlap_trunks(
    random: Random, conditions: Conditions, azimuths: Array, distances: Array, diameters_m: Array
) -> None:
    """Move some of the trees near the relascope's limit to the edge of a nearer trunk."""
    widths = diameters_m / distances
    lower, upper = np.radians((0.45, 1.2) if conditions.is_uniform else (0.8, 3))
    movable = np.flatnonzero((widths > lower) & (widths < upper))
    moved_count = int(conditions.overlap_share * len(movable))
    moved = movable[random.integers(len(movable), size=moved_count)]
    for index in sorted(moved, key=lambda index: distances[index]):
        min_width = 0.9 * max(widths[index], np.radians(0.8))
        occluders = np.flatnonzero((distances < distances[index] - 1) & (widths > min_width))
        if len(occluders):
            occluder = random.choice(occluders)
            offset = widths[occluder] / 2 + widths[index] * random.uniform(-0.45, 0.55)
            azimuths[index] = azimuths[occluder] + random.choice([-1, 1]) * offset


def generate_stand(random: Random, conditions: Conditions, terrain: Terrain) -> Stand:
    azimuths, distances = generate_tree_layout(random, conditions)
    species = random.choice(4, len(azimuths), p=conditions.species_shares)
    spread = random.uniform(0.14, 0.38)
    diameters_cm = conditions.mean_diameter_cm * random.lognormal(
        -(spread**2), spread, len(species)
    )
    overlap_trunks(random, conditions, azimuths, distances, diameters_cm / 100)
    a, b, exponent = HEIGHT_CURVES[species].T
    site_factors = random.normal(1 + random.normal(0, 0.1) * conditions.variation, 0.07, len(a))
    heights = BREAST_HEIGHT_M + (diameters_cm / (a + b * diameters_cm)) ** exponent * site_factors

    sapling_heights = 0.6 + random.exponential(random.uniform(0.7, 2.4), conditions.sapling_count)
    stump_count = random.integers(5, 50)
    post_count = int(random.choice([0, 0, 8]) * conditions.variation)
    extra_count = conditions.sapling_count + stump_count + post_count
    extra_shares = random.dirichlet([0.2, 1.5, 0.4, 0.8])
    species = np.r_[species, random.choice(4, extra_count, p=extra_shares)]
    count = len(species)
    is_tree = np.arange(count) < count - stump_count - post_count
    crookedness = LEAN_DEVIATIONS[species] * random.uniform(0.4, 1 + 0.6 * conditions.variation)
    flare = random.uniform(0.05, 0.7) * np.where((species == SPRUCE) | (species > BIRCH), 1.3, 0.7)
    return Stand(
        positions=terrain.get_positions(
            np.r_[azimuths, random.uniform(0, 2 * np.pi, extra_count)],
            np.r_[
                distances,
                2.5 + 30 * random.random(extra_count - post_count) ** 0.6,
                random.uniform(2, 12, post_count),
            ],
        ),
        species=species,
        diameters_m=np.r_[
            diameters_cm / 100,
            0.008 * sapling_heights,
            random.uniform(0.15, 0.45, stump_count),
            random.uniform(0.06, 0.2, post_count),
        ],
        heights_m=np.r_[
            heights,
            sapling_heights,
            random.uniform(0.15, 0.6, stump_count),
            random.uniform(0.7, 2.2, post_count),
        ],
        is_tree=is_tree,
        leans=np.clip(crookedness * random.standard_t(4, count), -0.3, 0.3),
        sweeps=np.c_[
            MAX_SWEEPS_M[species] * random.uniform(0.2, 1.2) * random.random(count),
            random.uniform(0.3, 1.3, count),
            random.uniform(0, 2 * np.pi, count),
        ],
        flares=np.c_[flare * random.uniform(0.5, 1.4, count), random.uniform(0.14, 0.45, count)],
    )
