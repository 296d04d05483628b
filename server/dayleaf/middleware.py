"""ASGI middleware: request logging and the request body limit."""

import secrets
import time

import structlog
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dayleaf.error_handlers import create_error_response, handle_unexpected_error
from dayleaf.errors import ErrorCode

MAX_BODY_BYTES = 64 * 1024

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Assigns a request id, logs one line a request, and answers unexpected exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception as error:
                if status_code is not None:
                    raise
                await handle_unexpected_error(error)(scope, receive, send_with_request_id)
            finally:
                # Only the route template is logged: paths and queries can hold tokens.
                logger.info(
                    "request",
                    method=scope["method"],
                    route=getattr(scope.get("route"), "path", None),
                    status_code=status_code,
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )


class BodyLimitMiddleware:
    """Answers 413 to a body over MAX_BODY_BYTES, declared or chunked, before any route runs."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        body_size = int(headers.get("content-length", 0))
        buffered_messages: list[Message] = []
        has_unread_chunks = "transfer-encoding" in headers
        while has_unread_chunks and body_size <= MAX_BODY_BYTES:
            message = await receive()
            buffered_messages.append(message)
            body_size += len(message.get("body", b""))
            has_unread_chunks = message.get("more_body", False)

        if body_size > MAX_BODY_BYTES:
            response = create_error_response(
                ErrorCode.REQUEST_TOO_LARGE, f"request body exceeds {MAX_BODY_BYTES} bytes"
            )
            await response(scope, receive, send)
            return

        async def receive_buffered_first() -> Message:
            return buffered_messages.pop(0) if buffered_messages else await receive()

        await self.app(scope, receive_buffered_first, send)
