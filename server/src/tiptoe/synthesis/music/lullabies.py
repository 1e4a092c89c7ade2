"""The bundled and catalog lullabies."""

import zlib
from dataclasses import dataclass

import numpy as np

from tiptoe.synthesis.music import tunes
from tiptoe.synthesis.music.arrangement import arrange_tunes
from tiptoe.synthesis.music.instruments import (
    CELESTA,
    GUITAR,
    HARP,
    KALIMBA,
    MUSIC_BOX,
    PIANO,
    Instrument,
)
from tiptoe.synthesis.music.performance import perform_arrangement
from tiptoe.synthesis.music.rendering import render_events
from tiptoe.synthesis.music.score import Tune
from tiptoe.synthesis.samples import Samples


@dataclass(frozen=True)
class Lullaby:
    id: str
    title: str
    description: str
    tune: Tune
    instrument: Instrument
    accompanist: Instrument
    tempo_bpm: int
    verse_count: int


BUNDLED_LULLABIES = (
    Lullaby(
        id="brahms-lullaby",
        title="Brahms' Lullaby",
        description="The classic cradle song on a music box",
        tune=tunes.BRAHMS_LULLABY.transpose(12),
        instrument=MUSIC_BOX,
        accompanist=MUSIC_BOX,
        tempo_bpm=72,
        verse_count=4,
    ),
    Lullaby(
        id="twinkle-twinkle",
        title="Twinkle, Twinkle, Little Star",
        description="Starry celesta over a harp",
        tune=tunes.TWINKLE_TWINKLE.transpose(14),
        instrument=CELESTA,
        accompanist=HARP,
        tempo_bpm=72,
        verse_count=4,
    ),
    Lullaby(
        id="rock-a-bye-baby",
        title="Rock-a-bye Baby",
        description="A swaying waltz on the harp",
        tune=tunes.ROCK_A_BYE_BABY.transpose(10),
        instrument=HARP,
        accompanist=HARP,
        tempo_bpm=78,
        verse_count=4,
    ),
    Lullaby(
        id="all-through-the-night",
        title="All Through the Night",
        description="An old Welsh air on soft piano",
        tune=tunes.ALL_THROUGH_THE_NIGHT.transpose(5),
        instrument=PIANO,
        accompanist=PIANO,
        tempo_bpm=68,
        verse_count=3,
    ),
    Lullaby(
        id="frere-jacques",
        title="Frère Jacques",
        description="Round and warm on a kalimba",
        tune=tunes.FRERE_JACQUES.transpose(7),
        instrument=KALIMBA,
        accompanist=KALIMBA,
        tempo_bpm=68,
        verse_count=5,
    ),
    Lullaby(
        id="au-clair-de-la-lune",
        title="Au clair de la lune",
        description="A French moonlight song on guitar",
        tune=tunes.AU_CLAIR_DE_LA_LUNE.transpose(2),
        instrument=GUITAR,
        accompanist=GUITAR,
        tempo_bpm=76,
        verse_count=3,
    ),
)

CATALOG_LULLABIES = (
    Lullaby(
        id="hush-little-baby",
        title="Hush, Little Baby",
        description="Kalimba with a gentle guitar",
        tune=tunes.HUSH_LITTLE_BABY.transpose(14),
        instrument=KALIMBA,
        accompanist=GUITAR,
        tempo_bpm=64,
        verse_count=6,
    ),
    Lullaby(
        id="schlaf-kindlein-schlaf",
        title="Sleep, Baby, Sleep",
        description="A German cradle song on a music box",
        tune=tunes.SCHLAF_KINDLEIN_SCHLAF.transpose(10),
        instrument=MUSIC_BOX,
        accompanist=MUSIC_BOX,
        tempo_bpm=76,
        verse_count=5,
    ),
    Lullaby(
        id="silent-night",
        title="Silent Night",
        description="Calm and bright on celesta and piano",
        tune=tunes.SILENT_NIGHT.transpose(10),
        instrument=CELESTA,
        accompanist=PIANO,
        tempo_bpm=76,
        verse_count=3,
    ),
    Lullaby(
        id="the-moon-has-risen",
        title="The Moon Has Risen",
        description="An evening song on soft piano",
        tune=tunes.THE_MOON_HAS_RISEN.transpose(2),
        instrument=PIANO,
        accompanist=PIANO,
        tempo_bpm=70,
        verse_count=4,
    ),
    Lullaby(
        id="little-sandman",
        title="The Little Sandman",
        description="A dreamy folk song on the harp",
        tune=tunes.LITTLE_SANDMAN.transpose(3),
        instrument=HARP,
        accompanist=HARP,
        tempo_bpm=68,
        verse_count=3,
    ),
    Lullaby(
        id="greensleeves",
        title="Greensleeves",
        description="An old English air on guitar",
        tune=tunes.GREENSLEEVES.transpose(-2),
        instrument=GUITAR,
        accompanist=GUITAR,
        tempo_bpm=92,
        verse_count=3,
    ),
    Lullaby(
        id="paper-boats",
        title="Paper Boats",
        description="A simple, floating kalimba tune",
        tune=tunes.PAPER_BOATS.transpose(9),
        instrument=KALIMBA,
        accompanist=HARP,
        tempo_bpm=66,
        verse_count=3,
    ),
    Lullaby(
        id="night-light-waltz",
        title="Night Light Waltz",
        description="A slow waltz for music box and piano",
        tune=tunes.NIGHT_LIGHT_WALTZ.transpose(13),
        instrument=MUSIC_BOX,
        accompanist=PIANO,
        tempo_bpm=69,
        verse_count=4,
    ),
    Lullaby(
        id="first-snow",
        title="First Snow",
        description="Slow, hushed piano with a harp",
        tune=tunes.FIRST_SNOW.transpose(1),
        instrument=PIANO,
        accompanist=HARP,
        tempo_bpm=62,
        verse_count=3,
    ),
    Lullaby(
        id="drifting-clouds",
        title="Drifting Clouds",
        description="Weightless chimes on the celesta",
        tune=tunes.DRIFTING_CLOUDS.transpose(10),
        instrument=CELESTA,
        accompanist=CELESTA,
        tempo_bpm=66,
        verse_count=4,
    ),
)


def render_lullaby(lullaby: Lullaby) -> Samples:
    """Return levelled audio; the same lullaby always gives the same performance."""
    verses = [lullaby.tune] * lullaby.verse_count
    arrangement = arrange_tunes(verses, lullaby.instrument, lullaby.accompanist)
    rng = np.random.default_rng(zlib.crc32(lullaby.id.encode()))
    return render_events(perform_arrangement(arrangement, lullaby.tempo_bpm, rng))
