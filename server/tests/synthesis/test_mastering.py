import numpy as np
import pytest

from tests.support.seam import find_seam_defects
from tiptoe.synthesis.encoding import InvalidAudioError, encode_wav
from tiptoe.synthesis.mastering import master_recording
from tiptoe.synthesis.samples import count_samples

NOISE = np.random.default_rng(1).normal(0, 0.02, count_samples(12))


def insert_samples(samples):
    return np.insert(NOISE, count_samples(6), samples)


def test_loop_with_a_silent_start_repeats_without_a_seam():
    recording = encode_wav(np.pad(NOISE, (count_samples(0.03), 0)))

    assert find_seam_defects(master_recording(recording, "wav")) == []


def test_lullaby_gets_quiet_ends():
    samples = master_recording(encode_wav(NOISE), "m4a")

    assert np.abs(samples[[0, -1]]).max() < 1e-6


@pytest.mark.parametrize(
    ("samples", "reason"),
    [
        (NOISE[: count_samples(5)], "duration is below"),
        (NOISE * 0, "silent"),
        (insert_samples(NOISE[: count_samples(0.5)] * 10), "momentary rise"),
        (insert_samples([1.0]), "peaks are too high"),
    ],
)
def test_unusable_recording_is_refused(samples, reason):
    with pytest.raises(InvalidAudioError, match=reason):
        master_recording(encode_wav(samples), "wav")
