"""Turns a file's rows into single-part WGS 84 features, with a reason for each one left out."""

from dataclasses import dataclass, field

import numpy as np
import shapely
from pyproj import CRS
from shapely.geometry.base import BaseGeometry

from trenchline.gis.crs import (
    WGS84,
    Coordinates,
    get_crs_code,
    is_in_area_of_use,
    is_in_degree_range,
    transform_coordinates,
)
from trenchline.gis.names import make_names_unique
from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, SkipReason, check_limit
from trenchline.imports.geometry import clean_geometries, split_geometry
from trenchline.imports.source import Attributes, CoordinateHint, SourceLayer, SourceRow

# Values within ±180 and ±90 that spread further than this may well be a local grid in metres.
_MAX_UNLABELLED_SPAN_DEGREES = 15


@dataclass(slots=True)
class PlanPart:
    row_number: int
    # One-based position within a multi-part geometry.
    part_number: int
    geometry: BaseGeometry | SkipReason
    attributes: Attributes


@dataclass(slots=True)
class PlanLayer:
    name: str
    is_annotation: bool
    row_count: int
    crs: CRS | None
    parts: list[PlanPart] = field(default_factory=list)


class CrsRequiredError(Exception):
    """The user has to name the coordinate system; `source_bounds` helps them recognise it."""

    def __init__(self, source_bounds: list[float]) -> None:
        super().__init__(f"No CRS for coordinates within {source_bounds}")
        self.source_bounds = source_bounds


def build_plan(source_layers: list[SourceLayer], chosen_crs: CRS | None) -> list[PlanLayer]:
    # An annotation layer shares the name of the CAD layer that it was taken from.
    names = iter(make_names_unique(item.name for item in source_layers if not item.is_annotation))
    layers = [
        _split_layer(item, item.name if item.is_annotation else next(names))
        for item in source_layers
    ]
    _check_size(layers)
    _check_has_features(layers)
    _assign_crs(layers, source_layers, chosen_crs)
    _transform_layers(layers)
    for layer in layers:
        parts = _get_feature_parts(layer)
        for part, geometry in zip(parts, clean_geometries(_get_geometries(layer)), strict=True):
            part.geometry = geometry
    _check_has_features(layers)
    return layers


def _get_feature_parts(layer: PlanLayer) -> list[PlanPart]:
    return [part for part in layer.parts if not isinstance(part.geometry, SkipReason)]


def _get_geometries(layer: PlanLayer) -> list[BaseGeometry]:
    return [part.geometry for part in layer.parts if not isinstance(part.geometry, SkipReason)]


def _split_layer(source: SourceLayer, name: str) -> PlanLayer:
    layer = PlanLayer(name, source.is_annotation, len(source.rows), source.crs)
    for row in source.rows:
        layer.parts += _split_row(row)
        check_limit(ImportErrorCode.TOO_MANY_FEATURES, len(layer.parts), limits.MAX_FEATURE_COUNT)
    coordinates, indexes = shapely.get_coordinates(_get_geometries(layer), return_index=True)
    parts = _get_feature_parts(layer)
    for index in np.unique(indexes[~np.isfinite(coordinates).all(axis=1)]):
        parts[index].geometry = SkipReason.INVALID_COORDINATES
    return layer


def _split_row(row: SourceRow) -> list[PlanPart]:
    if _count_characters(row.attributes) > limits.MAX_ATTRIBUTE_CHARACTER_COUNT:
        return [PlanPart(row.number, 1, SkipReason.ATTRIBUTES_TOO_LARGE, {})]
    geometries = [] if isinstance(row.geometry, SkipReason) else split_geometry(row.geometry)
    if not geometries:
        reason = row.geometry if isinstance(row.geometry, SkipReason) else SkipReason.NO_GEOMETRY
        return [PlanPart(row.number, 1, reason, row.attributes)]
    return [
        PlanPart(row.number, part_number, geometry, row.attributes)
        for part_number, geometry in enumerate(geometries, start=1)
    ]


def _count_characters(attributes: Attributes) -> int:
    return sum(len(key) + len(str(value)) for key, value in attributes.items())


def _check_size(layers: list[PlanLayer]) -> None:
    parts = [part for layer in layers for part in layer.parts]
    check_limit(ImportErrorCode.TOO_MANY_FEATURES, len(parts), limits.MAX_FEATURE_COUNT)
    vertex_count = sum(
        shapely.get_num_coordinates(_get_geometries(layer)).sum() for layer in layers
    )
    check_limit(ImportErrorCode.TOO_MANY_VERTICES, int(vertex_count), limits.MAX_VERTEX_COUNT)
    # Every further part of a row repeats its attributes.
    copied_size = sum(_count_characters(part.attributes) for part in parts if part.part_number > 1)
    check_limit(ImportErrorCode.UNPACKED_TOO_LARGE, copied_size, limits.MAX_TEXT_BYTES)
    column_names = {key for part in parts for key in part.attributes}
    check_limit(ImportErrorCode.TOO_MANY_COLUMNS, len(column_names), limits.MAX_COLUMN_COUNT)


