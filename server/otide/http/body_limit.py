"""Bounds request bodies. Starlette's own limit answers in plain text instead of the error JSON."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from otide.domain.guardians.images import MAX_UPLOAD_BYTES

MAX_JSON_BYTES = 2 * 1024 * 1024
# One photo, plus the form's text fields and boundaries.
MAX_MULTIPART_BYTES = MAX_UPLOAD_BYTES + 16 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self._app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/")
        max_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
