from collections import defaultdict
from typing import Any, ClassVar

from pydantic import Field, JsonValue

from houselights.core.schemas import Schema

_error_codes: set[str] = set()


class ApiError(Exception):
    """An error that the API answers as `{code, message}`. The app shows `message` as it is."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str

    def __init_subclass__(cls) -> None:
        _error_codes.add(cls.code)

    def __init__(self, message: str | None = None, headers: dict[str, str] | None = None) -> None:
        self.message = message or self.message
        self.headers = headers
        super().__init__(self.message)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "Sign in to continue."


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = "Your account can't do that."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "We couldn't find that. It may have been removed."


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"
    message = "That's too large to send."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = "Check what you entered and try again."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many tries. Wait a few minutes and try again."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again in a moment."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "Houselights is busy right now. Try again in a moment."


def _add_error_codes(schema: dict[str, JsonValue]) -> None:
    schema["enum"] = [*sorted(_error_codes)]


class ErrorResponse(Schema):
    code: str = Field(json_schema_extra=_add_error_codes)
    message: str


def document_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, which lists its error codes in OpenAPI."""
    codes_by_status: defaultdict[int, list[str]] = defaultdict(list)
    for error_type in error_types:
        codes_by_status[error_type.status_code].append(f"`{error_type.code}`")
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