def _check_has_features(layers: list[PlanLayer]) -> None:
    if any(_get_feature_parts(layer) for layer in layers):
        return
    for part in (part for layer in layers for part in layer.parts):
        if part.geometry is not SkipReason.NO_GEOMETRY:
            raise PlanError(
                ImportErrorCode.NO_VALID_GEOMETRY,
                f"Every row was skipped; row {part.row_number}: {part.geometry}",
                row=part.row_number,
                reason=str(part.geometry),
            )
    raise PlanError(ImportErrorCode.NO_GEOMETRY, "No row of the file has a geometry")


def _assign_crs(
    layers: list[PlanLayer], source_layers: list[SourceLayer], chosen_crs: CRS | None
) -> None:
    """`chosen_crs` fills in for layers without a CRS; if there are none, it corrects them all."""
    pairs = [
        (layer, source)
        for layer, source in zip(layers, source_layers, strict=True)
        if not source.is_crs_fixed and _get_feature_parts(layer)
    ]
    unknown_layers = []
    for layer, source in pairs:
        if layer.crs is None and _is_plainly_degrees(layer, source.coordinate_hint):
            layer.crs = WGS84
        elif layer.crs is None:
            unknown_layers.append(layer)
    if chosen_crs:
        for layer in unknown_layers or [layer for layer, _ in pairs]:
            layer.crs = chosen_crs
    elif unknown_layers:
        geometries = [geometry for layer in unknown_layers for geometry in _get_geometries(layer)]
        raise CrsRequiredError(shapely.total_bounds(geometries).tolist())


def _is_plainly_degrees(layer: PlanLayer, hint: CoordinateHint) -> bool:
    coordinates = shapely.get_coordinates(_get_geometries(layer))
    is_in_range = is_in_degree_range(coordinates)
    if hint is CoordinateHint.DEGREES:
        # A few mistyped rows are skipped later; they do not put the whole file in doubt.
        return bool(is_in_range.mean() > 0.5)
    return (
        hint is CoordinateHint.UNKNOWN
        and bool(is_in_range.all())
        and np.ptp(coordinates, axis=0).max() <= _MAX_UNLABELLED_SPAN_DEGREES
    )


def _transform_layers(layers: list[PlanLayer]) -> None:
    """Skip stray parts outside the area of use, but stop if half of a system's parts lie there."""
    parts_by_crs: dict[CRS, list[PlanPart]] = {}
    for layer in layers:
        if layer.crs and (parts := _get_feature_parts(layer)):
            parts_by_crs.setdefault(layer.crs, []).extend(parts)
    for crs, parts in parts_by_crs.items():
        geometries = shapely.force_2d(np.array([part.geometry for part in parts]))
        source_coordinates, indexes = shapely.get_coordinates(geometries, return_index=True)
        coordinates = transform_coordinates(source_coordinates, crs, WGS84)
        is_inside = is_in_area_of_use(coordinates, crs)
        outside_indexes = set(indexes[~is_inside].tolist())
        if 2 * len(outside_indexes) >= len(parts):
            raise _create_area_error(source_coordinates[~is_inside], crs)
        # Eight decimals are about a millimetre.
        coordinates = np.where(is_inside[:, None], coordinates, 0).round(8)
        for index, geometry in enumerate(shapely.set_coordinates(geometries, coordinates)):
            is_outside = index in outside_indexes
            parts[index].geometry = SkipReason.OUTSIDE_CRS_AREA if is_outside else geometry


def _create_area_error(outside_coordinates: Coordinates, crs: CRS) -> PlanError:
    swapped_coordinates = transform_coordinates(outside_coordinates[:, ::-1], crs, WGS84)
    is_swapped = is_in_area_of_use(swapped_coordinates, crs).all()
    x, y = outside_coordinates[0].tolist()
    return PlanError(
        ImportErrorCode.AXES_SWAPPED if is_swapped else ImportErrorCode.OUTSIDE_CRS_AREA,
        f"Position x={x}, y={y} lies outside the area of use of {crs.name}",
        crs=get_crs_code(crs) or crs.name,
        crsName=crs.name,
        x=x,
        y=y,
    )
