from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.models import Role, User
from houselights.checkins.models import CheckIn
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.moderation.schemas import MemberName, ModeratedCheckIn, ModeratedMember


def build_moderated_member(user: User) -> ModeratedMember:
    return ModeratedMember(
        id=user.id,
        display_name=user.display_name,
        is_moderator=user.role is Role.MODERATOR,
        is_suspended=user.suspended_at is not None,
        points=user.points,
        checkin_count=user.checkin_count,
        created_at=user.created_at,
    )


async def list_members(
    db_session: AsyncSession, name_query: str, page: PageRequest
) -> Page[ModeratedMember]:
    """List the members whose name contains `name_query`, or the suspended ones if it is empty."""
    statement = (
        select(User)
        .where(
            User.deleted_at.is_(None),
            User.display_name.icontains(name_query, autoescape=True)
            if name_query
            else User.suspended_at.is_not(None),
        )
        .order_by(User.display_name, User.id)
        .limit(page.fetch_limit)
    )
    if key := page.decode_key(tuple[str, UUID]):
        statement = statement.where(tuple_(User.display_name, User.id) > key)
    return build_page(
        (await db_session.scalars(statement)).all(),
        page,
        build_item=build_moderated_member,
        get_key=lambda user: (user.display_name, user.id),
    )


def _build_checkin(row: Row[Any]) -> ModeratedCheckIn:
    return ModeratedCheckIn(
        member=MemberName(id=row.user_id, display_name=row.display_name),
        method=row.method,
        distance_m=row.distance_m,
        attended_at=row.attended_at,
    )


async def list_event_checkins(
    db_session: AsyncSession, event_id: UUID, name_query: str, page: PageRequest
) -> Page[ModeratedCheckIn]:
    """Check-ins are listed per event, because no response lists one member's events to another."""
    statement = (
        select(
            CheckIn.user_id,
            User.display_name,
            CheckIn.method,
            CheckIn.distance_m,
            CheckIn.attended_at,
        )
        .join(User, User.id == CheckIn.user_id)
        .where(
            CheckIn.event_id == event_id,
            User.deleted_at.is_(None),
            User.display_name.icontains(name_query, autoescape=True),
        )
        .order_by(User.display_name, CheckIn.user_id)
        .limit(page.fetch_limit)
    )
    if key := page.decode_key(tuple[str, UUID]):
        statement = statement.where(tuple_(User.display_name, CheckIn.user_id) > key)
    return build_page(
        (await db_session.execute(statement)).all(),
        page,
        build_item=_build_checkin,
        get_key=lambda row: (row.display_name, row.user_id),
    )
