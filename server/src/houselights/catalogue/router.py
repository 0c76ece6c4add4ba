from typing import Annotated

from fastapi import APIRouter, Depends

from houselights.accounts.dependencies import CurrentUser
from houselights.catalogue import artists, cities, entries, private_event_router, records, summary
from houselights.catalogue.filters import CatalogueFilter, SearchQuery
from houselights.catalogue.history_import.router import router as history_import_router
from houselights.catalogue.schemas import (
    CatalogueArtist,
    CatalogueCity,
    CatalogueDate,
    CatalogueEntry,
    CatalogueSummary,
)
from houselights.catalogue.stats.router import router as stats_router
from houselights.context import Context, DatabaseSession
from houselights.core.pagination import Page, PageQuery

router = APIRouter(tags=["catalogue"])
router.include_router(history_import_router)
router.include_router(private_event_router.router)
router.include_router(stats_router)

FilterQuery = Annotated[CatalogueFilter, Depends()]


@router.get("/catalogue")
async def list_catalogue_entries(
    user: CurrentUser,
    filters: FilterQuery,
    page: PageQuery,
    db_session: DatabaseSession,
    context: Context,
) -> Page[CatalogueEntry]:
    return await entries.list_entries(
        db_session, user.id, filters, page, context.settings.public_url
    )


@router.get("/catalogue/summary")
async def get_catalogue_summary(
    user: CurrentUser, filters: FilterQuery, db_session: DatabaseSession
) -> CatalogueSummary:
    return await summary.get_summary(db_session, user.id, filters)


@router.get("/catalogue/artists")
async def list_catalogue_artists(
    user: CurrentUser,
    page: PageQuery,
    db_session: DatabaseSession,
    context: Context,
    q: SearchQuery = "",
) -> Page[CatalogueArtist]:
    return await artists.list_artists(db_session, user.id, q, page, context.settings.public_url)


@router.get("/catalogue/cities")
async def list_catalogue_cities(
    user: CurrentUser, db_session: DatabaseSession, q: SearchQuery = ""
) -> Page[CatalogueCity]:
    """One page with every city, because the map shows them all."""
    return Page(items=await cities.list_cities(db_session, user.id, q), next_cursor=None)


@router.get("/catalogue/dates")
async def list_catalogue_dates(
    user: CurrentUser, db_session: DatabaseSession
) -> Page[CatalogueDate]:
    """One page with every event, so that the phone pairs photos by date without sending any."""
    return Page(items=await records.list_dates(db_session, user.id), next_cursor=None)
