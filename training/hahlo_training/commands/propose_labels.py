"""Write the trunks that a checkpoint finds in the photographs, as labels without species."""

import argparse
import csv
from pathlib import Path

from hahlo_training.datasets.labels import GEOMETRY_COLUMNS, LABEL_COLUMNS
from hahlo_training.datasets.photographs import list_photographs, load_photograph
from hahlo_training.inference import detect_trunks
from hahlo_training.networks.checkpoints import load_checkpoint
from hahlo_training.networks.detector import Detector
from hahlo_training.networks.measurer import Measurer

MIN_CERTAIN_SCORE = 0.5


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("input_directory", type=Path)
    parser.add_argument("checkpoint_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()

    detector = load_checkpoint(Detector(), arguments.checkpoint_directory)
    measurer = load_checkpoint(Measurer(), arguments.checkpoint_directory)
    with arguments.output_path.open("w", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow([*LABEL_COLUMNS, "score"])
        for name in list_photographs(arguments.input_directory):
            image = load_photograph(arguments.input_directory, name)
            for detection in detect_trunks(detector, measurer, image):
                geometry = [f"{getattr(detection, column):.3f}" for column in GEOMETRY_COLUMNS]
                is_uncertain = int(detection.score < MIN_CERTAIN_SCORE)
                writer.writerow([name, *geometry, "", is_uncertain, f"{detection.score:.2f}"])


if __name__ == "__main__":
    main()
