from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from houselights.core.models import Base
from houselights.events.models import Artist


class ArtistRanking(Base):
    """An artist with check-ins in the ranking period. A job keeps the table current."""

    __tablename__ = "artist_ranking"
    __table_args__ = (Index("ix_artist_ranking_rank", "rank", "artist_id"),)

    artist_id: Mapped[UUID] = mapped_column(
        ForeignKey(Artist.id, ondelete="CASCADE"), primary_key=True
    )
    rank: Mapped[int]
    checkin_count: Mapped[int]
