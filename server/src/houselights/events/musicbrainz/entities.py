"""Creates and updates the artists and venues of imported events."""

from collections.abc import Collection
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.bulk import build_any_filter
from houselights.events import artist_service, venue_service
from houselights.events.artist_service import ArtistDraft
from houselights.events.models import Artist, Venue
from houselights.events.musicbrainz.dump import DumpArtist
from houselights.events.venue_service import VenueDraft


async def upsert_artists(
    db_session: AsyncSession, dump_artists: Collection[DumpArtist]
) -> dict[UUID | None, UUID]:
    """Return the artist ID for each MusicBrainz ID."""
    drafts: dict[UUID | None, ArtistDraft] = {
        artist.id: ArtistDraft(artist.name, artist.disambiguation or None, musicbrainz_id=artist.id)
        for artist in dump_artists
    }
    known_artists = await db_session.scalars(
        select(Artist).where(build_any_filter(Artist.musicbrainz_id, drafts))
    )
    artist_ids = {}
    for artist in known_artists.all():
        draft = drafts.pop(artist.musicbrainz_id)
        artist_ids[artist.musicbrainz_id] = artist.id
        is_changed = (artist.name, artist.disambiguation) != (draft.name, draft.disambiguation)
        if is_changed and not artist.is_moderator_edited:
            await artist_service.update_artist(db_session, artist.id, draft)

    artist_ids |= await link_artists_by_name(db_session, drafts.values())
    new_drafts = [draft for draft in drafts.values() if draft.musicbrainz_id not in artist_ids]
    new_ids = await artist_service.create_artists(db_session, new_drafts)
    for draft, artist_id in zip(new_drafts, new_ids, strict=True):
        artist_ids[draft.musicbrainz_id] = artist_id
    return artist_ids


async def link_artists_by_name(
    db_session: AsyncSession, drafts: Collection[ArtistDraft]
) -> dict[UUID | None, UUID]:
    """Give the MusicBrainz ID to an artist from another source whose name is unambiguous.

    A disambiguation means that namesakes exist, so such an artist is never linked by name.
    """
    unambiguous_drafts = [draft for draft in drafts if draft.disambiguation is None]
    namesakes_by_name = await artist_service.find_artists_by_name(
        db_session, [draft.name for draft in unambiguous_drafts]
    )
    artist_ids = {}
    for draft in unambiguous_drafts:
        artist = artist_service.choose_artist(draft.name, namesakes_by_name[draft.name])
        if artist is not None and artist.musicbrainz_id is None:
            artist.musicbrainz_id = draft.musicbrainz_id
            artist_ids[draft.musicbrainz_id] = artist.id
    await db_session.flush()
    return artist_ids


async def upsert_venues(
    db_session: AsyncSession, venue_drafts: Collection[VenueDraft]
) -> dict[UUID | None, UUID]:
    """Return the venue ID for each MusicBrainz ID."""
    drafts = {draft.musicbrainz_id: draft for draft in venue_drafts}
    known_venues = await db_session.scalars(
        select(Venue).where(build_any_filter(Venue.musicbrainz_id, drafts))
    )
    venue_ids = {}
    for venue in known_venues.all():
        draft = drafts.pop(venue.musicbrainz_id)
        venue_ids[venue.musicbrainz_id] = venue.id
        is_changed = any(getattr(venue, name) != value for name, value in asdict(draft).items())
        if is_changed and not venue.is_moderator_edited:
            await venue_service.update_venue(db_session, venue.id, draft)

    other_ids = await venue_service.find_or_create_public_venues(db_session, list(drafts.values()))
    return venue_ids | {draft.musicbrainz_id: venue_id for draft, venue_id in other_ids.items()}
