"""Cards: sprites that rotate about their own axis to face the observer."""

import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.rendering.sprites import VARIANT_COUNT

CARD_DTYPE = np.dtype(
    [("root", "f4", 3), ("axis", "f4", 3), ("width_m", "f4"), ("layer", "f4"), ("color", "f4", 3)]
)


def create_cards(
    random: Random,
    sprites: Array | int,
    roots: Array,
    axes: Array,
    widths_m: Array,
    colors: Array,
) -> Array:
    cards = np.empty(len(roots), CARD_DTYPE)
    cards["root"], cards["axis"], cards["width_m"], cards["color"] = roots, axes, widths_m, colors
    cards["layer"] = sprites * VARIANT_COUNT + random.integers(VARIANT_COUNT, size=len(roots))
    return cards


def generate_axes(random: Random, lengths_m: Array, pitches_rad: Array) -> Array:
    """Return vectors with the given lengths and pitches, and random bearings."""
    bearings = random.uniform(0, 2 * np.pi, len(lengths_m))
    reach_m = lengths_m * np.cos(pitches_rad)
    rise_m = lengths_m * np.sin(pitches_rad)
    return np.stack([reach_m * np.sin(bearings), reach_m * np.cos(bearings), rise_m], -1)
