"""Quality targets of the committed bundled lullabies and the encoded catalog lullabies."""

from pathlib import Path

import numpy as np
import pytest

from tiptoe.synthesis.encoding import decode_audio, encode_m4a
from tiptoe.synthesis.loudness import (
    measure_integrated_loudness,
    measure_momentary_rise,
    measure_phone_speaker_loss,
    measure_true_peak,
)
from tiptoe.synthesis.music.lullabies import BUNDLED_LULLABIES, CATALOG_LULLABIES, render_lullaby
from tiptoe.synthesis.samples import count_samples

BUNDLED_DIRECTORY = Path(__file__).parents[4] / "assets" / "sounds"
LULLABIES = (*BUNDLED_LULLABIES, *CATALOG_LULLABIES)


def load_bundled_samples(lullaby):
    return decode_audio((BUNDLED_DIRECTORY / f"{lullaby.id}.m4a").read_bytes())


@pytest.fixture(scope="module", params=LULLABIES, ids=lambda lullaby: lullaby.id)
def samples(request):
    if request.param in BUNDLED_LULLABIES:
        return load_bundled_samples(request.param)
    return decode_audio(encode_m4a(render_lullaby(request.param)))


def test_lullaby_has_the_target_loudness(samples):
    assert measure_integrated_loudness(samples) == pytest.approx(-23, abs=1)


def test_lullaby_stays_below_the_peak_limit(samples):
    assert measure_true_peak(samples) <= -2


def test_lullaby_rises_at_most_8_lu(samples):
    assert measure_momentary_rise(samples) <= 8


def test_lullaby_is_audible_on_a_phone_speaker(samples):
    assert measure_phone_speaker_loss(samples) <= 10


def test_lullaby_is_silent_where_it_repeats(samples):
    end_size = count_samples(0.1)

    assert np.abs([samples[:end_size], samples[-end_size:]]).max() < 0.001


@pytest.mark.parametrize("lullaby", BUNDLED_LULLABIES, ids=lambda lullaby: lullaby.id)
def test_committed_lullaby_matches_its_score(lullaby):
    expected = render_lullaby(lullaby)

    coding_error = load_bundled_samples(lullaby)[: len(expected)] - expected

    assert coding_error.std() < 0.02 * expected.std()


def test_every_lullaby_has_its_own_melody():
    melodies = {tuple(np.diff([note.pitch for note in item.tune.notes])) for item in LULLABIES}

    assert len(melodies) == len(LULLABIES)
