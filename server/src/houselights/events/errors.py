from houselights.core.errors import ApiError, NotFoundError


class EventNotFoundError(NotFoundError):
    message = "We couldn't find that event. It may have been removed."


class ArtistNotFoundError(NotFoundError):
    message = "We couldn't find that artist."


class VenueNotFoundError(NotFoundError):
    message = "We couldn't find that venue."


class InvalidScheduleError(ApiError):
    status_code = 422
    code = "invalid_schedule"
    message = "Check the start and end times."
