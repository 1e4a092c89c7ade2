"""Writes an eight-bar period on the tonic C: two phrases that start alike and end in cadences.

Rhythm and harmony come from tables. A beam search then finds pitches that follow
an arch and the rules of singable melody, with random costs so that seeds differ.
"""

from collections import defaultdict
from dataclasses import dataclass
from itertools import accumulate
from random import Random

import numpy as np

from tiptoe.synthesis.music.modes import Mode
from tiptoe.synthesis.music.notation import parse_chord
from tiptoe.synthesis.music.score import OCTAVE, PHRASE_BAR_COUNT, Chord, Note, Tune

PERIOD_BAR_COUNT = 8

_MOTIF_BAR_COUNT = 2
_PITCH_RANGE = range(55, 77)
# The beam keeps lines that end on every pitch, so that it cannot run into a dead end.
_LINES_PER_PITCH = 4
_MAX_RANDOM_COST = 3.0
_MAX_CONTOUR_OFFSET = 2.5
_RULE_VIOLATION_COST = 100.0
# Indexed by the interval in scale steps.
_STEP_COSTS = (1.4, 0.0, 0.6, 1.8, 2.6, 3.6)
_MAX_LEAP = 9
_TRITONE = 6

_MOVING_RHYTHMS = {
    3: ((1, 1, 1), (1.5, 0.5, 1), (2, 0.5, 0.5), (1, 0.5, 0.5, 1)),
    4: ((1, 1, 1, 1), (1.5, 0.5, 1, 1), (1, 0.5, 0.5, 1, 1), (2, 1, 1), (1, 1, 1.5, 0.5)),
}
_RESTING_RHYTHMS = {3: ((2, 1), (2, 1), (1, 2)), 4: ((2, 2), (1, 1, 2), (3, 1), (1.5, 0.5, 2))}
# Target pitches at the starts of the eight bars.
_REFRAIN_CONTOURS = (
    (64, 65, 69, 62, 64, 65, 66, 60),
    (67, 69, 66, 62, 67, 69, 65, 60),
    (60, 65, 69, 67, 60, 65, 66, 60),
    (67, 64, 69, 67, 67, 64, 64, 60),
)
_EPISODE_CONTOURS = (
    (69, 67, 71, 67, 69, 67, 66, 62),
    (72, 69, 66, 64, 72, 69, 69, 67),
    (66, 70, 72, 67, 66, 70, 67, 62),
)


@dataclass(frozen=True)
class _Slot:
    """A note whose pitch is still to be chosen."""

    start_beat: float
    beat_count: float
    chord: Chord
    # The cost of each allowed pitch, apart from its neighbours.
    pitch_costs: dict[int, float]
    # The earlier note that this one repeats exactly, or whose direction it imitates.
    repeated_index: int | None
    imitated_index: int | None


def _choose_rhythms(beats_per_bar: int, rng: Random) -> list[tuple[float, ...]]:
    motif, closing = rng.sample(_MOVING_RHYTHMS[beats_per_bar], 2)
    answer = rng.choice(_RESTING_RHYTHMS[beats_per_bar])
    cadence = (beats_per_bar,)
    return [motif, answer, motif, cadence, motif, answer, rng.choice([motif, closing]), cadence]


def _create_slots(
    scale: list[int], chords: list[Chord], contour: tuple[int, ...], beats_per_bar: int, rng: Random
) -> list[_Slot]:
    rhythms = _choose_rhythms(beats_per_bar, rng)
    first_indices = list(accumulate(map(len, rhythms), initial=0))
    contour_offsets = [rng.uniform(-1, 1) * _MAX_CONTOUR_OFFSET for _ in range(PHRASE_BAR_COUNT)]
    targets = np.add(contour, contour_offsets * 2)
    slots = []
    for bar, (rhythm, chord) in enumerate(zip(rhythms, chords, strict=True)):
        is_repeat = PHRASE_BAR_COUNT <= bar < PHRASE_BAR_COUNT + _MOTIF_BAR_COUNT
        is_closing = bar == PERIOD_BAR_COUNT - 1 and chord.pitch_classes[0] == 0
        for index, beat_count in enumerate(rhythm):
            offset = sum(rhythm[:index])
            target = np.interp(bar + offset / beats_per_bar, range(PERIOD_BAR_COUNT), targets)
            needs_chord_tone = offset == 0 or beat_count > 1
            pitch_costs = {
                pitch: 0.09 * (pitch - float(target)) ** 2 + rng.uniform(0, _MAX_RANDOM_COST)
                for pitch in scale
                if chord.has_pitch(pitch) or not needs_chord_tone
                if pitch % OCTAVE == 0 or not is_closing
            }
            slots.append(
                _Slot(
                    start_beat=bar * beats_per_bar + offset,
                    beat_count=beat_count,
                    chord=chord,
                    pitch_costs=pitch_costs,
                    repeated_index=(
                        first_indices[bar - PHRASE_BAR_COUNT] + index if is_repeat else None
                    ),
                    imitated_index=index if bar == _MOTIF_BAR_COUNT and index > 0 else None,
                )
            )
    return slots


