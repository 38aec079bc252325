"""A recording directory: video.mp4, motion.json and truth.json."""

import json
from pathlib import Path

import numpy as np

from hahlo_training.arrays import Random
from hahlo_training.panorama import CRITICAL_ANGLE_DEG, SPECIES_NAMES
from hahlo_training.recordings.motion import Turn, simulate_motion_track
from hahlo_training.recordings.video import render_frames, write_video
from hahlo_training.rendering.annotation import find_trees
from hahlo_training.rendering.renderer import Renderer
from hahlo_training.rendering.scene import Scene
from hahlo_training.rendering.stand import Stand
from hahlo_training.rendering.terrain import get_azimuths, get_distances

MIN_LISTED_WIDTH_DEG = 0.7
FORM_FACTORS = np.array([0.5, 0.5, 0.45, 0.45])


def describe_stand(stand: Stand) -> dict[str, object]:
    """Return the exact relascope tally about the turning axis, hidden trees included."""
    indices, centres, widths_deg = find_trees(stand, MIN_LISTED_WIDTH_DEG)
    tally = indices[widths_deg >= CRITICAL_ANGLE_DEG]
    order = np.argsort(get_azimuths(centres))
    return {
        "kind": "rendered",
        "basalAreaM2Ha": len(tally),
        "meanDiameterCm": round(100 * stand.diameters_m[tally].mean(), 1),
        "meanHeightM": round(stand.heights_m[tally].mean(), 1),
        "trunksPerHa": round((4 / np.pi / stand.diameters_m[tally] ** 2).sum()),
        "volumeM3Ha": round(stand.heights_m[tally] @ FORM_FACTORS[stand.species[tally]]),
        "trees": [
            {
                "azimuthDeg": round(float(get_azimuths(centre)), 2),
                "angularWidthDeg": round(width_deg, 3),
                "distanceM": round(float(get_distances(centre)), 2),
                "dbhCm": round(100 * stand.diameters_m[index], 1),
                "heightM": round(stand.heights_m[index], 1),
                "species": SPECIES_NAMES[stand.species[index]],
            }
            for index, centre, width_deg in zip(
                indices[order], centres[order], widths_deg[order], strict=True
            )
        ],
    }


def write_recording(
    random: Random,
    renderer: Renderer,
    scene: Scene,
    turn: Turn,
    encoder_options: str,
    directory: Path,
) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    frames = render_frames(renderer.context, renderer.render_layers(scene), turn)
    write_video(frames, turn, encoder_options, directory / "video.mp4")
    track = simulate_motion_track(random, turn, scene.conditions.camera_height_m)
    truth = {
        "horizontalFovDeg": round(turn.field_of_view_deg, 1),
        "cameraOffsetM": round(turn.camera_offset_m, 2),
    } | describe_stand(scene.stand)
    for name, content in (("motion.json", track), ("truth.json", truth)):
        (directory / name).write_text(json.dumps(content, separators=(",", ":")) + "\n")
