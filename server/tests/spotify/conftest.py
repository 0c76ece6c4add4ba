import pytest
from sqlalchemy import select

from houselights.events.models import Artist
from houselights.favorites.models import Follow


@pytest.fixture
def get_follows(execute_sql):
    """Return the member's follows as {artist name: source}."""

    def get(member):
        rows = execute_sql(
            select(Artist.name, Follow.source).join(Follow).where(Follow.user_id == member.id)
        )
        return {row.name: row.source for row in rows}

    return get


@pytest.fixture
def linked_member(member, fake_spotify, link_spotify):
    fake_spotify.account.followed_artists = ["Juno Park", "Glass Harbour"]
    link_spotify(member).raise_for_status()
    fake_spotify.request_paths.clear()
    return member
