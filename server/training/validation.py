"""Scores on the validation split, and the thresholds that follow from them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import torch

from tiptoe.synthesis.samples import Samples
from training.audio import DETECTOR_RATE
from training.corpus import Clip
from training.evaluation import mix_conditions
from training.features import compute_features, compute_mel_power, compute_spectrogram
from training.network import CryNetwork

# Share of non-cry clips detected in the worst condition. Medium keeps a margin below its 2% limit.
FALSE_DETECTION_RATES = {"low": 0.005, "med": 0.015, "high": 0.04}


@dataclass(frozen=True)
class ConditionScores:
    cries: Samples
    others: Samples


def score_samples(network: CryNetwork, samples: Samples) -> Samples:
    mel_power = compute_mel_power(compute_spectrogram(samples, DETECTOR_RATE))
    features = torch.from_numpy(compute_features(mel_power[np.newaxis]))
    with torch.no_grad():
        scores: Samples = network.eval()(features)[0].numpy()
    return scores


def score_conditions(
    network: CryNetwork, clips: Sequence[Clip], lullabies: Sequence[Samples]
) -> dict[str, ConditionScores]:
    scores: dict[str, list[float]] = defaultdict(list)
    for condition, _, samples in mix_conditions(clips, lullabies):
        scores[condition].append(score_samples(network, samples).max())
    is_cry = np.array([clip.is_cry for clip in clips])
    return {
        condition: ConditionScores(np.array(values)[is_cry], np.array(values)[~is_cry])
        for condition, values in scores.items()
    }


def choose_thresholds(conditions: dict[str, ConditionScores]) -> dict[str, float]:
    thresholds = {}
    for sensitivity, rate in FALSE_DETECTION_RATES.items():
        quantiles = [float(np.quantile(scores.others, 1 - rate)) for scores in conditions.values()]
        thresholds[sensitivity] = round(max(quantiles), 2)
    return thresholds


def print_rates(conditions: dict[str, ConditionScores], thresholds: dict[str, float]) -> None:
    for sensitivity, threshold in thresholds.items():
        for condition, scores in conditions.items():
            print(
                f"{sensitivity} ({threshold}) {condition}: "
                f"recall {np.mean(scores.cries >= threshold):.0%}, "
                f"false detections {np.mean(scores.others >= threshold):.1%}"
            )
