"""Turns an arrangement into timed events, with a player's rubato and dynamics."""

from dataclasses import dataclass, replace

import numpy as np

from tiptoe.synthesis.music.arrangement import ArrangedNote, Arrangement, Role
from tiptoe.synthesis.music.instruments import Instrument
from tiptoe.synthesis.music.score import PHRASE_BAR_COUNT
from tiptoe.synthesis.samples import Samples, convert_db_to_gain

_LEAD_IN_SEC = 0.25
_TEMPO_GRID_BEATS = 0.25
_CLOSING_BEAT_COUNT = 4
_ROLE_LEVELS_DB: dict[Role, float] = {"melody": 0, "harmony": -8, "accompaniment": -8, "bass": -6.5}
# The melody sounds slightly ahead of the other voices, as it does under a player's hands.
_ROLE_DELAYS_SEC: dict[Role, float] = {
    "melody": 0,
    "harmony": 0.018,
    "accompaniment": 0.012,
    "bass": 0.008,
}
_MAX_TIMING_JITTER_SEC = 0.012
_MAX_LEVEL_JITTER_DB = 0.8


@dataclass(frozen=True)
class NoteEvent:
    instrument: Instrument
    pitch: int
    start_sec: float
    duration_sec: float
    release_sec: float
    gain: float


def _compute_phrase_arch(arrangement: Arrangement, beats: Samples) -> Samples:
    """Return 0 at the boundaries of each phrase and 1 in its middle."""
    phrase_beat_count = PHRASE_BAR_COUNT * arrangement.beats_per_bar
    section_starts = np.array([0, *arrangement.section_end_beats])
    start_beats = section_starts[np.searchsorted(section_starts, beats, "right") - 1]
    arch: Samples = np.sin(np.pi * (beats - start_beats) / phrase_beat_count) ** 2
    return arch


def _create_tempo_map(arrangement: Arrangement, tempo_bpm: float) -> tuple[Samples, Samples]:
    """Return a grid of beats and their times. The pulse eases at cadences and slows overall."""
    last_beat = arrangement.section_end_beats[-1]
    beats = np.arange(0, last_beat + _CLOSING_BEAT_COUNT + 1, _TEMPO_GRID_BEATS)
    stretch = 0.97 + 0.08 * beats / last_beat - 0.04 * _compute_phrase_arch(arrangement, beats)
    bar = arrangement.beats_per_bar
    for end_beat in arrangement.section_end_beats:
        stretch += np.interp(beats, [end_beat - bar, end_beat - 0.5, end_beat], [0, 0.12, 0])
    stretch += np.interp(beats, [last_beat - 3 * bar, last_beat], [0, 0.2])
    steps_sec = stretch * _TEMPO_GRID_BEATS * 60 / tempo_bpm
    return beats, _LEAD_IN_SEC + np.cumsum(steps_sec) - steps_sec


def _compute_level_db(arranged: ArrangedNote, beats_per_bar: int) -> float:
    beat_in_bar = arranged.note.start_beat % beats_per_bar
    accent_db = 0 if beat_in_bar == 0 else -0.7 if beat_in_bar % 1 == 0 else -2
    # The ear is more sensitive to high notes, so they are played more softly.
    register_db = -0.15 * max(arranged.note.pitch - 76, 0)
    return _ROLE_LEVELS_DB[arranged.role] + arranged.dynamic_db + accent_db + register_db


def _damp_repeated_notes(events: list[NoteEvent]) -> list[NoteEvent]:
    """Stop a string or tine when it is struck again; two copies would cancel at random."""
    next_starts_sec: dict[tuple[str, int], float] = {}
    damped = []
    for event in sorted(events, key=lambda event: -event.start_sec):
        key = (event.instrument.id, event.pitch)
        interval_sec = next_starts_sec.get(key, np.inf) - event.start_sec
        next_starts_sec[key] = event.start_sec
        if interval_sec < event.duration_sec + event.release_sec:
            duration_sec = min(event.duration_sec, interval_sec)
            release_sec = interval_sec - duration_sec + 0.03
            event = replace(event, duration_sec=duration_sec, release_sec=release_sec)
        damped.append(event)
    return damped[::-1]


def perform_arrangement(
    arrangement: Arrangement, tempo_bpm: float, rng: np.random.Generator
) -> list[NoteEvent]:
    """Return the events in order of start time."""
    beats, times_sec = _create_tempo_map(arrangement, tempo_bpm)
    swells_db = 2 * _compute_phrase_arch(arrangement, beats)
    events = []
    for arranged in arrangement.notes:
        note = arranged.note
        start_sec, end_sec = np.interp([note.start_beat, note.end_beat], beats, times_sec)
        delay_sec = _ROLE_DELAYS_SEC[arranged.role] + rng.uniform(-1, 1) * _MAX_TIMING_JITTER_SEC
        level_db = (
            _compute_level_db(arranged, arrangement.beats_per_bar)
            + float(np.interp(note.start_beat, beats, swells_db))
            + rng.uniform(-1, 1) * _MAX_LEVEL_JITTER_DB
        )
        events.append(
            NoteEvent(
                instrument=arranged.instrument,
                pitch=note.pitch,
                start_sec=start_sec + delay_sec,
                duration_sec=end_sec - start_sec,
                release_sec=arranged.instrument.release_sec,
                gain=convert_db_to_gain(level_db),
            )
        )
    return _damp_repeated_notes(events)