def _compute_motion_cost(line: list[int], slots: list[_Slot], scale: list[int]) -> float:
    """Return the cost of the last pitch of line in relation to those before it."""
    if len(line) < 2:
        return 0
    slot, previous_slot = slots[len(line) - 1], slots[len(line) - 2]
    interval = line[-1] - line[-2]
    if abs(interval) > _MAX_LEAP or abs(interval) == _TRITONE:
        return _RULE_VIOLATION_COST
    step_count = abs(scale.index(line[-1]) - scale.index(line[-2]))
    is_dissonant = not (slot.chord.has_pitch(line[-1]) and previous_slot.chord.has_pitch(line[-2]))
    is_last = len(line) == len(slots)
    cost = _STEP_COSTS[step_count]
    # A tone outside the chord is approached and left by step, and so is the last note.
    if (is_dissonant or is_last) and step_count != 1:
        cost += _RULE_VIOLATION_COST
    if previous_slot.beat_count < 1 and step_count > 2:
        cost += 3
    if len(line) >= 3:
        previous_interval = line[-2] - line[-3]
        is_leap_continued = abs(previous_interval) > 4 and previous_interval * interval > 0
        is_third_repetition = interval == previous_interval == 0
        cost += 3 * is_leap_continued + 5 * is_third_repetition + 0.6 * (line[-1] == line[-3])
    if line[-2:] == line[-4:-2]:
        cost += 4
    if (index := slot.imitated_index) is not None:
        cost += 2.5 * ((line[index] - line[index - 1]) * interval <= 0)
    return cost


def _search_pitches(slots: list[_Slot], scale: list[int]) -> list[int]:
    beam: list[tuple[float, list[int]]] = [(0, [])]
    for slot in slots:
        candidates_by_pitch = defaultdict(list)
        for cost, line in beam:
            index = slot.repeated_index
            for pitch in slot.pitch_costs if index is None else [line[index]]:
                extended = [*line, pitch]
                added_cost = slot.pitch_costs[pitch] + _compute_motion_cost(extended, slots, scale)
                candidates_by_pitch[pitch].append((cost + added_cost, extended))
        beam = [
            candidate
            for candidates in candidates_by_pitch.values()
            for candidate in sorted(candidates)[:_LINES_PER_PITCH]
        ]
    return min(beam)[1]


def _compose_period(
    mode: Mode, progression: str, contour: tuple[int, ...], beats_per_bar: int, rng: Random
) -> Tune:
    scale = [pitch for pitch in _PITCH_RANGE if pitch % OCTAVE in mode.pitch_classes]
    chords = [
        parse_chord(symbol, bar * beats_per_bar) for bar, symbol in enumerate(progression.split())
    ]
    slots = _create_slots(scale, chords, contour, beats_per_bar, rng)
    notes = tuple(
        Note(slot.start_beat, slot.beat_count, pitch)
        for slot, pitch in zip(slots, _search_pitches(slots, scale), strict=True)
    )
    return Tune(beats_per_bar, PERIOD_BAR_COUNT, notes, tuple(chords))


def compose_refrain(mode: Mode, beats_per_bar: int, rng: Random) -> Tune:
    """Return a period that closes on the tonic."""
    progression = rng.choice(mode.refrain_progressions)
    return _compose_period(mode, progression, rng.choice(_REFRAIN_CONTOURS), beats_per_bar, rng)


def compose_episodes(mode: Mode, beats_per_bar: int, rng: Random) -> list[Tune]:
    """Return two contrasting periods that lie higher and lead back to the refrain."""
    plans = zip(
        rng.sample(mode.episode_progressions, 2), rng.sample(_EPISODE_CONTOURS, 2), strict=True
    )
    return [
        _compose_period(mode, progression, contour, beats_per_bar, rng)
        for progression, contour in plans
    ]
