"""Arranges a sequence of tunes for a lead and an accompanying instrument."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import pairwise
from typing import Literal, TypeAlias

from tiptoe.synthesis.music.instruments import Instrument
from tiptoe.synthesis.music.score import OCTAVE, Chord, Note, Tune

Role: TypeAlias = Literal["melody", "harmony", "accompaniment", "bass"]
Figure: TypeAlias = Literal["sparse", "rocking", "chordal", "flowing"]

INTRODUCTION_BAR_COUNT = 2

_BASS_VOICE = 0
# Maps a beat within the bar to its voices: 0 is the bass, 1 to 3 are ascending chord tones.
_FIGURES: dict[tuple[Figure, int], dict[float, tuple[int, ...]]] = {
    ("sparse", 3): {0: (0,), 1: (2,), 2: (3,)},
    ("rocking", 3): {0: (0,), 0.5: (1,), 1: (2,), 2: (3,)},
    ("chordal", 3): {0: (0,), 1: (1, 3), 2: (2, 3)},
    ("flowing", 3): {0: (0,), 0.5: (1,), 1: (2,), 1.5: (3,), 2: (2,), 2.5: (1,)},
    ("sparse", 4): {0: (0,), 1: (2,), 2: (1,), 3: (3,)},
    ("rocking", 4): {0: (0,), 0.5: (1,), 1: (3,), 2: (1,), 2.5: (2,), 3: (3,)},
    ("chordal", 4): {0: (0,), 1: (2, 3), 2: (1,), 3: (2, 3)},
    ("flowing", 4): {
        0: (0,),
        0.5: (1,),
        1: (2,),
        1.5: (3,),
        2: (1,),
        2.5: (2,),
        3: (3,),
        3.5: (2,),
    },
}
# Semitones from the median melody pitch down to the bottom of each one-octave range.
_CHORD_RANGE_OFFSET = 16
_BASS_RANGE_OFFSET = 28
_HARMONY_INTERVALS = (3, 4, 8, 9)
_MINOR_NINTH = 13


@dataclass(frozen=True)
class Verse:
    figure: Figure
    dynamic_db: float = 0
    has_harmony_voice: bool = False
    is_led_by_accompanist: bool = False


# The accompaniment is louder while it plays alone, so that the melody's entry is no jump.
_INTRODUCTION = Verse("rocking", dynamic_db=3)
_FIRST_VERSE = Verse("sparse", dynamic_db=-0.5)
_MIDDLE_VERSES = (
    Verse("rocking", has_harmony_voice=True),
    Verse("flowing", dynamic_db=-0.5, is_led_by_accompanist=True),
    Verse("chordal", dynamic_db=-0.5),
    Verse("flowing", dynamic_db=-1, has_harmony_voice=True),
    Verse("rocking", dynamic_db=-1, is_led_by_accompanist=True),
)
_LAST_VERSE = Verse("chordal", dynamic_db=-1.5)


@dataclass(frozen=True)
class ArrangedNote:
    note: Note
    role: Role
    instrument: Instrument
    dynamic_db: float


@dataclass(frozen=True)
class Arrangement:
    """Beat 0 starts the introduction; the closing chord is at the last section end."""

    notes: tuple[ArrangedNote, ...]
    beats_per_bar: int
    section_end_beats: tuple[int, ...]


def _plan_verses(verse_count: int) -> list[Verse]:
    middle = [_MIDDLE_VERSES[index % len(_MIDDLE_VERSES)] for index in range(verse_count - 2)]
    return [_FIRST_VERSE, *middle, _LAST_VERSE]


def _voice_chord(chord: Chord, melody_pitch: int) -> list[int]:
    """Return the bass and three ascending tones. Fixed ranges keep the voice leading smooth."""
    bass_floor = melody_pitch - _BASS_RANGE_OFFSET
    chord_floor = melody_pitch - _CHORD_RANGE_OFFSET
    bass = bass_floor + (chord.pitch_classes[0] - bass_floor) % OCTAVE
    # A seventh chord leaves its root to the bass.
    tones = (chord_floor + (tone - chord_floor) % OCTAVE for tone in chord.pitch_classes[-3:])
    return [bass, *sorted(tones)]


def _choose_chord_tone(tones: list[int], melody_note: Note | None) -> int | None:
    """Return the highest of tones that stays below the melody and does not clash with it."""
    if melody_note is None:
        return tones[-1]
    for tone in reversed(tones):
        interval = melody_note.pitch - tone
        if interval > 2 and interval != _MINOR_NINTH:
            return tone
    return None


def _create_accompaniment(
    tune: Tune, figure: Figure, melody_pitch: int
) -> Iterator[tuple[Role, Note]]:
    voices_by_beat = {
        bar_start + offset: voices
        for bar_start in range(0, tune.beat_count, tune.beats_per_bar)
        for offset, voices in _FIGURES[figure, tune.beats_per_bar].items()
    }
    change_beats = [chord.start_beat for chord in tune.chords]
    for start_beat, next_beat in pairwise([*change_beats, tune.beat_count]):
        # A chord of one beat has no time for a figure, so its tones sound with the bass.
        is_brief = next_beat - start_beat <= 1
        voices_by_beat[start_beat] = (_BASS_VOICE, 2, 3) if is_brief else (_BASS_VOICE,)
    for beat, voices in sorted(voices_by_beat.items()):
        voicing = _voice_chord(tune.get_chord(beat), melody_pitch)
        end_beat = next((change for change in change_beats if change > beat), tune.beat_count)
        if _BASS_VOICE in voices:
            yield "bass", Note(beat, end_beat - beat, voicing[_BASS_VOICE])
        melody_note = tune.find_note(beat)
        pitches = {
            _choose_chord_tone(voicing[1 : voice + 1], melody_note)
            for voice in voices
            if voice != _BASS_VOICE
        }
        for pitch in sorted(pitch for pitch in pitches if pitch is not None):
            yield "accompaniment", Note(beat, end_beat - beat, pitch)


def _create_harmony_voice(tune: Tune) -> Iterator[tuple[Role, Note]]:
    """Double the melody's longer chord tones a third or a sixth below."""
    for note in tune.notes:
        chord = tune.get_chord(note.start_beat)
        if note.beat_count < 1 or not chord.has_pitch(note.pitch):
            continue
        candidates = (note.pitch - interval for interval in _HARMONY_INTERVALS)
        if pitch := next(filter(chord.has_pitch, candidates), None):
            yield "harmony", replace(note, pitch=pitch)


