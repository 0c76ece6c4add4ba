"""Fixed-window rate limits, stored in PostgreSQL so that every API process shares them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.errors import RateLimitedError
from houselights.core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hits: int
    window: timedelta

    def build_key(self, subject: object) -> bytes:
        # Hashed, so that the table holds no e-mail or IP address.
        return hashlib.sha256(f"{self.name}:{subject}".encode()).digest()


async def enforce_rate_limit(
    db_session: AsyncSession, rate_limit: RateLimit, subject: object, now: datetime
) -> None:
    """Count a hit by `subject` (a user ID or an address), and raise when it exceeds the limit.

    The hit rolls back with `db_session`. To count failed requests, commit it separately first.
    """
    next_expiry = now + rate_limit.window
    is_expired = RateLimitCounter.expires_at <= now
    result = await db_session.execute(
        insert(RateLimitCounter)
        .values(key=rate_limit.build_key(subject), hit_count=1, expires_at=next_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case((is_expired, next_expiry), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
    )
    hit_count, expires_at = result.one()
    if hit_count > rate_limit.max_hits:
        retry_after_s = math.ceil((expires_at - now).total_seconds())
        raise RateLimitedError(headers={"Retry-After": str(retry_after_s)})


async def refund_rate_limit_hit(
    db_session: AsyncSession, rate_limit: RateLimit, subject: object
) -> None:
    """Take back a committed hit whose request failed through no fault of `subject`."""
    await db_session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == rate_limit.build_key(subject))
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )


async def reset_rate_limit(
    db_session: AsyncSession, rate_limit: RateLimit, subject: object
) -> None:
    key = rate_limit.build_key(subject)
    await db_session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


async def delete_expired_counters(db_session: AsyncSession, now: datetime) -> None:
    await db_session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
