"""Reduces source geometries to the points, lines and polygons that a feature can hold."""

import math

import shapely
from shapely.geometry.base import BaseGeometry, BaseMultipartGeometry

from trenchline.features.geometry import MAX_VERTEX_COUNT
from trenchline.imports.errors import SkipReason

_REPAIR_AREA_TOLERANCE = 0.001


def split_geometry(geometry: BaseGeometry) -> list[BaseGeometry]:
    """Return the non-empty single parts in their order in the file."""
    parts = []
    pending = [geometry]
    while pending:
        current = pending.pop()
        if isinstance(current, BaseMultipartGeometry):
            pending += shapely.get_parts(current)[::-1].tolist()
        elif not current.is_empty:
            parts.append(current)
    return parts


def clean_geometries(geometries: list[BaseGeometry]) -> list[BaseGeometry | SkipReason]:
    """Remove repeated vertices, or return the reason why a geometry cannot be a feature."""
    is_valid = shapely.is_valid(geometries)
    cleaned = shapely.remove_repeated_points(
        [geometry if valid else None for geometry, valid in zip(geometries, is_valid, strict=True)]
    )
    cleaned = shapely.orient_polygons(cleaned)
    vertex_counts = shapely.get_num_coordinates(geometries)
    return [
        SkipReason.TOO_MANY_VERTICES
        if vertex_count > MAX_VERTEX_COUNT
        else (_repair_geometry(original) if geometry is None else geometry)
        for original, geometry, vertex_count in zip(geometries, cleaned, vertex_counts, strict=True)
    ]


def _repair_geometry(geometry: BaseGeometry) -> BaseGeometry | SkipReason:
    """Repair only what leaves the outline as drawn, such as a spike or a collapsed hole."""
    if not isinstance(geometry, shapely.Polygon) or geometry.convex_hull.area == 0:
        return SkipReason.TOO_FEW_VERTICES
    repaired = shapely.make_valid(geometry, method="structure", keep_collapsed=False)
    is_same_area = math.isclose(repaired.area, geometry.area, rel_tol=_REPAIR_AREA_TOLERANCE)
    if isinstance(repaired, shapely.Polygon) and not repaired.is_empty and is_same_area:
        return shapely.orient_polygons(repaired)
    return SkipReason.SELF_INTERSECTING
