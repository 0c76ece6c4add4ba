"""The web pages behind shared links. They show only what a guest sees, and open the app."""

from collections.abc import Iterable
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from houselights.context import Context, CurrentTime, DatabaseSession
from houselights.core.errors import NotFoundError
from houselights.core.templating import APP_URL_SCHEME, render_page
from houselights.discovery import detail_service
from houselights.discovery.schemas import EventDetail
from houselights.events.cards import CARD_ARTIST_COUNT
from houselights.events.models import EventStatus
from houselights.events.schemas import Picture

router = APIRouter(prefix="/links", include_in_schema=False)


def render_link_page(
    title: str,
    details: Iterable[str | None],
    picture: Picture | None = None,
    app_path: str = "",
    status_code: int = 200,
) -> HTMLResponse:
    return render_page(
        "discovery/templates/link_page.html",
        status_code=status_code,
        title=title,
        details=[detail for detail in details if detail],
        picture=picture,
        app_url=f"{APP_URL_SCHEME}://{app_path}",
    )


def render_not_found_page(error: NotFoundError) -> HTMLResponse:
    return render_link_page("Nothing here", [error.message], status_code=error.status_code)


def describe_event(event: EventDetail) -> list[str | None]:
    start = event.starts_at.astimezone(ZoneInfo(event.time_zone))
    start_time = "" if event.is_start_estimated else f", {start:%H:%M}"
    lineup = ", ".join(artist.name for artist in event.artists[:CARD_ARTIST_COUNT])
    return [
        "Cancelled" if event.status is EventStatus.CANCELLED else None,
        None if lineup == event.title else lineup,
        None if event.venue is None else f"{event.venue.name}, {event.venue.city}",
        f"{start:%A} {start.day} {start:%B %Y}{start_time}",
    ]


@router.get("/events/{event_id}")
async def show_event_page(
    event_id: UUID, context: Context, db_session: DatabaseSession, now: CurrentTime
) -> HTMLResponse:
    public_url = context.settings.public_url
    try:
        event = await detail_service.get_event_detail(db_session, event_id, None, now, public_url)
    except NotFoundError as error:
        return render_not_found_page(error)
    return render_link_page(event.title, describe_event(event), event.cover, f"events/{event.id}")


@router.get("/artists/{artist_id}")
async def show_artist_page(
    artist_id: UUID, context: Context, db_session: DatabaseSession
) -> HTMLResponse:
    public_url = context.settings.public_url
    try:
        artist = await detail_service.get_artist_detail(db_session, artist_id, None, public_url)
    except NotFoundError as error:
        return render_not_found_page(error)
    details = [artist.disambiguation, "Shows, fan photos and top fans"]
    return render_link_page(artist.name, details, artist.picture, f"artists/{artist.id}")


@router.get("/venues/{venue_id}")
async def show_venue_page(
    venue_id: UUID, context: Context, db_session: DatabaseSession, now: CurrentTime
) -> HTMLResponse:
    public_url = context.settings.public_url
    try:
        venue = await detail_service.get_venue_detail(db_session, venue_id, None, now, public_url)
    except NotFoundError as error:
        return render_not_found_page(error)
    details = [f"{venue.city}, {venue.country_name}", "Upcoming and past shows"]
    return render_link_page(venue.name, details, venue.picture, f"venues/{venue.id}")
