"""Train and export the detector: python -m training.train CORPUS_DIRECTORY SOUNDS_DIRECTORY."""

import argparse
from concurrent.futures import ProcessPoolExecutor
from itertools import chain
from pathlib import Path

import numpy as np
import torch

from training.audio import DETECTOR_RATE, TRAINING_RATE
from training.corpus import list_clips
from training.distillation import WORKER_COUNT, distill_detector, train_teacher
from training.export import export_model, export_reference
from training.network import CryNetwork
from training.pools import Pools, create_pools
from training.product_sounds import load_sounds
from training.validation import choose_thresholds, print_rates, score_conditions

_TEACHER_COUNT = 9


def _configure_torch() -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)


def _load_pools(corpus_directory: Path, sounds_directory: Path, seed: int) -> Pools:
    return create_pools(
        np.random.default_rng(seed),
        list_clips(corpus_directory, "training"),
        load_sounds(sounds_directory, "loop", TRAINING_RATE),
        load_sounds(sounds_directory, "lullaby", TRAINING_RATE),
    )


def _train_teachers(
    corpus_directory: Path, sounds_directory: Path, worker_index: int
) -> list[CryNetwork]:
    pools = _load_pools(corpus_directory, sounds_directory, seed=worker_index)
    seeds = range(worker_index, _TEACHER_COUNT, WORKER_COUNT)
    return [train_teacher(pools, seed) for seed in seeds]


def main() -> None:
    parser = argparse.ArgumentParser(description="Train the cry detector and write its weights.")
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("sounds_directory", type=Path, help="output of training.product_sounds")
    arguments = parser.parse_args()
    directories = (arguments.corpus_directory, arguments.sounds_directory)
    _configure_torch()

    print(f"Training {_TEACHER_COUNT} teachers", flush=True)
    with ProcessPoolExecutor(WORKER_COUNT, initializer=_configure_torch) as executor:
        futures = [
            executor.submit(_train_teachers, *directories, index) for index in range(WORKER_COUNT)
        ]
        pools = _load_pools(*directories, seed=WORKER_COUNT)
        teachers = list(chain.from_iterable(future.result() for future in futures))
    print("Training the detector", flush=True)
    detector = distill_detector(pools, teachers)

    conditions = score_conditions(
        detector,
        list_clips(arguments.corpus_directory, "validation"),
        load_sounds(arguments.sounds_directory, "unseen", DETECTOR_RATE),
    )
    thresholds = choose_thresholds(conditions)
    print_rates(conditions, thresholds)
    export_model(detector, thresholds)
    export_reference(detector)


if __name__ == "__main__":
    main()
