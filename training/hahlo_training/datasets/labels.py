"""Trunk labels of photographs: one CSV row for each trunk, with a straight centre line."""

import csv
from collections import defaultdict
from pathlib import Path

import numpy as np

from hahlo_training.arrays import Array
from hahlo_training.panorama import (
    PROFILE_ELEVATIONS_DEG,
    SPECIES_NAMES,
    TRUNK_DTYPE,
    UNKNOWN_SPECIES,
)

GEOMETRY_COLUMNS = ("azimuth_deg", "elevation_deg", "width_deg", "lean", "base_elevation_deg")
LABEL_COLUMNS = ("photograph", *GEOMETRY_COLUMNS, "species", "is_uncertain")


def parse_trunk(row: dict[str, str]) -> Array:
    trunk = np.zeros((), TRUNK_DTYPE)
    for column in GEOMETRY_COLUMNS:
        trunk[column] = float(row[column])
    trunk["species"] = SPECIES_NAMES.index(row["species"]) if row["species"] else UNKNOWN_SPECIES
    trunk["is_uncertain"] = row["is_uncertain"] == "1"
    trunk["visibility"] = trunk["profile_visibility"] = 1
    rise_deg = PROFILE_ELEVATIONS_DEG - trunk["elevation_deg"]
    trunk["profile_azimuth_deg"] = trunk["azimuth_deg"] + trunk["lean"] * rise_deg
    is_above_base = trunk["base_elevation_deg"] < PROFILE_ELEVATIONS_DEG
    trunk["profile_width_deg"] = trunk["width_deg"] * is_above_base
    return trunk


def read_labels(path: Path) -> dict[str, Array]:
    """Return the trunks of each photograph."""
    trunks = defaultdict(list)
    with path.open(newline="") as file:
        for row in csv.DictReader(file):
            trunks[row["photograph"]].append(parse_trunk(row))
    return {photograph: np.stack(items) for photograph, items in trunks.items()}
