"""The main calls. Each test runs against the real server and against the stub API."""

import pytest
from fastapi.testclient import TestClient

from dev.fake_email import parse_code_email
from dev.fake_spotify import create_code_challenge
from dev.stub_api import create_stub_api
from dev.stub_state import StubState
from houselights.events.cards import get_event_cards
from houselights.leaderboards.jobs import refresh_artist_ranking
from tests.factories.events import offset_position
from tests.factories.media_items import patch_item, post_media, share_photo, upload_photo
from tests.factories.spotify import CODE_VERIFIER, REDIRECT_URI

EMAIL = "robin@example.com"


@pytest.fixture(params=["real", "stub"])
def connect(request, create_client, context, call_service, live_concert, past_concert):
    """Return a function that creates a guest client of the server under test."""
    if request.param == "real":
        return create_client
    cards = call_service(
        get_event_cards, [live_concert.id, past_concert.id], context.settings.public_url
    )
    adapters = context.adapters
    stub_api = create_stub_api(
        StubState(context.settings, adapters.clock, adapters.email_sender, list(cards.values()))
    )
    return lambda: TestClient(stub_api)


@pytest.fixture
def guest(connect):
    return connect()


@pytest.fixture
def sign_up(connect, sent_emails):
    def create_signed_in_client(email, **fields):
        client = connect()
        client.post("/auth/magic", json={"email": email})
        code = parse_code_email(sent_emails[-1]).code
        session = client.post("/auth/verify", json={"email": email, "code": code, **fields}).json()
        client.headers["Authorization"] = f"Bearer {session['token']}"
        client.patch("/me", json={"displayName": "Robin", "acceptsRules": True}).raise_for_status()
        return client

    return create_signed_in_client


@pytest.fixture
def client(sign_up):
    return sign_up(EMAIL)


@pytest.fixture
def check_in(live_concert, clock):
    def post(client, distance_m=300):
        lat, lng = offset_position(live_concert.venue, distance_m)
        body = {"lat": lat, "lng": lng, "capturedAt": clock.now().isoformat()}
        return client.post(f"/events/{live_concert.id}/checkin", json=body)

    return post


@pytest.fixture
def spotify_link_body(fake_spotify):
    code = fake_spotify.issue_code(create_code_challenge(CODE_VERIFIER), REDIRECT_URI)
    return {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": REDIRECT_URI}


def get_error(response):
    return response.status_code, response.json()["code"]


def list_event_ids(client, **params):
    return [event["id"] for event in client.get("/events", params=params).json()["items"]]


def test_emailed_code_signs_in(client):
    assert client.get("/me").json()["email"] == EMAIL


def test_used_code_is_refused(client, guest, sent_emails):
    body = {"email": EMAIL, "code": parse_code_email(sent_emails[-1]).code}

    assert get_error(guest.post("/auth/verify", json=body)) == (422, "invalid_code")


@pytest.mark.parametrize(("password", "expected_status"), [("front row", 200), ("back row", 401)])
def test_only_the_right_password_signs_in(sign_up, guest, password, expected_status):
    sign_up(EMAIL, password="front row")

    assert (
        guest.post("/auth/password", json={"email": EMAIL, "password": password}).status_code
        == expected_status
    )


def test_segments_split_upcoming_from_past(guest, live_concert, past_concert):
    assert list_event_ids(guest, segment="upcoming") == [str(live_concert.id)]
    assert list_event_ids(guest, segment="past") == [str(past_concert.id)]


def test_search_finds_an_event_by_title(guest, live_concert):
    assert str(live_concert.id) in list_event_ids(guest, q=live_concert.title.upper())


@pytest.mark.parametrize(("radius_km", "expected_count"), [(10, 0), (25, 1)])
def test_nearby_events_are_within_the_radius(guest, live_concert, radius_km, expected_count):
    lat, lng = offset_position(live_concert.venue, 20_000)

    assert len(list_event_ids(guest, lat=lat, lng=lng, radiusKm=radius_km)) == expected_count


def test_proposed_event_is_pending_and_unlisted(client, guest, build_event_body):
    event = client.post("/events", json=build_event_body()).json()

    assert event["status"] == "pending"
    assert event["id"] not in list_event_ids(guest)


def test_guest_cannot_check_in(guest, check_in):
    assert get_error(check_in(guest)) == (401, "unauthorized")


def test_checkin_earns_10_points(client, check_in):
    assert check_in(client).status_code == 201
    assert client.get("/me").json()["points"] == 10


def test_second_checkin_is_a_conflict(client, check_in):
    check_in(client)

    assert get_error(check_in(client)) == (409, "already_checked_in")


def test_distant_checkin_is_refused(client, check_in):
    assert get_error(check_in(client, distance_m=2_000)) == (422, "outside_geofence")


def test_matching_photo_is_tagged_and_checks_in(client, live_concert):
    upload_photo(client, live_concert)

    assert [item["eventId"] for item in client.get("/media").json()["items"]] == [
        str(live_concert.id)
    ]
    assert client.get("/me").json()["checkinCount"] == 1


def test_unmatched_photo_cannot_be_shared(client):
    assert patch_item(client, upload_photo(client), visibility="public").status_code == 422


def test_unsupported_file_is_refused(client):
    assert get_error(post_media(client, b"not a photo")) == (422, "unsupported_media_type")


def test_three_reports_hide_an_item(client, sign_up, live_concert):
    item = share_photo(client, live_concert)

    for index in range(3):
        sign_up(f"fan{index}@example.com").post(
            f"/media/{item['id']}/report", json={"reason": "Spam"}
        )

    assert client.get("/media").json()["items"][0]["visibility"] == "hidden"


def test_artist_ranking_counts_checkins(client, check_in, artist, run_async, context):
    check_in(client)
    run_async(refresh_artist_ranking, context)

    [row] = client.get("/leaderboards/artists").json()["items"]

    assert (row["rank"], row["checkinCount"], row["artist"]["id"]) == (1, 1, str(artist.id))


def test_equal_fan_scores_share_a_rank(client, sign_up, check_in, artist):
    check_in(client)
    check_in(sign_up("sasha@example.com"))

    fans = client.get("/leaderboards/fans", params={"artistId": str(artist.id)}).json()["items"]

    assert [(fan["rank"], fan["points"]) for fan in fans] == [(1, 10), (1, 10)]


def test_spotify_links(client, spotify_link_body):
    assert client.post("/spotify/link", json=spotify_link_body).json()["state"] == "linked"


def test_spotify_unlinks(client, spotify_link_body):
    client.post("/spotify/link", json=spotify_link_body)

    client.delete("/spotify/link")

    assert client.get("/me").json()["spotifyLinked"] is False


def test_deleted_account_is_signed_out(client):
    client.delete("/me")

    assert get_error(client.get("/me")) == (401, "unauthorized")
