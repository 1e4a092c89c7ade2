"""Render everything that a Hub can play: python -m training.product_sounds DIRECTORY."""

import argparse
from collections.abc import Iterator
from pathlib import Path
from typing import Literal

from tiptoe.synthesis.bundled import BUNDLED_SOUNDS
from tiptoe.synthesis.catalog import CATALOG_SOUNDS
from tiptoe.synthesis.music.composer import compose_lullaby
from tiptoe.synthesis.samples import SAMPLE_RATE, Samples
from training.audio import DETECTOR_RATE, read_wav, resample, write_wav

_MOODS = (
    "a happy music box",
    "sad, slow piano",
    "a harp by the ocean",
    "kalimba in the rain",
    "guitar and forest birds",
    "bright stars on a celesta",
)


def _render_sounds() -> Iterator[tuple[str, Samples]]:
    """Yield file stems and samples. `unseen` lullabies mask the evaluation and never train."""
    for recipe in (*BUNDLED_SOUNDS, *CATALOG_SOUNDS):
        yield (
            f"{'lullaby' if recipe.category == 'lullaby' else 'loop'}-{recipe.id}",
            recipe.render(),
        )
    for index, mood in enumerate(_MOODS):
        yield f"lullaby-composed-{index}", compose_lullaby(mood, seed=index).samples
        yield f"unseen-composed-{index}", compose_lullaby(mood, seed=100 + index).samples


def load_sounds(
    directory: Path, kind: Literal["loop", "lullaby", "unseen"], sample_rate: int
) -> list[Samples]:
    paths = sorted(directory.glob(f"{kind}-*.wav"))
    if not paths:
        raise FileNotFoundError(f"{directory} has no {kind}-*.wav; run training.product_sounds")
    return [resample(read_wav(path), DETECTOR_RATE, sample_rate) for path in paths]


def main() -> None:
    parser = argparse.ArgumentParser(description="Write the product's sounds as 16 kHz WAV files.")
    parser.add_argument("output_directory", type=Path)
    output_directory = parser.parse_args().output_directory
    for stem, samples in _render_sounds():
        write_wav(output_directory / f"{stem}.wav", resample(samples, SAMPLE_RATE, DETECTOR_RATE))


if __name__ == "__main__":
    main()
