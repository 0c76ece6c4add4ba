"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
from urllib.parse import unquote, urlsplit

from houselights.core.database import Database, connect_database
from houselights.core.settings import DatabaseSettings
from houselights.migrations.runner import migrate_database

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/houselights_dev"
MAINTENANCE_DATABASE_NAME = "postgres"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def replace_database_name(database_url: str, database_name: str) -> str:
    return urlsplit(database_url)._replace(path=f"/{database_name}").geturl()


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    database_name = get_database_name(database_url)
    connection = await connect_database(
        replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    )
    try:
        if not await connection.fetchval(
            "SELECT true FROM pg_database WHERE datname = $1", database_name
        ):
            quoted_name = await connection.fetchval("SELECT quote_ident($1)", database_name)
            await connection.execute(
                f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            )
    finally:
        await connection.close()

    database = Database(DatabaseSettings(database_url=database_url))
    try:
        await migrate_database(database)
    finally:
        await database.close()


async def drop_database(database_url: str) -> None:
    connection = await connect_database(
        replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    )
    try:
        quoted_name = await connection.fetchval(
            "SELECT quote_ident($1)", get_database_name(database_url)
        )
        await connection.execute(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
    finally:
        await connection.close()
