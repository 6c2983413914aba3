from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from vanward.database import Base, generate_id
from vanward.geo.travel import Point


class Region(Base):
    """One imported OpenStreetMap extract. Tables of derived data cascade from it."""

    __tablename__ = "regions"

    # New on every import, so it also identifies the version of the data.
    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    name: Mapped[str] = mapped_column(unique=True)
    # ISO 3166-1 alpha-2.
    country: Mapped[str]
    timezone: Mapped[str]
    min_lat: Mapped[float]
    min_lng: Mapped[float]
    max_lat: Mapped[float]
    max_lng: Mapped[float]
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def center(self) -> Point:
        return Point((self.min_lat + self.max_lat) / 2, (self.min_lng + self.max_lng) / 2)

    @property
    def area_square_degrees(self) -> float:
        return (self.max_lat - self.min_lat) * (self.max_lng - self.min_lng)

    def contains_point(self, point: Point) -> bool:
        return (
            self.min_lat <= point.lat <= self.max_lat and self.min_lng <= point.lng <= self.max_lng
        )
