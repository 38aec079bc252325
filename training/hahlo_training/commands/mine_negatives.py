"""Add the detector's false candidates to those of each panorama, as negatives for the measurer."""

import argparse
from dataclasses import astuple
from pathlib import Path

import numpy as np

from hahlo_training.datasets.candidates import MIN_FALSE_MISMATCH
from hahlo_training.inference import find_candidates
from hahlo_training.networks.checkpoints import load_checkpoint
from hahlo_training.networks.detector import Detector
from hahlo_training.panorama import COLUMNS_PER_DEG, load_panoramas, save_false_candidates


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_directory", type=Path)
    parser.add_argument("panorama_directory", type=Path)
    parser.add_argument("--sector-deg", type=int, default=360, help="a multiple of 8")
    arguments = parser.parse_args()

    detector = load_checkpoint(Detector(), arguments.checkpoint_directory)
    for name, panorama in load_panoramas(arguments.panorama_directory).items():
        sector_deg = min(arguments.sector_deg, panorama.image.shape[1] // COLUMNS_PER_DEG // 8 * 8)
        false_candidates = [
            astuple(candidate)
            for candidate in find_candidates(
                detector, panorama.image[:, : sector_deg * COLUMNS_PER_DEG]
            )
            if candidate.get_mismatches(panorama.trunks).min() > MIN_FALSE_MISMATCH
        ]
        rows = np.array([*panorama.false_candidates, *false_candidates])
        save_false_candidates(rows, arguments.panorama_directory, name)


if __name__ == "__main__":
    main()
