from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.pagination import Page, PageRequest, build_page
from houselights.discovery.schemas import FollowedArtist
from houselights.events.cards import build_artist_card, select_artist_cards
from houselights.events.models import Artist, EventArtist, EventStatus
from houselights.events.queries import build_upcoming_filter
from houselights.favorites.models import Follow


async def list_followed_artists(
    db_session: AsyncSession, user_id: UUID, page: PageRequest, now: datetime, public_url: str
) -> Page[FollowedArtist]:
    upcoming_event_count = select(func.count()).where(
        EventArtist.artist_id == Artist.id,
        EventArtist.status == EventStatus.PUBLISHED,
        build_upcoming_filter(now, EventArtist),
    )
    statement = (
        select_artist_cards()
        .add_columns(Artist.search_name, Follow.source)
        .add_columns(upcoming_event_count.label("upcoming_event_count"))
        .join(Follow, Follow.artist_id == Artist.id)
        .where(Follow.user_id == user_id)
        .order_by(Artist.search_name, Artist.id)
        .limit(page.fetch_limit)
    )
    if key := page.decode_key(tuple[str, UUID]):
        statement = statement.where(tuple_(Artist.search_name, Artist.id) > key)
    result = await db_session.execute(statement)
    return build_page(
        result.all(),
        page,
        build_item=lambda row: FollowedArtist(
            **dict(build_artist_card(row, public_url)),
            source=row.source,
            upcoming_event_count=row.upcoming_event_count,
        ),
        get_key=lambda row: (row.search_name, row.id),
    )
