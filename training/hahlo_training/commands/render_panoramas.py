"""Render annotated training panoramas, one for each seed."""

import argparse
from dataclasses import replace
from pathlib import Path

import numpy as np

from hahlo_training.images import resize_image
from hahlo_training.panorama import (
    COLUMNS_PER_DEG,
    MAX_ELEVATION_DEG,
    ROWS_PER_DEG,
    Panorama,
    save_panorama,
)
from hahlo_training.rendering.annotation import annotate_trunks, find_posts
from hahlo_training.rendering.conditions import generate_conditions
from hahlo_training.rendering.occlusion import get_tally_distances, measure_hidden_shares
from hahlo_training.rendering.renderer import Renderer
from hahlo_training.rendering.scene import generate_scene
from hahlo_training.rendering.textures import load_textures

RENDERED_ROWS_PER_DEG = 9
MIXED_SPECIES_SHARES = (0.22, 0.18, 0.3, 0.3)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("input_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--first-seed", type=int, default=0)
    parser.add_argument("--count", type=int, required=True)
    parser.add_argument("--mixed", action="store_true", help="put all species in every stand")
    parser.add_argument(
        "--overlap-share", type=float, default=0, help="share of trees to hide partly behind others"
    )
    parser.add_argument("--uniform", action="store_true", help="make trunks alike, under cloud")
    arguments = parser.parse_args()

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    textures = load_textures(arguments.input_directory)
    renderer = Renderer(textures, COLUMNS_PER_DEG, RENDERED_ROWS_PER_DEG, MAX_ELEVATION_DEG)
    for seed in range(arguments.first_seed, arguments.first_seed + arguments.count):
        random = np.random.default_rng(seed)
        conditions = replace(generate_conditions(random), overlap_share=arguments.overlap_share)
        if arguments.mixed:
            conditions = replace(conditions, species_shares=MIXED_SPECIES_SHARES)
        if arguments.uniform:
            conditions = replace(conditions, is_uniform=True, sun_strength=0)
        scene = generate_scene(random, conditions, textures)
        image, stem_coverage = renderer.render_scene(scene)
        image = resize_image(image, image.shape[1], 2 * MAX_ELEVATION_DEG * ROWS_PER_DEG)
        coverages = renderer.render_coverages(scene, get_tally_distances(scene))
        panorama = Panorama(
            image,
            annotate_trunks(scene, stem_coverage),
            false_candidates=find_posts(scene.stand),
            hidden_shares=measure_hidden_shares(scene, coverages),
        )
        save_panorama(panorama, arguments.output_directory, f"{seed:07d}")
        print(f"seed {seed}: {len(panorama.trunks)} trunks", flush=True)


if __name__ == "__main__":
    main()
