from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from trenchline.errors import PayloadTooLargeError

MAX_BODY_BYTES = 16 * 1024 * 1024


class BodyLimitMiddleware:
    """Rejects a request body over MAX_BODY_BYTES before it is buffered.

    PUT is exempt: its only route streams upload chunks and applies the file limits itself.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "PUT":
            await self.app(scope, receive, send)
            return

        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > MAX_BODY_BYTES:
                raise PayloadTooLargeError(f"body: exceeds the limit of {MAX_BODY_BYTES} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
