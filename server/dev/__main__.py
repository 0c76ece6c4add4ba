import asyncio
import shutil
from typing import Annotated

import typer
import uvicorn

from dev import databases, seed
from dev.server import create_dev_application, create_dev_settings, get_media_directory
from houselights.commands.runner import exit_with_error
from houselights.context import AppContext
from houselights.core.database import DatabaseConnectionError
from houselights.core.logs import configure_logging

app = typer.Typer(pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Development commands. DATABASE_URL names the database."""


async def prepare_data(context: AppContext, *, reset: bool) -> None:
    database_url = context.settings.database_url
    if reset:
        await databases.drop_database(database_url)
        shutil.rmtree(get_media_directory(database_url), ignore_errors=True)
    await databases.prepare_database(database_url)
    await seed.seed_database(context)
    await seed.ensure_live_event(context)


@app.command("serve")
def serve_api(
    port: int = 8000,
    host: Annotated[
        str, typer.Option(help="0.0.0.0 lets a phone on your network connect.")
    ] = "127.0.0.1",
    public_url: Annotated[
        str | None, typer.Option(envvar="PUBLIC_URL", help="The API's address as the app sees it.")
    ] = None,
    reset: Annotated[bool, typer.Option(help="Drop the database and its media first.")] = False,
    log_level: Annotated[
        str, typer.Option(envvar="LOG_LEVEL", help="INFO logs each request.")
    ] = "WARNING",
) -> None:
    """Create, migrate and seed the database, then serve the API."""
    settings = create_dev_settings(
        databases.get_dev_database_url(), public_url or f"http://localhost:{port}"
    )
    configure_logging(log_level)
    application = create_dev_application(settings)
    server = uvicorn.Server(
        uvicorn.Config(application, host=host, port=port, log_config=None, access_log=False)
    )

    async def prepare_and_serve() -> None:
        await prepare_data(application.state.context, reset=reset)
        print(f"API: {settings.public_url} (reference at /docs)", flush=True)
        await server.serve()

    try:
        asyncio.run(prepare_and_serve())
    except DatabaseConnectionError as error:
        exit_with_error(
            f"{error}\n"
            f"Start PostgreSQL, or set DATABASE_URL (default: {databases.DEFAULT_DATABASE_URL})."
        )


app()
