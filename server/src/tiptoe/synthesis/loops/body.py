"""The sounds of a parent: heartbeat, womb and shushing."""

import numpy as np
from numpy.random import Generator

from tiptoe.synthesis.loops.circular import (
    LOOP_SIZE,
    add_event,
    add_reverb,
    create_drifting_gain,
    create_noise,
    create_onsets,
    create_swell,
    create_time_axis,
    mix_layers,
)
from tiptoe.synthesis.samples import SAMPLE_RATE, Samples

_BEAT_INTERVAL_SEC = 60 / 66
_SECOND_SOUND_DELAY_SEC = 0.31
# A phone speaker reproduces none of the fundamental; the ear infers it from these.
_HARMONICS = np.arange(1, 15)[:, np.newaxis]


def _create_thump(phases: Samples, pitch_hz: float, decay_sec: float) -> Samples:
    """Return one valve sound: a harmonic tone that falls in pitch and darkens as it decays."""
    time = create_time_axis(8 * decay_sec)
    phase = 2 * np.pi * np.cumsum(pitch_hz * (1 + 0.3 * np.exp(-time / 0.04))) / SAMPLE_RATE
    envelopes = (1 - np.exp(-time / 0.012)) ** 2 * np.exp(-time / decay_sec * _HARMONICS**0.2)
    partials = envelopes * np.sin(_HARMONICS * phase + phases) / _HARMONICS**0.4
    thump: Samples = partials.sum(axis=0)
    return thump


def _create_heart(rng: Generator, onsets_sec: Samples) -> Samples:
    loop = np.zeros(LOOP_SIZE, dtype=np.float32)
    # Quadratic phases spread each cycle's energy, which avoids a buzzing pulse train.
    phases = np.pi * _HARMONICS**2 / len(_HARMONICS)
    for onset_sec in onsets_sec:
        first_sound = _create_thump(phases, rng.uniform(53, 55), 0.055)
        second_sound = _create_thump(phases, rng.uniform(63, 65), 0.04)
        add_event(loop, rng.uniform(0.93, 1) * first_sound, onset_sec)
        add_event(loop, rng.uniform(0.85, 0.95) * second_sound, onset_sec + _SECOND_SOUND_DELAY_SEC)
    return loop


def _create_pulse_envelope(onsets_sec: Samples, swell: Samples, floor: float) -> Samples:
    envelope = np.full(LOOP_SIZE, floor, dtype=np.float32)
    for onset_sec in onsets_sec:
        add_event(envelope, swell, onset_sec)
    return envelope


def render_heartbeat(rng: Generator) -> Samples:
    onsets_sec = create_onsets(rng, _BEAT_INTERVAL_SEC, jitter=0.015)
    flow = create_noise(rng, {60: -4, 250: 0, 700: -1, 1400: -12, 4000: -34})
    flow_envelope = _create_pulse_envelope(onsets_sec, create_swell(0.12, 1), floor=0.5)
    return mix_layers(
        (add_reverb(rng, _create_heart(rng, onsets_sec), 0.22, -13), 0),
        (flow * flow_envelope, -14),
    )


def render_womb(rng: Generator) -> Samples:
    """Blood flow that surges with each beat, over a muffled rumble."""
    onsets_sec = create_onsets(rng, 60 / 72, jitter=0.02)
    surge = create_noise(rng, {150: -8, 450: 0, 800: 0, 1500: -11, 4000: -34})
    rumble = create_noise(rng, {50: -2, 200: 0, 600: -4, 1500: -20})
    return mix_layers(
        (surge * _create_pulse_envelope(onsets_sec, create_swell(0.17, 2), floor=0.15), 0),
        (rumble * create_drifting_gain(rng, 0.25, 2), -5),
        (_create_heart(rng, onsets_sec), -11),
    )


def render_shushing(rng: Generator) -> Samples:
    """Long breaths of "sh" whose formants shift as the lips relax."""
    rounded, spread = np.zeros((2, LOOP_SIZE), dtype=np.float32)
    for onset_sec in create_onsets(rng, interval_sec=2.3, jitter=0.08):
        duration_sec = rng.uniform(1.65, 1.95)
        progress = create_time_axis(duration_sec) / duration_sec
        attack = np.sin(np.minimum(progress / 0.14, 1) * np.pi / 2) ** 2
        release = np.sin(np.minimum((1 - progress) / 0.35, 1) * np.pi / 2) ** 2
        breath = rng.uniform(0.85, 1) * attack * release * (1 - 0.25 * progress)
        opening = rng.uniform(0.6, 1) * np.sin(np.pi * progress**0.7)
        add_event(rounded, breath * np.sqrt(1 - opening), onset_sec)
        add_event(spread, breath * np.sqrt(opening), onset_sec)
    rounded_noise = create_noise(rng, {400: -28, 1300: -14, 2100: 0, 3300: -3, 9000: -20})
    spread_noise = create_noise(rng, {400: -30, 1600: -14, 2700: 0, 4200: -1, 10000: -17})
    voice = (rounded * rounded_noise + spread * spread_noise) * create_drifting_gain(rng, 8, 0.8)
    room = create_noise(rng, {80: -2, 400: 0, 4000: -12})
    return mix_layers((add_reverb(rng, voice, 0.4, -12), 0), (room, -20))
