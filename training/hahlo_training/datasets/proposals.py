"""Imitates the candidates that the detector passes to the measurer."""

from dataclasses import dataclass

import numpy as np

from hahlo_training.arrays import Array, Random
from hahlo_training.datasets.candidates import Candidate
from hahlo_training.datasets.sources import choose_trunk, find_certain_trunks
from hahlo_training.panorama import Panorama

PAIR_SHARE = 0.12
MIN_PAIR_WIDTH_RATIO, MAX_PAIR_WIDTH_RATIO = 1.15, 1.7
MIN_PAIR_WIDTH_DEG = 0.95


@dataclass(frozen=True)
class Proposal:
    candidate: Candidate
    trunks: Array  # The trunks that the candidate may be matched to.


def get_horizon_azimuths(trunks: Array) -> Array:
    return trunks["azimuth_deg"] - trunks["lean"] * trunks["elevation_deg"]


def create_candidate(trunk: Array) -> Candidate:
    return Candidate(
        float(get_horizon_azimuths(trunk)), float(trunk["lean"]), float(trunk["width_deg"])
    )


def move_candidate(candidate: Candidate, offset: float, scale: float, lean: float = 0) -> Candidate:
    return Candidate(
        candidate.horizon_azimuth_deg + offset * candidate.width_deg,
        candidate.lean + lean,
        min(max(candidate.width_deg * scale, 0.5), 25),
    )


def propose_pair(random: Random, trunks: Array) -> Proposal | None:
    """Return a candidate that spans two overlapping trunks, with the nearer one as its target."""
    widths = trunks["width_deg"]
    lefts = get_horizon_azimuths(trunks) - widths / 2
    pair_lefts = np.minimum.outer(lefts, lefts)
    pair_widths = np.maximum.outer(lefts + widths, lefts + widths) - pair_lefts
    is_pair = (
        (pair_widths > np.maximum(MIN_PAIR_WIDTH_RATIO * widths, MIN_PAIR_WIDTH_DEG)[:, None])
        & (pair_widths < (MAX_PAIR_WIDTH_RATIO * widths * find_certain_trunks(trunks))[:, None])
        & (pair_widths < np.add.outer(widths, widths))
        & (pair_widths > 1.3 * widths)
    )
    pairs = np.argwhere(np.tril(is_pair, -1))
    if len(pairs) == 0:
        return None
    near, far = random.choice(pairs)
    width_deg = float(pair_widths[near, far])
    candidate = Candidate(
        float(pair_lefts[near, far]) + width_deg / 2, float(trunks["lean"][near]), width_deg
    )
    candidate = move_candidate(candidate, random.normal(0, 0.05), random.lognormal(-0.03, 0.07))
    return Proposal(candidate, trunks[[near]])


def propose_visible_part(random: Random, trunks: Array, trunk: Array) -> Candidate:
    """Leave out some of what a nearer trunk hides, so that the candidate does not reveal it."""
    candidate = create_candidate(trunk)
    offsets = candidate.get_offsets(trunks["azimuth_deg"], trunks["elevation_deg"])
    hidden_shares = 0.5 + trunks["width_deg"] / candidate.width_deg / 2 - np.abs(offsets)
    hidden_shares *= trunks["width_deg"] > trunk["width_deg"]
    front = np.argmax(hidden_shares)
    omitted_share = float(np.clip(hidden_shares[front], 0, 0.6)) * random.uniform(-0.2, 0.7)
    return move_candidate(
        candidate, -np.sign(offsets[front]) * omitted_share / 2, 1 - omitted_share
    )


def sample_proposal(random: Random, panorama: Panorama) -> Proposal:
    kind = random.random()
    is_pair = kind < PAIR_SHARE and not panorama.is_photograph
    if is_pair and (proposal := propose_pair(random, panorama.trunks)):
        return proposal

    offset, log_scale = random.normal(0, [0.09, 0.14]) * random.choice([0.7, 1, 1.5])
    if random.random() < 0.08:
        offset, log_scale = random.normal(0, 1.2), random.normal(0, 0.5)
    if kind > (0.75 if panorama.is_photograph else 0.92) and len(panorama.false_candidates):
        candidate = Candidate(*random.choice(panorama.false_candidates))
    else:
        candidate = propose_visible_part(random, panorama.trunks, choose_trunk(random, panorama))
    lean = random.normal(0, 0.008) * random.choice([1, 1, 2.5])
    return Proposal(move_candidate(candidate, offset, np.exp(log_scale), lean), panorama.trunks)
