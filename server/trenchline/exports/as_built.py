"""A project's features with what the field reports say was built."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from pathlib import Path
from uuid import UUID

import shapely
from pyproj import CRS
from sqlalchemy import Text, cast, select
from sqlalchemy.orm import Session

from trenchline.database import open_transaction
from trenchline.exports.errors import ExportError, ExportErrorCode
from trenchline.exports.gis_writers import ExportFeature
from trenchline.exports.jobs import ExportJob
from trenchline.features.models import Feature, FeatureKind
from trenchline.features.schemas import AttributeValue
from trenchline.gis.crs import WGS84, require_crs
from trenchline.reports.models import FieldReport, ReviewState

GisWriter = Callable[[Sequence[ExportFeature], CRS, Path], None]


class _ReportedState:
    """The current values of one feature, from its reports in order of capture."""

    def __init__(self) -> None:
        # The key is None for reports filed on the feature itself.
        self.built_length_by_task: dict[UUID | None, float] = {}
        self.depth_m: float | None = None
        self.laying_method: str | None = None
        self.surface: str | None = None

    def get_built_length_m(self) -> float:
        """Digging a route and then blowing fibre through it counts once."""
        return max(self.built_length_by_task.values(), default=0.0)


def build_gis_export(write_features: GisWriter, job: ExportJob) -> None:
    crs = require_crs(job.export.crs) if job.export.crs else WGS84
    with open_transaction() as session:
        features = load_as_built_features(session, job.export.project_id)
    if not features:
        raise ExportError(ExportErrorCode.NO_FEATURES, "The project has no features")
    job.report_progress(40)
    write_features(features, crs, job.output_path)


def load_as_built_features(session: Session, project_id: UUID) -> list[ExportFeature]:
    states = _load_reported_states(session, project_id)
    no_reports = _ReportedState()
    rows = session.execute(
        select(
            Feature.id,
            Feature.name,
            Feature.kind,
            Feature.object_type,
            Feature.status,
            Feature.length_m,
            Feature.area_m2,
            Feature.source_attributes,
            cast(Feature.geometry, Text).label("geojson"),
        )
        .where(Feature.project_id == project_id)
        .order_by(Feature.created_at, Feature.change_sequence)
    )
    features = []
    for row in rows:
        state = states.get(row.id, no_reports)
        # No name exceeds the 10 characters of a Shapefile column.
        properties: dict[str, AttributeValue] = {
            "feature_id": str(row.id),
            "name": row.name,
            "kind": row.kind.value,
            "type": row.object_type,
            "status": row.status.value,
            "planned_m": _round_measure(row.length_m),
            "built_m": state.get_built_length_m() if row.kind == FeatureKind.ROUTE else None,
            "area_m2": _round_measure(row.area_m2),
            "depth_m": state.depth_m,
            "method": state.laying_method,
            "surface": state.surface,
        }
        features.append(
            ExportFeature(shapely.from_geojson(row.geojson), properties, row.source_attributes)
        )
    return features


def _round_measure(value: float | None) -> float | None:
    return None if value is None else round(value, 2)


def _load_reported_states(session: Session, project_id: UUID) -> dict[UUID | None, _ReportedState]:
    reports = session.execute(
        select(
            FieldReport.feature_id,
            FieldReport.task_id,
            FieldReport.built_length_m,
            FieldReport.depth_m,
            FieldReport.laying_method,
            FieldReport.surface,
        )
        .where(
            FieldReport.project_id == project_id, FieldReport.review_state != ReviewState.RETURNED
        )
        .order_by(FieldReport.captured_at, FieldReport.created_at)
    )
    states: dict[UUID | None, _ReportedState] = defaultdict(_ReportedState)
    for report in reports:
        state = states[report.feature_id]
        if report.built_length_m is not None:
            state.built_length_by_task[report.task_id] = report.built_length_m
        if report.depth_m is not None:
            state.depth_m = report.depth_m
        if report.laying_method:
            state.laying_method = report.laying_method.value
        if report.surface:
            state.surface = report.surface.value
    return states
