from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from trenchline.features.schemas import AttributeValue, Geometry
from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, SkipReason
from trenchline.imports.models import ImportState, ImportStep
from trenchline.schemas import Name, Schema, Text, Timestamp

# West, south, east, north.
BoundingBox = Annotated[list[float], Field(min_length=4, max_length=4)]
ColumnName = Annotated[Text, Field(max_length=limits.MAX_ATTRIBUTE_CHARACTER_COUNT)]


class CoordinateSystem(Schema):
    code: str | None = Field(description="Such as EPSG:25832; null for a system without a code.")
    name: str
    area_name: str | None


class ImportCreate(Schema):
    id: UUID | None = Field(default=None, description="Makes a repeated request harmless.")
    file_id: UUID
    crs: Name | None = None


class ImportCrsUpdate(Schema):
    crs: Name


class ImportOptions(Schema):
    layer_ids: list[Annotated[int, Field(ge=0, lt=limits.MAX_LAYER_COUNT)]] | None = Field(
        default=None,
        min_length=1,
        max_length=limits.MAX_LAYER_COUNT,
        description="Default: every layer that is not annotation.",
    )
    name_column: ColumnName | None = None
    type_column: ColumnName | None = None
    id_column: ColumnName | None = Field(
        default=None, description="Updates the features with the same value in this column."
    )
    work_package_id: UUID | None = Field(
        default=None, description="Creates one task per feature in this work package."
    )
    new_work_package_name: Name | None = Field(
        default=None, description="Creates a work package, and one task per feature in it."
    )

    @model_validator(mode="after")
    def check_single_work_package(self) -> Self:
        if self.work_package_id and self.new_work_package_name:
            raise ValueError("workPackageId and newWorkPackageName are mutually exclusive")
        return self


class ImportProblem(Schema):
    code: ImportErrorCode
    message: str
    parameters: dict[str, str | int | float]


class ImportTotals(Schema):
    row_count: int = 0
    feature_count: int = 0
    route_count: int = 0
    area_count: int = 0
    object_count: int = 0
    skipped_count: int = 0
    total_length_m: float = 0
    total_area_m2: float = 0
    bounds: BoundingBox | None = None


class ImportColumn(Schema):
    name: str
    sample_value: str
    is_unique: bool = Field(description="Every feature's row in the layer has its own value.")


class ImportLayer(ImportTotals):
    id: int
    name: str
    is_annotation: bool = Field(description="The texts and dimensions of a CAD layer.")
    crs: CoordinateSystem | None
    columns: list[ImportColumn]


class ImportAnalysis(ImportTotals):
    layers: list[ImportLayer] = Field(default=[])
    skipped_counts: dict[str, int] = Field(default_factory=dict, description="By SkipReason.")
    source_bounds: BoundingBox | None = Field(
        default=None, description="In the file's own units, while the state is needs_crs."
    )
    suggested_name_column: str | None = None
    suggested_type_column: str | None = None


class ImportApplyResult(Schema):
    created_count: int
    updated_count: int
    unchanged_count: int
    task_count: int


class ImportComparison(Schema):
    """What applying would do. The counts are 0 if `error` is set."""

    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    error: ImportProblem | None = None


class ImportUndoResult(Schema):
    removed_count: int
    reverted_count: int
    kept_count: int = Field(description="Features that stay because they were worked on since.")
    removed_task_count: int
    kept_task_count: int


class ImportSummary(Schema):
    id: UUID
    project_id: UUID
    file_name: str
    crs: str | None = Field(description="The user's choice. Each layer names the system it used.")
    state: ImportState
    step: ImportStep
    progress: int
    error: ImportProblem | None
    options: ImportOptions | None
    apply_result: ImportApplyResult | None
    undo_result: ImportUndoResult | None
    created_at: Timestamp
    created_by: UUID
    applied_at: Timestamp | None


class ImportDetail(ImportAnalysis, ImportSummary):
    pass


class ImportPreviewFeature(Schema):
    layer_id: int
    geometry: Geometry


class ImportPreview(Schema):
    features: list[ImportPreviewFeature]
    is_sample: bool


class SkippedRow(Schema):
    layer_name: str
    row_number: int
    part_number: int
    reason: SkipReason
    attributes: dict[str, AttributeValue]


class SkippedRowPage(Schema):
    rows: list[SkippedRow]
    next_offset: int | None
