import asyncio

import pytest

from tiptoe.adapters.composer import SynthesisComposer
from tiptoe.adapters.synthesis_process import SynthesisError, run_synthesis_task
from tiptoe.synthesis.encoding import decode_audio
from tiptoe.synthesis.samples import SAMPLE_RATE


async def test_composer_writes_the_lullaby_that_it_describes(tmp_path):
    output_path, progress = tmp_path / "lullaby", []

    details = await SynthesisComposer().compose_lullaby("harp 🌙", 1, output_path, progress.append)

    duration_sec = len(decode_audio(output_path.read_bytes())) / SAMPLE_RATE
    assert duration_sec == pytest.approx(details.duration_sec, abs=1.5)
    assert details.subtitle.startswith("Harp")
    assert len(set(progress)) > 3


async def test_cancelled_composition_writes_nothing(tmp_path):
    output_path, has_started = tmp_path / "lullaby", asyncio.Event()
    composition = asyncio.create_task(
        SynthesisComposer().compose_lullaby("harp", 1, output_path, lambda _: has_started.set())
    )
    await has_started.wait()

    composition.cancel()
    await asyncio.wait([composition])

    assert composition.cancelled()
    assert not output_path.exists()


async def test_crashed_process_raises(tmp_path):
    with pytest.raises(SynthesisError, match="exited with status 1"):
        await run_synthesis_task("catalog", "unknown", tmp_path / "sound")


async def test_traceback_of_a_crash_goes_into_the_error_and_not_to_stderr(tmp_path, capfd):
    with pytest.raises(SynthesisError, match="Traceback"):
        await run_synthesis_task("catalog", "unknown", tmp_path / "sound")

    assert capfd.readouterr().err == ""
