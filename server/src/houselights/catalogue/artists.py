"""The artists that a member has seen, the most often seen first."""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Select, Text, Uuid, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.attended import USER_ID, select_seen_artists
from houselights.catalogue.schemas import CatalogueArtist
from houselights.core.database import fetch_rows
from houselights.core.keyset import KeysetQuery
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.core.text import normalize_name
from houselights.events.cards import (
    build_artist_card_fields,
    build_media_picture,
    select_artist_cards,
)
from houselights.events.models import Artist
from houselights.events.schemas import Picture
from houselights.media.models import MediaItem


@cache
def _build_artist_query(has_search: bool) -> KeysetQuery:
    seen = select_seen_artists(USER_ID)
    counts = (
        select(seen.c.artist_id, func.count().label("event_count"))
        .group_by(seen.c.artist_id)
        .subquery()
    )
    statement = (
        select_artist_cards()
        .add_columns(counts.c.event_count, Artist.search_name, Artist.is_public)
        .join(counts, counts.c.artist_id == Artist.id)
    )
    if has_search:
        search_text = bindparam("search_text", type_=Text)
        statement = statement.where(func.strpos(Artist.search_name, search_text) > 0)
    return KeysetQuery(statement, -counts.c.event_count, Artist.search_name, Artist.id)


async def list_artists(
    db_session: AsyncSession, user_id: UUID, query: str, page: PageRequest, public_url: str
) -> Page[CatalogueArtist]:
    rows = await _build_artist_query(bool(query)).fetch_rows(
        db_session,
        {"user_id": user_id, "search_text": normalize_name(query)},
        page.decode_key(tuple[int, str, UUID]),
        page.fetch_limit,
    )
    cards = {row.id: build_artist_card_fields(row, public_url) for row in rows}
    pictureless_ids = [artist_id for artist_id, card in cards.items() if card["picture"] is None]
    own_pictures = await _get_own_pictures(db_session, user_id, pictureless_ids, public_url)

    def build_artist(row: Row[Any]) -> CatalogueArtist:
        card = cards[row.id]
        card["picture"] = card["picture"] or own_pictures.get(row.id)
        return CatalogueArtist(
            is_public=row.is_public,
            is_own_picture=row.id in own_pictures,
            event_count=row.event_count,
            **card,
        )

    return build_page(
        rows,
        page,
        build_item=build_artist,
        get_key=lambda row: (-row.event_count, row.search_name, row.id),
    )


@cache
def _select_own_pictures() -> Select[Any]:
    seen = select_seen_artists(USER_ID)
    artist_ids = bindparam("artist_ids", type_=ARRAY(Uuid))
    return (
        select(seen.c.artist_id, MediaItem.id, MediaItem.dominant_color)
        .join_from(seen, MediaItem, MediaItem.event_id == seen.c.event_id)
        .where(MediaItem.user_id == USER_ID, seen.c.artist_id == any_(artist_ids))
        .distinct(seen.c.artist_id)
        .order_by(seen.c.artist_id, MediaItem.sort_time.desc(), MediaItem.id)
    )


async def _get_own_pictures(
    db_session: AsyncSession, user_id: UUID, artist_ids: Collection[UUID], public_url: str
) -> dict[UUID, Picture]:
    """Return the member's latest item from an event of each artist."""
    if not artist_ids:
        return {}
    parameters = {"user_id": user_id, "artist_ids": list(artist_ids)}
    rows = await fetch_rows(db_session, _select_own_pictures(), parameters)
    return {
        row.artist_id: build_media_picture(row.id, row.dominant_color, public_url) for row in rows
    }
