from datetime import date
from uuid import UUID

from sqlalchemy import Date, Integer, func, literal
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.attended import LOCAL_START, select_attended_events
from houselights.catalogue.stats.schemas import AnniversaryEvent
from houselights.catalogue.thumbnails import get_own_media
from houselights.events.cards import build_event_card, select_event_cards
from houselights.events.models import Event

MAX_DISTANCE_DAYS = 3
MAX_EVENT_COUNT = 8
DAYS_PER_YEAR = 365.2425


async def list_anniversary_events(
    db_session: AsyncSession, user_id: UUID, today: date, public_url: str
) -> list[AnniversaryEvent]:
    """Return attended events of earlier years within three days of `today`, the closest first."""
    attended = select_attended_events(user_id)
    start_date = LOCAL_START.cast(Date)
    # Rounding, instead of subtracting the years, keeps 30 December next to 1 January.
    years_ago = func.round((literal(today) - start_date) / DAYS_PER_YEAR).cast(Integer)
    anniversary_date = (start_date + func.make_interval(years_ago)).cast(Date)
    distance_days = func.abs(anniversary_date - today)

    result = await db_session.execute(
        select_event_cards()
        .add_columns(years_ago.label("years_ago"), distance_days.label("distance_days"))
        .join(attended, attended.c.event_id == Event.id)
        .where(years_ago >= 1, distance_days <= MAX_DISTANCE_DAYS)
        .order_by(distance_days, years_ago, Event.id)
        .limit(MAX_EVENT_COUNT)
    )
    rows = result.all()
    own_media = await get_own_media(db_session, user_id, [row.id for row in rows], public_url)
    return [
        AnniversaryEvent(
            event=build_event_card(row, public_url),
            years_ago=row.years_ago,
            is_same_day=row.distance_days == 0,
            own_media=own_media[row.id],
        )
        for row in rows
    ]
