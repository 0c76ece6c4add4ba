"""Session tokens: signed JWTs that name a `user_session` row, so that deleting it revokes them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.models import Role, User, UserSession
from houselights.accounts.queries import IS_ACTIVE_USER
from houselights.core.database import fetch_rows
from houselights.core.errors import UnauthorizedError
from houselights.core.settings import Settings

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 10_000

# Built once, because every authenticated request runs it.
_SELECT_SESSION_USER = (
    select(User.id, User.role)
    .join(UserSession, UserSession.user_id == User.id)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.expires_at > bindparam("now"),
        IS_ACTIVE_USER,
    )
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    role: Role
    session_id: UUID

    @property
    def is_moderator(self) -> bool:
        return self.role is Role.MODERATOR


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, user_id: UUID, session_id: UUID, expires_at: datetime) -> str:
    claims = {"sub": str(user_id), "jti": str(session_id), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_session_id(secret_key: SecretStr, token: str) -> UUID:
    """Caching is safe, because the caller checks the session's row on every request."""
    try:
        # The session row enforces the expiry, against the injected clock.
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["jti"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["jti"])


async def create_session(
    db_session: AsyncSession, settings: Settings, user_id: UUID, now: datetime
) -> str:
    """Start a session and return its token."""
    session_id = uuid4()
    expires_at = now + SESSION_LIFETIME
    await db_session.execute(
        insert(UserSession).values(id=session_id, user_id=user_id, expires_at=expires_at)
    )
    return encode_token(settings, user_id, session_id, expires_at)


async def authenticate_token(
    db_session: AsyncSession, settings: Settings, token: str, now: datetime
) -> AuthenticatedUser:
    """Return the token's user, or raise `UnauthorizedError`."""
    session_id = decode_session_id(settings.secret_key, token)
    rows = await fetch_rows(
        db_session, _SELECT_SESSION_USER, {"session_id": session_id, "now": now}
    )
    if not rows:
        raise UnauthorizedError
    [(user_id, role)] = rows
    return AuthenticatedUser(id=user_id, role=role, session_id=session_id)


async def revoke_session(db_session: AsyncSession, session_id: UUID) -> None:
    await db_session.execute(delete(UserSession).where(UserSession.id == session_id))


async def revoke_all_sessions(db_session: AsyncSession, user_id: UUID) -> None:
    await db_session.execute(delete(UserSession).where(UserSession.user_id == user_id))


async def delete_expired_sessions(db_session: AsyncSession, now: datetime) -> None:
    await db_session.execute(delete(UserSession).where(UserSession.expires_at <= now))
