"""What an event search asks for, and the statement parameters that express it."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from houselights.discovery.search_name_queries import build_prefix_pattern
from houselights.discovery.search_terms import SearchTerms
from houselights.events.models import (
    MAX_EVENT_DURATION,
    EventType,
)

MIN_TITLE_PREFIX_LENGTH = 4
MAX_UTC_OFFSET = timedelta(days=1)


@dataclass(frozen=True)
class EventFilters:
    """Both dates are inclusive and local to the venue."""

    type: EventType | None = None
    date_from: date | None = None
    date_to: date | None = None


class QualifiedArtist(NamedTuple):
    """An artist's events whose venue, city or title matches `qualifier`."""

    artist_id: UUID
    qualifier: SearchTerms
    city_names: set[str]


@dataclass(frozen=True)
class EventSources:
    artist_ids: Sequence[UUID] = ()
    qualified_artists: Sequence[QualifiedArtist] = ()
    venue_ids: Sequence[UUID] = ()
    city_names: set[str] = field(default_factory=set)
    title: SearchTerms | None = None


@dataclass(frozen=True)
class EventRange:
    """Upcoming events from the soonest, or past events from the latest, after `last_key`."""

    filters: EventFilters
    now: datetime
    is_past: bool
    last_key: tuple[datetime, UUID] | None
    limit: int


def bind_range(event_range: EventRange) -> dict[str, Any]:
    parameters: dict[str, Any] = {"now": event_range.now, "fetch_limit": event_range.limit}
    if event_range.last_key is not None:
        parameters["last_starts_at"], parameters["last_event_id"] = event_range.last_key
    filters = event_range.filters
    if filters.type is not None:
        parameters["event_type"] = filters.type
    if filters.date_from is not None:
        midnight = datetime.combine(filters.date_from, time.min, UTC)
        parameters["date_from"] = filters.date_from
        parameters["min_starts_at"] = midnight - MAX_UTC_OFFSET - MAX_EVENT_DURATION
    if filters.date_to is not None:
        parameters["date_to"] = filters.date_to
        last_instant = datetime.combine(filters.date_to, time.max, UTC)
        parameters["max_starts_at"] = last_instant + MAX_UTC_OFFSET
    return parameters


def bind_sources(sources: EventSources) -> dict[str, Any]:
    """Return the parameters of the sources that are not empty.

    A title matches whole words anywhere, and an unfinished word at its start. A prefix tsquery is
    avoided: the planner overestimates it and scans every event by date.
    """
    optional_parameters: dict[str, Any] = {
        "artist_ids": list(sources.artist_ids),
        "venue_ids": list(sources.venue_ids),
        "city_names": list(sources.city_names),
    }
    parameters = {name: values for name, values in optional_parameters.items() if values}
    for index, artist in enumerate(sources.qualified_artists):
        parameters[f"qualified_{index}_id"] = artist.artist_id
        parameters[f"qualified_{index}_cities"] = list(artist.city_names)
        parameters[f"qualified_{index}_patterns"] = [
            f"% {keyword}%" for keyword in artist.qualifier.keywords
        ]
    if title := sources.title:
        if any(not keyword.isdigit() for keyword in title.keywords):
            parameters["title_query"] = " & ".join(title.keywords)
        if len(title.text) >= MIN_TITLE_PREFIX_LENGTH:
            parameters["title_pattern"] = build_prefix_pattern(title.text)
    return parameters
