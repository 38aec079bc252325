"""The bark of each stem: a lower and an upper texture, and patches of moss or lichen."""

import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.panorama import BIRCH, PINE, SPRUCE
from hahlo_training.rendering.conditions import Conditions
from hahlo_training.rendering.lighting import vary_colors
from hahlo_training.rendering.stand import Stand
from hahlo_training.rendering.textures import Textures

# For each species, lower and upper bark each vary between two colours.
BARK_COLORS = np.array(
    [
        [[[0.4, 0.31, 0.26], [0.42, 0.38, 0.37]], [[0.68, 0.42, 0.24], [0.5, 0.4, 0.33]]],
        [[[0.42, 0.32, 0.24], [0.42, 0.39, 0.38]], [[0.42, 0.32, 0.24], [0.41, 0.38, 0.36]]],
        [[[0.34, 0.32, 0.29], [0.62, 0.61, 0.58]], [[0.82, 0.79, 0.73], [0.68, 0.68, 0.67]]],
        [[[0.33, 0.31, 0.23], [0.42, 0.42, 0.41]], [[0.37, 0.38, 0.28], [0.47, 0.48, 0.45]]],
    ]
)
KNOT_STRENGTHS = np.array([0.35, 0.75, 0.8, 0.6])
MAX_CONTRASTS = np.array([1.4, 1.7, 1.1, 2.2])
MAX_TILE_WIDTHS_M = np.array([0.42, 0.55, 0.85, 0.8])
PATCH_COLORS = np.array([[0.27, 0.34, 0.15], [0.52, 0.56, 0.5], [0.2, 0.19, 0.16]])


def generate_barks(
    random: Random, conditions: Conditions, stand: Stand, textures: Textures
) -> Array:
    """Return the lower, upper, patches, mapping and knots attributes of stem.glsl for each stem."""
    count = len(stand.species)
    greyness = np.clip(random.normal(random.random(4)[stand.species], 0.25), 0, 1)[:, None, None]
    palette = BARK_COLORS[stand.species]
    colors = palette[:, :, 0] * (1 - greyness) + palette[:, :, 1] * greyness
    tint = vary_colors(random, np.ones(3), 0.2 * conditions.variation)
    brightness = random.uniform(0.65, 1.45) ** conditions.variation
    colors *= np.where(stand.species == BIRCH, brightness**0.4, brightness)[:, None, None]
    colors *= vary_colors(random, np.tile(tint, (count, 1)), 0.11)[:, None]

    layers = np.stack([random.choice(group, count) for group in textures.bark_layers], 1)
    layers = layers.reshape(count, 4, 2)[np.arange(count), stand.species]
    transitions_m = stand.heights_m * random.normal(random.uniform(0.16, 0.5), 0.05, count)
    is_birch = stand.species == BIRCH
    transitions_m[is_birch] = (stand.diameters_m * random.uniform(0.5, 9, count))[is_birch]
    if conditions.is_uniform:
        first_indices = np.argmax(stand.species == np.arange(4)[:, None], axis=1)[stand.species]
        colors = 0.15 * colors + 0.85 * colors[first_indices]
        layers = layers[first_indices]
    # Patches tell touching trunks apart, and so does the phase, which darkens a trunk's edges.
    distinctness = 0.25 if conditions.is_uniform else 1
    contrasts = random.uniform(0.7, 1.4) * random.uniform(0.7, MAX_CONTRASTS[stand.species])
    tile_widths_m = random.uniform(0.7, 1.4) * random.uniform(
        0.22, MAX_TILE_WIDTHS_M[stand.species]
    )
    tile_widths_m[stand.species == PINE] *= random.uniform(1, 1.7)
    knot_strengths = (
        KNOT_STRENGTHS[stand.species] * random.uniform(0.2, 1) * random.uniform(0.5, 1, count)
    )
    whorl_spacings_m = random.uniform(0.28, 0.55, count) * np.where(stand.species == SPRUCE, 1, 1.6)
    return np.c_[
        colors[:, 0],
        layers[:, 0],
        colors[:, 1],
        layers[:, 1],
        tint * PATCH_COLORS[random.choice(3, count, p=random.dirichlet(np.ones(3)))],
        distinctness * random.random() ** 1.5 * random.random(count),
        np.maximum(transitions_m, 0.1),
        tile_widths_m,
        distinctness * random.random(count),
        contrasts,
        knot_strengths,
        whorl_spacings_m,
    ]
