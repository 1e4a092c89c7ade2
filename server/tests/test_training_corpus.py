import csv

import pytest

from training.corpus import list_clips

SPLITS = ("training", "validation", "test")


@pytest.fixture
def corpus_directory(tmp_path):
    """100 groups with one trainable and one evaluation-only row, and 20 with only the latter."""
    rows = [(f"train-{group}.opus", "train", group) for group in range(100)]
    rows += [(f"evaluate-{group}.opus", "evaluate", group) for group in range(120)]
    with (tmp_path / "manifest.csv").open("w", newline="") as manifest:
        writer = csv.writer(manifest)
        writer.writerow(["file", "usage", "source_group", "label", "category"])
        writer.writerows([*row, "not_cry", "dog"] for row in rows)
    return tmp_path


def test_training_split_has_no_evaluation_only_row(corpus_directory):
    clips = list_clips(corpus_directory, "training")

    assert {clip.path.name.split("-")[0] for clip in clips} == {"train"}


def test_each_source_group_is_in_exactly_one_split(corpus_directory):
    groups = [
        group
        for split in SPLITS
        for group in {clip.source_group for clip in list_clips(corpus_directory, split)}
    ]

    assert sorted(map(int, groups)) == list(range(120))
