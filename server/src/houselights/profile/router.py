from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from houselights.accounts import service as accounts_service
from houselights.accounts.dependencies import CurrentUser
from houselights.accounts.errors import RulesNotAcceptedError
from houselights.accounts.schemas import UserResponse, UserUpdate
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import RateLimitedError, document_errors
from houselights.profile import deletion, deletion_page_router, export

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["profile"])
router.include_router(deletion_page_router.router)


@router.get("/me")
async def get_me(user: CurrentUser, db_session: DatabaseSession) -> UserResponse:
    return UserResponse.model_validate(await accounts_service.get_user(db_session, user.id))


@router.patch("/me", responses=document_errors(RulesNotAcceptedError))
async def update_me(
    body: UserUpdate, user: CurrentUser, db_session: DatabaseSession, now: CurrentTime
) -> UserResponse:
    return UserResponse.model_validate(
        await accounts_service.update_user(db_session, user.id, body, now)
    )


@router.delete("/me", status_code=204)
async def delete_me(user: CurrentUser, db_session: DatabaseSession, now: CurrentTime) -> None:
    """Remove the member from every public response now. A job purges their rows and files."""
    await deletion.delete_account(db_session, user.id, now)


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={
        200: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}},
        **document_errors(RateLimitedError),
    },
)
async def export_my_data(
    user: CurrentUser, context: Context, db_session: DatabaseSession, now: CurrentTime
) -> StreamingResponse:
    """Stream a ZIP archive of the Catalogue, the account and every original file."""
    manifest = await export.build_manifest(db_session, user.id, now)
    return StreamingResponse(
        export.stream_archive(manifest, context.adapters.storage),
        media_type=ZIP_MEDIA_TYPE,
        headers={
            "Content-Disposition": 'attachment; filename="houselights-export.zip"',
            "Cache-Control": "no-store",
        },
    )
