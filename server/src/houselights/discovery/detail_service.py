from datetime import datetime
from functools import cache
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Select, bindparam, func, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import SeenArtist, SelfReportedAttendance
from houselights.checkins.models import CheckIn
from houselights.checkins.service import OPEN_STATUSES
from houselights.cities.countries import get_country_name
from houselights.discovery.schemas import ArtistDetail, ArtistViewerState, EventDetail, VenueDetail
from houselights.discovery.viewer_queries import (
    build_viewer_event_fields,
    select_viewer_event_cards,
)
from houselights.events.cards import build_artist_card, build_media_picture, select_artist_cards
from houselights.events.errors import ArtistNotFoundError, EventNotFoundError, VenueNotFoundError
from houselights.events.geofence import build_event_geofence
from houselights.events.models import (
    PUBLIC_STATUSES,
    Artist,
    Event,
    EventArtist,
    EventStatus,
    Venue,
)
from houselights.events.queries import (
    Viewer,
    build_venue_visibility_filter,
    build_viewer_parameters,
)
from houselights.events.schemas import Picture, VenueSummary
from houselights.events.service import resolve_event
from houselights.favorites.queries import build_artist_access_filter, build_followed_filter
from houselights.leaderboards.models import ArtistRanking

ResourceName = Literal["events", "artists", "venues"]

# Bounds the search for a venue's picture when few of its events have photos.
VENUE_PICTURE_EVENT_COUNT = 100


def build_share_url(public_url: str, resource_name: ResourceName, resource_id: UUID) -> str:
    return f"{public_url}/links/{resource_name}/{resource_id}"


@cache
def select_event_detail(has_viewer: bool) -> Select[Any]:
    return select_viewer_event_cards(has_viewer).where(Event.id == bindparam("event_id"))


async def get_event_detail(
    db_session: AsyncSession, event_id: UUID, viewer: Viewer | None, now: datetime, public_url: str
) -> EventDetail:
    event = await resolve_event(db_session, event_id, viewer)
    result = await db_session.execute(
        select_event_detail(viewer is not None),
        {"event_id": event.id, "now": now, **build_viewer_parameters(viewer)},
    )
    row = result.one_or_none()
    if row is None:
        raise EventNotFoundError
    fields = build_viewer_event_fields(row, viewer, public_url)
    if row.artist_count > len(fields["artists"]):
        lineup = await db_session.execute(
            select(Artist.id, Artist.name, Artist.disambiguation)
            .join(EventArtist, EventArtist.artist_id == Artist.id)
            .where(EventArtist.event_id == event.id)
            .order_by(EventArtist.position)
        )
        fields["artists"] = lineup.all()
    is_public = event.status in PUBLIC_STATUSES
    fields["share_url"] = build_share_url(public_url, "events", event.id) if is_public else None
    fields["geofence"] = build_event_geofence(event) if event.status in OPEN_STATUSES else None
    return EventDetail.model_validate(fields)


async def get_artist_viewer_state(
    db_session: AsyncSession, artist_id: UUID, user_id: UUID
) -> ArtistViewerState:
    attended_event_ids = union(
        select(CheckIn.event_id).where(CheckIn.user_id == user_id),
        select(SelfReportedAttendance.event_id).where(SelfReportedAttendance.user_id == user_id),
    )
    seen_artists = select(SeenArtist.artist_id).where(
        SeenArtist.user_id == user_id, SeenArtist.event_id == EventArtist.event_id
    )
    attended_event_count = select(func.count()).where(
        EventArtist.artist_id == artist_id,
        EventArtist.event_id.in_(attended_event_ids),
        or_(~seen_artists.exists(), seen_artists.where(SeenArtist.artist_id == artist_id).exists()),
    )
    result = await db_session.execute(
        select(
            build_followed_filter(user_id).label("is_followed"),
            attended_event_count.label("attended_event_count"),
        )
        .select_from(Artist)
        .where(Artist.id == artist_id)
    )
    return ArtistViewerState.model_validate(result.one())


async def get_artist_detail(
    db_session: AsyncSession, artist_id: UUID, viewer: Viewer | None, public_url: str
) -> ArtistDetail:
    result = await db_session.execute(
        select_artist_cards()
        .add_columns(Artist.trend_score, Artist.is_public, ArtistRanking.rank)
        .outerjoin(ArtistRanking, ArtistRanking.artist_id == Artist.id)
        .where(Artist.id == artist_id, build_artist_access_filter(viewer))
    )
    row = result.one_or_none()
    if row is None:
        raise ArtistNotFoundError
    return ArtistDetail(
        **dict(build_artist_card(row, public_url)),
        trend_score=row.trend_score,
        rank=row.rank,
        share_url=build_share_url(public_url, "artists", artist_id) if row.is_public else None,
        viewer=await get_artist_viewer_state(db_session, artist_id, viewer.id) if viewer else None,
    )


async def find_venue_picture(
    db_session: AsyncSession, venue_id: UUID, now: datetime, public_url: str
) -> Picture | None:
    """Return the cover of the latest event that has one."""
    recent_events = (
        select(Event.starts_at, Event.cover_media_id, Event.cover_color)
        .where(Event.venue_id == venue_id, Event.status == EventStatus.PUBLISHED)
        .where(Event.starts_at <= now)
        .order_by(Event.starts_at.desc())
        .limit(VENUE_PICTURE_EVENT_COUNT)
        .subquery()
    )
    result = await db_session.execute(
        select(recent_events.c.cover_media_id, recent_events.c.cover_color)
        .where(recent_events.c.cover_media_id.is_not(None))
        .order_by(recent_events.c.starts_at.desc())
        .limit(1)
    )
    row = result.one_or_none()
    if row is None:
        return None
    return build_media_picture(row.cover_media_id, row.cover_color, public_url)


async def get_venue_detail(
    db_session: AsyncSession, venue_id: UUID, viewer: Viewer | None, now: datetime, public_url: str
) -> VenueDetail:
    venue = await db_session.scalar(
        select(Venue).where(Venue.id == venue_id, build_venue_visibility_filter(viewer))
    )
    if venue is None:
        raise VenueNotFoundError
    return VenueDetail(
        **dict(VenueSummary.model_validate(venue)),
        country_name=get_country_name(venue.country),
        picture=await find_venue_picture(db_session, venue_id, now, public_url),
        share_url=build_share_url(public_url, "venues", venue_id) if venue.is_public else None,
    )
