"""Synthesized calls: the sounds that are most easily mistaken for a cry, and cries themselves.

Cries come from the same synthesizer as the other calls, so that the network cannot
separate the classes by synthesis artefacts.
"""

from dataclasses import dataclass
from typing import TypeAlias

Range: TypeAlias = tuple[float, float]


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
_ARCH = (-0.2, 0.05, 0.05, -0.05, -0.3)

CRY = Voice(
    pitch_hz=(360, 540),
    duration_sec=(0.55, 1.4),
    pause_sec=(0.2, 0.5),
    contour=_ARCH,
    formants_hz=((900, 1200, 1200, 1000), (1900, 2100, 1900), (3100, 3200, 3000)),
    contour_spread=0.07,
    tilt=(0.1, 0.8),
    jitter=(0.012, 0.03),
    breathiness=(0.08, 0.3),
)

OTHER_VOICES = {
    "cat": Voice(
        pitch_hz=(380, 850),
        duration_sec=(0.4, 1.4),
        pause_sec=(0.25, 1.6),
        contour=_ARCH,
        formants_hz=_MEOW,
        contour_spread=0.1,
        tilt=(-0.3, 1.2),
        jitter=(0.001, 0.008),
    ),
    "cat_yowl": Voice(
        pitch_hz=(220, 600),
        duration_sec=(1.2, 3.5),
        pause_sec=(0.1, 1.2),
        contour=(-0.2, 0.2, 0, -0.2, -0.3, -0.4),
        formants_hz=_MEOW,
        contour_spread=0.1,
        tilt=(0.2, 2),
        jitter=(0.001, 0.008),
    ),
    "crow": Voice(
        pitch_hz=(280, 650),
        duration_sec=(0.18, 0.5),
        pause_sec=(0.12, 0.7),
        contour=_ARCH,
        formants_hz=((1100, 1350, 1100), (1600, 1800, 1500)),
        jitter=(0.01, 0.06),
        modulation_hz=(50, 130),
        tremolo=(0.4, 1),
        breathiness=(0.2, 0.8),
    ),
    "bark": Voice(
        pitch_hz=(250, 900),
        duration_sec=(0.08, 0.25),
        pause_sec=(0.1, 0.7),
        contour=_ARCH,
        formants_hz=_OPEN_VOWEL,
        breathiness=(0.1, 0.8),
    ),
    "howl": Voice(
        pitch_hz=(330, 750),
        duration_sec=(1.2, 3.5),
        pause_sec=(0.3, 1),
        contour=_ARCH,
        tilt=(1.5, 3),
    ),
    "whine": Voice(
        pitch_hz=(700, 1700),
        duration_sec=(0.15, 0.8),
        pause_sec=(0.1, 0.6),
        contour=_ARCH,
        contour_spread=0.15,
    ),
    "sheep": Voice(
        pitch_hz=(160, 450),
        duration_sec=(0.5, 1.4),
        pause_sec=(0.3, 1.5),
        contour=(-0.1, 0, 0, -0.1),
        formants_hz=((650, 800, 750), (1800, 1900, 1700), (2800, 2900, 2800)),
        modulation_hz=(7, 16),
        vibrato=(0.01, 0.06),
        tremolo=(0.4, 0.9),
    ),
    "cow": Voice(
        pitch_hz=(90, 260),
        duration_sec=(1, 2.5),
        pause_sec=(0.4, 1.5),
        contour=_ARCH,
        formants_hz=((300, 700, 500), (900, 1300, 900)),
    ),
    "hen": Voice(
        pitch_hz=(280, 750),
        duration_sec=(0.05, 0.6),
        pause_sec=(0.05, 0.4),
        contour=(0, 0.1, 0),
        formants_hz=_OPEN_VOWEL,
        contour_spread=0.12,
        pitch_spread=0.2,
    ),
    "laugh": Voice(
        pitch_hz=(200, 550),
        duration_sec=(0.07, 0.18),
        pause_sec=(0.05, 0.16),
        contour=(0, 0, -0.2),
        formants_hz=_OPEN_VOWEL,
        contour_spread=0.08,
        pitch_spread=0.15,
        tilt=(0.5, 1.5),
    ),
    "bird": Voice(
        pitch_hz=(1300, 3300),
        duration_sec=(0.05, 0.5),
        pause_sec=(0.03, 0.5),
        contour_spread=0.15,
        pitch_spread=0.15,
    ),
    "insect": Voice(
        pitch_hz=(130, 700),
        duration_sec=(1.5, 5),
        pause_sec=(0, 0.3),
        contour=(0,) * 12,
        contour_spread=0.07,
        tremolo=(0, 0.3),
    ),
    "siren": Voice(
        pitch_hz=(600, 1200),
        duration_sec=(1.5, 5),
        pause_sec=(0, 0),
        contour=(-0.7, 0.2, 0.2, -0.7),
        jitter=(0, 0.001),
    ),
    "yelp_siren": Voice(
        pitch_hz=(600, 1200),
        duration_sec=(5, 5),
        pause_sec=(0, 0),
        jitter=(0, 0.001),
        modulation_hz=(0.7, 6),
        vibrato=(0.1, 0.35),
    ),
    "horn": Voice(
        pitch_hz=(300, 1400),
        duration_sec=(0.1, 1.5),
        pause_sec=(0.05, 0.7),
        contour=(0, 0),
        contour_spread=0,
        pitch_spread=0,
        jitter=(0, 0.002),
    ),
    "squeak": Voice(
        pitch_hz=(120, 1300),
        duration_sec=(0.3, 2),
        pause_sec=(0.1, 1.2),
        contour=(0,) * 7,
        formants_hz=((900, 900), (2300, 2300)),
        contour_spread=0.3,
        pitch_spread=0.3,
        tilt=(0, 0.8),
    ),
    "creak": Voice(
        pitch_hz=(100, 700),
        duration_sec=(0.5, 2.5),
        pause_sec=(0.1, 2),
        contour=(0,) * 9,
        formants_hz=((600, 600), (1400, 1400), (2500, 2500)),
        contour_spread=0.12,
        pitch_spread=0.3,
        tilt=(-0.3, 0.6),
        jitter=(0.002, 0.03),
    ),
    "singing": Voice(
        pitch_hz=(220, 750),
        duration_sec=(0.3, 1.4),
        pause_sec=(0, 0.1),
        contour=(0, 0),
        formants_hz=_OPEN_VOWEL,
        contour_spread=0.01,
        pitch_spread=0.3,
        vibrato=(0.01, 0.05),
    ),
    "violin": Voice(
        pitch_hz=(280, 900),
        duration_sec=(0.25, 1.5),
        pause_sec=(0, 0.05),
        contour=(0, 0),
        contour_spread=0,
        pitch_spread=0.3,
        jitter=(0, 0.003),
        vibrato=(0, 0.03),
    ),
}
