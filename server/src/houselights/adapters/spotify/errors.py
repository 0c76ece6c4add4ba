class SpotifyError(Exception):
    """A request failed. Raised directly for timeouts, 5xx responses and malformed bodies."""


class SpotifyInvalidGrantError(SpotifyError):
    """The authorization code or refresh token is expired, revoked or already used."""


class SpotifyUnauthorizedError(SpotifyError):
    """HTTP 401: the access token is expired or revoked."""


class SpotifyForbiddenError(SpotifyError):
    """HTTP 403: the account is not on the application's allowlist, or a scope is missing."""


class SpotifyRateLimitError(SpotifyError):
    """HTTP 429: the rate limit or the quota is exceeded. Both apply to the whole application."""

    def __init__(self, retry_after_s: int) -> None:
        super().__init__(f"Spotify returned HTTP 429 with retry_after_s={retry_after_s}")
        self.retry_after_s = retry_after_s
