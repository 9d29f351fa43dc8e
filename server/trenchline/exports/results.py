"""Stores a finished export as a file and, unless a viewer asked for it, in Documents/Reports."""

from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from trenchline.database import open_transaction
from trenchline.documents.models import Folder
from trenchline.exports.file_names import sanitize_name
from trenchline.exports.models import Export, ExportState
from trenchline.exports.service import lock_attempt
from trenchline.files.generated import create_document_for_file, store_generated_file
from trenchline.memberships.models import Membership, Role
from trenchline.projects.models import Project
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.changes import record_change


def store_result(export: Export, output_path: Path, suffix: str) -> None:
    name = _build_file_name(export, suffix)
    file = store_generated_file(
        output_path, project_id=export.project_id, user_id=export.created_by, name=name
    )
    with open_transaction() as session:
        locked = lock_attempt(session, export)
        if locked is None:
            return
        project, export = locked
        if _can_store_documents(session, export):
            changes = ChangeSet(session, project, export.created_by)
            document = create_document_for_file(changes, file, Folder.REPORTS)
            changes.flush()
            export.document_id = document.id
        export.state = ExportState.DONE
        export.progress = 100
        export.file_ref = file.id
        export.file_name = file.name
        export.size_bytes = file.size_bytes
        record_change(project, export)


def _build_file_name(export: Export, suffix: str) -> str:
    with open_transaction() as session:
        project_name = session.get_one(Project, export.project_id).name
    local_time = export.created_at.astimezone(ZoneInfo(export.time_zone))
    return f"{sanitize_name(project_name)} {local_time:%Y-%m-%d %H-%M}{suffix}"


def _can_store_documents(session: Session, export: Export) -> bool:
    role = session.scalar(
        select(Membership.role).where(
            Membership.project_id == export.project_id, Membership.user_id == export.created_by
        )
    )
    return role in (Role.MANAGER, Role.FIELD)
