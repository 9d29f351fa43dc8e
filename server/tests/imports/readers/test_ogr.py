import struct
from pathlib import Path

import pytest
import shapely

from tests.imports.factories import build_zip
from tests.imports.readers.plans import PlanReader, write_layer
from trenchline.imports.plan import CrsRequiredError

UTM_POINT = shapely.Point(500_000, 5_761_038).wkb


def create_shapefile(directory: Path, encoding: str = "UTF-8") -> dict[str, bytes]:
    path = directory / "cabinets.shp"
    write_layer(path, UTM_POINT, "EPSG:25832", geometry_type="Point", encoding=encoding)
    return {member.name: member.read_bytes() for member in directory.glob("cabinets.*")}


@pytest.mark.parametrize("missing_name", ["cabinets.shx", "cabinets.dbf"])
def test_shapefile_is_read_without_a_sidecar(
    reader: PlanReader, tmp_path: Path, missing_name: str
) -> None:
    members = create_shapefile(tmp_path)
    del members[missing_name]

    assert reader.read_wkts("plan.zip", build_zip(members)) == ["POINT (9 52)"]


@pytest.mark.parametrize("encoding", ["UTF-8", "CP1252"])
def test_shapefile_without_cpg_keeps_umlauts(
    reader: PlanReader, tmp_path: Path, encoding: str
) -> None:
    members = create_shapefile(tmp_path, encoding)
    del members["cabinets.cpg"]

    assert reader.read_parts("plan.zip", build_zip(members))[0].attributes == {"name": "Müller"}


def test_shapefile_without_prj_needs_a_crs(reader: PlanReader, tmp_path: Path) -> None:
    members = create_shapefile(tmp_path)
    del members["cabinets.prj"]

    with pytest.raises(CrsRequiredError):
        reader.read_layers("plan.zip", build_zip(members))


def test_chosen_crs_corrects_a_wrong_prj(reader: PlanReader, tmp_path: Path) -> None:
    assert reader.read_wkts("plan.zip", build_zip(create_shapefile(tmp_path)), "25833") == [
        "POINT (15 52)"
    ]


def test_shapefile_is_found_in_a_windows_directory(reader: PlanReader, tmp_path: Path) -> None:
    members = {
        f"Export\\{name.upper()}": content for name, content in create_shapefile(tmp_path).items()
    }

    [layer] = reader.read_layers(
        "plan.zip", build_zip(members | {"__MACOSX/._a.shp": b"x", "readme.csv": b"x"})
    )

    assert layer.name == "CABINETS"


def test_single_shp_file_asks_for_the_archive(reader: PlanReader, tmp_path: Path) -> None:
    assert (
        reader.read_error("plan.shp", create_shapefile(tmp_path)["cabinets.shp"]).code
        == "shapefile_not_zipped"
    )


@pytest.mark.filterwarnings("ignore:'crs' was not provided")
def test_chosen_crs_applies_only_to_layers_without_one(reader: PlanReader, tmp_path: Path) -> None:
    path = tmp_path / "plan.gpkg"
    write_layer(path, UTM_POINT, "EPSG:25832", layer="west")
    write_layer(path, UTM_POINT, "EPSG:25833", layer="east")
    write_layer(path, UTM_POINT, None, layer="unknown")

    wkts = reader.read_wkts("plan.gpkg", path.read_bytes(), "25831")

    assert wkts == ["POINT (9 52)", "POINT (15 52)", "POINT (3 52)"]


@pytest.mark.filterwarnings("ignore:.*CIRCULARSTRING")
def test_geopackage_curve_becomes_a_line(reader: PlanReader, tmp_path: Path) -> None:
    path = tmp_path / "plan.gpkg"
    half_circle = struct.pack("<BII6d", 1, 8, 3, 8, 52, 9, 53, 10, 52)
    write_layer(path, half_circle, "EPSG:4326")

    [part] = reader.read_parts("plan.gpkg", path.read_bytes())

    assert part.geometry.length == pytest.approx(3.1416, abs=0.001)


