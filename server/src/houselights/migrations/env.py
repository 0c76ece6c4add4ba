import asyncio

from alembic import context
from sqlalchemy import Connection

import houselights.application  # noqa: F401  (imports every domain, which registers its tables)
from houselights.core.database import Database
from houselights.core.models import Base
from houselights.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    database = Database(DatabaseSettings())
    async with database.engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await database.close()


# `houselights migrate` passes its connection; the `alembic` command has none.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
