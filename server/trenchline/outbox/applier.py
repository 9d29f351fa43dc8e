from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import bindparam, select

from trenchline.database import IDS_PARAMETER, match_any, match_without_index
from trenchline.errors import NotFoundError, ReferenceNotFoundError
from trenchline.memberships.models import Membership
from trenchline.outbox.dispatch import create_row, delete_row, update_row
from trenchline.outbox.errors import (
    AlreadyExistsError,
    EntityDeletedError,
    ParentDeletedError,
    VersionConflictError,
)
from trenchline.outbox.items import CreateItem, DeleteItem, UpdateItem
from trenchline.outbox.parsing import Item
from trenchline.permissions import Grant, require_grant, require_parent_access, require_row_access
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.columns import ProjectRow, VersionedRow
from trenchline.sync.entities import Entity
from trenchline.sync.models import Tombstone
from trenchline.sync.references import REFERENCES_BY_CHILD
from trenchline.sync.registry import ENTITY_BY_MODEL, ENTITY_TYPES

TOMBSTONES_QUERY = select(Tombstone.entity, Tombstone.id).where(
    match_without_index(Tombstone.project_id, bindparam("project_id")),
    match_any(Tombstone.id, IDS_PARAMETER),
)


class ItemApplier:
    """Applies a member's items to one locked project.

    Items share a transaction without savepoints, so every check must precede the item's first
    write: an item that raises an ApiError must have changed nothing.
    """

    def __init__(self, changes: ChangeSet, membership: Membership) -> None:
        self.changes = changes
        self.membership = membership
        self._tombstones: set[tuple[Entity, UUID]] = set()
        self._named_ids: set[UUID] = set()

    def prefetch(self, items: Sequence[Item]) -> None:
        """Load every row and tombstone that `items` name, with one query per table."""
        ids_by_model: dict[type[ProjectRow], set[UUID]] = defaultdict(set)
        for item in items:
            model = ENTITY_TYPES[item.entity].model
            if issubclass(model, ProjectRow):
                ids_by_model[model].add(item.entity_id)
            if isinstance(item, DeleteItem):
                continue
            for reference in REFERENCES_BY_CHILD[model]:
                parent_id = vars(item.payload).get(reference.column_name)
                if isinstance(parent_id, UUID):
                    ids_by_model[reference.parent].add(parent_id)

        for parent, ids in ids_by_model.items():
            self.changes.prefetch(parent, ids)
        self._named_ids = set().union(*ids_by_model.values())
        self._load_tombstones()

    def apply(self, item: Item) -> VersionedRow | None:
        values = {} if isinstance(item, DeleteItem) else item.payload.get_values()
        grant = require_grant(self.membership.role, item.entity, item.op, values)
        self.changes.changed_at = min(item.changed_at or self.changes.now, self.changes.now)
        match item:
            case CreateItem():
                return self._create(item, values)
            case UpdateItem():
                return self._update(item, values, grant)
            case DeleteItem():
                self._delete(item, grant)
                return None

    def _create(self, item: CreateItem, values: Values) -> VersionedRow:
        model = ENTITY_TYPES[item.entity].model
        if not issubclass(model, ProjectRow) or self.changes.is_id_in_use(model, item.entity_id):
            raise AlreadyExistsError(item.entity_id)
        if (item.entity, item.entity_id) in self._tombstones:
            raise EntityDeletedError(item.entity_id)
        self._resolve_references(item.entity, values)
        return create_row(self.changes, model, item.payload, values | {"id": item.entity_id})

    def _update(self, item: UpdateItem, values: Values, grant: Grant) -> VersionedRow:
        if (item.entity, item.entity_id) in self._tombstones:
            raise EntityDeletedError(item.entity_id)
        row = self._get_target_row(item, grant)
        self._resolve_references(item.entity, values)
        update_row(self.changes, row, values)
        return row

    def _delete(self, item: DeleteItem, grant: Grant) -> None:
        if (item.entity, item.entity_id) in self._tombstones:
            return
        delete_row(self.changes, self._get_target_row(item, grant))
        self._load_tombstones()

    def _get_target_row(self, item: UpdateItem | DeleteItem, grant: Grant) -> VersionedRow:
        model = ENTITY_TYPES[item.entity].model
        row: VersionedRow | None = self.changes.project
        if issubclass(model, ProjectRow):
            row = self.changes.find(model, item.entity_id)
        if row is None or row.id != item.entity_id:
            raise NotFoundError(f"entityId: the project has no {item.entity} {item.entity_id}")
        require_row_access(grant, self.membership.user_id, row)
        if item.base_version is not None and item.base_version != row.version:
            raise VersionConflictError(item.base_version, row)
        return row

    def _resolve_references(self, entity: Entity, values: Values) -> None:
        """Check each link in `values`, and set an optional link to a deleted row to None."""
        for reference in REFERENCES_BY_CHILD[ENTITY_TYPES[entity].model]:
            parent_id = values.get(reference.column_name)
            if parent_id is None:
                continue
            if parent := self.changes.find(reference.parent, parent_id):
                require_parent_access(self.membership, entity, reference.column_name, parent)
            elif (ENTITY_BY_MODEL[reference.parent], parent_id) not in self._tombstones:
                raise ReferenceNotFoundError(to_camel(reference.column_name), parent_id)
            elif reference.is_required:
                raise ParentDeletedError(to_camel(reference.column_name), parent_id)
            else:
                values[reference.column_name] = None

    def _load_tombstones(self) -> None:
        parameters = {"project_id": self.changes.project.id, "ids": self._named_ids}
        rows = self.changes.session.execute(TOMBSTONES_QUERY, parameters)
        self._tombstones = {(entity, row_id) for entity, row_id in rows}
