"""Descriptions of the library's sounds, which render on demand."""

import zlib
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Literal, TypeAlias

import numpy as np
from numpy.random import Generator

from tiptoe.synthesis.encoding import AudioFormat, encode_audio
from tiptoe.synthesis.loudness import normalize_loudness
from tiptoe.synthesis.music.lullabies import Lullaby, render_lullaby
from tiptoe.synthesis.samples import Samples

Category: TypeAlias = Literal["noise", "comfort", "nature", "home", "travel", "lullaby"]


@dataclass(frozen=True)
class SoundRecipe:
    """A sound whose render function returns the same levelled samples on every call."""

    id: str
    title: str
    subtitle: str
    category: Category
    audio_format: AudioFormat
    render: Callable[[], Samples]

    @property
    def file_name(self) -> str:
        return f"{self.id}.{self.audio_format}"

    def render_file(self) -> bytes:
        return encode_audio(self.render(), self.audio_format)


def _render_seeded_loop(sound_id: str, render_loop: Callable[[Generator], Samples]) -> Samples:
    return normalize_loudness(render_loop(np.random.default_rng(zlib.crc32(sound_id.encode()))))


def define_loop(
    sound_id: str,
    title: str,
    subtitle: str,
    category: Category,
    render_loop: Callable[[Generator], Samples],
) -> SoundRecipe:
    render = partial(_render_seeded_loop, sound_id, render_loop)
    return SoundRecipe(sound_id, title, subtitle, category, "wav", render)


def define_lullaby(lullaby: Lullaby) -> SoundRecipe:
    render = partial(render_lullaby, lullaby)
    return SoundRecipe(lullaby.id, lullaby.title, lullaby.description, "lullaby", "m4a", render)
