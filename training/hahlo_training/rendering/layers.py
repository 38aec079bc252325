"""Depth layers of a panorama, through which a camera can move near the turning axis."""

from dataclasses import dataclass

import cv2
import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.rendering.meshes import split_grid

TILE_DEG = 3


@dataclass(frozen=True)
class Layer:
    image: Array  # Premultiplied RGBA with square pixels, centred on the horizon.
    quads: Array  # Vertices of azimuth, elevation and distance, in painting order.


def create_cylinder(image: Array, distance_m: float) -> Layer:
    """Place image at distance_m, leaving out its transparent tiles."""
    tile_size = TILE_DEG * image.shape[1] // 360
    row_count, column_count = len(image) // tile_size, 360 // TILE_DEG
    alpha = cv2.extractChannel(image, 3).reshape(row_count, tile_size, column_count, tile_size)
    azimuths, elevations = np.meshgrid(
        TILE_DEG * np.arange(column_count + 1),
        TILE_DEG * (row_count / 2 - np.arange(row_count + 1)),
    )
    quads = split_grid(np.dstack([azimuths, elevations, np.full(azimuths.shape, distance_m)]))
    return Layer(image, quads[alpha.max(axis=1).any(axis=2).ravel()])
