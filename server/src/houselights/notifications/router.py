from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from houselights.accounts.dependencies import CurrentUser
from houselights.context import AppContext, Context, DatabaseSession
from houselights.core.pagination import Page, PageQuery
from houselights.notifications import service
from houselights.notifications.hub import Hub
from houselights.notifications.models import NotificationKind
from houselights.notifications.pubsub import run_hub
from houselights.notifications.schemas import (
    InboxNotification,
    InboxSummary,
    MarkReadRequest,
    NotificationSettingRequest,
    NotificationSettings,
)
from houselights.notifications.websocket import WebSocketConnection


@asynccontextmanager
async def provide_hub(application: FastAPI) -> AsyncIterator[dict[str, Hub]]:
    context: AppContext = application.state.context
    async with run_hub(context.settings.database_url) as hub:
        yield {"hub": hub}


router = APIRouter(tags=["notifications"], lifespan=provide_hub)


@router.websocket("/ws")
async def serve_websocket(websocket: WebSocket, context: Context) -> None:
    await WebSocketConnection(websocket, context, websocket.state.hub).serve()


@router.get("/me/notifications")
async def list_notifications(
    user: CurrentUser, page_request: PageQuery, db_session: DatabaseSession
) -> Page[InboxNotification]:
    return await service.list_notifications(db_session, user.id, page_request)


@router.get("/me/notifications/summary")
async def get_inbox_summary(user: CurrentUser, db_session: DatabaseSession) -> InboxSummary:
    return InboxSummary(unread_count=await service.count_unread(db_session, user.id))


@router.post("/me/notifications/read", status_code=204)
async def mark_notifications_read(
    body: MarkReadRequest, user: CurrentUser, db_session: DatabaseSession
) -> None:
    await service.mark_read(db_session, user.id, body.created_until)


@router.get("/me/notification-settings")
async def get_notification_settings(
    user: CurrentUser, db_session: DatabaseSession
) -> NotificationSettings:
    disabled_kinds = await service.list_disabled_kinds(db_session, user.id)
    return NotificationSettings(disabled_kinds=disabled_kinds)


@router.put("/me/notification-settings/{kind}", status_code=204)
async def update_notification_setting(
    kind: NotificationKind,
    body: NotificationSettingRequest,
    user: CurrentUser,
    db_session: DatabaseSession,
) -> None:
    await service.set_kind_enabled(db_session, user.id, kind, body.is_enabled)
