"""The sample format shared by the package: mono floating point, full scale at 1.0."""

from typing import Any, TypeAlias

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 32_000

Samples: TypeAlias = NDArray[np.floating[Any]]

_POWER_FLOOR = 1e-12


def count_samples(duration_sec: float) -> int:
    return round(duration_sec * SAMPLE_RATE)


def convert_db_to_gain(level_db: float) -> float:
    return float(10 ** (level_db / 20))


def convert_power_to_db(power: Samples) -> Samples:
    return 10 * np.log10(np.maximum(power, _POWER_FLOOR))
