"""Writes the trained model for the app, and a reference that the app's tests compare with."""

import json
from dataclasses import asdict
from pathlib import Path

import numpy as np
from pydantic.alias_generators import to_camel
from torch import Tensor, nn
from torch.nn.utils import fuse_conv_bn_eval

from training.audio import DETECTOR_RATE, TRAINING_RATE, read_wav, resample, write_wav
from training.calls import synthesize_calls
from training.features import BAND_COUNT
from training.network import LOGIT_BOUND, PRIOR_WEIGHT, SCORE_WINDOW_SIZE, CryNetwork
from training.validation import score_samples
from training.voices import CRY

_APP_DIRECTORY = Path(__file__).parents[2]
_MODEL_PATH = _APP_DIRECTORY / "src/cry/generated/model.json"
_REFERENCE_DIRECTORY = _APP_DIRECTORY / "test/cry/generated"


def _list_values(tensor: Tensor) -> list[float]:
    return [round(value, 4) for value in tensor.flatten().tolist()]


def _describe_head(head: nn.Linear) -> dict[str, object]:
    return {"weights": _list_values(head.weight), "bias": head.bias.item()}


def _write_json(path: Path, value: object) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(json.dumps(value, separators=(",", ":")) + "\n")


def export_model(network: CryNetwork, thresholds: dict[str, float]) -> None:
    layers = []
    input_bands = BAND_COUNT
    for layer in network.eval().layers:
        conv = fuse_conv_bn_eval(layer.conv, layer.norm)
        output_bands = (input_bands - layer.shape.band_kernel) // layer.shape.band_stride + 1
        layers.append(
            {to_camel(name): value for name, value in asdict(layer.shape).items()}
            | {
                "inputBands": input_bands,
                "outputBands": output_bands,
                "weights": _list_values(conv.weight.permute(2, 0, 3, 1)),
                "biases": _list_values(conv.bias),
            }
        )
        input_bands = output_bands
    model = {
        "thresholds": thresholds,
        "logitBound": LOGIT_BOUND,
        "scoreWindowSize": SCORE_WINDOW_SIZE,
        "priorWeight": PRIOR_WEIGHT,
        "layers": layers,
        "logitHead": _describe_head(network.logit_head),
        "attentionHead": _describe_head(network.attention_head),
    }
    _write_json(_MODEL_PATH, model)


def export_reference(network: CryNetwork) -> None:
    cry_path = _REFERENCE_DIRECTORY / "synthesized-cry.wav"
    cry = synthesize_calls(np.random.default_rng(2), CRY, duration_sec=6)
    write_wav(cry_path, resample(cry, TRAINING_RATE, DETECTOR_RATE))
    scores = score_samples(network, read_wav(cry_path))
    _write_json(_REFERENCE_DIRECTORY / "scores.json", [round(x, 4) for x in scores.tolist()])
