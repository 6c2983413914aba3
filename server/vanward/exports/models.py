from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vanward.businesses.models import Business
from vanward.database import Base


class CalendarFeed(Base):
    """Exists while the business's feed is switched on."""

    __tablename__ = "calendar_feeds"

    business_id: Mapped[str] = mapped_column(
        ForeignKey(Business.id, ondelete="CASCADE"), primary_key=True
    )
    # The secret in the feed's URL.
    token: Mapped[str] = mapped_column(unique=True)
