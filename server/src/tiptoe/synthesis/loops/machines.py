"""Household appliances and vehicles."""

from collections.abc import Mapping

import numpy as np
from numpy.random import Generator

from tiptoe.synthesis.loops.circular import (
    LOOP_SIZE,
    add_event,
    add_reverb,
    create_crackle,
    create_drift,
    create_drifting_gain,
    create_noise,
    create_onsets,
    create_phase,
    create_swell,
    mix_layers,
    soften_peaks,
)
from tiptoe.synthesis.samples import Samples, convert_db_to_gain

# Delay in seconds and strength of the four axles that cross each rail joint.
_AXLES = ((0, 1), (0.15, 0.8), (0.56, 0.9), (0.71, 0.7))


def _create_hum(rng: Generator, pitch_hz: float, levels_db: Mapping[int, float]) -> Samples:
    """Return a motor tone with a slightly unsteady speed; levels_db is by harmonic number."""
    phase = create_phase(pitch_hz) + pitch_hz / 120 * create_drift(rng, 0.5)
    hum = np.zeros(LOOP_SIZE, dtype=np.float32)
    for harmonic, level_db in levels_db.items():
        hum += convert_db_to_gain(level_db) * np.sin(harmonic * phase + rng.uniform(0, 2 * np.pi))
    return hum


def render_fan(rng: Generator) -> Samples:
    air = create_noise(
        rng, {63: -15, 125: -8, 250: -3, 500: 8, 1000: -1, 2000: -3, 4000: -6, 8000: -7, 13000: -14}
    )
    hum = _create_hum(rng, 59, {2: 0, 3: -6, 4: -3, 6: -8})
    return mix_layers((air * (1 + 0.06 * np.sin(create_phase(3))), 0), (hum, -19))


def render_hair_dryer(rng: Generator) -> Samples:
    air = create_noise(
        rng, {100: -14, 350: -2, 800: 0, 1300: -2, 2400: 1, 5000: -4, 9000: -10, 14000: -20}
    )
    motor = _create_hum(rng, 205, {1: 0, 2: -3, 3: -9, 5: -12, 11: -13})
    return mix_layers((air * create_drifting_gain(rng, 0.3, 0.4), 0), (motor, -12))


def render_vacuum(rng: Generator) -> Samples:
    """The nozzle's hiss follows slow strokes across a carpet."""
    body = create_noise(rng, {70: -10, 220: -1, 480: 2, 750: -2, 1200: 0, 3000: -7, 9000: -22})
    nozzle = create_noise(rng, {700: -10, 1800: 0, 3500: -1, 10000: -14})
    stroke = np.sin(create_phase(0.25) + create_drift(rng, 0.1))
    motor = _create_hum(rng, 148, {1: -3, 2: 0, 3: -4, 4: -9, 7: -10, 14: -18})
    return mix_layers((body, 0), (nozzle * (1 + 0.3 * stroke), -7), (motor, -9))


def render_washing_machine(rng: Generator) -> Samples:
    """Water sloshes once for each turn of the drum."""
    turns = np.full(LOOP_SIZE, 0.15, dtype=np.float32)
    for onset_sec in create_onsets(rng, interval_sec=1.35, jitter=0.04):
        add_event(turns, rng.uniform(0.7, 1) * create_swell(0.38, 3), onset_sec)
    water = create_crackle(rng, 1400, {200: -6, 700: 0, 1600: -2, 6000: -18})
    drum = create_noise(rng, {50: -4, 180: 0, 600: -3, 2500: -18})
    return mix_layers(
        (soften_peaks(water * turns * create_drifting_gain(rng, 14, 3)), -1),
        (drum, -1),
        (_create_hum(rng, 100, {1: 0, 2: -3, 3: -7, 6: -11}), -10),
    )


def render_car_ride(rng: Generator) -> Samples:
    road = create_noise(rng, {40: -2, 110: 0, 300: -2, 850: -2, 2000: -14, 8000: -34})
    airflow = create_noise(rng, {400: -6, 1100: 0, 3000: -7, 9000: -22})
    engine = _create_hum(rng, 68, {1: 0, 2: -2, 3: -9, 4: -8, 6: -14, 8: -16})
    return mix_layers(
        (road * create_drifting_gain(rng, 4, 1), 0),
        (airflow * create_drifting_gain(rng, 0.15, 2.5), -11),
        (engine * create_drifting_gain(rng, 0.1, 2), -9),
    )


def render_train(rng: Generator) -> Samples:
    impacts = np.zeros(LOOP_SIZE, dtype=np.float32)
    for onset_sec in create_onsets(rng, interval_sec=1.9, jitter=0.01):
        for delay_sec, strength in _AXLES:
            impact = strength * rng.uniform(0.8, 1) * create_swell(0.012, 0.6)
            add_event(impacts, impact, onset_sec + delay_sec)
    wheels = create_noise(rng, {70: -3, 170: 1, 300: -4, 560: 1, 800: -4, 1200: -3, 4000: -22})
    carriage = create_noise(rng, {45: -3, 150: 0, 650: -1, 1800: -8, 7000: -26})
    sway = 1 + 0.1 * np.sin(create_phase(0.53))
    return mix_layers(
        (carriage * sway, 0), (add_reverb(rng, soften_peaks(wheels * impacts), 0.3, -8), -3)
    )


def render_airplane_cabin(rng: Generator) -> Samples:
    """Two engines at slightly different speeds beat slowly against each other."""
    airflow = create_noise(rng, {45: -5, 160: 0, 700: 1, 1400: -3, 3500: -12, 10000: -26})
    levels_db = {1: 0, 2: -5, 4: -10, 5: -13}
    return mix_layers(
        (airflow * create_drifting_gain(rng, 0.1, 0.4), 0),
        (_create_hum(rng, 112, levels_db), -15),
        (_create_hum(rng, 112.4, levels_db), -19),
    )
