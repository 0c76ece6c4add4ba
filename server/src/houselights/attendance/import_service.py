"""The writes of a history import, which the catalogue domain orchestrates."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import EventNote, HistoryImport
from houselights.core.locks import acquire_advisory_lock


async def lock_history_imports(db_session: AsyncSession, user_id: UUID) -> None:
    """Serialise the member's imports and undos until the transaction ends.

    The lock is advisory because an import locks event rows later, and those precede user rows in
    the lock order.
    """
    await acquire_advisory_lock(db_session, f"history_import:{user_id}")


async def create_history_import(
    db_session: AsyncSession, user_id: UUID, file_name: str, added_event_count: int, now: datetime
) -> UUID:
    history_import = HistoryImport(
        user_id=user_id, file_name=file_name, added_event_count=added_event_count, created_at=now
    )
    db_session.add(history_import)
    await db_session.flush()
    return history_import.id


async def insert_notes(
    db_session: AsyncSession,
    user_id: UUID,
    texts_by_event_id: Mapping[UUID, str],
    history_import_id: UUID,
) -> None:
    """Existing notes are left unchanged."""
    rows = [
        {
            "user_id": user_id,
            "event_id": event_id,
            "text": note,
            "history_import_id": history_import_id,
        }
        for event_id, note in texts_by_event_id.items()
    ]
    if rows:
        await db_session.execute(insert(EventNote).on_conflict_do_nothing(), rows)


async def delete_history_import(db_session: AsyncSession, history_import_id: UUID) -> None:
    """The attendance, notes and seen artists that still refer to the import go with it."""
    await db_session.execute(delete(HistoryImport).where(HistoryImport.id == history_import_id))
