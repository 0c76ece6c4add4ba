from houselights.core.errors import ApiError, NotFoundError


class MediaNotFoundError(NotFoundError):
    message = "We couldn't find that photo or video. It may have been removed."


class MediaDeletedError(ApiError):
    status_code = 409
    code = "media_deleted"
    message = "You deleted this item earlier. Use Choose photos to add it again."


class QuotaExceededError(ApiError):
    status_code = 413
    code = "quota_exceeded"
    message = "Your gallery is full. Delete some photos or videos to make room."


class RangeNotSatisfiableError(ApiError):
    status_code = 416
    code = "range_not_satisfiable"
    message = "We couldn't load that part of the file. Try again."


class MediaUnmatchedError(ApiError):
    status_code = 422
    code = "media_unmatched"
    message = "Choose an event for this item before you share it."


class EventNotShareableError(ApiError):
    status_code = 422
    code = "event_not_shareable"
    message = "You can share only to an event that is published on Houselights."


class MediaHiddenError(ApiError):
    status_code = 422
    code = "media_hidden"
    message = "This item was hidden after reports, so it can't be shared."


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"
    message = "We can't store new photos or videos right now. Try again later."


SHARING_ERRORS = (MediaUnmatchedError, EventNotShareableError, MediaHiddenError)
