from collections.abc import Collection, Sequence
from datetime import UTC, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CompoundSelect,
    DateTime,
    FromClause,
    Row,
    Text,
    and_,
    column,
    exists,
    func,
    literal,
    or_,
    select,
    tuple_,
    union,
)
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import HistoryImport, SelfReportedAttendance
from houselights.catalogue.history_import.loading import ResolvedEvent
from houselights.catalogue.history_import.matching import list_match_names
from houselights.catalogue.history_import.schemas import HistoryImportSummary
from houselights.catalogue.records import select_event_records
from houselights.core.bulk import build_any_filter
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.models import MAX_EVENT_DURATION, Artist, Event, EventArtist, EventStatus
from houselights.media.models import MediaItem

# A local date lies within this distance of its noon in UTC, in every time zone.
DATE_MARGIN = timedelta(hours=26)
TIMESTAMP_ARRAY = ARRAY(DateTime(timezone=True))


def _select_namesakes(keys: FromClause, status: EventStatus) -> CompoundSelect[tuple[UUID]]:
    """Select the IDs of the events whose act or title is a key's `search_name`.

    They also lie within `DATE_MARGIN` of that key's `starts_at` to `ends_at`.
    """

    def build_overlap_filter(model: type[Event | EventArtist]) -> ColumnElement[bool]:
        return and_(
            model.status == status,
            model.starts_at > keys.c.starts_at - (DATE_MARGIN + MAX_EVENT_DURATION),
            model.starts_at < keys.c.ends_at + DATE_MARGIN,
            model.ends_at > keys.c.starts_at - DATE_MARGIN,
        )

    by_artist = (
        select(EventArtist.event_id)
        .join_from(keys, Artist, Artist.search_name == keys.c.search_name)
        .join(EventArtist, EventArtist.artist_id == Artist.id)
        .where(build_overlap_filter(EventArtist))
    )
    by_title = (
        select(Event.id)
        .join_from(keys, Event, Event.search_name == keys.c.search_name)
        .where(build_overlap_filter(Event))
    )
    return union(by_artist.correlate(None), by_title.correlate(None))


async def find_private_candidate_ids(
    db_session: AsyncSession, event_ids: Collection[UUID]
) -> dict[UUID, list[UUID]]:
    """Return, by creator, the private events that can match a published one of `event_ids`."""
    acts = (
        select(Artist.search_name, EventArtist.starts_at, EventArtist.ends_at)
        .join_from(EventArtist, Artist)
        .where(build_any_filter(EventArtist.event_id, event_ids))
    )
    titles = select(Event.search_name, Event.starts_at, Event.ends_at).where(
        build_any_filter(Event.id, event_ids)
    )
    namesake_ids = _select_namesakes(union(acts, titles).cte(), EventStatus.PRIVATE)
    rows = await db_session.execute(
        select(Event.created_by, func.array_agg(Event.id).label("event_ids"))
        .where(Event.id.in_(namesake_ids))
        .group_by(Event.created_by)
        .order_by(Event.created_by)
    )
    return {row.created_by: row.event_ids for row in rows}


async def list_public_candidates(
    db_session: AsyncSession, user_id: UUID, events: Sequence[ResolvedEvent], *, lock: bool
) -> list[Row[Any]]:
    """Return the published events that share an ID, or a name and roughly a date, with `events`.

    `lock` makes a concurrent merge or correction of them wait for the transaction.
    """
    keys = list({(name, event.date) for event in events for name in list_match_names(event)})
    noons = literal([datetime.combine(date, time(12), UTC) for _, date in keys], TIMESTAMP_ARRAY)
    key_table = (
        func.unnest(literal([name for name, _ in keys], ARRAY(Text)), noons, noons)
        .table_valued(
            column("search_name", Text),
            column("starts_at", DateTime(timezone=True)),
            column("ends_at", DateTime(timezone=True)),
        )
        .render_derived()
    )
    event_ids = set(await db_session.scalars(_select_namesakes(key_table, EventStatus.PUBLISHED)))
    event_ids.update(event.source.event_id for event in events if event.source.event_id)

    statement = (
        select_event_records(user_id)
        .where(build_any_filter(Event.id, event_ids), Event.status == EventStatus.PUBLISHED)
        .order_by(Event.id)
    )
    if lock:
        statement = statement.with_for_update(read=True, key_share=True, of=Event)
    return list(await db_session.execute(statement))


async def list_imports(
    db_session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[HistoryImportSummary]:
    statement = (
        select(HistoryImport)
        .where(HistoryImport.user_id == user_id)
        .order_by(HistoryImport.created_at.desc(), HistoryImport.id.desc())
        .limit(page.fetch_limit)
    )
    if last_key := page.decode_key(tuple[datetime, UUID]):
        statement = statement.where(tuple_(HistoryImport.created_at, HistoryImport.id) < last_key)
    return build_page(
        (await db_session.scalars(statement)).all(),
        page,
        build_item=HistoryImportSummary.model_validate,
        get_key=lambda history_import: (history_import.created_at, history_import.id),
    )


async def list_imported_events(
    db_session: AsyncSession, history_import: HistoryImport
) -> Sequence[Row[tuple[UUID, bool]]]:
    """Return `(event_id, is_in_use)` for the attendance rows that still refer to the import.

    An event is in use if the member has media there or has proposed it.
    """
    has_media = exists().where(
        MediaItem.event_id == Event.id, MediaItem.user_id == history_import.user_id
    )
    is_proposed = and_(
        Event.created_by.is_not_distinct_from(history_import.user_id),
        Event.status != EventStatus.PRIVATE,
    )
    result = await db_session.execute(
        select(Event.id, or_(has_media, is_proposed))
        .join_from(SelfReportedAttendance, Event)
        .where(SelfReportedAttendance.history_import_id == history_import.id)
    )
    return result.all()
