import numpy as np
import pytest

from tiptoe.synthesis.music.instruments import INSTRUMENTS, render_note
from tiptoe.synthesis.samples import SAMPLE_RATE


@pytest.mark.parametrize("instrument", INSTRUMENTS.values(), ids=INSTRUMENTS)
class TestEveryInstrument:
    def test_plays_a4_at_440_hz(self, instrument):
        samples = render_note(instrument, 69)

        peak_hz = np.abs(np.fft.rfft(samples)).argmax() * SAMPLE_RATE / len(samples)

        assert peak_hz == pytest.approx(440, abs=1)

    def test_starts_without_a_click(self, instrument):
        assert np.abs(render_note(instrument, 69)[:3]).max() < 0.01

    def test_decays(self, instrument):
        samples = render_note(instrument, 69)

        assert samples[-SAMPLE_RATE:].std() < samples[:SAMPLE_RATE].std() / 10

    def test_is_equally_loud_in_every_register(self, instrument):
        levels = [render_note(instrument, pitch)[:12_800].std() for pitch in (40, 65, 90)]

        assert levels == pytest.approx([1, 1, 1], abs=0.05)
