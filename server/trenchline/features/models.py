from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.sync.columns import (
    ProjectRow,
    create_cursor_index,
    create_foreign_key,
    create_partial_index,
)


class FeatureKind(StrEnum):
    AREA = "area"
    ROUTE = "route"
    OBJECT = "object"


class FeatureStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    BUILT = "built"
    DOCUMENTED = "documented"


class UnitStatus(StrEnum):
    PLANNED = "planned"
    CABLE_LAID = "cable_laid"
    OUTLET_INSTALLED = "outlet_installed"
    MEASURED = "measured"


class Feature(ProjectRow):
    __tablename__ = "features"
    __table_args__ = (
        create_cursor_index(),
        create_partial_index("import_id"),
        CheckConstraint("char_length(name) BETWEEN 1 AND 200", name="name_length"),
        CheckConstraint("length_m >= 0 AND area_m2 >= 0", name="measures_not_negative"),
    )

    kind: Mapped[FeatureKind]
    object_type: Mapped[str | None]
    name: Mapped[str]
    geometry: Mapped[dict[str, Any]]
    length_m: Mapped[float | None]
    area_m2: Mapped[float | None]
    status: Mapped[FeatureStatus]
    status_changed_at: Mapped[datetime | None]
    source_attributes: Mapped[dict[str, Any]]
    import_id: Mapped[UUID | None]
    external_id: Mapped[str | None]


class Unit(ProjectRow):
    """A flat or shop inside a building."""

    __tablename__ = "units"
    __table_args__ = (
        create_cursor_index(),
        CheckConstraint("char_length(name) BETWEEN 1 AND 200", name="name_length"),
    )

    feature_id: Mapped[UUID] = mapped_column(create_foreign_key("features.id"), index=True)
    floor: Mapped[int]
    name: Mapped[str]
    status: Mapped[UnitStatus]
