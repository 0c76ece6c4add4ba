from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from houselights.accounts.models import User
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.models import Event
from houselights.moderation.models import AuditAction, AuditEntry
from houselights.moderation.schemas import AuditLogEntry, EventTitle, MemberName


@dataclass(frozen=True)
class Actor:
    """The moderator who performs an action, and the time of the request."""

    moderator_id: UUID
    now: datetime


def record_action(
    db_session: AsyncSession,
    actor: Actor,
    action: AuditAction,
    *,
    event_id: UUID | None = None,
    member_id: UUID | None = None,
    note: str | None = None,
) -> None:
    db_session.add(
        AuditEntry(
            action=action,
            moderator_id=actor.moderator_id,
            member_id=member_id,
            event_id=event_id,
            note=note,
            created_at=actor.now,
        )
    )


def build_member_name(user_id: UUID | None, display_name: str | None) -> MemberName | None:
    """Map the columns of an outer join to the user."""
    if user_id is None or display_name is None:
        return None
    return MemberName(id=user_id, display_name=display_name)


def _build_entry(row: Row[Any]) -> AuditLogEntry:
    entry: AuditEntry = row.AuditEntry
    return AuditLogEntry(
        id=entry.id,
        action=entry.action,
        moderator=build_member_name(entry.moderator_id, row.moderator_name),
        member=build_member_name(entry.member_id, row.member_name),
        event=EventTitle(id=entry.event_id, title=row.title) if entry.event_id else None,
        note=entry.note,
        created_at=entry.created_at,
    )


async def list_entries(db_session: AsyncSession, page: PageRequest) -> Page[AuditLogEntry]:
    moderator, member = aliased(User), aliased(User)
    statement = (
        select(
            AuditEntry,
            moderator.display_name.label("moderator_name"),
            member.display_name.label("member_name"),
            Event.title,
        )
        .outerjoin(
            moderator, (moderator.id == AuditEntry.moderator_id) & moderator.deleted_at.is_(None)
        )
        .outerjoin(member, (member.id == AuditEntry.member_id) & member.deleted_at.is_(None))
        .outerjoin(Event, Event.id == AuditEntry.event_id)
        .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
        .limit(page.fetch_limit)
    )
    if key := page.decode_key(tuple[datetime, UUID]):
        statement = statement.where(tuple_(AuditEntry.created_at, AuditEntry.id) < key)
    rows = (await db_session.execute(statement)).all()
    return build_page(
        rows,
        page,
        build_item=_build_entry,
        get_key=lambda row: (row.AuditEntry.created_at, row.AuditEntry.id),
    )
