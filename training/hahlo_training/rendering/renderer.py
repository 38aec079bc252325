"""Rasterizes a scene with OpenGL, painting stems and cards from far to near."""

from contextlib import ExitStack
from itertools import pairwise

import moderngl
import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.images import generate_noise
from hahlo_training.rendering.layers import Layer, create_cylinder
from hahlo_training.rendering.lighting import SHADOW_MAP_PERIOD_M, SKY_MAX_ELEVATION_DEG
from hahlo_training.rendering.meshes import (
    build_card_quads,
    build_ground_mesh,
    build_stem_quads,
    split_grid,
)
from hahlo_training.rendering.opengl import compile_program, read_pixels, upload_quads
from hahlo_training.rendering.scene import Scene
from hahlo_training.rendering.sprites import MEAN_LEVEL
from hahlo_training.rendering.textures import Textures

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
SKY_QUADS = split_grid(
    np.array(
        [
            [
                [360 * u, SKY_MAX_ELEVATION_DEG * (1 - 2 * v), 190, u, v]
                for u in np.linspace(0, 1, 91)
            ]
            for v in np.linspace(0, 1, 19)
        ]
    )
)
# Stems and cards need different programs, so they alternate in shells of similar distance.
SHELL_DISTANCES_M = np.r_[np.geomspace(200, 1, 220), 0]
# The first layer holds all that is beyond 64 m, and each of the others a distance ratio of 1.1.
# A trunk moves with its layer, so its parallax errs by up to 5%.
LAYER_SHELL_INDICES = (0, *range(48, len(SHELL_DISTANCES_M), 4))
COVERAGE_SIZE = (2160, 128)

# Each program's vertex array, with the distances of its quads.
Meshes = dict[str, tuple[moderngl.VertexArray, Array]]


class Renderer:
    def __init__(
        self, textures: Textures, columns_per_deg: int, rows_per_deg: int, max_elevation_deg: int
    ) -> None:
        self.max_elevation_deg = max_elevation_deg
        size = (360 * columns_per_deg, 2 * max_elevation_deg * rows_per_deg)
        self.context = moderngl.create_context(standalone=True, backend="egl")
        self.framebuffer = self.context.simple_framebuffer(size)
        self.coverage_framebuffer = self.context.simple_framebuffer(COVERAGE_SIZE)
        self.programs = {name: compile_program(self.context, name) for name in ATTRIBUTES}
        self.bound_textures: dict[str, moderngl.Texture | moderngl.TextureArray] = {}
        random = np.random.default_rng(0)
        noise = np.dstack([generate_noise(random, 256, 1.2) for _ in range(3)])
        self._set_texture("noise", np.clip(128 + 42 * noise, 0, 255).astype(np.uint8))
        self._set_texture("barks", textures.barks)
        self._set_texture("sprites", textures.sprites)

    def render_scene(self, scene: Scene) -> tuple[Array, Array]:
        """Return the RGB panorama and the share of each pixel (0-255) that shows a stem."""
        with ExitStack() as resources:
            self._draw_background(resources, scene, adds_alpha=False)
            meshes = self._upload_meshes(resources, scene)
            self._draw_shells(meshes, SHELL_DISTANCES_M, alpha_sources={"stem"})
            image = read_pixels(self.framebuffer)
        return image[..., :3].copy(), image[..., 3].copy()

    def render_coverages(self, scene: Scene, distances_m: Array) -> list[Array]:
        """Return the opacity (0-255) of the stems and cards nearer than each ascending distance."""
        coverages = []
        with ExitStack() as resources:
            self.coverage_framebuffer.use()
            self.coverage_framebuffer.clear()
            self.context.enable_only(moderngl.BLEND)
            self._set_scene_inputs(scene)
            meshes = self._upload_meshes(resources, scene)
            for near_m, far_m in pairwise([0, *distances_m]):
                self._draw_shells(meshes, np.array([far_m, near_m]), {"card", "stem"})
                coverages.append(read_pixels(self.coverage_framebuffer)[..., 3].copy())
        return coverages

    def render_layers(self, scene: Scene) -> list[Layer]:
        """Return the sky and ground, and then the stems and cards in layers from far to near."""
        with ExitStack() as resources:
            self._draw_background(resources, scene, adds_alpha=True)
            background_quads = np.r_[SKY_QUADS[..., :3], build_ground_mesh(scene)[::-1, :, :3]]
            layers = [Layer(read_pixels(self.framebuffer), background_quads)]
            meshes = self._upload_meshes(resources, scene)
            for start, end in pairwise(LAYER_SHELL_INDICES):
                self.framebuffer.clear()  # The depth mask keeps the ground's depth.
                self._draw_shells(meshes, SHELL_DISTANCES_M[start : end + 1], {"card", "stem"})
                distance_m = 2 / (1 / SHELL_DISTANCES_M[start] + 1 / SHELL_DISTANCES_M[end - 1])
                layers.append(create_cylinder(read_pixels(self.framebuffer), distance_m))
        return layers

    def _draw_background(self, resources: ExitStack, scene: Scene, *, adds_alpha: bool) -> None:
        self._set_scene_inputs(scene)
        self.framebuffer.depth_mask = True
        self.framebuffer.use()
        self.framebuffer.clear()
        self.context.enable_only(moderngl.DEPTH_TEST | moderngl.BLEND)
        self._set_blending(adds_alpha=adds_alpha)
        self._upload_quads(resources, "ground", build_ground_mesh(scene)).render()
        self._upload_quads(resources, "sky", SKY_QUADS).render()
        self.framebuffer.depth_mask = False
        self.framebuffer.use()

    def _upload_meshes(self, resources: ExitStack, scene: Scene) -> Meshes:
        return {
            name: (self._upload_quads(resources, name, quads.vertices), quads.distances_m)
            for name, quads in (
                ("card", build_card_quads(scene, self.max_elevation_deg)),
                ("stem", build_stem_quads(scene, self.max_elevation_deg)),
            )
        }

    def _draw_shells(self, meshes: Meshes, boundaries_m: Array, alpha_sources: set[str]) -> None:
        offsets = {
            name: 6 * np.searchsorted(-distances_m, -boundaries_m)
            for name, (_, distances_m) in meshes.items()
        }
        for shell_index in range(len(boundaries_m) - 1):
            for name, (array, _) in meshes.items():
                first, end = offsets[name][shell_index : shell_index + 2].tolist()
                if end > first:
                    self._set_blending(adds_alpha=name in alpha_sources)
                    array.render(vertices=end - first, first=first)

    def _set_blending(self, *, adds_alpha: bool) -> None:
        """Blend premultiplied colours."""
        remainder = moderngl.ONE_MINUS_SRC_ALPHA
        alpha_factor = moderngl.ONE if adds_alpha else moderngl.ZERO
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
        return upload_quads(resources, self.programs[name], ATTRIBUTES[name], quads)
