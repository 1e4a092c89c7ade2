"""The labelled corpus, split so that no uploader or speaker is in two splits."""

import csv
import hashlib
from dataclasses import dataclass
from pathlib import Path
from typing import Literal, TypeAlias

from tiptoe.synthesis.encoding import decode_audio
from tiptoe.synthesis.samples import SAMPLE_RATE, Samples
from training.audio import resample

Split: TypeAlias = Literal["training", "validation", "test"]


@dataclass(frozen=True)
class Clip:
    path: Path
    is_cry: bool
    category: str
    source_group: str

    def load_samples(self, sample_rate: int) -> Samples:
        return resample(decode_audio(self.path.read_bytes()), SAMPLE_RATE, sample_rate)


def _assign_split(source_group: str, has_trainable_rows: bool) -> Split:
    fraction = hashlib.sha256(source_group.encode()).digest()[0] / 256
    training_share = 0.7 if has_trainable_rows else 0
    if fraction < training_share:
        return "training"
    return "validation" if fraction < (1 + training_share) / 2 else "test"


def list_clips(corpus_directory: Path, split: Split) -> list[Clip]:
    """Rows whose usage is not `train` are licensed for evaluation only and never train."""
    with (corpus_directory / "manifest.csv").open(newline="", encoding="utf-8") as manifest:
        rows = list(csv.DictReader(manifest))
    trainable_groups = {row["source_group"] for row in rows if row["usage"] == "train"}
    return [
        Clip(
            path=corpus_directory / row["file"],
            is_cry=row["label"] == "cry",
            category=row["category"],
            source_group=row["source_group"],
        )
        for row in rows
        if _assign_split(row["source_group"], row["source_group"] in trainable_groups) == split
        and (split != "training" or row["usage"] == "train")
    ]
