import math
from datetime import timedelta
from typing import Any, ClassVar

from evenside.schemas import ErrorResponse


class ApiError(Exception):
    """An expected failure. The app translates it by `error_code`; `message` is for developers."""

    status_code: ClassVar[int]
    error_code: ClassVar[str]
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        self.headers: dict[str, str] = {}
        super().__init__(self.message)


class InvalidRequestError(ApiError):
    status_code = 422
    error_code = "validation_error"
    message = "The request does not match the schema."


class PayloadTooLargeError(ApiError):
    status_code = 413
    error_code = "payload_too_large"
    message = "The request body exceeds the size limit."


class UnauthorizedError(ApiError):
    status_code = 401
    error_code = "unauthorized"
    message = "The token is missing, invalid, expired or revoked."


class RateLimitedError(ApiError):
    status_code = 429
    error_code = "rate_limited"
    message = "The rate limit is exceeded."

    def __init__(self, retry_after: timedelta) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(math.ceil(retry_after.total_seconds()))


class ServiceUnavailableError(ApiError):
    status_code = 503
    error_code = "service_unavailable"
    message = "The database is unavailable."


COMMON_ERROR_TYPES: tuple[type[ApiError], ...] = (PayloadTooLargeError, InvalidRequestError, ServiceUnavailableError)
RETRY_AFTER_HEADER = {"description": "Seconds until the limit ends.", "required": True, "schema": {"type": "integer"}}


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return an endpoint's OpenAPI `responses`: `error_types` and the errors that any endpoint can give."""
    responses: dict[int | str, dict[str, Any]] = {}

    for error_type in error_types + COMMON_ERROR_TYPES:
        response = responses.setdefault(error_type.status_code, {"model": ErrorResponse, "description": ""})
        response["description"] = f"{response['description']} `{error_type.error_code}`: {error_type.message}".strip()
        if issubclass(error_type, RateLimitedError):
            response["headers"] = {"Retry-After": RETRY_AFTER_HEADER}

    return responses
