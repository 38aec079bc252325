"""Branch and plant sprites, composed from photographed cut-outs. Each grows from its left edge."""

from enum import IntEnum
from pathlib import Path

import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.images import generate_noise, resize_image
from hahlo_training.rendering.sprite_canvas import CANVAS_SIZE, SpriteCanvas, load_cutouts

SPRITE_SIZE = 256
VARIANT_COUNT = 12
MEAN_LEVEL = 0.4  # Textures are scaled to this mean, so that a tint sets their colour.
ROOT = (0.0, CANVAS_SIZE / 2, 0.0)
WOOD_COLOR = (70, 56, 36)
CUTOUT_PATTERNS = {
    "spruce": ["polyhaven/cutouts/fir_twig_*"],
    "pine": ["ez-tree/leaves/pine_color.png"],
    "birch": ["tevy-birch/*.png"],
    "leaf": ["ambientcg/cutouts/LeafSet001.png", "ambientcg/cutouts/LeafSet004.png"],
    "sprig": ["ambientcg/cutouts/LeafSet002.png", "ez-tree/leaves/ash_color.png"],
    "fern": ["polyhaven/cutouts/fern_02.png"],
}


class Sprite(IntEnum):
    PINE_BRANCH = 0
    SPRUCE_BRANCH = 1
    BIRCH_BRANCH = 2
    BROADLEAF_BRANCH = 3
    DEAD_BRANCH = 4
    LEAFLESS_BRANCH = 5
    STICK = 6
    SHRUB = 7
    GRASS = 8
    FERN = 9
    MOUND = 10


def draw_spruce_branch(canvas: SpriteCanvas, twigs: list[Array]) -> None:
    random = canvas.random
    is_pendulous = random.random() < 0.5
    for x, y, _ in canvas.draw_twig(ROOT, 460, 6, WOOD_COLOR, 0.05)[3:]:
        for side in (-1, 1):
            direction = random.normal(1.2 if is_pendulous and side > 0 else 0.7 * side, 0.2)
            length = (25 + 0.7 * min(x, 470 - x)) * (0.3 if is_pendulous and side < 0 else 1)
            length *= random.uniform(0.4, 1.2)
            for node in canvas.draw_twig((x, y, direction), length, 2, WOOD_COLOR):
                canvas.draw_cutout(twigs, node, random.uniform(35, 60))


def draw_leafy_branch(
    canvas: SpriteCanvas, leaves: list[Array], leaf_count: int, leaf_length: float, thickness: int
) -> None:
    random = canvas.random
    limb = canvas.draw_twig(ROOT, 430, thickness, WOOD_COLOR, 0.14)
    twigs = canvas.draw_side_twigs(limb[4:], 10, 190, 4, WOOD_COLOR)
    twigs += canvas.draw_side_twigs(twigs, 18, 70, 2, WOOD_COLOR)
    for index in random.integers(len(twigs), size=leaf_count):
        x, y, direction = twigs[index]
        node = (min(x, 500 - leaf_length), y + random.normal(0, 8), random.normal(direction, 0.8))
        canvas.draw_cutout(leaves, node, leaf_length * random.uniform(0.7, 1.2))


def draw_bare_branch(canvas: SpriteCanvas, twig_count: int, twig_length: float) -> None:
    limb = canvas.draw_twig(ROOT, 490, 7, WOOD_COLOR)
    twigs = canvas.draw_side_twigs(limb, twig_count, twig_length, 2.6, WOOD_COLOR)
    canvas.draw_side_twigs(twigs, 3 * twig_count, twig_length / 2, 1, WOOD_COLOR)


def draw_shrub(canvas: SpriteCanvas, sprigs: list[Array]) -> None:
    random = canvas.random
    for _ in range(22):
        start = (random.uniform(0, 90), random.uniform(110, 400), random.normal(0, 0.3))
        for x, y, direction in canvas.draw_twig(start, random.uniform(100, 350), 2, WOOD_COLOR)[
            ::2
        ]:
            canvas.draw_cutout(
                sprigs, (x, y, random.normal(direction, 0.9)), random.uniform(45, 85)
            )


