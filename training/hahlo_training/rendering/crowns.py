"""Living crowns, dead branches and branch stubs. Tables follow the order of SPECIES_NAMES."""

import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.panorama import BIRCH, SPRUCE
from hahlo_training.rendering.cards import create_cards, generate_axes
from hahlo_training.rendering.conditions import Conditions
from hahlo_training.rendering.lighting import vary_colors
from hahlo_training.rendering.sprites import Sprite
from hahlo_training.rendering.stand import Stand
from hahlo_training.rendering.terrain import get_distances

CROWN_BASE_RANGES = np.array([[0.42, 0.76], [0.06, 0.62], [0.3, 0.6], [0.18, 0.55]])
BRANCH_PITCHES_RAD = np.array([[-0.1, 0.7], [-0.5, 0.25], [0.35, 1.0], [0.2, 1.0]])
FOLIAGE_COLORS = np.array(
    [[0.28, 0.34, 0.21], [0.24, 0.31, 0.17], [0.38, 0.5, 0.2], [0.33, 0.48, 0.18]]
)
AUTUMN_COLOR = np.array([0.69, 0.56, 0.17])
TWIG_COLOR = np.array([0.31, 0.27, 0.23])
SNOW_COLOR = np.array([0.72, 0.75, 0.79])
DEAD_BRANCHES_PER_M = np.array([0.7, 7, 0.25, 0.35])
STUBS_PER_M = np.array([0.9, 5, 0.15, 0.15])


def generate_living_branches(
    random: Random, conditions: Conditions, stand: Stand, crown_bases_m: Array
) -> Array:
    lengths_m = stand.heights_m - crown_bases_m
    detail = np.clip(17 / get_distances(stand.positions), 0.24, 1)
    density = np.where(stand.species == SPRUCE, 9, 5) * random.uniform(0.4, 1.2)
    counts = ((lengths_m + 2.5) * density * detail * stand.is_tree).astype(int)
    trees = np.repeat(np.arange(len(counts)), counts)
    species, level = stand.species[trees], random.random(len(trees))

    radii_m = np.minimum(0.8 + 5.5 * stand.diameters_m, 0.25 + 0.25 * stand.heights_m)[trees]
    outline = np.where(species == SPRUCE, 1.1 - level, np.sqrt(1.05 - (1.6 * level - 0.6) ** 2))
    branch_lengths_m = radii_m * outline * random.uniform(0.65, 1.25, len(trees))
    low_pitch, high_pitch = BRANCH_PITCHES_RAD[species].T
    pitches = random.normal(low_pitch + (high_pitch - low_pitch) * level**2, 0.17)

    palette = FOLIAGE_COLORS.copy()
    sprites = species
    if conditions.season == "autumn":
        palette[BIRCH:] = AUTUMN_COLOR
    elif conditions.season != "summer":
        palette[BIRCH:] = TWIG_COLOR
        sprites = np.where(species >= BIRCH, Sprite.LEAFLESS_BRANCH, species)
    palette = vary_colors(random, palette, 0.25 * conditions.variation)
    colors = vary_colors(random, vary_colors(random, palette[stand.species], 0.14)[trees], 0.14)
    if conditions.season == "snow":
        colors[random.random(len(trees)) < random.uniform(-0.3, 0.5)] = SNOW_COLOR
    return create_cards(
        random,
        sprites,
        stand.get_centres(trees, crown_bases_m[trees] + level * lengths_m[trees]),
        generate_axes(random, branch_lengths_m, pitches),
        branch_lengths_m * random.uniform(0.6, 1, len(trees)) / detail[trees] ** 0.35,
        colors,
    )


def generate_dead_branches(
    random: Random, stand: Stand, crown_bases_m: Array, sprite: Sprite
) -> Array:
    """Return whole dead branches, or their stubs if sprite is STICK, below the living crowns."""
    is_stub = sprite == Sprite.STICK
    distances_m = get_distances(stand.positions)
    density = (STUBS_PER_M if is_stub else DEAD_BRANCHES_PER_M)[stand.species]
    density = density * 1.7 * random.random() ** 1.5 * random.uniform(0.4, 1.4, len(density))
    density *= np.clip((22 if is_stub else 40) / 10 - distances_m / 10, 0, 1) * stand.is_tree
    lowest_m = np.where(stand.species == SPRUCE, random.uniform(0.4, 2.2), random.uniform(1.5, 5))
    spans_m = np.maximum(np.minimum(crown_bases_m + 1, stand.heights_m) - lowest_m, 0)
    trees = np.repeat(np.arange(len(density)), random.poisson(density * spans_m))
    lengths_m = random.uniform(0.25, 1, len(trees))
    if is_stub:
        lengths_m = 0.3 * lengths_m + stand.diameters_m[trees] / 2
    else:
        lengths_m *= (0.7 + 3.5 * stand.diameters_m[trees]) * random.uniform(0.6, 1.3)
    pitches = random.normal(np.array([0.05, -0.2, 0.6, 0.6])[stand.species[trees]], 0.22)
    return create_cards(
        random,
        sprite,
        stand.get_centres(trees, lowest_m[trees] + spans_m[trees] * random.random(len(trees))),
        generate_axes(random, lengths_m, pitches),
        random.uniform(0.2, 0.5, len(trees)) if is_stub else 0.5 + 0.6 * lengths_m,
        vary_colors(random, np.tile(vary_colors(random, TWIG_COLOR, 0.3), (len(trees), 1)), 0.22),
    )


def generate_crowns(random: Random, conditions: Conditions, stand: Stand) -> Array:
    ratios = random.normal(random.uniform(*CROWN_BASE_RANGES.T)[stand.species], 0.07)
    crown_bases_m = stand.heights_m * np.clip(ratios * np.minimum(stand.heights_m / 12, 1), 0.04, 1)
    return np.concatenate(
        [
            generate_living_branches(random, conditions, stand, crown_bases_m),
            generate_dead_branches(random, stand, crown_bases_m, Sprite.DEAD_BRANCH),
            generate_dead_branches(random, stand, crown_bases_m, Sprite.STICK),
        ]
    )
