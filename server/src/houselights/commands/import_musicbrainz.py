from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial
from itertools import islice
from pathlib import Path
from typing import Annotated

import rich.progress
import typer
from rich.console import Console
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.catalogue.private_event_links import link_published_events
from houselights.commands.runner import exit_with_error, run_with_database
from houselights.core.bulk import build_any_filter
from houselights.core.clock import SystemClock
from houselights.core.database import Database
from houselights.discovery import alerts
from houselights.events.models import Event
from houselights.events.musicbrainz.dump import DumpError, read_dump_lines
from houselights.events.musicbrainz.parser import ParsedEvent, parse_dump
from houselights.events.musicbrainz.records import SkippedRow, SkipReason
from houselights.events.musicbrainz.service import BatchResult, import_batch
from houselights.media.covers import refresh_artist_covers
from houselights.media.match_service import rematch_unmatched_items
from houselights.scoring import service as scoring_service

BATCH_SIZE = 1_000

commands = typer.Typer()


@dataclass
class ImportTotals:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    skip_counts: Counter[SkipReason] = field(default_factory=Counter)


async def update_other_domains(
    db_session: AsyncSession, result: BatchResult, now: datetime
) -> None:
    changed_ids = result.created_ids + result.updated_ids
    await link_published_events(db_session, changed_ids)
    for event_id in result.updated_ids:
        await scoring_service.recompute_event(db_session, event_id)
    await rematch_unmatched_items(db_session, changed_ids, now)
    await refresh_artist_covers(db_session, result.headliner_ids)
    is_created = build_any_filter(Event.id, result.created_ids)
    await alerts.notify_nearby_followers(db_session, is_created, now)
    for event_id in result.rescheduled_ids:
        await alerts.notify_savers_of_change(db_session, event_id, now)


async def import_lines(lines: Iterable[bytes], database: Database) -> ImportTotals:
    """Commit each batch, so that a repeated command resumes an interrupted one."""
    totals = ImportTotals()
    items = parse_dump(lines)
    while batch := list(islice(items, BATCH_SIZE)):
        events = [item for item in batch if isinstance(item, ParsedEvent)]
        now = SystemClock().now()
        async with database.transaction() as db_session:
            result = await import_batch(db_session, events, now)
            await update_other_domains(db_session, result, now)

        totals.created_count += len(result.created_ids)
        totals.updated_count += len(result.updated_ids)
        totals.unchanged_count += result.unchanged_count
        for row in [item for item in batch if isinstance(item, SkippedRow)] + result.skipped_rows:
            totals.skip_counts[row.reason] += 1
            typer.echo(f"Skipped {row.label}: {row.reason}")
    return totals


@commands.command("import-musicbrainz")
def import_musicbrainz(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Publish the concerts and festivals of a MusicBrainz JSON dump (event.tar.xz).

    Importing a newer dump updates the events that no moderator has edited.
    """
    console = Console(stderr=True)
    try:
        with rich.progress.open(file, "rb", description="Importing", console=console) as archive:
            totals = run_with_database(partial(import_lines, read_dump_lines(archive)))
    except DumpError as error:
        exit_with_error(f"{file}: {error}")

    typer.echo(
        f"Imported: {totals.created_count}. Updated: {totals.updated_count}. "
        f"Unchanged: {totals.unchanged_count}. Skipped: {totals.skip_counts.total()}."
    )
    for reason, row_count in totals.skip_counts.most_common():
        typer.echo(f"{row_count:>8}  {reason}")
