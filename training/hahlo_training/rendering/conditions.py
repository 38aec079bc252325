"""The stand-level parameters of a scene."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from hahlo_training.arrays import Random

Season = Literal["summer", "autumn", "leafless", "snow"]
SEASONS: tuple[Season, ...] = ("summer", "autumn", "leafless", "snow")


@dataclass(frozen=True)
class Conditions:
    species_shares: tuple[float, ...]
    basal_area_m2_ha: float
    mean_diameter_cm: float
    season: Season
    sun_strength: float
    visibility_m: float
    sapling_count: int
    ground_cover: float  # Share of the ground under dwarf shrubs and grass.
    max_slope: float
    camera_height_m: float
    has_photographed_ground: bool
    variation: float  # 0 gives typical colours and no clutter; 1 is the training range.
    overlap_share: float = 0  # Share of the near trees that are moved partly behind another.
    is_uniform: bool = False  # Trunks of one species look alike, and the moved ones are narrow.


def generate_conditions(random: Random) -> Conditions:
    shares = random.dirichlet([0.8, 0.8, 0.5, 0.25])
    shares[random.choice(4, p=[0.4, 0.4, 0.14, 0.06])] += random.choice([0, 1, 3, 10])
    season = SEASONS[random.choice(4, p=[0.6, 0.14, 0.12, 0.14])]
    is_foggy = random.random() < 0.15
    mean_diameter_cm = random.triangular(9, 23, 46)
    return Conditions(
        species_shares=tuple(shares / shares.sum()),
        basal_area_m2_ha=random.uniform(9, 22 + 0.6 * mean_diameter_cm),
        mean_diameter_cm=mean_diameter_cm,
        season=season,
        sun_strength=0 if is_foggy or random.random() < 0.42 else random.uniform(0.6, 4.5),
        visibility_m=random.uniform(18, 70) if is_foggy else np.exp(random.uniform(4.8, 7.2)),
        sapling_count=int(500 * random.random() ** 2.5),
        ground_cover=random.random() * (0.08 if season == "snow" else random.choice([0.2, 1, 1])),
        max_slope=0.42,
        camera_height_m=random.uniform(1.15, 1.75),
        has_photographed_ground=season != "snow" and random.random() < 0.45,
        variation=1,
    )
