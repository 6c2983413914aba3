from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from vanward.database import Base
from vanward.regions.models import Region


class StreetRow(Base):
    """A stored Street. Searches read the in-memory index, so its houses are one packed array."""

    __tablename__ = "region_streets"

    region_id: Mapped[str] = mapped_column(
        ForeignKey(Region.id, ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    alternative_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    city: Mapped[str | None]
    postcodes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_hyphenated: Mapped[bool]
    # Records of HOUSE_DTYPE and POINT_DTYPE. A change of either needs a new import.
    houses: Mapped[bytes]
    outline: Mapped[bytes]


class LocalityRow(Base):
    __tablename__ = "region_localities"

    region_id: Mapped[str] = mapped_column(
        ForeignKey(Region.id, ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_meters: Mapped[int]
