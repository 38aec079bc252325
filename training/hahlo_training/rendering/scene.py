"""A complete scene, and its projection into a panorama."""

from dataclasses import dataclass

import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.rendering.bark import generate_barks
from hahlo_training.rendering.conditions import Conditions
from hahlo_training.rendering.crowns import generate_crowns
from hahlo_training.rendering.lighting import Lighting, generate_lighting, vary_colors
from hahlo_training.rendering.stand import Stand, generate_stand
from hahlo_training.rendering.terrain import Terrain, generate_terrain, get_distances
from hahlo_training.rendering.textures import Textures
from hahlo_training.rendering.undergrowth import generate_undergrowth

MOSS_AND_LITTER_COLORS = np.array([[82, 96, 42], [98, 80, 54]])
SNOW_COLORS = np.array([[190, 194, 204], [182, 186, 196]])


@dataclass(frozen=True)
class Scene:
    conditions: Conditions
    terrain: Terrain
    stand: Stand
    barks: Array
    cards: Array
    lighting: Lighting
    ground_tiles: list[Array]
    photographed_ground: Array

    def get_elevations(self, positions: Array) -> Array:
        """Return the angles above the camera's horizon, in degrees."""
        rise_m = positions[..., 2] - self.conditions.camera_height_m
        return np.degrees(np.arctan2(rise_m, get_distances(positions)))


def generate_ground_tiles(
    random: Random, conditions: Conditions, textures: Textures
) -> list[Array]:
    if conditions.season == "snow":
        sources, colors = textures.snows, SNOW_COLORS * random.uniform(0.75, 1.2)
    else:
        sources = textures.grounds
        colors = vary_colors(random, MOSS_AND_LITTER_COLORS, 0.3 * conditions.variation)
    tiles = [sources[index] for index in random.integers(len(sources), size=2)]
    return [
        np.clip(tile * (color / tile.mean(axis=(0, 1))), 0, 255).astype(np.uint8)
        for tile, color in zip(tiles, colors, strict=True)
    ]


def generate_scene(random: Random, conditions: Conditions, textures: Textures) -> Scene:
    terrain = generate_terrain(random, conditions.max_slope)
    stand = generate_stand(random, conditions, terrain)
    crowns = generate_crowns(random, conditions, stand)
    photograph_index = random.integers(len(textures.photographed_grounds))
    return Scene(
        conditions=conditions,
        terrain=terrain,
        stand=stand,
        barks=generate_barks(random, conditions, stand, textures),
        cards=np.concatenate([crowns, generate_undergrowth(random, conditions, terrain)]),
        lighting=generate_lighting(random, conditions, stand),
        ground_tiles=generate_ground_tiles(random, conditions, textures),
        photographed_ground=textures.photographed_grounds[photograph_index],
    )
