"""The links between synchronised rows, read from the tables' foreign keys."""

from dataclasses import dataclass

import trenchline.models  # noqa: F401  (foreign keys resolve only once every table is declared)
from trenchline.documents.models import Document
from trenchline.sync.columns import ProjectRow
from trenchline.sync.registry import ENTITY_BY_MODEL


@dataclass(frozen=True)
class Reference:
    child: type[ProjectRow]
    column_name: str
    parent: type[ProjectRow]
    is_required: bool

    @property
    def is_cascading(self) -> bool:
        """Whether deleting the parent deletes the child. Otherwise the child is unlinked."""
        is_photoset_photo = self.child is Document and self.column_name == "scan_id"
        return self.is_required or is_photoset_photo


_MODEL_BY_TABLE = {
    model.__table__: model for model in ENTITY_BY_MODEL if issubclass(model, ProjectRow)
}

_REFERENCES = [
    Reference(model, column.name, _MODEL_BY_TABLE[key.column.table], not column.nullable)
    for table, model in _MODEL_BY_TABLE.items()
    for column in table.columns
    for key in column.foreign_keys
    if key.column.table in _MODEL_BY_TABLE
]

REFERENCES_BY_CHILD = {
    model: [reference for reference in _REFERENCES if reference.child is model]
    for model in ENTITY_BY_MODEL
}
REFERENCES_BY_PARENT = {
    model: [reference for reference in _REFERENCES if reference.parent is model]
    for model in ENTITY_BY_MODEL
}
