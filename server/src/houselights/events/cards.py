"""The selects and row mappers that every list of events, artists or venues reuses."""

from collections.abc import Collection
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.events.models import Artist, Event, EventArtist, Venue
from houselights.events.schemas import ArtistCard, EventCard, Picture, VenueSummary

CARD_ARTIST_COUNT = 3


class ArtistRow(NamedTuple):
    id: UUID
    name: str
    disambiguation: str | None
    image_url: str | None
    cover_media_id: UUID | None
    cover_color: str | None


def build_lineup_select() -> Select[Any]:
    # The aliases keep this subquery apart from a caller's own joins to these tables.
    entry = EventArtist.__table__.alias("card_entry")
    artist = Artist.__table__.alias("card_artist")
    return (
        select(func.row(*(artist.c[name] for name in ArtistRow._fields)))
        .join_from(entry, artist, artist.c.id == entry.c.artist_id)
        .where(entry.c.event_id == Event.id, entry.c.position < CARD_ARTIST_COUNT)
        .order_by(entry.c.position)
        .correlate(Event)
    )


EVENT_COLUMN_NAMES = (
    "id",
    "title",
    "type",
    "status",
    "starts_at",
    "ends_at",
    "time_zone",
    "is_start_estimated",
    "is_end_estimated",
    "artist_count",
    "media_count",
    "checkin_count",
    "cover_media_id",
    "cover_color",
)
VENUE_FIELD_NAMES = tuple(VenueSummary.model_fields)

# A select is immutable, so one instance is built at import and extended by each caller.
EVENT_CARD_SELECT = select(
    *(Event.__table__.c[name] for name in EVENT_COLUMN_NAMES),
    func.array(build_lineup_select().scalar_subquery()).label("lineup"),
    *(Venue.__table__.c[name].label(f"venue_{name}") for name in VENUE_FIELD_NAMES),
).outerjoin_from(Event.__table__, Venue.__table__, Venue.id == Event.venue_id)

ARTIST_CARD_SELECT = select(*(Artist.__table__.c[name] for name in ArtistRow._fields))


def select_event_cards() -> Select[Any]:
    """Select from `event LEFT JOIN venue`, with no visibility filter.

    Callers add joins, filters, order and further columns, and map rows with `build_event_card`.
    """
    return EVENT_CARD_SELECT


def select_artist_cards() -> Select[Any]:
    """Select from `artist`, with no visibility filter. Map rows with `build_artist_card`."""
    return ARTIST_CARD_SELECT


def build_media_picture(media_id: UUID, dominant_color: str | None, public_url: str) -> Picture:
    media_url = f"{public_url}/media/{media_id}"
    return Picture(
        url=f"{media_url}/display",
        thumbnail_url=f"{media_url}/thumbnail",
        dominant_color=dominant_color,
    )


def build_artist_picture(artist: ArtistRow | Row[Any], public_url: str) -> Picture | None:
    if artist.image_url is not None:
        return Picture(url=artist.image_url, thumbnail_url=artist.image_url, dominant_color=None)
    if artist.cover_media_id is not None:
        return build_media_picture(artist.cover_media_id, artist.cover_color, public_url)
    return None


def build_artist_card_fields(row: Row[Any], public_url: str) -> dict[str, Any]:
    """Return the input of `ArtistCard`, for response models that extend it."""
    return {
        "id": row.id,
        "name": row.name,
        "disambiguation": row.disambiguation,
        "picture": build_artist_picture(row, public_url),
    }


def build_artist_card(row: Row[Any], public_url: str) -> ArtistCard:
    return ArtistCard.model_validate(build_artist_card_fields(row, public_url))


def build_event_card_fields(row: Row[Any], public_url: str) -> dict[str, Any]:
    """Return the input of `EventCard`, for response models that extend it."""
    fields = dict(zip(EVENT_COLUMN_NAMES, row, strict=False))
    lineup_index = len(EVENT_COLUMN_NAMES)
    artists = [ArtistRow._make(values) for values in row[lineup_index]]
    venue = dict(zip(VENUE_FIELD_NAMES, row[lineup_index + 1 :], strict=False))

    cover = None
    if fields["cover_media_id"] is not None:
        cover = build_media_picture(fields["cover_media_id"], fields["cover_color"], public_url)
    elif artists:
        cover = build_artist_picture(artists[0], public_url)

    fields["artists"] = [artist._asdict() for artist in artists]
    fields["venue"] = None if venue["id"] is None else venue
    fields["cover"] = cover
    return fields


def build_event_card(row: Row[Any], public_url: str) -> EventCard:
    return EventCard.model_validate(build_event_card_fields(row, public_url))


async def get_event_cards(
    db_session: AsyncSession, event_ids: Collection[UUID], public_url: str
) -> dict[UUID, EventCard]:
    """Return the cards by event ID, whatever their status. The caller checks visibility."""
    rows = await db_session.execute(select_event_cards().where(Event.id.in_(event_ids)))
    return {row.id: build_event_card(row, public_url) for row in rows}
