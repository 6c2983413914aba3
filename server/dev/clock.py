from datetime import datetime, timedelta

from vanward.clock import get_system_time


class AdjustableClock:
    """The system time plus an offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def __call__(self) -> datetime:
        return get_system_time() + self.offset

    def set_time(self, now: datetime | None) -> None:
        """Continue from `now`, or from the system time if it is None."""
        self.offset = now - get_system_time() if now else timedelta()
