from fastapi import Request, Response
from isal import igzip

# ISA-L has levels 0 to 3. Level 2 is eight times as fast as zlib at a similar size.
COMPRESSION_LEVEL = 2
MIN_COMPRESSED_BYTES = 1024


def create_json_response(request: Request, body: bytes) -> Response:
    """Compress in the handler's thread; GZipMiddleware would also recompress file downloads."""
    headers = {"Vary": "Accept-Encoding", "Cache-Control": "no-store"}
    if len(body) >= MIN_COMPRESSED_BYTES and "gzip" in request.headers.get("accept-encoding", ""):
        body = igzip.compress(body, COMPRESSION_LEVEL)
        headers["Content-Encoding"] = "gzip"
    return Response(body, media_type="application/json", headers=headers)
