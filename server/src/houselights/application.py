from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from sqlalchemy import select

from houselights.accounts.router import router as accounts_router
from houselights.attendance.router import router as attendance_router
from houselights.catalogue.router import router as catalogue_router
from houselights.checkins.router import router as checkins_router
from houselights.cities.router import router as cities_router
from houselights.context import Adapters, AppContext, DatabaseSession
from houselights.core.body_limit import BodyLimitMiddleware
from houselights.core.cache_control import DefaultCacheControlMiddleware
from houselights.core.database import Database
from houselights.core.deadlock_retry import DeadlockRetryMiddleware
from houselights.core.error_handlers import register_error_handlers
from houselights.core.errors import ErrorResponse
from houselights.core.logs import RequestLogMiddleware
from houselights.core.schemas import Schema
from houselights.core.settings import Settings
from houselights.discovery.router import router as discovery_router
from houselights.favorites.router import router as favorites_router
from houselights.leaderboards.router import router as leaderboards_router
from houselights.media.router import router as media_router
from houselights.moderation.router import router as moderation_router
from houselights.notifications.router import router as notifications_router
from houselights.profile.router import router as profile_router
from houselights.scheduler import run_scheduler
from houselights.spotify.router import router as spotify_router

# Upload routes raise this limit with their own `max_body_size`.
MAX_JSON_BODY_BYTES = 1024 * 1024

health_router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: str = "ok"


@health_router.get("/health")
async def check_health() -> HealthResponse:
    """Liveness: answers without a database query."""
    return HealthResponse()


@health_router.get("/ready")
async def check_readiness(db_session: DatabaseSession) -> HealthResponse:
    """Readiness: answers 503 while the database is unreachable."""
    await db_session.execute(select(1))
    return HealthResponse()


ROUTERS = [
    health_router,
    cities_router,
    accounts_router,
    notifications_router,
    favorites_router,
    attendance_router,
    checkins_router,
    media_router,
    spotify_router,
    leaderboards_router,
    discovery_router,
    catalogue_router,
    moderation_router,
    profile_router,
]


@asynccontextmanager
async def manage_lifespan(application: FastAPI) -> AsyncIterator[None]:
    context: AppContext = application.state.context
    async with AsyncExitStack() as exit_stack:
        exit_stack.push_async_callback(context.database.close)
        if context.settings.scheduler_enabled:
            await exit_stack.enter_async_context(run_scheduler(context))
        yield


def create_api() -> FastAPI:
    """Build the routes without a context, which is enough to generate the OpenAPI document."""
    application = FastAPI(
        title="Houselights API",
        version=version("houselights"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {
                "model": ErrorResponse,
                "description": "The request failed and can be retried.",
            },
        },
    )
    register_error_handlers(application)
    application.add_middleware(DeadlockRetryMiddleware)
    application.add_middleware(BodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    application.add_middleware(DefaultCacheControlMiddleware)
    application.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        application.include_router(router)
    return application


def create_application(settings: Settings, adapters: Adapters) -> FastAPI:
    application = create_api()
    application.state.context = AppContext(settings, adapters, Database(settings))
    return application
