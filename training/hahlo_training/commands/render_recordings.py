"""Render recordings, by default the held-out ones, whose seeds lie above every training seed."""

import argparse
from pathlib import Path

import numpy as np

from hahlo_training.recordings.motion import generate_turn
from hahlo_training.recordings.recording import write_recording
from hahlo_training.recordings.video import FILMED_ELEVATION_DEG
from hahlo_training.rendering.conditions import generate_conditions
from hahlo_training.rendering.renderer import Renderer
from hahlo_training.rendering.scene import generate_scene
from hahlo_training.rendering.textures import load_textures

FIRST_HELD_OUT_SEED = 1_000_000
PIXELS_PER_DEG = 18
ENCODER_OPTIONS = "-preset superfast -b:v 5000k"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("input_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--count", type=int, default=30)
    parser.add_argument("--first-seed", type=int, default=FIRST_HELD_OUT_SEED)
    arguments = parser.parse_args()

    textures = load_textures(arguments.input_directory)
    renderer = Renderer(textures, PIXELS_PER_DEG, PIXELS_PER_DEG, FILMED_ELEVATION_DEG)
    for index in range(arguments.count):
        random = np.random.default_rng(arguments.first_seed + index)
        scene = generate_scene(random, generate_conditions(random), textures)
        directory = arguments.output_directory / f"{index:02d}-{scene.conditions.season}"
        write_recording(random, renderer, scene, generate_turn(random), ENCODER_OPTIONS, directory)
        print(directory, flush=True)


if __name__ == "__main__":
    main()
