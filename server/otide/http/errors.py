"""Turns exceptions into `{code, message}` responses."""

from collections.abc import Mapping

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from otide.core.errors import DomainError, ErrorCode, RateLimitedError, ValidationFailedError
from otide.core.schema import Schema

MAX_REPORTED_FIELDS = 100

CODES_BY_STATUS = {
    400: [
        ErrorCode.CHANNEL_UNAVAILABLE,
        ErrorCode.CODE_ATTEMPTS_EXCEEDED,
        ErrorCode.CODE_EXPIRED,
        ErrorCode.CODE_INVALID,
    ],
    401: [ErrorCode.API_KEY_INVALID, ErrorCode.SESSION_EXPIRED, ErrorCode.SESSION_REVOKED],
    403: [ErrorCode.NOT_AUTHOR, ErrorCode.PICKUP_CARDS_NOT_ENABLED, ErrorCode.STORE_NOT_ENABLED],
    404: [ErrorCode.NOT_FOUND, ErrorCode.NUMBER_NOT_FOUND],
    405: [ErrorCode.METHOD_NOT_ALLOWED],
    409: [
        ErrorCode.CARD_ALREADY_REPLACED,
        ErrorCode.GUARDIAN_DUPLICATE,
        ErrorCode.GUARDIAN_LIMIT_REACHED,
        ErrorCode.GUARDIAN_STATUS_CONFLICT,
        ErrorCode.IDEMPOTENCY_CONFLICT,
        ErrorCode.PURCHASE_NOT_REFUNDABLE,
        ErrorCode.PUSH_UNAVAILABLE,
        ErrorCode.REQUEST_LIMIT_REACHED,
        ErrorCode.REQUEST_NOT_PENDING,
        ErrorCode.SERIAL_NUMBER_IN_USE,
    ],
    413: [ErrorCode.PAYLOAD_TOO_LARGE],
    422: [ErrorCode.VALIDATION_FAILED],
    429: [ErrorCode.RATE_LIMITED],
    500: [ErrorCode.INTERNAL_ERROR],
    502: [ErrorCode.DELIVERY_FAILED],
    503: [ErrorCode.SERVICE_UNAVAILABLE],
}
STATUS_BY_CODE = {code: status for status, codes in CODES_BY_STATUS.items() for code in codes}
FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}

logger = structlog.get_logger()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    # Present for validation_failed: the reason for each invalid field, by its dotted path.
    fields: dict[str, str] | None = None


def create_error_response(
    error: DomainError, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(
        code=error.code,
        message=error.message,
        fields=error.fields if isinstance(error, ValidationFailedError) else None,
    )
    response = JSONResponse(body.model_dump(exclude_none=True), STATUS_BY_CODE[error.code], headers)
    if isinstance(error, RateLimitedError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return create_error_response(error)

    @api.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first part of a location is "body", "query", "path" or "header".
        fields = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"]
            for detail in error.errors()[:MAX_REPORTED_FIELDS]
        }
        return create_error_response(ValidationFailedError(fields))

    @api.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code)
        if code is None:
            return create_error_response(ValidationFailedError({"body": error.detail}))
        return create_error_response(DomainError(code, error.detail), error.headers)

    @api.exception_handler(OSError)
    @api.exception_handler(asyncpg.PostgresError)
    @api.exception_handler(sqlalchemy_errors.TimeoutError)
    @api.exception_handler(sqlalchemy_errors.DBAPIError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        if isinstance(error, sqlalchemy_errors.DBAPIError) and not error.connection_invalidated:
            raise error
        logger.warning("database_unavailable", error=type(error).__name__)
        return create_error_response(
            DomainError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
        )

    @api.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(DomainError(ErrorCode.INTERNAL_ERROR, "Unexpected error"))
