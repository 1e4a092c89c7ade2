from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from tiptoe.adapters.synthesis_process import run_synthesis_task


@dataclass(frozen=True)
class LullabyDetails:
    title: str
    subtitle: str
    duration_sec: int


class Composer(Protocol):
    async def compose_lullaby(
        self, mood: str, seed: int, output_path: Path, report_progress: Callable[[float], None]
    ) -> LullabyDetails:
        """Writes an M4A file to `output_path`. `report_progress` takes a fraction from 0 to 1."""
        ...


class SynthesisComposer:
    async def compose_lullaby(
        self, mood: str, seed: int, output_path: Path, report_progress: Callable[[float], None]
    ) -> LullabyDetails:
        result = await run_synthesis_task(
            "compose", str(seed), output_path, mood.encode(), report_progress
        )
        return LullabyDetails(**result)
