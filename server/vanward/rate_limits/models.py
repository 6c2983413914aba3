from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from vanward.database import Base


class RateLimitCounter(Base):
    """The uses of one limit by one subject, in a window that starts with the first use."""

    __tablename__ = "rate_limit_counters"
    # Counters need not survive a crash, and an unlogged write does not wait for the disk.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    limit_name: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    use_count: Mapped[int]
    expires_at: Mapped[datetime]
