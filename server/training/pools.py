"""The sounds that training examples are made of.

Waveform augmentation is expensive, so it runs once and the pools keep spectrograms.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from typing import TypeAlias

from numpy.random import Generator

from tiptoe.synthesis.samples import Samples
from training.audio import TRAINING_RATE
from training.augmentation import augment_waveform
from training.calls import synthesize_calls
from training.corpus import Clip
from training.features import Spectrogram, compute_spectrogram
from training.voices import CRY, OTHER_VOICES

Pools: TypeAlias = dict[str, list[Spectrogram]]

_CALLS_SEC = 6
_EXCERPT_SIZE = 10 * TRAINING_RATE
_CATEGORY_POOLS = {
    "phone_non_cry": "home",
    "adult_speech": "speech",
    "child_speech": "speech",
    "dog": "animal",
    "rooster": "animal",
    "music": "music",
}
# For each pool of recordings: the variants of one clip, and the range of their speeds.
_VARIANTS = {
    "cry": (10, (0.9, 1.11)),
    "home": (8, (0.85, 1.2)),
    "speech": (5, (0.7, 1.6)),
    "animal": (20, (0.55, 1.6)),
    "music": (10, (0.7, 1.6)),
    "ambient": (6, (0.6, 2)),
}
# The voices that are mistaken for a cry most often.
_VOICE_CLIP_COUNTS = {"cat": 400, "cat_yowl": 150, "crow": 150, "sheep": 150}


def _convert_waveforms(
    rng: Generator, waveforms: Iterable[Samples], speed_range: tuple[float, float] = (1, 1)
) -> list[Spectrogram]:
    return [
        compute_spectrogram(augment_waveform(rng, waveform, speed_range), TRAINING_RATE)
        for waveform in waveforms
    ]


def _cut_excerpts(rng: Generator, sounds: Sequence[Samples], count: int) -> Iterator[Samples]:
    for sound in sounds:
        for start in rng.integers(len(sound) - _EXCERPT_SIZE, size=count):
            yield sound[start : start + _EXCERPT_SIZE]


def _create_recording_pools(rng: Generator, clips: Sequence[Clip]) -> Pools:
    pools: Pools = defaultdict(list)
    for clip in clips:
        name = "cry" if clip.is_cry else _CATEGORY_POOLS.get(clip.category, "ambient")
        variant_count, speed_range = _VARIANTS[name]
        samples = clip.load_samples(TRAINING_RATE)
        pools[name].append(compute_spectrogram(samples, TRAINING_RATE))
        pools[name] += _convert_waveforms(rng, [samples] * (variant_count - 1), speed_range)
    return dict(pools)


def create_pools(
    rng: Generator, clips: Sequence[Clip], loops: Sequence[Samples], lullabies: Sequence[Samples]
) -> Pools:
    calls = (
        synthesize_calls(rng, voice, _CALLS_SEC)
        for name, voice in OTHER_VOICES.items()
        for _ in range(_VOICE_CLIP_COUNTS.get(name, 60))
    )
    cries = (synthesize_calls(rng, CRY, _CALLS_SEC) for _ in range(100))
    noises = (rng.standard_normal(_EXCERPT_SIZE) for _ in range(40))
    return _create_recording_pools(rng, clips) | {
        "synthesized_cry": _convert_waveforms(rng, cries),
        "calls": _convert_waveforms(rng, calls),
        "loop": _convert_waveforms(rng, _cut_excerpts(rng, loops, 30), (0.9, 1.1)),
        "lullaby": _convert_waveforms(rng, _cut_excerpts(rng, lullabies, 24), (0.9, 1.1)),
        "white_noise": [compute_spectrogram(noise, TRAINING_RATE) for noise in noises],
    }
