"""Additive synthesis of a voice's calls."""

import numpy as np
from numpy.random import Generator
from scipy import signal
from scipy.interpolate import CubicSpline

from tiptoe.synthesis.samples import Samples
from training.audio import TRAINING_RATE
from training.voices import Voice

_MAX_PARTIAL_HZ = 3900
_MAX_HARMONIC_COUNT = 24
_CONTROL_STEP = 16


def _interpolate(points: Samples, size: int) -> Samples:
    curve: Samples = CubicSpline(np.linspace(0, 1, len(points)), points)(np.linspace(0, 1, size))
    return curve


def _create_wander(rng: Generator, size: int, rate_hz: float) -> Samples:
    return _interpolate(rng.standard_normal(2 + round(size * rate_hz / TRAINING_RATE)), size)


def _create_effort(rng: Generator, timbre: Generator, size: int) -> Samples:
    """Return a curve in (0, 1] that rises to one peak and falls, between square and pointed."""
    position = np.linspace(0.01, 0.99, size) ** rng.uniform(0.4, 1.2)
    effort: Samples = np.sin(np.pi * position) ** timbre.uniform(0, 1.2)
    return effort


def _compute_harmonic_gains(
    timbre: Generator, voice: Voice, pitch_hz: Samples, effort: Samples
) -> Samples:
    """Return (harmonic, sample) gains of a tilted source through the voice's formants."""
    count = min(_MAX_HARMONIC_COUNT, int(_MAX_PARTIAL_HZ / pitch_hz.min()) + 1)
    harmonics = np.arange(1, count + 1)[:, np.newaxis]
    frequencies_hz = harmonics * pitch_hz[::_CONTROL_STEP]
    step_count = frequencies_hz.shape[-1]
    # A voice gets brighter as it gets louder.
    tilt = timbre.uniform(*voice.tilt) + timbre.uniform(-0.3, 2) * (0.8 - effort[::_CONTROL_STEP])
    resonance = np.full(frequencies_hz.shape, timbre.uniform(0.03, 0.2))
    for path_hz in voice.formants_hz:
        center_hz = _interpolate(timbre.uniform(0.85, 1.15) * np.array(path_hz), step_count)
        resonance += 1 / (1 + ((frequencies_hz - center_hz) / timbre.uniform(120, 320)) ** 2)
    ripple = timbre.lognormal(0, 0.4, (_MAX_HARMONIC_COUNT, 1))[:count]
    gains = resonance * ripple * harmonics**-tilt * (frequencies_hz < _MAX_PARTIAL_HZ)
    return np.repeat(gains.astype(np.float32), _CONTROL_STEP, axis=1)[:, : len(pitch_hz)]


def _synthesize_call(rng: Generator, timbre: Generator, voice: Voice) -> Samples:
    size = round(rng.uniform(*voice.duration_sec) * TRAINING_RATE)
    time = np.arange(size) / TRAINING_RATE
    modulation = np.sin(2 * np.pi * timbre.uniform(*voice.modulation_hz) * time)
    contour = timbre.uniform(0.2, 1.4) * rng.normal(voice.contour, voice.contour_spread)
    contour += rng.normal(0, voice.pitch_spread)
    contour += timbre.normal(0, voice.contour_spread) * np.linspace(-1, 1, len(contour))
    pitch_hz = timbre.uniform(*voice.pitch_hz) * 2 ** _interpolate(contour, size)
    pitch_hz *= 1 + timbre.uniform(*voice.vibrato) * modulation
    jitter = timbre.uniform(*voice.jitter)
    pitch_hz *= 1 + jitter * (_create_wander(rng, size, 18) + _create_wander(rng, size, 150))

    effort = _create_effort(rng, timbre, size)
    envelope = effort * np.minimum(1, np.minimum(time, time[::-1] / 2) / timbre.uniform(0.01, 0.08))
    envelope *= 1 + timbre.uniform(*voice.tremolo) * modulation
    envelope *= np.exp((timbre.uniform(0.05, 0.3) + 8 * jitter) * _create_wander(rng, size, 7))
    breathiness = timbre.uniform(*voice.breathiness)
    gains = _compute_harmonic_gains(timbre, voice, pitch_hz, effort)
    phase = (2 * np.pi * np.cumsum(pitch_hz) / TRAINING_RATE % (2 * np.pi)).astype(np.float32)
    harmonics = np.arange(1, len(gains) + 1, dtype=np.float32)[:, np.newaxis]
    tone = (gains * np.sin(harmonics * phase)).sum(axis=0)
    # Multiplying by low-passed noise widens each harmonic, as turbulent airflow does.
    turbulence = signal.lfilter([0.5], [1, -0.85], rng.standard_normal(size))
    call: Samples = envelope * tone * (1 + breathiness * turbulence) / (np.std(tone) + 1e-9)
    return call


def synthesize_calls(rng: Generator, voice: Voice, duration_sec: float) -> Samples:
    """Return a series of calls by one individual, over faint room noise, at TRAINING_RATE."""
    timbre_seed = rng.integers(2**32)
    size = round(duration_sec * TRAINING_RATE)
    calls = np.zeros(0)
    pause_scale = rng.choice([0.6, 1, 1, 2.5])
    while len(calls) < size:
        call = _synthesize_call(rng, np.random.default_rng(timbre_seed), voice)
        pause = np.zeros(round(pause_scale * rng.uniform(*voice.pause_sec) * TRAINING_RATE))
        calls = np.concatenate([calls, rng.uniform(0.6, 1) * call, pause])
    room_noise = signal.lfilter([1], [1, -rng.uniform(0, 0.95)], rng.standard_normal(size))
    mixed: Samples = calls[:size] + room_noise * 10 ** rng.uniform(-3, -1.2)
    return (0.08 * mixed).astype(np.float32)
