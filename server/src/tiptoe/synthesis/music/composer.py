"""Composes about three minutes of music from a few words."""

from collections.abc import Callable
from dataclasses import dataclass
from random import Random

import numpy as np

from tiptoe.synthesis.loops import body, water, wildlife, wind
from tiptoe.synthesis.music.arrangement import arrange_tunes
from tiptoe.synthesis.music.lexicon import BedName
from tiptoe.synthesis.music.melody import PERIOD_BAR_COUNT, compose_episodes, compose_refrain
from tiptoe.synthesis.music.modes import MODES
from tiptoe.synthesis.music.performance import perform_arrangement
from tiptoe.synthesis.music.rendering import render_events
from tiptoe.synthesis.music.score import Tune
from tiptoe.synthesis.music.style import Style, choose_style
from tiptoe.synthesis.samples import Samples

# The introduction, the closing chord and the rubato add about 15 s.
_TARGET_FORM_DURATION_SEC = 166
# A is the refrain, B and C are episodes. The tempo decides which length fits.
_FORMS = ("AABA", "ABACA", "AABACA", "AABACBA", "AABACABA", "AABACCABA", "AABBACCABA")
_BED_RENDERERS: dict[BedName, Callable[[np.random.Generator], Samples]] = {
    "rain": water.render_night_rain,
    "ocean": water.render_ocean_waves,
    "stream": water.render_stream,
    "birds": wildlife.render_forest_birds,
    "crickets": wildlife.render_crickets,
    "wind": wind.render_wind,
    "campfire": wind.render_campfire,
    "heartbeat": body.render_heartbeat,
}
_SCORE_PROGRESS = 0.05
_BED_PROGRESS = 0.2


@dataclass(frozen=True)
class Composition:
    style: Style
    sections: tuple[Tune, ...]


@dataclass(frozen=True)
class ComposedLullaby:
    title: str
    samples: Samples
    style: Style


def compose_score(mood: str, seed: int) -> Composition:
    rng = Random(seed)
    style = choose_style(mood, rng)
    refrain = compose_refrain(MODES[style.mode], style.beats_per_bar, rng)
    episodes = compose_episodes(MODES[style.mode], style.beats_per_bar, rng)
    periods = dict(zip("ABC", [refrain, *episodes], strict=True))

    period_sec = PERIOD_BAR_COUNT * style.beats_per_bar * 60 / style.tempo_bpm
    form = min(_FORMS, key=lambda form: abs(len(form) * period_sec - _TARGET_FORM_DURATION_SEC))
    transposition = style.melody_pitch - refrain.median_pitch
    return Composition(style, tuple(periods[name].transpose(transposition) for name in form))


def compose_lullaby(
    mood: str, seed: int, report_progress: Callable[[float], None] = lambda _: None
) -> ComposedLullaby:
    """Return a levelled piece for any text; the same mood and seed give the same piece.

    seed is a non-negative integer. report_progress receives a fraction that rises
    to 1, on the calling thread. The call is CPU-bound and takes a few seconds.
    """
    composition = compose_score(mood, seed)
    style = composition.style
    rng = np.random.default_rng(seed)
    arrangement = arrange_tunes(composition.sections, style.lead, style.accompanist)
    events = perform_arrangement(arrangement, style.tempo_bpm, rng)
    report_progress(_SCORE_PROGRESS)
    bed = _BED_RENDERERS[style.bed](rng) if style.bed else None
    report_progress(_BED_PROGRESS)
    samples = render_events(
        events,
        bed,
        lambda fraction: report_progress(_BED_PROGRESS + (1 - _BED_PROGRESS) * fraction),
    )
    return ComposedLullaby(style.title, samples, style)
