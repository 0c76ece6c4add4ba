import pytest

from houselights.events.models import EventStatus


@pytest.mark.parametrize("resource", ["events", "artists", "venues"])
def test_share_url_serves_a_page_that_opens_the_app(guest_client, live_concert, artist, resource):
    ids = {"events": live_concert.id, "artists": artist.id, "venues": live_concert.venue_id}
    share_url = guest_client.get(f"/{resource}/{ids[resource]}").json()["shareUrl"]

    response = guest_client.get(share_url)

    assert f'href="houselights://{resource}/{ids[resource]}"' in response.text


def test_event_page_shows_the_venues_local_time(guest_client, live_concert):
    response = guest_client.get(f"/links/events/{live_concert.id}")

    assert "Monday 15 June 2026, 20:00" in response.text


def test_names_are_escaped(guest_client, create_event, create_artist):
    event = create_event(artists=[create_artist('"><b>x</b>')])

    page = guest_client.get(f"/links/events/{event.id}").text

    assert "<b>" not in page
    assert "&lt;b&gt;x&lt;/b&gt;" in page


def test_pending_event_has_no_page(guest_client, create_event):
    event = create_event("Secret show", status=EventStatus.PENDING)

    response = guest_client.get(f"/links/events/{event.id}")

    assert response.status_code == 404
    assert "Secret show" not in response.text
