"""Write the test split as CONDITION/{cry,other}/*.wav, for `npm run cry:score`."""

import argparse
from pathlib import Path

from training.audio import DETECTOR_RATE, write_wav
from training.corpus import list_clips
from training.evaluation import mix_conditions
from training.product_sounds import load_sounds


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("corpus_directory", type=Path)
    parser.add_argument("sounds_directory", type=Path, help="output of training.product_sounds")
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    clips = list_clips(arguments.corpus_directory, "test")
    lullabies = load_sounds(arguments.sounds_directory, "unseen", DETECTOR_RATE)
    for condition, clip, samples in mix_conditions(clips, lullabies):
        directory = arguments.output_directory / condition / ("cry" if clip.is_cry else "other")
        write_wav(directory / f"{clip.category}-{clip.path.stem}.wav", samples)


if __name__ == "__main__":
    main()
