"""Photographs resampled to the geometry of a rendered panorama."""

from pathlib import Path

import cv2
import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.images import read_image
from hahlo_training.panorama import COLUMNS_PER_DEG, MAX_ELEVATION_DEG, ROWS_PER_DEG

# Ordinary photographs have no known lens. Each gets an assumed width in degrees, and the height
# of its horizon as a share of the image from the top.
STAND_VIEWS = {
    "species/birch/stand-01.jpg": (56, 0.69),
    "species/birch/stand-02.jpg": (56, 0.72),
    "species/birch/stand-03.jpg": (56, 0.7),
    "species/birch/stand-05.jpg": (80, 0.45),
    "species/birch/stand-06.jpg": (64, 0.52),
    "species/spruce/stand-01.jpg": (64, 0.58),
    "species/spruce/stand-02.jpg": (88, 0.48),
}
EQUIRECTANGULAR_VIEW = (360, 0.5)
MIN_MEAN_LEVEL = 0.3


def list_photographs(input_directory: Path) -> list[str]:
    paths = sorted(input_directory.glob("panoramas/training/*.jpg"))
    return [path.relative_to(input_directory).as_posix() for path in paths] + list(STAND_VIEWS)


def load_photograph(input_directory: Path, name: str) -> Array:
    """Return the band around the horizon, brightened as a phone's automatic exposure would."""
    image = read_image(input_directory / name)
    width_deg, horizon_share = STAND_VIEWS.get(name, EQUIRECTANGULAR_VIEW)
    row_count = round(width_deg * len(image) / image.shape[1] * ROWS_PER_DEG)
    image = cv2.resize(image, (image.shape[1], row_count), interpolation=cv2.INTER_AREA)
    margin = MAX_ELEVATION_DEG * ROWS_PER_DEG
    top = round(horizon_share * row_count)
    band: Array = np.pad(image, ((margin, margin), (0, 0), (0, 0)))[top : top + 2 * margin]
    gamma = min(1, np.log(MIN_MEAN_LEVEL) / np.log(band[band > 0].mean() / 255))
    band = cv2.LUT(band, np.round(255 * np.linspace(0, 1, 256) ** gamma).astype(np.uint8))
    return cv2.resize(band, (width_deg * COLUMNS_PER_DEG, len(band)), interpolation=cv2.INTER_CUBIC)
