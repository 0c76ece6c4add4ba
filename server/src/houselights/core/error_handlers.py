"""Translates every exception into a `{code, message}` response."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from houselights.core.database import DatabaseConnectionError
from houselights.core.deadlock_retry import should_retry_request
from houselights.core.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
)

# Connection failure, transaction rollback, insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = structlog.get_logger()


def build_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    return JSONResponse(
        {"code": error.code, "message": error.message},
        status_code=status_code or error.status_code,
        headers=error.headers,
    )


def describe_validation_error(error: RequestValidationError) -> str:
    first_error = error.errors()[0]
    if first_error["type"] == "json_invalid":
        return "body: invalid JSON"
    source, *field_path = first_error["loc"]
    field_name = ".".join(str(part) for part in field_path) or source
    return f"{field_name}: {first_error['msg'].removeprefix('Value error, ')}"


def is_transient_error(error: DBAPIError) -> bool:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)


def register_error_handlers(application: FastAPI) -> None:
    @application.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @application.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(InvalidRequestError(describe_validation_error(error)))

    @application.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == NotFoundError.status_code:
            return build_error_response(NotFoundError())
        if error.status_code == RequestTooLargeError.status_code:
            return build_error_response(RequestTooLargeError())
        api_error = InvalidRequestError(error.detail, dict(error.headers or {}))
        # The framework answers 400 for a body that it cannot parse; the API uses 422 for bad input.
        return build_error_response(
            api_error, None if error.status_code == 400 else error.status_code
        )

    @application.exception_handler(DatabaseConnectionError)
    @application.exception_handler(PoolTimeoutError)
    @application.exception_handler(ConnectionError)
    async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("dependency_unavailable", error=str(error))
        return build_error_response(ServiceUnavailableError())

    @application.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
        if not is_transient_error(error) or should_retry_request(request.scope, error):
            raise error
        return await handle_outage(request, error)

    @application.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and the server logs it.
        return build_error_response(InternalError())
