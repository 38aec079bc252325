"""Quads in panorama space. Every vertex starts with azimuth, elevation and distance."""

from dataclasses import dataclass

import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.panorama import wrap_degrees
from hahlo_training.rendering.scene import Scene
from hahlo_training.rendering.sprites import MEAN_LEVEL
from hahlo_training.rendering.terrain import get_azimuths, get_distances

NEAR_RING_HEIGHTS_M = np.r_[-0.3, 0:0.6:0.1, 0.7:4:0.3, 4.5:12:0.8, 13:42:3]
FAR_RING_HEIGHTS_M = np.array([-0.3, 0.5, 1.3, 4, 8, 14, 42])
NEAR_STEM_WIDTH_RAD = 0.008
STEM_MARGIN_DEG = 0.08  # Room for the anti-aliased edge.
MIN_CARD_DISTANCE_M = 1.1


@dataclass(frozen=True)
class Quads:
    vertices: Array  # Shape (quad, 4, attribute), each quad in triangle strip order.
    distances_m: Array  # Descending: the painting order.


def sort_quads(vertices: Array, distances_m: Array, max_elevation_deg: float) -> Quads:
    """Cull quads above the view, repeat those that cross north, and order them far to near."""
    indices = np.flatnonzero(vertices[..., 1].min(axis=1) < max_elevation_deg)
    before_start = indices[vertices[indices, :, 0].min(axis=1) < 0]
    after_end = indices[vertices[indices, :, 0].max(axis=1) > 360]
    shifts = np.repeat([0, 360, -360], [len(indices), len(before_start), len(after_end)])
    indices = np.r_[indices, before_start, after_end]
    order = np.argsort(-distances_m[indices], kind="stable")
    ordered = vertices[indices[order]]
    ordered[..., 0] += shifts[order, None]
    return Quads(ordered, distances_m[indices[order]])


def split_grid(grid: Array) -> Array:
    """Turn vertices of shape (..., row, column, attribute) into quads."""
    grid = grid.astype(np.float32)
    corners = [grid[..., :-1, :-1, :], grid[..., :-1, 1:, :], grid[..., 1:, :-1, :]]
    return np.stack([*corners, grid[..., 1:, 1:, :]], -2).reshape(-1, 4, grid.shape[-1])


def build_ground_mesh(scene: Scene) -> Array:
    azimuths, distances = np.meshgrid(np.linspace(0, 360, 241), np.geomspace(0.7, 130, 90))
    positions = scene.terrain.get_positions(np.radians(azimuths), distances)
    return split_grid(np.dstack([azimuths, scene.get_elevations(positions), distances, positions]))


def build_stem_ribbons(scene: Scene, indices: Array, ring_heights_m: Array) -> tuple[Array, Array]:
    stand = scene.stand
    heights_m = np.minimum(ring_heights_m, stand.heights_m[indices, None])
    centres = stand.get_centres(indices[:, None], heights_m)
    radii_m = stand.get_diameters(indices[:, None], heights_m) / 2
    distances_m = get_distances(centres)
    half_widths_deg = np.degrees(np.arcsin(np.minimum(radii_m / distances_m, 0.9)))
    base_azimuths = get_azimuths(stand.positions[indices, None])
    azimuths = base_azimuths + wrap_degrees(get_azimuths(centres) - base_azimuths)
    across = (1.1 + STEM_MARGIN_DEG / half_widths_deg)[..., None] * [-1, 1]

    grid = np.empty((*across.shape, 7 + scene.barks.shape[1]), np.float32)
    grid[..., 0] = azimuths[..., None] + across * half_widths_deg[..., None]
    grid[..., 1] = scene.get_elevations(centres)[..., None]
    grid[..., 2] = (distances_m - radii_m)[..., None]
    grid[..., 3] = across * radii_m[..., None]
    grid[..., 4:7] = np.stack([radii_m, heights_m, centres[..., 2]], -1)[:, :, None]
    grid[..., 7:] = scene.barks[indices, None, None]
    has_area = (np.diff(heights_m) > 0).ravel()
    quad_distances_m = np.repeat(get_distances(stand.positions[indices]), len(ring_heights_m) - 1)
    return split_grid(grid)[has_area], quad_distances_m[has_area]


def build_stem_quads(scene: Scene, max_elevation_deg: float) -> Quads:
    is_near = scene.stand.diameters_m / get_distances(scene.stand.positions) > NEAR_STEM_WIDTH_RAD
    near = build_stem_ribbons(scene, np.flatnonzero(is_near), NEAR_RING_HEIGHTS_M)
    far = build_stem_ribbons(scene, np.flatnonzero(~is_near), FAR_RING_HEIGHTS_M)
    return sort_quads(np.r_[near[0], far[0]], np.r_[near[1], far[1]], max_elevation_deg)


def build_card_quads(scene: Scene, max_elevation_deg: float) -> Quads:
    cards, lighting = scene.cards, scene.lighting
    centres = cards["root"] + cards["axis"] / 2
    is_kept = get_distances(centres) > MIN_CARD_DISTANCE_M + get_distances(cards["axis"])
    cards, centres = cards[is_kept], centres[is_kept]
    camera = np.array([0, 0, scene.conditions.camera_height_m], np.float32)
    sides = np.cross(cards["axis"], centres - camera)
    sides *= np.where(sides[:, 2:] > 0, -1, 1) / np.linalg.norm(sides, axis=1, keepdims=True)
    sides *= cards["width_m"][:, None]
    along, across = np.array([[0, 0, 1, 1], [0, 1, 0, 1]], np.float32)[..., None]
    corners = cards["root"][:, None] + along * cards["axis"][:, None]
    corners += (across - 0.5) * sides[:, None]

    sunlight = 0.6 * lighting.get_sunlit_shares(centres)[:, None] * lighting.sun_irradiance
    colors = cards["color"] / MEAN_LEVEL * np.sqrt(lighting.ambient_irradiance + sunlight)
    azimuths = get_azimuths(centres)[:, None]
    vertices = np.empty((len(cards), 4, 9), np.float32)
    vertices[..., 0] = azimuths + wrap_degrees(get_azimuths(corners) - azimuths)
    vertices[..., 1] = scene.get_elevations(corners)
    vertices[..., 2] = get_distances(corners)
    vertices[..., 3:5] = np.c_[along, across]
    vertices[..., 5] = cards["layer"][:, None]
    vertices[..., 6:] = colors[:, None] * (0.66 + 0.55 * along)
    return sort_quads(vertices, get_distances(centres), max_elevation_deg)
