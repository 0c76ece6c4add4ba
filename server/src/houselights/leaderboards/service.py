"""Equal scores share a rank, and the next rank skips them: 1, 2, 2, 4."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.sessions import AuthenticatedUser
from houselights.core.database import fetch_rows
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.cards import build_artist_card
from houselights.events.errors import ArtistNotFoundError
from houselights.favorites.queries import build_artist_access_filter
from houselights.leaderboards import queries
from houselights.leaderboards.models import ArtistRanking
from houselights.leaderboards.schemas import (
    FanLeaderboard,
    NextRank,
    RankedArtist,
    RankedFan,
    ViewerStanding,
)


class FanCursor(NamedTuple):
    """The sort key, with the rank and row number that spare later pages a count of earlier rows."""

    points: int
    user_id: UUID
    rank: int
    row_number: int


async def refresh_artist_ranking(db_session: AsyncSession, now: datetime) -> None:
    """Replace the ranking, writing only the rows that differ."""
    ranks = queries.select_artist_ranks(now).cte()
    removed_rows = delete(ArtistRanking).where(
        ~select(ranks).where(ranks.c.artist_id == ArtistRanking.artist_id).exists()
    )
    statement = insert(ArtistRanking).from_select(
        ["artist_id", "rank", "checkin_count"], select(ranks)
    )
    new_row = statement.excluded
    await db_session.execute(
        statement.on_conflict_do_update(
            index_elements=[ArtistRanking.artist_id],
            set_={"rank": new_row.rank, "checkin_count": new_row.checkin_count},
            where=tuple_(ArtistRanking.rank, ArtistRanking.checkin_count)
            != tuple_(new_row.rank, new_row.checkin_count),
        ).add_cte(removed_rows.cte())
    )


async def list_ranked_artists(
    db_session: AsyncSession, page_request: PageRequest, public_url: str
) -> Page[RankedArtist]:
    last_key = page_request.decode_key(tuple[int, UUID])
    rows = await queries.RANKED_ARTISTS.fetch_rows(
        db_session, {}, last_key, page_request.fetch_limit
    )
    return build_page(
        rows,
        page_request,
        build_item=lambda row: RankedArtist(
            rank=row.rank,
            checkin_count=row.checkin_count,
            artist=build_artist_card(row, public_url),
        ),
        get_key=lambda row: (row.rank, row.id),
    )


def assign_ranks(rows: Sequence[Row[Any]], previous: FanCursor | None) -> dict[UUID, FanCursor]:
    """Rank `rows`, which continue after `previous` in descending order of points."""
    cursors = {}
    for row_number, row in enumerate(rows, start=previous.row_number + 1 if previous else 1):
        rank = previous.rank if previous and previous.points == row.points else row_number
        previous = cursors[row.user_id] = FanCursor(row.points, row.user_id, rank, row_number)
    return cursors


async def list_ranked_fans(
    db_session: AsyncSession, artist_id: UUID, viewer_id: UUID | None, page_request: PageRequest
) -> Page[RankedFan]:
    last_key = page_request.decode_key(tuple[int, UUID, int, int])
    previous = FanCursor(*last_key) if last_key else None
    rows = await queries.RANKED_FANS.fetch_rows(
        db_session,
        {"artist_id": artist_id, "viewer_id": viewer_id},
        (previous.points, previous.user_id) if previous else None,
        page_request.fetch_limit,
    )

    cursors = assign_ranks(rows, previous)
    page = build_page(
        rows,
        page_request,
        build_item=lambda row: RankedFan(
            rank=cursors[row.user_id].rank,
            points=row.points,
            user_id=row.user_id,
            display_name=row.display_name,
        ),
        get_key=lambda row: cursors[row.user_id],
    )
    # Blocked members are dropped after ranking, so that everyone sees the same ranks.
    blocked_ids = {row.user_id for row in rows if not row.is_visible}
    page.items = [fan for fan in page.items if fan.user_id not in blocked_ids]
    return page


async def get_viewer_standing(
    db_session: AsyncSession, artist_id: UUID, user_id: UUID
) -> ViewerStanding:
    rows = await fetch_rows(
        db_session, queries.SELECT_VIEWER_STANDING, {"artist_id": artist_id, "viewer_id": user_id}
    )
    nearest = rows[0]
    rank = 1 + sum(row.fan_count or 0 for row in rows)
    next_rank = None
    if nearest.higher_points is not None:
        points_behind = nearest.higher_points - nearest.points
        next_rank = NextRank(rank=rank - nearest.fan_count, points_behind=points_behind)
    return ViewerStanding(
        rank=None if nearest.points is None else rank,
        points=nearest.points or 0,
        is_hidden=not nearest.appears_in_rankings,
        next_rank=next_rank,
    )


async def get_artist_row(
    db_session: AsyncSession, artist_id: UUID, viewer: AuthenticatedUser | None
) -> Row[Any]:
    parameters = {"artist_id": artist_id}
    rows = await fetch_rows(db_session, queries.SELECT_ARTIST, parameters)
    if rows and not rows[0].is_public:
        statement = queries.SELECT_ARTIST.where(build_artist_access_filter(viewer))
        rows = await fetch_rows(db_session, statement, parameters)
    if not rows:
        raise ArtistNotFoundError
    return rows[0]


async def get_fan_leaderboard(
    db_session: AsyncSession,
    artist_id: UUID,
    viewer: AuthenticatedUser | None,
    page_request: PageRequest,
    public_url: str,
) -> FanLeaderboard:
    artist_row = await get_artist_row(db_session, artist_id, viewer)
    page = await list_ranked_fans(
        db_session, artist_id, viewer.id if viewer else None, page_request
    )
    standing = None
    if viewer and not page_request.cursor:
        standing = await get_viewer_standing(db_session, artist_id, viewer.id)
    return FanLeaderboard(
        items=page.items,
        next_cursor=page.next_cursor,
        artist=build_artist_card(artist_row, public_url),
        viewer=standing,
    )
