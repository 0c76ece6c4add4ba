from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.attendance.models import EventNote, SeenArtist, SelfReportedAttendance
from houselights.attendance.schemas import Act, Attendance
from houselights.events.models import Artist, EventArtist


async def get_attendance(db_session: AsyncSession, user_id: UUID, event_id: UUID) -> Attendance:
    is_self_reported = exists().where(
        SelfReportedAttendance.user_id == user_id, SelfReportedAttendance.event_id == event_id
    )
    note = select(EventNote.text).filter_by(user_id=user_id, event_id=event_id).scalar_subquery()
    row = (await db_session.execute(select(is_self_reported, note))).one()
    acts = await list_acts(db_session, user_id, event_id)
    return Attendance(is_self_reported=row[0], note=row[1], acts=acts)


async def list_acts(db_session: AsyncSession, user_id: UUID, event_id: UUID) -> list[Act]:
    """Return the line-up, followed by any act that the member saw and the line-up lacks."""
    lineup = select(EventArtist).filter_by(event_id=event_id).subquery()
    seen = select(SeenArtist).filter_by(user_id=user_id, event_id=event_id).subquery()
    result = await db_session.execute(
        select(Artist.id, Artist.name, Artist.disambiguation, seen.c.artist_id.label("seen_id"))
        .select_from(lineup.join(seen, seen.c.artist_id == lineup.c.artist_id, full=True))
        .join(Artist, Artist.id == func.coalesce(lineup.c.artist_id, seen.c.artist_id))
        .order_by(lineup.c.position, Artist.search_name)
    )
    rows = result.all()
    has_selection = any(row.seen_id is not None for row in rows)
    return [
        Act(
            id=row.id,
            name=row.name,
            disambiguation=row.disambiguation,
            is_seen=row.seen_id is not None or not has_selection,
        )
        for row in rows
    ]
