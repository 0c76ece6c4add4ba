from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, func, select

from houselights.core.database import Database


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "houselights:migrations")
    return config


def _upgrade_to_head(connection: Connection) -> None:
    # Machines that deploy at the same time migrate one after the other.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("migrations", 0))))
    command.upgrade(create_alembic_config(connection), "head")


async def migrate_database(database: Database) -> None:
    """Apply every pending migration in one transaction."""
    async with database.engine.begin() as connection:
        await connection.run_sync(_upgrade_to_head)
