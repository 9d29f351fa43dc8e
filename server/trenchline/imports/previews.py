"""Bounded views of an analysed import, for the manager to check before applying it."""

import math

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry
from sqlalchemy import Text, cast, func, select
from sqlalchemy.orm import Session

from trenchline.imports.models import Import, ImportPart
from trenchline.imports.schemas import (
    ImportAnalysis,
    ImportPreview,
    ImportPreviewFeature,
    SkippedRow,
    SkippedRowPage,
)

PREVIEW_FEATURE_COUNT = 1_000
MAX_PREVIEW_VERTEX_COUNT = 20_000
SKIPPED_ROW_PAGE_SIZE = 100

_INITIAL_TOLERANCE_DEGREES = 1e-6


def build_preview(session: Session, plan_import: Import) -> ImportPreview:
    """Sample every layer at the same rate. Each layer contributes at least one feature."""
    feature_count = ImportAnalysis.model_validate(plan_import.analysis).feature_count
    step = max(1, math.ceil(feature_count / PREVIEW_FEATURE_COUNT))
    is_feature = (ImportPart.import_id == plan_import.id) & ImportPart.skip_reason.is_(None)
    rank = func.row_number().over(partition_by=ImportPart.layer_id, order_by=ImportPart.position)
    ranked = select(ImportPart.position, rank.label("rank")).where(is_feature).subquery()
    sampled_positions = select(ranked.c.position).where((ranked.c.rank - 1) % step == 0)
    rows = session.execute(
        select(ImportPart.layer_id, cast(ImportPart.geometry, Text))
        .where(is_feature, ImportPart.position.in_(sampled_positions))
        .order_by(ImportPart.position)
    ).all()
    geometries = _simplify_geometries([shapely.from_geojson(geometry) for _, geometry in rows])
    features = [
        ImportPreviewFeature.model_validate({"layerId": layer_id, "geometry": mapping(geometry)})
        for (layer_id, _), geometry in zip(rows, geometries, strict=True)
    ]
    return ImportPreview(features=features, is_sample=len(features) < feature_count)


def _simplify_geometries(geometries: list[BaseGeometry]) -> list[BaseGeometry]:
    tolerance = _INITIAL_TOLERANCE_DEGREES
    while shapely.get_num_coordinates(geometries).sum() > MAX_PREVIEW_VERTEX_COUNT:
        # Small holes and polygons collapse; such a polygon is then shown as its bounding box.
        simplified = shapely.simplify(geometries, tolerance, preserve_topology=False)
        geometries = [
            result
            if result.geom_type == original.geom_type and result.length
            else original.envelope
            for original, result in zip(geometries, simplified, strict=True)
        ]
        tolerance *= 4
    return geometries


def list_skipped_rows(session: Session, plan_import: Import, offset: int) -> SkippedRowPage:
    parts = session.execute(
        select(
            ImportPart.layer_name,
            ImportPart.row_number,
            ImportPart.part_number,
            ImportPart.skip_reason.label("reason"),
            ImportPart.attributes,
        )
        .where(ImportPart.import_id == plan_import.id, ImportPart.skip_reason.is_not(None))
        .order_by(ImportPart.position)
        .offset(offset)
        .limit(SKIPPED_ROW_PAGE_SIZE + 1)
    ).all()
    has_more = len(parts) > SKIPPED_ROW_PAGE_SIZE
    return SkippedRowPage(
        rows=[SkippedRow.model_validate(part._asdict()) for part in parts[:SKIPPED_ROW_PAGE_SIZE]],
        next_offset=offset + SKIPPED_ROW_PAGE_SIZE if has_more else None,
    )
