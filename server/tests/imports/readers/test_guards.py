"""An upload stays within its limits, reads no other file and opens no connection."""

import select
import socket
import sqlite3
from collections.abc import Iterator
from contextlib import closing, suppress
from pathlib import Path

import pytest
import shapely

from tests.imports.factories import build_geojson, build_route, build_zip
from tests.imports.readers.plans import PlanReader, write_layer
from trenchline.gis import gdal
from trenchline.imports import limits
from trenchline.imports.errors import PlanError
from trenchline.imports.plan import CrsRequiredError

SECRET = "private-value"


@pytest.fixture
def listener() -> Iterator[socket.socket]:
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield server


@pytest.fixture
def private_path(tmp_path: Path) -> Path:
    path = tmp_path / "private.csv"
    path.write_text(f'WKT,name\n"POINT (9 52)",{SECRET}\n')
    return path


def get_url(listener: socket.socket) -> str:
    return f"http://127.0.0.1:{listener.getsockname()[1]}/resource"


def has_connection(listener: socket.socket) -> bool:
    return bool(select.select([listener], [], [], 0)[0])


def build_vrt(source: object) -> bytes:
    body = f"<SrcDataSource>{source}</SrcDataSource><SrcLayer>private</SrcLayer>"
    layer = f'<OGRVRTLayer name="entities">{body}</OGRVRTLayer>'
    return f"<OGRVRTDataSource>{layer}</OGRVRTDataSource>".encode()


def test_gdal_has_only_the_allowed_drivers() -> None:
    assert set(gdal.pyogrio.list_drivers()) == gdal.ALLOWED_DRIVERS


@pytest.mark.parametrize("name", ["plan.geojson", "plan.dxf", "plan.gpkg", "plan.gpx"])
def test_renamed_vrt_reads_no_file(reader: PlanReader, private_path: Path, name: str) -> None:
    assert reader.read_error(name, build_vrt(private_path)).code in (
        "unreadable_file",
        "syntax_error",
    )


def test_vrt_in_an_archive_opens_no_connection(reader: PlanReader, listener: socket.socket) -> None:
    reader.read_error(
        "plan.zip", build_zip({"plan.shp": build_vrt(f"/vsicurl/{get_url(listener)}")})
    )

    assert not has_connection(listener)


def test_linked_geojson_crs_is_not_requested(reader: PlanReader, listener: socket.socket) -> None:
    crs = {"type": "link", "properties": {"href": get_url(listener), "type": "proj4"}}

    with suppress(CrsRequiredError):
        reader.read_layers("plan.geojson", build_geojson(build_route(), crs=crs))

    assert not has_connection(listener)


def test_kml_network_link_is_not_followed(reader: PlanReader, listener: socket.socket) -> None:
    content = f"<kml><NetworkLink><Link><href>{get_url(listener)}</href></Link></NetworkLink></kml>"

    error = reader.read_error("plan.kml", content)

    assert (error.parameters["reason"], has_connection(listener)) == ("external_link", False)


@pytest.mark.parametrize(
    ("root", "body"),
    [
        (
            "kml",
            "<Placemark><name>&secret;</name><Point><coordinates>9,52</coordinates></Point></Placemark>",
        ),
        ("gpx", '<wpt lat="52" lon="9"><name>&secret;</name></wpt>'),
    ],
)
def test_xml_entity_reads_no_file(
    reader: PlanReader, private_path: Path, root: str, body: str
) -> None:
    declaration = f'<!DOCTYPE {root} [<!ENTITY secret SYSTEM "{private_path.as_uri()}">]>'
    parts = []

    with suppress(PlanError):
        parts = reader.read_parts(f"plan.{root}", f"{declaration}<{root}>{body}</{root}>")

    assert SECRET not in str(parts)


@pytest.mark.parametrize(
    "module_call", ["VirtualText('{}', 'UTF-8', 1, POINT, DOUBLEQUOTE, ',')", "VirtualOGR('{}')"]
)
def test_geopackage_virtual_table_reads_no_file(
    reader: PlanReader, tmp_path: Path, private_path: Path, module_call: str
) -> None:
    path = tmp_path / "plan.gpkg"
    write_layer(
        path,
        shapely.Point(9, 52).wkb,
        "EPSG:4326",
        layer="plan",
        layer_options={"SPATIAL_INDEX": "NO"},
    )
    table_sql = f"CREATE VIRTUAL TABLE private USING {module_call.format(private_path)}"
    with closing(sqlite3.connect(path, isolation_level=None)) as database:
        database.executescript(
            "PRAGMA legacy_alter_table = ON; ALTER TABLE plan RENAME TO points;"
            "CREATE VIEW plan AS SELECT points.fid, points.geom, private.name FROM points, private;"
            "PRAGMA writable_schema = ON;"
        )
        database.execute(
            "INSERT INTO sqlite_master VALUES ('table', 'private', 'private', 0, ?)", [table_sql]
        )
    parts = []

    with suppress(PlanError):
        parts = reader.read_parts("plan.gpkg", path.read_bytes())

    assert SECRET not in str(parts)


def test_archive_entry_cannot_leave_its_directory(reader: PlanReader, tmp_path: Path) -> None:
    target_path = tmp_path / "escaped.geojson"

    reader.read_layers(
        "plan.zip", build_zip({f"../../..{target_path}": build_geojson(build_route())})
    )

    assert not target_path.exists()


@pytest.mark.parametrize(
    ("limit_name", "code"),
    [
        ("MAX_FEATURE_COUNT", "too_many_features"),
        ("MAX_VERTEX_COUNT", "too_many_vertices"),
        ("MAX_LAYER_COUNT", "too_many_layers"),
        ("MAX_COLUMN_COUNT", "too_many_columns"),
        ("MAX_ARCHIVE_ENTRY_COUNT", "too_many_archive_entries"),
        ("MAX_UNPACKED_BYTES", "unpacked_too_large"),
        ("MAX_TEXT_BYTES", "unpacked_too_large"),
    ],
)
def test_exceeded_limit_is_named(
    reader: PlanReader, monkeypatch: pytest.MonkeyPatch, limit_name: str, code: str
) -> None:
    monkeypatch.setattr(limits, limit_name, 1)
    layer = build_geojson(build_route(a=1, b=2))

    error = reader.read_error("plan.zip", build_zip({"a.geojson": layer, "b.geojson": layer}))

    assert (error.code, error.parameters) == (code, {"limit": 1})


def test_nested_archives_share_the_size_limit(
    reader: PlanReader, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(limits, "MAX_UNPACKED_BYTES", 15_000)
    inner = build_zip({"a.geojson": build_geojson(build_route()).ljust(10_000)})

    error = reader.read_error("plan.zip", build_zip({"a.zip": inner, "b.zip": inner}))

    assert error.code == "unpacked_too_large"


def test_archives_nest_only_once(reader: PlanReader) -> None:
    inner = build_zip({"a.geojson": build_geojson(build_route())})
    content = build_zip({"a.zip": build_zip({"b.zip": inner})})

    assert reader.read_error("plan.zip", content).code == "no_plan_in_archive"


def test_deeply_nested_json_is_rejected(reader: PlanReader) -> None:
    assert reader.read_error("plan.geojson", "[" * 100_000).code == "unreadable_file"
