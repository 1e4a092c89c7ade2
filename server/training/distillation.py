"""Trains several teachers on the labels, then the detector on the teachers' mean score.

With a few hundred cries, one network memorizes its non-cries when it trains for long. The
teachers train briefly and err differently, so their mean is a better target than the labels.
"""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import binary_cross_entropy_with_logits

from training.batches import Batch, BatchSampler
from training.network import DETECTOR_SHAPES, WIDE_SHAPES, CryNetwork
from training.pools import Pools

WORKER_COUNT = 3

_LEARNING_RATE = 5e-3
_WEIGHT_DECAY = 0.05
# At 5,000 steps a single network was no better on unseen sources than at 1,500.
_TEACHER_STEP_COUNT = 2_000
_DETECTOR_STEP_COUNT = 7_000
_LABEL_LOSS_WEIGHT = 0.05
# A lullaby lowers the scores of cries and other sounds alike. The detector learns to add this
# much back, so that one threshold gives similar false detection rates in every condition.
_LULLABY_OFFSET = 0.6


def _create_minimizer(network: CryNetwork, step_count: int) -> Callable[[Tensor], None]:
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=_WEIGHT_DECAY, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, _LEARNING_RATE, total_steps=step_count, pct_start=0.1
    )

    def minimize_loss(loss: Tensor) -> None:
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()

    return minimize_loss


def _compute_label_loss(scores: Tensor, batch: Batch) -> Tensor:
    """A label says nothing about when a cry occurs, so only the highest score is trained."""
    return binary_cross_entropy_with_logits(scores.amax(dim=1), torch.from_numpy(batch.labels))


def train_teacher(pools: Pools, seed: int) -> CryNetwork:
    torch.manual_seed(seed)
    teacher = CryNetwork(WIDE_SHAPES if seed % 2 == 0 else DETECTOR_SHAPES)
    minimize_loss = _create_minimizer(teacher, _TEACHER_STEP_COUNT)
    sampler = BatchSampler(np.random.default_rng(seed), pools)
    for _ in range(_TEACHER_STEP_COUNT):
        batch = sampler.create_batch()
        scores = teacher(torch.from_numpy(batch.features))
        minimize_loss(_compute_label_loss(scores, batch))
        sampler.record_errors(batch, scores.amax(dim=1).sigmoid().tolist())
    teacher.eval()
    return teacher


def _score_without_gradient(teacher: CryNetwork, features: Tensor) -> Tensor:
    with torch.no_grad():
        return teacher(features)


def distill_detector(pools: Pools, teachers: Sequence[CryNetwork]) -> CryNetwork:
    seed = len(teachers)
    torch.manual_seed(seed)
    detector = CryNetwork(DETECTOR_SHAPES)
    minimize_loss = _create_minimizer(detector, _DETECTOR_STEP_COUNT)
    sampler = BatchSampler(np.random.default_rng(seed), pools)
    with ThreadPoolExecutor(WORKER_COUNT) as executor:
        for _ in range(_DETECTOR_STEP_COUNT):
            batch = sampler.create_batch()
            features = torch.from_numpy(batch.features)
            futures = [
                executor.submit(_score_without_gradient, teacher, features) for teacher in teachers
            ]
            offsets = _LULLABY_OFFSET * torch.from_numpy(batch.lullaby_maskings).unsqueeze(1)
            scores = detector(features) - offsets
            targets = torch.stack([future.result() for future in futures]).mean(dim=0)
            loss = binary_cross_entropy_with_logits(scores, targets.sigmoid())
            minimize_loss(loss + _LABEL_LOSS_WEIGHT * _compute_label_loss(scores, batch))
            sampler.record_errors(batch, scores.amax(dim=1).sigmoid().tolist())
    return detector
