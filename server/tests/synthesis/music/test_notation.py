import pytest

from tiptoe.synthesis.music.notation import NotationError, parse_tune
from tiptoe.synthesis.music.score import Chord, Note


def test_parse_tune_reads_pitches_and_lengths():
    tune = parse_tune("[C] C4:1.5 F#4:0.5 Bb3:1", beats_per_bar=3)

    assert tune.notes == (Note(0, 1.5, 60), Note(1.5, 0.5, 66), Note(2, 1, 58))


def test_parse_tune_advances_over_a_rest():
    tune = parse_tune("[C] R:2 C4:1", beats_per_bar=3)

    assert tune.notes == (Note(2, 1, 60),)


def test_parse_tune_starts_a_chord_at_its_position():
    tune = parse_tune("[Am] A4:2 [G7] G4:1", beats_per_bar=3)

    assert tune.chords == (Chord(0, (9, 0, 4)), Chord(2, (7, 11, 2, 5)))


def test_parse_tune_starts_an_upbeat_before_beat_zero():
    tune = parse_tune("G4:1 | [C] C5:3 | C5:2", beats_per_bar=3)

    assert [note.start_beat for note in tune.notes] == [-1, 0, 3]
    assert tune.bar_count == 2


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("[C] C4:3 | D4:2 | C4:3", "bar 2 has 2 beats, expected 3"),
        ("[C] H4:3", "invalid note 'H4:3'"),
        ("[Cx] C4:3", "invalid chord symbol 'Cx'"),
        ("C4:3", "tune has no chord"),
    ],
)
def test_parse_tune_names_the_error(text, message):
    with pytest.raises(NotationError, match=message):
        parse_tune(text, beats_per_bar=3)


def test_transpose_moves_melody_and_harmony_together():
    tune = parse_tune("[G] B4:3", beats_per_bar=3)

    assert tune.transpose(2) == parse_tune("[A] C#5:3", beats_per_bar=3)
