"""Waves, rain and running water."""

import math

import numpy as np
from numpy.random import Generator

from tiptoe.synthesis.loops.circular import (
    LOOP_DURATION_SEC,
    LOOP_SIZE,
    add_event,
    add_reverb,
    create_crackle,
    create_drifting_gain,
    create_noise,
    create_onsets,
    create_swell,
    create_time_axis,
    mix_layers,
    soften_peaks,
)
from tiptoe.synthesis.samples import Samples, count_samples

_RESONANCE_TIME_CONSTANTS = 6


def _create_droplets(
    rng: Generator, rate_hz: float, range_hz: tuple[int, int], ring_cycles: float, glide: float
) -> Samples:
    """Return damped resonances; glide is the relative pitch rise of a surfacing bubble."""
    loop = np.zeros(LOOP_SIZE, dtype=np.float32)
    # Scalar math and single precision matter here: a stream has about 15,000 droplets.
    log_range = [math.log(frequency_hz) for frequency_hz in range_hz]
    times = create_time_axis(1).astype(np.float32)
    onsets_sec = rng.uniform(0, LOOP_DURATION_SEC, round(rate_hz * LOOP_DURATION_SEC))
    for onset_sec in onsets_sec.tolist():
        frequency_hz = math.exp(rng.uniform(log_range[0], log_range[1]))
        decay_sec = ring_cycles * rng.uniform(0.6, 1.4) / frequency_hz
        time = times[: count_samples(_RESONANCE_TIME_CONSTANTS * decay_sec)]
        age = time / decay_sec
        phase = 2 * np.pi * frequency_hz * time * (1 + glide * rng.random() / 2 * age)
        envelope = (np.exp(-age) - np.exp(-8 * age)) * 10 ** -math.sqrt(rng.random())
        add_event(loop, envelope * np.sin(phase), onset_sec)
    return loop


def render_ocean_waves(rng: Generator) -> Samples:
    """Each wave is a low swell, a brighter break and a long hiss of foam."""
    swell, surf, foam = np.zeros((3, LOOP_SIZE), dtype=np.float32)
    for onset_sec in create_onsets(rng, interval_sec=8.5, jitter=0.22):
        strength = rng.uniform(0.8, 1)
        break_sec = onset_sec + rng.uniform(1.2, 1.9)
        add_event(swell, strength * create_swell(rng.uniform(2.6, 3.2), 4), onset_sec)
        add_event(surf, strength * create_swell(rng.uniform(1.9, 2.4), 2), break_sec)
        add_event(foam, strength * create_swell(rng.uniform(2.5, 3), 2.2), break_sec + 0.6)
    swell *= create_noise(rng, {63: -14, 250: -2, 500: 0, 1000: -3, 4000: -20})
    surf *= create_noise(rng, {125: -14, 500: -2, 1000: 0, 2000: -2, 4000: -6, 8000: -14})
    foam *= create_crackle(rng, 4000, {700: -12, 2000: -2, 4000: 0, 8000: -4, 13000: -12})
    distant_noise = create_noise(rng, {63: -12, 400: 0, 1000: -1, 4000: -10, 10000: -20})
    return mix_layers(
        (swell * create_drifting_gain(rng, 2, 1.5), -4),
        (surf * create_drifting_gain(rng, 5, 1.5), 0),
        (foam * create_drifting_gain(rng, 7, 2), -6),
        (distant_noise * create_drifting_gain(rng, 0.3, 1.5), -6.5),
    )


def render_night_rain(rng: Generator) -> Samples:
    wash = create_noise(rng, {63: -18, 125: -10, 250: -4, 500: 0, 1000: 1, 4000: -2, 12000: -10})
    patter = create_crackle(rng, 500, {250: -12, 1000: -2, 2500: 0, 6000: -1, 13000: -8})
    leaf_drops = create_crackle(rng, 45, {300: -10, 900: -1, 2000: 0, 5000: -2, 11000: -10})
    puddle_drops = _create_droplets(rng, 22, (900, 4200), ring_cycles=4, glide=0.06)
    near_rain = mix_layers((patter, 0), (leaf_drops, -6), (puddle_drops, -8))
    return mix_layers(
        (wash * create_drifting_gain(rng, 0.25, 0.7), 0),
        (add_reverb(rng, soften_peaks(near_rain), 0.3, -8) * create_drifting_gain(rng, 0.4, 1), -1),
    )


def render_rain_on_roof(rng: Generator) -> Samples:
    wash = create_noise(rng, {63: -10, 300: 0, 800: 0, 2000: -6, 8000: -20})
    taps = _create_droplets(rng, 130, (280, 1500), ring_cycles=2, glide=0)
    ticks = create_crackle(rng, 120, {400: -6, 1200: 0, 3000: -3, 8000: -16})
    roof = add_reverb(rng, soften_peaks(mix_layers((taps, 0), (ticks, -7))), 0.25, -6)
    return mix_layers((wash, -3), (roof * create_drifting_gain(rng, 0.3, 0.7), 0))


def render_stream(rng: Generator) -> Samples:
    gurgles = _create_droplets(rng, 45, (350, 1100), ring_cycles=8, glide=0.12)
    trickles = _create_droplets(rng, 200, (900, 4500), ring_cycles=11, glide=0.08)
    bubbles = mix_layers((gurgles, -1), (trickles * create_drifting_gain(rng, 6, 4), 0))
    current = create_noise(rng, {100: -14, 500: -1, 1200: 0, 4000: -3, 11000: -13})
    return mix_layers(
        (add_reverb(rng, bubbles, 0.25, -8), 0),
        (current * create_drifting_gain(rng, 9, 2), -2),
    )


def render_waterfall(rng: Generator) -> Samples:
    roar = create_noise(rng, {50: -8, 200: -1, 600: 0, 1500: -3, 6000: -13})
    spray = create_crackle(rng, 2500, {800: -8, 2500: 0, 5000: -1, 12000: -10})
    pool = _create_droplets(rng, 70, (300, 1600), ring_cycles=6, glide=0.1)
    return mix_layers(
        (roar * create_drifting_gain(rng, 3, 1), 0),
        (spray * create_drifting_gain(rng, 8, 2.5), -7),
        (add_reverb(rng, pool, 0.8, 0), -10),
    )
