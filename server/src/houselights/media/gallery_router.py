from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from houselights.accounts.dependencies import CurrentUser
from houselights.accounts.errors import RulesNotAcceptedError
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import NotFoundError, document_errors
from houselights.core.pagination import Page, PageQuery
from houselights.events.schemas import EventCard
from houselights.events.service import resolve_event
from houselights.media import gallery_queries, queries, service
from houselights.media.errors import SHARING_ERRORS
from houselights.media.files import delete_files
from houselights.media.schemas import (
    GalleryCounts,
    GalleryFilter,
    GalleryItem,
    GalleryItemList,
    MediaBatchDelete,
    MediaBatchUpdate,
    MediaUpdate,
)

NOT_FOUND_RESPONSES = document_errors(NotFoundError)
UPDATE_RESPONSES = document_errors(NotFoundError, RulesNotAcceptedError, *SHARING_ERRORS)

router = APIRouter(prefix="/media")


@router.get("", responses=NOT_FOUND_RESPONSES)
async def list_gallery_items(
    page: PageQuery,
    user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
    gallery_filter: Annotated[GalleryFilter, Query(alias="filter")] = GalleryFilter.ALL,
    event_id: Annotated[UUID | None, Query(alias="eventId")] = None,
) -> Page[GalleryItem]:
    """The member's items by event, latest event first, followed by the Unmatched ones."""
    if event_id is not None:
        event_id = (await resolve_event(db_session, event_id, user)).id
    return await gallery_queries.list_gallery_items(
        db_session, user.id, gallery_filter, event_id, page, context.settings.public_url
    )


@router.get("/counts")
async def get_gallery_counts(user: CurrentUser, db_session: DatabaseSession) -> GalleryCounts:
    """The number of items under each gallery filter."""
    return await gallery_queries.count_gallery_items(db_session, user.id)


@router.post("/batch-update", responses=UPDATE_RESPONSES)
async def update_media_items(
    body: MediaBatchUpdate,
    user: CurrentUser,
    now: CurrentTime,
    context: Context,
    db_session: DatabaseSession,
) -> GalleryItemList:
    """Apply one change to several items. If any item refuses it, none is changed."""
    await service.update_items(db_session, user.id, body.ids, body, now)
    public_url = context.settings.public_url
    items = await queries.get_gallery_items(db_session, user.id, body.ids, public_url)
    return GalleryItemList(items=items)


@router.post("/batch-delete", status_code=204, responses=NOT_FOUND_RESPONSES)
async def delete_media_items(
    body: MediaBatchDelete,
    user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
    background_tasks: BackgroundTasks,
) -> None:
    storage_ids = await service.delete_items(db_session, user.id, body.ids)
    # A full batch is 2,000 requests to the store, which can outlast the client's timeout.
    background_tasks.add_task(delete_files, context.adapters.storage, storage_ids)


@router.get("/{media_id}", responses=NOT_FOUND_RESPONSES)
async def get_media_item(
    media_id: UUID, user: CurrentUser, context: Context, db_session: DatabaseSession
) -> GalleryItem:
    """One of the member's own items."""
    public_url = context.settings.public_url
    return await queries.get_gallery_item(db_session, user.id, media_id, public_url)


@router.patch("/{media_id}", responses=UPDATE_RESPONSES)
async def update_media_item(
    media_id: UUID,
    body: MediaUpdate,
    user: CurrentUser,
    now: CurrentTime,
    context: Context,
    db_session: DatabaseSession,
) -> GalleryItem:
    """Reassign, share or unshare an item. Reassigning makes it private and creates no check-in."""
    await service.update_items(db_session, user.id, [media_id], body, now)
    public_url = context.settings.public_url
    return await queries.get_gallery_item(db_session, user.id, media_id, public_url)


@router.delete("/{media_id}", status_code=204, responses=NOT_FOUND_RESPONSES)
async def delete_media_item(
    media_id: UUID,
    user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
    background_tasks: BackgroundTasks,
) -> None:
    storage_ids = await service.delete_items(db_session, user.id, [media_id])
    background_tasks.add_task(delete_files, context.adapters.storage, storage_ids)


@router.get("/{media_id}/suggested-events", responses=NOT_FOUND_RESPONSES)
async def list_suggested_events(
    media_id: UUID, user: CurrentUser, context: Context, db_session: DatabaseSession
) -> Page[EventCard]:
    """The events that the item is most likely from. The list has one page."""
    public_url = context.settings.public_url
    item = await queries.get_gallery_item(db_session, user.id, media_id, public_url)
    events = await gallery_queries.suggest_events(db_session, item, public_url)
    return Page(items=events, next_cursor=None)
