from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_handlers import create_error_response
from app.errors import ApiError, ErrorCode
from app.matches.upload import MAX_RECORDING_BYTES

logger = structlog.get_logger()

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = MAX_RECORDING_BYTES + MAX_JSON_BYTES


class RequestLogMiddleware:
    """Logs one line per request and answers unhandled exceptions.

    The line has the route's template, and never the URL, a header or a body.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers["Cache-Control"] = "no-store"
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_headers)
            except Exception as error:
                if status is not None:
                    raise
                await create_error_response(error)(scope, receive, send_with_headers)
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )


class BodyBufferMiddleware:
    """Reads the body, up to its size limit, before the route runs.

    A slow upload therefore never holds a database connection.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        try:
            body = await _read_body(Request(scope, receive))
        except ClientDisconnect:
            return
        pending_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def receive_buffered() -> Message:
            return pending_messages.pop() if pending_messages else await receive()

        await self._app(scope, receive_buffered, send)


async def _read_body(request: Request) -> bytes:
    is_upload = request.method == "POST" and request.scope["path"].endswith("/matches")
    max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BYTES
    too_large = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"Body exceeds {max_bytes} bytes")
    if int(request.headers.get("content-length", 0)) > max_bytes:
        raise too_large
    body = bytearray()
    async for chunk in request.stream():
        body += chunk
        if len(body) > max_bytes:
            raise too_large
    return bytes(body)
