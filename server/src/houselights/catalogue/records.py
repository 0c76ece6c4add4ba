"""Complete records of events, for the export, the history import and the list of dates."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.local_dates import get_date_range
from houselights.attendance.models import EventNote, SeenArtist
from houselights.catalogue.attended import select_attended_events
from houselights.catalogue.schemas import CatalogueDate
from houselights.events.models import Artist, Event, EventArtist, Venue
from houselights.media.models import MediaItem


class RecordArtist(NamedTuple):
    id: UUID
    name: str
    search_name: str


def select_event_records(user_id: UUID) -> Select[Any]:
    """Select events with their venue, `lineup`, and the member's `selected_artists` and `note`.

    Both artist columns hold `RecordArtist` values. There is no visibility filter.
    """
    artist = func.row(Artist.id, Artist.name, Artist.search_name)
    lineup = (
        select(artist)
        .join_from(EventArtist, Artist)
        .where(EventArtist.event_id == Event.id)
        .order_by(EventArtist.position)
    )
    selected_artists = (
        select(artist)
        .join_from(SeenArtist, Artist)
        .where(SeenArtist.event_id == Event.id, SeenArtist.user_id == user_id)
        .order_by(Artist.search_name)
    )
    note = select(EventNote.text).where(
        EventNote.event_id == Event.id, EventNote.user_id == user_id
    )
    return _select_events().add_columns(
        func.array(lineup.scalar_subquery()).label("lineup"),
        func.array(selected_artists.scalar_subquery()).label("selected_artists"),
        note.scalar_subquery().label("note"),
    )


async def list_attended_records(db_session: AsyncSession, user_id: UUID) -> list[Row[Any]]:
    """Return the member's `select_event_records` rows with `checkin_method`, newest first."""
    rows = await db_session.execute(_join_attended(select_event_records(user_id), user_id))
    return list(rows)


def split_acts(record: Row[Any]) -> tuple[list[RecordArtist], list[RecordArtist]]:
    """Return the artists of `record` that the member saw, and those that they did not."""
    lineup = [RecordArtist._make(values) for values in record.lineup]
    selected = [RecordArtist._make(values) for values in record.selected_artists]
    seen = set(selected or lineup)
    acts = dict.fromkeys(lineup + selected)
    return [act for act in acts if act in seen], [act for act in acts if act not in seen]


async def list_dates(db_session: AsyncSession, user_id: UUID) -> list[CatalogueDate]:
    media_count = select(func.count()).where(
        MediaItem.event_id == Event.id, MediaItem.user_id == user_id
    )
    statement = _select_events().add_columns(media_count.scalar_subquery().label("media_count"))
    dates = []
    for row in await db_session.execute(_join_attended(statement, user_id)):
        start_date, end_date = get_date_range(row)
        dates.append(
            CatalogueDate(
                event_id=row.id,
                title=row.title,
                venue_name=row.venue_name or None,
                start_date=start_date,
                end_date=end_date,
                media_count=row.media_count,
            )
        )
    return dates


def _select_events() -> Select[Any]:
    return select(
        Event.id,
        Event.title,
        Event.search_name,
        Event.type,
        Event.status,
        Event.starts_at,
        Event.ends_at,
        Event.time_zone,
        Event.is_start_estimated,
        Event.is_end_estimated,
        Venue.name.label("venue_name"),
        Venue.search_name.label("venue_search_name"),
        Venue.city,
        Venue.city_search_name,
        Venue.region,
        Venue.country,
        Venue.lat,
        Venue.lng,
    ).outerjoin_from(Event, Venue)


def _join_attended(statement: Select[Any], user_id: UUID) -> Select[Any]:
    attended = select_attended_events(user_id)
    return (
        statement.add_columns(attended.c.checkin_method)
        .join(attended, attended.c.event_id == Event.id)
        .order_by(Event.starts_at.desc(), Event.id)
    )
