from collections.abc import Callable
from pathlib import Path

from tiptoe.adapters.composer import LullabyDetails, SynthesisComposer

FAILURE_MARKER = "#fail"


class DevComposer(SynthesisComposer):
    """Fails a job whose mood contains `FAILURE_MARKER`, to show the failure and the refund."""

    async def compose_lullaby(
        self, mood: str, seed: int, output_path: Path, report_progress: Callable[[float], None]
    ) -> LullabyDetails:
        if FAILURE_MARKER in mood:
            raise RuntimeError(f"mood contains {FAILURE_MARKER}")
        return await super().compose_lullaby(mood, seed, output_path, report_progress)
