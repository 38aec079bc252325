"""Sun, sky, canopy shade and fog. Colours are gamma-encoded; irradiances are linear."""

from dataclasses import dataclass

import cv2
import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.images import generate_noise, resize_image, sample_tiled
from hahlo_training.rendering.conditions import Conditions
from hahlo_training.rendering.stand import Stand
from hahlo_training.rendering.terrain import get_distances

SHADOW_MAP_SIZE = 1024
SHADOW_MAP_PERIOD_M = 48.0
SKY_MAX_ELEVATION_DEG = 45


@dataclass(frozen=True)
class Lighting:
    sun_direction: Array
    sun_irradiance: Array
    ambient_irradiance: Array
    fog_color: Array
    shadow_map: Array  # Sunlit share under the crowns, and under both crowns and stems.
    sky: Array

    def get_sunlit_shares(self, positions: Array) -> Array:
        projected = positions - positions[..., 2:] * self.sun_direction / self.sun_direction[2]
        centred = projected + SHADOW_MAP_PERIOD_M / 2
        return sample_tiled(self.shadow_map[..., 0], centred, SHADOW_MAP_PERIOD_M) / 255


def vary_colors(random: Random, colors: Array, deviation: float) -> Array:
    """Scale the brightness of each colour by about deviation, and its channels by less."""
    brightness = random.normal(0, deviation, (*colors.shape[:-1], 1))
    return colors * np.exp(brightness + random.normal(0, 0.25 * deviation, colors.shape))


def draw_shadow_map(random: Random, stand: Stand, sun_direction: Array) -> Array:
    noise = generate_noise(random, 512, random.uniform(1.1, 1.7)) + random.uniform(-0.9, 0.6)
    noise = resize_image(noise, SHADOW_MAP_SIZE, SHADOW_MAP_SIZE) * random.uniform(1.5, 6)
    crowns = (255 * np.clip(0.5 + noise, 0, 1)).astype(np.uint8)
    stems = crowns.copy()
    scale = SHADOW_MAP_SIZE / SHADOW_MAP_PERIOD_M
    for index in np.flatnonzero((get_distances(stand.positions) < 30) & (stand.diameters_m > 0.06)):
        start = stand.positions[index, :2] * scale + SHADOW_MAP_SIZE / 2
        end = start - sun_direction[:2] / sun_direction[2] * stand.heights_m[index] * 0.6 * scale
        thickness = max(1, int(stand.diameters_m[index] * scale))
        cv2.line(stems, start.astype(int).tolist(), end.astype(int).tolist(), (0,), thickness)
    return np.dstack([crowns, cv2.blur(stems, (3, 3))])


def draw_sky(random: Random, conditions: Conditions, fog_color: Array) -> Array:
    """Return clouds and a distant tree line, for elevations within SKY_MAX_ELEVATION_DEG."""
    elevation = np.linspace(SKY_MAX_ELEVATION_DEG, -SKY_MAX_ELEVATION_DEG, 256)[:, None, None]
    noise = np.tile(generate_noise(random, 256, 1.8), 4)[..., None]
    blueness = np.clip(elevation / 30 + 0.3 * noise, 0, 1) * random.uniform(0.3, 1)
    blueness *= conditions.sun_strength > 0
    sky = random.uniform(0.88, 1.08) * (1 - blueness * np.array([0.52, 0.32, 0.04]))
    detail = np.tile(generate_noise(random, 256, 0.6), 4)[..., None]
    forest = vary_colors(random, np.array([0.22, 0.27, 0.19]), 0.3) * (1 + 0.25 * detail)
    coverage = np.clip((random.uniform(0, 14) - elevation + noise + 2 * detail) / 3, 0, 1)
    color = sky + (forest - sky) * coverage
    color = fog_color + (color - fog_color) * np.exp(-90 / conditions.visibility_m)
    return (255 * np.clip(color, 0, 1)).astype(np.uint8)


def generate_lighting(random: Random, conditions: Conditions, stand: Stand) -> Lighting:
    azimuth, elevation = random.uniform(0, 2 * np.pi), np.radians(random.uniform(14, 55))
    sun_direction = np.cos(elevation) * np.array([np.sin(azimuth), np.cos(azimuth), 0])
    sun_direction[2] = np.sin(elevation)
    warmth = random.uniform(0.3, 1.9)
    ambient = np.exp(random.normal(0, 0.3) * conditions.variation)
    ambient /= 1 + 0.15 * conditions.sun_strength
    fog_color = vary_colors(random, np.array([0.76, 0.8, 0.78]), 0.11 * conditions.variation)
    return Lighting(
        sun_direction=sun_direction,
        sun_irradiance=conditions.sun_strength * np.array([1.1, 0.95, 0.66]) ** warmth,
        ambient_irradiance=ambient * np.array([0.96, 1, 0.98]),
        fog_color=fog_color,
        shadow_map=draw_shadow_map(random, stand, sun_direction),
        sky=draw_sky(random, conditions, fog_color),
    )
