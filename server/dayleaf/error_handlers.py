"""Converts every failure to a `{code, message}` response."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from dayleaf.errors import ApiError, ErrorCode, ErrorResponse

CODES_BY_VALUE = {code.value: code for code in ErrorCode}
CODES_BY_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
}
# SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
# operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
MAX_MESSAGE_LENGTH = 300

logger = structlog.get_logger()


def create_error_response(
    code: ErrorCode,
    message: str,
    *,
    status_code: int | None = None,
    headers: Mapping[str, str] | None = None,
) -> Response:
    # A message can name a client-supplied field, which can hold a lone surrogate.
    encodable_message = message[:MAX_MESSAGE_LENGTH].encode(errors="replace").decode()
    return Response(
        ErrorResponse(code=code, message=encodable_message).model_dump_json(),
        status_code=status_code or code.status_code,
        headers=headers,
        media_type="application/json",
    )


def is_transient_failure(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    return isinstance(error, OSError | exc.TimeoutError)


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("request_failed", exc_info=error)
    if is_transient_failure(error):
        return create_error_response(
            ErrorCode.SERVICE_UNAVAILABLE,
            "a backing service is unavailable",
            headers={"Retry-After": "1"},
        )
    return create_error_response(ErrorCode.INTERNAL_ERROR, "unexpected server error")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        headers = {}
        if error.retry_after_seconds is not None:
            headers["Retry-After"] = str(error.retry_after_seconds)
        if error.code is ErrorCode.UNAUTHENTICATED:
            headers["WWW-Authenticate"] = "Bearer"
        return create_error_response(error.code, error.message, headers=headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        problem = error.errors()[0]
        code = CODES_BY_VALUE.get(problem["type"], ErrorCode.INVALID_REQUEST)
        location = ".".join(map(str, problem["loc"]))
        return create_error_response(code, f"{location}: {problem['msg']}")

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(
            code, error.detail, status_code=error.status_code, headers=error.headers
        )
