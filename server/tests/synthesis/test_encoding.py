import io

import numpy as np
import pytest
from scipy.io import wavfile

from tiptoe.synthesis.encoding import (
    AudioTooLongError,
    InvalidAudioError,
    decode_audio,
    encode_m4a,
    encode_wav,
)
from tiptoe.synthesis.samples import SAMPLE_RATE

TONE = 0.25 * np.sin(2 * np.pi * 440 * np.arange(2 * SAMPLE_RATE) / SAMPLE_RATE)


def create_wav(sample_rate, samples):
    buffer = io.BytesIO()
    wavfile.write(buffer, sample_rate, samples)
    return buffer.getvalue()


def test_wav_keeps_every_sample():
    np.testing.assert_allclose(decode_audio(encode_wav(TONE)), TONE, atol=1e-4)


def test_wav_clips_instead_of_wrapping():
    decoded = decode_audio(encode_wav(np.array([1.5, -1.5])))

    np.testing.assert_allclose(decoded, [1, -1], atol=1e-4)


def test_m4a_keeps_the_waveform():
    decoded = decode_audio(encode_m4a(TONE))

    assert np.std(decoded[: len(TONE)] - TONE) < 0.01


def test_decode_converts_stereo_at_another_rate():
    data = create_wav(44_100, np.full((44_100, 2), 1000, dtype=np.int16))

    assert decode_audio(data).shape == (SAMPLE_RATE,)


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"This is not audio. " * 100, id="text"),
        pytest.param(encode_wav(TONE)[:44], id="header only"),
        pytest.param(create_wav(SAMPLE_RATE, np.full(100, np.nan, np.float32)), id="not a number"),
    ],
)
def test_decode_rejects_invalid_data(data):
    with pytest.raises(InvalidAudioError):
        decode_audio(data)


def test_decode_rejects_audio_above_the_duration_limit():
    with pytest.raises(AudioTooLongError, match="max_duration_sec=1"):
        decode_audio(encode_wav(TONE), max_duration_sec=1)
