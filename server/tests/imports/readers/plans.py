"""Reads plan files without the API or the database."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import pytest
import shapely

from trenchline.gis import gdal
from trenchline.gis.crs import require_crs
from trenchline.imports.errors import PlanError, SkipReason
from trenchline.imports.plan import PlanLayer, PlanPart, build_plan
from trenchline.imports.readers.dispatch import read_source


@dataclass
class PlanReader:
    directory: Path

    def read_layers(
        self, name: str, content: str | bytes, crs: str | None = None
    ) -> list[PlanLayer]:
        path = self.directory / "upload"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return build_plan(read_source(path, name), require_crs(crs) if crs else None)

    def read_parts(self, name: str, content: str | bytes, crs: str | None = None) -> list[PlanPart]:
        return [part for layer in self.read_layers(name, content, crs) for part in layer.parts]

    def read_wkts(self, name: str, content: str | bytes, crs: str | None = None) -> list[str]:
        """Return each part as WKT with four decimals, or its skip reason."""
        return [
            part.geometry
            if isinstance(part.geometry, SkipReason)
            else shapely.to_wkt(part.geometry, 4)
            for part in self.read_parts(name, content, crs)
        ]

    def read_error(self, name: str, content: str | bytes, crs: str | None = None) -> PlanError:
        with pytest.raises(PlanError) as caught:
            self.read_layers(name, content, crs)
        return caught.value


def write_layer(
    path: Path, wkb: bytes, crs: str | None, name: str = "Müller", **options: Any
) -> None:
    """Write one feature with the column `name`. The suffix of `path` decides the format."""
    options.setdefault("geometry_type", "Unknown")
    geometries, names = np.array([wkb], dtype=object), np.array([name], dtype=object)
    gdal.raw.write(path, geometries, [names], ["name"], crs=crs, **options)
