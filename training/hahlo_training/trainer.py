"""The training loop of all networks."""

import time
from collections import defaultdict
from collections.abc import Callable
from pathlib import Path

import numpy as np
import torch
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from hahlo_training.arrays import Array
from hahlo_training.networks.checkpoints import save_checkpoint
from hahlo_training.networks.layers import Batch, Network
from hahlo_training.networks.muon import Muon

CHECKPOINT_INTERVAL = 200
AVERAGE_DECAY = 0.993
ADAM_RATE_RATIO = 0.2
MAX_GRADIENT_NORM = 10.0
MIN_HIDDEN_CHANNELS = 32


def collate_samples(samples: list[dict[str, Array]]) -> Batch:
    batch = {
        name: torch.from_numpy(np.stack([sample[name] for sample in samples], dtype=np.float32))
        for name in samples[0]
    }
    batch["image"] = batch["image"].div_(255).permute(0, 3, 1, 2)
    return batch


def train_network(
    network: Network,
    draw_samples: Callable[[], list[dict[str, Array]]],
    learning_rates: Array,
    checkpoint_directory: Path,
) -> None:
    """Take one step for each of learning_rates: Muon on hidden kernels, and Adam on the rest."""
    kernels: list[torch.Tensor] = []
    others: list[torch.Tensor] = []
    for name, parameter in network.named_parameters():
        is_kernel = name.endswith("weight") and parameter.ndim > 1 and parameter.shape[1] > 1
        (kernels if is_kernel and len(parameter) >= MIN_HIDDEN_CHANNELS else others).append(
            parameter
        )
    muon, adam = Muon(kernels), torch.optim.Adam(others, betas=(0.9, 0.99), fused=True)
    average = AveragedModel(
        network, multi_avg_fn=get_ema_multi_avg_fn(AVERAGE_DECAY), use_buffers=True
    )

    network.train()
    mean_losses: dict[str, float] = defaultdict(float)
    start_time = time.monotonic()
    for step, learning_rate in enumerate(learning_rates.tolist(), 1):
        losses = network.compute_losses(collate_samples(draw_samples()))
        network.zero_grad()
        torch.autograd.backward(torch.stack(list(losses.values())).sum())
        torch.nn.utils.clip_grad_norm_(
            network.parameters(), MAX_GRADIENT_NORM, error_if_nonfinite=True
        )
        adam.param_groups[0]["lr"] = ADAM_RATE_RATIO * learning_rate
        adam.step()
        muon.apply_gradients(learning_rate)
        average.update_parameters(network)

        for name, loss in losses.items():
            mean_losses[name] += loss.item() / CHECKPOINT_INTERVAL
        if step % CHECKPOINT_INTERVAL == 0:
            summary = " ".join(f"{name} {loss:.3f}" for name, loss in mean_losses.items())
            print(f"step {step} at {time.monotonic() - start_time:.0f} s: {summary}", flush=True)
            mean_losses.clear()
            save_checkpoint(network, average.module, checkpoint_directory)
    save_checkpoint(network, average.module, checkpoint_directory)
