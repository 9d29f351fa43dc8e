from sqlalchemy import func, select

from trenchline.documents.models import Document, Folder
from trenchline.errors import PayloadTooLargeError
from trenchline.files.documents import link_document
from trenchline.files.errors import FileTooLargeError
from trenchline.files.file_types import MAX_FILE_BYTES, MAX_SCAN_BYTES, find_file_type
from trenchline.files.references import reject_file_of_other_project
from trenchline.scans.models import Scan
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet


class ScanTooLargeError(PayloadTooLargeError):
    code = "scan_too_large"


def create_document(changes: ChangeSet, values: Values) -> Document:
    _validate_size(values)
    if scan := changes.find(Scan, values["scan_id"]):
        _validate_photoset_size(changes, scan, values["size_bytes"])
    reject_file_of_other_project(changes.session, changes.project.id, values["file_ref"], "fileRef")
    document = changes.create(Document, values)
    link_document(changes.session, document)
    return document


def _validate_size(values: Values) -> None:
    file_type = find_file_type(values["name"], values["mime"])
    max_bytes = file_type.max_bytes if file_type else MAX_FILE_BYTES
    # A scan is named by its user, so its name does not tell its type.
    if values["folder"] is Folder.SCANS:
        max_bytes = MAX_SCAN_BYTES
    if values["size_bytes"] > max_bytes:
        raise FileTooLargeError(f"payload.sizeBytes: exceeds the limit of {max_bytes} bytes")


def _validate_photoset_size(changes: ChangeSet, scan: Scan, added_bytes: int) -> None:
    changes.flush()
    stored_bytes = changes.session.scalars(
        select(func.sum(Document.size_bytes)).where(
            (Document.scan_id == scan.id) | (Document.id == scan.document_id)
        )
    ).one()
    if stored_bytes + added_bytes > MAX_SCAN_BYTES:
        raise ScanTooLargeError(
            f"payload.sizeBytes: the scan's photos exceed the limit of {MAX_SCAN_BYTES} bytes"
        )
