"""Unpacks ZIP and KMZ archives. No name from an archive becomes part of a path."""

import lzma
import shutil
import unicodedata
import zipfile
import zlib
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path, PurePosixPath

from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, check_limit

# Next to a plan, a table is metadata; next to either, an archive is a backup.
_SUFFIXES_BY_PREFERENCE = (
    {".shp", ".gpkg", ".geojson", ".kml", ".kmz", ".gpx", ".dxf"},
    {".csv", ".json"},
    {".zip"},
)
_ARCHIVE_SUFFIXES = {".zip", ".kmz"}
_SHAPEFILE_SIDECAR_SUFFIXES = {".shx", ".dbf", ".prj", ".cpg"}
_ENCRYPTED_FLAG = 0x1
_UTF8_NAME_FLAG = 0x800

Entries = dict[PurePosixPath, zipfile.ZipInfo]


@dataclass(frozen=True)
class UnpackedFile:
    path: Path
    name: str


@dataclass
class _Totals:
    """An archive and the archives inside it count towards the same limits."""

    entry_count: int = 0
    byte_count: int = 0


def unpack_archive(path: Path, output_directory: Path) -> list[UnpackedFile]:
    """Unpack the plans in the archive, and those in the archives directly inside it."""
    totals = _Totals()
    files = []
    for file in _unpack_plans(path, output_directory, totals):
        if file.path.suffix in _ARCHIVE_SUFFIXES:
            files += _unpack_plans(file.path, file.path.with_suffix(""), totals)
        else:
            files.append(file)
    plans = [file for file in files if file.path.suffix not in _ARCHIVE_SUFFIXES]
    if not plans:
        raise PlanError(ImportErrorCode.NO_PLAN_IN_ARCHIVE, "No entry has a supported file type")
    return plans


def _unpack_plans(path: Path, output_directory: Path, totals: _Totals) -> list[UnpackedFile]:
    output_directory.mkdir(exist_ok=True)
    try:
        with zipfile.ZipFile(path) as archive:
            return _unpack_entries(archive, _list_entries(archive, totals), output_directory)
    except (
        zipfile.BadZipFile,
        zlib.error,
        lzma.LZMAError,
        EOFError,
        NotImplementedError,
        UnicodeDecodeError,
    ) as error:
        raise PlanError(ImportErrorCode.UNREADABLE_FILE, f"Invalid archive: {error}") from error


def _unpack_entries(
    archive: zipfile.ZipFile, entries: Entries, output_directory: Path
) -> list[UnpackedFile]:
    # Windows treats ROUTES.SHP and routes.dbf as one Shapefile.
    entries_by_lower_path = {str(path).lower(): entry for path, entry in entries.items()}
    files = []
    for index, plan_path in enumerate(_select_plans(entries)):
        suffix = plan_path.suffix.lower()
        members = {suffix: entries[plan_path]}
        for sidecar_suffix in _SHAPEFILE_SIDECAR_SUFFIXES if suffix == ".shp" else ():
            sidecar_path = str(plan_path.with_suffix(sidecar_suffix)).lower()
            if sidecar := entries_by_lower_path.pop(sidecar_path, None):
                members[sidecar_suffix] = sidecar
        for member_suffix, entry in members.items():
            _unpack_entry(archive, entry, output_directory / f"{index}{member_suffix}")
        files.append(UnpackedFile(output_directory / f"{index}{suffix}", plan_path.stem))
    return files


def _select_plans(entries: Entries) -> list[PurePosixPath]:
    for suffixes in _SUFFIXES_BY_PREFERENCE:
        if paths := [path for path in entries if path.suffix.lower() in suffixes]:
            return paths
    if any(path.suffix.lower() == ".dwg" for path in entries):
        raise PlanError(ImportErrorCode.DWG_NOT_SUPPORTED, "The archive holds a DWG, but no DXF")
    return []


def _list_entries(archive: zipfile.ZipFile, totals: _Totals) -> Entries:
    entries = archive.infolist()
    totals.entry_count += len(entries)
    check_limit(
        ImportErrorCode.TOO_MANY_ARCHIVE_ENTRIES, totals.entry_count, limits.MAX_ARCHIVE_ENTRY_COUNT
    )
    # zipfile never returns more than an entry's declared size, so the sum is an upper bound.
    totals.byte_count += sum(entry.file_size for entry in entries)
    check_limit(ImportErrorCode.UNPACKED_TOO_LARGE, totals.byte_count, limits.MAX_UNPACKED_BYTES)
    paths = {_get_entry_path(entry): entry for entry in entries}
    return {
        path: entry
        for path, entry in paths.items()
        if not entry.is_dir() and "__MACOSX" not in path.parts and not path.name.startswith(".")
    }


def _get_entry_path(entry: zipfile.ZipInfo) -> PurePosixPath:
    name = entry.filename
    if not entry.flag_bits & _UTF8_NAME_FLAG:
        # macOS writes decomposed UTF-8 without the flag, so zipfile has decoded it as CP437.
        with suppress(UnicodeError):
            name = name.encode("cp437").decode()
    return PurePosixPath(unicodedata.normalize("NFC", name).replace("\\", "/"))


def _unpack_entry(archive: zipfile.ZipFile, entry: zipfile.ZipInfo, output_path: Path) -> None:
    if entry.flag_bits & _ENCRYPTED_FLAG:
        raise PlanError(ImportErrorCode.ENCRYPTED_ARCHIVE, "The archive needs a password")
    with archive.open(entry) as source, output_path.open("wb") as target:
        shutil.copyfileobj(source, target)
