from typing import Annotated

import typer
import uvicorn

from houselights.accounts import service as accounts_service
from houselights.accounts.models import Role
from houselights.accounts.schemas import normalize_email
from houselights.commands import import_events, import_musicbrainz
from houselights.commands.runner import exit_with_error, load_settings, run_with_database
from houselights.core.database import Database
from houselights.core.settings import Settings
from houselights.migrations.runner import migrate_database

GRACEFUL_SHUTDOWN_TIMEOUT_S = 20
MAX_WEBSOCKET_MESSAGE_BYTES = 4096

app = typer.Typer(
    help="Run and administer the Houselights API.",
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)
app.add_typer(import_events.commands)
app.add_typer(import_musicbrainz.commands)


@app.command("migrate")
def apply_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    run_with_database(migrate_database)
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Serve the API and run the scheduled jobs."""
    load_settings(Settings)
    typer.echo(f"Starting the API on http://{host}:{port}", err=True)
    uvicorn.run(
        "houselights.main:create_production_application",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_S,
    )


@app.command("set-role")
def set_role(email: Annotated[str, typer.Argument(parser=normalize_email)], role: Role) -> None:
    """Give the account with this e-mail address a role."""

    async def update_role(database: Database) -> bool:
        async with database.transaction() as db_session:
            return await accounts_service.set_role(db_session, email, role)

    if not run_with_database(update_role):
        exit_with_error(f"no account has the e-mail address {email}; it must sign in once first")
    typer.echo(f"{email} is now a {role}.")
