from datetime import datetime
from typing import Annotated

from pydantic import Field

from houselights.core.schemas import InputText, Schema
from houselights.spotify.models import SpotifyLinkState


class SpotifyLinkRequest(Schema):
    code: Annotated[InputText, Field(min_length=1, max_length=2048)]
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    redirect_uri: Annotated[InputText, Field(min_length=1, max_length=2048)]


class SpotifyLinkStatus(Schema):
    state: SpotifyLinkState
    client_id: str | None = Field(description="Null when the server has no Spotify client ID.")
    last_synced_at: datetime | None = None
    artist_count: int = Field(default=0, description="The artists in the last successful sync.")
