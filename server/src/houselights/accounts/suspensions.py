"""Keeps a suspension in force after its account is deleted, without storing the address."""

import hmac
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.accounts.errors import AccountSuspendedError
from houselights.accounts.models import SuspendedAddress
from houselights.core.settings import Settings

# No moderator can reinstate a deleted account, so its suspension expires.
SUSPENDED_ADDRESS_LIFETIME = timedelta(days=365)


def hash_email(settings: Settings, email: str) -> bytes:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"suspended_address:{email}".encode(), "sha256")


async def suspend_address(
    db_session: AsyncSession, settings: Settings, email: str, now: datetime
) -> None:
    await db_session.merge(
        SuspendedAddress(
            email_hash=hash_email(settings, email), expires_at=now + SUSPENDED_ADDRESS_LIFETIME
        )
    )


async def refuse_suspended_address(
    db_session: AsyncSession, settings: Settings, email: str, now: datetime
) -> None:
    is_suspended = exists().where(
        SuspendedAddress.email_hash == hash_email(settings, email),
        SuspendedAddress.expires_at > now,
    )
    if await db_session.scalar(select(is_suspended)):
        raise AccountSuspendedError


async def delete_expired_addresses(db_session: AsyncSession, now: datetime) -> None:
    await db_session.execute(delete(SuspendedAddress).where(SuspendedAddress.expires_at <= now))
