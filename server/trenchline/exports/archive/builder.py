"""Builds the ZIP export. Files are copied in blocks, so their size does not affect memory."""

from dataclasses import dataclass
from pathlib import Path, PurePosixPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from trenchline.database import open_transaction
from trenchline.exports.archive.csv_writer import write_csv
from trenchline.exports.archive.documents import ArchiveDocument, list_archive_documents
from trenchline.exports.archive.history import build_history_table
from trenchline.exports.archive.labels import get_label
from trenchline.exports.archive.tables import (
    build_feature_table,
    build_file_table,
    list_record_tables,
)
from trenchline.exports.as_built import load_as_built_features
from trenchline.exports.errors import ExportError, ExportErrorCode
from trenchline.exports.gis_writers import write_geojson
from trenchline.exports.jobs import ExportJob
from trenchline.exports.models import Export
from trenchline.files.models import File
from trenchline.files.storage import compute_sha256, get_content_path
from trenchline.gis.crs import WGS84
from trenchline.users.models import Language

# Storing the finished archive takes the rest.
_PROGRESS_WHEN_PACKED = 90


@dataclass(frozen=True, slots=True)
class _Entry:
    archive_path: PurePosixPath
    source_path: Path
    size_bytes: int
    # For an upload this is the phone's hash, so `sha256sum -c` checks the whole way from there.
    sha256: str
    compression: int = ZIP_STORED


def build_archive(job: ExportJob) -> None:
    with open_transaction() as session:
        # One snapshot, so that the tables agree with each other and with the files.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        documents = list_archive_documents(session, job.export)
        entries = [
            *_list_pdf_entries(session, job.export),
            *_generate_data_entries(session, job, documents),
            *_list_document_entries(documents),
        ]
    _pack_entries(job, entries)


def _list_pdf_entries(session: Session, export: Export) -> list[_Entry]:
    if export.pdf_file_id is None:
        return []
    file = session.get(File, export.pdf_file_id)
    if file is None or file.project_id != export.project_id or not file.is_complete:
        raise ExportError(ExportErrorCode.PDF_MISSING, f"File {export.pdf_file_id} is not uploaded")
    archive_path = PurePosixPath(f"{get_label('report_pdf', export.language)}.pdf")
    return [_Entry(archive_path, get_content_path(file.id), file.size_bytes, file.sha256)]


def _list_document_entries(documents: list[ArchiveDocument]) -> list[_Entry]:
    return [
        _Entry(
            document.path,
            get_content_path(document.row.file_ref),
            document.row.size_bytes,
            document.row.sha256,
        )
        for document in documents
        if document.path
    ]


def _generate_data_entries(
    session: Session, job: ExportJob, documents: list[ArchiveDocument]
) -> list[_Entry]:
    export = job.export
    directory = job.output_path.parent / "data"
    directory.mkdir()
    features = load_as_built_features(session, export.project_id)
    write_geojson(features, WGS84, directory / f"{get_label('features', export.language)}.geojson")

    # No single CSV dialect opens correctly in both German and English Excel.
    for language in Language:
        table_directory = directory / get_label("table_directory", language)
        table_directory.mkdir()
        for table in [
            build_feature_table(features),
            *list_record_tables(session, export),
            build_file_table(documents),
            build_history_table(session, export),
        ]:
            path = table_directory / f"{get_label(table.name, language)}.csv"
            write_csv(table, path, language, ZoneInfo(export.time_zone))

    return [
        _Entry(
            PurePosixPath(path.relative_to(directory)),
            path,
            path.stat().st_size,
            compute_sha256(path),
            ZIP_DEFLATED,
        )
        for path in sorted(directory.rglob("*"))
        if path.is_file()
    ]


def _pack_entries(job: ExportJob, entries: list[_Entry]) -> None:
    total_bytes = sum(entry.size_bytes for entry in entries)
    packed_bytes = 0
    with ZipFile(job.output_path, "w") as archive:
        for entry in entries:
            archive.write(entry.source_path, entry.archive_path, entry.compression)
            packed_bytes += entry.size_bytes
            job.report_progress(_PROGRESS_WHEN_PACKED * packed_bytes // total_bytes)
        checksums = "".join(f"{entry.sha256}  {entry.archive_path}\n" for entry in entries)
        archive.writestr("SHA256SUMS", checksums, ZIP_DEFLATED)
