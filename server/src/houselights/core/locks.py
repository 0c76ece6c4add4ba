from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_advisory_lock(db_session: AsyncSession, name: str) -> None:
    """Wait for the lock `name`, which the end of the transaction releases."""
    await db_session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
