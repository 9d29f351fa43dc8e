import pytest

from tests.imports.readers.plans import PlanReader
from trenchline.imports.plan import CrsRequiredError

TABLE = "name;lat;lon\nMühlenstraße;52,5;9,25\n"


@pytest.mark.parametrize(
    "content",
    [
        TABLE.encode("utf-8"),
        TABLE.encode("utf-8-sig"),
        TABLE.encode("utf-16"),
        TABLE.encode("utf-16-le"),
        TABLE.encode("cp1252"),
        TABLE.encode("cp850"),
        TABLE.encode("mac_roman"),
        TABLE.replace(";", "\t").replace("\n", "\r\n"),
        TABLE.replace("\n", "\r"),
        "sep=;\n" + TABLE,
        "Cabinets, by lat and lon;;\n;;\n" + TABLE + ";;\n",
        'name,Latitude,Longitude\nMühlenstraße,"52,5",9.25\n',
        "name;Breitengrad;Längengrad\nMühlenstraße;52°30'N;9° 15' 0'' O\n",
        'WKT,name\n"POINT Z (9.25 52.5 40)",Mühlenstraße\n',
    ],
)
def test_resaved_table_gives_the_same_feature(reader: PlanReader, content: str | bytes) -> None:
    [part] = reader.read_parts("plan.csv", content)

    assert (str(part.geometry), part.attributes) == ("POINT (9.25 52.5)", {"name": "Mühlenstraße"})


@pytest.mark.parametrize(
    "cells",
    [
        "500000;5761038.2",
        "500.000;5.761.038",
        "500,000.00;5,761,038.20",
        "500 000,0;5 761 038,2",
        "5E+05;5761038",
    ],
)
def test_projected_numbers_are_read_in_any_notation(reader: PlanReader, cells: str) -> None:
    assert reader.read_wkts("plan.csv", f"Rechtswert;Hochwert\n{cells}", "25832") == [
        "POINT (9 52)"
    ]


def test_ambiguous_number_names_its_row(reader: PlanReader) -> None:
    error = reader.read_error("plan.csv", "Easting;Northing\n530,125;180,250", "27700")

    assert (error.code, error.parameters) == ("ambiguous_number", {"row": 2, "value": "530,125"})


def test_length_and_width_are_not_coordinates(reader: PlanReader) -> None:
    assert (
        reader.read_error("plan.csv", "Graben;Länge;Breite\nA;12;0,4").code
        == "no_coordinate_columns"
    )


def test_two_coordinate_pairs_are_ambiguous(reader: PlanReader) -> None:
    error = reader.read_error("plan.csv", "start_x,start_y,end_x,end_y\n1,2,3,4")

    assert error.code == "ambiguous_coordinate_columns"


def test_local_grid_is_not_taken_for_degrees(reader: PlanReader) -> None:
    with pytest.raises(CrsRequiredError):
        reader.read_layers("plan.csv", "x,y\n0,0\n120,80")


def test_srid_in_wkt_names_the_crs(reader: PlanReader) -> None:
    assert reader.read_wkts("plan.csv", "id,geom\n1,SRID=25832;POINT(500000 5761038)") == [
        "POINT (9 52)"
    ]


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        ("C,,", "no_geometry"),
        ("C,n/a,9", "invalid_coordinates"),
        ("C,520,9", "outside_crs_area"),
        ("C,52,5,9,25", "too_many_cells"),
        ("Total,20,18", "total_row"),
    ],
)
def test_unusable_row_is_skipped_with_reason(reader: PlanReader, row: str, reason: str) -> None:
    part = reader.read_parts("plan.csv", f"name,lat,lon\nA,10,9\n\nB,10,9\n{row}")[-1]

    assert (part.row_number, part.geometry) == (5, reason)


def test_repeated_heading_keeps_both_values(reader: PlanReader) -> None:
    [part] = reader.read_parts("plan.csv", "note,note,lat,lon\na,b,52,9")

    assert part.attributes == {"note": "a", "note_2": "b"}


@pytest.mark.parametrize("name", ["Ä", "Seán\u2019s Café", "„Fuß“ 5 €"])
def test_any_windows_1252_text_is_kept(reader: PlanReader, name: str) -> None:
    content = "name;lat;lon\r\n" + f"{name};52,5;9,25\r\n" * 50

    assert reader.read_parts("plan.csv", content.encode("cp1252"))[0].attributes == {"name": name}


def test_mixed_encodings_are_not_garbled(reader: PlanReader) -> None:
    content = TABLE.encode("utf-8-sig") + "Süd;52;9\n".encode("cp1252")

    assert reader.read_error("plan.csv", content).code == "unreadable_file"


@pytest.mark.parametrize("next_row", ["52;9;C", '52;9;2" pipe'])
def test_unclosed_quote_names_its_line(reader: PlanReader, next_row: str) -> None:
    error = reader.read_error("plan.csv", f'lat;lon;name\n52;9;A\n52;9;"B\n{next_row}\n')

    assert (error.code, error.parameters) == ("syntax_error", {"line": 3})


def test_quoted_cell_may_span_lines(reader: PlanReader) -> None:
    [part] = reader.read_parts("plan.csv", 'lat;lon;note\r\n52;9;"2"" pipe\nleft"\r\n')

    assert part.attributes == {"note": '2" pipe\nleft'}


def test_renamed_workbook_is_an_unsupported_format(reader: PlanReader) -> None:
    content = bytes.fromhex("d0cf11e0a1b11ae1") + bytes(512)

    assert reader.read_error("plan.csv", content).code == "unsupported_format"
