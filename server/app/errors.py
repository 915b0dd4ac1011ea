"""Stable error codes, their HTTP statuses, and their representation in OpenAPI."""

from collections import defaultdict
from datetime import timedelta
from enum import StrEnum
from typing import Any

from app.schemas import ApiSchema


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    INVALID_CODE = "invalid_code"
    INVALID_IDENTITY_TOKEN = "invalid_identity_token"  # noqa: S105
    PROVIDER_NOT_CONFIGURED = "provider_not_configured"
    UNAUTHORIZED = "unauthorized"
    ACCOUNT_DELETED = "account_deleted"
    ADMIN_REQUIRED = "admin_required"
    CREATOR_REQUIRED = "creator_required"
    NOT_FOUND = "not_found"
    JOIN_CODE_NOT_FOUND = "join_code_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ID_CONFLICT = "id_conflict"
    PROFILE_REQUIRED = "profile_required"
    TEAM_FULL = "team_full"
    TEAM_LIMIT_REACHED = "team_limit_reached"
    LAST_ADMIN = "last_admin"
    CREATOR_PROTECTED = "creator_protected"
    SESSION_STARTED = "session_started"
    SESSION_CANCELLED = "session_cancelled"
    MATCH_DELETED = "match_deleted"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    INVALID_RECORDING = "invalid_recording"
    START_IN_PAST = "start_in_past"
    RATE_LIMITED = "rate_limited"
    JOIN_LOCKED = "join_locked"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.INVALID_IDENTITY_TOKEN: 400,
    ErrorCode.PROVIDER_NOT_CONFIGURED: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.ADMIN_REQUIRED: 403,
    ErrorCode.CREATOR_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.JOIN_CODE_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.PROFILE_REQUIRED: 409,
    ErrorCode.TEAM_FULL: 409,
    ErrorCode.TEAM_LIMIT_REACHED: 409,
    ErrorCode.LAST_ADMIN: 409,
    ErrorCode.CREATOR_PROTECTED: 409,
    ErrorCode.SESSION_STARTED: 409,
    ErrorCode.SESSION_CANCELLED: 409,
    ErrorCode.MATCH_DELETED: 410,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_RECORDING: 422,
    ErrorCode.START_IN_PAST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.JOIN_LOCKED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(ApiSchema):
    """`message` is for developers. A response that starts or meets a limit has Retry-After."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str, retry_after: timedelta | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after = retry_after


class NotFoundError(ApiError):
    """A record that is missing, or hidden from the viewer. The two are indistinguishable."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} not found")


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED, "Bearer token is missing, invalid, expired or revoked"
        )


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, "The token's account has been deleted")


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that can fail with `codes`."""
    codes_by_status: dict[int, list[ErrorCode]] = defaultdict(list)
    for code in codes:
        codes_by_status[STATUS_BY_CODE[code]].append(code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in codes_by_status.items()
    }
