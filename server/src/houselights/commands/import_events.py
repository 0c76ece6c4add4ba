from collections.abc import Sequence
from functools import partial
from operator import attrgetter
from pathlib import Path
from typing import Annotated

import typer

from houselights.catalogue.private_event_links import link_published_events
from houselights.commands.runner import exit_with_error, run_with_database
from houselights.core.bulk import build_any_filter
from houselights.core.clock import SystemClock
from houselights.core.database import Database
from houselights.core.tabular.dates import AmbiguousDateOrderError, DateOrder
from houselights.core.tabular.reader import TableError
from houselights.discovery.alerts import notify_nearby_followers
from houselights.events import import_service
from houselights.events.csv_parser import EventRow, SkippedRow, parse_event_file
from houselights.events.models import Event
from houselights.media.match_service import rematch_unmatched_items

BATCH_SIZE = 1_000

commands = typer.Typer()


async def import_batches(rows: Sequence[EventRow], database: Database) -> list[SkippedRow]:
    """Commit each batch, so that a repeated command resumes an interrupted one."""
    known_rows = []
    for start in range(0, len(rows), BATCH_SIZE):
        now = SystemClock().now()
        async with database.transaction() as db_session:
            result = await import_service.import_rows(
                db_session, rows[start : start + BATCH_SIZE], now
            )
            await link_published_events(db_session, result.created_event_ids)
            await rematch_unmatched_items(db_session, result.created_event_ids, now)
            is_created = build_any_filter(Event.id, result.created_event_ids)
            await notify_nearby_followers(db_session, is_created, now)
        for number in result.known_row_numbers:
            known_rows.append(SkippedRow(number, "the event is already in the archive"))
    return known_rows


@commands.command("import-events")
def import_events(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    date_order: Annotated[
        DateOrder | None, typer.Option(help="How to read dates such as 03/04/2025.")
    ] = None,
) -> None:
    """Publish the events of a CSV file. Events that the archive already holds are left unchanged.

    The columns are title,type,artists,venue,city,country,lat,lng,starts_at,ends_at.
    Give times in the venue's time zone, and put " / " between artists.
    """
    try:
        rows, invalid_rows = parse_event_file(file.read_bytes(), date_order)
    except TableError as error:
        exit_with_error(str(error))
    except AmbiguousDateOrderError as error:
        exit_with_error(f"{error} Pass --date-order day_first or --date-order month_first.")

    known_rows = run_with_database(partial(import_batches, rows))

    for row in sorted([*invalid_rows, *known_rows], key=attrgetter("number")):
        typer.echo(f"Skipped row {row.number}: {row.reason}")
    typer.echo(
        f"Imported: {len(rows) - len(known_rows)}. Already in the archive: {len(known_rows)}. "
        f"Invalid: {len(invalid_rows)}."
    )
    if invalid_rows and not rows:
        exit_with_error("no row of the file is valid")
