"""Dwarf shrubs, grass, ferns, rocks and fallen wood."""

import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.images import generate_noise, sample_tiled
from hahlo_training.rendering.cards import create_cards, generate_axes
from hahlo_training.rendering.conditions import Conditions
from hahlo_training.rendering.lighting import vary_colors
from hahlo_training.rendering.sprites import Sprite
from hahlo_training.rendering.terrain import Terrain

# Sprite, count at full cover, range of mean height in metres, and summer colour.
PLANTS = (
    (Sprite.SHRUB, 22000, (0.12, 0.36), (0.3, 0.41, 0.17)),
    (Sprite.GRASS, 4000, (0.15, 0.5), (0.43, 0.5, 0.23)),
    (Sprite.FERN, 900, (0.3, 0.7), (0.33, 0.48, 0.19)),
)
WITHERED_COLOR = np.array([0.48, 0.38, 0.22])


def generate_plants(random: Random, conditions: Conditions, terrain: Terrain) -> Array:
    groups = []
    for sprite, full_count, height_range_m, summer_color in PLANTS:
        cover = conditions.ground_cover * (1 if sprite == Sprite.SHRUB else random.random() ** 2)
        roots = terrain.get_positions(
            random.uniform(0, 2 * np.pi, full_count), 1.3 + 32 * random.random(full_count) ** 1.15
        )
        patches = generate_noise(random, 128, 1.4)
        density = sample_tiled(patches, roots, 40) + random.normal(0, 0.3, full_count)
        roots = roots[density < np.quantile(patches, cover)]
        heights_m = random.uniform(*height_range_m) * random.lognormal(0, 0.25, len(roots))
        withering = random.random() * (0.25 if conditions.season == "summer" else 1)
        color = summer_color + withering * (WITHERED_COLOR - summer_color)
        color = vary_colors(random, color, 0.25 * conditions.variation)
        colors = color * (1 + sample_tiled(patches.T, roots, 23)[:, None] * [0.15, 0.1, 0.07])
        axes = generate_axes(random, heights_m, random.normal(np.pi / 2, 0.18, len(roots)))
        widths_m = heights_m * random.uniform(1.1, 1.9, len(roots))
        groups.append(
            create_cards(random, sprite, roots, axes, widths_m, vary_colors(random, colors, 0.12))
        )
    return np.concatenate(groups)


def generate_mounds(random: Random, conditions: Conditions, terrain: Terrain) -> Array:
    count = int(120 * random.random() ** 2)
    distances_m = random.uniform(3, 35, count)
    heights_m = random.lognormal(-1.5, 0.5, count)
    if random.random() < 0.3 * conditions.variation:
        is_cliff = (distances_m > 12) & (random.random(count) < 0.25)
        heights_m = np.where(is_cliff, distances_m * random.uniform(0.08, 0.4, count), heights_m)
    roots = terrain.get_positions(random.uniform(0, 2 * np.pi, count), distances_m)
    roots[:, 2] -= 0.15 * heights_m
    return create_cards(
        random,
        Sprite.MOUND,
        roots,
        generate_axes(random, heights_m, np.full(count, np.pi / 2)),
        heights_m * random.uniform(1.2, 3.5, count),
        vary_colors(random, np.tile([0.33, 0.34, 0.27], (count, 1)), 0.3),
    )


def generate_fallen_wood(random: Random, conditions: Conditions, terrain: Terrain) -> Array:
    count = int((40 if conditions.season == "snow" else 700) * random.random() ** 2)
    distances_m = random.uniform(2, 25, count)
    lengths_m = np.minimum(random.lognormal(0, 0.8, count), 0.45 * distances_m)
    roots = terrain.get_positions(random.uniform(0, 2 * np.pi, count), distances_m)
    roots[:, 2] += 0.03 * lengths_m
    is_propped = random.random(count) < 0.04 * conditions.variation
    pitches = np.where(is_propped, random.uniform(0.2, 0.8, count), random.normal(0, 0.05, count))
    return create_cards(
        random,
        random.choice([Sprite.STICK, Sprite.DEAD_BRANCH], count),
        roots,
        generate_axes(random, lengths_m, pitches),
        lengths_m * random.uniform(0.3, 0.8, count),
        vary_colors(random, np.tile([0.38, 0.33, 0.27], (count, 1)), 0.3),
    )


def generate_undergrowth(random: Random, conditions: Conditions, terrain: Terrain) -> Array:
    generators = (generate_plants, generate_mounds, generate_fallen_wood)
    return np.concatenate([generate(random, conditions, terrain) for generate in generators])
