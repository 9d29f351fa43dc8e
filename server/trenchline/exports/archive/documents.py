"""Chooses the documents of an archive and gives each its path."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import PurePosixPath
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, func, or_, select
from sqlalchemy.orm import Session, aliased

from trenchline.documents.models import Document, Folder
from trenchline.exports.archive.labels import get_label
from trenchline.exports.archive.period import is_in_period
from trenchline.exports.file_names import sanitize_name
from trenchline.exports.models import Export
from trenchline.features.models import Feature
from trenchline.files.models import File, FilePurpose
from trenchline.reports.models import FieldReport
from trenchline.scans.models import Scan
from trenchline.users.models import User
from trenchline.work.models import Task

DocumentRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True, slots=True)
class ArchiveDocument:
    row: DocumentRow
    # None if the file has not reached the server yet.
    path: PurePosixPath | None


class _PathAllocator:
    """Numbers a name that is taken by another owner, ignoring case as Windows and macOS do."""

    def __init__(self) -> None:
        self._path_by_owner: dict[UUID, PurePosixPath] = {}
        self._used_paths: set[str] = set()
        self._last_number_by_path: dict[PurePosixPath, int] = {}

    def allocate_path(
        self, owner_id: UUID, directory: PurePosixPath, name: str, suffix: str = ""
    ) -> PurePosixPath:
        if owner_id in self._path_by_owner:
            return self._path_by_owner[owner_id]
        stem = sanitize_name(name)
        path = preferred_path = directory / f"{stem}{suffix}"
        while str(path).casefold() in self._used_paths:
            number = self._last_number_by_path.get(preferred_path, 1) + 1
            self._last_number_by_path[preferred_path] = number
            path = directory / f"{stem} ({number}){suffix}"
        self._used_paths.add(str(path).casefold())
        self._path_by_owner[owner_id] = path
        return path


def list_archive_documents(session: Session, export: Export) -> list[ArchiveDocument]:
    allocator = _PathAllocator()
    return [
        ArchiveDocument(row, _allocate_document_path(allocator, row, export))
        for row in _load_rows(session, export)
    ]


def _allocate_document_path(
    allocator: _PathAllocator, row: DocumentRow, export: Export
) -> PurePosixPath | None:
    if not row.is_uploaded:
        return None
    if row.feature_id:
        root = PurePosixPath(get_label("feature_directory", export.language))
        directory = allocator.allocate_path(row.feature_id, root, row.feature_name)
    else:
        directory = PurePosixPath(get_label("unlinked_directory", export.language))
    directory /= get_label(row.folder, export.language)
    # A renamed document may lack its extension; the uploaded name always has it.
    suffix = PurePosixPath(row.file_name).suffix.lower()
    has_suffix = row.name.lower().endswith(suffix)
    stem = row.name[: len(row.name) - len(suffix)] if has_suffix else row.name
    return allocator.allocate_path(row.id, directory, stem, suffix)


def _load_rows(session: Session, export: Export) -> Sequence[DocumentRow]:
    # The further photos of a series take their links from its cover.
    cover = aliased(Document)
    task_id = func.coalesce(Document.task_id, cover.task_id)
    feature_id = func.coalesce(
        Document.feature_id, cover.feature_id, FieldReport.feature_id, Task.feature_id
    )
    own_time = func.coalesce(Document.captured_at, Document.created_at)
    return session.execute(
        select(
            Document.id,
            Document.name,
            Document.folder,
            Document.file_ref,
            Document.is_uploaded,
            Document.field_report_id,
            Document.lat,
            Document.lon,
            Document.accuracy_m,
            own_time.label("time"),
            User.display_name.label("author"),
            Feature.id.label("feature_id"),
            Feature.name.label("feature_name"),
            Task.title.label("task_title"),
            File.name.label("file_name"),
            File.sha256,
            File.size_bytes,
        )
        .select_from(Document)
        .join(User, User.id == Document.created_by)
        .outerjoin(File, and_(File.id == Document.file_ref, File.project_id == export.project_id))
        .outerjoin(FieldReport, FieldReport.id == Document.field_report_id)
        .outerjoin(Scan, Scan.id == Document.scan_id)
        .outerjoin(cover, cover.id == Scan.document_id)
        .outerjoin(Task, Task.id == task_id)
        .outerjoin(Feature, Feature.id == feature_id)
        .where(
            Document.project_id == export.project_id,
            # Earlier exports would double the size of each next one.
            File.purpose.is_distinct_from(FilePurpose.EXPORT),
            or_(
                Document.folder == Folder.PLANS,
                is_in_period(func.coalesce(FieldReport.captured_at, own_time), export),
            ),
        )
        .order_by(own_time, Document.sort_order, Document.id)
    ).all()
