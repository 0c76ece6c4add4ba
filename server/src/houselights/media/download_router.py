from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response

from houselights.accounts.dependencies import OptionalUser
from houselights.adapters.storage import ObjectNotFoundError
from houselights.context import Context, DatabaseSession
from houselights.core.errors import document_errors
from houselights.media.downloads import authorize_download, stream_download
from houselights.media.errors import MediaNotFoundError, RangeNotSatisfiableError
from houselights.media.files import MediaVariant

FILE_CONTENT = {"*/*": {"schema": {"type": "string", "format": "binary"}}}
DOWNLOAD_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The whole file.", "content": FILE_CONTENT},
    206: {"description": "The bytes that `Range` names.", "content": FILE_CONTENT},
    304: {"description": "The copy that `If-None-Match` names is current."},
    **document_errors(MediaNotFoundError, RangeNotSatisfiableError),
}

router = APIRouter()


@router.get("/media/{media_id}/{variant}", response_class=Response, responses=DOWNLOAD_RESPONSES)
async def download_media_file(
    media_id: UUID,
    variant: MediaVariant,
    request: Request,
    user: OptionalUser,
    context: Context,
    db_session: DatabaseSession,
) -> Response:
    """Renditions carry no metadata. Only the owner can download the original."""
    download = await authorize_download(db_session, media_id, variant, user)
    # Release the connection, so that a slow store cannot exhaust the pool.
    await db_session.commit()

    if request.headers.get("If-None-Match") == download.headers["ETag"]:
        return Response(status_code=304, headers=download.headers)
    try:
        return await stream_download(
            context.adapters.storage, download, request.headers.get("Range", "")
        )
    except ObjectNotFoundError as error:
        raise MediaNotFoundError from error
