"""Matches imported events to the member's Catalogue and to the public archive.

Two events are the same if they share a date and an act (or a festival's name), and either the
venue or the area. A doubtful match becomes a private event instead.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from houselights.attendance.local_dates import get_date_range
from houselights.attendance.locations import resolve_location
from houselights.catalogue.history_import.loading import ResolvedEvent
from houselights.catalogue.records import split_acts
from houselights.core.text import normalize_name

MAX_CANDIDATE_COUNT = 50

MatchKey = tuple[date, str]


@dataclass(frozen=True, eq=False, slots=True)
class Candidate:
    record: Row[Any]
    """A row of `select_event_records`."""
    is_attended: bool


def list_match_names(event: ResolvedEvent) -> list[str]:
    # A concert's title is often a tour's or a series', which other events of the day can share.
    is_title_distinctive = event.source.is_festival or not event.artist_search_names
    has_title = is_title_distinctive and event.source.title
    return event.artist_search_names + ([normalize_name(event.title)] if has_title else [])


def match_events(
    events: Sequence[ResolvedEvent], candidates: Iterable[Candidate]
) -> list[Candidate | None]:
    """Return the match of each of `events`. Stronger evidence is used first, for all of them."""
    matcher = _Matcher(candidates)
    matches: list[Candidate | None] = [None] * len(events)
    for find_match in (matcher.find_by_id, matcher.find_by_venue, matcher.find_by_area):
        for index, event in enumerate(events):
            if matches[index] is None and (candidate := find_match(event)):
                matches[index] = candidate
                matcher.claim(candidate, event)
    return matches


class _Matcher:
    def __init__(self, candidates: Iterable[Candidate]) -> None:
        self._by_id: dict[UUID | None, Candidate] = {}
        self._by_key: defaultdict[MatchKey, list[Candidate]] = defaultdict(list)
        self._by_venue: defaultdict[tuple[MatchKey, str], list[Candidate]] = defaultdict(list)
        self._claims: set[tuple[Candidate, MatchKey]] = set()
        for candidate in candidates:
            self._by_id[candidate.record.id] = candidate
            for key in _iterate_candidate_keys(candidate):
                self._by_key[key].append(candidate)
                self._by_venue[key, candidate.record.venue_search_name or ""].append(candidate)

    def claim(self, candidate: Candidate, event: ResolvedEvent) -> None:
        """Two events of one file with the same act and date are distinct, so one match is theirs.

        Events of other days or acts can still match `candidate`, as the rows of a festival do.
        """
        self._claims.update((candidate, key) for key in _list_event_keys(event))

    def find_by_id(self, event: ResolvedEvent) -> Candidate | None:
        candidate = self._by_id.get(event.source.event_id)
        if candidate is None:
            return None
        # A member who extends an export copies a row, with its ID, and changes the date.
        first_date, last_date = get_date_range(candidate.record)
        return candidate if first_date <= event.date <= last_date else None

    def find_by_venue(self, event: ResolvedEvent) -> Candidate | None:
        venue_search_name = normalize_name(event.source.venue_name)
        for key in _list_event_keys(event):
            candidates = self._list_unclaimed(self._by_venue[key, venue_search_name], key)
            if candidates:
                return min(candidates, key=lambda candidate: _rank_candidate(candidate, event))
        return None

    def find_by_area(self, event: ResolvedEvent) -> Candidate | None:
        for key in _list_event_keys(event):
            candidates = [
                candidate
                for candidate in self._list_unclaimed(self._by_key[key], key)
                if _is_compatible(candidate, event)
            ]
            if len(candidates) == 1 or any(candidate.is_attended for candidate in candidates):
                return min(candidates, key=lambda candidate: _rank_candidate(candidate, event))
        return None

    def _list_unclaimed(self, candidates: list[Candidate], key: MatchKey) -> list[Candidate]:
        return [
            candidate
            for candidate in candidates[:MAX_CANDIDATE_COUNT]
            if (candidate, key) not in self._claims
        ]


def _list_event_keys(event: ResolvedEvent) -> list[MatchKey]:
    return [(event.date, name) for name in list_match_names(event)]


def _iterate_candidate_keys(candidate: Candidate) -> Iterator[MatchKey]:
    seen_artists, unseen_artists = split_acts(candidate.record)
    names = {artist.search_name for artist in seen_artists + unseen_artists}
    names.add(candidate.record.search_name)
    first_date, last_date = get_date_range(candidate.record)
    for day_offset in range((last_date - first_date).days + 1):
        for name in names:
            yield first_date + timedelta(days=day_offset), name


def _rank_candidate(candidate: Candidate, event: ResolvedEvent) -> tuple[bool, timedelta]:
    return not candidate.is_attended, abs(candidate.record.starts_at - event.schedule.starts_at)


def _is_compatible(candidate: Candidate, event: ResolvedEvent) -> bool:
    """Return False if the duration or the area tells the two events apart."""
    record = candidate.record
    first_date, last_date = get_date_range(record)
    if get_date_range(event.schedule)[1] > event.date and first_date == last_date:
        return False
    if not record.city or not event.location.city:
        countries = {record.country, event.location.country} - {None, ""}
        return len(countries) <= 1
    if record.city_search_name == normalize_name(event.location.city):
        return True
    if record.lat is not None:
        return event.location.is_near(record.lat, record.lng)
    position = resolve_location(record.city, record.region or "", record.country).position
    return position is not None and event.location.is_near(*position)
