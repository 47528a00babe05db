"""Error codes, and the handlers that give every error response the same body."""

import logging
from collections.abc import Mapping
from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from purrtide_server.database.engine import OUTAGE_ERRORS
from purrtide_server.schemas import ResponseSchema

logger = logging.getLogger(__name__)

MAX_FIELD_NAME_LENGTH = 32
OUTAGE_RETRY_SECONDS = 5


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    LINK_CODE_WRONG = "linkCodeWrong"
    LINK_CODE_EXPIRED = "linkCodeExpired"
    LINK_CODE_USED = "linkCodeUsed"
    CURSOR_AHEAD = "cursorAhead"
    DEVICE_LIMIT_REACHED = "deviceLimitReached"
    RECORD_LIMIT_REACHED = "recordLimitReached"
    DEVICE_UNLINKED = "deviceUnlinked"
    CLOUD_COPY_DELETED = "cloudCopyDeleted"
    BODY_TOO_LARGE = "bodyTooLarge"
    TOO_MANY_ATTEMPTS = "tooManyAttempts"
    DATABASE_UNAVAILABLE = "databaseUnavailable"


STATUS_BY_CODE = {
    ErrorCode.LINK_CODE_WRONG: 400,
    ErrorCode.LINK_CODE_EXPIRED: 400,
    ErrorCode.LINK_CODE_USED: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.CURSOR_AHEAD: 409,
    ErrorCode.DEVICE_LIMIT_REACHED: 409,
    ErrorCode.RECORD_LIMIT_REACHED: 409,
    ErrorCode.DEVICE_UNLINKED: 410,
    ErrorCode.CLOUD_COPY_DELETED: 410,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
}


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was rejected."},
    503: {"model": ErrorResponse, "description": "The database is unavailable."},
}


class ApiError(HTTPException):
    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(STATUS_BY_CODE[code], message, headers)
        self.code = code


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        return create_error_response(error)
    routing_codes = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}
    code = routing_codes.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return create_error_response(ApiError(code, error.detail, error.headers))


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Names the first invalid field. FastAPI's default handler would echo the input values."""
    first_error = error.errors()[0]
    location = ".".join(str(part)[:MAX_FIELD_NAME_LENGTH] for part in first_error["loc"])
    message = f"{location}: {first_error['msg']}"
    return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))


async def handle_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", error)
    headers = {"Retry-After": str(OUTAGE_RETRY_SECONDS)}
    return create_error_response(
        ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.", headers)
    )


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_type in OUTAGE_ERRORS:
        app.exception_handler(error_type)(handle_outage)
