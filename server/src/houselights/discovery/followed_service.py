from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.keyset import KeysetQuery
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.discovery.schemas import FollowedArtist
from houselights.discovery.segments import NOW
from houselights.events.cards import build_artist_card_fields, select_artist_cards
from houselights.events.models import Artist, EventArtist, EventStatus
from houselights.events.queries import VIEWER_ID, build_upcoming_filter
from houselights.favorites.models import Follow

_upcoming_event_count = select(func.count()).where(
    EventArtist.artist_id == Artist.id,
    EventArtist.status == EventStatus.PUBLISHED,
    build_upcoming_filter(NOW, EventArtist),
)

FOLLOWED_ARTISTS = KeysetQuery(
    select_artist_cards()
    .add_columns(Artist.search_name, Follow.source)
    .add_columns(_upcoming_event_count.label("upcoming_event_count"))
    .join(Follow, Follow.artist_id == Artist.id)
    .where(Follow.user_id == VIEWER_ID),
    Artist.search_name,
    Artist.id,
)


async def list_followed_artists(
    db_session: AsyncSession, user_id: UUID, page: PageRequest, now: datetime, public_url: str
) -> Page[FollowedArtist]:
    last_key = page.decode_key(tuple[str, UUID])
    rows = await FOLLOWED_ARTISTS.fetch_rows(
        db_session, {"viewer_id": user_id, "now": now}, last_key, page.fetch_limit
    )
    return build_page(
        rows,
        page,
        build_item=lambda row: FollowedArtist(
            **build_artist_card_fields(row, public_url),
            source=row.source,
            upcoming_event_count=row.upcoming_event_count,
        ),
        get_key=lambda row: (row.search_name, row.id),
    )
