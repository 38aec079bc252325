"""Candidate trunks and the straightened strips that the measurer sees of them."""

from dataclasses import dataclass

import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.images import resize_image
from hahlo_training.panorama import warp_panorama, wrap_degrees
from hahlo_training.tensors import STRIP_COLUMN_COUNT, STRIP_COLUMNS_PER_WIDTH

MAX_OFFSET = 0.45
MAX_LOG_WIDTH_RATIO = 0.65
MIN_FALSE_MISMATCH = 1.15


@dataclass(frozen=True)
class Candidate:
    """A straight centre line, given by its azimuth at the horizon and its lean."""

    horizon_azimuth_deg: float
    lean: float
    width_deg: float

    def get_offsets(self, azimuths_deg: Array, elevations_deg: Array) -> Array:
        """Return signed distances from the centre line, in candidate widths."""
        line_deg = self.horizon_azimuth_deg + self.lean * elevations_deg
        return wrap_degrees(azimuths_deg - line_deg) / self.width_deg

    def get_azimuths(self, offsets: Array, elevations_deg: Array) -> Array:
        return self.horizon_azimuth_deg + self.lean * elevations_deg + offsets * self.width_deg

    def get_mismatches(self, trunks: Array) -> Array:
        """Return a distance to each trunk, which is below 1 where the candidate shows it."""
        offsets = self.get_offsets(trunks["azimuth_deg"], trunks["elevation_deg"])
        log_ratios = np.log(trunks["width_deg"] / self.width_deg)
        return np.hypot(offsets / MAX_OFFSET, log_ratios / MAX_LOG_WIDTH_RATIO)


def cut_strip(
    image: Array, candidate: Candidate, scale_y: float = 1, shift_deg: float = 0
) -> Array:
    """Strip elevation e shows the panorama's elevation scale_y * e + shift_deg."""
    width_deg = candidate.width_deg * STRIP_COLUMN_COUNT / STRIP_COLUMNS_PER_WIDTH
    start_deg = candidate.horizon_azimuth_deg + candidate.lean * shift_deg - width_deg / 2
    matrix = np.array([[1, candidate.lean * scale_y, start_deg], [0, scale_y, shift_deg]])
    return resize_image(warp_panorama(image, matrix, width_deg), STRIP_COLUMN_COUNT, len(image))
