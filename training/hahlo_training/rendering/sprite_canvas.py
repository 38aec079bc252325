"""Drawing primitives for sprites. Images are RGBA bytes with premultiplied alpha."""

import math
from pathlib import Path

import cv2
import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.images import read_image, resize_image

CANVAS_SIZE = 512
CUTOUT_HEIGHT = 96
Color = tuple[int, int, int]
Node = tuple[float, float, float]  # x, y and direction in radians


def load_cutouts(path: Path) -> list[Array]:
    """Split an atlas into its large connected components, each scaled to CUTOUT_HEIGHT."""
    atlas = read_image(path, "RGBA")
    atlas[..., :3] = atlas[..., :3] * (atlas[..., 3:] / 255)
    mask = cv2.dilate((atlas[..., 3] > 100).astype(np.uint8), np.ones((7, 7), np.uint8))
    components = cv2.connectedComponentsWithStats(mask)[2][1:]
    return [
        resize_image(
            atlas[top : top + height, left : left + width],
            max(2, CUTOUT_HEIGHT * width // height),
            CUTOUT_HEIGHT,
        )
        for left, top, width, height, area in components
        if area > 0.25 * components[:, 4].max()
    ]


class SpriteCanvas:
    def __init__(self, random: Random) -> None:
        self.random = random
        self.image: Array = np.zeros((CANVAS_SIZE, CANVAS_SIZE, 4), np.uint8)

    def draw_twig(
        self,
        start: Node,
        length: float,
        thickness: float,
        color: Color,
        crookedness: float = 0.08,
    ) -> list[Node]:
        """Draw a tapering random walk from start and return its nodes."""
        x, y, direction = start
        step_count = max(3, int(length / 16))
        nodes = []
        for step in range(step_count):
            direction += self.random.normal(0, crookedness) + 0.15 * (start[2] - direction)
            end_x = x + math.cos(direction) * length / step_count
            end_y = y + math.sin(direction) * length / step_count
            width = max(1, round(thickness * (1 - 0.75 * step / step_count)))
            cv2.line(self.image, (int(x), int(y)), (int(end_x), int(end_y)), (*color, 255), width)
            x, y = end_x, end_y
            nodes.append((x, y, direction))
        return nodes

    def draw_side_twigs(
        self, parents: list[Node], count: int, length: float, thickness: float, color: Color
    ) -> list[Node]:
        nodes = []
        for index in self.random.integers(len(parents) // 5, len(parents), count):
            x, y, direction = parents[index]
            direction += self.random.choice([-1, 1]) * self.random.uniform(0.4, 1.1)
            twig_length = min(length, 1.1 * (CANVAS_SIZE - x)) * self.random.uniform(0.4, 1)
            nodes += self.draw_twig((x, y, direction), twig_length, thickness, color, 0.16)
        return nodes

    def draw_cutout(self, cutouts: list[Array], node: Node, length: float) -> None:
        """Composite one of cutouts, with its bottom centre at node and a random brightness."""
        cutout = cutouts[self.random.integers(len(cutouts))]
        x, y, direction = node
        reach = int(length * max(1.2, cutout.shape[1] / CUTOUT_HEIGHT))
        left, top = max(0, int(x) - reach), max(0, int(y) - reach)
        region = self.image[top : max(0, int(y) + reach), left : max(0, int(x) + reach)]
        if region.size == 0:
            return
        pivot = (cutout.shape[1] / 2, CUTOUT_HEIGHT)
        angle_deg = -90 - math.degrees(direction)
        matrix = cv2.getRotationMatrix2D(pivot, angle_deg, length / CUTOUT_HEIGHT)
        matrix[:, 2] += (x - left - pivot[0], y - top - pivot[1])
        layer = cv2.warpAffine(cutout, matrix, region.shape[1::-1]).astype(np.float32)
        layer[..., :3] *= self.random.uniform(0.6, 1.2)
        region[:] = np.clip(layer + region * (1 - layer[..., 3:] / 255), 0, 255)
