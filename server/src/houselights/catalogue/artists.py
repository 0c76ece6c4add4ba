"""The artists that a member has seen, the most often seen first."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.attended import select_seen_artists
from houselights.catalogue.schemas import CatalogueArtist
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.core.text import normalize_name
from houselights.events.cards import build_artist_card, build_media_picture, select_artist_cards
from houselights.events.models import Artist
from houselights.events.schemas import Picture
from houselights.media.models import MediaItem


async def list_artists(
    db_session: AsyncSession, user_id: UUID, query: str, page: PageRequest, public_url: str
) -> Page[CatalogueArtist]:
    seen = select_seen_artists(user_id)
    counts = (
        select(seen.c.artist_id, func.count().label("event_count"))
        .group_by(seen.c.artist_id)
        .subquery()
    )
    sort_key = (-counts.c.event_count, Artist.search_name, Artist.id)
    statement = (
        select_artist_cards()
        .add_columns(counts.c.event_count, Artist.search_name, Artist.is_public)
        .join(counts, counts.c.artist_id == Artist.id)
        .order_by(*sort_key)
        .limit(page.fetch_limit)
    )
    if query:
        statement = statement.where(
            Artist.search_name.contains(normalize_name(query), autoescape=True)
        )
    if last_key := page.decode_key(tuple[int, str, UUID]):
        statement = statement.where(tuple_(*sort_key) > last_key)
    rows = (await db_session.execute(statement)).all()
    own_pictures = await _get_own_pictures(
        db_session, user_id, [row.id for row in rows], public_url
    )

    def build_artist(row: Row[Any]) -> CatalogueArtist:
        card = build_artist_card(row, public_url)
        own_picture = None if card.picture else own_pictures.get(row.id)
        card.picture = card.picture or own_picture
        return CatalogueArtist(
            is_public=row.is_public,
            is_own_picture=own_picture is not None,
            event_count=row.event_count,
            **dict(card),
        )

    return build_page(
        rows,
        page,
        build_item=build_artist,
        get_key=lambda row: (-row.event_count, row.search_name, row.id),
    )


async def _get_own_pictures(
    db_session: AsyncSession, user_id: UUID, artist_ids: Collection[UUID], public_url: str
) -> dict[UUID, Picture]:
    """Return the member's latest item from an event of each artist."""
    seen = select_seen_artists(user_id)
    rows = await db_session.execute(
        select(seen.c.artist_id, MediaItem.id, MediaItem.dominant_color)
        .join_from(seen, MediaItem, MediaItem.event_id == seen.c.event_id)
        .where(MediaItem.user_id == user_id, seen.c.artist_id.in_(artist_ids))
        .distinct(seen.c.artist_id)
        .order_by(seen.c.artist_id, MediaItem.sort_time.desc(), MediaItem.id)
    )
    return {
        row.artist_id: build_media_picture(row.id, row.dominant_color, public_url) for row in rows
    }
