from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_

from houselights.events.models import Artist, Event
from houselights.events.queries import Viewer, build_artist_visibility_filter
from houselights.favorites.models import Follow, SavedEvent


def build_saved_filter(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    """Match the `event` rows that the member saved."""
    return (
        exists()
        .where(SavedEvent.user_id == user_id, SavedEvent.event_id == Event.id)
        .correlate(Event)
    )


def build_followed_filter(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    """Match the `artist` rows that the member follows."""
    return (
        exists().where(Follow.user_id == user_id, Follow.artist_id == Artist.id).correlate(Artist)
    )


def build_artist_access_filter(viewer: Viewer | None) -> ColumnElement[bool]:
    """Match visible artists and followed ones, which a Spotify sync can create without events."""
    is_visible = build_artist_visibility_filter(viewer)
    return is_visible if viewer is None else or_(is_visible, build_followed_filter(viewer.id))
