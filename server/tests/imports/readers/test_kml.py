import pytest

from tests.imports.factories import build_zip
from tests.imports.readers.plans import PlanReader

POINT = "<Point><coordinates>9,52,0</coordinates></Point>"


def build_kml(body: str) -> str:
    namespaces = (
        'xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2"'
    )
    return f'<?xml version="1.0"?><kml {namespaces}><Document>{body}</Document></kml>'


def test_extended_data_becomes_attributes(reader: PlanReader) -> None:
    data = '<Data name="owner"><value>City</value></Data>'
    data += '<SchemaData><SimpleData name="size">50</SimpleData></SchemaData>'
    content = build_kml(
        f"<Placemark><name>A</name><ExtendedData>{data}</ExtendedData>{POINT}</Placemark>"
    )

    [part] = reader.read_parts("plan.kml", content)

    assert part.attributes == {"name": "A", "owner": "City", "size": "50"}


def test_each_folder_is_a_layer_with_its_own_name(reader: PlanReader) -> None:
    folder = f"<Folder><name>Ducts</name><Placemark>{POINT}</Placemark></Folder>"

    layers = reader.read_layers("plan.kml", build_kml(f"{folder}<Folder>{folder}</Folder>"))

    assert [layer.name for layer in layers] == ["Ducts", "Ducts_2"]


@pytest.mark.parametrize(
    "geometry",
    [
        "<LineString><coordinates>\n 9, 52, 0\n\t9 ,53 </coordinates></LineString>",
        "<gx:Track><gx:coord>9 52 0</gx:coord><gx:coord>9 53 0</gx:coord></gx:Track>",
        "<MultiGeometry><LineString><coordinates>9,52 9,53</coordinates></LineString>"
        "</MultiGeometry>",
    ],
)
def test_line_is_read_in_any_notation(reader: PlanReader, geometry: str) -> None:
    content = build_kml(f"<Placemark>{geometry}</Placemark>")

    assert reader.read_wkts("plan.kml", content) == ["LINESTRING (9 52, 9 53)"]


def test_kmz_is_unpacked(reader: PlanReader) -> None:
    content = build_zip(
        {"doc.kml": build_kml(f"<Placemark>{POINT}</Placemark>").encode(), "files/icon.png": b"x"}
    )

    assert reader.read_wkts("plan.kmz", content) == ["POINT (9 52)"]


def test_chosen_crs_does_not_apply(reader: PlanReader) -> None:
    assert reader.read_wkts("plan.kml", build_kml(f"<Placemark>{POINT}</Placemark>"), "25832") == [
        "POINT (9 52)"
    ]


def test_kmz_beside_another_plan_is_not_left_out(reader: PlanReader) -> None:
    kml = build_kml(f"<Placemark>{POINT}</Placemark>").encode()
    content = build_zip({"north.kml": kml, "south.kmz": build_zip({"doc.kml": kml})})

    assert reader.read_wkts("plan.zip", content) == ["POINT (9 52)"] * 2


@pytest.mark.parametrize(
    ("declared_encoding", "encoding"),
    [("UTF-8", "cp1252"), ("UTF-8", "utf-16"), ("UTF-16", "utf-8"), ("ISO-8859-2", "iso8859_2")],
)
def test_text_is_kept_whatever_the_declaration_says(
    reader: PlanReader, declared_encoding: str, encoding: str
) -> None:
    text = build_kml(f"<Placemark><name>Mühlenstraße</name>{POINT}</Placemark>")
    content = text.replace("?>", f' encoding="{declared_encoding}"?>').encode(encoding)

    assert reader.read_parts("plan.kml", content)[0].attributes == {"name": "Mühlenstraße"}


def test_undeclared_schema_location_of_arcgis_is_ignored(reader: PlanReader) -> None:
    content = build_kml(f'<Folder xsi:schemaLocation="a b"><Placemark>{POINT}</Placemark></Folder>')

    assert reader.read_wkts("plan.kml", content) == ["POINT (9 52)"]
