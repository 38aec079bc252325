"""Render the sample recordings that the app's simulated camera plays."""

import argparse
from dataclasses import replace
from pathlib import Path

import numpy as np

from hahlo_training.recordings.motion import generate_turn
from hahlo_training.recordings.recording import write_recording
from hahlo_training.recordings.video import FILMED_ELEVATION_DEG
from hahlo_training.rendering.conditions import Conditions
from hahlo_training.rendering.renderer import Renderer
from hahlo_training.rendering.scene import generate_scene
from hahlo_training.rendering.textures import load_textures

PIXELS_PER_DEG = 20
ENCODER_OPTIONS = "-preset faster -b:v 2200k -maxrate 2200k -bufsize 2200k -g 72"
PINE_STAND = Conditions(
    species_shares=(0.8, 0.08, 0.12, 0),
    basal_area_m2_ha=25,
    mean_diameter_cm=26,
    season="summer",
    sun_strength=2.2,
    visibility_m=420,
    sapling_count=45,
    ground_cover=0.85,
    max_slope=0.04,
    camera_height_m=1.3,
    has_photographed_ground=False,
    variation=0,
)
SPRUCE_STAND = replace(
    PINE_STAND,
    species_shares=(0.17, 0.63, 0.2, 0),
    basal_area_m2_ha=28,
    mean_diameter_cm=28,
    sun_strength=1.8,
    sapling_count=20,
    ground_cover=0.6,
)
SAMPLES = {"pine": (2_000_000, PINE_STAND), "spruce": (2_000_001, SPRUCE_STAND)}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("input_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    textures = load_textures(arguments.input_directory)
    renderer = Renderer(textures, PIXELS_PER_DEG, PIXELS_PER_DEG, FILMED_ELEVATION_DEG)
    for name, (seed, conditions) in SAMPLES.items():
        random = np.random.default_rng(seed)
        scene = generate_scene(random, conditions, textures)
        turn = replace(
            generate_turn(random),
            angle_deg=375,
            duration_s=13,
            field_of_view_deg=41,
            sway=0.7,
            exposure_s=0.002,
            clock_offset_s=0.1,
            compass_error_deg=2,
        )
        write_recording(
            random, renderer, scene, turn, ENCODER_OPTIONS, arguments.output_directory / name
        )


if __name__ == "__main__":
    main()
