"""Musical structure of composed scores."""

from itertools import pairwise, product

import numpy as np
import pytest

from tiptoe.synthesis.music.arrangement import arrange_tunes
from tiptoe.synthesis.music.composer import compose_score
from tiptoe.synthesis.music.modes import MODES
from tiptoe.synthesis.music.performance import perform_arrangement

MOODS = ("happy and lively", "sad and slow", "dreamy", "zen")


@pytest.fixture(scope="module", params=list(product(MOODS, range(5))), ids=str)
def composition(request):
    return compose_score(*request.param)


def get_tonic(composition):
    return composition.sections[0].chords[0].pitch_classes[0]


def get_bars(tune, first_bar, bar_count):
    start_beat = first_bar * tune.beats_per_bar
    return [
        (note.start_beat - start_beat, note.beat_count, note.pitch)
        for note in tune.notes
        if 0 <= note.start_beat - start_beat < bar_count * tune.beats_per_bar
    ]


def test_refrain_opens_and_closes_the_piece(composition):
    assert composition.sections[0] == composition.sections[-1]


def test_piece_has_a_contrasting_episode(composition):
    assert len(set(composition.sections)) >= 2


def test_second_phrase_repeats_the_opening_motif(composition):
    assert all(get_bars(tune, 0, 2) == get_bars(tune, 4, 2) for tune in composition.sections)


def test_first_phrase_pauses_away_from_the_tonic_chord(composition):
    refrain = composition.sections[0]

    assert len(get_bars(refrain, 3, 1)) == 1
    assert refrain.chords[3].pitch_classes[0] != get_tonic(composition)


def test_melody_ends_by_stepping_to_the_tonic(composition):
    *_, penultimate, last = composition.sections[-1].notes

    assert last.pitch % 12 == get_tonic(composition)
    assert 1 <= abs(last.pitch - penultimate.pitch) <= 3


def test_melody_stays_in_the_mode(composition):
    tonic = get_tonic(composition)

    degrees = {(note.pitch - tonic) % 12 for tune in composition.sections for note in tune.notes}

    assert degrees <= set(MODES[composition.style.mode].pitch_classes)


def test_downbeats_are_chord_tones(composition):
    assert all(
        chord.has_pitch(tune.find_note(chord.start_beat).pitch)
        for tune in composition.sections
        for chord in tune.chords
    )


def test_melody_leaps_at_most_a_sixth(composition):
    intervals = [
        abs(second.pitch - first.pitch)
        for tune in composition.sections
        for first, second in pairwise(tune.notes)
    ]

    assert max(intervals) <= 9


def test_refrain_has_at_least_four_pitches(composition):
    assert len({note.pitch for note in composition.sections[0].notes}) >= 4


def test_piece_lasts_about_three_minutes(composition):
    style = composition.style
    arrangement = arrange_tunes(composition.sections, style.lead, style.accompanist)

    events = perform_arrangement(arrangement, style.tempo_bpm, np.random.default_rng(0))

    assert events[-1].start_sec + events[-1].duration_sec == pytest.approx(180, abs=30)


def test_same_seed_gives_the_same_score():
    assert compose_score("soft rain", 7) == compose_score("soft rain", 7)


def test_different_seeds_give_different_melodies():
    refrains = [compose_score("soft rain", seed).sections[0] for seed in range(20)]

    interval_sequences = {tuple(np.diff([note.pitch for note in tune.notes])) for tune in refrains}

    assert len(interval_sequences) == 20
