from datetime import timedelta

from houselights.context import AppContext, Job
from houselights.spotify import service
from houselights.spotify.sync import sync_link


async def sync_due_spotify_links(context: AppContext) -> None:
    """Sync the links one at a time. Each is due 24 hours after its own last sync."""
    client = context.adapters.spotify
    if client is None:
        return
    started_at = context.adapters.clock.now()
    while True:
        async with context.database.transaction() as db_session:
            link = await service.claim_due_link(db_session, started_at)
        if link is None:
            return
        await sync_link(context, client, link)


JOBS = [Job(sync_due_spotify_links, timedelta(minutes=1))]
