"""Store variants of the labelled photographs, each with a few rendered trunks pasted in."""

import argparse
from dataclasses import replace
from pathlib import Path

import numpy as np

from hahlo_training.datasets.composites import create_composite
from hahlo_training.datasets.labels import read_labels
from hahlo_training.datasets.photographs import STAND_VIEWS, load_photograph
from hahlo_training.panorama import COLUMNS_PER_DEG, Panorama, load_panoramas, save_panorama

VARIANT_COUNT = 4
# Black columns keep a crop at one edge of a partial view from wrapping to its other edge.
PARTIAL_VIEW_PADDING = ((0, 0), (0, 36 * COLUMNS_PER_DEG), (0, 0))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("input_directory", type=Path)
    parser.add_argument("label_path", type=Path)
    parser.add_argument("render_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    random = np.random.default_rng(0)
    renders = list(load_panoramas(arguments.render_directory).values())
    for name, trunks in read_labels(arguments.label_path).items():
        photograph = Panorama(load_photograph(arguments.input_directory, name), trunks)
        for index in range(VARIANT_COUNT):
            variant = create_composite(random, photograph, renders)
            if name in STAND_VIEWS:
                variant = replace(variant, image=np.pad(variant.image, PARTIAL_VIEW_PADDING))
            save_panorama(variant, arguments.output_directory, f"{name.replace('/', '-')}-{index}")


if __name__ == "__main__":
    main()
