"""The listening conditions under which recall and false detections are measured."""

from collections.abc import Iterator, Sequence

import numpy as np

from tiptoe.synthesis.samples import Samples
from training.audio import DETECTOR_RATE, mix_at_snr
from training.corpus import Clip


def mix_conditions(
    clips: Sequence[Clip], lullabies: Sequence[Samples]
) -> Iterator[tuple[str, Clip, Samples]]:
    """Yield each clip under each named condition, at DETECTOR_RATE."""
    rng = np.random.default_rng(0)
    for clip in clips:
        samples = clip.load_samples(DETECTOR_RATE)
        lullaby = lullabies[int(rng.integers(len(lullabies)))]
        start = rng.integers(len(lullaby) - 2 * len(samples))
        white_noise = rng.standard_normal(len(samples))
        yield "clean", clip, samples
        yield "lullaby_5_db", clip, mix_at_snr(samples, lullaby[start : start + len(samples)], 5)
        yield "white_noise_0_db", clip, mix_at_snr(samples, white_noise, 0)
        yield "white_noise_minus_10_db", clip, mix_at_snr(samples, white_noise, -10)
