"""The fields of Spotify's responses that the client reads."""

from pydantic import BaseModel, Field


class SpotifyTokens(BaseModel):
    access_token: str = Field(repr=False)
    refresh_token: str = Field(repr=False)


class RefreshResponse(BaseModel):
    access_token: str = Field(repr=False)
    refresh_token: str | None = Field(default=None, repr=False)


class TokenErrorResponse(BaseModel):
    error: str


class SpotifyArtist(BaseModel):
    id: str
    name: str


class ArtistPage(BaseModel):
    items: list[SpotifyArtist | None]
    next: str | None
    total: int


class Cursors(BaseModel):
    after: str | None = None


class FollowedArtistPage(ArtistPage):
    cursors: Cursors | None = None


class FollowedArtistsResponse(BaseModel):
    artists: FollowedArtistPage
