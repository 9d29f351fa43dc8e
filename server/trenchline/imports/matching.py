"""Matches the parts of a revised plan to the project's features."""

from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, cast, func, null, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from trenchline.features.models import Feature, FeatureKind
from trenchline.imports.errors import ImportErrorCode, PlanError
from trenchline.imports.models import Import, ImportPart
from trenchline.imports.schemas import ImportAnalysis, ImportOptions

MAX_NAME_LENGTH = 200
# The column in which Trenchline's own exports write the feature's id.
EXPORTED_ID_COLUMN = "feature_id"


@dataclass
class Matches:
    """Parts by position. A changed or unchanged part maps to the id of its feature."""

    new: list[int] = field(default_factory=list)
    changed: dict[int, UUID] = field(default_factory=dict)
    unchanged: dict[int, UUID] = field(default_factory=dict)


class _Key(NamedTuple):
    kind: FeatureKind
    external_id: str
    part_number: int


class _Record(NamedTuple):
    """The columns of a part or a feature that decide whether they match and differ."""

    kind: FeatureKind
    external_id: str | None
    part_number: int
    layer_name: str | None
    name: str | None
    object_type: str | None
    content_hash: str


def get_part_value(column_name: str | None) -> ColumnElement[Any]:
    """SQL for a part's attribute as text, cut to the length of a feature's name."""
    if column_name is None:
        # The label keeps two such columns of one query apart.
        return cast(null(), Text).label(None)
    return func.left(ImportPart.attributes[column_name].as_string(), MAX_NAME_LENGTH)


def _is_selected(plan_import: Import, options: ImportOptions) -> ColumnElement[bool]:
    return and_(
        ImportPart.import_id == plan_import.id,
        ImportPart.skip_reason.is_(None),
        ImportPart.layer_id.in_(options.layer_ids or []),
    )


def match_parts(session: Session, plan_import: Import, options: ImportOptions) -> Matches:
    if options.id_column is None:
        positions = select(ImportPart.position).where(_is_selected(plan_import, options))
        return Matches(new=list(session.scalars(positions.order_by(ImportPart.position))))

    layer_names = {item.name for item in ImportAnalysis.model_validate(plan_import.analysis).layers}
    candidates_by_key = _index_features(session, plan_import.project_id, options.id_column)
    matches = Matches()
    matched_ids: set[UUID] = set()
    for position, (key, part) in _load_parts(session, plan_import, options).items():
        candidates = _narrow_candidates(candidates_by_key.get(key, {}), part, layer_names)
        if not candidates:
            matches.new.append(position)
            continue
        feature_id, feature = next(iter(candidates.items()))
        if len(candidates) > 1 or feature_id in matched_ids:
            raise PlanError(
                ImportErrorCode.AMBIGUOUS_ID,
                f"Id {key.external_id!r} does not identify a single feature of the project",
                value=key.external_id,
                layer=part.layer_name or "",
            )
        matched_ids.add(feature_id)
        (matches.changed if _differs(part, feature) else matches.unchanged)[position] = feature_id
    return matches


def _narrow_candidates(
    candidates: dict[UUID, _Record], part: _Record, file_layer_names: set[str]
) -> dict[UUID, _Record]:
    """Layers often number their rows alike, and are often renamed between revisions.

    So prefer the layer of the same name, else accept a layer that this file no longer has.
    """
    same_layer = {
        key: item for key, item in candidates.items() if item.layer_name == part.layer_name
    }
    return same_layer or {
        key: item for key, item in candidates.items() if item.layer_name not in file_layer_names
    }


def _differs(part: _Record, feature: _Record) -> bool:
    return (
        part.content_hash != feature.content_hash
        or part.name not in (None, feature.name)
        or part.object_type not in (None, feature.object_type)
    )


def _hash_content(
    geometry: SQLColumnExpression[Any], attributes: SQLColumnExpression[Any]
) -> ColumnElement[str]:
    """jsonb makes the text independent of key order and spacing."""
    return func.md5(func.concat(cast(geometry, JSONB), cast(attributes, JSONB)))


def _normalize_id(value: str) -> str:
    # Spreadsheets and data frames turn 12 into 12.0.
    whole_part = value.removesuffix(".0")
    return whole_part if whole_part.isdigit() else value


def _load_parts(
    session: Session, plan_import: Import, options: ImportOptions
) -> dict[int, tuple[_Key, _Record]]:
    rows = session.execute(
        select(
            ImportPart.position,
            ImportPart.layer_id,
            ImportPart.row_number,
            ImportPart.kind,
            get_part_value(options.id_column),
            ImportPart.part_number,
            ImportPart.layer_name,
            get_part_value(options.name_column),
            get_part_value(options.type_column),
            _hash_content(ImportPart.geometry, ImportPart.attributes),
        )
        .where(_is_selected(plan_import, options))
        .order_by(ImportPart.position)
    )
    parts = {}
    seen_keys: set[tuple[int, _Key]] = set()
    for position, layer_id, row_number, *values in rows:
        part = _Record._make(values)
        layer = part.layer_name or ""
        if part.external_id is None:
            message = f"Row {row_number} of layer {layer!r} has no id"
            raise PlanError(ImportErrorCode.MISSING_ID, message, layer=layer, row=row_number)
        key = _Key(part.kind, _normalize_id(part.external_id), part.part_number)
        if (layer_id, key) in seen_keys:
            message = f"Row {row_number} of layer {layer!r} repeats the id {key.external_id!r}"
            raise PlanError(
                ImportErrorCode.DUPLICATE_ID,
                message,
                layer=layer,
                row=row_number,
                value=key.external_id,
            )
        seen_keys.add((layer_id, key))
        parts[position] = (key, part)
    return parts


def _index_features(
    session: Session, project_id: UUID, id_column: str
) -> dict[_Key, dict[UUID, _Record]]:
    """The id is read from the source attributes, so the first import need not have named it."""
    attribute = func.left(Feature.source_attributes[id_column].as_string(), MAX_NAME_LENGTH)
    rows = session.execute(
        select(
            Feature.id,
            Feature.kind,
            func.coalesce(attribute, Feature.external_id),
            func.coalesce(ImportPart.part_number, 1),
            ImportPart.layer_name,
            Feature.name,
            Feature.object_type,
            _hash_content(Feature.geometry, Feature.source_attributes),
        )
        .outerjoin(ImportPart, ImportPart.feature_id == Feature.id)
        .outerjoin(Import, Import.id == ImportPart.import_id)
        .where(Feature.project_id == project_id)
        .order_by(Import.applied_at)
    )
    # A feature has one row per import that touched it, and the latest import's row wins.
    features = {feature_id: _Record._make(values) for feature_id, *values in rows}
    index: dict[_Key, dict[UUID, _Record]] = defaultdict(dict)
    for feature_id, feature in features.items():
        if feature.external_id is not None:
            key = _Key(feature.kind, _normalize_id(feature.external_id), feature.part_number)
            index[key][feature_id] = feature
        if id_column == EXPORTED_ID_COLUMN:
            index[_Key(feature.kind, str(feature_id), 1)][feature_id] = feature._replace(
                layer_name=None
            )
    return index
