"""Films a turn inside the depth layers of a scene, which give the video its parallax."""

import subprocess
from collections.abc import Iterator
from contextlib import ExitStack
from pathlib import Path

import cv2
import moderngl
import numpy as np
from scipy.spatial.transform import Rotation

from hahlo_training.arrays import Array
from hahlo_training.panorama import wrap_degrees
from hahlo_training.recordings.motion import Turn
from hahlo_training.rendering.layers import Layer
from hahlo_training.rendering.opengl import compile_program, read_pixels, upload_quads

FRAME_WIDTH, FRAME_HEIGHT = 720, 1280
FRAME_RATE_HZ = 24
FILMED_ELEVATION_DEG = 42
MAX_VISIBLE_AZIMUTH_DEG = 32  # From the camera axis, with room for a quad's width and for roll.
LAYER_TEXTURE_UNIT = 15  # The renderer's own textures stay bound to the first units.


def get_camera_matrix(pose_deg: Array, field_of_view_deg: float) -> Array:
    """Return the matrix from east, north and up to clip x, downward clip y and depth."""
    rotation = Rotation.from_euler("ZXY", pose_deg * [-1, 1, 1], degrees=True)
    right, forward, up = rotation.as_matrix().T
    scale = 1 / np.tan(np.radians(field_of_view_deg) / 2)
    return np.stack([scale * right, -scale * FRAME_WIDTH / FRAME_HEIGHT * up, forward])


def render_frames(context: moderngl.Context, layers: list[Layer], turn: Turn) -> Iterator[Array]:
    with ExitStack() as resources:
        program = compile_program(context, "layer")
        framebuffer = context.simple_framebuffer((FRAME_WIDTH, FRAME_HEIGHT))
        textures = [context.texture(layer.image.shape[1::-1], 4, layer.image) for layer in layers]
        for resource in (program, framebuffer, *textures):
            resources.callback(resource.release)
        program["max_elevation_deg"], program["layer"] = FILMED_ELEVATION_DEG, LAYER_TEXTURE_UNIT
        framebuffer.use()
        context.enable_only(moderngl.BLEND)
        context.blend_func = (moderngl.ONE, moderngl.ONE_MINUS_SRC_ALPHA)
        for index in range(round(turn.duration_s * FRAME_RATE_HZ)):
            pose_deg = turn.get_pose(index / FRAME_RATE_HZ)
            program["camera_position"] = turn.get_position(index / FRAME_RATE_HZ)
            program["camera_matrix"] = get_camera_matrix(pose_deg, turn.field_of_view_deg).T.ravel()
            framebuffer.clear()
            for layer, texture in zip(layers, textures, strict=True):
                texture.use(LAYER_TEXTURE_UNIT)
                draw_visible_quads(program, layer.quads, pose_deg[0])
            yield read_pixels(framebuffer)


def draw_visible_quads(program: moderngl.Program, quads: Array, heading_deg: float) -> None:
    is_visible = np.abs(wrap_degrees(quads[:, 0, 0] - heading_deg)) < MAX_VISIBLE_AZIMUTH_DEG
    if is_visible.any():
        with ExitStack() as resources:
            upload_quads(resources, program, ("in_polar",), quads[is_visible]).render()


def write_video(frames: Iterator[Array], turn: Turn, encoder_options: str, path: Path) -> None:
    blur_deg = abs(turn.angle_deg) / turn.duration_s * turn.exposure_s
    sigma = blur_deg * FRAME_WIDTH / turn.field_of_view_deg / np.sqrt(12)
    command = (
        f"ffmpeg -v error -y -f rawvideo -pix_fmt rgb0 -s {FRAME_WIDTH}x{FRAME_HEIGHT} "
        f"-r {FRAME_RATE_HZ} -i - -c:v libx264 {encoder_options} -threads 1 -pix_fmt yuv420p "
        "-colorspace smpte170m -movflags +faststart"
    )
    with subprocess.Popen([*command.split(), path], stdin=subprocess.PIPE) as encoder:
        assert encoder.stdin is not None
        for frame in frames:
            encoder.stdin.write(cv2.GaussianBlur(frame, (0, 1), sigma).data)
    if encoder.returncode:
        raise subprocess.CalledProcessError(encoder.returncode, command)
