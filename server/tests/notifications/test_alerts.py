import pytest
from sqlalchemy import update

from houselights.accounts.models import User
from houselights.discovery import alerts
from houselights.events.models import EventStatus
from houselights.events.queries import MemberViewer
from houselights.favorites import service as favorites_service
from tests.factories.events import BERLIN, offset_position


@pytest.fixture
def follow_artist(call_service, clock, artist):
    return lambda member: call_service(
        favorites_service.follow_artist, MemberViewer(member.id), artist.id, clock.now()
    )


@pytest.fixture
def set_home(execute_sql):
    def set_position(member, distance_m):
        lat, lng = offset_position(BERLIN, distance_m)
        execute_sql(update(User).filter_by(id=member.id).values(home_lat=lat, home_lng=lng))

    return set_position


@pytest.fixture
def send_alerts(context, run_async):
    return lambda: run_async(alerts.send_event_alerts, context)


class TestNearbyEvent:
    @pytest.mark.parametrize(("distance_m", "expected_count"), [(99_000, 1), (101_000, 0)])
    def test_follower_within_100_km_is_notified(
        self,
        member,
        upcoming_concert,
        follow_artist,
        set_home,
        call_service,
        clock,
        fetch_inbox,
        distance_m,
        expected_count,
    ):
        follow_artist(member)
        set_home(member, distance_m)

        call_service(alerts.notify_followers_of_new_event, upcoming_concert.id, clock.now())

        assert len(fetch_inbox(member)) == expected_count

    def test_repeated_runs_notify_once_in_the_venues_time(
        self, member, upcoming_concert, follow_artist, set_home, send_alerts, fetch_inbox
    ):
        follow_artist(member)
        set_home(member, 0)

        send_alerts()
        send_alerts()

        assert [(item["title"], item["body"]) for item in fetch_inbox(member)] == [
            ("New show near you: Velvet Static", "Astra Kulturhaus, Berlin · 22 Jun 2026, 21:00")
        ]

    def test_follower_without_a_home_city_is_not_notified(
        self, member, upcoming_concert, follow_artist, send_alerts, fetch_inbox
    ):
        follow_artist(member)

        send_alerts()

        assert fetch_inbox(member) == []

    def test_event_listed_before_the_follow_is_not_announced(
        self, member, upcoming_concert, follow_artist, set_home, send_alerts, clock, fetch_inbox
    ):
        clock.advance(hours=1)
        follow_artist(member)
        set_home(member, 0)

        send_alerts()

        assert fetch_inbox(member) == []


class TestSavedEvent:
    @pytest.fixture
    def save_and_notify(self, member, call_service, clock, fetch_inbox):
        def get_titles(event):
            call_service(
                favorites_service.save_event, MemberViewer(member.id), event.id, clock.now()
            )
            call_service(alerts.notify_savers_of_change, event.id, clock.now())
            return [item["title"] for item in fetch_inbox(member)]

        return get_titles

    def test_correction_is_announced(self, upcoming_concert, save_and_notify):
        assert save_and_notify(upcoming_concert) == ["Details changed: Velvet Static"]

    def test_cancellation_is_announced(self, upcoming_concert, set_event_status, save_and_notify):
        set_event_status(upcoming_concert, EventStatus.CANCELLED)

        assert save_and_notify(upcoming_concert) == ["Cancelled: Velvet Static"]

    def test_past_event_is_not_announced(self, past_concert, save_and_notify):
        assert save_and_notify(past_concert) == []


class TestMissedEventMedia:
    def test_only_the_follower_who_missed_the_event_is_notified(
        self,
        member,
        other_member,
        live_concert,
        follow_artist,
        create_checkin,
        set_public_media_count,
        refresh_event_counts,
        clock,
        send_alerts,
        fetch_inbox,
    ):
        follow_artist(member)
        follow_artist(other_member)
        create_checkin(other_member, live_concert)
        set_public_media_count(other_member, live_concert, 1)
        refresh_event_counts()
        clock.advance(days=1)

        send_alerts()

        assert [item["kind"] for item in fetch_inbox(member)] == ["missed_event_media"]
        assert fetch_inbox(other_member) == []

    def test_event_without_media_is_not_announced(
        self, member, live_concert, follow_artist, clock, send_alerts, fetch_inbox
    ):
        follow_artist(member)
        clock.advance(days=1)

        send_alerts()

        assert fetch_inbox(member) == []
