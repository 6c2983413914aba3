from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vanward.database import Base


class RoadGraphChunk(Base):
    """A part of a region's road graph. In order, the parts form one NumPy .npz archive."""

    __tablename__ = "road_graph_chunks"

    region_id: Mapped[str] = mapped_column(
        ForeignKey("regions.id", ondelete="CASCADE"), primary_key=True
    )
    chunk_index: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]
