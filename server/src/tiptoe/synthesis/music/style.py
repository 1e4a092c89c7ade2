"""Chooses the musical settings and the title for a mood. The seed decides what it leaves open."""

from collections.abc import Iterable
from dataclasses import dataclass
from random import Random
from typing import TypeVar

from tiptoe.synthesis.music.instruments import INSTRUMENTS, Instrument
from tiptoe.synthesis.music.lexicon import BedName, Theme, find_mentions
from tiptoe.synthesis.music.modes import ModeName

MIN_TEMPO_BPM = 52
MAX_TEMPO_BPM = 84

_BASE_TEMPO_BPM = 68
_MIN_MELODY_PITCH = 65
_MAX_MELODY_PITCH = 82
_DEFAULT_MODES: tuple[ModeName, ...] = ("major", "major", "pentatonic")
_DEFAULT_TITLE_WORDS = ("Goodnight", "Little Lamb", "Pillow", "Nightlight", "Feather", "Evening")
_TITLE_FORMS = {3: ("Lullaby", "Waltz", "Cradle Song"), 4: ("Lullaby", "Nocturne", "Serenade")}
_ACCOMPANIST_IDS = {
    "music-box": ("music-box", "harp"),
    "celesta": ("harp", "piano"),
    "kalimba": ("kalimba", "guitar"),
    "harp": ("harp",),
    "piano": ("piano",),
    "guitar": ("guitar",),
}

Value = TypeVar("Value")


@dataclass(frozen=True)
class Style:
    title: str
    tempo_bpm: int
    beats_per_bar: int
    mode: ModeName
    melody_pitch: int
    lead: Instrument
    accompanist: Instrument
    bed: BedName | None


def _find_first(values: Iterable[Value | None]) -> Value | None:
    return next((value for value in values if value), None)


def _choose_instruments(
    themes: list[Theme], negated_themes: list[Theme], rng: Random
) -> tuple[Instrument, Instrument]:
    """Return the lead and the accompanist: first those named, then those that a theme suggests."""
    excluded_ids = {theme.instrument for theme in negated_themes if theme.is_instrument_name}
    named_ids = [theme.instrument for theme in themes if theme.is_instrument_name]
    suggested_ids = [theme.instrument for theme in themes if theme.instrument not in excluded_ids]
    allowed_ids = [key for key in INSTRUMENTS if key not in excluded_ids] or list(INSTRUMENTS)
    lead_id = _find_first([*named_ids, *suggested_ids]) or rng.choice(allowed_ids)
    partner_ids = [key for key in _ACCOMPANIST_IDS[lead_id] if key not in excluded_ids]
    accompanist_id = _find_first(named_ids[1:]) or rng.choice(partner_ids or [lead_id])
    return INSTRUMENTS[lead_id], INSTRUMENTS[accompanist_id]


def choose_style(mood: str, rng: Random) -> Style:
    """Tempo and register add up over the themes; for the rest, the first theme to ask wins."""
    mentions = find_mentions(mood)
    themes = list(dict.fromkeys(mention.theme for mention in mentions if not mention.is_negated))
    negated_themes = [mention.theme for mention in mentions if mention.is_negated]

    lead, accompanist = _choose_instruments(themes, negated_themes, rng)
    tempo_bpm = _BASE_TEMPO_BPM + sum(theme.tempo for theme in themes) + rng.randint(-2, 2)
    pitch = lead.melody_pitch + sum(theme.register_shift for theme in themes) + rng.randint(-1, 1)
    beats_per_bar = _find_first(theme.beats_per_bar for theme in themes) or rng.choice((3, 4))
    title_words = _find_first(theme.title_words for theme in themes) or _DEFAULT_TITLE_WORDS
    # "A walk in the forest, no birds" mentions one theme both ways; the negation wins.
    beds = (theme.bed for theme in themes if theme not in negated_themes)
    return Style(
        title=f"{rng.choice(title_words)} {rng.choice(_TITLE_FORMS[beats_per_bar])}",
        tempo_bpm=min(max(tempo_bpm, MIN_TEMPO_BPM), MAX_TEMPO_BPM),
        beats_per_bar=beats_per_bar,
        mode=_find_first(theme.mode for theme in themes) or rng.choice(_DEFAULT_MODES),
        melody_pitch=min(max(pitch, _MIN_MELODY_PITCH), _MAX_MELODY_PITCH),
        lead=lead,
        accompanist=accompanist,
        bed=_find_first(beds),
    )