def _create_verse(tune: Tune, verse: Verse, melody_pitch: int) -> Iterator[tuple[Role, Note]]:
    for note in tune.notes:
        yield "melody", note
    if verse.has_harmony_voice:
        yield from _create_harmony_voice(tune)
    yield from _create_accompaniment(tune, verse.figure, melody_pitch)


def _create_closing_chord(chord: Chord, melody_pitch: int) -> Iterator[tuple[Role, Note]]:
    bass, *tones = _voice_chord(chord, melody_pitch)
    yield "bass", Note(0, 4, bass)
    for index, pitch in enumerate([*tones, bass + 2 * OCTAVE], 1):
        yield "accompaniment", Note(index / 4, 3, pitch)


def arrange_tunes(tunes: Sequence[Tune], lead: Instrument, accompanist: Instrument) -> Arrangement:
    """Arrange two or more tunes as varied verses between an introduction and a closing chord."""
    beats_per_bar, melody_pitch = tunes[0].beats_per_bar, tunes[0].median_pitch
    opening_chord = replace(tunes[0].chords[-1], start_beat=0)
    introduction = Tune(beats_per_bar, INTRODUCTION_BAR_COUNT, (), (opening_chord,))
    notes: list[ArrangedNote] = []

    def append_notes(parts: Iterator[tuple[Role, Note]], verse: Verse, start_beat: int) -> None:
        for role, note in parts:
            is_lead = role in ("melody", "harmony") and not verse.is_led_by_accompanist
            shifted = replace(note, start_beat=start_beat + note.start_beat)
            instrument = lead if is_lead else accompanist
            notes.append(ArrangedNote(shifted, role, instrument, verse.dynamic_db))

    append_notes(_create_verse(introduction, _INTRODUCTION, melody_pitch), _INTRODUCTION, 0)
    end_beats = [introduction.beat_count]
    for tune, verse in zip(tunes, _plan_verses(len(tunes)), strict=True):
        append_notes(_create_verse(tune, verse, melody_pitch), verse, end_beats[-1])
        end_beats.append(end_beats[-1] + tune.beat_count)
    closing_chord = _create_closing_chord(tunes[-1].chords[-1], melody_pitch)
    append_notes(closing_chord, _FIRST_VERSE, end_beats[-1])

    notes.sort(key=lambda arranged: arranged.note.start_beat)
    return Arrangement(tuple(notes), beats_per_bar, tuple(end_beats))
