from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import event as sqlalchemy_event
from sqlalchemy import select, update

from houselights.accounts.models import User
from houselights.checkins import queries
from houselights.checkins.models import CheckIn
from houselights.events.models import EventStatus, EventType
from tests.factories.events import BERLIN, offset_position


@pytest.fixture
def list_checkins(execute_sql):
    return lambda: execute_sql(select(CheckIn)).scalars().all()


def test_checkin_300_m_from_the_venue_earns_10_points(member, live_concert, post_checkin):
    response = post_checkin(member.client, live_concert, position=offset_position(BERLIN, 300))

    assert response.status_code == 201
    body = response.json()
    assert (body["method"], body["distanceM"]) == ("location", 300)
    assert (body["pointsEarned"], body["totalPoints"], body["checkinCount"]) == (10, 10, 1)


def test_guest_is_refused(guest_client, live_concert, post_checkin):
    assert post_checkin(guest_client, live_concert).status_code == 401


def test_second_checkin_changes_nothing(member, live_concert, post_checkin, get_points):
    post_checkin(member.client, live_concert)

    response = post_checkin(member.client, live_concert, position=offset_position(BERLIN, 2_000))

    assert response.status_code == 409
    assert response.json() == {"code": "already_checked_in", "message": "Already checked in"}
    assert get_points(member) == 10


def test_checkin_2_km_away_saves_nothing(member, live_concert, post_checkin, list_checkins):
    response = post_checkin(member.client, live_concert, position=offset_position(BERLIN, 2_000))

    assert response.status_code == 422
    assert response.json() == {
        "code": "outside_geofence",
        "message": "You need to be at the venue during the event",
    }
    assert list_checkins() == []


def test_32_concurrent_checkins_give_one_row_and_10_points(
    member, live_concert, post_checkin, list_checkins, get_points, get_fan_scores, artist
):
    with ThreadPoolExecutor(32) as executor:
        responses = executor.map(lambda _: post_checkin(member.client, live_concert), range(32))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 31}
    assert len(list_checkins()) == 1
    assert get_points(member) == 10
    assert get_fan_scores(member) == {artist.id: 10}


def test_queued_checkin_is_judged_by_its_capture_time(
    member, past_concert, post_checkin, list_checkins
):
    post_checkin(member.client, past_concert, captured_at=past_concert.starts_at)

    assert [checkin.attended_at for checkin in list_checkins()] == [past_concert.starts_at]


@pytest.mark.parametrize(("skew_s", "expected_code"), [(300, None), (301, "future_capture_time")])
def test_capture_time_can_be_5_minutes_ahead(
    member, live_concert, post_checkin, clock, skew_s, expected_code
):
    captured_at = clock.now() + timedelta(seconds=skew_s)

    response = post_checkin(member.client, live_concert, captured_at=captured_at)

    assert response.json().get("code") == expected_code


def test_mocked_position_is_refused(member, live_concert, post_checkin):
    response = post_checkin(member.client, live_concert, isMocked=True)

    assert response.json()["code"] == "mocked_position"


@pytest.mark.parametrize(
    ("distance_km", "minutes_apart", "expected_code"),
    [
        (900, 30, "impossible_travel"),
        (900, -30, "impossible_travel"),
        (101, 0, "impossible_travel"),
        (900, 55, None),
        (99, 0, None),
    ],
)
def test_travel_between_location_checkins_is_limited_to_1000_km_per_hour(
    member,
    create_event,
    create_venue,
    post_checkin,
    clock,
    distance_km,
    minutes_apart,
    expected_code,
):
    distant_venue = create_venue(**offset_position(BERLIN, distance_km * 1_000)._asdict())
    first_time = clock.now() - timedelta(hours=1)
    post_checkin(member.client, create_event(), captured_at=first_time)

    response = post_checkin(
        member.client,
        create_event(venue=distant_venue),
        captured_at=first_time + timedelta(minutes=minutes_apart),
    )

    assert response.json().get("code") == expected_code


