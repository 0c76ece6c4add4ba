from pathlib import Path

import pytest

HISTORY_DIRECTORY = Path(__file__).parents[1] / "catalogue" / "histories"


def read_history_file(file_name):
    return (HISTORY_DIRECTORY / file_name).read_bytes()


def preview_history(client, content, **options):
    return client.post("/history-imports", files={"file": ("shows.csv", content)}, data=options)


def commit_history(client, content, **options):
    files = {"file": ("shows.csv", content)}
    return client.post("/history-imports/commit", files=files, data=options)


def list_entries(client, **params):
    response = client.get("/catalogue", params=params)
    assert response.status_code == 200, response.text
    return response.json()["items"]


def list_titles(client, **params):
    return [entry["event"]["title"] for entry in list_entries(client, **params)]


@pytest.fixture
def import_rows(member_client):
    """Import rows of `date,artists,venue,city,note` for the member and return the import's ID."""

    def commit(*rows):
        response = commit_history(member_client, "\n".join(["date,artists,venue,city,note", *rows]))
        assert response.status_code == 200, response.text
        return response.json()["id"]

    return commit
