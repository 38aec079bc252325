"""Geometry of the networks' inputs and outputs, which the server's detection package mirrors."""

import numpy as np

from hahlo_training.panorama import MAX_ELEVATION_DEG, ROWS_PER_DEG

DETECTOR_COLUMNS_PER_DEG = 12
DETECTOR_ROWS_PER_DEG = 4
DETECTOR_ROW_COUNT = 2 * MAX_ELEVATION_DEG * DETECTOR_ROWS_PER_DEG
DETECTOR_STRIDE = 4
CELLS_PER_DEG = DETECTOR_COLUMNS_PER_DEG // DETECTOR_STRIDE

STRIP_ROW_COUNT = 2 * MAX_ELEVATION_DEG * ROWS_PER_DEG
STRIP_COLUMN_COUNT = 64
STRIP_COLUMNS_PER_WIDTH = 16
# Column centres in candidate widths from the middle of the strip.
STRIP_COLUMN_OFFSETS = (
    np.arange(STRIP_COLUMN_COUNT) - (STRIP_COLUMN_COUNT - 1) / 2
) / STRIP_COLUMNS_PER_WIDTH
STRIP_BAND_HEIGHT = 8  # The measurer predicts trunk edges for bands of this many rows.
STRIP_BAND_COUNT = STRIP_ROW_COUNT // STRIP_BAND_HEIGHT
