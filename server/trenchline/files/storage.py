"""The bytes on disk. Paths derive from file ids only, never from names."""

import asyncio
import fcntl
import hashlib
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import UUID

import aiofiles
from starlette.datastructures import UploadFile

from trenchline.files.file_types import MEBIBYTE
from trenchline.settings import get_settings

COPY_BUFFER_BYTES = MEBIBYTE
LOCK_POLL_INTERVAL_SECONDS = 0.05


def get_content_path(file_id: UUID) -> Path:
    return get_settings().files_directory / file_id.hex[:2] / file_id.hex


def get_thumbnail_path(file_id: UUID) -> Path:
    return get_content_path(file_id).with_suffix(".thumbnail.jpg")


def create_content_file(file_id: UUID) -> Path:
    """Create the file if it is missing, and make its directory entry durable."""
    path = get_content_path(file_id)
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        flush_to_disk(path.parent)
        flush_to_disk(path.parent.parent)
    return path


def delete_content(file_id: UUID) -> None:
    get_content_path(file_id).unlink(missing_ok=True)
    get_thumbnail_path(file_id).unlink(missing_ok=True)


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def compute_sha256(path: Path) -> str:
    with path.open("rb") as stream:
        return hashlib.file_digest(stream, "sha256").hexdigest()


@asynccontextmanager
async def lock_content(file_id: UUID) -> AsyncIterator[Path]:
    """Exclude other writers in all processes, without holding a thread or database connection."""
    path = await asyncio.to_thread(create_content_file, file_id)
    async with aiofiles.open(path, "r+b") as stream:
        while not _try_lock(stream.fileno()):
            await asyncio.sleep(LOCK_POLL_INTERVAL_SECONDS)
        yield path


async def write_chunk(path: Path, offset: int, chunk: UploadFile) -> None:
    """Replace everything from `offset` on, which discards the rest of an interrupted write."""
    async with aiofiles.open(path, "r+b") as stream:
        await stream.seek(offset)
        while block := await chunk.read(COPY_BUFFER_BYTES):
            await stream.write(block)
        await stream.truncate()
    await asyncio.to_thread(flush_to_disk, path)


def _try_lock(descriptor: int) -> bool:
    try:
        fcntl.flock(descriptor, fcntl.LOCK_EX | fcntl.LOCK_NB)
    except BlockingIOError:
        return False
    return True
