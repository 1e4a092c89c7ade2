"""Defects at the point where a loop's last sample is followed by its first.

Each seam metric is compared with the same metric in the loop's interior, so a
pause between heartbeats or waves does not count as a defect.
"""

from typing import Literal, TypeAlias

import numpy as np
from scipy.ndimage import uniform_filter1d

from tiptoe.synthesis.samples import Samples, convert_power_to_db, count_samples

SeamDefect: TypeAlias = Literal["gap", "step", "dip", "click"]

_GAP_WINDOW_SIZE = count_samples(0.001)
_GAP_THRESHOLD_DB = -20.0
_GAP_TOLERANCE = count_samples(0.002)
_LEVEL_WINDOW_SIZE = count_samples(0.1)
_LEVEL_TOLERANCE_DB = 1.5
_MAX_CLICK_RATIO = 2.0
_MIN_CLICK_REFERENCE = 1e-4


def _measure_levels(samples: Samples, window_size: int) -> Samples:
    """Return the level in dB of samples[index : index + window_size], wrapping at the end."""
    power = np.square(samples, dtype=np.float64)
    mean_power = uniform_filter1d(power, window_size, mode="wrap", origin=-(window_size // 2))
    return convert_power_to_db(mean_power)


def _get_interior(values: Samples) -> Samples:
    """Return the central 70% of values, which excludes fades at the ends."""
    margin = len(values) * 15 // 100
    return values[margin:-margin]


def _has_gap(samples: Samples, median_level_db: float) -> bool:
    levels = _measure_levels(samples, _GAP_WINDOW_SIZE)[: 1 - _GAP_WINDOW_SIZE]
    threshold_db = median_level_db + _GAP_THRESHOLD_DB
    audible_indices = np.flatnonzero(levels >= threshold_db)
    seam_gap = audible_indices[0] + len(levels) - 1 - audible_indices[-1]
    is_audible = np.pad(_get_interior(levels) >= threshold_db, 1, constant_values=True)
    interior_gap = np.diff(np.flatnonzero(is_audible)).max() - 1
    return bool(seam_gap > interior_gap + _GAP_TOLERANCE)


def _has_step(levels: Samples) -> bool:
    steps = np.abs(levels - np.roll(levels, _LEVEL_WINDOW_SIZE))
    return bool(steps[0] > _get_interior(steps).max() + _LEVEL_TOLERANCE_DB)


def _has_dip(levels: Samples) -> bool:
    seam_level = min(levels[0], levels[-_LEVEL_WINDOW_SIZE:].min())
    return bool(seam_level < _get_interior(levels).min() - _LEVEL_TOLERANCE_DB)


def _has_click(samples: Samples) -> bool:
    curvature = np.abs(np.diff(np.pad(samples, 1, mode="wrap"), n=2))
    reference = max(float(np.percentile(_get_interior(curvature), 99.99)), _MIN_CLICK_REFERENCE)
    return bool(curvature[[0, -1]].max() > _MAX_CLICK_RATIO * reference)


def find_seam_defects(samples: Samples) -> list[SeamDefect]:
    """Return the defects that are audible when samples repeats; empty for a clean loop."""
    levels = _measure_levels(samples, _LEVEL_WINDOW_SIZE)
    checks: dict[SeamDefect, bool] = {
        "gap": _has_gap(samples, float(np.median(levels))),
        "step": _has_step(levels),
        "dip": _has_dip(levels),
        "click": _has_click(samples),
    }
    return [defect for defect, is_present in checks.items() if is_present]
