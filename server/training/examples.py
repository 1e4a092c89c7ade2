"""One training example: an excerpt of a sound, filtered and mixed with others."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from tiptoe.synthesis.samples import Samples
from training.features import BIN_FREQUENCIES_HZ, FRAME_RATE, Spectrogram, compute_mel_power
from training.pools import Pools

_FRAME_INDICES = np.arange(6 * FRAME_RATE)
_MELS = np.log1p(BIN_FREQUENCIES_HZ / 700)
_EQUALIZER_BASIS = np.cos(np.outer(np.arange(1, 9), np.pi * _MELS / _MELS[-1]))
_EQUALIZER_SPREAD_DB = np.array([5, 3.5, 2.5, 2, 1.5, 1.5, 1, 1])
_RIPPLE_FREQUENCIES_HZ = np.linspace(0, BIN_FREQUENCIES_HZ[-1], 32)
_RIPPLE_SPREAD_DB = 3
_BACKGROUND_POOLS = ("speech", "ambient", "home", "home")
_MASKER_POOLS = ("loop", "white_noise", "lullaby", "lullaby", "ambient")


@dataclass(frozen=True)
class ExampleKind:
    pool_name: str
    # Relative frequency in a batch.
    weight: float
    is_cry: bool = False
    is_product_sound: bool = False
    pitch_range: tuple[float, float] = (0.86, 1.16)
    tempo_range: tuple[float, float] = (0.7, 1.42)
    is_cut_to_squeal: bool = False


@dataclass(frozen=True)
class Example:
    mel_power: Samples
    # 0 without a lullaby over the sound, 1 with one at 5 dB SNR.
    lullaby_masking: float


def _draw_ratio(rng: Generator, bounds: tuple[float, float]) -> float:
    return float(np.exp(rng.uniform(*np.log(bounds))))


def _convert_to_gain(level_db: float | Samples) -> Samples:
    return np.asarray(10 ** (level_db / 20), dtype=np.float32)


def _choose_loud_frame(rng: Generator, sound: Spectrogram) -> int:
    amplitudes = np.linalg.norm(sound[:, 10:], axis=1).astype(np.float64)
    weights = np.maximum(amplitudes - np.median(amplitudes), 1e-12)
    return int(rng.choice(len(sound), p=weights / weights.sum()))


def _cut_excerpt(rng: Generator, sound: Spectrogram, frame_index: int, tempo: float) -> Spectrogram:
    """Return an excerpt that contains frame_index."""
    steps = (_FRAME_INDICES * tempo).astype(int)
    start = frame_index - int(rng.uniform(0.15, 0.7) * steps[-1])
    excerpt: Spectrogram = sound.take(start + steps, axis=0, mode="wrap")
    return excerpt


def _equalize(rng: Generator, excerpt: Spectrogram, strength: float) -> None:
    """Apply a random filter, and scale excerpt to unit power."""
    curve_db = rng.normal(0, _EQUALIZER_SPREAD_DB) @ _EQUALIZER_BASIS
    ripple_points_db = rng.normal(0, _RIPPLE_SPREAD_DB, len(_RIPPLE_FREQUENCIES_HZ))
    ripple_db = np.interp(BIN_FREQUENCIES_HZ, _RIPPLE_FREQUENCIES_HZ, ripple_points_db)
    excerpt *= _convert_to_gain(strength * (curve_db + ripple_db))
    excerpt *= 1 / np.sqrt(np.vdot(excerpt, excerpt).real / excerpt.size + 1e-18)


def _cut_background(rng: Generator, pool: list[Spectrogram], snr_db: float) -> Spectrogram:
    sound = pool[rng.integers(len(pool))]
    excerpt = _cut_excerpt(rng, sound, int(rng.integers(len(sound))), rng.uniform(0.8, 1.25))
    _equalize(rng, excerpt, strength=rng.random())
    excerpt *= _convert_to_gain(-snr_db)
    return excerpt


def _cut_to_squeal(rng: Generator, excerpt: Spectrogram) -> None:
    distances = np.abs(_FRAME_INDICES - np.linalg.norm(excerpt, axis=1).argmax())
    excerpt[distances > rng.uniform(0.08, 0.28) * FRAME_RATE] *= 0.003


def _add_volume_step(rng: Generator, excerpt: Spectrogram) -> None:
    """Make the start quieter, which leaves the noise floor far below the sound."""
    excerpt[: rng.integers(1, 2 * FRAME_RATE)] *= _convert_to_gain(rng.uniform(-40, -6))


def create_example(rng: Generator, pools: Pools, kind: ExampleKind, sound: Spectrogram) -> Example:
    tempo = _draw_ratio(rng, kind.tempo_range)
    mixture = _cut_excerpt(rng, sound, _choose_loud_frame(rng, sound), tempo)
    if kind.is_cut_to_squeal:
        _cut_to_squeal(rng, mixture)
    _equalize(rng, mixture, strength=1)
    if rng.random() < 0.25:
        mixture += _cut_background(rng, pools[rng.choice(_BACKGROUND_POOLS)], rng.uniform(8, 30))
    lullaby_masking = 0.0
    if rng.random() < (0.2 if kind.is_product_sound else 0.65):
        masker_name, snr_db = rng.choice(_MASKER_POOLS), rng.triangular(-9, 2, 25)
        mixture += _cut_background(rng, pools[masker_name], snr_db)
        if masker_name == "lullaby" and not kind.is_product_sound:
            lullaby_masking = float(np.clip((20 - snr_db) / 15, 0, 1.3))
    if rng.random() < (0.4 if kind.is_product_sound else 0.08):
        _add_volume_step(rng, mixture)
    mel_power = compute_mel_power(mixture, _draw_ratio(rng, kind.pitch_range))
    return Example(mel_power * 10 ** rng.uniform(-7, -3), lullaby_masking)
