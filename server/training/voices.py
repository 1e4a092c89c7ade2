"""Synthesized calls: the sounds that are most easily mistaken for a cry, and cries themselves.

Cries come from the same synthesizer as the other calls, so that the network cannot
separate the classes by synthesis artefacts.
"""

from dataclasses import dataclass
from typing import TypeAlias

import numpy as np
from numpy.random import Generator
from scipy import signal
from scipy.interpolate import CubicSpline

from tiptoe.synthesis.samples import Samples
from training.audio import TRAINING_RATE

Range: TypeAlias = tuple[float, float]

_MAX_PARTIAL_HZ = 3900
_MAX_HARMONIC_COUNT = 24
_CONTROL_STEP = 16


@dataclass(frozen=True)
class Voice:
    """Each range is sampled once per clip, except durations and pauses, which vary per call."""

    pitch_hz: Range
    duration_sec: Range
    pause_sec: Range
    # Pitch in octaves and formants in Hz, at evenly spaced points of a call.
    contour: tuple[float, ...] = (0, 0, 0, 0)
    formants_hz: tuple[tuple[float, ...], ...] = ()
    contour_spread: float = 0.05
    pitch_spread: float = 0.05
    tilt: Range = (0.3, 1.3)
    jitter: Range = (0.002, 0.012)
    modulation_hz: Range = (5, 7)
    vibrato: Range = (0, 0)
    tremolo: Range = (0, 0)
    breathiness: Range = (0.01, 0.15)


_OPEN_VOWEL = ((700, 850, 750), (1300, 1500, 1300), (2800, 2800, 2800))
_MEOW = ((700, 1300, 1500, 1100, 750), (2800, 2500, 2200, 1800, 1400), (3600, 3500, 3200))
_PLATEAU = (-0.22, 0, 0.04, 0.03, 0, -0.04, -0.09, -0.16)
_ARCH = (-0.2, 0.05, 0.05, -0.05, -0.3)

CRY = Voice(
    (360, 540),
    (0.55, 1.4),
    (0.2, 0.5),
    _ARCH,
    ((900, 1200, 1200, 1000), (1900, 2100, 1900), (3100, 3200, 3000)),
    contour_spread=0.07,
    tilt=(0.1, 0.8),
    jitter=(0.012, 0.03),
    breathiness=(0.08, 0.3),
)

OTHER_VOICES = {
    "cat": Voice((430, 900), (0.45, 1.4), (0.4, 2), _ARCH, _MEOW, 0.1, jitter=(0.002, 0.008)),
    "cat_meow": Voice(
        (420, 820), (0.45, 1.2), (0.35, 1.2), _PLATEAU, _MEOW, 0.03, 0.08, (0, 0.9), (0.003, 0.016)
    ),
    "kitten": Voice(
        (600, 1100), (0.3, 1), (0.3, 1.2), _PLATEAU, _MEOW, 0.05, 0.08, (0, 0.8), (0.005, 0.025)
    ),
    "cat_yowl": Voice(
        (260, 620), (1.2, 4), (0.3, 1.5), _PLATEAU, _MEOW, 0.07, 0.1, (0.3, 1.6), (0.004, 0.02)
    ),
    "frog": Voice(
        (250, 700), (0.15, 0.5), (0.15, 0.9), (-0.3, 0, 0), _OPEN_VOWEL, tremolo=(0, 0.6)
    ),
    "creak": Voice(
        (200, 900), (0.3, 1.5), (0, 1), (0,) * 9, ((1100,) * 2, (2600,) * 2), 0.1, 0.25, (-0.3, 0.5)
    ),
    "crow": Voice(
        (280, 650),
        (0.18, 0.5),
        (0.12, 0.7),
        _ARCH,
        ((1100, 1350, 1100), (1600, 1800, 1500)),
        jitter=(0.01, 0.06),
        modulation_hz=(50, 130),
        tremolo=(0.4, 1),
        breathiness=(0.2, 0.8),
    ),
    "bark": Voice((250, 900), (0.08, 0.25), (0.1, 0.7), _ARCH, _OPEN_VOWEL, breathiness=(0.1, 0.8)),
    "howl": Voice((330, 750), (1.2, 3.5), (0.3, 1), _ARCH, tilt=(1.5, 3)),
    "whine": Voice((700, 1700), (0.15, 0.8), (0.1, 0.6), _ARCH, contour_spread=0.15),
    "sheep": Voice(
        (160, 450),
        (0.5, 1.4),
        (0.3, 1.5),
        (-0.1, 0, 0, -0.1),
        ((650, 800, 750), (1800, 1900, 1700), (2800, 2900, 2800)),
        modulation_hz=(7, 16),
        vibrato=(0.01, 0.06),
        tremolo=(0.4, 0.9),
    ),
    "cow": Voice((90, 260), (1, 2.5), (0.4, 1.5), _ARCH, ((300, 700, 500), (900, 1300, 900))),
    "hen": Voice((280, 750), (0.05, 0.35), (0.05, 0.4), (0, 0.1, 0), _OPEN_VOWEL, 0.12, 0.2),
    "laugh": Voice(
        (200, 550), (0.07, 0.18), (0.05, 0.16), (0, 0, -0.2), _OPEN_VOWEL, 0.08, 0.15, (0.5, 1.5)
    ),
    "bird": Voice((1300, 3300), (0.05, 0.5), (0.03, 0.5), contour_spread=0.15, pitch_spread=0.15),
    "insect": Voice((130, 700), (1.5, 5), (0, 0.3), (0,) * 12, (), 0.07, tremolo=(0, 0.3)),
    "siren": Voice((600, 1200), (1.5, 5), (0, 0), (-0.7, 0.2, 0.2, -0.7), jitter=(0, 0.001)),
    "yelp_siren": Voice(
        (600, 1200), (5, 5), (0, 0), jitter=(0, 0.001), modulation_hz=(0.7, 6), vibrato=(0.1, 0.35)
    ),
    "horn": Voice((300, 1400), (0.1, 1.5), (0.05, 0.7), (0, 0), (), 0, 0, jitter=(0, 0.002)),
    "squeak": Voice(
        (120, 1300), (0.3, 2), (0.1, 1.2), (0,) * 7, ((900,) * 2, (2300,) * 2), 0.3, 0.3, (0, 0.8)
    ),
    "singing": Voice(
        (220, 750), (0.3, 1.4), (0, 0.1), (0, 0), _OPEN_VOWEL, 0.01, 0.3, vibrato=(0.01, 0.05)
    ),
    "violin": Voice(
        (280, 900), (0.25, 1.5), (0, 0.05), (0, 0), (), 0, 0.3, jitter=(0, 0.003), vibrato=(0, 0.03)
    ),
}


