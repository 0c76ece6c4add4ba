from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from houselights.events.models import Artist, Event, EventStatus, Venue
from tests.factories.media_items import build_unique_photo, post_media
from tests.factories.musicbrainz import build_concert, build_performer, build_place, build_row


def test_second_import_changes_nothing(import_musicbrainz_rows):
    rows = [build_concert(), build_concert("Cancelled", begin="2016-01-01", cancelled=True)]
    import_musicbrainz_rows(*rows)

    assert "Imported: 0. Updated: 0. Unchanged: 2." in import_musicbrainz_rows(*rows)


def test_newer_dump_updates_the_event(import_musicbrainz_rows, list_stored_event_cards):
    import_musicbrainz_rows(build_concert())

    import_musicbrainz_rows(build_concert(time="21:00"))

    [event] = list_stored_event_cards()
    assert event.starts_at == datetime(2015, 6, 13, 19, tzinfo=UTC)


def test_later_cancellation_removes_the_points(
    import_musicbrainz_rows, list_stored_event_cards, member, create_checkin, get_points
):
    import_musicbrainz_rows(build_concert())
    create_checkin(member, list_stored_event_cards()[0])

    import_musicbrainz_rows(build_concert(cancelled=True))

    assert (list_stored_event_cards()[0].status, get_points(member)) == (EventStatus.CANCELLED, 0)


@pytest.mark.parametrize(
    ("model", "column", "get_name"),
    [
        (Event, "title", lambda event: event.title),
        (Artist, "name", lambda event: event.artists[0].name),
        (Venue, "name", lambda event: event.venue.name),
    ],
    ids=["event", "artist", "venue"],
)
def test_moderator_edit_is_not_overwritten(
    import_musicbrainz_rows, list_stored_event_cards, execute_sql, model, column, get_name
):
    import_musicbrainz_rows(build_concert())
    execute_sql(update(model).values({column: "Corrected", "is_moderator_edited": True}))

    import_musicbrainz_rows(build_concert())

    assert get_name(list_stored_event_cards()[0]) == "Corrected"


def test_merged_event_is_not_restored(
    import_musicbrainz_rows, list_stored_event_cards, redirect_event
):
    rows = [build_concert("Duplicate", time="19:00"), build_concert("Survivor", time="20:00")]
    import_musicbrainz_rows(*rows)
    redirect_event(*list_stored_event_cards())

    import_musicbrainz_rows(*rows)

    statuses = [event.status for event in list_stored_event_cards()]
    assert statuses == [EventStatus.MERGED, EventStatus.PUBLISHED]


def test_event_from_another_source_is_not_duplicated(
    import_musicbrainz_rows, create_event, create_venue
):
    venue = create_venue("Zenith", lat=48.1947, lng=11.6083)
    create_event(venue=venue, starts_at=datetime(2015, 6, 13, 18, tzinfo=UTC))

    output = import_musicbrainz_rows(build_concert())

    assert "1  same headliner, venue and start as another event" in output


def test_artist_with_namesakes_is_not_linked_by_name(
    import_musicbrainz_rows, list_stored_event_cards, create_artist
):
    artist = create_artist("Nirvana")

    import_musicbrainz_rows(
        build_row("1967", build_performer("Nirvana", disambiguation="UK"), build_place())
    )

    assert list_stored_event_cards()[0].artists[0].id != artist.id


def test_import_matches_an_unmatched_photo(import_musicbrainz_rows, member):
    photo = build_unique_photo(datetime(2015, 6, 13, 19, tzinfo=UTC), (48.1947, 11.6083))
    post_media(member.client, photo)

    import_musicbrainz_rows(build_concert())

    assert member.client.get("/me").json()["checkinCount"] == 1
