"""Runs `hahlo analyze` on a recording."""

import json
import subprocess
from pathlib import Path

from hahlo_training.recordings.scoring import Document


def run_analysis(executable: Path, directory: Path) -> Document | None:
    """Return the result for the recording in directory, or print why it was refused."""
    video_path, motion_path = directory / "video.mp4", directory / "motion.json"
    process = subprocess.run(
        [executable.resolve(), "analyze", "--video", video_path, "--motion", motion_path],
        capture_output=True,
        text=True,
        check=False,
    )
    if process.returncode:
        print(f"{directory.name}: refused: {process.stderr.strip()}", flush=True)
        return None
    return json.loads(process.stdout)
