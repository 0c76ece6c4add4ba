"""A member's data as one ZIP archive, streamed with constant memory per file."""

import re
from collections.abc import AsyncIterator, Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from stat import S_IFREG
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from anyio import from_thread
from pydantic import Field, TypeAdapter
from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession
from stream_zip import ZIP_AUTO, MemberFile, stream_zip

from houselights.accounts import service as accounts_service
from houselights.accounts.schemas import UserResponse
from houselights.adapters.storage import ObjectNotFoundError, Storage
from houselights.catalogue.export import build_catalogue_files
from houselights.core.rate_limits import RateLimit, enforce_rate_limit
from houselights.core.schemas import Schema
from houselights.events.models import Artist, Event
from houselights.favorites.models import Follow, SavedEvent
from houselights.media.files import MediaVariant, build_storage_key
from houselights.media.models import MediaItem, MediaKind, MediaVisibility

EXPORT_LIMIT = RateLimit("export", max_hits=10, window=timedelta(hours=1))
ARCHIVE_CHUNK_BYTES = 1024 * 1024
FILE_MODE = S_IFREG | 0o644
MAX_DIRECTORY_TITLE_LENGTH = 60

# Everything that Windows, macOS or Linux reserves in a file name.
_RESERVED_CHARACTERS = re.compile(r'[\\/:*?"<>|\x00-\x1f]')


class ExportedSavedEvent(Schema):
    id: UUID
    title: str
    starts_at: datetime


class ExportedAccount(Schema):
    user: UserResponse
    followed_artists: list[str]
    saved_events: list[ExportedSavedEvent]


class ExportedMediaItem(Schema):
    path: str
    event_id: UUID | None
    kind: MediaKind
    visibility: MediaVisibility
    taken_at: datetime | None
    lat: float | None
    lng: float | None
    size_bytes: int
    storage_id: UUID = Field(exclude=True)


@dataclass(frozen=True)
class ExportManifest:
    """All that the archive needs from the database, so that streaming holds no connection."""

    documents: dict[str, bytes]
    media_items: list[ExportedMediaItem]
    created_at: datetime


_MEDIA_ITEMS_ADAPTER = TypeAdapter(list[ExportedMediaItem])


def build_media_path(row: Row[Any]) -> str:
    directory_name = "Unmatched"
    if row.event_id is not None:
        local_date = row.starts_at.astimezone(ZoneInfo(row.time_zone)).date()
        title = _RESERVED_CHARACTERS.sub("_", row.title)[:MAX_DIRECTORY_TITLE_LENGTH]
        directory_name = f"{local_date} {title}".rstrip(". ")
    return f"media/{directory_name}/{row.id}.{row.file_extension}"


async def list_media_items(db_session: AsyncSession, user_id: UUID) -> list[ExportedMediaItem]:
    rows = await db_session.execute(
        select(MediaItem.__table__, Event.title, Event.starts_at, Event.time_zone)
        .outerjoin(Event, Event.id == MediaItem.event_id)
        .where(MediaItem.user_id == user_id)
        .order_by(MediaItem.sort_time, MediaItem.id)
    )
    return [
        ExportedMediaItem.model_validate({**row._asdict(), "path": build_media_path(row)})
        for row in rows
    ]


async def describe_account(db_session: AsyncSession, user_id: UUID) -> ExportedAccount:
    user = await accounts_service.get_user(db_session, user_id)
    artist_names = await db_session.scalars(
        select(Artist.name).join(Follow).where(Follow.user_id == user_id).order_by(Artist.name)
    )
    saved_events = await db_session.execute(
        select(Event.id, Event.title, Event.starts_at)
        .join(SavedEvent)
        .where(SavedEvent.user_id == user_id)
        .order_by(Event.starts_at)
    )
    return ExportedAccount(
        user=UserResponse.model_validate(user),
        followed_artists=list(artist_names),
        saved_events=[ExportedSavedEvent.model_validate(row) for row in saved_events],
    )


async def build_manifest(db_session: AsyncSession, user_id: UUID, now: datetime) -> ExportManifest:
    await enforce_rate_limit(db_session, EXPORT_LIMIT, user_id, now)
    account = await describe_account(db_session, user_id)
    media_items = await list_media_items(db_session, user_id)
    documents = {
        **await build_catalogue_files(db_session, user_id),
        "account.json": account.model_dump_json(by_alias=True, indent=2).encode(),
        "media.json": _MEDIA_ITEMS_ADAPTER.dump_json(media_items, by_alias=True, indent=2),
    }
    return ExportManifest(documents, media_items, now)


def read_chunks(chunks: AsyncIterator[bytes]) -> Iterator[bytes]:
    async def read_chunk() -> bytes | None:
        return await anext(chunks, None)

    while (chunk := from_thread.run(read_chunk)) is not None:
        yield chunk


def iterate_archive_members(manifest: ExportManifest, storage: Storage) -> Iterator[MemberFile]:
    for path, content in manifest.documents.items():
        yield path, manifest.created_at, FILE_MODE, ZIP_AUTO(len(content)), [content]
    for item in manifest.media_items:
        key = build_storage_key(item.storage_id, MediaVariant.ORIGINAL)
        try:
            chunks = from_thread.run(storage.open_range, key)
        except ObjectNotFoundError:
            # The member deleted the item after the export had started.
            continue
        # Photos and videos are compressed already.
        method = ZIP_AUTO(item.size_bytes, level=0)
        yield item.path, manifest.created_at, FILE_MODE, method, read_chunks(chunks)


def stream_archive(manifest: ExportManifest, storage: Storage) -> Iterable[bytes]:
    """Iterate the result in an AnyIO worker thread, as `StreamingResponse` does.

    `async_stream_zip` would block asyncio's default executor, which the storage also needs, so a
    few concurrent exports would deadlock.
    """
    return stream_zip(iterate_archive_members(manifest, storage), chunk_size=ARCHIVE_CHUNK_BYTES)
