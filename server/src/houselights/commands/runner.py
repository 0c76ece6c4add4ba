import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError

from houselights.core.database import Database, DatabaseConnectionError
from houselights.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")
SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, and exit with one line per missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = ["invalid settings"]
        for detail in error.errors():
            variable_name = str(detail["loc"][0]).upper() if detail["loc"] else "environment"
            lines.append(f"  {variable_name}: {detail['msg']}")
        exit_with_error("\n".join(lines))


def run_with_database(command: Callable[[Database], Awaitable[ResultT]]) -> ResultT:
    """Run an async command against DATABASE_URL. It needs no other setting."""
    database = Database(load_settings(DatabaseSettings))

    async def run_and_close() -> ResultT:
        try:
            return await command(database)
        finally:
            await database.close()

    try:
        return asyncio.run(run_and_close())
    except DatabaseConnectionError as error:
        exit_with_error(str(error))
