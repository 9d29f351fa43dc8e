from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from trenchline.errors import ReferenceNotFoundError
from trenchline.files.models import File


def reject_file_of_other_project(
    session: Session, project_id: UUID, file_id: UUID, field_name: str
) -> None:
    """An unknown `file_id` passes, because a row may arrive before its file."""
    is_foreign = exists().where(File.id == file_id, File.project_id.is_distinct_from(project_id))
    if session.scalar(select(is_foreign)):
        raise ReferenceNotFoundError(field_name, file_id)
