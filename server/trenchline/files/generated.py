"""Stores the output of a worker, such as an export."""

import shutil
from pathlib import Path
from uuid import UUID, uuid4

from trenchline.database import open_transaction
from trenchline.documents.models import Document, Folder
from trenchline.documents.schemas import DocumentCreate
from trenchline.files import storage
from trenchline.files.documents import link_document
from trenchline.files.file_types import FILE_TYPES_BY_EXTENSION
from trenchline.files.models import File, FilePurpose
from trenchline.sync.change_set import ChangeSet


def store_generated_file(source_path: Path, *, project_id: UUID, user_id: UUID, name: str) -> File:
    """Copy `source_path` into the store. Call outside a transaction.

    `name` must have an accepted extension. The upload size limits do not apply.
    """
    file = File(
        id=uuid4(),
        project_id=project_id,
        uploaded_by=user_id,
        purpose=FilePurpose.EXPORT,
        name=name,
        mime=FILE_TYPES_BY_EXTENSION[name.rpartition(".")[2]].mime,
        size_bytes=source_path.stat().st_size,
        sha256=storage.compute_sha256(source_path),
    )
    # The row is committed first, so that the cleanup job finds the bytes of an interrupted copy.
    with open_transaction() as session:
        session.add(file)
    content_path = storage.create_content_file(file.id)
    shutil.copyfile(source_path, content_path)
    storage.flush_to_disk(content_path)
    with open_transaction() as session:
        session.add(file)
        file.received_bytes = file.size_bytes
    return file


def create_document_for_file(changes: ChangeSet, file: File, folder: Folder) -> Document:
    """Add a complete `file` to the project's documents. The caller flushes `changes`."""
    payload = DocumentCreate(
        folder=folder,
        name=file.name,
        mime=file.mime,
        size_bytes=file.size_bytes,
        file_ref=file.id,
        sha256=file.sha256,
    )
    document = changes.create(Document, dict(payload) | {"id": uuid4()})
    link_document(changes.session, document)
    return document
