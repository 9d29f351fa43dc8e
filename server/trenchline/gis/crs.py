"""Coordinate reference systems: lookup, transformation and area of use."""

import re

import numpy as np
from numpy.typing import NDArray
from pyproj import CRS, Transformer
from pyproj.exceptions import ProjError
from pyproj.network import set_network_enabled  # type: ignore[attr-defined]

from trenchline.errors import ValidationFailedError

set_network_enabled(False)

Coordinates = NDArray[np.float64]

WGS84 = CRS.from_epsg(4326)

COMMON_EPSG_CODES = (25832, 25833, 4647, 5650, 27700, 2157, 31467, 31468, 2056, 28992, 2154, 4326)

# Countries use one zone beyond its nominal strip: all of Germany is published in UTM zone 32.
_LONGITUDE_MARGIN_DEGREES = 4
_LATITUDE_MARGIN_DEGREES = 1

_EPSG_CODE_PATTERN = re.compile(r"(?:.*EPSG(?:.*[:/#])?\s*)?(\d{4,6})", re.IGNORECASE)
_CRS84_PATTERN = re.compile(r"CRS:?84$|^WGS ?84$", re.IGNORECASE)


class UnknownCrsError(ValidationFailedError):
    code = "unknown_crs"


def require_crs(name: str) -> CRS:
    crs = find_crs(name)
    if crs is None:
        raise UnknownCrsError(f"{name[:50]!r} is not the EPSG code of a horizontal CRS.")
    return crs


def find_crs(name: str) -> CRS | None:
    """Resolve `25832`, `EPSG:25832` or an OGC URN or URL to a horizontal CRS.

    Only the number reaches PROJ, since a PROJ string can name a file to open.
    """
    name = name.strip()[:200]
    if _CRS84_PATTERN.search(name):
        return WGS84
    match = _EPSG_CODE_PATTERN.fullmatch(name)
    if match is None:
        return None
    try:
        return _get_horizontal_crs(CRS.from_epsg(int(match[1])))
    except ProjError:
        return None


def parse_crs_definition(definition: str) -> CRS | None:
    """Resolve the authority code or WKT that GDAL reports for a layer."""
    if re.search(r'PARAMETERFILE|PROJ4|PROJ[- ]based|METHOD\["PROJ ', definition, re.IGNORECASE):
        # These WKT nodes can name a grid file for PROJ to open.
        return None
    try:
        crs = _get_horizontal_crs(CRS.from_user_input(definition))
    except ProjError:
        return None
    if crs is None or crs.name.lower().startswith("undefined"):
        return None
    # An Esri .prj file has no area of use; the matching EPSG entry does.
    epsg_code = crs.to_epsg()
    return CRS.from_epsg(epsg_code) if epsg_code else crs


def _get_horizontal_crs(crs: CRS) -> CRS | None:
    if crs.is_bound and crs.source_crs:
        crs = crs.source_crs
    crs = crs.to_2d()
    if not (crs.is_geographic or crs.is_projected):
        return None
    try:
        Transformer.from_crs(crs, WGS84)
    except ProjError:
        return None
    return crs


def get_crs_code(crs: CRS) -> str | None:
    epsg_code = crs.to_epsg()
    return f"EPSG:{epsg_code}" if epsg_code else None


def transform_coordinates(coordinates: Coordinates, source: CRS, target: CRS) -> Coordinates:
    """Transform an (n, 2) array in easting, northing order. Failed positions become infinite."""
    transformer = Transformer.from_crs(source, target, always_xy=True)
    # Lists, because pyproj treats an array of length one as a scalar.
    xs, ys = transformer.transform(coordinates[:, 0].tolist(), coordinates[:, 1].tolist())
    return np.column_stack([xs, ys])


def is_in_degree_range(coordinates: Coordinates) -> NDArray[np.bool_]:
    return (np.abs(coordinates[:, 0]) <= 180) & (np.abs(coordinates[:, 1]) <= 90)


def is_in_area_of_use(wgs84_coordinates: Coordinates, crs: CRS) -> NDArray[np.bool_]:
    is_valid = is_in_degree_range(wgs84_coordinates)
    area = crs.area_of_use
    if area is None:
        return is_valid
    longitudes, latitudes = np.where(is_valid[:, None], wgs84_coordinates, 0).T
    # Measured eastwards from the western edge, since an area may cross the antimeridian.
    width = (area.east - area.west) % 360 or 360
    offsets = (longitudes - area.west + _LONGITUDE_MARGIN_DEGREES) % 360
    is_inside: NDArray[np.bool_] = (
        is_valid
        & (offsets <= width + 2 * _LONGITUDE_MARGIN_DEGREES)
        & (latitudes >= area.south - _LATITUDE_MARGIN_DEGREES)
        & (latitudes <= area.north + _LATITUDE_MARGIN_DEGREES)
    )
    return is_inside
