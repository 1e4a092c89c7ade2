"""Sample rates and file access for training."""

from pathlib import Path

import numpy as np
from scipy import signal
from scipy.io import wavfile

from tiptoe.synthesis.samples import Samples

DETECTOR_RATE = 16_000
# The features end below 4 kHz, so augmentation runs at half the rate and half the cost.
TRAINING_RATE = 8_000


def resample(samples: Samples, source_rate: int, target_rate: int) -> Samples:
    resampled: Samples = signal.resample_poly(samples, target_rate, source_rate)
    return resampled.astype(np.float32, copy=False)


def mix_at_snr(foreground: Samples, masker: Samples, snr_db: float) -> Samples:
    """Add masker snr_db below foreground, by the mean power of the whole clip."""
    gain = np.sqrt(np.mean(foreground**2) / np.mean(masker**2)) * 10 ** (-snr_db / 20)
    mixed: Samples = foreground + gain * masker
    return mixed / max(1.0, float(np.abs(mixed).max()))


def write_wav(path: Path, samples: Samples) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    wavfile.write(path, DETECTOR_RATE, np.round(np.clip(samples, -1, 1) * 32_767).astype(np.int16))


def read_wav(path: Path) -> Samples:
    samples: Samples = wavfile.read(path)[1].astype(np.float32) / 32_768
    return samples
