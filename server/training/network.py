"""The classifier. src/cry/conv-layer.ts runs the exported layers one frame at a time."""

import math
from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional

LOGIT_BOUND = 5
# Logits arrive at 10 Hz, so a score covers 4 s.
SCORE_WINDOW_SIZE = 40
CONTRAST_PENALTY = 0.3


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


HIDDEN_SHAPES = (
    LayerShape(2, 12, time_kernel=4, band_kernel=5, time_stride=2, band_stride=2),
    LayerShape(12, 16, time_kernel=3, band_kernel=4, time_stride=2, band_stride=2),
    LayerShape(16, 16, time_kernel=2, band_kernel=3, band_stride=2),
    LayerShape(16, 36, band_kernel=5),
    *(LayerShape(36, 36, time_kernel=3, dilation=step, is_residual=True) for step in (1, 2, 4)),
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
    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(*map(ConvLayer, HIDDEN_SHAPES))
        self.head = nn.Linear(HIDDEN_SHAPES[-1].output_channels, 1)

    def forward(self, features: Tensor) -> Tensor:
        """Map (clip, channel, frame, band) features to bounded (clip, step) logits."""
        hidden = self.layers(features.contiguous(memory_format=torch.channels_last))
        logits = self.head(hidden.squeeze(3).transpose(1, 2)).squeeze(2)
        return LOGIT_BOUND * torch.tanh(logits / LOGIT_BOUND)


def average_logits(logits: Tensor, window_size: int) -> Tensor:
    """Return the moving mean of logits; the time before the start counts as no cry."""
    padded = functional.pad(logits, (window_size - 1, 0), value=-LOGIT_BOUND)
    return functional.avg_pool1d(padded, window_size, stride=1)


def compute_scores(logits: Tensor, features: Tensor) -> Tensor:
    """Return the mean logit less a penalty for the window's peak level above the noise floor.

    A masker lowers the logits of cries and other sounds alike. It lowers that contrast too,
    so the penalty lets one threshold serve both quiet and masked rooms.
    """
    stride = math.prod(shape.time_stride for shape in HIDDEN_SHAPES)
    contrasts = features[:, 0, stride - 1 :: stride].mean(dim=2)
    padded = functional.pad(contrasts, (SCORE_WINDOW_SIZE - 1, 0))
    peak_contrasts = functional.max_pool1d(padded, SCORE_WINDOW_SIZE, stride=1)
    return average_logits(logits, SCORE_WINDOW_SIZE) - CONTRAST_PENALTY * peak_contrasts
