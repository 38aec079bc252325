"""Train one network, from its checkpoint if there is one and from random weights otherwise."""

import argparse
from pathlib import Path

import numpy as np
import torch

from hahlo_training.arrays import Array
from hahlo_training.datasets.crops import sample_crop
from hahlo_training.datasets.sources import Sources
from hahlo_training.datasets.strips import sample_strip
from hahlo_training.networks.checkpoints import get_checkpoint_path, load_checkpoint
from hahlo_training.networks.detector import Detector
from hahlo_training.networks.measurer import Measurer
from hahlo_training.panorama import load_panoramas
from hahlo_training.trainer import train_network

WARMUP_STEP_COUNT = 40
# Network class, sampling function and batch size.
TASKS = {
    "detector": (Detector, sample_crop, 6),
    "measurer": (Measurer, sample_strip, 48),
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=TASKS)
    parser.add_argument("render_directory", type=Path)
    parser.add_argument("photograph_directory", type=Path)
    parser.add_argument("checkpoint_directory", type=Path)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--rates", type=float, nargs=2, required=True, metavar=("FIRST", "LAST"))
    parser.add_argument("--photograph-share", type=float, default=0.3)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    torch.manual_seed(arguments.seed)
    torch.set_flush_denormal(True)
    random = np.random.default_rng(arguments.seed)
    network_class, draw_sample, batch_size = TASKS[arguments.network]
    network = network_class()
    arguments.checkpoint_directory.mkdir(parents=True, exist_ok=True)
    if get_checkpoint_path(network, arguments.checkpoint_directory).exists():
        load_checkpoint(network, arguments.checkpoint_directory, "current")
    sources = Sources(
        list(load_panoramas(arguments.render_directory).values()),
        list(load_panoramas(arguments.photograph_directory, is_photograph=True).values()),
        arguments.photograph_share,
    )

    def draw_samples() -> list[dict[str, Array]]:
        return [draw_sample(random, sources) for _ in range(batch_size)]

    warmup = np.minimum(np.arange(1, arguments.steps + 1) / WARMUP_STEP_COUNT, 1)
    learning_rates = np.linspace(arguments.rates[0], arguments.rates[1], arguments.steps) * warmup
    train_network(network, draw_samples, learning_rates, arguments.checkpoint_directory)


if __name__ == "__main__":
    main()
