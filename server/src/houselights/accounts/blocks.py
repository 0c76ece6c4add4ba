from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.errors import SelfBlockError
from houselights.accounts.models import User, UserBlock
from houselights.accounts.queries import IS_ACTIVE_USER
from houselights.accounts.schemas import BlockedUser
from houselights.core.errors import NotFoundError
from houselights.core.pagination import Page, PageRequest, build_page


async def block_user(
    db_session: AsyncSession, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    if blocker_id == blocked_id:
        raise SelfBlockError
    if not await db_session.scalar(select(User.id).where(User.id == blocked_id, IS_ACTIVE_USER)):
        raise NotFoundError("That member is no longer on Houselights.")
    await db_session.execute(
        insert(UserBlock)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unblock_user(db_session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await db_session.execute(
        delete(UserBlock).where(
            UserBlock.blocker_id == blocker_id, UserBlock.blocked_id == blocked_id
        )
    )


async def list_blocked_users(
    db_session: AsyncSession, blocker_id: UUID, page: PageRequest
) -> Page[BlockedUser]:
    """Newest block first."""
    statement = (
        select(User.id, User.display_name, UserBlock.created_at.label("blocked_at"))
        .join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == blocker_id, IS_ACTIVE_USER)
        .order_by(UserBlock.created_at.desc(), User.id.desc())
        .limit(page.fetch_limit)
    )
    if key := page.decode_key(tuple[datetime, UUID]):
        statement = statement.where(tuple_(UserBlock.created_at, User.id) < key)
    rows = (await db_session.execute(statement)).all()
    return build_page(
        rows,
        page,
        build_item=BlockedUser.model_validate,
        get_key=lambda row: (row.blocked_at, row.id),
    )
