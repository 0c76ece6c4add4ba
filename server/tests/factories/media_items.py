from datetime import timedelta
from itertools import count

import pytest

from tests.factories.media_files import build_jpeg

# A distinct ImageUniqueID tag gives each photo its own checksum.
_photo_counter = count()


def post_media(client, content, **fields):
    """Send `content` to POST /media. Keyword arguments are camelCase form fields."""
    data = {name: str(value) for name, value in fields.items()}
    return client.post("/media", files={"file": ("upload", content)}, data=data)


def build_event_photo(event, taken_at=None):
    """Return a unique JPEG taken at the event's venue, by default 30 minutes after its start."""
    return build_unique_photo(
        taken_at or event.starts_at + timedelta(minutes=30), (event.venue.lat, event.venue.lng)
    )


def build_unique_photo(taken_at=None, position=None):
    image_unique_id_tag = 0xA420
    return build_jpeg(
        taken_at, position, photo_tags={image_unique_id_tag: str(next(_photo_counter))}
    )


def upload_photo(client, event=None, taken_at=None):
    """Upload a photo that matches `event`, or one without a position. Return the item's JSON."""
    content = build_event_photo(event, taken_at) if event else build_unique_photo(taken_at)
    response = post_media(client, content)
    assert response.status_code == 201, response.text
    return response.json()


def patch_item(client, item, **changes):
    return client.patch(f"/media/{item['id']}", json=changes)


def share_item(client, item):
    response = patch_item(client, item, visibility="public")
    assert response.status_code == 200, response.text
    return response.json()


def share_photo(client, event, taken_at=None):
    """Upload a photo that matches `event`, which checks the member in, and share it."""
    return share_item(client, upload_photo(client, event, taken_at))


@pytest.fixture
def list_stored_files(context):
    directory = context.settings.media_directory
    return lambda: sorted(path for path in directory.rglob("*") if path.is_file())
