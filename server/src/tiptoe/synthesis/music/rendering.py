"""Mixes note events into levelled audio. Buffers are changed in place to bound memory."""

from collections.abc import Callable, Sequence
from itertools import groupby

import numpy as np
from scipy import fft, ndimage, signal

from tiptoe.synthesis.loudness import (
    TARGET_LUFS,
    measure_integrated_loudness,
    measure_momentary_loudness,
)
from tiptoe.synthesis.music.instruments import create_fade_out, render_note
from tiptoe.synthesis.music.performance import NoteEvent
from tiptoe.synthesis.samples import SAMPLE_RATE, Samples, convert_db_to_gain, count_samples

_CHUNK_SIZE = count_samples(14)
_HOP_SIZE = count_samples(0.1)
_SILENT_END_SIZE = count_samples(0.15)
_FADE_IN_SIZE = count_samples(1.5)
_FADE_OUT_SIZE = count_samples(3)
_ROOM_SIZE = count_samples(2)
_ROOM_PREDELAY_SIZE = count_samples(0.018)
# (band in Hz, reverberation time in seconds, gain): soft furnishings absorb the treble first.
_ROOM_BANDS = (((120, 700), 1.8, 1.0), ((700, 2_500), 1.4, 0.9), ((2_500, 7_000), 0.7, 0.5))
_ROOM_GAIN = 0.3
_RISE_THRESHOLD_LU = 5.5
_BED_LEVEL_LU = -10.0


def _mix_events(events: Sequence[NoteEvent], report_progress: Callable[[float], None]) -> Samples:
    """Synthesize each pitch of each instrument once and add it at all of its events."""
    end_sec = max(event.start_sec + event.duration_sec for event in events)
    mix = np.zeros(count_samples(end_sec), dtype=np.float32)
    ordered = sorted(events, key=lambda event: (event.instrument.id, event.pitch))
    mixed_count = 0
    for (instrument, pitch), group in groupby(ordered, lambda e: (e.instrument, e.pitch)):
        undamped = render_note(instrument, pitch)
        for event in group:
            release_size = count_samples(event.release_sec)
            note = undamped[: count_samples(event.duration_sec) + release_size] * event.gain
            note[-release_size:] *= create_fade_out(release_size)
            target = mix[count_samples(event.start_sec) :][: len(note)]
            target += note[: len(target)]
            mixed_count += 1
        report_progress(mixed_count / len(events))
    return mix


def _create_room_response() -> Samples:
    rng = np.random.default_rng(0)
    times_sec = np.arange(_ROOM_SIZE) / SAMPLE_RATE
    response = np.zeros(_ROOM_SIZE)
    for band_hz, reverberation_sec, gain in _ROOM_BANDS:
        bandpass = signal.butter(2, band_hz, "bandpass", fs=SAMPLE_RATE, output="sos")
        noise = signal.sosfilt(bandpass, rng.standard_normal(_ROOM_SIZE))
        envelope = 10 ** (-3 * times_sec / reverberation_sec) * (1 - np.exp(-times_sec / 0.02))
        response += gain * noise * envelope / np.linalg.norm(envelope)
    return np.pad(_ROOM_GAIN * response, (_ROOM_PREDELAY_SIZE, 0)).astype(np.float32)


def _add_room(mix: Samples) -> None:
    response = _create_room_response()
    fft_size = fft.next_fast_len(_CHUNK_SIZE + len(response), real=True)
    response_spectrum = fft.rfft(response, fft_size)
    # Working backwards, a chunk's reverberation only reaches chunks that are already done.
    for start in reversed(range(0, len(mix), _CHUNK_SIZE)):
        spectrum = fft.rfft(mix[start : start + _CHUNK_SIZE], fft_size)
        reverberation = fft.irfft(spectrum * response_spectrum, fft_size)
        target = mix[start : start + len(reverberation)]
        target += reverberation[: len(target)]


def _limit_momentary_rise(mix: Samples) -> None:
    """Ease the gain down around the moments that exceed the median by _RISE_THRESHOLD_LU."""
    momentary_lufs = measure_momentary_loudness(mix)
    excess_db = np.maximum(momentary_lufs - np.median(momentary_lufs) - _RISE_THRESHOLD_LU, 0)
    reduction_db = ndimage.uniform_filter1d(ndimage.maximum_filter1d(excess_db, 13), 7)
    # A 400 ms block is centred two hops after its start.
    block_centers = (np.arange(len(reduction_db)) + 2) * _HOP_SIZE
    gains = 10 ** (-reduction_db / 20)
    for start in range(0, len(mix), _CHUNK_SIZE):
        chunk = mix[start : start + _CHUNK_SIZE]
        chunk *= np.interp(np.arange(start, start + len(chunk)), block_centers, gains)


def _add_bed(mix: Samples, bed: Samples) -> None:
    level_difference_lu = measure_integrated_loudness(mix) - measure_integrated_loudness(bed)
    gain = convert_db_to_gain(level_difference_lu + _BED_LEVEL_LU)
    for start in range(0, len(mix), len(bed)):
        target = mix[start : start + len(bed)]
        target += gain * bed[: len(target)]


def _fade_ends(mix: Samples) -> None:
    """Silence both ends, so that codec padding cannot be heard when the piece repeats."""
    mix[:_SILENT_END_SIZE] = mix[-_SILENT_END_SIZE:] = 0
    audible = mix[_SILENT_END_SIZE:-_SILENT_END_SIZE]
    audible[:_FADE_IN_SIZE] *= np.linspace(0, 1, _FADE_IN_SIZE) ** 0.5
    audible[-_FADE_OUT_SIZE:] *= create_fade_out(_FADE_OUT_SIZE)


def render_events(
    events: Sequence[NoteEvent],
    bed: Samples | None = None,
    report_progress: Callable[[float], None] = lambda _: None,
) -> Samples:
    """Return audio at the library's loudness, with the loop bed repeated below the music."""
    mix = _mix_events(events, lambda fraction: report_progress(0.45 * fraction))
    _add_room(mix)
    report_progress(0.65)
    if bed is not None:
        _add_bed(mix, bed)
    _limit_momentary_rise(mix)
    _fade_ends(mix)
    report_progress(0.85)
    # Limiting the rise keeps peaks well below the true-peak limit, so no oversampling is needed.
    mix *= convert_db_to_gain(TARGET_LUFS - measure_integrated_loudness(mix))
    report_progress(1)
    return mix
