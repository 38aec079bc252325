"""Bark, ground and sprite textures, loaded from the input directory."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.images import read_image, resize_image
from hahlo_training.rendering.sprites import MEAN_LEVEL, build_sprites

BARK_WIDTH, BARK_HEIGHT = 128, 512
GROUND_SIZE = 512
# Lower and upper bark of each species, in the order of SPECIES_NAMES.
BARK_PATTERNS = (
    ("pine/bark-*", "bark/pine_bark.jpg", "bark/pine_color_1k.jpg"),
    ("spruce/bark-*", "pine/bark-0[145679].jpg", "bark/pine_bark.jpg"),
    ("spruce/bark-*", "bark/*_tree_01_bark.jpg", "pine/bark-0[12].jpg"),
    ("spruce/bark-*", "bark/*_tree_01_bark.jpg"),
    ("birch/bark-0[2-5].jpg",),
    ("birch/bark-*", "bark/birch_color_1k.jpg"),
    ("bark/oak*", "bark/willow*", "bark/tree_bark_03.jpg", "bark/d*", "bark/fir*"),
    ("bark/oak*", "bark/willow*", "bark/tree_bark_03.jpg", "bark/d*", "bark/fir*"),
)


@dataclass(frozen=True)
class Textures:
    barks: Array
    bark_layers: list[list[int]]  # Indices into barks for each entry of BARK_PATTERNS.
    grounds: list[Array]
    snows: list[Array]
    photographed_grounds: list[Array]  # Elevations from -13 to -75 degrees.
    sprites: Array


def load_bark(path: Path) -> Array:
    """Return a tile of bark with the photograph's own shading and colour divided out.

    A birch is divided by its mean only, because its large dark patches are what identifies it.
    """
    image = read_image(path)
    height = max(2 * BARK_WIDTH, BARK_WIDTH * image.shape[0] // image.shape[1])
    tile = resize_image(image, BARK_WIDTH, height).astype(np.float32) + 4
    tile *= (
        255
        * MEAN_LEVEL
        / (tile.mean() if path.parent.name == "birch" else cv2.blur(tile, (61, 161)))
    )
    return np.clip(tile[np.arange(BARK_HEIGHT) % height], 0, 255).astype(np.uint8)


def load_textures(input_directory: Path) -> Textures:
    def load_tiles(pattern: str) -> list[Array]:
        paths = sorted(input_directory.glob(pattern))
        return [resize_image(read_image(path), GROUND_SIZE, GROUND_SIZE) for path in paths]

    bark_groups = [
        [path for pattern in patterns for path in sorted(input_directory.rglob(pattern))]
        for patterns in BARK_PATTERNS
    ]
    bark_paths = sorted({path for group in bark_groups for path in group})
    photographed_grounds = [
        resize_image(read_image(path), 2048, 1024)[586:938].copy()
        for path in sorted(input_directory.glob("panoramas/training/*.jpg"))
    ]
    return Textures(
        barks=np.stack([load_bark(path) for path in bark_paths]),
        bark_layers=[[bark_paths.index(path) for path in group] for group in bark_groups],
        grounds=load_tiles("textures/*/ground/*.jpg"),
        snows=load_tiles("textures/*/snow/*.jpg"),
        photographed_grounds=photographed_grounds,
        sprites=build_sprites(input_directory / "textures", photographed_grounds),
    )
