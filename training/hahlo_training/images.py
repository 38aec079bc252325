"""Image files and procedural noise."""

from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from hahlo_training.arrays import Array, Random


def read_image(path: Path, mode: str = "RGB") -> Array:
    return np.array(Image.open(path).convert(mode))


def resize_image(image: Array, width: int, height: int) -> Array:
    """Resize with area averaging when width shrinks, and bilinearly otherwise."""
    interpolation = cv2.INTER_AREA if width <= image.shape[1] else cv2.INTER_LINEAR
    return cv2.resize(image, (width, height), interpolation=interpolation)


def compress_image(image: Array, quality: int) -> Array:
    """Return image as it is after JPEG compression."""
    encoded = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, quality])[1]
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR))


def generate_noise(random: Random, size: int, exponent: float) -> Array:
    """Return tileable noise of unit variance whose amplitude falls as frequency ** -exponent."""
    frequency = np.hypot(np.fft.fftfreq(size)[:, None], np.fft.rfftfreq(size)) + 2 / size
    spectrum = np.fft.rfft2(random.standard_normal((size, size))) / frequency**exponent
    noise = np.fft.irfft2(spectrum)
    return ((noise - noise.mean()) / noise.std()).astype(np.float32)


def sample_tiled(tile: Array, position: Array, period: float) -> Array:
    """Look up position[..., :2] in a square tile that repeats every period units."""
    index = np.floor(position[..., :2] / period * len(tile)).astype(int) % len(tile)
    return tile[index[..., 1], index[..., 0]]
