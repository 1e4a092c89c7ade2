from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model
from tiptoe.core.principal import SessionKind


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    created_at: Mapped[datetime]


class AuthSession(Model):
    """A token is valid for as long as its row exists."""

    __tablename__ = "sessions"
    __table_args__ = (CheckConstraint("num_nonnulls(user_id, hub_id) = 1", name="subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[SessionKind]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    hub_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("hubs.id", ondelete="CASCADE"), index=True
    )
    # Set for kind `extension`: the user session whose end revokes this one.
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), unique=True
    )
    created_at: Mapped[datetime]


class EmailCode(Model):
    """The latest sign-in code sent to an address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
