from itertools import pairwise

import numpy as np

from tiptoe.synthesis.music.arrangement import arrange_tunes
from tiptoe.synthesis.music.instruments import CELESTA, HARP
from tiptoe.synthesis.music.performance import perform_arrangement
from tiptoe.synthesis.music.tunes import TWINKLE_TWINKLE

TUNE = TWINKLE_TWINKLE.transpose(12)
ARRANGEMENT = arrange_tunes([TUNE] * 4, lead=CELESTA, accompanist=HARP)
INTRODUCTION_END_BEAT, *_, CLOSING_BEAT = ARRANGEMENT.section_end_beats


def get_notes(role):
    return [arranged.note for arranged in ARRANGEMENT.notes if arranged.role == role]


def get_verse(start_beat, end_beat):
    return tuple(
        (arranged.note.start_beat - start_beat, arranged.note.pitch)
        for arranged in ARRANGEMENT.notes
        if start_beat <= arranged.note.start_beat < end_beat
    )


def perform_melody(seed):
    events = perform_arrangement(ARRANGEMENT, 60, np.random.default_rng(seed))
    return [event for event in events if event.instrument == CELESTA]


def test_every_verse_has_the_whole_melody():
    expected = [note.pitch for note in TUNE.notes] * 4

    assert [note.pitch for note in get_notes("melody")] == expected


def test_verses_differ():
    verses = [get_verse(start, end) for start, end in pairwise(ARRANGEMENT.section_end_beats)]

    assert len(set(verses)) == 4


def test_bass_plays_the_root_at_every_chord_change():
    bass = {note.start_beat - INTRODUCTION_END_BEAT: note.pitch % 12 for note in get_notes("bass")}

    assert all(bass[chord.start_beat] == chord.pitch_classes[0] for chord in TUNE.chords)


def test_accompaniment_stays_below_the_melody():
    intervals = [
        melody.pitch - accompaniment.pitch
        for melody in get_notes("melody")
        for accompaniment in get_notes("accompaniment")
        if melody.start_beat <= accompaniment.start_beat < melody.end_beat
    ]

    assert min(intervals) >= 3


def test_piece_closes_on_the_tonic_chord():
    closing = get_verse(CLOSING_BEAT, np.inf)

    assert {pitch % 12 for _, pitch in closing} == {0, 4, 7}


def test_performance_slows_towards_the_end():
    melody = perform_melody(seed=0)

    assert melody[-2].duration_sec > 1.1 * melody[1].duration_sec


def test_performances_differ_by_an_inaudible_timing_error():
    first, second = ([event.start_sec for event in perform_melody(seed)] for seed in (0, 1))

    assert 0 < np.abs(np.subtract(first, second)).max() < 0.025
