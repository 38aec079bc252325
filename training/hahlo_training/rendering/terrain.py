"""Ground relief. World axes are east, north and up, in metres from the observer's feet."""

from dataclasses import dataclass

import numpy as np

from hahlo_training.arrays import Array, Random

WAVELENGTHS_M = np.array([90, 55, 30, 17, 9, 5, 3, 1.7])


@dataclass(frozen=True)
class Terrain:
    gradient: Array
    wave_vectors: Array
    phases: Array
    amplitudes_m: Array

    def get_positions(self, azimuth_rad: Array, distance_m: Array) -> Array:
        """Return the points on the ground at the given polar coordinates."""
        planar = np.stack([distance_m * np.sin(azimuth_rad), distance_m * np.cos(azimuth_rad)], -1)
        angles = (planar @ self.wave_vectors + self.phases).astype(np.float32)
        height = (np.sin(angles) - np.sin(self.phases)) @ self.amplitudes_m
        height += planar @ self.gradient / (1 + (distance_m / 90) ** 2)
        return np.concatenate([planar, height[..., None]], -1)


def generate_terrain(random: Random, max_slope: float) -> Terrain:
    directions = random.uniform(0, 2 * np.pi, len(WAVELENGTHS_M) + 1)
    unit_vectors = np.stack([np.sin(directions), np.cos(directions)])
    roughness = random.uniform(0.002, 0.02) * random.uniform(0.2, 1.5, len(WAVELENGTHS_M))
    return Terrain(
        gradient=unit_vectors[:, 0] * max_slope * random.random() ** 3,
        wave_vectors=unit_vectors[:, 1:] * 2 * np.pi / WAVELENGTHS_M,
        phases=random.uniform(0, 2 * np.pi, len(WAVELENGTHS_M)),
        amplitudes_m=roughness * WAVELENGTHS_M**0.85,
    )


def get_distances(positions: Array) -> Array:
    """Return horizontal distances from the turning axis."""
    return np.hypot(positions[..., 0], positions[..., 1])


def get_azimuths(positions: Array) -> Array:
    """Return bearings in degrees, clockwise from north, in [0, 360)."""
    return np.degrees(np.arctan2(positions[..., 0], positions[..., 1])) % 360
