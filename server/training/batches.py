"""Training batches, in which the non-cries that were mistaken for cries recur more often."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from tiptoe.synthesis.samples import Samples
from training.examples import ExampleKind, create_example
from training.features import BAND_COUNT, compute_features
from training.pools import Pools

_BATCH_SIZE = 32
_WARM_COUNT = 13
_MAX_MASKED_BAND_COUNT = 6

_EXAMPLE_KINDS = (
    ExampleKind("cry", 0.36, is_cry=True),
    ExampleKind("synthesized_cry", 0.012, is_cry=True),
    ExampleKind("home", 0.15),
    ExampleKind("speech", 0.06),
    ExampleKind("animal", 0.06, tempo_range=(0.4, 2)),
    ExampleKind("music", 0.025),
    ExampleKind("ambient", 0.035),
    # A larger weight lowers recall: the network then rejects real cries that resemble the calls.
    ExampleKind("calls", 0.06),
    ExampleKind("loop", 0.05, is_product_sound=True),
    ExampleKind("lullaby", 0.03, is_product_sound=True),
    ExampleKind("cry", 0.02, is_cut_to_squeal=True),
    # Raised and drawn out, speech becomes calls with a real voice's texture.
    ExampleKind("speech", 0.03, pitch_range=(1, 1.9), tempo_range=(0.17, 0.7)),
    ExampleKind("home", 0.025, pitch_range=(1, 1.9), tempo_range=(0.17, 0.7)),
)


@dataclass(frozen=True)
class Batch:
    features: Samples
    labels: NDArray[np.float32]
    lullaby_maskings: NDArray[np.float32]
    # Each example's kind and the index of its sound in the pool.
    sources: list[tuple[ExampleKind, int]]


class BatchSampler:
    def __init__(self, rng: Generator, pools: Pools) -> None:
        self._rng = rng
        self._pools = pools
        self._errors = {kind: np.zeros(len(pools[kind.pool_name])) for kind in _EXAMPLE_KINDS}

    def create_batch(self) -> Batch:
        rng, pools = self._rng, self._pools
        sources = [self._choose_source() for _ in range(_BATCH_SIZE)]
        examples = [
            create_example(rng, pools, kind, pools[kind.pool_name][index])
            for kind, index in sources
        ]
        features = compute_features(np.stack([item.mel_power for item in examples]), _WARM_COUNT)
        for example_features in features[::2]:
            start = rng.integers(BAND_COUNT)
            example_features[:, start : start + rng.integers(_MAX_MASKED_BAND_COUNT + 1)] = 0
        return Batch(
            features,
            labels=np.array([kind.is_cry for kind, _ in sources], np.float32),
            lullaby_maskings=np.array([item.lullaby_masking for item in examples], np.float32),
            sources=sources,
        )

    def record_errors(self, batch: Batch, cry_probabilities: Sequence[float]) -> None:
        for (kind, index), probability in zip(batch.sources, cry_probabilities, strict=True):
            self._errors[kind][index] = 0 if kind.is_cry else probability

    def _choose_source(self) -> tuple[ExampleKind, int]:
        kind = _EXAMPLE_KINDS[self._choose_index([kind.weight for kind in _EXAMPLE_KINDS])]
        candidates = self._rng.integers(len(self._errors[kind]), size=8)
        return kind, int(candidates[self._choose_index(0.15 + self._errors[kind][candidates])])

    def _choose_index(self, weights: Sequence[float] | Samples) -> int:
        bounds = np.cumsum(weights)
        return int(np.searchsorted(bounds, self._rng.random() * bounds[-1]))
