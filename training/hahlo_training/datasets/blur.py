"""Defocus, and the horizontal smear of a camera that turns during its exposure."""

import cv2
import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.images import compress_image

# A turn of 35°/s, exposed for 1/30 s as in a dim forest.
MAX_SMEAR_DEG = 1.2
PHOTOGRAPH_SMEAR_SHARE = 0.4
LEVELS = np.linspace(0, 1, 256)

# These and restore_image mirror the server's deblur package.
MIN_RESTORED_SMEAR_DEG = 0.375
NOISE_FREQUENCY_PER_DEG = 15
KERNEL_RADIUS_IN_SMEARS = 3
MIN_LUMINANCE_RATIO = 0.2


def sample_smear(random: Random, *, is_photograph: bool) -> float:
    """Return a smear's length in degrees. Most are short, as in daylight."""
    if is_photograph and random.random() > PHOTOGRAPH_SMEAR_SHARE:
        return 0
    return MAX_SMEAR_DEG * random.random() ** 2.8


def create_box_kernel(length: float) -> Array:
    radius = int(length / 2 + 0.5)
    weights = np.clip(max(length, 1) / 2 + 0.5 - np.abs(np.arange(-radius, radius + 1)), 0, 1)
    return weights / weights.sum()


def blur_image(random: Random, image: Array, sigma_columns: float, smear_columns: float) -> Array:
    """Blur mostly in linear light as a sensor does, which widens whatever is bright."""
    sigma_columns = max(0.25, sigma_columns)
    defocus = cv2.getGaussianKernel(2 * int(2 * sigma_columns + 1) + 1, sigma_columns)
    horizontal = np.convolve(defocus.ravel(), create_box_kernel(smear_columns))
    vertical = cv2.getGaussianKernel(3, random.uniform(0.2, 0.8))
    if random.random() < 0.8:
        gamma = random.uniform(1.6, 2.5)
        # A clipped highlight is brighter than its level says, so it bleeds over a trunk's edge.
        luminances = LEVELS**gamma * np.interp(LEVELS, [0.96, 1], [1, random.uniform(1, 3)])
        linear = cv2.LUT(image, luminances.astype(np.float32) + 1e-6)
        blurred = cv2.sepFilter2D(linear, -1, horizontal, vertical)
        image = cv2.convertScaleAbs(cv2.pow(blurred, 1 / gamma), alpha=255)
    else:
        image = cv2.sepFilter2D(image, -1, horizontal, vertical)
    if random.random() < 0.3:
        amount = random.uniform(0.2, 1.2)
        image = cv2.addWeighted(image, 1 + amount, cv2.GaussianBlur(image, (5, 3), 0), -amount, 0)
    return image


def create_wiener_kernel(smear_deg: float, columns_per_deg: float) -> Array:
    radius = int(KERNEL_RADIUS_IN_SMEARS * smear_deg * columns_per_deg)
    frequencies = np.fft.rfftfreq(1024, 1 / columns_per_deg)
    response = np.sinc(frequencies * smear_deg)
    gains = response / (response**2 + (frequencies / NOISE_FREQUENCY_PER_DEG) ** 2)
    offsets = np.arange(-radius, radius + 1)
    kernel = np.fft.irfft(gains)[offsets] * np.cos(np.pi / 2 * offsets / (radius + 1))
    return kernel / kernel.sum()


def restore_image(random: Random, image: Array, smear_deg: float, columns_per_deg: float) -> Array:
    """Undo a long smear as the server does, which knows its length roughly and can overlook it."""
    estimated_deg = smear_deg * random.lognormal(0, 0.08)
    if estimated_deg < MIN_RESTORED_SMEAR_DEG or (smear_deg < 0.6 and random.random() < 0.3):
        return image
    # The filter amplifies the errors of a video's coarse chroma into coloured fringes.
    image = compress_image(image, int(random.integers(75, 99)))
    linear = cv2.LUT(image, np.arange(256, dtype=np.float32) ** 2)
    kernel = create_wiener_kernel(estimated_deg, columns_per_deg)
    restored = np.maximum(cv2.sepFilter2D(linear, -1, kernel, 1), MIN_LUMINANCE_RATIO * linear)
    return cv2.convertScaleAbs(cv2.sqrt(restored))
