from enum import StrEnum

from tiptoe.core.schemas import Schema
from tiptoe.modules.hubs.schemas import HubHeartbeat
from tiptoe.modules.playback.schemas import SoundTitle


class SoundAvailability(StrEnum):
    STORED = "stored"
    STREAMED = "streamed"
    MISSING = "missing"
    # Apple Music does not tell the Hub what it has downloaded.
    UNKNOWN = "unknown"


class MicrophoneResult(StrEnum):
    WORKING = "working"
    STARTING = "starting"
    SILENT = "silent"
    # Cry alerts need the microphone, and it is not enabled on the Hub.
    DISABLED = "disabled"
    UNUSED = "unused"
    # A test would have disturbed the sound or the monitor.
    BUSY = "busy"


class BedtimeReport(Schema):
    """The Hub's ack of `bedtime:check`."""

    device: HubHeartbeat
    is_volume_zero: bool
    sound_title: SoundTitle
    sound_availability: SoundAvailability
    microphone: MicrophoneResult
