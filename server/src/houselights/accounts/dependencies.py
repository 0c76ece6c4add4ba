from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from houselights.accounts.sessions import AuthenticatedUser, authenticate_token
from houselights.context import DatabaseSession, get_context
from houselights.core.errors import ForbiddenError, UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def find_user(
    request: Request, credentials: BearerCredentials, db_session: DatabaseSession
) -> AuthenticatedUser | None:
    """Return None for a guest. A revoked token answers 401, so that the app signs out."""
    if credentials is None:
        return None
    context = await get_context(request)
    now = context.adapters.clock.now()
    return await authenticate_token(db_session, context.settings, credentials.credentials, now)


OptionalUser = Annotated[AuthenticatedUser | None, Depends(find_user)]


async def require_user(user: OptionalUser) -> AuthenticatedUser:
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]


async def require_moderator(user: CurrentUser) -> AuthenticatedUser:
    if not user.is_moderator:
        raise ForbiddenError("Only moderators can do that.")
    return user


Moderator = Annotated[AuthenticatedUser, Depends(require_moderator)]


async def get_client_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIpAddress = Annotated[str, Depends(get_client_ip_address)]
