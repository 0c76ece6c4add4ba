from houselights.core.errors import ApiError


class EventNotStartedError(ApiError):
    status_code = 422
    code = "event_not_started"
    message = "This show hasn't happened yet. Add it to your Catalogue once you've been."


class AttendanceNotAllowedError(ApiError):
    status_code = 422
    code = "attendance_not_allowed"
    message = "This show was cancelled, so it can't be added to your Catalogue."


class PrivateEventAttendanceError(ApiError):
    status_code = 409
    code = "private_event_attendance"
    message = "This is your own private show. Delete it to take it out of your Catalogue."


class UnknownActError(ApiError):
    status_code = 422
    code = "unknown_act"
    message = "The line-up has changed. Open the show again and choose the acts you saw."
