from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path, Query

from houselights.accounts.dependencies import CurrentUser
from houselights.catalogue.stats import anniversaries, service
from houselights.catalogue.stats.schemas import AnniversaryEvent, CatalogueStats, YearReview
from houselights.context import Context, DatabaseSession
from houselights.core.pagination import Page

router = APIRouter()


@router.get("/catalogue/stats")
async def get_catalogue_stats(
    user: CurrentUser, db_session: DatabaseSession, context: Context
) -> CatalogueStats:
    return await service.get_stats(db_session, user.id, context.settings.public_url)


@router.get("/catalogue/years/{year}")
async def get_year_review(
    year: Annotated[int, Path(ge=1, le=9999)],
    user: CurrentUser,
    db_session: DatabaseSession,
    context: Context,
) -> YearReview:
    return await service.get_year_review(db_session, user.id, year, context.settings.public_url)


@router.get("/catalogue/anniversaries")
async def list_anniversary_events(
    today: Annotated[date, Query(description="The date on the member's phone.")],
    user: CurrentUser,
    db_session: DatabaseSession,
    context: Context,
) -> Page[AnniversaryEvent]:
    events = await anniversaries.list_anniversary_events(
        db_session, user.id, today, context.settings.public_url
    )
    return Page(items=events, next_cursor=None)
