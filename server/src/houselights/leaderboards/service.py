"""Equal scores share a rank, and the next rank skips them: 1, 2, 2, 4."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, and_, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.models import User
from houselights.accounts.queries import IS_RANKED_USER, build_not_blocked_filter
from houselights.accounts.sessions import AuthenticatedUser
from houselights.core.pagination import Page, PageRequest, build_page
from houselights.events.cards import build_artist_card, select_artist_cards
from houselights.events.errors import ArtistNotFoundError
from houselights.events.models import Artist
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
from houselights.scoring.models import FanScore
from houselights.scoring.queries import build_higher_score_filter

_SELECT_RANKED_ARTISTS = (
    select_artist_cards()
    .add_columns(ArtistRanking.rank, ArtistRanking.checkin_count)
    .join(ArtistRanking, ArtistRanking.artist_id == Artist.id)
    .order_by(ArtistRanking.rank, ArtistRanking.artist_id)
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
    statement = _SELECT_RANKED_ARTISTS.limit(page_request.fetch_limit)
    if last_key := page_request.decode_key(tuple[int, UUID]):
        statement = statement.where(tuple_(ArtistRanking.rank, ArtistRanking.artist_id) > last_key)
    rows = await db_session.execute(statement)
    return build_page(
        rows.all(),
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
    statement = (
        select(
            FanScore.user_id,
            FanScore.points,
            User.display_name,
            build_not_blocked_filter(viewer_id, FanScore.user_id).label("is_visible"),
        )
        .join(User, and_(User.id == FanScore.user_id, IS_RANKED_USER))
        .where(FanScore.artist_id == artist_id)
        .order_by(FanScore.points.desc(), FanScore.user_id.desc())
        .limit(page_request.fetch_limit)
    )
    last_key = page_request.decode_key(tuple[int, UUID, int, int])
    previous = FanCursor(*last_key) if last_key else None
    if previous:
        sort_key = tuple_(FanScore.points, FanScore.user_id)
        statement = statement.where(sort_key < (previous.points, previous.user_id))
    rows = (await db_session.execute(statement)).all()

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
    result = await db_session.execute(
        select(User.appears_in_rankings, FanScore.points)
        .outerjoin(FanScore, and_(FanScore.user_id == User.id, FanScore.artist_id == artist_id))
        .where(User.id == user_id)
    )
    appears_in_rankings, points = result.one()
    if points is None:
        return ViewerStanding(
            rank=None, points=0, is_hidden=not appears_in_rankings, next_rank=None
        )

    histogram = await db_session.execute(
        select(FanScore.points, func.count().label("fan_count"))
        .where(build_higher_score_filter(artist_id, points))
        .group_by(FanScore.points)
        .order_by(FanScore.points)
    )
    higher_scores = histogram.all()
    rank = 1 + sum(row.fan_count for row in higher_scores)
    next_rank = None
    if higher_scores:
        nearest = higher_scores[0]
        next_rank = NextRank(rank=rank - nearest.fan_count, points_behind=nearest.points - points)
    return ViewerStanding(
        rank=rank, points=points, is_hidden=not appears_in_rankings, next_rank=next_rank
    )


async def get_fan_leaderboard(
    db_session: AsyncSession,
    artist_id: UUID,
    viewer: AuthenticatedUser | None,
    page_request: PageRequest,
    public_url: str,
) -> FanLeaderboard:
    result = await db_session.execute(
        select_artist_cards().where(Artist.id == artist_id, build_artist_access_filter(viewer))
    )
    artist_row = result.one_or_none()
    if artist_row is None:
        raise ArtistNotFoundError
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
