from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field
from typing_extensions import TypeAliasType

from trenchline.features.models import FeatureKind, FeatureStatus, UnitStatus
from trenchline.schemas import LongText, Metres, Name, Schema, Text, Timestamp
from trenchline.sync.base_schemas import CreatePayload, ProjectRowSchema, UpdatePayload

MAX_SOURCE_ATTRIBUTE_COUNT = 255

# Longitude, latitude and an optional altitude.
Position = Annotated[list[float], Field(min_length=2, max_length=3)]
LinearRing = Annotated[list[Position], Field(min_length=4)]
Floor = Annotated[int, Field(ge=-100, le=1000)]
AttributeValue = str | bool | int | float | None
SourceAttributes = Annotated[
    dict[Annotated[Text, Field(max_length=200)], LongText | bool | int | float | None],
    Field(max_length=MAX_SOURCE_ATTRIBUTE_COUNT),
]


class PointGeometry(Schema):
    type: Literal["Point"]
    coordinates: Position


class LineStringGeometry(Schema):
    type: Literal["LineString"]
    coordinates: list[Position] = Field(min_length=2)


class PolygonGeometry(Schema):
    type: Literal["Polygon"]
    coordinates: list[LinearRing] = Field(min_length=1)


Geometry = TypeAliasType(
    "Geometry",
    Annotated[PointGeometry | LineStringGeometry | PolygonGeometry, Field(discriminator="type")],
)


class FeatureRow(ProjectRowSchema):
    kind: FeatureKind
    object_type: str | None
    name: str
    geometry: Geometry
    length_m: float | None
    area_m2: float | None
    status: FeatureStatus
    status_changed_at: Timestamp | None
    source_attributes: dict[str, AttributeValue]
    import_id: UUID | None
    external_id: str | None


class FeatureCreate(CreatePayload):
    """The server recomputes `lengthM` and `areaM2` from `geometry`."""

    kind: FeatureKind
    object_type: Name | None = None
    name: Name
    geometry: Geometry
    length_m: Metres | None = None
    area_m2: Metres | None = None
    status: FeatureStatus = FeatureStatus.PLANNED
    source_attributes: SourceAttributes = Field(default_factory=dict)
    external_id: Name | None = None


class FeatureUpdate(UpdatePayload):
    """The server recomputes `lengthM` and `areaM2` from `geometry`."""

    object_type: Name | MISSING | None = MISSING
    name: Name | MISSING = MISSING
    geometry: Geometry | MISSING = MISSING
    length_m: Metres | MISSING | None = MISSING
    area_m2: Metres | MISSING | None = MISSING
    status: FeatureStatus | MISSING = MISSING


class UnitRow(ProjectRowSchema):
    feature_id: UUID
    floor: int
    name: str
    status: UnitStatus


class UnitCreate(CreatePayload):
    feature_id: UUID
    floor: Floor
    name: Name
    status: UnitStatus = UnitStatus.PLANNED


class UnitUpdate(UpdatePayload):
    floor: Floor | MISSING = MISSING
    name: Name | MISSING = MISSING
    status: UnitStatus | MISSING = MISSING
