"""Turns every exception into an ErrorResponse."""

from math import ceil

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from app.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse

logger = structlog.get_logger()

_MAX_REPORTED_PROBLEMS = 5
_CODE_BY_HTTP_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}
_CONNECTION_ERRORS = (
    OSError,
    exc.TimeoutError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    asyncpg.InsufficientResourcesError,
)


def is_database_unavailable(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        driver_error = error.orig and error.orig.__cause__
        return error.connection_invalidated or isinstance(driver_error, _CONNECTION_ERRORS)
    return isinstance(error, _CONNECTION_ERRORS)


def _describe_problems(error: RequestValidationError) -> str:
    """List locations and reasons, without the rejected values."""
    return "; ".join(
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
        for problem in error.errors()[:_MAX_REPORTED_PROBLEMS]
    )


def _convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return ApiError(ErrorCode.VALIDATION_FAILED, _describe_problems(error))
    if isinstance(error, HTTPException):
        code = _CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return ApiError(code, error.detail)
    if is_database_unavailable(error):
        logger.error("database_unavailable", error_type=type(error).__name__)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Database is unavailable")
    logger.error("unhandled_exception", exc_info=error)
    return ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error")


def create_error_response(exception: Exception) -> JSONResponse:
    error = _convert_exception(exception)
    status = STATUS_BY_CODE[error.code]
    headers = {}
    if status == 401:
        headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after is not None:
        headers["Retry-After"] = str(ceil(error.retry_after.total_seconds()))
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), status, headers)


async def _handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    return create_error_response(exception)


def register_error_handlers(app: FastAPI) -> None:
    for exception_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(exception_class, _handle_exception)
