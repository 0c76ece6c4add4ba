"""The part of a dump row that an import needs, and the reasons for skipping a row."""

from dataclasses import dataclass
from datetime import date, time
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from houselights.core.geo import Position
from houselights.core.text import normalize_name
from houselights.events.models import MAX_LINEUP_SIZE, EventType
from houselights.events.musicbrainz.dump import DumpArtist, DumpEvent, DumpPlace

EVENT_TYPES = {"Concert": EventType.CONCERT, "Festival": EventType.FESTIVAL}
# In billing order.
PERFORMER_RELATIONS = ("main performer", "orchestra", "conductor", "support act", "guest performer")
UNKNOWN_ARTIST_ID = UUID("125ec42a-7229-4250-afc5-e057484327fe")
# An earlier set time belongs to the night before.
FIRST_SET_HOUR = 6
MINUTES_PER_DAY = 24 * 60


class SkipReason(StrEnum):
    INVALID_ROW = "not a valid event row"
    UNSUPPORTED_TYPE = "not a concert or festival"
    NO_DATE = "no full start date"
    INVALID_DATES = "dates out of range, reversed or over 31 days apart"
    NO_POSITION = "no venue with coordinates"
    NO_PERFORMER = "concert without a performer"
    COLLAPSED = "included in its festival"
    SPLIT = "replaced by its parts"
    DUPLICATE = "same headliner, venue and start as another event"
    MODERATOR_EDITED = "edited or merged by a moderator"


class SkippedRow(NamedTuple):
    label: str
    reason: SkipReason


class Performer(NamedTuple):
    artist: DumpArtist
    role_index: int
    set_time: time | None


class Site(NamedTuple):
    place: DumpPlace
    position: Position


@dataclass(frozen=True, slots=True)
class EventRecord:
    id: UUID
    title: str
    type: EventType | None
    start_date: date | None
    end_date: date | None
    start_time: time | None
    is_cancelled: bool
    site: Site | None
    performers: tuple[Performer, ...]
    # The rows that were collapsed into this one.
    part_ids: tuple[UUID, ...] = ()

    @property
    def last_date(self) -> date | None:
        return self.end_date or self.start_date

    def skip(self, reason: SkipReason) -> SkippedRow:
        return SkippedRow(f"{self.id} {self.title!r}", reason)


def parse_full_date(text: str | None) -> date | None:
    """Return None for the partial dates `YYYY-MM`, `YYYY` and `????-MM-DD`."""
    try:
        return date.fromisoformat(text or "")
    except ValueError:
        return None


def parse_local_time(text: str | None) -> time | None:
    """Return None for an empty time and for a free-text set time."""
    try:
        return time.fromisoformat((text or "")[: len("HH:MM")])
    except ValueError:
        return None


def find_site(row: DumpEvent) -> Site | None:
    sites = [
        Site(place, Position(place.coordinates.latitude, place.coordinates.longitude))
        for relation in row.relations
        if relation.type == "held at" and (place := relation.place) and place.coordinates
    ]
    # The order of relations can differ between dumps.
    return min(sites, key=lambda site: site.place.id, default=None)


def list_performers(row: DumpEvent) -> tuple[Performer, ...]:
    return tuple(
        Performer(
            relation.artist,
            PERFORMER_RELATIONS.index(relation.type),
            parse_local_time(relation.attribute_values.get("time")),
        )
        for relation in row.relations
        if relation.artist is not None
        and relation.artist.id != UNKNOWN_ARTIST_ID
        and relation.type in PERFORMER_RELATIONS
        and "cancelled" not in relation.attributes
    )


def build_record(row: DumpEvent) -> EventRecord:
    return EventRecord(
        id=row.id,
        title=row.name,
        type=EVENT_TYPES.get(row.type or ""),
        start_date=parse_full_date(row.life_span.begin),
        end_date=parse_full_date(row.life_span.end),
        start_time=parse_local_time(row.time),
        is_cancelled=row.cancelled,
        site=find_site(row),
        performers=list_performers(row),
    )


def order_lineup(record: EventRecord) -> list[DumpArtist]:
    """MusicBrainz has no billing order: use the role, the title, then the latest set time."""
    title = f" {normalize_name(record.title)} "

    def get_sort_key(performer: Performer) -> tuple[int, int, int, str, UUID]:
        name = normalize_name(performer.artist.name)
        title_index = title.find(f" {name} ")
        return (
            performer.role_index,
            len(title) if title_index < 0 else title_index,
            -count_minutes_into_night(performer.set_time),
            name,
            performer.artist.id,
        )

    performers = sorted(record.performers, key=get_sort_key)
    artists_by_id = {performer.artist.id: performer.artist for performer in performers}
    return list(artists_by_id.values())[:MAX_LINEUP_SIZE]


def count_minutes_into_night(set_time: time | None) -> int:
    if set_time is None:
        return -1
    return ((set_time.hour - FIRST_SET_HOUR) * 60 + set_time.minute) % MINUTES_PER_DAY