def test_compound_crs_uses_its_horizontal_part(reader: PlanReader, tmp_path: Path) -> None:
    path = tmp_path / "plan.gpkg"
    write_layer(path, UTM_POINT, "EPSG:5555")

    assert reader.read_wkts("plan.gpkg", path.read_bytes()) == ["POINT (9 52)"]


def test_gpx_track_segments_become_routes(reader: PlanReader) -> None:
    segment = '<trkseg><trkpt lat="52" lon="9"/><trkpt lat="53" lon="9"/></trkseg>'
    content = f'<?xml version="1.0"?><gpx version="1.1"><trk>{segment}{segment}</trk></gpx>'

    assert reader.read_wkts("walk.gpx", content) == ["LINESTRING (9 52, 9 53)"] * 2


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("plan.gpkg", b"SQLite format 3\x00damaged"),
        ("plan.zip", b"PK\x03\x04damaged"),
        ("plan.dxf", b"damaged"),
    ],
)
def test_damaged_file_is_unreadable(reader: PlanReader, name: str, content: bytes) -> None:
    assert reader.read_error(name, content).code == "unreadable_file"


def test_single_position_segment_does_not_discard_its_track(reader: PlanReader) -> None:
    start, end = '<trkpt lat="52" lon="9"/>', '<trkpt lat="53" lon="9"/>'
    content = f"<gpx><trk><trkseg>{start}</trkseg><trkseg>{start}{end}</trkseg></trk></gpx>"

    assert reader.read_wkts("walk.gpx", content) == ["too_few_vertices", "LINESTRING (9 52, 9 53)"]


def test_text_cut_inside_a_character_is_still_read(reader: PlanReader, tmp_path: Path) -> None:
    members = create_shapefile(tmp_path)
    members["cabinets.dbf"] = members["cabinets.dbf"].replace(b"ller", b"lle\xc3")

    [part] = reader.read_parts("plan.zip", build_zip(members))

    assert str(part.attributes["name"]).startswith("Mülle")


@pytest.mark.parametrize("encoding", ["UTF-8", "CP1252"])
@pytest.mark.parametrize("cpg", [b"", b"System", b"UTF-8"])
def test_uninformative_or_wrong_cpg_keeps_umlauts(
    reader: PlanReader, tmp_path: Path, encoding: str, cpg: bytes
) -> None:
    members = create_shapefile(tmp_path, encoding) | {"cabinets.cpg": cpg}

    assert reader.read_parts("plan.zip", build_zip(members))[0].attributes == {"name": "Müller"}


def test_column_name_cut_inside_a_character_is_still_read(
    reader: PlanReader, tmp_path: Path
) -> None:
    members = create_shapefile(tmp_path)
    cut_name = "Leitungslänge".encode()[:10]
    members["cabinets.dbf"] = members["cabinets.dbf"].replace(b"name".ljust(10, b"\0"), cut_name)

    [part] = reader.read_parts("plan.zip", build_zip(members))

    assert part.attributes == {"Leitungsl?": "Müller"}


@pytest.mark.parametrize("entry_name", ["Gra\u0308ben".encode(), "Gräben".encode("cp850")])
def test_layer_name_from_a_macos_or_windows_archive_keeps_umlauts(
    reader: PlanReader, tmp_path: Path, entry_name: bytes
) -> None:
    # Unlike zipfile, these systems do not set the flag that marks a name as UTF-8.
    stem = "_" * len(entry_name)
    members = {
        name.replace("cabinets", stem): data for name, data in create_shapefile(tmp_path).items()
    }
    content = build_zip(members).replace(stem.encode(), entry_name)

    [layer] = reader.read_layers("plan.zip", content)

    assert layer.name == "Gräben"


def test_shapefile_is_found_in_a_nested_archive(reader: PlanReader, tmp_path: Path) -> None:
    content = build_zip({"Export/cabinets.zip": build_zip(create_shapefile(tmp_path))})

    assert reader.read_wkts("plan.zip", content) == ["POINT (9 52)"]