def draw_grass(canvas: SpriteCanvas) -> None:
    random = canvas.random
    for level in random.integers(60, 170, random.integers(40, 130)).tolist():
        start = (random.uniform(0, 60), random.normal(256, 60), random.normal(0, 0.3))
        canvas.draw_twig(start, random.uniform(120, 450), 4, (level, level, level), 0.1)


def draw_fern(canvas: SpriteCanvas, fronds: list[Array]) -> None:
    for direction in canvas.random.uniform(-1, 1, 9):
        canvas.draw_cutout(fronds, (0, 256, direction), 480 - 200 * abs(direction))


def draw_mound(canvas: SpriteCanvas, photographs: list[Array]) -> None:
    """Draw a dome of photographed ground, which tints turn into rocks, hummocks and thickets."""
    random = canvas.random
    photograph = photographs[random.integers(len(photographs))]
    left = random.integers(photograph.shape[1] - 256)
    patch = resize_image(np.rot90(photograph[:256, left : left + 256], -1), 512, 512)
    across, along = np.mgrid[-1:1:512j, 0:1:512j]
    noise = generate_noise(random, CANVAS_SIZE, 2)
    alpha = np.clip((0.85 + 0.06 * noise - np.hypot(across, along)) * 60, 0, 1)[..., None]
    shading = (0.65 + 0.6 * along + 0.12 * noise.T)[..., None]
    canvas.image[:] = np.dstack([np.clip(patch * shading, 0, 255) * alpha, 255 * alpha])


def draw_sprite(
    canvas: SpriteCanvas, sprite: Sprite, cutouts: dict[str, list[Array]], photographs: list[Array]
) -> None:
    match sprite:
        case Sprite.PINE_BRANCH:
            draw_leafy_branch(canvas, cutouts["pine"], 90, 70, 13)
        case Sprite.SPRUCE_BRANCH:
            draw_spruce_branch(canvas, cutouts["spruce"])
        case Sprite.BIRCH_BRANCH:
            draw_leafy_branch(canvas, cutouts["birch"], 45, 75, 6)
        case Sprite.BROADLEAF_BRANCH:
            draw_leafy_branch(canvas, cutouts["leaf"], 300, 22, 7)
        case Sprite.DEAD_BRANCH:
            draw_bare_branch(canvas, int(canvas.random.integers(2, 20)), 130)
        case Sprite.LEAFLESS_BRANCH:
            draw_bare_branch(canvas, 16, 240)
        case Sprite.STICK:
            canvas.draw_twig(ROOT, 500, 44, WOOD_COLOR, 0.06)
        case Sprite.SHRUB:
            draw_shrub(canvas, cutouts["sprig"])
        case Sprite.GRASS:
            draw_grass(canvas)
        case Sprite.FERN:
            draw_fern(canvas, cutouts["fern"])
        case Sprite.MOUND:
            draw_mound(canvas, photographs)


def build_sprites(texture_directory: Path, photographs: list[Array]) -> Array:
    """Return VARIANT_COUNT consecutive layers for each Sprite."""
    random = np.random.default_rng(0)
    cutouts = {
        name: [
            cutout
            for pattern in patterns
            for path in sorted(texture_directory.glob(pattern))
            for cutout in load_cutouts(path)
        ]
        for name, patterns in CUTOUT_PATTERNS.items()
    }
    layers = []
    for sprite in Sprite:
        for _ in range(VARIANT_COUNT):
            canvas = SpriteCanvas(random)
            draw_sprite(canvas, sprite, cutouts, photographs)
            layer = resize_image(canvas.image, SPRITE_SIZE, SPRITE_SIZE).astype(np.float32)
            totals = layer.sum(axis=(0, 1))
            layer[..., :3] *= MEAN_LEVEL * totals[3] / totals[:3]
            layers.append(np.clip(layer, 0, 255).astype(np.uint8))
    return np.stack(layers)
