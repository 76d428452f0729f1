"""Maps every exception to an `{errorCode, message}` response."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from evenside.database import DATABASE_ERRORS, log_database_error
from evenside.exceptions import ApiError, InvalidRequestError, PayloadTooLargeError, ServiceUnavailableError
from evenside.schemas import ErrorResponse

# FastAPI raises 400 for a body that it cannot decode.
ERROR_TYPES_BY_STATUS: dict[int, type[ApiError]] = {400: InvalidRequestError, 413: PayloadTooLargeError}


def build_response(
    status_code: int, error_code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(error_code=error_code, message=message)

    return JSONResponse(body.model_dump(by_alias=True), status_code, headers)


def add_exception_handlers(api: FastAPI) -> None:
    @api.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_response(error.status_code, error.error_code, error.message, error.headers)

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        message = "; ".join(f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())

        return await handle_api_error(request, InvalidRequestError(message))

    @api.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error_type := ERROR_TYPES_BY_STATUS.get(error.status_code):
            return await handle_api_error(request, error_type(error.detail))

        error_code = HTTPStatus(error.status_code).name.lower()

        return build_response(error.status_code, error_code, error.detail, error.headers)

    @api.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_response(500, "internal_server_error", "The server failed unexpectedly.")

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        log_database_error(f"{request.method} {request.scope['route'].path}", error)

        return await handle_api_error(request, ServiceUnavailableError())

    for database_error_type in DATABASE_ERRORS:
        api.add_exception_handler(database_error_type, handle_database_error)
