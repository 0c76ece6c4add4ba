"""An account that has not accepted the rules can use its private archive and nothing public."""

import pytest

from tests.factories.media_items import patch_item, upload_photo

EMAIL = "new@example.com"


@pytest.fixture
def client(guest_client, request_code, create_client):
    body = {"email": EMAIL, "code": request_code(EMAIL)}
    return create_client(guest_client.post("/auth/verify", json=body).json()["token"])


@pytest.fixture
def count_ranked_fans(guest_client, artist):
    params = {"artistId": str(artist.id)}
    return lambda: len(guest_client.get("/leaderboards/fans", params=params).json()["items"])


def get_error(response):
    return response.status_code, response.json()["code"]


def test_checkin_needs_no_acceptance(client, live_concert, post_checkin):
    assert post_checkin(client, live_concert).status_code == 201


def test_upload_needs_no_acceptance(client, live_concert):
    assert upload_photo(client, live_concert)["eventId"] == str(live_concert.id)


def test_sharing_is_refused(client, live_concert):
    response = patch_item(client, upload_photo(client, live_concert), visibility="public")

    assert get_error(response) == (403, "rules_not_accepted")


def test_acceptance_allows_sharing(client, live_concert):
    client.patch("/me", json={"acceptsRules": True})

    response = patch_item(client, upload_photo(client, live_concert), visibility="public")

    assert response.json()["visibility"] == "public"


def test_proposal_is_refused(client, build_event_body):
    assert get_error(client.post("/events", json=build_event_body())) == (403, "rules_not_accepted")


def test_member_is_not_ranked(client, live_concert, post_checkin, count_ranked_fans):
    post_checkin(client, live_concert)

    assert count_ranked_fans() == 0


def test_acceptance_ranks_earlier_checkins(client, live_concert, post_checkin, count_ranked_fans):
    post_checkin(client, live_concert)

    client.patch("/me", json={"acceptsRules": True})

    assert count_ranked_fans() == 1


def test_turning_rankings_on_is_refused(client):
    response = client.patch("/me", json={"appearsInRankings": True})

    assert get_error(response) == (403, "rules_not_accepted")


def test_repeated_acceptance_keeps_rankings_off(client):
    client.patch("/me", json={"acceptsRules": True, "appearsInRankings": False})

    assert client.patch("/me", json={"acceptsRules": True}).json()["appearsInRankings"] is False
