"""What a reader returns: a file's rows, still in the file's own coordinate system."""

from dataclasses import dataclass, field
from enum import Enum, auto

from pyproj import CRS
from shapely.geometry.base import BaseGeometry

from trenchline.imports.errors import SkipReason

AttributeValue = str | int | float | bool | None
Attributes = dict[str, AttributeValue]


class CoordinateHint(Enum):
    """What a format says about the coordinates of a layer that names no CRS."""

    DEGREES = auto()
    UNKNOWN = auto()
    DRAWING_UNITS = auto()


@dataclass(slots=True)
class SourceRow:
    # One-based: the spreadsheet row in a CSV file, otherwise the position in the layer.
    number: int
    # The geometry, or the reason why the row has none.
    geometry: BaseGeometry | SkipReason
    attributes: Attributes


@dataclass(slots=True)
class SourceLayer:
    name: str
    rows: list[SourceRow] = field(default_factory=list)
    crs: CRS | None = None
    coordinate_hint: CoordinateHint = CoordinateHint.UNKNOWN
    # KML and GPX are WGS 84 by definition, so a CRS chosen by the user does not apply.
    is_crs_fixed: bool = False
    is_annotation: bool = False
