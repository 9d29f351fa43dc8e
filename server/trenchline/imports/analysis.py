"""The first step of an import: read the file, store its parts and summarise them."""

import json
from collections import Counter, defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import cast

import psycopg
import shapely
from pyproj import CRS
from sqlalchemy.orm import Session

from trenchline.features.geometry import (
    GEOMETRY_TYPE_BY_KIND,
    InvalidGeometryError,
    Measures,
    measure_geometry,
)
from trenchline.features.models import FeatureKind
from trenchline.files.storage import get_content_path
from trenchline.gis.crs import get_crs_code, require_crs
from trenchline.imports.errors import SkipReason
from trenchline.imports.models import Import, ImportState
from trenchline.imports.plan import CrsRequiredError, PlanLayer, PlanPart, build_plan
from trenchline.imports.readers.dispatch import read_source
from trenchline.imports.schemas import (
    CoordinateSystem,
    ImportAnalysis,
    ImportColumn,
    ImportLayer,
    ImportTotals,
)

ReportProgress = Callable[[int], None]

# In order of preference.
_NAME_COLUMNS = ("name", "bezeichnung", "title", "label", "adresse", "address", "text")
_TYPE_COLUMNS = ("type", "typ", "objecttype", "object_type", "art", "category", "blockname")
_MAX_SAMPLE_LENGTH = 80
_KIND_BY_GEOMETRY_TYPE = {value: kind for kind, value in GEOMETRY_TYPE_BY_KIND.items()}

_COPY_STATEMENT = """
    COPY import_parts (
        import_id, position, layer_id, layer_name, row_number, part_number, attributes,
        skip_reason, kind, geometry, length_m, area_m2
    ) FROM STDIN
"""


@dataclass(slots=True)
class _MeasuredPart:
    part: PlanPart
    skip_reason: SkipReason | None = None
    kind: FeatureKind | None = None
    geojson: str | None = None
    measures: Measures = Measures()  # noqa: RUF009 (Measures is frozen)


def analyse_import(
    session: Session, plan_import: Import, report_progress: ReportProgress
) -> ImportState:
    report_progress(5)
    source_layers = read_source(get_content_path(plan_import.file_id), plan_import.file_name)
    report_progress(35)
    try:
        layers = build_plan(
            source_layers, require_crs(plan_import.crs) if plan_import.crs else None
        )
    except CrsRequiredError as error:
        row_count = sum(len(layer.rows) for layer in source_layers)
        analysis = ImportAnalysis(row_count=row_count, source_bounds=error.source_bounds)
        plan_import.analysis = analysis.model_dump(mode="json")
        return ImportState.NEEDS_CRS
    report_progress(55)
    parts_by_layer = [[_measure_part(part) for part in layer.parts] for layer in layers]
    report_progress(75)
    _store_parts(session, plan_import, layers, parts_by_layer)
    plan_import.analysis = _summarise_plan(layers, parts_by_layer).model_dump(mode="json")
    return ImportState.READY


def describe_crs(crs: CRS) -> CoordinateSystem:
    area_name = crs.area_of_use.name if crs.area_of_use else None
    return CoordinateSystem(code=get_crs_code(crs), name=crs.name, area_name=area_name)


def _measure_part(part: PlanPart) -> _MeasuredPart:
    if isinstance(part.geometry, SkipReason):
        return _MeasuredPart(part, part.geometry)
    geojson = shapely.to_geojson(part.geometry)
    geometry = json.loads(geojson)
    kind = _KIND_BY_GEOMETRY_TYPE[geometry["type"]]
    try:
        return _MeasuredPart(part, None, kind, geojson, measure_geometry(kind, geometry))
    except InvalidGeometryError:
        # Valid on a plane but not on the globe, such as a line along a pole.
        return _MeasuredPart(part, SkipReason.INVALID_COORDINATES)


def _store_parts(
    session: Session,
    plan_import: Import,
    layers: list[PlanLayer],
    parts_by_layer: list[list[_MeasuredPart]],
) -> None:
    items = ((layer_id, item) for layer_id, parts in enumerate(parts_by_layer) for item in parts)
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(_COPY_STATEMENT) as copy:
        for position, (layer_id, item) in enumerate(items):
            copy.write_row(
                (
                    plan_import.id,
                    position,
                    layer_id,
                    layers[layer_id].name,
                    item.part.row_number,
                    item.part.part_number,
                    json.dumps(item.part.attributes, ensure_ascii=False, separators=(",", ":")),
                    item.skip_reason and item.skip_reason.value,
                    item.kind and item.kind.value,
                    item.geojson,
                    item.measures.length_m,
                    item.measures.area_m2,
                )
            )


def _summarise_plan(
    layers: list[PlanLayer], parts_by_layer: list[list[_MeasuredPart]]
) -> ImportAnalysis:
    summaries = [
        ImportLayer(
            id=layer_id,
            name=layer.name,
            is_annotation=layer.is_annotation,
            crs=describe_crs(layer.crs) if layer.crs else None,
            columns=_describe_columns(parts),
            **_compute_totals(layer.row_count, parts).model_dump(),
        )
        for layer_id, (layer, parts) in enumerate(zip(layers, parts_by_layer, strict=True))
    ]
    all_parts = [item for parts in parts_by_layer for item in parts]
    column_names = [column.name for layer in summaries for column in layer.columns]
    return ImportAnalysis(
        layers=summaries,
        skipped_counts=Counter(item.skip_reason.value for item in all_parts if item.skip_reason),
        suggested_name_column=_suggest_column(column_names, _NAME_COLUMNS),
        suggested_type_column=_suggest_column(column_names, _TYPE_COLUMNS),
        **_compute_totals(sum(layer.row_count for layer in layers), all_parts).model_dump(),
    )


def _compute_totals(row_count: int, parts: list[_MeasuredPart]) -> ImportTotals:
    features = [item for item in parts if item.kind]
    kind_counts = Counter(item.kind for item in features)
    geometries = [
        item.part.geometry for item in features if isinstance(item.part.geometry, shapely.Geometry)
    ]
    return ImportTotals(
        row_count=row_count,
        feature_count=len(features),
        route_count=kind_counts[FeatureKind.ROUTE],
        area_count=kind_counts[FeatureKind.AREA],
        object_count=kind_counts[FeatureKind.OBJECT],
        skipped_count=len(parts) - len(features),
        total_length_m=sum(item.measures.length_m or 0 for item in features),
        total_area_m2=sum(item.measures.area_m2 or 0 for item in features),
        bounds=shapely.total_bounds(geometries).tolist() if features else None,
    )


def _describe_columns(parts: list[_MeasuredPart]) -> list[ImportColumn]:
    """Describe the columns that hold at least one value."""
    rows = {item.part.row_number: item.part.attributes for item in parts if item.kind}
    values_by_name: dict[str, list[str]] = defaultdict(list)
    for attributes in rows.values():
        for name, value in attributes.items():
            if value is not None:
                values_by_name[name].append(str(value))
    return [
        ImportColumn(
            name=name,
            sample_value=values[0][:_MAX_SAMPLE_LENGTH],
            is_unique=len(set(values)) == len(rows),
        )
        for name, values in values_by_name.items()
    ]


def _suggest_column(column_names: Iterable[str], preferred_names: Iterable[str]) -> str | None:
    names_by_lower_name = {name.lower(): name for name in column_names}
    return next(
        (names_by_lower_name[name] for name in preferred_names if name in names_by_lower_name), None
    )
