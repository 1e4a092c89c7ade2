"""Modal synthesis: a note is a set of decaying partials plus the noise of its attack."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from scipy import signal

from tiptoe.synthesis.samples import SAMPLE_RATE, Samples, count_samples

_MAX_PARTIAL_HZ = 9_000
_HARMONIC_NUMBERS = np.arange(1.0, 21.0)
_BLOCK_SIZE = 320
_NOTE_SIZE = count_samples(6)
_ONSET_SIZE = count_samples(0.4)
_NOISE_SIZE = count_samples(0.08)
_NOISE_DECAY_SEC = 0.012


class Partials(NamedTuple):
    frequencies_hz: Samples
    amplitudes: Samples
    # Time constants: the amplitude falls by a factor of e in this time.
    decays_sec: Samples


@dataclass(frozen=True)
class Instrument:
    id: str
    name: str
    compute_partials: Callable[[float], Partials]
    # The median melody pitch that suits the instrument.
    melody_pitch: int
    attack_sec: float
    noise_band_hz: tuple[float, float]
    noise_gain: float
    # How long a note takes to die away after the harmony has moved on.
    release_sec: float


def _compute_lowpass_gain(frequencies_hz: Samples, cutoff_hz: float) -> Samples:
    gain: Samples = 1 / (1 + (frequencies_hz / cutoff_hz) ** 2)
    return gain


def _add_aftersound(partials: Partials, gain: float, detune_ratio: float) -> Partials:
    """Add the second plane of vibration, which is quieter, rings longer and beats slowly."""
    frequencies_hz, amplitudes, decays_sec = partials
    return Partials(
        np.concatenate([frequencies_hz, frequencies_hz * detune_ratio]),
        np.concatenate([amplitudes, amplitudes * gain]),
        np.concatenate([decays_sec, decays_sec * 3]),
    )


def _compute_string_partials(
    fundamental_hz: float,
    *,
    stiffness: float,
    excitation_position: float,
    rolloff: float,
    cutoff_hz: float,
    middle_c_decay_sec: float,
) -> Partials:
    """Model a stiff string, excited at a fraction of its length, on a soundboard."""
    numbers = _HARMONIC_NUMBERS
    stretch = np.sqrt((1 + stiffness * numbers**2) / (1 + stiffness))
    frequencies_hz = fundamental_hz * numbers * stretch
    excitation = np.abs(np.sin(np.pi * numbers * excitation_position)) / numbers**rolloff
    # A soundboard radiates the lowest frequencies poorly.
    radiation = 1 - _compute_lowpass_gain(frequencies_hz, 140)
    amplitudes = excitation * radiation * _compute_lowpass_gain(frequencies_hz, cutoff_hz)
    fundamental_decay_sec = middle_c_decay_sec * (262 / fundamental_hz) ** 0.45
    damping = (numbers**0.5) / fundamental_decay_sec + (frequencies_hz / 2_000) ** 2
    return Partials(frequencies_hz, amplitudes, 1 / damping)


def _compute_bar_partials(
    fundamental_hz: float, modes: list[tuple[float, float, float]]
) -> Partials:
    """Model a tine or bar from modes of (frequency ratio, amplitude, decay at C5 in seconds)."""
    ratios, amplitudes, decays_sec = np.array(modes).T
    frequencies_hz = fundamental_hz * ratios
    return Partials(
        frequencies_hz,
        amplitudes * _compute_lowpass_gain(frequencies_hz, 4_500),
        decays_sec * (523 / fundamental_hz) ** 0.4,
    )


def _compute_piano_partials(fundamental_hz: float) -> Partials:
    partials = _compute_string_partials(
        fundamental_hz,
        stiffness=3e-4 * max(fundamental_hz / 262, 0.5) ** 1.4,
        excitation_position=0.125,
        rolloff=1.25,
        cutoff_hz=1_300,
        middle_c_decay_sec=1.0,
    )
    return _add_aftersound(partials, gain=0.35, detune_ratio=1.0005)


def _compute_harp_partials(fundamental_hz: float) -> Partials:
    partials = _compute_string_partials(
        fundamental_hz,
        stiffness=4e-5,
        excitation_position=0.37,
        rolloff=1.35,
        cutoff_hz=2_600,
        middle_c_decay_sec=0.85,
    )
    return _add_aftersound(partials, gain=0.25, detune_ratio=1.0002)


def _compute_guitar_partials(fundamental_hz: float) -> Partials:
    frequencies_hz, amplitudes, decays_sec = _compute_string_partials(
        fundamental_hz,
        stiffness=2e-5,
        excitation_position=0.19,
        rolloff=1.3,
        cutoff_hz=2_300,
        middle_c_decay_sec=0.75,
    )
    body_gain = 1 + sum(
        0.6 / (1 + ((frequencies_hz - resonance_hz) / (0.15 * resonance_hz)) ** 2)
        for resonance_hz in (200, 420, 900)
    )
    partials = Partials(frequencies_hz, amplitudes * body_gain, decays_sec)
    return _add_aftersound(partials, gain=0.25, detune_ratio=1.0003)


def _compute_music_box_partials(fundamental_hz: float) -> Partials:
    # 6.27 and 17.55 are the overtones of a cantilever.
    modes = [(1, 1, 0.8), (2, 0.1, 0.4), (3, 0.04, 0.25), (6.27, 0.4, 0.16), (17.55, 0.2, 0.04)]
    partials = _compute_bar_partials(fundamental_hz, modes)
    return _add_aftersound(partials, gain=0.3, detune_ratio=1.0011)


def _compute_kalimba_partials(fundamental_hz: float) -> Partials:
    modes = [(1, 1, 0.6), (2, 0.16, 0.25), (3, 0.05, 0.12), (5.8, 0.25, 0.06), (14.2, 0.08, 0.02)]
    partials = _compute_bar_partials(fundamental_hz, modes)
    return _add_aftersound(partials, gain=0.15, detune_ratio=1.0002)


def _compute_celesta_partials(fundamental_hz: float) -> Partials:
    # 2.76 and 5.40 are the overtones of a free bar; the resonator adds the even harmonics.
    modes = [(1, 1, 0.9), (2, 0.14, 0.5), (2.76, 0.12, 0.09), (4, 0.07, 0.3), (5.4, 0.05, 0.04)]
    partials = _compute_bar_partials(fundamental_hz, modes)
    return _add_aftersound(partials, gain=0.25, detune_ratio=1.0004)


MUSIC_BOX = Instrument(
    id="music-box",
    name="Music box",
    compute_partials=_compute_music_box_partials,
    melody_pitch=80,
    attack_sec=0.002,
    noise_band_hz=(1_200, 4_500),
    noise_gain=0.08,
    release_sec=1.6,
)
CELESTA = Instrument(
    id="celesta",
    name="Celesta",
    compute_partials=_compute_celesta_partials,
    melody_pitch=78,
    attack_sec=0.005,
    noise_band_hz=(200, 1_200),
    noise_gain=0.1,
    release_sec=0.9,
)
KALIMBA = Instrument(
    id="kalimba",
    name="Kalimba",
    compute_partials=_compute_kalimba_partials,
    melody_pitch=75,
    attack_sec=0.003,
    noise_band_hz=(180, 700),
    noise_gain=0.25,
    release_sec=1.4,
)
HARP = Instrument(
    id="harp",
    name="Harp",
    compute_partials=_compute_harp_partials,
    melody_pitch=74,
    attack_sec=0.005,
    noise_band_hz=(150, 1_500),
    noise_gain=0.1,
    release_sec=1.2,
)
PIANO = Instrument(
    id="piano",
    name="Soft piano",
    compute_partials=_compute_piano_partials,
    melody_pitch=72,
    attack_sec=0.007,
    noise_band_hz=(90, 900),
    noise_gain=0.16,
    release_sec=0.5,
)
GUITAR = Instrument(
    id="guitar",
    name="Nylon guitar",
    compute_partials=_compute_guitar_partials,
    melody_pitch=69,
    attack_sec=0.004,
    noise_band_hz=(100, 2_000),
    noise_gain=0.12,
    release_sec=0.5,
)

INSTRUMENTS = {
    instrument.id: instrument for instrument in (MUSIC_BOX, CELESTA, KALIMBA, HARP, PIANO, GUITAR)
}


def _sum_partials(partials: Partials) -> Samples:
    """Sum damped sinusoids.

    exp(s * (a + b)) = exp(s * a) * exp(s * b), so exponentials are needed only
    for each block's start and for the offsets within one block.
    """
    is_audible = partials.frequencies_hz < _MAX_PARTIAL_HZ
    frequencies_hz, amplitudes, decays_sec = (values[is_audible] for values in partials)
    exponents = (2j * np.pi * frequencies_hz - 1 / decays_sec) / SAMPLE_RATE
    starts = amplitudes * np.exp(np.outer(np.arange(0, _NOTE_SIZE, _BLOCK_SIZE), exponents))
    offsets = np.exp(np.outer(exponents, np.arange(_BLOCK_SIZE)))
    # The imaginary part of the product; einsum stays on one thread, unlike a BLAS call.
    blocks: Samples = np.einsum(
        "bp,po->bo",
        np.hstack([starts.real, starts.imag]).astype(np.float32),
        np.vstack([offsets.imag, offsets.real]).astype(np.float32),
    )
    return blocks.ravel()


def _render_attack_noise(instrument: Instrument, pitch: int) -> Samples:
    bandpass = signal.butter(2, instrument.noise_band_hz, "bandpass", fs=SAMPLE_RATE, output="sos")
    noise = signal.sosfilt(bandpass, np.random.default_rng(pitch).standard_normal(_NOISE_SIZE))
    envelope = np.exp(-np.arange(_NOISE_SIZE) / count_samples(_NOISE_DECAY_SEC))
    attack_noise: Samples = instrument.noise_gain * envelope * noise / noise.std()
    return attack_noise


def create_fade_out(sample_count: int) -> Samples:
    """Return a raised-cosine gain from 1 to 0."""
    return 0.5 + 0.5 * np.cos(np.linspace(0, np.pi, sample_count, dtype=np.float32))


def render_note(instrument: Instrument, pitch: int) -> Samples:
    """Return an undamped note whose first 400 ms have an RMS near 1 at every pitch."""
    samples = _sum_partials(instrument.compute_partials(440 * 2 ** ((pitch - 69) / 12)))
    samples /= samples[:_ONSET_SIZE].std()
    samples[:_NOISE_SIZE] += _render_attack_noise(instrument, pitch)
    attack_size = count_samples(instrument.attack_sec)
    samples[:attack_size] *= 1 - create_fade_out(attack_size)
    return samples
