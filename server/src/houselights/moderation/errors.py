from houselights.core.errors import ApiError, NotFoundError


class MemberNotFoundError(NotFoundError):
    message = "We couldn't find that member."


class InvalidEventError(ApiError):
    status_code = 422
    code = "invalid_event"
    message = "Check the event's details and try again."


class OwnMediaReportError(ApiError):
    status_code = 422
    code = "own_media_report"
    message = "This is your own photo or video. Unshare it from your gallery instead."


class AlreadyReportedError(ApiError):
    status_code = 409
    code = "already_reported"
    message = "You've already reported this. Thanks for letting us know."


class AlreadyReviewedError(ApiError):
    status_code = 409
    code = "already_reviewed"
    message = "This has already been reviewed."


class EventStatusConflictError(ApiError):
    status_code = 409
    code = "event_status_conflict"
    message = "This event has changed since you opened it. Refresh and check it again."


class ModeratorSuspensionError(ApiError):
    status_code = 409
    code = "moderator_suspension"
    message = "A moderator can't be suspended. Ask the operator to change their role first."
