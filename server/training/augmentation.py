"""Waveform changes that stand for other babies, rooms and recording chains."""

import av
import numpy as np
from numpy.random import Generator
from scipy import signal

from tiptoe.synthesis.samples import Samples
from training.audio import TRAINING_RATE, resample

_SPEED_STEPS = 40


def change_speed(samples: Samples, factor: float) -> Samples:
    return resample(samples, round(_SPEED_STEPS * factor), _SPEED_STEPS)


def add_room(rng: Generator, samples: Samples, sample_rate: int = TRAINING_RATE) -> Samples:
    time = np.arange(round(rng.uniform(0.15, 0.8) * sample_rate)) / sample_rate
    response = rng.standard_normal(len(time)) * 10 ** (-3 * time / time[-1])
    response *= 10 ** (rng.uniform(-12, 6) / 20) / np.linalg.norm(response)
    response[0] = 1
    response = (response / np.linalg.norm(response)).astype(np.float32)
    reverberant: Samples = signal.oaconvolve(samples, response)[: len(samples)]
    return reverberant


def overdrive(rng: Generator, samples: Samples) -> Samples:
    peak = float(np.abs(samples).max()) + 1e-9
    return peak * np.tanh(samples * rng.uniform(1, 6) / peak)


def apply_speech_codec(rng: Generator, samples: Samples) -> Samples:
    """Pass samples through narrowband Opus at a low bit rate.

    Most of the corpus's cries were recorded through the AMR speech codec. PyAV has no AMR
    encoder, so another linear-prediction codec gives the other clips similar artefacts.
    """
    encoder = av.AudioCodecContext.create("libopus", "w")
    encoder.sample_rate, encoder.layout, encoder.format = TRAINING_RATE, "mono", "flt"
    encoder.bit_rate = int(rng.integers(6_000, 12_000))
    encoder.options = {"application": "voip", "compression_level": "0"}
    planes = np.clip(samples, -1, 1)[np.newaxis].astype(np.float32)
    frame = av.AudioFrame.from_ndarray(planes, format="flt", layout="mono")
    frame.sample_rate = TRAINING_RATE
    decoder = av.AudioCodecContext.create("libopus", "r")
    decoder.layout = "mono"
    decoder.options = {"request_sample_fmt": "flt"}
    frames = [decoded for packet in encoder.encode(frame) for decoded in decoder.decode(packet)]
    # The decoder's output is band-limited to 4 kHz, so plain decimation does not alias.
    step = frames[0].sample_rate // TRAINING_RATE
    return np.concatenate([decoded.to_ndarray()[0] for decoded in frames])[::step]


def augment_waveform(rng: Generator, samples: Samples, speed_range: tuple[float, float]) -> Samples:
    samples = change_speed(samples, np.exp(rng.uniform(*np.log(speed_range))))
    if rng.random() < 0.5:
        samples = add_room(rng, samples)
    if rng.random() < 0.15:
        samples = overdrive(rng, samples)
    if rng.random() < 0.25:
        samples = apply_speech_codec(rng, samples)
    return samples
