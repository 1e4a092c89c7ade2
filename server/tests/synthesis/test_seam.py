import numpy as np
import pytest

from tests.support.seam import find_seam_defects
from tiptoe.synthesis.samples import count_samples


@pytest.fixture
def noise():
    return np.random.default_rng(0).normal(0, 0.1, count_samples(5))


def test_steady_noise_has_no_defect(noise):
    assert find_seam_defects(noise) == []


def test_codec_padding_is_a_gap(noise):
    assert "gap" in find_seam_defects(np.pad(noise, (count_samples(0.007), 0)))


def test_level_change_across_the_seam_is_a_step(noise):
    assert "step" in find_seam_defects(noise * np.linspace(1, 2, len(noise)))


def test_fades_at_both_ends_are_a_dip(noise):
    fade_in = np.minimum(np.arange(len(noise)) / count_samples(0.3), 1)

    assert "dip" in find_seam_defects(noise * fade_in * fade_in[::-1])


def test_tone_cut_within_a_cycle_is_a_click():
    tone = np.sin(np.linspace(0, 2 * np.pi * 1000.25, count_samples(5)))

    assert find_seam_defects(tone) == ["click"]


def test_pause_that_also_occurs_inside_the_loop_is_no_defect(noise):
    is_sounding = np.arange(len(noise)) % count_samples(1) < count_samples(0.5)

    assert find_seam_defects(noise * is_sounding) == []
