"""Chooses the panorama and the trunk of each training sample."""

import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.panorama import Panorama

MIN_VISIBILITY = 0.25
# The photographs show mostly beech and oak, and Finnish forests mostly pine and spruce.
# The last entry is that of UNKNOWN_SPECIES.
PHOTOGRAPHED_SPECIES_WEIGHTS = np.array([2, 2, 0.8, 0.3, 0.7])
EMPTY_PHOTOGRAPH_WEIGHT = 6


def find_certain_trunks(trunks: Array) -> Array:
    return ~trunks["is_uncertain"] & (trunks["visibility"] >= MIN_VISIBILITY)


def get_trunk_weights(panorama: Panorama) -> Array:
    """Give visible trunks of all widths near the relascope's limit the same total weight.

    The number of trunks falls with the square of their width. Any other weighting would teach the
    measurer to lean towards one side of the limit. A stand's rare species are favoured, so that
    the networks name a tree by itself and not by its neighbours.
    """
    trunks = panorama.trunks
    weights = np.interp(trunks["width_deg"], [0.6, 0.75, 1, 1.5], [0.03, 0.25, 0.44, 1])
    if panorama.is_photograph:
        weights = np.sqrt(weights) * PHOTOGRAPHED_SPECIES_WEIGHTS[trunks["species"]]
    else:
        shares = np.bincount(trunks["species"]) / len(trunks)
        weights /= np.sqrt(shares[trunks["species"]] + 0.05)
    return weights * find_certain_trunks(trunks) + 1e-6


def choose_trunk(random: Random, panorama: Panorama) -> Array:
    weights = get_trunk_weights(panorama)
    return panorama.trunks[random.choice(len(weights), p=weights / weights.sum())]


class Sources:
    def __init__(
        self, renders: list[Panorama], photographs: list[Panorama], photograph_share: float
    ) -> None:
        self.renders, self.photographs = renders, photographs
        self.photograph_share = photograph_share
        weights = np.array([get_trunk_weights(photograph).sum() for photograph in photographs])
        weights += EMPTY_PHOTOGRAPH_WEIGHT
        self.photograph_probabilities = weights / weights.sum()

    def choose_panorama(self, random: Random) -> Panorama:
        if random.random() >= self.photograph_share:
            return self.renders[random.integers(len(self.renders))]
        return self.choose_photograph(random)

    def choose_photograph(self, random: Random) -> Panorama:
        return self.photographs[
            random.choice(len(self.photographs), p=self.photograph_probabilities)
        ]
