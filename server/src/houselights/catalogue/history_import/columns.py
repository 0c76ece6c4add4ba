"""The meaning of a history file's columns, detected from their names."""

from enum import StrEnum
from string import digits

from houselights.core.tabular.reader import normalize_column_name


class ColumnRole(StrEnum):
    DATE = "date"
    END_DATE = "end_date"
    ARTISTS = "artists"
    SUPPORTING_ARTISTS = "supporting_artists"
    UNSEEN_ARTISTS = "unseen_artists"
    TITLE = "title"
    VENUE = "venue"
    CITY = "city"
    REGION = "region"
    COUNTRY = "country"
    NOTE = "note"
    TYPE = "type"
    STATUS = "status"
    TIME_ZONE = "time_zone"
    EVENT_ID = "event_id"
    IGNORED = "ignored"


ARTIST_ROLES = frozenset(
    {ColumnRole.ARTISTS, ColumnRole.SUPPORTING_ARTISTS, ColumnRole.UNSEEN_ARTISTS}
)
REPEATABLE_ROLES = ARTIST_ROLES | {ColumnRole.NOTE, ColumnRole.IGNORED}

_NAMES_BY_ROLE = {
    ColumnRole.DATE: "date, start date, starts at, event date, concert date, show date, gig date, "
    "when, datum, fecha",
    ColumnRole.END_DATE: "end date, ends at, until",
    ColumnRole.ARTISTS: "artist, artists, artist name, artists seen, band, bands, band name, "
    "bands seen, act, acts, headliner, headliners, line-up, performer, performers, who, "
    "künstler, artiste, artista",
    ColumnRole.SUPPORTING_ARTISTS: "opener, openers, opening act, opening acts, support, "
    "support act, support acts, supporting act, supporting acts",
    ColumnRole.UNSEEN_ARTISTS: "bands not seen, artists not seen",
    ColumnRole.TITLE: "title, event, event name, concert name, festival, festival name",
    ColumnRole.VENUE: "venue, venue name, club, hall",
    ColumnRole.CITY: "city, town, stadt, ville, ciudad",
    ColumnRole.REGION: "region, state, province, state/province",
    ColumnRole.COUNTRY: "country, land, pays, país",
    ColumnRole.NOTE: "note, notes, comment, comments, memories",
    ColumnRole.TYPE: "type, event type, nonstandard concert type",
    ColumnRole.STATUS: "status, attended",
    ColumnRole.TIME_ZONE: "time zone",
    ColumnRole.EVENT_ID: "Houselights ID",
}
_ROLES_BY_NAME = {
    normalize_column_name(name): role
    for role, names in _NAMES_BY_ROLE.items()
    for name in names.split(",")
}
# These name the city, unless another column does; then they name the venue.
_LOCATION_NAMES = frozenset({"location", "place", "where", "ort"})

KNOWN_COLUMN_NAMES = frozenset(_ROLES_BY_NAME) | _LOCATION_NAMES


def detect_column_roles(column_names: list[str]) -> list[ColumnRole]:
    # Numbered columns such as "Band 2" share the role of "Band".
    names = [normalize_column_name(name).rstrip(digits) for name in column_names]
    has_city_column = any(_ROLES_BY_NAME.get(name) is ColumnRole.CITY for name in names)
    has_venue_column = any(_ROLES_BY_NAME.get(name) is ColumnRole.VENUE for name in names)

    roles: list[ColumnRole] = []
    for column_name, name in zip(column_names, names, strict=True):
        role = _ROLES_BY_NAME.get(name, ColumnRole.IGNORED)
        if name in _LOCATION_NAMES and not has_city_column:
            role = ColumnRole.CITY
        elif name in _LOCATION_NAMES and not has_venue_column:
            role = ColumnRole.VENUE
        elif not column_name and roles and roles[-1] in ARTIST_ROLES:
            role = roles[-1]
        is_repeated = role in roles and role not in REPEATABLE_ROLES
        roles.append(ColumnRole.IGNORED if is_repeated else role)
    return roles
