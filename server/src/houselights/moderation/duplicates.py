"""Likely duplicates: events at overlapping times that share an artist in the same area, or that
share a venue and have similar titles.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    func,
    literal,
    select,
    true,
    tuple_,
    union,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from houselights.core.bulk import build_any_filter
from houselights.core.errors import NotFoundError
from houselights.core.geo import build_distance_expression
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.core.text import normalize_name
from houselights.events.cards import build_event_card, get_event_cards, select_event_cards
from houselights.events.models import (
    MAX_EVENT_DURATION,
    Artist,
    Event,
    EventArtist,
    EventStatus,
    Venue,
)
from houselights.events.queries import Viewer, build_event_visibility_filter
from houselights.events.schemas import EventCard
from houselights.moderation.audit_log import Actor, record_action
from houselights.moderation.errors import AlreadyReviewedError
from houselights.moderation.event_drafts import EventCandidate
from houselights.moderation.models import AuditAction, DuplicateSuggestion
from houselights.moderation.schemas import SuggestedDuplicate

SAME_AREA_DISTANCE_M = 25_000
MIN_TITLE_SIMILARITY = 0.4
MAX_LIKELY_DUPLICATE_COUNT = 5
COMPARED_STATUSES = (EventStatus.PENDING, EventStatus.PUBLISHED)


@dataclass(frozen=True)
class Subject:
    """The event to find duplicates of, as literals or as the columns of an enclosing query."""

    starts_at: SQLColumnExpression[Any]
    ends_at: SQLColumnExpression[Any]
    venue_id: SQLColumnExpression[Any]
    lat: SQLColumnExpression[Any]
    lng: SQLColumnExpression[Any]
    search_name: SQLColumnExpression[Any]
    artist_ids: Select[tuple[UUID]]


def _build_overlap_filter(
    table: type[Event] | type[EventArtist], subject: Subject
) -> ColumnElement[bool]:
    return and_(
        table.status.in_(COMPARED_STATUSES),
        table.starts_at > subject.starts_at - MAX_EVENT_DURATION,
        table.starts_at < subject.ends_at,
        table.ends_at > subject.starts_at,
    )


def _select_duplicate_ids(subject: Subject) -> CompoundSelect[tuple[UUID]]:
    entry, event, venue = aliased(EventArtist), aliased(Event), aliased(Venue)
    distance_m = build_distance_expression(venue.lat, venue.lng, subject.lat, subject.lng)
    with_shared_artist = (
        select(event.id)
        .join_from(entry, event, event.id == entry.event_id)
        .join(venue, venue.id == event.venue_id)
        .where(
            entry.artist_id.in_(subject.artist_ids),
            _build_overlap_filter(entry, subject),
            distance_m <= SAME_AREA_DISTANCE_M,
        )
        .correlate_except(entry, event, venue)
    )
    with_similar_title = (
        select(event.id)
        .where(
            event.venue_id == subject.venue_id,
            _build_overlap_filter(event, subject),
            func.similarity(event.search_name, subject.search_name) >= MIN_TITLE_SIMILARITY,
        )
        .correlate_except(event)
    )
    return union(with_shared_artist, with_similar_title)


async def find_likely_duplicates(
    db_session: AsyncSession, viewer: Viewer, candidate: EventCandidate, public_url: str
) -> list[EventCard]:
    search_names = {normalize_name(name) for name in candidate.artist_names}
    venue_id = candidate.venue.id if isinstance(candidate.venue, Venue) else None
    subject = Subject(
        starts_at=literal(candidate.schedule.starts_at),
        ends_at=literal(candidate.schedule.ends_at),
        venue_id=literal(venue_id, Uuid),
        lat=literal(candidate.position.lat),
        lng=literal(candidate.position.lng),
        search_name=literal(normalize_name(candidate.title)),
        artist_ids=select(Artist.id).where(build_any_filter(Artist.search_name, search_names)),
    )
    rows = await db_session.execute(
        select_event_cards()
        .where(Event.id.in_(_select_duplicate_ids(subject)), build_event_visibility_filter(viewer))
        .order_by(Event.starts_at, Event.id)
        .limit(MAX_LIKELY_DUPLICATE_COUNT)
    )
    return [build_event_card(row, public_url) for row in rows]


async def suggest_duplicates(
    db_session: AsyncSession, event_filter: ColumnElement[bool], now: datetime
) -> None:
    """Store a suggestion for each likely duplicate of the events that match `event_filter`."""
    lineup = select(EventArtist.artist_id).where(EventArtist.event_id == Event.id).correlate(Event)
    subject = Subject(
        starts_at=Event.starts_at,
        ends_at=Event.ends_at,
        venue_id=Event.venue_id,
        lat=Venue.lat,
        lng=Venue.lng,
        search_name=Event.search_name,
        artist_ids=lineup,
    )
    duplicate = _select_duplicate_ids(subject).lateral()
    pairs = (
        select(
            func.gen_random_uuid(),
            func.least(Event.id, duplicate.c.id),
            func.greatest(Event.id, duplicate.c.id),
            literal(now),
        )
        .join_from(Event, Venue)
        .join(duplicate, true())
        .where(event_filter, Event.status.in_(COMPARED_STATUSES), duplicate.c.id != Event.id)
    )
    await db_session.execute(
        insert(DuplicateSuggestion)
        .from_select(["id", "first_event_id", "second_event_id", "created_at"], pairs)
        .on_conflict_do_nothing()
    )


def select_open_suggestions() -> Select[tuple[DuplicateSuggestion]]:
    """Select the pairs that can be merged, which needs one published event as the target."""
    first_event, second_event = aliased(Event), aliased(Event)
    return (
        select(DuplicateSuggestion)
        .join(first_event, first_event.id == DuplicateSuggestion.first_event_id)
        .join(second_event, second_event.id == DuplicateSuggestion.second_event_id)
        .where(
            ~DuplicateSuggestion.is_dismissed,
            first_event.status.in_(COMPARED_STATUSES),
            second_event.status.in_(COMPARED_STATUSES),
            (first_event.status == EventStatus.PUBLISHED)
            | (second_event.status == EventStatus.PUBLISHED),
        )
    )


async def list_suggestions(
    db_session: AsyncSession, page: PageRequest, public_url: str
) -> Page[SuggestedDuplicate]:
    statement = (
        select_open_suggestions()
        .order_by(DuplicateSuggestion.created_at.desc(), DuplicateSuggestion.id.desc())
        .limit(page.fetch_limit)
    )
    if key := page.decode_key(tuple[datetime, UUID]):
        sort_key = tuple_(DuplicateSuggestion.created_at, DuplicateSuggestion.id)
        statement = statement.where(sort_key < key)
    suggestions = (await db_session.scalars(statement)).all()

    event_ids = {suggestion.first_event_id for suggestion in suggestions}
    event_ids.update(suggestion.second_event_id for suggestion in suggestions)
    cards = await get_event_cards(db_session, event_ids, public_url)
    return build_page(
        suggestions,
        page,
        build_item=lambda suggestion: SuggestedDuplicate(
            id=suggestion.id,
            first_event=cards[suggestion.first_event_id],
            second_event=cards[suggestion.second_event_id],
        ),
        get_key=lambda suggestion: (suggestion.created_at, suggestion.id),
    )


async def dismiss_suggestion(db_session: AsyncSession, actor: Actor, suggestion_id: UUID) -> None:
    suggestion = await db_session.get(DuplicateSuggestion, suggestion_id, with_for_update=True)
    if suggestion is None:
        raise NotFoundError
    if suggestion.is_dismissed:
        raise AlreadyReviewedError
    suggestion.is_dismissed = True
    record_action(
        db_session, actor, AuditAction.DISMISS_DUPLICATE, event_id=suggestion.first_event_id
    )
