from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select

from houselights.checkins.models import CheckIn
from houselights.events.models import EventArtist, EventStatus
from houselights.scoring.queries import build_active_user_filter

RANKING_PERIOD = timedelta(days=90)


def select_artist_ranks(now: datetime) -> Select[tuple[UUID, int, int]]:
    # Counting per event first keeps a festival from multiplying its check-ins by its line-up.
    event_counts = (
        select(CheckIn.event_id, func.count().label("checkin_count"))
        .where(CheckIn.attended_at >= now - RANKING_PERIOD)
        .where(build_active_user_filter(CheckIn.user_id))
        .group_by(CheckIn.event_id)
        .subquery()
    )
    checkin_count = func.sum(event_counts.c.checkin_count)
    return (
        select(
            EventArtist.artist_id,
            func.rank().over(order_by=checkin_count.desc()).label("rank"),
            checkin_count.label("checkin_count"),
        )
        .join(event_counts, event_counts.c.event_id == EventArtist.event_id)
        .where(EventArtist.status == EventStatus.PUBLISHED)
        .group_by(EventArtist.artist_id)
    )
