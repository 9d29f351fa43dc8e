"""KML is parsed without GDAL, so that no link, style URL or schema URL is ever followed."""

import re
from collections.abc import Iterator
from pathlib import Path
from xml.etree.ElementTree import Element, ParseError

import shapely
from defusedxml import ElementTree
from shapely.geometry.base import BaseGeometry

from trenchline.gis.crs import WGS84
from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, SkipReason, check_limit
from trenchline.imports.readers.text import decode_text, read_text_bytes
from trenchline.imports.readers.values import Position, build_attributes, build_line, build_polygon
from trenchline.imports.source import Attributes, SourceLayer, SourceRow

_CONTAINER_TAGS = {"Document", "Folder"}
_SKIP_REASON_BY_TAG = {
    "GroundOverlay": SkipReason.UNSUPPORTED_GEOMETRY,
    "PhotoOverlay": SkipReason.UNSUPPORTED_GEOMETRY,
    "NetworkLink": SkipReason.EXTERNAL_LINK,
}
_MAX_NESTING_DEPTH = 100
_SCHEMA_LOCATION_PATTERN = re.compile(r'xsi:schemaLocation="[^"<]*"')


def read_kml(path: Path, name: str) -> list[SourceLayer]:
    root = _parse_xml(read_text_bytes(path))
    placemark_count = sum(1 for _ in root.iter("Placemark"))
    check_limit(ImportErrorCode.TOO_MANY_FEATURES, placemark_count, limits.MAX_FEATURE_COUNT)
    # The wrapper makes a document whose root is a Placemark or a Folder like any other.
    wrapper = Element("kml")
    wrapper.extend(root if root.tag == "kml" else [root])
    return list(_read_container(wrapper, name, depth=0))


def _parse_xml(content: bytes) -> Element:
    try:
        root = _parse_leniently(content)
    except ParseError as error:
        raise PlanError(
            ImportErrorCode.SYNTAX_ERROR, f"Invalid XML: {error}", line=error.position[0]
        ) from error
    except (ValueError, LookupError) as error:
        raise PlanError(ImportErrorCode.UNREADABLE_FILE, f"Refused XML: {error}") from error
    # Files use the OGC namespace, several older Google ones, or none.
    for element in root.iter():
        element.tag = element.tag.rpartition("}")[2]
    return root


def _parse_leniently(content: bytes) -> Element:
    """Editors resave a file without updating its declared encoding; ArcGIS omits `xmlns:xsi`."""
    try:
        return ElementTree.fromstring(content.lstrip())
    except ParseError:
        text = _SCHEMA_LOCATION_PATTERN.sub("", decode_text(content))
        return ElementTree.fromstring(text.lstrip())


def _read_container(container: Element, parent_name: str, depth: int) -> Iterator[SourceLayer]:
    if depth > _MAX_NESTING_DEPTH:
        raise PlanError(
            ImportErrorCode.UNREADABLE_FILE, f"Folders nest deeper than {_MAX_NESTING_DEPTH} levels"
        )
    name = (container.findtext("name") or "").strip() or parent_name
    layer = SourceLayer(name, crs=WGS84, is_crs_fixed=True)
    for child in container:
        if child.tag == "Placemark" or child.tag in _SKIP_REASON_BY_TAG:
            geometry = _SKIP_REASON_BY_TAG.get(child.tag) or _read_geometry(child)
            layer.rows.append(SourceRow(len(layer.rows) + 1, geometry, _read_attributes(child)))
    yield layer
    for child in container:
        if child.tag in _CONTAINER_TAGS:
            yield from _read_container(child, name, depth + 1)


def _read_attributes(placemark: Element) -> Attributes:
    items = [
        ("name", placemark.findtext("name")),
        ("description", placemark.findtext("description")),
        ("id", placemark.get("id")),
        *((data.get("name", ""), data.findtext("value")) for data in placemark.iter("Data")),
        *((data.get("name", ""), data.text) for data in placemark.iter("SimpleData")),
    ]
    return build_attributes((name, value) for name, value in items if name and value)


def _read_geometry(placemark: Element) -> BaseGeometry | SkipReason:
    try:
        parts = list(_read_parts(placemark))
    except (ValueError, RecursionError, shapely.errors.GEOSException):
        return SkipReason.INVALID_COORDINATES
    return parts[0] if len(parts) == 1 else shapely.GeometryCollection(parts)


def _read_parts(parent: Element) -> Iterator[BaseGeometry]:
    for element in parent:
        match element.tag:
            case "Point":
                yield shapely.MultiPoint(_read_positions(element))
            case "LineString" | "LinearRing":
                yield build_line(_read_positions(element))
            case "Polygon":
                rings = [
                    *element.iterfind("outerBoundaryIs/LinearRing"),
                    *element.iterfind("innerBoundaryIs/LinearRing"),
                ]
                yield build_polygon([_read_positions(ring) for ring in rings])
            case "Track":
                samples = [(sample.text or "").split() for sample in element.iterfind("coord")]
                yield build_line([_parse_position(sample) for sample in samples if sample])
            case "Model":
                values = [
                    element.findtext(f"Location/{tag}", "") for tag in ("longitude", "latitude")
                ]
                yield shapely.Point(_parse_position(values))
            case "MultiGeometry" | "MultiTrack":
                yield from _read_parts(element)


def _read_positions(element: Element) -> list[Position]:
    # Google Earth accepts spaces around the commas of a tuple, so files have them.
    text = " ".join(element.findtext("coordinates", "").split())
    return [_parse_position(item.split(",")) for item in re.sub(" ?, ?", ",", text).split()]


def _parse_position(values: list[str]) -> Position:
    longitude, latitude, *rest = values
    # More than an altitude and a measure means that commas also separate the positions.
    if len([value for value in rest if value]) > 2:
        raise ValueError(f"Expected 2 to 4 values in a position, got {len(values)}")
    return float(longitude), float(latitude)
