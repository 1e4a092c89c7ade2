from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model


class OpenSocket(Model):
    """Lets any process find a session's sockets. A crash leaves rows that later sockets evict."""

    __tablename__ = "open_sockets"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
