"""Signals that are periodic in LOOP_SIZE, so that any sum or product of them has no seam."""

from collections.abc import Mapping
from typing import TypeAlias

import numpy as np
from numpy.random import Generator
from scipy import fft

from tiptoe.synthesis.samples import SAMPLE_RATE, Samples, convert_db_to_gain, count_samples

LOOP_DURATION_SEC = 60
LOOP_SIZE = count_samples(LOOP_DURATION_SEC)

# Power per octave in dB by frequency in Hz; pink noise has equal values.
Spectrum: TypeAlias = Mapping[int, float]

_EDGE_SLOPE_DB_PER_OCTAVE = 24
_MAX_CREST_FACTOR = 7
_TICK_SIZE = count_samples(0.006)


def create_time_axis(duration_sec: float = LOOP_DURATION_SEC) -> Samples:
    return np.arange(count_samples(duration_sec)) / SAMPLE_RATE


def _convert_db_to_gains(levels_db: Samples) -> Samples:
    gains: Samples = np.exp(levels_db.astype(np.float32) * np.float32(np.log(10) / 20))
    return gains


def normalize_rms(samples: Samples) -> Samples:
    return samples / float(np.sqrt(np.mean(samples**2)))


def mix_layers(*layers: tuple[Samples, float]) -> Samples:
    """Sum (samples, level_db) pairs, each scaled to an RMS of level_db."""
    mixed = np.zeros(LOOP_SIZE, dtype=np.float32)
    for samples, level_db in layers:
        mixed += normalize_rms(samples) * convert_db_to_gain(level_db)
    return mixed


def soften_peaks(samples: Samples) -> Samples:
    """Saturate the rare loudest ticks, which would startle and give the repeat away."""
    return np.tanh(normalize_rms(samples) / _MAX_CREST_FACTOR)


def _shape_spectrum(white: Samples, spectrum: Spectrum) -> Samples:
    """Filter a spectrally white loop to spectrum, at unit RMS."""
    frequencies = np.maximum(fft.rfftfreq(LOOP_SIZE, 1 / SAMPLE_RATE), 1).astype(np.float32)
    octaves = np.log2(frequencies)
    knots = np.log2(list(spectrum))
    levels_db = np.interp(octaves, knots, list(spectrum.values()))
    levels_db -= _EDGE_SLOPE_DB_PER_OCTAVE * np.abs(octaves - np.clip(octaves, knots[0], knots[-1]))
    gains = _convert_db_to_gains(levels_db) / np.sqrt(frequencies)
    return normalize_rms(fft.irfft(fft.rfft(white.astype(np.float32, copy=False)) * gains))


def create_noise(rng: Generator, spectrum: Spectrum) -> Samples:
    return _shape_spectrum(rng.standard_normal(LOOP_SIZE, dtype=np.float32), spectrum)


def create_crackle(rng: Generator, rate_hz: float, spectrum: Spectrum) -> Samples:
    """Return ticks at random times: many faint ones and a few up to 20 dB louder."""
    tick_count = round(rate_hz * LOOP_DURATION_SEC)
    impulses = np.zeros(LOOP_SIZE, dtype=np.float32)
    impulses[rng.integers(LOOP_SIZE, size=tick_count)] = 100 ** -np.sqrt(rng.random(tick_count))
    decay = np.exp(-np.linspace(0, 8, _TICK_SIZE, dtype=np.float32))
    power = np.convolve(np.pad(impulses, (_TICK_SIZE - 1, 0), mode="wrap"), decay, "valid")
    return _shape_spectrum(np.sqrt(power) * rng.standard_normal(LOOP_SIZE, np.float32), spectrum)


def create_drift(rng: Generator, rate_hz: float) -> Samples:
    """Return a smooth random curve in (-1, 1) with no component above rate_hz."""
    bin_count = round(rate_hz * LOOP_DURATION_SEC)
    bins = np.zeros(LOOP_SIZE // 2 + 1, dtype=np.complex64)
    bins[1 : bin_count + 1] = np.exp(2j * np.pi * rng.random(bin_count))
    drift: Samples = np.tanh(0.7 * normalize_rms(fft.irfft(bins)))
    return drift


def create_drifting_gain(rng: Generator, rate_hz: float, depth_db: float) -> Samples:
    """Return a gain that drifts within depth_db of unity."""
    return _convert_db_to_gains(depth_db * create_drift(rng, rate_hz))


def create_phase(frequency_hz: float) -> Samples:
    """Return radians at the nearest frequency that fits whole cycles into the loop."""
    cycle_count = round(frequency_hz * LOOP_DURATION_SEC)
    return np.linspace(0, 2 * np.pi * cycle_count, LOOP_SIZE, endpoint=False)


def create_onsets(rng: Generator, interval_sec: float, jitter: float) -> Samples:
    """Return start times whose intervals vary by the fraction jitter, across the seam too."""
    intervals = rng.uniform(1 - jitter, 1 + jitter, round(LOOP_DURATION_SEC / interval_sec))
    onsets: Samples = np.cumsum(intervals) * LOOP_DURATION_SEC / intervals.sum()
    return onsets - rng.uniform(0, interval_sec)


def add_event(loop: Samples, event: Samples, onset_sec: float) -> None:
    """Add event to loop in place; what passes the end continues at the start."""
    start = count_samples(onset_sec) % LOOP_SIZE
    head, tail = event[: LOOP_SIZE - start], event[LOOP_SIZE - start :]
    loop[start : start + len(head)] += head
    loop[: len(tail)] += tail


def create_swell(peak_sec: float, sharpness: float) -> Samples:
    """Return an envelope that rises to 1 at peak_sec and decays to nothing, as a gamma curve."""
    time = create_time_axis(peak_sec * (2 + 10 / sharpness)) / peak_sec
    swell: Samples = (time * np.exp(1 - time)) ** sharpness
    return swell


def add_reverb(rng: Generator, loop: Samples, decay_sec: float, wet_db: float) -> Samples:
    """Mix in a diffuse tail that falls by 60 dB in decay_sec."""
    time = create_time_axis(decay_sec)
    response = rng.standard_normal(len(time)) * 10 ** (-3 * time / decay_sec)
    response *= np.minimum(time / 0.02, 1)
    response_bins = fft.rfft(response.astype(np.float32), LOOP_SIZE)
    wet = fft.irfft(fft.rfft(loop.astype(np.float32, copy=False)) * response_bins)
    return mix_layers((loop, 0), (wet, wet_db))
