"""Store the labelled photographs in the format of rendered panoramas."""

import argparse
from pathlib import Path

import numpy as np

from hahlo_training.datasets.labels import read_labels
from hahlo_training.datasets.photographs import STAND_VIEWS, load_photograph
from hahlo_training.panorama import COLUMNS_PER_DEG, Panorama, save_panorama

# Black columns keep a crop at one edge of a partial view from wrapping to its other edge.
PADDING_COLUMN_COUNT = 36 * COLUMNS_PER_DEG


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("input_directory", type=Path)
    parser.add_argument("label_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for name, trunks in read_labels(arguments.label_path).items():
        image = load_photograph(arguments.input_directory, name)
        if name in STAND_VIEWS:
            image = np.pad(image, ((0, 0), (0, PADDING_COLUMN_COUNT), (0, 0)))
        save_panorama(Panorama(image, trunks), arguments.output_directory, name.replace("/", "-"))


if __name__ == "__main__":
    main()
