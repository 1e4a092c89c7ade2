"""The network's input. src/cry/feature-extractor.ts computes the same values."""

from functools import cache
from typing import TypeAlias

import numpy as np
from numpy.typing import NDArray
from scipy import fft, signal

from tiptoe.synthesis.samples import Samples

Spectrogram: TypeAlias = NDArray[np.complex64]

_WINDOW_SEC = 0.032
BIN_FREQUENCIES_HZ = np.arange(128) / _WINDOW_SEC
BAND_COUNT = 51
FRAME_RATE = 40

_MIN_FREQUENCY_HZ = 250
_MAX_FREQUENCY_HZ = 3700
_POWER_FLOOR = 1e-10
_FLOOR_FALL_RATIO = 0.25
_FLOOR_RISE_DB = 0.06
_MAX_EXCESS_DB = 40
_SCALE_DB = 15


@cache
def _create_filterbank(pitch_ratio: float) -> Samples:
    """Return (bin, band) weights of triangles that are evenly spaced on the mel scale."""
    low, high = np.log1p(np.array([_MIN_FREQUENCY_HZ, _MAX_FREQUENCY_HZ]) / 700)
    mels = np.log1p(pitch_ratio * BIN_FREQUENCIES_HZ / 700)
    positions = (mels - low) / (high - low) * (BAND_COUNT + 1) - 1
    weights: Samples = np.maximum(0, 1 - np.abs(positions[:, np.newaxis] - np.arange(BAND_COUNT)))
    return weights.astype(np.float32)


def compute_spectrogram(samples: Samples, sample_rate: int) -> Spectrogram:
    """Return (frame, bin) values; the first frame ends when one window of samples is complete."""
    window = signal.get_window("hann", round(_WINDOW_SEC * sample_rate)).astype(np.float32)
    frames = np.lib.stride_tricks.sliding_window_view(samples.astype(np.float32), len(window))
    spectra = fft.rfft(frames[:: sample_rate // FRAME_RATE] * (window / window.sum()))
    return np.ascontiguousarray(spectra[:, : len(BIN_FREQUENCIES_HZ)])


def compute_mel_power(spectrogram: Spectrogram, pitch_ratio: float = 1) -> Samples:
    """Return (frame, band) power, as if every frequency were multiplied by pitch_ratio."""
    power = spectrogram.real**2 + spectrogram.imag**2
    mel_power: Samples = power @ _create_filterbank(round(pitch_ratio, 2))
    return mel_power


def compute_features(mel_power: Samples, warm_count: int = 0) -> Samples:
    """Map (clip, frame, band) power to (clip, frame, band, channel) features.

    Channel 0 is the level above an adaptive noise floor and channel 1 the spectral shape.
    In the first warm_count clips, the floor starts where a running detector would have it.
    """
    levels_db = 10 * np.log10(mel_power + np.float32(_POWER_FLOOR))
    floor_db = levels_db[:, 0].copy()
    floor_db[:warm_count] = np.sort(levels_db[:warm_count, ::8], axis=1)[:, 1]
    excess_db = np.empty_like(levels_db)
    for frame_index in range(levels_db.shape[1]):
        difference_db = levels_db[:, frame_index] - floor_db
        floor_db += np.minimum(_FLOOR_FALL_RATIO * difference_db, _FLOOR_RISE_DB)
        excess_db[:, frame_index] = difference_db
    shape_db = levels_db - levels_db.mean(axis=2, keepdims=True)
    features_db: Samples = np.stack([np.clip(excess_db, 0, _MAX_EXCESS_DB), shape_db], axis=3)
    return features_db / _SCALE_DB
