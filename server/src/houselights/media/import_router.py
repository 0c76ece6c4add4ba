import sys
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from houselights.accounts.dependencies import CurrentUser
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import NotFoundError, RateLimitedError, document_errors
from houselights.core.pagination import MAX_CURSOR_LENGTH, Page, PageQuery, PageRequest
from houselights.core.rate_limits import RateLimit, enforce_rate_limit
from houselights.events.schemas import VenueSummary
from houselights.media import import_queries, match_service, processing, service
from houselights.media.errors import MediaDeletedError, QuotaExceededError, StorageUnavailableError
from houselights.media.import_schemas import (
    AttendedEventWindow,
    ChecksumRequest,
    ChecksumStatusList,
    GeofenceCandidateList,
    GeofenceLookupRequest,
    MediaLimits,
)
from houselights.media.schemas import GalleryItem
from houselights.media.upload_form import UPLOAD_REQUEST_BODY, receive_upload
from houselights.media.upload_service import create_temporary_directory, import_media_file

EVENT_WINDOW_PAGE_SIZE = 500
LOOKUP_RATE_LIMIT = RateLimit("geofence_lookup", max_hits=600, window=timedelta(hours=1))

router = APIRouter(prefix="/media")


@router.post(
    "",
    status_code=201,
    # The framework's limit answers in plain text, so `receive_upload` enforces it with a reason.
    max_body_size=sys.maxsize,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
    responses={
        200: {"model": GalleryItem, "description": "The member's item with the same bytes."},
        **document_errors(
            NotFoundError,
            MediaDeletedError,
            QuotaExceededError,
            StorageUnavailableError,
            *processing.PROCESSING_ERRORS,
        ),
    },
)
async def upload_media(
    request: Request,
    response: Response,
    user: CurrentUser,
    context: Context,
    db_session: DatabaseSession,
) -> GalleryItem:
    """Store a photo or a video privately, and match it to an event by its time and position."""
    # Release the connection that authentication used before the body is read.
    await db_session.commit()
    with create_temporary_directory() as upload_directory:
        source_path = upload_directory / "source"
        fields = await receive_upload(request, source_path)
        result = await import_media_file(context, user.id, source_path, fields)
    response.status_code = 201 if result.is_created else 200
    return result.item


@router.get("/limits")
async def get_media_limits() -> MediaLimits:
    return MediaLimits(
        max_photo_bytes=processing.MAX_PHOTO_BYTES,
        max_video_bytes=processing.MAX_VIDEO_BYTES,
        max_video_duration_s=processing.MAX_VIDEO_DURATION_S,
        photo_size_message=processing.PHOTO_SIZE_MESSAGE,
        video_size_message=processing.VIDEO_SIZE_MESSAGE,
        video_duration_message=processing.VIDEO_DURATION_MESSAGE,
    )


@router.post("/checksums")
async def check_media_checksums(
    body: ChecksumRequest, user: CurrentUser, db_session: DatabaseSession
) -> ChecksumStatusList:
    """The checksums that the member has stored or deleted. Unknown ones are omitted."""
    items = await import_queries.find_checksum_statuses(db_session, user.id, body.checksums)
    return ChecksumStatusList(items=items)


@router.post("/geofence-lookup", responses=document_errors(RateLimitedError))
async def lookup_geofences(
    body: GeofenceLookupRequest,
    user: CurrentUser,
    now: CurrentTime,
    context: Context,
    db_session: DatabaseSession,
) -> GeofenceCandidateList:
    """The events whose geofence can touch the cells. The cells are neither stored nor logged."""
    await enforce_rate_limit(db_session, LOOKUP_RATE_LIMIT, user.id, now)
    items = await import_queries.find_geofence_candidates(
        db_session, user.id, body.cells, context.settings.public_url
    )
    return GeofenceCandidateList(items=items)


@router.get("/attended-event-windows")
async def list_attended_event_windows(
    user: CurrentUser,
    db_session: DatabaseSession,
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
) -> Page[AttendedEventWindow]:
    """The time windows in which the phone looks for assets without a position."""
    page = PageRequest(cursor, EVENT_WINDOW_PAGE_SIZE)
    return await import_queries.list_attended_event_windows(db_session, user.id, page)


@router.delete("/matches/{event_id}", status_code=204, responses=document_errors(NotFoundError))
async def undo_event_match(event_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    """Make the items matched to the event Unmatched, and remove their check-in."""
    await service.undo_event_match(db_session, user.id, event_id)


@router.get("/excluded-venues")
async def list_excluded_venues(
    page: PageQuery, user: CurrentUser, db_session: DatabaseSession
) -> Page[VenueSummary]:
    return await import_queries.list_excluded_venues(db_session, user.id, page)


@router.put(
    "/excluded-venues/{venue_id}", status_code=204, responses=document_errors(NotFoundError)
)
async def exclude_venue(venue_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    """Stop matching the member's items to this venue's events. Existing matches stay."""
    await match_service.exclude_venue(db_session, user.id, venue_id)


@router.delete("/excluded-venues/{venue_id}", status_code=204)
async def include_venue(venue_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await match_service.include_venue(db_session, user.id, venue_id)
