from datetime import timedelta

import pytest

from tests.factories.musicbrainz import build_parent, build_performer, build_place, build_row

DISTANT_CLUB = build_place("Backstage", 48.1453, 11.5213)


def build_festival(name, *relations, **fields):
    return build_row(name, *relations, type="Festival", **fields)


def build_stage(name, parent, *relations, **fields):
    performer = build_performer(f"{name} Band")
    return build_festival(name, build_parent(parent), performer, *relations, **fields)


@pytest.fixture
def import_events(import_musicbrainz_rows, list_stored_event_cards):
    def run(*rows):
        import_musicbrainz_rows(*rows)
        return list_stored_event_cards()

    return run


def test_days_and_stages_become_one_event(import_events):
    edition = build_festival("Organic 2015", build_place(), end="2015-06-14")
    day = build_festival("Day 2", build_parent(edition), begin="2015-06-14")
    stages = [build_stage(name, day, begin="2015-06-14") for name in ("Red", "Blue")]

    [event] = import_events(*stages, edition, day)

    assert (event.title, event.artist_count) == ("Organic 2015", 2)
    assert event.ends_at - event.starts_at == timedelta(hours=36)


def test_edition_without_a_venue_uses_that_of_its_parts(import_events):
    edition = build_festival("Organic 2015")

    [event] = import_events(edition, build_stage("Red", edition, build_place()))

    assert (event.title, event.venue.name) == ("Organic 2015", "Zenith")


def test_parts_of_an_absent_edition_become_one_event(import_events):
    edition = build_festival("Organic 2015")

    [event] = import_events(*(build_stage(name, edition, build_place()) for name in "AB"))

    assert event.title == "Organic 2015"


def test_cancelled_stage_adds_no_performers(import_events):
    edition = build_festival("Organic 2015", build_place())

    [event] = import_events(
        edition, build_stage("Red", edition), build_stage("Blue", edition, cancelled=True)
    )

    assert [artist.name for artist in event.artists] == ["Red Band"]


def test_part_outside_the_geofence_stays_an_event(import_events):
    edition = build_festival("Organic 2015", build_place())

    events = import_events(edition, build_stage("Afterparty", edition, DISTANT_CLUB))

    assert [event.title for event in events] == ["Afterparty", "Organic 2015"]


def test_festival_with_several_sites_has_one_event_per_site_and_day(import_events):
    edition = build_festival("Club Night")
    stages = [build_stage(name, edition, build_place()) for name in ("Hall", "Cellar")]

    events = import_events(edition, *stages, build_stage("Club", edition, DISTANT_CLUB))

    assert {event.venue.name: event.artist_count for event in events} == {
        "Zenith": 2,
        "Backstage": 1,
    }


def test_season_is_replaced_by_its_parts(import_events):
    season = build_festival("Summer 2015", build_place(), end="2015-09-01")

    events = import_events(season, build_stage("Opening", season))

    assert [(event.title, event.venue.name) for event in events] == [("Opening", "Zenith")]


def test_cycle_of_parts_is_reported(import_musicbrainz_rows):
    first = build_stage("First", build_festival("Second"), build_place())
    second = build_stage("Second", build_festival("First"), build_place())

    assert "Skipped: 2." in import_musicbrainz_rows(first, second)


def test_new_edition_takes_over_a_part_imported_alone(import_events):
    [stage_event] = import_events(build_festival("Red", build_place()))
    edition = build_festival("Organic 2015", build_place())

    [event] = import_events(edition, build_stage("Red", edition))

    assert (event.id, event.title) == (stage_event.id, "Organic 2015")
