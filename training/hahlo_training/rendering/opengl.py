"""Shader programs, vertex arrays and framebuffers."""

from contextlib import ExitStack
from pathlib import Path

import moderngl
import numpy as np

from hahlo_training.arrays import Array

SHADER_DIRECTORY = Path(__file__).parent / "shaders"


def compile_program(context: moderngl.Context, name: str) -> moderngl.Program:
    source = "".join((SHADER_DIRECTORY / f"{part}.glsl").read_text() for part in ("common", name))
    return context.program(
        vertex_shader=f"#version 330\n#define VERTEX_STAGE\n#define VARYING out\n{source}",
        fragment_shader=f"#version 330\n#define VARYING in\n{source}",
    )


def upload_quads(
    resources: ExitStack, program: moderngl.Program, attributes: tuple[str, ...], quads: Array
) -> moderngl.VertexArray:
    """Return a vertex array of six vertices for each quad, which resources releases."""
    indices = (4 * np.arange(len(quads))[:, None] + [0, 1, 2, 2, 1, 3]).astype(np.uint32)
    vertex_buffer, index_buffer = program.ctx.buffer(quads), program.ctx.buffer(indices)
    array = program.ctx.vertex_array(program, vertex_buffer, *attributes, index_buffer=index_buffer)
    for resource in (vertex_buffer, index_buffer, array):
        resources.callback(resource.release)
    return array


def read_pixels(framebuffer: moderngl.Framebuffer) -> Array:
    pixels = np.frombuffer(framebuffer.read(components=4), np.uint8)
    return pixels.reshape(framebuffer.height, framebuffer.width, 4)
