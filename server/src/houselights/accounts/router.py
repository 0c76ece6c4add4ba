from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from houselights.accounts import blocks, codes, sessions, sign_in
from houselights.accounts.dependencies import ClientIpAddress, CurrentUser
from houselights.accounts.errors import (
    AccountSuspendedError,
    EmailUnavailableError,
    InvalidCodeError,
    InvalidCredentialsError,
    SelfBlockError,
)
from houselights.accounts.schemas import (
    BlockedUser,
    CodeSignInRequest,
    MagicLinkRequest,
    PasswordSignInRequest,
    SessionResponse,
)
from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import NotFoundError, RateLimitedError, document_errors
from houselights.core.pagination import Page, PageQuery
from houselights.core.templating import APP_URL_SCHEME, render_page

router = APIRouter(tags=["accounts"])


@router.post(
    "/auth/magic",
    status_code=202,
    response_class=Response,
    responses=document_errors(RateLimitedError, EmailUnavailableError),
)
async def send_magic_link(
    body: MagicLinkRequest, ip_address: ClientIpAddress, context: Context
) -> None:
    """E-mail a sign-in link and its code. The answer is the same for every address."""
    await codes.send_code(context, body.email, ip_address)


@router.post("/auth/verify", responses=document_errors(InvalidCodeError, AccountSuspendedError))
async def sign_in_with_code(body: CodeSignInRequest, context: Context) -> SessionResponse:
    """Sign in or sign up with an e-mailed code. `password` sets or resets the password."""
    return await sign_in.sign_in_with_code(context, body.email, body.code, body.password)


@router.post(
    "/auth/password",
    responses=document_errors(InvalidCredentialsError, AccountSuspendedError, RateLimitedError),
)
async def sign_in_with_password(
    body: PasswordSignInRequest, ip_address: ClientIpAddress, context: Context
) -> SessionResponse:
    return await sign_in.sign_in_with_password(context, body.email, body.password, ip_address)


@router.delete("/auth/session", status_code=204)
async def revoke_session(user: CurrentUser, db_session: DatabaseSession) -> None:
    """Sign out on this device."""
    await sessions.revoke_session(db_session, user.session_id)


@router.delete("/auth/sessions", status_code=204)
async def revoke_all_sessions(user: CurrentUser, db_session: DatabaseSession) -> None:
    """Sign out on every device."""
    await sessions.revoke_all_sessions(db_session, user.id)


@router.get("/sign-in", include_in_schema=False)
async def show_sign_in_page(email: str = "", code: str = "") -> HTMLResponse:
    """The target of the e-mailed link. It leaves the code valid, as mail scanners follow links."""
    if not email or len(code) != codes.CODE_LENGTH:
        return render_page("accounts/templates/broken_link_page.html", status_code=422)
    app_url = codes.build_sign_in_url(f"{APP_URL_SCHEME}://", email, code)
    return render_page(
        "accounts/templates/sign_in_page.html", email=email, code=code, app_url=app_url
    )


@router.get("/me/blocks")
async def list_blocked_users(
    page: PageQuery, user: CurrentUser, db_session: DatabaseSession
) -> Page[BlockedUser]:
    return await blocks.list_blocked_users(db_session, user.id, page)


@router.put(
    "/me/blocks/{user_id}",
    status_code=204,
    responses=document_errors(NotFoundError, SelfBlockError),
)
async def block_user(
    user_id: UUID, user: CurrentUser, db_session: DatabaseSession, now: CurrentTime
) -> None:
    await blocks.block_user(db_session, user.id, user_id, now)


@router.delete("/me/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, db_session: DatabaseSession) -> None:
    await blocks.unblock_user(db_session, user.id, user_id)
