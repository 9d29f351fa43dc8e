"""Unpacks ZIP and KMZ archives. No name from an archive becomes part of a path."""

import lzma
import shutil
import zipfile
import zlib
from dataclasses import dataclass
from pathlib import Path, PurePosixPath

from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, check_limit

_PLAN_SUFFIXES = {".shp", ".gpkg", ".geojson", ".kml", ".gpx", ".dxf"}
# Next to a plan, files of these types are metadata or attribute tables.
_FALLBACK_SUFFIXES = {".csv", ".json"}
_SHAPEFILE_SIDECAR_SUFFIXES = {".shx", ".dbf", ".prj", ".cpg"}
_ENCRYPTED_FLAG = 0x1


@dataclass(frozen=True)
class UnpackedFile:
    path: Path
    name: str


def unpack_archive(path: Path, output_directory: Path) -> list[UnpackedFile]:
    try:
        with zipfile.ZipFile(path) as archive:
            return _unpack_plans(archive, output_directory)
    except (
        zipfile.BadZipFile,
        zlib.error,
        lzma.LZMAError,
        EOFError,
        NotImplementedError,
        UnicodeDecodeError,
    ) as error:
        raise PlanError(ImportErrorCode.UNREADABLE_FILE, f"Invalid archive: {error}") from error


def _unpack_plans(archive: zipfile.ZipFile, output_directory: Path) -> list[UnpackedFile]:
    entries = _list_entries(archive)
    plan_paths = [path for path in entries if path.suffix.lower() in _PLAN_SUFFIXES] or [
        path for path in entries if path.suffix.lower() in _FALLBACK_SUFFIXES
    ]
    if not plan_paths:
        raise PlanError(ImportErrorCode.NO_PLAN_IN_ARCHIVE, "No entry has a supported file type")
    # Windows treats ROUTES.SHP and routes.dbf as one Shapefile.
    entries_by_lower_path = {str(path).lower(): entry for path, entry in entries.items()}
    files = []
    for index, plan_path in enumerate(plan_paths):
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


def _list_entries(archive: zipfile.ZipFile) -> dict[PurePosixPath, zipfile.ZipInfo]:
    entries = archive.infolist()
    check_limit(
        ImportErrorCode.TOO_MANY_ARCHIVE_ENTRIES, len(entries), limits.MAX_ARCHIVE_ENTRY_COUNT
    )
    # zipfile never returns more than an entry's declared size, so the sum is an upper bound.
    unpacked_size = sum(entry.file_size for entry in entries)
    check_limit(ImportErrorCode.UNPACKED_TOO_LARGE, unpacked_size, limits.MAX_UNPACKED_BYTES)
    paths = {PurePosixPath(entry.filename.replace("\\", "/")): entry for entry in entries}
    return {
        path: entry
        for path, entry in paths.items()
        if not entry.is_dir() and "__MACOSX" not in path.parts and not path.name.startswith(".")
    }


def _unpack_entry(archive: zipfile.ZipFile, entry: zipfile.ZipInfo, output_path: Path) -> None:
    if entry.flag_bits & _ENCRYPTED_FLAG:
        raise PlanError(ImportErrorCode.ENCRYPTED_ARCHIVE, "The archive needs a password")
    with archive.open(entry) as source, output_path.open("wb") as target:
        shutil.copyfileobj(source, target)
