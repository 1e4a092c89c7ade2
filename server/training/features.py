"""The network's input. src/cry/mel-spectrum.ts and features.ts compute the same values."""

import numpy as np
from scipy import fft, signal

from tiptoe.synthesis.samples import Samples

BAND_COUNT = 51
FRAME_RATE = 40

_WINDOW_SEC = 0.032
_BIN_COUNT = 120
_MIN_FREQUENCY_HZ = 250
_MAX_FREQUENCY_HZ = 3700
_POWER_FLOOR = 1e-10
_FLOOR_FALL_RATIO = 0.25
_FLOOR_RISE_DB = 0.06
_MAX_EXCESS_DB = 40
_SCALE_DB = 15


def _create_filterbank() -> Samples:
    """Return (bin, band) weights of triangles that are evenly spaced on the mel scale."""
    low, high = np.log1p(np.array([_MIN_FREQUENCY_HZ, _MAX_FREQUENCY_HZ]) / 700)
    mels = np.log1p(np.arange(_BIN_COUNT) / _WINDOW_SEC / 700)
    positions = (mels - low) / (high - low) * (BAND_COUNT + 1) - 1
    weights: Samples = np.maximum(0, 1 - np.abs(positions[:, np.newaxis] - np.arange(BAND_COUNT)))
    return weights.astype(np.float32)


_FILTERBANK = _create_filterbank()


def compute_mel_power(samples: Samples, sample_rate: int) -> Samples:
    """Return (frame, band) power; the first frame ends when one window of samples is complete."""
    window = signal.get_window("hann", round(_WINDOW_SEC * sample_rate)).astype(np.float32)
    frames = np.lib.stride_tricks.sliding_window_view(samples.astype(np.float32), len(window))
    spectra = fft.rfft(frames[:: sample_rate // FRAME_RATE] * (window / window.sum()))
    power: Samples = np.abs(spectra[:, :_BIN_COUNT]) ** 2 @ _FILTERBANK
    return power


def compute_features(mel_power: Samples, is_warm: bool = False) -> Samples:
    """Map (clip, frame, band) power to (clip, channel, frame, band) features.

    Channel 0 is the level above an adaptive noise floor and channel 1 the spectral shape.
    With is_warm the floor starts where a detector that was already running would have it.
    """
    levels_db = 10 * np.log10(mel_power + np.float32(_POWER_FLOOR))
    floor_db = np.quantile(levels_db[:, ::4], 0.05, axis=1) if is_warm else levels_db[:, 0].copy()
    excess_db = np.empty_like(levels_db)
    for frame_index in range(levels_db.shape[1]):
        difference_db = levels_db[:, frame_index] - floor_db
        floor_db += np.minimum(_FLOOR_FALL_RATIO * difference_db, _FLOOR_RISE_DB)
        excess_db[:, frame_index] = difference_db
    shape_db = levels_db - levels_db.mean(axis=2, keepdims=True)
    features_db: Samples = np.stack([np.clip(excess_db, 0, _MAX_EXCESS_DB), shape_db], axis=1)
    return features_db / _SCALE_DB
