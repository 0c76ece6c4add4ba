import pytest


@pytest.fixture
def build_event_body(artist, venue, live_concert):
    """Return a request for a concert in Berlin on 1 July 2026, from 20:00 to 23:00.

    `live_concert` makes the artist and the venue public. Keyword arguments replace JSON fields.
    """

    def build(**fields):
        return {
            "type": "concert",
            "artists": [{"id": str(artist.id)}],
            "venue": {"id": str(venue.id)},
            "startDate": "2026-07-01",
            "startTime": "20:00",
            "endTime": "23:00",
        } | fields

    return build


@pytest.fixture
def propose_event(build_event_body):
    """`propose_event(member, **fields)` returns the response."""
    return lambda member, **fields: member.client.post("/events", json=build_event_body(**fields))


@pytest.fixture
def moderate(moderator_client):
    """`moderate("events", event_id, "approve", **body)` posts as a moderator."""

    def post(*path_segments, **body):
        path = "/".join(map(str, path_segments))
        return moderator_client.post(f"/moderation/{path}", json=body or None)

    return post


@pytest.fixture
def list_queue(moderator_client):
    def get_items(name, **params):
        response = moderator_client.get(f"/moderation/{name}", params=params)
        return response.raise_for_status().json()["items"]

    return get_items


@pytest.fixture
def report_media(create_member):
    """Report the item once from each of `report_count` new members. Return the last report's ID."""

    def report(media_id, report_count=1):
        for _ in range(report_count):
            client = create_member().client
            response = client.post(f"/media/{media_id}/report", json={"reason": "Spam"})
        return response.raise_for_status().json()["id"]

    return report
