"""Symbolic music. Pitches are MIDI note numbers and times are quarter-note beats."""

from dataclasses import dataclass, replace
from statistics import median_low

OCTAVE = 12
PHRASE_BAR_COUNT = 4


@dataclass(frozen=True)
class Note:
    start_beat: float
    beat_count: float
    pitch: int

    @property
    def end_beat(self) -> float:
        return self.start_beat + self.beat_count


@dataclass(frozen=True)
class Chord:
    start_beat: float
    # The root comes first.
    pitch_classes: tuple[int, ...]

    def has_pitch(self, pitch: int) -> bool:
        return pitch % OCTAVE in self.pitch_classes


@dataclass(frozen=True)
class Tune:
    """A melody with its harmony. Beat 0 is the first downbeat; an upbeat starts before it."""

    beats_per_bar: int
    bar_count: int
    notes: tuple[Note, ...]
    chords: tuple[Chord, ...]

    @property
    def beat_count(self) -> int:
        return self.beats_per_bar * self.bar_count

    @property
    def median_pitch(self) -> int:
        return median_low(note.pitch for note in self.notes)

    def get_chord(self, beat: float) -> Chord:
        """Return the chord in effect at beat; an upbeat takes the first chord."""
        started = (chord for chord in reversed(self.chords) if chord.start_beat <= beat)
        return next(started, self.chords[0])

    def find_note(self, beat: float) -> Note | None:
        return next((note for note in self.notes if note.start_beat <= beat < note.end_beat), None)

    def transpose(self, semitone_count: int) -> "Tune":
        notes = tuple(replace(note, pitch=note.pitch + semitone_count) for note in self.notes)
        chords = tuple(
            Chord(
                chord.start_beat,
                tuple((tone + semitone_count) % OCTAVE for tone in chord.pitch_classes),
            )
            for chord in self.chords
        )
        return replace(self, notes=notes, chords=chords)
