import numpy as np
import pytest

from tiptoe.synthesis.loudness import (
    SilentAudioError,
    measure_integrated_loudness,
    measure_momentary_rise,
    measure_phone_speaker_loss,
    measure_true_peak,
    normalize_loudness,
)
from tiptoe.synthesis.samples import SAMPLE_RATE, convert_db_to_gain


def create_sine(frequency_hz=997, duration_sec=10, level_db=0, phase=0):
    time = np.arange(round(duration_sec * SAMPLE_RATE)) / SAMPLE_RATE
    return convert_db_to_gain(level_db) * np.sin(2 * np.pi * frequency_hz * time + phase)


def test_full_scale_reference_tone_measures_the_standard_value():
    assert measure_integrated_loudness(create_sine()) == pytest.approx(-3.01, abs=0.1)


def test_integrated_loudness_gates_out_quiet_passages():
    samples = np.concatenate([create_sine(level_db=-20), create_sine(level_db=-50)])

    assert measure_integrated_loudness(samples) == pytest.approx(-23, abs=0.2)


@pytest.mark.parametrize("samples", [np.zeros(SAMPLE_RATE), np.ones(100), np.zeros(0)])
def test_integrated_loudness_rejects_silent_or_short_audio(samples):
    with pytest.raises(SilentAudioError):
        measure_integrated_loudness(samples)


def test_momentary_rise_measures_a_burst_against_the_median():
    samples = np.concatenate([create_sine(level_db=-30), create_sine(duration_sec=1, level_db=-18)])

    assert measure_momentary_rise(samples) == pytest.approx(12, abs=0.1)


def test_true_peak_finds_the_maximum_between_samples():
    samples = create_sine(SAMPLE_RATE / 4, level_db=-6, phase=np.pi / 4)

    assert measure_true_peak(samples) == pytest.approx(-6, abs=0.2)


def test_phone_speaker_loses_24_db_an_octave_below_its_cutoff():
    assert measure_phone_speaker_loss(create_sine(250)) == pytest.approx(24, abs=0.3)


@pytest.mark.parametrize("level_db", [-50, 0])
def test_normalize_loudness_reaches_the_target(level_db):
    normalized = normalize_loudness(create_sine(level_db=level_db))

    assert measure_integrated_loudness(normalized) == pytest.approx(-23, abs=0.01)


def test_normalize_loudness_keeps_a_spike_below_the_peak_limit():
    samples = create_sine(level_db=-40)
    samples[SAMPLE_RATE] = 0.9

    assert measure_true_peak(normalize_loudness(samples)) <= -2
