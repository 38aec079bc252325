"""Run `hahlo analyze` on rendered recordings and compare its results with their truth."""

import argparse
import json
import subprocess
from pathlib import Path

from hahlo_training.recordings.scoring import STAND_FIELDS, summarize_scores


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("executable", type=Path, help="the hahlo binary")
    parser.add_argument("recording_directory", type=Path)
    arguments = parser.parse_args()

    results, truths = [], []
    truth_paths = sorted(arguments.recording_directory.glob("*/truth.json"))
    for path in truth_paths:
        inputs = ["--video", path.with_name("video.mp4"), "--motion", path.with_name("motion.json")]
        command = [arguments.executable.resolve(), "analyze", *inputs]
        process = subprocess.run(command, capture_output=True, text=True, check=False)
        if process.returncode:
            print(f"{path.parent.name}: refused: {process.stderr.strip()}", flush=True)
            continue
        result, truth = json.loads(process.stdout), json.loads(path.read_text())
        results.append(result)
        truths.append(truth)
        figures = ", ".join(f"{field} {result[field]:g}/{truth[field]:g}" for field in STAND_FIELDS)
        print(f"{path.parent.name}: {figures}", flush=True)
    if not results:
        parser.error(f"no recording in {arguments.recording_directory} gave a result")
    print(f"{len(results)} of {len(truth_paths)} recordings gave a result")
    print("\n".join(summarize_scores(results, truths)))


if __name__ == "__main__":
    main()
