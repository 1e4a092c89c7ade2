"""Conversion between samples and audio files.

Loops are WAV because the padding of a lossy codec leaves a gap at the seam.
Pieces with quiet ends are AAC.
"""

import io
from typing import Literal, TypeAlias

import av
import numpy as np
from scipy.io import wavfile

from tiptoe.synthesis.samples import SAMPLE_RATE, Samples

AudioFormat: TypeAlias = Literal["wav", "m4a"]

MEDIA_TYPES: dict[AudioFormat, str] = {"wav": "audio/wav", "m4a": "audio/mp4"}

_AAC_BIT_RATE = 64_000
_ENCODER_CHUNK_SIZE = 65_536
_INT16_MAX = 32_767
# Playlist demuxers would open the files and URLs that an upload names.
_ALLOWED_DEMUXERS = "wav,mov,mp3,aac,flac,ogg,aiff"


class InvalidAudioError(Exception):
    """The data is not a decodable audio file."""


class AudioTooLongError(InvalidAudioError):
    """The decoded audio exceeds max_duration_sec."""


def encode_wav(samples: Samples) -> bytes:
    """Return a mono 16-bit WAV file."""
    buffer = io.BytesIO()
    pcm = np.round(np.clip(samples, -1, 1) * _INT16_MAX).astype(np.int16)
    wavfile.write(buffer, SAMPLE_RATE, pcm)
    return buffer.getvalue()


def encode_m4a(samples: Samples) -> bytes:
    """Return a mono AAC file in an MP4 container."""
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="ipod", options={"fflags": "+bitexact"}) as container:
        stream = container.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
        stream.cctx.bit_rate = _AAC_BIT_RATE
        stream.cctx.options = {"aac_coder": "fast"}
        # The encoder copies each frame twice, so short frames bound the memory.
        for start in range(0, len(samples), _ENCODER_CHUNK_SIZE):
            chunk = samples[np.newaxis, start : start + _ENCODER_CHUNK_SIZE]
            planes = np.ascontiguousarray(chunk, dtype=np.float32)
            frame = av.AudioFrame.from_ndarray(planes, format="fltp", layout="mono")
            frame.sample_rate = SAMPLE_RATE
            frame.pts = start
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return buffer.getvalue()


def encode_audio(samples: Samples, audio_format: AudioFormat) -> bytes:
    return encode_wav(samples) if audio_format == "wav" else encode_m4a(samples)


def decode_audio(data: bytes, max_duration_sec: float = 900) -> Samples:
    """Decode an audio file to mono at SAMPLE_RATE; raise InvalidAudioError if that fails."""
    try:
        chunks = _decode_chunks(data, max_duration_sec)
    except (av.FFmpegError, ValueError) as error:
        raise InvalidAudioError("data is not a supported audio file") from error
    if not chunks:
        raise InvalidAudioError("audio stream has no samples")
    samples = np.concatenate(chunks)
    if not np.isfinite(samples).all():
        raise InvalidAudioError("audio stream has non-finite samples")
    return samples


def _decode_chunks(data: bytes, max_duration_sec: float) -> list[Samples]:
    resampler = av.AudioResampler(format="flt", layout="mono", rate=SAMPLE_RATE)
    frames: list[av.AudioFrame] = []
    duration_sec = 0.0
    options = {"format_whitelist": _ALLOWED_DEMUXERS}
    with av.open(io.BytesIO(data), "r", options=options) as container:
        if not container.streams.audio:
            raise InvalidAudioError("file has no audio stream")
        for frame in container.decode(container.streams.audio[0]):
            duration_sec += frame.samples / frame.sample_rate
            if duration_sec > max_duration_sec:
                raise AudioTooLongError(f"duration exceeds max_duration_sec={max_duration_sec}")
            frames += resampler.resample(frame)
    frames += resampler.resample(None)
    return [frame.to_ndarray()[0] for frame in frames]
