"""Print the basal area of each recording, and of its transcodes to other kinds of phone file."""

import argparse
from pathlib import Path

from hahlo_training.recordings.analysis import run_analysis
from hahlo_training.recordings.transcoding import TRANSCODE_OPTIONS, transcode_recording


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("executable", type=Path, help="the hahlo binary")
    parser.add_argument("directories", type=Path, nargs="+", help="one for each recording")
    arguments = parser.parse_args()

    for directory in arguments.directories:
        results = {"original": run_analysis(arguments.executable, directory)}
        for name, options in TRANSCODE_OPTIONS.items():
            with transcode_recording(directory, options) as transcoded:
                results[name] = run_analysis(arguments.executable, transcoded)
        areas = {name: result["basalAreaM2Ha"] for name, result in results.items() if result}
        spread = max(areas.values(), default=0) - min(areas.values(), default=0)
        figures = ", ".join(f"{name} {area:g}" for name, area in areas.items())
        print(f"{directory.name}: spread {spread:g} m²/ha: {figures}", flush=True)


if __name__ == "__main__":
    main()
