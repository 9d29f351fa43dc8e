from collections import defaultdict
from collections.abc import Collection
from functools import cache, cached_property
from typing import TypeVar, cast
from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from trenchline.bulk_insert import insert_rows
from trenchline.clock import get_current_time
from trenchline.database import IDS_PARAMETER, match_any, match_without_index
from trenchline.history.models import HistoryEntry
from trenchline.memberships.models import ProjectUser
from trenchline.projects.models import Project
from trenchline.sync.base_schemas import Values
from trenchline.sync.changes import advance_cursor, record_change
from trenchline.sync.columns import ProjectRow, VersionedRow
from trenchline.sync.entities import Operation
from trenchline.sync.models import Tombstone
from trenchline.sync.references import REFERENCES_BY_PARENT
from trenchline.sync.registry import ENTITY_BY_MODEL

RowT = TypeVar("RowT", bound=ProjectRow)

# These repeat the author and time of the history entry that records the same change.
COLUMNS_WITHOUT_HISTORY = {"status_changed_at", "reviewed_at", "reviewed_by"}


@cache
def get_column_names(model: type[ProjectRow]) -> list[str]:
    return model.__table__.columns.keys()


@cache
def build_rows_query(model: type[ProjectRow]) -> Select[ProjectRow]:
    return select(model).where(match_any(model.id, IDS_PARAMETER))


def _get_column_values(row: ProjectRow) -> Values:
    attributes = vars(row)
    return {name: attributes[name] for name in get_column_names(type(row))}


class ChangeSet:
    """One user's writes to one locked project, with their versions, sequences and history.

    New rows are buffered. Call `flush` before querying for them and before the commit.
    """

    def __init__(self, session: Session, project: Project, user_id: UUID) -> None:
        self.session = session
        self.project = project
        self.user_id = user_id
        self.now = get_current_time()
        # When the user made the current edit, which is earlier than `now` for offline edits.
        self.changed_at = self.now
        self._cached_rows: dict[tuple[type[ProjectRow], UUID], ProjectRow | None] = {}
        self._new_rows: dict[type[ProjectRow], list[ProjectRow]] = defaultdict(list)
        self._history_entries: list[Values] = []

    @cached_property
    def project_user_ids(self) -> set[UUID]:
        """The ids of the project's current and former members."""
        query = select(ProjectUser.id).where(ProjectUser.project_id == self.project.id)
        return set(self.session.scalars(query))

    def prefetch(self, model: type[ProjectRow], ids: Collection[UUID]) -> None:
        """Load the rows that later lookups need with one query."""
        missing_ids = [row_id for row_id in ids if (model, row_id) not in self._cached_rows]
        if not missing_ids:
            return
        self._cached_rows.update({(model, row_id): None for row_id in missing_ids})
        for row in self.session.scalars(build_rows_query(model), {"ids": missing_ids}):
            self._cached_rows[model, row.id] = row

    def is_id_in_use(self, model: type[ProjectRow], row_id: UUID) -> bool:
        """Whether any project has a row with this id."""
        return self._find_in_any_project(model, row_id) is not None

    def find(self, model: type[RowT], row_id: UUID | None) -> RowT | None:
        """Return this project's row with this id."""
        if row_id is None:
            return None
        row = self._find_in_any_project(model, row_id)
        return cast(RowT, row) if row and row.project_id == self.project.id else None

    def create(self, model: type[RowT], values: Values) -> RowT:
        """`values` must hold `id` and every column that is not nullable."""
        row = model()
        # The session never tracks this object, so SQLAlchemy's change tracking is bypassed.
        vars(row).update(dict.fromkeys(get_column_names(model)), **values)
        vars(row).update(
            project_id=self.project.id,
            version=1,
            change_sequence=advance_cursor(self.project).start,
            created_at=self.now,
            created_by=self.user_id,
            updated_at=self.now,
            updated_by=self.user_id,
        )
        self._new_rows[model].append(row)
        self._cached_rows[model, row.id] = row
        return row

    def update(self, row: VersionedRow, values: Values, report_id: UUID | None = None) -> None:
        """Apply the values that differ. `report_id` names the field report that caused them."""
        changed_values = {
            name: value for name, value in values.items() if getattr(row, name) != value
        }
        if not changed_values:
            return
        field_changes = {
            to_camel(name): {"from": getattr(row, name), "to": value}
            for name, value in changed_values.items()
            if name not in COLUMNS_WITHOUT_HISTORY
        }
        for name, value in changed_values.items():
            setattr(row, name, value)
        record_change(self.project, row)
        if field_changes:
            row.version += 1
            row.updated_at = self.now
            row.updated_by = self.user_id
            self._add_history_entry(type(row), row.id, Operation.UPDATE, field_changes, report_id)

    def delete(self, model: type[ProjectRow], ids: Collection[UUID]) -> list[UUID]:
        """Delete the rows, and delete or unlink their children. Return the deleted ids."""
        self.flush()
        deleted_ids = list(
            self.session.scalars(
                delete(model)
                .where(
                    match_without_index(model.project_id, self.project.id), match_any(model.id, ids)
                )
                .returning(model.id),
                execution_options={"synchronize_session": "fetch"},
            )
        )
        if not deleted_ids:
            return []

        tombstone = {"project_id": self.project.id, "entity": ENTITY_BY_MODEL[model]}
        sequences = advance_cursor(self.project, len(deleted_ids))
        tombstones = []
        for row_id, sequence in zip(deleted_ids, sequences, strict=True):
            tombstones.append(tombstone | {"id": row_id, "change_sequence": sequence})
            self._cached_rows[model, row_id] = None
            self._add_history_entry(model, row_id, Operation.DELETE, {}, None)
        insert_rows(self.session, Tombstone, tombstones)
        self._detach_children(model, deleted_ids)
        return deleted_ids

    def flush(self) -> None:
        self.session.flush()
        for model, rows in self._new_rows.items():
            insert_rows(self.session, model, [_get_column_values(row) for row in rows])
            # The session does not track these objects, so a later lookup must load its own.
            for row in rows:
                del self._cached_rows[model, row.id]
        self._new_rows.clear()
        insert_rows(self.session, HistoryEntry, self._history_entries)
        self._history_entries.clear()

    def _find_in_any_project(self, model: type[ProjectRow], row_id: UUID) -> ProjectRow | None:
        try:
            return self._cached_rows[model, row_id]
        except KeyError:
            self.prefetch(model, [row_id])
            return self._cached_rows[model, row_id]

    def _detach_children(self, parent: type[ProjectRow], parent_ids: list[UUID]) -> None:
        for reference in REFERENCES_BY_PARENT[parent]:
            child = reference.child
            is_linked = match_any(child.__table__.c[reference.column_name], parent_ids)
            if not reference.is_cascading:
                for row in self.session.scalars(select(child).where(is_linked)).all():
                    self.update(row, {reference.column_name: None})
            elif child_ids := self.session.scalars(select(child.id).where(is_linked)).all():
                self.delete(child, child_ids)

    def _add_history_entry(
        self,
        model: type[VersionedRow],
        row_id: UUID,
        operation: Operation,
        field_changes: Values,
        report_id: UUID | None,
    ) -> None:
        self.project.history_cursor += 1
        self._history_entries.append(
            {
                "project_id": self.project.id,
                "change_sequence": self.project.history_cursor,
                "id": uuid4(),
                "entity": ENTITY_BY_MODEL[model],
                "entity_id": row_id,
                "op": operation,
                "changes": field_changes,
                "user_id": self.user_id,
                "changed_at": self.changed_at,
                "field_report_id": report_id,
            }
        )
