from houselights.adapters.spotify.client import SpotifyClient
from houselights.adapters.spotify.errors import (
    SpotifyError,
    SpotifyForbiddenError,
    SpotifyInvalidGrantError,
    SpotifyRateLimitError,
    SpotifyUnauthorizedError,
)
from houselights.adapters.spotify.responses import SpotifyArtist, SpotifyTokens

__all__ = [
    "SpotifyArtist",
    "SpotifyClient",
    "SpotifyError",
    "SpotifyForbiddenError",
    "SpotifyInvalidGrantError",
    "SpotifyRateLimitError",
    "SpotifyTokens",
    "SpotifyUnauthorizedError",
]
