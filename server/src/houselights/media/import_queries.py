"""What a library scan asks before it uploads anything."""

from collections.abc import Collection, Iterator
from datetime import UTC, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Double,
    Row,
    Subquery,
    and_,
    func,
    literal,
    select,
    tuple_,
    union,
)
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import SelfReportedAttendance
from houselights.checkins.models import CheckIn
from houselights.core.bulk import build_any_filter
from houselights.core.geo import BoundingBox, Position, calculate_bounding_box
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.cards import build_media_picture
from houselights.events.geofence import (
    MAX_RADIUS_M,
    WINDOW_MARGIN,
    build_geofence,
    build_window_filter,
)
from houselights.events.models import Event, Venue
from houselights.events.schemas import VenueSummary
from houselights.favorites.queries import build_saved_filter
from houselights.media.import_schemas import (
    CELLS_PER_DEGREE,
    AttendedEventWindow,
    ChecksumStatus,
    GeofenceCandidate,
    LookupCell,
)
from houselights.media.matching import build_checkin_filter, build_matchable_filter
from houselights.media.models import DeletedChecksum, ExcludedVenue, MediaItem

BOX_COLUMN_NAMES = ("min_lat", "max_lat", "min_lng", "max_lng")

EVENT_SUMMARY_COLUMNS = (
    Event.id.label("event_id"),
    Event.title,
    Event.starts_at,
    Event.ends_at,
    Event.time_zone,
    Venue.name.label("venue_name"),
    Venue.city,
)


def build_attended_filter(user_id: UUID) -> ColumnElement[bool]:
    """Match the events that the member checked in to or says they attended."""
    return Event.id.in_(
        union(
            select(CheckIn.event_id).filter_by(user_id=user_id),
            select(SelfReportedAttendance.event_id).filter_by(user_id=user_id),
        )
    )


def calculate_venue_boxes(cell: LookupCell) -> Iterator[BoundingBox]:
    """Yield boxes, none across the antimeridian, of the venues whose radius can reach the cell."""
    lats = [min((cell.lat_index + offset) / CELLS_PER_DEGREE, 90) for offset in (0, 1)]
    west, east = (min((cell.lng_index + offset) / CELLS_PER_DEGREE, 180) for offset in (0, 1))
    south_box, north_box = (calculate_bounding_box(Position(lat, 0), MAX_RADIUS_M) for lat in lats)
    lng_margin = max(south_box.max_lng, north_box.max_lng)
    for shift in (-360, 0, 360):
        min_lng, max_lng = west - lng_margin + shift, east + lng_margin + shift
        if min_lng <= 180 and max_lng >= -180:
            yield BoundingBox(south_box.min_lat, north_box.max_lat, min_lng, max_lng)


def build_search_area_subquery(cells: Collection[LookupCell]) -> Subquery:
    """One row per box, with all its dates as a multirange, so each box is scanned only once."""
    rows = [(cell, box) for cell in cells for box in calculate_venue_boxes(cell)]
    day_starts = [datetime.combine(cell.date, time.min, UTC) for cell, _ in rows]
    box_arrays = (
        literal([getattr(box, name) for _, box in rows], ARRAY(Double)) for name in BOX_COLUMN_NAMES
    )
    days = (
        func.unnest(literal(day_starts, ARRAY(DateTime(timezone=True))), *box_arrays)
        .table_valued("starts_at", *BOX_COLUMN_NAMES)
        .render_derived()
    )
    box_columns = [days.c[name] for name in BOX_COLUMN_NAMES]
    day_range = func.tstzrange(days.c.starts_at, days.c.starts_at + timedelta(days=1))
    return (
        select(*box_columns, func.range_agg(day_range).label("days"))
        .group_by(*box_columns)
        .subquery()
    )


