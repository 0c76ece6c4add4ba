import secrets
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Subquery, bindparam, delete, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts import sessions
from houselights.accounts.errors import RulesNotAcceptedError
from houselights.accounts.models import Role, SignInCode, User
from houselights.accounts.schemas import UserUpdate, normalize_email
from houselights.core.bulk import build_any_filter
from houselights.core.database import execute_statement
from houselights.core.errors import UnauthorizedError

DELETED_DISPLAY_NAME = "Deleted member"

# Built once, because every check-in runs them. `key_share` renders FOR NO KEY UPDATE, which does
# not block inserts that only reference the member.
_LOCK_USER = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)
_ADD_TO_TOTALS = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(
        points=User.points + bindparam("points_delta"),
        checkin_count=User.checkin_count + bindparam("checkin_count_delta"),
    )
)


def generate_display_name() -> str:
    """The name that a new account has until its owner chooses one."""
    return f"Fan {secrets.randbelow(9000) + 1000}"


async def create_user(
    db_session: AsyncSession,
    email: str,
    now: datetime,
    *,
    display_name: str | None = None,
    role: Role = Role.MEMBER,
) -> User:
    """Create an account. With a `display_name`, its sign-up is complete."""
    user = User(
        email=normalize_email(email),
        display_name=display_name or generate_display_name(),
        role=role,
        created_at=now,
        rules_accepted_at=now if display_name else None,
        appears_in_rankings=bool(display_name),
    )
    db_session.add(user)
    await db_session.flush()
    return user


async def find_user_by_email(
    db_session: AsyncSession, email: str, *, lock: bool = False
) -> User | None:
    statement = select(User).where(User.email == normalize_email(email))
    if lock:
        statement = statement.with_for_update(key_share=True)
    return (await db_session.scalars(statement)).first()


async def get_user(db_session: AsyncSession, user_id: UUID, *, lock: bool = False) -> User:
    """Return the signed-in member, who can have been deleted since the request authenticated."""
    statement = select(User).where(User.id == user_id, User.deleted_at.is_(None))
    if lock:
        statement = statement.with_for_update(key_share=True)
    user = (await db_session.scalars(statement)).first()
    if user is None:
        raise UnauthorizedError
    return user


async def update_user(
    db_session: AsyncSession, user_id: UUID, changes: UserUpdate, now: datetime
) -> User:
    user = await get_user(db_session, user_id, lock=True)
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.accepts_rules and not user.accepts_rules:
        # The step that shows the rules also announces the rankings.
        user.rules_accepted_at = now
        user.appears_in_rankings = True
    if changes.appears_in_rankings and not user.accepts_rules:
        raise RulesNotAcceptedError
    if changes.appears_in_rankings is not None:
        user.appears_in_rankings = changes.appears_in_rankings
    if changes.auto_archive is not None:
        user.auto_archive = changes.auto_archive
    if "home_city" in changes.model_fields_set:
        city = changes.home_city
        user.home_city = city.name if city else None
        user.home_lat = city.lat if city else None
        user.home_lng = city.lng if city else None
    return user


async def require_accepted_rules(db_session: AsyncSession, user_id: UUID) -> None:
    """Call before a write that shows the member's content to other people."""
    if await db_session.scalar(select(User.rules_accepted_at).where(User.id == user_id)) is None:
        raise RulesNotAcceptedError


async def lock_user(db_session: AsyncSession, user_id: UUID) -> None:
    """Serialise the member's writes until the commit."""
    await execute_statement(db_session, _LOCK_USER, {"user_id": user_id})


async def lock_users(db_session: AsyncSession, user_ids: Collection[UUID]) -> None:
    """Lock several members. ID order prevents deadlocks."""
    await db_session.execute(
        select(User.id)
        .where(build_any_filter(User.id, user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


async def add_to_totals(
    db_session: AsyncSession, user_id: UUID, *, points: int, checkin_count: int
) -> None:
    """Add the differences, which can be negative, to the member's totals."""
    await execute_statement(
        db_session,
        _ADD_TO_TOTALS,
        {"user_id": user_id, "points_delta": points, "checkin_count_delta": checkin_count},
    )


async def set_totals(db_session: AsyncSession, totals: Subquery) -> None:
    """Set many members' totals from rows of (user_id, points, checkin_count)."""
    await db_session.execute(
        update(User)
        .where(
            User.id == totals.c.user_id,
            tuple_(User.points, User.checkin_count)
            != tuple_(totals.c.points, totals.c.checkin_count),
        )
        .values(points=totals.c.points, checkin_count=totals.c.checkin_count)
        .execution_options(synchronize_session=False)
    )


async def set_spotify_linked(db_session: AsyncSession, user_id: UUID, is_linked: bool) -> None:
    await db_session.execute(
        update(User).where(User.id == user_id).values(spotify_linked=is_linked)
    )


async def set_role(db_session: AsyncSession, email: str, role: Role) -> bool:
    """Return whether an account has this address."""
    user = await find_user_by_email(db_session, email)
    if user is None:
        return False
    user.role = role
    return True


async def suspend_user(db_session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await db_session.execute(update(User).where(User.id == user_id).values(suspended_at=now))
    await sessions.revoke_all_sessions(db_session, user_id)


async def reinstate_user(db_session: AsyncSession, user_id: UUID) -> None:
    await db_session.execute(update(User).where(User.id == user_id).values(suspended_at=None))


async def mark_user_deleted(db_session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Revoke the account's credentials and erase what identifies its owner."""
    user = await get_user(db_session, user_id, lock=True)
    await db_session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await sessions.revoke_all_sessions(db_session, user_id)
    user.deleted_at = now
    user.display_name = DELETED_DISPLAY_NAME
    user.email = user.password_hash = user.home_city = None
    user.home_lat = user.home_lng = None
    await db_session.flush()


async def purge_user(db_session: AsyncSession, user_id: UUID) -> None:
    await db_session.execute(delete(User).where(User.id == user_id))
