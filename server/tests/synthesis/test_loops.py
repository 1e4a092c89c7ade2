"""Quality targets of the committed bundled loops and the rendered catalog loops."""

from functools import cache
from pathlib import Path

import numpy as np
import pytest
from scipy import signal

from tests.support.seam import find_seam_defects
from tiptoe.synthesis.bundled import BUNDLED_LOOPS, BUNDLED_SOUNDS
from tiptoe.synthesis.catalog import CATALOG_LOOPS, CATALOG_SOUNDS
from tiptoe.synthesis.encoding import decode_audio
from tiptoe.synthesis.loudness import (
    measure_integrated_loudness,
    measure_momentary_rise,
    measure_phone_speaker_loss,
    measure_true_peak,
)
from tiptoe.synthesis.samples import SAMPLE_RATE

BUNDLED_DIRECTORY = Path(__file__).parents[3] / "assets" / "sounds"
LOOP_IDS = [recipe.id for recipe in (*BUNDLED_LOOPS, *CATALOG_LOOPS)]
DYNAMIC_LOOP_IDS = [
    "ocean-waves",
    "forest-birds",
    "heartbeat",
    "shushing",
    "womb",
    "wind",
    "washing-machine",
    "train",
]
STEADY_LOOP_IDS = [sound_id for sound_id in LOOP_IDS if sound_id not in DYNAMIC_LOOP_IDS]
# Medians of real recordings in dB relative to the 1 kHz octave, at 125 Hz to 4 kHz.
REFERENCE_OCTAVE_LEVELS = {
    "night-rain": [-13, -7, -2, 0, 0, 0],
    "ocean-waves": [-11, -5, -1, 0, -2, -3],
    "forest-birds": [-4, 1, -1, 0, 17, 18],
    "fan": [-8, -2, 6, 0, -3, -6],
}


@pytest.fixture(scope="module")
def load_loop():
    catalog = {recipe.id: recipe for recipe in CATALOG_LOOPS}

    @cache
    def load_samples(sound_id):
        if sound_id in catalog:
            return catalog[sound_id].render()
        return decode_audio((BUNDLED_DIRECTORY / f"{sound_id}.wav").read_bytes())

    return load_samples


def measure_octave_levels(samples):
    frequencies, density = signal.welch(samples, SAMPLE_RATE, nperseg=8192)
    edges = 125 * 2 ** (np.arange(7) - 0.5)
    power, _ = np.histogram(frequencies, edges, weights=density)
    return 10 * np.log10(power / power[3])


@pytest.mark.parametrize("sound_id", LOOP_IDS)
class TestEveryLoop:
    def test_has_the_target_loudness(self, load_loop, sound_id):
        assert measure_integrated_loudness(load_loop(sound_id)) == pytest.approx(-23, abs=1)

    def test_stays_below_the_peak_limit(self, load_loop, sound_id):
        assert measure_true_peak(load_loop(sound_id)) <= -2

    def test_is_audible_on_a_phone_speaker(self, load_loop, sound_id):
        assert measure_phone_speaker_loss(load_loop(sound_id)) <= 10

    def test_has_no_seam_defect(self, load_loop, sound_id):
        assert find_seam_defects(load_loop(sound_id)) == []

    def test_lasts_a_minute(self, load_loop, sound_id):
        assert len(load_loop(sound_id)) >= 60 * SAMPLE_RATE


@pytest.mark.parametrize("sound_id", STEADY_LOOP_IDS)
def test_steady_loop_rises_at_most_3_lu(load_loop, sound_id):
    assert measure_momentary_rise(load_loop(sound_id)) <= 3


@pytest.mark.parametrize("sound_id", DYNAMIC_LOOP_IDS)
def test_dynamic_loop_rises_at_most_8_lu(load_loop, sound_id):
    assert measure_momentary_rise(load_loop(sound_id)) <= 8


@pytest.mark.parametrize(("sound_id", "expected"), REFERENCE_OCTAVE_LEVELS.items())
def test_spectrum_resembles_real_recordings(load_loop, sound_id, expected):
    np.testing.assert_allclose(measure_octave_levels(load_loop(sound_id)), expected, atol=6)


@pytest.mark.parametrize("recipe", BUNDLED_LOOPS, ids=lambda recipe: recipe.id)
def test_committed_loop_matches_its_recipe(load_loop, recipe):
    np.testing.assert_allclose(load_loop(recipe.id), recipe.render(), atol=1e-3)


def test_bundled_directory_has_one_file_per_sound():
    file_names = {path.name for path in BUNDLED_DIRECTORY.glob("[!.]*")}

    assert file_names == {recipe.file_name for recipe in BUNDLED_SOUNDS}


def test_bundled_sounds_fit_in_30_mb():
    assert sum(path.stat().st_size for path in BUNDLED_DIRECTORY.iterdir()) <= 30_000_000


def test_catalog_has_at_least_24_sounds():
    assert len(CATALOG_SOUNDS) >= 24


def test_sound_ids_are_unique():
    sound_ids = [recipe.id for recipe in (*BUNDLED_SOUNDS, *CATALOG_SOUNDS)]

    assert len(set(sound_ids)) == len(sound_ids)
