"""Rasterizes a scene with OpenGL, painting stems and cards from far to near."""

from contextlib import ExitStack
from pathlib import Path

import moderngl
import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.images import generate_noise
from hahlo_training.rendering.lighting import SHADOW_MAP_PERIOD_M, SKY_MAX_ELEVATION_DEG
from hahlo_training.rendering.meshes import build_card_quads, build_ground_mesh, build_stem_quads
from hahlo_training.rendering.scene import Scene
from hahlo_training.rendering.sprites import MEAN_LEVEL
from hahlo_training.rendering.textures import Textures

SHADER_DIRECTORY = Path(__file__).parent / "shaders"
ATTRIBUTES = {
    "sky": ("in_polar", "in_uv"),
    "ground": ("in_polar", "in_position"),
    "card": ("in_polar", "in_uv", "in_tint"),
    "stem": (
        "in_polar",
        "in_shape",
        "in_lower",
        "in_upper",
        "in_patches",
        "in_mapping",
        "in_knots",
    ),
}
SKY_QUAD = np.array(
    [[[360 * u, SKY_MAX_ELEVATION_DEG * (1 - 2 * v), 190, u, v] for u in (0, 1) for v in (0, 1)]],
    np.float32,
)
# Stems and cards need different programs, so they alternate in shells of similar distance.
SHELL_DISTANCES_M = np.r_[np.geomspace(200, 1, 220), 0]


class Renderer:
    def __init__(
        self, textures: Textures, columns_per_deg: int, rows_per_deg: int, max_elevation_deg: int
    ) -> None:
        self.max_elevation_deg = max_elevation_deg
        self.size = (360 * columns_per_deg, 2 * max_elevation_deg * rows_per_deg)
        self.context = moderngl.create_context(standalone=True, backend="egl")
        self.framebuffer = self.context.simple_framebuffer(self.size)
        self.programs = {name: self._compile_program(name) for name in ATTRIBUTES}
        self.bound_textures: dict[str, moderngl.Texture | moderngl.TextureArray] = {}
        random = np.random.default_rng(0)
        noise = np.dstack([generate_noise(random, 256, 1.2) for _ in range(3)])
        self._set_texture("noise", np.clip(128 + 42 * noise, 0, 255).astype(np.uint8))
        self._set_texture("barks", textures.barks)
        self._set_texture("sprites", textures.sprites)

    def render_scene(self, scene: Scene) -> tuple[Array, Array]:
        """Return the RGB panorama and the share of each pixel (0-255) that shows a stem."""
        self._set_scene_inputs(scene)
        self.framebuffer.depth_mask = True
        self.framebuffer.use()
        self.framebuffer.clear()
        self.context.enable(moderngl.DEPTH_TEST | moderngl.BLEND)
        layers = {
            "card": build_card_quads(scene, self.max_elevation_deg),
            "stem": build_stem_quads(scene, self.max_elevation_deg),
        }
        with ExitStack() as resources:
            self._set_blending(is_stem=False)
            self._upload_quads(resources, "ground", build_ground_mesh(scene)).render()
            self._upload_quads(resources, "sky", SKY_QUAD).render()
            self.framebuffer.depth_mask = False
            self.framebuffer.use()
            arrays, offsets = {}, {}
            for name, quads in layers.items():
                arrays[name] = self._upload_quads(resources, name, quads.vertices)
                offsets[name] = 6 * np.searchsorted(-quads.distances_m, -SHELL_DISTANCES_M)
            for shell_index in range(len(SHELL_DISTANCES_M) - 1):
                for name, array in arrays.items():
                    first, end = offsets[name][shell_index : shell_index + 2].tolist()
                    if end > first:
                        self._set_blending(is_stem=name == "stem")
                        array.render(vertices=end - first, first=first)
            pixels = np.frombuffer(self.framebuffer.read(components=4), np.uint8)
        image = pixels.reshape(self.size[1], self.size[0], 4)
        return image[..., :3].copy(), image[..., 3].copy()

    def _compile_program(self, name: str) -> moderngl.Program:
        source = "".join(
            (SHADER_DIRECTORY / f"{part}.glsl").read_text() for part in ("common", name)
        )
        return self.context.program(
            vertex_shader=f"#version 330\n#define VERTEX_STAGE\n#define VARYING out\n{source}",
            fragment_shader=f"#version 330\n#define VARYING in\n{source}",
        )

    def _set_blending(self, *, is_stem: bool) -> None:
        """Blend premultiplied colours. Only stems add to the alpha channel."""
        remainder = moderngl.ONE_MINUS_SRC_ALPHA
        alpha_factor = moderngl.ONE if is_stem else moderngl.ZERO
        self.context.blend_func = (moderngl.ONE, remainder, alpha_factor, remainder)

    def _set_uniform(self, name: str, value: float | tuple[float, ...]) -> None:
        for program in self.programs.values():
            if name in program:
                program[name] = value

    def _set_texture(self, name: str, image: Array) -> None:
        if name in self.bound_textures:
            self.bound_textures[name].release()
        create = self.context.texture_array if image.ndim == 4 else self.context.texture
        texture = create(image.shape[-2::-1], image.shape[-1], image.tobytes())
        texture.build_mipmaps()
        texture.filter = (moderngl.LINEAR_MIPMAP_NEAREST, moderngl.LINEAR)
        texture.repeat_x = texture.repeat_y = name != "sprites"
        self.bound_textures[name] = texture
        unit = list(self.bound_textures).index(name)
        texture.use(unit)
        self._set_uniform(name, unit)

    def _set_scene_inputs(self, scene: Scene) -> None:
        lighting = scene.lighting
        self._set_texture("sky", lighting.sky)
        self._set_texture("shadow_map", lighting.shadow_map)
        self._set_texture("first_tile", scene.ground_tiles[0])
        self._set_texture("second_tile", scene.ground_tiles[1])
        self._set_texture("photograph", scene.photographed_ground)
        self._set_uniform("photograph_weight", float(scene.conditions.has_photographed_ground))
        self._set_uniform("max_elevation_deg", self.max_elevation_deg)
        self._set_uniform("mean_level", MEAN_LEVEL)
        self._set_uniform("shadow_map_period_m", SHADOW_MAP_PERIOD_M)
        self._set_uniform("visibility_m", scene.conditions.visibility_m)
        self._set_uniform("fog_color", tuple(lighting.fog_color))
        self._set_uniform("sun_direction", tuple(lighting.sun_direction))
        self._set_uniform("sun_irradiance", tuple(lighting.sun_irradiance))
        self._set_uniform("ambient_irradiance", tuple(lighting.ambient_irradiance))

    def _upload_quads(self, resources: ExitStack, name: str, quads: Array) -> moderngl.VertexArray:
        indices = (4 * np.arange(len(quads))[:, None] + [0, 1, 2, 2, 1, 3]).astype(np.uint32)
        vertex_buffer, index_buffer = self.context.buffer(quads), self.context.buffer(indices)
        array = self.context.vertex_array(
            self.programs[name], vertex_buffer, *ATTRIBUTES[name], index_buffer=index_buffer
        )
        for resource in (vertex_buffer, index_buffer, array):
            resources.callback(resource.release)
        return array
