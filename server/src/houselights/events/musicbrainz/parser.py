"""Turns the lines of a dump into importable events and skipped rows, with no database."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from functools import lru_cache

from pydantic import ValidationError

from houselights.cities import service as cities_service
from houselights.cities.service import CITY_RADIUS_M
from houselights.core.geo import calculate_distance_m
from houselights.core.time_zones import find_time_zone
from houselights.events.errors import InvalidScheduleError
from houselights.events.models import MAX_NAME_LENGTH, EventStatus, EventType
from houselights.events.musicbrainz.dump import DumpArtist, DumpEvent
from houselights.events.musicbrainz.festivals import EventForest, is_in_tree
from houselights.events.musicbrainz.records import (
    EventRecord,
    Site,
    SkippedRow,
    SkipReason,
    build_record,
    order_lineup,
)
from houselights.events.schedule import Schedule, build_schedule
from houselights.events.venue_service import VenueDraft

CITY_AREA_TYPES = ("City", "Municipality")
VENUE_CACHE_SIZE = 50_000
# Editors title some concerts "1984-06-10: The Stone Pony, Asbury Park", with U+2010 hyphens.
DATED_TITLE_PATTERN = re.compile(r"\d{4}\W\d{2}\W\d{2}\b")


@dataclass(frozen=True)
class ParsedEvent:
    record: EventRecord
    title: str
    type: EventType
    schedule: Schedule
    venue: VenueDraft
    lineup: list[DumpArtist]

    @property
    def status(self) -> EventStatus:
        return EventStatus.CANCELLED if self.record.is_cancelled else EventStatus.PUBLISHED


def parse_dump(lines: Iterable[bytes]) -> Iterator[ParsedEvent | SkippedRow]:
    forest = EventForest()
    for line_number, line in enumerate(lines, start=1):
        try:
            row = DumpEvent.model_validate_json(line)
        except ValidationError:
            yield SkippedRow(f"line {line_number}", SkipReason.INVALID_ROW)
            continue
        if is_in_tree(row):
            forest.add_row(row)
        else:
            yield parse_record(build_record(row))
    for item in forest.collapse():
        yield parse_record(item) if isinstance(item, EventRecord) else item


def parse_record(record: EventRecord) -> ParsedEvent | SkippedRow:
    if record.type is None:
        return record.skip(SkipReason.UNSUPPORTED_TYPE)
    if record.start_date is None:
        return record.skip(SkipReason.NO_DATE)
    if record.site is None:
        return record.skip(SkipReason.NO_POSITION)
    if record.type is EventType.CONCERT and not record.performers:
        return record.skip(SkipReason.NO_PERFORMER)
    venue = build_venue_draft(record.site)
    end_date = None if is_overnight_concert(record, record.start_date) else record.end_date
    try:
        schedule = build_schedule(
            record.type, venue.time_zone, record.start_date, record.start_time, end_date
        )
    except InvalidScheduleError:
        return record.skip(SkipReason.INVALID_DATES)
    lineup = order_lineup(record)
    title = record.title
    if record.type is EventType.CONCERT and DATED_TITLE_PATTERN.match(title):
        title = f"{lineup[0].name} at {venue.name}"[:MAX_NAME_LENGTH]
    return ParsedEvent(record, title, record.type, schedule, venue, lineup)


def is_overnight_concert(record: EventRecord, start_date: date) -> bool:
    """A concert with a start time that ends on the next date lasts a night, not two days."""
    is_timed_concert = record.type is EventType.CONCERT and record.start_time is not None
    return is_timed_concert and ((record.end_date or start_date) - start_date).days == 1


@lru_cache(maxsize=VENUE_CACHE_SIZE)
def build_venue_draft(site: Site) -> VenueDraft:
    """Name the city after the place's area if that is a city, and otherwise by position."""
    area = site.place.area
    area_name = area.name if area and area.type in CITY_AREA_TYPES else None
    named_cities = [
        city
        for city in cities_service.find_cities_by_name(area_name or "")
        if calculate_distance_m(site.position, city.position) <= CITY_RADIUS_M
    ]
    city = named_cities[0] if named_cities else cities_service.find_nearest_city(site.position)
    # The table lacks villages, where many festivals take place.
    city_name = area_name if area_name and not named_cities else city.name
    return VenueDraft(
        name=site.place.name,
        city=city_name,
        region=city.region,
        country=city.country,
        lat=site.position.lat,
        lng=site.position.lng,
        time_zone=find_time_zone(site.position),
        musicbrainz_id=site.place.id,
    )
