"""Loudness measurement after ITU-R BS.1770, and levelling to the library's target."""

from dataclasses import dataclass

import numpy as np
from scipy import signal

from tiptoe.synthesis.samples import (
    SAMPLE_RATE,
    Samples,
    convert_db_to_gain,
    convert_power_to_db,
    count_samples,
)

TARGET_LUFS = -23.0
MAX_TRUE_PEAK_DBTP = -2.0
MAX_RISE_LU = 8.0

_ABSOLUTE_GATE_LUFS = -70.0
_RELATIVE_GATE_LU = -10.0
_LOUDNESS_OFFSET_DB = -0.691
_HOP_SIZE = count_samples(0.1)
_HOPS_PER_BLOCK = 4
_HOPS_PER_CHUNK = 20
_OVERSAMPLING_FACTOR = 4
_PEAK_CHUNK_SIZE = count_samples(5)
_PEAK_CHUNK_MARGIN = 32
_CODEC_HEADROOM_DB = 0.5


class SilentAudioError(ValueError):
    """The samples have no 400 ms block above the absolute gate."""


@dataclass(frozen=True)
class Loudness:
    integrated_lufs: float
    momentary_rise_lu: float
    true_peak_dbtp: float
    phone_speaker_loss_db: float


def _design_k_weighting() -> Samples:
    """Return the standard's shelf and high-pass, transformed from their analog prototypes."""
    shelf_gain = convert_db_to_gain(3.99984)
    shelf_omega, highpass_omega = 2 * np.tan(np.pi * np.array([1681.974, 38.1355]) / SAMPLE_RATE)
    shelf_bandwidth = shelf_omega / 0.707175
    shelf = signal.bilinear(
        [shelf_gain, np.sqrt(shelf_gain) * shelf_bandwidth, shelf_omega**2],
        [1, shelf_bandwidth, shelf_omega**2],
    )
    highpass = signal.bilinear([1, 0, 0], [1, highpass_omega / 0.500327, highpass_omega**2])
    return np.array([np.concatenate(shelf), np.concatenate(highpass)])


_K_WEIGHTING = _design_k_weighting()
_PHONE_SPEAKER = signal.butter(4, 500, "highpass", fs=SAMPLE_RATE, output="sos")


def _measure_block_power(samples: Samples) -> Samples:
    """Return the K-weighted mean power of each 400 ms block, at a 100 ms hop."""
    hop_count = len(samples) // _HOP_SIZE
    if hop_count < _HOPS_PER_BLOCK:
        raise SilentAudioError(f"sample count {len(samples)} is below one 400 ms block")
    # Filtering in chunks avoids a double-precision copy of the whole sound.
    hops = samples[: hop_count * _HOP_SIZE].reshape(hop_count, -1)
    filter_state = np.zeros((len(_K_WEIGHTING), 2))
    hop_power = np.empty(hop_count)
    for start in range(0, hop_count, _HOPS_PER_CHUNK):
        chunk = slice(start, start + _HOPS_PER_CHUNK)
        weighted, filter_state = signal.sosfilt(_K_WEIGHTING, hops[chunk].ravel(), zi=filter_state)
        hop_power[chunk] = np.square(weighted).reshape(-1, _HOP_SIZE).mean(axis=1)
    return np.convolve(hop_power, np.ones(_HOPS_PER_BLOCK) / _HOPS_PER_BLOCK, "valid")


def _convert_power_to_lufs(power: Samples) -> Samples:
    return convert_power_to_db(power) + _LOUDNESS_OFFSET_DB


def measure_momentary_loudness(samples: Samples) -> Samples:
    """Return LUFS for each 400 ms block, at a 100 ms hop."""
    return _convert_power_to_lufs(_measure_block_power(samples))


def measure_integrated_loudness(samples: Samples) -> float:
    """Return gated LUFS; raise SilentAudioError if no block passes the absolute gate."""
    power = _measure_block_power(samples)
    power = power[_convert_power_to_lufs(power) > _ABSOLUTE_GATE_LUFS]
    if len(power) == 0:
        raise SilentAudioError(f"no block is louder than {_ABSOLUTE_GATE_LUFS} LUFS")
    power = power[power > power.mean() * 10 ** (_RELATIVE_GATE_LU / 10)]
    return float(_convert_power_to_lufs(power.mean()))


def measure_momentary_rise(samples: Samples) -> float:
    """Return the maximum minus the median momentary loudness in LU, a measure of startle."""
    momentary = np.maximum(measure_momentary_loudness(samples), _ABSOLUTE_GATE_LUFS)
    return float(momentary.max() - np.median(momentary))


def measure_true_peak(samples: Samples) -> float:
    """Return the oversampled peak in dBTP, computed in chunks to bound memory."""
    padded = np.pad(samples.astype(np.float32, copy=False), _PEAK_CHUNK_MARGIN)
    margin = _PEAK_CHUNK_MARGIN * _OVERSAMPLING_FACTOR
    peaks = []
    for start in range(0, len(samples), _PEAK_CHUNK_SIZE):
        chunk = padded[start : start + _PEAK_CHUNK_SIZE + 2 * _PEAK_CHUNK_MARGIN]
        oversampled = signal.resample_poly(chunk, _OVERSAMPLING_FACTOR, 1)
        peaks.append(np.abs(oversampled[margin:-margin]).max())
    return float(convert_power_to_db(np.array(peaks) ** 2).max())


def measure_phone_speaker_loss(samples: Samples) -> float:
    """Return the power lost in dB through a 4th-order 500 Hz high-pass."""
    filtered = signal.sosfilt(_PHONE_SPEAKER, samples)
    input_db, output_db = convert_power_to_db(np.array([np.var(samples), np.var(filtered)]))
    return float(input_db - output_db)


def measure_loudness(samples: Samples) -> Loudness:
    return Loudness(
        integrated_lufs=measure_integrated_loudness(samples),
        momentary_rise_lu=measure_momentary_rise(samples),
        true_peak_dbtp=measure_true_peak(samples),
        phone_speaker_loss_db=measure_phone_speaker_loss(samples),
    )


def normalize_loudness(samples: Samples) -> Samples:
    """Apply one gain that reaches TARGET_LUFS, or less if the true peak would exceed its limit."""
    gain_db = min(
        TARGET_LUFS - measure_integrated_loudness(samples),
        MAX_TRUE_PEAK_DBTP - _CODEC_HEADROOM_DB - measure_true_peak(samples),
    )
    return (samples * convert_db_to_gain(gain_db)).astype(np.float32, copy=False)
