"""Distortions of RGB bytes: bark plates, occluders, and a camera's colour, blur and noise."""

import cv2
import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.datasets.blur import LEVELS, blur_image, restore_image, sample_smear
from hahlo_training.images import compress_image
from hahlo_training.panorama import OTHER_BROADLEAF, PINE

MOTTLED_SPECIES = (PINE, OTHER_BROADLEAF)
LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114])
MAX_DEFOCUS_DEG = 0.09
NOISE = np.random.default_rng(0).integers(256, size=(512, 512, 1), dtype=np.uint8).repeat(3, 2)


def mottle_bark(random: Random, image: Array, coarse_mask: Array) -> Array:
    """Add the light and dark plates and lichens that real bark shows even at a distance."""
    size = image.shape[1::-1]
    noise_shape = (int(size[1] / random.uniform(1.5, 3.5)), int(size[0] / random.uniform(4, 9)))
    noise = cv2.resize(random.standard_normal(noise_shape, np.float32), size)
    gains = 100 + random.uniform(8, 24) * noise * cv2.resize(coarse_mask.astype(np.float32), size)
    return cv2.multiply(image, cv2.merge([cv2.convertScaleAbs(gains)] * 3), scale=0.01)


def add_occluders(random: Random, image: Array, photograph: Array) -> Array:
    """Hide patches of image behind photograph, transposed so that its trunks become branches."""
    row_count, column_count = image.shape[:2]
    left = random.integers(photograph.shape[1] // 2)
    occluder = cv2.transpose(photograph[:column_count, left : left + row_count])
    occluder = cv2.convertScaleAbs(occluder, alpha=cv2.mean(image)[1] / (cv2.mean(occluder)[1] + 1))
    coarse, fine = (
        cv2.resize(random.standard_normal(shape, np.float32), (column_count, row_count))
        for shape in ((9, 1 + column_count // 64), (96, column_count // 8))
    )
    opacity = np.clip(3 * (coarse + 0.5 * fine - random.uniform(0, 0.7)), 0, 1)
    return cv2.blendLinear(occluder, image, opacity, 1 - opacity)


def draw_post(random: Random, image: Array, column: float, width: float) -> None:
    """Draw a painted post or pipe that ends near the horizon, sometimes with a sign on it."""
    horizon = len(image) / 2
    bottom = horizon * random.uniform(1.2, 1.9)
    top = horizon + (bottom - horizon) * random.uniform(-0.7, 0.25)
    parts = [(top, bottom, width)]
    if random.random() < 0.4:
        end = top + (bottom - top) * random.uniform(0.1, 0.5)
        parts.append((top, end, width * random.uniform(1, 3)))
    for start, end, part_width in parts:
        first, last = (max(0, round(column + side * part_width / 2)) for side in (-1, 1))
        area = image[int(start) : int(end), first:last]
        color = random.uniform(40, 240) * random.lognormal(0, random.choice([0.04, 0.12, 0.5]), 3)
        shading = 1 + random.normal(0, 0.2) * np.linspace(-1, 1, area.shape[1])[:, None]
        area[:] = np.clip(color * shading, 0, 255)


def distort_colors(random: Random, image: Array, vividness: float) -> Array:
    saturation = vividness * np.clip(random.normal(1, 0.28), 0.25, 1.7)
    matrix = saturation * np.eye(3) + (1 - saturation) * LUMA_WEIGHTS
    cast = random.normal(0.02, 0.055) * np.array([1, 0, -1.3]) + random.normal(0, 0.02, 3)
    exposure = (95 / (cv2.mean(image)[1] + 5)) ** 0.5 * random.lognormal(0, 0.25)
    matrix *= np.exp(cast * random.choice([1, 1, 1.5, 3.5]))[:, None] * exposure
    shading = 100 * random.lognormal(0, random.uniform(0, 0.3), (7, 3, 1))
    gains = cv2.resize(np.minimum(shading, 255).astype(np.uint8).repeat(3, 2), image.shape[1::-1])
    haze = 0.3 * random.random() ** 5
    tones = 0.4 * (LEVELS / 0.4) ** (np.sqrt(vividness) * random.lognormal(0.05, 0.2))
    curve = 255 * np.minimum(tones * (1 - haze) + 0.7 * haze, 1)
    shaded = cv2.multiply(cv2.transform(image, matrix), gains, scale=0.01)
    return cv2.LUT(shaded, curve.astype(np.uint8))


def augment_image(
    random: Random, image: Array, columns_per_deg: float, *, is_photograph: bool
) -> Array:
    """Compared with phone video, the photographs are soft and dull, and renders sharp and vivid."""
    row_count, column_count = image.shape[:2]
    image = distort_colors(random, image, 1.2 if is_photograph else 0.8)
    defocus_deg = 0 if is_photograph else MAX_DEFOCUS_DEG * random.random() ** 1.5
    smear_deg = sample_smear(random, is_photograph=is_photograph)
    image = blur_image(random, image, columns_per_deg * defocus_deg, columns_per_deg * smear_deg)
    if random.random() < 0.25:
        image = cv2.medianBlur(image, 3)  # Video codecs erase faint texture and keep edges.
    top, left = random.integers(128, size=2)
    noise_gain = 0.06 * random.random() ** 2
    noise = NOISE[top : top + row_count, left : left + column_count]
    image = cv2.addWeighted(image, 1, noise, noise_gain, -128 * noise_gain)
    image = restore_image(random, image, smear_deg, columns_per_deg)
    if random.random() < 0.5:
        image = compress_image(image, int(random.integers(35, 95)))
    # A narrow lens or a tilted phone leaves the top or the bottom of the panorama black.
    top, bottom = (row_count * np.maximum(random.normal(-0.03, 0.07, 2), 0)).astype(int)
    image[:top] = image[row_count - bottom :] = 0
    return image
