"""The classifier. src/cry/conv-layer.ts runs the exported layers one frame at a time."""

from collections.abc import Sequence
from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional

LOGIT_BOUND = 5
# Outputs arrive at 5 Hz, so a score covers 6 s.
SCORE_WINDOW_SIZE = 30
# Every score includes this many outputs that say "no cry", which a brief sound cannot outweigh.
PRIOR_WEIGHT = 2


@dataclass(frozen=True)
class LayerShape:
    input_channels: int
    output_channels: int
    time_kernel: int = 1
    band_kernel: int = 1
    time_stride: int = 1
    band_stride: int = 1
    dilation: int = 1
    is_residual: bool = False


# As large as one million multiply-accumulates per second allows.
DETECTOR_SHAPES = (
    LayerShape(2, 16, time_kernel=5, band_kernel=5, time_stride=4, band_stride=2),
    LayerShape(16, 24, time_kernel=2, band_kernel=4, band_stride=2),
    LayerShape(24, 24, time_kernel=2, band_kernel=3, time_stride=2, band_stride=2),
    LayerShape(24, 48, band_kernel=5),
    *(LayerShape(48, 48, time_kernel=3, dilation=step, is_residual=True) for step in (1, 2)),
)
WIDE_SHAPES = (
    LayerShape(2, 16, time_kernel=4, band_kernel=5, time_stride=2, band_stride=2),
    LayerShape(16, 32, time_kernel=3, band_kernel=4, time_stride=2, band_stride=2),
    LayerShape(32, 32, time_kernel=3, band_kernel=3, time_stride=2, band_stride=2),
    LayerShape(32, 64, band_kernel=5),
    *(LayerShape(64, 64, time_kernel=3, dilation=step, is_residual=True) for step in (1, 2)),
)


class ConvLayer(nn.Module):
    """A convolution that is causal in time, with batch normalization and ReLU."""

    def __init__(self, shape: LayerShape) -> None:
        super().__init__()
        self.shape = shape
        self.conv = nn.Conv2d(
            shape.input_channels,
            shape.output_channels,
            kernel_size=(shape.time_kernel, shape.band_kernel),
            stride=(shape.time_stride, shape.band_stride),
            dilation=(shape.dilation, 1),
            bias=False,
        )
        self.norm = nn.BatchNorm2d(shape.output_channels)

    def forward(self, inputs: Tensor) -> Tensor:
        padding = (self.shape.time_kernel - 1) * self.shape.dilation + 1 - self.shape.time_stride
        outputs = self.norm(self.conv(functional.pad(inputs, (0, 0, padding, 0)))).relu()
        if self.shape.is_residual:
            return inputs + functional.dropout2d(outputs, 0.1, self.training)
        return outputs


class CryNetwork(nn.Module):
    def __init__(self, shapes: Sequence[LayerShape]) -> None:
        super().__init__()
        self.layers = nn.Sequential(*map(ConvLayer, shapes))
        self.logit_head = nn.Linear(shapes[-1].output_channels, 1)
        self.attention_head = nn.Linear(shapes[-1].output_channels, 1)
        self.to(memory_format=torch.channels_last)

    def forward(self, features: Tensor) -> Tensor:
        """Map (clip, frame, band, channel) features to (clip, step) scores.

        A score is the window's mean logit, weighted by attention so that the pauses between
        a baby's cries do not count against them.
        """
        hidden = self.layers(features.permute(0, 3, 1, 2)).squeeze(3).transpose(1, 2)
        logits = LOGIT_BOUND * torch.tanh(self.logit_head(hidden).squeeze(2) / LOGIT_BOUND)
        attentions = self.attention_head(hidden).squeeze(2).sigmoid()
        evidence = _sum_window(attentions * logits) - PRIOR_WEIGHT * LOGIT_BOUND
        return evidence / (_sum_window(attentions) + PRIOR_WEIGHT)


def _sum_window(values: Tensor) -> Tensor:
    padded = functional.pad(values, (SCORE_WINDOW_SIZE - 1, 0))
    return SCORE_WINDOW_SIZE * functional.avg_pool1d(padded, SCORE_WINDOW_SIZE, stride=1)
