"""Audio of composed lullabies. Set TEST_ALL_MOODS=1 to render all 50 moods instead of a sample."""

import os
from random import Random

import numpy as np
import pytest
from scipy import signal

from tiptoe.synthesis.encoding import decode_audio, encode_m4a
from tiptoe.synthesis.loudness import (
    measure_integrated_loudness,
    measure_momentary_rise,
    measure_phone_speaker_loss,
    measure_true_peak,
)
from tiptoe.synthesis.music.composer import compose_lullaby
from tiptoe.synthesis.samples import SAMPLE_RATE, count_samples

MOODS = (
    "soft rain on the window",
    "ocean waves at night",
    "a forest full of birds",
    "a little stream",
    "crickets on a summer night",
    "wind in the willows",
    "cosy campfire",
    "mum's heartbeat",
    "twinkling stars",
    "floating on clouds",
    "happy and playful",
    "sad and very slow",
    "zen garden",
    "first snow",
    "warm cuddles",
    "moonlight",
    "deep, dark, slow guitar",
    "low sleepy kalimba",
    "tiny high music box",
    "fast bouncy bells",
    "a slow harp waltz",
    "piano and guitar",
    "music box with celesta",
    "no rain, just piano",
    "not too fast",
    "LOUD THUNDER AND DRUMS!!!",
    "for Mia, who will not sleep",
    "lluvia suave y piano",
    "une berceuse douce près de la mer",
    "ruhige Spieluhr im Wald",
    "ninna nanna sotto le stelle",
    "dormir no mar",
    "rustige droom",
    "spokojny deszcz",
    "sakin deniz",
    "грустная колыбельная",
    "تهويدة هادئة تحت القمر",
    "चाँद और तारे",
    "安静的雨夜",
    "きらきら星のオルゴール",
    "잔잔한 파도 소리",
    "เพลงกล่อมเด็ก",
    "שיר ערש",
    "🌙⭐😴💤🧸",
    "🌊🐳🌊🐳🌊",
    "🦖🚜🍕🎈🎉",
    "12345",
    "?!... ---",
    "<b>hello</b> & {title}",
    "zzz " * 50,
)
CASES = list(enumerate(MOODS))
SELECTED_CASES = CASES if os.environ.get("TEST_ALL_MOODS") == "1" else Random(0).sample(CASES, 3)


@pytest.fixture(scope="module", params=SELECTED_CASES, ids=lambda case: f"mood-{case[0]}")
def samples(request):
    seed, mood = request.param
    return decode_audio(encode_m4a(compose_lullaby(mood, seed).samples))


def measure_treble_power(samples):
    frequencies, density = signal.welch(samples[: count_samples(30)], SAMPLE_RATE)
    return density[frequencies > 5_000].sum()


def test_piece_has_the_target_loudness(samples):
    assert measure_integrated_loudness(samples) == pytest.approx(-23, abs=1)


def test_piece_stays_below_the_peak_limit(samples):
    assert measure_true_peak(samples) <= -2


def test_piece_rises_at_most_8_lu(samples):
    assert measure_momentary_rise(samples) <= 8


def test_piece_is_audible_on_a_phone_speaker(samples):
    assert measure_phone_speaker_loss(samples) <= 10


def test_piece_is_silent_where_it_repeats(samples):
    end_size = count_samples(0.1)

    assert np.abs([samples[:end_size], samples[-end_size:]]).max() < 0.001


def test_rain_is_heard_under_the_music():
    with_rain = compose_lullaby("piano and rain", 0).samples
    without_rain = compose_lullaby("piano, no rain", 0).samples

    assert measure_treble_power(with_rain) > 100 * measure_treble_power(without_rain)


def test_progress_rises_in_small_steps_to_one():
    fractions = [0]

    compose_lullaby("soft piano", 0, fractions.append)

    assert fractions[-1] == 1
    assert 0 <= np.diff(fractions).min() <= np.diff(fractions).max() <= 0.25
