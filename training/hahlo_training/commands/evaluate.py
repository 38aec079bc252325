"""Run `hahlo analyze` on rendered recordings and compare its results with their truth."""

import argparse
import json
from pathlib import Path

from hahlo_training.recordings.analysis import run_analysis
from hahlo_training.recordings.scoring import STAND_FIELDS, summarize_scores
from hahlo_training.recordings.transcoding import get_smear_options, transcode_recording


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("executable", type=Path, help="the hahlo binary")
    parser.add_argument("recording_directory", type=Path)
    parser.add_argument("--smear-deg", type=float, help="add a turning camera's motion blur")
    arguments = parser.parse_args()

    results, truths = [], []
    truth_paths = sorted(arguments.recording_directory.glob("*/truth.json"))
    for path in truth_paths:
        truth = json.loads(path.read_text())
        if arguments.smear_deg:
            options = get_smear_options(arguments.smear_deg, truth["horizontalFovDeg"])
            with transcode_recording(path.parent, options) as smeared:
                result = run_analysis(arguments.executable, smeared)
        else:
            result = run_analysis(arguments.executable, path.parent)
        if result:
            results.append(result)
            truths.append(truth)
            figures = [f"{field} {result[field]:g}/{truth[field]:g}" for field in STAND_FIELDS]
            print(f"{path.parent.name}: {', '.join(figures + result['warnings'])}", flush=True)
    if not results:
        parser.error(f"no recording in {arguments.recording_directory} gave a result")
    print(f"{len(results)} of {len(truth_paths)} recordings gave a result")
    print("\n".join(summarize_scores(results, truths)))


if __name__ == "__main__":
    main()
