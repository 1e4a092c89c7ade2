"""Scales and chord progressions of the composer, written on the tonic C."""

from dataclasses import dataclass
from typing import Literal, TypeAlias

ModeName: TypeAlias = Literal["major", "pentatonic", "lydian", "minor"]


@dataclass(frozen=True)
class Mode:
    """Each progression has eight bars of one chord, and bars 5 and 6 repeat bars 1 and 2."""

    pitch_classes: tuple[int, ...]
    # These pause on a half cadence in bar 4 and close on the tonic in bar 8.
    refrain_progressions: tuple[str, ...]
    # These start away from the tonic and end on a chord that leads back to it.
    episode_progressions: tuple[str, ...]


MODES: dict[ModeName, Mode] = {
    "major": Mode(
        (0, 2, 4, 5, 7, 9, 11),
        (
            "C Am F G C Am G7 C",
            "C F C G C F G7 C",
            "C Em F G C Em G7 C",
            "C F Dm G C F G C",
            "C Am Dm G C Am G C",
        ),
        ("F C Dm G F C Dm G", "Am Em F C Am Em F G", "F G Em Am F G Dm G", "Dm G C Am Dm G F G"),
    ),
    "pentatonic": Mode(
        (0, 2, 4, 7, 9),
        ("C Am F G C Am G C", "C Am Dm G C Am G C", "C Em Am G C Em G C"),
        ("Am C F G Am C Dm G", "F C Am G F C Am G", "Am Em F C Am Em Dm G"),
    ),
    "lydian": Mode(
        (0, 2, 4, 6, 7, 9, 11),
        ("C D Em D C D G C", "C D Am G C D D C", "C D C G C D G C"),
        ("Em D C G Em D Am D", "Am Em C D Am Em Am D", "G D Em Bm G D Em D"),
    ),
    "minor": Mode(
        (0, 2, 3, 5, 7, 8, 10),
        ("Cm Ab Fm Gm Cm Ab Bb Cm", "Cm Bb Ab Gm Cm Bb Gm Cm", "Cm Fm Eb Gm Cm Fm Bb Cm"),
        ("Ab Eb Fm Bb Ab Eb Fm Gm", "Eb Bb Ab Eb Eb Bb Ab Gm", "Fm Bb Eb Ab Fm Bb Fm Gm"),
    ),
}
