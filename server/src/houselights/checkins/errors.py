from houselights.core.errors import ApiError


class AlreadyCheckedInError(ApiError):
    status_code = 409
    code = "already_checked_in"
    message = "Already checked in"


class OutsideGeofenceError(ApiError):
    status_code = 422
    code = "outside_geofence"
    message = "You need to be at the venue during the event"


class FutureCaptureTimeError(ApiError):
    status_code = 422
    code = "future_capture_time"
    message = "Your phone's clock is ahead. Set the date and time to automatic, then try again."


class MockedPositionError(ApiError):
    status_code = 422
    code = "mocked_position"
    message = "Your phone is using a simulated location. Turn that off, then try again."


class ImpossibleTravelError(ApiError):
    status_code = 422
    code = "impossible_travel"
    message = (
        "You checked in too far from here at about the same time. "
        "If that was a mistake, remove that check-in and try again."
    )


class CheckInClosedError(ApiError):
    status_code = 422
    code = "checkin_closed"
    message = "This show isn't open for check-ins."


class EventCancelledError(ApiError):
    status_code = 422
    code = "event_cancelled"
    message = "This show was cancelled, so you can't check in."


class CheckInRevokedError(ApiError):
    status_code = 422
    code = "checkin_revoked"
    message = "A moderator removed your check-in for this show, so you can't check in again."
