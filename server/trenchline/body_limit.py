from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from trenchline.errors import PayloadTooLargeError
from trenchline.files.file_types import MAX_FILE_BYTES, MEBIBYTE

MAX_BODY_BYTES = 16 * MEBIBYTE
# One chunk may carry a whole file, plus its multipart framing. It is spooled to disk.
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + MEBIBYTE


class BodyLimitMiddleware:
    """Rejects a request body over its limit before it is buffered."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_upload = scope["method"] == "PUT" and scope["path"].startswith("/files/")
        max_bytes = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                raise PayloadTooLargeError(f"body: exceeds the limit of {max_bytes} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
