from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vanward.database import Base


class MapTile(Base):
    """One region's part of a vector tile. Neighboring regions each have a row for a shared tile."""

    __tablename__ = "map_tiles"

    zoom: Mapped[int] = mapped_column(primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    region_id: Mapped[str] = mapped_column(
        ForeignKey("regions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    gzip_data: Mapped[bytes]
