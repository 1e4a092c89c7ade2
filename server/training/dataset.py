"""Training batches.

Waveform augmentation is expensive, so it runs once and keeps mel power. Mixing,
equalization and masking then run on that power for every batch.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from tiptoe.synthesis.samples import Samples
from training.audio import TRAINING_RATE
from training.augmentation import augment_waveform
from training.calls import synthesize_calls
from training.corpus import Clip
from training.features import BAND_COUNT, FRAME_RATE, compute_features, compute_mel_power
from training.voices import CRY, OTHER_VOICES

_CLIP_SEC = 5
_CLIP_FRAME_COUNT = _CLIP_SEC * FRAME_RATE
_VOICED_CATEGORIES = {"adult_speech", "child_speech", "dog", "rooster", "sneezing", "music"}
_EQUALIZER_BASIS = np.cos(np.outer(np.arange(1, 7), np.linspace(0, np.pi, BAND_COUNT)))
_EQUALIZER_SPREAD_DB = np.array([5, 3.5, 2.5, 2, 1.5, 1.5])

# Probability that an example comes from each pool.
CRY_SHARES = {"cry": 0.37, "synthesized_cry": 0.02}
OTHER_SHARES = {"home": 0.16, "voiced": 0.18, "ambient": 0.03, "calls": 0.15, "product": 0.09}


@dataclass
class Pool:
    """Mel power of clips, and each clip's last error, by which hard negatives recur more often."""

    clips: list[Samples]
    errors: Samples

    def choose_index(self, rng: Generator) -> int:
        candidates = rng.integers(len(self.clips), size=8)
        weights = 0.15 + self.errors[candidates]
        return int(rng.choice(candidates, p=weights / weights.sum()))


@dataclass(frozen=True)
class Batch:
    features: Samples
    labels: NDArray[np.float32]
    sources: list[tuple[Pool, int]]


def _create_pool(
    rng: Generator,
    waveforms: Iterable[Samples],
    variant_count: int,
    speed_range: tuple[float, float],
) -> Pool:
    clips = [
        compute_mel_power(augment_waveform(rng, waveform, speed_range), TRAINING_RATE)
        for waveform in waveforms
        for _ in range(variant_count)
    ]
    return Pool(clips, np.zeros(len(clips)))


def _cut_excerpts(rng: Generator, sounds: Sequence[Samples], count: int) -> Iterable[Samples]:
    size = 2 * _CLIP_SEC * TRAINING_RATE
    for sound in sounds:
        yield from (
            sound[start : start + size] for start in rng.integers(len(sound) - size, size=count)
        )


def create_pools(
    rng: Generator, clips: Sequence[Clip], loops: Sequence[Samples], lullabies: Sequence[Samples]
) -> dict[str, Pool]:
    recordings: dict[str, list[Samples]] = {"cry": [], "home": [], "voiced": [], "ambient": []}
    for clip in clips:
        recordings[_get_pool_name(clip)].append(clip.load_samples(TRAINING_RATE))
    voices = [*OTHER_VOICES.values(), *(OTHER_VOICES[name] for name in ("cat", "cat", "crow"))]
    calls = (synthesize_calls(rng, voice, _CLIP_SEC) for voice in voices for _ in range(60))
    cries = (synthesize_calls(rng, CRY, _CLIP_SEC) for _ in range(120))
    pools = {
        "cry": _create_pool(rng, recordings["cry"], 14, (0.85, 1.18)),
        "synthesized_cry": _create_pool(rng, cries, 1, (1, 1)),
        "home": _create_pool(rng, recordings["home"], 8, (0.8, 1.2)),
        "voiced": _create_pool(rng, recordings["voiced"], 12, (0.65, 1.7)),
        "ambient": _create_pool(rng, recordings["ambient"], 6, (0.6, 2)),
        "calls": _create_pool(rng, calls, 1, (1, 1)),
        "loops": _create_pool(rng, _cut_excerpts(rng, loops, 16), 1, (0.9, 1.1)),
        "lullabies": _create_pool(rng, _cut_excerpts(rng, lullabies, 24), 1, (0.8, 1.25)),
    }
    product_clips = pools["loops"].clips + pools["lullabies"].clips
    return pools | {"product": Pool(product_clips, np.zeros(len(product_clips)))}


def _get_pool_name(clip: Clip) -> str:
    if clip.is_cry:
        return "cry"
    if clip.category == "phone_non_cry":
        return "home"
    return "voiced" if clip.category in _VOICED_CATEGORIES else "ambient"


def _crop_and_equalize(rng: Generator, power: Samples) -> Samples:
    """Return an excerpt of power at a random tempo, through a random filter, at unit mean."""
    steps = np.arange(_CLIP_FRAME_COUNT) * rng.uniform(0.8, 1.25)
    cropped = power.take(rng.integers(len(power)) + steps.astype(int), axis=0, mode="wrap")
    gains_db = rng.normal(0, _EQUALIZER_SPREAD_DB) @ _EQUALIZER_BASIS
    cropped *= (10 ** (gains_db / 10)).astype(np.float32)
    normalized: Samples = cropped / (cropped.mean() + np.float32(1e-14))
    return normalized


def _add_background(rng: Generator, power: Samples, pool: Pool, snr_db: float) -> Samples:
    background = _crop_and_equalize(rng, pool.clips[rng.integers(len(pool.clips))])
    background *= 10 ** (-snr_db / 10)
    # Two signals in one band interfere, so their powers add only on average.
    interference = 2.6 * (rng.random(power.shape, dtype=np.float32) - 0.5)
    mixed: Samples = power + background + interference * np.sqrt(power * background)
    return mixed


def _create_example(rng: Generator, pools: dict[str, Pool], source: Samples) -> Samples:
    power = _crop_and_equalize(rng, source)
    if rng.random() < 0.2:
        name = ("voiced", "ambient")[rng.integers(2)]
        power = _add_background(rng, power, pools[name], rng.uniform(8, 25))
    if rng.random() < 0.65:
        name = ("loops", "loops", "lullabies", "lullabies", "ambient")[rng.integers(5)]
        power = _add_background(rng, power, pools[name], rng.triangular(-9, 2, 25))
    return power * 10 ** rng.uniform(-7, -3)


def create_batch(rng: Generator, pools: dict[str, Pool], size: int) -> Batch:
    shares = CRY_SHARES | OTHER_SHARES
    names = rng.choice(list(shares), size, p=list(shares.values()))
    sources = [(pools[name], pools[name].choose_index(rng)) for name in names]
    power = np.stack([_create_example(rng, pools, pool.clips[index]) for pool, index in sources])
    features = compute_features(power, is_warm=rng.random() < 0.4)
    for example in features[: size // 2]:
        band_index = rng.integers(BAND_COUNT)
        example[:, :, band_index : band_index + rng.integers(7)] = 0
    labels = np.isin(names, list(CRY_SHARES)).astype(np.float32)
    return Batch(features, labels, sources)
