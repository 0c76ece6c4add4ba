"""The moderator's queues and a member's own proposals."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, ScalarSelect, Select, and_, func, select, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.models import User
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.cards import build_event_card_fields, select_event_cards
from houselights.events.models import Event, EventStatus
from houselights.media.models import HiddenChecksum, MediaItem, MediaVisibility
from houselights.media.queries import PREVIEW_COLUMNS, build_preview_fields
from houselights.media.schemas import MediaPreview
from houselights.moderation.audit_log import build_member_name
from houselights.moderation.duplicates import select_open_suggestions
from houselights.moderation.member_queries import build_moderated_member
from houselights.moderation.models import EventRejection, Report, ReportStatus
from houselights.moderation.schemas import (
    EventTitle,
    ModerationSummary,
    PendingEvent,
    Proposal,
    ReportedMedia,
)

MAX_QUEUE_COUNT = 100

# One row per item with open reports.
OPEN_REPORTS = (
    select(
        Report.owner_id,
        Report.sha256,
        func.array_agg(aggregate_order_by(Report.id, Report.created_at, Report.id))[1].label("id"),
        func.array_agg(aggregate_order_by(Report.reason, Report.created_at, Report.id)).label(
            "reasons"
        ),
        func.min(Report.created_at).label("first_reported_at"),
    )
    .where(Report.status == ReportStatus.OPEN)
    .group_by(Report.owner_id, Report.sha256)
    .subquery()
)
REPORTED_ITEMS = (
    select(User)
    .join_from(OPEN_REPORTS, User, User.id == OPEN_REPORTS.c.owner_id)
    .where(User.deleted_at.is_(None))
)


def _count_rows(statement: Select[Any]) -> ScalarSelect[int]:
    rows = statement.limit(MAX_QUEUE_COUNT).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()


async def get_summary(db_session: AsyncSession) -> ModerationSummary:
    pending_events = select(Event.id).where(Event.status == EventStatus.PENDING)
    counts = await db_session.execute(
        select(
            _count_rows(REPORTED_ITEMS).label("reported_media_count"),
            _count_rows(pending_events).label("pending_event_count"),
            _count_rows(select_open_suggestions()).label("suggested_duplicate_count"),
        )
    )
    return ModerationSummary.model_validate(counts.one())


def _build_reported_media(row: Row[Any], public_url: str) -> ReportedMedia:
    has_media = row.id is not None
    return ReportedMedia(
        report_id=row.report_id,
        owner=build_moderated_member(row.User),
        media=MediaPreview(**build_preview_fields(row, public_url)) if has_media else None,
        event=EventTitle(id=row.event_id, title=row.title) if row.event_id else None,
        is_hidden=row.is_hidden,
        reasons=row.reasons,
        first_reported_at=row.first_reported_at,
    )


async def list_reported_media(
    db_session: AsyncSession, page: PageRequest, public_url: str
) -> Page[ReportedMedia]:
    """Oldest first. An item that is private or deleted by now is listed without its media."""
    reports = OPEN_REPORTS.c
    statement = (
        REPORTED_ITEMS.add_columns(
            reports.id.label("report_id"),
            reports.reasons,
            reports.first_reported_at,
            HiddenChecksum.reason.is_not(None).label("is_hidden"),
            *PREVIEW_COLUMNS,
            Event.id.label("event_id"),
            Event.title,
        )
        .outerjoin(
            HiddenChecksum,
            and_(HiddenChecksum.user_id == User.id, HiddenChecksum.sha256 == reports.sha256),
        )
        .outerjoin(
            MediaItem,
            and_(
                MediaItem.user_id == User.id,
                MediaItem.sha256 == reports.sha256,
                MediaItem.visibility != MediaVisibility.PRIVATE,
            ),
        )
        # A hidden item that its owner has unshared can since have moved to a private event.
        .outerjoin(Event, and_(Event.id == MediaItem.event_id, MediaItem.shared_at.is_not(None)))
        .order_by(reports.first_reported_at, reports.id)
        .limit(page.fetch_limit)
    )
    if key := page.decode_key(tuple[datetime, UUID]):
        statement = statement.where(tuple_(reports.first_reported_at, reports.id) > key)
    return build_page(
        (await db_session.execute(statement)).all(),
        page,
        build_item=lambda row: _build_reported_media(row, public_url),
        get_key=lambda row: (row.first_reported_at, row.report_id),
    )


async def list_pending_events(
    db_session: AsyncSession, page: PageRequest, public_url: str
) -> Page[PendingEvent]:
    """Latest start first, so that upcoming events come before the archive's."""
    statement = (
        select_event_cards()
        .add_columns(Event.created_by, User.display_name)
        .outerjoin(User, and_(User.id == Event.created_by, User.deleted_at.is_(None)))
        .where(Event.status == EventStatus.PENDING)
    )
    return build_page(
        (await db_session.execute(_limit_to_page(statement, page))).all(),
        page,
        build_item=lambda row: PendingEvent(
            **build_event_card_fields(row, public_url),
            proposer=build_member_name(row.created_by, row.display_name),
        ),
        get_key=lambda row: (row.starts_at, row.id),
    )


async def list_proposals(
    db_session: AsyncSession, user_id: UUID, page: PageRequest, public_url: str
) -> Page[Proposal]:
    statement = (
        select_event_cards()
        .add_columns(EventRejection.reason)
        .outerjoin(EventRejection, EventRejection.event_id == Event.id)
        .where(Event.created_by == user_id, Event.status != EventStatus.PRIVATE)
    )
    return build_page(
        (await db_session.execute(_limit_to_page(statement, page))).all(),
        page,
        build_item=lambda row: Proposal(
            **build_event_card_fields(row, public_url), rejection_reason=row.reason
        ),
        get_key=lambda row: (row.starts_at, row.id),
    )


def _limit_to_page(statement: Select[Any], page: PageRequest) -> Select[Any]:
    if key := page.decode_key(tuple[datetime, UUID]):
        statement = statement.where(tuple_(Event.starts_at, Event.id) < key)
    return statement.order_by(Event.starts_at.desc(), Event.id.desc()).limit(page.fetch_limit)
