from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.models import User
from houselights.accounts.queries import IS_ACTIVE_USER
from houselights.core.bulk import build_any_filter
from houselights.core.database import map_row
from houselights.core.keyset import KeysetQuery
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.notifications.messages import NotificationMessage, build_user_topic
from houselights.notifications.models import Notification, NotificationKind, NotificationOptOut
from houselights.notifications.pubsub import publish
from houselights.notifications.schemas import InboxNotification

RETENTION_PERIOD = timedelta(days=180)
# Together they keep a message within NOTIFY's 8,000 bytes, at up to 6 bytes of JSON a character.
MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 1_000

INBOX_COLUMNS = [Notification.__table__.c[name] for name in InboxNotification.model_fields]
INBOX = KeysetQuery(
    select(*INBOX_COLUMNS).where(Notification.user_id == bindparam("user_id")),
    Notification.created_at,
    Notification.id,
    is_descending=True,
)


@dataclass(frozen=True)
class NotificationDraft:
    kind: NotificationKind
    title: str
    body: str
    event_id: UUID | None = None
    # A member who already has a notification with this key is skipped.
    idempotency_key: str | None = None


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


async def notify_users(
    db_session: AsyncSession, user_ids: Collection[UUID], draft: NotificationDraft, now: datetime
) -> None:
    """Add to the inbox of each active member who has the kind on, and push after the commit."""
    if not user_ids:
        return
    shared_values = {
        Notification.kind: draft.kind,
        Notification.title: truncate_text(draft.title, MAX_TITLE_LENGTH),
        Notification.body: truncate_text(draft.body, MAX_BODY_LENGTH),
        Notification.event_id: draft.event_id,
        Notification.idempotency_key: draft.idempotency_key,
        Notification.created_at: now,
    }
    has_opted_out = exists().where(
        NotificationOptOut.user_id == User.id, NotificationOptOut.kind == draft.kind
    )
    new_rows = select(
        func.gen_random_uuid(),
        User.id,
        *(literal(value, column.type) for column, value in shared_values.items()),
    ).where(build_any_filter(User.id, user_ids), IS_ACTIVE_USER, ~has_opted_out)
    rows = await db_session.execute(
        insert(Notification)
        .from_select([Notification.id, Notification.user_id, *shared_values], new_rows)
        .on_conflict_do_nothing()
        .returning(Notification.user_id, *INBOX_COLUMNS)
    )
    await publish(
        db_session,
        (
            (
                build_user_topic(row.user_id),
                NotificationMessage(notification=InboxNotification.model_validate(row)),
            )
            for row in rows
        ),
    )


async def list_notifications(
    db_session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[InboxNotification]:
    last_key = page_request.decode_key(tuple[datetime, UUID])
    rows = await INBOX.fetch_rows(
        db_session, {"user_id": user_id}, last_key, page_request.fetch_limit
    )
    return build_page(
        rows,
        page_request,
        build_item=lambda row: InboxNotification.model_validate(map_row(row)),
        get_key=lambda row: (row.created_at, row.id),
    )


async def count_unread(db_session: AsyncSession, user_id: UUID) -> int:
    result = await db_session.execute(
        select(func.count()).where(Notification.user_id == user_id, ~Notification.is_read)
    )
    return result.scalar_one()


async def mark_read(db_session: AsyncSession, user_id: UUID, created_until: datetime) -> None:
    await db_session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.created_at <= created_until,
            ~Notification.is_read,
        )
        .values(is_read=True)
    )


async def list_disabled_kinds(db_session: AsyncSession, user_id: UUID) -> list[NotificationKind]:
    kinds = await db_session.scalars(
        select(NotificationOptOut.kind)
        .where(NotificationOptOut.user_id == user_id)
        .order_by(NotificationOptOut.kind)
    )
    return list(kinds)


async def set_kind_enabled(
    db_session: AsyncSession, user_id: UUID, kind: NotificationKind, is_enabled: bool
) -> None:
    if is_enabled:
        await db_session.execute(delete(NotificationOptOut).filter_by(user_id=user_id, kind=kind))
    else:
        await db_session.execute(
            insert(NotificationOptOut).values(user_id=user_id, kind=kind).on_conflict_do_nothing()
        )


async def delete_expired_notifications(db_session: AsyncSession, now: datetime) -> None:
    await db_session.execute(
        delete(Notification).where(Notification.created_at < now - RETENTION_PERIOD)
    )
