"""Runs the detector and the measurer on a panorama, to propose labels for photographs."""

from dataclasses import dataclass

import cv2
import numpy as np
import torch

from hahlo_training.arrays import Array
from hahlo_training.datasets.candidates import Candidate, cut_strip
from hahlo_training.images import resize_image
from hahlo_training.networks.detector import Detector
from hahlo_training.networks.measurer import Measurer
from hahlo_training.panorama import (
    COLUMNS_PER_DEG,
    MAX_ELEVATION_DEG,
    PROFILE_ELEVATIONS_DEG,
    ROWS_PER_DEG,
)
from hahlo_training.tensors import (
    CELLS_PER_DEG,
    DETECTOR_COLUMNS_PER_DEG,
    DETECTOR_ROW_COUNT,
    STRIP_COLUMN_COUNT,
    STRIP_COLUMNS_PER_WIDTH,
)

MIN_SCORE = 0.25
MIN_WIDTH_DEG = 0.6


@dataclass(frozen=True)
class Detection:
    azimuth_deg: float
    elevation_deg: float
    width_deg: float
    lean: float
    base_elevation_deg: float
    score: float
    tree_probability: float
    species_probabilities: Array


def convert_images(images: list[Array]) -> torch.Tensor:
    return torch.from_numpy(np.stack(images)).permute(0, 3, 1, 2) / 255


def is_duplicate(
    azimuth_deg: Array, elevation_deg: Array, width_deg: float, others: list[Candidate]
) -> bool:
    return any(
        abs(other.get_offsets(azimuth_deg, elevation_deg))
        < 0.35 * max(1, width_deg / other.width_deg)
        and 1 / 1.6 < width_deg / other.width_deg < 1.6
        for other in others
    )


def find_candidates(detector: Detector, image: Array) -> dict[Candidate, Array]:
    """Return the detector's peaks with their output channels, best first."""
    column_count = image.shape[1] * DETECTOR_COLUMNS_PER_DEG // COLUMNS_PER_DEG
    with torch.no_grad():
        outputs = detector(convert_images([resize_image(image, column_count, DETECTOR_ROW_COUNT)]))
    maps = outputs[0].contiguous().numpy()
    scores, offsets, widths, leans = maps[:4]
    is_peak = scores == cv2.dilate(scores, np.ones((3, 3), np.uint8))
    cells = np.argwhere(is_peak & (scores >= MIN_SCORE) & (widths >= MIN_WIDTH_DEG))
    candidates: dict[Candidate, Array] = {}
    for row, column in cells[np.argsort(-scores[tuple(cells.T)])]:
        azimuth = (column + 0.5) / CELLS_PER_DEG + offsets[row, column]
        elevation, lean, width = (
            PROFILE_ELEVATIONS_DEG[row],
            leans[row, column],
            widths[row, column],
        )
        if not is_duplicate(azimuth, elevation, width, list(candidates)):
            candidates[Candidate(azimuth - lean * elevation, lean, width)] = maps[:, row, column]
    return candidates


def detect_trunks(detector: Detector, measurer: Measurer, image: Array) -> list[Detection]:
    candidates = find_candidates(detector, image)
    if not candidates:
        return []
    with torch.no_grad():
        trunks = measurer(convert_images([cut_strip(image, item) for item in candidates]))
    detections: dict[Candidate, Detection] = {}
    for fields, (candidate, channels) in zip(trunks.tolist(), candidates.items(), strict=True):
        probability, column, columns, _, base_row, _, breast_row, _, *species = fields
        elevation = MAX_ELEVATION_DEG - breast_row / ROWS_PER_DEG
        offset = (column - STRIP_COLUMN_COUNT / 2) / STRIP_COLUMNS_PER_WIDTH
        azimuth = candidate.get_azimuths(offset, elevation)
        width = candidate.width_deg * columns / STRIP_COLUMNS_PER_WIDTH
        if is_duplicate(azimuth, elevation, width, list(detections)):
            continue
        species_scores = np.sqrt(channels[5:] * species)
        refined = Candidate(azimuth - candidate.lean * elevation, candidate.lean, width)
        detections[refined] = Detection(
            azimuth_deg=float(azimuth),
            elevation_deg=elevation,
            width_deg=width,
            lean=candidate.lean,
            base_elevation_deg=MAX_ELEVATION_DEG - base_row / ROWS_PER_DEG,
            score=channels[0],
            tree_probability=probability,
            species_probabilities=species_scores / species_scores.sum(),
        )
    return sorted(detections.values(), key=lambda detection: detection.azimuth_deg)
