from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from houselights.events import artist_service, service
from houselights.events.cards import get_event_cards
from houselights.events.errors import EventNotFoundError
from houselights.events.models import Artist, EventArtist, EventStatus, Venue
from houselights.events.queries import MemberViewer, get_lineup_artist_ids

PUBLIC_URL = "https://houselights.example"


@pytest.fixture
def get_card(call_service):
    return lambda event: call_service(get_event_cards, [event.id], PUBLIC_URL)[event.id]


def test_card_lists_the_first_three_artists_in_lineup_order(create_event, create_artist, get_card):
    event = create_event(artists=[create_artist(name) for name in ("D", "C", "B", "A")])

    card = get_card(event)

    assert [artist.name for artist in card.artists] == ["D", "C", "B"]
    assert card.artist_count == 4


def test_card_cover_falls_back_to_the_headliner_picture(
    live_concert, artist, call_service, get_card
):
    call_service(artist_service.set_artist_cover, artist.id, artist.id, "#112233")

    cover = get_card(live_concert).cover

    assert cover.thumbnail_url == f"{PUBLIC_URL}/media/{artist.id}/thumbnail"
    assert cover.dominant_color == "#112233"


def test_event_cover_outranks_the_headliner_picture(live_concert, artist, call_service, get_card):
    call_service(artist_service.set_artist_cover, artist.id, artist.id, "#112233")
    call_service(service.set_event_cover, live_concert.id, live_concert.id, "#445566")

    assert get_card(live_concert).cover.dominant_color == "#445566"


def test_counters_take_absolute_values(live_concert, call_service, get_card):
    call_service(service.update_event_counts, [(live_concert.id, 7, 3)])

    card = get_card(live_concert)

    assert (card.checkin_count, card.media_count) == (7, 3)


def test_pending_event_keeps_its_artist_and_venue_non_public(create_event, execute_sql):
    create_event(status=EventStatus.PENDING)

    assert execute_sql(select(Artist.is_public)).scalar_one() is False
    assert execute_sql(select(Venue.is_public)).scalar_one() is False


def test_publishing_makes_the_artist_and_venue_public(create_event, set_event_status, execute_sql):
    event = create_event(status=EventStatus.PENDING)

    set_event_status(event, EventStatus.PUBLISHED)

    assert execute_sql(select(Artist.is_public)).scalar_one() is True
    assert execute_sql(select(Venue.is_public)).scalar_one() is True


def test_status_change_reaches_the_lineup_rows(live_concert, set_event_status, execute_sql):
    set_event_status(live_concert, EventStatus.CANCELLED)

    assert execute_sql(select(EventArtist.status)).scalar_one() is EventStatus.CANCELLED


def test_update_replaces_schedule_venue_and_lineup(
    live_concert, create_artist, create_venue, call_service, get_card
):
    draft = service.build_event_draft(live_concert, [create_artist("Juno Park").id])
    schedule = replace(draft.schedule, ends_at=live_concert.ends_at + timedelta(hours=1))
    draft = replace(draft, schedule=schedule, venue_id=create_venue("Lido").id)

    async def update_event(db_session):
        event = await service.resolve_event(db_session, live_concert.id, None)
        await service.update_event(db_session, event, draft)
        return event.venue.name, event.ends_at

    assert call_service(update_event) == ("Lido", schedule.ends_at)
    assert [artist.name for artist in get_card(live_concert).artists] == ["Juno Park"]


def test_id_resolves_through_two_merges(create_event, redirect_event, call_service):
    first, second, third = create_event(), create_event(), create_event()
    redirect_event(first, second)
    redirect_event(second, third)

    assert call_service(service.resolve_event, first.id, None, lock=True).id == third.id


def test_merge_appends_the_lineup_without_duplicates(
    create_event, create_artist, redirect_event, call_service
):
    headliner, support, guest = create_artist("A"), create_artist("B"), create_artist("C")
    target = create_event(artists=[headliner, support])

    redirect_event(create_event(artists=[guest, headliner]), target)

    assert call_service(get_lineup_artist_ids, target.id) == [headliner.id, support.id, guest.id]


def test_deleting_private_events_removes_their_venues(
    create_event, member, call_service, execute_sql
):
    event = create_event(status=EventStatus.PRIVATE, created_by=member.id)

    call_service(service.delete_private_events, member.id)

    assert execute_sql(select(Venue.id)).all() == []
    with pytest.raises(EventNotFoundError):
        call_service(service.resolve_event, event.id, MemberViewer(member.id))