def _interpolate(points: Samples, size: int) -> Samples:
    curve: Samples = CubicSpline(np.linspace(0, 1, len(points)), points)(np.linspace(0, 1, size))
    return curve


def _create_wander(rng: Generator, size: int, rate_hz: float) -> Samples:
    return _interpolate(rng.standard_normal(2 + round(size * rate_hz / TRAINING_RATE)), size)


def _compute_harmonic_gains(
    rng: Generator, timbre: Generator, voice: Voice, pitch_hz: Samples
) -> Samples:
    """Return (harmonic, sample) gains of a tilted source through the voice's formants."""
    count = min(_MAX_HARMONIC_COUNT, int(_MAX_PARTIAL_HZ / pitch_hz.min()) + 1)
    harmonics = np.arange(1, count + 1)[:, np.newaxis]
    frequencies_hz = harmonics * pitch_hz[::_CONTROL_STEP]
    tilt = timbre.uniform(*voice.tilt)
    resonance = np.full(frequencies_hz.shape, timbre.uniform(0.03, 0.2))
    for path_hz in voice.formants_hz:
        center_hz = _interpolate(timbre.uniform(0.85, 1.15) * np.array(path_hz), resonance.shape[1])
        resonance += 1 / (1 + ((frequencies_hz - center_hz) / timbre.uniform(120, 320)) ** 2)
    ripple = timbre.lognormal(0, 0.4, (_MAX_HARMONIC_COUNT, 1))[:count]
    ripple = ripple * np.exp(_interpolate(rng.normal(0, 0.35, (7, count)), resonance.shape[1]).T)
    gains = resonance * ripple * harmonics**-tilt * (frequencies_hz < _MAX_PARTIAL_HZ)
    return np.repeat(gains.astype(np.float32), _CONTROL_STEP, axis=1)[:, : len(pitch_hz)]


def _synthesize_call(rng: Generator, timbre: Generator, voice: Voice) -> Samples:
    size = round(rng.uniform(*voice.duration_sec) * TRAINING_RATE)
    time = np.arange(size) / TRAINING_RATE
    modulation = np.sin(2 * np.pi * timbre.uniform(*voice.modulation_hz) * time)
    contour = rng.normal(voice.contour, voice.contour_spread) + rng.normal(0, voice.pitch_spread)
    pitch_hz = timbre.uniform(*voice.pitch_hz) * 2 ** _interpolate(contour, size)
    pitch_hz *= 1 + timbre.uniform(*voice.vibrato) * modulation
    jitter = timbre.uniform(*voice.jitter)
    pitch_hz *= 1 + jitter * (_create_wander(rng, size, 18) + _create_wander(rng, size, 150))

    envelope = np.minimum(1, np.minimum(time, time[::-1] / 2) / timbre.uniform(0.01, 0.08))
    envelope *= 1 + timbre.uniform(*voice.tremolo) * modulation
    envelope *= np.exp((0.18 + 8 * jitter) * _create_wander(rng, size, 7))
    breathiness = timbre.uniform(*voice.breathiness)
    gains = _compute_harmonic_gains(rng, timbre, voice, pitch_hz)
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
    while len(calls) < size:
        call = _synthesize_call(rng, np.random.default_rng(timbre_seed), voice)
        pause = np.zeros(round(rng.uniform(*voice.pause_sec) * TRAINING_RATE))
        calls = np.concatenate([calls, rng.uniform(0.6, 1) * call, pause])
    room_noise = signal.lfilter([1], [1, -rng.uniform(0, 0.95)], rng.standard_normal(size))
    mixed: Samples = calls[:size] + room_noise * 10 ** rng.uniform(-3, -1.6)
    return (0.08 * mixed).astype(np.float32)
