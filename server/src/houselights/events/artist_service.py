from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID, uuid4

from sqlalchemy import Select, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.bulk import build_any_filter, insert_rows
from houselights.core.text import normalize_name
from houselights.events.models import Artist


@dataclass(frozen=True)
class ArtistDraft:
    name: str
    disambiguation: str | None = None
    musicbrainz_id: UUID | None = None
    spotify_id: str | None = None
    image_url: str | None = None


async def create_artists(db_session: AsyncSession, drafts: Sequence[ArtistDraft]) -> list[UUID]:
    """Insert artists, which stay non-public until they have a published event."""
    values = [
        {**asdict(draft), "id": uuid4(), "search_name": normalize_name(draft.name)}
        for draft in drafts
    ]
    await insert_rows(db_session, Artist, values)
    return [row["id"] for row in values]


async def update_artist(db_session: AsyncSession, artist_id: UUID, draft: ArtistDraft) -> None:
    """Set the name and disambiguation."""
    await db_session.execute(
        update(Artist)
        .where(Artist.id == artist_id)
        .values(
            name=draft.name,
            search_name=normalize_name(draft.name),
            disambiguation=draft.disambiguation,
        )
    )


async def find_artists_by_name(
    db_session: AsyncSession, names: Iterable[str]
) -> dict[str, list[Artist]]:
    """Return, for each name, the artists with the same normalised name, public ones first."""
    search_names = {name: normalize_name(name) for name in names}
    artists = await db_session.scalars(
        select(Artist)
        .where(build_any_filter(Artist.search_name, set(search_names.values())))
        .order_by(Artist.is_public.desc(), Artist.id)
        .execution_options(populate_existing=True)
    )
    artists_by_search_name = defaultdict(list)
    for artist in artists:
        artists_by_search_name[artist.search_name].append(artist)
    return {name: artists_by_search_name[key] for name, key in search_names.items()}


def choose_artist(name: str, candidates: Sequence[Artist]) -> Artist | None:
    """Choose the artist that a bare `name` denotes, or None if a new one is needed.

    Among namesakes, only one without a disambiguation or MusicBrainz ID is chosen, so that a
    show is never credited to the wrong one. A non-public artist needs the exact spelling, because
    another member typed it.
    """
    public_artists = [artist for artist in candidates if artist.is_public]
    if len(public_artists) == 1:
        return public_artists[0]
    for artist in candidates:
        is_identified = artist.musicbrainz_id is not None or artist.disambiguation is not None
        if not is_identified and (artist.is_public or artist.name == name):
            return artist
    return None


async def find_or_create_artists(
    db_session: AsyncSession, names: Collection[str]
) -> dict[str, UUID]:
    """Return an artist ID for each name. Spellings of one new name create one artist."""
    artist_ids = {}
    new_names_by_search_name = defaultdict(list)
    for name, candidates in (await find_artists_by_name(db_session, names)).items():
        artist = choose_artist(name, candidates)
        if artist is None:
            new_names_by_search_name[normalize_name(name)].append(name)
        else:
            artist_ids[name] = artist.id

    spelling_groups = list(new_names_by_search_name.values())
    new_ids = await create_artists(db_session, [ArtistDraft(group[0]) for group in spelling_groups])
    for group, artist_id in zip(spelling_groups, new_ids, strict=True):
        artist_ids.update(dict.fromkeys(group, artist_id))
    return artist_ids


async def get_artist_ids_by_spotify_id(
    db_session: AsyncSession, spotify_ids: Collection[str]
) -> dict[str | None, UUID]:
    rows = await db_session.execute(
        select(Artist.spotify_id, Artist.id).where(build_any_filter(Artist.spotify_id, spotify_ids))
    )
    return dict(rows.tuples().all())


async def find_or_create_spotify_artists(
    db_session: AsyncSession, names_by_spotify_id: Mapping[str, str]
) -> list[UUID]:
    """Return an artist per Spotify ID: the linked one, an unambiguous namesake or a new one."""
    known_ids = await get_artist_ids_by_spotify_id(db_session, names_by_spotify_id)
    new_names = {key: name for key, name in names_by_spotify_id.items() if key not in known_ids}
    candidates_by_name = await find_artists_by_name(db_session, new_names.values())

    new_values = []
    for spotify_id, name in sorted(new_names.items()):
        artist = choose_artist(name, candidates_by_name[name])
        if artist is not None and artist.spotify_id is None:
            artist.spotify_id = spotify_id
        else:
            search_name = normalize_name(name)
            new_values.append({"name": name, "search_name": search_name, "spotify_id": spotify_id})
    await db_session.flush()
    if new_values:
        # Another member's concurrent sync can create the same artist.
        await db_session.execute(insert(Artist).on_conflict_do_nothing(), new_values)
    return list((await get_artist_ids_by_spotify_id(db_session, names_by_spotify_id)).values())


async def set_artist_cover(
    db_session: AsyncSession, artist_id: UUID, media_id: UUID | None, color: str | None
) -> None:
    await db_session.execute(
        update(Artist)
        .where(Artist.id == artist_id, Artist.cover_media_id.is_distinct_from(media_id))
        .values(cover_media_id=media_id, cover_color=color)
    )


async def replace_trend_scores(
    db_session: AsyncSession, scores: Select[tuple[UUID, float]]
) -> None:
    """Store the rows of (artist_id, score) that `scores` selects, and 0 for every other artist."""
    new_scores = scores.subquery()
    artist_id_column, score_column = new_scores.c
    new_score = func.coalesce(score_column, 0)
    changes = (
        select(Artist.id, new_score.label("score"))
        .outerjoin(new_scores, artist_id_column == Artist.id)
        .where(Artist.trend_score != new_score)
        # Never waiting rules out a deadlock. The next run updates a skipped artist.
        .with_for_update(key_share=True, of=Artist, skip_locked=True)
        .subquery()
    )
    await db_session.execute(
        update(Artist)
        .where(Artist.id == changes.c.id)
        .values(trend_score=changes.c.score)
        .execution_options(synchronize_session=False)
    )
