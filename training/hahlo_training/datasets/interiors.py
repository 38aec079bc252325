"""Views with no trees: walls, door frames, fences and stripes."""

import cv2
import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.panorama import COLUMNS_PER_DEG, TRUNK_DTYPE, Panorama
from hahlo_training.tensors import STRIP_ROW_COUNT

COLUMN_COUNT = 40 * COLUMNS_PER_DEG


def generate_interior(random: Random) -> Panorama:
    colors = random.uniform(30, 230, (9, 1)) + random.normal(0, random.choice([8, 20, 70]), (9, 3))
    colors = np.clip(colors, 0, 255).astype(np.uint8)
    image: Array = cv2.resize(colors[:2, None], (COLUMN_COUNT, STRIP_ROW_COUNT))
    floor_row = random.integers(STRIP_ROW_COUNT // 2, STRIP_ROW_COUNT + 100)
    image[floor_row:] = colors[2]
    for color in colors[3 : random.integers(4, 10)]:
        width = int(random.lognormal(3.5, 0.7)) + 1
        top = max(0, int(random.integers(-150, 190)))
        bottom = floor_row + random.integers(-60, 60)
        period = int(width * random.uniform(1.5, 4)) if random.random() < 0.3 else COLUMN_COUNT
        for left in range(random.integers(period), COLUMN_COUNT, period):
            image[top:bottom, left : left + width] = color
    return Panorama(image, np.zeros(0, TRUNK_DTYPE))
