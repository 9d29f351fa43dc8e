"""Parses the two-dimensional, little-endian WKB that pyogrio returns."""

import struct

import shapely
from shapely.geometry.base import BaseGeometry

from trenchline.imports.errors import SkipReason
from trenchline.imports.readers.values import build_line

_LINE_TYPE = 2
_MULTI_LINE_TYPE = 5
# Byte order, geometry type, and the number of positions or parts.
_HEADER = struct.Struct("<BII")
_POSITION = struct.Struct("<2d")


def parse_wkb(wkb: bytes | None) -> BaseGeometry | SkipReason:
    if wkb is None:
        return SkipReason.NO_GEOMETRY
    geometry = shapely.from_wkb(wkb, on_invalid="fix")
    return _parse_lines(wkb) if geometry is None else geometry


def _parse_lines(wkb: bytes) -> BaseGeometry | SkipReason:
    """GEOS rejects a whole GPS track if one of its segments has a single position."""
    _, geometry_type, part_count = _HEADER.unpack_from(wkb)
    if geometry_type == _LINE_TYPE:
        return SkipReason.TOO_FEW_VERTICES
    if geometry_type != _MULTI_LINE_TYPE:
        return SkipReason.UNSUPPORTED_GEOMETRY
    lines = []
    end = _HEADER.size
    for _ in range(part_count):
        _, _, position_count = _HEADER.unpack_from(wkb, end)
        start = end + _HEADER.size
        end = start + position_count * _POSITION.size
        lines.append(build_line(list(_POSITION.iter_unpack(wkb[start:end]))))
    return shapely.GeometryCollection(lines)
