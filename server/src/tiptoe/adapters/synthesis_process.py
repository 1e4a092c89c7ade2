"""Runs synthesis in a child process, where it holds neither the GIL nor the server's memory."""

import asyncio
import contextlib
import json
import os
import sys
from collections.abc import Callable
from pathlib import Path
from typing import Any, Literal

from tiptoe.synthesis.encoding import InvalidAudioError

TIMEOUT_SEC = 300
NICENESS = 10


class SynthesisError(ChildProcessError):
    """The child process ended without a result, as it does when the disk or memory is full."""


async def run_synthesis_task(
    task: Literal["catalog", "upload", "compose"],
    argument: str,
    output_path: Path,
    input_data: bytes = b"",
    report_progress: Callable[[float], None] = lambda _: None,
) -> dict[str, Any]:
    """Returns the result of `tiptoe.synthesis.worker`. Cancelling the call kills the process."""
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "tiptoe.synthesis.worker", task, argument, str(output_path)),
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
        # Inherited, it would put plain text between the JSON lines of the server's log.
        stderr=asyncio.subprocess.PIPE,
        # The decoder reads uploads, so it gets none of the server's secrets.
        env={"OPENBLAS_NUM_THREADS": "1", "PYTHONPATH": os.pathsep.join(sys.path)},
        # Ctrl-C then reaches only the server, which ends the worker during its shutdown.
        # uvloop, which the production entry runs on, rejects `process_group`.
        start_new_session=True,
    )
    assert process.stdin is not None
    assert process.stdout is not None
    assert process.stderr is not None
    error_output = asyncio.create_task(process.stderr.read())
    try:
        server_niceness = os.getpriority(os.PRIO_PROCESS, 0)
        os.setpriority(os.PRIO_PROCESS, process.pid, server_niceness + NICENESS)
        process.stdin.write(input_data)
        process.stdin.close()
        async with asyncio.timeout(TIMEOUT_SEC):
            async for line in process.stdout:
                match json.loads(line):
                    case {"progress": fraction}:
                        report_progress(fraction)
                    case {"invalid_audio": reason}:
                        raise InvalidAudioError(reason)
                    case {"result": dict(result)}:
                        return result
            status, stderr = await process.wait(), (await error_output).decode(errors="replace")
            raise SynthesisError(f"task={task} exited with status {status}: {stderr}")
    finally:
        with contextlib.suppress(ProcessLookupError):
            process.kill()
        await asyncio.gather(process.wait(), error_output)
