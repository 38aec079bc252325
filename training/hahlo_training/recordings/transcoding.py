"""Copies of a recording as other phones, or the same phone in dimmer light, would have made it."""

import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from hahlo_training.recordings.video import FRAME_WIDTH

H264_OPTIONS = "-c:v libx264 -preset superfast -crf 21 -pix_fmt yuv420p"
HEVC_OPTIONS = "-c:v libx265 -preset ultrafast -x265-params log-level=error -crf 22"
# ffmpeg's output options for each kind of phone file.
TRANSCODE_OPTIONS = {
    "10-bit HEVC in MOV": f"{HEVC_OPTIONS} -pix_fmt yuv420p10le -f mov",
    "720p at 60 fps": f"{H264_OPTIONS} -vf scale=720:-2,fps=60",
    "variable frame rate": f"{H264_OPTIONS} -vf select=mod(n\\,7) -fps_mode vfr",
    "1440p": f"{H264_OPTIONS} -vf scale=1440:-2",
}
GAMMA = 2.2


def get_smear_options(smear_deg: float, field_of_view_deg: float) -> str:
    """Return the options that average each row over smear_deg, in linear light."""
    tap_count = 2 * round(smear_deg / field_of_view_deg * FRAME_WIDTH / 2) + 1
    decode, encode = (
        "lutrgb=" + ":".join(f"{channel}=gammaval({exponent})" for channel in "rgb")
        for exponent in (GAMMA, 1 / GAMMA)
    )
    kernel = "|".join(["1"] * tap_count)
    smear = "convolution=" + ":".join(f"{plane}m={kernel}:{plane}mode=row" for plane in range(3))
    return f"{H264_OPTIONS} -vf scale={FRAME_WIDTH}:-2,format=gbrp16le,{decode},{smear},{encode}"


@contextmanager
def transcode_recording(directory: Path, options: str) -> Iterator[Path]:
    """Yield a temporary recording whose video ffmpeg has encoded with options."""
    with TemporaryDirectory() as parent:
        target = Path(parent) / directory.name
        target.mkdir()
        shutil.copyfile(directory / "motion.json", target / "motion.json")
        source, output = (path.resolve() / "video.mp4" for path in (directory, target))
        subprocess.run(
            ["ffmpeg", "-v", "error", "-i", source, *options.split(), output], check=True
        )
        yield target