async def find_geofence_candidates(
    db_session: AsyncSession, user_id: UUID, cells: Collection[LookupCell], public_url: str
) -> list[GeofenceCandidate]:
    area = build_search_area_subquery(cells)
    first_time = func.lower(area.c.days, type_=DateTime(timezone=True))
    last_time = func.upper(area.c.days, type_=DateTime(timezone=True))
    window = func.tstzrange(Event.starts_at - WINDOW_MARGIN, Event.ends_at + WINDOW_MARGIN, "[]")
    is_in_area = and_(
        Venue.lat.between(area.c.min_lat, area.c.max_lat),
        Venue.lng.between(area.c.min_lng, area.c.max_lng),
    )
    rows = await db_session.execute(
        select(
            *EVENT_SUMMARY_COLUMNS,
            Event.type,
            Event.cover_media_id,
            Event.cover_color,
            Event.venue_id,
            Venue.lat,
            Venue.lng,
            build_checkin_filter(user_id).label("has_checkin"),
            build_saved_filter(user_id).label("is_saved"),
            build_attended_filter(user_id).label("is_attended"),
        )
        .join_from(area, Venue, is_in_area)
        .join(Event, Event.venue_id == Venue.id)
        .where(build_window_filter(first_time, last_time), area.c.days.bool_op("&&")(window))
        .where(build_matchable_filter(user_id))
        .distinct(Event.starts_at, Event.id)
        .order_by(Event.starts_at, Event.id)
    )
    return [build_geofence_candidate(row, public_url) for row in rows]


def build_geofence_candidate(row: Row[Any], public_url: str) -> GeofenceCandidate:
    fields = row._asdict()
    fields["geofence"] = build_geofence(row.type, row.starts_at, row.ends_at, row.lat, row.lng)
    fields["cover"] = None
    if row.cover_media_id is not None:
        fields["cover"] = build_media_picture(row.cover_media_id, row.cover_color, public_url)
    return GeofenceCandidate.model_validate(fields)


async def list_attended_event_windows(
    db_session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[AttendedEventWindow]:
    statement = (
        select(
            *EVENT_SUMMARY_COLUMNS,
            (Event.starts_at - WINDOW_MARGIN).label("window_starts_at"),
            (Event.ends_at + WINDOW_MARGIN).label("window_ends_at"),
        )
        .outerjoin_from(Event, Venue, Venue.id == Event.venue_id)
        .where(build_attended_filter(user_id))
    )
    if key := page.decode_key(tuple[UUID]):
        statement = statement.where(Event.id > key[0])
    result = await db_session.execute(statement.order_by(Event.id).limit(page.fetch_limit))
    return build_page(
        result.all(),
        page,
        build_item=AttendedEventWindow.model_validate,
        get_key=lambda row: (row.event_id,),
    )


async def find_checksum_statuses(
    db_session: AsyncSession, user_id: UUID, checksums: Collection[str]
) -> list[ChecksumStatus]:
    stored_items = await db_session.execute(
        select(MediaItem.sha256, MediaItem.id, MediaItem.event_id).where(
            MediaItem.user_id == user_id, build_any_filter(MediaItem.sha256, checksums)
        )
    )
    deleted_checksums = await db_session.scalars(
        select(DeletedChecksum.sha256).where(
            DeletedChecksum.user_id == user_id, build_any_filter(DeletedChecksum.sha256, checksums)
        )
    )
    return [
        *(
            ChecksumStatus(sha256=sha256, status="stored", media_id=media_id, event_id=event_id)
            for sha256, media_id, event_id in stored_items
        ),
        *(
            ChecksumStatus(sha256=sha256, status="deleted", media_id=None, event_id=None)
            for sha256 in deleted_checksums
        ),
    ]


async def list_excluded_venues(
    db_session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[VenueSummary]:
    statement = select(Venue).join(ExcludedVenue).where(ExcludedVenue.user_id == user_id)
    if key := page.decode_key(tuple[str, UUID]):
        statement = statement.where(tuple_(Venue.name, Venue.id) > key)
    venues = await db_session.scalars(
        statement.order_by(Venue.name, Venue.id).limit(page.fetch_limit)
    )
    return build_page(
        venues.all(),
        page,
        build_item=VenueSummary.model_validate,
        get_key=lambda venue: (venue.name, venue.id),
    )
