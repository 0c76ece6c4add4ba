"""Sign-in commits in steps: failed attempts must count, and bcrypt must hold no connection."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts import codes, passwords, service, sessions, suspensions
from houselights.accounts.errors import AccountSuspendedError, InvalidCredentialsError
from houselights.accounts.models import User
from houselights.accounts.schemas import SessionResponse, UserResponse
from houselights.context import AppContext
from houselights.core.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit

PASSWORDS_PER_EMAIL_LIMIT = RateLimit(
    "passwords_per_email", max_hits=10, window=timedelta(minutes=15)
)
PASSWORDS_PER_IP_LIMIT = RateLimit("passwords_per_ip", max_hits=3_000, window=timedelta(minutes=15))


async def start_session(
    db_session: AsyncSession, context: AppContext, user: User
) -> SessionResponse:
    if user.suspended_at is not None:
        raise AccountSuspendedError
    now = context.adapters.clock.now()
    token = await sessions.create_session(db_session, context.settings, user.id, now)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


async def sign_in_with_code(
    context: AppContext, email: str, code: str, password: str | None
) -> SessionResponse:
    """Sign in or sign up. A `password` replaces the old one and ends the other sessions."""
    await codes.check_code(context, email, code)
    password_hash = await passwords.hash_password(password) if password else None
    async with context.database.transaction() as db_session:
        await codes.consume_code(db_session, context.settings, email, code)
        user = await service.find_user_by_email(db_session, email, lock=True)
        if user is None:
            now = context.adapters.clock.now()
            await suspensions.refuse_suspended_address(db_session, context.settings, email, now)
            user = await service.create_user(db_session, email, now)
        if password_hash is not None:
            user.password_hash = password_hash
            await sessions.revoke_all_sessions(db_session, user.id)
            await reset_rate_limit(db_session, PASSWORDS_PER_EMAIL_LIMIT, email)
        return await start_session(db_session, context, user)


async def sign_in_with_password(
    context: AppContext, email: str, password: str, ip_address: str
) -> SessionResponse:
    now = context.adapters.clock.now()
    async with context.database.transaction() as db_session:
        user = await service.find_user_by_email(db_session, email)
        await enforce_rate_limit(db_session, PASSWORDS_PER_EMAIL_LIMIT, email, now)
        await enforce_rate_limit(db_session, PASSWORDS_PER_IP_LIMIT, ip_address, now)
    password_hash = user.password_hash if user else None
    if not await passwords.verify_password(password, password_hash):
        raise InvalidCredentialsError
    async with context.database.transaction() as db_session:
        # The password can have been reset while it was being verified.
        user = await service.find_user_by_email(db_session, email, lock=True)
        if user is None or user.password_hash != password_hash:
            raise InvalidCredentialsError
        await reset_rate_limit(db_session, PASSWORDS_PER_EMAIL_LIMIT, email)
        return await start_session(db_session, context, user)
