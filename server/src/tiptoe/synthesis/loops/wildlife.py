"""Birdsong and crickets."""

from collections.abc import Callable, Sequence

import numpy as np
from numpy.random import Generator
from scipy.interpolate import CubicSpline

from tiptoe.synthesis.loops.circular import (
    LOOP_SIZE,
    add_event,
    add_reverb,
    create_crackle,
    create_drifting_gain,
    create_noise,
    create_onsets,
    create_time_axis,
    mix_layers,
    normalize_rms,
)
from tiptoe.synthesis.samples import SAMPLE_RATE, Samples, count_samples


def _create_syllable(
    contour_hz: Sequence[float], duration_sec: float, pause_sec: float, warble: float = 0
) -> Samples:
    """Return a whistle through contour_hz and a pause; warble is the depth of a fast vibrato."""
    time = create_time_axis(duration_sec)
    frequency_hz = CubicSpline(np.linspace(0, duration_sec, len(contour_hz)), contour_hz)(time)
    flutter = np.sin(2 * np.pi * contour_hz[0] / 70 * time)
    phase = 2 * np.pi * np.cumsum(frequency_hz * (1 + warble * flutter)) / SAMPLE_RATE
    envelope = np.sin(np.pi * (time / duration_sec) ** 0.8) ** 1.5 * (1 + 4 * warble * flutter)
    whistle = envelope * (np.sin(phase) + 0.05 * np.sin(2 * phase))
    return np.pad(whistle, (0, count_samples(pause_sec)))


def _create_fluted_phrase(rng: Generator) -> Samples:
    """Slow, low notes with slides, like a blackbird's."""
    syllables = [
        rng.uniform(0.6, 1)
        * _create_syllable(
            list(rng.uniform(1750, 2700) * rng.uniform(0.88, 1.12, 4)),
            duration_sec=rng.uniform(0.11, 0.3),
            pause_sec=rng.uniform(0.02, 0.1),
            warble=rng.choice([0, 0, 0.035]),
        )
        for _ in range(rng.integers(5, 9))
    ]
    return np.concatenate(syllables)


def _create_descending_phrase(rng: Generator) -> Samples:
    """A falling run of slurred notes, like a willow warbler's."""
    pitches_hz = np.linspace(rng.uniform(4300, 4900), rng.uniform(2700, 3100), rng.integers(9, 15))
    contour = np.array([1.12, rng.uniform(0.88, 1), rng.uniform(0.85, 1.08)])
    syllables = [
        _create_syllable(list(pitch_hz * rng.uniform(0.97, 1.03) * contour), 0.1, 0.055)
        for pitch_hz in pitches_hz
    ]
    return _apply_arch(np.concatenate(syllables))


def _create_two_note_phrase(rng: Generator) -> Samples:
    """A repeated high and low note, like a great tit's."""
    pitch_hz = rng.uniform(3900, 4300)
    high_note = _create_syllable([0.95 * pitch_hz, 1.03 * pitch_hz, pitch_hz], 0.09, 0.05)
    low_note = _create_syllable([0.8 * pitch_hz, 0.76 * pitch_hz, 0.75 * pitch_hz], 0.14, 0.12)
    return _apply_arch(np.tile(np.concatenate([high_note, low_note]), rng.integers(3, 6)))


def _create_trill_phrase(rng: Generator) -> Samples:
    """Two fast trills of downward sweeps, like a chaffinch's."""
    trills = [
        np.tile(
            _create_syllable([1.25 * pitch_hz, pitch_hz, 0.82 * pitch_hz], 0.045, 0.03),
            rng.integers(6, 11),
        )
        for pitch_hz in (rng.uniform(4600, 5400), rng.uniform(3200, 3900))
    ]
    return _apply_arch(np.concatenate(trills))


def _apply_arch(phrase: Samples) -> Samples:
    arch: Samples = np.sin(np.linspace(0.4, np.pi - 0.6, len(phrase)))
    return phrase * arch


def _create_song(
    rng: Generator, create_phrase: Callable[[Generator], Samples], interval_sec: float
) -> Samples:
    loop = np.zeros(LOOP_SIZE, dtype=np.float32)
    for onset_sec in create_onsets(rng, interval_sec, jitter=0.35):
        add_event(loop, rng.uniform(0.75, 1) * normalize_rms(create_phrase(rng)), onset_sec)
    return loop


def render_forest_birds(rng: Generator) -> Samples:
    """Near birds over a distant chorus, which fills the pauses so that no phrase startles."""
    near_birds = mix_layers(
        (_create_song(rng, _create_fluted_phrase, 5), 0),
        (_create_song(rng, _create_descending_phrase, 7.5), -4),
        (_create_song(rng, _create_two_note_phrase, 10), -7),
    )
    distant_birds = mix_layers(
        (_create_song(rng, _create_fluted_phrase, 3.3), 0),
        (_create_song(rng, _create_trill_phrase, 5.5), -2),
        (_create_song(rng, _create_descending_phrase, 5), -3),
    )
    breeze = create_noise(rng, {63: -8, 250: 1, 500: 0, 1000: 0, 4000: -3, 11000: -10})
    leaves = create_crackle(rng, 1500, {1000: -8, 4000: 0, 11000: -5})
    return mix_layers(
        (add_reverb(rng, near_birds, 1.1, -8), 0),
        (add_reverb(rng, distant_birds, 1.6, 0), -6),
        (breeze * create_drifting_gain(rng, 0.2, 2), -9),
        (leaves * create_drifting_gain(rng, 0.4, 5), -19),
    )


def _create_cricket(rng: Generator, pitch_hz: float, interval_sec: float) -> Samples:
    loop = np.zeros(LOOP_SIZE, dtype=np.float32)
    pulse = _create_syllable([1.02 * pitch_hz, pitch_hz, 0.96 * pitch_hz], 0.02, 0.009)
    for onset_sec in create_onsets(rng, interval_sec, jitter=0.07):
        add_event(loop, _apply_arch(np.tile(pulse, rng.integers(4, 6))), onset_sec)
    return loop * create_drifting_gain(rng, 0.15, 2)


def render_crickets(rng: Generator) -> Samples:
    near_crickets = mix_layers(
        (_create_cricket(rng, 2900, 0.52), 0),
        (_create_cricket(rng, 3500, 0.43), -4),
        (_create_cricket(rng, 4300, 0.71), -9),
    )
    chorus = create_noise(rng, {2000: -40, 2700: -6, 3100: 0, 3700: -5, 5000: -35})
    air = create_noise(rng, {63: -4, 300: 0, 1000: -4, 8000: -18})
    return mix_layers(
        (add_reverb(rng, near_crickets, 0.7, -5), 0),
        (chorus * create_drifting_gain(rng, 30, 4), -7),
        (air * create_drifting_gain(rng, 0.2, 1.5), -5),
    )
