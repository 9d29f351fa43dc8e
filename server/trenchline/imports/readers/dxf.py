"""Turns the entities of a DXF drawing into one layer per CAD layer."""

import json
import re
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

import shapely
from shapely.geometry.base import BaseGeometry

from trenchline.gis import gdal
from trenchline.imports import limits
from trenchline.imports.errors import SkipReason
from trenchline.imports.readers.ogr import read_layer
from trenchline.imports.readers.text import is_utf8
from trenchline.imports.source import (
    Attributes,
    AttributeValue,
    CoordinateHint,
    SourceLayer,
    SourceRow,
)

# In drawing units. A block up to this size is a symbol, such as a manhole or a cabinet.
_MAX_SYMBOL_SIZE = 10
_ANNOTATION_SUBCLASSES = ("Text", "Dimension", "Leader")
_COPIED_COLUMNS = ("Layer", "EntityHandle", "Text", "BlockName")
_BINARY_VERSION_PATTERN = re.compile(rb"AutoCAD Binary DXF.*?(AC10\d\d)", re.DOTALL)
_FIRST_UTF8_VERSION = b"AC1021"
_HEAD_BYTE_COUNT = 128

# By default GDAL drops the entities of a block after the 10,000th.
gdal.set_gdal_config_options({"DXF_FEATURE_LIMIT_PER_BLOCK": limits.MAX_FEATURE_COUNT + 1})


def read_dxf(path: Path, name: str) -> list[SourceLayer]:
    layers: dict[tuple[str, bool], SourceLayer] = {}
    for entity in _read_entities(path):
        layer_name = str(entity.attributes.get("Layer") or name)
        is_annotation = _is_annotation(entity.attributes)
        layer = layers.setdefault(
            (layer_name, is_annotation),
            SourceLayer(
                layer_name,
                coordinate_hint=CoordinateHint.DRAWING_UNITS,
                is_annotation=is_annotation,
            ),
        )
        is_on_paper = entity.attributes.get("PaperSpace")
        geometry = SkipReason.PAPER_SPACE if is_on_paper else entity.geometry
        layer.rows.append(
            SourceRow(len(layer.rows) + 1, geometry, _select_attributes(entity.attributes))
        )
    return list(layers.values())


def _read_entities(path: Path) -> Iterator[SourceRow]:
    """Yield a symbol block as its insertion point, and a larger block as the entities in it."""
    options = {"layer": "entities"} | ({"ENCODING": "UTF-8"} if _is_utf8_drawing(path) else {})
    entities = read_layer(path, "", **options, MERGE_BLOCK_GEOMETRIES=False).rows
    block_references = {
        row.attributes["EntityHandle"]: row
        for row in read_layer(path, "", **options, INLINE_BLOCKS=False).rows
        if row.attributes.get("BlockName") and row.attributes.get("EntityHandle")
    }
    # The entities of an expanded block carry the handle of its reference.
    block_entities: dict[AttributeValue, list[SourceRow]] = defaultdict(list)
    for entity in entities:
        handle = entity.attributes.get("EntityHandle")
        if handle in block_references:
            block_entities[handle].append(entity)
        else:
            yield entity
    for handle, reference in block_references.items():
        if _is_symbol(reference, block_entities[handle]):
            yield reference
        else:
            yield from block_entities[handle]


def _is_utf8_drawing(path: Path) -> bool:
    """AutoCAD writes UTF-8 since 2007, but still names a code page, which GDAL would apply."""
    with path.open("rb") as file:
        if match := _BINARY_VERSION_PATTERN.match(file.read(_HEAD_BYTE_COUNT)):
            return match[1] >= _FIRST_UTF8_VERSION
        file.seek(0)
        return all(line.isascii() or is_utf8(line) for line in file)


def _is_symbol(reference: SourceRow, entities: list[SourceRow]) -> bool:
    if _is_annotation(reference.attributes):
        return False
    geometries = [
        row.geometry
        for row in (reference, *entities)
        if isinstance(row.geometry, BaseGeometry) and not _is_annotation(row.attributes)
    ]
    west, south, east, north = shapely.total_bounds(geometries)
    return bool(max(east - west, north - south) <= _MAX_SYMBOL_SIZE)


def _is_annotation(attributes: Attributes) -> bool:
    if attributes.get("BlockName") is None and attributes.get("Text") is not None:
        return True
    subclasses = str(attributes.get("SubClasses"))
    return any(subclass in subclasses for subclass in _ANNOTATION_SUBCLASSES)


def _select_attributes(attributes: Attributes) -> Attributes:
    selected = {key: attributes[key] for key in _COPIED_COLUMNS if attributes.get(key) is not None}
    # GDAL lists a block's attributes as "TAG value".
    for item in json.loads(str(attributes.get("BlockAttributes") or "[]")):
        tag, _, value = item.partition(" ")
        selected.setdefault(tag, value or None)
    return selected
