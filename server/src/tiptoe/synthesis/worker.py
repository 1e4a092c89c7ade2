"""Renders one audio file: python -m tiptoe.synthesis.worker TASK ARGUMENT OUTPUT_PATH.

Reads the task's input from stdin, and writes one JSON object a line to stdout: any number of
`{"progress": fraction}`, then `{"result": {...}}` or `{"invalid_audio": reason}`.
"""

import json
import sys
from collections.abc import Callable
from pathlib import Path
from typing import TypeAlias

from tiptoe.synthesis.catalog import CATALOG_SOUNDS
from tiptoe.synthesis.encoding import AudioFormat, InvalidAudioError, encode_audio, encode_m4a
from tiptoe.synthesis.mastering import master_recording
from tiptoe.synthesis.music.composer import compose_lullaby
from tiptoe.synthesis.samples import SAMPLE_RATE

_Output: TypeAlias = tuple[bytes, dict[str, str | int]]

# The rest of a lullaby's progress is its encoding.
_COMPOSITION_PROGRESS = 0.8


def _send_message(**message: object) -> None:
    print(json.dumps(message), flush=True)


def _render_catalog_sound(sound_id: str, _: bytes) -> _Output:
    return next(recipe for recipe in CATALOG_SOUNDS if recipe.id == sound_id).render_file(), {}


def _master_upload(format_name: str, data: bytes) -> _Output:
    audio_format: AudioFormat = "wav" if format_name == "wav" else "m4a"
    samples = master_recording(data, audio_format)
    return encode_audio(samples, audio_format), {"duration_sec": len(samples) // SAMPLE_RATE}


def _compose_lullaby(seed: str, mood: bytes) -> _Output:
    lullaby = compose_lullaby(
        mood.decode(),
        int(seed),
        lambda fraction: _send_message(progress=fraction * _COMPOSITION_PROGRESS),
    )
    style = lullaby.style
    return encode_m4a(lullaby.samples), {
        "title": lullaby.title,
        "subtitle": f"{style.lead.name} and {style.bed}" if style.bed else style.lead.name,
        "duration_sec": len(lullaby.samples) // SAMPLE_RATE,
    }


_TASKS: dict[str, Callable[[str, bytes], _Output]] = {
    "catalog": _render_catalog_sound,
    "upload": _master_upload,
    "compose": _compose_lullaby,
}


def main() -> None:
    task, argument, output_path = sys.argv[1:]
    try:
        audio, result = _TASKS[task](argument, sys.stdin.buffer.read())
    except InvalidAudioError as error:
        _send_message(invalid_audio=str(error))
        return
    Path(output_path).write_bytes(audio)
    _send_message(result=result)


if __name__ == "__main__":
    main()
