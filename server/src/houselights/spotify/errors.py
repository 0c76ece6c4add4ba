from houselights.core.errors import ApiError


class SpotifyNotConfiguredError(ApiError):
    status_code = 409
    code = "spotify_not_configured"
    message = "Spotify isn't available on this Houselights server."


class SpotifyAuthorizationFailedError(ApiError):
    status_code = 422
    code = "spotify_authorization_failed"
    message = "Spotify didn't accept that sign-in. Try linking again."


class SpotifyUnreachableError(ApiError):
    status_code = 503
    code = "spotify_unreachable"
    message = "Spotify isn't responding. Try again in a few minutes."
