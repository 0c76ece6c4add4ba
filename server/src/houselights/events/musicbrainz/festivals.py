"""Collapses trees of editions, days and stages, so that one photo matches one event."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import replace
from uuid import UUID

from houselights.core.geo import calculate_distance_m
from houselights.events.geofence import RADIUS_M_BY_EVENT_TYPE
from houselights.events.models import MAX_EVENT_DURATION, EventType
from houselights.events.musicbrainz.dump import DumpEvent
from houselights.events.musicbrainz.records import (
    EventRecord,
    Site,
    SkippedRow,
    SkipReason,
    build_record,
)

PARTS_RELATION = "parts"
SITE_RADIUS_M = RADIUS_M_BY_EVENT_TYPE[EventType.FESTIVAL]


def is_in_tree(row: DumpEvent) -> bool:
    return any(relation.type == PARTS_RELATION for relation in row.relations)


def is_same_site(first: Site, second: Site) -> bool:
    return calculate_distance_m(first.position, second.position) <= SITE_RADIUS_M


def can_hold_parts(record: EventRecord) -> bool:
    """A season is too long for one event, and a run of concerts is better kept as its nights."""
    if record.type is None or record.start_date is None or record.last_date is None:
        return False
    if record.type is EventType.CONCERT:
        return record.last_date == record.start_date
    return record.last_date - record.start_date < MAX_EVENT_DURATION


def is_covered(part: EventRecord, whole: EventRecord) -> bool:
    """Return whether the geofence of `whole` covers `part`. Unknown values count as covered."""
    if part.site and whole.site and not is_same_site(part.site, whole.site):
        return False
    if part.start_date and whole.start_date and whole.last_date:
        return whole.start_date <= part.start_date <= whole.last_date
    return True


def absorb_part(whole: EventRecord, part: EventRecord) -> EventRecord:
    is_billed = whole.is_cancelled or not part.is_cancelled
    return replace(
        whole,
        performers=whole.performers + (part.performers if is_billed else ()),
        part_ids=(*whole.part_ids, part.id, *part.part_ids),
    )


class EventForest:
    """The rows that `parts` relations link. They are held until the whole dump has been read."""

    def __init__(self) -> None:
        self._records: dict[UUID, EventRecord] = {}
        self._parent_ids: dict[UUID, UUID] = {}
        # A relation's target stands in for a row that the dump lacks, but is never reported.
        self._row_ids: set[UUID] = set()

    def add_row(self, row: DumpEvent) -> None:
        self._records[row.id] = build_record(row)
        self._row_ids.add(row.id)
        for relation in row.relations:
            if relation.type != PARTS_RELATION or relation.event is None:
                continue
            self._records.setdefault(relation.event.id, build_record(relation.event))
            is_child = relation.direction == "forward"
            child, parent = (relation.event, row) if is_child else (row, relation.event)
            self._parent_ids[child.id] = min(parent.id, self._parent_ids.get(child.id, parent.id))

    def collapse(self) -> Iterator[EventRecord | SkippedRow]:
        """Yield the events to import, then every row that is not one of them."""
        children: defaultdict[UUID | None, list[EventRecord]] = defaultdict(list)
        for record in sorted(self._records.values(), key=lambda record: record.id):
            children[self._parent_ids.get(record.id)].append(record)

        reasons = dict.fromkeys(self._row_ids, SkipReason.SPLIT)
        for root in children[None]:
            for event in collapse_tree(root, children):
                row_part_ids = self._row_ids.intersection(event.part_ids)
                if event.id in self._row_ids or row_part_ids:
                    reasons.update(dict.fromkeys(row_part_ids, SkipReason.COLLAPSED))
                    reasons.pop(event.id, None)
                    yield event
        for row_id, reason in sorted(reasons.items()):
            yield self._records[row_id].skip(reason)


Children = defaultdict[UUID | None, list[EventRecord]]


def list_descendants(record: EventRecord, children: Children) -> list[EventRecord]:
    return [
        descendant
        for child in children[record.id]
        for descendant in (child, *list_descendants(child, children))
    ]


def collapse_tree(root: EventRecord, children: Children) -> list[EventRecord]:
    """Return `root` with the parts that it covers, followed by its other parts as events."""
    descendants = list_descendants(root, children)
    if not descendants:
        return [root]
    site_counts = Counter(part.site for part in descendants if part.site)
    site = root.site or next((site for site, _ in site_counts.most_common(1)), None)
    is_single_site = site is None or all(is_same_site(site, other) for other in site_counts)
    if not can_hold_parts(root) or not (root.site or is_single_site):
        return split_tree(root, children)

    whole = replace(root, site=site)
    other_events = []
    unvisited_parts = list(children[root.id])
    while unvisited_parts:
        part = unvisited_parts.pop()
        if is_covered(part, whole):
            whole = absorb_part(whole, part)
            unvisited_parts += children[part.id]
        else:
            other_events += collapse_tree(inherit_fields(part, root), children)
    return [whole, *merge_stages(other_events)]


def split_tree(root: EventRecord, children: Children) -> list[EventRecord]:
    parts = [inherit_fields(child, root) for child in children[root.id]]
    return merge_stages([event for part in parts for event in collapse_tree(part, children)])


def inherit_fields(part: EventRecord, parent: EventRecord) -> EventRecord:
    return replace(
        part,
        type=part.type or parent.type,
        site=part.site or parent.site,
        is_cancelled=part.is_cancelled or parent.is_cancelled,
    )


def merge_stages(events: list[EventRecord]) -> list[EventRecord]:
    """Merge the stages that share a venue and a day in a festival that has several sites."""
    merged_events: dict[object, EventRecord] = {}
    for event in events:
        key: object = event.id
        if event.type is EventType.FESTIVAL and event.site and event.start_date:
            key = (event.site.place.id, event.start_date, event.last_date, event.is_cancelled)
        if first_stage := merged_events.get(key):
            # Without a start time, the estimated one covers every stage.
            event = replace(absorb_part(first_stage, event), start_time=None)
        merged_events[key] = event
    return list(merged_events.values())
