"""Steady coloured noise."""

from numpy.random import Generator

from tiptoe.synthesis.loops.circular import create_noise
from tiptoe.synthesis.samples import Samples


def render_white_noise(rng: Generator) -> Samples:
    """White up to 2 kHz, then rolled off, because a flat top octave is harsh at close range."""
    return create_noise(rng, {63: -12, 2000: 3, 4000: 3.5, 8000: 1, 14000: -6})


def render_pink_noise(rng: Generator) -> Samples:
    return create_noise(rng, {63: 0, 8000: 0, 14000: -4})


def render_brown_noise(rng: Generator) -> Samples:
    """Flat in density below 400 Hz, where a phone speaker would lose nearly all of the power."""
    return create_noise(rng, {50: -9, 400: 0, 3200: -10, 12800: -24})
