import asyncio

from tiptoe.adapters.composer import LullabyDetails

AUDIO = b"0123456789"


class FakeComposer:
    """Reports half of its progress, waits for `can_finish`, then raises `error` or succeeds."""

    def __init__(self):
        self.moods = []
        self.error = None
        self.can_finish = asyncio.Event()
        self.can_finish.set()

    async def compose_lullaby(self, mood, seed, output_path, report_progress):
        self.moods.append(mood)
        report_progress(0.5)
        await self.can_finish.wait()
        if self.error:
            raise self.error
        output_path.write_bytes(AUDIO)
        return LullabyDetails(title="Moonlit Lullaby", subtitle="Harp", duration_sec=180)
