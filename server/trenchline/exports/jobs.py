"""What the runner hands to the builder of an export kind, and what it expects back."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from trenchline.exports.models import Export


@dataclass(frozen=True)
class ExportJob:
    # Detached from any session.
    export: Export
    # The builder creates this file. It lies in a temporary directory that is the job's own.
    output_path: Path
    # Takes a percentage. Each change reaches the phones through sync.
    report_progress: Callable[[int], None]


@dataclass(frozen=True)
class ExportFormat:
    build: Callable[[ExportJob], None]
    # Follows the project's name and the date in the file name, and decides the MIME type.
    suffix: str
