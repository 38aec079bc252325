"""Compares the output of `hahlo analyze` with a recording's truth.json."""

from typing import Any

import numpy as np
from scipy.optimize import linear_sum_assignment

from hahlo_training.arrays import Array
from hahlo_training.panorama import CRITICAL_ANGLE_DEG, wrap_degrees

Document = dict[str, Any]

STAND_FIELDS = ("basalAreaM2Ha", "meanDiameterCm", "meanHeightM", "trunksPerHa", "volumeM3Ha")
COMPASS_OFFSETS_DEG = np.arange(-12, 12, 0.25)
MAX_AZIMUTH_ERROR_DEG = 1.5
MAX_LOG_WIDTH_ERROR = 0.3


def get_column(documents: list[Document], field: str) -> Array:
    return np.array([document[field] for document in documents])


def pair_trees(reported: list[Document], expected: list[Document]) -> list[tuple[int, int]]:
    """Return (reported, expected) indices of the cheapest assignment over all compass offsets."""
    azimuth_errors = get_column(reported, "azimuthDeg")[:, None] - get_column(
        expected, "azimuthDeg"
    )
    ratios = get_column(reported, "angularWidthDeg")[:, None] / get_column(
        expected, "angularWidthDeg"
    )
    width_costs = np.abs(np.log(ratios)) / MAX_LOG_WIDTH_ERROR
    assignments = []
    for offset_deg in COMPASS_OFFSETS_DEG:
        azimuth_costs = np.abs(wrap_degrees(azimuth_errors - offset_deg)) / MAX_AZIMUTH_ERROR_DEG
        is_allowed = np.maximum(azimuth_costs, width_costs) < 1
        costs = np.where(is_allowed, azimuth_costs + width_costs - 4, 0)
        rows, columns = linear_sum_assignment(costs)
        pairs = [pair for pair in zip(rows, columns, strict=True) if is_allowed[pair]]
        assignments.append((costs[rows, columns].sum(), pairs))
    return min(assignments)[1]


def score_trees(result: Document, truth: Document) -> dict[str, list[bool]]:
    """Return one outcome for each tally tree, counted tree and paired counted tree."""
    reported, expected = result["trees"], truth["trees"]
    pairs = dict(pair_trees(reported, expected))
    counted = np.flatnonzero(get_column(reported, "tallyWeight") > 0).tolist()
    tally = np.flatnonzero(get_column(expected, "angularWidthDeg") >= CRITICAL_ANGLE_DEG).tolist()
    return {
        "found": [index in pairs.values() for index in tally],
        "precision": [index in pairs for index in counted],
        "species": [
            reported[index]["species"] == expected[pairs[index]]["species"]
            for index in counted
            if index in pairs
        ],
    }


def summarize_scores(results: list[Document], truths: list[Document]) -> list[str]:
    lines = []
    for field in STAND_FIELDS:
        expected = get_column(truths, field)
        errors = (get_column(results, field) - expected) / expected.mean()
        lines.append(f"{field}: RMSE {np.sqrt(np.mean(errors**2)):.1%}, bias {errors.mean():+.1%}")
    scores = [score_trees(*pair) for pair in zip(results, truths, strict=True)]
    for name in scores[0]:
        outcomes = [outcome for score in scores for outcome in score[name]]
        lines.append(f"{name}: {np.mean(outcomes):.1%} of {len(outcomes)} trees")
    return lines
