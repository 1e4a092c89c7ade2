"""Turns every exception into the one error shape, for HTTP and for sockets."""

import logging

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from tiptoe.core.database import UNAVAILABLE_ERRORS
from tiptoe.core.errors import ApiError, ErrorCode, ErrorDetails
from tiptoe.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

_MAX_REPORTED_FIELDS = 10
_MAX_REASON_LENGTH = 200
_FOREIGN_KEY_VIOLATION = "23503"
_CODES_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def describe_validation_error(error: RequestValidationError | ValidationError) -> ErrorResponse:
    details: ErrorDetails = {
        ".".join(map(str, item["loc"])): item["msg"][:_MAX_REASON_LENGTH]
        for item in error.errors()[:_MAX_REPORTED_FIELDS]
    }
    message = "; ".join(f"{path}: {reason}" for path, reason in details.items())
    return ErrorResponse(code=ErrorCode.INVALID_REQUEST, message=message, details=details)


def _get_sqlstate(error: Exception) -> object:
    driver_error = error.orig if isinstance(error, IntegrityError) else error
    return getattr(driver_error, "sqlstate", None)


def describe_error(error: Exception) -> ErrorResponse:
    """Logs `error` unless it is a deliberate refusal."""
    if isinstance(error, ApiError):
        return ErrorResponse(code=error.code, message=error.message, details=error.details)
    if isinstance(error, RequestValidationError):
        return describe_validation_error(error)
    if isinstance(error, HTTPException):
        code = _CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return ErrorResponse(code=code, message=error.detail, details={})
    if _get_sqlstate(error) == _FOREIGN_KEY_VIOLATION:
        message = "The account, Nursery or Hub was deleted during the request."
        return ErrorResponse(code=ErrorCode.NOT_FOUND, message=message, details={})
    if isinstance(error, UNAVAILABLE_ERRORS):
        logger.error("A dependency is unavailable: %r", error)
        message = "A dependency of the server is unavailable. Retry later."
        return ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message=message, details={})
    logger.error("Unhandled error", exc_info=error)
    return ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="Internal error.", details={})


async def _handle_error(_: Request, error: Exception) -> JSONResponse:
    response = describe_error(error)
    headers = dict(error.headers or {}) if isinstance(error, HTTPException) else {}
    if "retryAfterSec" in response.details:
        headers["Retry-After"] = str(response.details["retryAfterSec"])
    return JSONResponse(response.to_payload(), response.code.http_status, headers)


def register_error_handlers(api: FastAPI) -> None:
    refusals = (ApiError, RequestValidationError, HTTPException)
    constraint_errors = (IntegrityError, asyncpg.ForeignKeyViolationError)
    for error_type in (*refusals, *constraint_errors, *UNAVAILABLE_ERRORS, Exception):
        api.add_exception_handler(error_type, _handle_error)
