"""Brings a recording to the library's loudness and makes it repeat without a seam."""

import numpy as np

from tiptoe.synthesis.encoding import AudioFormat, InvalidAudioError, decode_audio
from tiptoe.synthesis.loudness import (
    MAX_RISE_LU,
    TARGET_LUFS,
    SilentAudioError,
    measure_integrated_loudness,
    measure_momentary_rise,
    normalize_loudness,
)
from tiptoe.synthesis.samples import Samples, count_samples

MIN_DURATION_SEC = 10
MAX_DURATION_SEC = 600

_LOUDNESS_TOLERANCE_LU = 1.0
_FADE_SIZE = count_samples(1)
# Equal power: the squares of this curve and of its reverse add up to 1.
_FADE_IN = np.sin(np.linspace(0, np.pi / 2, _FADE_SIZE, dtype=np.float32))


def _join_ends(samples: Samples) -> Samples:
    overlap = samples[:_FADE_SIZE] * _FADE_IN + samples[-_FADE_SIZE:] * _FADE_IN[::-1]
    return np.concatenate([overlap, samples[_FADE_SIZE:-_FADE_SIZE]])


def _fade_ends(samples: Samples) -> Samples:
    start, end = samples[:_FADE_SIZE] * _FADE_IN, samples[-_FADE_SIZE:] * _FADE_IN[::-1]
    return np.concatenate([start, samples[_FADE_SIZE:-_FADE_SIZE], end])


def master_recording(data: bytes, audio_format: AudioFormat) -> Samples:
    """Return levelled samples to encode as audio_format; raise InvalidAudioError if unusable."""
    samples = decode_audio(data, MAX_DURATION_SEC)
    if len(samples) < count_samples(MIN_DURATION_SEC):
        raise InvalidAudioError(f"duration is below {MIN_DURATION_SEC} s")
    samples = _join_ends(samples) if audio_format == "wav" else _fade_ends(samples)
    try:
        samples = normalize_loudness(samples)
    except SilentAudioError as error:
        raise InvalidAudioError("audio is silent") from error
    if (rise_lu := measure_momentary_rise(samples)) > MAX_RISE_LU:
        raise InvalidAudioError(f"momentary rise of {rise_lu:.1f} LU exceeds {MAX_RISE_LU} LU")
    if measure_integrated_loudness(samples) < TARGET_LUFS - _LOUDNESS_TOLERANCE_LU:
        raise InvalidAudioError(f"peaks are too high to reach {TARGET_LUFS} LUFS")
    return samples