def test_media_checkin_does_not_limit_travel(
    member, live_concert, create_event, create_venue, create_checkin, post_checkin
):
    create_checkin(member, live_concert)
    distant_event = create_event(venue=create_venue(lat=-34.6, lng=-58.4))

    assert post_checkin(member.client, distant_event).status_code == 201


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (EventStatus.CANCELLED, "event_cancelled"),
        (EventStatus.REJECTED, "checkin_closed"),
        (EventStatus.PRIVATE, "checkin_closed"),
    ],
)
def test_closed_event_is_refused(member, create_event, post_checkin, status, expected_code):
    event = create_event(status=status, created_by=member.id)

    assert post_checkin(member.client, event).json()["code"] == expected_code


def test_proposer_checks_in_to_a_pending_event_without_points(member, create_event, post_checkin):
    event = create_event(status=EventStatus.PENDING, created_by=member.id)

    body = post_checkin(member.client, event).json()

    assert (body["pointsEarned"], body["totalPoints"], body["headliner"]) == (0, 0, None)


def test_another_members_pending_event_is_not_found(
    member, other_member, create_event, post_checkin
):
    event = create_event(status=EventStatus.PENDING, created_by=other_member.id)

    assert post_checkin(member.client, event).status_code == 404


def test_merged_id_checks_in_to_the_survivor(
    member, live_concert, create_event, redirect_event, post_checkin
):
    duplicate = create_event()
    redirect_event(duplicate, live_concert)

    assert post_checkin(member.client, duplicate).json()["eventId"] == str(live_concert.id)


@pytest.mark.parametrize(
    "fields",
    [{"lat": 91}, {"lng": "NaN"}, {"capturedAt": "2026-06-15T19:00:00"}, {"capturedAt": None}],
)
def test_malformed_body_is_refused(member, live_concert, post_checkin, fields):
    assert post_checkin(member.client, live_concert, **fields).json()["code"] == "invalid_request"


def test_statement_count_does_not_grow_with_the_lineup(
    context, member, live_concert, create_event, create_artist, post_checkin
):
    artists = [create_artist(f"Artist {index}") for index in range(120)]
    festival = create_event(artists=artists, event_type=EventType.FESTIVAL)

    def count_statements(event):
        statements = []
        listener = (
            context.database.engine.sync_engine,
            "before_cursor_execute",
            lambda _connection, _cursor, statement, *_: statements.append(statement),
        )
        sqlalchemy_event.listen(*listener)
        assert post_checkin(member.client, event).status_code == 201
        sqlalchemy_event.remove(*listener)
        return len(statements)

    assert count_statements(festival) == count_statements(live_concert)


class TestHeadlinerStanding:
    @pytest.fixture(autouse=True)
    def create_leading_fan(
        self, other_member, past_concert, create_checkin, set_public_media_count
    ):
        create_checkin(other_member, past_concert)
        set_public_media_count(other_member, past_concert, 1)

    def test_rank_is_for_the_first_billed_artist(
        self, member, artist, create_artist, create_event, post_checkin
    ):
        event = create_event(artists=[artist, create_artist("Juno Park")])

        assert post_checkin(member.client, event).json()["headliner"] == {
            "artistId": str(artist.id),
            "artistName": artist.name,
            "points": 10,
            "rank": 2,
        }

    def test_hidden_member_has_no_rank(self, member, live_concert, post_checkin, execute_sql):
        execute_sql(update(User).filter_by(id=member.id).values(appears_in_rankings=False))

        assert post_checkin(member.client, live_concert).json()["headliner"]["rank"] is None

    def test_rank_past_the_limit_is_left_out(self, member, live_concert, post_checkin, monkeypatch):
        monkeypatch.setattr(queries, "MAX_REPORTED_RANK", 1)

        assert post_checkin(member.client, live_concert).json()["headliner"]["rank"] is None
