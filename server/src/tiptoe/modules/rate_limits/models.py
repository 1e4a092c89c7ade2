from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tiptoe.core.database import Model


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"
    # Counting costs no disk flush; a PostgreSQL crash only resets the open windows.
    __table_args__ = {"prefixes": ["UNLOGGED"]}  # noqa: RUF012

    key: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]
