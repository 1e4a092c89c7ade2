"""Moving air: wind and fire."""

import numpy as np
from numpy.random import Generator

from tiptoe.synthesis.loops.circular import (
    LOOP_SIZE,
    add_reverb,
    create_crackle,
    create_drift,
    create_drifting_gain,
    create_noise,
    mix_layers,
    soften_peaks,
)
from tiptoe.synthesis.samples import Samples

_WHISTLE_BANDS_HZ = (380, 460, 560, 680, 820)


def render_wind(rng: Generator) -> Samples:
    """Gusts raise the level and cross-fade a soft whistle through rising bands."""
    gust = create_drift(rng, 0.2)
    whistle = np.zeros(LOOP_SIZE, dtype=np.float32)
    for index, center_hz in enumerate(_WHISTLE_BANDS_HZ):
        band = create_noise(rng, {center_hz * 3 // 4: -24, center_hz: 0, center_hz * 4 // 3: -24})
        whistle += band * np.exp(-((2 * gust + 2 - index) ** 2))
    air = create_noise(rng, {60: -6, 300: 0, 700: -1, 2000: -9, 8000: -24})
    leaves = create_crackle(rng, 3000, {800: -8, 2500: 0, 5000: -2, 11000: -12})
    return mix_layers(
        (air * np.exp(0.35 * gust) * create_drifting_gain(rng, 2, 1), 0),
        (whistle * np.exp(0.5 * gust), -4),
        (leaves * np.exp(1.1 * gust) * create_drifting_gain(rng, 5, 2), -11),
    )


def render_campfire(rng: Generator) -> Samples:
    flames = create_noise(rng, {50: -3, 160: 0, 600: -3, 2000: -12, 6000: -20})
    embers = create_crackle(rng, 45, {700: -10, 2500: 0, 6000: -1, 12000: -9})
    pops = create_crackle(rng, 4, {300: -8, 1100: 0, 3000: -2, 8000: -12})
    crackle = mix_layers((embers * create_drifting_gain(rng, 3, 5), 0), (pops, -5))
    fire = mix_layers(
        (flames * create_drifting_gain(rng, 5, 2.5), 0),
        (add_reverb(rng, crackle, 0.06, 0), -7),
    )
    return soften_peaks(fire)
