"""Checkpoint files, which hold a network's current weights and their moving average."""

from pathlib import Path
from typing import TypeVar

import torch

from hahlo_training.networks.layers import Network

NetworkT = TypeVar("NetworkT", bound=Network)


def get_checkpoint_path(network: Network, directory: Path) -> Path:
    return directory / f"{type(network).__name__.lower()}.pt"


def save_checkpoint(current: Network, average: torch.nn.Module, directory: Path) -> None:
    path = get_checkpoint_path(current, directory)
    temporary_path = path.with_suffix(".partial")
    torch.save({"current": current.state_dict(), "average": average.state_dict()}, temporary_path)
    temporary_path.replace(path)


def load_checkpoint(network: NetworkT, directory: Path, weights: str = "average") -> NetworkT:
    network.load_state_dict(torch.load(get_checkpoint_path(network, directory))[weights])
    network.eval()
    return network
