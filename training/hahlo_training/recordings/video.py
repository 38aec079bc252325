"""Films a turn inside a panorama. The camera is on the turning axis, so there is no parallax."""

import subprocess
from pathlib import Path

import cv2
import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.recordings.motion import Turn

FRAME_WIDTH, FRAME_HEIGHT = 720, 1280
FRAME_RATE_HZ = 24
GRID_STEP = 16  # Rays are computed every GRID_STEP pixels and interpolated in between.


def project_frame(panorama: Array, pose_deg: Array, field_of_view_deg: float) -> Array:
    """Return one portrait frame. panorama has square pixels and is centred on the horizon."""
    pitch, roll = np.radians(pose_deg[1:])
    focal_length = FRAME_WIDTH / 2 / np.tan(np.radians(field_of_view_deg) / 2)
    x, y = np.meshgrid(
        *(
            np.arange(-GRID_STEP / 2, size + GRID_STEP, GRID_STEP) - size / 2
            for size in (FRAME_WIDTH, FRAME_HEIGHT)
        )
    )
    right, up = x * np.cos(roll) - y * np.sin(roll), -x * np.sin(roll) - y * np.cos(roll)
    forward = focal_length * np.cos(pitch) - up * np.sin(pitch)
    up = focal_length * np.sin(pitch) + up * np.cos(pitch)
    azimuths_deg = pose_deg[0] % 360 + np.degrees(np.arctan2(right, forward))
    elevations_deg = np.degrees(np.arctan2(up, np.hypot(right, forward)))

    pixels_per_deg = panorama.shape[1] / 360
    grids = (azimuths_deg * pixels_per_deg, len(panorama) / 2 - elevations_deg * pixels_per_deg)
    inner = np.s_[GRID_STEP:-GRID_STEP, GRID_STEP:-GRID_STEP]
    columns, rows = (
        cv2.resize((grid - 0.5).astype(np.float32), None, fx=GRID_STEP, fy=GRID_STEP)[inner]
        for grid in grids
    )
    return cv2.remap(panorama, columns, rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_WRAP)


def write_video(panorama: Array, turn: Turn, encoder_options: str, path: Path) -> None:
    blur_deg = abs(turn.angle_deg) / turn.duration_s * turn.exposure_s
    sigma = blur_deg * panorama.shape[1] / 360 / np.sqrt(12)
    panorama = cv2.GaussianBlur(panorama, (15, 1), sigma)
    command = (
        f"ffmpeg -v error -y -f rawvideo -pix_fmt rgb24 -s {FRAME_WIDTH}x{FRAME_HEIGHT} "
        f"-r {FRAME_RATE_HZ} -i - -c:v libx264 {encoder_options} -threads 1 -pix_fmt yuv420p "
        "-colorspace smpte170m -movflags +faststart"
    )
    with subprocess.Popen([*command.split(), path], stdin=subprocess.PIPE) as encoder:
        assert encoder.stdin is not None
        for index in range(round(turn.duration_s * FRAME_RATE_HZ)):
            pose_deg = turn.get_pose(index / FRAME_RATE_HZ)
            encoder.stdin.write(project_frame(panorama, pose_deg, turn.field_of_view_deg).data)
    if encoder.returncode:
        raise subprocess.CalledProcessError(encoder.returncode, command)
