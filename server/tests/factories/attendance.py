import pytest


def post_private_event(client, **fields):
    body = {"date": "2019-05-12", "artistNames": ["Juno Park"]} | fields
    return client.post("/private-events", json=body)


@pytest.fixture
def create_private_event(member_client):
    """Return the member's new private event. Keyword arguments are fields of the request."""

    def create(**fields):
        response = post_private_event(member_client, **fields)
        assert response.status_code == 201, response.text
        return response.json()

    return create
