from uuid import UUID

from tiptoe.adapters.push import PushData, PushMessage, PushSender


class RecordedPush(PushMessage):
    user_id: UUID


class RecordingPushSender:
    """Keeps every push in memory, and passes it on so that an open app still shows it."""

    def __init__(self, next_sender: PushSender) -> None:
        self.pushes: list[RecordedPush] = []
        self._next_sender = next_sender

    async def send(
        self, user_id: UUID, title: str, body: str, data: PushData | None = None
    ) -> None:
        self.pushes.append(RecordedPush(user_id=user_id, title=title, body=body, data=data))
        await self._next_sender.send(user_id, title, body, data)
