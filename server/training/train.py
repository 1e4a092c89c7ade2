"""Train and export the detector: python -m training.train CORPUS_DIRECTORY SOUNDS_DIRECTORY."""

import argparse
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.nn import functional

from training.audio import DETECTOR_RATE, TRAINING_RATE
from training.corpus import list_clips
from training.dataset import Pool, create_batch, create_pools
from training.export import export_model, export_reference
from training.network import CryNetwork, average_logits
from training.product_sounds import load_sounds
from training.validation import choose_thresholds, print_rates, score_conditions

_BATCH_SIZE = 32
_LEARNING_RATE = 6e-3
_WEIGHT_DECAY = 0.05
_STEP_LOSS_WEIGHT = 0.15
_LOSS_WINDOW_SIZE = 30
# At 10,000 steps the network memorized its negatives and took unseen animals for cries.
_DEFAULT_STEP_COUNT = 2_500


def _compute_loss(logits: Tensor, labels: Tensor) -> tuple[Tensor, Tensor]:
    """Return the loss and each clip's probability of a cry.

    A cry's label says nothing about when it occurs, so only the clip's highest score is
    trained. A non-cry label holds for every step.
    """
    clip_scores = average_logits(logits, _LOSS_WINDOW_SIZE).amax(dim=1)
    clip_loss = functional.binary_cross_entropy_with_logits(clip_scores, labels)
    step_loss = (functional.softplus(logits).mean(dim=1) * (1 - labels)).mean()
    return clip_loss + _STEP_LOSS_WEIGHT * step_loss, clip_scores.detach().sigmoid()


def train_network(rng: Generator, pools: dict[str, Pool], step_count: int) -> CryNetwork:
    network = CryNetwork()
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=_WEIGHT_DECAY, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, _LEARNING_RATE, total_steps=step_count, pct_start=0.1
    )
    losses = []
    for step in range(1, step_count + 1):
        batch = create_batch(rng, pools, _BATCH_SIZE)
        logits = network(torch.from_numpy(batch.features))
        loss, probabilities = _compute_loss(logits, torch.from_numpy(batch.labels))
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()
        false_alarms = probabilities.numpy() * (1 - batch.labels)
        for (pool, index), error in zip(batch.sources, false_alarms, strict=True):
            pool.errors[index] = error
        losses.append(loss.item())
        if step % 500 == 0:
            print(f"step {step}: loss {np.mean(losses[-500:]):.3f}", flush=True)
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description="Train the cry detector and write its weights.")
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("sounds_directory", type=Path, help="output of training.product_sounds")
    parser.add_argument("--step-count", type=int, default=_DEFAULT_STEP_COUNT)
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)

    pools = create_pools(
        np.random.default_rng(0),
        list_clips(arguments.corpus_directory, "training"),
        load_sounds(arguments.sounds_directory, "loop", TRAINING_RATE),
        load_sounds(arguments.sounds_directory, "lullaby", TRAINING_RATE),
    )
    network = train_network(np.random.default_rng(1), pools, arguments.step_count)
    conditions = score_conditions(
        network,
        list_clips(arguments.corpus_directory, "validation"),
        load_sounds(arguments.sounds_directory, "unseen", DETECTOR_RATE),
    )
    thresholds = choose_thresholds(conditions)
    print_rates(conditions, thresholds)
    export_model(network, thresholds)
    export_reference(network)


if __name__ == "__main__":
    main()
